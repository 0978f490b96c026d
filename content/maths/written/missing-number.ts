import { evaluate, unknownsOf, type Equation, type Expression, type Operator } from '@/shared/arithmetic';

/** The outermost operation on the side that holds the unknown. */
export interface MissingNumber {
  /** The operand that is, or holds, the unknown. */
  sought: Expression;
  operator: Operator;
  known: Expression;
  isFirst: boolean;
  /** The whole of the other side. */
  result: Expression;
}

export function missingNumber({ left, right }: Equation): MissingNumber | undefined {
  const [side, result] = unknownsOf(left).length > 0 ? [left, right] : [right, left];
  if (side.kind !== 'operation' || unknownsOf(side).length !== 1 || !evaluate(result)) return undefined;
  const isFirst = unknownsOf(side.left).length > 0;
  const [sought, known] = isFirst ? [side.left, side.right] : [side.right, side.left];
  return { sought, operator: side.operator, known, isFirst, result };
}

export const INVERSE: Record<Operator, Operator> = { '+': '-', '-': '+', '×': '÷', '÷': '×' };

/** The calculation that finds the sought operand. What was taken away, or divided by, needs no inverse. */
export function undoing({ operator, known, isFirst, result }: MissingNumber): [Expression, Operator, Expression] {
  const isTakenAway = !isFirst && (operator === '-' || operator === '÷');
  return isTakenAway ? [known, operator, result] : [result, INVERSE[operator], known];
}
