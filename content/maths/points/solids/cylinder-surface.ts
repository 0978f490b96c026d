import { findError } from '@/content/maths/frames';
import { plane, sized } from '@/content/maths/geometry';
import {
  amount,
  calc,
  choice,
  count,
  faq,
  keyIdea,
  lit,
  nth,
  oneOf,
  onlyFor,
  sentences,
  show,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, StepSketch, Working, Writer } from '@/content/maths/kit';
import { perimeterForArea, stopsAfterOneStep } from '@/content/maths/misconceptions';
import {
  radiusAsDiameter,
  roundTheEdge,
  squareAsDouble,
  TAKE_PI,
  timesPi,
} from '@/content/maths/points/area/circle-measures';
import type { UnitId } from '@/shared/units';
import { baseArea, roundSolid, surfaceForVolume } from './measured-solids';
import { countsCoveredFaces } from './stacked-surfaces';

const sideArea = (radius: number, height: number, unit: UnitId): StepSketch => ({
  ask: t`侧面的面积是多少？ | What is the area of the curved side?`,
  answer: amount(timesPi(radius * 2 * height), unit),
  sum: `3.14 × ${show(radius * 2)} × ${height}`,
  traps: [trap(radiusAsDiameter, timesPi(radius * height)), trap(surfaceForVolume, timesPi(radius ** 2 * height))],
  nudge: t`侧面展开是长方形，它的长和宽各是什么？ | The side unrolls into a rectangle. What are its length and width?`,
  pointer: lit(t`用底面周长乘高。 | Multiply the base's circumference by the height.`, 'side'),
});

const curvedSide: Writer = ({ random, level }) => {
  const [radius, height] = [random.int(3, level(4, 5, 7)), level(10, random.pick([10, 20]), random.int(11, 15))];
  return {
    prompt: sentences(t`这个圆柱的侧面积是多少平方厘米？ | What is the area of this cylinder's curved side?`, TAKE_PI),
    figure: roundSolid('cylinder', radius, height, 'cm'),
    answer: amount(timesPi(radius * 2 * height), 'cm2'),
    routes: [`2 × 3.14 × ${radius} × ${height}`],
    traps: sideArea(radius, height, 'cm2').traps,
    steps: [
      roundTheEdge(
        t`侧面展开后，绕着底面的那条边有多长？ | When the side is unrolled, how long is the edge that went round the base?`,
        radius * 2,
        'cm',
      ),
      sideArea(radius, height, 'cm2'),
    ],
    solvedFigure: plane(sized(Number(timesPi(radius * 2)), height, 'cm')),
    explanation: t`侧面积是底面周长乘高：${timesPi(radius * 2)} × ${height} = ${timesPi(radius * 2 * height)}（平方厘米）。 | It is the circumference times the height: ${timesPi(radius * 2)} × ${height} = ${timesPi(radius * 2 * height)} cm².`,
  };
};

const roadRoller = story('road-roller', ({ random, level }) => {
  const [radius, width, turns] = [random.pick(level([0.5], [0.5, 0.6], [0.6, 0.75])), 2, random.int(2, 6) * 5];
  const each = timesPi(radius * 2 * width);
  return {
    prompt: sentences(
      t`压路机的滚筒是圆柱，直径${radius * 2}米，宽${width}米（图中竖着画）。滚${turns}圈能压多少平方米路面？ | A road roller's drum, drawn upright here, is ${radius * 2} m across and ${width} m wide. What area does it flatten in ${turns} turns?`,
      TAKE_PI,
    ),
    figure: { ...roundSolid('cylinder', radius, width, 'm', 'diameter'), tint: 'grey' },
    answer: amount(calc(`${each} × ${turns}`), 'm2'),
    routes: [`3.14 × ${radius * 2} × ${width} × ${turns}`],
    traps: [
      trap(stopsAfterOneStep, each),
      trap(
        perimeterForArea,
        timesPi(radius * 2 * turns),
        t`压过的路面有长也有宽。滚筒的宽，你用上了吗？ | The rolled road has a length and a width. Did you use the roller's width?`,
      ),
    ],
    steps: [
      {
        ask: t`滚一圈压过的路面，等于滚筒的什么？ | What does the ground flattened in a single turn equal?`,
        answer: choice(
          t`侧面积 | The area of its curved side`,
          trap(
            countsCoveredFaces,
            t`整个表面积 | Its whole surface area`,
            t`滚筒两头的圆面，会压到路面吗？ | Do the round ends of the roller touch the road?`,
          ),
          trap(surfaceForVolume, t`体积 | Its volume`),
        ),
        nudge: t`滚筒的哪些地方会碰到地面？ | Which parts of the drum touch the ground?`,
        pointer: lit(t`这两个圆面压得到路吗？ | Do these ends ever press on the road?`, 'base'),
      },
      sideArea(radius, width, 'm2'),
      {
        ask: t`滚${turns}圈呢？ | And in ${turns} turns?`,
        sum: `${each} × ${turns}`,
        nudge: t`每一圈压的都是新的路面。 | Each turn flattens fresh ground.`,
        pointer: t`求${turns}个${each}是多少。 | Find ${turns} lots of ${each}.`,
      },
    ],
    explanation: t`每圈压一个侧面积${each}平方米，${turns}圈是${calc(`${each} × ${turns}`)}平方米。 | Each turn flattens ${each} m², so ${turns} turns flatten ${calc(`${each} × ${turns}`)} m².`,
  };
});

