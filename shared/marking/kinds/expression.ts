import Fraction from 'fraction.js';
import type { AnswerOf } from '@/shared/answer';
import {
  applyOperator,
  evaluate,
  formatExpression,
  operationsOf,
  solveEquation,
  unknownsOf,
  type Expression,
} from '@/shared/arithmetic';
import { noAnswer, right, wrong, wrongForm, type FormReason, type Mark } from '@/shared/marking/mark';
import { findMentions, type Mention } from '@/shared/marking/mentions';
import { inNotation } from '@/shared/marking/notation';
import { settle } from '@/shared/marking/settle';
import { QUANTITY, readSide } from '@/shared/marking/statements';

/** A sum, or the two sides of an equation in a letter. Empty when it is not well formed. */
type Sum = Expression[];

const REPEATED_ADDITION = /(?<![\d./])([\d./]+)(?: \+ \1(?![\d./]))+/;

const hasLetter = (side: Expression) => unknownsOf(side).length > 0;

function readSum(written: string): Sum {
  if (written.split('(').length !== written.split(')').length) return [];
  const sides = written
    .replace(/=□?$/, '')
    .split('=')
    .map((side) => readSide(side).expression);
  if (!sides.every((side) => side !== null)) return [];
  if (sides.length === 2 && sides.some(hasLetter)) return sides;
  return [sides.find((side) => side.kind === 'operation') ?? sides[0]].filter((side) => side !== undefined);
}

/**
 * The sum's value with each of its numbers swapped for an unrelated one. Sums that still agree do the same thing
 * with the same numbers, however they are ordered or bracketed.
 */
function fingerprint(expression: Expression): Fraction | null {
  if (expression.kind === 'unknown') return new Fraction(expression.text.charCodeAt(0) ** 3, 7919);
  if (expression.kind === 'number')
    return new Fraction(104729).div(expression.value.mul(expression.value).add(1009)).add(expression.value);
  const [left, right] = [fingerprint(expression.left), fingerprint(expression.right)];
  return left && right && applyOperator(expression.operator, left, right);
}

function keyOf(sum: Sum): string {
  const [left, right] = sum.map(fingerprint);
  return String((right ? left?.sub(right).abs() : left)?.toFraction());
}

/** Puts earlier lines in place of their results: after "3×4=12", "20-12" is 20-3×4. */
function withEarlierLines(expression: Expression, lines: Expression[]): Expression {
  if (expression.kind === 'unknown') return expression;
  if (expression.kind === 'operation') {
    return {
      ...expression,
      left: withEarlierLines(expression.left, lines),
      right: withEarlierLines(expression.right, lines),
    };
  }
  const index = lines.findIndex((line) => line.kind === 'operation' && evaluate(line)?.equals(expression.value));
  const line = lines[index];
  return line ? withEarlierLines(line, lines.slice(0, index)) : expression;
}

export const lettersOf = ({ accepted }: AnswerOf<'expression'>) => [
  ...new Set(accepted.join('').toLowerCase().match(/[a-z]/g)),
];

export function findSums(text: string, answer: AnswerOf<'expression'>): Mention<Sum>[] {
  const letters = lettersOf(answer);
  const leaf = `[\\d(□π]|\\.\\d|(?<![a-z'])[${letters.join('')}](?![a-z'])`;
  const sum = new RegExp(`(?:${leaf})(?:${leaf}|[-+×÷/=^:)%²³]| (?=\\d+/))*`, 'g');
  const notation = inNotation(text)
    .replace(/\*/g, '×')
    .replace(/ ?([-+×÷=]) ?/g, '$1')
    .replace(/(?<=\d)个(?=\d)/g, '×')
    .replace(QUANTITY, (written, amount: string, _, label = '') => (letters.includes(label) ? written : amount));
  return findMentions(notation, sum, ([written]) =>
    /[^()]/.test(written) ? readSum(written.replace(/\($/, '')) : null,
  );
}

const acceptedSums = (answer: AnswerOf<'expression'>) =>
  answer.accepted.flatMap((sum) => findSums(sum, answer)).map(({ value }) => value);

const isAcceptedSum = (answer: AnswerOf<'expression'>, sum: Sum) =>
  sum.length > 0 &&
  acceptedSums(answer).some((accepted) => accepted.length === sum.length && keyOf(accepted) === keyOf(sum));

const showSum = (sum: Sum) => sum.map(formatExpression).join(' = ');

const resultOf = (sum: Sum) => (sum.length === 1 && sum[0] ? evaluate(sum[0]) : solveEquation(showSum(sum)));

/** Whether `addition` spells out a multiplication in `product`, as 25 + 25 + 25 does for 25 × 3. */
function expandsProduct(addition: Sum, product: Sum): boolean {
  const addends = REPEATED_ADDITION.exec(showSum(addition))?.[0].split(' + ');
  if (!addends) return false;
  const forms = [`${addends[0]} × ${addends.length}`, `${addends.length} × ${addends[0]}`];
  return product
    .flatMap(operationsOf)
    .some((operation) => forms.includes(formatExpression({ ...operation, bracketed: false })));
}

/** Names what `given` must change, when it has the same result as `expected` but is not equivalent to it. */
function getFormReason(given: Sum, expected: Sum): FormReason {
  if (expected.length === 2 && (given.length === 1 || given.some(({ kind }) => kind === 'unknown')))
    return 'needsEquation';
  if (given.every(({ kind }) => kind === 'number')) return 'needsExpression';
  if (expandsProduct(given, expected)) return 'needsMultiplication';
  if (expandsProduct(expected, given)) return 'needsAddition';
  return 'otherExpression';
}

export function markExpression(answer: AnswerOf<'expression'>, given: string): Mark {
  const mentions = findSums(given, answer);
  const sums = mentions.filter(({ value }) => value[0]?.kind !== 'number' || value.length > 1);
  const offer = settle(sums.length > 0 ? sums : mentions, { keyOf });
  if (typeof offer === 'string') return noAnswer(offer);
  if (offer.value.length === 0) return noAnswer('malformed');

  const earlier = sums.slice(0, sums.indexOf(offer)).flatMap(({ value }) => value);
  const match = [offer.value, offer.value.map((side) => withEarlierLines(side, earlier))].find((sum) =>
    isAcceptedSum(answer, sum),
  );
  if (match) return right(showSum(match));
  const result = resultOf(offer.value);
  const expected = result && acceptedSums(answer).find((sum) => resultOf(sum)?.equals(result));
  const reading = showSum(offer.value);
  return expected ? wrongForm(reading, getFormReason(offer.value, expected)) : wrong(reading);
}
