import type Fraction from 'fraction.js';
import { signBetween } from '@/content/maths/kit/answers';
import { t } from '@/content/maths/kit/text';
import { inTwoUnits, rateBetween, totalIn, unitPair } from '@/content/maths/written/measures';
import type { Measure } from '@/content/maths/written/question';
import { formatValue } from '@/shared/arithmetic';
import { UNITS } from '@/shared/units';
import type { Misconception, Slips } from './misconception';
import { either, on, onWords } from './rules';

type Exchange = ReturnType<typeof unitPair> & { dimension: string; at: (rate: number | Fraction) => string };

/** `at` gives the answer of a child who believes in that rate. */
const onExchange = (predict: (exchange: Exchange) => Slips) =>
  on('conversion', ({ from, to, rest }) => {
    const [changed, ...others] = from.filter(({ unit }) => unit !== to);
    if (!changed || others.length > 0) return undefined;
    const pair = unitPair(changed.unit, to);
    const kept = totalIn(from, to).sub(totalIn([changed], to));
    const at = (rate: number | Fraction) =>
      rest
        ? inTwoUnits(changed.amount, rate)
        : formatValue(kept.add(to === pair.small ? changed.amount.mul(rate) : changed.amount.div(rate)));
    return predict({ ...pair, dimension: UNITS[to].dimension, at });
  });

export const hundredMinutesInHour: Misconception = {
  id: 'hundred-minutes-in-hour',
  name: t`时间当百进制 | Counts 100 minutes to the hour`,
  errorType: 'notation',
  ask: t`钟面上走满一圈是多少个小格？ | How many small steps make a full turn of the clock?`,
  habit: t`把时、分、秒当成满100进1；它们之间的进率是60。
    | Times are worked like ordinary numbers. Hours, minutes and seconds go in sixties.`,
  rule: either(
    onExchange(
      ({ rate, fact, at }) =>
        rate === 60 && { given: at(100), parting: t`${fact}，孩子按100来算了。 | ${fact}, but the child used 100.` },
    ),
    on('words', ({ text }) => {
      const times = [...text.matchAll(/(\d{1,2})[:时点](\d{1,2})/g)];
      const [start, end] = times.map(([, hour, minute]) => Number(hour) * 100 + Number(minute));
      if (times.length !== 2 || !start || !end || Math.floor(start / 100) === Math.floor(end / 100)) return undefined;
      return {
        given: Math.abs(end - start),
        parting: t`孩子把两个时刻当成${start}和${end}直接相减了，可1小时只有60分钟。
          | The times were subtracted as ${start} and ${end}, but an hour has only 60 minutes.`,
      };
    }),
  ),
};

export const lengthRateForArea: Misconception = {
  id: 'length-rate-for-area',
  name: t`面积、体积进率当长度进率 | Uses the rate of lengths for area or volume`,
  errorType: 'notation',
  ask: t`用小单位把大单位铺满，只摆一行够吗？ | Fill the big unit with small ones. Is a single row enough?`,
  habit: t`面积、体积单位沿用了长度的进率；相邻面积单位的进率是100，体积是1000。
    | The rate between lengths is reused. Neighbouring units of area go in hundreds, and of volume in thousands.`,
  rule: onExchange(({ rate, fact, dimension, at }) => {
    const side = dimension === 'area' ? Math.sqrt(rate) : Math.round(Math.cbrt(rate));
    if (!['area', 'volume'].includes(dimension) || /升/.test(fact.zh)) return undefined;
    return [side, side * side].map((used) => ({
      given: at(used),
      parting: t`${fact}，孩子按${used}来算了。 | ${fact}, but the child used ${used}.`,
    }));
  }),
};

export const wrongUnitRate: Misconception = {
  id: 'wrong-unit-rate',
  name: t`进率记错 | Uses the wrong rate between units`,
  errorType: 'notation',
  ask: t`这两个单位之间的进率是多少？ | How many of the small unit make the big unit?`,
  habit: t`换算的方向对了，单位之间的进率却记错了。 | The conversion goes the right way, with the wrong rate between the units.`,
  rule: onExchange(({ rate, fact, at }) =>
    [10, 100, 1000, 10000]
      .filter((used) => used <= Math.max(1000, rate * 10))
      .map((used) => ({
        given: at(used),
        isRare: true,
        parting: t`${fact}，孩子按${used}来算了。 | ${fact}, but the child used ${used}.`,
      })),
  ),
};

