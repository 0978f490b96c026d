import { calc, choice, lit, nth, t, trap, whether } from '@/content/maths/kit';
import type { Bilingual, Counted, Misconception, StepSketch, Working } from '@/content/maths/kit';
import { solvedBy } from '@/content/maths/methods';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import { setUpProportion, type Terms } from './cross-products';
import { keepsDifference, twoRows } from './ratios';
import { VARIATIONS } from './variation';

export const wrongVariation: Misconception = {
  id: 'direct-for-inverse',
  name: t`正、反比例用反 | Swaps direct and inverse proportion`,
  errorType: 'method',
  ask: t`一个量变大时，另一个应该变大还是变小？ | When an amount grows here, should the other grow or shrink?`,
  habit: t`没有先找不变的量就列式；比值一定用正比例，乘积一定用反比例。 | The fixed amount is not found first. A fixed quotient calls for direct proportion, and a fixed product for inverse.`,
};

const kindStep = (fixed: Bilingual, isDirect: boolean): StepSketch => ({
  ask: t`${fixed}不变，表里的两个量是什么关系？ | With ${fixed} fixed, how are the amounts in the table related?`,
  answer: whether(isDirect, VARIATIONS.direct, VARIATIONS.inverse),
  traps: [trap(wrongVariation, isDirect ? VARIATIONS.inverse : VARIATIONS.direct)],
  nudge: t`${fixed}是这两个量相除得到的，还是相乘得到的？ | Do you get ${fixed} by dividing the amounts, or by multiplying them?`,
  pointer: lit(t`用两个数都知道的这一列想一想。 | Think with this column, where both numbers are known.`, 'column:1'),
});

export interface Pairing {
  names: [Bilingual, Bilingual];
  fixed: Bilingual;
  counted: Counted;
}

export function directly({ names, fixed, counted }: Pairing, terms: Terms): Working {
  const [a, b, c] = terms;
  const working = setUpProportion(terms, counted);
  return {
    ...working,
    figure: twoRows([names[0], a, c], [names[1], b, 'x']),
    steps: [
      kindStep(fixed, true),
      nth(working.steps, 0),
      {
        ...nth(working.steps, -1),
        figure: working.figure,
        nudge: t`两个外项的积，等于两个内项的积。 | The outer terms and the inner terms have the same product.`,
      },
    ],
  };
}

export function inversely({ names, fixed, counted }: Pairing, a: number, b: number, c: number): Working {
  return {
    figure: twoRows([names[0], a, c], [names[1], b, 'x']),
    ...solvedBy([`${a} × ${b} ÷ ${c}`], counted),
    traps: [trap(wrongVariation, calc(`${b} × ${c} ÷ ${a}`)), trap(stopsAfterOneStep, a * b)],
    steps: [
      kindStep(fixed, false),
      {
        ask: t`把要求的量设为x，哪个方程是对的？ | Call the unknown x. Which equation is right?`,
        answer: choice(
          `${c}x = ${a} × ${b}`,
          trap(wrongVariation, `${a} : ${b} = ${c} : x`),
          trap(
            keepsDifference,
            `${c} + x = ${a} + ${b}`,
            t`把这两种量加起来，能表示${fixed}吗？ | Does adding these two kinds of amount give ${fixed}?`,
          ),
        ),
        nudge: t`等号两边都要表示${fixed}。 | Both sides must stand for ${fixed}.`,
        pointer: lit(
          t`每一列的两个数，怎样算才得到同一个结果？ | What can you do with each column’s numbers to get the same result?`,
          'column:1',
          'column:2',
        ),
      },
      {
        ask: t`x是多少？ | What is x?`,
        sum: `${a * b} ÷ ${c}`,
        nudge: t`先估一估：它应该比${b}大，还是小？ | Estimate first. Should it be more or less than ${b}?`,
        pointer: t`${c}乘x等于${a * b}。 | ${c} times x makes ${a * b}.`,
      },
    ],
    explanation: t`${fixed}不变，所以${c}x = ${a} × ${b}，x = ${(a * b) / c}。
      | With ${fixed} fixed, ${c}x = ${a} × ${b}, so x = ${(a * b) / c}.`,
  };
}
