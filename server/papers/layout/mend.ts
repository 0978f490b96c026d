import { heightOf, widthOf } from '@/server/papers/reading/geometry';
import { confidenceOf, type Glyph } from '@/server/papers/reading/glyphs';
import { lineOf, type Line } from '@/server/papers/reading/lines';

/** Glyphs that make no sense where they stand in a sum, and what they must be. An empty string takes one out. */
const MENDS: [place: RegExp, meant: string][] = [
  [/^[.,:…、]+|[.,:…、]+$|(?<=\d\.)\.(?=\d)|(?<==[^=]*\d)[-+]$/g, ''],
  // A duplicate of part of a colon, of an x, or of the bracket around a fraction's term.
  [/(?<=\d)\.(?=:\d)|(?<=\d:)\.(?=\d)|(?<=x)×(?==)|(?<=^[^(]*=\d+\/\d+)\)$/g, ''],
  [/(?<=[\d)]m)1(?==|$)|(?<=m1=.*\))1$|(?<=^[\d.]+)1(?==\(.*\)m1$)/g, 'L'],
  [/(?<=^\d+\/[1-9]\d*)0(?= ?[1-9]\d*\/\d+$)/g, '○'],
  [/(?<=○) /g, ''],
  [/(?<=[\d)])[xX](?=\d)/g, '×'],
  [/(?<=\d),(?=\d+[-+×÷=])|(?<=^\d+):(?=\d+[-+×÷][^:]*$)/g, '.'],
  [/(?<=^\d+)=(?=\d+=\d*$)/g, '-'],
  [/(?<=[\d.])[DaoO](?![a-z])|[DaoO](?=\d)/g, '0'],
  [/(?<=^[\d.]+[-+×÷]\d*)[A-WYZa-wyz√\ufffd](?=\d*=)|(?<=^\d*)[A-Z√\ufffd](?=\d*[-+×÷][\d.]+=)/g, '1'],
  [/\((?=\d[^)]*$)|\[(?=\d[^\]]*$)/g, '1'],
];

/** A 2 written in one quick stroke. */
const HASTY_TWO = /(?<==.*)>|>(?=.*=)/g;

function replaced({ text, glyphs }: Line, place: RegExp, meant: string, applies: (glyph: Glyph) => boolean): Line {
  const found = [...text.matchAll(place)]
    .flatMap(({ index, 0: { length } }) => glyphs.slice(index, index + length))
    .filter(applies);
  return lineOf(
    glyphs.flatMap((glyph) =>
      found.includes(glyph) ? [...meant].map((character) => ({ ...glyph, character })) : glyph,
    ),
  );
}

/** An answer that is written over its equals sign hides it. */
function withEqualsSign(line: Line): Line {
  const hands = line.glyphs
    .map(({ character, isHandwritten }) => (isHandwritten && /\d/.test(character) ? '#' : character))
    .join('');
  const [, sum = '', answer = ''] = /^([\d.]+[-+×÷][\d.]+)[-+÷:]?(#[#.]*)$/.exec(hands) ?? [];
  const last = line.glyphs[sum.length - 1];
  if (!last) return line;
  const sign = { ...last, left: last.right, right: last.right + widthOf(last), character: '=', chances: new Map() };
  return lineOf([...line.glyphs.slice(0, sum.length), sign, ...line.glyphs.slice(-answer.length)]);
}

/** In heights of the base: how far an exponent's foot is above the baseline, and how tall it is. */
const EXPONENT_SHAPE = { minRise: 0.18, maxHeight: 0.85 };
const EXPONENTS: Record<string, string> = { 2: '²', 3: '³' };

/** Both readers take "0.3²" for "0.32". */
function restoreExponents({ text, glyphs }: Line): Line {
  return lineOf(
    glyphs.map((glyph, index) => {
      const [base, character] = [glyphs[index - 1], EXPONENTS[glyph.character]];
      if (!base || !character || base.isHandwritten || !/^\d\d[-+×÷=○<>)]/.test(text.slice(index - 1))) return glyph;
      const isRaised = base.bottom - glyph.bottom > EXPONENT_SHAPE.minRise * heightOf(base);
      const isSmall = heightOf(glyph) < EXPONENT_SHAPE.maxHeight * heightOf(base);
      return isRaised && isSmall
        ? { ...glyph, character, chances: new Map([[character, confidenceOf(glyph)]]) }
        : glyph;
    }),
  );
}

/** A mended glyph keeps its low chance, so no answer is called wrong on its word alone. */
export function mendSum(line: Line): Line {
  const isPrintedBracket = ({ character, isHandwritten }: Glyph) => character === '(' && !isHandwritten;
  const mended = MENDS.reduce(
    (each, [place, meant]) => replaced(each, place, meant, (glyph) => !isPrintedBracket(glyph)),
    restoreExponents(line),
  );
  return withEqualsSign(replaced(mended, HASTY_TWO, '2', ({ isRinged }) => !isRinged));
}

/** Each reader may report the dot after a question number separately. */
export const removeRepeatedDot = (line: Line) => replaced(line, /(?<=^\d{1,2}[.、,])\./g, '', () => true);

/** Each reader may put the same bracket in a slightly different place. */
export function withSingleBrackets(line: Line): Line {
  const surplus = line.text.split('(').length - line.text.split(')').length;
  return surplus === 0 ? line : replaced(line, surplus > 0 ? /(?<=\()\(/g : /\)(?=\))/g, '', () => true);
}
