import { createAction, isRejectedWithValue } from '@reduxjs/toolkit';
import { api } from '@/lib/api/base';
import { errorCode } from '@/lib/api/errors';
import { withoutMentionOf } from './cache';
import { childRemoved } from './session';

/** Removes from the phone the saved reply that was fetched by this id. */
export const recordDeleted = createAction<string>('cache/recordDeleted');

type Cache = ReturnType<typeof api.reducer>;
type Query = NonNullable<Cache['queries'][string]>;

/** The entry itself stays, since a screen may still be watching it. */
function emptied(cache: Cache, isGone: (query: Query) => boolean): Cache {
  const entries = Object.entries(cache.queries).map(([key, query]) => [
    key,
    query && isGone(query) ? { ...query, data: undefined } : query,
  ]);
  return { ...cache, queries: Object.fromEntries(entries) };
}

/** A saved reply is kept until a newer one comes, or until what it is about is deleted. */
export const cacheReducer: typeof api.reducer = (state, action) => {
  // RTK Query discards an outdated reply that no screen is showing, which would leave that screen empty offline.
  if (state && api.internalActions.removeQueryResult.match(action)) return state;
  const cache = api.reducer(state, action);
  if (childRemoved.match(action)) return { ...cache, queries: withoutMentionOf(cache.queries, action.payload) };
  if (recordDeleted.match(action)) return emptied(cache, ({ originalArgs }) => originalArgs === action.payload);
  if (isRejectedWithValue(action) && errorCode(action.payload) === 'notFound') {
    return emptied(cache, ({ requestId }) => requestId === action.meta.requestId);
  }
  return cache;
};
