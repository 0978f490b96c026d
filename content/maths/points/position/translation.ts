import { findError } from '@/content/maths/frames';
import {
  adding,
  along,
  ghost,
  lettered,
  moved,
  oblong,
  onGrid,
  pointOption,
  pts,
  scaled,
  shape,
  toward,
} from '@/content/maths/geometry';
import {
  amount,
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
  sentences,
  skill,
  story,
  t,
  trap,
  unitWord,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Recipe, Working, Writer } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { Point } from '@/shared/figures';
import type { ExplainBack } from '@/shared/item';
import { countsGapBetweenShapes, countsLinesForSquares, describingSlide, slideOf, twoSlides } from './movements';

const measuresWholeReach: Misconception = {
  id: 'measures-whole-reach',
  name: t`按最外沿的长度算面积 | Uses the overall length for the area`,
  errorType: 'concept',
  ask: t`你算的那个大长方形，全都涂满了吗？ | Is the big rectangle that you measured completely filled?`,
  habit: t`把凸出的部分也算进了长；平移补齐以后，才是长方形的长。 | The bulge is counted in the length. The rectangle appears only after the bulge slides into the hollow.`,
};

const OUTLINES = [pts`0,0 2,0 2,1 1,2 0,1`, pts`0,0 2,0 0,2`, pts`0,0 2,0 1,2`];

const describe: Writer = ({ random, level, focus }) => ({
  ...describingSlide(random.pick(OUTLINES), [
    random.pick([1, -1]) * random.int(level(3, 4, 5), level(5, 7, 9)),
    focus === 'two-moves' ? random.pick([2, 3, -2, -3]) : 0,
  ]),
  prompt: t`蓝色图形怎样平移，能到虚线的位置？ | What translation takes the blue shape to the dashed outline?`,
});

const steerBoat = story('steer-boat', ({ random, focus }) => {
  const [child, across, up, letters] = [
    random.pick(CHILDREN),
    random.int(5, 6),
    focus === 'two-moves' ? random.int(2, 3) : 0,
    random.shuffle(['E', 'F', 'G']),
  ];
  const [boat, route] = [pts`1,1 3,1 3,3`, up ? twoSlides([across, up]) : slideOf([across, 0])];
  const figure = onGrid(
    [across + 5, up + 4],
    shape(boat),
    lettered([1, 1], 'P'),
    [0, 2, -1].map((off, index) => lettered([1 + across + off, 1 + up], nth(letters, index))),
  );
  return {
    prompt: t`${child}编程让船帆${route}。帆上的点P会到哪里？ | ${child} programs a sail to move ${route}. Where does its corner P end up?`,
    figure,
    answer: oneOf(['E', 'F', 'G'].map(pointOption), pointOption(nth(letters, 0))),
    traps: [
      trap(countsGapBetweenShapes, pointOption(nth(letters, 1))),
      trap(countsLinesForSquares, pointOption(nth(letters, 2))),
    ],
    steps: [
      {
        ask: t`该从哪里开始数格子？ | Where should you start counting squares?`,
        answer: choice(
          t`从点P自己 | From P itself`,
          trap(countsGapBetweenShapes, t`从船帆最右边 | From the sail's right edge`),
          t`从方格纸的边上 | From the edge of the grid`,
        ),
        nudge: t`图形上的每个点都走同样远。 | Every point of the shape goes the same distance.`,
        pointer: t`题目问的是谁会到哪里？ | Which part of the sail is the question about?`,
      },
      {
        ask: t`照指令走完，到了哪个点？ | Follow the instruction. Which point do you reach?`,
        nudge: t`走过一格，才数一下。 | Count only after crossing a square.`,
        pointer: lit(t`从这里${route}。 | From here, go ${route}.`, 'P'),
      },
    ],
    solvedFigure: adding(figure, ghost(moved(boat, [across, up]))),
    explanation: t`点P也${route}，到点${nth(letters, 0)}。 | P also goes ${route}, which takes it to ${nth(letters, 0)}.`,
  };
});

const CUT_AND_SLIDE: ExplainBack = {
  ask: t`不规则的图形，你是怎么求面积的？ | How did you find the area of that odd shape?`,
  keyIdeas: [
    keyIdea(
      t`把凸出的部分平移到缺口，拼成长方形，面积不变。 | I slid the bulge into the hollow to make a rectangle with the same area.`,
      '平移, 移, 长方形, 补, slid, slide, move, rectangle',
      t`凸出的那块可以放到哪里？ | Where could the bulge go?`,
    ),
  ],
  weakReason: t`用最长的地方乘最宽的地方。 | I multiplied the greatest length by the greatest width.`,
};

