import { spell } from '@/server/papers/reading/decode';
import type { Glyph } from '@/server/papers/reading/glyphs';
import { isWrittenByHand, lineOf } from '@/server/papers/reading/lines';
import { bracketBlanks, withBlanks, writtenBlanks } from './blanks';
import type { Draft } from './draft';
import type { Paragraph } from './paragraphs';

/** After a blank, a clause that begins with its own number is a question of its own: "12个30的和是( ),16的25倍是( )". */
const NEW_QUESTION = /(?<=\)\p{sc=Han}{0,3}[,;。])(?=(?:比?\d+[个的比与和×÷多少+-])[^,;。]*\()/gu;

function clausesOf(glyphs: Glyph[]): Glyph[][] {
  const starts = [...spell(glyphs).matchAll(NEW_QUESTION)].map(({ index }) => index);
  return [0, ...starts].map((start, index) => glyphs.slice(start, starts[index]));
}

/** Sentences with brackets or lines to write in. */
export function fillIns(paragraph: Paragraph): Draft[] {
  return clausesOf(paragraph.flatMap(({ glyphs }) => glyphs)).flatMap((clause) => {
    const glyphs = /[,;。.]$/.test(spell(clause)) ? clause.slice(0, -1) : clause;
    const inBrackets = bracketBlanks(glyphs, (inside) => isWrittenByHand(inside) || /^[\d./]{2,}$/.test(spell(inside)));
    const blanks =
      inBrackets.length > 0 || /\?/.test(spell(glyphs))
        ? inBrackets
        : writtenBlanks(glyphs, /(?<=\p{sc=Han}{2}.*)\d[\d./]*/gu);
    const lines = paragraph
      .map((line) => line.glyphs.filter((glyph) => clause.includes(glyph)))
      .filter(({ length }) => length > 0);
    return blanks.length > 0
      ? [{ form: 'fill' as const, ...withBlanks(glyphs, blanks), working: [], lines: lines.map(lineOf) }]
      : [];
  });
}
