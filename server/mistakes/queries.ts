import { and, asc, count, desc, eq, inArray, lte, sql } from 'drizzle-orm';
import { mistakeEntries, type MistakeRow } from '@/drizzle/schema/mistakes';
import type { Caller } from '@/server/auth/tokens';
import { ownedChild } from '@/server/children/queries';
import type { Database } from '@/server/database/connection';
import type { Sitting } from '@/server/evidence/queries';
import { found } from '@/server/http/api-error';
import type { Store } from '@/server/services';
import type { MistakeSelection } from '@/shared/contracts/mistakes';
import type { Schedule } from './schedule';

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
        item: sql`excluded.item`,
        knowledgePointId: sql`excluded.knowledge_point_id`,
        given: sql`excluded.given`,
        errorType: sql`excluded.error_type`,
        misconceptionId: sql`excluded.misconception_id`,
        mastered: false,
        rightInARow: 0,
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

const onShelf = (childId: string, { subject, shelf }: MistakeSelection) =>
  and(
    eq(mistakeEntries.childId, childId),
    eq(mistakeEntries.mastered, shelf === 'mastered'),
    eq(mistakeEntries.subject, subject),
  );

export function listMistakes(
  db: Database,
  childId: string,
  filter: MistakeSelection,
  limit: number,
  offset = 0,
): Promise<MistakeRow[]> {
  const { knowledgePointId, shelf } = filter;
  const isOnPoint = knowledgePointId ? eq(mistakeEntries.knowledgePointId, knowledgePointId) : undefined;
  return db
    .select()
    .from(mistakeEntries)
    .where(and(onShelf(childId, filter), isOnPoint))
    .orderBy((shelf === 'mastered' ? desc : asc)(mistakeEntries.dueAt), mistakeEntries.id)
    .limit(limit)
    .offset(offset);
}

export const findMistakesByItemIds = (db: Database, childId: string, itemIds: string[]): Promise<MistakeRow[]> =>
  db
    .select()
    .from(mistakeEntries)
    .where(and(eq(mistakeEntries.childId, childId), inArray(mistakeEntries.itemId, itemIds)));

export const countByPoint = (db: Database, childId: string, filter: MistakeSelection) =>
  db
    .select({ id: mistakeEntries.knowledgePointId, count: count() })
    .from(mistakeEntries)
    .where(onShelf(childId, filter))
    .groupBy(mistakeEntries.knowledgePointId)
    .orderBy(desc(count()), mistakeEntries.knowledgePointId);

export async function ownedMistake(db: Database, caller: Caller, id: string) {
  const [row] = await db.select().from(mistakeEntries).where(eq(mistakeEntries.id, id));
  const entry = found(row, 'record');
  return { entry, child: await ownedChild(db, caller, entry.childId) };
}

export async function updateMistake(db: Database, id: string, schedule: Schedule): Promise<MistakeRow> {
  const [row] = await db.update(mistakeEntries).set(schedule).where(eq(mistakeEntries.id, id)).returning();
  return found(row, 'record');
}
