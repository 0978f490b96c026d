import type { Wording } from '@/shared/language';
import { range } from '@/shared/lists';
import type { Point, Tint } from './common';

export type Side = 'front' | 'back' | 'left' | 'right' | 'top';
export const BOX_FACES = ['front', 'back', 'left', 'right', 'top', 'bottom'] as const;
export type BoxFace = (typeof BOX_FACES)[number];

/**
 * Parts of a cuboid or cube: length, width, height, face:front, face:top, face:right.
 * Of a cylinder or cone: radius, height, base, side. Of a sphere: radius.
 */
export interface SolidFigure {
  kind: 'solid';
  solid: 'cuboid' | 'cube' | 'cylinder' | 'cone' | 'sphere';
  /** Proportions: [length, width, height] of a cuboid, or [radius, height]. */
  size?: number[];
  labels?: Partial<Record<'length' | 'width' | 'height' | 'radius' | 'diameter', Wording>>;
  /** Written on the faces of a cuboid or cube. */
  faces?: Partial<Record<'front' | 'top' | 'right', Wording>>;
  /** Rules a cuboid or cube into unit cubes, by its size. */
  ruled?: boolean;
  /** Water in a cuboid or cylinder, as a share of its height. */
  water?: number;
  /** A cuboid or cylinder with no lid, whose inside is shaded. */
  open?: boolean;
  eye?: Side;
  tint?: Tint;
}

/** How many cubes stand on each square, as seen from above: the back row first, left to right. */
export type Heights = number[][];

/** Parts: cube:ROW,COLUMN,LAYER, stack:ROW,COLUMN, row:N, column:N, layer:N (0 is lowest), face:front|top|right|left. */
export interface CubesFigure {
  kind: 'cubes';
  /** Up to 5 each way. */
  heights: Heights;
  /** Walls stand behind and to the left. */
  walls?: boolean;
  /** A watching face and an arrow on that side. For "left" the stack is drawn from the left, so that those faces show. */
  eye?: Side;
  tint?: Tint;
}

/** A flat view, or a cube's net. Parts: row:N, column:N, cell:ROW,COLUMN (those drawn). */
export interface SquaresFigure {
  kind: 'squares';
  /** Top row first. "." is a gap, "#" a plain square, and any other character is written on its square. */
  rows: string[];
  /** Words to write in place of a character. */
  marks?: Record<string, Wording>;
}

/** A cuboid unfolded as a cross. Parts: face:front and so on. */
export interface BoxNetFigure {
  kind: 'boxNet';
  size: [length: number, width: number, height: number];
  faces?: Partial<Record<BoxFace, Wording>>;
  labels?: Partial<Record<'length' | 'width' | 'height', Wording>>;
}

export const cubesOf = (heights: Heights) =>
  heights.flatMap((stacks, row) =>
    stacks.flatMap((height, column) => range(height).map((layer) => ({ row, column, layer }))),
  );

export const cubeParts = ({ row, column, layer }: { row: number; column: number; layer: number }) => [
  `cube:${row},${column},${layer}`,
  `stack:${row},${column}`,
  `row:${row}`,
  `column:${column}`,
  `layer:${layer}`,
];

export const squaresOf = (rows: string[]) =>
  rows.flatMap((line, row) => [...line].flatMap((mark, column) => (mark === '.' ? [] : [{ row, column, mark }])));

function skyline(heights: Heights, side: Exclude<Side, 'top'>): number[] {
  const fromLeft = heights.map((stacks) => Math.max(...stacks));
  const fromFront = (heights[0] ?? []).map((_, column) => Math.max(...heights.map((stacks) => stacks[column] ?? 0)));
  const tallest = side === 'front' || side === 'back' ? fromFront : fromLeft;
  return side === 'back' || side === 'right' ? tallest.reverse() : tallest;
}

/** What someone on that side sees. */
export function viewOf(heights: Heights, side: Side): SquaresFigure {
  const squaresAbove = (stacks: number[], level: number) =>
    stacks.map((height) => (height > level ? '#' : '.')).join('');
  if (side === 'top') return { kind: 'squares', rows: heights.map((stacks) => squaresAbove(stacks, 0)) };
  const tallest = skyline(heights, side);
  const levels = range(Math.max(...tallest)).reverse();
  return { kind: 'squares', rows: levels.map((level) => squaresAbove(tallest, level)) };
}

/** How far across and up the page one unit of depth goes. */
export const DEPTH: Point = [0.42, 0.36];

/** A level circle is drawn this many times as tall as it is wide. */
export const SQUASH = 0.3;

/** How many degrees past its widest points a cone's rim stays in view. A low cone shows more of it. */
export const rimPastWidest = (radius: number, height: number) =>
  (Math.asin(Math.min(1, (radius * SQUASH) / height)) * 180) / Math.PI;

/** Whether some of the top of every stack can be seen, so that the picture fixes how many cubes there are. */
export function showsEveryStack(heights: Heights, eye?: Side): boolean {
  const seen = eye === 'left' ? heights.map((stacks) => [...stacks].reverse()) : heights;
  // Follows the line of sight from a spot on a top, towards the viewer.
  const isInView = (row: number, column: number, height: number) =>
    range(seen.length * 10).every((step) => {
      const forward = step / 10;
      const blocker = seen[Math.floor(row + forward)]?.[Math.floor(column + forward * DEPTH[0])] ?? 0;
      return blocker <= height + forward * DEPTH[1];
    });
  const spots = [0.25, 0.75];
  const showsTop = (row: number, column: number, height: number) =>
    spots.some((down) => spots.some((across) => isInView(row + down, column + across, height)));
  return seen.every((stacks, row) => stacks.every((height, column) => height === 0 || showsTop(row, column, height)));
}
