import { choosePlan, severalMethods } from '@/content/maths/frames';
import {
  allFor,
  capital,
  CHILDREN,
  count,
  faq,
  howMany,
  keyIdea,
  lit,
  noun,
  nth,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Recipe, StepSketch, Working } from '@/content/maths/kit';
import { giving, solvedBy } from '@/content/maths/methods';
import { choosesWrongOperation, distributesToOneTerm, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { meetingBar } from './meeting-bar';
import { findInStory, findOneOf, totalForRate, type Trio } from './rate-relations';

const countsOneTraveller: Misconception = {
  id: 'counts-one-traveller',
  name: t`只算了一方走的路 | Counts only one traveller’s distance`,
  errorType: 'concept',
  ask: t`这段时间里，另一方走了没有？ | Was the other traveller moving in that time too?`,
  habit: t`漏掉了一方的路程；相遇时，两方走的合起来才是全程。 | A traveller is left out. When they meet, both their distances together make the whole way.`,
};

function journey({ random, level }: Recipe) {
  const sought = random.int(0, 2);
  const driving = level(random.int(6, 9) * 10, random.int(62, 98), random.int(32, 60) * 5);
  // A time is found at walking speed, so that the divisor has a single digit.
  const [speed, hours] = sought === 1 ? [random.int(3, 5), random.int(3, 8)] : [driving, random.int(2, level(4, 5, 6))];
  const trio: Trio = [
    { name: t`速度 | speed`, size: speed, counted: noun('千米/时', '', 'km/h', 'km/h') },
    { name: t`时间 | time`, size: hours, counted: 'hour' },
    { name: t`路程 | distance`, size: speed * hours, counted: 'km' },
  ];
  return {
    speed,
    hours,
    trio,
    distance: speed * hours,
    sought,
    vehicle: speed > 100 ? t`动车 | train` : t`大巴 | coach`,
  };
}

const fillTable = skill('fill-table', (recipe) => {
  const { trio, sought } = journey(recipe);
  return {
    ...findOneOf(trio, sought),
    prompt: t`表里的单位依次是千米/时、小时和千米。空格里的${nth(trio, sought).name}是多少？
      | The table is in km/h, hours and kilometres. What is the missing ${nth(trio, sought).name}?`,
  };
});

const travelling = story('travelling', (recipe) => {
  const { speed, hours, trio, distance, sought, vehicle } = journey(recipe);
  const child = recipe.random.pick(CHILDREN);
  const home = t`${child}坐${vehicle}回老家过年。 | ${child} takes the ${vehicle} home for New Year.`;
  const prompts = [
    sentences(
      home,
      t`${hours}小时行了${distance}千米，平均每小时行多少千米？ | It covers ${distance} km in ${hours} hours. How many kilometres is that each hour?`,
    ),
    t`${child}的爸爸参加徒步活动，全程${distance}千米，每小时走${speed}千米。要走几小时？
      | ${child}’s dad goes on a hike of ${distance} km, walking ${speed} km an hour. How many hours does he walk?`,
    sentences(
      home,
      t`每小时行${speed}千米，${hours}小时到达。全程多少千米？ | It travels for ${hours} hours at ${speed} km an hour. How many kilometres is the trip?`,
    ),
  ];
  return findInStory(trio, sought, nth(prompts, sought));
});

const whoIsFaster = choosePlan('who-is-faster', ({ random }) => {
  const [speeds, minutes] = [twoOf(random, [55, 60, 65, 70, 75]), twoOf(random, [4, 6, 7, 9])];
  const walkers = twoOf(random, CHILDREN).map((name, index) => ({
    name,
    time: nth(minutes, index),
    distance: nth(minutes, index) * nth(speeds, index),
  }));
  return {
    prompt: t`这是两名同学步行上学的记录。谁的速度快？ | These are two pupils’ walks to school. Whose speed is greater?`,
    figure: {
      kind: 'table',
      headings: 'both',
      rows: [
        ['', t`路程/米 | Metres`, t`时间/分 | Minutes`],
        ...walkers.map(({ name, distance, time }) => [name, distance, time]),
      ],
    },
    counted: 'm',
    best: 'most',
    plans: walkers.map(({ name, distance, time }) => ({
      name: t`${name}的速度 | ${name}’s speed`,
      sum: `${distance} ÷ ${time}`,
      traps: [trap(totalForRate, distance)],
      ask: t`${name}每分钟走多少米？ | How many metres does ${name} walk each minute?`,
      nudge: t`用的时间不同，要比同样时间里走的路。 | Their times differ, so compare how far each goes in the same time.`,
    })),
  };
});

function approach({ random, level }: Recipe, onFoot: boolean) {
  const [first, second] = twoOf(random, level([50, 60, 70, 80], [55, 60, 65, 70, 75], [58, 62, 67, 73, 76]));
  const time = onFoot ? random.int(4, 9) : random.int(2, 5);
  const [unit, period] = onFoot ? (['m', 'minute'] as const) : (['km', 'hour'] as const);
  const closing: StepSketch = {
    ask: t`每过${count(1, period)}，双方靠近${howMany(unit)}？
      | ${capital(howMany(unit))} closer do they get in ${count(1, period)}?`,
    ...giving(`${first} + ${second}`, unit),
    traps: [trap(choosesWrongOperation, Math.abs(first - second))],
    nudge: t`是只有一方在动，还是双方都在动？ | Is just one of them moving, or both?`,
    pointer: lit(
      t`左边走一小段，右边也同时走一小段。 | A piece is covered from the left, and at the same time a piece from the right.`,
      'segment:0,0',
      'segment:0,1',
    ),
  };
  const working: Working = {
    figure: meetingBar(first, second, time, '?'),
    ...solvedBy([`(${first} + ${second}) × ${time}`, `${first} × ${time} + ${second} × ${time}`], unit),
    traps: [
      trap(countsOneTraveller, first * time),
      trap(countsOneTraveller, second * time),
      trap(stopsAfterOneStep, first + second),
    ],
    steps: [
      closing,
      {
        ask: t`经过${count(time, period)}相遇。原来相距${howMany(unit)}？
          | They meet after ${count(time, period)}. ${capital(howMany(unit))} apart did they start?`,
        sum: `${first + second} × ${time}`,
        nudge: t`相遇时，双方走的路合起来是什么？ | When they meet, what do their distances make together?`,
        pointer: lit(
          t`每次靠近${first + second}，一共${time}次。 | They close ${first + second} each time, ${time} times over.`,
          'total:0',
        ),
      },
    ],
    explanation: t`速度和乘时间，就是全程：(${first} + ${second}) × ${time} = ${(first + second) * time}。
      | The sum of the speeds, times the time, is the whole way: (${first} + ${second}) × ${time} = ${(first + second) * time}.`,
  };
  const [a, b] = twoOf(random, CHILDREN);
  const scene = onFoot
    ? t`${a}和${b}同时从家出发，相向而行，每分钟分别走${first}米和${second}米，${time}分钟后相遇。 | ${a} and ${b} leave their homes at the same time and walk towards each other, at ${first} m and ${second} m a minute. They meet after ${time} minutes.`
    : t`两车同时从两地相对开出，速度是${first}千米/时和${second}千米/时，${time}小时后相遇。 | Two cars leave different towns at the same time and drive towards each other at ${first} km/h and ${second} km/h. They meet after ${time} hours.`;
  return { first, second, time, closing, working, scene };
}

const twoCars = skill('two-cars', (recipe) => {
  const { working, scene } = approach(recipe, false);
  return { ...working, prompt: sentences(scene, t`两地相距多少千米？ | How many kilometres apart are the towns?`) };
});

const twoFriends = story('two-friends', (recipe) => {
  const { working, scene } = approach(recipe, true);
  return {
    ...working,
    prompt: sentences(scene, t`两家之间的路长多少米？ | How many metres long is the road between their homes?`),
  };
});

const otherWay = severalMethods('other-way', (recipe) => {
  const { first, second, time, closing, working, scene } = approach(recipe, true);
  return {
    scene,
    subject: t`全程${first} × ${time} + ${second} × ${time} | the whole way, ${first} × ${time} + ${second} × ${time}`,
    figure: working.figure,
    steps: [closing],
    explanation: working.explanation,
    right: `(${first} + ${second}) × ${time}`,
    wrong: [
      trap(distributesToOneTerm, `${first} + ${second} × ${time}`),
      `(${first} + ${second}) × (${time} + ${time})`,
    ],
    pointer: t`两人是同时走的。一共过了几分钟？ | They walk at the same time. How many minutes pass in all?`,
  };
});

export const speedTimeDistance: MathsPoint = {
  id: 'speed-time-distance',
  name: t`速度、时间、路程 | Speed, time and distance`,
  grade: 4,
  theme: 'quantityRelationships',
  competencies: ['modelAwareness', 'application'],
  prerequisites: ['column-multiplication', 'short-division'],
  focuses: ['relations', 'meeting'],
  keyTerms: ['速度', '路程', '千米/时', '米/分', '相向而行', '每小时行', '每分钟走', 'speed'],
  bigIdea: t`速度是每分钟或每小时走的路。速度乘时间等于路程。
    | Speed is the distance covered each minute or hour. Speed times time gives the distance.`,
  commonQuestions: [
    faq(
      t`“千米/时”是什么意思？ | What does km/h mean?`,
      '千米/时, 斜线, km/h',
      t`读作“千米每时”，表示每小时行多少千米。 | It is read “kilometres per hour”, and tells how far something goes each hour.`,
    ),
    faq(
      t`什么叫相向而行？ | What happens when they move towards each other?`,
      '相向, 相遇, towards, meet',
      t`就是面对面地走。两人都在缩短距离，相遇时，走的路合起来正好是全程。
        | Both are closing the gap. When they meet, their distances add up to the whole way.`,
    ),
  ],
  explainBack: {
    ask: t`速度表示什么？你是怎么用它的？ | What does a speed tell you, and how did you use it?`,
    keyIdeas: [
      keyIdea(
        t`速度是每小时或每分钟走的路，乘时间就是路程。
          | Speed is the distance each hour or minute, and times the time it gives the distance.`,
        '每小时, 每分, 乘时间, 除以, each hour, each minute, times, divide',
        t`走一个单位的时间，能走多远？ | How far is covered in a single unit of time?`,
      ),
    ],
    weakReason: t`走得远的，速度就快。 | Whoever goes farther is faster.`,
  },
  misconceptions: [countsOneTraveller, totalForRate],
  generators: [
    ...allFor(['relations'], fillTable, travelling, whoIsFaster),
    ...allFor(['meeting'], twoCars, twoFriends, otherWay),
  ],
};
