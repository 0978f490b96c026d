import { boolean, index, jsonb, pgEnum, pgTable, smallint, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ERROR_TYPES } from '@/shared/enums';
import type { Item } from '@/shared/item';
import { childReference } from './children';
import { instant, primaryId, subject } from './columns';
import { evidenceSource } from './evidence';

export const errorType = pgEnum('error_type', ERROR_TYPES);

export const mistakeEntries = pgTable(
  'mistake_entries',
  {
    id: primaryId(),
    childId: childReference(),
    subject: subject().notNull(),
    /** The same question always has the same id, which keeps it to one entry. */
    itemId: text().notNull(),
    item: jsonb().$type<Item>().notNull(),
    sourceText: text().notNull(),
    given: text(),
    knowledgePointId: text().notNull(),
    errorType: errorType().notNull(),
    misconceptionId: text(),
    /** Where and when it was last missed. */
    source: evidenceSource().notNull(),
    sourceId: uuid().notNull(),
    missedAt: instant().notNull(),
    mastered: boolean().notNull().default(false),
    rightInARow: smallint().notNull().default(0),
    dueAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('mistake_entries_item').on(table.childId, table.itemId),
    index('mistake_entries_open').on(table.childId, table.mastered, table.subject, table.dueAt),
  ],
);

export type MistakeRow = typeof mistakeEntries.$inferSelect;
