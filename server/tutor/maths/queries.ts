import { and, desc, eq, gt } from 'drizzle-orm';
import { evidence } from '@/drizzle/schema/evidence';
import type { Database } from '@/server/database/connection';

const RECENT_PROBLEMS = 30;

/** Newest first. */
export const recentFindings = (db: Database, childId: string, since: Date) =>
  db
    .select({
      knowledgePointId: evidence.knowledgePointId,
      problemId: evidence.problemId,
      outcome: evidence.outcome,
      misconceptionId: evidence.misconceptionId,
    })
    .from(evidence)
    .where(and(eq(evidence.childId, childId), eq(evidence.subject, 'maths'), gt(evidence.createdAt, since)))
    .orderBy(desc(evidence.createdAt), desc(evidence.outcome))
    .limit(RECENT_PROBLEMS);
