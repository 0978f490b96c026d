import { wrongAnswers } from '@/dev/answer-key';
import type { Item } from '@/shared/item';
import type { Language } from '@/shared/language';
import { markAnswer, showAnswer } from '@/shared/marking';

/** A wrong answer that a child might give: a misconception's, or a digit or letter out. */
export function slipOn(
  { answer, traps }: Pick<Item, 'answer' | 'traps'>,
  language: Language,
  earlierMisses = 0,
): string {
  const right = showAnswer(answer, language);
  const nearly = [1, 2, 10].map((offBy) => right.replace(/\d+/, (digits) => `${Number(digits) + offBy}`));
  const likely = [...traps.map(({ given }) => given), ...nearly, right.replace(/([a-z])([a-z])\b/, '$2$1')];
  const slips = answer.kind === 'choice' ? [] : likely.filter((text) => markAnswer(answer, text).verdict === 'wrong');
  const wrong = slips.length > 0 ? slips : wrongAnswers(answer, language);
  return wrong[earlierMisses % wrong.length] ?? '?';
}
