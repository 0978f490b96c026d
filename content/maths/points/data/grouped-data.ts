import { findError } from '@/content/maths/frames';
import {
  amount,
  CHILDREN,
  faq,
  keyIdea,
  listOf,
  lit,
  newType,
  nth,
  oneOf,
  PERSON,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Misconception, Recipe, Sketch, Working } from '@/content/maths/kit';
import { distinct, stageStep } from './reckoning';

const leavesOutTheBoundary: Misconception = {
  id: 'leaves-out-the-boundary',
  name: t`漏掉正好在分界上的数 | Leaves out a value on the boundary`,
  errorType: 'concept',
  ask: t`正好等于分界的那个数，算不算在里面？ | Does a number exactly on the boundary count?`,
  habit: t`分段统计时，没有把正好等于起点的数据算进这一段。 | A value exactly equal to the start of a band is left out of that band.`,
};

const band = (from: number) => t`${from}～${from + 9} | ${from}–${from + 9}`;

function counting({ random, level }: Recipe, from: number, to: number, ask: Bilingual): Working {
  const values = random.shuffle([
    from,
    from - 1,
    from + 4,
    ...range(level(7, 9, 12)).map(() => random.int(from - 10, from + 19)),
  ]);
  const inside = values.filter((value) => value >= from && value <= to);
  const lights = values.flatMap((value, at) => (inside.includes(value) ? `card:${at}` : []));
  return {
    figure: { kind: 'cards', groups: [{ cards: values }] },
    answer: amount(inside.length, PERSON),
    traps: [trap(leavesOutTheBoundary, inside.filter((value) => value > from).length)],
    steps: [
      {
        ask: t`这些数里，符合要求的最小是多少？ | What is the smallest of these numbers that counts?`,
        answer: from,
        writes: t`${from}也算在内 | ${from} is included`,
        traps: [trap(leavesOutTheBoundary, Math.min(...inside.filter((value) => value > from)))],
        nudge: t`这一段从哪里开始？起点算不算？ | Where does the band start? Does the start itself count?`,
        pointer: lit(
          t`这两个数很接近，哪个符合？ | These numbers are close. Which of them counts?`,
          `card:${values.indexOf(from)}`,
          `card:${values.indexOf(from - 1)}`,
        ),
      },
      {
        ask,
        writes: t`符合的有${inside.length}人 | ${inside.length} people count`,
        nudge: t`按顺序看，符合一个就画一笔。 | Go through in order, with a stroke for each that fits.`,
        pointer: lit(t`数一数亮起来的，相同的数也要分别数。 | Count the lit cards, including any repeats.`, ...lights),
      },
    ],
    explanation: t`符合的是${listOf([...inside].sort((a, b) => a - b))}，共${inside.length}人。
      | Those that count are ${listOf([...inside].sort((a, b) => a - b))}: ${inside.length} people.`,
  };
}

function heights(recipe: Recipe): Sketch {
  const from = recipe.random.pick([130, 140]);
  const ask = t`身高在${from}～${from + 9}厘米的有几人？ | How many are from ${from} to ${from + 9} cm tall?`;
  return {
    ...counting(recipe, from, from + 9, ask),
    prompt: sentences(t`这是一组同学的身高（厘米）。 | These are some pupils' heights in centimetres.`, ask),
  };
}

const skipping = story('skipping-badge', (recipe) => {
  const pass = recipe.random.pick([80, 90, 100, 110]);
  const ask = t`有几人能得到奖章？ | How many earn the badge?`;
  return {
    ...counting(recipe, pass, Infinity, ask),
    prompt: sentences(
      t`这是跳绳比赛的成绩。跳到${pass}下及以上，就能得奖章。 | These are skipping scores. A score of ${pass} or more earns a badge.`,
      ask,
    ),
  };
});

const whereAmI = newType('realLifeData', 'which-band', ({ random, level }) => {
  const [counts, child, names] = [
    distinct(random, 3, 4, level(9, 12, 16)),
    random.pick(CHILDREN),
    [120, 130, 140].map(band),
  ];
  const [tallest, at] = [nth(counts, 2), random.int(0, 1)];
  const upper = tallest + nth(counts, 1);
  const rank = (at === 1 ? tallest : upper) + random.int(1, 3);
  const ask = t`${child}的身高在哪一段？ | Which band is ${child} in?`;
  return {
    prompt: sentences(
      t`从高到矮排队，${child}排第${rank}。 | Lined up from the tallest, ${child} is number ${rank}.`,
      ask,
    ),
    figure: {
      kind: 'table',
      rows: [[t`身高（厘米） | Height (cm)`, t`人数 | Pupils`], ...names.map((name, row) => [name, nth(counts, row)])],
    },
    answer: oneOf(names, nth(names, at)),
    steps: [
      stageStep({
        ask: t`较高的两段，一共有多少人？ | How many are in the taller two bands together?`,
        lights: ['row:2', 'row:3'],
        sum: `${tallest} + ${nth(counts, 1)}`,
        counted: PERSON,
        nudge: t`排在最前面的，是哪一段的同学？ | Which band stands at the front of the line?`,
      }),
      {
        ask,
        nudge: t`从最高的一段起，一段一段往下数。 | Count down from the tallest band, a band at a time.`,
        pointer: t`把${rank}和${tallest}、${upper}比一比。 | Compare ${rank} with ${tallest} and with ${upper}.`,
      },
    ],
    explanation: t`最高的一段排到第${tallest}，中间一段排到第${upper}，所以第${rank}在${nth(names, at)}这一段。
      | The tallest band ends at number ${tallest} and the middle band at ${upper}, so number ${rank} is in ${nth(names, at)}.`,
  };
});

export const groupedData: MathsPoint = {
  id: 'grouped-data',
  name: t`分段整理数据 | Grouping data into bands`,
  grade: 3,
  theme: 'showingData',
  competencies: ['dataAwareness'],
  prerequisites: ['collecting-data'],
  keyTerms: ['分段', '及以上', '身高段', '分数段', 'into bands'],
  bigIdea: t`数据又多又乱时，分成几段来数，就能看出大多数在哪里。
    | When data is plentiful and jumbled, counting it in bands shows where most of it lies.`,
  commonQuestions: [
    faq(
      t`正好在两头的数算哪一段？ | Where does a number on the boundary go?`,
      '两头, 正好, 分界, boundary, exactly',
      t`每一段都包括写出的两头。段与段不重叠，每个数只属于一段。
        | A band includes both its written ends. Bands do not overlap, so each number has just a single home.`,
    ),
    faq(
      t`分段以后，还看得出每个人的数吗？ | Can I still see each person's number afterwards?`,
      '每个人, 具体, each person',
      t`看不出了，只知道每段有几人。不过整体的情况更清楚。 | No, only how many are in each band. But the overall picture is clearer.`,
    ),
  ],
  explainBack: {
    ask: t`你怎样做到不重复、不遗漏？ | How did you avoid missing any, or counting any twice?`,
    keyIdeas: [
      keyIdea(
        t`先弄清范围，再按顺序一个一个地看。 | I make sure of the range, then check the numbers in order.`,
        '范围, 顺序, 一个一个, 正字, 划掉, 包括, range, in order, one by one, tally, include',
        t`你从哪个数看起？怎样记下看过的？ | Where did you start, and how did you keep track?`,
      ),
    ],
    weakReason: t`扫一眼，差不多就行。 | A quick glance is close enough.`,
  },
  misconceptions: [leavesOutTheBoundary],
  generators: [skill('heights', heights), skipping, whereAmI, findError('check-a-friend', heights)],
};
