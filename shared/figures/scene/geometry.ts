import type { Point } from '@/shared/figures/common';

// On the page y grows downward, and angles are degrees anticlockwise from east.

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Size {
  width: number;
  height: number;
}

export const ORIGIN: Point = [0, 0];
export const UP: Point = [0, -1];
export const DOWN: Point = [0, 1];
export const LEFT: Point = [-1, 0];
export const RIGHT: Point = [1, 0];

export const along = ([x, y]: Point, [dx, dy]: Point, times = 1): Point => [x + dx * times, y + dy * times];

export const between = (from: Point, to: Point, share = 0.5) => along(from, along(to, from, -1), share);

export const distance = (from: Point, to: Point) => Math.hypot(to[0] - from[0], to[1] - from[1]);

export const radians = (degrees: number) => (degrees * Math.PI) / 180;

export const heading = (degrees: number): Point => [Math.cos(radians(degrees)), -Math.sin(radians(degrees))];

export const polar = (radius: number, degrees: number, centre = ORIGIN) => along(centre, heading(degrees), radius);

export const angleTo = (from: Point, to: Point) => (Math.atan2(from[1] - to[1], to[0] - from[0]) * 180) / Math.PI;

/** The remainder that is never negative. */
export const wrap = (value: number, period: number) => ((value % period) + period) % period;

/** The angle of a share of a full turn, clockwise from the top. */
export const clockwise = (share: number) => 90 - 360 * share;

export const boxAt = (left: number, top: number, width: number, height: number): Box => ({
  left,
  top,
  right: left + width,
  bottom: top + height,
});

export const boxRound = ([x, y]: Point, width: number, height = width) =>
  boxAt(x - width / 2, y - height / 2, width, height);

export const NOWHERE: Box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };

export const union = (a: Box, b: Box): Box => ({
  left: Math.min(a.left, b.left),
  top: Math.min(a.top, b.top),
  right: Math.max(a.right, b.right),
  bottom: Math.max(a.bottom, b.bottom),
});

export const boxHolding = (points: Point[]) => points.reduce((box, point) => union(box, boxRound(point, 0)), NOWHERE);

export const padded = ({ left, top, right, bottom }: Box, across: number, down = across): Box => ({
  left: left - across,
  top: top - down,
  right: right + across,
  bottom: bottom + down,
});

export const widthOf = ({ left, right }: Box) => Math.max(0, right - left);

export const heightOf = ({ top, bottom }: Box) => Math.max(0, bottom - top);

export const centreOf = ({ left, top, right, bottom }: Box): Point => [(left + right) / 2, (top + bottom) / 2];

export const overlap = (a: Box, b: Box) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** Each item with the one after it. */
export const neighbours = <Item>(items: readonly Item[]) =>
  items.flatMap((item, index): [Item, Item][] => {
    const next = items[index + 1];
    return next === undefined ? [] : [[item, next]];
  });

/** Lays items end to end from zero. */
export function endToEnd<Item>(items: readonly Item[], lengthOf: (item: Item) => number, gap = 0) {
  let next = 0;
  return items.map((item) => {
    const [start, end] = [next, next + lengthOf(item)];
    next = end + gap;
    return { item, start, end };
  });
}
