import { heightOf, overlapX } from '@/server/papers/reading/geometry';
import type { Line } from '@/server/papers/reading/lines';
import { sizeOf } from './draft';
import { dropBetween } from './neighbours';

const LEADING_NUMBER = /^[1-9]\d?(?=[.、,].*[^\d.])/;
/** A question, not an instruction, whose leading number cannot be the start of a decimal. */
const NUMBERED_QUESTION = /^\d+(?:[、,]|\.(?:\D|\d+[./ ]\d)).*[=≈?]/;
/** The least gap across a dot that includes a space, in digit heights. */
const MIN_SPACED_GAP = { besideNumberedQuestion: 0.6, usual: 0.7 };
const MIN_GAP_AFTER_CIRCLE = 0.4;
/** Fewer decimals than this often begin with consecutive digits by chance. */
const MIN_SEQUENCE_LENGTH = 3;

const parseLeadingNumber = ({ text }: Line) => Number(LEADING_NUMBER.exec(text)?.[0]);

/** The gap between two glyphs of a line, in digit heights. */
function measureGap({ glyphs }: Line, leftIndex: number, rightIndex: number): number {
  const [before, after] = [glyphs[leftIndex], glyphs[rightIndex]];
  return before && after ? (after.left - before.right) / Math.max(heightOf(before), heightOf(after)) : 0;
}

/** Whether `next` has the number after that of `line`, in the same hand, and lies below it or in a later column. */
function isSuccessor(line: Line, next: Line): boolean {
  return (
    parseLeadingNumber(next) === parseLeadingNumber(line) + 1 &&
    line.glyphs[0]?.isHandwritten === next.glyphs[0]?.isHandwritten &&
    (dropBetween(line, next) > 1 || next.left > line.right)
  );
}

/** The lines of `section` whose leading number is unique there and continues or precedes that of another line. */
function findSequence(section: Line[]): Line[] {
  const candidates = section.filter(({ text }) => LEADING_NUMBER.test(text));
  const printed = candidates.filter(({ glyphs }) => !glyphs[0]?.isHandwritten);
  return candidates.filter(
    (line) =>
      !printed.some((other) => other !== line && parseLeadingNumber(other) === parseLeadingNumber(line)) &&
      candidates.some((other) => isSuccessor(line, other) || isSuccessor(other, line)),
  );
}

/** Whether `prefix`, such as "2." in "2.5×4", is a question number, by its spacing and the other lines of `section`. */
export function assessDottedNumber(line: Line, prefix: string, section: Line[]) {
  const sequence = prefix ? findSequence(section) : [];
  const others = sequence.includes(line) ? sequence.filter((other) => other !== line) : [];
  const isAnchored = others.some(({ text }) => NUMBERED_QUESTION.test(text));
  const isListed =
    sequence.length >= MIN_SEQUENCE_LENGTH &&
    others.some(({ left }) => Math.abs(left - line.left) < sizeOf(line.glyphs));
  const minGap = isAnchored ? MIN_SPACED_GAP.besideNumberedQuestion : MIN_SPACED_GAP.usual;
  const hasSpace = measureGap(line, prefix.length - 2, prefix.length) > minGap;
  return {
    isCertain: (hasSpace && others.length > 0) || (isAnchored && isListed),
    mayBeNumber: hasSpace || isAnchored || isListed,
    mayBeDecimal: !hasSpace && others.length === 0,
  };
}

/** "⑥600" may be read as "6600" or "@600". Its first glyph then stands apart, in the column of the other circles. */
export function hasMisreadCircledNumber(line: Line, section: Line[]): boolean {
  const [first] = line.glyphs;
  if (!first || first.isHandwritten || !/^[\d@\ufffd][\d(]/.test(line.text)) return false;
  return (
    measureGap(line, 0, 1) > MIN_GAP_AFTER_CIRCLE &&
    section.some(({ glyphs: [circle] }) => circle && /[①-⑳]/.test(circle.character) && overlapX(circle, first) > 0)
  );
}
