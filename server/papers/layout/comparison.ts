import { isWrittenByHand, type Line } from '@/server/papers/reading/lines';
import { blanksAt, bracketBlanks, emptyFrame, withBlanks } from './blanks';
import { filledBlank, type Draft } from './draft';

/** Two sums or quantities with one place for a sign between them. */
export function comparison(line: Line): Draft | null {
  const { text, glyphs } = line;
  const sign = /\([<=>]?\)|[○<=>]/.exec(text) ?? /□/.exec(text);
  if (!sign) return null;
  const [left, right] = [text.slice(0, sign.index), text.slice(sign.index + sign[0].length)];
  if (![left, right].every((side) => /^\(?\d/.test(side) && !/[○<=>]|\([\d./]*\)|[-+×÷]$/.test(side))) return null;

  const [after, inside] = [glyphs.slice(-right.length), glyphs.slice(left.length, -right.length)];
  // Outside a ring, an equals sign is the child's answer only if it is handwritten and what follows it is print.
  if (sign[0] === '=' && !inside[0]?.isRinged && (!isWrittenByHand(inside) || isWrittenByHand(after))) return null;
  if (/^[<>]$/.test(sign[0]) && !isWrittenByHand(inside) && glyphs.some(({ isHandwritten }) => isHandwritten))
    return null;
  const blanks = [
    ...bracketBlanks(glyphs, () => true),
    ...blanksAt(glyphs, /[○□]/g, emptyFrame),
    ...blanksAt(glyphs, /[<=>]/g, filledBlank),
  ];
  return {
    form: 'compare',
    ...withBlanks(
      glyphs,
      blanks.filter(({ start }) => start === sign.index),
    ),
    working: [],
    lines: [line],
  };
}
