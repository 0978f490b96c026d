import { severalMethods } from '@/content/maths/frames';
import { amount, count, keyIdea, PERSON, sentences, t, total, trap, twoOf } from '@/content/maths/kit';
import type { Bilingual, Counted, Figure, Random, Recipe, Working, Writer } from '@/content/maths/kit';
import { calculate, onBoard, type PlusOrMinus } from '@/content/maths/methods';
import { grabsRoundPair, stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { ExplainBack } from '@/shared/item';
import { equation, finalStep, resultOf, SIGNS, workingStep, type Sum } from './sums';

export type Chain = [...Sum, next: PlusOrMinus, c: number];

export type DrawChain = (recipe: Recipe) => Chain;

type Span = readonly [least: number, most: number];

export function halves([a, operator, b, next, c]: Chain): [Sum, Sum] {
  const first: Sum = [a, operator, b];
  return [first, [resultOf(first), next, c]];
}

/** Every running total stays above zero and within `most`. */
export const chainWithin = (
  random: Random,
  [first, next]: readonly [PlusOrMinus, PlusOrMinus],
  changes: Span,
  most: number,
) =>
  random.until(
    (): Chain => [random.int(changes[0], most), first, random.int(...changes), next, random.int(...changes)],
    (chain) => halves(chain).every((sum) => resultOf(sum) > 0 && resultOf(sum) <= most && resultOf(sum) !== chain[0]),
  );

export const signsFor = ({ random, focus }: Recipe): [PlusOrMinus, PlusOrMinus] => {
  if (focus === 'adding') return ['+', '+'];
  return focus === 'subtracting' ? ['-', '-'] : twoOf(random, SIGNS);
};

export function inTurn(chain: Chain, [halfway, atLast]: [Bilingual, Bilingual], counted?: Counted): Working {
  const [first, second] = halves(chain);
  return {
    answer: amount(resultOf(second), counted),
    routes: [chain.join(' ')],
    traps: [trap(stopsAfterOneStep, resultOf(first))],
    steps: [
      workingStep(first, halfway),
      {
        ...finalStep(second, atLast),
        nudge: t`要从刚算出的${resultOf(first)}接着算。 | Carry on from the ${resultOf(first)} you just found.`,
      },
    ],
    explanation: t`先算${equation(first)}，再算${equation(second)}。 | First ${equation(first)}, then ${equation(second)}.`,
  };
}

export const leftToRight =
  (draw: DrawChain): Writer =>
  (recipe) => {
    const chain = draw(recipe);
    const working = inTurn(chain, [
      t`从左往右算。第一步得多少？ | Work from the left. What does the first step give?`,
      t`接着算，最后得多少？ | Carry on. What is the final result?`,
    ]);
    return { ...calculate(working), figure: onBoard(`${chain.join(' ')} = □`) };
  };

export const passengers =
  (draw: DrawChain): Writer =>
  (recipe) => {
    const chain = draw(recipe);
    const [a, first, b, next, c] = chain;
    const most = Math.max(a, ...halves(chain).map(resultOf));
    const vehicle = most > 45 ? t`地铁 | train` : t`公交车 | bus`;
    const change = (operator: PlusOrMinus, people: number) =>
      t`${operator === '+' ? '上来' : '下去'}${people}人 | ${people} {gets/get} ${operator === '+' ? 'on' : 'off'}`;
    const question = t`现在车上有多少人？ | How many are on board now?`;
    return {
      ...inTurn(chain, [t`过了第一站，车上有多少人？ | How many are on board after the first stop?`, question], PERSON),
      prompt: sentences(
        t`${vehicle}上有${a}人。第一站${change(first, b)}，第二站${change(next, c)}。
          | A ${vehicle} has ${count(a, PERSON)} on it. At the first stop ${change(first, b)}. At the next, ${change(next, c)}.`,
        question,
      ),
      figure:
        most <= 10
          ? { kind: 'things', groups: [{ thing: 'child', count: a, label: t`车上原有 | At the start` }] }
          : {
              kind: 'table',
              rows: [
                [t`原有 | Start`, t`第一站 | First stop`, t`第二站 | Next stop`],
                [a, change(first, b), change(next, c)],
              ],
            },
    };
  };

export const twoPartsGone = (whole: number, ...gone: [number, number]): Figure => ({
  kind: 'barModel',
  bars: [
    {
      segments: [...gone.map((size) => ({ size, label: `${size}` })), { size: whole - total(gone), label: '?' }],
      total: `${whole}`,
    },
  ],
});

export const allAtOnce = (draw: DrawChain) =>
  severalMethods('all-at-once', (recipe) => {
    const [a, , b, , c] = recipe.random.until(
      () => draw(recipe),
      ([, first, , next]) => first === '-' && next === '-',
    );
    const taking = (gone: number) => t`从${a}里一次减去${gone} | Take ${gone} from ${a} in a single go`;
    return {
      scene: t`有${a}张彩纸，先用了${b}张，又用了${c}张。 | There are ${a} sheets of paper. We use ${b}, then ${c} more.`,
      subject: `${a} - ${b} - ${c}`,
      figure: twoPartsGone(a, b, c),
      right: taking(b + c),
      wrong: [
        b > c &&
          trap(
            grabsRoundPair,
            taking(b - c),
            t`用了两次，一共用掉的会比第一次少吗？ | Can both uses together be less than the first?`,
          ),
        trap(stopsAfterOneStep, taking(b)),
        t`先减${b}，再加${c} | Take away ${b}, then add ${c}`,
      ],
      steps: [
        {
          ...workingStep([b, '+', c], t`两次一共用了多少张？ | How many sheets are used altogether?`),
          lights: ['segment:0,0', 'segment:0,1'],
        },
      ],
      pointer: t`分两次拿走，和合起来拿走，剩下的一样吗？ | Is the same left if both lots are removed together?`,
      explanation: t`一共用了${b} + ${c} = ${b + c}张，${a} - ${b + c} = ${a - b - c}，和连着减一样。
        | In all ${b} + ${c} = ${b + c} are used, and ${a} - ${b + c} = ${a - b - c}, just as when we subtract in turn.`,
    };
  });

export const CHAIN_EXPLAINING: ExplainBack = {
  ask: t`你先算了什么，再算了什么？ | What did you work out first, and what next?`,
  keyIdeas: [
    keyIdea(
      t`先算出第一步，再用它的得数接着算。 | I do the first step, then carry on with its result.`,
      '先算, 先求, 先加, 先减, 再用, 再加, 再减, 接着, 从左, first, then, carry on, left to right',
      t`第一步的得数，后来用在哪里了？ | Where did you use your first result?`,
    ),
  ],
  weakReason: t`算前两个数就够了。 | The first two numbers are all I need.`,
};
