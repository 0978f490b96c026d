import { t } from '@/content/maths/kit/text';
import { decimalDigits, isDecimalOrWhole, isPowerOfTen } from '@/content/maths/written/sums';
import { formatValue, type NumberLiteral } from '@/shared/arithmetic';
import { range } from '@/shared/lists';
import { decimalPlaces } from '@/shared/numbers';
import type { Misconception } from './misconception';
import { on, onComparing, onDecimals, onPair } from './rules';

const placesOf = ({ text }: NumberLiteral) => decimalPlaces(text);
const wholePart = ({ value }: NumberLiteral) => value.floor().valueOf();
const tail = ({ text }: NumberLiteral) => Number(text.split('.')[1] ?? 0);

export const longerDecimalLarger: Misconception = {
  id: 'longer-decimal-is-larger',
  name: t`位数多就大 | Thinks the longer decimal is larger`,
  errorType: 'concept',
  ask: t`小数的位数多，就一定大吗？该从哪一位比起？ | Is a longer decimal always larger? Which place do you compare first?`,
  habit: t`把小数部分当整数来比；应该从十分位起，一位一位地比。
    | The digits after the point are compared as whole numbers. They go place by place, from the tenths.`,
  rule: onComparing(
    (a, b) => a.form === 'decimal' && b.form === 'decimal' && wholePart(a) === wholePart(b),
    tail,
    (a, b) => ({
      parting: t`孩子把小数部分当成${tail(a)}和${tail(b)}来比了，应该先比十分位。
        | The decimal parts were compared as ${tail(a)} and ${tail(b)}. The tenths come first.`,
    }),
  ),
};

export const linesDecimalsUpOnRight: Misconception = {
  id: 'lines-decimals-up-on-right',
  name: t`小数点没对齐 | Lines decimals up on the right`,
  errorType: 'method',
  ask: t`你对齐的是末位，还是小数点？ | Did you line up the last digits, or the decimal points?`,
  habit: t`像整数那样把末位对齐；小数加减要把小数点对齐。
    | The last digits are lined up, as with whole numbers. It is the decimal points that must line up.`,
  rule: onDecimals(['+', '-'], (a, b, operator) => {
    const [first, second] = [decimalDigits(a), decimalDigits(b)];
    const digits = operator === '+' ? first + second : Math.abs(first - second);
    const parting = t`孩子把${a.text}和${b.text}的末位对齐，当成${first}和${second}来算了。
      | With their last digits lined up, ${a.text} and ${b.text} were worked as ${first} and ${second}.`;
    return [
      { given: digits / 10 ** Math.max(placesOf(a), placesOf(b)), parting },
      { given: digits / 10 ** Math.min(placesOf(a), placesOf(b)), parting, isRare: true },
    ];
  }),
};

export const noCarryOverPoint: Misconception = {
  id: 'no-carry-over-point',
  name: t`小数部分不进位 | Does not carry across the point`,
  errorType: 'concept',
  ask: t`小数部分满十了，可以换成什么？ | The decimal part has overflowed. What can you swap it for?`,
  habit: t`把小数点两边当成两个整数分别相加；十分位满十要向个位进1。
    | Each side of the point is added as a separate number. Ten tenths make a whole, which is carried.`,
  rule: onDecimals('+', (a, b) => ({
    given: `${wholePart(a) + wholePart(b)}.${tail(a) + tail(b)}`,
    parting: t`孩子单独算了${tail(a)} + ${tail(b)}，把${tail(a) + tail(b)}整个写在小数点后面。
      | The child worked out ${tail(a)} + ${tail(b)} on its own, and wrote all of ${tail(a) + tail(b)} after the point.`,
  })),
};

export const wrongPlacesInProduct: Misconception = {
  id: 'wrong-places-in-product',
  name: t`积的小数位数错 | Miscounts the decimal places in a product`,
  errorType: 'concept',
  ask: t`先估一估积有多大。因数里一共有几位小数？ | Estimate the product. How many decimal places do the factors have in all?`,
  habit: t`数字乘对了，小数点却点错了；积的小数位数是两个因数的小数位数之和。
    | The digits are right but the point is not. A product has as many decimal places as its factors have together.`,
  rule: onDecimals('×', (a, b) => {
    if (isPowerOfTen(a) || isPowerOfTen(b)) return undefined;
    const places = placesOf(a) + placesOf(b);
    return range(places + 2).map((counted) => ({
      given: formatValue(
        a.value
          .mul(b.value)
          .mul(10 ** places)
          .div(10 ** counted),
      ),
      isRare: counted !== Math.max(placesOf(a), placesOf(b)),
      parting: t`两个因数一共有${places}位小数，孩子在积里点出了${counted}位。
        | The factors have ${places} decimal place(s) in all. The child marked off ${counted}.`,
    }));
  }),
};

