import { connectIdeas, findError } from '@/content/maths/frames';
import {
  allFor,
  calc,
  CHILDREN,
  faq,
  fraction,
  keyIdea,
  lcm,
  lit,
  newType,
  onlyFor,
  pairWhere,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Recipe, Sketch } from '@/content/maths/kit';
import {
  byShortcut,
  calculate,
  eitherSign,
  fractionBars,
  fractionSum,
  giving,
  onBoard,
  over,
  pairUp,
  solvedBy,
  takeTogether,
  wordProblem,
  workOut,
} from '@/content/maths/methods';
import type { Portion, Shortcut } from '@/content/maths/methods';
import { addsTopsAndBottoms, changesOnlyDenominator, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { anotherWay, quickWay, SHORTCUT_BACK } from '@/content/maths/points/algebra/quick-ways';
import { fractionPair, properFraction, sizeOf } from './proper-fractions';

const MOST_COMMON_DENOMINATOR = 40;

/** The larger first, and together under a whole. */
function addends({ random, level, focus }: Recipe): [Portion, Portion] {
  if (focus === 'like') {
    const bottom = random.pick(level([6, 8, 9, 10], [10, 12, 14, 15], [16, 18, 20, 24]));
    const [a, b] = pairWhere(random, [2, bottom - 2], [1, bottom - 3], (a, b) => a > b && a + b < bottom);
    return [over(a, bottom), over(b, bottom)];
  }
  const most = level(12, 24, MOST_COMMON_DENOMINATOR);
  return fractionPair(
    random,
    level(8, 10, 12),
    (a, b) =>
      a.bottom !== b.bottom && lcm(a.bottom, b.bottom) <= most && sizeOf(a) > sizeOf(b) && sizeOf(a) + sizeOf(b) < 1,
  );
}

function twoTerms(recipe: Recipe): Sketch {
  const [a, b] = addends(recipe);
  return { ...calculate(fractionSum(a, eitherSign(recipe.random), b)), figure: fractionBars(a, b) };
}

function threeTerms(recipe: Recipe): Sketch {
  const { random } = recipe;
  const [a, b] = addends(recipe);
  const c = random.until(
    () => properFraction(random, 12),
    ({ bottom, text }) => lcm(a.bottom, b.bottom) % bottom === 0 && text !== b.text,
  );
  const sums = [
    `${a.text} - ${b.text} + ${c.text}`,
    `${a.text} + ${c.text} - ${b.text}`,
    `1 - ${a.text} - ${b.text}`,
    `1 - (${a.text} - ${b.text})`,
    `${c.text} + (${a.text} - ${b.text})`,
  ];
  return calculate(workOut(random.pick(sums)));
}

function shortcut({ random, level }: Recipe): Shortcut {
  const [a, b] = fractionPair(
    random,
    level(7, 9, 12),
    (a, b) => a.bottom > 2 && a.bottom !== b.bottom && lcm(a.bottom, b.bottom) <= MOST_COMMON_DENOMINATOR,
  );
  const partner = fraction(a.bottom - a.top, a.bottom);
  return random.chance(0.6)
    ? pairUp(a.text, b.text, partner, '+')
    : takeTogether(fraction(b.top + b.bottom, b.bottom), a.text, partner, '-');
}

const garden = story('garden', (recipe) => {
  const [a, b] = addends(recipe);
  const sign = eitherSign(recipe.random);
  return wordProblem(fractionSum(a, sign, b), {
    prompt: sentences(
      t`班级菜园的${a.text}种番茄，${b.text}种黄瓜。 | Tomatoes take up ${a.text} of the class garden, and cucumbers ${b.text}.`,
      sign === '+'
        ? t`两种菜一共占菜园的几分之几？ | What fraction of the garden do they take up together?`
        : t`番茄比黄瓜多占菜园的几分之几？ | What fraction of the garden more do the tomatoes take up?`,
    ),
    figure: fractionBars(a, b),
    nudge: t`是把两部分合起来，还是比较它们？ | Are we joining the parts, or comparing them?`,
    pointer: lit(
      t`两条同样长，都表示整个菜园。问题问的是哪一段？
        | Each bar is the whole garden. Which stretch does the question ask about?`,
      'shaded',
    ),
    because: t`两个分数的单位“1”都是整个菜园，可以直接加减。
      | Both fractions are of the same garden, so they can be added or subtracted.`,
  });
});

const outing = story('outing', (recipe) => {
  const [a, b] = addends(recipe);
  const used = calc(`${a.text} + ${b.text}`, 'fraction');
  return {
    prompt: t`研学活动中，乘车用去全部时间的${b.text}，参观用去${a.text}，其余时间动手做实验。做实验占全部时间的几分之几？
      | On a school trip, travel takes ${b.text} of the time and the tour takes ${a.text}. The rest is for experiments. What fraction is that?`,
    figure: {
      kind: 'barModel',
      bars: [
        {
          segments: [
            { size: sizeOf(b), label: b.text },
            { size: sizeOf(a), label: a.text },
            { size: 1 - sizeOf(a) - sizeOf(b), label: '?' },
          ],
        },
      ],
    },
    ...solvedBy([`1 - (${a.text} + ${b.text})`, `1 - ${b.text} - ${a.text}`]),
    traps: [trap(stopsAfterOneStep, used)],
    steps: [
      {
        ask: t`乘车和参观一共占几分之几？ | What fraction do the travel and the tour take together?`,
        ...giving(`${a.text} + ${b.text}`),
        nudge: t`分数单位不同，能直接相加吗？ | Can parts of different sizes be added as they are?`,
        pointer: lit(
          t`先通分，用${lcm(a.bottom, b.bottom)}作公分母。 | First write both over ${lcm(a.bottom, b.bottom)}.`,
          'segment:0,0',
          'segment:0,1',
        ),
      },
      {
        ask: t`剩下几分之几做实验？ | What fraction is left for experiments?`,
        sum: `1 - ${used}`,
        nudge: t`不知道一共几小时，全部时间可以用哪个数表示？ | We do not know the hours. Which number can stand for all the time?`,
        pointer: lit(t`整条线段是单位“1”，从里面去掉${used}。 | The whole bar is 1. Take ${used} from it.`, 'bar:0'),
      },
    ],
    explanation: t`把全部时间看作单位“1”。${a.text} + ${b.text} = ${used}，1 - ${used} = ${calc(`1 - ${used}`, 'fraction')}。
      | All the time is the whole. ${a.text} + ${b.text} = ${used}, and 1 - ${used} = ${calc(`1 - ${used}`, 'fraction')}.`,
  };
});

const walk = story('walk', ({ random, level }) => {
  const [a, b] = fractionPair(
    random,
    level(6, 8, 10),
    (a, b) => a.bottom > 2 && a.bottom !== b.bottom && lcm(a.bottom, b.bottom) <= MOST_COMMON_DENOMINATOR,
  );
  const [child, last] = [random.pick(CHILDREN), fraction(a.bottom - a.top, a.bottom)];
  return wordProblem(byShortcut(pairUp(a.text, b.text, last, '+')), {
    prompt: t`${child}逛公园，走${a.text}千米到湖边，再走${b.text}千米到花园，又走${last}千米到出口。一共走了多少千米？
      | In a park, ${child} walks ${a.text} km to the lake, ${b.text} km to the garden and ${last} km to the gate. How many kilometres is that?`,
    counted: 'km',
    explainBack: SHORTCUT_BACK,
    nudge: t`全程是由哪几段组成的？ | Which stretches make up the walk?`,
    pointer: t`按走的顺序，把每一段写进同一个算式。 | Put each stretch into a single calculation, in order.`,
    because: t`全程是三段路的和。 | The walk is the sum of its stretches.`,
  });
});

const shadeTheSum = newType('handsOn', 'shade-the-sum', ({ random }) => {
  const [a, b] = fractionPair(
    random,
    8,
    (a, b) => a.bottom !== b.bottom && lcm(a.bottom, b.bottom) <= 15 && sizeOf(a) + sizeOf(b) < 1,
  );
  const parts = lcm(a.bottom, b.bottom);
  const [first, second] = [calc(`${parts} × ${a.text}`), calc(`${parts} × ${b.text}`)];
  return {
    prompt: t`整条纸带是单位“1”，平均分成了${parts}格。要表示${a.text} + ${b.text}，一共涂几格？
      | The strip is a whole, cut into ${parts} equal cells. How many would you shade to show ${a.text} + ${b.text}?`,
    figure: { kind: 'fraction', shapes: [{ shape: 'bar', parts, shaded: 0 }], reports: 'count' },
    ...solvedBy([`${first} + ${second}`, `(${a.text} + ${b.text}) × ${parts}`]),
    traps: [trap(changesOnlyDenominator, a.top + b.top)],
    steps: [
      {
        ask: t`先涂出纸带的${a.text}，是几格？ | Shade ${a.text} of the strip. How many cells is that?`,
        answer: first,
        handsOn: true,
        writes: t`${a.text}是${first}格 | ${a.text} is ${first} cell(s)`,
        nudge: t`把这些格子平均分成${a.bottom}份，每份有几格？ | Share the cells into ${a.bottom} equal parts. How many are in each?`,
        pointer: t`想${a.text} = □/${parts}。 | Think of ${a.text} = □/${parts}.`,
      },
      {
        ask: t`连同${b.text}一起涂出来，一共是几格？ | Now shade that and ${b.text} together. How many cells in all?`,
        handsOn: true,
        sum: `${first} + ${second}`,
        nudge: t`${b.text}也要换成同样大的格子来数。 | ${b.text} must be counted in cells of the same size too.`,
        pointer: t`想${b.text} = □/${parts}，再和刚才的合起来。 | Think of ${b.text} = □/${parts}, and add it to what you had.`,
      },
    ],
    explanation: t`${a.text}是${first}格，${b.text}是${second}格。格子一样大了才能相加：${first} + ${second} = ${+first + +second}。
      | ${a.text} is ${first} cell(s) and ${b.text} is ${second}. Cells of the same size can be added: ${first} + ${second} = ${+first + +second}.`,
  };
});

const sameUnits = connectIdeas('same-units', ({ random }) => {
  const [a, b] = pairWhere(random, [2, 6], [1, 5], (a, b) => a !== b && a + b < 10);
  const bottom = random.pick([11, 13, 17]);
  return {
    scene: t`看看整数、小数和分数的这三道加法。 | Look at these additions of whole numbers, decimals and fractions.`,
    figure: onBoard(`${a}0 + ${b}0`, `0.${a} + 0.${b}`, `${a}/${bottom} + ${b}/${bottom}`),
    right: t`都是把相同计数单位的个数相加 | Each adds up units of the same size`,
    wrong: [
      trap(addsTopsAndBottoms, t`都是把看到的数字全部相加 | Each adds all the digits in sight`),
      t`得数都一样大 | They all have the same result`,
    ],
    steps: [
      {
        ask: t`第三道的和里，有几个1/${bottom}？ | How many lots of 1/${bottom} are in the last sum?`,
        ...giving(`${a} + ${b}`),
        nudge: t`每个加数里各有几个1/${bottom}？ | How many lots of 1/${bottom} are in each fraction?`,
        pointer: lit(t`分子数的就是份数。 | The numerators count the parts.`, 'line:2'),
      },
    ],
    pointer: t`前两道里，${a}和${b}数的又是什么？ | In the other lines, what do the ${a} and the ${b} count?`,
    explanation: t`三道题都在算${a} + ${b}，只是单位分别是十、0.1和1/${bottom}。单位相同，个数才能相加。
      | Each works out ${a} + ${b}: in tens, in tenths and in lots of 1/${bottom}. Only like units can be added.`,
  };
});

export const addingFractions: MathsPoint = {
  id: 'adding-fractions',
  name: t`分数的加法和减法 | Adding and subtracting fractions`,
  grade: 5,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'numberSense'],
  prerequisites: ['simple-fraction-sums', 'common-denominators'],
  focuses: ['like', 'unlike', 'mixed', 'laws'],
  keyTerms: ['异分母', '同分母分数', '分数加减', 'add the fractions'],
  bigIdea: t`分数单位相同才能相加减。分母不同，就先通分，把每份变得一样大。
    | Only parts of the same size can be added or subtracted. If the denominators differ, first make the parts alike.`,
  commonQuestions: [
    faq(
      t`分母为什么不相加？ | Why don’t we add the denominators?`,
      '分母, 下面, denominator, bottom',
      t`分母说的是每份有多大。合起来以后份数多了，每份的大小没有变。
        | The denominator tells the size of each part. Adding gives more parts, but they stay the same size.`,
    ),
    faq(
      t`结果一定要约分吗？ | Must I simplify the result?`,
      '约分, 最简, simplify, lowest',
      t`能约分的要约成最简分数。大小没变，看起来更清楚。
        | Yes, where you can. The value stays the same, and it is easier to read.`,
    ),
  ],
  explainBack: {
    ask: t`分数相加减时，你是怎么想的？ | How did you think about adding or subtracting the fractions?`,
    keyIdeas: [
      keyIdea(
        t`分数单位相同才能加减，不同就先通分。 | The parts must be the same size, so I use a common denominator.`,
        '单位, 通分, 一样大, 分母相同, same size, common, same denominator',
        t`每份不一样大时，该怎么办？ | What do you do when the parts differ in size?`,
      ),
      keyIdea(
        t`只把分子相加减，分母不变。 | Only the numerators are added or subtracted.`,
        '分子, 份数, 分母不变, numerator, top, count',
        t`算的时候，什么变了，什么没变？ | What changed, and what did not?`,
      ),
    ],
    weakReason: t`分子和分子算，分母和分母算。 | I work with the tops, then with the bottoms.`,
  },
  generators: [
    onlyFor(['like', 'unlike'], skill('two-terms', twoTerms)),
    onlyFor(['like', 'unlike'], garden),
    onlyFor(['like'], sameUnits),
    onlyFor(['unlike', 'mixed'], shadeTheSum),
    onlyFor(['like', 'unlike'], findError('check-a-friend', twoTerms)),
    onlyFor(['mixed'], skill('three-terms', threeTerms)),
    onlyFor(['mixed'], outing),
    onlyFor(['mixed'], findError('check-the-order', threeTerms)),
    ...allFor(['laws'], quickWay(shortcut), walk, anotherWay(shortcut)),
  ],
};
