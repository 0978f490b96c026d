import { and, desc, eq, gte, inArray, isNull, lt, or, sql, type Column } from 'drizzle-orm';
import { activeMinutes } from '@/drizzle/schema/children';
import { lessonProgress } from '@/drizzle/schema/courses';
import { evidence } from '@/drizzle/schema/evidence';
import { quizAttempts } from '@/drizzle/schema/quizzes';
import { careFlags, tutorMessages, tutorSessions } from '@/drizzle/schema/tutor';
import type { Database } from '@/server/database/connection';
import type { Store } from '@/server/services';
import type { Span } from './week';

const during = (time: Column, { start, end }: Span) => and(gte(time, start), lt(time, end));

/** The days' edges come from our own time zone rules, so PostgreSQL's need not agree with them. */
export async function minutesByDay(db: Database, childId: string, dayStarts: Date[], span: Span): Promise<number[]> {
  const { rows } = await db.execute<{ day: number; minutes: number }>(sql`
    select width_bucket(minute, ${sql.param(dayStarts)}::timestamptz[]) - 1 as day, count(*)::int as minutes
    from ${activeMinutes} where child_id = ${childId} and ${during(activeMinutes.minute, span)} group by 1`);
  return dayStarts.map((_, index) => rows.find(({ day }) => day === index)?.minutes ?? 0);
}

export const countCompleted = (db: Database, childId: string, span: Span): Promise<number> =>
  db.$count(lessonProgress, and(eq(lessonProgress.childId, childId), during(lessonProgress.completedAt, span)));

export async function quizzesIn(db: Database, childId: string, span: Span) {
  const { id, lessonId, subject, score, total, submittedAt } = quizAttempts;
  const rows = await db
    .select({ id, lessonId, subject, right: score, total, at: submittedAt })
    .from(quizAttempts)
    .where(and(eq(quizAttempts.childId, childId), during(submittedAt, span)));
  return rows.flatMap(({ at, ...quiz }) => (at ? { ...quiz, at } : []));
}

export type TakenQuiz = Awaited<ReturnType<typeof quizzesIn>>[number];

/** The sessions that were under way at some time in the span, each with all of the child's turns. */
export async function conversationsIn(db: Database, childId: string, { start, end }: Span) {
  const { id, mode, lessonId, title, startedAt, endedAt, lastMessageIndex } = tutorSessions;
  const { sessionId, position, role } = tutorMessages;
  const lastSpoken = sql`(
    select max(created_at) from ${tutorMessages} latest
    where latest.session_id = ${id} and latest.position >= ${lastMessageIndex})`;
  const wasOpen = and(lt(startedAt, end), or(isNull(endedAt), gte(endedAt, start)));
  const sessions = await db
    .select({ id, mode, lessonId, title })
    .from(tutorSessions)
    .where(and(eq(tutorSessions.childId, childId), wasOpen, gte(lastSpoken, start)));
  const sessionIds = sessions.map((session) => session.id);
  const turns = await db
    .select()
    .from(tutorMessages)
    .where(and(inArray(sessionId, sessionIds), eq(role, 'child')))
    .orderBy(position);
  return sessions.map((session) => ({ ...session, turns: turns.filter((turn) => turn.sessionId === session.id) }));
}

export type PastConversation = Awaited<ReturnType<typeof conversationsIn>>[number];

export type EvidenceRow = typeof evidence.$inferSelect;

const NEWEST_FIRST = [desc(evidence.createdAt), desc(evidence.id)];

export function findingsIn(db: Database, childId: string, span: Span) {
  const { knowledgePointId, subject, source, sourceId, problemId, outcome, createdAt } = evidence;
  return db
    .select({ knowledgePointId, subject, source, sourceId, problemId, outcome, createdAt })
    .from(evidence)
    .where(and(eq(evidence.childId, childId), during(createdAt, span)))
    .orderBy(...NEWEST_FIRST);
}

export type WeekFinding = Awaited<ReturnType<typeof findingsIn>>[number];

export function problemsOf(
  db: Database,
  sourceIds: string[],
  pointIds: string[],
  before: Date,
): Promise<EvidenceRow[]> {
  const { sourceId, knowledgePointId, createdAt } = evidence;
  return db
    .select()
    .from(evidence)
    .where(and(inArray(sourceId, sourceIds), inArray(knowledgePointId, pointIds), lt(createdAt, before)))
    .orderBy(...NEWEST_FIRST);
}

/** The last one worked on comes first. */
export async function openedLessonIds(db: Database, childId: string, courseId: string): Promise<string[]> {
  const rows = await db
    .select({ lessonId: lessonProgress.lessonId })
    .from(lessonProgress)
    .where(and(eq(lessonProgress.childId, childId), eq(lessonProgress.courseId, courseId)))
    .orderBy(desc(lessonProgress.updatedAt));
  return rows.map(({ lessonId }) => lessonId);
}

export const unseenFlags = (db: Database, childId: string) =>
  db
    .select()
    .from(careFlags)
    .where(and(eq(careFlags.childId, childId), isNull(careFlags.seenAt)))
    .orderBy(desc(careFlags.createdAt));

export async function markFlagSeen({ db, clock }: Store, childId: string, id: string): Promise<void> {
  const isUnseen = and(eq(careFlags.childId, childId), eq(careFlags.id, id), isNull(careFlags.seenAt));
  await db.update(careFlags).set({ seenAt: clock.now() }).where(isUnseen);
}
