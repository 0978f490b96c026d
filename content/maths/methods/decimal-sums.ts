import { calc, lit, t, trap, whether, type Figure, type Working } from '@/content/maths/kit';
import { movesOnePointOnly, movesPointWrongly, wrongPlacesInProduct } from '@/content/maths/misconceptions';
import { decimalPlaces } from '@/shared/numbers';
import { longDivision } from './long-division';
import { ledUpTo } from './present';
import { onBoard, SAID } from './signs';

const shifted = (text: string, places: number) => calc(`${text} × ${10 ** places}`);

/** Multiplying or dividing by 10, 100 or 1000. */
export function movePoint(value: string, operator: '×' | '÷', power: number): Working {
  const [sum, places] = [`${value} ${operator} ${power}`, String(power).length - 1];
  const [right, left] = [t`向右 | To the right`, t`向左 | To the left`];
  const way = operator === '×' ? t`右 | right` : t`左 | left`;
  return {
    answer: calc(sum),
    routes: [sum],
    steps: [
      {
        ask: t`${value}${SAID[operator]}${power}，小数点往哪边移？ | For ${value} ${SAID[operator]} ${power}, which way does the point move?`,
        figure: onBoard(`${value} ${operator} {power:${power}} = □`),
        answer: whether(operator === '×', right, left),
        traps: [right, left].map((option) => trap(movesPointWrongly, option)),
        nudge: t`得数应该比${value}大，还是比它小？ | Should the result be more or less than ${value}?`,
        pointer: t`两边都试着移一移，看数是变大了还是变小了。 | Try the point each way, and see whether the number grows or shrinks.`,
      },
      {
        ask: t`移好小数点，${sum}是多少？ | Move the point. What is ${sum}?`,
        answer: calc(sum),
        sum,
        nudge: lit(t`${power}里有几个0，就移动几位。 | It moves a place for each zero in ${power}.`, 'power'),
        pointer: t`向${way}移动${places}位，位数不够就用0补足。 | Move it ${places} place(s) ${way}, and fill any empty place with 0.`,
      },
    ],
    explanation: t`${SAID[operator]}${power}，小数点向${way}移动${places}位，${sum} = ${calc(sum)}。
      | The point moves ${places} place(s) to the ${way}, so ${sum} = ${calc(sum)}.`,
  };
}

export function decimalProduct(a: string, b: string): Working {
  const [first = 0, second = 0] = [a, b].map((factor) => Number(factor.replace('.', '')));
  const [places, digits, sum] = [decimalPlaces(a) + decimalPlaces(b), first * second, `${a} × ${b}`];
  const operands = String(second).length > String(first).length ? [b, a] : [a, b];
  const board = (filled: 0 | 'all'): Figure => ({ kind: 'column', operator: '×', operands, filled });
  const answer = calc(`${digits} ÷ ${10 ** places}`);
  return {
    answer,
    routes: [sum, `${first} × ${second} ÷ ${10 ** places}`],
    steps: [
      {
        ask: t`先不看小数点，${first} × ${second}是多少？ | Ignore the points for now. What is ${first} × ${second}?`,
        figure: onBoard(`{factors:${sum}} = □`, `{whole:${first} × ${second}} = □`),
        answer: digits,
        sum: `${first} × ${second}`,
        nudge: t`这是你学过的整数乘法。 | This is multiplying whole numbers, which you know.`,
        pointer: lit(
          t`从${first % 10} × ${second % 10}算起，需要的话列个竖式。 | Begin with ${first % 10} × ${second % 10}, in columns if that helps.`,
          'whole',
        ),
      },
      {
        ask: t`要从${digits}的右边起，点出几位小数？ | How many decimal places must be marked off in ${digits}?`,
        answer: places,
        writes: t`因数共有${places}位小数 | ${places} decimal place(s) in all`,
        traps: [trap(wrongPlacesInProduct, Math.max(decimalPlaces(a), decimalPlaces(b)))],
        nudge: t`因数扩大了多少，积就要缩小回去多少。 | The product must shrink by as much as the factors were enlarged.`,
        pointer: lit(
          t`数一数${a}和${b}一共有几位小数。 | Count the decimal places in ${a} and ${b} together.`,
          'factors',
        ),
      },
      {
        ask: t`点上小数点，${sum}是多少？ | Put in the point. What is ${sum}?`,
        answer,
        sum,
        nudge: t`先点小数点，再去掉小数末尾的0。 | Place the point first, and only then drop any end zeros.`,
        pointer: t`从${digits}的末位往左数${places}位，不够就在前面补0。 | Count ${places} place(s) from the right of ${digits}, adding zeros in front if needed.`,
      },
    ],
    solvedFigure: board('all'),
    explanation: t`先算${first} × ${second} = ${digits}。因数共有${places}位小数，积也点出${places}位，所以${sum} = ${answer}。
      | First ${first} × ${second} = ${digits}. The factors have ${places} decimal place(s) in all, and so does the product: ${sum} = ${answer}.`,
  };
}

/** The quotient must end. A decimal divisor is first made whole. */
export function decimalQuotient(a: string, b: string): Working {
  const [sum, places] = [`${a} ÷ ${b}`, decimalPlaces(b)];
  const [dividend, divisor] = [shifted(a, places), Number(shifted(b, places))];
  const padded = Number(dividend).toFixed(Math.max(decimalPlaces(dividend), decimalPlaces(calc(sum))));
  const division = longDivision(padded, divisor, `${dividend} ÷ ${divisor}`);
  if (places === 0) return ledUpTo(division, sum, []);
  const scaling = {
    ask: t`把除数${b}变成${divisor}，要使商不变，${a}应变成多少？ | Make the divisor ${b} into ${divisor}. To keep the quotient, what must ${a} become?`,
    figure: onBoard(`{dividend:${a}} ÷ ${b}`, `= □ ÷ ${divisor}`),
    answer: dividend,
    writes: `${sum} = ${dividend} ÷ ${divisor}`,
    traps: [a, shifted(a, decimalPlaces(a))].map((given) => trap(movesOnePointOnly, given)),
    nudge: t`被除数和除数要同时扩大相同的倍数。 | Both numbers must be scaled by the same amount.`,
    pointer: lit(
      t`${a}的小数点也向右移动${places}位，不够就补0。 | Move the point in ${a} right by ${places} place(s) too, adding zeros if needed.`,
      'dividend',
    ),
  };
  return ledUpTo(division, sum, [scaling]);
}
