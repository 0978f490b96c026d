import type { Ink } from '@/shared/digits';
import type { Point } from '@/shared/figures/common';
import { between, boxHolding, heightOf, neighbours, widthOf } from '@/shared/figures/scene/geometry';
import { range } from '@/shared/lists';
import type { Random } from '@/shared/random';

export const within = (random: Random, low: number, high: number) => low + ((high - low) * random.int(0, 1e6)) / 1e6;

/** Cuts the corners off a line. A point given twice stays sharp. */
const eased = (points: Point[]) => [
  ...points.slice(0, 1),
  ...neighbours(points).flatMap(([from, to]) => [between(from, to, 0.25), between(from, to, 0.75)]),
  ...points.slice(-1),
];

/** A sketch is strokes parted by "|". Each is points on a 10 by 10 grid, "07" being column 0 of row 7. */
export function fromSketch(sketch: string, random: Random, looseness: number): Ink {
  const points = new Map<string, Point>();
  const loose = (coordinate = '') => Number(coordinate) + within(random, -looseness, looseness);
  for (const point of sketch.match(/\d\d/g) ?? []) points.set(point, [loose(point[0]) * 0.6, loose(point[1])]);
  return sketch
    .split('|')
    .map((stroke) =>
      eased(eased(stroke.split(' ').flatMap((point) => [points.get(point)].filter((found) => found !== undefined)))),
    );
}

/** The same writing with its top left corner at a point, and its longer side this long. */
function placed(ink: Ink, [left, top]: Point, size: number): Ink {
  const box = boxHolding(ink.flat());
  const scale = size / Math.max(widthOf(box), heightOf(box));
  return ink.map((stroke) => stroke.map(([x, y]) => [left + (x - box.left) * scale, top + (y - box.top) * scale]));
}

/** The same writing in a less steady hand: slanted, stretched and bent, with strokes that don't quite meet. */
export function unsteady(ink: Ink, random: Random): Ink {
  const either = (most: number) => within(random, -most, most);
  const [slant, tilt, stretch] = [within(random, -0.2, 0.35), either(0.14), Math.exp(either(0.3))];
  const waves = range(4).map((index) => ({
    height: either(index < 2 ? 0.05 : 0.012),
    pace: index < 2 ? 5 : 24,
    phase: either(Math.PI),
  }));
  const bend = (axis: number, at: number) =>
    waves.reduce(
      (total, { height, pace, phase }, index) =>
        total + (index % 2 === axis ? height * Math.sin(pace * at + phase) : 0),
      0,
    );
  return placed(ink, [0, 0], 1).map((stroke) => {
    const [right, down] = [either(0.04), either(0.04)];
    return stroke.map(([x, y]) => [x * stretch + y * slant + bend(0, y) + right, y + x * tilt + bend(1, x + y) + down]);
  });
}

/** Digits of about one size, side by side, each this share of their height after the last. */
export function inLine(digits: Ink[], random: Random, gaps: [number, number]): Ink[] {
  let left = 0;
  return digits.map((digit) => {
    const written = placed(digit, [left, within(random, 0, 0.15)], within(random, 0.85, 1.1));
    left = boxHolding(written.flat()).right + within(random, ...gaps);
    return written;
  });
}
