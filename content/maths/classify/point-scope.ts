import { readQuestion } from '@/content/maths/written/read-question';
import { literalsOf } from '@/shared/arithmetic';

type ScopeCheck = (operands: number[], printed: string) => boolean;

const isWithin1000: ScopeCheck = (operands) => operands.every((operand) => operand <= 1000);

/** The limit that a point's name states, by point id. */
const SCOPE_CHECKS: Record<string, ScopeCheck> = {
  'three-digit-addition': isWithin1000,
  'three-digit-subtraction': isWithin1000,
  'chain-sums-to-1000': isWithin1000,
  'three-number-sums': (operands) => operands.length <= 3,
  'long-multiplication': (operands) => operands.filter((operand) => operand >= 100).length < 2,
  'long-division': ([, divisor = 0]) => divisor < 100,
  'decimals-in-measures': (_, printed) => !/\d\/\d/.test(printed),
};

/** The numbers of the sum that decides the question's point. Empty if there is no such sum. */
function listOperands(printed: string): number[] {
  const question = readQuestion(printed);
  const parts = question.kind === 'comparison' ? [question.left, question.right] : [question];
  const sum = parts
    .flatMap((part) => ('expression' in part ? part.expression : []))
    .find(({ kind }) => kind === 'operation');
  return sum ? literalsOf(sum).map(({ value }) => value.valueOf()) : [];
}

/** False if the point's name would misdescribe the question. The point's method can still teach it. */
export const isInPointScope = (printed: string, pointId: string) =>
  SCOPE_CHECKS[pointId]?.(listOperands(printed), printed) ?? true;
