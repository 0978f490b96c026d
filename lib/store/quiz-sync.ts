import type { SerializedError } from '@reduxjs/toolkit';
import { coursesApi } from '@/lib/api/courses';
import { errorCode, type ApiError } from '@/lib/api/errors';
import { quizApi } from '@/lib/api/quiz';
import type { QuizRequest } from '@/shared/contracts/quiz';
import type { AppThunk } from './index';
import { findQuizFor, quizPartSent, quizReceived, type HeldQuiz } from './quizzes';
import { createSingleFlight } from './single-flight';

const { prepareQuiz, submitQuiz, addQuizMistakes } = quizApi.endpoints;

type Failure = ApiError | SerializedError | undefined;

const isoTime = (time: number | null) => new Date(time ?? Date.now()).toISOString();

const sendNextPart =
  ({ quiz: { id }, unsent, answers, startedAt, submittedAt, mistakeIds }: HeldQuiz): AppThunk<Promise<Failure>> =>
  async (dispatch) => {
    const submission = { id, answers, startedAt: isoTime(startedAt), submittedAt: isoTime(submittedAt) };
    const { error } = await (unsent[0] === 'submission'
      ? dispatch(submitQuiz.initiate(submission, { track: false }))
      : dispatch(addQuizMistakes.initiate({ id, itemIds: mistakeIds }, { track: false })));
    // The child was deleted on another phone: there is nothing left to send to.
    if (error && errorCode(error) !== 'notFound') return error;
    dispatch(quizPartSent({ id }));
  };

const sendAll = (): AppThunk<Promise<Failure>> => async (dispatch, getState) => {
  const failures = new Map<string, Failure>();
  const findNext = () => {
    const { quizzes, session } = getState();
    return quizzes.held.find(
      (held) => held.accountId === session.accountId && held.unsent.length > 0 && !failures.has(held.quiz.id),
    );
  };
  for (let held = findNext(); held; held = findNext()) {
    const failure = await dispatch(sendNextPart(held));
    if (failure) failures.set(held.quiz.id, failure);
  }
  return [...failures.values()][0];
};

/** Sends what the signed-in account's quizzes hold, one request at a time. Resolves to the first failure. */
export const sendQuizzes = createSingleFlight(sendAll);

/** Makes sure that the phone holds a quiz for the lesson. Resolves to why it could not. */
export const holdFreshQuiz =
  (request: QuizRequest): AppThunk<Promise<Failure>> =>
  async (dispatch, getState) => {
    const { accountId } = getState().session;
    if (!accountId || findQuizFor(getState().quizzes.held, request)) return;

    // Until the server has an earlier quiz's answers, it gives that same quiz again.
    const unsentBecause = await dispatch(sendQuizzes());
    const { data: quiz, error } = await dispatch(prepareQuiz.initiate(request, { track: false }));
    if (!quiz) return error;
    dispatch(quizReceived({ accountId, quiz }));
    // The result leads to the map, which has to be there offline too.
    dispatch(
      coursesApi.util.prefetch('courseMap', { childId: quiz.childId, courseId: quiz.courseId }, { force: true }),
    );
    return unsentBecause;
  };
