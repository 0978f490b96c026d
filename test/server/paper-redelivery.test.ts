import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { newFamily } from '@/test/support/families';
import { serverForTests } from '@/test/support/harness';
import { paperOnce, queuedPaper } from '@/test/support/papers';

const server = serverForTests({ PAPER_WORKERS: '2' });

/** Blocks the next worker that loads a photo, until `resume` is called. */
function suspendNextWorker() {
  const { files } = server.services;
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  const suspended = new Promise((resolve) => {
    vi.spyOn(files, 'getBytes').mockImplementationOnce(async (path) => {
      resolve();
      await resumed;
      return files.getBytes(path);
    });
  });
  onTestFinished(() => resume());
  return { suspended, resume };
}

/** pg-boss reads the database's clock, so the job's start time is moved back instead. */
async function ageActiveJobs(seconds) {
  await server.services.db.execute(
    sql`update pgboss.job set started_on = started_on - make_interval(secs => ${seconds}) where state = 'active'`,
  );
  await server.services.jobs.maintain();
}

const countFinishedRuns = () => server.logs.filter((line) => line.includes('Paper checked')).length;

test('a page that a worker has held for 30 s gets its one report from another worker', async () => {
  const { parent, child } = await newFamily(server);
  const [secondWorkerPage, firstWorkerPage] = [['24×3=|62'], ['18×4=|42']];
  const firstWorker = suspendNextWorker();
  const { id } = await queuedPaper(parent, child.id, [secondWorkerPage, firstWorkerPage], 1);
  await firstWorker.suspended;

  await ageActiveJobs(30);
  const paper = await paperOnce(parent, id);
  expect(paper.report.questions).toMatchObject([{ text: '24×3=' }]);

  firstWorker.resume();
  await expect.poll(countFinishedRuns, { timeout: 20_000 }).toBe(2);
  expect(await paperOnce(parent, id)).toEqual(paper);
});
