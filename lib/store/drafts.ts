import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ChildTurn } from '@/shared/contracts/tutor';
import type { Figure } from '@/shared/figures';
import { accountDeleted } from './quizzes';
import { childRemoved } from './session';

/** Text in an input, and the `key` of the question that it was typed for. */
interface DraftText {
  text: string;
  questionKey?: string;
  /** The hands-on figure, if the text was entered on one. */
  editedFigure?: Figure;
}

/** A child's input to one tutor session that the server has not stored yet. */
export interface Draft {
  answer?: DraftText;
  message?: DraftText;
  unsentTurn?: ChildTurn;
}

interface DraftOwner {
  accountId: string | null;
  childId: string;
  sessionId: string;
}

/** A session that is abandoned never clears its draft, so the least recently changed are evicted. */
const MAX_DRAFT_COUNT = 50;

const initialState: { entries: (DraftOwner & Draft)[] } = { entries: [] };

export const findDraft = ({ entries }: typeof initialState, sessionId: string) =>
  entries.find((entry) => entry.sessionId === sessionId);

export const drafts = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    /** Merges the payload into the session's draft. A field set to undefined is cleared. */
    draftChanged(state, { payload }: PayloadAction<DraftOwner & Draft>) {
      const draft = { ...findDraft(state, payload.sessionId), ...payload };
      const otherDrafts = state.entries.filter(({ sessionId }) => sessionId !== payload.sessionId);
      const isEmpty = !draft.answer && !draft.message && !draft.unsentTurn;
      state.entries = isEmpty ? otherDrafts : [...otherDrafts, draft].slice(-MAX_DRAFT_COUNT);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(childRemoved, (state, { payload }) => {
        state.entries = state.entries.filter(({ childId }) => childId !== payload);
      })
      .addCase(accountDeleted, (state, { payload }) => {
        state.entries = state.entries.filter(({ accountId }) => accountId !== payload);
      }),
});

export const { draftChanged } = drafts.actions;
