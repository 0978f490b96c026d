import { spell } from '@/server/papers/reading/decode';
import { confidenceOf, type Glyph } from '@/server/papers/reading/glyphs';
import { lineOf, UNREAD, type Line } from '@/server/papers/reading/lines';
import { anyPhrase } from '@/shared/plain-text';
import { UNIT_NAMES } from '@/shared/units';
import { sizeOf } from './draft';
import { mendSum, removeRepeatedDot, withSingleBrackets } from './mend';

const MATHS_WORDS = new RegExp(`${anyPhrase(UNIT_NAMES)}|[万亿余解]|\\(\\p{sc=Han}{1,2}\\)?$`, 'giu');

/** The recogniser takes some untidy answers for Chinese. */
const SHORT_SUM = /^[\d.()]+[-+×÷][-+×÷\d.()]+=.{0,4}$/;

/** Whether a text has words besides units. */
export const hasWords = (text: string) =>
  !SHORT_SUM.test(text) && /\p{sc=Han}|[a-z]{3}/u.test(text.replace(MATHS_WORDS, ''));

/** A second sum begins where a finished one is followed by a space, or its handwritten answer by print. */
function startsAnother(before: Glyph[], rest: Glyph[], size: number): boolean {
  const [last, next] = [before.at(-1), rest[0]];
  if (!last || !next || !/.[=≈○<>]/.test(spell(before)) || !/^[\d(□].*[=≈○<>]/.test(spell(rest))) return false;
  if (/[-+×÷(○<>.…/ ]/.test(last.character)) return false;
  const gap = (next.left - last.right) / size;
  const isPrint = rest.slice(0, 3).every(({ isHandwritten }) => !isHandwritten);
  if (/[=≈]/.test(last.character)) return isPrint && gap > 1.3;
  return gap > 1 || (last.isHandwritten && isPrint && gap > 0.3);
}

const isSmudge = (glyph: Glyph) => glyph.character === UNREAD && confidenceOf(glyph) < 0.8;

/** Parts the sums that stand close together on one row. */
export function splitSums(seen: Line): Line[] {
  const line = withSingleBrackets(removeRepeatedDot(seen));
  if (hasWords(line.text)) return [line];
  const size = sizeOf(line.glyphs);
  const sums: Glyph[][] = [];
  line.glyphs.forEach((glyph, index) => {
    const current = sums.at(-1);
    if (current && !startsAnother(current, line.glyphs.slice(index), size)) current.push(glyph);
    else sums.push([glyph]);
  });
  return sums.map((glyphs) =>
    mendSum(lineOf(glyphs.filter((glyph, at) => !isSmudge(glyph) || (at > 0 && at < glyphs.length - 1)))),
  );
}
