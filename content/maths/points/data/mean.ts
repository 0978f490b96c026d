import { explainMethod, findError } from '@/content/maths/frames';
import {
  allFor,
  CHILDREN,
  faq,
  keyIdea,
  noun,
  nth,
  oneOf,
  PAGE,
  pairWhere,
  range,
  sentences,
  skill,
  story,
  t,
  total,
  trap,
} from '@/content/maths/kit';
import type {
  Bilingual,
  Counted,
  MathsPoint,
  Misconception,
  Random,
  Recipe,
  Sketch,
  Working,
} from '@/content/maths/kit';
import type { ChartFigure } from '@/shared/figures/data';
import { say } from '@/shared/language';
import { inStages, stageStep, tableOf } from './reckoning';

const dividesByWrongCount: Misconception = {
  id: 'divides-by-wrong-count',
  name: t`总数和份数不对应 | Divides by the wrong count`,
  errorType: 'method',
  ask: t`总数是几个数合起来的？你分成了几份？ | How many numbers went into the total, and how many shares did you make?`,
  habit: t`求平均数时，除以的份数和数据的个数不一致。
    | In finding a mean, the total is divided by something other than the number of values.`,
};

const meanForEveryone: Misconception = {
  id: 'mean-for-everyone',
  name: t`把平均数当成每一个数 | Takes the mean for every value`,
  errorType: 'concept',
  ask: t`平均数是“匀”出来的。匀之前，每个数都一样吗？ | A mean comes from evening out. Were the values all equal before that?`,
  habit: t`以为每个数据都等于或接近平均数。 | Every value is assumed to equal the mean, or to lie close to it.`,
};

const around = (random: Random, size: number, middle: number, spread: number) =>
  random.until(
    () => range(size).map(() => middle + random.int(-spread, spread)),
    (values) => total(values) === middle * size && new Set([middle, ...values]).size > 3 && !values.includes(middle),
  );

function meanOf(values: number[], counted: Counted, ask: Bilingual): Working {
  const [all, size] = [total(values), values.length];
  return inStages(
    `(${values.join(' + ')}) ÷ ${size}`,
    t`先合起来，再平均分，和移多补少的结果一样。 | Pool them and share equally, which is the same as evening them out.`,
    [
      {
        ask: t`先全部合起来，一共是多少？ | Pool them all first. What is the total?`,
        sum: values.join(' + '),
        counted,
        nudge: t`匀来匀去，什么不会变？ | However you even them out, what stays the same?`,
      },
      {
        ask,
        sum: `${all} ÷ ${size}`,
        counted,
        traps: [all % (size - 1) === 0 && trap(dividesByWrongCount, all / (size - 1))],
        nudge: t`要平均分成几份？ | How many equal shares are needed?`,
      },
    ],
  );
}

function bottles({ random, level }: Recipe): Sketch {
  const [size, middle] = [level(3, 4, 5), random.int(5, level(7, 10, 13))];
  const [values, ask] = [
    around(random, size, middle, 3),
    t`平均每人收集了多少个？ | What is the mean number per child?`,
  ];
  const chart: ChartFigure = {
    kind: 'barChart',
    categories: random.sample(CHILDREN, size).map(({ zh, en }) => say(zh, en)),
    series: [{ values }],
    step: 2,
    showValues: true,
  };
  return {
    ...meanOf(values, noun('个', '空瓶', 'bottle'), ask),
    prompt: sentences(t`这是环保小组收集的空瓶数。 | The chart shows the bottles collected by an eco team.`, ask),
    figure: chart,
    solvedFigure: { ...chart, showValues: false, level: { value: middle } },
  };
}

