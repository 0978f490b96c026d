import {
  calc,
  capital,
  countingUnit,
  digitAt,
  inPlace,
  lit,
  placeName,
  range,
  sentences,
  show,
  t,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, Figure, StepSketch, Value, Working } from '@/content/maths/kit';
import { borrowsWithoutPaying, carriesWrongDigit, losesCarry, smallerFromLarger } from '@/content/maths/misconceptions';
import { borrowsAt, sumColumns } from '@/content/maths/written/digits';
import { decimalPlaces, digitCount } from '@/shared/numbers';
import { columnBlocks } from './column-blocks';
import { beside, type PlusOrMinus } from './signs';

interface Turn extends Pick<StepSketch, 'nudge' | 'traps'> {
  /** Which column, counted from the right. */
  column: number;
  sum: string;
  result: number;
  /** How the explanation tells it. */
  told: Bilingual;
  /** A question on the carry or the borrow, asked only the first time. */
  regrouping?: StepSketch;
}

function addingTurns(a: number, b: number, decimals: number): Turn[] {
  return sumColumns(a, b).map(({ place: column, own, carriedIn, total, carriedOut }) => {
    const [here, next] = [column - decimals, column - decimals + 1];
    const sum = `${digitAt(a, column)} + ${digitAt(b, column)}${carriedIn ? ' + 1' : ''}`;
    const regrouping = {
      ask: t`${placeName(here)}满十了，向${placeName(next)}进1。${placeName(here)}上写几？
        | The ${placeName(here)} reach ten, so 1 is carried. Which digit stays in the ${placeName(here)} place?`,
      answer: total % 10,
      writes: t`${placeName(here)}写${total % 10}，向${placeName(next)}进1 | Write ${total % 10}, carry 1`,
      traps: [trap(carriesWrongDigit, 1)],
      nudge: t`${inPlace(10, here)}可以换成${inPlace(1, next)}。 | ${inPlace(10, here)} can be swapped for a ${countingUnit(next)}.`,
      pointer: t`从${total}里拿走10，还剩几？ | Take 10 out of ${total}. What is left?`,
    };
    return {
      column,
      sum,
      result: total,
      nudge: carriedIn
        ? t`除了这一位上的数，还有什么也要加上？ | What must be added besides this column's own digits?`
        : t`相同数位上的数才能相加。 | Only digits in the same place are added together.`,
      traps: [trap(losesCarry, own)],
      told: t`${placeName(here)}${sum} = ${total}${carriedOut ? `，写${total % 10}进1` : ''}。
        | ${placeName(here)}: ${sum} = ${total}${carriedOut ? `, so write ${total % 10} and carry 1` : ''}.`,
      regrouping: carriedOut ? regrouping : undefined,
    };
  });
}

function subtractingTurns(a: number, b: number, decimals: number): Turn[] {
  return range(Math.max(digitCount(b), digitCount(a - b))).map((column) => {
    const [top, bottom, here] = [digitAt(a, column), digitAt(b, column), placeName(column - decimals)];
    const [hasLent, borrows] = [borrowsAt(a, b, column - 1), borrowsAt(a, b, column)];
    const held = top - Number(hasLent) + (borrows ? 10 : 0);
    const lender = placeName(column - decimals + 1);
    const loan =
      digitAt(a, column + 1) === 0
        ? t`${lender}是0，要从更高的数位一位一位退过来。 | The ${lender} place holds 0, so borrow from further left and pass it along.`
        : t`从${lender}退1。 | Borrow from the ${lender}.`;
    const regrouping = {
      ask: t`${here}不够减，${loan}现在${here}上是多少？ | There are too few ${here}. ${loan} How many ${here} are there now?`,
      answer: held,
      writes: t`退1当10，${here}上是${held} | After borrowing: ${held} ${here}`,
      nudge: t`前一位的1，到了这一位能当几？ | What is 1 from the next place worth in this place?`,
      pointer: t`把退来的和${here}上剩下的${held - 10}合起来。 | Put what you borrowed together with the ${held - 10} in this place.`,
    };
    const changes = [hasLent && t`被借走1， | after lending, `, borrows && t`退1当10， | borrow, then `];
    return {
      column,
      sum: `${held} - ${bottom}`,
      result: held - bottom,
      nudge: hasLent
        ? t`${here}上的${top}被借走了1，现在该看作几？ | The ${top} has lent 1. What does it count as now?`
        : t`用上面的数减下面的数。 | Take the bottom digit from the top.`,
      traps: [
        hasLent && trap(borrowsWithoutPaying, held - bottom + 1),
        top < bottom && trap(smallerFromLarger, bottom - top),
      ],
      told: t`${here}${sentences(...changes)}${held} - ${bottom} = ${held - bottom}。 | ${here}: ${sentences(...changes)} ${held} - ${bottom} = ${held - bottom}.`,
      regrouping: borrows && held >= 10 ? regrouping : undefined,
    };
  });
}

