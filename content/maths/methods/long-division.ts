import { calc, capital, clauses, inPlace, lit, placeName, quotientOf, t, trap, withAnswer } from '@/content/maths/kit';
import type { StepSketch, Working } from '@/content/maths/kit';
import { losesPartialRemainder, remainderTooBig } from '@/content/maths/misconceptions';
import { divisionSteps, type DivisionFigure, type DivisionStep } from '@/shared/figures/division';

function trialHint({ partial }: DivisionStep, divisor: number) {
  const round = Math.round(divisor / 10) * 10;
  if (partial < divisor)
    return t`不够分的时候，这一位能空着吗？ | When there is not enough to share, can the place stay empty?`;
  return divisor < 13 || round === divisor
    ? t`${divisor}乘几最接近${partial}，又不超过它？ | ${divisor} times what comes closest to ${partial} without passing it?`
    : t`把${divisor}看作${round}来试商，再乘回去看要不要调。 | Think of ${divisor} as ${round} for a first try, then multiply back and adjust.`;
}

/** 笔算除法. A decimal dividend is given as text, with any zeros that it needs to come out exactly: "28.00". */
export function longDivision(dividend: number | string, divisor: number, sum = `${dividend} ÷ ${divisor}`): Working {
  const turns = divisionSteps({ dividend, divisor });
  const placeOf = ({ column }: DivisionStep) => String(Math.floor(Number(dividend))).length - 1 - column;
  const answer = typeof dividend === 'string' ? calc(sum) : quotientOf(dividend, divisor);
  const board = (filled: number | 'all'): DivisionFigure => ({ kind: 'division', dividend, divisor, filled });
  const firstExchange = turns.slice(0, -1).find(({ remainder, digit }) => remainder > 0 && digit > 0);
  const line = (turn: DivisionStep, { partial, digit, remainder } = turn) =>
    t`${placeName(placeOf(turn))}：${partial} ÷ ${divisor} = ${digit}${remainder ? `……${remainder}` : ''}
      | ${capital(placeName(placeOf(turn)))}: ${partial} ÷ ${divisor} = ${digit}${remainder ? ` r ${remainder}` : ''}`;

  const steps = turns.flatMap((turn, index): StepSketch[] => {
    const [place, next] = [placeOf(turn), turns[index + 1]];
    const figure = index > 0 ? { ...board(index), bringsDown: true } : board(index);
    const shared = { figure, lights: [`step:${index}`], nudge: trialHint(turn, divisor) };
    const sharing = t`${inPlace(turn.partial, place)}除以${divisor} | ${inPlace(turn.partial, place)} by ${divisor}`;
    if (!next) {
      const pointer =
        place < 0
          ? t`商的小数点要和被除数的小数点对齐。 | The point in the quotient goes straight above the dividend's.`
          : t`把商的每一位连起来读，再看看有没有剩余。 | Read all the digits of the quotient, and see whether anything is left.`;
      const ask = t`最后算${sharing}。${sum}的结果是多少？ | Last, divide ${sharing}. What does ${sum} come to?`;
      return [{ ...shared, ask, answer, sum, pointer: lit(pointer, 'quotient') }];
    }
    const dividing = {
      ...shared,
      ask: t`${sharing}，${placeName(place)}上商几？ | Divide ${sharing}. Which digit goes in the ${placeName(place)} place?`,
      answer: turn.digit,
      writes: line(turn),
      traps: [turn.digit > 0 && trap(remainderTooBig, turn.digit - 1)],
      pointer: lit(
        t`${turn.partial}里面最多有几个${divisor}？ | How many whole ${divisor}s fit into ${turn.partial}?`,
        'divisor',
      ),
    };
    const bringingDown = {
      ask: t`余下的${inPlace(turn.remainder, place)}和下一位的${next.partial % 10}合起来，接着要分的是多少？
        | The leftover ${inPlace(turn.remainder, place)} and the next digit, ${next.partial % 10}, go together. What number is divided next?`,
      figure: board(index + 1),
      answer: next.partial,
      writes: t`落下${next.partial % 10}，合成${next.partial} | Bring down ${next.partial % 10} to make ${next.partial}`,
      traps: [trap(losesPartialRemainder, next.partial % 10)],
      nudge: withAnswer(
        t`余下的每一个，到了下一位能拆成几个？ | What does each leftover break into in the next place?`,
        10,
      ),
      pointer: lit(
        t`把${next.partial % 10}落下来，写在余数${turn.remainder}的右边。 | Bring the ${next.partial % 10} down to the right of the leftover ${turn.remainder}.`,
        'dividend',
      ),
    };
    return turn === firstExchange ? [dividing, bringingDown] : [dividing];
  });

  const left = typeof dividend === 'string' ? 0 : dividend % divisor;
  const quotient = calc(`(${dividend} - ${left}) ÷ ${divisor}`);
  return {
    figure: board(0),
    answer,
    routes: [sum],
    steps,
    solvedFigure: board('all'),
    explanation: t`从高位除起。${clauses(turns.map((turn) => line(turn)))}。商是${quotient}${left ? `，余数是${left}` : ''}。
      | Divide from the left. ${clauses(turns.map((turn) => line(turn)))}. The quotient is ${quotient}${left ? `, remainder ${left}` : ''}.`,
  };
}
