import type { AnswerOf } from '@/shared/answer';
import { englishWords } from '@/shared/marking/english-words';
import { noAnswer, right, wrong, wrongForm, type Mark } from '@/shared/marking/mark';

const hasDigits = (text: string) => /\d/.test(text);

export function markWords({ accepted }: AnswerOf<'words'>, given: string): Mark {
  const words = englishWords(given).join(' ');
  if (!words) return noAnswer('noValue');
  const matches = accepted.filter((text) => englishWords(text).join(' ') === words);
  if (matches.length === 0) return wrong(given);
  // "8" is no spelling of "eight".
  return /[a-z]/i.test(given) || matches.some(hasDigits) ? right(given) : wrongForm(given, 'needsWords');
}