function withEnds(radius: number, height: number, ends: number, unit: 'cm' | 'dm'): Working {
  const square = `${unit}2` as const;
  const sumFor = (number: number) => `${timesPi(radius * 2 * height)} + ${timesPi(radius ** 2)} × ${number}`;
  const choices = [t`没有底面 | Neither end`, t`一个底面 | One end`, t`两个底面 | Both ends`];
  return {
    figure: { ...roundSolid('cylinder', radius, height, unit), open: ends < 2 },
    answer: amount(calc(sumFor(ends)), square),
    routes: [`2 × 3.14 × ${radius} × ${height} + 3.14 × ${radius}² × ${ends}`],
    traps: [
      trap(countsCoveredFaces, calc(sumFor(2))),
      trap(stopsAfterOneStep, calc(sumFor(0))),
      trap(surfaceForVolume, timesPi(radius ** 2 * height)),
    ],
    steps: [
      {
        ask: t`除了侧面，还要算几个底面？ | Besides the curved side, which ends must be counted?`,
        answer: oneOf(choices, nth(choices, ends)),
        nudge: t`想象把它拆开铺平，有哪几片？ | Imagine taking it apart. What pieces are there?`,
        pointer: lit(t`上面和下面，是封住的还是空的？ | Are the top and the bottom closed, or open?`, 'base'),
      },
      sideArea(radius, height, square),
      ...(ends > 0
        ? [
            baseArea(radius, square),
            {
              ask: t`一共是多少？ | What is the total?`,
              sum: sumFor(ends),
              nudge: t`每一片都要算上，不多也不少。 | Count every piece, and no more.`,
              pointer: t`侧面加上${nth(choices, ends)}。 | Add the ends that you chose to the curved side.`,
            },
          ]
        : []),
    ],
    explanation: t`它${ends ? `有侧面和${nth(choices, ends).zh}` : '只有侧面'}，一共是${count(calc(sumFor(ends)), square)}。 | It has a curved side and ${nth(['no ends', 'one end', 'two ends'], ends)}, which come to ${count(calc(sumFor(ends)), square)}.`,
  };
}

const wholeSurface = skill('whole-surface', ({ random, level }) => ({
  ...withEnds(random.int(3, level(3, 5, 6)), level(10, random.pick([8, 10]), random.int(7, 15)), 2, 'cm'),
  prompt: sentences(t`这个圆柱的表面积是多少平方厘米？ | What is the surface area of this cylinder?`, TAKE_PI),
}));

const sheetMetal: Writer = ({ random }) => {
  const [name, ends, radius, height] = random.pick([
    [t`两头相通的通风管 | an air duct, open at both ends`, 0, 1, random.int(5, 8)],
    [t`无盖的水桶 | a bucket with no lid`, 1, 2, random.int(4, 6)],
    [t`无盖的大水缸 | a water butt with no lid`, 1, 3, random.int(7, 9)],
  ] as const);
  return {
    ...withEnds(radius, height, ends, 'dm'),
    prompt: sentences(
      t`照图中的尺寸做一个${name}，至少要多少平方分米铁皮？ | These are the measurements of ${name}. How much sheet metal is needed to make it?`,
      TAKE_PI,
    ),
  };
};

export const cylinderSurface: MathsPoint = {
  id: 'cylinder-surface',
  name: t`圆柱的表面积 | Surface area of a cylinder`,
  grade: 6,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'application', 'calculation'],
  prerequisites: ['cylinders', 'circle-area'],
  focuses: ['side', 'whole'],
  keyTerms: [
    '侧面积',
    '通风管',
    '压路机',
    '圆柱形水桶',
    '圆柱…表面积',
    '圆柱…底面…表面积',
    '圆柱…底面…侧面积',
    'curved surface',
  ],
  bigIdea: t`圆柱的侧面展开是长方形，面积是底面周长乘高。再按实际情况加上底面。 | A cylinder's side unrolls into a rectangle: circumference times height. Then add whichever ends it really has.`,
  commonQuestions: [
    faq(
      t`弯的面怎么求面积？ | How can a curved surface have an area?`,
      '弯, 曲面, curved',
      t`把它剪开铺平，大小不变，就能用长方形来算。 | Cut it and lay it flat. Its size does not change, and now it is a rectangle.`,
    ),
    faq(
      t`该加几个底面？ | How many ends should I add?`,
      '几个底, how many ends',
      t`想想实物。封住的那头要算，空着的那头不算。 | Picture the real thing. Count an end if it is closed, and leave it out if it is open.`,
    ),
  ],
  explainBack: {
    ask: t`侧面积为什么这样算？ | Why is the curved side found that way?`,
    keyIdeas: [
      keyIdea(
        t`侧面展开是长方形，长是底面周长，宽是高。 | It unrolls into a rectangle, with the circumference as length and the height as width.`,
        '长方形, 展开, 周长, rectangle, unroll, circumference',
        t`把侧面剪开铺平，是什么形状？ | What shape is the side when laid flat?`,
      ),
    ],
    weakReason: t`用底面积乘高。 | I multiply the base area by the height.`,
  },
  misconceptions: [radiusAsDiameter, surfaceForVolume, countsCoveredFaces, squareAsDouble],
  generators: [
    onlyFor(['side'], skill('curved-side', curvedSide)),
    onlyFor(['side'], roadRoller),
    onlyFor(['side'], findError('check-side', curvedSide)),
    onlyFor(['whole'], wholeSurface),
    onlyFor(['whole'], story('sheet-metal', sheetMetal)),
    onlyFor(['whole'], findError('check-ends', sheetMetal)),
  ],
};
