import { ownedChild } from '@/server/children/queries';
import { IdParams, route } from '@/server/http/route';
import { Quiz, QuizMistakes, QuizRequest, QuizResult, QuizSubmission } from '@/shared/contracts/quiz';
import { prepareQuiz } from './prepare';
import { ownedQuiz } from './queries';
import { keepQuizMistakes, submitQuiz } from './submit';

export const quizRoutes = [
  route({
    method: 'post',
    path: '/quizzes',
    summary: "Get a lesson's unsubmitted quiz, or a fresh one",
    body: QuizRequest,
    reply: Quiz,
    handler: async ({ caller, body }, services) =>
      prepareQuiz(services, await ownedChild(services.db, caller, body.childId), body.lessonId),
  }),
  route({
    method: 'post',
    path: '/quizzes/:id/submission',
    summary: 'Submit the answers, which completes the lesson',
    params: IdParams,
    body: QuizSubmission,
    reply: QuizResult,
    handler: async ({ caller, params, body }, services) =>
      submitQuiz(services, await ownedQuiz(services.db, caller, params.id), body),
  }),
  route({
    method: 'post',
    path: '/quizzes/:id/mistakes',
    summary: 'Add wrong items to the Mistake Book',
    params: IdParams,
    body: QuizMistakes,
    handler: async ({ caller, params, body }, { db }) =>
      keepQuizMistakes(db, await ownedQuiz(db, caller, params.id), body.itemIds),
  }),
];
