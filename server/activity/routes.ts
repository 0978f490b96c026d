import { updateAccount } from '@/server/account/queries';
import { requireParent } from '@/server/auth/proof';
import { ownedChild } from '@/server/children/queries';
import { IdParams, route } from '@/server/http/route';
import { ChildDay, FamilyLimits, LimitsChange } from '@/shared/contracts/family';
import { limitsOf, readDay } from './day';

export const activityRoutes = [
  route({
    method: 'get',
    path: '/account/limits',
    summary: 'Read the rest reminder, daily limit and bedtime',
    reply: FamilyLimits,
    handler: ({ caller }, { settings }) => limitsOf(caller.account, settings),
  }),
  route({
    method: 'put',
    path: '/account/limits',
    summary: 'Change the limits, with the password or a fresh code',
    body: LimitsChange,
    reply: FamilyLimits,
    async handler({ caller: { account }, body: { password, code, ...limits } }, services) {
      await requireParent(services, account, { password, code });
      await updateAccount(services.db, account.id, { limits });
      return limits;
    },
  }),
  route({
    method: 'get',
    path: '/children/:id/day',
    summary: "Read today's minutes, and whether the day is over",
    params: IdParams,
    reply: ChildDay,
    handler: async ({ caller, params }, services) =>
      readDay(services, await ownedChild(services.db, caller, params.id)),
  }),
];
