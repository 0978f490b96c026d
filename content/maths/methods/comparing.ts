import {
  amount,
  calc,
  choice,
  count,
  lcm,
  nth,
  placeName,
  signBetween,
  t,
  unitWord,
  whether,
} from '@/content/maths/kit';
import type { Bilingual, StepSketch } from '@/content/maths/kit';
import type { Piece } from '@/content/maths/kit/text';
import { slipsOn } from '@/content/maths/misconceptions/predict';
import { totalIn, unitPair, writtenMeasures } from '@/content/maths/written/measures';
import type { Measure, Side } from '@/content/maths/written/question';
import { isDecimalOrWhole, knownValue, parsed, partsOf, writtenLike } from '@/content/maths/written/sums';
import { formatExpression, formatValue, literalsOf, type Expression, type NumberLiteral } from '@/shared/arithmetic';
import { placedDigits } from '@/shared/figures/place-value';
import { decimalPlaces } from '@/shared/numbers';
import { commonDenominatorSteps, fractionBars } from './fraction-sums';
import type { Exercise } from './present';
import { exchangeSum, rateStep } from './units';

/** The questions that make two things easy to compare, and what they have then become. */
interface MadeAlike {
  steps: StepSketch[];
  values: [string, string];
  because: Bilingual;
}

function byPlaces(a: NumberLiteral, b: NumberLiteral): MadeAlike {
  const decimals = Math.max(decimalPlaces(a.text), decimalPlaces(b.text));
  const texts = [a, b].map(({ value }) => value.valueOf().toFixed(decimals));
  const width = Math.max(...texts.map(({ length }) => length));
  const [first = [], second = []] = texts.map((text) => placedDigits(text.padStart(width, '0')));
  const at = first.findIndex(({ digit }, index) => digit !== nth(second, index).digit);
  const none = t`每一位都相同 | They never differ`;
  const names = first.map(({ power }) => placeName(power));
  const place = names[at] ?? none;
  const step = {
    ask: t`对齐数位，从高位比起。最先在哪一位上不一样？ | Line up the places and start from the left. Where do they first differ?`,
    answer: choice(place, ...names.slice(Math.max(0, at - 1)), none),
    writes:
      at < 0
        ? none
        : t`比${place}：${nth(first, at).digit}和${nth(second, at).digit} | Compare the ${place}: ${nth(first, at).digit} and ${nth(second, at).digit}`,
    nudge: t`没有数字的数位，可以看作0。 | A place with no digit counts as 0.`,
    pointer: t`把${a.text}和${b.text}上下对齐写好，从左往右看。 | Write ${a.text} above ${b.text}, and read from left to right.`,
  };
  const because =
    at < 0
      ? t`每一位上的数都相同 | Every place holds the same`
      : t`从高位比起，${place}上就能分出大小 | From the left, the ${place} settle it`;
  return { steps: [step], values: [a.text, b.text], because };
}

function byParts(a: NumberLiteral, b: NumberLiteral): MadeAlike {
  const [first, second] = [partsOf(a), partsOf(b)];
  const isSameSize = first.bottom === second.bottom;
  if (!isSameSize && first.top !== second.top) {
    const bottom = lcm(first.bottom, second.bottom);
    const over = ({ value }: NumberLiteral) => `${value.mul(bottom).valueOf()}/${bottom}`;
    const because = t`通分后是${over(a)}和${over(b)} | Over a common denominator they are ${over(a)} and ${over(b)}`;
    return { steps: commonDenominatorSteps(first, second), values: [over(a), over(b)], because };
  }
  const [size, number] = [t`每份的大小 | The size of the parts`, t`取的份数 | The number of parts`];
  const step = {
    ask: t`${a.text}和${b.text}，什么是相同的？ | What is the same in ${a.text} and ${b.text}?`,
    figure: fractionBars(first, second),
    answer: whether(isSameSize, size, number),
    writes: t`${isSameSize ? size : number}相同 | ${isSameSize ? size : number} is the same`,
    nudge: t`分母和分子，各告诉我们什么？ | What does the denominator tell you, and what does the numerator?`,
    pointer: t`看看是分数线上面的数一样，还是下面的数一样。 | See whether the numbers match above the line or below it.`,
  };
  const because = isSameSize
    ? t`每份一样大，份数多的就大 | With parts of the same size, more parts make more`
    : t`份数一样多，分母越大，每份越小 | With as many parts in each, a bigger denominator means smaller parts`;
  return { steps: [step], values: [a.text, b.text], because };
}

