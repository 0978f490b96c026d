import type { Working } from '@/content/maths/kit';
import { endZeros, withoutEndZeros } from '@/content/maths/written/digits';
import { columnProduct } from './column-product';
import { columnSum } from './column-sums';
import { longDivision } from './long-division';
import { longProduct, zerosAside } from './long-product';
import { mentalQuotient, roundProduct } from './mental-products';
import { mentalSum } from './mental-sums';
import type { PlusOrMinus } from './signs';
import { breakTen, countOn, makeTen, takeAway } from './small-sums';
import { tableFact, tableQuotient, withRemainder } from './table-facts';

export function wholeSum(a: number, operator: PlusOrMinus, b: number): Working {
  const [large, small] = [Math.max(a, b), Math.min(a, b)];
  if (operator === '+' && large < 10) return a + b <= 10 ? countOn(a, b) : makeTen(a, b);
  if (operator === '-' && a <= 10) return takeAway(a, b);
  if (operator === '-' && b < 10 && a - b < 10) return breakTen(a, b);
  const inUnits = large / 10 ** Math.min(endZeros(a), endZeros(b));
  const isRound = inUnits < large && inUnits < 100;
  const hasOnePiece = large < 100 && (small < 10 || b % 10 === 0 || (operator === '+' && a % 10 === 0));
  return small > 0 && (isRound || hasOnePiece) ? mentalSum(a, operator, b) : columnSum(a, operator, b);
}

export function wholeProduct(a: number, b: number): Working {
  if (Math.max(a, b) < 10 || Math.min(a, b) < 2) return tableFact(a, b);
  if (a % 10 > 0 && b % 10 > 0) return Math.min(a, b) < 10 ? columnProduct(a, b) : longProduct(a, b);
  const [first, second] = [withoutEndZeros(a), withoutEndZeros(b)];
  return Math.max(first, second) < 10 || Math.min(first, second) === 1 ? roundProduct(a, b) : zerosAside(a, b);
}

export function wholeQuotient(dividend: number, divisor: number): Working {
  const quotient = dividend / divisor;
  if (!Number.isInteger(quotient)) return (quotient < 10 ? withRemainder : longDivision)(dividend, divisor);
  const isRound = dividend > 0 && withoutEndZeros(divisor) < 10 && withoutEndZeros(quotient) < 10;
  if (isRound && (divisor >= 10 || quotient >= 10)) return mentalQuotient(dividend, divisor);
  return quotient < 10 ? tableQuotient(dividend, divisor) : longDivision(dividend, divisor);
}
