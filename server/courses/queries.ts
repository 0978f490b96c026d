import { and, eq, inArray, sql, sum, type SQL } from 'drizzle-orm';
import type { Lesson } from '@/content/course';
import { lessonProgress, schoolPlaces } from '@/drizzle/schema/courses';
import type { Database } from '@/server/database/connection';

export type SchoolPlaceRow = typeof schoolPlaces.$inferSelect;

const ONE_LESSON = [lessonProgress.childId, lessonProgress.lessonId];

export const progressIn = (db: Database, childId: string, courseIds: string[]) =>
  db
    .select()
    .from(lessonProgress)
    .where(and(eq(lessonProgress.childId, childId), inArray(lessonProgress.courseId, courseIds)));

export const schoolPlacesOf = (db: Database, childId: string) =>
  db.select().from(schoolPlaces).where(eq(schoolPlaces.childId, childId));

export async function saveSchoolPlace(db: Database, place: SchoolPlaceRow): Promise<void> {
  await db
    .insert(schoolPlaces)
    .values(place)
    .onConflictDoUpdate({ target: [schoolPlaces.childId, schoolPlaces.courseId], set: place });
}

export async function starsEarned(db: Database, childId: string): Promise<number> {
  const [earned] = await db
    .select({ stars: sum(lessonProgress.stars) })
    .from(lessonProgress)
    .where(eq(lessonProgress.childId, childId));
  return Number(earned?.stars ?? 0);
}

/** A completed lesson stays completed while it is redone, or the next one would lock again. */
export async function markOpened(db: Database, childId: string, lesson: Lesson, updatedAt: Date): Promise<void> {
  await db
    .insert(lessonProgress)
    .values({ childId, lessonId: lesson.id, courseId: lesson.courseId, status: 'inProgress', updatedAt })
    .onConflictDoUpdate({ target: ONE_LESSON, set: { updatedAt } });
}

/** Its placeholders are `childId`, `lessonId`, `lastMessageIndex` and `now`, so that it can be part of a prepared query. */
export function markPosition(db: Database, onlyIf?: SQL) {
  const { childId, lessonId } = lessonProgress;
  return db
    .update(lessonProgress)
    .set({ lastMessageIndex: sql`${sql.placeholder('lastMessageIndex')}`, updatedAt: sql`${sql.placeholder('now')}` })
    .where(and(eq(childId, sql.placeholder('childId')), eq(lessonId, sql.placeholder('lessonId')), onlyIf));
}

interface Completion {
  childId: string;
  lessonId: string;
  courseId: string;
  stars: number;
  completedAt: Date;
}

export async function markCompleted(db: Database, completion: Completion): Promise<void> {
  await db
    .insert(lessonProgress)
    .values({ ...completion, status: 'completed', updatedAt: completion.completedAt })
    .onConflictDoUpdate({
      target: ONE_LESSON,
      set: {
        status: 'completed',
        stars: sql`greatest(${lessonProgress.stars}, excluded.stars)`,
        completedAt: sql`least(${lessonProgress.completedAt}, excluded.completed_at)`,
        updatedAt: sql`greatest(${lessonProgress.updatedAt}, excluded.updated_at)`,
      },
    });
}
