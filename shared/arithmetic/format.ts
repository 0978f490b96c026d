import type Fraction from 'fraction.js';
import type { Expression, NumberForm, Operation } from './expression';

const MAX_PLACES = 20;

/** "7", "-3/4", "7/4". */
export const formatFraction = (value: Fraction) => value.toFraction();

/** "1 3/4". */
const formatMixed = (value: Fraction) => value.toFraction(true);

/** "1.75", or null when the decimal never ends. */
export const formatDecimal = (value: Fraction): string | null =>
  BigInt(`1${'0'.repeat(MAX_PLACES)}`) % value.d === BigInt(0) ? value.toString(MAX_PLACES) : null;

/** In the given form where that is exact, and otherwise as a fraction. */
export function formatValue(value: Fraction, form: NumberForm = 'decimal'): string {
  if (form === 'mixed') return formatMixed(value);
  if (form === 'fraction') return formatFraction(value);
  if (form !== 'percent') return formatDecimal(value) ?? formatFraction(value);
  const hundredths = formatDecimal(value.mul(100));
  return hundredths ? `${hundredths}%` : formatFraction(value);
}

const strength = ({ operator }: Operation) => (operator === '×' || operator === '÷' ? 2 : 1);

function formatOperand(operand: Expression, strengthNeeded: number): string {
  const needsBrackets = operand.kind === 'operation' && strength(operand) < strengthNeeded;
  return formatExpression(needsBrackets ? { ...operand, bracketed: true } : operand);
}

/** "(3 + 4) × 2", with each number as it was written. */
export function formatExpression(expression: Expression): string {
  if (expression.bracketed) return `(${formatExpression({ ...expression, bracketed: false })})`;
  if (expression.kind !== 'operation') return expression.text;
  const left = formatOperand(expression.left, strength(expression));
  const right = formatOperand(expression.right, strength(expression) + 1);
  return `${left} ${expression.operator} ${right}`;
}
