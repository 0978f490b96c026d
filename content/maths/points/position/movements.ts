import { dot, ghost, moved, onGrid, shape } from '@/content/maths/geometry';
import { choice, lit, nth, t, trap, whether } from '@/content/maths/kit';
import type { Bilingual, Misconception, StepSketch, Working } from '@/content/maths/kit';
import type { Point } from '@/shared/figures';
import type { PlaneFigure } from '@/shared/figures/plane';
import type { Wording } from '@/shared/language';

export const copiesInsteadOfMirroring: Misconception = {
  id: 'copies-instead-of-mirroring',
  name: t`把两边一样当成对称 | Takes equal halves for mirror halves`,
  errorType: 'concept',
  ask: t`沿着线折过去，两边的角和边都碰得上吗？ | Fold along the line. Does every corner land on a corner?`,
  habit: t`以为两边形状一样就是对称；要对折后完全重合才行。 | Two halves that look alike are taken as symmetrical. They must match exactly when folded.`,
};

export const countsGapBetweenShapes: Misconception = {
  id: 'counts-gap-between-shapes',
  name: t`把中间的空格当成平移的距离 | Counts the gap between the shapes`,
  errorType: 'method',
  ask: t`盯住图形上的一个点。它从哪里走到了哪里？ | Watch a single corner. Where does it start, and where does it end?`,
  habit: t`数的是两个图形之间的空格；要数同一个点移动了几格。 | The empty squares between the shapes are counted. What counts is how far a single point moves.`,
};

export const countsLinesForSquares: Misconception = {
  id: 'counts-lines-for-squares',
  name: t`数格子时把起点也数上 | Counts the starting line as a square`,
  errorType: 'method',
  ask: t`还没有走的时候，能开始数吗？ | Should you start counting before you have moved?`,
  habit: t`数的是格线，连起点也算上，结果少走一格；要数走过的格子。 | Grid lines are counted, the first included, so the point falls a square short. It is the squares crossed that count.`,
};

export const swapsClockwise: Misconception = {
  id: 'swaps-clockwise',
  name: t`顺时针、逆时针弄反 | Swaps clockwise and anticlockwise`,
  errorType: 'concept',
  ask: t`用手指学时针转一圈。它和图上转的方向一样吗？ | Move your finger like a clock hand. Is that the way this turns?`,
  habit: t`把两种旋转方向记反了；和钟表指针转向相同的是顺时针。 | The two ways of turning are swapped. Clockwise is the way a clock's hands go.`,
};

const CLOCKWISE = t`顺时针 | Clockwise`;

const ANTICLOCKWISE = t`逆时针 | Anticlockwise`;

export const turningWay = (isClockwise: boolean) => ({
  answer: whether(isClockwise, CLOCKWISE, ANTICLOCKWISE),
  traps: [CLOCKWISE, ANTICLOCKWISE].map((way) => trap(swapsClockwise, way)),
});

/** A move along one of the grid's directions. */
export function slideOf([across, up]: Point): Bilingual {
  const way = up === 0 ? (across > 0 ? t`右 | right` : t`左 | left`) : up > 0 ? t`上 | up` : t`下 | down`;
  return t`向${way}平移${Math.abs(across + up)}格 | ${Math.abs(across + up)} square(s) ${way}`;
}

export const twoSlides = ([across, up]: Point) =>
  t`${slideOf([across, 0])}，再${slideOf([0, up])} | ${slideOf([across, 0])}, then ${slideOf([0, up])}`;

/** A shape of two squares each way, and the dashed place it slides to, with one corner dotted on both. */
function slideFigure(outline: Point[], by: Point, label?: Wording): PlaneFigure {
  const from = moved(outline, [1 + Math.max(0, -by[0]), 1 + Math.max(0, -by[1])]);
  const to = moved(from, by);
  return onGrid(
    [Math.abs(by[0]) + 4, Math.abs(by[1]) + 4],
    shape(from, { label }),
    ghost(to),
    [from, to].map((corners) => dot(nth(corners, 0), '', { tint: 'red', name: 'corner' })),
  );
}

const followCorner = (squares: number): StepSketch => ({
  ask: t`盯住红点。它横着走了几格？ | Watch the red dot. How many squares across does it go?`,
  answer: squares,
  writes: t`横着走${squares}格 | ${squares} squares across`,
  traps: [trap(countsGapBetweenShapes, squares - 2)],
  nudge: t`两个红点是图形上的同一个位置。 | Both dots mark the same corner of the shape.`,
  pointer: lit(t`从红点到红点，沿着横线数格子。 | Count squares across, from dot to dot.`, 'corner'),
});

export function describingSlide(outline: Point[], by: Point, label?: Wording): Working {
  const [across, up] = by;
  const said = up === 0 ? slideOf : twoSlides;
  return {
    figure: slideFigure(outline, by, label),
    answer: choice(
      said(by),
      trap(countsGapBetweenShapes, said([across - 2 * Math.sign(across), up])),
      said([-across, up]),
      said([across, -up]),
    ),
    steps: [
      followCorner(Math.abs(across)),
      {
        ask: t`整个图形该怎样平移？ | How does the whole shape slide?`,
        nudge: t`图形上每个点的走法都一样。 | Every point of the shape moves the same way.`,
        pointer: lit(
          t`从实线图形出发，虚线在它的哪一边？ | Start from the solid shape. Which way is the dashed outline?`,
          'ghost',
        ),
      },
    ],
    explanation: t`红点${said(by)}，整个图形也是这样平移的。 | The red dot goes ${said(by)}, and so does the whole shape.`,
  };
}
