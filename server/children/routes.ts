import { z } from 'zod';
import { editions } from '@/content/catalogue';
import type { ChildRow } from '@/drizzle/schema/children';
import { IdParams, route } from '@/server/http/route';
import { ChildChanges, ChildProfile, NewChild, SchoolTerm } from '@/shared/contracts/children';
import { nextTermChanges } from './next-term';
import { addChild, changeChild, deleteChild } from './profiles';
import { childrenOf, ownedChild } from './queries';

const toProfile = (child: ChildRow): ChildProfile => ({ ...child, createdAt: child.createdAt.toISOString() });

export const childRoutes = [
  route({
    method: 'get',
    path: '/children',
    summary: "List the family's children, oldest profile first",
    reply: z.array(ChildProfile),
    handler: async ({ caller }, { db }) => (await childrenOf(db, caller.account.id)).map(toProfile),
  }),
  route({
    method: 'post',
    path: '/children',
    summary: "Add a child, with the guardian's consent",
    body: NewChild,
    reply: ChildProfile,
    handler: async ({ caller, body }, services) => toProfile(await addChild(services, caller.account.id, body)),
  }),
  route({
    method: 'patch',
    path: '/children/:id',
    summary: 'Edit a profile; progress in earlier books is kept',
    params: IdParams,
    body: ChildChanges,
    reply: ChildProfile,
    handler: async ({ caller, params, body }, services) =>
      toProfile(await changeChild(services, caller, params.id, () => body)),
  }),
  route({
    method: 'post',
    path: '/children/:id/next-term',
    summary: "Move a child on from this term to the next term's books",
    params: IdParams,
    body: SchoolTerm,
    reply: ChildProfile,
    handler: async ({ caller, params, body }, services) =>
      toProfile(await changeChild(services, caller, params.id, (child) => nextTermChanges(child, body, editions))),
  }),
  route({
    method: 'delete',
    path: '/children/:id',
    summary: 'Delete a child, with every record and file',
    params: IdParams,
    async handler({ caller, params }, services) {
      const child = await ownedChild(services.db, caller, params.id);
      await deleteChild(services, child.id);
    },
  }),
];
