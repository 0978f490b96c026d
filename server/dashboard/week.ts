import { DateTime } from 'luxon';
import type { Learner } from '@/server/children/queries';

/** From `start` up to, but not including, `end`. */
export interface Span {
  start: Date;
  end: Date;
}

export const dateText = (time: DateTime) => time.toFormat('yyyy-MM-dd');

const onFamilyClock = (time: Date, { account }: Learner) => DateTime.fromJSDate(time, { zone: account.timeZone });

export const localTime = (time: Date, child: Learner) => onFamilyClock(time, child).toFormat("yyyy-MM-dd'T'HH:mm");

export const isWithin = ({ start, end }: Span, time: Date) => time >= start && time < end;

export const weekFrom = (monday: DateTime): Span => ({
  start: monday.toJSDate(),
  end: monday.plus({ weeks: 1 }).toJSDate(),
});

export const lastMomentOf = ({ end }: Span) => new Date(end.getTime() - 1);

/** The week that holds `day`, kept between the profile's first week and this one. */
export function chooseWeek(child: Learner, now: Date, day?: string) {
  const today = onFamilyClock(now, child);
  const latest = today.startOf('week');
  const earliest = DateTime.min(onFamilyClock(child.createdAt, child).startOf('week'), latest);
  const asked = day ? DateTime.fromISO(day, { zone: today.zone }).startOf('week') : latest;
  const monday = DateTime.min(DateTime.max(asked, earliest), latest);
  return { today, monday, earliest, span: weekFrom(monday), weeksAgo: Math.round(latest.diff(monday, 'weeks').weeks) };
}

export type Week = ReturnType<typeof chooseWeek>;