export const timesTenAppendsZero: Misconception = {
  id: 'times-ten-appends-zero',
  name: t`乘10就添0 | Multiplies by ten by adding a zero`,
  errorType: 'concept',
  ask: t`在小数的末尾添0，它的大小变了吗？ | Does a zero on the end of a decimal change its size?`,
  habit: t`把整数“末尾添0”的办法用在小数上；小数乘10要把小数点向右移动。
    | The whole-number trick of adding a zero is used on a decimal. The point has to move right.`,
  rule: onDecimals('×', (a, b) => {
    const [decimal, power] = isPowerOfTen(a) ? [b, a] : [a, b];
    return (
      isPowerOfTen(power) && {
        given: decimal.text + power.text.slice(1),
        parting: t`在${decimal.text}末尾添0，大小没有变；小数点应向右移动${power.text.length - 1}位。
          | Zeros on the end leave ${decimal.text} the same size. The point should move ${power.text.length - 1} place(s) right.`,
      }
    );
  }),
};

export const movesPointWrongly: Misconception = {
  id: 'moves-point-wrongly',
  name: t`小数点移错 | Moves the point the wrong way or distance`,
  errorType: 'method',
  ask: t`得数应该变大还是变小？小数点该往哪边移几位？ | Should the number grow or shrink? Which way does the point go, and how far?`,
  habit: t`乘、除以10、100、1000时，小数点移动的方向或位数不对。
    | In multiplying or dividing by 10, 100 or 1000, the point goes the wrong way or the wrong number of places.`,
  rule: onDecimals(['×', '÷'], (a, b, operator) => {
    if (!isPowerOfTen(b)) return undefined;
    const [grown, shrunk] = [a.value.mul(b.value), a.value.div(b.value)];
    const [right, opposite] = operator === '×' ? [grown, shrunk] : [shrunk, grown];
    const side = operator === '×' ? t`右 | right` : t`左 | left`;
    return [opposite, right.mul(10), right.div(10)].map((value) => ({
      given: formatValue(value),
      isRare: true,
      parting: t`${a.text}的小数点应向${side}移动${b.text.length - 1}位。
        | The point in ${a.text} should move ${b.text.length - 1} place(s) to the ${side}.`,
    }));
  }),
};

export const movesOnePointOnly: Misconception = {
  id: 'moves-one-point-only',
  name: t`只移除数的小数点 | Does not move both points alike`,
  errorType: 'method',
  ask: t`除数扩大了，被除数要怎样变，商才不变？ | You made the divisor bigger. What keeps the quotient the same?`,
  habit: t`把除数变成了整数，被除数却没有扩大相同的倍数。
    | The divisor is made whole, but the dividend is not scaled by the same amount.`,
  rule: onDecimals('÷', (a, b) => {
    const parting = t`${b.text}变成${decimalDigits(b)}，${a.text}也应同样扩大，变成${decimalDigits(a, placesOf(b))}。
      | As ${b.text} becomes ${decimalDigits(b)}, ${a.text} must grow in the same way, to ${decimalDigits(a, placesOf(b))}.`;
    return (
      b.form === 'decimal' && [
        { given: formatValue(a.value.div(decimalDigits(b))), parting },
        { given: formatValue(a.value.mul(10 ** placesOf(a)).div(decimalDigits(b))), parting, isRare: true },
      ]
    );
  }),
};

export const misplacesQuotientPoint: Misconception = {
  id: 'misplaces-quotient-point',
  name: t`商的小数点点错 | Misplaces the point in a quotient`,
  errorType: 'method',
  fromGrade: 4,
  ask: t`先估一估商有多大。小数点该点在哪里？ | Estimate the quotient first. Where should its point go?`,
  habit: t`商的数字算对了，小数点却没有和被除数的小数点对齐。
    | The quotient's digits are right, but its point is not above the dividend's.`,
  rule: onPair('÷', (a, b) => {
    const right = a.value.div(b.value);
    const applies = isDecimalOrWhole(a) && b.form === 'whole' && !isPowerOfTen(b) && formatValue(right).includes('.');
    if (!applies) return undefined;
    return [right.mul(10), right.div(10), right.mul(10 ** placesOf(a))].map((value) => ({
      given: formatValue(value),
      isRare: true,
      parting: t`商的小数点要和${a.text}的小数点对齐，得${formatValue(right)}。
        | The point goes straight above the point in ${a.text}, which gives ${formatValue(right)}.`,
    }));
  }),
};

export const percentDividedByTen: Misconception = {
  id: 'percent-divided-by-ten',
  name: t`百分数化小数错 | Moves the point wrongly for a percentage`,
  errorType: 'notation',
  ask: t`在百格图上把这两个数都涂出来，一样多吗？ | Shade both on a hundred square. Do they match?`,
  habit: t`百分数和小数互化时，小数点没有正好移动两位。
    | Between a percentage and a decimal, the point is not moved exactly two places.`,
  rule: on('rewrite', ({ number: { form, text, value } }) => {
    const parting = t`${formatValue(value, 'percent')}就是${formatValue(value)}，改写${text}时小数点要移动两位。
      | ${formatValue(value, 'percent')} is ${formatValue(value)}, so rewriting ${text} moves the point two places.`;
    if (form === 'percent') return [10, 100].map((times) => ({ given: formatValue(value.mul(times)), parting }));
    return (
      form === 'decimal' && [10, 100].map((times) => ({ given: formatValue(value.div(times), 'percent'), parting }))
    );
  }),
};
