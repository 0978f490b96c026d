import {
  borrowsAt,
  digitsOf,
  placesOf,
  productColumns,
  sumColumns,
  withoutEndZeros,
} from '@/content/maths/written/digits';
import type { Column } from '@/content/maths/written/digits';
import { digitAt } from '@/shared/numbers';
import { firstThatHolds, type Placing } from './placing';

const carries = (columns: Column[]) => columns.filter(({ carriedOut }) => carriedOut > 0).length;
const isTens = (whole: number) => whole % 10 === 0;

/** True for 1200 and 300, which are 12 and 3 hundreds. False for 18000 and 1800, which are 180 and 18 hundreds. */
function areRound(a: number, b: number): boolean {
  if (!isTens(a) || !isTens(b)) return false;
  if (withoutEndZeros(a) < 10 && withoutEndZeros(b) < 10) return true;
  return Math.max(a, b) < 1000 || areRound(a / 10, b / 10);
}

export function additionPoint(a: number, b: number): Placing {
  const [large, small, total, carried] = [Math.max(a, b), Math.min(a, b), a + b, carries(sumColumns(a, b))];
  return firstThatHolds('three-digit-addition:carry-twice', {
    'zero:sums': small === 0 && total <= 10,
    'adding-within-5:facts': total <= 5,
    'facts-6-7': total <= 7,
    'facts-8-9:add': total <= 9,
    'facts-of-ten:add': total === 10,
    'nine-plus': large === 9,
    'adding-across-ten': large < 9,
    'teen-facts': total < 20,
    'adding-tens': total <= 100 && isTens(large) && (isTens(small) || small < 10),
    'adding-hundreds': areRound(a, b),
    'mental-addition:carry': large < 100 && small < 10 && carried > 0,
    'mental-addition': total <= 100 && (small < 10 || isTens(a) || isTens(b)),
    'column-addition:no-carry': large < 100 && carried === 0,
    'column-addition:carry': large < 100,
    'three-digit-addition:no-carry': carried === 0,
    'three-digit-addition:carry': carried === 1,
  });
}

export function subtractionPoint(a: number, b: number): Placing {
  const borrowing = placesOf(a).filter((place) => borrowsAt(a, b, place));
  return firstThatHolds('three-digit-subtraction:exchange-twice', {
    'zero:sums': a <= 10 && (b === 0 || a === b),
    'subtracting-within-5': a <= 5,
    'facts-6-7': a <= 7,
    'facts-8-9:subtract': a <= 9,
    'facts-of-ten:subtract': a === 10,
    'teen-facts': a < 20 && borrowing.length === 0,
    'teens-minus-9': a < 20 && b === 9,
    'subtracting-across-ten:eight': a < 20 && b === 8,
    'subtracting-across-ten:seven': a < 20 && b === 7,
    'subtracting-across-ten:six': a < 20 && b === 6,
    'subtracting-across-ten:small': a < 20,
    'adding-tens:tens': a <= 100 && areRound(a, b),
    'adding-hundreds': areRound(a, b),
    'mental-subtraction:exchange': a < 100 && b < 10 && borrowing.length > 0,
    'mental-subtraction': a < 100 && (b < 10 || isTens(b)),
    'column-subtraction:from-100': a === 100,
    'column-subtraction:no-exchange': a < 100 && borrowing.length === 0,
    'column-subtraction:exchange': a < 100,
    'three-digit-subtraction:across-zero': borrowing.some((place) => digitAt(a, place + 1) === 0),
    'three-digit-subtraction:no-exchange': borrowing.length === 0,
    'three-digit-subtraction:exchange': borrowing.length === 1,
  });
}

export function productPoint(a: number, b: number): Placing {
  const [large, small] = [Math.max(a, b), Math.min(a, b)];
  const carried = carries(productColumns(large, Math.max(...digitsOf(small))));
  const hasZero = `${a}${b}`.includes('0');
  return firstThatHolds('long-multiplication:carry', {
    'multiplying-with-zeros:times-zero': small === 0,
    'tables-2-to-4': large <= 4,
    [`table-of-${large}`]: large <= 9,
    'mental-multiplication': small < 10 && withoutEndZeros(large) < 10,
    'multiplying-with-zeros:middle-or-end': small < 10 && hasZero,
    'column-multiplication:no-carry': small < 10 && carried === 0,
    'column-multiplication:carry': small < 10 && carried === 1,
    'column-multiplication:carry-twice': small < 10,
    'multiplying-by-tens': [a, b].some((factor) => withoutEndZeros(factor) < 10) && withoutEndZeros(large) < 100,
    'long-multiplication:zeros': hasZero,
    'long-multiplication:three-digit': large >= 100,
    'long-multiplication:no-carry': carried === 0,
  });
}

export function quotientPoint(dividend: number, divisor: number): Placing {
  const [quotient, isExact] = [Math.floor(dividend / divisor), dividend % divisor === 0];
  return firstThatHolds('short-division', {
    'product-patterns:quotients': divisor >= 100 && isTens(divisor) && isTens(dividend),
    'long-division:mental': divisor >= 10 && isTens(divisor) && isExact && quotient < 10,
    'long-division:by-tens': divisor >= 10 && isTens(divisor),
    'long-division:two-digit-quotient': divisor >= 10 && quotient >= 10,
    'long-division': divisor >= 10,
    'zeros-in-quotient:middle': dividend === 0 || /0[1-9]/.test(String(quotient)),
    'written-division': quotient < 10 && !isExact,
    'dividing-with-tables-to-6': Math.max(quotient, divisor) <= 6,
    'dividing-with-tables-to-9': quotient < 10,
    'mental-division': isExact && withoutEndZeros(quotient) < 10,
    'zeros-in-quotient:end': isTens(quotient),
  });
}
