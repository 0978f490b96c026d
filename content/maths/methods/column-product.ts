import { capital, countingUnit, digitAt, inPlace, lit, nth, placeName, sentences, t, trap } from '@/content/maths/kit';
import type { Figure, StepSketch, Working } from '@/content/maths/kit';
import {
  addsCarryThenMultiplies,
  alwaysCarriesOne,
  carriesWrongDigit,
  faceValue,
  losesProductCarry,
  timesZeroKeepsNumber,
} from '@/content/maths/misconceptions';
import { productColumns, type Column } from '@/content/maths/written/digits';
import { rowsOfBlocks } from './mental-products';
import { beside } from './signs';

interface Layout {
  top: number;
  by: number;
  blocks?: Figure;
}

const board = ({ top, by }: Layout, filled: number | 'all', blocks?: Figure) =>
  beside(blocks, { kind: 'column', operator: '×', operands: [top, by], filled });

const sumOf = ({ top, by }: Layout, { place, carriedIn }: Column) =>
  `${digitAt(top, place)} × ${by}${carriedIn ? ` + ${carriedIn}` : ''}`;

function multiplyingStep(layout: Layout, column: Column): StepSketch {
  const { top, by, blocks } = layout;
  const { place, own, carriedIn, total } = column;
  const [digit, here, unit] = [digitAt(top, place), placeName(place), countingUnit(place)];
  const lights = [`place:${place}`, ...(blocks ? [here.en] : [])];
  const onBlocks = place === 0 ? t`小方块 | small cubes` : t`长条 | long rods`;
  const pointer = sentences(
    blocks
      ? t`只看${onBlocks}：每行${digit}个，有${by}行。 | Look only at the ${onBlocks}: ${by} rows, with ${digit} in each.`
      : t`先算${digit} × ${by}。 | Start with ${digit} × ${by}.`,
    carriedIn > 0 && t`再加上进来的${carriedIn}。 | Then add the carried ${carriedIn}.`,
  );
  return {
    ask:
      place === 0
        ? t`从个位乘起。${digit} × ${by}得几个一？ | Start with the ones. How many ones is ${digit} × ${by}?`
        : t`再乘${here}上的数。现在一共有几个${unit}？ | Now multiply the ${here} digit. How many ${here} are there in all?`,
    figure: board(layout, place, blocks),
    lights,
    answer: total,
    sum: sumOf(layout, column),
    writes: t`${here}：${sumOf(layout, column)} = ${total} | ${capital(here)}: ${sumOf(layout, column)} = ${total}`,
    traps: [
      trap(
        losesProductCarry,
        own,
        t`${digit} × ${by}算对了。刚才进上来的去哪儿了？ | Your ${digit} × ${by} is right. Where did the carry go?`,
      ),
      trap(addsCarryThenMultiplies, (digit + carriedIn) * by),
      digit === 0 && trap(timesZeroKeepsNumber, by + carriedIn),
    ],
    nudge: carriedIn
      ? t`这一位上，除了乘出来的，还有从哪里来的？ | Besides what you get by multiplying, what else has come into this place?`
      : t`${here}上的${digit}表示${inPlace(digit, place)}，这样的有${by}份。 | The ${digit} stands for ${inPlace(digit, place)}, and there are ${by} lots of that.`,
    pointer: lit(pointer, ...lights, ...(carriedIn ? ['carries'] : [])),
    simpler: carriedIn
      ? {
          ask: t`先不管进位，${digit} × ${by}是多少？ | Leave the carry for a moment. What is ${digit} × ${by}?`,
          answer: own,
        }
      : by > 2 &&
        digit > 0 && {
          ask: t`先只算两份：${digit} + ${digit}是多少？ | Start with just a pair. What is ${digit} + ${digit}?`,
          answer: digit * 2,
        },
  };
}

