import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Quiz, QuizRequest } from '@/shared/contracts/quiz';
import type { Subject } from '@/shared/enums';
import type { Figure } from '@/shared/figures';
import { childRemoved, signedOut } from './session';

/** A quiz as the phone holds it, from before it is needed until the server has its answers. */
export interface HeldQuiz {
  accountId: string;
  quiz: Quiz;
  answers: (string | null)[];
  /** The interactive figures that the child has changed, by item index. */
  editedFigures?: Record<number, Figure | undefined>;
  itemIndex: number;
  startedAt: number | null;
  submittedAt: number | null;
  /** The items that the child has put in the Mistake Book. */
  mistakeIds: string[];
  /** What the server has yet to be told, in order. */
  unsent: ('submission' | 'mistakes')[];
  /** The child has left the result. */
  dismissed: boolean;
}

/** Null until the child starts. */
export const deadlineOf = ({ startedAt, quiz }: HeldQuiz) =>
  startedAt === null ? null : startedAt + quiz.quizSeconds * 1000;

export const isStarted = ({ startedAt }: HeldQuiz) => startedAt !== null;

export const isUnderWay = ({ startedAt, submittedAt }: HeldQuiz) => startedAt !== null && submittedAt === null;

export const hasUnsentWork = (held: HeldQuiz) => held.unsent.length > 0 || isUnderWay(held);

export const findQuizFor = (held: HeldQuiz[], { childId, lessonId }: QuizRequest) =>
  held.find(({ quiz, dismissed }) => !dismissed && quiz.childId === childId && quiz.lessonId === lessonId);

/** A submitted quiz whose result was not dismissed: the app was closed on it, or its timer expired on another screen. */
export const findPendingResult = (held: HeldQuiz[], childId: string, subject: Subject) =>
  held.find(
    ({ quiz, submittedAt, dismissed }) =>
      submittedAt !== null && !dismissed && quiz.childId === childId && quiz.subject === subject,
  );

/** How many questions the child has put in the Mistake Book that the server has yet to hear of. */
export const countUnsentMistakes = (held: HeldQuiz[], childId: string, subject: Subject) =>
  held
    .filter(({ quiz, unsent }) => quiz.childId === childId && quiz.subject === subject && unsent.includes('mistakes'))
    .flatMap(({ mistakeIds }) => mistakeIds).length;

const initialState: { held: HeldQuiz[] } = { held: [] };

/** A reducer for one quiz. One that nobody needs any more is let go. */
function changeQuiz<Details = object>(change: (held: HeldQuiz, details: Details) => void) {
  return (state: typeof initialState, { payload }: PayloadAction<Details & { id: string }>) => {
    const held = state.held.find(({ quiz }) => quiz.id === payload.id);
    if (!held) return;
    change(held, payload);
    if (held.dismissed && held.unsent.length === 0) state.held.splice(state.held.indexOf(held), 1);
  };
}

export const quizzes = createSlice({
  name: 'quizzes',
  initialState,
  reducers: {
    quizReceived(state, { payload }: PayloadAction<Pick<HeldQuiz, 'accountId' | 'quiz'>>) {
      if (state.held.some(({ quiz }) => quiz.id === payload.quiz.id)) return;
      state.held.push({
        ...payload,
        answers: payload.quiz.items.map(() => null),
        itemIndex: 0,
        startedAt: null,
        submittedAt: null,
        mistakeIds: [],
        unsent: [],
        dismissed: false,
      });
    },
    quizStarted: changeQuiz<{ at: number }>((held, { at }) => {
      held.startedAt ??= at;
    }),
    itemOpened: changeQuiz<{ index: number }>((held, { index }) => {
      held.itemIndex = index;
    }),
    itemAnswered: changeQuiz<{ answer: string }>((held, { answer }) => {
      if (held.submittedAt === null) held.answers[held.itemIndex] = answer || null;
    }),
    figureEdited: changeQuiz<{ figure: Figure | undefined }>((held, { figure }) => {
      held.editedFigures = { ...held.editedFigures, [held.itemIndex]: figure };
    }),
    quizSubmitted: changeQuiz<{ at: number }>((held, { at }) => {
      if (held.submittedAt !== null) return;
      held.submittedAt = Math.min(at, deadlineOf(held) ?? at);
      held.unsent.push('submission');
    }),
    mistakesKept: changeQuiz<{ itemIds: string[] }>((held, { itemIds }) => {
      held.mistakeIds = itemIds;
      held.unsent.push('mistakes');
    }),
    quizPartSent: changeQuiz((held) => {
      held.unsent.shift();
    }),
    resultDismissed: changeQuiz((held) => {
      held.dismissed = held.submittedAt !== null;
    }),
    accountDeleted(state, { payload }: PayloadAction<string | null>) {
      state.held = state.held.filter(({ accountId }) => accountId !== payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(childRemoved, (state, { payload }) => {
        state.held = state.held.filter(({ quiz }) => quiz.childId !== payload);
      })
      // A child's answers wait for their own account to sign in again.
      .addCase(signedOut, (state) => {
        state.held = state.held.filter(hasUnsentWork);
      }),
});

export const {
  quizReceived,
  quizStarted,
  itemOpened,
  itemAnswered,
  figureEdited,
  quizSubmitted,
  mistakesKept,
  quizPartSent,
  resultDismissed,
  accountDeleted,
} = quizzes.actions;
