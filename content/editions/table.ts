import type { Grade, Term } from '@/shared/enums';
import { say, type Bilingual } from '@/shared/language';

/** A knowledge point, narrowed to one of its focuses where the lesson teaches only that. */
export interface Teaching {
  pointId: string;
  focus?: string;
}

export interface LessonRow {
  kind: 'lesson';
  /** Ends the lesson's id, so it never changes, whatever happens to the title or the order. */
  key: string;
  title: Bilingual;
  teaches: Teaching[] | 'wholeUnit';
  page?: number;
}

export type Row = LessonRow | { kind: 'anchor'; page: number };

type Pages = [start?: number, end?: number];

export interface UnitTable {
  number: number | null;
  title: Bilingual;
  pages: Pages;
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
  const [pointId = text, focus] = text.split(':');
  return { pointId, focus };
}

/** `teaches` lists points, each with an optional focus: "column-multiplication:carry estimating-products". */
export function lesson(key: string, zh: string, en: string, teaches: string, page?: number): Row {
  return { kind: 'lesson', key, title: say(zh, en), teaches: teaches.split(' ').map(readTeaching), page };
}

/** 整理和复习: mixes the points that its unit has taught so far. */
export function review(key: string, page?: number): Row {
  return { kind: 'lesson', key, title: say('整理和复习', 'Unit review'), teaches: 'wholeUnit', page };
}

/** Where something that is no lesson starts, such as a practice set. It ends the lesson before it. */
export const anchor = (page: number): Row => ({ kind: 'anchor', page });

/** `number` is the printed one: projects and end-of-term reviews have none. */
export function unit(number: number | null, zh: string, en: string, pages: Pages, rows: Row[]): UnitTable {
  return { number, title: say(zh, en), pages, rows };
}
