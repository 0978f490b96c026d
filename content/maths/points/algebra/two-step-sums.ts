import { calc, t, trap, type Bilingual } from '@/content/maths/kit';
import {
  choosesWrongOperation,
  grabsRoundPair,
  ignoresBrackets,
  strictlyLeftToRight,
} from '@/content/maths/misconceptions';
import { MATCH_STORY_ASK } from '@/content/maths/misconceptions/asks';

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
    first,
    middle: calc(first),
    second,
    result: calc(second),
    /** The same terms, written so that the other pair comes first. */
    otherOrder: other.around(order === 'bracketsFirst' ? other.pair : `(${other.pair})`),
  };
}

export type TwoStepSum = ReturnType<typeof twoStepSum>;

export function wrongOrder({ slip, otherOrder }: TwoStepSum, ask?: Bilingual) {
  const misordered = calc(otherOrder);
  return /^\d+$/.test(misordered) && trap(slip, misordered, ask);
}

/** A wrong calculation to offer beside the right one. 6 × (4 ÷ 3) will not do, as it equals 6 × 4 ÷ 3. */
export const temptingSum = ({ text, result, slip, otherOrder }: TwoStepSum) =>
  calc(otherOrder) === result
    ? trap(choosesWrongOperation, text.replace('÷', '×'))
    : trap(slip, otherOrder, MATCH_STORY_ASK);
