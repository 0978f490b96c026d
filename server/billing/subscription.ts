import { DateTime } from 'luxon';
import type { AccountRow } from '@/drizzle/schema/accounts';
import type { Subscription } from '@/shared/contracts/billing';

export function subscriptionOf({ subscriptionExpiresAt: expiry }: AccountRow, now: Date): Subscription {
  if (!expiry) return { status: 'none', expiresAt: null };
  return { status: now < expiry ? 'active' : 'expired', expiresAt: expiry.toISOString() };
}

/** Time that is left is kept: the months are added after it. */
export function extendedExpiry(
  { subscriptionExpiresAt: expiry, timeZone }: AccountRow,
  months: number,
  now: Date,
): Date {
  const start = expiry && expiry > now ? expiry : now;
  return DateTime.fromJSDate(start, { zone: timeZone }).plus({ months }).toJSDate();
}
