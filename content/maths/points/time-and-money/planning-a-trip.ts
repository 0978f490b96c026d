import { choosePlan } from '@/content/maths/frames';
import {
  allFor,
  amount,
  CHILDREN,
  clockTime,
  count,
  faq,
  keyIdea,
  lit,
  nth,
  oneOf,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, Figure, MathsPoint, Misconception, Recipe, StepSketch } from '@/content/maths/kit';
import { hundredMinutesInHour, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { HOUR, hourOf, lasting, onTheHourAfter, SPLIT_AT_THE_HOUR, timeText, toTheHourStep } from './clocks';

const leavesOutAPart: Misconception = {
  id: 'leaves-part-out-of-plan',
  name: t`计划里漏算了一项 | Leaves something out of the plan`,
  errorType: 'misread',
  ask: t`把这件事从头到尾想一遍，每一段都算上了吗？ | Go through the trip from start to finish. Have you counted every part?`,
  habit: t`漏掉了返程、路上的时间或某项花费；可以先列清单，再逐项计算。 | The way back, travel time or some cost is missed. Listing the parts first helps.`,
};

const TRAINS = [t`早班车 | Early`, t`中班车 | Middle`, t`晚班车 | Late`];

const journeyTime = skill('journey-time', ({ random, level }) => {
  const trains = [7, 12, 17].map((hour) => ({
    leaves: hour * HOUR + random.int(5, 11) * 5,
    arrives: (hour + level(2, 2, 3)) * HOUR + random.int(1, 4) * 5,
  }));
  const at = random.int(0, 2);
  const { leaves, arrives } = nth(trains, at);
  const [turn, length] = [onTheHourAfter(leaves), arrives - leaves];
  return {
    prompt: t`看时刻表，${nth(TRAINS, at)}路上要用多少分钟？ | Look at the timetable. How many minutes does the ${nth(TRAINS, at).en.toLowerCase()} train take?`,
    figure: {
      kind: 'table',
      headings: 'both',
      rows: [
        ['', t`出发 | Leaves`, t`到达 | Arrives`],
        ...trains.map((train, row) => [nth(TRAINS, row), timeText(train.leaves), timeText(train.arrives)]),
      ],
    },
    answer: amount(length, 'minute'),
    routes: [`${hourOf(arrives) - hourOf(leaves)} × 60 + ${arrives % HOUR} - ${leaves % HOUR}`],
    traps: [
      trap(hundredMinutesInHour, length + 40 * (hourOf(arrives) - hourOf(leaves))),
      trap(leavesOutAPart, arrives - turn),
    ],
    steps: [
      { ...toTheHourStep(leaves), lights: [`row:${at + 1}`] },
      {
        ask: t`从${timeText(turn)}到${timeText(arrives)}，是多少分钟？ | How many minutes is it from ${timeText(turn)} to ${timeText(arrives)}?`,
        answer: amount(arrives - turn, 'minute'),
        sum: `${arrives - turn - (arrives % HOUR)} + ${arrives % HOUR}`,
        nudge: t`这里有几个整小时？ | How many whole hours are there?`,
        pointer: t`把${lasting(arrives - turn - (arrives % HOUR))}换成分钟，再添上零头。 | Change ${lasting(arrives - turn - (arrives % HOUR))} into minutes, and add the rest.`,
      },
      {
        ask: t`全程是多少分钟？ | How many minutes is the whole journey?`,
        sum: `${turn - leaves} + ${arrives - turn}`,
        nudge: t`全程被分成了哪两段？ | Into which stretches did you split it?`,
        pointer: t`把刚才的两个得数合起来。 | Put both results together.`,
      },
    ],
    explanation: t`到${timeText(turn)}是${turn - leaves}分钟，再过${arrives - turn}分钟到达，共${length}分钟。 | It is ${turn - leaves} minutes to ${timeText(turn)} and ${arrives - turn} more to arrive, making ${length}.`,
    explainBack: SPLIT_AT_THE_HOUR,
  };
});

const trainHome = story('train-home', ({ random, level }) => {
  const [child, start, visit, road] = [
    random.pick(CHILDREN),
    random.int(26, 29) * 30,
    level(120, 90, 150),
    random.int(3, 5) * 10,
  ];
  const [done, ready] = [start + visit, start + visit + road];
  const gone = random.int(1, 3);
  const trains = range(4).map((train) => timeText(ready + 25 + (train - gone) * 40));
  const [missed, right] = [nth(trains, gone - 1), nth(trains, gone)];
  const timeStep = (ask: Bilingual, from: number, minutes: number): StepSketch => ({
    ask,
    answer: clockTime(hourOf(from + minutes), (from + minutes) % HOUR, 24),
    writes: `${timeText(from)} → ${timeText(from + minutes)}`,
    nudge: t`“分”满60，就要进到“时”。 | When the minutes reach 60, the hour moves on.`,
    pointer: t`从${timeText(from)}往后推${lasting(minutes)}。 | Go on ${lasting(minutes)} from ${timeText(from)}.`,
  });
  const ask = t`最早能坐上几点的车？ | Which is the earliest train they can catch?`;
  return {
    prompt: sentences(
      t`${child}一家${timeText(start)}进博物馆，参观${lasting(visit)}，再用${road}分钟赶到站台。 | ${child}'s family enters a museum at ${timeText(start)}, stays ${lasting(visit)}, then needs ${road} minutes to reach the platform.`,
      ask,
    ),
    figure: { kind: 'cards', groups: [{ label: t`发车时刻 | Trains`, cards: trains }] },
    answer: oneOf(trains, right),
    traps: [trap(leavesOutAPart, missed)],
    steps: [
      timeStep(t`几点参观完？用24时计时法。 | When does the visit end, on the 24-hour clock?`, start, visit),
      timeStep(t`几点到站台？ | When do they reach the platform?`, done, road),
      {
        ask,
        writes: t`坐${right}的车 | Take the ${right}`,
        nudge: t`到站台时，哪些车还没开走？ | Which trains have not left by then?`,
        pointer: t`找${timeText(ready)}以后的第一班。 | Find the first after ${timeText(ready)}.`,
      },
    ],
    explanation: t`${timeText(done)}参观完，${timeText(ready)}到站台，最早能坐${right}的车。 | The visit ends at ${timeText(done)} and they reach the platform at ${timeText(ready)}, in time for the ${right}.`,
  };
});

const doorToDoor = choosePlan('door-to-door', ({ random }) => {
  const [rail, transfer] = [random.int(8, 14) * 5, random.int(10, 16) * 5];
  const ways = [
    { name: t`高铁 | Train`, ride: rail, extra: transfer },
    { name: t`大巴 | Coach`, ride: rail + transfer - 20 + random.pick([-15, -10, 10, 25]), extra: 20 },
  ];
  return {
    prompt: t`去古镇有两种走法，表里是各段要用的分钟数。哪种走法一共用时更少？ | There are two ways to the old town. The table gives the minutes for each part. Which takes less time in all?`,
    figure: {
      kind: 'table',
      headings: 'both',
      rows: [
        ['', t`去车站 | To station`, t`乘车 | Riding`],
        ...ways.map(({ name, ride, extra }) => [name, extra, ride]),
      ],
    },
    plans: ways.map(({ name, ride, extra }, at) => ({
      name,
      sum: `${extra} + ${ride}`,
      ask: t`坐${name}，一共要多少分钟？ | How many minutes is it in all by ${name.en.toLowerCase()}?`,
      nudge: t`只算坐在车上的时间，够吗？ | Is the ride the only part that takes time?`,
      traps: [trap(leavesOutAPart, ride)],
      lights: [`row:${at + 1}`],
    })),
    counted: 'minute',
    best: 'least',
  };
});

function prices({ random, level }: Recipe) {
  const [fare, room, ticket] = [
    random.int(6, level(9, 16, 24)) * level(10, 5, 5),
    random.int(15, 28) * 10,
    random.int(3, 8) * 10,
  ];
  const figure: Figure = {
    kind: 'table',
    headings: 'left',
    rows: [
      [t`单程车票（每人） | Single fare`, count(fare, 'yuan')],
      [t`房间（每晚） | Room a night`, count(room, 'yuan')],
      [t`门票（每人） | Park ticket`, count(ticket, 'yuan')],
    ],
  };
  return { fare, room, ticket, figure, people: random.int(3, level(3, 4, 5)) };
}

const costStep = (ask: Bilingual, price: number, times: number, row: number): StepSketch => ({
  ask,
  answer: amount(price * times, 'yuan'),
  sum: `${price} × ${times}`,
  nudge: t`表里的价钱要付几份？ | How many times is the price in the table paid?`,
  pointer: lit(t`用这一行的价钱。 | Use the price in this row.`, `row:${row}`),
});

const returnFares = skill('return-fares', (recipe) => {
  const { fare, figure, people } = prices(recipe);
  return {
    prompt: t`${people}人去旅行，都买全价票。往返的车票一共多少元？ | ${people} people go on a trip, all at the full fare. What do their fares cost, there and back?`,
    figure,
    answer: amount(fare * people * 2, 'yuan'),
    routes: [`${fare} × ${people} × 2`, `${fare} × 2 × ${people}`],
    traps: [trap(leavesOutAPart, fare * people), trap(leavesOutAPart, fare * 2)],
    steps: [
      costStep(t`去的时候，车票一共多少元？ | What do the fares cost on the way there?`, fare, people, 0),
      {
        ask: t`往返一共多少元？ | What do they cost there and back?`,
        sum: `${fare * people} × 2`,
        nudge: t`“往返”要坐几次车？ | How many journeys is that?`,
        pointer: t`回来的车票和去时一样贵。 | Coming back costs the same as going.`,
      },
    ],
    explanation: t`去一趟要${fare * people}元，往返是${fare * people} × 2 = ${fare * people * 2}元。 | Going costs ${fare * people} yuan, so both ways cost ${fare * people} × 2 = ${fare * people * 2} yuan.`,
  };
});

const moneyForMeals = story('money-for-meals', (recipe) => {
  const [{ room, ticket, figure }, child, nights] = [
    prices(recipe),
    recipe.random.pick(CHILDREN),
    recipe.level(2, 2, 3),
  ];
  const spent = room * nights + ticket * 3;
  const budget = Math.ceil(spent / 100) * 100 + 300;
  return {
    prompt: t`车票已买好，${child}一家3人还有${budget}元。订一间房住${nights}晚，每人买一张门票，还剩多少元吃饭？ | With fares paid, ${child}'s family of 3 has ${budget} yuan. They take a room for ${nights} nights and a park ticket each. How much is left for meals?`,
    figure,
    answer: amount(budget - spent, 'yuan'),
    routes: [`${budget} - ${room} × ${nights} - ${ticket} × 3`, `${budget} - (${room} × ${nights} + ${ticket} × 3)`],
    traps: [
      trap(stopsAfterOneStep, spent),
      trap(leavesOutAPart, budget - room - ticket),
      trap(leavesOutAPart, budget - room * nights),
    ],
    steps: [
      costStep(t`住宿要多少元？ | What does the room cost?`, room, nights, 1),
      costStep(t`门票要多少元？ | What do the park tickets cost?`, ticket, 3, 2),
      {
        ask: t`还剩多少元？ | How much is left?`,
        sum: `${budget} - ${room * nights} - ${ticket * 3}`,
        nudge: t`哪些钱要从${budget}元里出？ | What has to come out of the ${budget} yuan?`,
        pointer: t`把两项花费都去掉。 | Take away both costs.`,
      },
    ],
    explanation: t`住宿${room * nights}元，门票${ticket * 3}元，${budget} - ${spent} = ${budget - spent}元。 | The room is ${room * nights} yuan and the tickets ${ticket * 3}, which leaves ${budget} - ${spent} = ${budget - spent} yuan.`,
  };
});

const pickRooms = choosePlan('pick-rooms', ({ random }) => {
  const [people, twin] = [random.pick([6, 12]), random.int(8, 12) * 20];
  const rooms = [
    { name: t`双人间 | Twin`, beds: 2, price: twin },
    { name: t`三人间 | Triple`, beds: 3, price: twin * 1.5 + random.pick([-30, -20, 10, 20]) },
  ];
  return {
    prompt: t`${people}人住一晚，每人一张床，只订一种房间。订哪种更省钱？ | ${people} people each need a bed for a night, all in the same kind of room. Which kind costs less?`,
    figure: {
      kind: 'table',
      headings: 'both',
      rows: [
        ['', t`床位 | Beds`, t`每间 | Price`],
        ...rooms.map(({ name, beds, price }) => [name, beds, count(price, 'yuan')]),
      ],
    },
    plans: rooms.map(({ name, beds, price }) => ({
      name,
      sum: `${price} × ${people / beds}`,
      ask: t`全订${name}，要多少元？ | What would ${name.en.toLowerCase()} rooms cost in all?`,
      nudge: t`${people}人要订这样的几间？ | How many such rooms do ${people} people need?`,
    })),
    counted: 'yuan',
    best: 'least',
  };
});

export const planningATrip: MathsPoint = {
  id: 'planning-a-trip',
  name: t`制订旅行计划 | Planning a trip`,
  grade: 3,
  theme: 'integratedPractice',
  competencies: ['application', 'quantitySense'],
  prerequisites: ['twenty-four-hour-clock', 'column-multiplication'],
  focuses: ['schedule', 'budget'],
  keyTerms: ['时刻表', '往返', '旅行计划', '住宿', 'timetable', 'there and back'],
  bigIdea: t`做计划，先列出每一项，从表里找到要用的数，再看时间和钱够不够。 | To plan, list every part and find its numbers in the table. Then see whether the time and money will do.`,
  commonQuestions: [
    faq(
      t`表里的数都要用吗？ | Must I use every number in the table?`,
      '都要用, 用不到, every number, all the numbers',
      t`不一定。先想问题要什么，再去找有关的那几项。 | No. Decide what the question needs, then look for just that.`,
    ),
    faq(
      t`计划为什么要留点余地？ | Why leave something to spare?`,
      '余地, 提前, 多带, spare, early',
      t`路上可能堵车，也可能有没想到的花费。 | There may be traffic, or a cost that you did not expect.`,
    ),
  ],
  explainBack: {
    ask: t`你怎样保证计划里没有漏算？ | How did you make sure that nothing was missed?`,
    keyIdeas: [
      keyIdea(
        t`把每一项列出来，一项一项地算。 | I listed each part, and worked them out in turn.`,
        '每一, 一项, 先, 列, 回来, each, list, first, back',
        t`这趟旅行有哪几部分？ | What are the parts of this trip?`,
      ),
    ],
    weakReason: t`把看到的数全加起来。 | I added up every number I could see.`,
  },
  misconceptions: [leavesOutAPart],
  generators: [
    ...allFor(['schedule'], journeyTime, trainHome, doorToDoor),
    ...allFor(['budget'], returnFares, moneyForMeals, pickRooms),
  ],
};
