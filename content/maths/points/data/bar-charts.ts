import { findError } from '@/content/maths/frames';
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
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Recipe, StepSketch, Writer } from '@/content/maths/kit';
import { ignoresKey } from '@/content/maths/misconceptions';
import { distinct, inStages, placeOfMost } from './reckoning';
import { decideByData, mostAgainstLeast, readAndCombine, SURVEYS, twoTogether } from './surveys';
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
      AGES.map((age) => t`${age}~${age + 19} | ${age}~${age + 19}`),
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
        | This chart of ${topic} is unfinished. ${value} people chose ${nth(names, gap)}.`,
      ask,
    ),
    figure: {
      kind: 'barChart',
      categories: names,
      series: [{ values: values.map((each, at) => (at === gap ? null : each)) }],
      step,
    },
    solvedFigure: charted(names, values, step).figure,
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
