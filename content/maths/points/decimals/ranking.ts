import {
  allOf,
  CHILDREN,
  inOrder,
  keyIdea,
  listOf,
  lit,
  newType,
  nth,
  oneOf,
  range,
  sentences,
  signBetween,
  t,
  trap,
  twoOf,
  whether,
} from '@/content/maths/kit';
import type { Bilingual, Misconception, Random, Sketch, StepSketch } from '@/content/maths/kit';
import { onBoard } from '@/content/maths/methods';
import { longerDecimalLarger } from '@/content/maths/misconceptions';
import type { ExplainBack } from '@/shared/item';

export const longestTimeWins: Misconception = {
  id: 'longest-time-wins',
  name: t`以为用时多就是跑得快 | Thinks the longest time wins`,
  errorType: 'concept',
  ask: t`大家同时起跑，先到终点的人用时多还是少？ | Everyone starts together. Does the first to finish take more time, or less?`,
  habit: t`一律选最大的数；赛跑时，用时越少成绩越好。 | The biggest number is always chosen. In a race, the shortest time is best.`,
};

const FROM_THE_LEFT = t`先比整数部分，相同再从左往右一位一位地比。 | Compare the whole parts first. If they match, go on place by place.`;

const rising = (values: string[]) => [...values].sort((a, b) => +a - +b);

const extremeStep = (values: string[], isLargest: boolean): StepSketch => {
  const found = nth(rising(values), isLargest ? -1 : 0);
  const byDigits = [...values].sort((a, b) => Number(a.replace('.', '')) - Number(b.replace('.', '')));
  const name = isLargest ? t`最大 | largest` : t`最小 | smallest`;
  return {
    ask: t`这几个数里，${name}的是哪个？ | Which of these numbers is the ${name}?`,
    answer: found,
    traps: [trap(longerDecimalLarger, nth(byDigits, isLargest ? -1 : 0))],
    nudge: FROM_THE_LEFT,
    writes: t`${name}的是${found} | The ${name} is ${found}`,
    pointer: t`把它们的小数点对齐，找最先不一样的那一位。 | Line up their points, and find the first place where they differ.`,
  };
};

/** Three different values from `draw`, never already in rising order. */
export const threeOf = (random: Random, draw: (index: number) => string) =>
  random.until(
    () => random.shuffle(range(3).map(draw)),
    (values) => new Set(values.map(Number)).size === 3 && values.join() !== rising(values).join(),
  );

export const putInOrder = (values: string[], prompt: Bilingual): Sketch => ({
  prompt,
  figure: { kind: 'cards', groups: [{ cards: values }] },
  answer: inOrder(rising(values)),
  steps: [
    extremeStep(values, false),
    {
      ask: t`再比剩下的，把它们全部从小到大排好。 | Compare the rest, and put them all in order, smallest first.`,
      writes: rising(values).join(' < '),
      nudge: t`剩下的两个数，在哪一位上分出大小？ | Which place settles it between the others?`,
      pointer: t`从高位比起，不看位数的多少。 | Start from the highest place, and ignore how many digits there are.`,
    },
  ],
  explanation: sentences(FROM_THE_LEFT, t`${rising(values).join(' < ')}。 | ${rising(values).join(' < ')}.`),
});

