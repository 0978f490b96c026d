import { findError } from '@/content/maths/frames';
import {
  allFor,
  amount,
  CHILDREN,
  faq,
  keyIdea,
  listOf,
  newType,
  noun,
  oneOf,
  sentences,
  skill,
  story,
  t,
  total,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Recipe, Sketch } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import { runOf } from '@/content/maths/points/counting/number-order';
import { monthName } from '@/shared/figures/measures';
import type { ExplainBack } from '@/shared/item';
import { dateOf, daysIn, dropsFirstOfRun, isLeap, monthLengthStep, recentYear, wrongMonthLength } from './months';
import { longShadowInSummer, predictShadow, shadowChange, shadowDiary } from './solar-terms';
import { makeNextPage, readingStreak, tornCalendar } from './weekdays';

const evenYearIsLeap: Misconception = {
  id: 'wrong-leap-year-test',
  name: t`判断闰年的办法不对 | Uses the wrong test for a leap year`,
  errorType: 'method',
  ask: t`这个年份该除以几？除得尽吗？ | What should this year be divided by? Does it go exactly?`,
  habit: t`把双数年份都当成闰年，或忘了整百年份要除以400。 | Any even year is called a leap year, or the rule of 400 for whole centuries is forgotten.`,
};

const EVERY_FOURTH_YEAR: ExplainBack = {
  ask: t`你是怎样判断平年和闰年的？ | How do you tell a leap year?`,
  keyIdeas: [
    keyIdea(
      t`年份除以4没有余数是闰年，整百年份要除以400。 | It divides exactly by 4, or by 400 if it is a whole century.`,
      '除以4, 四年, 4年, 余数, 倍数, by 4, four, divid',
      t`你拿年份做了什么计算？ | What did you do with the year's number?`,
    ),
  ],
  weakReason: t`年份是双数，就是闰年。 | Every even year is a leap year.`,
};

function daysInMonths({ random, level }: Recipe): Sketch {
  const [year, length] = [recentYear(random), level(2, 2, 3)];
  const months = runOf(random.int(3, 13 - length), 1, length);
  const days = months.map((month) => daysIn(year, month));
  return {
    prompt: t`${listOf(months.map(monthName))}一共有多少天？ | How many days are there in ${listOf(months.map(monthName))} together?`,
    answer: amount(total(days), 'day'),
    traps: [30 * length, total(days) - 1, 31 * length].map((given) => trap(wrongMonthLength, given)),
    steps: [
      ...months.map((month) => monthLengthStep(year, month)),
      {
        ask: t`一共有多少天？ | How many days is that in all?`,
        sum: days.join(' + '),
        nudge: t`可以先把每个月都看成30天。 | You could start with 30 for each month.`,
        pointer: t`每有一个大月，就再添1天。 | Then add 1 for every long month.`,
      },
    ],
    explanation: t`大月31天，小月30天：${days.join(' + ')} = ${total(days)}。 | Long months have 31 days and short months 30: ${days.join(' + ')} = ${total(days)}.`,
  };
}

const birthdayClue = story('birthday-clue', ({ random, level }) => {
  const [year, month, child, before] = [
    recentYear(random),
    random.int(3, 11),
    random.pick(CHILDREN),
    random.int(2, level(2, 4, 6)),
  ];
  const [last, day] = [daysIn(year, month), daysIn(year, month) + 1 - before];
  const ask = t`生日是${monthName(month)}几日？ | On which date in ${monthName(month)} is the birthday?`;
  return {
    prompt: sentences(
      t`${child}的生日再过${before}天，就是${dateOf(month + 1, 1)}。 | ${before} days after ${child}'s birthday, it is ${dateOf(month + 1, 1)}.`,
      ask,
    ),
    figure: { kind: 'calendar', year, month: month + 1, ringed: [1], until: 7 },
    answer: day,
    routes: [`${last} + 1 - ${before}`],
    traps: [trap(wrongMonthLength, last === 30 ? day + 1 : day - 1)],
    steps: [
      monthLengthStep(year, month),
      {
        ask,
        writes: t`生日：${dateOf(month, day)} | The birthday is ${dateOf(month, day)}`,
        nudge: t`从1日往回退1天，是哪一天？ | Which date is the day before the first?`,
        pointer: t`退到${last}日算1天，一共要退${before}天。 | Going back to ${last} takes 1 day, and you need ${before}.`,
      },
    ],
    solvedFigure: { kind: 'calendar', year, month, ringed: [day] },
    explanation: t`${monthName(month)}有${last}天，从${dateOf(month + 1, 1)}往回退${before}天，是${dateOf(month, day)}。 | ${monthName(month)} has ${last} days, so going back ${before} days lands on ${dateOf(month, day)}.`,
  };
});

