import type { QuizAttempt } from '@/drizzle/schema/quizzes';
import { recordActiveSpan } from '@/server/activity/minutes';
import { markCompleted } from '@/server/courses/queries';
import type { Database } from '@/server/database/connection';
import { recordEvidence, type Finding, type Sitting } from '@/server/evidence/queries';
import { ApiError } from '@/server/http/api-error';
import { mistakeOn } from '@/server/mistakes/cause';
import { addMistakes } from '@/server/mistakes/queries';
import type { Store } from '@/server/services';
import { retireLessonSession } from '@/server/tutor/queries';
import type { QuizResult, QuizSubmission } from '@/shared/contracts/quiz';
import type { Item } from '@/shared/item';
import { quizResult, scoreQuiz } from '@/shared/quiz';
import { claimSubmission, findQuiz } from './queries';
import { quizTimes } from './times';

const sittingOf = ({ id, childId, subject }: QuizAttempt, at: Date): Sitting => ({
  childId,
  subject,
  source: 'quiz',
  sourceId: id,
  at,
});

const findingOn = (item: Item, given: string | null, isRight = false): Finding => ({
  knowledgePointId: item.knowledgePointId,
  problemId: item.id,
  question: item.prompt,
  given,
  outcome: isRight ? 'alone' : 'missed',
  misconceptionId: isRight ? null : mistakeOn(item, given).misconceptionId,
});

/** No lock is checked: a quiz that the child was given counts, however late the phone can send it. */
export function submitQuiz(
  { db, clock }: Store,
  attempt: QuizAttempt,
  submission: QuizSubmission,
): Promise<QuizResult> {
  const { id, childId, lessonId, courseId, items } = attempt;
  const answers = items.map((_, index) => submission.answers[index]?.trim() || null);
  const { marks, ...result } = scoreQuiz(items, answers);
  const { startedAt, submittedAt, activeUntil } = quizTimes(attempt, { ...submission, answers }, clock.now());
  const findings = items.map((item, index) => findingOn(item, answers[index] ?? null, marks[index]));

  return db.transaction(async (transaction) => {
    if (!(await claimSubmission(transaction, id, { answers, score: result.score, startedAt, submittedAt }))) {
      const first = await findQuiz(transaction, id);
      return quizResult(first.score, first.total);
    }
    await markCompleted(transaction, { childId, lessonId, courseId, stars: result.stars, completedAt: submittedAt });
    await retireLessonSession(transaction, childId, lessonId, clock.now());
    await recordEvidence(transaction, sittingOf(attempt, submittedAt), findings);
    await recordActiveSpan(transaction, childId, startedAt, activeUntil);
    return result;
  });
}

export async function keepQuizMistakes(db: Database, attempt: QuizAttempt, itemIds: string[]): Promise<void> {
  const { items, answers, submittedAt } = attempt;
  if (!submittedAt) throw new ApiError('conflict', 'Submit the quiz first.');
  const { marks } = scoreQuiz(items, answers);
  const mistakes = items.flatMap((item, index) =>
    itemIds.includes(item.id) && !marks[index] ? mistakeOn(item, answers[index] ?? null) : [],
  );
  await addMistakes(db, sittingOf(attempt, submittedAt), mistakes);
}
