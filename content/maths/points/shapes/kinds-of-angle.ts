import {
  capital,
  CHILDREN,
  faq,
  keyIdea,
  listOf,
  lit,
  newType,
  nth,
  oneOf,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, Figure, MathsPoint, Misconception, Working } from '@/content/maths/kit';
import type { Point } from '@/shared/figures';

const swapsAcuteAndObtuse: Misconception = {
  id: 'swaps-acute-and-obtuse',
  name: t`锐角、钝角记反 | Swaps acute and obtuse`,
  errorType: 'concept',
  ask: t`“锐”是尖，“钝”是不尖。这个角看起来尖不尖？ | One name means sharp and the other means blunt. How does this angle look?`,
  habit: t`把两个名称记反了；比直角小的是锐角，比直角大的是钝角。 | The names are swapped. Acute is smaller than a right angle, and obtuse is larger.`,
};

const rightOnlyUpright: Misconception = {
  id: 'right-only-upright',
  name: t`斜放的直角认不出 | Misses a tilted right angle`,
  errorType: 'concept',
  ask: t`把数学书斜着放，书角的大小变了吗？ | Tilt your maths book. Does its corner change size?`,
  habit: t`只认得横平竖直的直角；要转动三角尺去比。 | Only upright right angles are recognised. The set square has to be turned to fit.`,
};

const KINDS = [t`锐角 | Acute`, t`直角 | Right`, t`钝角 | Obtuse`];
const FITS = [
  t`比书角小 | Narrower than the corner`,
  t`和书角一样大 | Just the same`,
  t`比书角大 | Wider than the corner`,
];
const RULES = [
  t`它比直角小，是锐角。 | It is smaller than a right angle, so it is acute.`,
  t`它和书角正好重合，是直角。 | It fits the corner of a book exactly, so it is a right angle.`,
  t`它比直角大，是钝角。 | It is larger than a right angle, so it is obtuse.`,
];

function classify(degrees: number, figure: Figure, arms: [string, string]): Working {
  const kind = Math.sign(degrees - 90) + 1;
  return {
    figure,
    answer: oneOf(KINDS, nth(KINDS, kind)),
    traps:
      degrees === 90
        ? KINDS.map((other) => trap(rightOnlyUpright, other))
        : [trap(swapsAcuteAndObtuse, nth(KINDS, 2 - kind))],
    steps: [
      {
        ask: t`想象用数学书的角去比一比。这个角怎么样？ | Imagine fitting the corner of your maths book into it. How does the angle compare?`,
        answer: oneOf(FITS, nth(FITS, kind)),
        nudge: t`顶点对顶点，再让书的边贴着角的边。 | Put the book's corner on the vertex, with an edge along an arm.`,
        pointer: lit(
          t`这条边会被书盖住，正好贴着书，还是露在外面？ | Would this arm be under the book, along its edge, or out in the open?`,
          arms[1],
        ),
      },
      {
        ask: t`这样的角叫什么角？ | What is such an angle called?`,
        nudge: t`方方正正的书角是标准，别的角都和它比。 | The square corner of a book is the standard for every angle.`,
        pointer: lit(t`它是尖尖的，方方正正的，还是张得很开的？ | Is it sharp, square, or wide and blunt?`, ...arms),
      },
    ],
    explanation: nth(RULES, kind),
  };
}

const nameAngle = skill('name-angle', ({ random, level }) => {
  const degrees = 90 + random.int(-1, 1) * random.int(level(8, 5, 4), level(12, 9, 6)) * 5;
  const start = random.int(0, level(1, 6, 17)) * 20;
  return {
    ...classify(degrees, { kind: 'angle', degrees, start }, ['arm:0', 'arm:1']),
    prompt: t`这是一个什么角？ | What kind of angle is this?`,
  };
});

const DOINGS: [hour: number, doing: Bilingual][] = [
  [7, t`吃早饭 | has breakfast`],
  [8, t`开始上课 | starts lessons`],
  [9, t`上数学课 | has maths`],
  [9, t`上床睡觉 | goes to bed`],
  [10, t`做课间操 | does morning exercises`],
  [1, t`午休 | has a nap`],
  [2, t`上美术课 | has art`],
  [3, t`上体育课 | has PE`],
  [4, t`放学 | leaves school`],
];

const clockHands = story('clock-hands', ({ random }) => {
  const [hour, doing] = random.pick(DOINGS);
  const child = random.pick(CHILDREN);
  return {
    ...classify(Math.min(hour, 12 - hour) * 30, { kind: 'clock', hour, minute: 0 }, ['minuteHand', 'hourHand']),
    prompt: t`${child}${hour}时整${doing}。这时，时针和分针之间较小的那个角是什么角？
      | ${child} ${doing} at ${hour} o'clock. What kind of angle is the smaller opening between the hands?`,
  };
});