function bulging({ random, level }: Recipe, unit: 'cm2' | 'm2') {
  const [length, height, bulge] = [random.int(5, level(6, 8, 9)), level(2, 4, 4), random.int(1, 2)];
  const edge = random.chance()
    ? pts`0,0 ${bulge},${height / 2} 0,${height}`
    : range(13).map((step) => along([0, height / 2], nth(scaled([toward(step * 15 - 90, 1)], bulge, height / 2), 0)));
  const [left, right, grid]: [Point[], Point[], Point] = [
    moved(edge, [1, 1]),
    moved(edge, [length + 1, 1]),
    [length + bulge + 2, height + 2],
  ];
  const figure = onGrid(grid, shape([...right, ...[...left].reverse()]));
  const working: Working = {
    figure,
    answer: amount(length * height, unit),
    traps: [trap(measuresWholeReach, (length + bulge) * height)],
    steps: [
      {
        ask: t`把绿色部分向左平移几格，正好补上缺口？ | How many squares left must the green part slide to fill the hollow?`,
        figure: adding(figure, shape(right, { tint: 'green', name: 'bulge' })),
        answer: length,
        writes: t`向左平移${length}格 | Slide it ${length} squares left`,
        nudge: t`凸出的和凹进去的形状一样。 | The bulge and the hollow are the same shape.`,
        pointer: lit(
          t`盯住它最下面的点，数到图形的左下角。 | Follow its lowest point to the shape's bottom left corner.`,
          'bulge',
        ),
      },
      {
        ask: t`拼成的长方形面积是多少？ | What is the area of the rectangle that makes?`,
        figure: onGrid(grid, shape(oblong(length, height, [1, 1])), shape(left, { tint: 'green', name: 'bulge' })),
        answer: amount(length * height, unit),
        sum: `${length} × ${height}`,
        nudge: t`只是挪了位置，面积变了吗？ | A part has only moved. Has the area changed?`,
        pointer: lit(t`数出它的长和宽。 | Count its length and width.`, 'shape.side:0', 'shape.side:1'),
      },
    ],
    explanation: t`把凸出的部分平移到缺口，拼成长方形，面积是${length} × ${height} = ${length * height}（${unitWord(unit)}）。 | Sliding the bulge into the hollow makes a rectangle of ${length} × ${height} = ${count(length * height, unit)}.`,
    explainBack: CUT_AND_SLIDE,
  };
  return { working, length, height };
}

const slideForArea: Writer = (recipe) => ({
  ...bulging(recipe, 'cm2').working,
  prompt: t`每个小方格是1平方厘米。这个图形的面积是多少？ | Each square is 1 cm². What is the area of this shape?`,
});

const flowerBed = story('flower-bed', (recipe) => {
  const [{ working, length, height }, each] = [bulging(recipe, 'm2'), recipe.random.int(3, 9)];
  const plants = length * height * each;
  return {
    ...working,
    prompt: t`这是学校的花坛，每格是1平方米。每平方米种${each}株月季，一共能种多少株？ | This is a school flower bed, and each square is 1 m². With ${each} roses to a square metre, how many roses does it hold?`,
    answer: plants,
    routes: [`${length} × ${height} × ${each}`],
    traps: [trap(stopsAfterOneStep, length * height)],
    steps: [
      ...working.steps,
      {
        ask: t`一共能种多少株？ | How many roses is that?`,
        sum: `${length * height} × ${each}`,
        nudge: t`每平方米种的株数都一样。 | Every square metre holds the same number.`,
        pointer: t`求${length * height}个${each}是多少。 | Find ${length * height} lots of ${each}.`,
      },
    ],
    explanation: sentences(
      working.explanation,
      t`每平方米${each}株，共${plants}株。 | At ${each} each, that is ${plants} roses.`,
    ),
  };
});

export const translation: MathsPoint = {
  id: 'translation',
  name: t`平移 | Translation`,
  grade: 4,
  theme: 'positionAndMovement',
  competencies: ['spatialSense', 'geometricIntuition'],
  prerequisites: ['slides-and-turns'],
  focuses: ['describing', 'two-moves', 'area'],
  keyTerms: ['平移了', '向右平移', '向左平移', '向上平移', '向下平移', 'translation'],
  bigIdea: t`平移时，图形上每个点都朝同一个方向走同样远，形状和大小都不变。 | In a translation every point goes the same way and the same distance. Shape and size do not change.`,
  commonQuestions: [
    faq(
      t`该盯住哪个点？ | Which point should I follow?`,
      '哪个点, which point',
      t`哪个都行，顶点最好数。前后要看同一个点。 | Any point will do, and a corner is easiest. Just keep to the same one.`,
    ),
    faq(
      t`为什么不能数中间的空格？ | Why not count the gap?`,
      '空格, 中间, gap',
      t`空格两头不是图形上的同一个点，这样会少数图形自己的宽度。 | The gap runs between different points of the shape, so it leaves out the shape's own width.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么数平移的格数的？ | How did you count the translation?`,
    keyIdeas: [
      keyIdea(
        t`我找一对对应的点，数它们之间有几格。 | I picked a corner, and counted squares to the same corner afterwards.`,
        '对应, 点, 角, corner, point, dot',
        t`你盯住了图形的哪里？ | Which part of the shape did you follow?`,
      ),
    ],
    weakReason: t`数两个图形中间空了几格。 | I counted the empty squares between the shapes.`,
  },
  misconceptions: [countsLinesForSquares, measuresWholeReach, countsGapBetweenShapes],
  generators: [
    onlyFor(['describing', 'two-moves'], skill('describe', describe)),
    onlyFor(['describing', 'two-moves'], steerBoat),
    onlyFor(['describing', 'two-moves'], findError('check-slide', describe)),
    onlyFor(['area'], skill('slide-for-area', slideForArea)),
    onlyFor(['area'], flowerBed),
    onlyFor(['area'], findError('check-area', slideForArea)),
  ],
};
