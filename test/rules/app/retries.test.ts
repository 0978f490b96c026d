import { expect, test, vi } from 'vitest';
import { accountDeleted } from '@/lib/store/quizzes';
import { countRetriedDueEntries, retries, retryQueued, retrySent } from '@/lib/store/retries';
import { childRemoved, signedOut } from '@/lib/store/session';

// The API client imports native modules, and the reducer does not use it.
vi.mock('@/lib/api/mistakes', () => ({}));

const RETRY = {
  accountId: 'account',
  childId: 'child',
  subject: 'maths',
  entryId: 'entry',
  wasDue: true,
  given: '72',
  answeredAt: 1,
} as const;
const LATER_RETRY = { ...RETRY, answeredAt: 2 };
const getQueueAfter = (...actions) => [retryQueued(RETRY), ...actions].reduce(retries.reducer, undefined).queue;

test('sending a retry keeps a later retry of the same entry', () => {
  expect(getQueueAfter(retryQueued(LATER_RETRY), retrySent(RETRY))).toEqual([LATER_RETRY]);
});

test('an expired token keeps the queue', () => {
  expect(getQueueAfter(signedOut())).toEqual([RETRY]);
});

test.each([
  ['removing the child', childRemoved(RETRY.childId)],
  ['deleting the account', accountDeleted(RETRY.accountId)],
])('%s deletes its retries', (_name, action) => {
  expect(getQueueAfter(action)).toEqual([]);
});

test('each due entry of the child and subject is counted once', () => {
  const queue = getQueueAfter(
    retryQueued(LATER_RETRY),
    retryQueued({ ...RETRY, entryId: 'not due', wasDue: false }),
    retryQueued({ ...RETRY, entryId: 'other child', childId: 'sibling' }),
    retryQueued({ ...RETRY, entryId: 'other subject', subject: 'english' }),
  );
  expect(countRetriedDueEntries(queue, 'child', 'maths')).toBe(1);
});
