import { randomInt } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { AccountRow } from '@/drizzle/schema/accounts';
import { activationCodes } from '@/drizzle/schema/billing';
import { lockAccount, updateAccount } from '@/server/account/queries';
import { tidyCode } from '@/server/auth/identifier';
import { plainHash } from '@/server/hashing';
import { ApiError } from '@/server/http/api-error';
import type { Store } from '@/server/services';
import { HOUR, shifted } from '@/server/time';
import type { PlanId } from '@/shared/contracts/billing';
import { PLAN_MONTHS } from './plans';
import { extendedExpiry } from './subscription';

/** Crockford's base 32, which has no letter that looks like a digit. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** A repeat this soon is a retry after a lost reply. A later one must not look like a renewal. */
const RETRY_TIME = HOUR;

const fourOf = (make: () => string) => Array.from({ length: 4 }, make);
const randomGroup = () => fourOf(() => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');

const hashOf = (typed: string) => plainHash(tidyCode(typed).toUpperCase().replaceAll('O', '0').replace(/[IL]/g, '1'));

/** Only their hashes are stored, so this is the one time that the codes can be read. */
export async function issueActivationCodes({ db, clock }: Store, planId: PlanId, count: number): Promise<string[]> {
  const codes = Array.from({ length: count }, () => fourOf(randomGroup).join('-'));
  await db
    .insert(activationCodes)
    .values(codes.map((code) => ({ codeHash: hashOf(code), planId, issuedAt: clock.now() })));
  return codes;
}

export function redeemActivationCode({ db, clock }: Store, accountId: string, typed: string): Promise<AccountRow> {
  const isThisCode = eq(activationCodes.codeHash, hashOf(typed));
  return db.transaction(async (transaction) => {
    const account = await lockAccount(transaction, accountId);
    const [code] = await transaction.select().from(activationCodes).where(isThisCode).for('update');
    if (!code) throw new ApiError('unknownActivationCode', 'No such activation code. Check it and try again.');
    const now = clock.now();
    if (code.redeemedAt) {
      if (code.accountId === accountId && now < shifted(code.redeemedAt, RETRY_TIME)) return account;
      throw new ApiError('usedActivationCode', 'That activation code has been used.');
    }
    await transaction.update(activationCodes).set({ accountId, redeemedAt: now }).where(isThisCode);
    const subscriptionExpiresAt = extendedExpiry(account, PLAN_MONTHS[code.planId], now);
    return updateAccount(transaction, accountId, { subscriptionExpiresAt });
  });
}
