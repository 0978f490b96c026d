import type { AskedForm } from '@/content/maths/written/question';
import { isFractional, isPowerOfTen, isStrong, partsOf, simpleSum, type SimpleSum } from '@/content/maths/written/sums';
import { literalsOf, operationsOf, type Expression } from '@/shared/arithmetic';
import { decimalPlaces } from '@/shared/numbers';
import { firstThatHolds, type Placing } from './placing';
import { additionPoint, productPoint, quotientPoint, subtractionPoint } from './whole-number-points';

const WHOLE_NUMBER_POINTS = { '+': additionPoint, '-': subtractionPoint, '×': productPoint, '÷': quotientPoint };

function fractionPoint({ a, operator, b }: SimpleSum, grade = 3): Placing {
  const bottoms = new Set([a, b].filter(({ form }) => form !== 'whole').map((number) => partsOf(number).bottom));
  const hasWhole = a.form === 'whole' || b.form === 'whole';
  return firstThatHolds('adding-fractions:unlike', {
    'fraction-times-whole': operator === '×' && hasWhole,
    'multiplying-by-fraction': operator === '×',
    'fraction-divided-by-whole': operator === '÷' && b.form === 'whole',
    'dividing-by-fraction': operator === '÷',
    'simple-fraction-sums': bottoms.size === 1 && grade < 5 && Math.max(...bottoms) <= 10,
    'adding-fractions:like': bottoms.size === 1,
  });
}

function decimalPoint({ a, operator, b }: SimpleSum, grade = 4): Placing {
  const [first, second] = [decimalPlaces(a.text), decimalPlaces(b.text)];
  return firstThatHolds('adding-decimals:different-places', {
    'moving-decimal-point': isStrong(operator) && (isPowerOfTen(b) || (operator === '×' && isPowerOfTen(a))),
    'decimal-times-whole': operator === '×' && first * second === 0,
    'decimal-times-decimal': operator === '×',
    'decimal-divided-by-whole': operator === '÷' && second === 0,
    'dividing-by-decimal': operator === '÷',
    'simple-decimal-sums': grade < 4,
    'adding-decimals:same-places': first === second,
  });
}

/** a × (b + c), or a × b + a × c. */
function suitsDistributiveLaw(expression: Expression): boolean {
  if (expression.kind !== 'operation') return false;
  const sides = [expression.left, expression.right];
  if (expression.operator === '×') return sides.some((side) => side.kind === 'operation' && !isStrong(side.operator));
  const factors = sides.flatMap((side) => (simpleSum(side)?.operator === '×' ? literalsOf(side) : []));
  return !isStrong(expression.operator) && factors.length === 4 && new Set(factors.map(({ text }) => text)).size < 4;
}

/** True if two of `values` combine to a multiple of 10, so that a law of arithmetic gives a shortcut. */
const hasRoundPair = (values: number[], combine: (a: number, b: number) => number[]) =>
  values.some((a, index) => values.slice(index + 1).some((b) => combine(a, b).some((result) => result % 10 === 0)));

function severalStepsPoint(expression: Expression, grade?: number): Placing {
  const [numbers, operations] = [literalsOf(expression), operationsOf(expression)];
  const values = numbers.map(({ value }) => value.valueOf());
  const largest = Math.max(...values);
  const likelyGrade = grade ?? (largest > 20 ? 4 : 3);
  const strong = operations.filter(({ operator }) => isStrong(operator));
  const hasBrackets = operations.some(({ bracketed }) => bracketed);
  const isChain = strong.length === 0 && !hasBrackets;
  const hasDecimal = numbers.some(({ form }) => form !== 'whole');
  const hasPercent = numbers.some(({ form }) => form === 'percent');
  const isProduct = operations.every(({ operator }) => operator === '×');
  return firstThatHolds('two-level-operations', {
    'adding-fractions:mixed': numbers.some(isFractional) && strong.length === 0,
    'fraction-mixed-operations': numbers.some(isFractional),
    'meaning-of-percent:converting': hasPercent && strong.length === 0,
    'percent-of-a-number': hasPercent,
    'adding-decimals:mixed': hasDecimal && strong.length === 0,
    'decimal-mixed-operations': hasDecimal,
    'three-number-sums': isChain && largest <= 10,
    'chain-sums-to-100': isChain && largest <= 100 && likelyGrade < 3,
    'chain-sums-to-1000': isChain && largest > 100 && largest <= 1000 && likelyGrade < 4,
    'addition-laws':
      strong.length === 0 && largest > 100 && likelyGrade >= 4 && hasRoundPair(values, (a, b) => [a + b, a - b]),
    'multiplication-laws': isProduct && likelyGrade >= 4 && hasRoundPair(values, (a, b) => [a * b]),
    'distributive-law': suitsDistributiveLaw(expression) && numbers.length <= 4 && likelyGrade >= 4,
    'same-level-operations': isChain || (strong.length === operations.length && !hasBrackets),
    'nested-brackets:three-steps': operations.length > 2 && !hasBrackets,
    'nested-brackets': operations.length > 2,
    brackets: hasBrackets,
    'multiply-then-add': likelyGrade < 3 && strong.every(({ operator }) => operator === '×'),
  });
}

export function sumPoint(expression: Expression, form: AskedForm | 'remainder' | undefined, grade?: number): Placing {
  const sum = simpleSum(expression);
  if (!sum) return severalStepsPoint(expression, grade);
  const { a, operator, b } = sum;
  if ([a, b].some((number) => number.form === 'percent')) {
    return isStrong(operator) ? 'percent-of-a-number' : 'meaning-of-percent:converting';
  }
  if ([a, b].some(isFractional)) return fractionPoint(sum, grade);
  if (form === 'fraction') return 'fractions-as-division:quotient';
  const isWhole = a.form === 'whole' && b.form === 'whole' && form !== 'decimal';
  return isWhole ? WHOLE_NUMBER_POINTS[operator](+a.text, +b.text) : decimalPoint(sum, grade);
}
