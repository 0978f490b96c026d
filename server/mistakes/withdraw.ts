import { and, desc, eq, ne, notInArray, sql } from 'drizzle-orm';
import { evidence } from '@/drizzle/schema/evidence';
import { mistakeEntries } from '@/drizzle/schema/mistakes';
import type { Database } from '@/server/database/connection';
import type { Sitting } from '@/server/evidence/queries';
import { removePaperSlip } from './paper-slip';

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
  const reassigned = await db
    .update(mistakeEntries)
    .set({
      source: sql`${elsewhere.source}`,
      sourceId: sql`${elsewhere.sourceId}`,
      knowledgePointId: sql`${elsewhere.knowledgePointId}`,
      given: sql`${elsewhere.given}`,
      misconceptionId: sql`${elsewhere.misconceptionId}`,
      missedAt: sql`${elsewhere.createdAt}`,
    })
    .from(elsewhere)
    .where(and(isWithdrawn, eq(elsewhere.problemId, mistakeEntries.itemId)))
    .returning({ id: mistakeEntries.id, item: mistakeEntries.item, knowledgePointId: mistakeEntries.knowledgePointId });
  for (const { id, item, knowledgePointId } of reassigned) {
    await db
      .update(mistakeEntries)
      .set({ item: { ...removePaperSlip(item), knowledgePointId } })
      .where(eq(mistakeEntries.id, id));
  }
  await db.delete(mistakeEntries).where(isWithdrawn);
}
