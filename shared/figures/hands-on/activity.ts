import type { Figure } from '@/shared/figures';
import type { Point } from '@/shared/figures/common';
import { between, centreOf, distance, neighbours, ORIGIN, type Target } from '@/shared/figures/scene';
import { range } from '@/shared/lists';

/** One touch so far: every point since the finger came down, and what it could choose at that moment. */
interface Touch {
  first: Point;
  last: Point;
  path: Point[];
  targets: Target[];
}

/** What a child can do with a figure as it stands. Each move gives the figure to show next. */
export interface Activity {
  cue: 'pin' | 'shade' | 'fill' | 'clock' | 'exchange' | 'build';
  /** What the figure now says, as it would be typed. */
  answer: string;
  touched(touch: Touch): Figure;
  /** The smallest move either way, where a finger may not be exact enough. */
  stepped?(by: 1 | -1): Figure;
}

const LONGEST_STEP = 6;

/** Fills in between the points of a quick stroke, so that it skips nothing that it passed over. */
export function touchAlong(points: Point[], targets: Target[]): Touch {
  const [first = ORIGIN] = points;
  const onward = neighbours(points).flatMap(([from, to]) => {
    const steps = Math.ceil(distance(from, to) / LONGEST_STEP);
    return range(steps).map((step) => between(from, to, (step + 1) / steps));
  });
  return { first, last: points[points.length - 1] ?? first, path: [first, ...onward], targets };
}

export function nearest(targets: Target[], point: Point): number {
  const gaps = targets.map(({ box }) => distance(centreOf(box), point));
  return targets[gaps.indexOf(Math.min(...gaps))]?.index ?? 0;
}
