import type { AxiosProgressEvent } from 'axios';
import type { ReviewQuestion } from '@/shared/contracts/mistakes';
import type { Paper, PaperPractice, PaperSummary, QuestionCorrection, Worksheet } from '@/shared/contracts/papers';
import type { TutorSession } from '@/shared/contracts/tutor';
import { api, patch, post, remove, upload } from './base';

/** Four pages over a poor mobile connection. */
const UPLOAD_TIMEOUT_MS = 180_000;

interface QuestionKey {
  paperId: string;
  questionId: string;
}

const paperPath = (paperId: string) => `/papers/${encodeURIComponent(paperId)}`;
const questionPath = ({ paperId, questionId }: QuestionKey) => `${paperPath(paperId)}/questions/${questionId}`;

const papersApi = api.injectEndpoints({
  endpoints: (build) => ({
    papers: build.query<PaperSummary[], string>({
      query: (childId) => `/children/${childId}/papers`,
      providesTags: ['Papers'],
    }),
    paper: build.query<Paper, string>({ query: paperPath, providesTags: ['Progress'] }),
    paperExercises: build.query<ReviewQuestion[], PaperPractice & { paperId: string }>({
      query: ({ paperId, ...params }) => ({ url: `${paperPath(paperId)}/exercises`, params }),
    }),
    sendPaper: build.mutation<Paper, { form: FormData; onUploadProgress(event: AxiosProgressEvent): void }>({
      query: ({ form, onUploadProgress }) => ({
        ...upload('/papers', form),
        onUploadProgress,
        timeout: UPLOAD_TIMEOUT_MS,
      }),
      invalidatesTags: ['Papers'],
    }),
    retryPaper: build.mutation<Paper, string>({ query: (paperId) => post(`${paperPath(paperId)}/retry`) }),
    deletePaper: build.mutation<void, string>({
      query: (paperId) => remove(paperPath(paperId)),
      // Invalidating 'Progress' would refetch the deleted paper.
      invalidatesTags: ['Papers'],
    }),
    /** With no correction, the question is left out. */
    changeQuestion: build.mutation<Paper, QuestionKey & { correction: QuestionCorrection | null }>({
      query: ({ correction, ...key }) =>
        correction ? patch(questionPath(key), correction) : remove(questionPath(key)),
      invalidatesTags: ['Papers', 'Progress'],
    }),
    practisePaper: build.mutation<TutorSession, PaperPractice & { paperId: string }>({
      query: ({ paperId, ...body }) => post(`${paperPath(paperId)}/practice`, body),
    }),
    teachQuestion: build.mutation<TutorSession, QuestionKey>({ query: (key) => post(`${questionPath(key)}/teaching`) }),
    fetchWorksheet: build.mutation<Worksheet, string>({ query: (paperId) => post(`${paperPath(paperId)}/worksheet`) }),
  }),
});

/** Shows a paper that came as the reply to a change, without waiting to fetch it again. */
export const paperReceived = (paper: Paper) =>
  papersApi.util.upsertQueryEntries([{ endpointName: 'paper', arg: paper.id, value: paper }]);

export const paperFinished = () => api.util.invalidateTags(['Papers', 'Progress']);

export const {
  usePapersQuery,
  usePaperQuery,
  usePaperExercisesQuery,
  useSendPaperMutation,
  useRetryPaperMutation,
  useDeletePaperMutation,
  useChangeQuestionMutation,
  usePractisePaperMutation,
  useTeachQuestionMutation,
  useFetchWorksheetMutation,
} = papersApi;
