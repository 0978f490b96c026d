import type { QuizResult } from './contracts/quiz';
import type { Item } from './item';
import { markAnswer } from './marking';

const PASS_PERCENT = 60;

interface QuizScore extends QuizResult {
  /** Whether each item was right. */
  marks: boolean[];
}

/** A star for finishing, one for passing and one for getting everything right. */
export function quizResult(score: number, total: number): QuizResult {
  const passed = 100 * score >= PASS_PERCENT * total;
  return { score, total, passed, stars: 1 + Number(passed) + Number(score === total) };
}

/** Answers are in the items' order. An unanswered item counts wrong. */
export function scoreQuiz(items: readonly Item[], answers: readonly (string | null)[]): QuizScore {
  const marks = items.map(({ answer }, index) => markAnswer(answer, answers[index] ?? '').verdict === 'right');
  return { ...quizResult(marks.filter(Boolean).length, items.length), marks };
}
