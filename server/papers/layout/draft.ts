import { spell } from '@/server/papers/reading/decode';
import { around, heightOf, middleX, middleY, type Box } from '@/server/papers/reading/geometry';
import type { Glyph } from '@/server/papers/reading/glyphs';
import type { Line } from '@/server/papers/reading/lines';
import { median } from '@/shared/numbers';
import type { Item } from '@/shared/item';
import type { QuestionForm } from '@/shared/paper';

/** A place for an answer, with what was found in it. */
export interface Blank {
  glyphs: Glyph[];
  room: Box;
}

/** A question as it lies on the sheet, before it is marked. */
export interface Draft {
  form: QuestionForm;
  subject?: 'english';
  printed?: Item;
  /** What was taken for its number. */
  number?: string;
  /** Its leading "2." may be a question number or the start of a decimal. */
  isNumberAmbiguous?: boolean;
  /** Its text: stretches of the sheet, and what stands for the blanks between them. */
  parts: (Glyph[] | string)[];
  blanks: Blank[];
  working: Glyph[][];
  /** Some of it may have been missed, so its answer can't be called wrong. */
  mayBePartial?: boolean;
  /** All the lines that it takes up. */
  lines: Line[];
}

/** A written result: a whole number, decimal, fraction, percentage or ratio, or a quotient and its remainder. */
export const RESULT = /\d[\d./ :]*%?(?:[….余]+\d+)?/;

export const textOf = ({ parts }: Draft) =>
  parts.map((part) => (typeof part === 'string' ? part : spell(part))).join('');

/** The usual height of a line's digits and words. */
export const sizeOf = (glyphs: Glyph[]) =>
  median(glyphs.filter(({ character }) => /[\p{L}\d]/u.test(character)).map(heightOf)) || heightOf(around(glyphs));

/** The glyphs that spell the first match of a pattern. */
export function matching(glyphs: Glyph[], pattern: RegExp): Glyph[] {
  const match = pattern.exec(spell(glyphs));
  return match ? glyphs.slice(match.index, match.index + match[0].length) : [];
}

export const filledBlank = (glyphs: Glyph[]): Blank => ({ glyphs, room: around(glyphs) });

/** The open space after an equals sign. */
export function blankAfter(question: Glyph[], glyphs: Glyph[]): Blank {
  const [sign, size] = [around(question.slice(-1)), sizeOf(question)];
  if (glyphs.length > 0)
    return { glyphs, room: { ...around(glyphs), left: middleX(sign), right: around(glyphs).right + size } };
  return {
    glyphs,
    room: {
      left: sign.right + 0.1 * size,
      right: sign.right + 2.5 * size,
      top: middleY(sign) - 0.7 * size,
      bottom: middleY(sign) + 0.7 * size,
    },
  };
}
