import { lit, signBetween, t, trap, type Misconception, type Sketch } from '@/content/maths/kit';
import { giving, onBoard } from '@/content/maths/methods';

export const timesAlwaysGrows: Misconception = {
  id: 'times-always-grows',
  name: t`以为越乘越大、越除越小 | Thinks × always grows and ÷ always shrinks`,
  errorType: 'concept',
  ask: t`一定越乘越大、越除越小吗？看看乘或除以的是什么数。
    | Must × always grow a number, and ÷ shrink it? Look at what you multiply or divide by.`,
  habit: t`照整数的经验判断大小；乘比1小的数会变小，除以比1小的数会变大。 | Whole-number habits are carried over. A factor under 1 will shrink a number, and a divisor under 1 will enlarge it.`,
};

/** Whether a product or quotient is above or below the number that it starts from. */
export function sizeOfResult(start: string, operator: '×' | '÷', by: string): Sketch {
  const sum = `${start} ${operator} ${by}`;
  const [sign, againstOne] = [signBetween(sum, start), signBetween(by, 1)];
  const result = giving(sum).answer.value;
  return {
    prompt: t`先不计算，猜一猜○里填什么，再验证：${sum} ○ ${start}
      | Predict the sign without calculating, then check: ${sum} ○ ${start}`,
    answer: sign,
    traps: [trap(timesAlwaysGrows, operator === '×' ? '>' : '<')],
    steps: [
      {
        ask: t`先把${by}和1比一比：${by} ○ 1 | First compare ${by} with 1: ${by} ○ 1`,
        figure: onBoard(`${start} ${operator} 1 = ${start}`, `${sum} ○ ${start}`),
        answer: againstOne,
        writes: `${by} ${againstOne} 1`,
        nudge: t`${by}够一个整体吗？ | Does ${by} make a whole?`,
        pointer: t`在数线上，${by}在1的哪一边？ | On which side of 1 is ${by} on a number line?`,
      },
      {
        ask: t`那么${sum} ○ ${start}，○里填什么？ | So which sign goes in ${sum} ○ ${start}?`,
        writes: `${sum} ${sign} ${start}`,
        nudge:
          operator === '×'
            ? t`取的是它的一部分，还是比整个还要多？ | Are we taking part of it, or all of it and then some?`
            : t`每份的多少变了，能分出的份数会怎样变？ | When the portion changes, what happens to how many portions fit?`,
        pointer: lit(
          t`把第一行的1换成${by}，得数会往哪边变？ | Put ${by} in place of the 1 in the top line. Which way does the result move?`,
          'line:0',
        ),
      },
    ],
    explanation: t`${start} ${operator} 1还是${start}，而${by} ${againstOne} 1，所以${sum} ${sign} ${start}。验证：${sum} = ${result}。
      | ${start} ${operator} 1 is still ${start}, and ${by} ${againstOne} 1, so ${sum} ${sign} ${start}. Check: ${sum} = ${result}.`,
  };
}