/** 笔算加减法, for whole numbers or decimals. The last column is asked together with the whole result. */
export function columnSum(first: Value, operator: PlusOrMinus, second: Value): Working {
  const operands = [show(first), show(second)];
  const decimals = Math.max(...operands.map(decimalPlaces));
  const [a = 0, b = 0] = operands.map((operand) => Number(calc(`${operand} × ${10 ** decimals}`)));
  const turns = (operator === '+' ? addingTurns : subtractingTurns)(a, b, decimals);
  const sum = operands.join(` ${operator} `);
  const answer = show((operator === '+' ? a + b : a - b) / 10 ** decimals);
  const board = (filled: number | 'all'): Figure => ({ kind: 'column', operator, operands, filled });
  const fitsBlocks = decimals === 0 && Math.min(a, b) > 0 && Math.max(a, b) < 100;
  const blocks = fitsBlocks ? columnBlocks(a, operator, b) : undefined;
  const firstRegrouping = turns.find(({ regrouping }) => regrouping);

  const steps = turns.flatMap((turn): StepSketch[] => {
    const { column, nudge, regrouping } = turn;
    const [here, lights] = [placeName(column - decimals), [`place:${column}`]];
    const isLast = column === turns.length - 1;
    const shared = {
      figure: beside(blocks?.atColumn(column), board(column)),
      lights,
      nudge,
      pointer: lit(t`${here}上要算${turn.sum}。 | This column needs ${turn.sum}.`, ...lights),
    };
    const own = isLast
      ? { ...shared, ask: t`最后算${here}。${sum}得多少？ | Finish with the ${here}. What is ${sum}?`, answer, sum }
      : {
          ...shared,
          ask: t`${column === 0 ? '先' : '再'}算${here}，这一位${operator === '+' ? '一共是' : '还剩'}多少？
            | ${column === 0 ? 'Start with' : 'Now'} the ${here}. What does that column come to?`,
          answer: turn.result,
          writes: t`${here}：${turn.sum} = ${turn.result} | ${capital(here)}: ${turn.sum} = ${turn.result}`,
          traps: turn.traps,
        };
    if (!regrouping || turn !== firstRegrouping) return [own];
    const byHand = { ...regrouping, figure: beside(blocks?.handled, board(column)), handsOn: fitsBlocks, lights };
    if (operator === '-') return [byHand, own];
    return isLast ? [own] : [own, byHand];
  });

  return {
    figure: board(0),
    answer,
    routes: [sum],
    steps,
    solvedFigure: board('all'),
    explanation: sentences(
      decimals > 0
        ? t`小数点对齐，从末位算起。 | Line up the points and start on the right.`
        : t`相同数位对齐。 | Line up the places.`,
      ...turns.map(({ told }) => told),
      t`所以${sum} = ${answer}。 | So ${sum} = ${answer}.`,
    ),
  };
}
