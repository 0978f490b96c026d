import { findError } from '@/content/maths/frames';
import { becoming } from '@/content/maths/geometry';
import {
  amount,
  calc,
  count,
  faq,
  keyIdea,
  lit,
  newType,
  sentences,
  skill,
  story,
  t,
  trap,
  unitWord,
} from '@/content/maths/kit';
import type { MathsPoint, Working, Writer } from '@/content/maths/kit';
import { diameterAsRadius, forgetsThirdOfCone } from '@/content/maths/misconceptions';
import { radiusFromDiameter, TAKE_PI, timesPi } from '@/content/maths/points/area/circle-measures';
import { roundSolid } from './measured-solids';

function aThird(radius: number, height: number, unit: 'cm' | 'm', given: 'radius' | 'diameter'): Working {
  const [cylinder, cone, cubic] = [
    timesPi(radius ** 2 * height),
    timesPi((radius ** 2 * height) / 3),
    `${unit}3` as const,
  ];
  return {
    figure: roundSolid('cone', radius, height, unit, given),
    answer: amount(cone, cubic),
    routes: [`3.14 × ${radius}² × ${height} ÷ 3`],
    traps: [trap(forgetsThirdOfCone, cylinder), given === 'diameter' && trap(diameterAsRadius, calc(`${cone} × 4`))],
    steps: [
      ...(given === 'diameter' ? [radiusFromDiameter(radius, unit)] : []),
      {
        ask: t`和它等底等高的圆柱，体积是多少？ | What is the volume of a cylinder with the same base and height?`,
        answer: amount(cylinder, cubic),
        sum: `3.14 × ${radius}² × ${height}`,
        nudge: t`圆柱的体积由哪两个量决定？ | Which two measures give a cylinder's volume?`,
        pointer: lit(t`先算这个圆的面积，再乘高。 | Find this circle's area, then multiply by the height.`, 'base'),
      },
      {
        ask: t`圆锥的体积是多少？ | So what is the cone's volume?`,
        sum: `${cylinder} ÷ 3`,
        nudge: t`用这个圆锥装沙，几次能倒满那个圆柱？ | How many conefuls of sand fill that cylinder?`,
        pointer: t`要倒3次才满，圆锥只占其中的一份。 | It takes 3 conefuls, and the cone is just one of them.`,
      },
    ],
    explanation: t`圆锥是等底等高圆柱的三分之一：${cylinder} ÷ 3 = ${cone}（${unitWord(cubic)}）。 | A cone is a third of the matching cylinder: ${cylinder} ÷ 3 = ${count(cone, cubic)}.`,
  };
}

const findVolume: Writer = ({ random, level }) => ({
  ...aThird(random.int(2, level(4, 5, 6)), random.int(2, 4) * 3, 'cm', level('radius', 'radius', 'diameter')),
  prompt: sentences(t`这个圆锥的体积是多少立方厘米？ | What is the volume of this cone?`, TAKE_PI),
});

const heap = story('heap', ({ random, level }) => {
  const [radius, stuff] = [
    random.int(2, 3),
    random.pick([t`晒谷场上的稻谷 | Rice on a drying floor`, t`工地上的沙子 | Sand on a building site`]),
  ];
  return {
    ...aThird(
      radius,
      random.pick(radius === 2 ? [1.2, 1.5] : [1.5, 1.8, 2]),
      'm',
      level('radius', 'diameter', 'diameter'),
    ),
    prompt: sentences(
      t`${stuff}堆成了圆锥形。这一堆有多少立方米？ | ${stuff} is heaped into a cone. How many cubic metres are in the heap?`,
      TAKE_PI,
    ),
  };
});

const pourItOver = newType('guessAndTest', 'pour-it-over', ({ random }) => {
  const depth = random.int(4, 8);
  const size = [depth, depth * 3];
  return {
    prompt: t`两个容器等底等高，高都是${depth * 3}厘米。把圆锥装满水，倒进空圆柱。猜一猜，水深多少厘米？ | These containers have equal bases, and both are ${depth * 3} cm tall. The full cone is poured into the empty cylinder. Make a guess: how deep is the water?`,
    figure: becoming({ kind: 'solid', solid: 'cone', size }, { kind: 'solid', solid: 'cylinder', size, tint: 'grey' }),
    answer: amount(depth, 'cm'),
    traps: [trap(forgetsThirdOfCone, depth * 3), trap(forgetsThirdOfCone, depth * 1.5)],
    steps: [
      {
        ask: t`像这样倒几次，圆柱正好装满？ | How many such pours fill the cylinder exactly?`,
        answer: 3,
        writes: t`倒3次正好满 | 3 pours fill it`,
        traps: [trap(forgetsThirdOfCone, 2)],
        nudge: t`圆锥越往尖处越细，装的比一半还少。 | A cone narrows on every side, so it holds less than half.`,
        pointer: t`回想课上倒沙子的实验。 | Think back to the sand-pouring experiment.`,
      },
      {
        ask: t`只倒一次，水有多深？ | How deep is it after a single pour?`,
        sum: `${depth * 3} ÷ 3`,
        nudge: t`每倒一次，水面升高的都一样。 | Each pour raises the level equally.`,
        pointer: t`把${depth * 3}厘米平均分给这几次。 | Share the ${depth * 3} cm among the pours.`,
      },
    ],
    solvedFigure: { kind: 'solid', solid: 'cylinder', size, water: 1 / 3 },
    explanation: t`水只占圆柱的三分之一，深${depth * 3} ÷ 3 = ${depth}（厘米）。 | The water fills a third of the cylinder: ${depth * 3} ÷ 3 = ${depth} cm.`,
  };
});

export const coneVolume: MathsPoint = {
  id: 'cone-volume',
  name: t`圆锥的体积 | Volume of a cone`,
  grade: 6,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'reasoning', 'application'],
  prerequisites: ['cones', 'cylinder-volume'],
  keyTerms: ['圆锥形', '圆锥', '圆锥…体积', '圆锥…底面…高', '圆锥…等底等高', 'cone'],
  bigIdea: t`圆锥的体积，是和它等底等高的圆柱的三分之一。 | A cone has a third of the volume of the cylinder with the same base and height.`,
  commonQuestions: [
    faq(
      t`为什么不是一半？ | Why is it not a half?`,
      '一半, half',
      t`圆锥前后左右都在变细，少掉的比一半还多。倒水实验能验证。 | A cone narrows from front to back as well as side to side, so it loses more than half. Pouring water shows it.`,
    ),
    faq(
      t`任何圆锥都是圆柱的三分之一吗？ | Is any cone a third of any cylinder?`,
      '任何, 所有, 等底, any cone',
      t`不是。底面和高都相同时，才一定是这样。 | No. You can count on that only when their bases and heights match.`,
    ),
  ],
  explainBack: {
    ask: t`圆锥的体积，你是怎么想的？ | How did you think about the cone's volume?`,
    keyIdeas: [
      keyIdea(
        t`先算等底等高的圆柱，再取它的三分之一。 | I found the cylinder with the same base and height, and took a third.`,
        '三分之一, 1/3, 除以3, 圆柱, third, cylinder',
        t`它和哪个立体图形有关系？ | Which other solid is it linked to?`,
      ),
    ],
    weakReason: t`底面积乘高就可以了。 | Base area times height is all it takes.`,
  },
  generators: [skill('find-volume', findVolume), heap, pourItOver, findError('check-volume', findVolume)],
};
