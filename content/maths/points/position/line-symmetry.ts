import { explainFigure, findError } from '@/content/maths/frames';
import {
  adding,
  columnCells,
  foldLine,
  lettered,
  moved,
  oblong,
  onGrid,
  pointOption,
  pts,
  scaled,
  shape,
  toward,
  trapezium,
  turned,
} from '@/content/maths/geometry';
import {
  CHILDREN,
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
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Writer } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { Point } from '@/shared/figures';
import { copiesInsteadOfMirroring, countsLinesForSquares } from './movements';

const SHAPES = [
  { name: t`长方形 | rectangle`, outline: oblong(6, 4, [-3, -2]), axes: [0, 90] },
  { name: t`等腰三角形 | isosceles triangle`, outline: pts`-3,-2 3,-2 0,2`, axes: [90] },
  { name: t`正方形 | square`, outline: oblong(4, 4, [-2, -2]), axes: [0, 45, 90, 135] },
  { name: t`等腰梯形 | isosceles trapezium`, outline: pts`-3,-2 3,-2 1,2 -1,2`, axes: [90] },
  { name: t`箭头 | arrow`, outline: pts`-3,-1 1,-1 1,-2 3,0 1,2 1,1 -3,1`, axes: [0] },
  { name: t`图形 | shape`, outline: pts`-3,0 0,-2 3,0 0,2`, axes: [0, 90] },
  {
    name: t`十字形 | cross`,
    outline: range(4).flatMap((arm) => turned(pts`2,-1 2,1 1,1`, arm * 90)),
    axes: [0, 45, 90, 135],
  },
];

const CENTRE: Point = [5, 3];

const countAxes = skill('count-axes', ({ random, level }) => {
  const { name, outline, axes } = random.pick(SHAPES.slice(level(0, 0, 2), level(3, 5, 7)));
  const [figure, alongGrid] = [
    onGrid([10, 6], shape(moved(outline, CENTRE))),
    axes.filter((angle) => angle % 90 === 0).length,
  ];
  return {
    prompt: t`这个${name}有几条对称轴？ | How many lines of symmetry does this ${name} have?`,
    figure,
    answer: axes.length,
    traps: [trap(copiesInsteadOfMirroring, 4)],
    steps: [
      {
        ask: t`先试上下对折和左右对折。结果怎样？ | First try folding top to bottom, and left to right. What happens?`,
        answer: whether(alongGrid === 2, t`都能重合 | Both folds match`, t`有的折法不重合 | Not both of them match`),
        nudge: t`折过去，每个顶点都要落在顶点上。 | Every corner must land on a corner.`,
        pointer: lit(t`数数相对的顶点离中线各有几格。 | Count how far facing corners are from the middle.`, 'shape'),
      },
      {
        ask: t`再试试斜着折。一共有几条对称轴？ | Now try slanting folds. How many lines of symmetry are there in all?`,
        writes: t`${axes.length}条对称轴 | ${axes.length} line(s) of symmetry`,
        nudge: t`分成同样大的块还不够，要能重合。 | Equal halves are not enough. They must match when folded.`,
        pointer: t`斜着折时，叠在一起的边同样长吗？ | In a slanting fold, are the sides that come together equally long?`,
      },
    ],
    solvedFigure: adding(
      figure,
      axes.map((angle) =>
        foldLine(toward(angle, angle === 90 ? -3 : -4, CENTRE), toward(angle, angle === 90 ? 3 : 4, CENTRE)),
      ),
    ),
    explanation: t`能让两边完全重合的折法有${axes.length}种，所以有${axes.length}条对称轴。 | There {is/are} ${axes.length} way(s) to fold it so that the halves match.`,
  };
});

const inkBlot = story('ink-blot', ({ random, level }) => {
  const [child, away] = [random.pick(CHILDREN), random.int(3, level(4, 5, 6))];
  const figure = onGrid(
    [14, 5],
    shape(pts`7,1 ${7 - away},4 7,3`),
    foldLine([7, 0], [7, 5]),
    lettered([7 - away, 4], 'P'),
  );
  return {
    prompt: t`${child}用颜料画了一只翅膀，沿虚线对折印出另一只。两个翅膀尖（点P和它的对称点）相距几格？ | ${child} paints a wing, and folds on the dashed line to print the other. How many squares apart are the tips, P and its match?`,
    figure,
    answer: away * 2,
    traps: [trap(stopsAfterOneStep, away)],
    steps: [
      {
        ask: t`点P离对称轴几格？ | How many squares is P from the fold?`,
        answer: away,
        writes: t`P离对称轴${away}格 | P is ${away} squares from the fold`,
        nudge: t`沿着和对称轴垂直的方向数。 | Count at right angles to the fold.`,
        pointer: lit(t`从P横着数到虚线。 | Count across from P to the dashed line.`, 'P', 'fold'),
      },
      {
        ask: t`两个翅膀尖相距几格？ | How far apart are the two tips?`,
        sum: `${away} × 2`,
        nudge: t`另一个翅膀尖离对称轴多远？ | How far is the other tip from the fold?`,
        pointer: lit(t`过了这条线，还要再走同样远。 | Past this line, go the same distance again.`, 'fold'),
      },
    ],
    solvedFigure: adding(figure, shape(pts`7,1 ${7 + away},4 7,3`, { tint: 'green' })),
    explanation: t`对称点到对称轴的距离相等，都是${away}格，所以相距${away * 2}格。 | Matching points are equally far from the fold, ${away} squares each, so they are ${away * 2} apart.`,
  };
});

