import type { Quiz } from '@/shared/contracts/quiz';
import { showAnswer } from '@/shared/marking';
import type { Family } from './families';

export async function fetchQuiz({ parent, child }: Family, lessonId: string): Promise<Quiz> {
  return (await parent.post('/quizzes', { childId: child.id, lessonId }).expect(200)).body;
}

/** The first `count` items answered rightly, and the rest left blank. */
export const rightAnswers = ({ items }: Quiz, count = items.length) =>
  items.map(({ answer }, index) => (index < count ? showAnswer(answer, 'en') : null));

export function submitAnswers({ parent, clock }: Family, quiz: Quiz, answers: (string | null)[], times?: object) {
  const now = clock.now();
  return parent.post(`/quizzes/${quiz.id}/submission`, { answers, startedAt: now, submittedAt: now, ...times });
}

export async function takeQuiz(family: Family, lessonId: string, rightCount?: number): Promise<Quiz> {
  const quiz = await fetchQuiz(family, lessonId);
  await submitAnswers(family, quiz, rightAnswers(quiz, rightCount)).expect(200);
  return quiz;
}

export const keepMistakes = ({ parent }: Family, quiz: Quiz) =>
  parent.post(`/quizzes/${quiz.id}/mistakes`, { itemIds: quiz.items.map(({ id }) => id) });
