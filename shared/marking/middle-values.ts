import {
  evaluate,
  formatExpression,
  formatValue,
  literalsOf,
  operationsOf,
  parseExpression,
  valueOf,
  type Expression,
  type Operation,
} from '@/shared/arithmetic';
import { LIMITS } from '@/shared/limits';
import { checkWorking } from './check-working';
import { hearValue } from './hear-value';
import { inNotation } from './notation';

/** A true result on the way to the answer. */
interface MiddleValue {
  sum: string;
  value: string;
}

const chainOf = (expression: Expression, operator: Operation['operator']): Expression[] =>
  expression.kind === 'operation' && expression.operator === operator
    ? [...chainOf(expression.left, operator), ...chainOf(expression.right, operator)]
    : [expression];

/** In 25 × 7 × 4 any two of the numbers may be taken first. */
function pairsOf(operation: Operation): Operation[] {
  if (operation.operator !== '+' && operation.operator !== '×') return [];
  const chain = chainOf(operation, operation.operator);
  return chain.flatMap((left, index) => chain.slice(index + 1).map((right) => ({ ...operation, left, right })));
}

function middleValuesOf(route: Expression): MiddleValue[] {
  const answer = evaluate(route);
  const form = literalsOf(route).some(({ text }) => text.includes('/')) ? 'fraction' : 'decimal';
  const operations = operationsOf(route);
  return [...operations, ...operations.flatMap(pairsOf)].flatMap((operation) => {
    const value = evaluate(operation);
    if (!value || answer?.equals(value)) return [];
    return [{ sum: formatExpression({ ...operation, bracketed: false }), value: formatValue(value, form) }];
  });
}

/** Each value that the routes pass through, once. The route "20-3×4" passes through 12. */
export function middleValues(routes: readonly string[]): MiddleValue[] {
  const all = routes.map(parseExpression).flatMap((route) => (route ? middleValuesOf(route) : []));
  return all.filter(
    ({ value }, index) => all.findIndex((other) => valueOf(other.value).equals(valueOf(value))) === index,
  );
}

/** The middle value that a child offered, worked out or still as a sum. One reached by a false sum is not true. */
export function matchMiddleValue(routes: readonly string[], given: string): MiddleValue | null {
  const heard = given.length > LIMITS.messageLength ? 'malformed' : hearValue(inNotation(given));
  if (typeof heard === 'string' || heard.remainder || checkWorking(given)?.isTrue === false) return null;
  return middleValues(routes).find(({ value }) => valueOf(value).equals(heard.value)) ?? null;
}
