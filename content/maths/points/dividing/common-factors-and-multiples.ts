import {
  allOf,
  amount,
  count,
  faq,
  gcd,
  inOrder,
  keyIdea,
  lcm,
  listOf,
  newType,
  nth,
  onlyFor,
  pairWhere,
  sentences,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Misconception, Recipe, StepSketch, Working } from '@/content/maths/kit';
import { factorsOf, multiplesOf } from './factors';
import { factorForMultiple } from './misconceptions';

const notTheExtreme: Misconception = {
  id: 'common-but-not-greatest-or-least',
  name: t`找到了公有的，却不是最大或最小的 | Finds a common one, but not the best`,
  errorType: 'method',
  ask: t`它确实是公有的。还有更合要求的吗？ | That is common to both. Is there another that suits the question better?`,
  habit: t`找到一个公因数就停下，或者直接把两数相乘当作最小公倍数。 | The search stops at any common factor, or the product is taken for the lowest common multiple.`,
};

const pair = ({ random, focus, level }: Recipe) =>
  focus === 'factors'
    ? pairWhere(
        random,
        [6, level(18, 36, 48)],
        [8, level(24, 45, 60)],
        (a, b) => a < b && gcd(a, b) > level(1, 3, 3) && b % a > 0 && factorsOf(a).length < 9,
      )
    : pairWhere(
        random,
        [level(2, 4, 6), 12],
        [3, level(8, 12, 15)],
        (a, b) => a < b && b % a > 0 && lcm(a, b) <= b * 5,
      );

function highestCommon(a: number, b: number): Working {
  const best = gcd(a, b);
  const common = factorsOf(a).filter((factor) => b % factor === 0);
  const only = (whole: number) => factorsOf(whole).filter((factor) => !common.includes(factor));
  const fitsRings = [only(a), only(b), common].every(({ length }) => length <= 6);
  return {
    answer: best,
    traps: [trap(notTheExtreme, nth(common, -2)), trap(factorForMultiple, lcm(a, b))],
    steps: [
      {
        ask: t`先写出较小数${a}的所有因数。 | First list all the factors of the smaller number, ${a}.`,
        answer: allOf(factorsOf(a)),
        writes: t`${a}的因数：${listOf(factorsOf(a))} | Factors of ${a}: ${listOf(factorsOf(a))}`,
        nudge: t`哪两个数相乘得${a}？ | Which pairs multiply to make ${a}?`,
        pointer: t`从1 × ${a}起，一对一对地找。 | Start from 1 × ${a}, and go pair by pair.`,
      },
      {
        ask: t`其中也是${b}的因数的，最大是几？ | What is the largest of them that is also a factor of ${b}?`,
        writes: t`最大公因数是${best} | The highest common factor is ${best}`,
        nudge: t`要找最大的，从哪一头试更快？ | To find the largest, from which end is it quicker to start?`,
        pointer: t`从大到小，依次去除${b}。 | Divide ${b} by each, from the largest down.`,
      },
    ],
    solvedFigure: fitsRings
      ? { kind: 'venn', names: [`${a}`, `${b}`], left: only(a), both: common, right: only(b) }
      : undefined,
    explanation: t`${a}和${b}的公因数有${listOf(common)}，最大的是${best}。 | The common factors of ${a} and ${b} are ${listOf(common)}. The highest is ${best}.`,
  };
}

