import { amount, clockTime, keyIdea, lit, t, trap } from '@/content/maths/kit';
import type { Bilingual, Figure, Misconception, StepSketch } from '@/content/maths/kit';
import type { Piece } from '@/content/maths/kit/text';
import { hundredMinutesInHour } from '@/content/maths/misconceptions';
import { twoDigits } from '@/shared/figures/measures';
import type { ExplainBack } from '@/shared/item';

export const swapsHands: Misconception = {
  id: 'swaps-clock-hands',
  name: t`时针和分针看反了 | Swaps the hands of the clock`,
  errorType: 'concept',
  ask: t`哪根针短？它告诉我们什么？ | Which hand is short? What does it tell us?`,
  habit: t`把长针当成了时针；短的才是时针。 | The long hand is read as the hour. It is the short hand that shows hours.`,
};

export const readsNextHour: Misconception = {
  id: 'reads-the-coming-hour',
  name: t`时针还没到，就读成了下一时 | Reads an hour that has not come yet`,
  errorType: 'concept',
  ask: t`时针已经走到那个数了吗？ | Has the hour hand reached that number yet?`,
  habit: t`时针靠近几就读几；应该读它已经走过的那个数。 | The nearest number is read. The hour is the number that the hand has already passed.`,
};

export const numeralForMinutes: Misconception = {
  id: 'clock-numeral-for-minutes',
  name: t`把大格数当成了分或秒 | Reads the numeral as minutes or seconds`,
  errorType: 'concept',
  ask: t`一个大格里，有几个小格？ | How many small steps are in each big space?`,
  habit: t`指针指着几就读几；其实每个大格有5个小格。 | The numeral is read as it stands. Each big space is really 5 small steps.`,
};

export const HOUR = 60;

export const dial = (
  hour: number,
  minute: number,
  more: { sweep?: number; snap?: 1 | 5 | 30; second?: number } = {},
): Figure => ({ kind: 'clock', hour, minute, ...more });

/** A time of day is held as minutes after midnight. */
export const hourOf = (time: number) => Math.floor(time / HOUR);

export const timeText = (time: number) => `${hourOf(time)}:${twoDigits(time % HOUR)}`;

export const nextHour = (hour: number) => (hour % 12) + 1;

export const hourStep = (hour: number, minute: number): StepSketch => ({
  ask:
    minute === 0
      ? t`时针指着几？ | Which number does the hour hand point to?`
      : t`时针刚走过几？ | Which number has the hour hand last passed?`,
  answer: hour,
  writes:
    minute === 0
      ? t`时针指着${hour} | The hour hand is on ${hour}`
      : t`时针走过${hour} | The hour hand is past ${hour}`,
  traps: [minute > 0 && trap(readsNextHour, nextHour(hour)), trap(swapsHands, Math.floor(minute / 5) || 12)],
  nudge: t`时针又短又粗。 | The hour hand is short and thick.`,
  pointer: lit(t`看亮起来的这根针。 | Look at the hand that is lit.`, 'hourHand'),
});

export const setClockStep = (hour: number, minute: number, said: Piece, snap: 1 | 5 | 30): StepSketch => ({
  ask: t`拨一拨，让钟面变成${said}。 | Move the hands to show ${said}.`,
  figure: dial(12, 0, { snap }),
  handsOn: true,
  answer: clockTime(hour, minute),
  writes: t`拨到${said} | Set to ${said}`,
  nudge: t`短针管“时”，长针管“分”。 | The short hand is for hours, and the long hand for minutes.`,
  pointer: lit(
    t`先把短针拨到${hour}，再想长针。 | Move the short hand to ${hour} first, then think about the long hand.`,
    'hourHand',
  ),
});

/** 1小时20分 / 1 hour 20 minutes */
export function lasting(minutes: number): Bilingual {
  const [hours, rest] = [hourOf(minutes), minutes % HOUR];
  if (hours === 0) return t`${rest}分钟 | ${rest} minute(s)`;
  return rest === 0
    ? t`${hours}小时 | ${hours} hour(s)`
    : t`${hours}小时${rest}分 | ${hours} hour(s) ${rest} minute(s)`;
}

export const onTheHourAfter = (time: number) => (hourOf(time) + 1) * HOUR;

export const toTheHourStep = (start: number): StepSketch => ({
  ask: t`从${timeText(start)}到${timeText(onTheHourAfter(start))}，是多少分钟？ | How many minutes is it from ${timeText(start)} to ${timeText(onTheHourAfter(start))}?`,
  answer: amount(HOUR - (start % HOUR), 'minute'),
  sum: `${HOUR} - ${start % HOUR}`,
  traps: [trap(hundredMinutesInHour, 100 - (start % HOUR))],
  nudge: t`分针还要走多远，才走满一圈？ | How far has the minute hand to go to finish its turn?`,
  pointer: t`这一小时已经过了${start % HOUR}分。 | ${start % HOUR} minutes of this hour have already gone.`,
});

export const SPLIT_AT_THE_HOUR: ExplainBack = {
  ask: t`跨过了整时，你是怎样算的？ | How did you get across the hour?`,
  keyIdeas: [
    keyIdea(
      t`先算到整时，再算整时以后的。 | I go up to the hour first, then on from there.`,
      "整时, 整点, 分段, 两段, 60, the hour, o'clock, parts",
      t`你在哪个时刻停了一下？ | At which time did you make a stop?`,
    ),
  ],
  weakReason: t`去掉冒号，当成普通的数来算。 | I drop the colon, and treat them as ordinary numbers.`,
};
