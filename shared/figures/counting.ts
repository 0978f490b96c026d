import type { Wording } from '@/shared/language';
import type { Thing, Tint } from './common';

export interface ThingGroup {
  thing: Thing;
  /** Up to 30; up to 100 for a group that stands alone. */
  count: number;
  tint?: Tint;
  /** The last so many are crossed out. */
  crossed?: number;
  /** Rings them in sets of this size; the rest stay outside. */
  ringEvery?: number;
  /** Draws a closed box with "?" in their place. */
  covered?: boolean;
  label?: Wording;
}

/** Parts: group:N, crossed, brace. */
export interface ThingsFigure {
  kind: 'things';
  groups: ThingGroup[];
  /** One group under another, matched one to one (up to 15 each), instead of side by side. */
  stacked?: boolean;
  /** A brace round all the groups, with this label. */
  brace?: Wording;
}

/** "?" is an empty box and "…" means that the line goes on. */
export type QueueItem = Thing | '?' | '…' | { thing: Thing; tint?: Tint; label?: Wording; small?: boolean };

/** Different things in a line: a queue, a pattern, a shelf, things to sort. Parts: item:N. */
export interface QueueFigure {
  kind: 'queue';
  items: QueueItem[];
  /** Words at the left and right ends, such as 前 and 后. */
  ends?: [Wording, Wording];
  perRow?: number;
  /** "shelf" stands each row on a plank; "shop" also writes the labels on price tags. */
  look?: 'shelf' | 'shop';
}

/** Parts: frame:N, empty, moved, crossed. */
export interface TenFramesFigure {
  kind: 'tenFrames';
  /** One frame each, in its own colour. */
  counts: number[];
  /** So many have moved from the second frame into the first. */
  moved?: number;
  /** So many are crossed out, from the first frame on. */
  crossed?: number;
}

/** 分与合. A "?" is an empty box. Parts: whole, part:N. */
export interface BondFigure {
  kind: 'bond';
  whole: Wording | number;
  parts: (Wording | number)[];
}

/** Up to 12 rows of 20. Parts: row:N, column:N, and with a split, left and right. */
export interface ArrayFigure {
  kind: 'array';
  rows: number;
  columns: number;
  thing?: Thing;
  /** The columns after this many stand apart, in another colour. */
  split?: number;
}

/** Up to 10 plates of 12. Parts: group:N, leftOver. */
export interface GroupsFigure {
  kind: 'groups';
  groups: number;
  each: number;
  thing?: Thing;
  /** Drawn beside the plates. With `each` 0, the pile still to be shared. */
  leftOver?: number;
}
