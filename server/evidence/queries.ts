import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { evidence } from '@/drizzle/schema/evidence';
import type { Database } from '@/server/database/connection';

type NewEvidence = typeof evidence.$inferInsert;

/** One lesson, quiz or paper. */
export type Sitting = Pick<NewEvidence, 'childId' | 'subject' | 'source' | 'sourceId'> & { at: Date };

export type Finding = Pick<
  NewEvidence,
  'knowledgePointId' | 'problemId' | 'outcome' | 'question' | 'given' | 'misconceptionId'
>;

const REMEMBERED_PROBLEMS = 100;

/** The first finding on a problem of a sitting stands, so a repeated call adds nothing. */
export async function recordEvidence(db: Database, { at, ...sitting }: Sitting, findings: Finding[]): Promise<void> {
  if (findings.length === 0) return;
  await db
    .insert(evidence)
    .values(findings.map((finding) => ({ ...sitting, ...finding, createdAt: at })))
    .onConflictDoNothing();
}

export function replaceEvidence(db: Database, sitting: Sitting, findings: Finding[]): Promise<void> {
  return db.transaction(async (transaction) => {
    // Two corrections at once would each miss the rows that the other adds.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${sitting.sourceId}))`);
    await transaction.delete(evidence).where(eq(evidence.sourceId, sitting.sourceId));
    await recordEvidence(transaction, sitting, findings);
  });
}

export async function seenProblemIds(db: Database, childId: string, pointIds: string[]): Promise<string[]> {
  const rows = await db
    .select({ problemId: evidence.problemId })
    .from(evidence)
    .where(and(eq(evidence.childId, childId), inArray(evidence.knowledgePointId, pointIds)))
    .orderBy(desc(evidence.createdAt))
    .limit(REMEMBERED_PROBLEMS);
  return rows.map(({ problemId }) => problemId);
}
