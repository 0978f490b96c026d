import type { Wording } from '@/shared/language';
import { range } from '@/shared/lists';
import { tidy } from '@/shared/numbers';
import type { Thing, Tint } from './common';

/** "?" is an empty box. A tally is drawn as 正 in Chinese and as gates of five in English. */
export type TableCell = Wording | number | { tally: number } | { thing: Thing; tint?: Tint };

/** Parts: row:N, column:N, cell:ROW,COLUMN, counting the headings too. */
export interface TableFigure {
  kind: 'table';
  /** Up to 7 rows of about 6 short cells. */
  rows: TableCell[][];
  /** Which cells are headings; the top row by default. "none" gives square cells, as in a sudoku or number chart. */
  headings?: 'top' | 'left' | 'both' | 'none';
}

/** Parts: row:N, key. */
export interface PictogramFigure {
  kind: 'pictogram';
  /** `count` is the number of pictures, up to 12. */
  rows: { label: Wording; count: number; thing?: Thing }[];
  /** What one picture stands for: "2 人". */
  key?: Wording;
}

/** Parts: category:N, series:N, scale. */
export interface ChartFigure {
  kind: 'barChart' | 'lineChart';
  /** Up to 7 short names, or 12 numbers. */
  categories: Wording[];
  /** One or two. A null value is left undrawn. */
  series: { name?: Wording; values: (number | null)[] }[];
  /** Between grid lines, of which there should be 10 at most. */
  step: number;
  /** The first grid line, above a break in the axis. */
  from?: number;
  /** Puts a line chart's first category on the upright axis, as for a proportion. */
  fromOrigin?: boolean;
  unit?: Wording;
  /** Written at the end of the horizontal axis. */
  across?: Wording;
  showValues?: boolean;
  /** A dashed line across, such as the mean. Its part is "level". */
  level?: { value: number; label?: Wording };
}

/** Parts: slice:N. */
export interface PieFigure {
  kind: 'pie' | 'spinner';
  slices: { size: number; label?: Wording; tint?: Tint }[];
}

/** Up to 20 balls. Parts: each tint. */
export interface BagFigure {
  kind: 'bag';
  balls: { tint: Tint; count: number }[];
}

/** The values of a chart's grid lines, lowest first. */
export function chartLevels({ series, step, from = 0, level }: ChartFigure): number[] {
  const highest = Math.max(
    from + step,
    level?.value ?? 0,
    ...series.flatMap(({ values }) => values.map((value) => value ?? 0)),
  );
  return range(Math.ceil(tidy((highest - from) / step)) + 1).map((index) => tidy(from + index * step));
}
