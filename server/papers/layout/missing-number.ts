import { spell } from '@/server/papers/reading/decode';
import { around } from '@/server/papers/reading/geometry';
import { isWrittenByHand, type Line } from '@/server/papers/reading/lines';
import { blanksAt, bracketBlanks, emptyFrame, withBlanks, writtenBlanks } from './blanks';
import { matching, type Draft } from './draft';

/** A sum or a conversion with gaps in it: "7×( )=56", "3米=( )厘米", "17÷5=( )……( )". */
export function missingNumber(line: Line): Draft | null {
  const { text, glyphs } = line;
  if (!/.[=≈<>]./.test(text) || !/[-+×÷/:%(□\p{L}]/u.test(text)) return null;
  const hasUnits = /\p{sc=Han}|[a-wyzL]/u.test(text.split(/[=≈]/)[0] ?? '');
  const result = matching(glyphs, /(?<=[=≈])[^=()□]+$/);
  const framed = [
    ...bracketBlanks(glyphs, (inside) => !/.[-+×÷]./.test(spell(inside)) && !/\p{L}/u.test(spell(inside))),
    ...blanksAt(glyphs, /[○□]/g, emptyFrame),
  ];
  const isAllByHand =
    isWrittenByHand(glyphs.filter(({ character }) => /\d/.test(character))) &&
    result.some(({ isHandwritten }) => isHandwritten);
  if (framed.length === 0 && !hasUnits && (isAllByHand || isWrittenByHand(result))) return null;

  const emptyLine = (_: unknown, start: number) => {
    const [before, after] = [around(glyphs.slice(start - 1, start)), around(glyphs.slice(start, start + 1))];
    return {
      glyphs: [],
      room: { ...around(glyphs), left: before.right, right: Math.max(before.right + 1, after.left) },
    };
  };
  const numbers = [
    ...framed,
    ...(/\([\d./]+\)/.test(text) ? [] : writtenBlanks(glyphs, /\d[\d./]*/g)),
    ...blanksAt(glyphs, /(?<=[-+×÷])(?==)|(?<==)(?=\p{sc=Han})/gu, emptyLine),
  ];
  // With no brackets, a sum whose every term looks handwritten was copied out by the child.
  if (framed.length === 0 && !hasUnits && numbers.length > 1) return null;
  const blanks = numbers.length > 0 ? numbers : writtenBlanks(glyphs, /[-+×÷]/g);
  return blanks.length > 0
    ? { form: hasUnits ? 'convert' : 'missing', ...withBlanks(glyphs, blanks), working: [], lines: [line] }
    : null;
}
