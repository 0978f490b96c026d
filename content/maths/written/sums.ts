import type Fraction from 'fraction.js';
import {
  evaluate,
  formatValue,
  parseExpression,
  type Expression,
  type NumberLiteral,
  type Operator,
} from '@/shared/arithmetic';
import { decimalPlaces } from '@/shared/numbers';

/** These three are for maths that is known to be well formed, where anything else is a fault. */
export function parsed(text: string): Expression {
  const expression = parseExpression(text);
  if (!expression) throw new Error(`"${text}" is not a sum`);
  return expression;
}

export function parsedNumber(text: string): NumberLiteral {
  const expression = parsed(text);
  if (expression.kind !== 'number') throw new Error(`"${text}" is not a number`);
  return expression;
}

export function knownValue(expression: Expression): Fraction {
  const value = evaluate(expression);
  if (!value) throw new Error('The expression has no value');
  return value;
}

export interface SimpleSum {
  a: NumberLiteral;
  operator: Operator;
  b: NumberLiteral;
}

/** Two such numbers multiply exactly in floating point, where column working is done. */
const MAX_DIGITS = 15;

/** One operation on two numbers of the kind that primary pupils meet: no negatives and no division by zero. */
export function simpleSum(expression: Expression): SimpleSum | undefined {
  if (expression.kind !== 'operation') return undefined;
  const { left: a, operator, right: b } = expression;
  if (a.kind !== 'number' || b.kind !== 'number' || a.value.lt(0) || b.value.lt(0)) return undefined;
  const isPossible = operator === '-' ? a.value.gte(b.value) : operator !== '÷' || b.value.gt(0);
  return isPossible && (a.text + b.text).length <= MAX_DIGITS ? { a, operator, b } : undefined;
}

export const isDecimalOrWhole = ({ form }: NumberLiteral) => form === 'whole' || form === 'decimal';

export const isFractional = ({ form }: NumberLiteral) => form === 'fraction' || form === 'mixed';

export const isPowerOfTen = ({ text }: NumberLiteral) => /^10+$/.test(text);

export const isStrong = (operator: Operator) => operator === '×' || operator === '÷';

/** The number with its point moved right by so many places; by default, to its end. */
export const decimalDigits = ({ text, value }: NumberLiteral, places = decimalPlaces(text)) =>
  value.mul(10 ** places).valueOf();

export interface FractionParts {
  top: number;
  bottom: number;
}

/** As written, so 6/8 is not reduced. A mixed number gives its improper fraction. */
export function partsOf({ text, value }: NumberLiteral): FractionParts {
  const bottom = Number(text.split('/')[1] ?? value.d);
  return { top: value.mul(bottom).valueOf(), bottom };
}

export interface Chain {
  terms: Expression[];
  operators: Operator[];
}

/** The sum as it is read from left to right. A bracket is one term. */
export function chainOf(expression: Expression): Chain {
  if (expression.kind !== 'operation') return { terms: [expression], operators: [] };
  const side = (operand: Expression) => (operand.bracketed ? { terms: [operand], operators: [] } : chainOf(operand));
  const [left, right] = [side(expression.left), side(expression.right)];
  return {
    terms: [...left.terms, ...right.terms],
    operators: [...left.operators, expression.operator, ...right.operators],
  };
}

/** The expression with one of its nodes swapped for another. */
export function replaced(expression: Expression, node: Expression, replacement: Expression): Expression {
  if (expression === node) return replacement;
  if (expression.kind !== 'operation') return expression;
  return {
    ...expression,
    left: replaced(expression.left, node, replacement),
    right: replaced(expression.right, node, replacement),
  };
}

/** A result is a fraction where the sum has fractions, and otherwise a decimal. */
export const writtenLike = (value: Fraction, numbers: NumberLiteral[]) =>
  formatValue(value, numbers.some(isFractional) ? 'fraction' : 'decimal');

export const writtenFraction = ({ top, bottom }: FractionParts) => (bottom === 1 ? `${top}` : `${top}/${bottom}`);
