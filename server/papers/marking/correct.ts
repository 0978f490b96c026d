import { exactValue } from '@/shared/arithmetic';
import { ANSWER_SEPARATOR, type MarkedQuestion } from '@/shared/paper';
import { markQuestion } from './mark-question';
import { asDivisions } from './other-readings';
import { excludeAnswerLine } from './working';

interface Correction {
  text?: string;
  answer?: string;
  /** The family's tick, from the teacher's marks. It overrules a model or a word list, but not arithmetic. */
  mark?: 'right' | 'wrong';
}

const LINE_RESULT = /(?<==)[\d./ …]+(?=[^=+×÷\d-]*$)/;

/** Each part of the answer was read from a result in `working`, so `answer` replaces the misreading there too. */
function replaceMisreadResults(question: MarkedQuestion, answer: string): string[] {
  const working = [...question.working];
  const correctedParts = answer.split(ANSWER_SEPARATOR);
  for (const [partIndex, misread] of question.answer.split(ANSWER_SEPARATOR).entries()) {
    const lineIndex = question.working.findLastIndex((line) => LINE_RESULT.exec(line)?.[0] === misread);
    const line = question.working[lineIndex];
    if (line) working[lineIndex] = line.replace(LINE_RESULT, () => correctedParts[partIndex]?.trim() ?? misread);
  }
  return working;
}

/** When the family reports a misreading, the OCR failed on this question, so its working becomes unconfirmed too. */
function correctWorking(question: MarkedQuestion, correction: Correction) {
  const { text = question.text } = correction;
  const answer = (correction.answer ?? question.answer).trim();
  const working = replaceMisreadResults(question, answer);
  const isUnpromptedEdit = correction.answer !== undefined && question.doubt !== 'reading';
  const wasMisread = isUnpromptedEdit || text !== question.text || answer !== question.answer;
  const unsureLineIndexes = wasMisread ? [...working.keys()] : question.unsureLineIndexes;
  if (correction.answer === undefined) return { working, unsureLineIndexes };
  return { working, unsureLineIndexes: excludeAnswerLine({ text, working, unsureLineIndexes }, answer) };
}

/** A sum typed as "15+15", or with `answer` as "15+15=20", becomes "15+15=". */
function normalizeTypedText(text: string, answer: string): string {
  const [sum = '', ...results] = text.split('=').map((side) => side.trim());
  const isSum = exactValue(sum) && results.every((result) => result === answer.trim());
  return isSum ? `${sum}=` : text.trim();
}

/** Marks a question again, with what the family says is on the paper. */
export function correctQuestion(question: MarkedQuestion, correction: Correction, grade?: number): MarkedQuestion {
  const { text = question.text, answer = question.answer, mark } = correction;
  const { key, printed }: Partial<MarkedQuestion> = text === question.text ? question : {};
  const read = {
    ...question,
    text: text === question.text ? text.trim() : normalizeTypedText(text, answer),
    otherText: undefined,
    answer: answer.trim(),
    ...correctWorking(question, correction),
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
