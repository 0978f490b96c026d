import { parseArgs } from 'node:util';
import type { MathsPoint } from '@/content/maths/knowledge-point';
import { mathsPoint, mathsPoints, strands } from '@/content/maths/points';
import { startWorkerPool } from '@/dev/worker-pool';
import { LANGUAGES } from '@/shared/language';
import type { runTask as checkPointById } from './check-point.worker';
import { printProblem } from './print-problem';
import { samplesOf } from './samples';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    samples: { type: 'string', default: '60' },
    print: { type: 'string' },
    seed: { type: 'string', default: '1' },
  },
});

const named = (name: string): MathsPoint[] => strands[name] ?? [mathsPoint(name)];
const points = positionals.length > 0 ? positionals.flatMap(named) : mathsPoints;
const language = LANGUAGES.find((known) => known === values.print);

async function checkPoints() {
  const pool = startWorkerPool<typeof checkPointById>('dev/content/check-point.worker.ts', points.length);
  const checks = points.map(async ({ id }) => {
    const pointFaults = await pool.runTask(id, Number(values.samples));
    for (const fault of pointFaults) console.log(fault);
    return pointFaults;
  });
  const faults = (await Promise.all(checks)).flat();
  await pool.end();
  console.log(`Points checked: ${points.length}. Faults: ${faults.length}.`);
  process.exitCode = faults.length > 0 ? 1 : 0;
}

if (language) {
  for (const point of points) {
    const problems = point.generators.flatMap((generator) => [...samplesOf(point, generator, 1, Number(values.seed))]);
    for (const problem of problems) console.log(printProblem(problem, language));
  }
} else {
  void checkPoints();
}
