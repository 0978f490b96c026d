import type Fraction from 'fraction.js';
import { t } from '@/content/maths/kit/text';
import { chainOf, isStrong, writtenLike, type Chain } from '@/content/maths/written/sums';
import {
  applyOperator,
  evaluate,
  exactValue,
  formatExpression,
  literalsOf,
  type Expression,
  type Operator,
} from '@/shared/arithmetic';
import type { Misconception, Slip } from './misconception';
import { on, onPair } from './rules';

/** A way of working that turns whole numbers into a fraction would stop the child, so it gives no answer. */
function slipTo(value: Fraction | null, expression: Expression, words: Omit<Slip, 'given'>): Slip | undefined {
  const numbers = literalsOf(expression);
  if (!value || (value.d > 1 && numbers.every(({ form }) => form === 'whole'))) return undefined;
  return { ...words, given: writtenLike(value, numbers) };
}

/** The chain as text, with brackets round the terms from `first` to `last`. */
const withBrackets = ({ terms, operators }: Chain, first: number, last: number) =>
  terms
    .map((term, at) => `${at === first ? '(' : ''}${formatExpression(term)}${at === last ? ')' : ''}`)
    .map((term, at) => `${term} ${operators[at] ?? ''}`)
    .join(' ')
    .trim();

const MISREAD_AS: Record<Operator, Operator[]> = { '+': ['-', '×'], '-': ['+'], '×': ['+', '÷'], '÷': ['×', '-', '+'] };

export const wrongOperation: Misconception = {
  id: 'wrong-operation',
  name: t`看错运算符号 | Misreads the sign`,
  errorType: 'misread',
  ask: t`把运算符号读出来，它要你做什么？ | Read the sign aloud. What does it ask you to do?`,
  habit: t`数没有抄错，却按另一种运算算了。 | The numbers are right, but another operation is done on them.`,
  rule: onPair(['+', '-', '×', '÷'], (a, b, operator) =>
    MISREAD_AS[operator].map((misread) => {
      const worked: Expression = { kind: 'operation', operator: misread, left: a, right: b, bracketed: false };
      return slipTo(evaluate(worked), worked, {
        isRare: true,
        parting: t`题目是${a.text} ${operator} ${b.text}，孩子算成了${formatExpression(worked)}。
          | The question is ${a.text} ${operator} ${b.text}. The child worked out ${formatExpression(worked)}.`,
      });
    }),
  ),
};

export const strictlyLeftToRight: Misconception = {
  id: 'strictly-left-to-right',
  name: t`运算顺序错 | Works strictly from left to right`,
  errorType: 'method',
  ask: t`算式里既有加减又有乘除，应该先算哪一步？ | There are different kinds of operation here. Which comes first?`,
  habit: t`一律从左往右算；有乘除又有加减时，应先算乘除。
    | Everything is worked from left to right. Multiplying and dividing come before adding and subtracting.`,
  rule: on('sum', ({ expression }) => {
    const { terms, operators } = chainOf(expression);
    const skipped = operators.findIndex(
      (operator, at) => isStrong(operator) && !operators.slice(0, at).every(isStrong),
    );
    if (skipped < 0) return undefined;
    const inTurn = terms
      .map((term) => evaluate(term))
      .reduce((result, next, at) => result && next && applyOperator(operators[at - 1] ?? '+', result, next));
    const first = terms
      .slice(skipped, skipped + 2)
      .map(formatExpression)
      .join(` ${operators[skipped]} `);
    return slipTo(inTurn, expression, {
      parting: t`${first}要在它前面的加减之前算，孩子却从左往右依次算了。
        | ${first} comes before the adding or subtracting to its left. The child worked straight from left to right.`,
    });
  }),
};

