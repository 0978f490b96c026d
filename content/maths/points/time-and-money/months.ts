import { amount, t, trap } from '@/content/maths/kit';
import type { Misconception, Random, StepSketch } from '@/content/maths/kit';
import { lastDayShown, monthName } from '@/shared/figures/measures';

export const wrongMonthLength: Misconception = {
  id: 'wrong-month-length',
  name: t`记错了这个月的天数 | Gives a month the wrong number of days`,
  errorType: 'concept',
  ask: t`每个月的天数都一样吗？ | Do all the months have the same number of days?`,
  habit: t`把每个月都当成30天，或记混了大月、小月和二月。 | Every month is given 30 days, or long months, short months and February are confused.`,
};

export const dropsFirstOfRun: Misconception = {
  id: 'leaves-out-first-of-a-run',
  name: t`相减以后漏了开头的那一个 | Subtracts, and loses the first of the run`,
  errorType: 'method',
  ask: t`开头的那一个，算进去了吗？ | Have you counted the very first?`,
  habit: t`从第几到第几，两头都要算；直接相减会少1。 | When both ends count, subtracting alone gives 1 too few.`,
};

export const daysIn = (year: number, month: number) => lastDayShown({ kind: 'calendar', year, month });

export const isLeap = (year: number) => daysIn(year, 2) === 29;

export const recentYear = (random: Random) => random.int(2021, 2032);

export const dateOf = (month: number, day: number) => t`${month}月${day}日 | ${day} ${monthName(month)}`;

export const monthLengthStep = (year: number, month: number): StepSketch => ({
  ask:
    month === 2
      ? t`${year}年的2月有多少天？ | How many days has February in ${year}?`
      : t`${monthName(month)}有多少天？ | How many days has ${monthName(month)}?`,
  answer: amount(daysIn(year, month), 'day'),
  writes: t`${monthName(month)}有${daysIn(year, month)}天 | ${monthName(month)} has ${daysIn(year, month)} days`,
  traps: [28, 29, 30, 31].map((days) => trap(wrongMonthLength, days)),
  nudge:
    month === 2
      ? t`这一年是平年还是闰年？ | Is it a common year or a leap year?`
      : t`它是大月还是小月？ | Is it a long month or a short month?`,
  pointer:
    month === 2
      ? t`看看${year}除以4有没有余数。 | See whether ${year} divides exactly by 4.`
      : t`握起拳头数月份，凸起的地方是大月。 | Count the months along your knuckles. The bumps are long months.`,
});
