import { ownedChild } from '@/server/children/queries';
import { IdParams, route } from '@/server/http/route';
import {
  MistakeChange,
  MistakeEntry,
  MistakeFilter,
  MistakePage,
  MistakeRetry,
  MistakeSelection,
  SimilarItem,
} from '@/shared/contracts/mistakes';
import { Worksheet } from '@/shared/contracts/papers';
import { LIMITS } from '@/shared/limits';
import { drawSimilar, readMistakeBook, retryMistake, toEntry } from './book';
import { listMistakes, ownedMistake, updateMistake } from './queries';

export const mistakeRoutes = [
  route({
    method: 'get',
    path: '/children/:id/mistakes',
    summary: 'Read a page of the Mistake Book',
    params: IdParams,
    query: MistakeFilter,
    reply: MistakePage,
    handler: async ({ caller, params, query }, services) =>
      readMistakeBook(services, await ownedChild(services.db, caller, params.id), query),
  }),
  route({
    method: 'get',
    path: '/children/:id/mistakes/worksheet',
    summary: 'Read the questions on all pages of the Mistake Book, for printing',
    params: IdParams,
    query: MistakeSelection,
    reply: Worksheet,
    async handler({ caller, params, query }, { db }) {
      const child = await ownedChild(db, caller, params.id);
      const rows = await listMistakes(db, child.id, query, LIMITS.printedMistakes);
      return { items: rows.map(({ item }) => item) };
    },
  }),
  route({
    method: 'post',
    path: '/mistakes/:id/retries',
    summary: 'Answer an entry again, which sets its next review',
    params: IdParams,
    body: MistakeRetry,
    reply: MistakeEntry,
    async handler({ caller, params, body }, services) {
      const { child, entry } = await ownedMistake(services.db, caller, params.id);
      return retryMistake(services, child, entry, body);
    },
  }),
  route({
    method: 'patch',
    path: '/mistakes/:id',
    summary: 'Mark an entry as mastered, or take that back',
    params: IdParams,
    body: MistakeChange,
    reply: MistakeEntry,
    async handler({ caller, params, body }, { db, clock }) {
      const { child, entry } = await ownedMistake(db, caller, params.id);
      const now = clock.now();
      return toEntry(await updateMistake(db, entry.id, { ...body, rightInARow: 0, dueAt: now }), child, now);
    },
  }),
  route({
    method: 'post',
    path: '/mistakes/:id/similar',
    summary: 'Draw a fresh question like an entry',
    params: IdParams,
    reply: SimilarItem,
    async handler({ caller, params }, { db }) {
      const { child, entry } = await ownedMistake(db, caller, params.id);
      return { item: drawSimilar(child, entry) };
    },
  }),
];
