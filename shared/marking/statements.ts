import type Fraction from 'fraction.js';
import { evaluate, exactValue, parseExpression, type Expression } from '@/shared/arithmetic';
import { matchesOf, pattern } from '@/shared/plain-text';
import { findMentions, type Mention } from './mentions';
import { AMOUNT, LABEL } from './notation/vocabulary';

/** A number or a sum, on one side of an equals sign or alone. */
export interface Side {
  written: string;
  /** Null when it is not well formed. */
  expression: Expression | null;
  value: Fraction | null;
  /** The last unit or measure word in it. */
  label: string | null;
}

/** One unbroken piece of maths: "12", "3×4", "17÷3=5…2". */
export interface Statement {
  sides: Side[];
  /** The side that the statement arrives at. */
  result: Side;
  remainder: Fraction | null;
}

const LABELLED = pattern()` ?(?:\((${LABEL})(?:/${LABEL})?\)|(${LABEL})(?:/${LABEL})?)`;
const LETTER = /(?<![a-z'])[xy](?![a-z'])|[π□]/;
const TERM = pattern()`\(*(?:(?<![a-z\d)-])- ?)?\(*(?:${AMOUNT}${LETTER}?|${LETTER})[²³]?${LABELLED}?(?:\)[²³]?)*`;
const STATEMENT = pattern(
  'g',
)`(?<!\()${TERM}(?:(?:[-+×÷/=^:]|(?=\(+[\d.]+[-+×÷][^=()]*\)))${TERM})*(?:…\d+${LABELLED}?)?`;

/** Matches a number with its label, which is in the second or the third group. */
export const QUANTITY = pattern('g')`(${AMOUNT}|[π□])${LABELLED}`;

/** Brackets that open or close outside the sum belong to the sentence. */
function withoutLooseBrackets(sum: string): string {
  const unclosed = sum.split('(').length - sum.split(')').length;
  return sum.replace(new RegExp(unclosed > 0 ? `^\\({${unclosed}}` : `\\){${-unclosed}}$`), '');
}

export function readSide(written: string): Side {
  const [, , bracketed, bare] = matchesOf(written, QUANTITY).pop() ?? [];
  const sum = withoutLooseBrackets(written.replace(QUANTITY, '$1'))
    .replace(/:00$/, '')
    .replace(/^([^:]+):([^:]+)$/, '$1÷($2)');
  const expression = parseExpression(sum);
  return { written, expression, value: expression && evaluate(expression), label: bracketed ?? bare ?? null };
}

function readStatement(written: string): Statement | null {
  const [equation = '', remainder] = written.split('…');
  const sides = equation.split('=').map(readSide);
  const result = sides.filter(({ expression }) => expression?.kind === 'number').pop() ?? sides[sides.length - 1];
  if (!result || !/[\dπ]/.test(written)) return null;
  return { sides, result, remainder: remainder ? exactValue(remainder.replace(/\D.*/, '')) : null };
}

/** The pieces of maths in a text that is already in notation. */
export const findStatements = (notation: string): Mention<Statement>[] =>
  findMentions(notation, STATEMENT, ([written]) => readStatement(written));