const reading = story('reading-diary', ({ random, level }) => {
  const [child, values] = [random.pick(CHILDREN), around(random, level(3, 4, 5), random.int(12, level(18, 25, 35)), 7)];
  const ask = t`平均每天读多少页？ | What is the mean number of pages a day?`;
  return {
    ...meanOf(values, PAGE, ask),
    prompt: sentences(
      t`${child}记下了${values.length}天读书的页数。 | ${child} notes the pages read on ${values.length} days.`,
      ask,
    ),
    figure: tableOf([t`第几天 | Day`, ...values.map((_, day) => day + 1)], [t`页数 | Pages`, ...values]),
  };
});

const missingScore = skill('missing-score', ({ random, level }) => {
  const [size, middle] = [level(3, 3, 4), random.int(82, 92)];
  const known = around(random, size, middle, 7).slice(1);
  const ask = t`最后一次得了多少分？ | What was the last score?`;
  return {
    ...inStages(
      `${middle} × ${size} - ${known.join(' - ')}`,
      t`平均数乘次数是总分，再减去已知的。 | The mean times the count gives the total. Then take off the known scores.`,
      [
        {
          ask: t`${size}次的总分是多少？ | What do all ${size} scores add up to?`,
          sum: `${middle} × ${size}`,
          nudge: t`如果每次都正好是平均分，总分会变吗？ | If every score equalled the mean, would the total change?`,
        },
        {
          ask,
          sum: `${middle * size} - ${known.join(' - ')}`,
          traps: [trap(meanForEveryone, middle)],
          nudge: t`总分里，哪些已经知道了？ | Which parts of the total do you know already?`,
        },
      ],
    ),
    prompt: sentences(
      t`${size}次口算比赛的平均分是${middle}分。 | The mean score over ${size} quizzes is ${middle}.`,
      ask,
    ),
    figure: tableOf([t`第几次 | Quiz`, ...range(size).map((at) => at + 1)], [t`得分 | Score`, ...known, '?']),
  };
});

const unequalTeams = story('unequal-teams', ({ random, level }) => {
  const [first, second] = pairWhere(
    random,
    [12, level(18, 25, 35)],
    [12, level(18, 25, 35)],
    (a, b) => a !== b && Math.abs(a - b) < 4,
  );
  const teams = [
    { name: t`红队 | Red`, size: 5, each: first },
    { name: t`蓝队 | Blue`, size: 4, each: second },
  ];
  const [names, ask] = [teams.map(({ name }) => name), t`哪个队的整体水平高？ | Which team is better on the whole?`];
  const best = nth(names, Number(second > first));
  return {
    prompt: sentences(
      t`两个队比赛踢毽子，人数不同。 | Two teams of different sizes have a shuttlecock-kicking contest.`,
      ask,
    ),
    figure: tableOf(
      ['', t`人数 | Players`, t`总个数 | Kicks`],
      ...teams.map(({ name, size, each }) => [name, size, size * each]),
    ),
    answer: oneOf(names, best),
    traps: [
      trap(
        dividesByWrongCount,
        nth(names, 0),
        t`人数不一样，比总数公平吗？ | With different team sizes, is it fair to compare totals?`,
      ),
    ],
    steps: [
      ...teams.map(({ size, each }, at) =>
        stageStep({
          ask: t`${size}个人的队，平均每人踢几个？ | What is the mean for the team of ${size}?`,
          lights: [`row:${at + 1}`],
          sum: `${size * each} ÷ ${size}`,
          nudge: t`把总个数匀给队里的每个人。 | Share the kicks evenly among the players.`,
        }),
      ),
      {
        ask,
        nudge: t`人数不同，比什么才公平？ | What is fair to compare when the sizes differ?`,
        pointer: t`比一比${first}和${second}。 | Compare ${first} with ${second}.`,
      },
    ],
    explanation: t`人数不同，要比平均数。红队是${first}，蓝队是${second}，${best}更好。
      | With unequal teams, compare means. Red has ${first} and Blue has ${second}, so ${best} is better.`,
  };
});

