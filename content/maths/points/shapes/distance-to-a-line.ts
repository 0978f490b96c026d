import { adding, lettered, plane, pts, span, standing, stroke, turned, turnedPoint } from '@/content/maths/geometry';
import {
  amount,
  faq,
  keyIdea,
  listOf,
  lit,
  newType,
  nth,
  oneOf,
  range,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception } from '@/content/maths/kit';
import { linesToBase, perpendicularMeansUpright } from './perpendiculars';

const anySegmentAsDistance: Misconception = {
  id: 'any-segment-as-distance',
  name: t`把斜线段当成距离 | Takes a slanting segment for the distance`,
  errorType: 'concept',
  ask: t`从这个点到这条线，还有更近的走法吗？ | Is there a shorter way from the point to the line?`,
  habit: t`随便取一条连线当距离；距离是垂直线段的长度。 | Any joining line is taken as the distance. The distance is the length of the perpendicular.`,
};

/** A height, then two feet along the line whose slanting lengths are whole. */
const FANS = [
  [12, 5, 9],
  [12, 9, 16],
  [8, 6, 15],
  [15, 8, 20],
  [24, 10, 18],
  [12, 5, 16],
  [20, 15, 21],
] as const;

const readDistance = skill('read-distance', ({ random, level }) => {
  const [height, near, far] = random.pick(FANS);
  const [side, tilt] = [random.pick([1, -1]), level(0, 0, 180)];
  const at = (x: number, y = 0) => turnedPoint([x * side, y], tilt);
  const letters = random.shuffle(['E', 'F', 'G']);
  const lengths = [0, near, far].map((foot) => Math.round(Math.hypot(height, foot)));
  const named = letters.map((letter, index) => `P${letter} = ${nth(lengths, index)} cm`).sort();
  return {
    prompt: t`${named.join('，')}。点P到蓝色直线的距离是多少厘米？ | ${listOf(named)}. What is the distance from P to the blue line?`,
    figure: plane(
      stroke(at(-near - 5), at(far + 5), { tint: 'blue' }),
      [-near, far].map((foot) => stroke(at(0, height), at(foot))),
      { angle: [at(0, height), at(0), at(far)], label: 'right' },
      stroke(at(0, height), at(0), { name: 'height' }),
      lettered(at(0, height), 'P'),
      [0, -near, far].map((foot, index) => lettered(at(foot), nth(letters, index))),
    ),
    answer: amount(height, 'cm'),
    traps: lengths.map((length) => trap(anySegmentAsDistance, length)),
    steps: [
      {
        ask: t`哪条线段和蓝色直线垂直？ | Which segment is perpendicular to the blue line?`,
        answer: oneOf(['PE', 'PF', 'PG'], `P${nth(letters, 0)}`),
        writes: t`垂直线段是P${nth(letters, 0)} | The perpendicular is P${nth(letters, 0)}`,
        nudge: t`垂直的两条线相交成什么角？ | What angle do perpendicular lines make?`,
        pointer: t`找一找直角记号。 | Look for the right-angle mark.`,
      },
      {
        ask: t`点P到直线的距离是多少？ | What is the distance from P to the line?`,
        writes: t`距离是${height}厘米 | The distance is ${height} cm`,
        nudge: t`距离说的是最近有多远。 | Distance means how far it is by the shortest way.`,
        pointer: lit(t`这条线段有多长？ | How long is this segment?`, 'height'),
      },
    ],
    explanation: t`垂直线段最短，它的长度${height}厘米就是点P到直线的距离。 | The perpendicular is the shortest segment. Its length, ${height} cm, is the distance.`,
  };
});

const ERRANDS = [
  [
    'house',
    t`幸福村要修一条小路通到公路。沿几号线修最短？ | A village needs a path to the main road. Which line is shortest?`,
  ],
  ['duck', t`小鸭想尽快游到岸边。沿几号线游最近？ | A duck wants to reach the bank quickly. Which line is shortest?`],
  [
    'school',
    t`学校要从主水管接一根水管。沿几号线接最省材料？ | A school needs a pipe from the water main. Which line uses least pipe?`,
  ],
] as const;

const shortestWay = story('shortest-way', ({ random, level }) => {
  const [[thing, prompt], tilt] = [random.pick(ERRANDS), random.pick([1, -1]) * level(25, 30, 35)];
  const { top, items, perpendicular, right, answer, traps } = linesToBase(random, 4, tilt);
  const figure = plane(
    { line: turned(pts`-4.5,0 4.5,0`, tilt), tint: 'blue', name: 'road' },
    items,
    standing(top, thing),
  );
  return {
    prompt,
    figure,
    answer,
    traps,
    steps: [
      {
        ask: t`最短的那条线，和蓝线成什么角？ | What angle does the shortest line make with the blue line?`,
        answer: oneOf([t`锐角 | Acute`, t`直角 | Right`, t`钝角 | Obtuse`], t`直角 | Right`),
        writes: t`垂直线段最短 | The perpendicular is shortest`,
        nudge: t`想想过马路时，怎样走最近。 | Think of the shortest way across a road.`,
        pointer: t`往左偏、往右偏，都会多走路。 | Leaning to either side makes the way longer.`,
      },
      {
        ask: t`哪一条是这样的线？ | Which line is like that?`,
        nudge: t`蓝线是斜着的，可以把手机转一转。 | The blue line slopes, so try turning your phone.`,
        pointer: lit(
          t`把书的一条边贴着它，用书角去比。 | Lay a book's edge along it, and test with the corner.`,
          'road',
        ),
      },
    ],
    solvedFigure: adding(figure, perpendicular),
    explanation: t`从一点到一条直线，垂直线段最短。${right}线和蓝线垂直。 | The shortest way from a point to a line is the perpendicular. ${right} is that line.`,
  };
});

