import { findError } from '@/content/maths/frames';
import {
  allFor,
  amount,
  count,
  faq,
  keyIdea,
  listOf,
  lit,
  newType,
  nth,
  oneOf,
  onlyFor,
  range,
  sentences,
  skill,
  story,
  t,
  total,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, Figure, MathsPoint, Misconception, Recipe, Sketch, Writer } from '@/content/maths/kit';
import type { PlusOrMinus } from '@/content/maths/methods';
import type { UnitId } from '@/shared/units';
import { allAtOnce, CHAIN_EXPLAINING, chainWithin, inTurn, leftToRight, signsFor, type DrawChain } from './chains';
import { finalStep, resultOf, workingStep, type Sum } from './sums';

const readingForChange: Misconception = {
  id: 'reading-for-change',
  name: t`把读数当成增加量 | Takes a reading for the change`,
  errorType: 'concept',
  ask: t`这个数是从头累计的，还是这一段新增的？ | Is that number the total so far, or just what this stretch added?`,
  habit: t`把累计的读数当成了某一段的增加量，没有减去前一次的读数。
    | A running total is taken for one stretch's increase, without subtracting the earlier reading.`,
};

const chain: DrawChain = (recipe) =>
  chainWithin(recipe.random, signsFor(recipe), [105, recipe.level(199, 299, 399)], recipe.level(600, 800, 999));

function accounts(recipe: Recipe): Sketch {
  const month = chain(recipe);
  const [a, first, b, next, c] = month;
  const entry = (operator: PlusOrMinus) => (operator === '+' ? t`收入 | In` : t`支出 | Out`);
  const question = t`现在班费有多少元？ | How many yuan are in the fund now?`;
  return {
    ...inTurn(
      month,
      [t`记完第一笔，班费是多少元？ | How much is in the fund after the first entry?`, question],
      'yuan',
    ),
    prompt: sentences(
      t`班费原有${a}元，账本上又记了两笔。 | The class fund held ${a} yuan before these entries.`,
      question,
    ),
    figure: {
      kind: 'table',
      headings: 'left',
      rows: [
        [t`第一笔 | First`, entry(first), count(b, 'yuan')],
        [t`第二笔 | Second`, entry(next), count(c, 'yuan')],
      ],
    },
  };
}

interface Log {
  scene: Bilingual;
  unit: UnitId;
  readings: number[];
  /** The name of the stretch that ends at this reading. */
  stretch: (at: number) => Bilingual;
  figure: Figure;
}

function logOf({ random, focus, level }: Recipe): Log {
  const isGrowth = focus === 'growth';
  const gains = random.sample(range(level(12, 25, 40)), 3).map((extra) => (isGrowth ? 18 + extra : 110 + extra * 3));
  const start = random.int(105, isGrowth ? 160 : 260);
  const readings = range(4).map((at) => start + total(gains.slice(0, at)));
  const stretch = (at: number) => (isGrowth ? t`第${at}年 | Year ${at}` : t`第${at}天 | Day ${at}`);
  return {
    scene: isGrowth
      ? t`同学们每年年底量一次小树的高度（厘米）。 | Pupils measure a young tree, in centimetres, at the end of each year.`
      : t`全家开车旅行，每晚记下里程表的读数（千米）。 | On a road trip, a family notes the odometer, in kilometres, each night.`,
    unit: isGrowth ? 'cm' : 'km',
    readings,
    stretch,
    figure: { kind: 'table', rows: [[t`开始 | Start`, ...[1, 2, 3].map(stretch)], readings] },
  };
}

