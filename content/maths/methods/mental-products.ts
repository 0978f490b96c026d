import { countingUnit, inPlace, lit, t, type Figure, type Working } from '@/content/maths/kit';
import { endZeros, withoutEndZeros } from '@/content/maths/written/digits';
import { SAID, splitFirst } from './signs';

/** Rows of blocks, where they are few enough to take in at a glance. */
export function rowsOfBlocks(each: number, rows: number): Figure | undefined {
  const isSmall = rows > 1 && rows <= 5 && (each < 50 || (each % 100 === 0 && each <= 400));
  return isSmall ? { kind: 'blocks', rows: Array<number>(rows).fill(each) } : undefined;
}

/** At least one factor ends in zero: multiply the other digits, and count in tens or hundreds. */
export function roundProduct(a: number, b: number): Working {
  const [first, second] = [withoutEndZeros(a), withoutEndZeros(b)];
  const place = endZeros(a) + endZeros(b);
  const [unit, units, sum] = [countingUnit(place), first * second, `${a} × ${b}`];
  const counted = (factor: number) => (factor % 10 === 0 ? inPlace(withoutEndZeros(factor), endZeros(factor)) : factor);
  const inWords = t`${counted(a)}乘${counted(b)} | ${counted(a)} times ${counted(b)}`;
  return {
    answer: a * b,
    routes: [sum, `${first} × ${second} × ${10 ** place}`],
    steps: [
      {
        ask: t`${sum}就是${inWords}，得几个${unit}？ | ${sum} is ${inWords}. How many ${unit}s is that?`,
        figure: rowsOfBlocks(Math.max(a, b), Math.min(a, b)),
        answer: units,
        writes: t`${inWords}是${inPlace(units, place)} | ${inWords} is ${inPlace(units, place)}`,
        nudge: t`先不看末尾的0，就成了一道你会算的题。 | Leave out the end zeros, and it is a product you know.`,
        pointer: t`想一想${first} × ${second}。 | Think of ${first} × ${second}.`,
      },
      {
        ask: t`那么${sum}是多少？ | So what is ${sum}?`,
        answer: a * b,
        sum,
        nudge: t`刚才的${units}数的是${unit}，不是一。 | That ${units} counts ${unit}s, not ones.`,
        pointer: t`两个乘数末尾一共有几个0？把它们添在${units}后面。 | How many zeros end the factors in all? Put them after the ${units}.`,
      },
    ],
    explanation: t`${first} × ${second} = ${units}，${inWords}是${inPlace(units, place)}，所以${sum} = ${a * b}。
      | ${first} × ${second} = ${units}, so ${inWords} is ${inPlace(units, place)}. That gives ${sum} = ${a * b}.`,
  };
}

/** Split the first number, work each piece, and put the results together. */
function inPieces(whole: number, operator: '×' | '÷', by: number, large: number, sum: string): Working {
  const small = whole - large;
  const work = (piece: number) => (operator === '×' ? piece * by : piece / by);
  const [first, second] = [`${large} ${operator} ${by}`, `${small} ${operator} ${by}`];
  const blocks = operator === '×' ? rowsOfBlocks(whole, by) : undefined;
  const [largePart, smallPart] = blocks ? ['tens', 'ones'] : ['branch:0', 'branch:1'];
  return {
    answer: work(whole),
    routes: [sum, `${first} + ${second}`],
    steps: [
      {
        ask: t`把${whole}分成${large}和${small}。先算${first}，是多少？ | Split ${whole} into ${large} and ${small}. What is ${first}?`,
        figure: blocks ?? splitFirst(whole, `${operator} ${by}`, [large, small]),
        answer: work(large),
        sum: first,
        nudge: t`${large}是几个十？ | How many tens are in ${large}?`,
        pointer: lit(
          t`想${inPlace(large / 10, 1)}${SAID[operator]}${by}。 | Think of ${inPlace(large / 10, 1)} ${SAID[operator]} ${by}.`,
          largePart,
        ),
      },
      {
        ask: t`还有${small}没有算，这一部分得多少？ | The ${small} is still to do. What does that part give?`,
        answer: work(small),
        sum: second,
        nudge: t`每一部分都要${SAID[operator]}同一个数。 | The same is done to each part.`,
        pointer: lit(t`算一算${second}。 | Work out ${second}.`, smallPart),
      },
      {
        ask: t`把两部分合起来，${sum}是多少？ | Put the parts together. What is ${sum}?`,
        answer: work(whole),
        sum: `${work(large)} + ${work(small)}`,
        nudge: t`分开算的，最后都要算进去。 | Everything that was worked apart belongs in the result.`,
        pointer: lit(
          t`把${work(large)}和${work(small)}加起来。 | Add ${work(large)} and ${work(small)}.`,
          largePart,
          smallPart,
        ),
      },
    ],
    explanation: t`把${whole}分成${large}和${small}：${first} = ${work(large)}；${second} = ${work(small)}；${work(large)} + ${work(small)} = ${work(whole)}。
      | Split ${whole} into ${large} and ${small}. Then ${first} = ${work(large)} and ${second} = ${work(small)}, and ${work(large)} + ${work(small)} = ${work(whole)}.`,
  };
}

