import type { Grade, Term } from '@/shared/enums';
import { say, type Bilingual } from '@/shared/language';

export interface Teaching {
  pointId: string;
  /** Left out when the whole point is taught. */
  focuses?: string[];
}

interface Titled {
  /** Ends the lesson's id, so it never changes, whatever happens to the title or the order. */
  key: string;
  title: Bilingual;
  page?: number;
}

export type LessonRow = Titled &
  ({ kind: 'lesson'; teaches: Teaching[] } | { kind: 'unitReview' } | { kind: 'review'; pointIds: string[] });

export type Row = LessonRow | { kind: 'anchor'; page: number };

interface Pages {
  pageStart: number | null;
  pageEnd: number | null;
}

export interface UnitTable extends Pages {
  number: number | null;
  title: Bilingual;
  rows: Row[];
}

export interface Book {
  publisher: 'pep' | 'bnu' | 'jiangsu';
  grade: Grade;
  term: Term;
  revision: number | null;
  units: UnitTable[];
}

function readTeaching(text: string): Teaching {
  const [pointId = text, focuses] = text.split(':');
  return { pointId, focuses: focuses?.split(',') };
}

/** `teaches` lists points, the main one first, with any focuses: "mental-addition:ones,tens adding-tens". */
export function lesson(key: string, zh: string, en: string, teaches: string, page?: number): Row {
  return { kind: 'lesson', key, title: say(zh, en), teaches: teaches.split(' ').map(readTeaching), page };
}

/** Mixes all that its unit has taught so far. */
export function unitReview(key: string, zh: string, page?: number): Row {
  return { kind: 'unitReview', key, title: say(zh, 'Unit review'), page };
}

/** Mixes the named points, each as far as the book has taught it. */
export function review(key: string, zh: string, en: string, pointIds: string, page?: number): Row {
  return { kind: 'review', key, title: say(zh, en), pointIds: pointIds.split(' '), page };
}

/** Where something that is no lesson starts, such as a practice set. It ends the lesson before it. */
export const anchor = (page: number): Row => ({ kind: 'anchor', page });

export const pages = (pageStart: number | null = null, pageEnd: number | null = null): Pages => ({
  pageStart,
  pageEnd,
});

/** `number` is the printed one: projects and end-of-term reviews have none. */
export function unit(number: number | null, zh: string, en: string, range: Pages, rows: Row[]): UnitTable {
  return { number, title: say(zh, en), ...range, rows };
}

/** Each point once, with every focus that these rows teach. */
export function taughtIn(rows: Row[]): Teaching[] {
  const byPoint = new Map<string, Teaching>();
  for (const { pointId, focuses } of rows.flatMap((row) => (row.kind === 'lesson' ? row.teaches : []))) {
    const earlier = byPoint.has(pointId) ? byPoint.get(pointId)?.focuses : [];
    byPoint.set(pointId, { pointId, focuses: earlier && focuses && [...new Set([...earlier, ...focuses])] });
  }
  return [...byPoint.values()];
}
