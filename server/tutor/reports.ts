import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { replyReports, tutorMessages, tutorSessions } from '@/drizzle/schema/tutor';
import type { Database } from '@/server/database/connection';
import { found } from '@/server/http/api-error';
import type { Store } from '@/server/services';
import type { ReplyReport } from '@/shared/contracts/tutor';

/** Reporting a reply again only changes the reason. */
export async function reportReply({ db, clock }: Store, sessionId: string, { messageId, reason }: ReplyReport) {
  const [reply] = await db
    .select({ id: tutorMessages.id })
    .from(tutorMessages)
    .where(
      and(eq(tutorMessages.sessionId, sessionId), eq(tutorMessages.id, messageId), eq(tutorMessages.role, 'tutor')),
    );
  await db
    .insert(replyReports)
    .values({ sessionId, messageId: found(reply, 'reply').id, reason, createdAt: clock.now() })
    .onConflictDoUpdate({ target: [replyReports.sessionId, replyReports.messageId], set: { reason } });
}

/** Newest first, each with the child's words that it answered, and nothing that says who the child is. */
export function reportedReplies(db: Database, count: number) {
  const earlier = alias(tutorMessages, 'earlier');
  const answered = db
    .select({ text: earlier.text })
    .from(earlier)
    .where(
      and(
        eq(earlier.sessionId, tutorMessages.sessionId),
        eq(earlier.role, 'child'),
        lt(earlier.position, tutorMessages.position),
      ),
    )
    .orderBy(desc(earlier.position))
    .limit(1);
  return db
    .select({
      reportedAt: replyReports.createdAt,
      reason: replyReports.reason,
      sessionId: replyReports.sessionId,
      lessonId: tutorSessions.lessonId,
      scenario: tutorSessions.scenario,
      child: sql<string | null>`${answered}`,
      reply: tutorMessages.text,
    })
    .from(replyReports)
    .innerJoin(tutorSessions, eq(tutorSessions.id, replyReports.sessionId))
    .innerJoin(
      tutorMessages,
      and(eq(tutorMessages.sessionId, replyReports.sessionId), eq(tutorMessages.id, replyReports.messageId)),
    )
    .orderBy(desc(replyReports.createdAt))
    .limit(count);
}
