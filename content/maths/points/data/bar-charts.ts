import { findError, quantitySense } from '@/content/maths/frames';
import {
  allFor,
  faq,
  intWhere,
  keyIdea,
  lit,
  newType,
  nth,
  onlyFor,
  PERSON,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Recipe, StepSketch, Writer } from '@/content/maths/kit';
import { ignoresKey } from '@/content/maths/misconceptions';
import { distinct, inStages, placeOfMost, tableOf } from './reckoning';
import { decideByData, mostAgainstLeast, readAndCombine, readingStep, SURVEYS, twoTogether } from './surveys';
import type { Shown, ShownSurvey } from './surveys';

const stepFor = ({ random, focus, level }: Recipe) =>
  focus === 'larger-scale' ? level(5, random.pick([5, 10]), random.pick([10, 50])) : level(1, 2, 2);

function charted(names: Bilingual[], values: number[], step: number): Shown {
  return {
    names,
    values,
    counted: PERSON,
    figure: { kind: 'barChart', categories: names, series: [{ values }], step, unit: t`人 | people` },
    parts: (at) => [`category:${at}`, 'scale'],
    howToRead: t`从直条的顶端横着看过去，对着哪个刻度？ | Look across from the top of the bar. Where does it meet the scale?`,
    misreading: (value) => trap(ignoresKey, value / step),
  };
}

function survey(recipe: Recipe): ShownSurvey {
  const [chosen, step] = [recipe.random.pick(SURVEYS), stepFor(recipe)];
  return { ...chosen, ...charted(chosen.names, distinct(recipe.random, 4, step, step * 8, step), step) };
}

const AGES = [0, 20, 40, 60];

const ageBands =
  (scene: Bilingual, older: boolean): Writer =>
  ({ random, level }) => {
    const step = level(2, 5, 10);
    const shown = charted(
      AGES.map((age) => t`${age}～${age + 19} | ${age}–${age + 19}`),
      distinct(random, 4, step, step * 8, step),
      step,
    );
    const ask = older
      ? t`40岁及以上的有多少人？ | How many are aged 40 or over?`
      : t`不满40岁的有多少人？ | How many are under 40?`;
    return { ...readAndCombine(shown, older ? [2, 3] : [0, 1], '+', ask), prompt: sentences(scene, ask) };
  };

const drawTheBar = newType('drawToShow', 'draw-the-bar', (recipe) => {
  const [{ names, topic }, step] = [recipe.random.pick(SURVEYS), Math.max(2, stepFor(recipe))];
  const values = distinct(recipe.random, 4, step * 2, step * 8, step);
  const gap = intWhere(recipe.random, 0, 3, (at) => at !== placeOfMost(values));
  const [value, ask] = [nth(values, gap), t`这根直条要画几格高？ | How many squares tall should its bar be?`];
  const scale: StepSketch = {
    ask: t`这幅图里，一格代表几人？ | How many people does a square stand for here?`,
    answer: step,
    writes: t`1格：${step}人 | A square: ${step} people`,
    nudge: t`相邻两条横线的数相差多少？ | How far apart are neighbouring lines?`,
    pointer: lit(t`从0往上看一格。 | Look a square up from 0.`, 'scale'),
  };
  const sum = `${value} ÷ ${step}`;
  return {
    ...inStages(
      sum,
      t`人数里有几个${step}，就画几格。 | Draw a square for every ${step} people.`,
      [
        {
          ask,
          sum,
          traps: [trap(ignoresKey, value)],
          nudge: t`${value}里面有几个${step}？ | How many ${step}s are in ${value}?`,
        },
      ],
      [scale],
    ),
    prompt: sentences(
      t`“${topic}”统计图还没画完。选${nth(names, gap)}的有${value}人。
        | This chart of each pupil’s ${topic} is unfinished. ${value} people chose ${nth(names, gap)}.`,
      ask,
    ),
    figure: {
      kind: 'barChart',
      categories: names,
      series: [{ values: values.map((each, at) => (at === gap ? null : each)) }],
      step,
      unit: t`人 | people`,
    },
    solvedFigure: charted(names, values, step).figure,
  };
});

const SEASONS = [t`春季 | Spring`, t`夏季 | Summer`, t`秋季 | Autumn`, t`冬季 | Winter`];

const birthdays = story('birthdays', (recipe) => {
  const [step, [first, second]] = [stepFor(recipe), twoOf(recipe.random, range(4))];
  const ask = t`${nth(SEASONS, first)}和${nth(SEASONS, second)}过生日的相差几人？
    | What is the difference between the ${nth(SEASONS, first)} and ${nth(SEASONS, second)} birthdays?`;
  return {
    ...readAndCombine(
      charted(SEASONS, distinct(recipe.random, 4, step * 3, step * 8, step), step),
      [first, second],
      '-',
      ask,
    ),
    prompt: sentences(
      t`班里要办集体生日会，先统计了大家的生日。 | To plan shared parties, a class charts its birthdays.`,
      ask,
    ),
  };
});

