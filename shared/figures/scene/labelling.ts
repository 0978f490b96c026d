import type { Point } from '@/shared/figures/common';
import { sum } from '@/shared/numbers';
import { boxOf, type Drawing } from './drawing';
import { boxHolding, overlap, padded, type Box } from './geometry';

export type Segment = [Point, Point];

function crosses([from, to]: Segment, box: Box): boolean {
  if (!overlap(boxHolding([from, to]), box)) return false;
  const side = (x: number, y: number) =>
    Math.sign((to[0] - from[0]) * (y - from[1]) - (to[1] - from[1]) * (x - from[0]));
  const { left, top, right, bottom } = box;
  return Math.abs(side(left, top) + side(right, top) + side(left, bottom) + side(right, bottom)) < 4;
}

/** Each label comes in several positions, best first. Picks the one that keeps clearest of lines and earlier labels. */
export function keptClear(labels: Drawing[][], segments: Segment[], obstacles: Box[] = []): Drawing[] {
  const taken = [...obstacles];
  const clashes = (box: Box) =>
    sum(taken.map((other) => (overlap(padded(box, 2, 1), other) ? 10 : 0))) +
    Math.min(3, segments.filter((segment) => crosses(segment, box)).length);

  return labels.map((positions) => {
    let best: { position: Drawing; cost: number } = { position: null, cost: Infinity };
    for (const position of positions) {
      const cost = clashes(boxOf(position));
      if (cost < best.cost) best = { position, cost };
      if (cost === 0) break;
    }
    taken.push(boxOf(best.position));
    return best.position;
  });
}
