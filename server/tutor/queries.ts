import { and, desc, eq, getTableColumns, gte, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { childProfiles } from '@/drizzle/schema/children';
import { careFlags, tutorMessages, tutorSessions, type MessageRow, type SessionRow } from '@/drizzle/schema/tutor';
import { buildActivityInsert, getActivityParameters } from '@/server/activity/minutes';
import type { Caller } from '@/server/auth/tokens';
import { markPosition } from '@/server/courses/queries';
import { preparedQuery, type Database } from '@/server/database/connection';
import { buildEvidenceInsert, type NewEvidence } from '@/server/evidence/queries';
import { found } from '@/server/http/api-error';

export type OwnedSession = Awaited<ReturnType<typeof ownedSession>>;

const sessionOfAccount = preparedQuery((db) => {
  const { language, nickname, accountId } = childProfiles;
  return db
    .select({ session: tutorSessions, child: { language, nickname, accountId } })
    .from(tutorSessions)
    .innerJoin(childProfiles, eq(childProfiles.id, tutorSessions.childId))
    .where(and(eq(tutorSessions.id, sql.placeholder('sessionId')), eq(accountId, sql.placeholder('accountId'))))
    .prepare('session_of_account');
});

/** Another family's session answers 404, like one that does not exist. */
export async function ownedSession(db: Database, { account }: Pick<Caller, 'account'>, sessionId: string) {
  const [owned] = await sessionOfAccount(db).execute({ sessionId, accountId: account.id });
  return found(owned, 'session');
}

export async function findResumable(db: Database, childId: string, resumeKey: string): Promise<SessionRow | undefined> {
  const [session] = await db
    .select()
    .from(tutorSessions)
    .where(and(eq(tutorSessions.childId, childId), eq(tutorSessions.resumeKey, resumeKey)));
  return session;
}

/** For each scenario, the last session in which the child spoke. */
export function latestDialogues(db: Database, childId: string) {
  const { scenario, state, turns, startedAt, endedAt } = tutorSessions;
  return db
    .selectDistinctOn([scenario], { scenario, state, endedAt })
    .from(tutorSessions)
    .where(and(eq(tutorSessions.childId, childId), isNotNull(scenario), gte(turns, 1)))
    .orderBy(scenario, desc(startedAt));
}

/** Gives nothing if another request has just opened the same session. */
export function insertSession(db: Database, values: typeof tutorSessions.$inferInsert, messages: MessageRow[]) {
  return db.transaction(async (transaction) => {
    const [session] = await transaction.insert(tutorSessions).values(values).onConflictDoNothing().returning();
    if (session) await messagesInsert(transaction).execute(byColumn(messages));
    return session;
  });
}

async function retire(db: Database, which: SQL | undefined, now: Date): Promise<void> {
  const done = { resumeKey: null, endedAt: sql`coalesce(${tutorSessions.endedAt}, ${now})` };
  await db
    .update(tutorSessions)
    .set(done)
    .where(and(which, isNotNull(tutorSessions.resumeKey)));
}

export const retireSession = (db: Database, { id }: SessionRow, now: Date) => retire(db, eq(tutorSessions.id, id), now);

/** Once a lesson's quiz is in, opening the lesson again is a redo. */
export const retireLessonSession = (db: Database, childId: string, lessonId: string, now: Date) =>
  retire(db, and(eq(tutorSessions.childId, childId), eq(tutorSessions.lessonId, lessonId)), now);

const MESSAGE_COLUMNS = Object.entries(getTableColumns(tutorMessages));

/** Messages are sent as an array for each column, so that one prepared query serves for any number of them. */
const byColumn = (messages: Record<string, unknown>[]) =>
  Object.fromEntries(MESSAGE_COLUMNS.map(([name]) => [`messages.${name}`, messages.map((message) => message[name])]));

function addMessages(db: Database, onlyIf = sql`true`) {
  const arrays = MESSAGE_COLUMNS.map(
    ([name, column]) => sql`${sql.placeholder(`messages.${name}`)}::${sql.raw(column.getSQLType())}[]`,
  );
  return db
    .insert(tutorMessages)
    .select(sql`select * from unnest(${sql.join(arrays, sql`, `)}) where ${onlyIf}`)
    .onConflictDoNothing();
}

const messagesInsert = preparedQuery((db) => addMessages(db).prepare('messages_insert'));

const childMessageInsert = preparedQuery((db) => {
  const inserted = db.$with('inserted').as(addMessages(db).returning({ id: tutorMessages.id }));
  const activity = db.$with('activity').as(buildActivityInsert(db, sql`exists (select from ${inserted})`));
  return db.with(inserted, activity).select().from(inserted).prepare('child_message_insert');
});

/**
 * Inserts `message` and records the child's activity in one statement. An idle timeout is not activity.
 * Returns false, and writes nothing, if the message's id or position already exists.
 */
export async function insertChildMessage(db: Database, childId: string, message: MessageRow): Promise<boolean> {
  const activeAt = message.action === 'idle' ? null : message.createdAt;
  const parameters = { ...byColumn([message]), ...getActivityParameters(childId, activeAt) };
  const insertedRows = await childMessageInsert(db).execute(parameters);
  return insertedRows.length > 0;
}

const sessionAdvance = preparedQuery((db) => {
  const { id, lastMessageIndex, endedAt } = tutorSessions;
  const given = (name: string) => sql`${sql.placeholder(name)}`;
  const advanced = db.$with('advanced').as(
    db
      .update(tutorSessions)
      .set({
        state: given('state'),
        turns: given('turns'),
        lastMessageIndex: given('lastMessageIndex'),
        endedAt: given('endedAt'),
      })
      .where(and(eq(id, given('id')), eq(lastMessageIndex, given('indexAsRead')), isNull(endedAt)))
      .returning({ id }),
  );
  const hasAdvanced = sql`exists (select from ${advanced})`;
  return db
    .with(
      advanced,
      db.$with('said').as(addMessages(db, hasAdvanced)),
      db.$with('placed').as(markPosition(db, hasAdvanced)),
      db.$with('inserted_evidence').as(buildEvidenceInsert(db, hasAdvanced)),
    )
    .select()
    .from(advanced)
    .prepare('session_advance');
});

interface Advance extends Pick<SessionRow, 'state' | 'turns' | 'endedAt'> {
  replies: MessageRow[];
  evidenceRows: NewEvidence[];
  now: Date;
}

/**
 * Stores the state, the replies, the evidence and the lesson's message index atomically, in one statement.
 * False if the session has moved on or ended since it was read.
 */
export async function advanceSession(db: Database, read: SessionRow, advance: Advance): Promise<boolean> {
  const advanced = await sessionAdvance(db).execute({
    ...read,
    ...advance,
    ...byColumn(advance.replies),
    state: JSON.stringify(advance.state),
    evidenceRows: JSON.stringify(advance.evidenceRows),
    indexAsRead: read.lastMessageIndex,
    lastMessageIndex: advance.replies.at(-1)?.position ?? read.lastMessageIndex,
  });
  return advanced.length > 0;
}

export async function remarkMessage(
  db: Database,
  message: MessageRow,
  change: Pick<MessageRow, 'verdict' | 'moodSignal'>,
) {
  const isThisMessage = and(eq(tutorMessages.sessionId, message.sessionId), eq(tutorMessages.id, message.id));
  await db.update(tutorMessages).set(change).where(isThisMessage);
}

export const messagesOf = (db: Database, sessionId: string, from = 0): Promise<MessageRow[]> =>
  db
    .select()
    .from(tutorMessages)
    .where(and(eq(tutorMessages.sessionId, sessionId), gte(tutorMessages.position, from)))
    .orderBy(tutorMessages.position);

export async function flagForParent(db: Database, childId: string, { id, sessionId, text, createdAt }: MessageRow) {
  await db.insert(careFlags).values({ childId, sessionId, messageId: id, text, createdAt });
}
