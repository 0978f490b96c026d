import { findError } from '@/content/maths/frames';
import {
  amount,
  CHILDREN,
  clockTime,
  faq,
  keyIdea,
  lit,
  newType,
  nth,
  sentences,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Recipe, Sketch, Working } from '@/content/maths/kit';
import { dial, HOUR, hourStep, numeralForMinutes, readsNextHour, setClockStep, swapsHands, timeText } from './clocks';

function moment({ random, focus, level }: Recipe): [hour: number, minute: number] {
  const fives = random.int(level(1, 2, 7), level(5, 9, 11));
  return [random.int(2, 10), fives * 5 + (focus === 'any-minute' ? random.int(1, fives === 11 ? 2 : 4) : 0)];
}

function reading([hour, minute]: [number, number]): Working {
  const [fives, extra, text] = [Math.floor(minute / 5), minute % 5, timeText(hour * HOUR + minute)];
  return {
    figure: dial(hour, minute),
    answer: clockTime(hour, minute),
    traps: [
      trap(numeralForMinutes, timeText(hour * HOUR + fives + extra)),
      minute > 25 && trap(readsNextHour, timeText((hour + 1) * HOUR + minute)),
      trap(swapsHands, timeText(fives * HOUR + hour * 5)),
    ],
    steps: [
      hourStep(hour, minute),
      {
        ask: t`分针从12走到${fives}，是多少分？ | How many minutes does the long hand take from 12 to ${fives}?`,
        answer: amount(fives * 5, 'minute'),
        sum: `5 × ${fives}`,
        traps: [trap(numeralForMinutes, fives)],
        nudge: t`分针走一个大格是几分？ | How many minutes is each big space?`,
        pointer: lit(t`数数到这里有多少个小格。 | Count the small steps as far as here.`, `number:${fives}`),
      },
      {
        ask: t`现在是几时几分？ | What is the time?`,
        writes: t`现在是${text} | It is ${text}`,
        nudge: extra
          ? t`分针过了${fives}，又走了几小格？ | How many small steps is the long hand past the ${fives}?`
          : t`冒号前面写“时”，后面写“分”。 | The hour goes before the colon, and the minutes after.`,
        pointer: lit(
          extra
            ? t`从${fives * 5}分接着数。 | Count on from ${fives * 5} minutes.`
            : t`“分”要写两位，不满十就先写0。 | Minutes take two digits, so small numbers start with 0.`,
          'minuteHand',
        ),
      },
    ],
    explanation: t`时针走过${hour}；分针走了${fives}个大格${extra ? `和${extra}个小格` : ''}，是${minute}分。现在是${text}。
      | The hour hand is past ${hour}. The minute hand has gone ${fives} big space(s)${extra ? ` and ${extra} small step(s)` : ''}, or ${minute} minutes. It is ${text}.`,
  };
}

const readDial = (recipe: Recipe): Sketch => ({
  ...reading(moment(recipe)),
  prompt: t`钟面上是几时几分？ | What time does the clock show?`,
});

const inTime = story('in-time', (recipe) => {
  const [[hour, minute], child] = [moment(recipe), recipe.random.pick(CHILDREN)];
  const [now, isEarly] = [hour * HOUR + minute, recipe.random.chance()];
  const [start, working] = [timeText(now - (minute % 5) + (isEarly ? 10 : -5)), reading([hour, minute])];
  const ask = t`木偶戏开演了吗？ | Has the show started?`;
  return {
    ...working,
    prompt: sentences(
      t`木偶戏${start}开演。${child}到剧场时看了看钟。 | The puppet show starts at ${start}. ${child} arrives and sees this clock.`,
      ask,
    ),
    answer: whether(isEarly, t`还没开演 | Not yet`, t`已经开演 | It has begun`),
    traps: [isEarly && minute > 25 && trap(readsNextHour, t`已经开演 | It has begun`)],
    steps: [
      ...working.steps.slice(0, -1),
      { ...nth(working.steps, -1), answer: working.answer, traps: working.traps },
      {
        ask,
        nudge: t`现在和${start}，哪个更早？ | Which is earlier, now or ${start}?`,
        pointer: t`先比“时”，一样再比“分”。 | Compare the hours, then the minutes.`,
      },
    ],
    explanation: sentences(
      working.explanation,
      t`比${start}${isEarly ? '早，还没开演' : '晚，已经开演'}。 | That is ${isEarly ? 'before' : 'after'} ${start}.`,
    ),
  };
});

const setAlarm = newType('handsOn', 'set-alarm', (recipe) => {
  const [hour, minute] = moment(recipe);
  const [text, fives] = [timeText(hour * HOUR + minute), Math.floor(minute / 5)];
  const ask =
    minute % 5
      ? t`分针刚走过数字几？ | Which number has the minute hand just passed?`
      : t`分针指着数字几？ | Which number does the minute hand point to?`;
  return {
    prompt: sentences(t`把钟拨到${text}。 | Set a clock to ${text}.`, ask),
    answer: fives,
    traps: [trap(swapsHands, hour), trap(numeralForMinutes, minute)],
    steps: [
      setClockStep(hour, minute, text, minute % 5 ? 1 : 5),
      {
        ask,
        figure: dial(hour, minute),
        writes: t`${fives}个大格是${fives * 5}分 | ${fives} big space(s): ${fives * 5} minutes`,
        nudge: t`${minute}分里有几个大格？ | How many big spaces are in ${minute} minutes?`,
        pointer: lit(t`看看你拨的长针。 | Look at the long hand you set.`, 'minuteHand'),
      },
    ],
    explanation: reading([hour, minute]).explanation,
  };
});

export const readingClocks: MathsPoint = {
  id: 'reading-clocks',
  name: t`认识时间 | Telling the time`,
  grade: 2,
  theme: 'integratedPractice',
  competencies: ['quantitySense', 'application'],
  prerequisites: ['my-day', 'table-of-5'],
  focuses: ['five-minutes', 'any-minute'],
  keyTerms: ['钟面', '分针', '时针', '几时几分', 'minute hand'],
  bigIdea: t`时针走过几，就是几时；分针从12起走了多少小格，就是多少分。 | The hour is the number the short hand has passed. The minutes are the small steps the long hand has gone.`,
  commonQuestions: [
    faq(
      t`时针在两个数中间，读哪个？ | What if the hour hand is between numbers?`,
      '中间, 读哪个, between',
      t`读它已经走过的那个。下一个还没到呢。 | Read the number it has passed. The next hour has not come yet.`,
    ),
    faq(
      t`小格一定要一个一个数吗？ | Must I count every small step?`,
      '小格, 一个一个, small step, every step',
      t`不用。先按大格五个五个地数，再数多出的小格。 | No. Count the big spaces in fives, then the small steps that are left.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎样看出多少分的？ | How did you find the minutes?`,
    keyIdeas: [
      keyIdea(
        t`看分针，一个大格5分，一个小格1分。 | On the long hand, a big space is 5 minutes and a small step is 1.`,
        '大格, 小格, 5分, 五, big space, five, 5 minutes',
        t`分针每走到下一个数，过了几分？ | How long does the long hand take to reach the next number?`,
      ),
    ],
    weakReason: t`分针指着几，就是几分。 | The number it points to is the minutes.`,
  },
  misconceptions: [swapsHands, readsNextHour, numeralForMinutes],
  generators: [skill('read-dial', readDial), inTime, setAlarm, findError('check-a-friend', readDial)],
};
