import {
  allFor,
  capital,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  newType,
  nth,
  oneOf,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, StepSketch, Working } from '@/content/maths/kit';
import type { ExplainBack } from '@/shared/item';
import { dial, hourStep, nextHour, readsNextHour, setClockStep, swapsHands } from './clocks';

const mixesUpDay: Misconception = {
  id: 'orders-day-by-clock-number',
  name: t`只看钟面上的数排先后 | Orders the day by clock numbers alone`,
  errorType: 'concept',
  ask: t`那时候，是上午、下午，还是晚上？ | Was that in the morning, the afternoon or the evening?`,
  habit: t`以为钟面上数小的一定在先；时针一天要走两圈。 | A smaller clock number is taken to be earlier. The hour hand goes round twice a day.`,
};

const PARTS = [t`早上 | morning`, t`中午 | middle of the day`, t`下午 | afternoon`, t`晚上 | evening`];
const SKIES = [
  t`太阳刚升起 | The sun is coming up`,
  t`太阳最高 | The sun is at its highest`,
  t`太阳偏西了 | The sun is getting lower`,
  t`天黑了 | It is dark`,
];

const DAY = [
  { doing: t`起床 | getting up`, hour: 6, part: 0 },
  { doing: t`去上学 | going to school`, hour: 7, part: 0 },
  { doing: t`吃午饭 | having lunch`, hour: 12, part: 1 },
  { doing: t`放学 | leaving school`, hour: 4, part: 2 },
  { doing: t`看星星 | looking at the stars`, hour: 8, part: 3 },
  { doing: t`上床睡觉 | going to bed`, hour: 9, part: 3 },
];

const said = (hour: number, isHalf: boolean) =>
  isHalf ? t`${hour}时半 | half past ${hour}` : t`${hour}时 | ${hour} o'clock`;

const THROUGH_THE_DAY: ExplainBack = {
  ask: t`一天是按什么顺序过的？ | In what order does a day go?`,
  keyIdeas: [
    keyIdea(
      t`先早上，再中午、下午，最后晚上。 | Morning, then midday, afternoon and evening.`,
      '早上, 上午, 中午, 太阳, morning, midday, sun',
      t`一天里，最先到的是什么时候？ | Which part of the day comes first?`,
    ),
  ],
  weakReason: t`钟面上数小的，一定在前面。 | A smaller clock number always comes first.`,
};

const partStep = ({ doing, part }: (typeof DAY)[number]): StepSketch => ({
  ask: t`${doing}是在什么时候？ | When in the day is ${doing}?`,
  answer: oneOf(PARTS.map(capital), capital(nth(PARTS, part))),
  writes: t`${nth(PARTS, part)}${doing} | ${capital(doing)}: ${nth(PARTS, part)}`,
  nudge: t`想想你自己的一天。 | Think of your own day.`,
  pointer: t`那时候，${nth(SKIES, part)}。 | ${nth(SKIES, part)} then.`,
});

const partOfDay = skill('part-of-day', ({ random }) => {
  const [event, child] = [random.pick(DAY), random.pick(CHILDREN)];
  const [sky, part] = [nth(SKIES, event.part), nth(PARTS, event.part)];
  return {
    prompt: t`${child}${event.doing}。这是一天里的什么时候？ | ${child} is ${event.doing}. Which part of the day is it?`,
    figure: dial(event.hour, 0),
    answer: oneOf(PARTS.map(capital), capital(part)),
    steps: [
      {
        ask: t`这时候，天是什么样的？ | What is the sky like then?`,
        answer: choice(sky, nth(SKIES, (event.part + 2) % 4)),
        nudge: t`想想你${event.doing}的时候。 | Think of when you are ${event.doing}.`,
        pointer: t`看看窗外，亮不亮？ | Look out of the window. How bright is it?`,
      },
      partStep(event),
    ],
    explanation: t`${event.doing}的时候，${sky}，是${part}。 | ${sky}, so it is the ${part}.`,
    explainBack: THROUGH_THE_DAY,
  };
});

