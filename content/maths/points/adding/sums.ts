import { choice, nth, t, trap } from '@/content/maths/kit';
import type { Bilingual, Misconception, Random, Recipe, StepSketch, Working, Writer } from '@/content/maths/kit';
import { calculate, plusOrMinus, type PlusOrMinus } from '@/content/maths/methods';
import { choosesWrongOperation, sameOperationNotInverse } from '@/content/maths/misconceptions';
import { UNDO_STEP_ASK } from '@/content/maths/misconceptions/asks';
import type { Hint } from '@/shared/item';

export type Sum = [a: number, operator: PlusOrMinus, b: number];

export type DrawSum = (recipe: Recipe) => Sum;

export type Method = (...sum: Sum) => Working;

export const SIGNS = ['+', '-'] as const;

export const written = (sum: Sum) => sum.join(' ');

export const resultOf = (sum: Sum) => plusOrMinus(...sum);

export const equation = (sum: Sum) => `${written(sum)} = ${resultOf(sum)}`;

export const opposite = (operator: PlusOrMinus): PlusOrMinus => (operator === '+' ? '-' : '+');

/** The same numbers with the other operation, as a child would order them. */
export const mistaken = ([a, operator, b]: Sum): Sum =>
  operator === '-' ? [a, '+', b] : [Math.max(a, b), '-', Math.min(a, b)];

/** An addition that makes `whole`, or a subtraction from it, with no zero anywhere. */
export function factOf(random: Random, whole: number, operator: PlusOrMinus): Sum {
  const part = random.int(1, whole - 1);
  return [operator === '+' ? whole - part : whole, operator, part];
}

export const practise =
  (draw: DrawSum, method: Method, instruction?: Bilingual): Writer =>
  (recipe) => {
    const working = method(...draw(recipe));
    return { ...calculate(working, instruction), figure: working.figure ?? nth(working.steps, 0).figure };
  };

/** 列式 by tapping, for children who are new to the signs. */
export const choosingStep = (sum: Sum, nudge: Hint, pointer: Hint, slip = choosesWrongOperation): StepSketch => ({
  ask: t`该用哪个算式？ | Which calculation fits?`,
  answer: choice(
    written(sum),
    trap(slip, written(mistaken(sum)), slip === sameOperationNotInverse ? UNDO_STEP_ASK : undefined),
  ),
  nudge,
  pointer,
});

/** One step for a calculation that is not itself the lesson. */
export function workingStep(
  sum: Sum,
  ask: Bilingual = t`${written(sum)}得多少？ | What is ${written(sum)}?`,
): StepSketch {
  const [a, operator, b] = sum;
  const way = operator === '+' ? t`往后 | on` : t`往回 | back`;
  const hints =
    Math.max(a, b) <= 20
      ? {
          nudge:
            operator === '+'
              ? t`想一想，${a}和${b}合起来是几？ | What do ${a} and ${b} make together?`
              : t`${b}和几合起来是${a}？ | ${b} and what make ${a}?`,
          pointer: t`从${a}起，${way}数${b}个。 | Start at ${a}, and count ${way} ${b}.`,
        }
      : {
          nudge: t`相同数位上的数才能相加减。 | Work with digits in the same place.`,
          pointer: t`从个位起算${written(sum)}，留心进位或退位。
            | Work out ${written(sum)} from the ones, carrying or borrowing as needed.`,
        };
  return { ask, answer: resultOf(sum), sum: written(sum), ...hints };
}

/** The same as a problem's last step, which takes the problem's answer with its unit. */
export const finalStep = (sum: Sum, ask?: Bilingual): StepSketch => ({ ...workingStep(sum, ask), answer: undefined });

export const mixesWholeAndPart: Misconception = {
  id: 'mixes-whole-and-part',
  name: t`分不清总数和部分 | Mixes up the whole and a part`,
  errorType: 'concept',
  ask: t`哪个数是全部？一部分会比全部还多吗？ | Which number is all of them? Can a part be more than that?`,
  habit: t`求一部分时，把总数和另一部分合在了一起。 | To find a part, the child joins the whole and the other part.`,
};
