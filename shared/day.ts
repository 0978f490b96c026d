import type { ChildDay, FamilyLimits } from './contracts/family';

export const WAKING_HOUR = 6;
const WAKING_TIME = `0${WAKING_HOUR}:00`;

function isPastBedtime(bedtime: string, time: string): boolean {
  const isAfterMidnight = bedtime < WAKING_TIME;
  return isAfterMidnight ? time >= bedtime && time < WAKING_TIME : time >= bedtime || time < WAKING_TIME;
}

/** Why a child's day of learning is over, if it is. `time` is the family's, such as "21:05". */
export function whyDayIsOver(
  { bedtime, dailyMinutes }: FamilyLimits,
  minutesUsed: number,
  time: string,
): ChildDay['over'] {
  if (bedtime !== null && isPastBedtime(bedtime, time)) return 'bedtime';
  return dailyMinutes !== null && minutesUsed >= dailyMinutes ? 'dailyLimit' : null;
}
