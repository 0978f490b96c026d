import { choosePlan, findError } from '@/content/maths/frames';
import { allFor, CHILDREN, count, faq, keyIdea, sentences, skill, story, t, trap } from '@/content/maths/kit';
import type { MathsPoint, Misconception, Recipe, Sketch } from '@/content/maths/kit';
import { byBike, byBus } from './journey-emissions';
import { neverLate, spread, usualTime } from './journey-times';
import { inStages, tableOf, type Stage } from './reckoning';

const forgetsTheWait: Misconception = {
  id: 'forgets-the-wait',
  name: t`漏算等候的时间 | Leaves out the waiting`,
  errorType: 'misread',
  ask: t`站着等车的时候，时间停下来了吗？ | Does the clock stop while you wait?`,
  habit: t`计算全程用时，只加了在路上移动的时间。 | Only the time spent moving is counted in the length of a journey.`,
};

function busRoute({ random, level }: Recipe) {
  const [walk, wait, ride] = [random.int(4, 12), random.int(3, 8), random.int(12, level(20, 28, 35))];
  const stage: Stage = {
    ask: t`全程要多少分钟？ | How many minutes is the whole journey?`,
    sum: `${walk} + ${wait} + ${ride}`,
    counted: 'minute',
    traps: [trap(forgetsTheWait, walk + ride)],
    nudge: t`从出门到到达，哪些事要花时间？ | From door to door, what takes time?`,
  };
  return {
    walk,
    wait,
    ride,
    stage,
    all: walk + wait + ride,
    figure: tableOf(['', t`步行 | Walk`, t`等车 | Wait`, t`乘车 | Bus`], [t`分钟 | Minutes`, walk, wait, ride]),
  };
}

const wholeRoute = skill('whole-route', (recipe) => {
  const { walk, wait, ride, stage } = busRoute(recipe);
  const speed = recipe.random.pick([50, 60, 70]);
  return {
    ...inStages(
      `${walk * speed} ÷ ${speed} + ${wait} + ${ride}`,
      t`导航把每一段的时间加起来，等车也算在内。 | A satnav adds the time for every leg, waiting included.`,
      [
        {
          ask: t`步行要几分钟？ | How many minutes is the walk?`,
          sum: `${walk * speed} ÷ ${speed}`,
          counted: 'minute',
          lights: ['column:0'],
          nudge: t`知道路程和速度，怎样求时间？ | How do distance and speed give a time?`,
        },
        stage,
      ],
    ),
    prompt: sentences(
      t`导航给出了这条路线，步行按每分钟${speed}米算。 | A satnav gives this route, and allows ${speed} m a minute for walking.`,
      stage.ask,
    ),
    figure: {
      kind: 'table',
      rows: [
        [t`步行 | Walk`, t`等车 | Wait`, t`乘车 | Bus`],
        [count(walk * speed, 'm'), count(wait, 'minute'), count(ride, 'minute')],
      ],
    },
  };
});

function inTimeForTheFilm(recipe: Recipe): Sketch {
  const [{ stage, all, wait, figure }, child] = [busRoute(recipe), recipe.random.pick(CHILDREN)];
  const [ahead, ask] = [Math.ceil((all + 3) / 10) * 10, t`能提前几分钟到？ | How many minutes early will that be?`];
  return {
    ...inStages(
      `${ahead} - (${stage.sum})`,
      t`先求全程的时间，再和${ahead}分钟比。 | Find the whole journey, then compare it with ${ahead} minutes.`,
      [
        stage,
        {
          ask,
          sum: `${ahead} - ${all}`,
          counted: 'minute',
          traps: [trap(forgetsTheWait, ahead - all + wait)],
          nudge: t`路上用掉一些，还剩多少？ | The journey uses some of the time. What is left?`,
        },
      ],
    ),
    prompt: sentences(
      t`电影还有${ahead}分钟开场，${child}马上出发，依次走完表中各段。
        | A film starts in ${ahead} minutes, and ${child} sets off now by this route.`,
      ask,
    ),
    figure,
  };
}

const forecastError = skill('forecast-and-real', (recipe) => {
  const { stage, all, figure } = busRoute(recipe);
  const [forecast, ask] = [
    all - recipe.random.int(2, 7),
    t`实际比预计多用了几分钟？ | How many minutes longer than forecast did it take?`,
  ];
  return {
    ...inStages(
      `${stage.sum} - ${forecast}`,
      t`先求实际的总时间，再和预计的比。 | Find the real total, then compare it with the forecast.`,
      [
        stage,
        {
          ask,
          sum: `${all} - ${forecast}`,
          counted: 'minute',
          nudge: t`哪个是实际的，哪个是预计的？ | Which is the real time, and which the forecast?`,
        },
      ],
    ),
    prompt: sentences(
      t`导航预计全程${forecast}分钟，表里是实际的用时。 | The satnav forecast ${forecast} minutes. The table shows the real times.`,
      ask,
    ),
    figure,
  };
});

