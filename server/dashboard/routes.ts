import { z } from 'zod';
import { ownedChild } from '@/server/children/queries';
import { IdParams, route } from '@/server/http/route';
import { CareFlag, Dashboard, WeekChoice } from '@/shared/contracts/dashboard';
import { readDashboard } from './dashboard';
import { markFlagSeen, unseenFlags } from './queries';
import { localTime } from './week';

export const dashboardRoutes = [
  route({
    method: 'get',
    path: '/children/:id/dashboard',
    summary: "Read a child's week, as a parent sees it",
    params: IdParams,
    query: WeekChoice,
    reply: Dashboard,
    handler: async ({ caller, params, query }, services) =>
      readDashboard(services, await ownedChild(services.db, caller, params.id), query.week),
  }),
  route({
    method: 'get',
    path: '/children/:id/care-flags',
    summary: "List a child's words of harm or danger that are still unread, newest first",
    params: IdParams,
    reply: z.array(CareFlag),
    async handler({ caller, params }, { db }) {
      const child = await ownedChild(db, caller, params.id);
      return (await unseenFlags(db, child.id)).map((flag) => ({ ...flag, at: localTime(flag.createdAt, child) }));
    },
  }),
  route({
    method: 'post',
    path: '/children/:id/care-flags/:flagId/seen',
    summary: 'Mark a flagged message as read',
    params: IdParams.extend({ flagId: z.uuid() }),
    async handler({ caller, params }, services) {
      const child = await ownedChild(services.db, caller, params.id);
      await markFlagSeen(services, child.id, params.flagId);
    },
  }),
];
