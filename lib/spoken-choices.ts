import type { Answer, AnswerInput } from '@/shared/answer';
import { inLanguage, type Language } from '@/shared/language';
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
