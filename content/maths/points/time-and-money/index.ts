import type { MathsPoint } from '@/content/maths/knowledge-point';
import { calendar } from './calendar';
import { hoursMinutesSeconds } from './hours-minutes-seconds';
import { myDay } from './my-day';
import { payingAndChange } from './paying-and-change';
import { planningATrip } from './planning-a-trip';
import { readingClocks } from './reading-clocks';
import { renminbi } from './renminbi';
import { twentyFourHourClock } from './twenty-four-hour-clock';

export const timeAndMoneyPoints: MathsPoint[] = [
  calendar,
  hoursMinutesSeconds,
  myDay,
  payingAndChange,
  planningATrip,
  readingClocks,
  renminbi,
  twentyFourHourClock,
];