const whatItTells = explainMethod('what-a-mean-tells', ({ random }) => {
  const [middle, gap, child] = [random.int(134, 142), random.int(6, 11), random.pick(CHILDREN)];
  const values = [middle - gap, middle + 2, middle + gap - 2];
  return {
    scene: t`三名队员的平均身高是${middle}厘米。${child}觉得奇怪：怎么没有一个人是${middle}厘米？
      | The mean height of three players is ${middle} cm. ${child} wonders why none of them is ${middle} cm tall.`,
    figure: { kind: 'cards', groups: [{ cards: values, label: t`身高（厘米） | Heights (cm)` }] },
    right: t`平均数是移多补少得到的，代表整体 | A mean evens the values out, and describes the group`,
    wrong: [
      trap(meanForEveryone, t`算错了，总得有人等于平均数 | It is wrong, as somebody must equal the mean`),
      t`平均数就是排在中间的那个数 | The mean is whichever value is in the middle`,
      t`平均数总比每个数都小 | A mean is always below every value`,
    ],
    steps: [
      stageStep({
        ask: t`最矮的比平均数少几厘米？ | How far below the mean is the shortest?`,
        lights: ['card:0'],
        sum: `${middle} - ${middle - gap}`,
        nudge: t`要补多少，才到平均数？ | How much would bring it up to the mean?`,
      }),
      stageStep({
        ask: t`另外两人一共比平均数多几厘米？ | How far above the mean are the others, in total?`,
        lights: ['card:1', 'card:2'],
        sum: `2 + ${gap - 2}`,
        nudge: t`分别和${middle}比一比，再合起来。 | Compare each with ${middle}, then add.`,
      }),
    ],
    pointer: t`多出的和缺少的，有什么关系？ | How does the excess compare with the shortfall?`,
    explanation: t`多出的${gap}厘米正好补上缺少的${gap}厘米。平均数反映整体，不一定是其中的某个数。
      | The extra ${gap} cm exactly fills the missing ${gap} cm. A mean describes the group, and need not be any of its values.`,
  };
});

export const mean: MathsPoint = {
  id: 'mean',
  name: t`平均数 | The mean`,
  grade: 4,
  theme: 'showingData',
  competencies: ['dataAwareness', 'reasoning'],
  prerequisites: ['short-division', 'bar-charts'],
  focuses: ['meaning', 'using'],
  keyTerms: ['平均数', '平均成绩', '平均身高', '平均体重', '平均分是', '移多补少', 'average'],
  bigIdea: t`把多的匀给少的，大家一样多时的那个数就是平均数。它代表一组数据的整体水平。
    | Even the values out until all are equal, and that amount is the mean. It stands for the group as a whole.`,
  commonQuestions: [
    faq(
      t`平均数会比最大的数还大吗？ | Can the mean be above the largest value?`,
      '最大, 最小, largest, smallest',
      t`不会。它是匀出来的，总在最小的数和最大的数之间。
        | No. It comes from evening out, so it lies between the smallest and the largest.`,
    ),
    faq(
      t`有一个数是0，还算一份吗？ | Does a value of 0 still count?`,
      '是0, 是零, of 0, zero',
      t`算。0也是一个数据，平均分的时候也有它一份。 | Yes. It is a value like any other, and it takes a share.`,
    ),
  ],
  explainBack: {
    ask: t`平均数和总数有什么关系？ | How is the mean linked to the total?`,
    keyIdeas: [
      keyIdea(
        t`总数除以份数是平均数，就像把多的匀给少的。 | The total divided by the count is the mean, as if we evened them out.`,
        '总数, 除以, 平均分, 移多补少, 匀, 总分, total, divide, share, even',
        t`怎样能让每一份变得一样多？ | How could every share be made equal?`,
      ),
    ],
    weakReason: t`排在中间的那个数就是平均数。 | The number written in the middle is the mean.`,
  },
  misconceptions: [dividesByWrongCount, meanForEveryone],
  generators: [
    ...allFor(['meaning'], skill('bottles', bottles), reading, findError('check-a-friend', bottles)),
    ...allFor(['using'], missingScore, unequalTeams),
    whatItTells,
  ],
};
