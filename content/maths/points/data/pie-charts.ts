import { explainMethod } from '@/content/maths/frames';
import {
  allFor,
  calc,
  faq,
  inForm,
  keyIdea,
  listOf,
  lit,
  nth,
  PERSON,
  range,
  sentences,
  skill,
  story,
  t,
  total,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { Bilingual, Figure, MathsPoint, Misconception, Recipe, StepSketch } from '@/content/maths/kit';
import { multipliesToFindWhole, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { choosingCharts, picksChartByHabit } from './choosing-charts';
import { distinct, inStages, stageStep } from './reckoning';

const percentForAmount: Misconception = {
  id: 'percent-for-amount',
  name: t`把百分比当成数量 | Takes a percentage for an amount`,
  errorType: 'concept',
  ask: t`这个百分数，是占谁的百分之几？ | That percentage is a share of what?`,
  habit: t`直接把扇形上的百分数当成数量，没有考虑总数。 | A slice's percentage is used as an amount, with no thought for the total.`,
};

const WAYS = [t`步行 | Walk`, t`公交 | Bus`, t`地铁 | Metro`, t`汽车 | Car`];

const SCENE = t`这是六年级同学上学方式的统计图。 | The chart shows how pupils in grade six get to school.`;

function travel({ random, level }: Recipe) {
  const size = level(3, 4, 4);
  const shares = random.until(
    () => distinct(random, size, 10, 50, 5),
    (drawnShares) => total(drawnShares) === 100,
  );
  const [at, other] = twoOf(random, range(size));
  const pie = (hidden?: number): Figure => ({
    kind: 'pie',
    slices: shares.map((share, slice) => ({
      size: share,
      label: t`${nth(WAYS, slice)} ${slice === hidden ? '?' : `${share}%`}
        | ${nth(WAYS, slice)} ${slice === hidden ? '?' : `${share}%`}`,
    })),
  });
  return {
    shares,
    at,
    other,
    pie,
    name: nth(WAYS, at),
    share: nth(shares, at),
    pupils: random.int(6, level(10, 15, 24)) * 20,
  };
}

const shareStep = (name: Bilingual, share: number, at: number): StepSketch => ({
  ask: t`“${name}”占总人数的百分之几？ | What percentage of all the pupils is “${name}”?`,
  answer: `${share}%`,
  writes: t`${name}：${share}% | ${name}: ${share}%`,
  nudge: t`每个扇形表示一部分占整体的多少。 | Each slice shows a part's share of the whole.`,
  pointer: lit(t`读一读这个扇形的标注。 | Read the label of this slice.`, `slice:${at}`),
});

const missingShare = skill('missing-share', (recipe) => {
  const { shares, at, pie, name, share } = travel(recipe);
  const [known, ask] = [
    shares.filter((_, slice) => slice !== at).map((each) => `${each}%`),
    t`“${name}”占百分之几？ | What percentage is “${name}”?`,
  ];
  return {
    prompt: sentences(SCENE, ask),
    figure: pie(at),
    answer: inForm('percent', `${share}%`),
    routes: [`1 - ${known.join(' - ')}`],
    traps: [trap(stopsAfterOneStep, `${100 - share}%`)],
    steps: [
      {
        ask: t`已知的几部分一共占百分之几？ | What percentage do the known slices make together?`,
        answer: `${100 - share}%`,
        sum: known.join(' + '),
        nudge: t`它们都是同一个整体的一部分，可以相加。 | They are shares of the same whole, so they can be added.`,
        pointer: t`把${listOf(known)}合起来。 | Put ${listOf(known)} together.`,
      },
      {
        ask,
        sum: `100% - ${100 - share}%`,
        nudge: t`整个圆是百分之几？ | What percentage is the whole circle?`,
        pointer: lit(t`这一块正好把圆补满。 | This slice just completes the circle.`, `slice:${at}`),
      },
    ],
    solvedFigure: pie(),
    explanation: t`整个圆是100%，去掉已知的${100 - share}%，还剩${share}%。
      | The whole circle is 100%. Taking off the known ${100 - share}% leaves ${share}%.`,
  };
});

const twoSlices = story('school-gate', (recipe) => {
  const { shares, at, other, pie, name, share } = travel(recipe);
  const [otherName, otherShare] = [nth(WAYS, other), nth(shares, other)];
  const [sum, ask] = [`${share}% + ${otherShare}%`, t`走东门的占百分之几？ | What percentage use the east gate?`];
  return {
    prompt: sentences(
      SCENE,
      t`“${name}”和“${otherName}”的同学走东门。 | Those under “${name}” and “${otherName}” use the east gate.`,
      ask,
    ),
    figure: pie(),
    answer: inForm('percent', `${share + otherShare}%`),
    routes: [sum],
    steps: [
      shareStep(name, share, at),
      {
        ask,
        sum,
        nudge: t`还有哪些同学也走东门？ | Who else uses the east gate?`,
        pointer: lit(t`把这两个扇形拼在一起。 | Join these slices.`, `slice:${at}`, `slice:${other}`),
      },
    ],
    explanation: t`两部分的单位“1”相同，可以直接相加：${sum} = ${share + otherShare}%。
      | Both are shares of the same whole, so add: ${sum} = ${share + otherShare}%.`,
  };
});

const howManyPupils = skill('how-many', (recipe) => {
  const { at, pie, name, share, pupils } = travel(recipe);
  const [sum, ask] = [`${pupils} × ${share}%`, t`“${name}”有多少人？ | How many pupils come under “${name}”?`];
  return {
    ...inStages(
      sum,
      t`总人数乘所占的百分比，就是这部分的人数。 | The total times the share gives the part.`,
      [
        {
          ask,
          sum,
          counted: PERSON,
          traps: [trap(percentForAmount, share)],
          nudge: t`整个圆代表多少人？ | How many pupils does the whole circle stand for?`,
        },
      ],
      [shareStep(name, share, at)],
    ),
    prompt: sentences(SCENE, t`全年级共${pupils}人。 | There are ${pupils} pupils in all.`, ask),
    figure: pie(),
  };
});

const wholeYear = story('whole-year', (recipe) => {
  const { at, pie, name, share, pupils } = travel(recipe);
  const part = (pupils * share) / 100;
  const [sum, ask] = [`${part} ÷ ${share}%`, t`全年级有多少人？ | How many pupils are there in all?`];
  return {
    ...inStages(
      sum,
      t`已知一部分和它占的百分比，求整体用除法。 | Given a part and its share, divide to find the whole.`,
      [
        {
          ask,
          sum,
          counted: PERSON,
          traps: [trap(multipliesToFindWhole, calc(`${part} × ${share}%`))],
          nudge: t`${part}人是整个圆，还是一个扇形？ | Are the ${part} pupils the whole circle, or a slice?`,
        },
      ],
      [shareStep(name, share, at)],
    ),
    prompt: sentences(
      SCENE,
      t`值日生数出“${name}”有${part}人。 | A monitor counts ${part} pupils under “${name}”.`,
      ask,
    ),
    figure: pie(),
  };
});

const biggerSlice = explainMethod('bigger-slice', ({ random }) => {
  const [high, low] = [random.int(4, 5) * 10, random.int(2, 3) * 10];
  const [small, large] = [random.int(2, 3) * 100, random.int(8, 12) * 100];
  const pie = (share: number): Figure => ({
    kind: 'pie',
    slices: [
      { size: share, label: `${share}%` },
      { size: 100 - share, tint: 'grey' },
    ],
  });
  const supposing = (school: string, pupils: number, share: number) =>
    stageStep({
      ask: t`假如${school}校有${pupils}人，步行的有多少人？ | Suppose school ${school} has ${pupils} pupils. How many walk?`,
      sum: `${pupils} × ${share}%`,
      counted: PERSON,
      nudge: t`这个圆代表多少人？ | How many pupils does this circle stand for?`,
    });
  return {
    scene: t`步行上学的，A校占${high}%，B校占${low}%。能说A校步行的人多吗？
      | ${high}% walk to school A, and ${low}% to school B. Can we say that more pupils walk to A?`,
    figure: { kind: 'row', figures: [pie(high), pie(low)], labels: ['A', 'B'] },
    right: t`不能，两校的总人数不知道 | No, as the schools' sizes are unknown`,
    wrong: [
      trap(percentForAmount, t`能，百分比大的人数就多 | Yes, as a larger share means more pupils`),
      t`能，两个圆画得一样大 | Yes, as the circles are the same size`,
      t`不能，百分比小的人数才多 | No, as a smaller share means more pupils`,
    ],
    steps: [supposing('A', small, high), supposing('B', large, low)],
    pointer: t`人数除了和百分比有关，还和什么有关？ | What besides the share decides the number?`,
    explanation: t`两个百分数的单位“1”不同。不知道总人数，就比不出步行的人数。
      | The percentages are of different wholes. Without the totals, the numbers who walk cannot be compared.`,
  };
});

export const pieCharts: MathsPoint = {
  id: 'pie-charts',
  name: t`扇形统计图 | Pie charts`,
  grade: 6,
  theme: 'showingData',
  competencies: ['dataAwareness', 'application'],
  prerequisites: ['percent-of-a-number'],
  focuses: ['reading', 'calculating', 'choosing'],
  keyTerms: ['扇形统计图', '统计图最合适', '统计图比较合适', 'pie chart'],
  bigIdea: t`整个圆表示总数，每个扇形表示一部分占总数的百分比，合起来是100%。
    | The circle is the whole, and each slice is a part's percentage of it. Together they make 100%.`,
  commonQuestions: [
    faq(
      t`三种统计图该怎么选？ | How do I choose among the kinds of chart?`,
      '怎么选, 哪种, choose, which chart',
      t`比多少用条形，看变化用折线，看部分占整体多少用扇形。
        | Bars compare amounts, a line shows change, and a pie shows shares of a whole.`,
    ),
    faq(
      t`从扇形图上能看出具体数量吗？ | Does a pie chart show actual amounts?`,
      '具体, 数量, amounts',
      t`光看图不能。还要知道总数，或者某一部分的数量。 | Not by itself. You also need the total, or the amount of some part.`,
    ),
  ],
  explainBack: {
    ask: t`整个圆和每个扇形，各表示什么？ | What do the circle and each slice stand for?`,
    keyIdeas: [
      keyIdea(
        t`整个圆是总数，扇形是部分占总数的百分比。 | The circle is the whole, and a slice is a part's percentage of it.`,
        '总数, 整体, 100%, 单位, 百分, 部分, whole, total, percent, share, part',
        t`所有扇形合起来是多少？ | What do all the slices make together?`,
      ),
    ],
    weakReason: t`扇形上写着几，就是几个人。 | The number on a slice is the number of people.`,
  },
  misconceptions: [percentForAmount, picksChartByHabit],
  generators: [
    ...allFor(['reading'], missingShare, twoSlices),
    ...allFor(['calculating'], howManyPupils, wholeYear),
    biggerSlice,
    ...allFor(['choosing'], ...choosingCharts),
  ],
};
