import { availableParallelism } from 'node:os';
import { afterAll, expect, it, vi } from 'vitest';
import { findMathsPoint, mathsPoints } from '@/content/maths/points';
import { startWorkerPool } from '@/dev/worker-pool';

vi.setConfig({ maxConcurrency: availableParallelism() });
const pool = startWorkerPool('dev/content/check-point.worker.ts');
afterAll(() => pool.end());

it.concurrent.each(mathsPoints)('$id is sound over 200 seeds of each generator', async ({ id }) => {
  expect(await pool.runTask(id, 200)).toEqual([]);
});

it.each(mathsPoints)('$id has only prerequisites that exist', ({ prerequisites }) => {
  expect(prerequisites.filter((id) => !findMathsPoint(id))).toEqual([]);
});
