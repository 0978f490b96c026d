import type { Point, Tint } from '@/shared/figures/common';
import {
  across,
  along,
  angleTo,
  arcPoints,
  arrow,
  at,
  between,
  circle,
  dot,
  heading,
  line,
  lines,
  ORIGIN,
  polar,
  polygon,
  RIGHT,
  solid,
  upright,
  WHITE,
  type Drawing,
  type Segment,
} from '@/shared/figures/scene';
import { DEPTH, type Side } from '@/shared/figures/solids';
import { range } from '@/shared/lists';

// Solids are drawn as textbooks draw them: the front face true to shape, and depth running up and to the side.

type Extent = [length: number, depth: number, height: number];

/** The three faces that show, for a box whose near bottom-left corner is the origin. A `lean` of -1 shows its left. */
export function boxFaces([length, depth, height]: Extent, lean = 1) {
  const back = (point: Point) => along(point, [DEPTH[0] * lean, -DEPTH[1]], depth);
  const swept = ([from, to]: Segment) => [from, to, back(to), back(from)];
  return {
    back,
    front: [...across(0, 0, length), ...across(-height, length, 0)],
    top: swept(across(-height, 0, length)),
    side: swept(upright(lean > 0 ? length : 0, 0, -height)),
  };
}

export const FACE_TONES = { front: 'main', top: 'light', side: 'dark' } as const;
export const FACES = ['front', 'top', 'side'] as const;

/** The lines that cut a box into unit cubes. */
export function unitLines([length, depth, height]: Extent, unit: number): Point[][] {
  const [right, top] = [length * unit, -height * unit];
  const behind = (point: Point, steps: number) => boxFaces([0, steps * unit, 0]).back(point);
  const inner = (count: number) => range(count).slice(1);
  return [
    ...inner(length).map((step) => [...upright(step * unit, 0, top), behind([step * unit, top], depth)]),
    ...inner(height).map((step) => [...across(-step * unit, 0, right), behind([right, -step * unit], depth)]),
    ...inner(depth).map((step) =>
      [...across(top, 0, right), along(ORIGIN, RIGHT, right)].map((point) => behind(point, step)),
    ),
  ];
}

export function ruledBox(counts: Extent, unit: number, tint: Tint): Drawing {
  const faces = boxFaces([counts[0] * unit, counts[1] * unit, counts[2] * unit]);
  return [
    FACES.map((face) => polygon(faces[face], { fill: [tint, FACE_TONES[face]], stroke: [tint, 'deep'], width: 1.2 })),
    lines(unitLines(counts, unit), { stroke: [tint, 'deep'], width: 0.6, opacity: 0.5 }),
  ];
}

/** A round little face that is mostly eyes. */
function faceLooking([dx, dy]: Point): Drawing {
  const eye = (side: number) => {
    const centre: Point = [side * 7.2 + dx * 2, dy * 1.5 - 2.5];
    const pupil = along(centre, [dx, dy], 2.4);
    return [
      circle(centre, 7, { fill: WHITE, stroke: ['orange', 'deep'], width: 1.2 }),
      dot(pupil, ['black', 'deep'], 3.9),
      dot(along(pupil, [1.3, -1.4]), WHITE, 1.3),
    ];
  };
  return [
    circle(ORIGIN, 17, { ...solid('orange', 1.5), stroke: ['orange', 'deep'] }),
    [-1, 1].map(eye),
    line(arcPoints([dx * 2, 6.5], 4.5, 210, 330), { stroke: ['orange', 'deep'], width: 1.8 }),
  ];
}

/** A watcher and its line of sight, on one side of a box. */
export function viewer(side: Side, [length, depth, height]: Extent, lean = 1): Drawing {
  const { back } = boxFaces([length, depth, height], lean);
  const halfBack = (point: Point) => between(point, back(point));
  const depthward = angleTo(ORIGIN, [DEPTH[0] * lean, -DEPTH[1]]);
  const sights: Record<Side, [seen: Point, degrees: number]> = {
    front: [[length * 0.45, 0], depthward + 180],
    back: [back([length * 0.75, -height]), depthward],
    left: [[Math.min(0, back(ORIGIN)[0]), halfBack([0, -height / 2])[1]], 180],
    right: [[back([length, 0])[0], halfBack([0, -height / 2])[1]], 0],
    top: [[halfBack([length / 2, 0])[0], back([0, -height])[1]], 90],
  };
  const [seen, degrees] = sights[side];
  const [head, tail] = side === 'top' ? [6, 19] : [9, 27];
  return [
    arrow([polar(tail, degrees, seen), polar(head, degrees, seen)], ['red', 'main'], 3),
    at(polar(tail + 20, degrees, seen), faceLooking(heading(degrees + 180))),
  ];
}
