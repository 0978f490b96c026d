import { eq } from 'drizzle-orm';
import { accounts, type AccountRow } from '@/drizzle/schema/accounts';
import type { Database } from '@/server/database/connection';
import { found } from '@/server/http/api-error';

export async function findAccount(db: Database, authUserId: string): Promise<AccountRow | undefined> {
  const [account] = await db.select().from(accounts).where(eq(accounts.authUserId, authUserId));
  return account;
}

export async function ensureAccount(db: Database, authUserId: string, createdAt: Date): Promise<AccountRow> {
  await db.insert(accounts).values({ authUserId, createdAt }).onConflictDoNothing();
  return found(await findAccount(db, authUserId), 'account');
}

/** Makes other transactions that change this family wait for this one. */
export async function lockAccount(transaction: Database, id: string): Promise<AccountRow> {
  const [account] = await transaction.select().from(accounts).where(eq(accounts.id, id)).for('no key update');
  return found(account, 'account');
}

export async function updateAccount(db: Database, id: string, changes: Partial<AccountRow>): Promise<AccountRow> {
  const [account] = await db.update(accounts).set(changes).where(eq(accounts.id, id)).returning();
  return found(account, 'account');
}
