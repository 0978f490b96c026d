import { findError } from '@/content/maths/frames';
import {
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lcm,
  listOf,
  lit,
  newType,
  oneOf,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { MathsPoint, Recipe, Sketch } from '@/content/maths/kit';
import { commonDenominatorSteps, compare, fractionBars, over, type Portion } from '@/content/maths/methods';
import {
  biggerDenominatorBigger,
  changesOnlyDenominator,
  equalFractionsByAdding,
} from '@/content/maths/misconceptions';
import { fractionPair, sizeOf } from './proper-fractions';

const unlike = ({ random, level }: Recipe) =>
  fractionPair(
    random,
    level(6, 9, 12),
    (a, b) =>
      a.bottom !== b.bottom &&
      a.top !== b.top &&
      lcm(a.bottom, b.bottom) <= level(20, 36, 60) &&
      a.bottom % b.bottom > 0 &&
      Math.abs(sizeOf(a) - sizeOf(b)) < 0.3,
  );

const overCommon = ({ top, bottom }: Portion, common: number) => over((top * common) / bottom, common);

function rewriteBoth(recipe: Recipe): Sketch {
  const [a, b] = unlike(recipe);
  const common = lcm(a.bottom, b.bottom);
  const [first, second] = [overCommon(a, common).text, overCommon(b, common).text];
  const tops = (x: number, y: number) => listOf([`${x}/${common}`, `${y}/${common}`]);
  return {
    prompt: t`把${a.text}和${b.text}通分，结果是哪一组？
      | Write ${a.text} and ${b.text} over a common denominator. Which pair do you get?`,
    figure: fractionBars(a, b),
    answer: choice(
      listOf([first, second]),
      trap(changesOnlyDenominator, tops(a.top, b.top)),
      trap(equalFractionsByAdding, tops(a.top + common - a.bottom, b.top + common - b.bottom)),
    ),
    steps: [
      ...commonDenominatorSteps(a, b),
      {
        ask: t`通分后是哪一组？ | Which pair is it?`,
        nudge: t`通分以后，每个分数的大小都不能变。 | Each fraction must keep its value.`,
        pointer: t`刚才数出的份数，就是新的分子。 | The parts that you counted give the new numerators.`,
      },
    ],
    explanation: t`${a.bottom}和${b.bottom}的最小公倍数是${common}。分母乘几，分子也乘几，得到${first}和${second}。
      | The lowest common multiple of ${a.bottom} and ${b.bottom} is ${common}. Scaling each top with its bottom gives ${first} and ${second}.`,
  };
}

const whichIsLarger = skill('which-is-larger', (recipe) => {
  const [a, b] = unlike(recipe);
  return compare(a.text, b.text);
});

const readers = story('readers', (recipe) => {
  const [a, b] = unlike(recipe);
  const [first, second] = twoOf(recipe.random, CHILDREN);
  const winner = sizeOf(a) > sizeOf(b) ? first : second;
  const { steps, explanation } = compare(a.text, b.text);
  return {
    prompt: t`读同一本《西游记》，${first}读了全书的${a.text}，${second}读了全书的${b.text}。谁剩下的少？
      | Reading the same edition of Journey to the West, ${first} has read ${a.text} and ${second} has read ${b.text}. Who has less left?`,
    answer: oneOf([first, second, t`一样多 | Neither`], winner),
    traps: [trap(biggerDenominatorBigger, a.bottom > b.bottom ? first : second)],
    steps: [
      ...steps,
      {
        ask: t`那么谁剩下的少？ | So who has less left?`,
        nudge: t`读过的和剩下的，合起来都是一整本。 | What is read and what is left always make the whole book.`,
        pointer: t`读得越多，剩下的会怎样？ | The more you have read, what happens to what is left?`,
      },
    ],
    explanation: sentences(
      explanation,
      t`${winner}读得多，剩下的就少。 | ${winner} has read more, and so has less left.`,
    ),
  };
});

const inBetween = newType('openEnded', 'in-between', ({ random, level }) => {
  const bottom = random.int(5, level(7, 9, 12));
  const top = random.int(1, bottom - 3);
  const [low, high, double] = [`${top}/${bottom}`, `${top + 1}/${bottom}`, bottom * 2];
  const middle = `${top * 2 + 1}/${double}`;
  return {
    prompt: t`比${low}大、又比${high}小的分数，你能找到吗？
      | Can you find a fraction that is more than ${low} and less than ${high}?`,
    figure: fractionBars(over(top, bottom), over(top + 1, bottom)),
    answer: choice(middle, t`找不到 | There is none`, `${top * 2 + 3}/${double}`, `${top * 2 - 1}/${double}`),
    steps: [
      {
        ask: t`把每份切得更小试试：${low} = □/${double} | Try cutting the parts smaller: ${low} = □/${double}`,
        answer: top * 2,
        writes: `${low} = ${top * 2}/${double}`,
        traps: [trap(changesOnlyDenominator, top)],
        nudge: t`每一份都对半切开，涂色的份数会怎样？ | If every part is halved, what happens to the number shaded?`,
        pointer: t`分母乘了几，分子也乘几。 | Multiply the top by the same number as the bottom.`,
      },
      {
        ask: t`把${high}也这样切开。哪个分数在它们之间？ | Cut ${high} in the same way. Which fraction lies between them?`,
        figure: fractionBars(over(top * 2, double), over(top * 2 + 2, double)),
        writes: `${low} < ${middle} < ${high}`,
        nudge: t`现在两个分子还紧挨着吗？ | Are the numerators still next to each other?`,
        pointer: lit(
          t`两条涂色部分的末端之间，还有没有一条分界线？ | Is there a line between the ends of the shaded parts?`,
          'shaded',
        ),
      },
    ],
    explanation: t`化成${top * 2}/${double}和${top * 2 + 2}/${double}，中间就有${middle}。切得越细，能找到的越多，永远找不完。
      | As ${top * 2}/${double} and ${top * 2 + 2}/${double}, they have ${middle} between them. The finer you cut, the more you find, without end.`,
  };
});

export const commonDenominators: MathsPoint = {
  id: 'common-denominators',
  name: t`通分 | Common denominators`,
  grade: 5,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['equivalent-fractions', 'common-factors-and-multiples'],
  keyTerms: ['通分', '公分母', 'common denominator'],
  bigIdea: t`通分就是统一分数单位：分数的大小不变，每份一样大了，就能直接比份数。
    | A common denominator makes the parts the same size without changing the values, so we can simply compare the counts.`,
  commonQuestions: [
    faq(
      t`公分母怎么找？ | How do I find a common denominator?`,
      '公分母, 怎么找, find, common',
      t`找两个分母的公倍数。用最小公倍数，数最小，最好算。
        | Find a common multiple of the denominators. The lowest keeps the numbers small.`,
    ),
    faq(
      t`通分和约分有什么不同？ | How is it different from simplifying?`,
      '约分, 不同, simplifying, different',
      t`通分把每份切小，约分把小份合大。它们都不改变分数的大小。
        | Here we cut parts smaller, and simplifying joins them up. Neither changes a fraction’s value.`,
    ),
  ],
  explainBack: {
    ask: t`为什么要通分？通分时要注意什么？ | Why use a common denominator, and what must you watch?`,
    keyIdeas: [
      keyIdea(
        t`通分让每份一样大，才好比较。 | It makes the parts the same size, so they can be compared.`,
        '一样大, 单位, 相同, 比较, same size, compare',
        t`每份大小不同，能直接比份数吗？ | Can you compare counts when the parts differ in size?`,
      ),
      keyIdea(
        t`分母乘几，分子也要乘几。 | The numerator is multiplied by the same number as the denominator.`,
        '分子, 同时, 不变, numerator, top, both',
        t`只变分母，分数还和原来一样大吗？ | If only the denominator changes, is the value the same?`,
      ),
    ],
    weakReason: t`只要把分母改成一样就行。 | I only need to make the denominators match.`,
  },
  generators: [
    skill('rewrite-both', rewriteBoth),
    whichIsLarger,
    readers,
    inBetween,
    findError('check-a-friend', rewriteBoth),
  ],
};