function lowestCommon(a: number, b: number): Working {
  const [best, firstFive] = [lcm(a, b), multiplesOf(b, b * 5)];
  return {
    answer: best,
    traps: [trap(notTheExtreme, a * b), trap(factorForMultiple, gcd(a, b))],
    steps: [
      {
        ask: t`从小到大，写出较大数${b}的前五个倍数。 | List the first five multiples of the larger number, ${b}, in order.`,
        answer: inOrder(firstFive),
        writes: t`${b}的倍数：${listOf(firstFive)} | Multiples of ${b}: ${listOf(firstFive)}`,
        nudge: t`一个数最小的倍数是谁？ | What is the least multiple of any number?`,
        pointer: t`从${b}起，每次加${b}。 | Start at ${b}, and keep adding ${b}.`,
      },
      {
        ask: t`其中也是${a}的倍数的，最小是几？ | What is the smallest of them that is also a multiple of ${a}?`,
        writes: t`最小公倍数是${best} | The lowest common multiple is ${best}`,
        nudge: t`怎样判断一个数是${a}的倍数？ | How do you tell a multiple of ${a}?`,
        pointer: t`从小到大，依次除以${a}。 | Divide each by ${a}, from the smallest up.`,
      },
    ],
    solvedFigure: {
      kind: 'barModel',
      bars: [a, b].map((size) => ({ label: `${size}`, segments: [{ size: best, pieces: best / size }] })),
    },
    explanation: t`${a} × ${best / a} = ${best}，${b} × ${best / b} = ${best}。${best}是它们最小的公倍数。 | ${a} × ${best / a} = ${best} and ${b} × ${best / b} = ${best}. No smaller number is a multiple of both.`,
  };
}

const findIt = skill('find-it', (recipe) => {
  const [a, b] = pair(recipe);
  return recipe.focus === 'factors'
    ? {
        ...highestCommon(a, b),
        prompt: t`${a}和${b}的最大公因数是多少？ | What is the highest common factor of ${a} and ${b}?`,
      }
    : {
        ...lowestCommon(a, b),
        prompt: t`${a}和${b}的最小公倍数是多少？ | What is the lowest common multiple of ${a} and ${b}?`,
      };
});

function whichKindStep(sought: Bilingual, [a, b]: [number, number], isFactor: boolean): StepSketch {
  const [factor, multiple] = [t`公因数 | A common factor`, t`公倍数 | A common multiple`];
  return {
    ask: t`${sought}，应该是${a}和${b}的什么？ | How must ${sought} be related to ${a} and ${b}?`,
    answer: whether(isFactor, factor, multiple),
    traps: [trap(factorForMultiple, isFactor ? multiple : factor)],
    nudge: t`它会比这两个数大，还是小？ | Will it be larger than those numbers, or smaller?`,
    pointer: isFactor
      ? t`${a}和${b}除以它，都不能有剩余。 | It has to go exactly into both ${a} and ${b}.`
      : t`它除以${a}、除以${b}，都不能有剩余。 | Both ${a} and ${b} have to go into it exactly.`,
  };
}

const ribbons = story('ribbons', (recipe) => {
  const [a, b] = pair(recipe);
  const working = highestCommon(a, b);
  return {
    ...working,
    prompt: t`两根彩带分别长${a}厘米和${b}厘米，要剪成同样长的小段，没有剩余。每段最长多少厘米？ | Ribbons of ${a} cm and ${b} cm are cut into pieces all of the same length, with none wasted. What is the longest a piece can be?`,
    figure: { kind: 'barModel', bars: [a, b].map((size) => ({ segments: [{ size, label: count(size, 'cm') }] })) },
    answer: amount(gcd(a, b), 'cm'),
    steps: [whichKindStep(t`每段的长度 | the length of a piece`, [a, b], true), ...working.steps],
  };
});

const buses = story('buses', (recipe) => {
  const [a, b] = pair(recipe);
  const working = lowestCommon(a, b);
  return {
    ...working,
    prompt: t`去公园的公交车每${a}分钟发一辆，去火车站的每${b}分钟发一辆。它们刚刚同时发车，至少再过多少分钟又同时发车？ | Buses leave for the park every ${a} minutes, and for the station every ${b}. Two have just left together. In how many minutes will that next happen?`,
    answer: amount(lcm(a, b), 'minute'),
    steps: [whichKindStep(t`经过的分钟数 | the number of minutes`, [a, b], false), ...working.steps],
  };
});

