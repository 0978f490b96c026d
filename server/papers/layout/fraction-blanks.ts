import { joint } from '@/server/papers/reading/fractions';
import { around, middleX, middleY, overlapX } from '@/server/papers/reading/geometry';
import type { Glyph } from '@/server/papers/reading/glyphs';
import { lineOf, type Line } from '@/server/papers/reading/lines';
import { sizeOf } from './draft';
import { nextLine } from './neighbours';

const TERM = /^(?:\(\d*\)|\d+)$/;
/** In digit heights: from the numerator down to the denominator, and from the fraction to a sign beside it. */
const MAX_DISTANCE = { denominator: 3, sign: 2 };

const setLevel = ({ glyphs }: Line, level: Glyph['level']) => glyphs.map((glyph) => ({ ...glyph, level }));

function joinAtNumerator(lines: Line[], numerator: Line): Line[] {
  if (!lines.includes(numerator)) return lines;
  const denominator = nextLine(
    numerator,
    lines.filter(({ text }) => TERM.test(text)),
    MAX_DISTANCE.denominator,
  );
  if (!denominator || !`${numerator.text}${denominator.text}`.includes('(')) return lines;

  const fraction = around([numerator, denominator]);
  const isSignBesideBar = (glyph: Glyph | undefined) =>
    glyph !== undefined &&
    /[-+×÷=]/.test(glyph.character) &&
    middleY(glyph) > middleY(numerator) + sizeOf(numerator.glyphs) / 3 &&
    middleY(glyph) < middleY(denominator) - sizeOf(denominator.glyphs) / 3 &&
    -overlapX(glyph, fraction) < MAX_DISTANCE.sign * sizeOf(denominator.glyphs);
  const before = lines.find((line) => line.right < middleX(fraction) && isSignBesideBar(line.glyphs.at(-1)));
  const after = lines.find((line) => line.left > middleX(fraction) && isSignBesideBar(line.glyphs[0]));
  if (!before && !after) return lines;

  const joined = lineOf([
    ...(before?.glyphs ?? []),
    ...setLevel(numerator, 'above'),
    joint('/', fraction),
    ...setLevel(denominator, 'below'),
    ...(after?.glyphs ?? []),
  ]);
  return lines
    .filter((line) => ![before, denominator, after].includes(line))
    .map((line) => (line === numerator ? joined : line));
}

/** A stacked fraction with a bracketed term is read as separate lines. Joins them into one: "3/5=(12)/20=(60)%". */
export const joinFractionBlanks = (lines: Line[]) =>
  lines.filter(({ text }) => TERM.test(text)).reduce(joinAtNumerator, lines);
