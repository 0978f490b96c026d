import { adding, dot, onGrid, plane, plumb, pts, shape, stroke, turned } from '@/content/maths/geometry';
import {
  amount,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  newType,
  oneOf,
  range,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, StepSketch, Writer } from '@/content/maths/kit';
import { slantAsHeight } from '@/content/maths/misconceptions';
import type { Point } from '@/shared/figures';
import { linesToBase, perpendicularMeansUpright } from './perpendiculars';

const ONTO_THE_BASE: StepSketch = {
  ask: t`高和它对应的底，必须是什么关系？ | How must a height lie against its base?`,
  answer: choice(t`互相垂直 | At right angles to it`, t`互相平行 | Parallel to it`, t`一样长 | The same length as it`),
  nudge: t`想想量身高时，人要怎样站。 | Think how you stand to have your height measured.`,
  pointer: lit(t`把这条底看成地面。 | Think of this base as the floor.`, 'base'),
};

const countHeight: Writer = ({ random, level, focus }) => {
  const [height, lean] = [random.int(3, 5), random.int(level(1, 2, 3), 4)];
  const base = random.int(6, 7);
  const tops = focus === 'triangle' ? [lean] : [random.pick([base + lean, lean + 2]), lean];
  const [isSideways, isFlipped] = [level(false, false, random.chance()), level(false, random.chance(), true)];
  const place = ([x, y]: Point): Point => {
    const up = isFlipped ? height - y : y;
    return isSideways ? [up + 2, x + 1] : [x + 1, up + 1];
  };
  const outline = [...pts`0,0 ${base},0`, ...tops.map((x): Point => [x, height])].map(place);
  const reach = Math.max(base, ...tops) + 2;
  const figure = onGrid(
    isSideways ? [height + 4, Math.min(reach, 12)] : [reach, height + 2],
    shape(outline),
    stroke(place([0, 0]), place([base, 0]), { tint: 'red', name: 'base' }),
    dot(place([lean, height]), '', { name: 'top' }),
  );
  return {
    prompt: t`每个小方格的边长是1厘米。以红色的边为底，高是多少厘米？ | Each square has sides of 1 cm. With the red side as the base, how many centimetres is the height?`,
    figure,
    answer: amount(height, 'cm'),
    traps: [
      height + lean === 7 &&
        height < 5 &&
        trap(slantAsHeight, 5, t`你量的那条线，和底成直角吗？ | Does the line you measured meet the base squarely?`),
      isSideways && trap(perpendicularMeansUpright, base),
    ],
    steps: [
      ONTO_THE_BASE,
      {
        ask: t`从圆点到底，这样的线段有多长？ | How long is such a line from the dot to the base?`,
        writes: t`高是${height}厘米 | The height is ${height} cm`,
        nudge: t`斜着的边不是高。 | A slanting side is not the height.`,
        pointer: lit(
          t`从圆点沿着格线直奔红边，数格子。 | Count squares along the grid line from the dot to the red side.`,
          'top',
          'base',
        ),
      },
    ],
    solvedFigure: adding(figure, plumb(place([lean, height]), place([lean, 0]))),
    explanation: t`从对面的顶点向底画垂直线段，它占${height}格，高是${height}厘米。 | The perpendicular from the opposite corner to the base crosses ${height} squares, so the height is ${height} cm.`,
  };
};

const chooseHeight: Writer = ({ random, level, focus }) => {
  const [child, tilt] = [random.pick(CHILDREN), random.pick([1, -1]) * level(25, 28, 32)];
  const { items, perpendicular, right, answer, traps } = linesToBase(random, 4, tilt);
  const [thing, outline] =
    focus === 'triangle'
      ? [t`三角形小旗 | triangular flag`, pts`-3.6,0 4.4,0 0,4`]
      : random.pick([
          [t`梯形纸板 | card trapezium`, pts`-3.6,0 4.6,0 3.2,4 0,4`],
          [t`平行四边形纸板 | card parallelogram`, pts`-3.6,0 3.2,0 6.8,4 0,4`],
        ] as const);
  const figure = plane(
    shape(turned(outline, tilt)),
    { line: turned(outline.slice(0, 2), tilt), tint: 'red', name: 'base' },
    items,
  );
  return {
    prompt: t`${child}要量${thing}红色底边上的高。应该量几号虚线？ | ${child} wants the height of this ${thing}, measured from the red base. Which dashed line should ${child.he} measure?`,
    figure,
    answer,
    traps,
    steps: [
      ONTO_THE_BASE,
      {
        ask: t`哪条虚线是这条底上的高？ | Which dashed line is the height on this base?`,
        nudge: t`底是斜着的，高也会跟着斜。 | The base is tilted, so the height tilts with it.`,
        pointer: lit(t`转转手机，把红边放平再看。 | Turn your phone until the red side is level.`, 'base'),
      },
    ],
    solvedFigure: adding(figure, perpendicular),
    explanation: t`${right}虚线和红色的底垂直，它才是这条底上的高。 | ${right} is perpendicular to the red base, so it is the height.`,
  };
};