const everyAnswer = newType('openEnded', 'every-answer', (recipe) => {
  const [[a, b], isFactor] = [pair(recipe), recipe.focus === 'factors'];
  const working = (isFactor ? highestCommon : lowestCommon)(a, b);
  const [best, limit] = [isFactor ? gcd(a, b) : lcm(a, b), lcm(a, b) * 3 + a];
  const all = isFactor ? factorsOf(best) : multiplesOf(best, limit);
  return {
    prompt: isFactor
      ? t`用同样的正方形地砖铺满长${b}分米、宽${a}分米的地面，不切砖。边长可以是几分米（整数）？全写出来。 | Equal square tiles cover a floor ${b} dm by ${a} dm, with none cut. List every whole number of decimetres that a side could be.`
      : t`一盒糖不到${limit}颗，${a}颗${a}颗地数、${b}颗${b}颗地数，都正好数完。可能有多少颗？全写出来。 | A tin has some sweets, fewer than ${limit}. Counted in ${a}s or in ${b}s, none are left over. List how many there could be.`,
    answer: allOf(all),
    steps: [
      whichKindStep(
        isFactor ? t`地砖的边长 | the side of a tile` : t`糖的颗数 | the number of sweets`,
        [a, b],
        isFactor,
      ),
      ...working.steps.map((step) => ({ answer: best, ...step })),
      {
        ask: t`答案不止一个，把它们全写出来。 | There is more than a single answer. List them all.`,
        writes: t`可以是${listOf(all)} | Possible: ${listOf(all)}`,
        nudge: t`别的答案和${best}有什么关系？ | How are the other answers related to ${best}?`,
        pointer: isFactor
          ? t`找出${best}的所有因数。 | Find every factor of ${best}.`
          : t`找出比${limit}小的${best}的倍数。 | Find the multiples of ${best} below ${limit}.`,
      },
    ],
    explanation: sentences(working.explanation, t`符合要求的有${listOf(all)}。 | The answers are ${listOf(all)}.`),
  };
});

export const commonFactorsAndMultiples: MathsPoint = {
  id: 'common-factors-and-multiples',
  name: t`最大公因数和最小公倍数 | Common factors and multiples`,
  grade: 5,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'application'],
  prerequisites: ['factors-and-multiples'],
  focuses: ['factors', 'multiples'],
  keyTerms: ['最大公因数', '最小公倍数', '公因数', '公倍数', 'common factor', 'common multiple'],
  bigIdea: t`两个数公有的因数里有一个最大的，公有的倍数里有一个最小的。 | Among the factors that two numbers share there is a highest, and among the multiples they share there is a lowest.`,
  commonQuestions: [
    faq(
      t`两个数相乘就是最小公倍数吗？ | Can I just multiply the numbers?`,
      '相乘, 乘起来, multiply',
      t`乘积一定是公倍数，但只有两个数的公因数只有1时，它才是最小的。 | The product is always a common multiple, but it is the lowest only when their only common factor is 1.`,
    ),
    faq(
      t`怎么分清用公因数还是公倍数？ | How do I choose between a factor and a multiple?`,
      '分清, 还是, choose between, which one',
      t`把两个量分成同样的小份，找公因数；把两个量各自重复到一样多，找公倍数。 | Cutting both into equal pieces needs a factor. Repeating both until they match needs a multiple.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎样找到这个数的？ | How did you find that number?`,
    keyIdeas: [
      keyIdea(
        t`先列出一个数的因数或倍数，再按顺序找两个数公有的。 | I list the factors or multiples of a number, then check in order for those that both share.`,
        '列, 公有, 都是, 也是, 短除, list, both, share, common',
        t`它和两个数各有什么关系？ | How is it related to each of the numbers?`,
      ),
    ],
    weakReason: t`把两个数相乘或者相减就行。 | I just multiply the numbers, or subtract them.`,
  },
  misconceptions: [notTheExtreme, factorForMultiple],
  generators: [findIt, onlyFor(['factors'], ribbons), onlyFor(['multiples'], buses), everyAnswer],
};
