import { amount, calc, clauses, nth, range, sentences, t, trap } from '@/content/maths/kit';
import type { Bilingual, Counted, Figure, Misconception, Random, StepSketch, Working } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { TableCell } from '@/shared/figures/data';

/** One calculation on the way, with where to look for its numbers. */
export interface Stage extends Pick<StepSketch, 'ask' | 'nudge' | 'traps' | 'lights'> {
  sum: string;
  counted?: Counted;
}

export const stageStep = ({ counted, ...stage }: Stage): StepSketch => ({
  ...stage,
  answer: amount(calc(stage.sum), counted),
  pointer: t`可以这样列式：${stage.sum}。 | You can write it as ${stage.sum}.`,
});

/** Stages in turn, of which the last gives the answer. `route` is the whole of it as one sum. */
export function inStages(route: string, because: Bilingual, stages: Stage[], leadUp: StepSketch[] = []): Working {
  const { sum, counted, traps } = nth(stages, -1);
  const lines = clauses(stages.map((stage) => `${stage.sum} = ${calc(stage.sum)}`));
  return {
    answer: amount(calc(sum), counted),
    routes: [route],
    traps: [...(traps ?? []), stages.length > 1 && trap(stopsAfterOneStep, calc(nth(stages, -2).sum))],
    steps: [...leadUp, ...stages.map(stageStep)],
    explanation: sentences(because, t`${lines}。 | ${lines}.`),
  };
}

export const tableOf = (...rows: TableCell[][]): Figure => ({ kind: 'table', headings: 'both', rows });

/** So many different multiples of `step`, from `least` to `most`, in any order. */
export const distinct = (random: Random, size: number, least: number, most: number, step = 1) =>
  random.sample(range(Math.floor((most - least) / step) + 1), size).map((at) => least + at * step);

export const placeOfMost = (values: number[]) => values.indexOf(Math.max(...values));

export const placeOfLeast = (values: number[]) => values.indexOf(Math.min(...values));

export const checksOneCondition: Misconception = {
  id: 'checks-one-condition',
  name: t`只看了一个条件 | Checks only one condition`,
  errorType: 'method',
  ask: t`要求有两条。另一条也满足吗？ | There is a second condition. Is that met too?`,
  habit: t`有两个条件时，只检查了其中一个就下结论。 | With two conditions to meet, the child decides after checking just one.`,
};
