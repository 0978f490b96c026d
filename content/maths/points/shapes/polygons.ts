import { explainFigure } from '@/content/maths/frames';
import {
  adding,
  along,
  diagonalsOf,
  dot,
  foldLine,
  ghost,
  leaning,
  oblong,
  plane,
  pts,
  regular,
  scaled,
  shape,
  sized,
  turned,
} from '@/content/maths/geometry';
import {
  amount,
  CHILDREN,
  choice,
  count,
  faq,
  keyIdea,
  lit,
  newType,
  nth,
  oneOf,
  onlyFor,
  range,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Working } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { ExplainBack } from '@/shared/item';

const missesASide: Misconception = {
  id: 'misses-a-side',
  name: t`数边时漏数或多数 | Loses count of the sides`,
  errorType: 'concept',
  ask: t`在起点做个记号，每拐一个弯数一条，再数数看？ | Mark where you start, and count a side at each turn. What do you get?`,
  habit: t`数边没有顺序，漏掉了短边或剪出的新边。 | Sides are counted in no order, so a short side or a newly cut one is missed.`,
};

const neighbourAsOppositeSide: Misconception = {
  id: 'neighbour-as-opposite-side',
  name: t`邻边当成对边 | Takes a neighbouring side for the opposite one`,
  errorType: 'concept',
  ask: t`这条边和谁面对面？ | Which side faces this one?`,
  habit: t`把挨着的边当成一样长；长方形是对边相等。 | Neighbouring sides are taken as equal. In a rectangle, opposite sides are equal.`,
};

const NAMES = [t`三角形 | Triangle`, t`四边形 | Quadrilateral`, t`五边形 | Pentagon`, t`六边形 | Hexagon`];

function naming(sides: number): Working {
  const name = nth(NAMES, sides - 3);
  return {
    answer: oneOf(NAMES, name),
    traps: NAMES.map((other) => trap(missesASide, other)),
    steps: [
      {
        ask: t`蓝色的图形有几条边？ | How many sides does the blue shape have?`,
        answer: sides,
        writes: t`${sides}条边 | ${sides} sides`,
        traps: [trap(missesASide, sides - 1)],
        nudge: t`短的边、斜的边也要数。 | Short sides and slanting sides count too.`,
        pointer: lit(t`从亮起来的边开始，绕一圈。 | Start at the lit side, and go all the way round.`, 'shape.side:0'),
      },
      {
        ask: t`它是几边形？ | What is it called?`,
        nudge: t`图形的名字和什么有关？ | What gives such a shape its name?`,
        pointer: t`有几条边，就叫几边形。 | The names are listed in order, starting from the fewest sides.`,
      },
    ],
    explanation: t`它由${sides}条线段围成，是${name}。 | It is closed in by ${sides} straight sides, so it is a ${name.en.toLowerCase()}.`,
  };
}

const namePolygon = skill('name-polygon', ({ random, difficulty }) => {
  const sides = random.int(difficulty === 1 ? 3 : 4, 6);
  const outline = regular(sides).map((corner, index) =>
    along([0, 0], corner, index === 0 && difficulty === 3 && sides > 4 ? 0.05 : random.int(9, 11) / 10),
  );
  return {
    ...naming(sides),
    prompt: t`这是什么图形？ | What is this shape called?`,
    figure: plane(shape(scaled(turned(outline, random.int(0, 11) * 30), 1.4, 1))),
  };
});

const CUTS = [
  [pts`0,0 6,0 0,4`, pts`6,0 6,4 0,4`],
  [pts`0,0 6,0 3,4 0,4`, pts`6,0 6,4 3,4`],
  [pts`0,0 6,0 6,2 4,4 0,4`, pts`6,2 6,4 4,4`],
  [pts`0,0 6,0 6,2 3,4 0,2`, pts`6,2 6,4 3,4`, pts`0,2 3,4 0,4`],
  [pts`0,0 6,0 6,2 4,4 2,4 0,2`, pts`6,2 6,4 4,4`, pts`0,2 2,4 0,4`],
];

const trimCard = story('trim-card', ({ random, level }) => {
  const flip = random.pick([1, -1]);
  const pieces = random.pick(CUTS.slice(0, level(3, 4, 5))).map((piece) => scaled(piece, flip, 1));
  const child = random.pick(CHILDREN);
  return {
    ...naming(nth(pieces, 0).length),
    prompt: t`${child}做书签，从长方形纸上剪掉了虚线围着的部分。剩下的是什么图形？ | ${child} makes a bookmark by cutting away what is dashed. What shape is left?`,
    figure: plane(
      pieces.slice(1).map((piece) => ghost(piece)),
      shape(nth(pieces, 0)),
    ),
  };
});

