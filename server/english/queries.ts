import { and, desc, eq, sql } from 'drizzle-orm';
import { sectionRounds, speakingScores } from '@/drizzle/schema/english';
import type { Database } from '@/server/database/connection';
import { found } from '@/server/http/api-error';

export const latestRounds = (db: Database, childId: string, lessonId: string) =>
  db
    .selectDistinctOn([sectionRounds.section])
    .from(sectionRounds)
    .where(and(eq(sectionRounds.childId, childId), eq(sectionRounds.lessonId, lessonId)))
    .orderBy(sectionRounds.section, desc(sectionRounds.round));

/** An outcome that the round holds already stands. */
export async function addOutcomes(db: Database, round: typeof sectionRounds.$inferInsert) {
  const [row] = await db
    .insert(sectionRounds)
    .values(round)
    .onConflictDoUpdate({
      target: [sectionRounds.childId, sectionRounds.lessonId, sectionRounds.section, sectionRounds.round],
      set: { outcomes: sql`excluded.outcomes || ${sectionRounds.outcomes}` },
    })
    .returning();
  return found(row, 'round');
}

export async function addSpeakingScore(db: Database, score: typeof speakingScores.$inferInsert): Promise<void> {
  await db.insert(speakingScores).values(score);
}

export async function latestSpeakingScore(db: Database, childId: string, itemId: string) {
  const [row] = await db
    .select()
    .from(speakingScores)
    .where(and(eq(speakingScores.childId, childId), eq(speakingScores.itemId, itemId)))
    .orderBy(desc(speakingScores.createdAt))
    .limit(1);
  return row;
}
