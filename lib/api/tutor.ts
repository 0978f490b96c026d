import type { PracticeRequest, ReplyReport, SessionRequest, TutorSession } from '@/shared/contracts/tutor';
import { api, post } from './base';

/** A session to open or resume, or the id of one that is open already. */
export type SessionSource = SessionRequest | string;

// These are mutations, so that a lesson never resumes from a saved copy.
export const { useOpenSessionMutation, useOpenPracticeMutation, useEndSessionMutation, useReportReplyMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      openSession: build.mutation<TutorSession, SessionSource>({
        query: (source) =>
          typeof source === 'string'
            ? `/tutor/sessions/${encodeURIComponent(source)}`
            : post('/tutor/sessions', source),
        invalidatesTags: (session) => (session ? ['Progress'] : []),
      }),
      openPractice: build.mutation<TutorSession, PracticeRequest>({ query: (body) => post('/tutor/practice', body) }),
      endSession: build.mutation<unknown, string>({
        query: (sessionId) => post(`/tutor/sessions/${sessionId}/end`),
        invalidatesTags: ['Progress'],
      }),
      reportReply: build.mutation<void, ReplyReport & { sessionId: string }>({
        query: ({ sessionId, ...report }) => post(`/tutor/sessions/${sessionId}/reports`, report),
      }),
    }),
  });