const leapOrNot = skill('leap-or-not', ({ random, level }) => {
  const year = random.chance(level(0, 0.1, 0.5)) ? random.int(18, 24) * 100 : random.int(1001, 1024) * 2;
  const [by, leap, common] = [year % 100 ? 4 : 400, t`闰年 | A leap year`, t`平年 | A common year`];
  const prompt = t`${year}年是平年还是闰年？ | Is ${year} a common year or a leap year?`;
  return {
    prompt,
    answer: whether(isLeap(year), leap, common),
    traps: [trap(evenYearIsLeap, leap)],
    steps: [
      {
        ask: t`判断${year}年，要看它除以几有没有余数？ | What must ${year} be divided by, to test it?`,
        answer: oneOf([2, 4, 400], by),
        traps: [
          trap(evenYearIsLeap, 2, t`闰年是每两年就有一次吗？ | Does a leap year come every other year?`),
          trap(
            evenYearIsLeap,
            4,
            t`整百的年份，判断方法和别的年份一样吗？ | Is a century year tested like any other year?`,
          ),
        ],
        writes: t`除以${by}来判断 | Divide by ${by}`,
        nudge: t`通常几年里有一次2月29日？ | How often does 29 February usually come?`,
        pointer: t`整百的年份有特别的规定。它是吗？ | Whole centuries have a rule of their own. Is this such a year?`,
      },
      {
        ask: prompt,
        nudge: t`没有余数，2月才多一天。 | February gains a day only if there is no remainder.`,
        pointer:
          by === 4
            ? t`2000能除尽，只要看${year % 100} ÷ 4。 | 2000 divides exactly, so just try ${year % 100} ÷ 4.`
            : t`想${year / 100} ÷ 4有没有余数。 | Think whether ${year / 100} ÷ 4 leaves a remainder.`,
      },
    ],
    solvedFigure: { kind: 'calendar', year, month: 2 },
    explanation: t`${year}除以${by}${isLeap(year) ? '没有余数，是闰年' : '有余数，是平年'}，2月有${daysIn(year, 2)}天。 | ${year} ${isLeap(year) ? 'divides' : 'does not divide'} exactly by ${by}, so its February has ${daysIn(year, 2)} days.`,
    explainBack: EVERY_FOURTH_YEAR,
  };
});

const dailyMilk = story('daily-milk', ({ random, level }) => {
  const [year, child] = [random.int(1010, 1018) * 2, random.pick(CHILDREN)];
  const months = level([1, 2], [2, 3], [1, 2, 3]);
  const days = months.map((month) => daysIn(year, month));
  return {
    prompt: t`${child}每天喝一盒牛奶。${year}年的${listOf(months.map(monthName))}，一共要喝多少盒？ | ${child} drinks a carton of milk a day. How many is that in ${listOf(months.map(monthName))} of ${year}?`,
    answer: amount(total(days), noun('盒', '', 'carton')),
    traps: [
      trap(
        evenYearIsLeap,
        total(days) + (isLeap(year) ? -1 : 1),
        t`${year}年是平年还是闰年？你是怎样判断的？ | Is ${year} a leap year? How can you tell?`,
      ),
    ],
    steps: [
      monthLengthStep(year, 2),
      {
        ask: t`一共要喝多少盒？ | How many cartons is that in all?`,
        figure: { kind: 'calendar', year, month: 2 },
        sum: days.join(' + '),
        nudge: t`挨着2月的月份，是大月还是小月？ | Are the months next to February long or short?`,
        pointer: t`有多少天，就要多少盒。 | There is a carton for every day.`,
      },
    ],
    explanation: t`${year}年是${isLeap(year) ? '闰' : '平'}年，2月有${daysIn(year, 2)}天：${days.join(' + ')} = ${total(days)}。 | ${year} is a ${isLeap(year) ? 'leap' : 'common'} year, with ${daysIn(year, 2)} days in February: ${days.join(' + ')} = ${total(days)}.`,
    explainBack: EVERY_FOURTH_YEAR,
  };
});

