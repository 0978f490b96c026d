import type { Answer, AnswerInput } from '@/shared/answer';
import type { Figure } from '@/shared/figures';
import { inLanguage, say, type Language } from '@/shared/language';
import { choiceText } from '@/shared/marking';

/** The choices as lines to read out. Pictures and bare numbers need no reading. */
export function spokenChoices(input: Answer | AnswerInput, language: Language): string[] {
  if (input.kind !== 'choice') return [];
  const { options } = input;
  const hasWords = options.some(
    ({ label, figure, picture }) => !figure && !picture && /[a-z\u4e00-\u9fff]/i.test(inLanguage(label, language)),
  );
  return hasWords ? options.map((_, index) => choiceText(options, index, language)) : [];
}

/** Says which end of a queue is its front, which the figure shows only in writing. */
export function getSpokenQueueEnds(figure: Figure | null | undefined, language: Language): string[] {
  if (figure?.kind !== 'queue' || !figure.ends) return [];
  const [left, right] = figure.ends.map((end) => inLanguage(end, language));
  return [say(`左边是${left}，右边是${right}。`, `${left} is on the left. ${right} is on the right.`)[language]];
}