function carryingStep(layout: Layout, { place, total, carriedOut }: Column): StepSketch {
  const [here, next] = [placeName(place), placeName(place + 1)];
  const loose: Figure | undefined = layout.blocks && { kind: 'blocks', rows: [{ ones: total }], reports: 'tens' };
  return {
    ask: t`${here}上写不下${total}。${inPlace(total, place)}里，能换出几个${countingUnit(place + 1)}？
      | ${total} will not fit in the ${here} place. How many ${next} can you make from ${inPlace(total, place)}?`,
    figure: board(layout, place, loose),
    lights: [`place:${place}`],
    handsOn: Boolean(loose),
    answer: carriedOut,
    writes: t`${here}写${total % 10}，向${next}进${carriedOut} | Write ${total % 10}, carry ${carriedOut}`,
    traps: [trap(total % 10 === 1 ? carriesWrongDigit : alwaysCarriesOne, 1), trap(carriesWrongDigit, total % 10)],
    nudge: t`每满十个，就捆成一捆。 | Every full ten of them makes a bundle.`,
    pointer: t`从${total}里十个十个地拿，能拿几次？ | How many times can you take ten out of ${total}?`,
  };
}

/** With nothing to carry, the thing to understand is what a digit of the product is worth. */
function worthStep(layout: Layout, { place, total }: Column): StepSketch {
  const piece = digitAt(layout.top, place) * 10 ** place;
  const here = placeName(place);
  return {
    ask: t`这个${total}要写在${here}上。它实际表示多少？ | That ${total} goes in the ${here} place. How much is it really worth?`,
    lights: [`place:${place}`],
    answer: piece * layout.by,
    writes: `${piece} × ${layout.by} = ${piece * layout.by}`,
    traps: [trap(faceValue, total)],
    nudge: t`同一个数字，写在不同的数位上，一样大吗？ | Is a digit worth the same in every place?`,
    pointer: layout.blocks
      ? lit(t`这些长条里，一共有多少个小方块？ | How many small cubes are in all these rods?`, 'tens')
      : t`${inPlace(total, place)}，写成一个数是多少？ | Write ${inPlace(total, place)} as a number.`,
  };
}

/** 笔算乘法 by one digit, with blocks beside the column while the numbers are small. */
export function columnProduct(a: number, b: number): Working {
  const [top, by] = [Math.max(a, b), Math.min(a, b)];
  const layout = { top, by, blocks: top < 100 && top % 10 > 0 ? rowsOfBlocks(top, by) : undefined };
  const columns = productColumns(top, by);
  const firstCarry = columns.slice(0, -1).find(({ carriedOut }) => carriedOut > 0);
  const sum = `${a} × ${b}`;
  const pieces = columns.map(({ place }) => digitAt(top, place) * 10 ** place).filter(Boolean);
  const told = (column: Column, { place, total, carriedOut } = column) => {
    const carry = carriedOut > 0 && place < columns.length - 1;
    return t`${placeName(place)}${sumOf(layout, column)} = ${total}${carry ? `，写${total % 10}进${carriedOut}` : ''}。
      | ${placeName(place)}: ${sumOf(layout, column)} = ${total}${carry ? `, so write ${total % 10} and carry ${carriedOut}` : ''}.`;
  };
  return {
    figure: board(layout, 0),
    answer: a * b,
    routes: [sum, pieces.map((piece) => `${piece} × ${by}`).join(' + ')],
    steps: [
      ...columns.flatMap((column) => [
        multiplyingStep(layout, column),
        ...(column === firstCarry ? [carryingStep(layout, column)] : []),
      ]),
      ...(columns.every(({ total }) => total < 10) ? [worthStep(layout, nth(columns, -1))] : []),
      {
        ask: t`每一位都乘完了。${sum}的积是多少？ | Every place is done. What is ${sum}?`,
        answer: a * b,
        sum,
        nudge: t`每一位算出的数，都要写在自己的数位上。 | What each place came to goes in that place.`,
        pointer: lit(
          t`把刚算出的数写在最前面，再从左往右读。 | Write your last result at the front, then read from left to right.`,
          'result',
        ),
      },
    ],
    solvedFigure: board(layout, 'all', layout.blocks),
    explanation: sentences(
      ...columns.map((column) => told(column)),
      t`所以${sum} = ${a * b}。 | So ${sum} = ${a * b}.`,
    ),
  };
}
