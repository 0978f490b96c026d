import { availableParallelism } from 'node:os';
import { afterAll, expect, it, vi } from 'vitest';
import { startWorkerPool } from '@/dev/worker-pool';
import { MATHS_LESSONS } from '@/test/support/tutor/simulate';

vi.setConfig({ maxConcurrency: availableParallelism() });
const pool = startWorkerPool('test/full/simulated-pupils.worker.ts');
afterAll(() => pool.end());

/** Books share their lessons' teaching, and the tutor knows nothing else of a lesson but its title. */
const distinct = new Map(
  MATHS_LESSONS.map((entry) => [
    JSON.stringify([entry.lesson.knowledgePointIds, entry.lesson.focuses, entry.grade <= 2]),
    entry,
  ]),
);
const lessons = [...distinct.values()].map(({ lesson }, seed) => [lesson.id, seed]);

it.concurrent.each(lessons)(
  'every pupil gets through %s, and one when the model misbehaves',
  async (lessonId, seed) => {
    expect(await pool.runTask(lessonId, seed)).toEqual([]);
  },
);
