import { t } from '@/content/maths/kit/text';
import { digitsOf, endZeros, joinColumns, withoutEndZeros } from '@/content/maths/written/digits';
import { digitAt, digitCount } from '@/shared/numbers';
import { isStrong, knownValue } from '@/content/maths/written/sums';
import { literalsOf, operationsOf } from '@/shared/arithmetic';
import type { Misconception } from './misconception';
import { on, onDigits, onWhole, withoutInnerZeros } from './rules';

function unshifted(top: number, bottom: number) {
  if (top < 10 || withoutEndZeros(top) === 1 || withoutEndZeros(bottom) < 10) return undefined;
  const place = digitCount(bottom) - 1;
  const digit = digitAt(bottom, place);
  const worth = digit * 10 ** place;
  return {
    given: top * digitsOf(bottom).reduce((sum, each) => sum + each),
    ask: t`${bottom}最高位上的${digit}表示多少？ | What is the ${digit} at the front of ${bottom} worth?`,
    parting: t`${bottom}里的${digit}表示${worth}，乘${top}得${top * worth}；孩子没有错位，把它当成了${top * digit}。
      | The ${digit} in ${bottom} is worth ${worth}, so its row is ${top * worth}. Left unshifted, it counted as ${top * digit}.`,
  };
}

export const secondRowNotShifted: Misconception = {
  id: 'second-row-not-shifted',
  name: t`部分积对位错 | Does not shift the second row`,
  errorType: 'concept',
  ask: t`用十位上的数去乘，得到的是几个什么？ | When you multiply by the tens digit, what are you counting?`,
  habit: t`用十位上的数乘得的积，末位没有和十位对齐。
    | The row made by the tens digit is lined up under the ones instead of the tens.`,
  rule: onDigits('×', (a, b) => {
    const swapped = unshifted(b, a);
    return [unshifted(a, b), swapped && { ...swapped, isRare: true }];
  }),
};

export const multipliesColumnByColumn: Misconception = {
  id: 'multiplies-column-by-column',
  name: t`对位相乘 | Multiplies column by column`,
  errorType: 'method',
  ask: t`先估一估，你的积够大吗？ | Estimate first. Is your product big enough?`,
  habit: t`像加法那样个位乘个位、十位乘十位；应该用每一位去乘另一个数的每一位。
    | As in adding, ones meet only ones and tens only tens. Each digit must multiply the whole other number.`,
  rule: onWhole('×', (a, b) => {
    if (digitCount(a) !== 2 || digitCount(b) !== 2 || a % 10 === 0 || b % 10 === 0) return undefined;
    const [ones, tens] = [(a % 10) * (b % 10), digitAt(a, 1) * digitAt(b, 1)];
    const words = {
      ask: t`${a} × 10是多少？你的积应该比它大还是小？ | What is ${a} × 10? Should yours be more or less?`,
      parting: t`孩子只算了${a % 10} × ${b % 10}和${digitAt(a, 1)} × ${digitAt(b, 1)}，应该算${a} × ${b % 10}和${a} × ${b - (b % 10)}再相加。
        | The child worked out only ${a % 10} × ${b % 10} and ${digitAt(a, 1)} × ${digitAt(b, 1)}. The rows should be ${a} × ${b % 10} and ${a} × ${b - (b % 10)}.`,
    };
    return [joinColumns([ones, tens]), tens * 10 + ones].map((given) => ({ ...words, given }));
  }),
};

function zerosSetAside(a: number, b: number) {
  const [first, second] = [withoutEndZeros(a), withoutEndZeros(b)];
  return { count: endZeros(a) + endZeros(b), product: `${first} × ${second} = ${first * second}` };
}

export const losesEndZero: Misconception = {
  id: 'loses-end-zero',
  name: t`积末尾漏0 | Loses an end zero`,
  errorType: 'calculation',
  ask: t`你先放在一边的0有几个？添回去了几个？ | How many zeros did you set aside, and how many came back?`,
  habit: t`先不看末尾的0去乘，最后却少添了0。 | The end zeros are set aside for multiplying, and too few are put back.`,
  rule: onWhole('×', (a, b) => {
    const { count, product } = zerosSetAside(a, b);
    return Array.from({ length: count }, (_, index) => ({
      given: (a * b) / 10 ** (index + 1),
      isRare: index > 0,
      parting: t`先算${product}，末尾还要添${count}个0，孩子少添了${index + 1}个。
        | After ${product}, the zeros set aside (${count}) all go back on. The child was ${index + 1} short.`,
    }));
  }),
};

export const addsExtraZero: Misconception = {
  id: 'adds-extra-zero',
  name: t`末尾多添0 | Adds an extra zero`,
  errorType: 'calculation',
  ask: t`先估一估，得数应该是几位数？ | Estimate first. How many digits should the answer have?`,
  habit: t`算整十、整百数的乘除法时，得数末尾多写了0。 | With round numbers, one zero too many ends the answer.`,
  rule: on('sum', ({ expression }) => {
    const right = +knownValue(expression);
    const numbers = [right, ...literalsOf(expression).map(({ value }) => +value)];
    const multiplies = operationsOf(expression).some(({ operator }) => isStrong(operator));
    if (!multiplies || !numbers.every(Number.isSafeInteger) || !numbers.some((number) => endZeros(number) > 0))
      return undefined;
    return {
      given: right * 10,
      isRare: true,
      parting: t`孩子的数字都算对了，只是比${right}多写了一个0。
        | The digits are right, but there is one more zero than in ${right}.`,
    };
  }),
};

export const skipsInnerZero: Misconception = {
  id: 'skips-inner-zero',
  name: t`因数中间的0漏乘 | Skips the zero inside a factor`,
  errorType: 'method',
  ask: t`中间的0那一位，积里给它留位置了吗？ | Did the zero in the middle keep its place in your product?`,
  habit: t`因数中间有0时跳过了这一位，积就少了一位。
    | A zero inside a factor is skipped, so the product comes out a place short.`,
  rule: onWhole('×', (a, b) => {
    const [top, bottom] = [Math.max(a, b), Math.min(a, b)];
    const shortened = withoutInnerZeros(top);
    return {
      given: shortened * bottom,
      parting: t`孩子跳过了${top}中间的0，实际算的是${shortened} × ${bottom}。
        | The zero inside ${top} was skipped, so the child really worked out ${shortened} × ${bottom}.`,
    };
  }),
};
