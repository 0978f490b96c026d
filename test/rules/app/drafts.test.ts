import { expect, test } from 'vitest';
import { draftChanged, drafts, findDraft } from '@/lib/store/drafts';
import { accountDeleted } from '@/lib/store/quizzes';
import { childRemoved, signedOut } from '@/lib/store/session';

const OWNER = { accountId: 'account', childId: 'child', sessionId: 'session' };
const unsentTurn = { id: 'turn', text: '12' };
const changeDraft = (change) => draftChanged({ ...OWNER, ...change });
const getDraftAfter = (...actions) =>
  findDraft([changeDraft({ unsentTurn }), ...actions].reduce(drafts.reducer, undefined), OWNER.sessionId);

test('clearing an input keeps the unsent turn', () => {
  expect(getDraftAfter(changeDraft({ answer: undefined }))).toMatchObject({ unsentTurn });
});

test('an expired token keeps the draft', () => {
  expect(getDraftAfter(signedOut())).toMatchObject({ unsentTurn });
});

test.each([
  ['clearing its last field', changeDraft({ unsentTurn: undefined })],
  ['removing the child', childRemoved(OWNER.childId)],
  ['deleting the account', accountDeleted(OWNER.accountId)],
])('%s deletes the draft', (_name, action) => {
  expect(getDraftAfter(action)).toBeUndefined();
});