const rails = newType('guessAndTest', 'rails', ({ random }) => {
  const [gap, apart] = [random.int(7, 10) * 5, random.int(5, 6) * 5];
  return {
    prompt: t`梯子平放在地上，两根长杆互相平行，横档都和长杆垂直。猜一猜，标“?”的横档长多少厘米？ | A ladder lies on the ground. Its rails are parallel, and the rungs are perpendicular to them. How many centimetres long is the rung marked "?"`,
    figure: plane(
      [0, gap].map((y) => stroke([-15, y], [apart * 4 + 15, y], { tint: 'blue', name: 'rails' })),
      range(5).map((rung) =>
        stroke([rung * apart, 0], [rung * apart, gap], {
          label: rung === 0 ? `${gap} cm` : rung === 4 ? '?' : '',
          name: `rung${rung}`,
        }),
      ),
      span([0, -7], [apart, -7], `${apart} cm`),
    ),
    answer: amount(gap, 'cm'),
    traps: [
      trap(
        anySegmentAsDistance,
        apart,
        t`你用的这个长度，是从一根长杆量到另一根的吗？ | Does the length you used run from rail to rail?`,
      ),
    ],
    steps: [
      {
        ask: t`假如横档一根比一根短，两根长杆延长后会怎样？ | Suppose each rung were shorter than the last. What would the rails do further on?`,
        answer: whether(true, t`碰到一起 | Run into each other`, t`永远分开 | Stay apart for ever`),
        writes: t`平行线间的距离处处相等 | Parallel lines stay equally far apart`,
        nudge: t`横档的长，就是两根长杆之间的距离。 | A rung's length is the distance between the rails.`,
        pointer: lit(t`想象它们越靠越近。 | Picture them getting closer and closer.`, 'rails'),
      },
      {
        ask: t`这两根长杆是平行的。那根横档有多长？ | But these rails are parallel. How long is that rung?`,
        writes: t`也是${gap}厘米 | It is ${gap} cm too`,
        nudge: t`它能比别的横档长或者短吗？ | Could it be longer or shorter than the others?`,
        pointer: lit(t`和这一根比一比。 | Compare it with this rung.`, 'rung0'),
      },
    ],
    explanation: t`平行线之间的垂直线段都一样长，所以也是${gap}厘米。 | All perpendiculars between parallel lines are equally long, so it is ${gap} cm too.`,
  };
});

export const distanceToALine: MathsPoint = {
  id: 'distance-to-a-line',
  name: t`点到直线的距离 | Distance to a line`,
  grade: 4,
  theme: 'shapesAndMeasuring',
  competencies: ['geometricIntuition', 'application'],
  prerequisites: ['parallel-and-perpendicular'],
  keyTerms: ['垂直线段', '到直线的距离', '垂线段', 'distance from a point'],
  bigIdea: t`从直线外一点到这条直线，垂直线段最短。它的长度就是这点到直线的距离。 | The shortest way from a point to a line is the perpendicular. Its length is the distance to the line.`,
  commonQuestions: [
    faq(
      t`为什么斜着走更远？ | Why is a slanting way longer?`,
      '斜, slant',
      t`斜着走，除了靠近直线，还顺着直线多挪了一段。 | Besides heading for the line, you are also drifting along it.`,
    ),
    faq(
      t`垂线怎么画？ | How do I draw a perpendicular?`,
      '怎么画, draw',
      t`三角尺的一条直角边贴紧直线，滑到另一条直角边碰到那个点，再画线。 | Slide a set square along the line until its other edge touches the point, then draw along that edge.`,
    ),
  ],
  explainBack: {
    ask: t`为什么选这条线段？ | Why did you choose that segment?`,
    keyIdeas: [
      keyIdea(
        t`它和直线垂直，垂直线段最短。 | It is perpendicular to the line, and the perpendicular is shortest.`,
        '垂直, 直角, 90, perpendicular, right angle',
        t`它和直线成什么角？ | What angle does it make with the line?`,
      ),
    ],
    weakReason: t`竖着画的线总是最短的。 | A line drawn straight down is always shortest.`,
  },
  misconceptions: [anySegmentAsDistance, perpendicularMeansUpright],
  generators: [readDistance, shortestWay, rails],
};