const taxiOrMetro = story('taxi-or-metro', ({ random, level }) => {
  const [people, fare] = [random.int(2, level(3, 4, 4)), random.int(3, 6)];
  const [taxi, minutes, ask] = [
    people * fare + random.int(8, 25),
    random.int(18, 26),
    t`坐地铁能省多少元？ | How many yuan does the metro save?`,
  ];
  return {
    ...inStages(
      `${taxi} - ${fare} × ${people}`,
      t`地铁按人收费，出租车按车收费。 | The metro charges for each person, but the taxi for the whole car.`,
      [
        {
          ask: t`全家坐地铁要多少元？ | What does the metro cost the whole family?`,
          sum: `${fare} × ${people}`,
          counted: 'yuan',
          lights: ['row:1'],
          nudge: t`要买几张票？ | How many tickets are needed?`,
        },
        {
          ask,
          sum: `${taxi} - ${fare * people}`,
          counted: 'yuan',
          nudge: t`出租车的钱，要乘人数吗？ | Is the taxi fare paid by each person?`,
        },
      ],
    ),
    prompt: sentences(
      t`一家${people}口去博物馆，不赶时间，每人都要买票。
        | A family of ${people} is going to a museum in no hurry, and all pay full fare.`,
      ask,
    ),
    figure: tableOf(
      ['', t`分钟 | Minutes`, t`费用 | Fare`],
      [t`地铁 | Metro`, minutes + random.int(5, 12), t`每人${fare}元 | ¥${fare} each`],
      [t`出租车 | Taxi`, minutes, t`每车${taxi}元 | ¥${taxi} a car`],
    ),
  };
});

const quickerRoute = choosePlan('quicker-route', (recipe) => {
  const routes = [t`东线 | East`, t`西线 | West`].map((name) => ({ name, ...busRoute(recipe) }));
  return {
    prompt: t`去少年宫有两条路线，表里是各段的分钟数。想尽快到，选哪条？
      | The table gives the minutes for each leg of two routes to the youth centre. Which gets you there sooner?`,
    figure: tableOf(
      ['', t`步行 | Walk`, t`等车 | Wait`, t`乘车 | Bus`],
      ...routes.map(({ name, walk, wait, ride }) => [name, walk, wait, ride]),
    ),
    plans: routes.map(({ name, stage }, at) => ({
      ...stage,
      name,
      ask: t`${name}全程要多少分钟？ | How many minutes is the ${name} route in all?`,
      lights: [`row:${at + 1}`],
    })),
    counted: 'minute',
    best: 'least',
  };
});

export const journeyData: MathsPoint = {
  id: 'journey-data',
  name: t`出行中的数学 | The maths of getting about`,
  grade: 4,
  theme: 'integratedPractice',
  competencies: ['dataAwareness', 'application'],
  prerequisites: ['speed-time-distance', 'bar-charts'],
  focuses: ['routes', 'trials', 'comparing', 'green'],
  keyTerms: ['导航', '出行', '二氧化碳', '等车', 'satnav'],
  bigIdea: t`把出行分成几段，记下数据，就能比较时间、花费和排放，选出合适的走法。
    | Break a journey into legs and record the data. Then you can compare time, cost and emissions, and choose well.`,
  commonQuestions: [
    faq(
      t`导航的时间为什么不准？ | Why is the satnav's time not exact?`,
      '不准, 导航, satnav, exact',
      t`它是按平常的速度估计的。红灯、天气和车流，每天都不一样。
        | It assumes usual speeds, but lights, weather and traffic differ every day.`,
    ),
    faq(
      t`最快的路线就是最好的吗？ | Is the quickest route always the best?`,
      '最好, 最快, best, quickest',
      t`不一定。还要看花多少钱、是不是环保，以及这次最在意什么。
        | Not always. Cost and the environment count too, and so does what matters most on the day.`,
    ),
  ],
  explainBack: {
    ask: t`你用了表里的哪些数据？为什么？ | Which data from the table did you use, and why?`,
    keyIdeas: [
      keyIdea(
        t`先挑出和问题有关的数据，算出总数或差，再比较。
          | I pick the data that the question needs, find a total or a difference, then compare.`,
        '有关, 总, 加起来, 相差, 比较, 最慢, 每千米, 先算, total, add, difference, compare, slowest, each kilometre',
        t`你先算出了什么？它有什么用？ | What did you find first, and how did it help?`,
      ),
    ],
    weakReason: t`只看表里的第一个数就够了。 | The first number in the table is all I need.`,
  },
  misconceptions: [forgetsTheWait],
  generators: [
    ...allFor(
      ['routes'],
      wholeRoute,
      story('in-time-for-the-film', inTimeForTheFilm),
      findError('check-the-time', inTimeForTheFilm),
    ),
    ...allFor(['trials'], spread, neverLate, usualTime),
    ...allFor(['comparing'], forecastError, taxiOrMetro, quickerRoute),
    ...allFor(['green'], skill('by-bus', byBus), byBike, findError('check-the-saving', byBus)),
  ],
};
