import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { PlanId } from '@/shared/contracts/billing';
import { accounts } from './accounts';
import { instant } from './columns';

export const activationCodes = pgTable(
  'activation_codes',
  {
    codeHash: text().primaryKey(),
    planId: text().$type<PlanId>().notNull(),
    issuedAt: instant().notNull(),
    /** Who redeemed it. */
    accountId: uuid().references(() => accounts.id, { onDelete: 'cascade' }),
    redeemedAt: instant(),
  },
  (table) => [index('activation_codes_account').on(table.accountId)],
);