/** The corners, then each corner's place in KINDS. */
const SHAPES: [Point[], number[]][] = [
  [
    [
      [1, 1],
      [8, 1],
      [5, 5],
      [1, 5],
    ],
    [1, 0, 2, 1],
  ],
  [
    [
      [1, 1],
      [6, 1],
      [8, 4],
      [3, 4],
    ],
    [0, 2, 0, 2],
  ],
  [
    [
      [1, 1],
      [7, 1],
      [7, 3],
      [5, 5],
      [1, 5],
    ],
    [1, 1, 2, 2, 1],
  ],
  [
    [
      [1, 1],
      [7, 1],
      [1, 5],
    ],
    [1, 0, 0],
  ],
  [
    [
      [3, 1],
      [8, 1],
      [1, 5],
    ],
    [2, 0, 0],
  ],
];

const huntAngles = newType('handsOn', 'hunt-angles', ({ random }) => {
  const [polygon, kinds] = random.pick(SHAPES);
  const wanted = random.pick(kinds);
  const name = nth([t`锐角 | acute`, t`直角 | right`, t`钝角 | obtuse`], wanted);
  const corners = 'PQRST'.slice(0, polygon.length);
  const found = [...corners].filter((_, index) => kinds[index] === wanted);
  return {
    prompt: t`用方格的角比一比，这个图形里有几个${name}？ | Test each corner against the grid's squares. How many ${name} angles does this shape have?`,
    figure: { kind: 'plane', grid: [9, 6], items: [{ polygon, corners, name: 'shape', tint: 'blue' }] },
    answer: found.length,
    traps: [trap(swapsAcuteAndObtuse, kinds.filter((kind) => kind === 2 - wanted).length)],
    steps: [
      {
        ask: t`先看顶点P处的角。它是什么角？ | Start with the angle at P. What kind is it?`,
        answer: oneOf(KINDS, nth(KINDS, nth(kinds, 0))),
        lights: ['shape.angle:0'],
        nudge: t`小方格的角和书角一样，方方正正。 | Each little square has corners like a book's.`,
        pointer: lit(
          t`它比方格的角小、大，还是正好一样？ | Is it narrower than a square's corner, wider, or just the same?`,
          'shape.angle:0',
        ),
      },
      {
        ask: t`每个角都这样比一比。一共有几个${name}？ | Test every corner like that. How many are ${name} angles?`,
        writes: t`${name}：${listOf(found)} | ${capital(name)}: ${listOf(found)}`,
        nudge: t`按字母的顺序比，就不会漏。 | Go in the order of the letters, so that you miss none.`,
        pointer: lit(
          t`亮起来的是${name}。还有和它同类的吗？ | The lit angle is ${name}. Are there others of its kind?`,
          `shape.angle:${kinds.indexOf(wanted)}`,
        ),
      },
    ],
    explanation: t`和方格的直角比，顶点${listOf(found)}处是${name}，共${found.length}个。 | Against the grid's square corners, you find ${found.length} ${name} angle(s), at ${listOf(found)}.`,
  };
});

export const kindsOfAngle: MathsPoint = {
  id: 'kinds-of-angle',
  name: t`直角、锐角、钝角 | Right, acute and obtuse angles`,
  grade: 3,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'quantitySense'],
  prerequisites: ['meeting-angles'],
  keyTerms: ['直角', '锐角', '钝角', 'acute', 'obtuse'],
  bigIdea: t`直角是标准：比它小的是锐角，比它大的是钝角。 | The right angle is the standard. Acute angles are smaller, and obtuse angles are larger.`,
  commonQuestions: [
    faq(
      t`斜着的角怎么比？ | How do I test a tilted angle?`,
      '斜, 歪, tilted, slant, sideways',
      t`把三角尺也转过去，顶点对顶点，一条边对齐，再看另一条边。 | Turn your set square too. Match the vertex and an arm, then look at the other arm.`,
    ),
    faq(
      t`没有三角尺怎么办？ | What if I have no set square?`,
      '三角尺, 没有尺, set square',
      t`用书本或卡片的角就行，它们都是方方正正的。 | The corner of a book or card does just as well.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么判断它是哪种角的？ | How did you decide what kind of angle it is?`,
    keyIdeas: [
      keyIdea(
        t`我拿它和直角比，看是小、是大还是一样。 | I compared it with a right angle, to see if it is smaller, larger or the same.`,
        '直角, 三角尺, 书角, right angle, set square, corner, compare',
        t`你拿什么当标准？ | What did you test it against?`,
      ),
    ],
    weakReason: t`斜着画的都不是直角。 | A tilted angle is never a right angle.`,
  },
  misconceptions: [swapsAcuteAndObtuse, rightOnlyUpright],
  generators: [nameAngle, clockHands, huntAngles],
};
