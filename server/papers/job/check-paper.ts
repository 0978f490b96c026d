import { setImmediate } from 'node:timers/promises';
import type { PaperUpload } from '@/drizzle/schema/papers';
import type { PaperReader } from '@/server/adapters/paper-reader';
import { aspectRatioOf } from '@/server/papers/photos';
import { advance } from '@/server/papers/queries';
import { diagnoseQuestion } from '@/server/papers/report/diagnose-question';
import { collate, type ReadPage } from '@/server/papers/report/pages';
import { saveReport } from '@/server/papers/save-report';
import type { Services } from '@/server/services';
import { SECOND } from '@/server/time';
import { withPickedPoints } from './pick-points';

const PICKING_TIME = 10 * SECOND;

export async function checkPaper(
  { db, files, model }: Services,
  reader: PaperReader,
  upload: PaperUpload,
  signal: AbortSignal,
): Promise<void> {
  const { grade, imagePaths } = upload;
  const read: ReadPage[] = [];
  for (const path of imagePaths) {
    const bytes = await files.getBytes(path);
    const page = await reader.read({ bytes, grade }, signal);
    read.push({ ...page, aspectRatio: await aspectRatioOf(bytes, page.turn) });
  }

  const { pages, questions: marked, failure } = collate(read);
  if (failure) return void (await advance(db, upload, 'failed', failure));

  const diagnosed = [];
  // Requests are served between one question and the next.
  for (const question of marked) diagnosed.push(await setImmediate(diagnoseQuestion(question, grade)));
  const questions = await withPickedPoints(model, diagnosed, grade, AbortSignal.timeout(PICKING_TIME));
  await db.transaction(async (transaction) => {
    if (await advance(transaction, upload, 'done')) await saveReport(transaction, upload, { pages, questions });
  });
}
