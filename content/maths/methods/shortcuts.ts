import { calc, choice, lit, show, signBetween, t, trap } from '@/content/maths/kit';
import type { Bilingual, Misconception, Value } from '@/content/maths/kit';
import { distributesToOneTerm, dropsBracketsAfterMinus, ignoresBrackets } from '@/content/maths/misconceptions';
import { valueOf } from '@/shared/arithmetic';
import { giving, solvedBy } from './giving';
import type { Exercise } from './present';
import { onBoard, type PlusOrMinus } from './signs';

/** 简便计算: a sum, and the law that rewrites it so that it is easy. */
export interface Shortcut {
  sum: string;
  rewritten: string;
  /** The easy sums that `rewritten` is worked in. */
  stages: string[];
  wrong: (string | [cause: Misconception, text: string, ask?: Bilingual])[];
  nudge: Bilingual;
  rule: Bilingual;
}

const result = (sum: string) => giving(sum).answer.value;
const shown = (a: Value, b: Value, c: Value) => [show(a), show(b), show(c)] as const;

/** The first and last numbers make a round one. */
export function pairUp(first: Value, middle: Value, last: Value, sign: '+' | '×'): Shortcut {
  const [a, b, c] = shown(first, middle, last);
  const pair = `${a} ${sign} ${c}`;
  return {
    sum: `${a} ${sign} ${b} ${sign} ${c}`,
    rewritten: `(${pair}) ${sign} ${b}`,
    stages: [pair, `${result(pair)} ${sign} ${b}`],
    wrong: [`(${pair}) ${sign === '+' ? '×' : '+'} ${b}`, `(${pair}) ${sign} (${b} ${sign} ${c})`],
    nudge: t`哪两个数先算，正好能凑整？ | Which pair would make a round number?`,
    rule:
      sign === '+'
        ? t`交换加数的位置、改变相加的顺序，和不变。 | Numbers can be added in any order and any grouping.`
        : t`交换因数的位置、改变相乘的顺序，积不变。 | Numbers can be multiplied in any order and any grouping.`,
  };
}

export function takeTogether(start: Value, first: Value, second: Value, sign: '-' | '÷'): Shortcut {
  const [a, b, c] = shown(start, first, second);
  const both = `${b} ${sign === '-' ? '+' : '×'} ${c}`;
  const [larger, smaller] = signBetween(b, c) === '<' ? [c, b] : [b, c];
  const ask =
    sign === '-'
      ? t`照你的算法，${b}和${c}都减去了吗？ | Done your way, are both ${b} and ${c} taken away?`
      : t`照你的算法，是乘了${c}，还是除以${c}？ | Done your way, do you multiply by ${c} or divide by it?`;
  return {
    sum: `${a} ${sign} ${b} ${sign} ${c}`,
    rewritten: `${a} ${sign} (${both})`,
    stages: [both, `${a} ${sign} ${result(both)}`],
    wrong:
      sign === '-'
        ? [
            [dropsBracketsAfterMinus, `${a} - (${larger} - ${smaller})`, ask],
            [dropsBracketsAfterMinus, `${a} - ${both}`, ask],
          ]
        : [`${a} ÷ (${b} + ${c})`, [ignoresBrackets, `${a} ÷ ${both}`, ask]],
    nudge: t`后面的两步，能不能并成一步？ | Could the last steps be done in a single go?`,
    rule:
      sign === '-'
        ? t`连续减去两个数，等于减去它们的和。 | Taking numbers away in turn is the same as taking away their sum.`
        : t`连续除以两个数，等于除以它们的积。 | Dividing by numbers in turn is the same as dividing by their product.`,
  };
}

export function multiplyOut(first: Value, sign: PlusOrMinus, second: Value, factor: Value): Shortcut {
  const [a, b, k] = shown(first, second, factor);
  const [left, right] = [`${a} × ${k}`, `${b} × ${k}`];
  return {
    sum: `(${a} ${sign} ${b}) × ${k}`,
    rewritten: `${left} ${sign} ${right}`,
    stages: [left, right, `${result(left)} ${sign} ${result(right)}`],
    wrong: [
      [distributesToOneTerm, `${left} ${sign} ${b}`],
      `${left} ${sign === '+' ? '-' : '+'} ${right}`,
      `${left} × ${b}`,
    ],
    nudge: t`分成两部分来算，哪些部分要乘${k}？ | If you work in parts, which of them must be multiplied by ${k}?`,
    rule: t`根据乘法分配律，两部分要分别乘${k}。 | By the distributive law, each part is multiplied by ${k}.`,
  };
}

