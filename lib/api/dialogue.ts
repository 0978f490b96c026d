import type { DialogueSummary, ScenarioCard } from '@/shared/contracts/dialogue';
import { api, post } from './base';

export const dialogueApi = api.injectEndpoints({
  endpoints: (build) => ({
    scenarios: build.query<ScenarioCard[], string>({
      query: (childId) => `/children/${childId}/scenarios`,
      providesTags: ['Progress'],
    }),
    endDialogue: build.mutation<DialogueSummary, string>({
      query: (sessionId) => post(`/tutor/sessions/${sessionId}/end`),
    }),
  }),
});
