import { index, integer, pgEnum, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { LESSON_STATUSES } from '@/shared/enums';
import { childReference } from './children';
import { instant, primaryId } from './columns';

export const lessonStatus = pgEnum('lesson_status', LESSON_STATUSES);

/** A lesson has a row once it is opened. Until then the unlocking rules say whether it is locked or available. */
export const lessonProgress = pgTable(
  'lesson_progress',
  {
    id: primaryId(),
    childId: childReference(),
    lessonId: text().notNull(),
    courseId: text().notNull(),
    status: lessonStatus().notNull(),
    lastMessageIndex: integer().notNull().default(0),
    /** For the best quiz so far. */
    stars: integer().notNull().default(0),
    /** The first time; a redo does not move it. */
    completedAt: instant(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('lesson_progress_lesson').on(table.childId, table.lessonId),
    index('lesson_progress_course').on(table.childId, table.courseId),
    index('lesson_progress_completed').on(table.childId, table.completedAt),
  ],
);
export type LessonProgress = typeof lessonProgress.$inferSelect;

/** How far the class has got in a textbook, as a parent gave it: a page or a lesson. */
export const schoolPlaces = pgTable(
  'school_places',
  {
    childId: childReference(),
    courseId: text().notNull(),
    page: integer(),
    lessonId: text(),
    /** Null in rows written by version 1.0.0. */
    updatedAt: instant(),
  },
  (table) => [primaryKey({ name: 'school_places_pkey', columns: [table.childId, table.courseId] })],
);
