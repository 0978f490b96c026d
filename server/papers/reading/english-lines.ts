import { spell } from './decode';
import { byMiddle, grow, heightOf, holdsMiddleOf, overlapX, overlapY, widthOf, type Box } from './geometry';
import { joint } from './fractions';
import { confidenceOf } from './glyphs';
import { lineOf, type Line } from './lines';
import { readBox } from './read-box';
import type { Sheet } from './sheet';
import { findUnderlines } from './underlines';

/** How high above its line writing reaches, in digit heights. */
const ROOM_ABOVE = 1.5;

/**
 * The lines of an English page, by the recogniser. What stands on an underline counts as handwritten, and an underline
 * with nothing on it is a "_".
 */
export async function readEnglishLines(sheet: Sheet): Promise<Line[]> {
  const rooms = findUnderlines(sheet).map((line) => ({ ...line, top: line.top - ROOM_ABOVE * sheet.digitHeight }));
  const lines: Line[] = [];
  for (const box of sheet.textBoxes.filter((each) => heightOf(each) < 2 * widthOf(each))) {
    const glyphs = (await readBox(sheet, box, [])).filter(({ character }) => !/[_—]/.test(character));
    if (spell(glyphs).trim())
      lines.push(
        lineOf(glyphs.map((glyph) => ({ ...glyph, isHandwritten: rooms.some((room) => holdsMiddleOf(room, glyph)) }))),
      );
  }

  const isRead = (box: Box) =>
    lines.some(({ glyphs }) => glyphs.some((glyph) => /[\p{L}\d]/u.test(glyph.character) && holdsMiddleOf(box, glyph)));
  // The four lines of a handwriting stave are one place to write.
  const staveOf = (room: Box) =>
    rooms.filter((other) => overlapX(room, other) > 0 && overlapY(room, other) > -0.5 * sheet.digitHeight);
  const empty = rooms
    .filter((room) => staveOf(room).at(-1) === room && !staveOf(room).some(isRead))
    .map((room) => joint('_', room));
  // The detector often passes over a lone handwritten letter.
  const letters = sheet.glyphs.filter(
    (glyph) =>
      /[A-D]/.test(glyph.character) && confidenceOf(glyph) > 0.5 && !isRead(grow(glyph, 0.3 * sheet.digitHeight)),
  );
  return [...empty, ...letters].reduce((all, glyph) => {
    const line = all.find((each) => holdsMiddleOf(grow(each, 0, 0.3 * sheet.digitHeight), glyph));
    return [...all.filter((each) => each !== line), lineOf([...(line?.glyphs ?? []), glyph].sort(byMiddle))];
  }, lines);
}
