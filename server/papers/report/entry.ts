import { asWritten, JUDGEMENTS } from '@/server/papers/marking/answers';
import { splitOptions } from '@/server/papers/marking/choice-keys';
import type { ReportQuestion } from '@/shared/contracts/papers';
import { choiceLetter } from '@/shared/marking';
import { ANSWER_SEPARATOR, BLANK, type MarkedQuestion } from '@/shared/paper';

const FIRST_GRADE_WITH_FRACTIONS = 3;
const USUAL_OPTIONS = 4;

/** The way to enter whatever a child might have written here. It never hints at the right answer, or at our guess. */
export function entryFor({ form, text, expected, subject }: MarkedQuestion, grade: number): ReportQuestion['entry'] {
  const hasSeveralBlanks = text.split(BLANK).length > 2;
  if (form === 'judge') return JUDGEMENTS;
  if (form === 'choice') {
    return Array.from({ length: Math.max(USUAL_OPTIONS, splitOptions(text).length - 1) }, (_, index) =>
      choiceLetter(index),
    );
  }
  if (!hasSeveralBlanks && (expected ? expected.kind === 'comparison' : form === 'compare')) return ['<', '=', '>'];
  if (!hasSeveralBlanks && expected?.kind === 'choice')
    return expected.options.map((_, correct) => asWritten({ ...expected, correct }));

  const isNumeric = expected ? ['number', 'remainder', 'estimate'].includes(expected.kind) : form !== 'fill';
  if (!isNumeric || subject === 'english') return { kind: 'words', tiles: null };
  const keys = [
    ...(grade >= FIRST_GRADE_WITH_FRACTIONS || /\d[./]\d/.test(text) ? ['.', '/'] : []),
    ...(/\/|分数/.test(text) ? [' '] : []),
    ...(/%|百分|折|率/.test(text) ? ['%'] : []),
    ...(/÷|余/.test(text) ? ['……'] : []),
    ...(/负|零下|(?<![\d)%])-\d/.test(text) ? ['-'] : []),
    ...(hasSeveralBlanks ? [ANSWER_SEPARATOR] : []),
  ];
  return { kind: 'keypad', keys, suffix: null };
}
