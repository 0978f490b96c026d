import type { Quiz, QuizMistakes, QuizRequest, QuizResult, QuizSubmission } from '@/shared/contracts/quiz';
import { api, post } from './base';

export const quizApi = api.injectEndpoints({
  endpoints: (build) => ({
    prepareQuiz: build.mutation<Quiz, QuizRequest>({ query: (body) => post('/quizzes', body) }),
    submitQuiz: build.mutation<QuizResult, QuizSubmission & { id: string }>({
      query: ({ id, ...submission }) => post(`/quizzes/${id}/submission`, submission),
      invalidatesTags: (_result, error) => (error ? [] : ['Progress']),
    }),
    addQuizMistakes: build.mutation<void, QuizMistakes & { id: string }>({
      query: ({ id, ...mistakes }) => post(`/quizzes/${id}/mistakes`, mistakes),
      invalidatesTags: (_result, error) => (error ? [] : ['Progress']),
    }),
  }),
});