function byWorkingOut(a: Expression, b: Expression): MadeAlike {
  const valueOf = (side: Expression) =>
    side.kind === 'number' ? formatValue(side.value) : writtenLike(knownValue(side), literalsOf(side));
  const steps = [a, b]
    .filter((side) => formatExpression(side) !== valueOf(side))
    .map((side): StepSketch => {
      const written = formatExpression(side);
      const isSum = side.kind === 'operation';
      return {
        ask: isSum
          ? t`${written}得多少？ | What is ${written}?`
          : t`${written}写成小数是多少？ | What is ${written} as a decimal?`,
        answer: valueOf(side),
        sum: written,
        nudge: t`两边写成同一种样子，才好比较。 | They are easier to compare when both are written alike.`,
        pointer: isSum
          ? t`先不管另一边，只算${written}。 | Leave the other side for now, and work out ${written}.`
          : t`分数用分子除以分母，百分数把小数点向左移两位。 | For a fraction, divide top by bottom. For a percentage, divide by a hundred.`,
      };
    });
  return {
    steps,
    values: [valueOf(a), valueOf(b)],
    because: t`两边分别是${valueOf(a)}和${valueOf(b)} | The sides are worth ${valueOf(a)} and ${valueOf(b)}`,
  };
}

function comparison(left: Piece, right: Piece, sides: [Side, Side], { steps, values, because }: MadeAlike): Exercise {
  const sign = signBetween(...values);
  const line = t`${left} ${sign} ${right} | ${left} ${sign} ${right}`;
  return {
    prompt: t`比一比：${left} ○ ${right} | Compare: ${left} ○ ${right}`,
    answer: sign,
    traps: slipsOn({ kind: 'comparison', left: sides[0], right: sides[1] }),
    steps: [
      ...steps,
      {
        ask: t`${left} ○ ${right}，○里填什么？ | Which sign goes in ${left} ○ ${right}?`,
        answer: sign,
        writes: line,
        nudge: t`符号的开口，总是朝着大的一边。 | The open end of the sign always faces the bigger side.`,
        pointer: t`用上刚才的发现，比一比${values[0]}和${values[1]}。 | Use what you just found to compare ${values[0]} with ${values[1]}.`,
      },
    ],
    explanation: t`${because}，所以${line}。 | ${because}, so ${line}.`,
  };
}

function madeAlike(a: Expression, b: Expression): MadeAlike {
  if (a.kind !== 'number' || b.kind !== 'number' || a.value.lt(0) || b.value.lt(0)) return byWorkingOut(a, b);
  if (isDecimalOrWhole(a) && isDecimalOrWhole(b)) return byPlaces(a, b);
  const neverEnds = [a, b].some(({ text }) => calc(text).includes('/'));
  return neverEnds || (a.form === 'fraction' && b.form === 'fraction') ? byParts(a, b) : byWorkingOut(a, b);
}

/** Two numbers of any kind, or sums. */
export function compare(left: string, right: string): Exercise {
  const [a, b] = [parsed(left), parsed(right)];
  return comparison(formatExpression(a), formatExpression(b), [{ expression: a }, { expression: b }], madeAlike(a, b));
}

export function compareMeasures(left: Measure[], right: Measure[]): Exercise {
  const units = [...left, ...right].map(({ unit }) => unit);
  const small = units.reduce((a, b) => unitPair(a, b).small);
  const large = units.find((unit) => unit !== small);
  const inSmall = (measures: Measure[]) => formatValue(totalIn(measures, small));
  const converting = [left, right]
    .filter((measures) => measures.some(({ unit }) => unit !== small))
    .map((measures): StepSketch => {
      const [given, sum] = [writtenMeasures(measures), measures.map((part) => exchangeSum(part, small)).join(' + ')];
      return {
        ask: t`${given}是多少${unitWord(small)}？ | What is ${given} in ${unitWord(small)}?`,
        answer: amount(inSmall(measures), small),
        writes: t`${given} = ${count(inSmall(measures), small)} | ${given} = ${count(inSmall(measures), small)}`,
        nudge: t`单位相同了，才能直接比数。 | The numbers can only be compared once the units match.`,
        pointer: t`算一算${sum}。 | Work out ${sum}.`,
      };
    });
  const [first, second] = [count(inSmall(left), small), count(inSmall(right), small)];
  return comparison(writtenMeasures(left), writtenMeasures(right), [{ measures: left }, { measures: right }], {
    steps: large ? [rateStep(large, small), ...converting] : [],
    values: [inSmall(left), inSmall(right)],
    because: t`单位相同时，两边是${first}和${second} | In the same unit they are ${first} and ${second}`,
  });
}
