import { expect, test } from 'vitest';
import { whyDayIsOver } from '@/shared/day';

test.each([
  ['21:00', '20:59', null],
  ['21:00', '21:00', 'bedtime'],
  ['21:00', '05:59', 'bedtime'],
  ['21:00', '06:00', null],
  ['00:00', '23:59', null],
  ['00:30', '00:29', null],
  ['00:30', '00:30', 'bedtime'],
  [null, '03:00', null],
])('with bedtime %s, %s gives %s', (bedtime, time, reason) => {
  expect(whyDayIsOver({ bedtime, dailyMinutes: null }, 0, time)).toBe(reason);
});

test.each([
  [60, 59, null],
  [60, 60, 'dailyLimit'],
  [null, 900, null],
])('with a limit of %s, %i minutes give %s', (dailyMinutes, used, reason) => {
  expect(whyDayIsOver({ bedtime: null, dailyMinutes }, used, '12:00')).toBe(reason);
});
