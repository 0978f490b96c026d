import { setImmediate } from 'node:timers/promises';
import type { PaperUpload } from '@/drizzle/schema/papers';
import type { PaperReader } from '@/server/adapters/paper-reader';
import { aspectRatioOf } from '@/server/papers/photos';
import { advance, printedQuestions } from '@/server/papers/queries';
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
): Promise<PaperUpload | undefined> {
  const { grade, imagePaths } = upload;
  const printed = await printedQuestions(db, upload.childId);
  const read: ReadPage[] = [];
  for (const path of imagePaths) {
    const bytes = await files.getBytes(path);
    const page = await reader.read({ bytes, grade, printed }, signal);
    read.push({ ...page, aspectRatio: await aspectRatioOf(bytes, page.turn) });
  }

  const { pages, questions: marked, failure } = collate(read);
  if (failure) return advance(db, upload, 'failed', failure);

  const diagnosed = [];
  for (const question of marked) {
    diagnosed.push(diagnoseQuestion(question, grade));
    // Requests are served between one question and the next.
    await setImmediate();
  }
  const questions = await withPickedPoints(model, diagnosed, grade, AbortSignal.timeout(PICKING_TIME));
  return db.transaction(async (transaction) => {
    const done = await advance(transaction, upload, 'done');
    if (done) await saveReport(transaction, upload, { pages, questions });
    return done;
  });
}
