import { and, desc, eq, getTableColumns, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { evidence } from '@/drizzle/schema/evidence';
import type { Database } from '@/server/database/connection';

export type NewEvidence = typeof evidence.$inferInsert;

/** One lesson, quiz or paper. */
export type Sitting = Pick<NewEvidence, 'childId' | 'subject' | 'source' | 'sourceId'> & { at: Date };

export type Finding = Pick<
  NewEvidence,
  'knowledgePointId' | 'problemId' | 'outcome' | 'question' | 'given' | 'misconceptionId'
>;

const REMEMBERED_PROBLEMS = 100;

export const createEvidenceRows = ({ at, ...sitting }: Sitting, findings: Finding[]): NewEvidence[] =>
  findings.map((finding) => ({ ...sitting, ...finding, createdAt: at }));

/** The first finding on a problem of a sitting stands, so a repeated call adds nothing. */
export async function recordEvidence(db: Database, sitting: Sitting, findings: Finding[]): Promise<void> {
  if (findings.length === 0) return;
  await db.insert(evidence).values(createEvidenceRows(sitting, findings)).onConflictDoNothing();
}

/** An insert for use in a larger prepared statement. Its `evidenceRows` parameter is a JSON array of `NewEvidence`. */
export function buildEvidenceInsert(db: Database, condition: SQL) {
  const columns = Object.entries(getTableColumns(evidence)).map(
    ([name, column]) => sql`${sql.identifier(name)} ${sql.raw(column.getSQLType())}`,
  );
  const rows = sql`json_to_recordset(${sql.placeholder('evidenceRows')}) as input(${sql.join(columns, sql`, `)})`;
  // Drizzle lists every column, so "overriding user value" makes PostgreSQL generate `id` itself.
  return db
    .insert(evidence)
    .select(sql`overriding user value select * from ${rows} where ${condition}`)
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

/** Removes the credit for a problem. A miss on it stays. */
export async function deleteSolvedEvidence(db: Database, sourceId: string, problemId: string): Promise<void> {
  await db
    .delete(evidence)
    .where(and(eq(evidence.sourceId, sourceId), eq(evidence.problemId, problemId), ne(evidence.outcome, 'missed')));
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
