import { isNull } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import type { Item } from '@/shared/item';
import { childReference } from './children';
import { instant, primaryId, subject } from './columns';

/** Holds all that marking needs, so that a queued submission still counts after the book has changed. */
export const quizAttempts = pgTable(
  'quiz_attempts',
  {
    id: primaryId(),
    childId: childReference(),
    lessonId: text().notNull(),
    courseId: text().notNull(),
    subject: subject().notNull(),
    quizSeconds: integer().notNull(),
    items: jsonb().$type<Item[]>().notNull(),
    answers: jsonb().$type<(string | null)[]>().notNull().default([]),
    score: integer().notNull().default(0),
    total: integer().notNull(),
    /** When the phone fetched it, which may be long before the child starts. */
    createdAt: instant().notNull(),
    startedAt: instant(),
    submittedAt: instant(),
  },
  (table) => [
    uniqueIndex('quiz_attempts_open').on(table.childId, table.lessonId).where(isNull(table.submittedAt)),
    index('quiz_attempts_submitted').on(table.childId, table.submittedAt),
  ],
);
export type QuizAttempt = typeof quizAttempts.$inferSelect;
