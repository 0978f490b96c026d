import { findError, meaningOfStep } from '@/content/maths/frames';
import { allFor, drawn, faq, noun, sentences, skill, story, t, trap, type MathsPoint } from '@/content/maths/kit';
import type { PlusOrMinus } from '@/content/maths/methods';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import { SINGLE_STEP_ASK } from '@/content/maths/misconceptions/asks';
import { CHAIN_EXPLAINING, chainWithin, halves, inTurn, twoPartsGone, type Chain, type DrawChain } from './chains';
import { bothTogether, comparedBar, knownBar, moreOrLess } from './comparisons';
import { equation, resultOf, SIGNS, written, type DrawSum } from './sums';

const chain: DrawChain = ({ random, level }) =>
  chainWithin(random, [random.pick(SIGNS), '-'], [level(12, 25, 45), level(35, 80, 180)], level(99, 250, 500));

const comparison: DrawSum = ({ random, level }) => [
  random.int(level(30, 60, 120), level(42, 110, 210)),
  random.pick(SIGNS),
  random.int(level(8, 15, 35), level(14, 35, 75)),
];

const change = (operator: PlusOrMinus, size: number) =>
  t`${operator === '+' ? '又烤了' : '卖出'}${size}个 | ${operator === '+' ? 'bakes another' : 'sells'} ${size}`;

const bakeryDay = ([a, first, b, next, c]: Chain) =>
  t`面包房有${a}个面包，上午${change(first, b)}，下午${change(next, c)}。
    | A bakery has ${a} rolls. It ${change(first, b)} in the morning and ${change(next, c)} in the afternoon.`;

const bakery = story('bakery', (recipe) => {
  const [day, question] = [chain(recipe), t`现在有多少个？ | How many does it have now?`];
  return {
    ...inTurn(day, [t`中午的时候有多少个？ | How many does it have at midday?`, question], noun('个', '面包', 'roll')),
    prompt: sentences(bakeryDay(day), question),
  };
});

const threeParts = skill('three-parts', (recipe) => {
  const whole = recipe.random.until(
    () => chain(recipe),
    ([a, first, b, , c]) => first === '-' && a - b - c > a / 6,
  );
  const [a, , b, , c] = whole;
  const question = t`问号那一段是多少？ | How much is the piece with the question mark?`;
  return {
    ...inTurn(whole, [t`去掉第一段，还剩多少？ | How much is left without the first piece?`, question]),
    prompt: sentences(t`看线段图。 | Look at the bar.`, question),
    figure: twoPartsGone(a, b, c),
  };
});

const thirdAmount = skill('third-amount', (recipe) => {
  const first = comparison(recipe);
  const [a, operator, b] = first;
  const [, next, c] = recipe.random.until(
    () => comparison(recipe),
    ([, sign, gap]) => gap !== b && [operator, sign].includes('+'),
  );
  const question = t`蓝花有多少朵？ | How many are blue?`;
  return {
    ...inTurn(
      [...first, next, c],
      [t`要知道蓝花，先得知道黄花。黄花有多少朵？ | The blue depend on the yellow. How many are yellow?`, question],
      drawn('flower'),
    ),
    prompt: sentences(
      t`红花有${a}朵，黄花比红花${moreOrLess(operator)}${b}朵，蓝花比黄花${moreOrLess(next)}${c}朵。
        | There are ${a} red flowers, ${b} ${moreOrLess(operator)} yellow than red, and ${c} ${moreOrLess(next)} blue than yellow.`,
      question,
    ),
    figure: {
      kind: 'barModel',
      bars: [
        knownBar(t`红花 | Red`, a, 'red'),
        comparedBar(t`黄花 | Yellow`, first, 'yellow'),
        comparedBar(t`蓝花 | Blue`, [resultOf(first), next, c], 'blue'),
      ],
    },
  };
});

const hiddenQuestion = meaningOfStep('hidden-question', (recipe) => {
  const day = chain(recipe);
  const [first, second] = halves(day);
  return {
    scene: sentences(bakeryDay(day), t`有同学先算了${written(first)}。 | A pupil starts with ${written(first)}.`),
    subject: written(first),
    right: t`中午有多少个 | The rolls there at midday`,
    wrong: [
      trap(stopsAfterOneStep, t`最后有多少个 | The rolls there at the end`, SINGLE_STEP_ASK),
      t`全天卖出多少个 | The rolls sold all day`,
      t`下午卖出多少个 | The rolls sold in the afternoon`,
    ],
    steps: [
      {
        ask: t`题里哪个数还没有用到？ | Which number in the story has not been used?`,
        answer: second[2],
        writes: t`下午的${second[2]}个还没算 | The afternoon's ${second[2]} is still to come`,
        nudge: t`这一天，面包的个数变了几次？ | How many times did the number of rolls change?`,
        pointer: t`把算式里的数，在题里一个个划掉。 | Cross off each number of the calculation in the story.`,
      },
    ],
    pointer: t`算到这里，故事讲到了什么时候？ | How far through the day has that taken us?`,
    explanation: t`${equation(first)}是中午的个数。再算${equation(second)}，才是最后的。
      | ${equation(first)} gives the rolls at midday. Only ${equation(second)} gives the final number.`,
  };
});

export const twoStepAddingProblems: MathsPoint = {
  id: 'two-step-adding-problems',
  name: t`两步计算的加减问题 | Two-step adding and subtracting problems`,
  grade: 2,
  theme: 'quantityRelationships',
  competencies: ['modelAwareness', 'application'],
  prerequisites: ['more-or-fewer', 'column-addition'],
  focuses: ['change', 'compare'],
  keyTerms: ['两人一共', '两天一共', '两个班一共', '又运来', 'both together'],
  bigIdea: t`一步算不出来，就先找出藏在中间的那个问题。 | When a single step is not enough, find the question hidden in the middle.`,
  commonQuestions: [
    faq(
      t`怎么知道先求什么？ | How do I know what to find first?`,
      '先求, 先算, first',
      t`从问题往回想：要用到哪两个数？哪个还不知道，就先求它。
        | Think back from the question. Which amounts does it need? Find whichever is unknown.`,
    ),
    faq(
      t`一个数能用两次吗？ | Can a number be used twice?`,
      '两次, twice',
      t`能。只要每一次你都说得出它表示什么。 | Yes, so long as you can say what it means each time.`,
    ),
  ],
  explainBack: CHAIN_EXPLAINING,
  generators: [
    ...allFor(['change'], threeParts, bakery, hiddenQuestion),
    ...allFor(
      ['compare'],
      thirdAmount,
      story('both-together', bothTogether(comparison)),
      findError('check-a-friend', bothTogether(comparison)),
    ),
  ],
};