const intoTriangles = newType('handsOn', 'into-triangles', ({ random, level }) => {
  const sides = level(4, 5, 6);
  const outline = turned(regular(sides), random.int(0, 3) * 90);
  const [figure, cuts] = [
    plane(shape(outline), dot(nth(outline, 0), '', { tint: 'red', name: 'start' })),
    diagonalsOf(outline),
  ];
  return {
    prompt: t`如果从红点向每个不相邻的顶点连线，这个图形会被分成几个三角形？ | Imagine joining the red dot to every corner that is not next to it. How many triangles does that make?`,
    figure,
    answer: sides - 2,
    steps: [
      {
        ask: t`能连出几条这样的线？ | How many such lines can you draw?`,
        answer: sides - 3,
        writes: t`连${sides - 3}条线 | ${sides - 3} line(s)`,
        nudge: t`左右挨着的顶点不用连。 | Skip the corner on either side of it.`,
        pointer: lit(t`用手指从这里往对面画。 | Draw across from here with your finger.`, 'start'),
      },
      {
        ask: t`分成了几个三角形？ | How many triangles are there?`,
        figure: adding(figure, cuts),
        writes: t`${sides - 2}个三角形 | ${sides - 2} triangles`,
        nudge: t`数的是分出的块，不是线。 | Count the pieces, not the lines.`,
        pointer: lit(t`绕着红点，挨着数过去。 | Go round the red dot, piece by piece.`, 'start'),
      },
    ],
    explanation: t`连${sides - 3}条线，就把它分成了${sides - 2}个三角形。 | Drawing ${sides - 3} line(s) splits it into ${sides - 2} triangles.`,
  };
});

const EQUAL_SIDES: ExplainBack = {
  ask: t`不用量，你怎么知道那条边有多长？ | How did you know that length without measuring?`,
  keyIdeas: [
    keyIdea(
      t`长方形的对边相等，正方形的四条边都相等。 | A rectangle's opposite sides are equal, and all of a square's sides are equal.`,
      '对边, 相等, 一样长, opposite, equal, same',
      t`哪些边一样长？ | Which sides are the same length?`,
    ),
  ],
  weakReason: t`挨着的边总是一样长。 | Sides that meet are always equal.`,
};

const oppositeSide = skill('opposite-side', ({ random, level }) => {
  const [width, extra, asksTop] = [random.int(3, level(5, 8, 12)), random.int(2, 6), random.chance()];
  const [known, other] = asksTop ? [width + extra, width] : [width, width + extra];
  return {
    prompt: t`这是一个长方形。标着“?”的边长多少厘米？ | This is a rectangle. How long is the side marked "?"`,
    figure: plane(
      shape(turned(oblong(width + extra, width), level(0, 0, 20)), {
        sides: [count(width + extra, 'cm'), count(width, 'cm'), asksTop ? '?' : '', asksTop ? '' : '?'],
        angles: range(4).map(() => 'right'),
      }),
    ),
    answer: amount(known, 'cm'),
    traps: [trap(neighbourAsOppositeSide, other)],
    steps: [
      {
        ask: t`把长方形对折，哪两条边能完全重合？ | Fold a rectangle in half. Which sides fit exactly on each other?`,
        answer: whether(true, t`相对的边 | Opposite sides`, t`相邻的边 | Neighbouring sides`),
        writes: t`对边相等 | Opposite sides are equal`,
        nudge: t`拿一张长方形纸，上下折，再左右折。 | Fold a sheet top to bottom, then left to right.`,
        pointer: lit(t`看看这两条边的位置。 | See where these two sides lie.`, 'shape.side:0', 'shape.side:2'),
      },
      {
        ask: t`那么这条边有多长？ | So how long is the marked side?`,
        writes: t`这条边长${known}厘米 | It is ${known} cm long`,
        nudge: t`哪条边和它面对面？ | Which side faces it?`,
        pointer: lit(t`看看亮起来的边。 | Look at the lit side.`, `shape.side:${asksTop ? 0 : 1}`),
      },
    ],
    explanation: t`长方形的对边相等，它的对边是${known}厘米，所以它也是${known}厘米。 | Opposite sides of a rectangle are equal. The side facing it is ${known} cm, so it is too.`,
    explainBack: EQUAL_SIDES,
  };
});

