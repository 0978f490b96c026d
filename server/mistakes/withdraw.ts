import { and, desc, eq, ne, notInArray, sql } from 'drizzle-orm';
import { evidence } from '@/drizzle/schema/evidence';
import { mistakeEntries } from '@/drizzle/schema/mistakes';
import type { Database } from '@/server/database/connection';
import type { Sitting } from '@/server/evidence/queries';

/** Takes a sitting's entries out of the book, except those that are kept. One that was also missed elsewhere passes to that sitting. */
export async function withdrawMistakes(
  db: Database,
  { childId, sourceId }: Sitting,
  keptItemIds: string[],
): Promise<void> {
  const isWithdrawn = and(
    eq(mistakeEntries.childId, childId),
    eq(mistakeEntries.sourceId, sourceId),
    notInArray(mistakeEntries.itemId, keptItemIds),
  );
  const elsewhere = db
    .selectDistinctOn([evidence.problemId])
    .from(evidence)
    .where(and(eq(evidence.childId, childId), eq(evidence.outcome, 'missed'), ne(evidence.sourceId, sourceId)))
    .orderBy(evidence.problemId, desc(evidence.createdAt))
    .as('elsewhere');
  await db
    .update(mistakeEntries)
    .set({
      source: sql`${elsewhere.source}`,
      sourceId: sql`${elsewhere.sourceId}`,
      given: sql`${elsewhere.given}`,
      misconceptionId: sql`${elsewhere.misconceptionId}`,
      missedAt: sql`${elsewhere.createdAt}`,
    })
    .from(elsewhere)
    .where(and(isWithdrawn, eq(elsewhere.problemId, mistakeEntries.itemId)));
  await db.delete(mistakeEntries).where(isWithdrawn);
}
