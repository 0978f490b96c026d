import { FRACTION_BAR } from '@/server/adapters/page-reader-glyphs';
import { highest } from '@/shared/lists';
import {
  around,
  byMiddle,
  grow,
  heightOf,
  holdsMiddleOf,
  middleX,
  middleY,
  overlapX,
  widthOf,
  type Box,
} from './geometry';
import { confidenceOf, type Glyph } from './glyphs';

/** One glyph, or all those of a stacked fraction in the order in which they are read. */
export type Cluster = Glyph[];

/** How far from its bar a digit's middle may lie, in the digit's own heights. Rows of sums lie further apart. */
const REACH = { bar: 1.45, dash: 0.95 };
const LONGEST_TERM = 4;

export const joint = (character: string, box: Box): Glyph => ({
  isHandwritten: false,
  darkness: 0,
  ...box,
  character,
  chances: new Map([[character, 1]]),
  level: 'joint',
});

const isBar = ({ character }: Glyph) => character === FRACTION_BAR || character === '-';

function termBeside(bar: Glyph, digits: Glyph[], side: 1 | -1): Glyph[] {
  const distance = (digit: Glyph) => (side * (middleY(digit) - middleY(bar))) / heightOf(digit);
  const reach = bar.character === FRACTION_BAR ? REACH.bar : REACH.dash;
  const near = digits.filter(
    (digit) => overlapX(digit, bar) > -0.1 * heightOf(digit) && distance(digit) > 0.3 && distance(digit) < reach,
  );
  const nearest = highest(
    near,
    (digit) => confidenceOf(digit) - distance(digit) - Math.abs(middleX(digit) - middleX(bar)) / widthOf(bar),
  );
  return near
    .filter((digit) => nearest && Math.abs(middleY(digit) - middleY(nearest)) < 0.45 * heightOf(nearest))
    .sort(byMiddle);
}

/** The rule of a column sum has digits above and below it too, but no signs or words on its own level. */
function standsInLine(bar: Glyph, terms: Box[], glyphs: Glyph[]): boolean {
  const size = Math.max(...terms.map(heightOf));
  const hasBeside = (box: Box, kind: RegExp, across: number, down: number) =>
    glyphs.some(
      (glyph) =>
        kind.test(glyph.character) &&
        -overlapX(glyph, box) < across * size &&
        Math.abs(middleY(glyph) - middleY(box)) < down * size,
    );
  if (terms.every((term) => hasBeside(term, /=/, 1.5, 0.4))) return false;
  return (
    hasBeside(bar, /[=(]/, 2, 1.1) ||
    hasBeside(bar, /[+×÷<>○□:\p{L}]/u, 2, 0.42) ||
    hasBeside(bar, /[=+×÷<>○()]/, 9, 0.3)
  );
}

/** Gathers each bar with the digits above and below it. A bar that has none is a minus sign. */
export function stackFractions(glyphs: Glyph[]): Cluster[] {
  const loose = new Set(glyphs);
  const fractions: Cluster[] = [];
  for (const bar of [FRACTION_BAR, '-'].flatMap((kind) => glyphs.filter(({ character }) => character === kind))) {
    const digits = [...loose].filter(({ character }) => /\d/.test(character));
    const [above, below] = [termBeside(bar, digits, -1), termBeside(bar, digits, 1)];
    if (!loose.has(bar) || [above, below].some(({ length }) => length === 0 || length > LONGEST_TERM)) continue;
    if (!standsInLine(bar, [above, below].map(around), glyphs)) continue;
    const whole = around([...above, bar, ...below]);
    const isWithin = (glyph: Glyph) =>
      overlapX(glyph, whole) > (isBar(glyph) ? 0.3 : 0.7) * widthOf(glyph) &&
      middleY(glyph) > whole.top &&
      middleY(glyph) < whole.bottom;
    glyphs.filter(isWithin).forEach((glyph) => loose.delete(glyph));
    const at = (level: Glyph['level']) => (glyph: Glyph) => ({ ...glyph, level });
    fractions.push([...above.map(at('above')), joint('/', bar), ...below.map(at('below'))]);
  }
  const isRule = (bar: Glyph) =>
    bar.character === FRACTION_BAR &&
    glyphs.some((digit) => /\d/.test(digit.character) && holdsMiddleOf(grow(digit, 0, 0.5 * heightOf(digit)), bar));
  return [
    ...fractions,
    ...[...loose]
      .filter((glyph) => !isRule(glyph))
      .map((glyph) => [glyph.character === FRACTION_BAR ? asMinus(glyph) : glyph]),
  ];
}

function asMinus(bar: Glyph): Glyph {
  return {
    ...bar,
    character: '-',
    chances: new Map(bar.chances).set('-', confidenceOf(bar) + (bar.chances.get('-') ?? 0)).set(FRACTION_BAR, 0),
  };
}
