import {
  amount,
  calc,
  CHILDREN,
  count,
  keyIdea,
  lit,
  newType,
  nth,
  oneOf,
  pairWhere,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { Figure, Misconception, StepSketch } from '@/content/maths/kit';
import { choosesWrongOperation } from '@/content/maths/misconceptions';
import type { ExplainBack } from '@/shared/item';
import { say } from '@/shared/language';

export const longShadowInSummer: Misconception = {
  id: 'long-shadow-in-summer',
  name: t`以为夏天的影子长 | Thinks that summer shadows are long`,
  errorType: 'concept',
  ask: t`太阳越高，影子会怎样？ | What happens to a shadow as the sun gets higher?`,
  habit: t`把白天长和影子长混在了一起；夏天太阳高，正午影子最短。 | Long days are confused with long shadows. The summer sun is high, so noon shadows are shortest.`,
};

/** The noon shadow of a 1 m pole at Beijing's latitude, 40° north, in centimetres. */
const TERMS = [
  { name: t`立春 | Early spring`, shadow: 150 },
  { name: t`春分 | Mid-spring`, shadow: 84 },
  { name: t`立夏 | Early summer`, shadow: 44 },
  { name: t`夏至 | Midsummer`, shadow: 30 },
  { name: t`立秋 | Early autumn`, shadow: 44 },
  { name: t`秋分 | Mid-autumn`, shadow: 84 },
  { name: t`立冬 | Early winter`, shadow: 150 },
  { name: t`冬至 | Midwinter`, shadow: 200 },
].map((term) => ({ ...term, said: say(term.name.zh, term.name.en.toLowerCase()) }));

const termsFrom = (first: number, length: number) => range(length).map((at) => nth(TERMS, (first + at) % TERMS.length));

const shadowTable = (terms: typeof TERMS): Figure => ({
  kind: 'table',
  headings: 'left',
  rows: terms.map(({ name, shadow }) => [name, count(shadow, 'cm')]),
});

const INTRO = t`表里是同一根竿子正午的影长。 | The table shows a pole's shadow at noon.`;

const SHADOWS_TELL_SEASONS: ExplainBack = {
  ask: t`正午的影子在一年里怎样变？ | How does the noon shadow change through the year?`,
  keyIdeas: [
    keyIdea(
      t`越近夏至越短，越近冬至越长。 | It shortens towards midsummer, and lengthens towards midwinter.`,
      '夏至, 冬至, 夏天短, 冬天长, summer, winter',
      t`什么时候最短？ | When is it shortest?`,
    ),
  ],
  weakReason: t`天越热，影子就越长。 | The hotter it is, the longer the shadow.`,
};

const trendStep = (from: (typeof TERMS)[number], to: (typeof TERMS)[number]): StepSketch => ({
  ask: t`从${from.said}到${to.said}，影子怎样变？ | What does the shadow do from ${from.said} to ${to.said}?`,
  answer: whether(to.shadow > from.shadow, t`变长了 | It grows`, t`变短了 | It shrinks`),
  nudge: t`先在表里找到这两个节气。 | Find both times of year in the table.`,
  pointer: t`比一比${from.shadow}和${to.shadow}。 | Compare ${from.shadow} with ${to.shadow}.`,
});

export const shadowChange = skill('shadow-change', ({ random, level }) => {
  const terms = termsFrom(random.pick([3, 7]), 5);
  const [a, b] = pairWhere(random, [0, 3], [1, 4], (x, y) => y > x && y - x <= level(1, 2, 4));
  const [from, to] = [nth(terms, a), nth(terms, b)];
  const sum = `${Math.max(from.shadow, to.shadow)} - ${Math.min(from.shadow, to.shadow)}`;
  return {
    prompt: sentences(
      INTRO,
      t`${from.said}和${to.said}的影长相差多少厘米？ | By how much does it change from ${from.said} to ${to.said}?`,
    ),
    figure: shadowTable(terms),
    answer: amount(calc(sum), 'cm'),
    traps: [trap(choosesWrongOperation, from.shadow + to.shadow)],
    steps: [
      trendStep(from, to),
      {
        ask: t`相差多少厘米？ | By how many centimetres?`,
        sum,
        nudge: t`求相差多少，用什么运算？ | Which operation finds a difference?`,
        pointer: lit(t`只用这两行的数。 | Use just these rows.`, `row:${a}`, `row:${b}`),
      },
    ],
    explanation: t`${sum} = ${calc(sum)}，影子变${to.shadow > from.shadow ? '长' : '短'}了${calc(sum)}厘米。 | ${sum} = ${calc(sum)}, so the shadow gets ${calc(sum)} cm ${to.shadow > from.shadow ? 'longer' : 'shorter'}.`,
    explainBack: SHADOWS_TELL_SEASONS,
  };
});

export const shadowDiary = story('shadow-diary', ({ random }) => {
  const [terms, at, child] = [termsFrom(random.pick([3, 7]), 5), random.int(0, 3), random.pick(CHILDREN)];
  const [past, next] = [nth(terms, at), nth(terms, at + 1)];
  const today = random.int(Math.min(past.shadow, next.shadow) + 3, Math.max(past.shadow, next.shadow) - 3);
  const ask = t`表里的节气，接下来先到哪一个？ | Which time of year in the table comes next?`;
  return {
    prompt: sentences(
      INTRO,
      t`这半年里的一天，${child}量得影长${today}厘米。 | On a day in this half of the year, ${child} measures ${today} cm.`,
      ask,
    ),
    figure: shadowTable(terms),
    answer: oneOf(
      terms.slice(1).map(({ name }) => name),
      next.name,
    ),
    steps: [
      trendStep(nth(terms, 0), nth(terms, -1)),
      {
        ask,
        nudge: t`${today}在表里哪两个数之间？ | Between which numbers in the table is ${today}?`,
        pointer: lit(
          t`上面的已经过了，下面的还没到。 | The row above it has passed, and the row below is to come.`,
          'column:1',
        ),
      },
    ],
    explanation: t`${today}在${past.shadow}和${next.shadow}之间，${past.said}已过，${next.said}还没到。 | ${today} is between ${past.shadow} and ${next.shadow}, so ${past.said} has passed and ${next.said} is next.`,
    explainBack: SHADOWS_TELL_SEASONS,
  };
});

export const predictShadow = newType('readAndApply', 'predict-shadow', ({ random }) => {
  const terms = termsFrom(random.pick([0, 3, 4, 7]), 4);
  const [last, next] = [nth(terms, 2), nth(terms, 3)];
  const [grows, longer, shorter] = [
    next.shadow > last.shadow,
    t`比${last.shadow}厘米长 | Over ${last.shadow} cm`,
    t`比${last.shadow}厘米短 | Under ${last.shadow} cm`,
  ];
  const ask = t`到了${next.said}，影长会怎样？ | How long will it be in ${next.said}?`;
  return {
    prompt: sentences(
      t`古人用土圭量正午的影子来定节气：一年里，影子冬至最长，夏至最短。 | Long ago, people told the seasons by a pole's noon shadow. It is longest at midwinter and shortest at midsummer.`,
      ask,
    ),
    figure: shadowTable(terms.slice(0, 3)),
    answer: oneOf([longer, t`还是${last.shadow}厘米 | Still ${last.shadow} cm`, shorter], grows ? longer : shorter),
    traps: [trap(longShadowInSummer, grows ? shorter : longer)],
    steps: [
      trendStep(nth(terms, 0), last),
      {
        ask,
        nudge: t`这段时间，是离夏至越来越近，还是离冬至越来越近？ | Is the year heading for midsummer, or for midwinter?`,
        pointer: lit(t`顺着这一列往下想。 | Carry on down this column.`, 'column:1'),
      },
    ],
    solvedFigure: shadowTable(terms),
    explanation: t`影子会继续变${grows ? '长' : '短'}，${next.said}时约${next.shadow}厘米。 | It keeps getting ${grows ? 'longer' : 'shorter'}, to about ${next.shadow} cm in ${next.said}.`,
  };
});
