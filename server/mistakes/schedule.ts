import { DateTime } from 'luxon';

/** The wait after each review in a row that went well. One more than these, and the entry is mastered. */
const WAITS_IN_DAYS = [2, 7, 16, 35];

export interface Schedule {
  rightInARow: number;
  dueAt: Date;
  mastered: boolean;
}

const startOfDay = (time: Date, zone: string) => DateTime.fromJSDate(time, { zone }).startOf('day');

/** A right answer counts only once the review is due, so that repeating it at one sitting masters nothing. */
export function afterRetry(schedule: Schedule, isRight: boolean, now: Date, zone: string): Schedule {
  const { rightInARow, dueAt, mastered } = schedule;
  const inDays = (days: number) => startOfDay(now, zone).plus({ days }).toJSDate();
  if (!isRight) return { rightInARow: 0, dueAt: inDays(1), mastered: false };
  if (mastered || now < dueAt) return { rightInARow, dueAt, mastered };
  const wait = WAITS_IN_DAYS[rightInARow];
  return { rightInARow: rightInARow + 1, dueAt: wait ? inDays(wait) : now, mastered: !wait };
}

export const daysToReview = (dueAt: Date, now: Date, zone: string) =>
  Math.max(0, Math.round(startOfDay(dueAt, zone).diff(startOfDay(now, zone), 'days').days));
