import { hash, verify } from 'argon2';
import type { AccountRow } from '@/drizzle/schema/accounts';
import { findAccount } from '@/server/account/queries';
import { ApiError } from '@/server/http/api-error';
import type { Services } from '@/server/services';
import { HOUR } from '@/server/time';

/** A password typed in full-width mode is the same password. */
const normalised = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string) => hash(normalised(password));

async function matches(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalised(password));
  // The same work as verifying, so that the time taken does not tell whether the account exists.
  await hashPassword(password);
  return false;
}

/** Only wrong passwords use up the allowance. */
export async function checkPassword(services: Services, identifier: string, password: string): Promise<AccountRow> {
  const { db, rateLimits, settings } = services;
  const allowance = { name: 'passwords', key: identifier, count: settings.PASSWORD_TRIES_PER_HOUR, per: HOUR };
  await rateLimits.spend(allowance);
  const account = await findAccount(db, identifier);
  const isRight = await matches(account?.passwordHash, password);
  if (!account || !isRight) throw new ApiError('wrongPassword', 'The account or the password is wrong.');
  await rateLimits.refund(allowance);
  return account;
}