/** 103 × 12 as (100 + 3) × 12. */
export const nearlyRound = (round: number, sign: PlusOrMinus, gap: number, factor: Value): Shortcut => ({
  ...multiplyOut(round, sign, gap, factor),
  sum: `${calc(`${round} ${sign} ${gap}`)} × ${show(factor)}`,
});

export function factorOut(first: Value, sign: PlusOrMinus, second: Value, factor: Value): Shortcut {
  const [a, b, k] = shown(first, second, factor);
  const both = `${a} ${sign} ${b}`;
  return {
    sum: `${a} × ${k} ${sign} ${b} × ${k}`,
    rewritten: `(${both}) × ${k}`,
    stages: [both, `${result(both)} × ${k}`],
    wrong: [`(${both}) × (${k} + ${k})`, `(${both}) × ${k} × ${k}`, [distributesToOneTerm, `${a} × ${k} ${sign} ${b}`]],
    nudge: t`两个乘法里，有没有相同的因数？ | Do the products share a factor?`,
    rule: t`两个积里都有因数${k}，可以把乘法分配律反过来用。
      | Both products have the factor ${k}, so the distributive law works backwards.`,
  };
}

/** 25 × 12 as 25 × 4 × 3. */
export function splitFactor(factor: Value, partner: Value, rest: Value): Shortcut {
  const [a, b, c] = shown(factor, partner, rest);
  const other = result(`${b} × ${c}`);
  return {
    sum: `${a} × ${other}`,
    rewritten: `${a} × ${b} × ${c}`,
    stages: [`${a} × ${b}`, `${result(`${a} × ${b}`)} × ${c}`],
    wrong: [`${a} × ${b} + ${c}`, `${a} × ${b} + ${a} × ${c}`],
    nudge: t`${a}乘几能凑整？${other}里藏着这个因数吗？ | What makes a round number with ${a}? Is that factor hidden in ${other}?`,
    rule: t`把${other}拆成${b} × ${c}，再用乘法结合律。 | Split ${other} into ${b} × ${c}, and group the factors afresh.`,
  };
}

const wrongWays = ({ sum, wrong }: Shortcut) =>
  wrong
    .map((way) => (typeof way === 'string' ? { text: way } : { text: way[1], cause: way[0], ask: way[2] }))
    .filter(({ text }) => signBetween(text, sum) !== '=');

/** Rewritings that look right but change the result, as the wrong options of a choice. */
export const falseShortcuts = (shortcut: Shortcut) =>
  wrongWays(shortcut).map(({ text, cause, ask }) => (cause ? trap(cause, text, ask) : text));

export const SAME_VALUE_POINTER = t`对照原来的算式：每个数是多算了、漏算了，还是正好？ | Check against the original. Is any number used too often, or left out?`;

export function byShortcut(shortcut: Shortcut): Exercise {
  const { sum, rewritten, stages, nudge, rule } = shortcut;
  return {
    prompt: t`用简便方法计算：${sum} | Find a quick way: ${sum}`,
    ...solvedBy([sum, rewritten]),
    traps: wrongWays(shortcut).map(
      ({ text, cause, ask }) => cause && valueOf(text).gt(0) && trap(cause, result(text), ask),
    ),
    steps: [
      {
        ask: t`怎样改写，得数不变又好算？ | Which rewriting keeps the result and makes it easy?`,
        figure: onBoard(sum),
        answer: choice(rewritten, ...falseShortcuts(shortcut)),
        nudge,
        pointer: SAME_VALUE_POINTER,
      },
      ...stages.map((stage, index) => ({
        ask:
          index < stages.length - 1
            ? t`${stage}得多少？ | What is ${stage}?`
            : t`接着算完，结果是多少？ | Finish it off. What is the result?`,
        figure: onBoard(sum, `= ${rewritten}`),
        ...giving(stage),
        nudge: t`改写以后，试试口算。 | Now that it is rewritten, try it in your head.`,
        pointer: lit(t`在第二行里，这一步要算${stage}。 | In the second line, this step is ${stage}.`, 'line:1'),
      })),
    ],
    explanation: t`${rule}${sum} = ${rewritten} = ${result(sum)}。 | ${rule} ${sum} = ${rewritten} = ${result(sum)}.`,
  };
}
