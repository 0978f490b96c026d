import { solveEquation } from '@/shared/arithmetic';
import { checkWorking } from '@/shared/marking/check-working';
import type { MarkedQuestion } from '@/shared/paper';

type WorkedQuestion = Pick<MarkedQuestion, 'text' | 'working' | 'unsureLineIndexes'>;

const lastSide = (line: string) => line.replace(/=$/, '').split('=').at(-1);

/** A line of working, with what it carries on from if it begins with an equals sign. */
export function statementAt(text: string, working: string[], at: number): string {
  const line = working[at] ?? '';
  return line.startsWith('=') ? `${lastSide(working[at - 1] ?? text)}${line}` : line;
}

/** Whether line `index` is arithmetically true. Undefined if it states nothing that can be checked. */
export function checkLine({ text, working }: WorkedQuestion, index: number): boolean | undefined {
  const root = text.includes('x') ? solveEquation(text) : null;
  if (root) return solveEquation(working[index] ?? '')?.equals(root);
  return checkWorking(statementAt(text, working, index))?.isTrue;
}

/** A misreading seldom yields true arithmetic, so a true line confirms itself and the line that it continues. */
export function isLineConfirmed(question: WorkedQuestion, index: number): boolean {
  if (!question.unsureLineIndexes?.includes(index) || checkLine(question, index)) return true;
  const [line = '', nextLine = ''] = question.working.slice(index);
  const isSingleExpression = line.lastIndexOf('=') <= 0;
  return isSingleExpression && nextLine.startsWith('=') && checkLine(question, index + 1) === true;
}

/** The index of the first line that is false as read, or -1. It may be a misreading. */
export const findFalseLineIndex = (question: WorkedQuestion) =>
  question.working.findIndex((_, index) => checkLine(question, index) === false);

/** The index of the first false line. Null unless its reading and that of every earlier line is confirmed. */
export function findFirstWrongLine(question: WorkedQuestion): number | null {
  const falseIndex = findFalseLineIndex(question);
  const isConfirmed = question.working.slice(0, falseIndex + 1).every((_, index) => isLineConfirmed(question, index));
  return falseIndex >= 0 && isConfirmed ? falseIndex : null;
}

/** `unsureLineIndexes` without the last line, if that line holds only `confirmedAnswer`. */
export function excludeAnswerLine({ working, unsureLineIndexes }: WorkedQuestion, confirmedAnswer: string) {
  const isAnswerLine = (index: number) => index === working.length - 1 && working[index] === `=${confirmedAnswer}`;
  return unsureLineIndexes?.filter((index) => !isAnswerLine(index));
}

/** `working` for display, with an ellipsis for each line whose reading is unconfirmed. */
export const maskUnconfirmedLines = (question: WorkedQuestion) =>
  question.working.map((line, index) => (isLineConfirmed(question, index) ? line : '…'));
