import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { LIMITS } from '@/shared/limits';
import type { Database } from './database/connection';
import type { Services } from './services';

export const PAPER_QUEUE = { name: 'papers', retryLimit: 1, retryDelay: 1, expireInSeconds: LIMITS.paperSeconds };

/** Lets pg-boss run its statements on our pool, or inside one of our transactions. */
const through = (db: Database): PgBoss.Db => ({
  executeSql(text, values) {
    const parts = text.split(/\$(\d+)/);
    const isParameter = (index: number) => index % 2 === 1;
    const bound = () =>
      parts.map((part, index) => (isParameter(index) ? sql.param(values[Number(part) - 1]) : sql.raw(part)));
    return db.execute(values?.length ? sql.join(bound()) : sql.raw(text));
  },
});

export async function migrateJobs(db: Database): Promise<void> {
  const boss = await new PgBoss({ db: through(db), supervise: false, schedule: false }).start();
  await boss.createQueue(PAPER_QUEUE.name, PAPER_QUEUE);
  await boss.stop({ graceful: false });
}

export function startJobs(db: Database, log: Logger): Promise<PgBoss> {
  // A killed worker's job is retried only when maintenance finds it expired.
  const boss = new PgBoss({ db: through(db), migrate: false, schedule: false, maintenanceIntervalSeconds: 5 });
  boss.on('error', (err) => log.error({ err }, 'The job queue failed'));
  return boss.start();
}

/** Given a transaction, the job is queued together with the rows that it is about, or not at all. */
export async function enqueue<Data extends { childId: string }>(
  { jobs, db }: Pick<Services, 'jobs' | 'db'>,
  queue: string,
  data: Data,
  options?: PgBoss.ExpirationOptions,
): Promise<void> {
  const id = await jobs.send(queue, data, { ...options, db: through(db) });
  if (!id) throw new Error(`The queue "${queue}" has not been created`);
}

export async function deleteJobsOf(db: Database, childId: string): Promise<void> {
  await db.execute(sql`delete from pgboss.job where data->>'childId' = ${childId}`);
  await db.execute(sql`delete from pgboss.archive where data->>'childId' = ${childId}`);
}
