import { explainFigure, findError } from '@/content/maths/frames';
import {
  allFor,
  amount,
  CHILDREN,
  choice,
  clockTime,
  faq,
  keyIdea,
  lit,
  sentences,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Recipe, Sketch, StepSketch } from '@/content/maths/kit';
import type { Piece } from '@/content/maths/kit/text';
import { choosesWrongOperation, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { dial, HOUR, hourOf, lasting, timeText } from './clocks';

const shiftsByTen: Misconception = {
  id: 'wrong-shift-for-24-hour-time',
  name: t`换计时法时没有加减12 | Does not shift the hour by 12`,
  errorType: 'concept',
  ask: t`到中午，时针已经走了多少小时？ | By noon, how many hours has the hour hand already gone?`,
  habit: t`把15时当成下午5时，或忘了转换；中午以后两种计时法相差12。 | 15:00 is taken for 5 o'clock, or the hour is left unchanged. After noon the two ways differ by 12.`,
};

const NOON = 12 * HOUR;

const everyday = (time: number) =>
  time < NOON
    ? t`上午${timeText(time)} | ${timeText(time)} in the morning`
    : time < 18 * HOUR
      ? t`下午${timeText(time - NOON)} | ${timeText(time - NOON)} in the afternoon`
      : t`晚上${timeText(time - NOON)} | ${timeText(time - NOON)} in the evening`;

const afterNoon = ({ random, level }: Recipe) =>
  random.int(13, 21) * HOUR + random.pick(level([0], [0, 30], [15, 20, 45, 50]));

const lapStep = (said: Piece): StepSketch => ({
  ask: t`${said}，时针在走一天里的第几圈？ | At ${said}, which lap of the day is the hour hand on?`,
  answer: whether(false, t`第一圈 | The first lap`, t`第二圈 | The second lap`),
  nudge: t`一天从半夜开始，时针什么时候走完一圈？ | The day starts at midnight. When does the hand finish a lap?`,
  pointer: t`这个时刻在中午以前，还是以后？ | Is this time before noon, or after?`,
});

function toTwentyFour(recipe: Recipe): Sketch {
  const time = afterNoon(recipe);
  const prompt = t`${everyday(time)}，用24时计时法怎样写？ | How is ${everyday(time)} written on the 24-hour clock?`;
  return {
    prompt,
    figure: dial(hourOf(time - NOON), time % HOUR),
    answer: clockTime(hourOf(time), time % HOUR, 24),
    traps: [trap(shiftsByTen, timeText(time - 2 * HOUR))],
    steps: [
      lapStep(everyday(time)),
      {
        ask: prompt,
        writes: t`写作${timeText(time)} | It is written ${timeText(time)}`,
        nudge: t`前一圈的小时数也要算上。 | The hours of the earlier lap count too.`,
        pointer: lit(
          t`从12接着数${hourOf(time - NOON)}小时，“分”不变。 | Count on ${hourOf(time - NOON)} hour(s) from 12, and keep the minutes.`,
          'hourHand',
        ),
      },
    ],
    explanation: t`过了中午，${hourOf(time - NOON)} + 12 = ${hourOf(time)}，写作${timeText(time)}。 | It is after noon, and ${hourOf(time - NOON)} + 12 = ${hourOf(time)}, so we write ${timeText(time)}.`,
  };
}

const trainTicket = story('train-ticket', (recipe) => {
  const [time, child] = [afterNoon(recipe), recipe.random.pick(CHILDREN)];
  const ask = t`${child}该告诉奶奶几点开车？ | When should ${child} tell Grandma that it leaves?`;
  return {
    prompt: sentences(
      t`奶奶的火车票上印着“${timeText(time)}开”。 | Grandma's train ticket says ${timeText(time)}.`,
      ask,
    ),
    figure: { kind: 'clock', digital: true, hour: hourOf(time), minute: time % HOUR },
    answer: choice(
      everyday(time),
      trap(shiftsByTen, everyday(time + 2 * HOUR)),
      time >= 18 * HOUR ? everyday(time - NOON) : everyday(time + HOUR),
    ),
    steps: [
      {
        ask: t`${hourOf(time)}时，是中午以后又过了几小时？ | How many hours after noon is ${hourOf(time)}:00?`,
        answer: hourOf(time - NOON),
        sum: `${hourOf(time)} - 12`,
        traps: [trap(shiftsByTen, hourOf(time) - 10)],
        nudge: t`中午是几时？ | Which hour is noon?`,
        pointer: t`从${hourOf(time)}里去掉第一圈。 | Take a whole lap of the clock from ${hourOf(time)}.`,
      },
      {
        ask,
        nudge: t`平时说时间，要带上是一天里的什么时候。 | In everyday words, we also say the part of the day.`,
        pointer: t`“时”用刚才的得数，“分”不变。 | Use that number for the hour, and keep the minutes.`,
      },
    ],
    solvedFigure: dial(hourOf(time - NOON), time % HOUR),
    explanation: t`${hourOf(time)} - 12 = ${hourOf(time - NOON)}，就是${everyday(time)}。 | ${hourOf(time)} - 12 = ${hourOf(time - NOON)}, so it is ${everyday(time)}.`,
  };
});

const sameFace = explainFigure('same-face', ({ random }) => {
  const hour = random.int(6, 10);
  return {
    scene: t`${hour}:00和${hour + 12}:00，钟面看起来完全一样。 | A clock looks just the same at ${hour}:00 and at ${hour + 12}:00.`,
    figure: dial(hour, 0),
    right: t`时针正好又走了一圈 | The hour hand has gone right round`,
    wrong: [
      t`它们是同一个时刻的两种写法 | They are two names for the same moment`,
      t`时针一天只走一圈 | The hour hand goes round once a day`,
    ],
    steps: [
      {
        ask: t`这两个时刻相差几小时？ | How many hours apart are they?`,
        answer: amount(12, 'hour'),
        sum: `${hour + 12} - ${hour}`,
        nudge: t`哪个在上午，哪个在晚上？ | Which is in the morning, and which in the evening?`,
        pointer: t`用后面的时刻减前面的。 | Take the earlier hour from the later.`,
      },
    ],
    pointer: lit(t`这么长的时间，这根针走了多远？ | How far does this hand go in that time?`, 'hourHand'),
    explanation: t`时针12小时走一圈，一天走两圈。24时计时法能分清是哪一圈。 | The hour hand goes round in 12 hours, twice a day. The 24-hour clock tells the laps apart.`,
  };
});

function openingHours({ random, level }: Recipe): Sketch {
  const [opens, closes] = [random.int(7, 10), random.int(16, level(17, 20, 21))];
  const place = random.pick([t`图书馆 | The library`, t`游泳馆 | The pool`, t`书店 | The bookshop`]);
  return {
    prompt: t`${place}${everyday(opens * HOUR)}开门，${everyday(closes * HOUR)}关门。一天开放几小时？ | ${place} opens at ${everyday(opens * HOUR)} and shuts at ${everyday(closes * HOUR)}. For how many hours is it open?`,
    figure: { kind: 'row', between: '→', figures: [dial(opens, 0), dial(closes - 12, 0)] },
    answer: amount(closes - opens, 'hour'),
    routes: [`${closes} - ${opens}`, `12 - ${opens} + ${closes - 12}`],
    traps: [closes - 12 !== opens && trap(shiftsByTen, Math.abs(closes - 12 - opens))],
    steps: [
      {
        ask: t`关门的时刻，用24时计时法是几时？ | At which hour does it shut, on the 24-hour clock?`,
        answer: closes,
        sum: `${closes - 12} + 12`,
        traps: [trap(shiftsByTen, closes - 2)],
        nudge: t`两个时刻都从半夜数起，才能相减。 | Both times must be counted from midnight before you subtract.`,
        pointer: lit(t`这时时针已经走过一整圈。 | By now the hour hand has done a whole lap.`, 'figure:1'),
      },
      {
        ask: t`一天开放几小时？ | For how many hours is it open?`,
        sum: `${closes} - ${opens}`,
        nudge: t`开门以前的时间要算吗？ | Do the hours before opening count?`,
        pointer: t`从${opens}时到${closes}时。 | Go from hour ${opens} to hour ${closes}.`,
      },
    ],
    solvedFigure: {
      kind: 'numberLine',
      from: 0,
      to: 24,
      step: 1,
      labels: [0, opens, closes, 24],
      jumps: [{ from: opens, to: closes }],
    },
    explanation: t`关门是${closes}时，${closes} - ${opens} = ${closes - opens}，开放${closes - opens}小时。 | It shuts at ${closes}:00, and ${closes} - ${opens} = ${closes - opens} hours.`,
  };
}

const nightsSleep = story('nights-sleep', ({ random, level }) => {
  const [child, bed, up] = [
    random.pick(CHILDREN),
    random.int(20, 21) * HOUR + level(0, 0, 30),
    random.int(6, 7) * HOUR + random.pick(level([0], [0, 30], [0, 10, 20])),
  ];
  const [before, all] = [NOON * 2 - bed, NOON * 2 - bed + up];
  const ask = t`一共睡了多久？ | How long is that in all?`;
  return {
    prompt: t`${child}${timeText(bed)}睡觉，第二天${timeText(up)}起床。一共睡了多久？ | ${child} falls asleep at ${timeText(bed)} and wakes at ${timeText(up)} the next day. How long does ${child.he} sleep?`,
    figure: { kind: 'row', between: '→', figures: [dial(hourOf(bed - NOON), bed % HOUR), dial(hourOf(up), up % HOUR)] },
    answer: choice(
      lasting(all),
      trap(choosesWrongOperation, lasting(bed - up), t`这两个时刻在同一天吗？ | Are both times on the same day?`),
      trap(stopsAfterOneStep, lasting(up)),
      lasting(all + HOUR),
    ),
    steps: [
      {
        ask: t`到半夜24:00，已经睡了多久？ | How long has ${child.he} slept by midnight, 24:00?`,
        answer: choice(lasting(before), lasting(before + HOUR), lasting(before - HOUR)),
        writes: t`半夜以前：${lasting(before)} | Before midnight: ${lasting(before)}`,
        nudge: t`一天在什么时刻结束？ | When does the day end?`,
        pointer: t`从${timeText(bed)}往后数到24:00。 | Count on from ${timeText(bed)} to 24:00.`,
      },
      {
        ask,
        nudge: t`新的一天从0时开始，又睡了多久？ | The new day starts at 0:00. How much sleep comes after that?`,
        pointer: t`把半夜前、后的两段合起来。 | Add the stretches before and after midnight.`,
      },
    ],
    explanation: t`半夜以前睡了${lasting(before)}，以后睡了${lasting(up)}，一共${lasting(all)}。 | It is ${lasting(before)} before midnight and ${lasting(up)} after, making ${lasting(all)}.`,
    explainBack: {
      ask: t`跨了两天，你是怎样算的？ | How did you get from one day into the next?`,
      keyIdeas: [
        keyIdea(
          t`在半夜分成两段，再合起来。 | I split it at midnight, and added the parts.`,
          '半夜, 24, 两段, 0时, 12点, midnight, split',
          t`你在哪个时刻停了一下？ | At which time did you make a stop?`,
        ),
      ],
      weakReason: t`用大的时刻减小的时刻。 | I took the smaller time from the larger.`,
    },
  };
});

export const twentyFourHourClock: MathsPoint = {
  id: 'twenty-four-hour-clock',
  name: t`24时计时法 | The 24-hour clock`,
  grade: 3,
  theme: 'integratedPractice',
  competencies: ['quantitySense', 'application'],
  prerequisites: ['reading-clocks'],
  focuses: ['converting', 'durations'],
  keyTerms: ['24时计时法', '普通计时法', '营业时间', '24-hour'],
  bigIdea: t`一天里时针走两圈。第二圈不从头数，而是从12接着数，就是24时计时法。 | The hour hand goes round twice a day. On the 24-hour clock, the second lap counts on from 12.`,
  commonQuestions: [
    faq(
      t`上午的时刻也要变吗？ | Do morning times change too?`,
      '上午, 早上, morning',
      t`数不用变，只要去掉“上午”这样的词。 | The numbers stay the same. Just leave out “in the morning”.`,
    ),
    faq(
      t`半夜是0时还是24时？ | Is midnight 0:00 or 24:00?`,
      '半夜, 0时, 零时, midnight',
      t`都对。它是前一天的结束，也是新一天的开始。 | Both. It ends the old day and starts the new.`,
    ),
  ],
  explainBack: {
    ask: t`中午以后的时刻，两种计时法有什么关系？ | After noon, how are the two ways of telling time related?`,
    keyIdeas: [
      keyIdea(
        t`时针已经走完一圈，所以相差12。 | The hour hand has done a lap already, so they differ by 12.`,
        '12, 十二, 一圈, 第二圈, twelve, lap',
        t`到中午已经过了几小时？ | How many hours have gone by noon?`,
      ),
    ],
    weakReason: t`在前面添一个1，或者去掉1。 | I put a 1 in front, or take it off.`,
  },
  misconceptions: [shiftsByTen],
  generators: [
    ...allFor(['converting'], skill('to-twenty-four', toTwentyFour), trainTicket, sameFace),
    ...allFor(
      ['durations'],
      skill('opening-hours', openingHours),
      nightsSleep,
      findError('check-a-friend', openingHours, { maxAnswer: 24 }),
    ),
  ],
};
