import { availableParallelism } from 'node:os';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { Worker } from 'jest-worker';

const OUTPUT_DIRECTORY = '.cache/workers';

type WorkerPool<Task extends (...args: never[]) => unknown> = Worker & {
  runTask: (...args: Parameters<Task>) => Promise<Awaited<ReturnType<Task>>>;
};

/**
 * Runs the `runTask` export of `entryPoint` in one process per core, up to `maxWorkers`.
 * The module is bundled first, since it runs faster as a bundle than under the loaders of tsx and Vitest.
 */
export function startWorkerPool<Task extends (...args: never[]) => unknown>(entryPoint: string, maxWorkers = Infinity) {
  const outfile = path.resolve(OUTPUT_DIRECTORY, `${path.parse(entryPoint).name}.cjs`);
  buildSync({
    entryPoints: [entryPoint],
    outfile,
    bundle: true,
    platform: 'node',
    packages: 'external',
    sourcemap: true,
    sourcesContent: false,
  });
  return new Worker(outfile, {
    exposedMethods: ['runTask'],
    numWorkers: Math.min(maxWorkers, availableParallelism()),
    forkOptions: {
      execArgv: ['--enable-source-maps', '--max-semi-space-size=64'],
      stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
    },
  }) as WorkerPool<Task>;
}
