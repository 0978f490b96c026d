import { findError, meaningOfStep, missingInformation } from '@/content/maths/frames';
import {
  allFor,
  calc,
  count,
  faq,
  fraction,
  keyIdea,
  lit,
  onlyFor,
  skill,
  story,
  t,
  trap,
  unitWord,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Misconception, Recipe, Working } from '@/content/maths/kit';
import { baseStep, giving, portionBar, solvedBy } from '@/content/maths/methods';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { ExplainBack } from '@/shared/item';
import { BASE_BACK, changeOfNumber, changeTale, partOfNumber, partTale } from './portion-tales';
import { properFraction, underHalf } from './proper-fractions';

const addsWorkingDays: Misconception = {
  id: 'adds-working-days',
  name: t`把天数直接相加或平均 | Adds or averages the times`,
  errorType: 'concept',
  ask: t`一起做，会比快的那个单独做还慢吗？ | Could working together be slower than the faster working alone?`,
  habit: t`直接用时间来加或平均；能相加的是工作效率，不是时间。 | The times are added or averaged. It is the rates of work that add up, not the times.`,
};

const TOGETHER_BACK: ExplainBack = {
  ask: t`不知道总量是多少，你为什么也能算？ | How could you work it out without knowing the size of the job?`,
  keyIdeas: [
    keyIdea(
      t`把总量看作1，用1除以效率的和。 | I call the whole job 1, and divide it by the sum of the rates.`,
      '看作1, 单位, 效率, 每天, 几分之一, whole, rate, each day',
      t`你用哪个数表示全部的工作？ | Which number stood for all the work?`,
    ),
  ],
  weakReason: t`把两个时间加起来再除以2。 | I add the times and halve the total.`,
};

const portion = ({ random, level, focus }: Recipe) =>
  focus === 'direct' ? properFraction(random, level(5, 8, 10), level(3, 4, 6)) : underHalf(random, level(5, 8, 10));

const bareNumbers = skill('bare-numbers', (recipe) =>
  (recipe.focus === 'direct' ? partOfNumber : changeOfNumber)(recipe, portion(recipe), 'base'),
);

const tale = (recipe: Recipe) =>
  (recipe.focus === 'direct' ? partTale : changeTale)(recipe.random, portion(recipe), 'base');

const times = ({ random, level }: Recipe) =>
  random.pick<readonly [number, number]>(
    level(
      [
        [3, 6],
        [4, 12],
        [6, 12],
        [10, 15],
      ],
      [
        [5, 20],
        [9, 18],
        [8, 24],
        [12, 24],
        [20, 30],
      ],
      [
        [6, 30],
        [15, 30],
        [21, 28],
        [12, 18],
        [8, 12],
      ],
    ),
  );

function jobBars(a: number, b: number, unit: 'day' | 'hour'): Figure {
  const done = (size: number) => [
    { size, label: count(1, unit) },
    { size: a * b - size, dashed: true },
  ];
  return {
    kind: 'barModel',
    bars: [
      { label: t`甲 | A`, segments: done(b) },
      { label: t`乙 | B`, segments: done(a), total: t`全部工作 | the whole job` },
    ],
  };
}

function together(a: number, b: number, unit: 'day' | 'hour'): Working {
  const rate = fraction(a + b, a * b);
  const period = count(1, unit);
  return {
    figure: jobBars(a, b, unit),
    ...solvedBy([`1 ÷ (1/${a} + 1/${b})`], unit),
    explainBack: TOGETHER_BACK,
    traps: [trap(addsWorkingDays, a + b), trap(addsWorkingDays, (a + b) / 2), trap(stopsAfterOneStep, rate)],
    steps: [
      {
        ask: t`把全部工作看作1。甲${period}完成几分之几？ | Call the whole job 1. What fraction does A do in ${period}?`,
        answer: `1/${a}`,
        writes: `1 ÷ ${a} = 1/${a}`,
        nudge: t`甲单独做，相当于把全部工作平均分成几份？ | Working alone, into how many equal parts does A cut the job?`,
        pointer: lit(t`这样的${a}段正好是整条。 | ${a} pieces like this make the whole bar.`, 'segment:0,0'),
      },
      {
        ask: t`甲、乙一起，${period}完成几分之几？ | What fraction do A and B do together in ${period}?`,
        ...giving(`1/${a} + 1/${b}`),
        nudge: t`乙${period}又能完成几分之几？ | What fraction does B do in ${period}?`,
        pointer: lit(
          t`把两段合起来，先通分。 | Join the pieces, using a common denominator.`,
          'segment:0,0',
          'segment:1,0',
        ),
      },
      {
        ask: t`一起做，要多少${unitWord(unit)}？ | How many ${unitWord(unit)} do they take together?`,
        sum: `1 ÷ ${rate}`,
        nudge: t`工作总量、效率和时间有什么关系？ | How are the job, the rate and the time related?`,
        pointer: lit(t`看1里面有几个${rate}。 | See how many lots of ${rate} are in 1.`, 'bar:0'),
      },
    ],
    explanation: t`把总量看作1，效率的和是1/${a} + 1/${b} = ${rate}，时间是1 ÷ ${rate} = ${fraction(a * b, a + b)}。
      | Call the job 1. The rates add up to 1/${a} + 1/${b} = ${rate}, so the time is 1 ÷ ${rate} = ${fraction(a * b, a + b)}.`,
  };
}

