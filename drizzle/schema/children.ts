import { index, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { TERMS, type Avatar, type Grade } from '@/shared/enums';
import { accountReference } from './accounts';
import { instant, language, primaryId } from './columns';

export const term = pgEnum('term', TERMS);

export const childProfiles = pgTable(
  'child_profiles',
  {
    id: primaryId(),
    accountId: accountReference(),
    nickname: text().notNull(),
    avatar: text().$type<Avatar>().notNull(),
    grade: integer().$type<Grade>().notNull(),
    term: term().notNull(),
    mathsEditionId: text().notNull(),
    englishEditionId: text().notNull(),
    language: language().notNull(),
    consentVersion: integer().notNull(),
    consentedAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('child_profiles_account').on(table.accountId)],
);
export type ChildRow = typeof childProfiles.$inferSelect;

/** Every record of a child hangs from this column, which is how deleting and exporting find it. */
export const childReference = () =>
  uuid()
    .notNull()
    .references(() => childProfiles.id, { onDelete: 'cascade' });

/** One row for each minute in which the child did something, so a screen left open adds nothing. */
export const activeMinutes = pgTable(
  'active_minutes',
  { childId: childReference(), minute: instant().notNull() },
  (table) => [primaryKey({ name: 'active_minutes_pkey', columns: [table.childId, table.minute] })],
);
