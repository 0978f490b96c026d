import { spell } from '@/server/papers/reading/decode';
import { around, grow, widthOf } from '@/server/papers/reading/geometry';
import type { Glyph } from '@/server/papers/reading/glyphs';
import { isWrittenByHand } from '@/server/papers/reading/lines';
import { BLANK } from '@/shared/paper';
import { filledBlank, matching, type Blank, type Draft } from './draft';

/** A blank, and the stretch of glyphs that it takes up with its brackets. */
interface PlacedBlank extends Blank {
  start: number;
  end: number;
}

/** Each match of a global pattern that `toBlank` accepts. */
export function blanksAt(
  glyphs: Glyph[],
  pattern: RegExp,
  toBlank: (found: Glyph[], start: number) => Blank | null,
): PlacedBlank[] {
  return [...spell(glyphs).matchAll(pattern)].flatMap(({ index: start, 0: { length } }) => {
    const blank = toBlank(glyphs.slice(start, start + length), start);
    return blank ? [{ ...blank, start, end: start + length }] : [];
  });
}

/** Brackets that are empty or hold an answer, and not a part of a sum or a printed remark. */
export const bracketBlanks = (glyphs: Glyph[], isAnswer: (inside: Glyph[]) => boolean) =>
  blanksAt(glyphs, /\([^()]*\)/g, (found) => {
    const [open, inside, close] = [around(found.slice(0, 1)), found.slice(1, -1), around(found.slice(-1))];
    const room = { ...around(found), left: open.right, right: Math.max(open.right + 1, close.left) };
    return inside.length === 0 || isAnswer(inside) ? { glyphs: inside, room } : null;
  });

export const emptyFrame = (found: Glyph[]): Blank => ({
  glyphs: [],
  room: grow(around(found), -0.2 * widthOf(around(found))),
});

/** Handwriting amid print: in a ring, in a box or on a line. */
export const writtenBlanks = (glyphs: Glyph[], pattern: RegExp) =>
  blanksAt(glyphs, pattern, (found) =>
    isWrittenByHand(found) && !isWrittenByHand(glyphs.filter((glyph) => !found.includes(glyph)))
      ? filledBlank(found)
      : null,
  );

/** Each match of a pattern in which "#" is a handwritten letter or digit. Brackets are no part of the answer. */
export function writtenRuns(glyphs: Glyph[], pattern: RegExp): PlacedBlank[] {
  const masked = glyphs.map((glyph) =>
    glyph.isHandwritten && /[^ (),.。?]/.test(glyph.character) ? { ...glyph, character: '#' } : glyph,
  );
  return blanksAt(masked, pattern, ({ length }, start) =>
    filledBlank(matching(glyphs.slice(start, start + length), /[^()]+/)),
  );
}

/** Cuts the blanks out of a text. Of two that overlap, the one listed first counts. */
export function withBlanks(glyphs: Glyph[], found: PlacedBlank[]): Pick<Draft, 'parts' | 'blanks'> {
  const blanks = found
    .filter((blank, index) => !found.slice(0, index).some(({ start, end }) => blank.start < end && blank.end > start))
    .sort((a, b) => a.start - b.start);
  const parts = blanks.flatMap(({ start }, index) => [glyphs.slice(blanks[index - 1]?.end ?? 0, start), BLANK]);
  return { blanks, parts: [...parts, glyphs.slice(blanks.at(-1)?.end ?? 0)].filter(({ length }) => length > 0) };
}
