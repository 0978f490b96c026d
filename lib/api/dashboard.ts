import type { CareFlag, Dashboard } from '@/shared/contracts/dashboard';
import type { TutorSession } from '@/shared/contracts/tutor';
import { api, post } from './base';

export const { useDashboardQuery, useCareFlagsQuery, useMarkFlagSeenMutation, useTranscriptQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      dashboard: build.query<Dashboard, { childId: string; week?: string }>({
        query: ({ childId, week }) => ({ url: `/children/${childId}/dashboard`, params: { week } }),
        providesTags: ['Progress', 'Papers'],
      }),
      careFlags: build.query<CareFlag[], string>({
        query: (childId) => `/children/${childId}/care-flags`,
        providesTags: ['Progress'],
      }),
      markFlagSeen: build.mutation<void, { childId: string; flagId: string }>({
        query: ({ childId, flagId }) => post(`/children/${childId}/care-flags/${flagId}/seen`),
        invalidatesTags: ['Progress'],
      }),
      transcript: build.query<TutorSession, string>({
        query: (sessionId) => `/tutor/sessions/${encodeURIComponent(sessionId)}`,
      }),
    }),
  });
