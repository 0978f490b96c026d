import type { Point } from '@/shared/figures/common';
import { along, boxHolding, centreOf, ORIGIN, radians } from '@/shared/figures/scene/geometry';
import { range } from '@/shared/lists';
import { tidy } from '@/shared/numbers';

// In a plane figure y grows upward, and angles are degrees anticlockwise from east.

/** Points as "x,y" with spaces between: pts`0,0 ${base},0 2,${height}`. */
export const pts = (parts: TemplateStringsArray, ...values: (number | string)[]): Point[] =>
  String.raw(parts, ...values)
    .split(' ')
    .map((pair) => {
      const [x = NaN, y = NaN] = pair.split(',').map(Number);
      return [x, y];
    });

export const toward = (degrees: number, length: number, [x, y]: Point = ORIGIN): Point => [
  tidy(x + length * Math.cos(radians(degrees))),
  tidy(y + length * Math.sin(radians(degrees))),
];

export const moved = (points: Point[], by: Point) => points.map((point) => along(point, by));

/** A negative factor mirrors the shape. */
export const scaled = (points: Point[], across: number, up = across) =>
  points.map(([x, y]): Point => [x * across, y * up]);

export function turnedPoint(point: Point, degrees: number, centre = ORIGIN): Point {
  const [x, y] = along(point, centre, -1);
  return toward(degrees + 90, y, toward(degrees, x, centre));
}

export const turned = (points: Point[], degrees: number, centre = ORIGIN) =>
  points.map((point) => turnedPoint(point, degrees, centre));

export const centredOn = (points: Point[], centre: Point) =>
  moved(points, along(centre, centreOf(boxHolding(points)), -1));

/** Its sides run bottom, right, top, left. */
export const oblong = (width: number, height: number, from = ORIGIN) =>
  moved(pts`0,0 ${width},0 ${width},${height} 0,${height}`, from);

/** About the origin, standing on its first side. */
export const regular = (sides: number, radius = 1) =>
  range(sides).map((index) => toward(-90 + (360 * (index - 0.5)) / sides, radius));

/** The triangle with these angles at the left and right ends of its base. */
export function triangleWith(left: number, right: number, base = 6): Point[] {
  const side = (base * Math.sin(radians(right))) / Math.sin(radians(left + right));
  return [ORIGIN, [base, 0], toward(left, side)];
}

/** The unit squares of columns with these heights, each by its bottom-left corner. */
export const columnCells = (heights: readonly number[], from = ORIGIN) =>
  heights.flatMap((height, x) => range(height).map((y) => along(from, [x, y])));

/** The parallelogram with this angle between its base and its side. */
export function leaning(base: number, side: number, degrees: number): Point[] {
  const top = toward(degrees, side);
  return [ORIGIN, [base, 0], along(top, [base, 0]), top];
}

/** The mean of the corners. */
export const middleOf = (points: Point[]) =>
  points.reduce((mean, point) => along(mean, point, 1 / points.length), ORIGIN);

/** Isosceles, unless the top starts at another `inset` from the left. */
export const trapezium = (bottom: number, top: number, height: number, inset = (bottom - top) / 2) =>
  pts`0,0 ${bottom},0 ${inset + top},${height} ${inset},${height}`;
