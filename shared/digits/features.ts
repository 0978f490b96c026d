import type { Point } from '@/shared/figures/common';
import {
  between,
  boxHolding,
  centreOf,
  distance,
  heightOf,
  neighbours,
  widthOf,
  wrap,
} from '@/shared/figures/scene/geometry';
import { clamp } from '@/shared/numbers';

/** Strokes in the order written, with y growing downward, at any size and place. */
export type Ink = Point[][];

const CELLS = 6;
const ANGLES = 4;
const GRID_SIZE = CELLS * CELLS * ANGLES;
const WAYPOINTS = 14;
/** Of the digit's size: long enough to smooth out a shaky finger. */
const STEP = 0.07;

export const FEATURE_COUNT = GRID_SIZE + WAYPOINTS * 4 + 1;

const lengthOf = (points: Point[]) => neighbours(points).reduce((total, step) => total + distance(...step), 0);

/** The same line in so many equal steps. */
function respaced(points: Point[], steps: number): Point[] {
  const gap = lengthOf(points) / steps;
  const spaced = points.slice(0, 1);
  let travelled = 0;
  for (const [from, to] of neighbours(points)) {
    const length = distance(from, to);
    while (spaced.length < steps && spaced.length * gap < travelled + length) {
      spaced.push(between(from, to, (spaced.length * gap - travelled) / length));
    }
    travelled += length;
  }
  return [...spaced, ...points.slice(-1)];
}

/** Shares a position between the whole numbers on either side. */
function shares(position: number): [index: number, share: number][] {
  const below = Math.floor(position);
  return [
    [below, below + 1 - position],
    [below + 1, position - below],
  ];
}

/** How much ink runs each way in each cell. It is the same in whatever order and direction the strokes were made. */
function orientationGrid(ink: Ink): number[] {
  const grid = new Array<number>(GRID_SIZE).fill(0);
  const cellsAt = (coordinate: number) => shares(clamp((coordinate + 0.5) * (CELLS - 1), 0, CELLS - 1.001));
  const steps = ink.flatMap((stroke) => neighbours(respaced(stroke, Math.ceil(lengthOf(stroke) / STEP))));
  for (const [from, to] of steps) {
    const [x, y] = between(from, to);
    const angles = shares((Math.atan2(to[1] - from[1], to[0] - from[0]) / Math.PI) * ANGLES);
    const length = distance(from, to);
    for (const [row, down] of cellsAt(y)) {
      for (const [column, across] of cellsAt(x)) {
        for (const [angle, turned] of angles) {
          const index = (row * CELLS + column) * ANGLES + wrap(angle, ANGLES);
          grid[index] = (grid[index] ?? 0) + length * down * across * turned;
        }
      }
    }
  }
  return grid.map((amount) => 3 * Math.sqrt(amount));
}

/** Where the finger was, and which way it was going, at equal steps along its whole journey. */
function journey(ink: Ink): number[] {
  const steps = neighbours(respaced(ink.flat(), WAYPOINTS));
  return Array.from({ length: WAYPOINTS }, (_, index) => {
    const step = steps[index];
    if (!step) return [0, 0, 0, 0];
    const [from, to] = step;
    const length = 2 * distance(from, to) || 1;
    return [...between(from, to), (to[0] - from[0]) / length, (to[1] - from[1]) / length];
  }).flat();
}

export function featuresOf(ink: Ink): Float32Array {
  const box = boxHolding(ink.flat());
  const size = Math.max(widthOf(box), heightOf(box)) || 1;
  const [middleX, middleY] = centreOf(box);
  // A narrow digit is widened part of the way, so that its loops cover several cells while a 1 stays a line.
  const width = Math.max(Math.sqrt(widthOf(box) * size), size / 2);
  const fitted = ink.map((stroke) => stroke.map(([x, y]): Point => [(x - middleX) / width, (y - middleY) / size]));
  return Float32Array.from([...orientationGrid(fitted), ...journey(fitted), (widthOf(box) - heightOf(box)) / size]);
}