/** 口算乘法: a round factor, or two digits times one. */
export function mentalProduct(a: number, b: number): Working {
  if (a % 10 === 0 || b % 10 === 0) return roundProduct(a, b);
  const [whole, by] = [Math.max(a, b), Math.min(a, b)];
  return inPieces(whole, '×', by, whole - (whole % 10), `${a} × ${b}`);
}

/** The largest place in which the dividend counts a multiple of the divisor: the tens, for 200 ÷ 5. */
const sharedPlace = (dividend: number, divisor: number) =>
  divisor % 10 === 0 ? endZeros(divisor) : endZeros(dividend / divisor);

function roundQuotient(dividend: number, divisor: number): Working {
  const place = sharedPlace(dividend, divisor);
  const [unit, units, sum] = [countingUnit(place), dividend / 10 ** place, `${dividend} ÷ ${divisor}`];
  const isGrouping = divisor % 10 === 0;
  const by = isGrouping ? divisor / 10 ** place : divisor;
  return {
    answer: dividend / divisor,
    routes: [sum],
    steps: [
      {
        ask: t`${dividend}是几个${unit}？ | How many ${unit}s are in ${dividend}?`,
        answer: units,
        writes: t`${dividend}是${inPlace(units, place)} | ${dividend} is ${inPlace(units, place)}`,
        nudge: t`把每个${unit}看成一捆，一共有几捆？ | Think of each ${unit} as a bundle. How many bundles are there?`,
        pointer: t`遮住${dividend}末尾的${place}个0看一看。 | Cover the last ${place} zero(s) of ${dividend}.`,
      },
      {
        ask: isGrouping
          ? t`${inPlace(units, place)}里，有几份${inPlace(by, place)}？ | How many lots of ${inPlace(by, place)} are in ${inPlace(units, place)}?`
          : t`把它平均分成${divisor}份，每份是多少？ | Share that into ${divisor} equal parts. How much is each?`,
        answer: dividend / divisor,
        sum,
        nudge: t`先想${units} ÷ ${by}。 | Think of ${units} ÷ ${by} first.`,
        pointer: isGrouping
          ? t`两个数都按${unit}来数，商还要不要添0？ | Both numbers count ${unit}s. Does the quotient need any zeros put back?`
          : t`每份分到几个${unit}？写成数是多少？ | How many ${unit}s does each part get? What number is that?`,
      },
    ],
    explanation: t`${dividend}是${inPlace(units, place)}，由${units} ÷ ${by} = ${units / by}，可知${sum} = ${dividend / divisor}。
      | ${dividend} is ${inPlace(units, place)}. Since ${units} ÷ ${by} = ${units / by}, we get ${sum} = ${dividend / divisor}.`,
  };
}

/** 口算除法 that comes out exactly: round numbers, or a two-digit quotient found in two pieces. */
export function mentalQuotient(dividend: number, divisor: number): Working {
  if (sharedPlace(dividend, divisor) > 0) return roundQuotient(dividend, divisor);
  return inPieces(dividend, '÷', divisor, dividend - (dividend % (divisor * 10)), `${dividend} ÷ ${divisor}`);
}
