import type {
  MistakeEntry,
  MistakeFilter,
  MistakePage,
  MistakeRetry,
  MistakeSelection,
  SimilarItem,
} from '@/shared/contracts/mistakes';
import type { Worksheet } from '@/shared/contracts/papers';
import { api, patch, post } from './base';

const ifDone = (entry?: MistakeEntry) => (entry ? (['Progress'] as const) : []);

export const mistakesApi = api.injectEndpoints({
  endpoints: (build) => ({
    mistakes: build.query<MistakePage, MistakeFilter & { childId: string }>({
      query: ({ childId, ...params }) => ({ url: `/children/${childId}/mistakes`, params }),
      providesTags: ['Progress', 'Papers'],
    }),
    // A mutation, to keep the reply out of the persisted cache.
    fetchMistakeWorksheet: build.mutation<Worksheet, MistakeSelection & { childId: string }>({
      query: ({ childId, ...params }) => ({ url: `/children/${childId}/mistakes/worksheet`, params }),
    }),
    retryMistake: build.mutation<MistakeEntry, MistakeRetry & { id: string }>({
      query: ({ id, ...retry }) => post(`/mistakes/${id}/retries`, retry),
      invalidatesTags: ifDone,
    }),
    setMastered: build.mutation<MistakeEntry, { id: string; mastered: boolean }>({
      query: ({ id, mastered }) => patch(`/mistakes/${id}`, { mastered }),
      invalidatesTags: ifDone,
    }),
    similarItem: build.mutation<SimilarItem, string>({ query: (id) => post(`/mistakes/${id}/similar`) }),
  }),
});

export const {
  useMistakesQuery,
  useFetchMistakeWorksheetMutation,
  useRetryMistakeMutation,
  useSetMasteredMutation,
  useSimilarItemMutation,
} = mistakesApi;
