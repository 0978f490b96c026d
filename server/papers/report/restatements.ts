import { splitOptions } from '@/server/papers/marking/choice-keys';
import { withBlanksMarked } from '@/server/papers/marking/mark-question';
import { inSigns } from '@/server/papers/marking/word-keys';
import { choiceLetter } from '@/shared/marking';
import type { MarkedQuestion } from '@/shared/paper';

export type AnsweredText = Pick<MarkedQuestion, 'text' | 'answer'>;

/** Matches the output of `inSigns` for one operation on two numbers, such as "[24×3]=_". */
const SINGLE_OPERATION = /^\[?([\d./%]+[-+×÷][\d./%]+)\]?=_$/;

/** "24×3=( ) A.62 B.72" answered "A" becomes "24×3=( )" answered "62". */
function resolveChoice({ text, answer }: AnsweredText): AnsweredText | undefined {
  const [stem = '', ...options] = splitOptions(text);
  const selected = options.find((_, index) => choiceLetter(index) === answer.toUpperCase());
  return options.length > 0 ? { text: stem, answer: selected ?? '' } : undefined;
}

/** "24的3倍是( )" becomes "24×3=". */
function convertToNotation({ text, answer }: AnsweredText): AnsweredText | undefined {
  const operation = SINGLE_OPERATION.exec(inSigns(withBlanksMarked(text)))?.[1];
  return operation ? { text: `${operation}=`, answer } : undefined;
}

/** The question as printed, then its equivalents in the plainer forms that `classify` recognises. */
export function listRestatements(question: MarkedQuestion): AnsweredText[] {
  const withoutOptions = question.form === 'choice' ? resolveChoice(question) : undefined;
  const inNotation = convertToNotation(withoutOptions ?? question);
  return [question, withoutOptions, inNotation].filter((restatement) => restatement !== undefined);
}