const whichFirst = story('which-first', ({ random }) => {
  const [[a, b], child] = [
    random.until(
      () => twoOf(random, DAY),
      ([x, y]) => x.part !== y.part,
    ),
    random.pick(CHILDREN),
  ];
  const [early, late] = a.part < b.part ? [a, b] : [b, a];
  const ask = t`哪件事在先？ | Which comes first?`;
  return {
    prompt: sentences(
      t`${child}画了一天里的两件事：${a.doing}，${b.doing}。 | ${child} draws two things from a day: ${a.doing} and ${b.doing}.`,
      ask,
    ),
    figure: { kind: 'row', figures: [dial(a.hour, 0), dial(b.hour, 0)] },
    answer: oneOf([capital(a.doing), capital(b.doing)], capital(early.doing)),
    traps: [late.hour < early.hour && trap(mixesUpDay, capital(late.doing))],
    steps: [
      partStep(a),
      partStep(b),
      {
        ask,
        writes: t`先${early.doing} | First: ${early.doing}`,
        nudge: t`从天亮开始想。 | Start from daybreak.`,
        pointer: t`${nth(PARTS, a.part)}和${nth(PARTS, b.part)}，哪个先到？ | Which is earlier, the ${nth(PARTS, a.part)} or the ${nth(PARTS, b.part)}?`,
      },
    ],
    explanation: t`${nth(PARTS, early.part)}${early.doing}，${nth(PARTS, late.part)}才${late.doing}。 | ${early.doing} is in the ${nth(PARTS, early.part)}, before ${late.doing}.`,
    explainBack: THROUGH_THE_DAY,
  };
});

const lostPicture = newType('missingInformation', 'lost-picture', ({ random }) => {
  const at = random.int(1, DAY.length - 2);
  const [before, lost, after] = [nth(DAY, at - 1), nth(DAY, at), nth(DAY, at + 1)];
  const others = random.sample(
    DAY.filter((_, index) => Math.abs(index - at) > 1),
    2,
  );
  const ask = t`中间漏掉了哪件事？ | What happens in between?`;
  return {
    prompt: sentences(
      t`先${before.doing}，后来${after.doing}。 | The clocks show the times for ${before.doing} and ${after.doing}.`,
      ask,
    ),
    figure: { kind: 'row', between: '→', figures: [before, after].map(({ hour }) => dial(hour, 0)) },
    answer: choice(capital(lost.doing), ...others.map(({ doing }) => capital(doing))),
    steps: [
      partStep(after),
      {
        ask,
        nudge: t`${before.doing}以后，你会做什么？ | What do you do after ${before.doing}?`,
        pointer: lit(t`它还要在${after.doing}前面。 | It must also come before ${after.doing}.`, 'figure:1'),
      },
    ],
    explanation: t`先${before.doing}，再${lost.doing}，然后${after.doing}。 | First ${before.doing}, then ${lost.doing}, then ${after.doing}.`,
  };
});

const minuteHandStep = (isHalf: boolean): StepSketch => ({
  ask: t`分针指着几？ | Which number does the minute hand point to?`,
  answer: isHalf ? 6 : 12,
  writes: isHalf ? t`分针指着6，是半时 | On 6: half past` : t`分针指着12，是整时 | On 12: o'clock`,
  nudge: t`分针又细又长。 | The minute hand is long and thin.`,
  pointer: lit(t`顺着这根针往外看。 | Follow this hand out to its number.`, 'minuteHand'),
});

function telling(hour: number, isHalf: boolean): Working {
  return {
    figure: dial(hour, isHalf ? 30 : 0),
    answer: choice(
      said(hour, isHalf),
      isHalf ? trap(readsNextHour, said(nextHour(hour), true)) : said(nextHour(hour), false),
      trap(swapsHands, said(isHalf ? 6 : 12, false)),
    ),
    steps: [
      minuteHandStep(isHalf),
      hourStep(hour, isHalf ? 30 : 0),
      {
        ask: t`现在是什么时间？ | What time is it?`,
        nudge: t`哪根针告诉我们“几时”？ | Which hand tells the hour?`,
        pointer: lit(t`先说短针，再说长针。 | Put both hands together.`, 'hourHand', 'minuteHand'),
      },
    ],
    explanation: isHalf
      ? t`分针指着6，时针走过${hour}，是${said(hour, true)}。 | The long hand is on 6 and the short hand is past ${hour}: ${said(hour, true)}.`
      : t`分针指着12，时针指着${hour}，是${said(hour, false)}。 | The long hand is on 12 and the short hand on ${hour}: ${said(hour, false)}.`,
  };
}

const tellTime = skill('tell-time', ({ random, focus, level }) => ({
  ...telling(random.int(1, level(5, 11, 12)), focus === 'half-past'),
  prompt: t`钟面上是什么时间？ | What time does the clock show?`,
}));