const gainOver =
  (stretches: number): Writer =>
  (recipe) => {
    const { scene, unit, readings, stretch, figure } = logOf(recipe);
    const last = recipe.random.int(2, 3);
    const [before, after] = [nth(readings, last - stretches), nth(readings, last)];
    const when = listOf(range(stretches).map((at) => stretch(last - stretches + 1 + at)));
    const [zhInAll, enInAll] = stretches > 1 ? ['一共', ' altogether'] : ['', ''];
    const question =
      unit === 'cm'
        ? t`${when}${zhInAll}长高了多少厘米？ | How many centimetres did it grow in ${when}${enInAll}?`
        : t`${when}${zhInAll}行驶了多少千米？ | How many kilometres did they drive on ${when}${enInAll}?`;
    return {
      prompt: sentences(scene, question),
      figure,
      answer: amount(after - before, unit),
      routes: [`${after} - ${before}`],
      traps: [trap(readingForChange, after), trap(readingForChange, after + nth(readings, last - 1))],
      steps: [
        {
          ask: t`${stretch(last - stretches + 1)}刚开始时，数是多少？
            | What was the reading as ${stretch(last - stretches + 1)} began?`,
          answer: before,
          writes: t`从${before}到${after} | From ${before} to ${after}`,
          traps: [
            trap(
              readingForChange,
              nth(readings, last - stretches + 1),
              t`这个数是开始时记的，还是结束时记的？ | Was that noted at its beginning, or at its end?`,
            ),
          ],
          nudge: t`上一段的结束，就是这一段的开始。 | Each stretch begins where the last ended.`,
          pointer: lit(t`看它前面的一格。 | Look at the column before it.`, `column:${last - stretches}`),
        },
        finalStep([after, '-', before], question),
      ],
      explainBack: {
        ask: t`你为什么用这两个数相减？ | Why did you subtract those numbers?`,
        keyIdeas: [
          keyIdea(
            t`结束时的数减去开始时的数，就是增加的。 | The end reading minus the start reading is what was added.`,
            '结束, 开始, 后来, 原来, 前一, 增加, end, start, before, after',
            t`这两个数各是什么时候记下的？ | When was each of them noted?`,
          ),
        ],
        weakReason: t`表里写着多少，就是增加了多少。 | The number in the table is what was added.`,
      },
      explanation: t`用结束时的数减去开始时的数：${after} - ${before} = ${after - before}。
        | Take the reading at the start from the reading at the end: ${after} - ${before} = ${after - before}.`,
    };
  };

const biggestGain = newType('realLifeData', 'biggest-gain', (recipe) => {
  const { scene, unit, readings, stretch, figure } = logOf(recipe);
  const sums = range(3).map((at): Sum => [nth(readings, at + 1), '-', nth(readings, at)]);
  const gains = sums.map(resultOf);
  const [best, ask] = [
    stretch(gains.indexOf(Math.max(...gains)) + 1),
    unit === 'cm'
      ? t`哪一年长得最多？ | In which year did it grow most?`
      : t`哪一天行驶得最多？ | On which day did they drive furthest?`,
  ];
  return {
    prompt: sentences(scene, ask),
    figure,
    answer: oneOf([1, 2, 3].map(stretch), best),
    traps: [trap(readingForChange, stretch(3))],
    steps: [
      ...sums.map((sum, at) => ({
        ...workingStep(sum, t`${stretch(at + 1)}增加了多少？ | How much did ${stretch(at + 1)} add?`),
        lights: [`column:${at}`, `column:${at + 1}`],
      })),
      {
        ask,
        nudge: t`要比的是表里的数，还是算出的数？ | Do we compare the readings, or what you worked out?`,
        pointer: t`比一比${listOf(gains)}。 | Compare ${listOf(gains)}.`,
      },
    ],
    explanation: t`三段分别增加了${listOf(gains)}，${best}最多。 | The stretches added ${listOf(gains)}, so ${best} added the most.`,
  };
});

const inChains = [
  skill('left-to-right', leftToRight(chain)),
  story('class-fund', accounts),
  findError('check-a-friend', accounts),
];
const fromReadings = [skill('one-stretch', gainOver(1)), story('two-stretches', gainOver(2)), biggestGain];

export const chainSumsTo1000: MathsPoint = {
  id: 'chain-sums-to-1000',
  name: t`三位数连加、连减、加减混合 | Chains of three-digit sums`,
  grade: 3,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'application'],
  prerequisites: ['three-digit-addition'],
  focuses: ['adding', 'subtracting', 'mixed', 'growth', 'odometer'],
  keyTerms: ['里程表', '电表', '结余', '节余', 'odometer'],
  bigIdea: t`弄清每个数表示什么，再一步一步算。两次读数的差，就是这一段增加的。
    | Know what each number means, then go step by step. The gap between readings is what that stretch added.`,
  commonQuestions: [
    faq(
      t`怎样知道结果大概对不对？ | How can I tell if my result is sensible?`,
      '对不对, 检查, sensible, check',
      t`先把每个数看成整百数估一估，再和算出的比。 | Estimate with the nearest hundreds, and compare.`,
    ),
    faq(
      t`读数为什么不能加起来？ | Why can I not add the readings?`,
      '读数, 加起来, readings',
      t`后一次的读数已经包含了前面的，再加就重复了。 | Each reading already includes all that came before, so adding counts it twice.`,
    ),
  ],
  explainBack: CHAIN_EXPLAINING,
  misconceptions: [readingForChange],
  generators: [
    ...allFor(['adding', 'subtracting', 'mixed'], ...inChains),
    onlyFor(['subtracting'], allAtOnce(chain)),
    ...allFor(['growth', 'odometer'], ...fromReadings),
  ],
};
