import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { FamilyLimits } from '@/shared/contracts/family';
import { instant, primaryId } from './columns';

export const accounts = pgTable('accounts', {
  id: primaryId(),
  /** A phone number in E.164, or an e-mail address in lower case. */
  authUserId: text().notNull().unique('accounts_auth_user_id'),
  passwordHash: text(),
  /** `subscriptionStatus` follows from this, so no job has to expire it. */
  subscriptionExpiresAt: instant(),
  timeZone: text().notNull().default('Asia/Shanghai'),
  /** Null until a parent changes the server's defaults. */
  limits: jsonb().$type<FamilyLimits>(),
  createdAt: instant().notNull(),
});
export type AccountRow = typeof accounts.$inferSelect;

export const accountReference = () =>
  uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

export const authTokens = pgTable(
  'auth_tokens',
  {
    tokenHash: text().primaryKey(),
    accountId: accountReference(),
    /** A token just earned with a code may set a password with no other proof. */
    maySetPasswordUntil: instant(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('auth_tokens_account').on(table.accountId)],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    identifierHash: text().primaryKey(),
    codeHash: text().notNull(),
    triesLeft: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sign_in_codes_expiry').on(table.expiresAt)],
);
