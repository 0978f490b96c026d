import Fraction from 'fraction.js';
import { plainText } from '@/shared/plain-text';
import { applyOperator, evaluate } from './evaluate';
import { unknownsOf, type Expression, type Operator } from './expression';
import { parseExpression } from './parse-expression';

export interface Equation {
  left: Expression;
  right: Expression;
}

const INVERSES: Record<Operator, Operator> = { '+': '-', '-': '+', '×': '÷', '÷': '×' };

const bracketTerm = (term: string) => (/^(?:[\d.]+|[a-z□]|\( *\))$/.test(term.trim()) ? term : `(${term})`);

/** A side of a proportion, "x:4", is a division. */
const parseSide = (side: string) =>
  parseExpression(
    side.replace(/^([^:]+):([^:]+)$/, (_ratio, first, second) => `${bracketTerm(first)}÷${bracketTerm(second)}`),
  );

/** Nothing after the equals sign counts as a blank: "24×3=". */
export function parseEquation(text: string): Equation | null {
  const sides = plainText(text).replace(/=$/, '=□').split('=');
  if (sides.length !== 2) return null;
  const [left, right] = sides.map(parseSide);
  return left && right ? { left, right } : null;
}

/** Undoes one operation after another, down to the one unknown. */
function workBackwards(expression: Expression, result: Fraction | null): Fraction | null {
  if (!result || expression.kind !== 'operation') return result;
  const { operator, left, right } = expression;
  const knownRight = evaluate(right);
  if (knownRight) return workBackwards(left, applyOperator(INVERSES[operator], result, knownRight));
  const knownLeft = evaluate(left);
  if (!knownLeft) return null;
  return operator === '+' || operator === '×'
    ? workBackwards(right, applyOperator(INVERSES[operator], result, knownLeft))
    : workBackwards(right, applyOperator(operator, knownLeft, result));
}

/** Where the straight line through two of the expression's values reaches zero. */
function rootOfLine(expression: Expression): Fraction | null {
  const atZero = evaluate(expression, new Fraction(0));
  const atOne = evaluate(expression, new Fraction(1));
  return atZero && atOne && applyOperator('÷', atZero, atZero.sub(atOne));
}

/** The value of the one blank, or of a letter, which may occur several times. Null unless one value fits. */
export function solveEquation(text: string): Fraction | null {
  const equation = parseEquation(text);
  if (!equation) return null;
  const difference: Expression = { kind: 'operation', operator: '-', ...equation, bracketed: false };
  const [first, ...others] = unknownsOf(difference);
  if (!first || others.some((other) => other.text !== first.text || other.text === '□')) return null;
  const root = others.length === 0 ? workBackwards(difference, new Fraction(0)) : rootOfLine(difference);
  return root && evaluate(difference, root)?.equals(0) ? root : null;
}