const leaningShape = explainFigure('leaning-shape', ({ random }) => {
  const [base, lean] = [random.int(5, 6), random.int(1, 2)];
  const [outline, middle] = [moved(trapezium(base, base, 3, lean), [1, 1]), (base + lean) / 2 + 1];
  const figure = onGrid([base + lean + 2, 5], shape(outline), foldLine([middle, 0], [middle, 5]));
  return {
    scene: t`虚线把这个平行四边形分成了一样的两块，可它不是对称轴。 | The dashed line cuts this parallelogram into two equal pieces, yet it is not a line of symmetry.`,
    figure,
    right: t`对折后两边不能重合 | The halves do not match when folded`,
    wrong: [
      t`两块的大小不一样 | The pieces are different sizes`,
      trap(
        copiesInsteadOfMirroring,
        t`应该沿对角线折才对 | The real line of symmetry is a diagonal`,
        t`想象沿对角线折一折，另外两个顶点碰得上吗？ | Picture a fold along a diagonal. Do the other corners meet?`,
      ),
    ],
    steps: [
      {
        ask: t`沿虚线折过去，左下角的顶点会落在哪里？ | Fold on the line. Where does the bottom left corner land?`,
        answer: whether(true, t`图形的外面 | Outside the shape`, t`右下角的顶点上 | On the bottom right corner`),
        nudge: t`折过去以后，它离虚线的距离不变。 | It ends up just as far from the line.`,
        pointer: lit(
          t`比比这两个顶点离虚线各有多远。 | Compare how far these corners are from the line.`,
          'shape.angle:0',
          'shape.angle:1',
        ),
      },
    ],
    pointer: t`“一样”和“对称”，差在哪里？ | What is the difference between equal and symmetrical?`,
    explanation: t`两块虽然一样，对折后却错开了。这个平行四边形不是轴对称图形。 | The pieces are equal, but they miss each other when folded. This parallelogram has no line of symmetry.`,
  };
});

const matchingPoint: Writer = ({ random, level }) => {
  const [away, height, letters, isLevel] = [
    random.int(2, 3),
    random.int(3, 4),
    random.shuffle(['E', 'F', 'G']),
    level(false, false, true),
  ];
  const place = (points: Point[]) => points.map(([x, y]): Point => (isLevel ? [y * 2, 4 - x] : [x + 5, y]));
  const half = pts`0,1 -1,1 ${-away},${height} 0,5`;
  const figure = onGrid(
    isLevel ? [12, 8] : [10, 6],
    shape(place(half)),
    { line: place(pts`0,0 0,6`), dashed: true, tint: 'red', name: 'fold' },
    place(pts`${away},${height} ${away - 1},${height} ${away},${height - 2} ${-away},${height}`).map((spot, index) =>
      lettered(spot, letters[index] ?? 'P'),
    ),
  );
  return {
    prompt: t`要沿虚线补全这个轴对称图形。点P的对称点是哪一个？ | You are completing this shape across the dashed line. Which point matches P?`,
    figure,
    answer: oneOf(['E', 'F', 'G'].map(pointOption), pointOption(nth(letters, 0))),
    traps: [
      trap(
        countsLinesForSquares,
        pointOption(nth(letters, 1)),
        t`你数的是格子，还是把对称轴这条线也数上了？ | Did you count squares, or did you count the dashed line too?`,
      ),
    ],
    steps: [
      {
        ask: t`点P到对称轴有几格？ | How many squares is P from the dashed line?`,
        answer: away,
        writes: t`P到对称轴${away}格 | P is ${away} squares away`,
        nudge: t`要沿着格线，直直地走向对称轴。 | Go straight towards it along a grid line.`,
        pointer: lit(t`每走过一格数一下。 | Count each square you cross.`, 'P', 'fold'),
      },
      {
        ask: t`它的对称点是哪个？ | Which point is its match?`,
        nudge: t`两个对称点到对称轴一样远。 | Matching points are equally far from the line.`,
        pointer: lit(
          t`沿同一条格线，过了虚线再走${away}格。 | Stay on the same grid line, and go ${away} squares past the dashes.`,
          'fold',
        ),
      },
    ],
    solvedFigure: adding(figure, shape(place(scaled(half, -1, 1)), { tint: 'green' })),
    explanation: t`P和${nth(letters, 0)}的连线与对称轴垂直，到对称轴都是${away}格。 | P and ${nth(letters, 0)} lie straight across from each other, each ${away} squares from the line.`,
  };
};