const chooseScale = quantitySense('choose-the-scale', (recipe) => {
  const [{ names }, step] = [recipe.random.pick(SURVEYS), stepFor(recipe)];
  const values = distinct(recipe.random, 4, step * 3, step * 8, step);
  const [shown, most] = [charted(names, values, step), Math.max(...values)];
  const scale = (people: number) => t`一格代表${people}人 | A square for every ${people}`;
  return {
    scene: t`要把这张表画成条形统计图，方格纸只有10格高，先要定好一格代表几人。
      | This table is to become a bar chart, on paper 10 squares high. It needs a scale.`,
    figure: tableOf(['', ...names], [t`人数 | Votes`, ...values]),
    right: scale(step),
    wrong: [
      trap(
        ignoresKey,
        scale(1),
        t`最高的直条要画多少格？画得下吗？ | How many squares would the tallest bar need? Will it fit?`,
      ),
      scale(2),
      scale(step * 20),
    ],
    steps: [
      {
        ...readingStep(
          {
            ...shown,
            parts: () => ['row:1'],
            howToRead: t`最高的直条画得下，别的就都画得下。 | If the tallest bar fits, they all do.`,
          },
          placeOfMost(values),
        ),
        ask: t`最高的直条要表示多少人？ | How many people must the tallest bar show?`,
      },
    ],
    pointer: t`用每个选项试一试：会不会画不下，或者矮得看不清？ | Try each option. Would the bars overflow, or be too short to read?`,
    explanation: t`一格代表${step}人，最多的${most}人画${most / step}格，既画得下，又看得清。
      | With ${step} to a square, the largest number, ${most}, takes ${most / step} squares. It fits, and is easy to read.`,
  };
});

const SURVEYED = ['unit-scale', 'larger-scale'];

const visitors = ageBands(
  t`这是图书馆一天里读者年龄的统计图。 | The chart shows the ages of a library's visitors in a day.`,
  false,
);

export const barCharts: MathsPoint = {
  id: 'bar-charts',
  name: t`条形统计图 | Bar charts`,
  grade: 4,
  theme: 'showingData',
  competencies: ['dataAwareness', 'geometricIntuition'],
  prerequisites: ['collecting-data'],
  focuses: ['unit-scale', 'larger-scale', 'grouped'],
  keyTerms: ['条形统计图', '每格代表', '格表示', 'bar chart'],
  bigIdea: t`直条越高，数量越多。读数之前，先看清一格代表多少。
    | A taller bar means more. Before reading it, check how much a square stands for.`,
  commonQuestions: [
    faq(
      t`一格为什么不总是代表1？ | Why is a square not always 1?`,
      '一格, 每格, square',
      t`数据大的时候，那样画不下。让一格代表多一些，图就合适了。
        | Large numbers would not fit. Letting a square stand for more keeps the chart a sensible size.`,
    ),
    faq(
      t`有了统计表，为什么还要画图？ | Why draw a chart when we have a table?`,
      '统计表, 还要画, table',
      t`表里的数很准确，图能让人一眼看出谁多谁少。
        | A table gives exact numbers, but a chart shows at a glance which is most and which is least.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎样从直条读出数量的？ | How did you read an amount from a bar?`,
    keyIdeas: [
      keyIdea(
        t`先看一格代表多少，再把直条顶端对准刻度。 | I check what a square is worth, and match the bar's top to the scale.`,
        '一格, 每格, 刻度, 顶端, 纵轴, 左边, square, scale, top, axis',
        t`光数格子够不够？ | Is counting the spaces enough?`,
      ),
    ],
    weakReason: t`有几格就一定是几个人。 | The number of spaces is always the number of people.`,
  },
  generators: [
    onlyFor(SURVEYED, skill('most-and-least', mostAgainstLeast(survey))),
    onlyFor(SURVEYED, story('lining-up', twoTogether(survey))),
    onlyFor(SURVEYED, decideByData(survey)),
    onlyFor(SURVEYED, drawTheBar),
    onlyFor(['unit-scale'], birthdays),
    onlyFor(['larger-scale'], chooseScale),
    ...allFor(
      ['grouped'],
      skill('age-bands', visitors),
      story(
        'health-check',
        ageBands(
          t`社区安排体检，先统计了居民的年龄。 | To plan health checks, a neighbourhood charts its residents' ages.`,
          true,
        ),
      ),
      findError('check-a-friend', visitors),
    ),
  ],
};
