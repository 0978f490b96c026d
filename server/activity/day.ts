import { DateTime } from 'luxon';
import type { AccountRow } from '@/drizzle/schema/accounts';
import type { Learner } from '@/server/children/queries';
import { ApiError } from '@/server/http/api-error';
import type { Services } from '@/server/services';
import type { Settings } from '@/server/settings';
import type { ChildDay, FamilyLimits } from '@/shared/contracts/family';
import { WAKING_HOUR, whyDayIsOver } from '@/shared/day';
import { minutesSince } from './minutes';

const REST_REMINDER_MINUTES = 30;

export const limitsOf = (account: AccountRow, settings: Settings): FamilyLimits =>
  account.limits ?? {
    restReminderMinutes: REST_REMINDER_MINUTES,
    dailyMinutes: settings.DEFAULT_DAILY_MINUTES,
    bedtime: null,
  };

function nextTimeAt(hour: number, now: DateTime): string {
  const today = now.startOf('day').set({ hour });
  return (today > now ? today : today.plus({ days: 1 })).toJSDate().toISOString();
}

export async function readDay({ db, clock, settings }: Services, { id, account }: Learner): Promise<ChildDay> {
  const now = DateTime.fromJSDate(clock.now(), { zone: account.timeZone });
  const limits = limitsOf(account, settings);
  const minutesUsed = await minutesSince(db, id, now.startOf('day').toJSDate());
  const over = whyDayIsOver(limits, minutesUsed, now.toFormat('HH:mm'));
  return { ...limits, minutesUsed, over, overUntil: over && nextTimeAt(over === 'bedtime' ? WAKING_HOUR : 0, now) };
}

/** Only starting something is refused, so what is under way can be finished. */
export async function requireDayOpen(services: Services, child: Learner): Promise<void> {
  const { over } = await readDay(services, child);
  if (over) throw new ApiError(over, 'That is all for today. Lessons open again tomorrow.');
}