const job = skill('job', (recipe) => {
  const [a, b] = times(recipe);
  return {
    ...together(a, b, 'day'),
    prompt: t`一项工程，甲队单独做要${a}天，乙队单独做要${b}天。两队合做要多少天？
      | Team A can do a job in ${a} days, and team B in ${b} days. How many days do they take together?`,
  };
});

const pool = story('pool', (recipe) => {
  const [a, b] = times(recipe);
  return {
    ...together(a, b, 'hour'),
    prompt: t`学校的游泳池要注水。只开甲管，${a}小时注满；只开乙管，${b}小时注满。两管同时开，多少小时能把空池注满？
      | Pipe A alone fills the school pool in ${a} hours, and pipe B alone in ${b} hours. How many hours do both together take to fill the empty pool?`,
  };
});

const sumOfRates = meaningOfStep('sum-of-rates', (recipe) => {
  const [a, b] = times(recipe);
  return {
    scene: t`修一条路，甲队单独修要${a}天，乙队要${b}天。求合修的天数，列式是1 ÷ (1/${a} + 1/${b})。
      | Team A can build a road in ${a} days, and team B in ${b}. Together they take 1 ÷ (1/${a} + 1/${b}) days.`,
    subject: `1/${a} + 1/${b}`,
    figure: jobBars(a, b, 'day'),
    right: t`两队一天共修全长的几分之几 | The fraction of the road both build in a day`,
    wrong: [
      trap(addsWorkingDays, t`两队一共要用的天数 | The days both teams need`),
      t`两队一天共修多少米 | The metres both build in a day`,
    ],
    steps: together(a, b, 'day').steps.slice(0, 1),
    pointer: lit(
      t`题里给出路有多长了吗？亮起来的两段是什么？ | Are we told the road’s length? What are the lit pieces?`,
      'segment:0,0',
      'segment:1,0',
    ),
    explanation: t`全长看作1，甲每天修1/${a}，乙每天修1/${b}，合起来就是两队一天共修全长的几分之几。
      | With the road as 1, A builds 1/${a} a day and B builds 1/${b}. Their sum is the fraction both build in a day.`,
  };
});

const whatIsMissing = missingInformation('what-is-missing', (recipe) => {
  const part = portion(recipe);
  const [eaten, bag] = [t`吃掉的大米 | the rice eaten`, t`整袋大米 | the full bag`];
  return {
    scene: t`食堂的一袋大米，已经吃掉了${part.text}。 | The canteen has used ${part.text} of a bag of rice.`,
    subject: t`这袋大米原来有多少千克 | the mass of the full bag`,
    figure: portionBar(part, '?', part.text),
    right: recipe.random.pick([
      t`吃掉了多少千克 | How many kilograms were used`,
      t`还剩多少千克 | How many kilograms are left`,
    ]),
    wrong: [
      t`还剩几分之几 | What fraction is left`,
      t`已经吃了多少天 | How many days it has lasted`,
      t`每千克多少元 | The price of a kilogram`,
    ],
    steps: [baseStep(part.text, bag, eaten)],
    pointer: lit(t`知道了什么，就能求出其中一小段有多重？ | What would tell you the mass of a single piece?`, 'bar:0'),
    explanation: t`求单位“1”，要有一个具体的数量和它对应的分数。吃掉的对应${part.text}，剩下的对应${calc(`1 - ${part.text}`, 'fraction')}，知道哪个的千克数都行。
      | To find the whole we need an amount and its fraction. The rice used is ${part.text} and the rest is ${calc(`1 - ${part.text}`, 'fraction')}, so the mass of either will do.`,
  };
});

export const findingTheWhole: MathsPoint = {
  id: 'finding-the-whole',
  name: t`已知几分之几求这个数 | Finding the whole from a fraction of it`,
  grade: 6,
  theme: 'quantityRelationships',
  competencies: ['modelAwareness', 'application', 'geometricIntuition'],
  prerequisites: ['dividing-by-fraction'],
  focuses: ['direct', 'more-or-less', 'working-together'],
  keyTerms: ['求这个数', '单独做', '单独修', '合做', '合修', 'working together'],
  bigIdea: t`单位“1”乘分率等于对应的量。单位“1”不知道，就用对应的量除以分率。
    | The whole times a fraction gives the matching amount. To find the whole, divide that amount by its fraction.`,
  commonQuestions: [
    faq(
      t`什么时候用乘法，什么时候用除法？ | When do I multiply, and when do I divide?`,
      '乘法, 除法, 乘还是除, multiply, divide',
      t`先写数量关系。单位“1”已知就用乘法；要求单位“1”，就用除法或列方程。
        | Write the relationship first. If you know the whole, multiply. If you want the whole, divide.`,
    ),
    faq(
      t`怎样检验？ | How can I check?`,
      '检验, 验算, check',
      t`把求出的数当作已知，顺着题意再算一遍，看和题里的数是否一样。
        | Put your answer into the story and work forwards. You should reach the number you were given.`,
    ),
  ],
  explainBack: BASE_BACK,
  misconceptions: [addsWorkingDays],
  generators: [
    ...allFor(
      ['direct', 'more-or-less'],
      bareNumbers,
      story('find-the-whole', tale),
      findError('check-a-friend', tale),
    ),
    onlyFor(['direct'], whatIsMissing),
    ...allFor(['working-together'], job, pool, sumOfRates),
  ],
};
