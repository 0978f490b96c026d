import type { PaperUpload } from '@/drizzle/schema/papers';
import { childFolder } from '@/server/adapters/file-store';
import type { Learner } from '@/server/children/queries';
import { replaceEvidence } from '@/server/evidence/queries';
import { ApiError } from '@/server/http/api-error';
import { enqueue, PAPER_QUEUE } from '@/server/jobs';
import { withdrawMistakes } from '@/server/mistakes/withdraw';
import { recordIdFor } from '@/server/sending';
import type { Services } from '@/server/services';
import { DAY } from '@/server/time';
import type { PageTurn } from '@/shared/paper';
import { cleanPhoto, photoToShow, type UploadedPhoto } from './photos';
import { deleteUpload, findUpload, insertUpload, requeue, type OwnedPaper } from './queries';
import { sittingOf } from './save-report';

const JOB_EXPIRY_BASE_SECONDS = 15;
const JOB_EXPIRY_SECONDS_PER_PAGE = 15;

export interface PaperJob {
  childId: string;
  paperId: string;
  queuedAt: string;
}

const folderOf = ({ id, childId }: Pick<PaperUpload, 'id' | 'childId'>) => `${childFolder(childId)}/papers/${id}`;

/** Beside each photo lies a lighter copy for the report, which would take too long to make each time it is shown. */
const lightCopyOf = (path: string) => path.replace(/\.jpg$/, '.light.jpg');

const dailyPapers = ({ settings }: Services, { account }: Learner) => ({
  name: 'papers',
  key: account.id,
  count: settings.PAPERS_PER_DAY,
  per: DAY,
});

/**
 * pg-boss redelivers an expired job, so another worker replaces a killed one before the paper times out. If the first
 * worker was only slow, both run, and `advance` lets only one of them save a report.
 */
const getJobExpirySeconds = (pageCount: number) => JOB_EXPIRY_BASE_SECONDS + pageCount * JOB_EXPIRY_SECONDS_PER_PAGE;

const queueJob = (through: Pick<Services, 'jobs' | 'db'>, { id, childId, queuedAt, imagePaths }: PaperUpload) =>
  enqueue<PaperJob>(
    through,
    PAPER_QUEUE.name,
    { childId, paperId: id, queuedAt: queuedAt.toISOString() },
    { expireInSeconds: getJobExpirySeconds(imagePaths.length) },
  );

const fromFileStore = <Result>({ log }: Services, work: Promise<Result>) =>
  work.catch((err: unknown) => {
    log.error({ err }, 'The file store failed');
    throw new ApiError('unavailable', 'Photos cannot be reached just now. Try again shortly.');
  });

/** Either the photos, the row and the job are all stored, or none is. */
export async function storePaper(
  services: Services,
  child: Learner,
  uploaded: UploadedPhoto[],
  sendingId?: string,
): Promise<PaperUpload> {
  const { db, jobs, files, clock, rateLimits } = services;
  const paper = { id: recordIdFor(child.id, sendingId), childId: child.id, grade: child.grade };
  const sentBefore = await findUpload(db, paper.id);
  if (sentBefore) return sentBefore;

  const photos = new Map<string, Buffer>();
  for (const [index, photo] of uploaded.entries()) {
    photos.set(`${folderOf(paper)}/${index + 1}.jpg`, await cleanPhoto(photo, index + 1));
  }

  await rateLimits.spend(dailyPapers(services, child));
  try {
    for (const [path, bytes] of photos) {
      await fromFileStore(services, files.put(path, bytes));
      await fromFileStore(services, files.put(lightCopyOf(path), await photoToShow(bytes, 0)));
    }
    return await db.transaction(async (transaction) => {
      const upload = await insertUpload({ db: transaction, clock }, { ...paper, imagePaths: [...photos.keys()] });
      await queueJob({ jobs, db: transaction }, upload);
      return upload;
    });
  } catch (error) {
    // The same paper, sent twice at once, has one folder.
    const sentMeanwhile = await findUpload(db, paper.id).catch(() => undefined);
    await Promise.allSettled([
      sentMeanwhile ?? files.deleteAll(folderOf(paper)),
      rateLimits.refund(dailyPapers(services, child)),
    ]);
    if (sentMeanwhile) return sentMeanwhile;
    throw error;
  }
}

export async function readPhoto(services: Services, path: string, turn: PageTurn = 0): Promise<Uint8Array> {
  const photo = await fromFileStore(services, services.files.getBytes(lightCopyOf(path)));
  return turn === 0 ? photo : photoToShow(photo, turn);
}

/** A paper that has not failed is left as it is, so a second tap does no harm. */
export async function retryPaper(services: Services, { child, upload }: OwnedPaper): Promise<PaperUpload> {
  const { db, jobs, clock, rateLimits } = services;
  if (upload.status !== 'failed') return upload;
  await rateLimits.spend(dailyPapers(services, child));
  let queued: PaperUpload | undefined;
  try {
    queued = await db.transaction(async (transaction) => {
      const again = await requeue({ db: transaction, clock }, upload.id);
      if (again) await queueJob({ jobs, db: transaction }, again);
      return again;
    });
  } finally {
    if (!queued) await rateLimits.refund(dailyPapers(services, child));
  }
  return queued ?? { ...upload, status: 'queued', errorCode: null };
}

/** If the file store is down everything stays, so that the family can try again and no photo is orphaned. */
export function deletePaper(services: Services, upload: PaperUpload): Promise<void> {
  return services.db.transaction(async (transaction) => {
    await deleteUpload(transaction, upload.id);
    await replaceEvidence(transaction, sittingOf(upload), []);
    await withdrawMistakes(transaction, sittingOf(upload), []);
    await fromFileStore(services, services.files.deleteAll(folderOf(upload)));
  });
}
