import type { Outcome } from '@/shared/enums';
import type { Item } from '@/shared/item';
import { markAnswer } from './mark-answer';

export function outcomeOfTries({ answer }: Item, tries: string[]): Outcome {
  const rightAt = tries.findIndex((given) => markAnswer(answer, given).verdict === 'right');
  return rightAt === 0 ? 'alone' : rightAt > 0 ? 'helped' : 'missed';
}
