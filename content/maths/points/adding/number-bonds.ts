import {
  CHILDREN,
  choice,
  count,
  faq,
  FOODS,
  keyIdea,
  lit,
  newType,
  nth,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Recipe, Working } from '@/content/maths/kit';
import { countOn, stepsOf } from '@/content/maths/methods';
import { countsStartNumber } from '@/content/maths/misconceptions';
import { mixesWholeAndPart } from './sums';

const WHOLES: Record<string, number[]> = { 'six-seven': [6, 7], 'eight-nine': [8, 9], ten: [10] };

function bond({ random, focus = '', level }: Recipe) {
  const whole = random.pick(WHOLES[focus] ?? level([2, 3, 4], [3, 4, 5], [4, 5]));
  const part = random.int(1, whole - 1);
  return { whole, part, rest: whole - part };
}

type Bond = ReturnType<typeof bond>;

const counters = ({ part, rest }: Bond): Figure => ({
  kind: 'things',
  groups: [
    { thing: 'circle', count: part, tint: 'blue' },
    { thing: 'circle', count: rest, tint: 'green' },
  ],
});

const splits = ({ whole, part, rest }: Bond) =>
  t`${whole}可以分成${part}和${rest} | ${whole} splits into ${part} and ${rest}`;

function otherPart(shown: Bond): Working {
  const { whole, part, rest } = shown;
  return {
    answer: rest,
    traps: [trap(mixesWholeAndPart, whole + part)],
    steps: [
      {
        ask: t`用圆片摆一摆。一共要拿几个？ | Use counters. How many do we need in all?`,
        answer: whole,
        writes: t`一共${whole}个 | ${whole} in all`,
        traps: [trap(mixesWholeAndPart, whole + part)],
        nudge: t`哪个数是还没分开的？ | Which number is there before the split?`,
        pointer: t`${part}只是其中的一份。 | The ${part} is only a part of it.`,
      },
      {
        ask: t`一边放${part}个，另一边有几个？ | Put ${part} on this side. How many are on the other?`,
        figure: counters(shown),
        writes: splits(shown),
        nudge: t`从${part}接着数到${whole}，要数几个？ | Count on from ${part} to ${whole}. How many is that?`,
        pointer: lit(t`数一数这一边。 | Count this side.`, 'group:1'),
      },
    ],
    solvedFigure: { kind: 'bond', whole, parts: [part, rest] },
    explanation: t`${splits(shown)}，${part}和${rest}组成${whole}。 | ${splits(shown)}, and together they make ${whole} again.`,
  };
}

const split = skill('split', (recipe) => {
  const shown = bond(recipe);
  const { whole, part } = shown;
  return {
    ...otherPart(shown),
    prompt: t`${whole}可以分成${part}和几？ | ${whole} splits into ${part} and what?`,
    figure: { kind: 'bond', whole, parts: [part, '?'] },
  };
});

const join = skill('join', (recipe) => {
  const shown = bond(recipe);
  const { whole, part, rest } = shown;
  const made = t`${part}和${rest}组成${whole} | ${part} and ${rest} make ${whole}`;
  const steps = stepsOf(countOn(part, rest));
  return {
    prompt: t`${part}和${rest}组成几？ | What do ${part} and ${rest} make?`,
    figure: { kind: 'bond', whole: '?', parts: [part, rest] },
    answer: whole,
    traps: [trap(countsStartNumber, whole - 1)],
    steps: [nth(steps, 0), { ...nth(steps, 1), sum: undefined, writes: made }],
    explanation: t`把两份合在一起，${made}。 | Put the parts together: ${made}.`,
  };
});

const hiding = story('hiding-game', (recipe) => {
  const [shown, child, food] = [bond(recipe), recipe.random.pick(CHILDREN), recipe.random.pick(FOODS)];
  return {
    ...otherPart(shown),
    prompt: t`一共有${count(shown.whole, food)}。${child}藏起一些，外面还有${shown.part}${food.measure}。藏了几${food.measure}？
      | There are ${count(shown.whole, food)}. ${child} hides some, and ${shown.part} {is/are} still showing. How many are hidden?`,
    figure: {
      kind: 'things',
      groups: [
        { thing: food.thing, count: shown.part },
        { thing: food.thing, count: shown.rest, covered: true },
      ],
      brace: `${shown.whole}`,
    },
  };
});

const moveOne = newType('guessAndTest', 'move-one-over', (recipe) => {
  const before = recipe.random.until(
    () => bond(recipe),
    ({ rest }) => rest > 1,
  );
  const { whole, part, rest } = before;
  const after = { whole, part: part + 1, rest: rest - 1 };
  const pair = (left: number, right: number) => t`左${left}个，右${right}个 | Left ${left}, right ${right}`;
  return {
    prompt: t`${splits(before)}。从右边移1个到左边，会变成什么样？
      | ${splits(before)}. Move 1 from the right to the left. What do you get?`,
    figure: counters(before),
    answer: choice(pair(part + 1, rest - 1), pair(part + 1, rest), pair(part + 1, rest + 1), pair(part, rest - 1)),
    steps: [
      {
        ask: t`移过去以后，一共有几个？ | After the move, how many are there in all?`,
        answer: whole,
        writes: t`还是${whole}个 | Still ${whole}`,
        nudge: t`有新添的吗？有拿走的吗？ | Were any added, or taken away?`,
        pointer: lit(t`两边一起数。 | Count both sides together.`, 'group:0', 'group:1'),
      },
      {
        ask: t`两边各有几个？ | How many are on each side?`,
        nudge: t`一边多了，另一边会怎样？ | When a side gains, what happens to the other?`,
        pointer: lit(
          t`用手指盖住这里的一个，算到对面去。 | Cover a counter here, and count it with the other side.`,
          'group:1',
        ),
      },
    ],
    solvedFigure: counters(after),
    explanation: t`一边多1，另一边就少1。${splits(after)}。 | A side gains what the other loses. So ${splits(after)}.`,
  };
});

export const numberBonds: MathsPoint = {
  id: 'number-bonds',
  name: t`分与合 | Number bonds`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'reasoning'],
  prerequisites: ['numbers-to-5'],
  focuses: ['to-5', 'six-seven', 'eight-nine', 'ten'],
  keyTerms: ['可以分成', '分与合', '和几组成', 'splits into'],
  bigIdea: t`一个数可以分成两份。两份合起来，还是这个数。
    | A number can split into two parts. Put them together and you have the same number.`,
  commonQuestions: [
    faq(
      t`怎样分才不会漏？ | How do I find all the ways?`,
      '漏, 所有, 几种, all the ways, miss',
      t`每次只移一个，按顺序分。 | Move a single counter each time, in order.`,
    ),
    faq(
      t`两边换一换，还对吗？ | Can the parts swap sides?`,
      '换, 反过来, swap, other way',
      t`对。只是换了位置，合起来一样多。 | Yes. They only change places, so together they are the same.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么想到这个数的？ | How did you find that number?`,
    keyIdeas: [
      keyIdea(
        t`两份合起来，要和总数一样多。 | The parts together must make the whole.`,
        '合起来, 组成, 分成, 一共, 接着数, 摆, together, make, split, count',
        t`两份放回一起，会是几个？ | What do you get if the parts go back together?`,
      ),
    ],
    weakReason: t`两边总是一样多。 | Both sides are always the same.`,
  },
  misconceptions: [mixesWholeAndPart],
  generators: [split, join, hiding, moveOne],
};
