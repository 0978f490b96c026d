import type Fraction from 'fraction.js';
import { evaluate, exactValue, formatFraction, valueOf } from '@/shared/arithmetic';
import { pattern } from '@/shared/plain-text';
import { convertNamed, unitsNamed } from '@/shared/units';
import type { Mention } from './mentions';
import { inNotation } from './notation';
import { PLACE_VALUE } from './notation/vocabulary';
import { findStatements, QUANTITY, readSide, type Side, type Statement } from './statements';

interface Working {
  sum: string;
  isTrue: boolean;
}

/** A colon may be a clock's, π has more places than 3.14, and "2 tens × 3 = 6" may be counting tens. */
const NOT_A_SUM = pattern()`:\d\d|^π$|${PLACE_VALUE}`;

const allEqual = (values: (Fraction | null)[]) => values.every((value) => value && values[0]?.equals(value));

/** The side's value with every quantity in one unit, so that 1米 = 100厘米 holds. */
const valueIn = (unit: string, { written }: Side) =>
  readSide(
    written.replace(QUANTITY, (_, amount: string, bracketed?: string, bare = '') => {
      const value = exactValue(amount);
      const converted = value && convertNamed(value, bracketed ?? bare, unit);
      return converted ? `(${formatFraction(converted)})` : amount;
    }),
  ).value;

function isTrueDivision({ expression }: Side, quotient: Fraction, remainder: Fraction): boolean | null {
  if (expression?.kind !== 'operation' || expression.operator !== '÷') return null;
  const [dividend, divisor] = [evaluate(expression.left), evaluate(expression.right)];
  return dividend && divisor && remainder.lt(divisor) && quotient.mul(divisor).add(remainder).equals(dividend);
}

/** Null when the statement claims nothing that can be checked. */
function isTrue({ sides, result, remainder }: Statement): boolean | null {
  const known = sides.filter(({ value }) => value);
  const [first] = known;
  if (!first || known.length < 2 || known.some(({ written }) => NOT_A_SUM.test(written))) return null;
  if (remainder) return result.value && isTrueDivision(first, result.value, remainder);
  const units = known.flatMap(({ label }) => (label && unitsNamed(label).length > 0 ? [label] : []));
  const [from, to] = known.map(({ label }) => label);
  const isConversion = from && to && from !== to && known.every(({ expression }) => expression?.kind === 'number');
  // 1盒 = 6个 and 1年 = 365天 are facts of the story.
  if (isConversion && !convertNamed(valueOf(1), from, to)) return null;
  if (!isConversion && allEqual(known.map(({ value }) => value))) return true;
  return units.some((unit) => allEqual(known.map((side) => valueIn(unit, side))));
}

const OPERATION = /[-+×÷*/加减乘]|除以|\b(?:plus|minus|times)/;
const STARTS_EARLIER = pattern()`(?:${OPERATION}|[∠角]|\b(?:angle|by|twice|double)|\d ?(?:[的个和]|and|of)|(?<!=\d*)\d(?= $)) ?$`;
const GOES_ON = pattern()`^ ?(?:${OPERATION}|\.\.|(?:的|of )\d)`;

/** Words carry the sum on beyond what was read: "half of 8 = 4", 17÷5=3，还剩2. */
const isFragment = ({ before, written, after }: Mention<Statement>) =>
  STARTS_EARLIER.test(before.slice(-20)) ||
  GOES_ON.test(after) ||
  (written.includes('÷') && /^[^.。]{0,16}(?:剩|多|left)/.test(after));

/** Every finished sum in a text, with whether it is true. An estimate is not a sum. */
export const findWorking = (text: string): Mention<Working>[] =>
  findStatements(inNotation(text.replace(/≈|约等于/g, '~'))).flatMap((mention) => {
    const truth = isFragment(mention) ? null : isTrue(mention.value);
    const sum = mention.written.replace(/(?<=[^-+×÷=(])[-+×÷=]/g, ' $& ').replace('…', '……');
    return truth === null ? [] : [{ ...mention, value: { sum, isTrue: truth } }];
  });

/** The first false sum that a child wrote, or else the last true one. Null when there is no finished sum. */
export function checkWorking(text: string): Working | null {
  const sums = findWorking(text).map(({ value }) => value);
  return sums.find((sum) => !sum.isTrue) ?? sums.pop() ?? null;
}
