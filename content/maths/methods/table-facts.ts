import { choice, lit, quotientOf, range, t, trap, type Figure, type Working } from '@/content/maths/kit';
import { remainderTooBig } from '@/content/maths/misconceptions';
import { chineseNumeral } from '@/shared/speech';

/** How a 口诀 begins: 三四. */
export const rhymeStart = (a: number, b: number) => chineseNumeral(Math.min(a, b)) + chineseNumeral(Math.max(a, b));

/** 二三得六, 二五一十, 三四十二. */
export const rhyme = (a: number, b: number) =>
  `${rhymeStart(a, b)}${a * b < 10 ? '得' : ''}${a * b === 10 ? '一' : ''}${chineseNumeral(a * b)}`;

/** A product with 0 or 1, from what multiplying means. */
function plainProduct(a: number, b: number): Working {
  const [each, groups] = [Math.min(a, b), Math.max(a, b)];
  return {
    figure: groups > 0 && groups <= 10 ? { kind: 'groups', groups, each, thing: 'peach' } : undefined,
    answer: a * b,
    routes: [`${a} × ${b}`],
    steps: [
      {
        ask: t`想象每个盘子里有${each}个桃子。${a} × ${b}是几盘合在一起？ | Picture plates with ${each} peach(es) on each. How many plates does ${a} × ${b} put together?`,
        answer: groups,
        writes: t`${groups}个${each}相加 | ${groups} lot(s) of ${each}`,
        nudge: t`一个乘数说每盘有几个，另一个说有几盘。 | A factor tells what is on each plate, and the other counts the plates.`,
        pointer: t`在${a} × ${b}里，除了${each}，另一个乘数是几？ | In ${a} × ${b}, which factor goes with the ${each}?`,
      },
      {
        ask: t`这些盘子里一共有几个桃子？ | How many peaches are on those plates altogether?`,
        answer: a * b,
        sum: `${a} × ${b}`,
        nudge: t`每多一盘，桃子会多几个？ | How many peaches does each extra plate bring?`,
        pointer: t`数的是桃子，不是盘子。一盘一盘地加加看。 | Count peaches, not plates. Add them up plate by plate.`,
      },
    ],
    explanation: t`${groups}个${each}相加是${a * b}，所以${a} × ${b} = ${a * b}。 | ${groups} lot(s) of ${each} make ${a * b}, so ${a} × ${b} = ${a * b}.`,
  };
}

/** A table fact, built from an easier one: one row fewer, or five rows. */
export function tableFact(a: number, b: number): Working {
  const [rows, each] = [Math.min(a, b), Math.max(a, b)];
  if (rows < 2) return plainProduct(a, b);
  const known = Math.min(rows - 1, 5);
  const [first, more] = [known * each, rows - known];
  return {
    answer: a * b,
    routes: [`${a} × ${b}`, `${known} × ${each} + ${more} × ${each}`],
    steps: [
      {
        ask: t`${a} × ${b}是${rows}个${each}。先看${known}行，有多少个？ | ${a} × ${b} is ${rows} rows of ${each}. How many are in just ${known} row(s)?`,
        figure: { kind: 'array', rows, columns: each },
        lights: range(known).map((row) => `row:${row}`),
        answer: first,
        sum: `${known} × ${each}`,
        nudge: t`每一行都一样多，可以一行一行地加。 | Every row is the same, so add row by row.`,
        pointer: t`只数亮起来的部分。 | Count only the part that is lit.`,
      },
      {
        ask: t`再添${more}个${each}，${a} × ${b}是多少？ | Add ${more} more row(s) of ${each}. What is ${a} × ${b}?`,
        answer: a * b,
        sum: `${a} × ${b}`,
        nudge: t`想想“${rhymeStart(a, b)}”开头的那句口诀。 | Say the ${each} times table as far as ${rows} × ${each}.`,
        pointer: lit(t`算一算${first} + ${more * each}。 | Work out ${first} + ${more * each}.`, `row:${rows - 1}`),
      },
    ],
    explanation: t`${known}个${each}是${first}，再添${more}个${each}是${a * b}。口诀是“${rhyme(a, b)}”。
      | ${known} × ${each} = ${first}, and ${more * each} more makes ${a * b}. So ${a} × ${b} = ${a * b}.`,
  };
}

