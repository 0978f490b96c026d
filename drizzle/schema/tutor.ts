import {
  foreignKey,
  index,
  integer,
  json,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { ChildTurn, ReplyReport, TurnVerdict } from '@/shared/contracts/tutor';
import { MOOD_SIGNALS, TUTOR_MODES } from '@/shared/enums';
import type { Bilingual } from '@/shared/language';
import { childReference } from './children';
import { instant, primaryId } from './columns';

export const tutorMode = pgEnum('tutor_mode', TUTOR_MODES);
export const messageRole = pgEnum('message_role', ['tutor', 'child']);
export const moodSignal = pgEnum('mood_signal', MOOD_SIGNALS);

export const tutorSessions = pgTable(
  'tutor_sessions',
  {
    id: primaryId(),
    childId: childReference(),
    lessonId: text(),
    mode: tutorMode().notNull(),
    scenario: text(),
    title: jsonb().$type<Bilingual>().notNull(),
    /** Opening the same lesson, scenario or practice finds the session by this. Null once it is done with. */
    resumeKey: text(),
    /** The mode's own, with its version. It is written on every turn and never queried, so it is kept as text. */
    state: json().notNull(),
    turns: integer().notNull().default(0),
    /** Of the tutor's last message. A child's message after it is a turn that is still unanswered. */
    lastMessageIndex: integer().notNull(),
    startedAt: instant().notNull(),
    endedAt: instant(),
  },
  (table) => [
    uniqueIndex('tutor_sessions_resume').on(table.childId, table.resumeKey),
    index('tutor_sessions_started').on(table.childId, table.startedAt),
    index('tutor_sessions_ended').on(table.childId, table.endedAt),
  ],
);
export type SessionRow = typeof tutorSessions.$inferSelect;

export const tutorMessages = pgTable(
  'tutor_messages',
  {
    /** A child's comes from the phone, so it need only be unique in its session. */
    id: uuid().notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => tutorSessions.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    role: messageRole().notNull(),
    text: text().notNull(),
    action: text().$type<NonNullable<ChildTurn['action']>>(),
    feedback: text(),
    verdict: text().$type<TurnVerdict>(),
    moodSignal: moodSignal(),
    createdAt: instant().notNull(),
  },
  // These two keys are what lets one turn in at a time, and each turn in once.
  (table) => [
    primaryKey({ name: 'tutor_messages_pkey', columns: [table.sessionId, table.id] }),
    uniqueIndex('tutor_messages_position').on(table.sessionId, table.position),
  ],
);
export type MessageRow = typeof tutorMessages.$inferSelect;

export const replyReports = pgTable(
  'reply_reports',
  {
    sessionId: uuid().notNull(),
    messageId: uuid().notNull(),
    reason: text().$type<ReplyReport['reason']>().notNull(),
    createdAt: instant().notNull(),
  },
  ({ sessionId, messageId, createdAt }) => [
    primaryKey({ name: 'reply_reports_pkey', columns: [sessionId, messageId] }),
    foreignKey({
      name: 'reply_reports_message',
      columns: [sessionId, messageId],
      foreignColumns: [tutorMessages.sessionId, tutorMessages.id],
    }).onDelete('cascade'),
    index('reply_reports_created').on(createdAt),
  ],
);

/** A child's words of harm or danger, for the parent to see. */
export const careFlags = pgTable(
  'care_flags',
  {
    id: primaryId(),
    childId: childReference(),
    sessionId: uuid().notNull(),
    messageId: uuid().notNull(),
    text: text().notNull(),
    createdAt: instant().notNull(),
    seenAt: instant(),
  },
  (table) => [index('care_flags_child').on(table.childId, table.createdAt)],
);