export const convertsWrongWay: Misconception = {
  id: 'converts-wrong-way',
  name: t`换算乘除颠倒 | Converts the wrong way`,
  errorType: 'notation',
  ask: t`换了单位以后，数应该变大还是变小？ | In the new unit, should the number be bigger or smaller?`,
  habit: t`乘除用反了：大单位化小单位要乘进率，小单位化大单位要除以进率。
    | Multiplying and dividing are swapped. Into a smaller unit, multiply; into a larger unit, divide.`,
  rule: onExchange(({ large, small, rate, at }) => ({
    given: at(rateBetween(small, large)),
    parting: t`进率${rate}用对了，乘和除却正好用反了。 | The rate of ${rate} is right, but multiplying and dividing were swapped.`,
  })),
};

export const ignoresUnits: Misconception = {
  id: 'ignores-units',
  name: t`只看数，不看单位 | Looks at the numbers and not the units`,
  errorType: 'notation',
  ask: t`它们的单位一样吗？ | Are they in the same unit?`,
  habit: t`单位不同就直接比较或计算；应该先化成相同的单位。
    | Amounts in different units are compared or combined as they stand. They need the same unit first.`,
  rule: on('comparison', ({ left, right }) => {
    const [a, b] = [left, right].map((side) => ('measures' in side ? side.measures[0] : undefined));
    if (!a || !b || a.unit === b.unit) return undefined;
    return {
      given: signBetween(a.amount, b.amount),
      parting: t`孩子只比了${formatValue(a.amount)}和${formatValue(b.amount)}，没有用上${unitPair(a.unit, b.unit).fact}。
        | Only ${formatValue(a.amount)} and ${formatValue(b.amount)} were compared, without using ${unitPair(a.unit, b.unit).fact}.`,
    };
  }),
};

/** Two measures to compare, each in one unit of its own. */
const onUnlikeUnits = (predict: (a: Measure, b: Measure) => Slips) =>
  on('comparison', ({ left, right }) => {
    const [a, b, ...others] = [left, right].flatMap((side) => ('measures' in side ? side.measures : []));
    return a && b && others.length === 0 && a.unit !== b.unit && predict(a, b);
  });

export const swapsUnitSizes: Misconception = {
  id: 'swaps-unit-sizes',
  name: t`单位的大小记反 | Has the units' sizes the wrong way round`,
  errorType: 'concept',
  ask: t`给两个单位各找一样身边的东西，比一比，哪个单位大？ | Think of something real for each unit. Which unit is bigger?`,
  habit: t`数相同、单位不同时，把小单位当成了大单位。
    | With the same number in different units, the smaller unit is taken for the larger.`,
  rule: onUnlikeUnits((a, b) => {
    if (!a.amount.equals(b.amount)) return undefined;
    const { fact } = unitPair(a.unit, b.unit);
    return {
      given: signBetween(UNITS[b.unit].rate, UNITS[a.unit].rate),
      parting: t`两边的数相同，单位大的就大。孩子把单位记反了，其实${fact}。
        | The numbers match, so the bigger unit decides. The child has them the wrong way round: ${fact}.`,
    };
  }),
};

export const judgesByUnitAlone: Misconception = {
  id: 'judges-by-unit-alone',
  name: t`只看单位，不看数 | Looks at the units and not the numbers`,
  errorType: 'concept',
  ask: t`化成相同的单位，两边各是多少？ | Put both in the same unit. How much is each?`,
  habit: t`以为单位大的一定大；应该先化成相同的单位再比。
    | The bigger unit is taken to win, whatever the numbers. They need the same unit first.`,
  rule: onUnlikeUnits(
    (a, b) =>
      !a.amount.equals(b.amount) && {
        given: signBetween(UNITS[a.unit].rate, UNITS[b.unit].rate),
        isRare: true,
        parting: t`孩子选了单位大的一边，没有用上${unitPair(a.unit, b.unit).fact}。
      | The side with the bigger unit was picked, without using ${unitPair(a.unit, b.unit).fact}.`,
      },
  ),
};

export const readsRulerEnd: Misconception = {
  id: 'reads-ruler-end',
  name: t`不从0量起 | Reads the end of the ruler`,
  errorType: 'concept',
  ask: t`它的左端对着尺子的起点吗？ | Does it start at the very beginning of the ruler?`,
  habit: t`物体没有从0刻度量起，却直接读了末端的刻度；应该用末端减去起点。
    | The mark at the far end is read though the object does not start at 0. The start must be taken off.`,
  rule: onWords([/刻度|尺|ruler|lies from|厘米.*到|cm to/, /到|至|对着|对准|to /], (start, end) => ({
    given: formatValue(end),
    parting: t`物体从刻度${+start}量起，长度应是${+end} - ${+start}。
      | The object starts at ${+start}, so its length is ${+end} - ${+start}.`,
  })),
};
