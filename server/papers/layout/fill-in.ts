import { spell } from '@/server/papers/reading/decode';
import type { Glyph } from '@/server/papers/reading/glyphs';
import { isWrittenByHand, lineOf } from '@/server/papers/reading/lines';
import { anyPattern } from '@/shared/plain-text';
import { bracketBlanks, withBlanks, writtenBlanks, writtenRuns } from './blanks';
import type { Draft } from './draft';
import type { Paragraph } from './paragraphs';

/** After a blank, a clause that begins with its own number is a question of its own: "12个30的和是( ),16的25倍是( )". */
const NEW_SUM = /(?<=^[^在]*\)\p{sc=Han}{0,3}[,;。])(?=(?:比?\d+[个的比与和×÷多少+-])[^,;。]*\()/u;
/** So is a sentence with a blank that does not point back. The colon of a ratio, "( ):10", ends no sentence. */
const NEW_SENTENCE =
  /(?<=\)\p{sc=Han}{0,3}[;:。])(?!(?<=\):)[\d(])(?![^(]*?(?:它|要使|其中|那么|则)|[这再还(])(?=[^;。]{4,}\()/u;
const NEW_QUESTION = anyPattern([NEW_SUM, NEW_SENTENCE], 'gu');

/** Neat Chinese passes for print, but a printed remark does not follow a word that leads up to an answer. */
const followsLeadIn = (inside: Glyph[], glyphs: Glyph[]) =>
  inside.length <= 4 &&
  /[是有为作叫成]\($/.test(
    spell(
      glyphs.slice(
        0,
        glyphs.findIndex((glyph) => glyph === inside[0]),
      ),
    ),
  );

/** Handwriting often covers one of its brackets. */
const HALF_BRACKETED = /\(#[#.]*(?![^(]*\))|(?<!\([^)]*)#[#.]*\)/g;

function clausesOf(glyphs: Glyph[]): Glyph[][] {
  const starts = [...spell(glyphs).matchAll(NEW_QUESTION)].map(({ index }) => index);
  return [0, ...starts].map((start, index) => glyphs.slice(start, starts[index]));
}

/** Sentences with brackets or lines to write in. */
export function fillIns(paragraph: Paragraph): Draft[] {
  return clausesOf(paragraph.flatMap(({ glyphs }) => glyphs)).flatMap((clause) => {
    const glyphs = /[,;:。.]$/.test(spell(clause)) ? clause.slice(0, -1) : clause;
    const isAnswer = (inside: Glyph[]) =>
      isWrittenByHand(inside) || /^[\d./]{2,}$/.test(spell(inside)) || followsLeadIn(inside, glyphs);
    const inBrackets = [...bracketBlanks(glyphs, isAnswer), ...writtenRuns(glyphs, HALF_BRACKETED)];
    const blanks =
      inBrackets.length > 0 || /[?求填]/.test(spell(glyphs))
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
