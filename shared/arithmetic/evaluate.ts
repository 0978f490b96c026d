import type Fraction from 'fraction.js';
import type { Expression, Operator } from './expression';
import { parseExpression } from './parse-expression';

/** Null for a division by zero. */
export function applyOperator(operator: Operator, left: Fraction, right: Fraction): Fraction | null {
  switch (operator) {
    case '+':
      return left.add(right);
    case '-':
      return left.sub(right);
    case '×':
      return left.mul(right);
    case '÷':
      return right.equals(0) ? null : left.div(right);
  }
}

/** Null for a division by zero, or for an unknown that was given no value. */
export function evaluate(expression: Expression, unknown?: Fraction): Fraction | null {
  if (expression.kind === 'number') return expression.value;
  if (expression.kind === 'unknown') return unknown ?? null;
  const left = evaluate(expression.left, unknown);
  const right = evaluate(expression.right, unknown);
  return left && right && applyOperator(expression.operator, left, right);
}

/** The value of a written number or sum, or null when it has none. */
export function exactValue(text: string): Fraction | null {
  const expression = parseExpression(text);
  return expression && evaluate(expression);
}

/** For maths that we wrote ourselves, where having no value is a fault. */
export function valueOf(text: string | number): Fraction {
  const value = exactValue(String(text));
  if (!value) throw new Error(`"${text}" has no exact value`);
  return value;
}