const crossStitch = story('cross-stitch', ({ random, level }) => {
  const child = random.pick(CHILDREN);
  const heights = random.sample([1, 2, 3, 4, 5], level(3, 4, 4));
  const columns = heights.length;
  const [outer, next] = [nth(heights, 0), nth(heights, 1)];
  const mirror = [...heights].reverse();
  const figure = onGrid(
    [columns * 2, 5],
    { cells: columnCells(heights.slice(2), [2, 0]) },
    { cells: columnCells([next], [1, 0]), name: 'next' },
    { cells: columnCells([outer]), name: 'outer' },
    { cells: columnCells(mirror.slice(0, -2), [columns, 0]) },
    foldLine([columns, 0], [columns, 5]),
  );
  return {
    prompt: t`${child}在绣一个轴对称图案，左半边已经绣好。右半边还要绣几格？ | ${child} is stitching a symmetrical design. The left half is done. How many more squares does the right half need?`,
    figure,
    answer: outer + next,
    steps: [
      {
        ask: t`右边紧接着的那一列，要绣几格？ | How many squares go in the next column on the right?`,
        answer: next,
        writes: t`下一列${next}格 | Next column: ${next}`,
        traps: [trap(copiesInsteadOfMirroring, nth(heights, -2))],
        nudge: t`从对称轴往两边数，找和它配对的那列。 | Count outwards from the line to find its partner.`,
        pointer: lit(t`它和这列离对称轴同样远。 | This column is just as far from the line.`, 'next'),
      },
      {
        ask: t`再加上最外面那列，一共还要绣几格？ | With the outermost column too, how many squares are left to stitch?`,
        sum: `${next} + ${outer}`,
        nudge: t`最右边和哪一列对称？ | Which column does the far right match?`,
        pointer: lit(t`看看最左边这列。 | Look at the far left column.`, 'outer'),
      },
    ],
    solvedFigure: adding(figure, { cells: columnCells([next, outer], [columns * 2 - 2, 0]), tint: 'green' }),
    explanation: t`离对称轴一样远的两列要一样高，还缺${next} + ${outer} = ${outer + next}（格）。 | Columns equally far from the line must match, so ${next} + ${outer} = ${outer + next} squares are missing.`,
  };
});

export const lineSymmetry: MathsPoint = {
  id: 'line-symmetry',
  name: t`轴对称 | Line symmetry`,
  grade: 4,
  theme: 'positionAndMovement',
  competencies: ['spatialSense', 'geometricIntuition'],
  prerequisites: ['meeting-symmetry'],
  focuses: ['axes', 'completing'],
  keyTerms: ['对称轴', '轴对称', '对称点', 'lines of symmetry'],
  bigIdea: t`在轴对称图形中，每对对称点到对称轴的距离相等，它们的连线和对称轴垂直。 | Matching points lie straight across the line of symmetry from each other, and equally far from it.`,
  commonQuestions: [
    faq(
      t`什么是对称点？ | What are matching points?`,
      '对称点, 对应点, matching',
      t`沿对称轴对折后，正好重合在一起的两个点。 | They are points that land on each other when you fold along the line.`,
    ),
    faq(
      t`怎样画出另一半？ | How do I draw the other half?`,
      '另一半, other half',
      t`先找出每个顶点的对称点，再按顺序连起来。 | Find the match of each corner, then join them in order.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么知道两边能重合的？ | How do you know the halves match?`,
    keyIdeas: [
      keyIdea(
        t`对折后重合的点，到对称轴的距离相等。 | Points that meet when folded are the same distance from the line.`,
        '距离, 相等, 一样远, 对折, 格, distance, same, fold, equally',
        t`两边的点离对称轴各有多远？ | How far is each point from the line?`,
      ),
    ],
    weakReason: t`把左边照原样搬到右边就行。 | I just copy the left side over to the right.`,
  },
  misconceptions: [countsLinesForSquares, copiesInsteadOfMirroring],
  generators: [
    onlyFor(['axes'], countAxes),
    onlyFor(['axes'], inkBlot),
    onlyFor(['axes'], leaningShape),
    onlyFor(['completing'], skill('matching-point', matchingPoint)),
    onlyFor(['completing'], crossStitch),
    onlyFor(['completing'], findError('check-match', matchingPoint)),
  ],
};
