import { findError } from '@/content/maths/frames';
import { disc, dot, note, numberedOption, plane, standing, stroke, toward } from '@/content/maths/geometry';
import {
  ANIMALS,
  CHILDREN,
  faq,
  keyIdea,
  lit,
  nth,
  oneOf,
  onlyFor,
  range,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Writer } from '@/content/maths/kit';
import type { PlaneItem } from '@/shared/figures';
import type { ExplainBack } from '@/shared/item';
import { amongWays, CORNER_WAYS, followRoute, looksFromWrongPlace, meetMe, wayBack, whichWay } from './compass';

const countsHoursBackwards: Misconception = {
  id: 'counts-hours-backwards',
  name: t`钟面方向数反 | Counts round the clock backwards`,
  errorType: 'method',
  ask: t`钟面上的数，是朝哪边转着变大的？ | Which way round do the numbers on a clock go up?`,
  habit: t`说几点钟方向时逆着数了；要从正前方起顺时针数。 | Clock directions are counted anticlockwise. They go clockwise from straight ahead.`,
};

const ON_A_CLOCK: ExplainBack = {
  ask: t`你是怎么找到几点钟方向的？ | How did you find the clock direction?`,
  keyIdeas: [
    keyIdea(
      t`正前方是12点，从那里顺时针一格一格地数。 | Straight ahead is 12, and I counted clockwise from there.`,
      '12, 十二, 顺时针, 钟面, twelve, clockwise',
      t`你是从哪里开始数的？ | Where did you start counting?`,
    ),
  ],
  weakReason: t`现在是几点，就是几点钟方向。 | It is whatever time it is now.`,
};

const atHour = (hour: number, radius: number) => toward(90 - hour * 30, radius);

const lookout = (...items: PlaneItem[]) =>
  plane(
    disc([0, 0], 3, { tint: 'green' }),
    range(12).map((hour) => stroke(atHour(hour, hour % 3 ? 2.6 : 2.2), atHour(hour, 3))),
    stroke([0, 0], [0, 2], { ends: 'arrow', name: 'ahead' }),
    dot([0, 0]),
    note([0, 3.6], '12'),
    items,
  );

const clockDirection: Writer = ({ random, level }) => {
  const [hour, animal] = [random.pick(level([3, 9, 2, 4], [2, 4, 5, 8, 10], [5, 7, 8, 10, 11])), random.pick(ANIMALS)];
  return {
    prompt: t`你站在中心，正前方是12点钟方向。${animal}在几点钟方向？ | You stand in the middle, and straight ahead is 12 o'clock. At what o'clock is the ${animal.one}?`,
    figure: lookout(standing(atHour(hour, 3.8), animal.thing)),
    answer: hour,
    traps: [trap(countsHoursBackwards, 12 - hour)],
    steps: [
      {
        ask: t`${animal}在你的左半边，还是右半边？ | Is the ${animal.one} on your left or your right?`,
        answer: whether(hour > 6, t`左半边 | On the left`, t`右半边 | On the right`),
        nudge: t`想象你顺着箭头往前看。 | Imagine looking along the arrow.`,
        pointer: lit(t`箭头把圆分成了两半。 | The arrow splits the circle in half.`, 'ahead'),
      },
      {
        ask: t`把圆看成钟面，它对着数字几？ | See the circle as a clock. Which number is it at?`,
        writes: t`${hour}点钟方向 | At ${hour} o'clock`,
        nudge: t`每条刻度是钟面上的一个数。 | Each mark is a number on the clock.`,
        pointer: lit(t`从12往右绕，数到它那里。 | Go clockwise from 12, counting until you reach it.`, animal.thing),
      },
    ],
    explanation: t`从正前方顺时针数${hour}格，${animal}在${hour}点钟方向。 | It is ${hour} marks clockwise from straight ahead, so it is at ${hour} o'clock.`,
    explainBack: ON_A_CLOCK,
  };
};

