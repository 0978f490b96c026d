import { oblong, plane, shape, sized } from '@/content/maths/geometry';
import {
  amount,
  CHILDREN,
  count,
  faq,
  howMany,
  keyIdea,
  lit,
  newType,
  noun,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint } from '@/content/maths/kit';
import { convertUnits, measure } from '@/content/maths/methods';
import { lengthRateForArea, stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { UnitId } from '@/shared/units';

const PAIRS = [
  { large: 'dm2', small: 'cm2', long: 'dm', short: 'cm' },
  { large: 'm2', small: 'dm2', long: 'm', short: 'dm' },
] as const;

const unitSquare = (long: UnitId) =>
  plane(
    shape(oblong(10, 10), { sides: [`1 ${long}`, `1 ${long}`] }),
    shape(oblong(1, 1, [1, 1]), { tint: 'green', name: 'small' }),
  );

const convert = skill('convert', ({ random, level }) => {
  const [{ large, small, long }, value] = [random.pick(PAIRS), random.int(level(2, 4, 11), level(6, 12, 40))];
  return {
    ...(random.chance()
      ? convertUnits([measure(value, large)], small)
      : convertUnits([measure(value * 100, small)], large)),
    figure: unitSquare(long),
  };
});

const tileTheFloor = story('tile-the-floor', ({ random, level }) => {
  const [child, length, width, tile] = [
    random.pick(CHILDREN),
    random.int(4, 6),
    random.int(2, 3),
    level(4, 4, random.pick([2, 4])),
  ];
  const area = length * width * 100;
  return {
    prompt: t`${child}家的厨房如图。用面积是${tile}平方分米的地砖铺满，需要多少块？ | This is ${child}'s kitchen floor. How many tiles of ${tile} dm² will cover it?`,
    figure: plane(sized(length, width, 'm')),
    answer: amount(area / tile, noun('块', '地砖', 'tile')),
    routes: [`${length} × ${width} × 100 ÷ ${tile}`],
    traps: [trap(lengthRateForArea, area / tile / 10), trap(stopsAfterOneStep, area)],
    steps: [
      {
        ask: t`地面是多少平方米？ | How many square metres is the floor?`,
        answer: amount(length * width, 'm2'),
        sum: `${length} × ${width}`,
        nudge: t`地砖要铺满整个面。 | The tiles cover the whole surface.`,
        pointer: lit(
          t`每行几平方米？有几行？ | How many square metres in a row, and how many rows?`,
          'shape.side:0',
          'shape.side:1',
        ),
      },
      {
        ask: t`换成和地砖一样的单位，是多少平方分米？ | In the tiles' unit, how many square decimetres is that?`,
        answer: amount(area, 'dm2'),
        sum: `${length * width} × 100`,
        traps: [trap(lengthRateForArea, area / 10)],
        nudge: t`1平方米里有多少个1平方分米？ | How many square decimetres fill a square metre?`,
        pointer: t`每平方米里有10行，每行10个。 | Each square metre holds 10 rows of 10.`,
      },
      {
        ask: t`需要多少块地砖？ | How many tiles are needed?`,
        sum: `${area} ÷ ${tile}`,
        nudge: t`每块盖住多大的地方？ | How much does each tile cover?`,
        pointer: t`${area}里有多少个${tile}？ | How many times does ${tile} go into ${area}?`,
      },
    ],
    explanation: t`地面是${length * width}平方米，即${area}平方分米，${area} ÷ ${tile} = ${area / tile}（块）。 | The floor is ${length * width} m², or ${area} dm², so it takes ${area} ÷ ${tile} = ${area / tile} tiles.`,
  };
});

const shadeRows = newType('handsOn', 'shade-rows', ({ random }) => {
  const [{ large, small, long, short }, child] = [random.pick(PAIRS), random.pick(CHILDREN)];
  return {
    prompt: t`${child}说：“${count(1, long)}是${count(10, short)}，所以${count(1, large)}是${count(10, small)}。”其实应该是${howMany(small)}？ | ${child} says, "${count(1, long)} is ${count(10, short)}, so ${count(1, large)} is ${count(10, small)}." How many is it really?`,
    figure: unitSquare(long),
    answer: amount(100, small),
    traps: [trap(lengthRateForArea, 10)],
    steps: [
      {
        ask: t`每小格是${count(1, small)}。沿着一条边涂满一行，有几格？ | Each small square is ${count(1, small)}. Shade a row along the edge. How many is that?`,
        figure: { kind: 'hundredGrid', shaded: 0, reports: 'count' },
        handsOn: true,
        answer: 10,
        writes: t`10格只是一行 | 10 squares are just a row`,
        nudge: t`大正方形的边长是${howMany(short)}？ | ${howMany(short)} long is the big square?`,
        pointer: lit(t`涂这一行就够了。 | Just this row will do.`, 'row:0'),
      },
      {
        ask: t`铺满整个大正方形，要多少格？ | How many fill the whole big square?`,
        figure: { kind: 'hundredGrid', shaded: 10 },
        sum: '10 × 10',
        nudge: t`一行铺满整个正方形了吗？ | Does a single row fill the square?`,
        pointer: lit(t`数数有几行。 | Count the rows.`, 'column:0'),
      },
    ],
    explanation: t`每行10个，有10行，所以${count(1, large)}是${count(100, small)}。 | There are 10 rows of 10, so ${count(1, large)} is ${count(100, small)}.`,
  };
});

export const convertingAreaUnits: MathsPoint = {
  id: 'converting-area-units',
  name: t`面积单位间的进率 | Converting units of area`,
  grade: 3,
  theme: 'shapesAndMeasuring',
  competencies: ['quantitySense', 'reasoning'],
  prerequisites: ['rectangle-area'],
  keyTerms: ['平方分米=', '平方米=', '平方厘米=', '块地砖', 'square decimetres'],
  bigIdea: t`边长是10倍，正方形里就有10行、每行10个。所以相邻面积单位间的进率是100。 | A side 10 times as long holds 10 rows of 10 squares. So neighbouring units of area go up in hundreds.`,
  commonQuestions: [
    faq(
      t`为什么和长度的进率不一样？ | Why is the rate different from lengths?`,
      '长度, 不一样, length, different',
      t`长度只往一个方向排，面积要横着、竖着都铺满。 | A length runs just one way. An area has to be filled both across and down.`,
    ),
    faq(
      t`什么时候乘，什么时候除？ | When do I multiply, and when divide?`,
      '乘, 除, multiply, divide',
      t`换成小单位，个数变多，用乘法；换成大单位，个数变少，用除法。 | A smaller unit gives more of them, so multiply. A bigger unit gives fewer, so divide.`,
    ),
  ],
  explainBack: {
    ask: t`面积单位的进率是怎么来的？ | Where does the rate between units of area come from?`,
    keyIdeas: [
      keyIdea(
        t`大正方形里每行10个，有10行，一共100个。 | The big square holds 10 rows of 10, which is 100.`,
        '100, 一百, 10行, 十行, hundred, rows',
        t`大正方形里能铺几行小正方形？ | How many rows of small squares fit in the big square?`,
      ),
    ],
    weakReason: t`和长度单位一样，都是10。 | It is 10, just as for lengths.`,
  },
  generators: [convert, tileTheFloor, shadeRows],
};
