import { dateLocale } from './day-text';

/** The server gives days and times on the family's clock, so they are read and written as UTC to stay as they are. */
const written = (time: string, parts: Intl.DateTimeFormatOptions) =>
  new Date(time.slice(0, 10)).toLocaleDateString(dateLocale(), {
    ...parts,
    timeZone: 'UTC',
  });

/** "Thu" */
export const weekdayText = (time: string) => written(time, { weekday: 'short' });

/** "7 Jan" */
export const shortDayText = (time: string) => written(time, { day: 'numeric', month: 'short' });

/** "19:20" */
export const clockText = (time: string) => time.slice(11, 16);

/** "Thu 19:20" */
export const weekdayTimeText = (time: string) => `${weekdayText(time)} ${clockText(time)}`;
