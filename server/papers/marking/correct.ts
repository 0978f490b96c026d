import { exactValue } from '@/shared/arithmetic';
import type { MarkedQuestion } from '@/shared/paper';
import { markQuestion } from './mark-question';
import { asDivisions } from './other-readings';

interface Correction {
  text?: string;
  answer?: string;
  /** The family's tick, from the teacher's marks. It overrules a model or a word list, but not arithmetic. */
  mark?: 'right' | 'wrong';
}

/** The answer was read from the last line of working, so a misreading is mended there too. */
function withAnswer({ working, answer: misread }: MarkedQuestion, answer: string): string[] {
  const mend = (line: string) =>
    line.replace(/(?<==)[\d./ …]+(?=[^=+×÷\d-]*$)/, (result) => (result === misread ? answer : result));
  return working.map((line, index) => (index === working.length - 1 ? mend(line) : line));
}

/** Marks a question again, with what the family says is on the paper. */
export function correctQuestion(question: MarkedQuestion, correction: Correction, grade?: number): MarkedQuestion {
  const { text = question.text, answer = question.answer, mark } = correction;
  const { key, printed }: Partial<MarkedQuestion> = text === question.text ? question : {};
  const read = {
    ...question,
    text: text !== question.text && exactValue(text) && !text.includes('=') ? `${text.trim()}=` : text.trim(),
    otherText: undefined,
    answer: answer.trim(),
    working: withAnswer(question, answer.trim()),
    key,
    printed,
  };
  const markedAs = (reading: string) => ({
    ...read,
    text: reading,
    ...markQuestion({ ...read, text: reading }, grade),
  });
  // The family is asked only for the answer, though a blur may have changed the sign as well.
  const isSignInDoubt =
    question.doubt === 'reading' && !question.otherText && text === question.text && text.endsWith('=');
  const divisions = isSignInDoubt ? asDivisions(read.text).map(markedAs) : [];
  const marked = divisions.find((division) => division.mark === 'right') ?? markedAs(read.text);

  const byArithmetic = markQuestion({ ...read, key: undefined, working: [] }, grade).mark;
  if (!mark || mark === marked.mark || (byArithmetic !== 'unsure' && !question.subject)) return marked;
  return {
    ...marked,
    mark,
    doubt: null,
    expected: marked.mark === 'unsure' && mark === 'wrong' ? marked.expected : null,
    firstWrongLine: null,
  };
}
