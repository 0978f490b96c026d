import { z } from 'zod';
import { ownedChild } from '@/server/children/queries';
import { found } from '@/server/http/api-error';
import { fileRoute, IdParams, route } from '@/server/http/route';
import { ReviewQuestion } from '@/shared/contracts/mistakes';
import {
  Paper,
  PaperFields,
  PaperPractice,
  PaperSummary,
  PhotoQuery,
  QuestionCorrection,
  Worksheet,
} from '@/shared/contracts/papers';
import { TutorSession } from '@/shared/contracts/tutor';
import { LIMITS } from '@/shared/limits';
import { applyCorrection, leaveOutQuestion } from './corrections';
import { listEnglishExercises, practisePaper, teachQuestion, worksheetItems } from './practice';
import { listPapers, ownedPaper } from './queries';
import { deletePaper, readPhoto, retryPaper, storePaper } from './store';
import { toPaper } from './views';

const QuestionParams = IdParams.extend({ questionId: z.string().max(16) });

export const paperRoutes = [
  route({
    method: 'post',
    path: '/papers',
    summary: 'Upload the pages of a test paper, and queue it to be checked',
    upload: { field: 'images', maxFiles: LIMITS.paperPages, maxBytes: LIMITS.pageBytes },
    body: PaperFields,
    reply: Paper,
    async handler({ caller, body, files }, services) {
      const child = await ownedChild(services.db, caller, body.childId);
      const photos = files.map((bytes, index) => ({ bytes, turn: body.turns?.[index] }));
      return toPaper(services, { child, upload: await storePaper(services, child, photos, body.sendingId) });
    },
  }),
  route({
    method: 'get',
    path: '/children/:id/papers',
    summary: "List a child's papers, newest first",
    params: IdParams,
    reply: z.array(PaperSummary),
    handler: async ({ caller, params }, services) =>
      listPapers(services, await ownedChild(services.db, caller, params.id)),
  }),
  route({
    method: 'get',
    path: '/papers/:id',
    summary: "Read a paper's status and, once it is done, its report",
    params: IdParams,
    reply: Paper,
    handler: async ({ caller, params }, services) => toPaper(services, await ownedPaper(services, caller, params.id)),
  }),
  route({
    method: 'post',
    path: '/papers/:id/retry',
    summary: 'Check a failed paper again, from the stored photos',
    params: IdParams,
    reply: Paper,
    async handler({ caller, params }, services) {
      const paper = await ownedPaper(services, caller, params.id);
      return toPaper(services, { ...paper, upload: await retryPaper(services, paper) });
    },
  }),
  route({
    method: 'delete',
    path: '/papers/:id',
    summary: 'Delete a paper, with its photos, report, evidence and Mistake Book entries',
    params: IdParams,
    handler: async ({ caller, params }, services) =>
      deletePaper(services, (await ownedPaper(services, caller, params.id)).upload),
  }),
  fileRoute({
    method: 'get',
    path: '/papers/:id/pages/:page',
    summary: "Fetch a page's photo",
    params: IdParams.extend({ page: z.coerce.number().int().min(1) }),
    query: PhotoQuery,
    async handler({ caller, params, query }, services) {
      const { upload } = await ownedPaper(services, caller, params.id);
      const path = found(upload.imagePaths[params.page - 1], 'page');
      return { bytes: await readPhoto(services, path, query.turn), contentType: 'image/jpeg' };
    },
  }),
  route({
    method: 'patch',
    path: '/papers/:id/questions/:questionId',
    summary: 'Correct what was read, or tick an answer that code cannot mark; the report follows',
    params: QuestionParams,
    body: QuestionCorrection,
    reply: Paper,
    async handler({ caller, params, body }, services) {
      const paper = await ownedPaper(services, caller, params.id);
      await applyCorrection(services.db, paper.upload, params.questionId, body);
      return toPaper(services, paper);
    },
  }),
  route({
    method: 'delete',
    path: '/papers/:id/questions/:questionId',
    summary: 'Leave out of the report something that is no question, or was not set',
    params: QuestionParams,
    reply: Paper,
    async handler({ caller, params }, services) {
      const paper = await ownedPaper(services, caller, params.id);
      await leaveOutQuestion(services.db, paper.upload, params.questionId);
      return toPaper(services, paper);
    },
  }),
  route({
    method: 'post',
    path: '/papers/:id/questions/:questionId/teaching',
    summary: 'Open the tutor on a sum that was answered wrongly',
    params: QuestionParams,
    reply: TutorSession,
    handler: async ({ caller, params }, services) =>
      teachQuestion(services, await ownedPaper(services, caller, params.id), params.questionId),
  }),
  route({
    method: 'post',
    path: '/papers/:id/practice',
    summary: "Open practice on a paper's weak points",
    params: IdParams,
    body: PaperPractice,
    reply: TutorSession,
    handler: async ({ caller, params, body }, services) =>
      practisePaper(services, await ownedPaper(services, caller, params.id), body.knowledgePointId),
  }),
  route({
    method: 'get',
    path: '/papers/:id/exercises',
    summary: "Read the practice questions on an English paper's weak points",
    params: IdParams,
    query: PaperPractice,
    reply: z.array(ReviewQuestion),
    handler: async ({ caller, params, query }, services) =>
      listEnglishExercises(services, await ownedPaper(services, caller, params.id), query.knowledgePointId),
  }),
  route({
    method: 'post',
    path: '/papers/:id/worksheet',
    summary: 'Make a worksheet of the problems of that practice',
    params: IdParams,
    reply: Worksheet,
    handler: async ({ caller, params }, services) => ({
      items: await worksheetItems(services, await ownedPaper(services, caller, params.id)),
    }),
  }),
];
