import { capital, CHILDREN, count, noun, oneOf, sentences, t, trap, twoOf } from '@/content/maths/kit';
import type { Bilingual, StepSketch, Writer } from '@/content/maths/kit';
import { moreAndFewer, type PlusOrMinus } from '@/content/maths/methods';
import { choosesWrongOperation, stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { Tint } from '@/shared/figures';
import { inTurn } from './chains';
import { resultOf, type DrawSum, type Sum } from './sums';

export const STICKER = noun('张', '贴纸', 'sticker');

export const moreOrLess = (operator: PlusOrMinus) => (operator === '+' ? t`多 | more` : t`少 | fewer`);

/** The known amount is the sum's first number, and the other is so many more or fewer. */
export function comparing(sum: Sum, known: Bilingual, other: Bilingual) {
  const [a, operator] = sum;
  const { figure, because, pointer } =
    operator === '+'
      ? moreAndFewer([other, resultOf(sum)], [known, a], 'larger')
      : moreAndFewer([known, a], [other, resultOf(sum)], 'smaller');
  const whoHasMore: StepSketch = {
    ask: t`先想一想，谁的多？ | First, who has more?`,
    answer: oneOf([capital(known), capital(other)], capital(operator === '+' ? other : known)),
    writes: t`${other}的${moreOrLess(operator)} | ${capital(other)}: ${moreOrLess(operator)}`,
    nudge: t`把有“比”的那句话慢慢读一遍。 | Read the sentence with “than” again, slowly.`,
    pointer: t`看图，哪条线段更长？ | Look at the bars. Which is longer?`,
  };
  return { figure, because, pointer, whoHasMore };
}

export const knownBar = (label: Bilingual, size: number, tint: Tint) => ({
  label,
  segments: [{ size, label: `${size}`, tint }],
});

/** Only the gap is numbered. The amount is a step on the way, so it gets no question mark. */
export const comparedBar = (label: Bilingual, sum: Sum, tint: Tint, [a, operator, b] = sum) => ({
  label,
  segments: [
    { size: Math.min(a, resultOf(sum)), tint },
    { size: b, label: `${b}`, tint, dashed: operator === '-' },
  ],
});

export const bothTogether =
  (draw: DrawSum): Writer =>
  (recipe) => {
    const [sum, [known, other]] = [draw(recipe), twoOf(recipe.random, CHILDREN)];
    const [a, operator, b] = sum;
    const { whoHasMore } = comparing(sum, known, other);
    const question = t`两人一共有多少张？ | How many do they have together?`;
    const working = inTurn([...sum, '+', a], [t`${other}有多少张？ | How many does ${other} have?`, question], STICKER);
    return {
      ...working,
      prompt: sentences(
        t`${known}有${count(a, STICKER)}，${other}比${known}${moreOrLess(operator)}${b}张。
          | ${known} has ${count(a, STICKER)}, and ${other} has ${b} ${moreOrLess(operator)} than ${known}.`,
        question,
      ),
      figure: { kind: 'barModel', bars: [knownBar(known, a, 'blue'), comparedBar(other, sum, 'green')], total: '?' },
      traps: [
        trap(stopsAfterOneStep, resultOf(sum)),
        operator === '-' &&
          trap(choosesWrongOperation, a + b, t`${b}是${other}的张数吗？ | Is ${b} the number that ${other} has?`),
      ],
      steps: [whoHasMore, ...working.steps],
    };
  };
