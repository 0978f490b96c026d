import type Fraction from 'fraction.js';
import type { Answer } from '@/shared/answer';
import { formatValue } from '@/shared/arithmetic';
import { choiceLetter, showAnswer } from '@/shared/marking';

export const JUDGEMENTS = ['√', '×'];
export const OPERATORS = ['+', '-', '×', '÷'];

/** Written as a fraction when the question has fractions. */
export const numberAnswer = (value: Fraction, question = ''): Answer => ({
  kind: 'number',
  value: formatValue(value, question.includes('/') ? 'fraction' : 'decimal'),
});

export const choiceAnswer = (labels: string[], correct: number): Answer => ({
  kind: 'choice',
  options: labels.map((label) => ({ label })),
  correct,
});

export const judgement = (isTrue: boolean) => choiceAnswer(JUDGEMENTS, isTrue ? 0 : 1);

/** The answer as a child writes it in a blank. */
export function asWritten(answer: Answer): string {
  if (answer.kind !== 'choice') return showAnswer(answer, 'zh');
  const { label } = answer.options[answer.correct] ?? {};
  return [...JUDGEMENTS, ...OPERATORS].find((sign) => sign === label) ?? choiceLetter(answer.correct);
}
