import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isPermanentError } from '@/lib/api/errors';
import { mistakesApi } from '@/lib/api/mistakes';
import type { Subject } from '@/shared/enums';
import type { AppThunk } from './index';
import { accountDeleted } from './quizzes';
import { childRemoved } from './session';
import { createSingleFlight } from './single-flight';

interface QueuedRetry {
  accountId: string | null;
  childId: string;
  subject: Subject;
  entryId: string;
  wasDue: boolean;
  given: string;
  answeredAt: number;
}

const initialState: { queue: QueuedRetry[] } = { queue: [] };

/** The number of entries that have a queued retry and that the server still counts as due. */
export function countRetriedDueEntries(queue: QueuedRetry[], childId: string, subject: Subject) {
  const dueRetries = queue.filter((retry) => retry.wasDue && retry.childId === childId && retry.subject === subject);
  return new Set(dueRetries.map(({ entryId }) => entryId)).size;
}

/** Mistake Book answers that were given offline, oldest first, until the server has them. */
export const retries = createSlice({
  name: 'retries',
  initialState,
  reducers: {
    retryQueued(state, { payload }: PayloadAction<QueuedRetry>) {
      state.queue.push(payload);
    },
    retrySent(state, { payload: { entryId, answeredAt } }: PayloadAction<QueuedRetry>) {
      state.queue = state.queue.filter((retry) => retry.entryId !== entryId || retry.answeredAt !== answeredAt);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(childRemoved, (state, { payload }) => {
        state.queue = state.queue.filter(({ childId }) => childId !== payload);
      })
      .addCase(accountDeleted, (state, { payload }) => {
        state.queue = state.queue.filter(({ accountId }) => accountId !== payload);
      }),
});

export const { retryQueued, retrySent } = retries.actions;

const flushQueue = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const findNextRetry = () =>
    getState().retries.queue.find(({ accountId }) => accountId === getState().session.accountId);
  for (let retry = findNextRetry(); retry; retry = findNextRetry()) {
    const request = { id: retry.entryId, given: retry.given, ageMs: Math.max(0, Date.now() - retry.answeredAt) };
    const { error } = await dispatch(mistakesApi.endpoints.retryMistake.initiate(request, { track: false }));
    if (error && !isPermanentError(error)) return;
    dispatch(retrySent(retry));
  }
};

/** Sends the signed-in account's queued retries in order, and stops at the first transient error. */
export const sendRetries = createSingleFlight(flushQueue);
