import { index, integer, jsonb, pgEnum, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { UNIT_SECTIONS } from '@/shared/english';
import type { Outcome } from '@/shared/enums';
import { childReference } from './children';
import { instant, primaryId } from './columns';

export const unitSection = pgEnum('unit_section', UNIT_SECTIONS);

/** One time through a section of an English unit. */
export const sectionRounds = pgTable(
  'section_rounds',
  {
    id: primaryId(),
    childId: childReference(),
    lessonId: text().notNull(),
    section: unitSection().notNull(),
    round: integer().notNull(),
    /** By the id of each step that is done. */
    outcomes: jsonb().$type<Record<string, Outcome>>().notNull(),
  },
  (table) => [uniqueIndex('section_rounds_round').on(table.childId, table.lessonId, table.section, table.round)],
);

export const speakingScores = pgTable(
  'speaking_scores',
  {
    id: primaryId(),
    childId: childReference(),
    itemId: text().notNull(),
    transcript: text().notNull(),
    score: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('speaking_scores_item').on(table.childId, table.itemId, table.createdAt)],
);
