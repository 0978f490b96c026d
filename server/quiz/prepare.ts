import { randomInt } from 'node:crypto';
import { quizItems, type PlacedLesson } from '@/content/catalogue';
import type { QuizAttempt } from '@/drizzle/schema/quizzes';
import type { Learner } from '@/server/children/queries';
import { requireUnlocked } from '@/server/courses/lessons';
import { seenProblemIds } from '@/server/evidence/queries';
import type { Store } from '@/server/services';
import type { Quiz } from '@/shared/contracts/quiz';
import { MAX_SEED } from '@/shared/random';
import { insertQuiz, openQuiz } from './queries';

async function freshQuiz(
  { db, clock }: Store,
  childId: string,
  { lesson, course }: PlacedLesson,
): Promise<QuizAttempt> {
  const items = quizItems(lesson, randomInt(MAX_SEED), await seenProblemIds(db, childId, lesson.knowledgePointIds));
  return insertQuiz(db, {
    childId,
    lessonId: lesson.id,
    courseId: course.id,
    subject: course.subject,
    quizSeconds: lesson.quizSeconds,
    items,
    total: items.length,
    createdAt: clock.now(),
  });
}

/** The day's limits don't apply, since they never keep a child from the quiz of a lesson just taken. */
export async function prepareQuiz(store: Store, child: Learner, lessonId: string): Promise<Quiz> {
  const placed = await requireUnlocked(store, child, lessonId);
  const attempt = (await openQuiz(store.db, child.id, lessonId)) ?? (await freshQuiz(store, child.id, placed));
  return { ...attempt, title: placed.lesson.title[child.language] };
}
