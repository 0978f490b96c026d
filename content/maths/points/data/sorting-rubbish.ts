import { findError, missingInformation } from '@/content/maths/frames';
import {
  allFor,
  calc,
  capital,
  CHILDREN,
  faq,
  keyIdea,
  nth,
  sentences,
  skill,
  story,
  t,
  total,
} from '@/content/maths/kit';
import type { MathsPoint, Recipe, Sketch } from '@/content/maths/kit';
import { inStages, stageStep, tableOf } from './reckoning';
import { readingStep, type Shown } from './surveys';

const BINS = [t`厨余 | Food`, t`可回收 | Recycle`, t`其他 | Other`];

function week({ random, level }: Recipe) {
  const weights = [random.int(7, level(9, 12, 14)), random.int(4, 6), random.int(2, 3)];
  return {
    weights,
    figure: tableOf(['', ...BINS], [t`千克 | kg`, ...weights]),
    homes: random.int(level(3, 5, 6), level(5, 8, 9)),
  };
}

const wholeBuilding = skill('whole-building', (recipe) => {
  const { weights, figure, homes } = week(recipe);
  const [sum, ask] = [
    weights.join(' + '),
    t`照这样算，${homes}户一周产生多少千克垃圾？ | At that rate, how many kilograms do ${homes} homes make in a week?`,
  ];
  return {
    ...inStages(
      `(${sum}) × ${homes}`,
      t`先求一户的，再推算${homes}户的。 | Find it for a home, then scale up to ${homes}.`,
      [
        {
          ask: t`这一户一周共有多少千克垃圾？ | How many kilograms does this home make in all?`,
          sum,
          counted: 'kg',
          lights: ['row:1'],
          nudge: t`哪几类要算进去？ | Which kinds must be counted?`,
        },
        {
          ask,
          sum: `${total(weights)} × ${homes}`,
          counted: 'kg',
          nudge: t`“照这样算”，是把每户看成怎样的？ | What does “at that rate” assume about each home?`,
        },
      ],
    ),
    prompt: sentences(t`这是一户人家一周的垃圾。 | Here is a home's rubbish for a week.`, ask),
    figure,
  };
});

function savedFromLandfill(recipe: Recipe): Sketch {
  const [{ weights, figure, homes: weeks }, child] = [week(recipe), recipe.random.pick(CHILDREN)];
  const [sum, ask] = [
    weights.slice(0, 2).join(' + '),
    t`照这样算，${weeks}周有多少千克能再利用？ | At that rate, how many kilograms can be reused in ${weeks} weeks?`,
  ];
  return {
    ...inStages(
      `(${sum}) × ${weeks}`,
      t`只有厨余垃圾和可回收物能再利用。 | Only the food waste and the recycling are reused.`,
      [
        {
          ask: t`一周里，能再利用的有多少千克？ | How many kilograms can be reused each week?`,
          sum,
          counted: 'kg',
          nudge: t`哪一类不能算进去？ | Which kind must be left out?`,
        },
        {
          ask,
          sum: `${calc(sum)} × ${weeks}`,
          counted: 'kg',
          nudge: t`每周都有这么多。 | There is that much every week.`,
        },
      ],
    ),
    prompt: sentences(
      t`${child}称了家里一周的垃圾。厨余能堆肥，可回收物能再生，都算再利用。
        | ${child} weighs a week's rubbish. Food waste is reused as compost, and recycling is reused too.`,
      ask,
    ),
    figure,
  };
}

const scaleUp = missingInformation('scale-up', (recipe) => {
  const { weights, figure, homes } = week(recipe);
  return {
    scene: t`这是一户人家一周的垃圾，楼里每户都差不多。
      | This is a home's rubbish for a week, and every home in the block is much the same.`,
    subject: t`全楼一周大约的垃圾量 | roughly how much the block makes in a week`,
    figure,
    right: t`楼里住着${homes}户 | The block has ${homes} homes`,
    wrong: [
      t`楼下有${homes}个垃圾桶 | The block has ${homes} bins`,
      t`垃圾车每周来${homes}次 | The lorry comes ${homes} times a week`,
      t`这栋楼建成${homes}年了 | The block is ${homes} years old`,
    ],
    steps: [
      stageStep({
        ask: t`从表里能算出一户的总量。是多少？ | The table gives the total for a home. What is it?`,
        sum: weights.join(' + '),
        counted: 'kg',
        nudge: t`三类都是垃圾。 | Every kind counts as rubbish.`,
      }),
    ],
    pointer: t`全楼的垃圾，是多少个这样的一份？ | How many such amounts make up the whole block?`,
    explanation: t`一户的量乘户数，就是全楼的：${total(weights)} × ${homes} = ${total(weights) * homes}。
      | A home's amount times the number of homes gives it: ${total(weights)} × ${homes} = ${total(weights) * homes}.`,
  };
});

const YIELDS = [
  { name: t`废纸 | paper`, yields: 800 },
  { name: t`废钢铁 | steel`, yields: 900 },
  { name: t`废塑料 | plastic`, yields: 700 },
];

