import { index, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { CheckedPage, DiagnosedQuestion, Diagnosis } from '@/shared/diagnosis';
import { PAPER_ERRORS, PAPER_STATUSES, type Grade } from '@/shared/enums';
import type { Item } from '@/shared/item';
import { childReference } from './children';
import { instant, primaryId, subject } from './columns';

export const paperStatus = pgEnum('paper_status', PAPER_STATUSES);
export const paperError = pgEnum('paper_error', PAPER_ERRORS);

export const paperUploads = pgTable(
  'paper_uploads',
  {
    id: primaryId(),
    childId: childReference(),
    /** The child's grade at the time, by which a later correction is marked too. */
    grade: integer().$type<Grade>().notNull(),
    imagePaths: text().array().notNull(),
    status: paperStatus().notNull(),
    errorCode: paperError(),
    /** When the latest try began. The time-out counts from it, and it tells that try's job from an earlier one's. */
    queuedAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('paper_uploads_child').on(table.childId, table.createdAt)],
);
export type PaperUpload = typeof paperUploads.$inferSelect;

const diagnosed = <Field extends keyof Diagnosis>() => jsonb().$type<Diagnosis[Field]>().notNull();

export const diagnosisReports = pgTable(
  'diagnosis_reports',
  {
    id: primaryId(),
    uploadId: uuid()
      .notNull()
      .unique('diagnosis_reports_upload')
      .references(() => paperUploads.id, { onDelete: 'cascade' }),
    childId: childReference(),
    /** The problems last printed for practice, so that a photo of that worksheet can be marked. */
    worksheet: jsonb().$type<Item[]>(),
    pages: jsonb().$type<CheckedPage[]>().notNull(),
    /** Everything below is worked out from these. */
    questions: jsonb().$type<DiagnosedQuestion[]>().notNull(),
    subject: subject().notNull(),
    right: integer().notNull(),
    total: integer().notNull(),
    headline: diagnosed<'headline'>(),
    mastery: diagnosed<'mastery'>(),
    errorGroups: diagnosed<'errorGroups'>(),
    abilities: diagnosed<'abilities'>(),
    abilitySummary: diagnosed<'abilitySummary'>(),
    recommendedLessonIds: text().array().notNull(),
  },
  (table) => [index('diagnosis_reports_child').on(table.childId)],
);
export type ReportRow = typeof diagnosisReports.$inferSelect;
