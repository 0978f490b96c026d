import { connectIdeas, findError } from '@/content/maths/frames';
import { moved, oblong, plane, pts, scaled, shape, sideBySide } from '@/content/maths/geometry';
import {
  amount,
  CHILDREN,
  count,
  faq,
  keyIdea,
  lit,
  onlyFor,
  sentences,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Writer } from '@/content/maths/kit';
import { diameterAsRadius, stopsAfterOneStep } from '@/content/maths/misconceptions';
import {
  discArea,
  radiusFromDiameter,
  squareAsDouble,
  TAKE_PI,
  timesPi,
} from '@/content/maths/points/area/circle-measures';
import type { Point } from '@/shared/figures';
import { baseArea, roundSolid, stackedUp, surfaceForVolume } from './measured-solids';

const baseTimesHeight = skill('base-times-height', ({ random, level, focus }) => {
  const [radius, height, givesDiameter] = [
    random.int(3, level(4, 5, 6)),
    level(10, 10, random.int(8, 15)),
    level(false, true, true),
  ];
  const [isCup, volume] = [focus === 'capacity', timesPi(radius ** 2 * height)];
  return {
    prompt: sentences(
      isCup
        ? t`这是从杯子里面量得的尺寸。它能装多少毫升水？ | These are a mug's inside measurements. How many millilitres does it hold?`
        : t`这个圆柱的体积是多少立方厘米？ | What is the volume of this cylinder?`,
      TAKE_PI,
    ),
    figure: roundSolid('cylinder', radius, height, 'cm', givesDiameter ? 'diameter' : 'radius'),
    answer: amount(volume, isCup ? 'mL' : 'cm3'),
    routes: [`3.14 × ${radius}² × ${height}`],
    traps: [
      trap(surfaceForVolume, timesPi(radius * 2 * height)),
      givesDiameter && trap(diameterAsRadius, timesPi(4 * radius ** 2 * height)),
    ],
    steps: [
      givesDiameter && radiusFromDiameter(radius, 'cm'),
      baseArea(radius, 'cm2'),
      stackedUp(
        isCup
          ? t`1立方厘米是1毫升。能装多少毫升？ | 1 cm³ is 1 mL. How much does it hold?`
          : t`体积是多少？ | What is the volume?`,
        timesPi(radius ** 2),
        height,
      ),
    ],
    explanation: t`底面积乘高：3.14 × ${radius}² × ${height} = ${volume}（${isCup ? '毫升' : '立方厘米'}）。 | Base area times height: 3.14 × ${radius}² × ${height} = ${count(volume, isCup ? 'mL' : 'cm3')}.`,
  };
});

const flowerTub = story('flower-tub', ({ random, level }) => {
  const [radius, height, gap] = [random.int(3, level(4, 5, 6)), random.int(7, 9), random.int(1, 2)];
  const soil = height - gap;
  return {
    prompt: sentences(
      t`校门口的圆柱形花盆，里面的尺寸如图。填土到离盆口${gap}分米，要多少立方分米土？ | A round planter at the school gate has these inside measurements. How much soil fills it to ${gap} dm below the rim?`,
      TAKE_PI,
    ),
    figure: { ...roundSolid('cylinder', radius, height, 'dm'), water: soil / height },
    answer: amount(timesPi(radius ** 2 * soil), 'dm3'),
    routes: [`3.14 × ${radius}² × (${height} - ${gap})`],
    traps: [
      trap(
        stopsAfterOneStep,
        timesPi(radius ** 2 * height),
        t`土把整个花盆都填满了吗？ | Does the soil fill the whole planter?`,
      ),
    ],
    steps: [
      {
        ask: t`土也是一个圆柱。它有多高？ | The soil is a cylinder too. How tall is it?`,
        answer: amount(soil, 'dm'),
        sum: `${height} - ${gap}`,
        nudge: t`土和花盆一样高吗？ | Is the soil as tall as the planter?`,
        pointer: lit(t`这条高的最上面一段是空的。 | The top part of this height is empty.`, 'height'),
      },
      baseArea(radius, 'dm2'),
      stackedUp(t`要多少土？ | How much soil is that?`, timesPi(radius ** 2), soil),
    ],
    explanation: t`土高${soil}分米：3.14 × ${radius}² × ${soil} = ${timesPi(radius ** 2 * soil)}（立方分米）。 | The soil is ${soil} dm deep: 3.14 × ${radius}² × ${soil} = ${timesPi(radius ** 2 * soil)} dm³.`,
  };
});

const sameRule = connectIdeas('same-rule', ({ random }) => {
  const height = random.int(3, 5);
  return {
    scene: t`长方体和圆柱的体积，都能用底面积乘高来算。 | For both a cuboid and a cylinder, the volume is base area times height.`,
    figure: sideBySide(
      { kind: 'solid', solid: 'cuboid', size: [3, 3, height + 1], ruled: true },
      { kind: 'solid', solid: 'cylinder', size: [1.7, height + 1] },
    ),
    right: t`都由一层层相同的薄片叠成 | Both are stacks of identical layers`,
    wrong: [
      t`任何立体图形都能这样算 | It works for every solid`,
      trap(
        surfaceForVolume,
        t`它们的表面积相等 | Their surface areas are equal`,
        t`底面积乘高，算的是外面一层，还是里面占的空间？ | Does base area times height measure the skin outside, or the space inside?`,
      ),
    ],
    steps: [
      {
        ask: t`在不同的高度把圆柱横着切开，切面怎么样？ | Slice the cylinder across at different heights. How do the slices compare?`,
        answer: whether(true, t`都和底面一样 | All match the base`, t`越往上越小 | They shrink towards the top`),
        nudge: t`想想一摞硬币。 | Think of a pile of coins.`,
        pointer: lit(t`比比最上面和最下面。 | Compare the top with the bottom.`, 'base'),
      },
    ],
    pointer: t`底面积和高，分别在数什么？ | What do the base area and the height each count?`,
    explanation: t`它们上下一样粗，每层都相同。底面积是一层的大小，高是层数。 | Both are the same all the way up. The base area gives a layer, and the height counts the layers.`,
  };
});

