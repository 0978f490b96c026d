import Fraction from 'fraction.js';
import jsep from 'jsep';
import { plainText, withoutDigitGroups } from '@/shared/plain-text';
import type { Expression, NumberForm, NumberLiteral, Operator } from './expression';

const MAX_LENGTH = 1000;
/** A power repeats its base in the tree, so nested ones grow fast. */
const MAX_POWERS = 4;
const SCHOOL_PI = '3.14';

const OPERATORS: Record<string, Operator> = { '+': '+', '-': '-', '*': '×', '/': '÷' };

/** After "/", a slash keeps dividing: 1.5/3/4 holds no fraction 3/4. */
const FRACTION = /(?:\d+ |(?<!\/ ?))\d+ ?\/ ?0*[1-9]\d*(?![\d.%^])/;
const PLAIN_NUMBER = /^\d+(?:\.\d+|\/[1-9]\d*)?$/;
const LEAF = new RegExp(`${FRACTION.source}|(?:\\d*\\.)?\\d+%?|[π□a-z]`, 'g');

function withPlainSigns(text: string): string {
  return withoutDigitGroups(plainText(text))
    .toLowerCase()
    .replace(/[[{【〔]/g, '(')
    .replace(/[\]}】〕]/g, ')')
    .replace(/\( ?\)|_+|[?☐▢○◯△☆]/g, '□')
    .replace(/(?<=[\d)%□] ?)x(?= ?[\d(□.])|·/g, '×')
    .replace(/—/g, '-')
    .replace(/ ?又 ?/g, ' ')
    .replace(/ %/g, '%')
    .replace(/²/g, '^2')
    .replace(/³/g, '^3');
}

function formOf(text: string): NumberForm {
  if (text.endsWith('%')) return 'percent';
  if (text.includes(' ')) return 'mixed';
  if (text.includes('/')) return 'fraction';
  return text.includes('.') ? 'decimal' : 'whole';
}

function literal(written: string): NumberLiteral {
  const text = written === 'π' ? SCHOOL_PI : written.replace(/ ?\/ ?/, '/');
  const form = formOf(text);
  const value = form === 'percent' ? new Fraction(text.slice(0, -1)).div(100) : new Fraction(text);
  return { kind: 'number', text, form, value, bracketed: false };
}

const leaf = (text: string): Expression =>
  /[□a-z]/.test(text) ? { kind: 'unknown', text, bracketed: false } : literal(text);

const operation = (operator: Operator, left: Expression, right: Expression): Expression => ({
  kind: 'operation',
  operator,
  left,
  right,
  bracketed: false,
});

function negated(operand: Expression): Expression {
  if (operand.kind !== 'number' || operand.text.startsWith('-')) return operation('-', literal('0'), operand);
  return { ...operand, text: `-${operand.text}`, value: operand.value.neg() };
}

/** Leaves become their index, so no digit passes through a float; brackets become arrays, which jsep keeps. */
function sourceForJsep(text: string): string | null {
  const shape = text.replace(LEAF, 'n').replace(/ /g, '');
  if (/[^n()+\-*/×÷^]|[+\-*/×÷^]{3}|[*×]{2}/.test(shape)) return null;
  let index = 0;
  return shape
    .replace(/(?<=[n)])(?=[n(])|×/g, '*')
    .replace(/÷/g, '/')
    .replace(/\^/g, '**')
    .replace(/\(/g, '[')
    .replace(/\)/g, ']')
    .replace(/n/g, () => String(index++));
}

function treeFrom(parsed: jsep.Expression, leaves: Expression[]): Expression | null {
  const node = parsed as jsep.CoreExpression;
  switch (node.type) {
    case 'Literal':
      return leaves[Number(node.value)] ?? null;
    case 'ArrayExpression': {
      const inner = node.elements[0] && treeFrom(node.elements[0], leaves);
      return inner ? { ...inner, bracketed: true } : null;
    }
    case 'UnaryExpression': {
      const operand = treeFrom(node.argument, leaves);
      return operand && node.operator === '-' ? negated(operand) : operand;
    }
    case 'BinaryExpression': {
      const left = treeFrom(node.left, leaves);
      const right = treeFrom(node.right, leaves);
      if (!left || !right) return null;
      const operator = OPERATORS[node.operator];
      return operator ? operation(operator, left, right) : power(left, right);
    }
    default:
      return null;
  }
}

/** Primary maths has only squares and cubes, which are read as the products that they stand for. */
function power(base: Expression, exponent: Expression): Expression | null {
  if (exponent.kind !== 'number') return null;
  if (base.kind === 'number' && base.text.startsWith('-') && !base.bracketed) {
    const unsigned = power(literal(base.text.slice(1)), exponent);
    return unsigned && negated(unsigned);
  }
  const square = operation('×', base, base);
  if (exponent.text === '2') return square;
  return exponent.text === '3' ? operation('×', square, base) : null;
}

/** Null unless the whole text is one well-formed sum or number. */
export function parseExpression(text: string): Expression | null {
  if (text.length > MAX_LENGTH) return null;
  if (PLAIN_NUMBER.test(text)) return literal(text);
  const plain = withPlainSigns(text);
  const hasTouchingNumbers = /# ?#/.test(plain.replace(LEAF, (written) => (/\d/.test(written) ? '#' : written)));
  if (hasTouchingNumbers || /[a-z] ?[a-z]|\d□|□\d/.test(plain) || plain.split('^').length > MAX_POWERS + 1) return null;
  const source = sourceForJsep(plain);
  if (!source) return null;
  try {
    return treeFrom(jsep(source), (plain.match(LEAF) ?? []).map(leaf));
  } catch {
    return null;
  }
}
