import { and, count, eq, lte, sql } from 'drizzle-orm';
import { mistakeEntries } from '@/drizzle/schema/mistakes';
import type { Database } from '@/server/database/connection';
import type { Sitting } from '@/server/evidence/queries';
import type { Store } from '@/server/services';

export type Mistake = Pick<typeof mistakeEntries.$inferInsert, 'item' | 'given' | 'errorType' | 'misconceptionId'>;

/** A question has one entry. Adding it again changes nothing, unless a later sitting missed it: that reopens it. */
export async function addMistakes(db: Database, { at, ...sitting }: Sitting, mistakes: Mistake[]): Promise<void> {
  const distinct = [...new Map(mistakes.map((mistake) => [mistake.item.id, mistake])).values()];
  if (distinct.length === 0) return;
  const rows = distinct.map((mistake) => {
    const { id: itemId, knowledgePointId, prompt } = mistake.item;
    return {
      ...sitting,
      ...mistake,
      itemId,
      knowledgePointId,
      sourceText: prompt.zh,
      missedAt: at,
      dueAt: at,
      createdAt: at,
    };
  });
  await db
    .insert(mistakeEntries)
    .values(rows)
    .onConflictDoUpdate({
      target: [mistakeEntries.childId, mistakeEntries.itemId],
      setWhere: sql`${mistakeEntries.sourceId} <> excluded.source_id and ${mistakeEntries.missedAt} < excluded.missed_at`,
      set: {
        ...sitting,
        given: sql`excluded.given`,
        errorType: sql`excluded.error_type`,
        misconceptionId: sql`excluded.misconception_id`,
        mastered: false,
        missedAt: at,
        dueAt: at,
      },
    });
}

export const countMistakes = ({ db, clock }: Store, childId: string) =>
  db
    .select({
      subject: mistakeEntries.subject,
      open: count(),
      due: sql`count(*) filter (where ${lte(mistakeEntries.dueAt, clock.now())})`.mapWith(Number),
    })
    .from(mistakeEntries)
    .where(and(eq(mistakeEntries.childId, childId), eq(mistakeEntries.mastered, false)))
    .groupBy(mistakeEntries.subject);
