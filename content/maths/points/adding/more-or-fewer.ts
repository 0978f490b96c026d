import { findError, quantitySense } from '@/content/maths/frames';
import {
  amount,
  ANIMALS,
  CHILDREN,
  count,
  faq,
  keyIdea,
  lit,
  nth,
  onlyFor,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
  whether,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Noun, Recipe, Sketch, Working } from '@/content/maths/kit';
import { plusOrMinus } from '@/content/maths/methods';
import { choosesWrongOperation, followsKeyWord } from '@/content/maths/misconceptions';
import { bothTogether, comparing, moreOrLess, STICKER } from './comparisons';
import { regroupings } from './number-stories';
import { choosingStep, equation, finalStep, mistaken, opposite, resultOf, SIGNS, written, type Sum } from './sums';

function sum({ random, focus, level }: Recipe): Sum {
  const operator = focus === 'two-questions' ? random.pick(SIGNS) : nth(SIGNS, Number(focus === 'fewer'));
  const most = focus === 'two-questions' ? level(29, 39, 49) : level(39, 69, 99);
  return random.until(
    (): Sum => [random.int(14, most), operator, random.pick([random.int(3, 8), level(5, 10, 20)])],
    (drawnSum) => resultOf(drawnSum) > 9 && resultOf(drawnSum) <= most && regroupings(drawnSum) === 0,
  );
}

function otherAmount(asked: Sum, known: Bilingual, other: Bilingual, counted: Noun, wordMisleads = false): Working {
  const slip = wordMisleads ? followsKeyWord : choosesWrongOperation;
  const { figure, because, pointer, whoHasMore } = comparing(asked, known, other);
  return {
    figure,
    answer: amount(resultOf(asked), counted),
    routes: [written(asked)],
    traps: [trap(slip, resultOf(mistaken(asked)))],
    steps: [
      whoHasMore,
      choosingStep(
        asked,
        t`要求的数，比${asked[0]}大还是小？ | Is the number we want above or below ${asked[0]}?`,
        pointer,
        slip,
      ),
      finalStep(asked),
    ],
    explanation: sentences(because, t`${equation(asked)}。 | ${equation(asked)}.`),
  };
}

const fromBars = skill('from-bars', (recipe) => {
  const [asked, [known, other]] = [sum(recipe), twoOf(recipe.random, ANIMALS)];
  const [a, operator, b] = asked;
  return {
    ...otherAmount(asked, known, other, other),
    prompt: t`有${count(a, known)}，${other}比${known}${moreOrLess(operator)}${b}只。${other}有多少只？
      | There are ${count(a, known)}, and ${b} ${moreOrLess(operator)} ${other} than ${known}. How many ${other} are there?`,
  };
});

function stickers(recipe: Recipe): Sketch {
  const [asked, [known, other]] = [sum(recipe), twoOf(recipe.random, CHILDREN)];
  const [a, operator, b] = asked;
  // Told from the known child's side, the story's word points the wrong way.
  const wordMisleads = recipe.level(false, false, true);
  const [subject, object, word] = wordMisleads
    ? [known, other, moreOrLess(opposite(operator))]
    : [other, known, moreOrLess(operator)];
  return {
    ...otherAmount(asked, known, other, STICKER, wordMisleads),
    prompt: t`${known}有${count(a, STICKER)}。${subject}比${object}${word}${b}张。${other}有多少张？
      | ${known} has ${count(a, STICKER)}. ${subject} has ${b} ${word} than ${object}. How many does ${other} have?`,
  };
}

const couldItBe = quantitySense('could-it-be', (recipe) => {
  const { random } = recipe;
  const [[, operator], [known, other]] = [sum(recipe), twoOf(random, CHILDREN)];
  const [skips, little] = [random.int(42, 58), random.int(2, 4)];
  const near: Sum = [skips, operator, little];
  return {
    scene: t`${known}跳绳跳了${skips}下，${other}比${known}${moreOrLess(operator)}一点儿。猜猜${other}跳了多少下。
      | ${known} does ${skips} skips, and ${other} does slightly ${moreOrLess(operator)}. Guess ${other}'s number.`,
    figure: { kind: 'numberLine', from: 0, to: 100, step: 10, points: [{ at: skips, label: `${skips}` }] },
    right: resultOf(near),
    wrong: [trap(followsKeyWord, resultOf(mistaken(near))), plusOrMinus(skips, operator, 35)],
    writes: equation(near),
    steps: [
      {
        ask: t`${other}的数，在${skips}的哪一边？ | On which side of ${skips} is ${other}'s number?`,
        answer: whether(operator === '-', t`左边 | Left`, t`右边 | Right`),
        nudge: t`谁跳得多？ | Who skips more?`,
        pointer: lit(t`从这里往哪边走，数会变大？ | Which way from here do the numbers grow?`, 'point:0'),
      },
    ],
    pointer: t`“一点儿”是离得近，还是离得远？ | Does “slightly” mean near, or far?`,
    explanation: t`${resultOf(near)}只比${skips}${moreOrLess(operator)}${little}，是${moreOrLess(operator)}一点儿。
      | ${resultOf(near)} is only ${little} ${moreOrLess(operator)} than ${skips}.`,
  };
});

export const moreOrFewer: MathsPoint = {
  id: 'more-or-fewer',
  name: t`求比一个数多几或少几的数 | So many more, so many fewer`,
  grade: 1,
  theme: 'quantityRelationships',
  competencies: ['modelAwareness', 'geometricIntuition'],
  prerequisites: ['finding-difference'],
  focuses: ['more', 'fewer', 'two-questions'],
  keyTerms: ['比他多', '比她多', '比他少', '比她少', '多一些', '少一些', 'fewer than'],
  bigIdea: t`先想谁多谁少。求多的用加法，求少的用减法。
    | First think who has more. Add to find the larger amount, and subtract to find the smaller.`,
  commonQuestions: [
    faq(
      t`看到“多”就加吗？ | Does “more” always mean add?`,
      '就加, 就减, always',
      t`不一定。要看求的是多的那个，还是少的那个。 | No. It depends on whether you want the larger amount or the smaller.`,
    ),
    faq(
      t`分不清谁多，怎么办？ | What if I cannot tell who has more?`,
      '分不清, 谁多, who has more',
      t`各画一条线段，左边对齐，多的画长一些。 | Draw a bar for each from the same starting line, and make the larger amount longer.`,
    ),
  ],
  explainBack: {
    ask: t`你怎么知道该加还是该减？ | How did you know whether to add or subtract?`,
    keyIdeas: [
      keyIdea(
        t`先看谁多谁少，求多的就加，求少的就减。 | I see who has more. I add for the larger and subtract for the smaller.`,
        '多的, 少的, 谁多, 比, 更多, 更少, more, fewer, larger, smaller, less',
        t`要求的那条线段，是长的还是短的？ | Was the bar you wanted the long bar or the short bar?`,
      ),
    ],
    weakReason: t`题里有两个数，加起来就行。 | There are two numbers, so I add them.`,
  },
  generators: [
    fromBars,
    onlyFor(['more', 'fewer'], story('stickers', stickers)),
    onlyFor(['two-questions'], story('both-together', bothTogether(sum))),
    couldItBe,
    findError('check-a-friend', stickers),
  ],
};
