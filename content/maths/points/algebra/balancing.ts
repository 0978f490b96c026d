import { amount, calc, capital, choice, intWhere, keyIdea, range, t, trap } from '@/content/maths/kit';
import type { Bilingual, Counted, Figure, Misconception, Recipe, StepSketch, Working } from '@/content/maths/kit';
import { eitherSign, giving, onBoard, SAID } from '@/content/maths/methods';
import { sameOperationNotInverse } from '@/content/maths/misconceptions';
import { INVERSE } from '@/content/maths/written/missing-number';
import { UNDO_STEP_ASK } from '@/content/maths/misconceptions/asks';
import { valueOf, type Operator } from '@/shared/arithmetic';
import type { ExplainBack } from '@/shared/item';
import { substituted } from './letter-rules';

export const changesOneSide: Misconception = {
  id: 'changes-one-side',
  name: t`只变等式的一边 | Changes only one side`,
  errorType: 'concept',
  ask: t`一边变了，另一边要怎样，两边才相等？ | When a side changes, what keeps the sides equal?`,
  habit: t`一边变了，另一边没跟着变；等式两边必须同时做相同的运算。 | A side is changed without the other. Whatever is done to one side must be done to both.`,
};

export const LEFT_SIDE = t`左边 | the left side`;
export const BOTH_SIDES = t`两边都 | both sides`;

/** 把两边都加5 / add 5 to both sides */
export function changeTo(what: Bilingual, operator: Operator, by: number): Bilingual {
  const english = {
    '+': `add ${by} to ${what.en}`,
    '-': `take ${by} from ${what.en}`,
    '×': `multiply ${what.en} by ${by}`,
    '÷': `divide ${what.en} by ${by}`,
  };
  return t`把${what}${SAID[operator]}${by} | ${english[operator]}`;
}

/** Undoes `operator` and its number on both sides, to leave `simpler` on the left. */
function undoOnBothSides(
  simpler: string,
  operator: Operator,
  by: number,
  right: number,
  counted?: Counted,
): StepSketch[] {
  const undo = INVERSE[operator];
  const both = (sign: Operator) => capital(changeTo(BOTH_SIDES, sign, by));
  const sum = `${right} ${undo} ${by}`;
  return [
    {
      ask: t`怎样做，能让左边只剩${simpler}，两边还相等？ | What leaves just ${simpler} on the left, and keeps the sides equal?`,
      answer: choice(
        both(undo),
        trap(sameOperationNotInverse, both(operator), UNDO_STEP_ASK),
        trap(changesOneSide, t`只${changeTo(LEFT_SIDE, undo, by)} | Just ${changeTo(LEFT_SIDE, undo, by)}`),
      ),
      nudge: t`哪种运算能抵消“${SAID[operator]}${by}”？ | Which operation undoes “${SAID[operator]} ${by}”?`,
      pointer: t`把等号想成天平：一边变了，另一边该怎么办？ | Think of a balance. When a side changes, what must the other do?`,
    },
    {
      ask: t`这样，${simpler}等于多少？ | Then what does ${simpler} equal?`,
      ...giving(sum, counted),
      writes: `${simpler} = ${sum} = ${calc(sum)}`,
      traps: [trap(changesOneSide, right)],
      nudge: t`右边也做了同样的运算。 | The same was done on the right.`,
      pointer: t`右边是${sum}。 | The right side is ${sum}.`,
    },
  ];
}

/** x with one or two operations done to it, and the result. */
export interface Chain {
  x: number;
  times?: number;
  after?: [Operator, number];
}

export function equationOf({ x, times = 1, after }: Chain) {
  const term = times > 1 ? `${times}x` : 'x';
  const left = after ? `${term} ${after[0]} ${after[1]}` : term;
  const right = Number(calc(substituted(left, 'x', x)));
  return { term, left, right, equation: `${left} = ${right}` };
}

/** Its pans, when nothing is taken away or divided. */
export function balanceOf(chain: Chain): Figure | undefined {
  const { times = 1, after } = chain;
  if (times > 4 || (after && after[0] !== '+')) return undefined;
  return {
    kind: 'balance',
    left: [...range(times).map(() => 'x'), ...(after ? [`${after[1]}`] : [])],
    right: [`${equationOf(chain).right}`],
  };
}

export function solveByBalance(chain: Chain, counted?: Counted): Working {
  const { x, times = 1, after } = chain;
  const { term, left, right, equation } = equationOf(chain);
  const undone = (signs: (operator: Operator) => Operator) =>
    `(${after ? `${right} ${signs(after[0])} ${after[1]}` : right})${times > 1 ? ` ${after ? '÷' : signs('×')} ${times}` : ''}`;
  const steps = [
    ...(after ? undoOnBothSides(term, ...after, right, times > 1 ? undefined : counted) : []),
    ...(times > 1 ? undoOnBothSides('x', '×', times, x * times, counted) : []),
  ];
  const slip = undone((operator) => operator);
  return {
    figure: balanceOf(chain) ?? onBoard(equation),
    answer: amount(x, counted),
    routes: [undone((operator) => INVERSE[operator])],
    steps,
    traps: [valueOf(slip).gt(0) && trap(sameOperationNotInverse, calc(slip))],
    explanation: t`两边同时做相反的运算，得到x = ${x}。检验：${substituted(left, 'x', x)} = ${right}，两边相等。
      | Undoing each operation on both sides gives x = ${x}. Check: ${substituted(left, 'x', x)} = ${right}.`,
  };
}

/** An equation that suits the focus: add-subtract, multiply-divide, or otherwise two steps. */
export function chainFor({ random, level, focus }: Recipe): Chain {
  const [x, times] = [random.int(level(6, 12, 20), level(15, 30, 60)), random.int(2, level(4, 6, 9))];
  if (focus === 'multiply-divide') return random.chance(0.6) ? { x, times } : { x: x * times, after: ['÷', times] };
  if (focus === 'add-subtract') return { x: x + 20, after: [eitherSign(random), random.int(5, x + 10)] };
  return { x, times, after: [eitherSign(random), intWhere(random, 2, x, (by) => by !== times && by !== x)] };
}

export const BALANCE_BACK: ExplainBack = {
  ask: t`你对等式做了什么？为什么两边还相等？ | What did you do to the sides, and why are they still equal?`,
  keyIdeas: [
    keyIdea(
      t`两边同时做相同的运算，等式仍然成立。 | I do the same to both sides, so they stay equal.`,
      '两边, 同时, 相同, 平衡, both, same, balance',
      t`左边变了，右边怎么办？ | When the left changes, what happens on the right?`,
    ),
  ],
  weakReason: t`把左边不要的数擦掉就行。 | I just rub out the number that I don’t want.`,
};