const findTheClock = story('find-the-clock', ({ random, focus }) => {
  const [{ doing, hour }, child, isHalf] = [random.pick(DAY), random.pick(CHILDREN), focus === 'half-past'];
  const option = (h: number, half: boolean) => ({
    label: half
      ? t`短针走过${h}，长针指着6 | Short hand past ${h}, long hand on 6`
      : t`短针指着${h}，长针指着12 | Short hand on ${h}, long hand on 12`,
    figure: dial(h, half ? 30 : 0),
  });
  const ask = t`是哪个钟面？ | Which clock shows that?`;
  return {
    prompt: sentences(
      t`${child}${said(hour, isHalf)}${doing}。 | At ${said(hour, isHalf)}, ${child} is ${doing}.`,
      ask,
    ),
    answer: choice(
      option(hour, isHalf),
      isHalf ? trap(readsNextHour, option(hour - 1, true)) : option(hour - 1, false),
      option(isHalf ? hour : nextHour(hour), false),
    ),
    steps: [
      {
        ...minuteHandStep(isHalf),
        ask: t`${said(hour, isHalf)}，分针该指着几？ | Where should the minute hand point at ${said(hour, isHalf)}?`,
        nudge: isHalf
          ? t`“半”就是走了半圈。 | Half past is half a turn.`
          : t`整时，分针正好走完一圈。 | On the hour, it has just finished a turn.`,
        pointer: isHalf
          ? t`钟面最下面是几？ | Which number is at the bottom of a clock?`
          : t`钟面最上面是几？ | Which number is at the top of a clock?`,
      },
      {
        ask,
        nudge: t`先看长针，再看短针。 | Check the long hand, then the short hand.`,
        pointer: t`在每个钟面上找到${hour}。 | Find the ${hour} on each clock.`,
      },
    ],
    solvedFigure: dial(hour, isHalf ? 30 : 0),
    explanation: telling(hour, isHalf).explanation,
  };
});

const setTheClock = newType('handsOn', 'set-the-clock', ({ random, focus }) => {
  const [hour, isHalf] = [random.pick([2, 3, 4, 8, 9, 10]), focus === 'half-past'];
  const on = (numeral: number) => t`指着${numeral} | On ${numeral}`;
  const after = (numeral: number) => t`在${numeral}和${numeral + 1}中间 | Between ${numeral} and ${numeral + 1}`;
  const ask = t`${said(hour, isHalf)}，时针在哪里？ | Where is the hour hand at ${said(hour, isHalf)}?`;
  return {
    prompt: ask,
    answer: isHalf
      ? choice(after(hour), trap(readsNextHour, after(hour - 1)), on(hour))
      : choice(on(hour), trap(swapsHands, on(12)), after(hour)),
    steps: [
      setClockStep(hour, isHalf ? 30 : 0, said(hour, isHalf), 30),
      {
        ask,
        figure: dial(hour, isHalf ? 30 : 0),
        nudge: t`看看你拨好的钟。 | Look at the clock you set.`,
        pointer: lit(t`短针正对着数字吗？ | Is the short hand right on a number?`, 'hourHand'),
      },
    ],
    explanation: telling(hour, isHalf).explanation,
  };
});

export const myDay: MathsPoint = {
  id: 'my-day',
  name: t`我的一天 | My day`,
  grade: 1,
  theme: 'integratedPractice',
  competencies: ['quantitySense', 'application'],
  prerequisites: ['numbers-6-to-10'],
  focuses: ['order-of-day', 'o-clock', 'half-past'],
  keyTerms: ['整时', '时半', '认识钟表', "o'clock", 'half past'],
  bigIdea: t`短针是时针，长针是分针。长针朝上是整时，长针朝下是半时。 | The short hand tells the hour. The long hand points up for o'clock, and down for half past.`,
  commonQuestions: [
    faq(
      t`哪根是时针？ | Which is the hour hand?`,
      '哪根, 时针是, which is the, which hand',
      t`又短又粗、走得慢的是时针。 | It is the short, thick hand that moves slowly.`,
    ),
    faq(
      t`早上和晚上，钟面怎么会一样？ | Why can the clock look the same twice?`,
      '一样, 两次, same, twice',
      t`时针一天走两圈，所以还要说清是早上还是晚上。 | The hour hand goes round twice a day, so we also say morning or evening.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么看出时间的？ | How did you tell the time?`,
    keyIdeas: [
      keyIdea(
        t`短针看几时，长针看整时还是半时。 | The short hand gives the hour, and the long hand o'clock or half past.`,
        '短针, 时针, 长针, 分针, short hand, hour hand, long hand',
        t`你看了哪根针？ | Which hand did you look at?`,
      ),
    ],
    weakReason: t`长针指着几，就是几时。 | The long hand points to the hour.`,
  },
  misconceptions: [mixesUpDay, swapsHands, readsNextHour],
  generators: [
    ...allFor(['order-of-day'], partOfDay, whichFirst, lostPicture),
    ...allFor(['o-clock', 'half-past'], tellTime, findTheClock, setTheClock),
  ],
};
