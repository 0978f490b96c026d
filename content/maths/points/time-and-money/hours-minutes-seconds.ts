import { findError, quantitySense } from '@/content/maths/frames';
import {
  allFor,
  amount,
  CHILDREN,
  clockTime,
  count,
  faq,
  howMany,
  keyIdea,
  lit,
  oneOf,
  onlyFor,
  pairWhere,
  skill,
  story,
  t,
  trap,
  twoOf,
  whether,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Misconception, Recipe, Sketch, StepSketch } from '@/content/maths/kit';
import { convertUnits, measure, rateStep } from '@/content/maths/methods';
import { countsStartNumber, hundredMinutesInHour, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { dial, HOUR, hourOf, numeralForMinutes, SPLIT_AT_THE_HOUR, timeText, toTheHourStep } from './clocks';

const longerIsQuicker: Misconception = {
  id: 'longer-time-as-quicker',
  name: t`把用时多的当成更快 | Takes the longer time for the quicker`,
  errorType: 'concept',
  ask: t`两人同时开始，谁先做完？ | If both start together, who finishes first?`,
  habit: t`以为数大的就赢；比快慢时，用时少的才快。 | The bigger number is taken to win. In a race, less time is quicker.`,
};

const unitsOf = ({ focus }: Recipe) =>
  focus === 'seconds' ? (['minute', 'second'] as const) : (['hour', 'minute'] as const);

const fullTurnStep = (recipe: Recipe): StepSketch => ({
  ...rateStep(unitsOf(recipe)[0], unitsOf(recipe)[1]),
  figure: dial(3, 0, recipe.focus === 'seconds' ? { second: 20 } : {}),
  pointer: t`沿着钟面五个五个地数，数满一圈。 | Count in fives, all the way round the clock.`,
});

const convert = skill('convert', (recipe) => {
  const [[large, small], extra] = [
    unitsOf(recipe),
    recipe.random.int(1, recipe.level(4, 7, 7)) * 5 + recipe.level(0, 0, recipe.random.int(1, 4)),
  ];
  const working = convertUnits([measure(1, large), measure(extra, small)], small);
  const figures =
    small === 'second' ? [dial(3, 0, { second: 0 }), dial(3, 1, { second: extra })] : [dial(3, 0), dial(4, extra)];
  return {
    ...working,
    figure: { kind: 'row', between: '→', figures },
    steps: [{ ...fullTurnStep(recipe), figure: undefined }, ...working.steps.slice(1)],
  };
});

const secondHand = skill('second-hand', ({ random, level }) => {
  const [from, to] = pairWhere(random, [1, 7], [3, 11], (a, b) => b - a > 1 && b - a <= level(3, 6, 9));
  const spaces = to - from;
  return {
    prompt: t`秒针从${from}走到${to}，经过了多少秒？ | The second hand moves from ${from} to ${to}. How many seconds is that?`,
    figure: { kind: 'row', between: '→', figures: [from, to].map((numeral) => dial(12, 0, { second: numeral * 5 })) },
    answer: amount(spaces * 5, 'second'),
    routes: [`${to} × 5 - ${from} × 5`],
    traps: [trap(numeralForMinutes, spaces)],
    steps: [
      {
        ask: t`秒针走了几个大格？ | How many big spaces does it cross?`,
        answer: spaces,
        sum: `${to} - ${from}`,
        traps: [trap(countsStartNumber, spaces + 1)],
        nudge: t`数的是格子，不是数字。 | Count the spaces, not the numbers.`,
        pointer: lit(t`从${from}出发，一格一格走到${to}。 | Step from ${from} to ${to}.`, 'secondHand'),
      },
      {
        ask: t`这是多少秒？ | How many seconds is that?`,
        sum: `5 × ${spaces}`,
        nudge: t`秒针走一小格是1秒，一大格呢？ | A small step is 1 second. What is a big space?`,
        pointer: t`每个大格5秒，有${spaces}个。 | There are ${spaces} spaces of 5 seconds.`,
      },
    ],
    explanation: t`走了${spaces}个大格，每格5秒，是${spaces * 5}秒。 | It crosses ${spaces} big spaces of 5 seconds, which is ${spaces * 5} seconds.`,
  };
});

const whoIsQuicker = story('who-is-quicker', (recipe) => {
  const [[large, small], [first, second]] = [unitsOf(recipe), twoOf(recipe.random, CHILDREN)];
  const [extra, other] = twoOf(recipe.random, [5, 10, 15, 20, 25, 30]);
  const [mine, theirs] = [HOUR + extra, HOUR + other];
  const [task, mixed] = [
    small === 'second' ? t`绕操场跑一圈 | run a lap` : t`拼好一幅拼图 | finish a jigsaw`,
    t`${count(1, large)}${count(extra, small)} | ${count(1, large)} ${count(extra, small)}`,
  ];
  const [winner, loser] = mine < theirs ? [first, second] : [second, first];
  return {
    prompt: t`${task}，${first}用了${mixed}，${second}用了${count(theirs, small)}。谁更快？ | To ${task}, ${first} takes ${mixed} and ${second} takes ${count(theirs, small)}. Who is quicker?`,
    answer: oneOf([first, second], winner),
    traps: [trap(longerIsQuicker, loser)],
    steps: [
      fullTurnStep(recipe),
      {
        ask: t`${mixed}是${howMany(small)}？ | ${howMany(small)} is ${mixed}?`,
        answer: amount(mine, small),
        sum: `${HOUR} + ${extra}`,
        traps: [trap(hundredMinutesInHour, 100 + extra)],
        nudge: t`单位一样了才好比。 | They are easier to compare in the same unit.`,
        pointer: t`一整圈，再添上${extra}。 | Take a full turn, and add ${extra}.`,
      },
      {
        ask: t`谁更快？ | Who is quicker?`,
        writes: t`${winner}更快 | ${winner} is quicker`,
        nudge: t`快的人，用的时间多还是少？ | Does the quicker child take more time, or less?`,
        pointer: t`比一比${mine}和${theirs}。 | Compare ${mine} with ${theirs}.`,
      },
    ],
    explanation: t`${mixed}是${count(mine, small)}。${winner}用的时间少，所以更快。 | ${mixed} is ${count(mine, small)}. ${winner} takes less time, and so is quicker.`,
  };
});

const DURATIONS: [doing: Bilingual, size: number, unit: 'second' | 'minute' | 'hour'][] = [
  [t`上一节课 | A lesson`, 40, 'minute'],
  [t`夜里睡一觉 | A night's sleep`, 10, 'hour'],
  [t`吃一顿午饭 | Eating lunch`, 20, 'minute'],
  [t`看一场电影 | Watching a film`, 2, 'hour'],
  [t`课间休息 | A break between lessons`, 10, 'minute'],
  [t`跑完50米 | Running 50 metres`, 11, 'second'],
  [t`系好一只鞋的鞋带 | Tying a shoelace`, 15, 'second'],
  [t`做一次深呼吸 | Taking a deep breath`, 6, 'second'],
];

const howLong = quantitySense('how-long', (recipe) => {
  const [large, small] = unitsOf(recipe);
  const [doing, size, unit] = recipe.random.pick(DURATIONS.filter(([, , its]) => its === large || its === small));
  const yardstick =
    small === 'second' ? t`唱一首儿歌 | singing a nursery rhyme` : t`一节课加两次课间 | a lesson and two breaks`;
  return {
    scene: t`想一想${doing}大约要多久。 | Think how long this takes: ${doing.en.toLowerCase()}.`,
    right: count(size, unit),
    wrong: [count(size, large), count(size, small)],
    steps: [
      {
        ask: t`${yardstick}大约是${count(1, large)}。${doing}比它长还是短？ | Think of ${yardstick}: about ${count(1, large)}. Is ${doing.en.toLowerCase()} longer or shorter?`,
        answer: whether(unit === large, t`更长 | Longer`, t`更短 | Shorter`),
        nudge: t`想想你自己做这件事的时候。 | Think of doing it yourself.`,
        pointer: t`两件事一起开始，哪件先结束？ | If both began together, which would end first?`,
      },
    ],
    pointer: t`哪个时间比${count(1, large)}${unit === large ? '长' : '短'}？ | Which is ${unit === large ? 'more' : 'less'} than ${count(1, large)}?`,
    explanation: t`${doing}比${count(1, large)}${unit === large ? '长' : '短'}，大约是${count(size, unit)}。 | ${doing} takes ${unit === large ? 'more' : 'less'} than ${count(1, large)}: about ${count(size, unit)}.`,
  };
});

function stretch({ random, level }: Recipe) {
  const [before, after, turn] = [
    random.int(1, level(3, 5, 9)) * 5,
    random.int(1, level(3, 7, 9)) * 5,
    random.pick([3, 4, 5, 9, 10]) * HOUR,
  ];
  return { before, after, turn, start: turn - before, end: turn + after, length: before + after };
}

function betweenClocks(recipe: Recipe): Sketch {
  const { before, after, turn, start, end, length } = stretch(recipe);
  return {
    prompt: t`从${timeText(start)}到${timeText(end)}，经过了多少分钟？ | How many minutes is it from ${timeText(start)} to ${timeText(end)}?`,
    figure: { kind: 'row', between: '→', figures: [start, end].map((time) => dial(hourOf(time), time % HOUR)) },
    answer: amount(length, 'minute'),
    routes: [`${HOUR} - ${start % HOUR} + ${after}`],
    traps: [trap(hundredMinutesInHour, length + 40), trap(stopsAfterOneStep, before)],
    steps: [
      toTheHourStep(start),
      {
        ask: t`再走到${timeText(end)}，一共是多少分钟？ | Go on to ${timeText(end)}. How many minutes is it in all?`,
        sum: `${before} + ${after}`,
        nudge: t`过了${timeText(turn)}，又走了多少分？ | How many more minutes pass after ${timeText(turn)}?`,
        pointer: lit(t`把整时前、后的两段合起来。 | Add the stretches before and after the hour.`, 'figure:1'),
      },
    ],
    explanation: t`到${timeText(turn)}是${before}分钟，再过${after}分钟，一共${length}分钟。 | It is ${before} minutes to ${timeText(turn)}, and ${after} more makes ${length}.`,
    explainBack: SPLIT_AT_THE_HOUR,
  };
}

const whenItEnds = story('when-it-ends', (recipe) => {
  const [{ before, after, turn, start, end, length }, child] = [stretch(recipe), recipe.random.pick(CHILDREN)];
  const doing = recipe.random.pick([t`画画 | painting`, t`踢球 | playing football`, t`包饺子 | making dumplings`]);
  return {
    prompt: t`${child}${timeText(start)}开始${doing}，用了${length}分钟。几时几分结束？ | ${child} starts ${doing} at ${timeText(start)}, and goes on for ${length} minutes. When does ${child.he} finish?`,
    figure: dial(hourOf(start), start % HOUR),
    answer: clockTime(hourOf(end), after),
    traps: [trap(stopsAfterOneStep, timeText(turn))],
    steps: [
      toTheHourStep(start),
      {
        ask: t`到了${timeText(turn)}，还要多少分钟？ | At ${timeText(turn)}, how many minutes are still to go?`,
        figure: dial(hourOf(start), start % HOUR, { sweep: before }),
        answer: amount(after, 'minute'),
        sum: `${length} - ${before}`,
        nudge: t`一共要多久？已经过了多久？ | How long does it take, and how much has gone?`,
        pointer: lit(t`涂色的是已经过去的。 | The shaded part has gone already.`, 'sweep'),
      },
      {
        ask: t`几时几分结束？ | At what time does it end?`,
        writes: t`${timeText(end)}结束 | It ends at ${timeText(end)}`,
        nudge: t`“时”变了没有？ | Has the hour changed?`,
        pointer: t`从${timeText(turn)}再走${after}分。 | Go on ${after} minutes from ${timeText(turn)}.`,
      },
    ],
    solvedFigure: dial(hourOf(end), after),
    explanation: t`先过${before}分钟到${timeText(turn)}，再过${after}分钟是${timeText(end)}。 | ${before} minutes take us to ${timeText(turn)}, and the other ${after} to ${timeText(end)}.`,
    explainBack: SPLIT_AT_THE_HOUR,
  };
});

export const hoursMinutesSeconds: MathsPoint = {
  id: 'hours-minutes-seconds',
  name: t`时、分、秒 | Hours, minutes and seconds`,
  grade: 2,
  theme: 'integratedPractice',
  competencies: ['quantitySense', 'application'],
  prerequisites: ['reading-clocks'],
  focuses: ['hours-minutes', 'seconds', 'elapsed'],
  keyTerms: ['秒针', '多少秒', '经过了多少分', '时间单位', 'how many seconds'],
  bigIdea: t`1时是60分，1分是60秒。算经过的时间，可以在整时处分成两段。 | An hour is 60 minutes, and a minute is 60 seconds. To find how long something takes, split it at the hour.`,
  commonQuestions: [
    faq(
      t`为什么不是满一百才进？ | Why is it not a hundred?`,
      '一百, 100, hundred',
      t`看看钟面，一圈的小格不到一百个。走满一圈就要进了。 | Look at a clock. A full turn has fewer small steps than that, and a full turn makes the next unit.`,
    ),
    faq(
      t`一秒有多长？ | How long is a second?`,
      '多长, 多久, how long is',
      t`钟“嘀嗒”一下，或者拍一下手，大约就是一秒。 | About as long as a tick of the clock, or a clap.`,
    ),
  ],
  explainBack: {
    ask: t`钟面怎样帮你想清时间的长短？ | How does the clock face help you measure time?`,
    keyIdeas: [
      keyIdea(
        t`一大格是5小格，一圈是60小格。 | A big space is 5 small steps, and a full turn is 60.`,
        '60, 六十, 一圈, 大格, sixty, turn, big space',
        t`指针走满一圈，是多少小格？ | How many small steps go all the way round?`,
      ),
    ],
    weakReason: t`和别的数一样，满100才换单位。 | As with other numbers, it takes 100 to make the next unit.`,
  },
  misconceptions: [numeralForMinutes, longerIsQuicker],
  generators: [
    ...allFor(['hours-minutes', 'seconds'], convert, whoIsQuicker, howLong),
    onlyFor(['seconds'], secondHand),
    ...allFor(
      ['elapsed'],
      skill('between-clocks', betweenClocks),
      whenItEnds,
      findError('check-a-friend', betweenClocks),
    ),
  ],
};