export const grabsRoundPair: Misconception = {
  id: 'grabs-round-pair',
  name: t`盲目凑整，乱了顺序 | Grabs the easy pair out of turn`,
  errorType: 'method',
  ask: t`同一级的运算连在一起，该从哪边算起？ | With operations of the same level, which end do you start from?`,
  habit: t`看到好算的两个数就先算；没有括号的同级运算，应从左往右依次算。
    | A friendly pair is worked first. Without brackets, operations of the same level go from left to right.`,
  rule: on('sum', ({ expression }) => {
    const chain = chainOf(expression);
    return chain.operators.map((operator, at) => {
      const before = chain.operators[at - 1];
      if (!before) return undefined;
      const worked = withBrackets(chain, at, at + 1);
      const hasMixedLevels = isStrong(before) !== isStrong(operator);
      return slipTo(exactValue(worked), expression, {
        isRare: hasMixedLevels,
        ask: hasMixedLevels
          ? t`你先算的是哪一步？按运算顺序，轮到它了吗？ | Which step did you do first? Was it that step’s turn?`
          : undefined,
        parting: t`孩子算成了${worked}，可题目里没有这个括号。
          | The child worked it as ${worked}, but the question has no such brackets.`,
      });
    });
  }),
};

export const distributesToOneTerm: Misconception = {
  id: 'distributes-to-one-term',
  name: t`分配律漏乘 | Multiplies only part of the bracket`,
  errorType: 'method',
  fromGrade: 4,
  ask: t`分开来算的每一部分，都乘到了吗？ | When you work in parts, has every part been multiplied?`,
  habit: t`用乘法分配律时，只乘了括号里的一个数；每个数都要乘。
    | In opening a bracket, only one of its numbers is multiplied. Each of them must be.`,
  rule: on('sum', ({ expression }) => {
    if (expression.kind !== 'operation' || expression.operator !== '×') return undefined;
    const { left, right } = expression;
    const [inside, factor] = right.kind === 'operation' ? [right, left] : [left, right];
    if (inside.kind !== 'operation' || isStrong(inside.operator)) return undefined;
    const [a, b, c] = [factor, inside.left, inside.right].map(formatExpression);
    const whole = `${a} × ${b} ${inside.operator} ${a} × ${c}`;
    return [`${a} × ${b} ${inside.operator} ${c}`, `${b} ${inside.operator} ${a} × ${c}`].map((worked) =>
      slipTo(exactValue(worked), expression, {
        parting: t`应算${whole}，孩子算成了${worked}。 | It opens to ${whole}. The child worked out ${worked}.`,
      }),
    );
  }),
};

export const dropsBracketsAfterMinus: Misconception = {
  id: 'drops-brackets-after-minus',
  name: t`去括号不变号 | Drops brackets without changing the sign`,
  errorType: 'method',
  fromGrade: 4,
  ask: t`在减号或除号后面添上、去掉括号，里面的符号还能照抄吗？
    | When brackets come or go after − or ÷, can the sign inside stay the same?`,
  habit: t`括号前是减号或除号，去掉括号后里面的符号要变，孩子没有变。
    | After a minus or division sign, dropping brackets changes the sign inside them. It is left as it was.`,
  rule: on('sum', ({ expression }) => {
    if (expression.kind !== 'operation' || !['-', '÷'].includes(expression.operator)) return undefined;
    const { left, operator, right } = expression;
    if (right.kind !== 'operation' || isStrong(right.operator) !== isStrong(operator)) return undefined;
    const worked = `${formatExpression(left)} ${operator} ${formatExpression({ ...right, bracketed: false })}`;
    return slipTo(exactValue(worked), expression, {
      parting: t`孩子去掉括号算成了${worked}，括号里的符号没有跟着变。
        | The child dropped the brackets to get ${worked}, without changing the sign that was inside.`,
    });
  }),
};

export const ignoresBrackets: Misconception = {
  id: 'ignores-brackets',
  name: t`没有先算括号 | Ignores the brackets`,
  errorType: 'method',
  ask: t`算式里的括号在告诉你什么？ | What are the brackets telling you?`,
  habit: t`算的时候没有管括号；有括号要先算括号里面的。 | Brackets are passed over. What is inside them comes first.`,
  rule: on('sum', ({ expression }) => {
    const written = formatExpression(expression);
    if (!written.includes('(')) return undefined;
    const worked = written.replace(/[()]/g, '');
    return slipTo(exactValue(worked), expression, {
      isRare: true,
      parting: t`应先算括号里面的，孩子算成了${worked}。 | The brackets come first. The child worked out ${worked}.`,
    });
  }),
};
