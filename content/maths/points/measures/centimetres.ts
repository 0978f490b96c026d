import { findError } from '@/content/maths/frames';
import { oblong, onGrid, shape } from '@/content/maths/geometry';
import {
  amount,
  CHILDREN,
  choice,
  faq,
  intWhere,
  keyIdea,
  lit,
  onlyFor,
  pairWhere,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Writer } from '@/content/maths/kit';
import { readsRulerEnd, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { biggerCountIsLonger, countsDiffer } from './laid-units';

const countsRulerMarks: Misconception = {
  id: 'counts-ruler-marks',
  name: t`数刻度线，不数格 | Counts the marks instead of the spaces`,
  errorType: 'concept',
  ask: t`1厘米是一条刻度线，还是两条线中间的一段？ | Is a centimetre a mark, or the space between marks?`,
  habit: t`把起点的刻度线也数成1厘米；长度要数格子。 | The starting mark is counted as a centimetre. Length is the number of spaces.`,
};

const OBJECTS = [
  ['pencil', t`铅笔 | pencil`],
  ['ribbon', t`彩带 | ribbon`],
] as const;

const reading: Writer = ({ random, level, focus }) => {
  const [look, name] = random.pick(OBJECTS);
  const from = focus === 'measuring' ? random.int(level(0, 1, 2), level(1, 3, 4)) : 0;
  const length = intWhere(random, 4, level(7, 9, 10), (value) => value !== from);
  const to = from + length;
  return {
    prompt: t`${name}长几厘米？ | How many centimetres long is the ${name}?`,
    figure: { kind: 'ruler', to: to + 1, object: { from, to, look } },
    answer: amount(length, 'cm'),
    traps: [trap(readsRulerEnd, to), trap(countsRulerMarks, length + 1)],
    steps: [
      focus === 'unit' && {
        ask: t`尺子上，哪一段是1厘米？ | Which part of the ruler is 1 cm?`,
        answer: choice(t`从刻度0到1 | From 0 to 1`, t`从刻度0到2 | From 0 to 2`, t`整把尺子 | The whole ruler`),
        writes: t`每大格是1厘米 | Each space is 1 cm`,
        nudge: t`它和你的食指差不多宽。 | It is about as wide as your finger.`,
        pointer: lit(t`看看亮起来的这一段。 | Look at the lit part.`, 'unit:0'),
      },
      focus === 'measuring' && {
        ask: t`${name}的左端对着刻度几？ | At which mark does the ${name} start?`,
        answer: from,
        writes: t`从刻度${from}量起 | It starts at ${from}`,
        nudge: t`量长度，要先找起点。 | To measure, first find where it begins.`,
        pointer: lit(t`从左端往下看尺子。 | Look straight down from the left end.`, 'start'),
      },
      {
        ask: t`${name}盖住了几大格，就是几厘米。它有多长？ | Each space it covers is a centimetre. How long is the ${name}?`,
        writes: t`${length}个1厘米是${length}厘米 | ${length} spaces make ${length} cm`,
        nudge: t`数格子，不要数刻度线。 | Count the spaces, not the marks.`,
        pointer: lit(
          t`手指从左端出发，跳一格数一下。 | Start at the left end, and count each hop of your finger.`,
          'object',
        ),
      },
    ],
    explanation: t`从刻度${from}到刻度${to}有${length}大格，所以${name}长${length}厘米。 | From ${from} to ${to} there are ${length} spaces, so the ${name} is ${length} cm long.`,
  };
};

const paperStrips = story('paper-strips', ({ random, level }) => {
  const child = random.pick(CHILDREN);
  const [short, extra] = pairWhere(random, [3, level(5, 6, 8)], [2, level(3, 4, 5)], (a, b) => a !== b);
  const long = short + extra;
  return {
    prompt: t`${child}剪了两张纸条做书签。每格长1厘米，蓝纸条比绿纸条长几厘米？ | ${child} cuts two strips for bookmarks. Each square is 1 cm long. How much longer is the blue strip than the green?`,
    figure: onGrid(
      [long + 2, 5],
      shape(oblong(long, 1, [1, 3])),
      shape(oblong(short, 1, [1, 1]), { name: 'green', tint: 'green' }),
    ),
    answer: amount(extra, 'cm'),
    traps: [trap(stopsAfterOneStep, long)],
    steps: [
      {
        ask: t`蓝纸条长几厘米？ | How long is the blue strip?`,
        answer: amount(long, 'cm'),
        writes: t`蓝：${long}厘米 | Blue: ${long} cm`,
        traps: [trap(countsRulerMarks, long + 1)],
        nudge: t`有几个1厘米，就是几厘米。 | Each square adds a centimetre.`,
        pointer: lit(t`点着它盖住的格子数。 | Touch and count the squares it covers.`, 'shape'),
      },
      {
        ask: t`它比绿纸条多出几厘米？ | How far does it reach past the green strip?`,
        sum: `${long} - ${short}`,
        nudge: t`左端对齐了，多出的在哪一头？ | The left ends line up. Where is the extra part?`,
        pointer: lit(t`从绿纸条的末端接着往右数。 | Count on from the end of the green strip.`, 'green'),
      },
    ],
    explanation: t`蓝纸条${long}厘米，绿纸条${short}厘米，多出${extra}格，就是${extra}厘米。 | Blue is ${long} cm and green is ${short} cm. The ${extra} extra squares are ${extra} cm.`,
  };
});

const brokenRuler = story('broken-ruler', ({ random, level }) => {
  const child = random.pick(CHILDREN);
  const [from, length] = [random.int(2, level(3, 4, 5)), random.int(3, level(5, 7, 8))];
  return {
    prompt: t`${child}的尺子断了。从刻度${from}起画一条${length}厘米长的线，要画到刻度几？ | ${child}'s ruler is broken. ${child.he} starts a line ${length} cm long at the mark ${from}. At which mark must it end?`,
    figure: { kind: 'ruler', from, to: from + 10 },
    answer: from + length,
    traps: [
      trap(readsRulerEnd, length, t`这条线是从刻度0开始画的吗？ | Does this line start at the mark 0?`),
      trap(countsRulerMarks, from + length - 1),
    ],
    steps: [
      {
        ask: t`先画1厘米，画到刻度几？ | Draw just 1 cm first. Which mark do you reach?`,
        answer: from + 1,
        writes: t`从${from}到${from + 1}是1厘米 | ${from} to ${from + 1} is 1 cm`,
        nudge: t`1厘米是尺子上的一大格。 | A centimetre is a single space on the ruler.`,
        pointer: lit(t`看看这一格的右端。 | Look at the right end of this space.`, `unit:${from}`),
      },
      {
        ask: t`画满${length}厘米，到了刻度几？ | Draw all ${length} cm. Which mark do you reach?`,
        writes: t`从${from}画到${from + length} | From ${from} to ${from + length}`,
        nudge: t`一共要走过几大格？ | How many spaces must you cross?`,
        pointer: t`从刻度${from}起，往右跳${length}格。 | Start at ${from}, and hop ${length} spaces to the right.`,
      },
    ],
    solvedFigure: { kind: 'ruler', from, to: from + 10, object: { from, to: from + length, look: 'segment' } },
    explanation: t`${length}厘米是${length}大格。从刻度${from}往右走${length}格，到刻度${from + length}。 | ${length} cm is ${length} spaces. Going ${length} spaces on from ${from} brings you to ${from + length}.`,
  };
});

export const centimetres: MathsPoint = {
  id: 'centimetres',
  name: t`认识厘米 | Centimetres`,
  grade: 2,
  theme: 'shapesAndMeasuring',
  competencies: ['quantitySense', 'geometricIntuition'],
  prerequisites: ['numbers-to-20'],
  focuses: ['unit', 'measuring'],
  keyTerms: ['几厘米', '刻度', '尺子', 'centimetres long'],
  bigIdea: t`量长度，就是数一数里面有几个1厘米。 | To measure a length, count how many centimetres fit along it.`,
  commonQuestions: [
    faq(
      t`1厘米有多长？ | How long is a centimetre?`,
      '多长, how long',
      t`和你的食指差不多宽，是尺子上的一大格。 | It is about as wide as your finger: a single big space on a ruler.`,
    ),
    faq(
      t`一定要从0开始量吗？ | Must I start at zero?`,
      '从0, 开始, zero, start',
      t`从0量最方便。不从0量也行，数数中间有几大格。 | Zero is easiest. From any other mark, count the spaces in between.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么知道有几厘米的？ | How did you know the number of centimetres?`,
    keyIdeas: [
      keyIdea(
        t`每格是1厘米，我从起点数到终点，看有几格。 | Each space is a centimetre, so I counted spaces from start to end.`,
        '格, 起点, 减, space, square, start, take away',
        t`你数的是什么？ | What did you count?`,
      ),
    ],
    weakReason: t`看到最大的数是几，就是几厘米。 | The biggest number I can see is the length.`,
  },
  misconceptions: [countsRulerMarks, biggerCountIsLonger],
  generators: [
    skill('read-ruler', reading),
    onlyFor(['unit'], paperStrips),
    onlyFor(['measuring'], brokenRuler),
    onlyFor(['unit'], countsDiffer),
    onlyFor(['measuring'], findError('check-reading', reading)),
  ],
};
