import {
  clauses,
  digitsOf,
  inPlace,
  lit,
  placeName,
  t,
  total,
  trap,
  type Figure,
  type Working,
} from '@/content/maths/kit';
import { secondRowNotShifted } from '@/content/maths/misconceptions';
import { endZeros, withoutEndZeros } from '@/content/maths/written/digits';
import { digitCount } from '@/shared/numbers';

const longerFirst = (a: number, b: number): [number, number] =>
  digitCount(withoutEndZeros(b)) > digitCount(withoutEndZeros(a)) ? [b, a] : [a, b];

/** Factors that end in zeros, set out as the book does: the zeros wait at the side. */
export function zerosAside(a: number, b: number): Working {
  const operands = longerFirst(a, b);
  const [top = 0, by = 0] = operands.map(withoutEndZeros);
  const [zeros, sum] = [endZeros(a) + endZeros(b), `${a} × ${b}`];
  const board = (filled: 0 | 'all'): Figure => ({ kind: 'column', operator: '×', operands, zerosAside: true, filled });
  return {
    figure: board(0),
    answer: a * b,
    routes: [sum, `${top} × ${by} × ${10 ** zeros}`],
    steps: [
      {
        ask: t`末尾的0先放在一边。${top} × ${by}是多少？ | Set the end zeros aside. What is ${top} × ${by}?`,
        answer: top * by,
        sum: `${top} × ${by}`,
        nudge: t`从右往左一位一位地乘，注意进位。 | Multiply place by place from the right, and mind the carries.`,
        pointer: lit(
          t`先算${top % 10} × ${by}，再往前算。 | Begin with ${top % 10} × ${by}, then move left.`,
          'operand:0',
        ),
      },
      {
        ask: t`再把放在一边的0添回去，${sum}是多少？ | Now put those zeros back. What is ${sum}?`,
        answer: a * b,
        sum,
        nudge: t`刚才的${top * by}，表示多少个什么？ | What does that ${top * by} really count?`,
        pointer: lit(
          t`数一数两个乘数末尾的0，一个也不能少。 | Count the zeros that end the factors. Every zero comes back.`,
          'operand:0',
          'operand:1',
        ),
      },
    ],
    solvedFigure: board('all'),
    explanation: t`先算${top} × ${by} = ${top * by}，它表示${inPlace(top * by, zeros)}，在末尾添${zeros}个0，得${a * b}。
      | First ${top} × ${by} = ${top * by}. That stands for ${inPlace(top * by, zeros)}, so ${zeros} zero(s) {goes/go} on the end to make ${a * b}.`,
  };
}

/** One row for each digit of the second factor, which has at least two that are not 0. */
export function longProduct(a: number, b: number): Working {
  const [top, by] = longerFirst(a, b);
  const rows = digitsOf(by)
    .map((digit, place) => ({ digit, place, worth: digit * 10 ** place }))
    .filter(({ digit }) => digit > 0);
  const board = (rowsDone: number | 'all'): Figure => ({
    kind: 'column',
    operator: '×',
    operands: [top, by],
    filled: rowsDone === 'all' ? 'all' : total(rows.slice(0, rowsDone).map(({ digit }) => digitCount(top * digit))),
  });
  const adding = rows.map(({ worth }) => top * worth).join(' + ');
  const lines = rows.map(({ worth }) => `${top} × ${worth} = ${top * worth}`);
  return {
    figure: board(0),
    answer: a * b,
    routes: [`${a} × ${b}`, rows.map(({ worth }) => `${top} × ${worth}`).join(' + ')],
    steps: [
      ...rows.map(({ digit, place, worth }, row) => ({
        ask:
          place === 0
            ? t`先用个位上的${digit}去乘${top}，得多少？ | First multiply ${top} by the ${digit} in the ones place. What do you get?`
            : t`再用${placeName(place)}上的${digit}去乘${top}，这一层实际是多少？ | Now multiply ${top} by the ${digit} in the ${placeName(place)} place. What is that row really worth?`,
        figure: board(row),
        lights: [`partial:${row}`],
        answer: top * worth,
        sum: `${top} × ${worth}`,
        traps: [trap(secondRowNotShifted, top * digit)],
        nudge:
          place === 0
            ? t`这和乘一位数一样，每一位都要乘到。 | This is just multiplying by a single digit, place by place.`
            : t`${by}里的这个${digit}，表示多少？ | What is that ${digit} in ${by} worth?`,
        pointer:
          place === 0
            ? lit(
                t`从${top % 10} × ${digit}算起，满几十就向前进几。 | Begin with ${top % 10} × ${digit}, and carry any tens.`,
                'operand:0',
              )
            : lit(
                t`算出${top} × ${digit}，末位要写在${placeName(place)}上。 | Work out ${top} × ${digit}, and end it in the ${placeName(place)} place.`,
                `place:${place}`,
              ),
        simpler: place > 0 &&
          digit > 1 && {
            ask: t`先算${top} × ${digit}，是多少？ | First, what is ${top} × ${digit}?`,
            answer: top * digit,
          },
      })),
      {
        ask: t`把每一层的积加起来，${a} × ${b}是多少？ | Add the rows. What is ${a} × ${b}?`,
        figure: board(rows.length),
        answer: a * b,
        sum: adding,
        nudge: t`${by}被拆开来乘了，每一部分都要算进去。 | ${by} was taken apart, and every part belongs in the product.`,
        pointer: lit(t`对齐数位算${adding}。 | Line up the places and work out ${adding}.`, 'result'),
      },
    ],
    solvedFigure: board('all'),
    explanation: t`把${by}按数位拆开：${clauses(lines)}。再相加，${adding} = ${a * b}。
      | Take ${by} place by place: ${clauses(lines)}. Then add: ${adding} = ${a * b}.`,
  };
}
