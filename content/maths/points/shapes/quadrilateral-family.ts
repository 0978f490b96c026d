import { adding, lettered, moved, oblong, onGrid, plane, pointOption, pts, shape } from '@/content/maths/geometry';
import { CHILDREN, lit, newType, nth, oneOf, sentences, skill, story, t, trap } from '@/content/maths/kit';
import type { Misconception, Working } from '@/content/maths/kit';

export const miscountsParallelPairs: Misconception = {
  id: 'miscounts-parallel-pairs',
  name: t`没有看全两组对边 | Checks only one pair of sides`,
  errorType: 'concept',
  ask: t`上下这组对边看过了，左右那组呢？ | You have checked one pair of opposite sides. What about the other?`,
  habit: t`只看一组对边就下结论；要看有几组对边平行。 | A shape is named from a single pair of sides. What matters is how many pairs are parallel.`,
};

const KINDS = [t`都不是 | Neither`, t`梯形 | Trapezium`, t`平行四边形 | Parallelogram`];
const REASONS = [
  t`它没有互相平行的对边，所以两种都不是。 | No sides are parallel, so it is neither.`,
  t`它只有一组对边平行，是梯形。 | Just one pair of sides is parallel, so it is a trapezium.`,
  t`它的两组对边分别平行，是平行四边形。长方形和正方形也是这样。 | Both pairs of sides are parallel, so it is a parallelogram. So is every rectangle and square.`,
];

/** By the number of parallel pairs. */
const OUTLINES = [
  [pts`0,0 6,0 5,4 1,2`, pts`0,1 4,0 6,4 1,3`],
  [pts`0,0 6,0 4,3 1,3`, pts`0,0 6,0 3,4 0,4`, pts`2,0 4,0 6,3 0,3`, pts`0,0 5,1 5,3 0,4`],
  [pts`0,0 4,0 6,3 2,3`, pts`1,0 6,0 5,4 0,4`, pts`0,0 5,2 5,4 0,2`, oblong(5, 3)],
];

const sorting = (pairs: number): Working => ({
  answer: oneOf([...KINDS].reverse(), nth(KINDS, pairs)),
  traps: KINDS.map((kind) => trap(miscountsParallelPairs, kind)),
  steps: [
    {
      ask: t`这个四边形有几组对边互相平行？ | How many pairs of its opposite sides are parallel?`,
      answer: pairs,
      writes: t`${pairs}组对边平行 | ${pairs} parallel pair(s)`,
      nudge: t`把每组对边延长，会相交吗？ | Would each pair meet if you made them longer?`,
      pointer: lit(t`先看这组，再看剩下的那组。 | Check this pair, then the other.`, 'shape.side:0', 'shape.side:2'),
    },
    {
      ask: t`它属于哪一类？ | Which kind is it?`,
      nudge: t`这些名字是按什么来分的？ | What tells these kinds apart?`,
      pointer: t`想想每种图形要有几组对边平行。 | Think how many parallel pairs each kind needs.`,
    },
  ],
  explanation: nth(REASONS, pairs),
});

export const sortQuadrilateral = skill('sort-quadrilateral', ({ random, level }) => {
  const pairs = random.pick([0, 1, 1, 2, 2]);
  const outline = random.pick(nth(OUTLINES, pairs).slice(0, level(2, 3, 4)));
  return {
    ...sorting(pairs),
    prompt: t`方格纸上的图形是平行四边形，还是梯形？ | Is this shape a parallelogram or a trapezium?`,
    figure: onGrid([8, 6], shape(moved(outline, [1, 1]))),
  };
});

export const crossedTapes = story('crossed-tapes', ({ random }) => {
  const [child, left] = [random.pick(CHILDREN), random.pick([0.3, 0.5])];
  const right = random.pick([left, left, -0.3, -0.2]);
  const band = (from: number, to: number) =>
    pts`${left * from},${from} ${3 + right * from},${from} ${3 + right * to},${to} ${left * to},${to}`;
  return {
    ...sorting(left === right ? 2 : 1),
    prompt: t`${child}把一张透明彩纸叠在长方形纸条上。重叠的蓝色部分是什么图形？ | ${child} lays a piece of clear film across a rectangular strip. What shape is the blue overlap?`,
    figure: plane(
      shape(oblong(9, 2, [-2.5, 0]), { tint: 'green', name: 'strip' }),
      shape(band(-1, 3), { tint: 'purple', name: 'film' }),
      shape(band(0, 2)),
    ),
  };
});

export const fourthCorner = newType('handsOn', 'fourth-corner', ({ random, focus }) => {
  const [base, lean, letters] = [random.int(4, 5), random.int(1, 2), random.shuffle(['P', 'Q', 'R'])];
  const pairs = focus === 'trapezium' || (focus === 'family' && random.chance()) ? 1 : 2;
  const corners = pts`${1 + lean},4 1,1 ${1 + base},1`;
  const spots = pts`${base + lean + 3},3 ${base + lean - 1},4 ${base + lean + 1},4`;
  const figure = onGrid(
    [11, 5],
    { line: corners, tint: 'blue', name: 'drawn' },
    spots.map((spot, index) => lettered(spot, nth(letters, index))),
  );
  const [options, name] = [['P', 'Q', 'R'].map(pointOption), nth(KINDS, pairs)];
  return {
    prompt: t`已经画好了两条边。第四个顶点选在哪里，能连成${name}？ | Two sides are drawn. Which point, as the fourth corner, makes a ${name.en.toLowerCase()}${pairs === 1 ? ' with just one pair of parallel sides' : ''}?`,
    figure,
    answer: oneOf(options, pointOption(nth(letters, pairs))),
    traps: [trap(miscountsParallelPairs, pointOption(nth(letters, 3 - pairs)))],
    steps: [
      {
        ask: t`先排除一个。选哪个点，上下两条边不平行？ | Rule one out. Which point would leave the top not parallel to the bottom?`,
        answer: oneOf(options, pointOption(nth(letters, 0))),
        writes: t`排除点${nth(letters, 0)} | Rule out ${nth(letters, 0)}`,
        nudge: t`下面的边是沿着横格线画的。 | The bottom side runs along a grid line.`,
        pointer: t`从左上角的顶点横着往右看。 | Look straight across from the top left corner.`,
      },
      {
        ask: t`剩下的两个点，哪个能连成${name}？ | Which of the other two makes a ${name.en.toLowerCase()}?`,
        nudge: t`左右两条边，要不要平行？ | Should the left and right sides be parallel?`,
        pointer: lit(
          t`左边那条向上3格，向右${lean}格。右边那条呢？ | The left side goes up 3 and across ${lean}. What about the right side?`,
          'drawn',
        ),
      },
    ],
    solvedFigure: adding(figure, shape([...corners, nth(spots, pairs)])),
    explanation: sentences(
      t`连上点${nth(letters, pairs)}。 | Join up point ${nth(letters, pairs)}.`,
      nth(REASONS, pairs),
    ),
  };
});
