import type Fraction from 'fraction.js';

export type Operator = '+' | '-' | '×' | '÷';
export type NumberForm = 'whole' | 'decimal' | 'fraction' | 'mixed' | 'percent';

export interface NumberLiteral {
  kind: 'number';
  /** As written, so "3.50" and "6/8" stay as they are. A mixed number is "1 3/4". */
  text: string;
  form: NumberForm;
  value: Fraction;
  bracketed: boolean;
}

/** A blank or a letter. */
export interface Unknown {
  kind: 'unknown';
  text: string;
  bracketed: boolean;
}

export interface Operation {
  kind: 'operation';
  operator: Operator;
  left: Expression;
  right: Expression;
  bracketed: boolean;
}

export type Expression = NumberLiteral | Unknown | Operation;

/** Every node, each after its own operands, so operations come in an order in which they can be worked. */
export const nodesOf = (expression: Expression): Expression[] =>
  expression.kind === 'operation'
    ? [...nodesOf(expression.left), ...nodesOf(expression.right), expression]
    : [expression];

export const literalsOf = (expression: Expression) => nodesOf(expression).filter((node) => node.kind === 'number');

export const operationsOf = (expression: Expression) => nodesOf(expression).filter((node) => node.kind === 'operation');

export const unknownsOf = (expression: Expression) => nodesOf(expression).filter((node) => node.kind === 'unknown');
