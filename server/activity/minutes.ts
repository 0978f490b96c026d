import { and, eq, gte, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { activeMinutes } from '@/drizzle/schema/children';
import { preparedQuery, type Database } from '@/server/database/connection';
import type { Store } from '@/server/services';
import { MINUTE, shifted } from '@/server/time';

/** A pause up to this long between two answers was thinking. A longer one was time away. */
const THINKING_TIME = 3 * MINUTE;

const minuteOf = (time: Date) => shifted(time, -(time.getTime() % MINUTE));

const fillMinutes = (
  db: Database,
  childId: string | Placeholder,
  first: Date | SQL,
  last: Date | Placeholder,
  condition = sql`true`,
) =>
  db
    .insert(activeMinutes)
    .select(
      sql`select ${childId}::uuid, generate_series(${first}::timestamptz, ${last}::timestamptz, '1 minute') where ${condition}`,
    )
    .onConflictDoNothing();

/** The insert of `recordActivity`, for use in a larger prepared statement. `getActivityParameters` fills it in. */
export function buildActivityInsert(db: Database, condition?: SQL) {
  const childId = sql.placeholder('childId');
  const since = sql.placeholder('activitySince');
  const now = sql.placeholder('activityMinute');
  const isRecent = and(eq(activeMinutes.childId, childId), gte(activeMinutes.minute, since));
  const lastActive = sql`(select max(${activeMinutes.minute}) from ${activeMinutes} where ${isRecent})`;
  return fillMinutes(db, childId, sql`least(${lastActive}, ${now})`, now, condition);
}

/** With a null `activeAt`, the series of minutes is empty and no row is inserted. */
export function getActivityParameters(childId: string, activeAt: Date | null) {
  const activityMinute = activeAt && minuteOf(activeAt);
  return { childId, activityMinute, activitySince: activityMinute && shifted(activityMinute, -THINKING_TIME) };
}

const activityInsert = preparedQuery((db) => buildActivityInsert(db).prepare('activity_insert'));

/** Call it when the child does something, never when a timer does. */
export async function recordActivity({ db, clock }: Store, childId: string): Promise<void> {
  await activityInsert(db).execute(getActivityParameters(childId, clock.now()));
}

/** For work that the server hears of afterwards, such as a quiz. */
export const recordActiveSpan = (db: Database, childId: string, from: Date, to: Date) =>
  fillMinutes(db, childId, minuteOf(from), minuteOf(to));

export const minutesSince = (db: Database, childId: string, since: Date): Promise<number> =>
  db.$count(activeMinutes, and(eq(activeMinutes.childId, childId), gte(activeMinutes.minute, since)));
