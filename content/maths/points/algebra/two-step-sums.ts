import { calc, lit, oneOf, sentences, t, trap } from '@/content/maths/kit';
import type { Figure, Working } from '@/content/maths/kit';
import { withMinusSigns } from '@/content/maths/kit/text';
import {
  grabsRoundPair,
  ignoresBrackets,
  stopsAfterOneStep,
  strictlyLeftToRight,
} from '@/content/maths/misconceptions';

type Sign = '+' | '-' | '×' | '÷';

const ORDERS = {
  leftToRight: {
    rule: t`只有加减或只有乘除，从左往右算。 | With only + and -, or only × and ÷, work from left to right.`,
    nudge: t`这两个运算符号是同一级的吗？ | Are the two signs of the same rank?`,
    slip: grabsRoundPair,
  },
  timesFirst: {
    rule: t`既有乘除又有加减，先算乘除。 | Multiply or divide before you add or subtract.`,
    nudge: t`这里有两级运算，哪一级要先算？ | These signs are of different ranks. Which rank goes first?`,
    slip: strictlyLeftToRight,
  },
  bracketsFirst: {
    rule: t`有小括号，先算括号里面的。 | Whatever is in brackets comes first.`,
    nudge: t`算式里有一个特别的符号，它在提醒你什么？ | There is a special mark in this calculation. What is it telling you?`,
    slip: ignoresBrackets,
  },
};

/** Three numbers and two signs, with the pair that is worked first. */
export function twoStepSum(
  order: keyof typeof ORDERS,
  start: 'left' | 'right',
  terms: [number, Sign, number, Sign, number],
) {
  const [a, leftSign, b, rightSign, c] = terms;
  const left = { pair: `${a} ${leftSign} ${b}`, around: (inner: string) => `${inner} ${rightSign} ${c}` };
  const right = { pair: `${b} ${rightSign} ${c}`, around: (inner: string) => `${a} ${leftSign} ${inner}` };
  const [{ pair: first, around }, other] = start === 'left' ? [left, right] : [right, left];
  const shown = order === 'bracketsFirst' ? `(${first})` : first;
  const second = around(calc(first));
  return {
    ...ORDERS[order],
    text: around(shown),
    marked: around(`{first:${shown}}`),
    pairs: [left.pair, right.pair],
    first,
    middle: calc(first),
    second,
    result: calc(second),
    /** The same terms, written so that the other pair comes first. */
    otherOrder: other.around(order === 'bracketsFirst' ? other.pair : `(${other.pair})`),
  };
}

export type TwoStepSum = ReturnType<typeof twoStepSum>;

const written = (...lines: string[]): Figure => ({ kind: 'expression', lines: lines.map(withMinusSigns) });

export function orderTraps({ slip, otherOrder, middle }: TwoStepSum) {
  const misordered = calc(otherOrder);
  return [/^\d+$/.test(misordered) && trap(slip, misordered), trap(stopsAfterOneStep, middle)];
}

/** 脱式计算 */
export function stepByStep(sum: TwoStepSum): Working {
  const { text, marked, pairs, first, middle, second, result, rule, nudge } = sum;
  return {
    figure: written(marked),
    answer: result,
    routes: [text],
    traps: orderTraps(sum),
    steps: [
      {
        ask: t`在${text}里，先算哪一步？ | In ${text}, which part comes first?`,
        answer: oneOf(pairs, first),
        writes: t`先算${first} | First ${first}`,
        nudge,
        pointer: lit(rule, 'first'),
      },
      {
        ask: t`${first}得多少？ | What is ${first}?`,
        answer: middle,
        sum: first,
        figure: written(marked),
        lights: ['first'],
        nudge: t`先只管这一步，别的数照抄下来。 | Do just this part. The rest is copied down as it is.`,
        pointer: lit(t`看清亮起来的运算符号，再算。 | Check the sign in the lit part, then work it out.`, 'first'),
      },
      {
        ask: t`用${middle}换掉算过的部分。最后得多少？ | Put ${middle} in place of that part. What is the result?`,
        sum: second,
        figure: written(marked, `= ${second}`),
        nudge: t`还有哪个数、哪个符号没用到？ | Which number and which sign have you not used yet?`,
        pointer: lit(t`现在只剩下${second}了。 | All that is left is ${second}.`, 'line:1'),
      },
    ],
    solvedFigure: written(text, `= ${second}`, `= ${result}`),
    explanation: sentences(
      rule,
      t`先算${first} = ${middle}，再算${second} = ${result}。 | First ${first} = ${middle}, then ${second} = ${result}.`,
    ),
  };
}
