import {
  amount,
  CHILDREN,
  choice,
  keyIdea,
  lit,
  newType,
  nth,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import { countsStartNumber } from '@/content/maths/misconceptions';
import { monthName } from '@/shared/figures/measures';
import { dateOf, daysIn, dropsFirstOfRun, monthLengthStep, recentYear, wrongMonthLength } from './months';

const WEEKDAYS = [
  t`星期日 | Sunday`,
  t`星期一 | Monday`,
  t`星期二 | Tuesday`,
  t`星期三 | Wednesday`,
  t`星期四 | Thursday`,
  t`星期五 | Friday`,
  t`星期六 | Saturday`,
];

const weekdayOf = (year: number, month: number, day: number) =>
  nth(WEEKDAYS, new Date(Date.UTC(year, month - 1, day)).getUTCDay());

const weekdayChoice = (year: number, month: number, day: number) =>
  choice(
    weekdayOf(year, month, day),
    trap(
      countsStartNumber,
      weekdayOf(year, month, day - 1),
      t`过1天，应该是今天还是明天？ | Is 1 day later today, or tomorrow?`,
    ),
    weekdayOf(year, month, day + 1),
    weekdayOf(year, month, day + 3),
  );

export const tornCalendar = skill('torn-calendar', ({ random, level }) => {
  const [year, month, known, weeks] = [
    recentYear(random),
    random.int(1, 12),
    random.int(1, 7),
    level(2, random.int(2, 3), 3),
  ];
  const day = known + weeks * 7;
  const ask = t`${dateOf(month, day)}是星期几？ | Which day of the week is ${dateOf(month, day)}?`;
  return {
    prompt: sentences(t`月历的下半张撕掉了。 | The bottom of the calendar is torn off.`, ask),
    figure: { kind: 'calendar', year, month, until: 7 },
    answer: weekdayChoice(year, month, day),
    steps: [
      {
        ask: t`留下的日子里，几日和${day}日在同一列？ | Which date still showing is in the same column as ${day}?`,
        answer: known,
        sum: `${day} - 7 × ${weeks}`,
        nudge: t`同一列里，上下相邻的日子差几天？ | How many days apart are the dates in a column?`,
        pointer: t`从${day}起，一个星期一个星期地往回减。 | From ${day}, go back a week at a time.`,
      },
      {
        ask,
        nudge: t`相隔整整几个星期，星期几会变吗？ | Does the weekday change over whole weeks?`,
        pointer: lit(t`看这一天最上面的字。 | Read the heading above this date.`, `day:${known}`),
      },
    ],
    solvedFigure: { kind: 'calendar', year, month, ringed: [known, day] },
    explanation: t`${day}日和${known}日相差${weeks}个星期，都是${weekdayOf(year, month, day)}。 | It is just ${weeks} weeks after ${dateOf(month, known)}, so it is a ${weekdayOf(year, month, day)} too.`,
    explainBack: {
      ask: t`看不见那一天，你是怎么知道的？ | How did you know, without seeing that date?`,
      keyIdeas: [
        keyIdea(
          t`每过7天，星期几就重复一次。 | The weekdays repeat every 7 days.`,
          '7, 七, 重复, 同一列, seven, repeat, week',
          t`过几天，又是同样的星期几？ | After how long does the same day come round?`,
        ),
      ],
      weakReason: t`日期的个位是几，就是星期几。 | The last digit of the date gives the day.`,
    },
  };
});

export const readingStreak = story('reading-streak', ({ random, level }) => {
  const [year, month, child] = [recentYear(random), random.pick([1, 6, 7]), random.pick(CHILDREN)];
  const [from, to, last] = [random.int(level(26, 22, 18), 28), random.int(2, level(5, 9, 14)), daysIn(year, month)];
  const first = last - from + 1;
  return {
    prompt: t`${child}参加读书打卡，从${dateOf(month, from)}到${dateOf(month + 1, to)}，每天都读。一共读了多少天？ | ${child} reads every day from ${dateOf(month, from)} to ${dateOf(month + 1, to)}, including both. How many days is that?`,
    answer: amount(first + to, 'day'),
    routes: [`${last} - ${from} + 1 + ${to}`],
    traps: [trap(dropsFirstOfRun, first + to - 1), last === 30 && trap(wrongMonthLength, first + to + 1)],
    steps: [
      monthLengthStep(year, month),
      {
        ask: t`${monthName(month)}里读了几天？ | How many of the days are in ${monthName(month)}?`,
        figure: { kind: 'calendar', year, month, ringed: [from] },
        answer: amount(first, 'day'),
        sum: `${last} - ${from} + 1`,
        traps: [trap(dropsFirstOfRun, first - 1)],
        nudge: t`${from}日当天读了吗？ | Does ${dateOf(month, from)} itself count?`,
        pointer: lit(t`从这一天数到月底。 | Count from here to the end of the month.`, `day:${from}`),
      },
      {
        ask: t`一共读了多少天？ | How many days is it in all?`,
        sum: `${first} + ${to}`,
        nudge: t`下个月又读了几天？ | How many more are in the next month?`,
        pointer: t`把两个月里的天数合起来。 | Put the days of both months together.`,
      },
    ],
    explanation: t`${monthName(month)}读了${first}天，${monthName(month + 1)}读了${to}天，一共${first + to}天。 | There are ${first} days in ${monthName(month)} and ${to} in ${monthName(month + 1)}, making ${first + to}.`,
    explainBack: {
      ask: t`跨了两个月，你是怎样数的？ | How did you count across the months?`,
      keyIdeas: [
        keyIdea(
          t`分月来数，第一天也要算上。 | I count each month separately, including the first day.`,
          '分月, 分开, 两段, 第一天, 月底, each month, separate, first day',
          t`你在哪一天把它分成了两段？ | Where did you split the days?`,
        ),
      ],
      weakReason: t`用大的日期减小的日期。 | I take the smaller date from the larger.`,
    },
  };
});

export const makeNextPage = newType('realLifeData', 'make-next-page', ({ random }) => {
  const [year, month, day] = [recentYear(random), random.int(3, 11), random.int(1, 3)];
  const last = daysIn(year, month);
  const ask = t`${dateOf(month + 1, day)}应该写在星期几下面？ | Under which weekday does ${dateOf(month + 1, day)} go?`;
  return {
    prompt: sentences(t`照着这一页，接着做下个月的月历。 | You are making the page that follows this.`, ask),
    figure: { kind: 'calendar', year, month },
    answer: weekdayChoice(year, month + 1, day),
    steps: [
      {
        ask: t`这个月的最后一天是星期几？ | On which weekday does this month end?`,
        answer: choice(weekdayOf(year, month, last), ...[-1, 2].map((off) => weekdayOf(year, month, last + off))),
        nudge: t`最后一天是几日？ | What is the last date?`,
        pointer: lit(t`从这一格往上看。 | Look straight up from here.`, `day:${last}`),
      },
      {
        ask,
        nudge: t`换了月份，星期会从头开始吗？ | Does the week start again with a new month?`,
        pointer: t`从月底再往后数${day}天。 | Count on ${day} day(s) from the end of the month.`,
      },
    ],
    solvedFigure: { kind: 'calendar', year, month: month + 1, ringed: [day] },
    explanation: t`${dateOf(month, last)}是${weekdayOf(year, month, last)}，再过${day}天是${weekdayOf(year, month + 1, day)}。 | The month ends on a ${weekdayOf(year, month, last)}, and ${day} day(s) later is a ${weekdayOf(year, month + 1, day)}.`,
  };
});