const upturnedBottle: Writer = ({ random, level }) => {
  const [child, radius, air] = [random.pick(CHILDREN), level(3, 3, 4), random.int(5, 8)];
  const water = random.int(9, 12);
  // The neck holds as much as 1 cm of the body, so the body is that much shorter than the two heights together.
  const [body, across] = [water + air - 1, radius * 2];
  const bottle = pts`0,0 ${across},0 ${across},${body} ${radius + 0.9},${body + 1.8} ${radius + 0.9},${body + 3.5} ${radius - 0.9},${body + 3.5} ${radius - 0.9},${body + 1.8} 0,${body}`;
  const flip = (outline: Point[]) => moved(scaled(outline, 1, -1), [across + 5, body + 3.5]);
  return {
    prompt: sentences(
      t`瓶子的内半径是${radius}厘米。${child}量了正放时水的高度，又量了倒放时空着的高度。瓶子的容积是多少毫升？ | A bottle's inside radius is ${radius} cm. ${child} measures the water with it upright, and the air with it upside down. How many millilitres does the bottle hold?`,
      TAKE_PI,
    ),
    figure: plane(
      shape(bottle, { tint: 'white' }),
      shape(oblong(across, water), { name: 'water', sides: ['', '', '', `${water} cm`] }),
      shape(flip(bottle)),
      shape(flip(oblong(across, air)), { tint: 'white', name: 'air', sides: ['', `${air} cm`] }),
    ),
    answer: amount(timesPi(radius ** 2 * (water + air)), 'mL'),
    routes: [`3.14 × ${radius}² × (${water} + ${air})`],
    traps: [trap(stopsAfterOneStep, timesPi(radius ** 2 * water))],
    steps: [
      {
        ask: t`把水和空着的部分接成一个圆柱，它有多高？ | Join the water and the air into a single cylinder. How tall is it?`,
        answer: amount(water + air, 'cm'),
        sum: `${water} + ${air}`,
        nudge: t`倒过来以后，空着的部分体积变了吗？ | Does the volume of air change when it is turned over?`,
        pointer: lit(
          t`这两部分合起来，正好是整个瓶子。 | These two parts together make the whole bottle.`,
          'water',
          'air',
        ),
      },
      discArea(t`它的底面积是多少？ | What is its base area?`, radius, 'cm2'),
      stackedUp(t`容积是多少毫升？ | How many millilitres is that?`, timesPi(radius ** 2), water + air),
    ],
    explanation: t`倒放把不规则的部分变成了圆柱：3.14 × ${radius}² × ${water + air} = ${timesPi(radius ** 2 * (water + air))}（毫升）。 | Turning it over makes the odd-shaped air a cylinder: 3.14 × ${radius}² × ${water + air} = ${timesPi(radius ** 2 * (water + air))} mL.`,
  };
};

export const cylinderVolume: MathsPoint = {
  id: 'cylinder-volume',
  name: t`圆柱的体积 | Volume of a cylinder`,
  grade: 6,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'reasoning', 'application'],
  prerequisites: ['circle-area', 'cuboid-volume'],
  focuses: ['volume', 'capacity'],
  keyTerms: ['圆柱形', '圆柱', '圆柱…底面…体积', '圆柱…高…体积', '圆柱…容积', 'cylinder'],
  bigIdea: t`圆柱像一摞相同的圆片。底面积是一层的大小，乘高就是体积。 | A cylinder is like a pile of identical discs. The base area gives a layer, and multiplying by the height gives the volume.`,
  commonQuestions: [
    faq(
      t`圆柱能变成长方体吗？ | Can a cylinder become a cuboid?`,
      '长方体, cuboid',
      t`能。像切蛋糕那样切成许多份再拼，底面积和高都不变。 | Yes. Cut it into thin wedges like a cake and rearrange them. The base area and height stay the same.`,
    ),
    faq(
      t`算容积有什么不同？ | What is different about capacity?`,
      '容积, capacity',
      t`算法一样，只是要用从里面量的尺寸。 | The method is the same, but you use the inside measurements.`,
    ),
  ],
  explainBack: {
    ask: t`圆柱的体积，你是怎么算的？ | How did you find the cylinder's volume?`,
    keyIdeas: [
      keyIdea(
        t`先用半径求出底面积，再乘高。 | I found the base area from the radius, then multiplied by the height.`,
        '底面积, 乘高, 层, base, height, layer',
        t`你先算出了哪个面的面积？ | Which face's area did you find first?`,
      ),
    ],
    weakReason: t`用底面周长乘高。 | I multiplied the circumference by the height.`,
  },
  misconceptions: [surfaceForVolume, squareAsDouble],
  generators: [
    baseTimesHeight,
    onlyFor(['volume'], flowerTub),
    onlyFor(['volume'], sameRule),
    onlyFor(['capacity'], story('upturned-bottle', upturnedBottle)),
    onlyFor(['capacity'], findError('check-bottle', upturnedBottle)),
  ],
};
