import { explainFigure } from '@/content/maths/frames';
import {
  along,
  BRIGHT_TINTS,
  columnCells,
  disc,
  dot,
  moved,
  plane,
  pts,
  regular,
  scaled,
  shape,
  turned,
} from '@/content/maths/geometry';
import {
  amount,
  capital,
  CHILDREN,
  choice,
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
  total,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, StepSketch } from '@/content/maths/kit';
import { gapsForPosts, stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { PlaneFigure } from '@/shared/figures/plane';

const anyNeatShapeTiles: Misconception = {
  id: 'any-neat-shape-tiles',
  name: t`以为整齐的图形都能密铺 | Thinks any neat shape will tile`,
  errorType: 'concept',
  ask: t`把几块拼在同一个点周围，会不会留下缝？ | Fit several round a single point. Is a gap left?`,
  habit: t`觉得图形规则就能密铺；要看拼在一起是否既无空隙又不重叠。 | A regular look is taken as enough. The tiles must meet with no gaps and no overlaps.`,
};

const TILES = [
  { sides: 3, angle: 60, name: t`等边三角形 | equilateral triangle` },
  { sides: 4, angle: 90, name: t`正方形 | square` },
  { sides: 6, angle: 120, name: t`正六边形 | regular hexagon` },
  { sides: 5, angle: 108, name: t`正五边形 | regular pentagon` },
  { sides: 8, angle: 135, name: t`正八边形 | regular octagon` },
];

type Tile = (typeof TILES)[number];

/** Tiles with equal sides, laid anticlockwise round the origin. */
function roundAPoint(tiles: Tile[], isMarked = false, start = 0): PlaneFigure {
  const laid = tiles.map(({ sides, angle }, index) => {
    const outline = regular(sides, 0.5 / Math.sin(Math.PI / sides));
    const before = total(tiles.slice(0, index).map((tile) => tile.angle));
    return shape(turned(moved(outline, along([0, 0], nth(outline, 0), -1)), start + before), {
      tint: nth(BRIGHT_TINTS, index % 3),
      label: isMarked ? `${angle}°` : '',
    });
  });
  return plane(laid, dot([0, 0], '', { tint: 'red', name: 'meeting' }));
}

const copies = (tile: Tile, number = Math.floor(360 / tile.angle)) => range(number).map(() => tile);

const FULL_TURN: StepSketch = {
  ask: t`要把红点周围铺满，这些角合起来得是多少度？ | To fill the space round the red dot, what must the angles add up to?`,
  answer: amount(360, 'degree'),
  writes: t`拼接点周围是360° | Round a point: 360°`,
  nudge: t`绕着这个点转一整圈，是什么角？ | What angle is a whole turn round the point?`,
  pointer: lit(t`想想4块方砖拼在一起时的4个直角。 | Think of the 4 right angles where square tiles meet.`, 'meeting'),
};

const willItTile = skill('will-it-tile', ({ random }) => {
  const [tile, start] = [random.pick(TILES), random.int(0, 3) * 90];
  const tiles = 360 % tile.angle === 0;
  return {
    prompt: t`只用同样大的${tile.name}，照这样接着铺，能密铺吗？ | Carry on like this with identical ${tile.name}s. Will they tile the floor?`,
    figure: roundAPoint(copies(tile, 2), false, start),
    answer: whether(tiles, t`可以密铺 | Yes`, t`不能密铺 | No`),
    traps: [trap(anyNeatShapeTiles, t`可以密铺 | Yes`)],
    steps: [
      {
        ask: t`红点周围已经放不下下一块了。还有空隙吗？ | No more tiles fit round the red dot. Is there a gap?`,
        figure: roundAPoint(copies(tile), false, start),
        answer: whether(tiles, t`正好铺满 | It is exactly filled`, t`留下了缝 | A space is left`),
        nudge: t`看看能不能露出地面。 | See whether any floor shows.`,
        pointer: lit(t`绕着红点看一圈。 | Look all the way round the dot.`, 'meeting'),
      },
      {
        ask: t`你的结论是什么？ | So will they tile?`,
        writes: tiles ? t`无空隙，不重叠 | No gaps, no overlaps` : t`有空隙，不是密铺 | Gaps are left`,
        nudge: t`密铺有哪两个要求？ | What two things does tiling need?`,
        pointer: t`每个拼接点，都会和红点这里一样。 | Every corner will be just like the red dot.`,
      },
    ],
    explanation: tiles
      ? t`${tile.name}拼在一起，没有空隙，也不重叠，可以密铺。 | These ${tile.name}s meet with no gaps and no overlaps, so they tile.`
      : t`${tile.name}拼在一起会留缝，再放一块又会重叠，不能密铺。 | These ${tile.name}s leave a gap, and another would overlap, so they do not tile.`,
  };
});

const chooseTile = story('choose-tile', ({ random }) => {
  const [child, tile] = [random.pick(CHILDREN), random.pick(TILES.slice(0, 3))];
  const option = ({ name, sides }: Tile) => ({ label: name, figure: plane(shape(regular(sides))) });
  const round = { label: t`圆 | circle`, figure: plane(disc([0, 0], 1)) };
  return {
    prompt: t`${child}家铺阳台，不想像图中这样留缝。只用一种同样大的地砖，该选哪种？ | ${child}'s family want no gaps like these on their balcony. Which tile will work on its own?`,
    figure: plane(columnCells([2, 2, 2, 2]).map((centre) => disc(centre, 0.5))),
    answer: choice(
      option(tile),
      trap(anyNeatShapeTiles, round),
      ...TILES.slice(3).map((other) => trap(anyNeatShapeTiles, option(other))),
    ),
    steps: [
      {
        ask: t`怎样才算把地面铺好了？ | When is a floor properly tiled?`,
        answer: choice(
          t`无空隙，也不重叠 | No gaps and no overlaps`,
          trap(anyNeatShapeTiles, t`排得整齐就行 | When the rows are neat`),
          t`叠起来盖住就行 | When overlapping tiles hide it`,
        ),
        nudge: t`地面要平，也不能露出水泥。 | The floor must be flat, with nothing bare.`,
        pointer: lit(t`这些砖排得很整齐，问题在哪里？ | These are in tidy rows. What is wrong with them?`, 'circle'),
      },
      {
        ask: t`哪种地砖能做到？ | Which tile can do that?`,
        nudge: t`想象把几块的角拼在一个点上。 | Imagine several corners meeting at a point.`,
        pointer: t`想想你见过的地面、蜂巢和七巧板。 | Think of floors, honeycombs and puzzles that you have seen.`,
      },
    ],
    solvedFigure: roundAPoint(copies(tile)),
    explanation: t`${360 / tile.angle}块${tile.name}正好围满一个点，可以一直铺下去。 | ${360 / tile.angle} ${tile.name}s fit exactly round a point, and the pattern carries on.`,
  };
});

const howManyMeet = skill('how-many-meet', ({ random }) => {
  const [tile, start] = [random.pick(TILES.slice(0, 3)), random.int(0, 3) * 30];
  return {
    prompt: t`${tile.name}的每个角是${tile.angle}°。密铺时，红点周围一共要拼几块？ | Each angle of this tile is ${tile.angle}°. How many such tiles meet round the red dot?`,
    figure: roundAPoint([tile], false, start),
    answer: 360 / tile.angle,
    steps: [
      FULL_TURN,
      {
        ask: t`一共要几块？ | How many tiles does that take?`,
        sum: `360 ÷ ${tile.angle}`,
        nudge: t`每块在红点处占多少度？ | How many degrees does each tile take at the dot?`,
        pointer: t`360里有几个${tile.angle}？ | How many times does ${tile.angle} go into 360?`,
      },
    ],
    solvedFigure: roundAPoint(copies(tile), false, start),
    explanation: t`360 ÷ ${tile.angle} = ${360 / tile.angle}，${360 / tile.angle}个角正好拼成一个周角。 | 360 ÷ ${tile.angle} = ${360 / tile.angle}, so ${360 / tile.angle} corners make exactly a full turn.`,
  };
});

/** Tiles that meet at each corner of a two-shape pattern, by their place in TILES. The last is left out. */
const PATTERNS = [
  [4, 4, 1],
  [2, 0, 2, 0],
  [0, 2, 0, 2],
  [1, 1, 0, 0, 0],
  [0, 0, 0, 1, 1],
  [0, 0, 0, 0, 2],
];

const fillTheGap = skill('fill-the-gap', ({ random, level }) => {
  const pattern = random.pick(PATTERNS.slice(0, level(3, 5, 6))).map((index) => nth(TILES, index));
  const [laid, missing] = [pattern.slice(0, -1), nth(pattern, -1)];
  return {
    prompt: t`每块砖上标着它一个角的度数。再放哪一块，正好把红点周围铺满？ | Each tile shows the size of its angles. Which single tile fills the gap at the red dot?`,
    figure: roundAPoint(laid, true),
    answer: oneOf(
      TILES.slice(0, 4).map(({ name }) => capital(name)),
      capital(missing.name),
    ),
    steps: [
      FULL_TURN,
      {
        ask: t`空着的角是多少度？ | How many degrees is the gap?`,
        answer: amount(missing.angle, 'degree'),
        sum: `360 - ${total(laid.map(({ angle }) => angle))}`,
        nudge: t`已经铺好的角一共多少度？ | How many degrees are already filled?`,
        pointer: t`把砖上的度数加起来，再看还差多少。 | Add the angles on the tiles, and see what is missing.`,
      },
      {
        ask: t`哪种砖的角正好这么大？ | Which tile has angles of that size?`,
        nudge: t`用内角和除以角的个数。 | Divide a tile's angle sum by its number of corners.`,
        pointer: t`${missing.angle}°是锐角、直角还是钝角？ | Is ${missing.angle}° acute, right or obtuse?`,
      },
    ],
    solvedFigure: roundAPoint(pattern, true),
    explanation: t`空着${missing.angle}°，正好是${missing.name}的一个角。 | The gap is ${missing.angle}°, which is exactly an angle of the ${missing.name}.`,
  };
});

const mosaic = story('mosaic', ({ random, level }) => {
  const [child, hexagons] = [random.pick(CHILDREN), random.int(level(5, 6, 8), level(6, 9, 12))];
  const wedge = pts`0,0 0.5,0.866 -0.5,0.866`;
  return {
    prompt: t`${child}照这样设计花边，只在相邻的六边形之间补三角形。一排用${hexagons}块六边形，要补几块三角形？ | ${child} designs a border like this, with triangles only between neighbouring hexagons. How many triangles does a row of ${hexagons} hexagons need?`,
    figure: plane(
      range(3).map((index) => shape(moved(regular(6), [index * 2, 0]))),
      [1, 3].flatMap((x) =>
        [1, -1].map((side) => shape(moved(scaled(wedge, 1, side), [x, 0]), { tint: 'green', name: `gap${x}` })),
      ),
    ),
    answer: (hexagons - 1) * 2,
    routes: [`(${hexagons} - 1) × 2`],
    traps: [
      trap(gapsForPosts, hexagons * 2, t`最后一块的后面，还要补吗？ | Is anything needed after the last hexagon?`),
      trap(stopsAfterOneStep, hexagons - 1),
    ],
    steps: [
      {
        ask: t`${hexagons}块六边形排成一排，有几处相接？ | In a row of ${hexagons} hexagons, how many joins are there?`,
        answer: hexagons - 1,
        sum: `${hexagons} - 1`,
        nudge: t`相接的地方和块数一样多吗？ | Are there as many joins as hexagons?`,
        pointer: t`先数数图里有几块、几处相接。 | Count the hexagons and the joins in the picture first.`,
      },
      {
        ask: t`一共要补几块三角形？ | How many triangles is that?`,
        sum: `${hexagons - 1} × 2`,
        nudge: t`每一处要补几块才没有空隙？ | How many does each join need, to leave no gap?`,
        pointer: lit(t`上面和下面都要补。 | There is a gap above, and another below.`, 'gap1'),
      },
    ],
    explanation: t`有${hexagons - 1}处相接，每处补2块，一共${(hexagons - 1) * 2}块。 | There are ${hexagons - 1} joins with 2 triangles each, which makes ${(hexagons - 1) * 2}.`,
  };
});

const whyAGap = explainFigure('why-a-gap', ({ random }) => {
  const tile = random.pick(TILES.slice(3));
  return {
    scene: t`只用${tile.name}，怎么拼也不能密铺。 | On their own, ${tile.name}s never tile a floor.`,
    figure: roundAPoint(copies(tile)),
    right: t`几个角凑不成正好一整圈 | Their corners never make exactly a full turn`,
    wrong: [
      t`砖太大了，换小的就行 | They are too big, and smaller ones would work`,
      t`它的边不一样长 | Their sides are not equal`,
    ],
    steps: [
      {
        ask: t`往缝里再放一块，会怎样？ | What happens if you put another tile in the gap?`,
        answer: whether(true, t`会重叠 | It overlaps`, t`正好放下 | It fits exactly`),
        nudge: t`比一比缝的大小和砖的一个角。 | Compare the gap with a corner of a tile.`,
        pointer: lit(t`看看红点旁边还剩多大的角。 | See how small an angle is left at the dot.`, 'meeting'),
      },
    ],
    pointer: t`把砖缩小，它的角会变吗？ | Would shrinking a tile change its angles?`,
    explanation: t`${copies(tile).length}个角不够一整圈，再添一个又太多，所以不是留缝就是重叠。 | ${copies(tile).length} corners fall short of a full turn, and another is too much. There is always a gap or an overlap.`,
  };
});

export const tessellation: MathsPoint = {
  id: 'tessellation',
  name: t`密铺 | Tessellation`,
  grade: 5,
  theme: 'integratedPractice',
  competencies: ['spatialSense', 'reasoning', 'creativity'],
  prerequisites: ['angle-sums'],
  focuses: ['recognising', 'why', 'designing'],
  keyTerms: ['密铺', 'tessellat'],
  bigIdea: t`密铺要没有空隙，也不重叠。拼接点周围的角，要正好凑成一整圈。 | Tiles must leave no gaps and never overlap. The angles round each meeting point make exactly a full turn.`,
  commonQuestions: [
    faq(
      t`生活中哪里有密铺？ | Where can I see tiling?`,
      '哪里, 生活, where',
      t`地砖、墙砖和蜂巢都是密铺。 | Look at floors, brick walls and honeycombs.`,
    ),
    faq(
      t`不规则的图形能密铺吗？ | Can uneven shapes tile?`,
      '不规则, 任意, uneven, irregular',
      t`有的能。完全相同的三角形或四边形，不管什么样，都能密铺。 | Some can. Copies of any triangle or any quadrilateral will tile.`,
    ),
  ],
  explainBack: {
    ask: t`怎样才能密铺？ | What does it take for shapes to tile?`,
    keyIdeas: [
      keyIdea(
        t`角要正好围满一圈，没有空隙，也不重叠。 | The corners must fill a whole turn, with no gaps or overlaps.`,
        '空隙, 缝, 重叠, 360, 一圈, gap, overlap, turn',
        t`拼接点的周围是什么样的？ | What is it like round a meeting point?`,
      ),
    ],
    weakReason: t`图形好看就能密铺。 | Any nice-looking shape will tile.`,
  },
  misconceptions: [anyNeatShapeTiles],
  generators: [
    onlyFor(['recognising', 'why'], willItTile),
    onlyFor(['recognising', 'why'], chooseTile),
    onlyFor(['why'], howManyMeet),
    onlyFor(['designing'], fillTheGap),
    onlyFor(['designing'], mosaic),
    whyAGap,
  ],
};
