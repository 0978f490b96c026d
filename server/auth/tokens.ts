import { randomBytes } from 'node:crypto';
import { and, eq, gt, lte, ne, sql } from 'drizzle-orm';
import { accounts, authTokens, type AccountRow } from '@/drizzle/schema/accounts';
import { preparedQuery, type Database } from '@/server/database/connection';
import { plainHash } from '@/server/hashing';
import { ApiError } from '@/server/http/api-error';
import type { Services } from '@/server/services';
import { DAY, MINUTE, shifted } from '@/server/time';
import type { SignedIn } from '@/shared/contracts/auth';

export interface Caller {
  account: AccountRow;
  token: typeof authTokens.$inferSelect;
}

/** Counted from the last day of use, so a family that keeps learning is never signed out. */
const TOKEN_LIFE = 90 * DAY;
const TIME_TO_SET_PASSWORD = 15 * MINUTE;

export async function issueToken(
  { db, clock }: Services,
  accountId: string,
  earnedWith: 'code' | 'password',
): Promise<SignedIn> {
  const now = clock.now();
  const token = randomBytes(32).toString('base64url');
  await db.delete(authTokens).where(and(eq(authTokens.accountId, accountId), lte(authTokens.expiresAt, now)));
  await db.insert(authTokens).values({
    accountId,
    tokenHash: plainHash(token),
    expiresAt: shifted(now, TOKEN_LIFE),
    maySetPasswordUntil: earnedWith === 'code' ? shifted(now, TIME_TO_SET_PASSWORD) : null,
  });
  return { token, accountId };
}

const callerByToken = preparedQuery((db) =>
  db
    .select({ account: accounts, token: authTokens })
    .from(authTokens)
    .innerJoin(accounts, eq(accounts.id, authTokens.accountId))
    .where(
      and(eq(authTokens.tokenHash, sql.placeholder('tokenHash')), gt(authTokens.expiresAt, sql.placeholder('now'))),
    )
    .prepare('caller_by_token'),
);

export async function authenticate({ db, clock }: Services, authorization = ''): Promise<Caller> {
  const bearer = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  if (!bearer) throw new ApiError('signedOut', 'Sign in first.');
  const now = clock.now();
  const tokenHash = plainHash(bearer);
  const [caller] = await callerByToken(db).execute({ tokenHash, now });
  if (!caller) throw new ApiError('signedOut', 'Sign in again.');
  if (caller.token.expiresAt < shifted(now, TOKEN_LIFE - DAY)) {
    await db
      .update(authTokens)
      .set({ expiresAt: shifted(now, TOKEN_LIFE) })
      .where(eq(authTokens.tokenHash, tokenHash));
  }
  return caller;
}

export const maySetPassword = ({ token }: Caller, now: Date) =>
  token.maySetPasswordUntil !== null && now < token.maySetPasswordUntil;

export async function revokeToken(db: Database, { token }: Caller): Promise<void> {
  await db.delete(authTokens).where(eq(authTokens.tokenHash, token.tokenHash));
}

/** Signs the family's other devices out. This one needs proof again before it sets another password. */
export async function keepOnlyToken(db: Database, { account, token }: Caller): Promise<void> {
  await db
    .delete(authTokens)
    .where(and(eq(authTokens.accountId, account.id), ne(authTokens.tokenHash, token.tokenHash)));
  await db.update(authTokens).set({ maySetPasswordUntil: null }).where(eq(authTokens.tokenHash, token.tokenHash));
}
