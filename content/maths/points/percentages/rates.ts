import { calc, show, t } from '@/content/maths/kit';
import type { Bilingual, Counted, Recipe, StepSketch, Value } from '@/content/maths/kit';
import { giving } from '@/content/maths/methods';

/** What percentage `part` is of `whole`. */
export const percentStep = (ask: Bilingual, part: Value, whole: Value): StepSketch => {
  const sum = `${show(part)} ÷ ${show(whole)}`;
  return {
    ask,
    sum,
    answer: calc(sum, 'percent'),
    nudge: t`求一个量是另一个量的百分之几，谁作除数？ | To find what percentage an amount is of another, which do you divide by?`,
    pointer: t`先算${sum}，再把小数化成百分数。 | Work out ${sum}, then write the decimal as a percentage.`,
  };
};

/** So many per cent of `whole`. */
export const shareStep = (ask: Bilingual, whole: Value, rate: Value, counted?: Counted): StepSketch => ({
  ask,
  ...giving(`${show(whole)} × ${show(rate)}%`, counted),
  nudge: t`这里的${rate}%，是谁的${rate}%？ | That is ${rate}% of what?`,
  pointer: t`把${rate}%化成小数，再和${whole}相乘。 | Write ${rate}% as a decimal, and multiply ${whole} by it.`,
});

/** The whole of which `part` is so many per cent. */
export const wholeStep = (ask: Bilingual, part: Value, rate: Value, counted?: Counted): StepSketch => ({
  ask,
  ...giving(`${show(part)} ÷ ${show(rate)}%`, counted),
  nudge: t`要求的量的${rate}%是${part}。它比${part}大还是小？
    | ${rate}% of the amount we want is ${part}. Is that amount more or less than ${part}?`,
  pointer: t`求单位“1”，用${part}除以它对应的百分数。 | For the whole, divide ${part} by its percentage.`,
});

export const roundRate = ({ random, level }: Recipe) =>
  random.pick(level([10, 20, 25, 30, 40], [15, 20, 25, 30, 35], [5, 12, 15, 35, 45]));