const origamiSquare = story('origami-square', ({ random, level }) => {
  const [width, extra, child] = [
    random.int(level(10, 12, 15), level(12, 16, 21)),
    random.int(4, 9),
    random.pick(CHILDREN),
  ];
  const length = width + extra;
  return {
    prompt: t`${child}要从长${length}厘米、宽${width}厘米的纸上剪下最大的正方形折纸鹤。剩下的纸条宽几厘米？ | ${child} cuts the biggest possible square from paper ${length} cm by ${width} cm, to fold a crane. How wide is the strip left over?`,
    figure: plane(sized(length, width, 'cm'), foldLine([0, 0], [width, width])),
    answer: amount(extra, 'cm'),
    traps: [trap(stopsAfterOneStep, width)],
    steps: [
      {
        ask: t`最大的正方形，边长是多少？ | How long is a side of the biggest square?`,
        answer: amount(width, 'cm'),
        writes: t`边长${width}厘米 | Side: ${width} cm`,
        nudge: t`正方形的四条边都要一样长。 | All four sides of a square must be equal.`,
        pointer: lit(t`它的边能比这条边还长吗？ | Could its side be longer than this one?`, 'shape.side:1'),
      },
      {
        ask: t`长边上还剩几厘米？ | How much of the long side is left?`,
        sum: `${length} - ${width}`,
        nudge: t`正方形在长边上占了多长？ | How much of the long side does the square take?`,
        pointer: lit(t`从这条边里去掉正方形的边长。 | Take the square's side away from this side.`, 'shape.side:0'),
      },
    ],
    explanation: t`正方形的边长等于纸的宽，剩下${length} - ${width} = ${extra}（厘米）。 | The square's side is the paper's width, which leaves ${length} - ${width} = ${extra} cm.`,
    explainBack: EQUAL_SIDES,
  };
});

const notASquare = explainFigure('not-a-square', ({ random }) => {
  const [side, leans] = [random.int(3, 8), random.chance()];
  const reasons = [
    t`它的角不是直角 | Its corners are not right angles`,
    t`它的四条边不都相等 | Its sides are not all equal`,
  ];
  const across = leans ? side : side + 1;
  return {
    scene: t`这个四边形不是正方形（单位：厘米）。 | This quadrilateral, measured in centimetres, is not a square.`,
    figure: plane(shape(leaning(across, side, leans ? 60 : 90), { sides: [across, side, across, side].map(String) })),
    right: nth(reasons, leans ? 0 : 1),
    wrong: [...reasons, t`它画得太小了 | It is drawn too small`],
    steps: [
      {
        ask: t`正方形要符合哪些条件？ | What does a square need?`,
        answer: choice(
          t`四边相等，四个直角 | Equal sides and right angles`,
          t`只要四边相等 | Only equal sides`,
          t`只要四个直角 | Only right angles`,
        ),
        nudge: t`想想折纸用的方纸。 | Think of a sheet of origami paper.`,
        pointer: t`把它推歪或者拉长，还是正方形吗？ | Would it still be a square if it were pushed over, or stretched?`,
      },
    ],
    pointer: lit(
      t`先比边上的数，再用三角尺比角。 | Check the lengths, then try a set square in a corner.`,
      'shape.angle:0',
    ),
    explanation: t`正方形要四边相等，还要有四个直角。${nth(reasons, leans ? 0 : 1)}，所以不是。 | A square needs equal sides and four right angles. ${nth(reasons, leans ? 0 : 1)}, so it is not one.`,
  };
});

export const polygons: MathsPoint = {
  id: 'polygons',
  name: t`多边形、长方形和正方形 | Polygons, rectangles and squares`,
  grade: 3,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'geometricIntuition'],
  prerequisites: ['flat-shapes'],
  focuses: ['sides', 'rectangles'],
  keyTerms: ['几边形', '五边形', '对边', 'polygon', 'pentagon'],
  bigIdea: t`由几条线段围成，就是几边形。长方形和正方形是四个角都是直角的四边形。 | A polygon is named by its number of sides. Rectangles and squares are quadrilaterals with four right angles.`,
  commonQuestions: [
    faq(
      t`什么是对边？ | What are opposite sides?`,
      '对边, opposite',
      t`四边形里面对面、不挨着的两条边。 | They are two sides of a quadrilateral that face each other and do not touch.`,
    ),
    faq(
      t`凹进去的也算多边形吗？ | Can a polygon have a dent?`,
      '凹, dent',
      t`算。只要是用线段首尾相接围起来的就行。 | Yes, as long as straight sides close it in all the way round.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么给这个图形起名字的？ | How did you name the shape?`,
    keyIdeas: [
      keyIdea(
        t`我数了它的边，有几条边就是几边形。 | I counted its sides, and that gave me its name.`,
        '边, 数, side, count',
        t`你数了什么？ | What did you count?`,
      ),
    ],
    weakReason: t`图形越大，边就越多。 | A bigger shape has more sides.`,
  },
  misconceptions: [missesASide, neighbourAsOppositeSide],
  generators: [
    onlyFor(['sides'], namePolygon),
    onlyFor(['sides'], trimCard),
    onlyFor(['sides'], intoTriangles),
    onlyFor(['rectangles'], oppositeSide),
    onlyFor(['rectangles'], origamiSquare),
    onlyFor(['rectangles'], notASquare),
  ],
};