const howManyHeights = newType('guessAndTest', 'how-many-heights', ({ random, focus }) => {
  const [isTriangle, lean] = [focus === 'triangle', random.int(2, 3)];
  const [one, endless] = [t`只有1条 | Just 1`, t`无数条 | Endlessly many`];
  const outline = isTriangle ? pts`1,1 8,1 ${lean + 1},5` : pts`1,1 8,1 ${random.pick([7, 8 + lean])},5 ${lean + 1},5`;
  const figure = onGrid([12, 6], shape(outline), stroke([1, 1], [8, 1], { tint: 'red', name: 'base' }));
  return {
    prompt: t`猜一猜：在红色的这条底上，能画出多少条高？ | Make a guess. How many heights can be drawn to the red base?`,
    figure,
    answer: oneOf([one, t`正好2条 | Exactly 2`, endless], isTriangle ? one : endless),
    steps: [
      {
        ask: t`图形上离底最远的地方是什么？ | Which part of the shape is furthest from the base?`,
        answer: whether(isTriangle, t`一个顶点 | A single corner`, t`一整条边 | A whole side`),
        nudge: t`高要从离底最远的地方画起。 | A height starts as far from the base as you can get.`,
        pointer: lit(
          t`把这条底往上平移，最后碰到的是什么？ | Slide the base upwards. What does it touch last?`,
          'base',
        ),
      },
      {
        ask: t`从那里向底画垂直线段，能画多少条？ | How many perpendiculars can you draw from there to the base?`,
        nudge: t`每个起点都能画出自己的垂线。 | Each starting point has a perpendicular of its own.`,
        pointer: t`想想有多少个点可以当起点。 | Think how many points you could start from.`,
      },
    ],
    solvedFigure: adding(
      figure,
      range(isTriangle ? 1 : 4).map((step) => plumb([lean + 1 + step, 5], [lean + 1 + step, 1])),
    ),
    explanation: isTriangle
      ? t`底的对面只有一个顶点，所以每条底上只有1条高。 | A single corner faces the base, so each base has just 1 height.`
      : t`对边和底平行，从对边上任意一点都能画高，有无数条，而且一样长。 | The opposite side is parallel to the base, so any point on it gives a height. They are all equally long.`,
  };
});

export const baseAndHeight: MathsPoint = {
  id: 'base-and-height',
  name: t`底和高 | Base and height`,
  grade: 4,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'geometricIntuition'],
  prerequisites: ['parallel-and-perpendicular'],
  focuses: ['triangle', 'quadrilateral'],
  keyTerms: ['边上的高', '条高', '底和高', '画高', 'draw the height'],
  bigIdea: t`底和高是一对。高是从底的对面向底画的垂直线段。 | A base and its height go together. The height runs from the far side to the base, at right angles.`,
  commonQuestions: [
    faq(
      t`底一定在下面吗？ | Must the base be at the bottom?`,
      '下面, bottom',
      t`不一定。选定哪条边作底，就向哪条边画高。 | No. Whichever side you take as the base, draw the height to that side.`,
    ),
    faq(
      t`高为什么画成虚线？ | Why is a height dashed?`,
      '虚线, dashed',
      t`它是我们添上去帮忙的线，这样不会和图形的边弄混。 | It is a helping line that we add, and dashes keep it apart from the sides.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么找到高的？ | How did you find the height?`,
    keyIdeas: [
      keyIdea(
        t`先找到底，再从对面向它画垂直线段。 | I found the base, then the perpendicular to it from the far side.`,
        '垂直, 垂线, 直角, perpendicular, right angle',
        t`高和底成什么角？ | What angle does the height make with the base?`,
      ),
    ],
    weakReason: t`最长的那条线就是高。 | The longest line is the height.`,
  },
  misconceptions: [perpendicularMeansUpright],
  generators: [skill('count-height', countHeight), story('choose-height', chooseHeight), howManyHeights],
};
