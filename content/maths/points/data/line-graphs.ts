import { quantitySense } from '@/content/maths/frames';
import {
  allFor,
  CHILDREN,
  choice,
  count,
  faq,
  keyIdea,
  newType,
  noun,
  nth,
  oneOf,
  range,
  sentences,
  skill,
  story,
  t,
  total,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { Bilingual, Figure, MathsPoint, Misconception, Recipe, Writer } from '@/content/maths/kit';
import type { PlusOrMinus } from '@/content/maths/methods';
import type { ChartFigure } from '@/shared/figures/data';
import { say } from '@/shared/language';
import type { UnitId } from '@/shared/units';
import { readsTheOtherSeries } from './boys-and-girls';
import { placeOfMost } from './reckoning';
import { readAndCombine, readingStep, SCHOOL_DAYS, type Shown } from './surveys';

const highestForSteepest: Misconception = {
  id: 'highest-for-steepest',
  name: t`把最高当成增长最快 | Takes the highest for the fastest growing`,
  errorType: 'concept',
  ask: t`点的高低表示什么？线的陡和平又表示什么？ | What does a point's height show, and what does a line's steepness show?`,
  habit: t`找增长最快的一段时，选了位置最高的，而不是最陡的。
    | Asked for the fastest growth, the child picks the highest part of the line instead of the steepest.`,
};

const HOW_TO_READ = t`从下面找到那个点，再横着对到左边的刻度。 | Go up to the point, then across to the scale.`;

function lineOf(names: Bilingual[], values: number[], counted: UnitId, chart: Partial<ChartFigure>): Shown {
  return {
    names,
    values,
    counted,
    figure: { kind: 'lineChart', categories: names, series: [{ values }], step: 2, ...chart },
    parts: (at) => [`category:${at}`],
    howToRead: HOW_TO_READ,
  };
}

function temperatures({ random }: Recipe): Shown {
  const start = random.int(4, 9) * 2;
  const rises = random.pick([
    [0, 2, 8, 10, 6],
    [0, 6, 8, 12, 10],
    [0, 2, 4, 10, 8],
    [0, 4, 10, 12, 8],
  ]);
  return lineOf(
    [8, 10, 12, 14, 16].map((hour) => t`${hour}时 | ${hour}:00`),
    rises.map((rise) => start + rise),
    'celsius',
    { from: start - 2, unit: '°C' },
  );
}

function garlic({ random }: Recipe): Shown {
  const gains = [...random.shuffle([random.int(5, 6), random.int(2, 4), random.int(2, 3)]), 1];
  const start = random.int(1, 2);
  return lineOf(
    [3, 6, 9, 12, 15].map((day) => t`第${day}天 | Day ${day}`),
    range(5).map((at) => start + total(gains.slice(0, at))),
    'cm',
    { step: 4, showValues: true, unit: t`厘米 | cm` },
  );
}

const recordFor = (recipe: Recipe) =>
  recipe.focus === 'growth'
    ? {
        shown: garlic(recipe),
        scene: t`这是一棵蒜苗的生长记录。 | The graph shows the height of a garlic shoot.`,
        gain: t`长高了多少 | How much does it grow`,
      }
    : {
        shown: temperatures(recipe),
        scene: t`这是校园气象站一天的气温记录。 | The school weather station recorded a day's temperatures.`,
        gain: t`气温升高了多少 | How much does the temperature rise`,
      };

const rise = skill('rise', (recipe) => {
  const [{ shown, scene, gain }, from] = [recordFor(recipe), recipe.random.int(0, 1)];
  const to = from + recipe.random.int(1, 2);
  const ask = t`从${nth(shown.names, from)}到${nth(shown.names, to)}，${gain}？
    | ${gain} from ${nth(shown.names, from)} to ${nth(shown.names, to)}?`;
  return { ...readAndCombine(shown, [from, to], '-', ask), prompt: sentences(scene, ask) };
});

const steepest = story('steepest', (recipe) => {
  const {
    shown: { names, values, figure, counted },
    scene,
  } = recordFor(recipe);
  const gains = range(4).map((at) => nth(values, at + 1) - nth(values, at));
  const stretches = range(4).map(
    (at) => t`${nth(names, at)}到${nth(names, at + 1)} | ${nth(names, at)} to ${nth(names, at + 1)}`,
  );
  const [best, ask] = [placeOfMost(gains), t`哪一段上升得最快？ | Over which stretch is the rise fastest?`];
  return {
    prompt: sentences(scene, ask),
    figure,
    answer: oneOf(stretches, nth(stretches, best)),
    traps: [trap(highestForSteepest, nth(stretches, placeOfMost(values) - 1))],
    steps: [
      {
        ask: t`上升得快，那一段线会是什么样？ | What does the line look like where the rise is fast?`,
        answer: choice(
          t`向上很陡 | It climbs steeply`,
          trap(highestForSteepest, t`位置很高 | It is high up`),
          t`几乎是平的 | It is nearly level`,
        ),
        nudge: t`同样长的时间，增加得多。 | In the same time, it gains more.`,
        pointer: t`想象沿着折线爬山，哪里最费力？ | Imagine walking along the line. Where is it hardest?`,
      },
      {
        ask,
        nudge: t`看每一段两头相差多少。 | See how far apart the ends of each stretch are.`,
        pointer: t`从左往右，数一数每一段升高了几格。 | From left to right, count the squares that each stretch climbs.`,
      },
    ],
    explanation: t`${nth(stretches, best)}的线最陡，增加了${count(nth(gains, best), counted)}。
      | The line is steepest from ${nth(stretches, best)}, where it gains ${count(nth(gains, best), counted)}.`,
  };
});

const whatNext = quantitySense('what-next', (recipe) => {
  const { shown, scene } = recordFor(recipe);
  const [last, grows] = [nth(shown.values, -1), recipe.focus === 'growth'];
  const option = (change: number) => count(last + change, shown.counted);
  return {
    scene: sentences(
      scene,
      grows
        ? t`预测一下第18天的高度。 | Predict its height on day 18.`
        : t`天气没有突变，预测一下18时的气温。 | The weather holds. Predict the temperature at 18:00.`,
    ),
    figure: shown.figure,
    right: option(grows ? 1 : -3),
    wrong: grows ? [option(12), option(-5)] : [option(9), option(-13)],
    steps: [readingStep(shown, 4)],
    pointer: t`顺着最后一段的方向，把线再画长一点。 | Carry the last stretch of the line on a little.`,
    explanation: grows
      ? t`蒜苗还在长，但已经长得很慢，所以大约是${option(1)}。预测不一定完全准确。
        | It is still growing, but slowly now, so about ${option(1)} is likely. A forecast is never certain.`
      : t`14时以后气温在慢慢下降，所以大约是${option(-3)}。预测不一定完全准确。
        | It has been cooling gently since 14:00, so about ${option(-3)} is likely. A forecast is never certain.`,
  };
});

function training({ random }: Recipe) {
  const pair = twoOf(random, CHILDREN).map(({ zh, en }) => say(zh, en));
  const start = random.int(10, 14) * 10;
  const steady = random.pick([
    [0, 10, 20, 30, 50],
    [0, 10, 30, 40, 50],
    [0, 20, 30, 40, 50],
  ]);
  const uneven = random.until(
    () =>
      [random.int(2, 4), random.int(0, 1), random.int(4, 5), random.int(0, 2), random.int(1, 3)].map(
        (tens) => tens * 10,
      ),
    (gains) => gains.every((gain, at) => gain !== steady[at]),
  );
  const series = random.shuffle([steady, uneven]).map((gains, at) => ({
    name: nth(pair, at),
    values: gains.map((gain) => start + gain),
    isSteady: gains === steady,
  }));
  const figure: Figure = {
    kind: 'lineChart',
    categories: SCHOOL_DAYS,
    series: series.map(({ name, values }) => ({ name, values })),
    step: 10,
    from: start - 10,
  };
  const onDay = (day: number): Shown => {
    const values = series.map((line) => nth(line.values, day));
    return {
      names: pair.map((name) => t`${name}${nth(SCHOOL_DAYS, day)} | ${name}, ${nth(SCHOOL_DAYS, day)}`),
      values,
      figure,
      counted: noun('下', '', 'skip'),
      howToRead: HOW_TO_READ,
      parts: (line) => [`series:${line}`, `category:${day}`],
      misreading: (value) => values.includes(value) && trap(readsTheOtherSeries, total(values) - value),
    };
  };
  return {
    pair,
    series,
    figure,
    onDay,
    scene: t`这是两人一周里每天1分钟跳绳的成绩。 | These are two pupils' daily scores for a minute of skipping.`,
  };
}

const onOneDay =
  (operator: PlusOrMinus, question: (day: Bilingual) => Bilingual): Writer =>
  (recipe) => {
    const [{ onDay, scene }, day] = [training(recipe), recipe.random.int(0, 4)];
    const ask = question(nth(SCHOOL_DAYS, day));
    return { ...readAndCombine(onDay(day), [0, 1], operator, ask), prompt: sentences(scene, ask) };
  };

const gap = onOneDay('-', (day) => t`${day}两人相差多少下？ | How far apart are they on ${day}?`);
const relay = onOneDay(
  '+',
  (day) =>
    t`${day}的成绩要合起来算小组分，一共多少下？ | Their scores on ${day} are added to make a team score. What is it?`,
);

const whoToPick = newType('realLifeData', 'who-to-pick', (recipe) => {
  const { pair, series, figure, onDay, scene } = training(recipe);
  const [best, ask] = [
    series.findIndex(({ isSteady }) => isSteady),
    t`下周比赛，选谁更有把握？ | Who is the safer pick for next week's contest?`,
  ];
  return {
    prompt: sentences(scene, ask),
    figure,
    answer: oneOf(pair, nth(pair, best)),
    steps: [
      {
        ...readingStep(onDay(4), best),
        ask: t`最后一天，较好的成绩是多少下？ | What is the better score on the last day?`,
      },
      {
        ask,
        nudge: t`只看一天够吗？整条线的走向怎样？ | Is a single day enough? Where is each whole line heading?`,
        pointer: t`哪条线一直向上？对照图例看看是谁。 | Which line keeps climbing? Check the key to see whose it is.`,
      },
    ],
    explanation: t`${nth(pair, best)}的成绩天天上升，另一人忽高忽低，所以选${nth(pair, best)}更有把握。
      | ${nth(pair, best)} improves every day while the other goes up and down, so ${nth(pair, best)} is the safer pick.`,
  };
});

export const lineGraphs: MathsPoint = {
  id: 'line-graphs',
  name: t`折线统计图 | Line graphs`,
  grade: 5,
  theme: 'showingData',
  competencies: ['dataAwareness', 'geometricIntuition'],
  prerequisites: ['bar-charts'],
  focuses: ['single', 'growth', 'double'],
  keyTerms: ['折线统计图', '变化趋势', '变化情况', 'line graph'],
  bigIdea: t`点的高低表示数量多少，线的起伏表示增减变化。线越陡，变化越快。
    | The height of a point shows an amount, and the slope of the line shows change. Steeper means faster.`,
  commonQuestions: [
    faq(
      t`什么时候用折线，什么时候用条形？ | When do I use a line, and when bars?`,
      '条形, 什么时候, bars, when',
      t`看同一个量随时间怎样变，用折线；比较几样东西的多少，用条形。
        | Use a line to follow something through time, and bars to compare different things.`,
    ),
    faq(
      t`纵轴为什么有时不从0开始？ | Why does the scale sometimes skip from 0?`,
      '从0, 纵轴, from 0, scale',
      t`数据都比较大时，省去下面用不到的一段，变化看得更清楚。
        | When all the values are large, leaving out the unused part makes the changes clearer.`,
    ),
  ],
  explainBack: {
    ask: t`从折线统计图上，你是怎样看出来的？ | How did the graph tell you that?`,
    keyIdeas: [
      keyIdea(
        t`点对着的刻度是数量，线的陡和平是变化的快慢。
          | A point's place on the scale is the amount, and the line's steepness is how fast it changes.`,
        '点, 刻度, 陡, 上升, 纵轴, point, scale, steep, slope, rise',
        t`你看的是点，还是线？它告诉你什么？ | Did you look at the dots or the line? What did that tell you?`,
      ),
    ],
    weakReason: t`最右边的总是最大的。 | Whatever is on the right is always the biggest.`,
  },
  misconceptions: [highestForSteepest],
  generators: [
    ...allFor(['single', 'growth'], rise, steepest, whatNext),
    ...allFor(['double'], skill('gap-between-lines', gap), story('team-score', relay), whoToPick),
  ],
};