const birdWatch = story('bird-watch', ({ random }) => {
  const [child, hour, numbers] = [
    random.pick(CHILDREN),
    random.pick([1, 2, 4, 5, 7, 8, 10, 11]),
    random.shuffle([1, 2, 3]),
  ];
  const trees = [hour, 12 - hour, hour + 6];
  return {
    prompt: t`${child}站在中心观鸟。爸爸说：“${hour}点钟方向有只喜鹊！”喜鹊在几号位置？ | ${child} is watching birds from the middle. Dad says, "A magpie at ${hour} o'clock!" Which numbered spot is that?`,
    figure: lookout(
      ...trees.map((tree, index) =>
        dot(atHour(tree, 3), t`${nth(numbers, index)}号 | No. ${nth(numbers, index)}`, { tint: 'blue' }),
      ),
    ),
    answer: oneOf([1, 2, 3].map(numberedOption), numberedOption(nth(numbers, 0))),
    traps: [trap(countsHoursBackwards, numberedOption(nth(numbers, 1)))],
    steps: [
      {
        ask: t`如果12点钟方向是北，${hour}点钟方向大致是哪边？ | If 12 o'clock is north, roughly which way is ${hour} o'clock?`,
        answer: amongWays(Math.floor(hour / 3) * 2 + 1),
        nudge: t`想想钟面上的${hour}在哪里。 | Think where ${hour} is on a clock.`,
        pointer: t`它偏上还是偏下？偏左还是偏右？ | Is it towards the top or bottom? The left or right?`,
      },
      {
        ask: t`那个方向上是几号位置？ | Which spot lies that way?`,
        nudge: t`要从中心往外看。 | Look outwards from the middle.`,
        pointer: lit(t`把箭头顺时针转${hour}格。 | Turn the arrow ${hour} mark(s) clockwise.`, 'ahead'),
      },
    ],
    explanation: t`从正前方顺时针数${hour}格，正对着${numberedOption(nth(numbers, 0))}位置。 | Counting ${hour} mark(s) clockwise from straight ahead brings you to spot ${nth(numbers, 0)}.`,
    explainBack: ON_A_CLOCK,
  };
});

export const eightDirections: MathsPoint = {
  id: 'eight-directions',
  name: t`八个方向 | Eight directions`,
  grade: 3,
  theme: 'positionAndMovement',
  competencies: ['spatialSense', 'application'],
  prerequisites: ['four-directions'],
  focuses: ['naming', 'clock', 'routes'],
  keyTerms: ['东北', '东南', '西北', '西南', '点钟方向', 'north-east', 'south-west'],
  bigIdea: t`每两个相邻的方向中间，还有一个方向。它夹在哪两个中间，就用哪两个字来命名。 | Between each two neighbouring directions lies another, named after the two on either side of it.`,
  commonQuestions: [
    faq(
      t`能说“北东”吗？ | Which word comes first in the name?`,
      '北东, 南西, 先说, comes first',
      t`习惯上先说东或西，再说南或北。 | In English, north or south comes first, and then east or west.`,
    ),
    faq(
      t`为什么同一个地方，方向会不同？ | Why can the same place be in different directions?`,
      '不同, 不一样, different',
      t`因为站的位置不同。说方向，要先说清从哪里看。 | It depends where you stand. Always say where you are looking from.`,
    ),
  ],
  explainBack: {
    ask: t`斜着的方向，你是怎么认的？ | How did you name the slanting direction?`,
    keyIdeas: [
      keyIdea(
        t`先找准站在哪里，再看它夹在哪两个方向中间。 | I found where to stand, then saw which two directions it lies between.`,
        '中间, 之间, 站在, 上北, between, stand',
        t`它靠近哪两个方向？ | Which two directions is it near?`,
      ),
    ],
    weakReason: t`斜着的都叫东北。 | Every slanting direction is north-east.`,
  },
  misconceptions: [countsHoursBackwards, looksFromWrongPlace],
  generators: [
    onlyFor(['naming'], skill('which-way', whichWay(CORNER_WAYS))),
    onlyFor(['naming'], meetMe(CORNER_WAYS)),
    onlyFor(['naming'], findError('check-way', whichWay(CORNER_WAYS))),
    onlyFor(['clock'], skill('clock-direction', clockDirection)),
    onlyFor(['clock'], birdWatch),
    onlyFor(['clock'], findError('check-clock', clockDirection, { maxAnswer: 12 })),
    onlyFor(['routes'], followRoute(CORNER_WAYS)),
    onlyFor(['routes'], story('way-back', wayBack(CORNER_WAYS))),
    onlyFor(['routes'], findError('check-route', wayBack(CORNER_WAYS))),
  ],
};
