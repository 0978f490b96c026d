import {
  ANIMALS,
  capital,
  keyIdea,
  lit,
  newType,
  nth,
  range,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Recipe, Working } from '@/content/maths/kit';
import { endZeros } from '@/content/maths/written/digits';
import type { ExplainBack } from '@/shared/item';
import { stallsAtRoundNumber, stepsWrongWay } from './misconceptions';
import { numberCards } from './pictures';

interface Run {
  /** The numbers in the order in which they are shown. */
  numbers: number[];
  /** The index of the hidden one, which has at least two before it. */
  gap: number;
}

export const runOf = (start: number, step: number, length: number) => range(length).map((at) => start + at * step);

/** What children say when a place fills up: 39, 30 or 39, 50; 109, 200. */
function stumbles(before: number, right: number) {
  const unit = 10 ** endZeros(right);
  const isCorner = right > before && unit > right - before && right > 10;
  return isCorner
    ? [right - unit, right + unit, Math.ceil(right / unit / 10) * unit * 10].map((given) =>
        trap(stallsAtRoundNumber, given),
      )
    : [];
}

export function fillGap({ numbers, gap }: Run): Working {
  const [first, second, before, right] = [nth(numbers, 0), nth(numbers, 1), nth(numbers, gap - 1), nth(numbers, gap)];
  const [size, rises] = [Math.abs(second - first), second > first];
  const change = rises ? t`每次多${size} | up by ${size} each time` : t`每次少${size} | down by ${size} each time`;
  return {
    figure: numberCards(numbers.map((number, at) => (at === gap ? '?' : number))),
    answer: right,
    routes: [`${first} ${rises ? '+' : '-'} ${gap} × ${size}`],
    traps: [trap(stepsWrongWay, nth(numbers, gap - 2)), ...stumbles(before, right)],
    steps: [
      {
        ...(size === 1
          ? {
              ask: t`这些数越来越大，还是越来越小？ | Do the numbers go up or down?`,
              answer: whether(rises, t`越来越大 | Going up`, t`越来越小 | Going down`),
            }
          : { ask: t`这是几个几个地数？ | How big is each jump?`, answer: size }),
        writes: capital(change),
        nudge: t`从左边起，读一读。 | Read them out, from the left.`,
        pointer: t`从${first}到${second}，是怎样变的？ | What happens from ${first} to ${second}?`,
      },
      {
        ask: t`${before}，接下来是几？ | ${before}, and then what?`,
        writes: t`${before}，接着是${right} | ${before}, then ${right}`,
        nudge: t`照前面的样子，接着数。 | Keep counting in the same way.`,
        pointer: rises
          ? t`比${before}多${size}的数是几？ | What is ${size} more than ${before}?`
          : t`比${before}少${size}的数是几？ | What is ${size} less than ${before}?`,
      },
    ],
    solvedFigure: numberCards(numbers),
    explanation: t`${change}：${numbers.join('、')}。要找的是${right}。 | They go ${change}: ${numbers.join(', ')}. The missing number is ${right}.`,
  };
}

export const missingCard = (run: (recipe: Recipe) => Run) =>
  skill('missing-card', (recipe) => ({
    ...fillGap(run(recipe)),
    prompt: t`按顺序数，空格里是几？ | Count along. Which number is missing?`,
  }));

/** A run that passes through `corner`, where a place fills up, and hides it or the number after it. */
export function runThrough({ random, level }: Recipe, corner: number, size: number): Run {
  const [gap, step] = [random.int(2, 3), random.chance(level(1, 0.8, 0.5)) ? size : -size];
  return { numbers: runOf(corner - step * (step > 0 ? gap : gap - 1), step, 4), gap };
}

export const shortRun = ({ random, level }: Recipe, most: number): Run => {
  const length = random.int(4, 5);
  const numbers = runOf(random.int(Math.max(1, most - length), most - length + 1), 1, length);
  return { numbers: random.chance(level(1, 0.7, 0.3)) ? numbers : numbers.reverse(), gap: random.int(2, length - 1) };
};

/** Only the ends of the line are numbered, so the child has to count along it. */
export const hopAlong = (ends: (recipe: Recipe) => readonly [from: number, to: number]) =>
  newType('handsOn', 'hop-along', (recipe) => {
    const [from, to] = ends(recipe);
    const [start, goesOn] = [recipe.random.int(from + 1, to - 1), recipe.random.chance(recipe.level(1, 0.6, 0.4))];
    const [end, way] = goesOn ? [start + 1, t`右 | right`] : [start - 1, t`左 | left`];
    const line: Figure = {
      kind: 'numberLine',
      from,
      to,
      step: 1,
      labels: [from, to],
      points: [{ at: start, thing: 'rabbit' }],
    };
    return {
      prompt: t`兔子向${way}跳1格，会跳到几？ | The rabbit hops 1 step to the ${way}. Where does it land?`,
      figure: line,
      answer: end,
      traps: [trap(stepsWrongWay, start * 2 - end)],
      steps: [
        {
          ask: t`兔子现在在几？ | Which number is the rabbit on?`,
          answer: start,
          writes: t`从${start}起跳 | It starts on ${start}`,
          nudge: t`每个小竖线，都住着数。 | A number lives at every mark.`,
          pointer: lit(t`从${from}数起，数到兔子。 | Count from ${from} up to the rabbit.`, 'point:0'),
        },
        {
          ask: t`它会跳到哪里？拖一拖。 | Drag the pin to where it lands.`,
          figure: line,
          handsOn: true,
          writes: t`跳到${end} | It lands on ${end}`,
          nudge: t`向${way}走，数变大还是变小？ | Going ${way}, do the numbers grow or shrink?`,
          pointer: lit(t`找紧挨着兔子${way}边的竖线。 | Find the very next mark on its ${way}.`, 'point:0'),
        },
      ],
      solvedFigure: { kind: 'numberLine', from, to, step: 1, jumps: [{ from: start, to: end }] },
      explanation: t`兔子在${start}，向${way}跳1格，就到了${end}。 | From ${start}, a hop to the ${way} lands on ${end}.`,
    };
  });

export const houseNumbers = (most: number) =>
  story('house-numbers', (recipe) => {
    const [run, animal] = [
      shortRun(recipe, recipe.random.int(Math.max(5, most - 4), most)),
      recipe.random.pick(ANIMALS),
    ];
    return {
      ...fillGap(run),
      prompt: t`${animal}家的门牌掉了。它家是几号？ | The ${animal.one}'s door number fell off. Which number is it?`,
      figure: {
        kind: 'queue',
        items: run.numbers.map((number, at) => ({ thing: 'house', label: at === run.gap ? '?' : `${number}` })),
      },
    };
  });

export const COUNTING_ALONG: ExplainBack = {
  ask: t`你是怎么找到这个数的？ | How did you find that number?`,
  keyIdeas: [
    keyIdea(
      t`看前面的数，按顺序接着数。 | I looked at the numbers before it, and kept counting.`,
      '顺序, 接着, 前面, 后面, 每次, 倒着, count, before, after, next',
      t`它旁边的数是几？ | Which number is beside it?`,
    ),
  ],
  weakReason: t`挑一个没出现过的数。 | I picked any number that was not there.`,
};

/** For a generator that teaches another idea than its point's main one. */
export const explainedBy = (
  explainBack: ExplainBack,
  generator: MathsPoint['generators'][number],
): typeof generator => ({
  ...generator,
  make: (recipe) => ({ ...generator.make(recipe), explainBack }),
});
