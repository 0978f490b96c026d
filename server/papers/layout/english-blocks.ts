import { joint } from '@/server/papers/reading/fractions';
import { around, byMiddle, middleY } from '@/server/papers/reading/geometry';
import { lineOf, type Line } from '@/server/papers/reading/lines';
import { highest } from '@/shared/lists';
import { matching, sizeOf } from './draft';
import { dropBetween } from './neighbours';

/** A question number, with any brackets for a letter before it: "( B ) 3." */
export const NUMBER =
  /(?:\( ?[A-Za-z√×\d]? ?\) ?|\( ?[A-DTF]? ?|(?<![A-Za-z])[A-DTF]? ?\) ?|^[A-DTF] ?)?(?<![\d:]|[A-D]\. ?)\d{1,2}[.、,] ?(?=\D{2})/;

const HEADING = /^(?:[一二三四五六七八九十-]|[IVX]+) ?[、.,] ?(?:\p{sc=Han}|[A-Z][a-z]+ ?and)|姓名|班级|试卷/u;
const OPTION = /^[A-D][.、,]/;
/** In heights of the writing. */
const REACH = { across: 12, toOption: 30, down: 5 };

export const joined = (lines: Line[]) =>
  lineOf(
    lines
      .flatMap((line) => [joint(' ', { ...line, right: line.left }), ...matching(line.glyphs, /\S(?:.*\S)?/)])
      .slice(1),
  );

function rowsOf(lines: Line[]): Line[] {
  const rows: Line[][] = [];
  for (const line of lines.toSorted(byMiddle)) {
    const reach = sizeOf(line.glyphs) * (OPTION.test(line.text) ? REACH.toOption : REACH.across);
    const row = rows.find((each) =>
      each.slice(-1).some((last) => line.left - last.right < reach && Math.abs(dropBetween(last, line)) < 0.8),
    );
    if (row) row.push(line);
    else rows.push([line]);
  }
  return rows.map(joined);
}

function splitAtNumbers({ text, glyphs }: Line): Line[] {
  const starts = [...text.matchAll(new RegExp(NUMBER, 'g'))].map(({ index }) => index).filter((index) => index > 1);
  return [0, ...starts].map((start, index) => lineOf(glyphs.slice(start, starts[index])));
}

/** The lines of each question: from its number, or from the end of the last one's options, to the next. */
export function englishBlocks(lines: Line[]): Line[][] {
  const blocks: Line[][] = [];
  for (const piece of rowsOf(lines)
    .sort((a, b) => middleY(a) - middleY(b))
    .flatMap(splitAtNumbers)) {
    const distance = (block: Line[]) =>
      piece.top - around(block).bottom + 0.3 * Math.abs(piece.left - around(block).left);
    const above = highest(blocks, (block) => -distance(block)) ?? [];
    const isClosed = above.some(
      ({ text }) => HEADING.test(text) || (/B[.、,]/.test(text) && !OPTION.test(piece.text) && piece.text.length > 3),
    );
    const opens = piece.text.search(NUMBER) === 0 || HEADING.test(piece.text);
    if (opens || isClosed || distance(above) > REACH.down * sizeOf(piece.glyphs)) blocks.push([piece]);
    else above.push(piece);
  }
  return blocks.filter((block) => !block.some(({ text }) => HEADING.test(text)));
}
