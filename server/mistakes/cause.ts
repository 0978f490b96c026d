import { findKnowledgePoint } from '@/content/catalogue';
import { areaOfPoint } from '@/content/english/points';
import { findMisconception } from '@/content/maths/misconceptions/catalogue';
import type { Answer } from '@/shared/answer';
import type { ErrorType } from '@/shared/enums';
import type { Item } from '@/shared/item';
import { markAnswer } from '@/shared/marking';
import { matchTrap } from '@/shared/marking/match-trap';
import type { Mistake } from './queries';

const USUAL_ERRORS: Partial<Record<Answer['kind'], ErrorType>> = {
  number: 'calculation',
  remainder: 'calculation',
  ratio: 'calculation',
  estimate: 'calculation',
  expression: 'method',
};

export function likelyErrorType(answer: Answer, given: string): ErrorType {
  const isBadlyWritten = markAnswer(answer, given).verdict !== 'wrong';
  return isBadlyWritten ? 'notation' : (USUAL_ERRORS[answer.kind] ?? 'concept');
}

function errorTypeOn({ knowledgePointId, type, answer }: Item, given: string): ErrorType {
  if (findKnowledgePoint(knowledgePointId)?.subject !== 'english') return likelyErrorType(answer, given);
  // Word order is grammar even in a phonics lesson.
  return type === 'reorder' ? 'grammar' : areaOfPoint(knowledgePointId);
}

/** Names the cause of an answer that was not right. A misconception is named only when no other gives that answer. */
export function mistakeOn(item: Item, given: string | null): Mistake {
  if (!given) return { item, given, errorType: 'unanswered' };
  const trap = matchTrap(item.answer, item.traps, given);
  const misconception = trap && !trap.isAmbiguous ? findMisconception(trap.misconceptionId) : undefined;
  return {
    item,
    given,
    misconceptionId: misconception?.id,
    errorType: misconception?.errorType ?? errorTypeOn(item, given),
  };
}
