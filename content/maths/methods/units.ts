import { amount, calc, count, nth, t, trap, unitWord, whether, type StepSketch } from '@/content/maths/kit';
import { convertsWrongWay, hundredMinutesInHour, wrongUnitRate } from '@/content/maths/misconceptions';
import { slipsOn } from '@/content/maths/misconceptions/predict';
import { totalIn, unitPair, writtenMeasures } from '@/content/maths/written/measures';
import type { Measure } from '@/content/maths/written/question';
import { formatValue } from '@/shared/arithmetic';
import { UNITS, type UnitId } from '@/shared/units';
import type { Exercise } from './present';

const ANY_MEASURE = t`回想一下课本上，这两个单位是怎样比出来的。 | Think back to how your book compares these units.`;

const WHERE_TO_LOOK: Record<string, typeof ANY_MEASURE> = {
  length: t`想想尺子和跑道：多少个小单位接起来，才有大单位那么长？ | Picture a ruler or a track. How many small units, end to end, make the big unit?`,
  mass: t`想想秤上的刻度：多少个小单位才有大单位那么重？ | Picture the scales. How many small units weigh as much as the big unit?`,
  time: t`想想钟面或日历：走完一整圈要多少格？ | Picture a clock or a calendar. How many steps make a full round?`,
  money: t`想想换零钱：一张大的能换几张小的？ | Think of getting change. How many of the small do you get for the big?`,
  area: t`用小正方形铺满大正方形：每行几个？有几行？ | Tile the big square with small squares. How many in a row, and how many rows?`,
  volume: t`用小正方体装满大正方体：每行几个？几行？几层？ | Fill the big cube with small cubes. How many in a row, how many rows, how many layers?`,
};

export function exchangeSum({ amount: size, unit }: Measure, to: UnitId): string {
  const { small, rate } = unitPair(unit, to);
  return unit === to ? formatValue(size) : `${formatValue(size)} ${to === small ? '×' : '÷'} ${rate}`;
}

export function rateStep(a: UnitId, b: UnitId): StepSketch {
  const { large, small, rate, fact } = unitPair(a, b);
  return {
    ask: t`${count(1, large)}是多少${unitWord(small)}？ | How many ${unitWord(small)} make ${count(1, large)}?`,
    answer: amount(rate, small),
    writes: fact,
    traps: [10, 100, 1000].map((given) =>
      trap(rate === 60 && given === 100 ? hundredMinutesInHour : wrongUnitRate, given),
    ),
    nudge: t`先想一想这两个单位各有多大。 | First picture how big each of these units is.`,
    pointer: WHERE_TO_LOOK[UNITS[a].dimension] ?? ANY_MEASURE,
  };
}

/** 单位换算: convertUnits([measure(1, 'm'), measure(45, 'cm')], 'cm'). */
export function convertUnits(from: Measure[], to: UnitId): Exercise {
  const changed = nth(
    from.filter(({ unit }) => unit !== to),
    0,
  );
  const { small, rate, fact } = unitPair(changed.unit, to);
  const sum = from.map((part) => exchangeSum(part, to)).join(' + ');
  const [given, answer] = [writtenMeasures(from), amount(formatValue(totalIn(from, to)), to)];
  const [multiply, divide] = [t`乘${rate} | Multiply by ${rate}`, t`除以${rate} | Divide by ${rate}`];
  const prompt = t`${given}是多少${unitWord(to)}？ | What is ${given} in ${unitWord(to)}?`;
  const choosing = {
    ask: t`把${unitWord(changed.unit)}化成${unitWord(to)}，该怎样算？ | How do you change ${unitWord(changed.unit)} into ${unitWord(to)}?`,
    answer: whether(to === small, multiply, divide),
    traps: [multiply, divide].map((option) => trap(convertsWrongWay, option)),
    nudge: t`新单位比原来的大，还是小？ | Is the new unit bigger or smaller than the old?`,
    pointer: t`同样多的东西，单位越小，数出来的数就越大。 | For the same amount, a smaller unit gives a bigger number.`,
  };
  return {
    prompt,
    answer,
    routes: [sum],
    traps: slipsOn({ kind: 'conversion', from, to }).map((slip) => ({ ...slip, rank: slip.rank - 2 })),
    steps: [
      rateStep(changed.unit, to),
      ...(rate > 1 ? [choosing] : []),
      {
        ask: prompt,
        answer,
        writes: t`${given} = ${count(answer.value, to)} | ${given} = ${count(answer.value, to)}`,
        nudge: t`数和单位都变了，表示的多少不能变。 | The number and the unit both change, but the amount does not.`,
        pointer: t`算一算${sum}。 | Work out ${sum}.`,
      },
    ],
    explanation: t`${fact}；${sum} = ${calc(sum)}，所以${given}是${count(answer.value, to)}。
      | ${fact}, and ${sum} = ${calc(sum)}, so ${given} is ${count(answer.value, to)}.`,
  };
}
