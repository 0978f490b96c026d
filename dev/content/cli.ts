import { parseArgs } from 'node:util';
import type { MathsPoint } from '@/content/maths/knowledge-point';
import { mathsPoint, mathsPoints, strands } from '@/content/maths/points';
import { LANGUAGES } from '@/shared/language';
import { checkPoint } from './check-point';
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

if (language) {
  for (const point of points) {
    const problems = point.generators.flatMap((generator) => [...samplesOf(point, generator, 1, Number(values.seed))]);
    for (const problem of problems) console.log(printProblem(problem, language));
  }
} else {
  const faults = points.flatMap((point) => checkPoint(point, Number(values.samples)));
  console.log([...faults, `Points checked: ${points.length}. Faults: ${faults.length}.`].join('\n'));
  process.exitCode = faults.length > 0 ? 1 : 0;
}
