import { explainFigure } from '@/content/maths/frames';
import { columnCells, oblong, plane, scaled, shape } from '@/content/maths/geometry';
import {
  capital,
  CHILDREN,
  choice,
  count,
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
} from '@/content/maths/kit';
import type { MathsPoint } from '@/content/maths/kit';
import { perimeterForArea, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { biggerCountIsLonger } from '@/content/maths/points/measures/laid-units';
import { guessesUnit } from '@/content/maths/points/measures/sensible-units';
import { countWithHalves, partSquareAsWhole, whoseIsBigger } from './counting-squares';
import { areaGrid } from './rectangles';

const UNITS = [
  { unit: 'cm2', side: 'cm', like: t`指甲盖 | a fingernail` },
  { unit: 'dm2', side: 'dm', like: t`大人的手掌心 | a grown-up's palm` },
  { unit: 'm2', side: 'm', like: t`一张方桌的桌面 | the top of a square table` },
] as const;
const SURFACES = [
  [t`一枚邮票 | a stamp`, 3, 2, 0],
  [t`一块橡皮的大面 | the big face of a rubber`, 4, 2, 0],
  [t`一张公交卡 | a bus card`, 8, 5, 0],
  [t`一块手帕 | a handkerchief`, 3, 3, 1],
  [t`课桌面 | a desk top`, 6, 4, 1],
  [t`一张奖状 | a certificate`, 4, 3, 1],
  [t`教室的地面 | a classroom floor`, 9, 6, 2],
  [t`一间卧室 | a bedroom`, 4, 3, 2],
  [t`一个停车位 | a parking space`, 5, 3, 2],
] as const;

const whichUnit = skill('which-unit', ({ random }) => {
  const [subject, columns, rows, rank] = random.pick(SURFACES);
  const [{ unit, like }, area] = [nth(UNITS, rank), columns * rows];
  return {
    prompt: t`${subject}大约能铺${area}个单位正方形，如图。它的面积大约是多少？ | About ${area} unit squares cover ${subject}, as shown. What is its area?`,
    figure: plane({ cells: columnCells(range(columns).map(() => rows)) }, shape(oblong(1, 1), { tint: 'green' })),
    answer: oneOf(
      UNITS.map((other) => count(area, other.unit)),
      count(area, unit),
    ),
    traps: UNITS.map((other) => trap(guessesUnit, count(area, other.unit))),
    steps: [
      {
        ask: t`想象把真的${subject.zh.replace(/^一./, '')}这样分开。每一格大约有多大？ | Imagine ${subject} really divided like this. About how big is each square?`,
        answer: oneOf(
          UNITS.map((other) => capital(other.like)),
          capital(like),
        ),
        nudge: t`先用手比画出实物的大小。 | Show the size of the real thing with your hands.`,
        pointer: lit(t`它的长边上能排${columns}个这样的格子。 | ${columns} of these fit along its length.`, 'shape'),
      },
      {
        ask: t`这么大的一格是哪个面积单位？选出它的面积。 | Which unit of area is a square that big? Choose the area.`,
        nudge: t`这一格的边长大约是多少？ | About how long is a side of that square?`,
        pointer: t`边长是1厘米、1分米，还是1米？ | Is its side 1 cm, 1 dm or 1 m?`,
      },
    ],
    explanation: t`每格和${like}差不多大，是${count(1, unit)}，所以面积约${count(area, unit)}。 | Each square is about the size of ${like}, which is ${count(1, unit)}. So the area is about ${count(area, unit)}.`,
  };
});

const coverTheMat = story('cover-the-mat', ({ random }) => {
  const [child, columns, rows, rank] = [random.pick(CHILDREN), random.int(4, 6), random.int(2, 3), random.int(0, 1)];
  const [{ unit, side }, thing, area] = [
    nth(UNITS, rank),
    rank ? t`餐垫 | table mat` : t`贴纸 | sticker`,
    columns * rows,
  ];
  return {
    prompt: t`${child}用边长${count(1, side)}的正方形量${thing}，只摆了一行和一列。${thing}的面积是多少？ | ${child} measures a ${thing} with squares of side ${count(1, side)}, but lays only a row and a column. What is its area?`,
    figure: plane(shape(oblong(columns, rows), { tint: 'grey' }), {
      cells: columnCells(range(columns).map((column) => (column ? 1 : rows))),
    }),
    answer: choice(
      count(area, unit),
      trap(
        perimeterForArea,
        count(area, side),
        t`量面的大小，用的是线段还是正方形？ | Do you measure a surface with lengths, or with squares?`,
      ),
      trap(stopsAfterOneStep, count(columns + rows - 1, unit)),
    ),
    steps: [
      {
        ask: t`帮${child.him}涂满。一共要几个正方形？ | Shade it all for ${child.him}. How many squares does it take?`,
        figure: areaGrid(columns, rows),
        handsOn: true,
        answer: area,
        writes: t`铺满要${area}个 | ${area} squares cover it`,
        nudge: t`面积说的是整个面。 | Area means the whole surface.`,
        pointer: t`每行${columns}个，一行一行地涂。 | Shade row by row, ${columns} in each.`,
      },
      {
        ask: t`它的面积该怎么说？ | So what is its area?`,
        nudge: t`每个正方形的面积是多少？ | What is the area of each square?`,
        pointer: t`边长${count(1, side)}的正方形，就是一个面积单位。 | A square of side ${count(1, side)} is a unit of area.`,
      },
    ],
    explanation: t`每个正方形是${count(1, unit)}，铺满要${area}个，面积是${count(area, unit)}。 | Each square is ${count(1, unit)} and ${area} cover it, so the area is ${count(area, unit)}.`,
  };
});

const differentTiles = explainFigure('different-tiles', ({ random }) => {
  const columns = random.int(2, 3);
  return {
    scene: t`两张卡片一样大，左边铺了${columns * 2}格，右边却铺了${columns * 8}格。 | Two cards are the same size. The left takes ${columns * 2} squares, but the right takes ${columns * 8}.`,
    figure: plane(
      scaled(columnCells(range(columns).map(() => 2)), 2).map((corner) => shape(oblong(2, 2, corner))),
      {
        cells: columnCells(
          range(columns * 2).map(() => 4),
          [columns * 2 + 1, 0],
        ),
        tint: 'green',
      },
    ),
    right: t`两边用的方格大小不同 | The squares are different sizes`,
    wrong: [
      trap(
        biggerCountIsLonger,
        t`右边的面积其实更大 | The right card really has more area`,
        t`两边用来铺的格子一样大吗？ | Are the squares used on each card the same size?`,
      ),
      t`左边没有铺满 | The left card is not fully covered`,
    ],
    steps: [
      {
        ask: t`左边的一格，相当于右边的几格？ | How many squares on the right match a single square on the left?`,
        answer: 4,
        writes: t`1大格是4小格 | 1 big square is 4 small`,
        nudge: t`想象把大格盖到小格上。 | Imagine laying a big square over the small squares.`,
        pointer: t`横着能盖住几个？能盖几行？ | How many does it cover across? How many rows?`,
      },
    ],
    pointer: t`只比格数，什么时候才公平？ | When is it fair to compare just the counts?`,
    explanation: t`格子越小，用的越多。比较面积，要用同样大的正方形作单位。 | Smaller squares give a bigger count. To compare areas, everyone must use the same unit square.`,
  };
});

export const areaAndUnits: MathsPoint = {
  id: 'area-and-units',
  name: t`面积和面积单位 | Area and its units`,
  grade: 3,
  theme: 'shapesAndMeasuring',
  competencies: ['quantitySense', 'spatialSense'],
  prerequisites: ['meaning-of-perimeter'],
  focuses: ['comparing', 'units'],
  keyTerms: ['面积单位', '面积大约', '面积约', 'unit of area'],
  bigIdea: t`面的大小叫面积。量面积，就是数里面有多少个单位正方形。 | Area is the size of a surface. To measure it, count the unit squares that cover it.`,
  commonQuestions: [
    faq(
      t`面积和周长有什么不同？ | How is area different from perimeter?`,
      '周长, perimeter',
      t`周长是边上一圈有多长，面积是里面一片有多大。 | Perimeter is the length round the edge. Area is the amount of surface inside.`,
    ),
    faq(
      t`为什么用正方形来量？ | Why measure with squares?`,
      '为什么用, why measure, why squares',
      t`正方形能一个挨一个地铺满，不留空隙，也好数。 | Squares fit together with no gaps, and are easy to count.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么知道面积有多大的？ | How did you find the size of the area?`,
    keyIdeas: [
      keyIdea(
        t`我看它能铺多少个同样大的正方形。 | I saw how many equal squares cover it.`,
        '格, 正方形, 铺, square, cover, tile',
        t`你是用什么来量这个面的？ | What did you measure the surface with?`,
      ),
    ],
    weakReason: t`图形越高，面积就越大。 | The taller a shape is, the more area it has.`,
  },
  misconceptions: [guessesUnit, biggerCountIsLonger, partSquareAsWhole],
  generators: [
    onlyFor(['comparing'], skill('count-squares', countWithHalves)),
    onlyFor(['comparing'], whoseIsBigger),
    onlyFor(['units'], whichUnit),
    onlyFor(['units'], coverTheMat),
    differentTiles,
  ],
};
