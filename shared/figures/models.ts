import type { Wording } from '@/shared/language';
import { range } from '@/shared/lists';
import { tidy } from '@/shared/numbers';
import type { Thing, Tint } from './common';

/** Parts: point:N, jump:N, tick:N (counted from the left). */
export interface NumberLineFigure {
  kind: 'numberLine';
  from: number;
  to: number;
  /** Between ticks; 1 by default. At most 50 ticks. */
  step?: number;
  /** Ticks every 1/denominator, written as fractions. Replaces `step`. */
  denominator?: number;
  /** The values that are written under their ticks. By default, as many as fit. */
  labels?: number[];
  /** A dot, with its label or a thing above it. */
  points?: { at: number; label?: Wording; thing?: Thing }[];
  jumps?: { from: number; to: number; label?: Wording }[];
  /** Words under the line in place of numbers, as on a timeline. */
  captions?: { at: number; label: Wording }[];
  /** Hands on: where the child's pin stands; at the start of the line by default. */
  pin?: number;
}

export interface BarSegment {
  /** In any unit: all the bars share one scale. */
  size: number;
  label?: Wording;
  /** Cuts it into so many equal pieces; the label then spans them all. */
  pieces?: number;
  tint?: Tint;
  /** An empty outline: what is missing or fewer. */
  dashed?: boolean;
}

/** 线段图. Parts: bar:N, segment:BAR,N, total:BAR, total. */
export interface BarModelFigure {
  kind: 'barModel';
  /** `label` stands on the left, and `total` under a brace below. */
  bars: { label?: Wording; segments: BarSegment[]; total?: Wording }[];
  /** A brace on the right of all the bars. */
  total?: Wording;
}

/** Parts: row:N, column:N, cell:ROW,COLUMN. */
export interface AreaModelFigure {
  kind: 'areaModel';
  /** The lengths along the top; those down the left are `rows`. */
  columns: (number | string)[];
  rows: (number | string)[];
  cells?: Wording[][];
}

export interface FractionShape {
  /** A polygon is regular and cut from its centre, into 3 to 12 parts. */
  shape: 'circle' | 'bar' | 'grid' | 'polygon' | 'set';
  parts: number;
  /** The first so many parts, or the listed ones. */
  shaded: number | number[];
  /** The next so many parts, in a second colour. */
  added?: number;
  /** The last so many shaded parts are crossed out. */
  crossed?: number;
  /** Cuts a circle or bar into plainly unequal parts. */
  unequal?: boolean;
  /** Of a grid; it must divide `parts`. */
  rows?: number;
  /** Of a grid: stripes over its top-left [rows, columns], for a fraction of a fraction. */
  striped?: [number, number];
  /** Of a set: what each part holds, and how many. */
  thing?: Thing;
  each?: number;
  label?: Wording;
}

/** Bars lie one under another, other shapes side by side. Parts: shape:N, shaded, unshaded, added, striped. */
export interface FractionFigure {
  kind: 'fraction';
  shapes: FractionShape[];
  /** Hands on: the shaded "3/8" by default, or the count "3". */
  reports?: 'fraction' | 'count';
}

/** Shaded column by column. Parts: shaded, unshaded, added, row:N, column:N. */
export interface HundredGridFigure {
  kind: 'hundredGrid';
  shaded: number;
  added?: number;
  /** Hands on: the count "35" by default, or "0.35", "35%" or "35/100". */
  reports?: 'count' | 'decimal' | 'percent' | 'fraction';
}

export const tickStep = ({ denominator, step = 1 }: NumberLineFigure) => (denominator ? 1 / denominator : step);

export const tickValues = (line: NumberLineFigure) =>
  range(Math.floor(tidy((line.to - line.from) / tickStep(line))) + 1).map((tick) => line.from + tick * tickStep(line));

export const tickText = ({ denominator }: NumberLineFigure, value: number) =>
  denominator && !Number.isInteger(tidy(value))
    ? `${Math.round(value * denominator)}/${denominator}`
    : String(tidy(value));

/** A grid with no `rows` is as near to a square as its parts allow. */
export function gridOf({ parts, rows: given }: Pick<FractionShape, 'parts' | 'rows'>) {
  const rows = given ?? Math.max(...range(Math.floor(Math.sqrt(parts)) + 1).filter((count) => parts % count === 0));
  return { rows, columns: parts / rows };
}

export type Shading = 'shaded' | 'added' | 'unshaded';

export function shadings({ parts, shaded, added = 0 }: Pick<FractionShape, 'parts' | 'shaded' | 'added'>): Shading[] {
  let toAdd = added;
  return Array.from({ length: parts }, (_, part) => {
    if (typeof shaded === 'number' ? part < shaded : shaded.includes(part)) return 'shaded';
    return toAdd-- > 0 ? 'added' : 'unshaded';
  });
}
