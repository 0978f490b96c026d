import { setTimeout as sleep } from 'node:timers/promises';
import type PgBoss from 'pg-boss';
import type { PaperReader } from '@/server/adapters/paper-reader';
import { PAPER_QUEUE } from '@/server/jobs';
import { advance } from '@/server/papers/queries';
import type { PaperJob } from '@/server/papers/store';
import type { Services } from '@/server/services';
import { SECOND } from '@/server/time';
import { LIMITS } from '@/shared/limits';
import { checkPaper } from './check-paper';

const IDLE_TIME = SECOND / 5;

const isTimeout = (error: unknown): boolean =>
  error instanceof Error && (error.name === 'TimeoutError' || isTimeout(error.cause));

async function runJob(
  services: Services,
  reader: PaperReader,
  job: PgBoss.JobWithMetadata<PaperJob>,
  stopping: AbortSignal,
) {
  const { db, clock, log } = services;
  const upload = await advance(db, { id: job.data.paperId, queuedAt: new Date(job.data.queuedAt) }, 'analysing');
  if (!upload) return;
  const waitedMs = clock.now().getTime() - upload.queuedAt.getTime();
  const deadline = AbortSignal.timeout(Math.max(0, LIMITS.paperSeconds * SECOND - waitedMs));
  const start = performance.now();
  const ended = await checkPaper(services, reader, upload, AbortSignal.any([stopping, deadline])).catch(
    async (err: unknown) => {
      if (deadline.aborted || isTimeout(err)) return advance(db, upload, 'failed', 'timeout');
      if (job.retryCount < job.retryLimit) throw err;
      log.error({ err }, 'A paper could not be checked');
      return advance(db, upload, 'failed', 'unavailable');
    },
  );
  const times = { waitedMs, ms: Math.round(performance.now() - start) };
  log.info({ ...times, pages: upload.imagePaths.length, outcome: ended?.errorCode ?? ended?.status }, 'Paper checked');
}

async function takeJob(services: Services, reader: PaperReader, stopping: AbortSignal): Promise<boolean> {
  const { jobs, log } = services;
  const [job] = await jobs.fetch<PaperJob>(PAPER_QUEUE.name, { includeMetadata: true });
  if (!job) return false;
  await runJob(services, reader, job, stopping).then(
    () => jobs.complete(job.name, job.id),
    (err: unknown) => {
      log.warn({ err }, 'A paper goes back to the queue');
      return jobs.fail(job.name, job.id);
    },
  );
  return true;
}

/** pg-boss's own `work` leaves its last query unawaited, so a database outage in mid-job would end the process. */
async function work(services: Services, reader: PaperReader, stopping: AbortSignal) {
  while (!stopping.aborted) {
    const wasBusy = await takeJob(services, reader, stopping).catch((err: unknown) =>
      services.log.error({ err }, 'The paper queue failed'),
    );
    if (!wasBusy) await sleep(IDLE_TIME, null, { signal: stopping }).catch(() => null);
  }
  reader.close();
}

/** Each worker checks one paper at a time. Stopping them hands an unfinished paper back to the queue. */
export function startPaperWorkers(services: Services, openReader: () => PaperReader, count: number) {
  const stop = new AbortController();
  const workers = Array.from({ length: count }, () => work(services, openReader(), stop.signal));
  return async () => {
    stop.abort();
    await Promise.all(workers);
  };
}