/** 用口诀求商: the division is exact, with a one-digit quotient. */
export function tableQuotient(dividend: number, divisor: number): Working {
  const quotient = dividend / divisor;
  const sum = `${dividend} ÷ ${divisor}`;
  return {
    answer: quotient,
    routes: [sum],
    steps: [
      {
        ask: t`算${sum}，可以想哪个算式？ | Which of these helps with ${sum}?`,
        answer: choice(`${divisor} × □ = ${dividend}`, `${divisor} + □ = ${dividend}`, `${dividend} - ${divisor} = □`),
        nudge: t`${sum}是问：${dividend}里面有几个${divisor}？ | ${sum} asks how many ${divisor}s are in ${dividend}.`,
        pointer: t`几个${divisor}合起来，用哪种运算表示？ | Which operation puts several ${divisor}s together?`,
      },
      {
        ask: t`${divisor}乘几得${dividend}？ | ${divisor} times what makes ${dividend}?`,
        answer: quotient,
        sum,
        nudge:
          divisor < 10
            ? t`背一背和${divisor}有关的口诀，哪一句得${dividend}？ | Say the ${divisor} times table. Which line gives ${dividend}?`
            : t`把${divisor}看作整十数试一试，再乘回去看看。 | Round ${divisor} to a ten for a first try, then multiply back.`,
        pointer: t`${divisor}个${divisor}个地数，数几次到${dividend}？ | Count in ${divisor}s. How many counts reach ${dividend}?`,
        simpler: quotient > 3 && {
          ask: t`先试试，${divisor} × 3是多少？ | Try this first: what is ${divisor} × 3?`,
          answer: divisor * 3,
        },
      },
    ],
    explanation: t`想乘法算除法：${divisor} × ${quotient} = ${dividend}，所以${sum} = ${quotient}。
      | Think of multiplying: ${divisor} × ${quotient} = ${dividend}, so ${sum} = ${quotient}.`,
  };
}

/** A one-digit quotient with something left over. */
export function withRemainder(dividend: number, divisor: number): Working {
  const [quotient, left] = [Math.floor(dividend / divisor), dividend % divisor];
  const [sum, used] = [`${dividend} ÷ ${divisor}`, dividend - left];
  const board = (filled: 0 | 'all'): Figure => ({ kind: 'division', dividend, divisor, filled });
  return {
    figure: board(0),
    answer: quotientOf(dividend, divisor),
    routes: [sum],
    steps: [
      {
        ask: t`${dividend}里面最多有几个${divisor}？ | How many whole ${divisor}s fit into ${dividend}?`,
        answer: quotient,
        writes: `${divisor} × ${quotient} = ${used}`,
        traps: [quotient > 0 && trap(remainderTooBig, quotient - 1)],
        nudge: t`${divisor}乘几最接近${dividend}，又不超过它？ | ${divisor} times what comes closest to ${dividend} without passing it?`,
        pointer: lit(
          t`${divisor}个${divisor}个地数，快超过${dividend}就停。 | Count in ${divisor}s, and stop before you pass ${dividend}.`,
          'dividend',
        ),
      },
      {
        ask: t`分掉${used}，还有剩下的。写出${sum}的商和余数。 | That uses ${used}, with some left. Give ${sum} with its remainder.`,
        answer: quotientOf(dividend, divisor),
        sum,
        nudge: t`先写商，再写剩下的。余数要比除数小。 | Write the quotient, then what is left. That must be less than the divisor.`,
        pointer: t`剩下的是${dividend} - ${used}。 | What is left is ${dividend} - ${used}.`,
        simpler: { ask: t`${dividend} - ${used}是多少？ | What is ${dividend} - ${used}?`, answer: left },
      },
    ],
    solvedFigure: board('all'),
    explanation: t`${divisor} × ${quotient} = ${used}，${dividend} - ${used} = ${left}，${left}比${divisor}小，所以商是${quotient}，余数是${left}。
      | ${divisor} × ${quotient} = ${used}, and ${dividend} - ${used} = ${left}, which is less than ${divisor}. So it is ${quotient} remainder ${left}.`,
  };
}