const whyLeapYears = newType('readAndApply', 'why-leap-years', ({ random }) => {
  const days = random.int(2, 6);
  const ask = t`${days * 4}年里，大约要补上几天？ | About how many days must be added in ${days * 4} years?`;
  return {
    prompt: sentences(
      t`地球绕太阳一圈，大约是365天再多6小时。多出的时间攒够一天，日历就补上一天。 | The Earth goes round the Sun in about 365 days and 6 hours. Whenever the spare hours make a day, the calendar adds it.`,
      ask,
    ),
    answer: amount(days, 'day'),
    routes: [`${days * 4} × 6 ÷ 24`],
    traps: [trap(stopsAfterOneStep, days * 24)],
    steps: [
      {
        ask: t`几年才能攒够一天？ | How many years does it take to save up a day?`,
        answer: 4,
        sum: '24 ÷ 6',
        nudge: t`一天有多少小时？ | How many hours are in a day?`,
        pointer: t`24里面有几个6？ | How many 6s are in 24?`,
      },
      {
        ask,
        sum: `${days * 4} ÷ 4`,
        nudge: t`这些年里，能攒够几次？ | How often does that happen in those years?`,
        pointer: t`把${days * 4}年按4年一段来分。 | Split ${days * 4} years into stretches of 4.`,
      },
    ],
    explanation: t`每4年攒够24小时，所以通常四年一闰。${days * 4}年要补${days}天。 | Every 4 years save up 24 hours, which is why we have leap years. In ${days * 4} years that is ${days} days.`,
  };
});

export const calendar: MathsPoint = {
  id: 'calendar',
  name: t`年、月、日 | Years, months and days`,
  grade: 3,
  theme: 'integratedPractice',
  competencies: ['quantitySense', 'reasoning', 'application'],
  prerequisites: ['meaning-of-remainder'],
  focuses: ['months', 'leap-years', 'weekdays', 'solar-terms'],
  keyTerms: ['闰年', '平年', '大月', '小月', '星期几', '季度', '节气', 'leap year'],
  bigIdea: t`一年有12个月：大月31天，小月30天，2月平年28天、闰年29天。 | A year has 12 months of 30 or 31 days, except February, which has 28, or 29 in a leap year.`,
  commonQuestions: [
    faq(
      t`怎样记住大月和小月？ | How can I remember the long months?`,
      '记住, 大月, 小月, remember, long month',
      t`一、三、五、七、八、十、腊，都是大月。也可以数拳头上的凸起。 | Count the months along your knuckles and the dips between. Every knuckle is a long month.`,
    ),
    faq(
      t`为什么会有闰年？ | Why are there leap years?`,
      '有闰年, 多一天, why are there leap, extra day',
      t`地球绕太阳一圈不是整天数，多出的零头要隔几年补一次。 | The Earth's trip round the Sun is not a whole number of days, so the spare hours are added every few years.`,
    ),
  ],
  explainBack: {
    ask: t`算日子之前，你先弄清了什么？ | What did you settle before counting the days?`,
    keyIdeas: [
      keyIdea(
        t`先看是大月还是小月，有多少天。 | Whether the month is long or short, and how many days it has.`,
        '大月, 小月, 31, 多少天, long, short, how many days',
        t`每个月都一样长吗？ | Are all months alike?`,
      ),
    ],
    weakReason: t`不用看，每个月都是30天。 | Nothing. Every month has 30 days.`,
  },
  misconceptions: [wrongMonthLength, evenYearIsLeap, dropsFirstOfRun, longShadowInSummer],
  generators: [
    ...allFor(
      ['months'],
      skill('days-in-months', daysInMonths),
      birthdayClue,
      findError('check-a-friend', daysInMonths),
    ),
    ...allFor(['leap-years'], leapOrNot, dailyMilk, whyLeapYears),
    ...allFor(['weekdays'], tornCalendar, readingStreak, makeNextPage),
    ...allFor(['solar-terms'], shadowChange, shadowDiary, predictShadow),
  ],
};