/** Three children's results in a race or a jump. */
export function sportsDay(random: Random, results: string[], isRace: boolean): Sketch {
  const children = random.sample(CHILDREN, 3);
  const whose = (rank: number) => nth(children, results.indexOf(nth(rising(results), rank)));
  const winner = whose(isRace ? 0 : -1);
  return {
    prompt: isRace
      ? t`这是50米跑的成绩。谁是第一名？ | These are the times for the 50 m race. Who comes first?`
      : t`这是立定跳远的成绩。谁是第一名？ | These are the results of the standing long jump. Who comes first?`,
    figure: {
      kind: 'table',
      rows: [
        [t`选手 | Pupil`, isRace ? t`成绩/秒 | Seconds` : t`成绩/米 | Metres`],
        ...children.map((child, index) => [child, nth(results, index)]),
      ],
    },
    answer: oneOf(children, winner),
    traps: [isRace && trap(longestTimeWins, whose(-1))],
    steps: [
      {
        ask: t`这项比赛里，怎样的成绩更好？ | In this event, which is the better result?`,
        answer: whether(isRace, t`数越小越好 | The smaller number`, t`数越大越好 | The larger number`),
        traps: [isRace && trap(longestTimeWins, t`数越大越好 | The larger number`)],
        nudge: t`想象比赛的样子，怎样才算赢？ | Picture the event. What does it take to win?`,
        pointer: lit(t`表里记的是时间，还是距离？ | Does the table record a time, or a distance?`, 'cell:0,1'),
      },
      extremeStep(results, !isRace),
      {
        ask: t`那么谁是第一名？ | So who comes first?`,
        nudge: t`最好的成绩是谁的？ | Whose is the best result?`,
        pointer: lit(
          t`在表里找到刚才的数，往左看。 | Find that number in the table, and look to its left.`,
          'column:1',
        ),
      },
    ],
    explanation: t`${rising(results).join(' < ')}。${isRace ? '用时最少' : '跳得最远'}的是${winner}。
      | ${rising(results).join(' < ')}. ${winner} ${isRace ? 'takes the least time' : 'jumps farthest'}.`,
  };
}

/** Every digit that keeps one decimal under another. */
export const smudgedDigit = (places: 1 | 2) =>
  newType('openEnded', 'smudged-digit', ({ random }) => {
    const [whole, digit] = [random.int(1, 9), random.int(2, 4)];
    const [mine, theirs] = places === 2 ? twoOf(random, ['2', '4', '5', '7', '8']) : ['', ''];
    const [limit, tie] = [`${whole}.${digit}${theirs}`, `${whole}.${digit}${mine}`];
    const fitting = range(+tie < +limit ? digit + 1 : digit);
    return {
      prompt: t`一个数字被墨水盖住了：${whole}.□${mine} < ${limit}。□里可以是哪些数字？全部写出来。
        | A blot hides a digit: ${whole}.□${mine} < ${limit}. Which digits could it be? Give them all.`,
      figure: onBoard(`${whole}.□${mine} < ${limit}`),
      answer: allOf(fitting),
      steps: [
        {
          ask: t`先试试填${digit}：${tie} ○ ${limit} | Try ${digit} first: ${tie} ○ ${limit}`,
          answer: signBetween(tie, limit),
          writes: `${tie} ${signBetween(tie, limit)} ${limit}`,
          nudge: FROM_THE_LEFT,
          pointer: t`一直比到最后一位。 | Compare right through to the last digit.`,
        },
        {
          ask: t`□里可以是哪些数字？ | Which digits could be in the box?`,
          writes: t`可以填${listOf(fitting)} | It could be ${listOf(fitting)}`,
          nudge: t`刚才试的数字行不行？比它小的呢？ | Did the digit that you tried work? What about smaller digits?`,
          pointer: t`从最小的数字起，一个一个地试。 | Try each digit in turn, starting from the very smallest.`,
        },
      ],
      explanation: t`整数部分相同，就看后一位。填${digit}时，${tie} ${signBetween(tie, limit)} ${limit}，所以可以填${listOf(fitting)}。
        | The whole parts match, so the next place decides. With ${digit}, ${tie} ${signBetween(tie, limit)} ${limit}, so the digits are ${listOf(fitting)}.`,
    };
  });

export const RANKING_BACK: ExplainBack = {
  ask: t`你是怎样比较这些小数的？ | How did you compare the decimals?`,
  keyIdeas: [
    keyIdea(
      t`先比整数部分，相同再一位一位往后比。 | I compare the whole parts first, then each place in turn.`,
      '整数, 先比, 先看, 高位, 左边, whole, first, place, left',
      t`你最先看的是哪一部分？ | Which part did you look at to begin with?`,
    ),
  ],
  weakReason: t`哪个数的数字多，哪个就大。 | The number with more digits is bigger.`,
};
