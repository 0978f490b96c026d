import { and, eq, isNull } from 'drizzle-orm';
import { quizAttempts, type QuizAttempt } from '@/drizzle/schema/quizzes';
import type { Caller } from '@/server/auth/tokens';
import { ownedChild } from '@/server/children/queries';
import type { Database } from '@/server/database/connection';
import { found } from '@/server/http/api-error';

const isOpen = isNull(quizAttempts.submittedAt);

export async function findQuiz(db: Database, id: string): Promise<QuizAttempt> {
  const [attempt] = await db.select().from(quizAttempts).where(eq(quizAttempts.id, id));
  return found(attempt, 'record');
}

export async function ownedQuiz(db: Database, caller: Caller, id: string): Promise<QuizAttempt> {
  const attempt = await findQuiz(db, id);
  await ownedChild(db, caller, attempt.childId);
  return attempt;
}

/** The lesson's unsubmitted quiz. */
export async function openQuiz(db: Database, childId: string, lessonId: string): Promise<QuizAttempt | undefined> {
  const [attempt] = await db
    .select()
    .from(quizAttempts)
    .where(and(eq(quizAttempts.childId, childId), eq(quizAttempts.lessonId, lessonId), isOpen));
  return attempt;
}

/** When two phones ask at once, both get the quiz that was stored first. */
export async function insertQuiz(db: Database, quiz: typeof quizAttempts.$inferInsert): Promise<QuizAttempt> {
  const [attempt] = await db
    .insert(quizAttempts)
    .values(quiz)
    .onConflictDoUpdate({
      target: [quizAttempts.childId, quizAttempts.lessonId],
      targetWhere: isOpen,
      set: { lessonId: quiz.lessonId },
    })
    .returning();
  return found(attempt, 'record');
}

type Submitted = Pick<QuizAttempt, 'answers' | 'score' | 'startedAt' | 'submittedAt'>;

/** False when the quiz was submitted before. */
export async function claimSubmission(db: Database, id: string, submitted: Submitted): Promise<boolean> {
  const { rowCount } = await db
    .update(quizAttempts)
    .set(submitted)
    .where(and(eq(quizAttempts.id, id), isOpen));
  return rowCount === 1;
}