const whatItYields = skill('what-it-yields', ({ random, level }) => {
  const [at, tonnes] = [random.int(0, 2), random.int(2, level(4, 7, 9))];
  const { name, yields } = nth(YIELDS, at);
  const names = YIELDS.map((kind) => capital(kind.name));
  const values = YIELDS.map((kind) => kind.yields);
  const shown: Shown = {
    names,
    values,
    counted: 'kg',
    figure: tableOf([t`每吨 | A tonne`, ...names], [t`千克 | kg`, ...values]),
    parts: (column) => [`column:${column + 1}`],
    howToRead: t`先找到这一类，再往下看。 | Find that kind, then look below it.`,
  };
  const [sum, ask] = [
    `${yields} × ${tonnes}`,
    t`回收${tonnes}吨${name}，能得到多少千克新材料？
      | How many kilograms of new material come from ${tonnes} tonnes of waste ${name}?`,
  ];
  return {
    ...inStages(
      sum,
      t`每吨得到的一样多，有几吨就乘几。 | Every tonne yields the same, so multiply.`,
      [{ ask, sum, counted: 'kg', nudge: t`有几吨，就有几个这么多。 | Each tonne gives that much again.` }],
      [readingStep(shown, at)],
    ),
    prompt: sentences(
      t`表里是一家工厂用每吨废品制成的新材料。 | The table shows the new material that a factory gets from each tonne of waste.`,
      ask,
    ),
    figure: shown.figure,
  };
});

function greenPoints({ random, level }: Recipe): Sketch {
  const [child, [paper, cans]] = [
    random.pick(CHILDREN),
    [random.int(11, level(14, 24, 35)), random.int(2, level(4, 6, 9))],
  ];
  const [forPaper, forCans] = [random.int(3, 6), random.int(12, 18)];
  const ask = t`一共能换多少积分？ | How many points is that altogether?`;
  return {
    ...inStages(
      `${paper} × ${forPaper} + ${cans} × ${forCans}`,
      t`两类的积分不同，要分开算再相加。 | The kinds earn different points, so work each out and then add.`,
      [
        {
          ask: t`废纸能换多少积分？ | How many points does the paper earn?`,
          sum: `${paper} × ${forPaper}`,
          lights: ['row:1'],
          nudge: t`每千克换几分？有几千克？ | What does a kilogram earn, and how many are there?`,
        },
        {
          ask: t`易拉罐呢？ | And the cans?`,
          sum: `${cans} × ${forCans}`,
          lights: ['row:2'],
          nudge: t`它每千克的积分和废纸一样吗？ | Do they earn the same per kilogram as paper?`,
        },
        {
          ask,
          sum: `${paper * forPaper} + ${cans * forCans}`,
          nudge: t`两类的积分都归${child}。 | ${child} gets the points for both.`,
        },
      ],
    ),
    prompt: sentences(
      t`${child}把攒下的废品送到社区回收站。 | ${child} takes saved-up waste to the recycling point.`,
      ask,
    ),
    figure: tableOf(
      ['', t`千克 | kg`, t`每千克积分 | Points per kg`],
      [t`废纸 | Paper`, paper, forPaper],
      [t`易拉罐 | Cans`, cans, forCans],
    ),
  };
}

export const sortingRubbish: MathsPoint = {
  id: 'sorting-rubbish',
  name: t`垃圾分类中的数学 | The maths of sorting rubbish`,
  grade: 3,
  theme: 'integratedPractice',
  competencies: ['dataAwareness', 'application'],
  prerequisites: ['collecting-data', 'column-multiplication'],
  focuses: ['totals', 'recycling'],
  keyTerms: ['垃圾', '厨余', '可回收', 'rubbish'],
  bigIdea: t`先调查一小份，再用乘法推算，就能看出垃圾分类的作用有多大。
    | Measure a small amount and scale it up by multiplying, and you can see how much sorting rubbish achieves.`,
  commonQuestions: [
    faq(
      t`每家都不一样，推算出的数准吗？ | Homes differ, so is the result exact?`,
      '准, 不一样, exact, differ',
      t`只是大约的数。多调查几家，推算就更可靠。 | It is only approximate. Measuring more homes makes it more reliable.`,
    ),
    faq(
      t`为什么要分类记录？ | Why record each kind separately?`,
      '分类, 分开, separately',
      t`这样才知道哪一类最多，哪些还能再利用。 | That shows which kind there is most of, and how much can be used again.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎样从表里的数推算出结果的？ | How did you get from the table to your result?`,
    keyIdeas: [
      keyIdea(
        t`先找出一份是多少，再乘份数。 | I find the amount for each, then multiply by how many there are.`,
        '一份, 一户, 一周, 每, 乘, each, per, multiply, times',
        t`表里的数是一份的，还是全部的？ | Does the table show a single share, or everything?`,
      ),
    ],
    weakReason: t`把题里所有的数都加起来。 | I add every number in the question.`,
  },
  generators: [
    ...allFor(['totals'], wholeBuilding, story('put-to-use', savedFromLandfill), scaleUp),
    ...allFor(
      ['recycling'],
      whatItYields,
      story('green-points', greenPoints),
      findError('check-a-friend', greenPoints),
    ),
  ],
};
