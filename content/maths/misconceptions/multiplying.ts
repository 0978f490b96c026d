import { t } from '@/content/maths/kit/text';
import {
  digitsOf,
  endZeros,
  joinColumns,
  placesOf,
  productColumns,
  withoutEndZeros,
} from '@/content/maths/written/digits';
import { digitAt } from '@/shared/numbers';
import type { Misconception, Slips } from './misconception';
import { either, lostCarries, onDigits, onWhole } from './rules';

/** In columns the longer factor goes on top, whichever is written first. */
const onColumns = (predict: (top: number, bottom: number) => Slips) =>
  onDigits('×', (a, b) => (String(b).length > String(a).length ? predict(b, a) : predict(a, b)));

const onOneDigit = (predict: (top: number, digit: number) => Slips) =>
  onColumns((top, bottom) => top > 10 && bottom > 1 && bottom < 10 && predict(top, bottom));

/** Round numbers are worked with the same facts: 480 ÷ 60 is 48 ÷ 6. */
const isTableNumber = (value: number) =>
  Number.isInteger(value) && withoutEndZeros(value) >= 2 && withoutEndZeros(value) <= 9;

const neighbour = (value: number, side: -1 | 1) => value + side * 10 ** endZeros(value);

export const losesProductCarry: Misconception = {
  id: 'loses-product-carry',
  name: t`乘法漏加进位 | Loses the carry in a product`,
  errorType: 'calculation',
  ask: t`进上来的数，加到下一位的积里了吗？ | Did you add what was carried into the next place?`,
  habit: t`乘下一位时，忘了加上后一位进上来的数。
    | After multiplying the next digit, the number carried into it is not added.`,
  rule: onColumns((top, bottom) =>
    digitsOf(top > 10 ? bottom : 0).flatMap((digit, row) =>
      lostCarries(productColumns(top, digit)).map(({ given, isRare, column }) => {
        const product = `${digitAt(top, column.place)} × ${digit}`;
        return {
          given: top * bottom - (top * digit - given) * 10 ** row,
          isRare: isRare || withoutEndZeros(bottom) > 10,
          ask: t`算${product}的那一位要向前进几？进上去的数加了吗？
            | What is carried from the column with ${product}? Did you add it in?`,
          parting: t`算${product}的那一位满${column.carriedOut * 10}了，要向前一位进${column.carriedOut}，孩子漏加了这个${column.carriedOut}。
            | The column with ${product} fills ${column.carriedOut} ten(s), so ${column.carriedOut} is carried. That ${column.carriedOut} was never added.`,
        };
      }),
    ),
  ),
};

export const addsCarryThenMultiplies: Misconception = {
  id: 'adds-carry-then-multiplies',
  name: t`先加进位再乘 | Adds the carry, then multiplies`,
  errorType: 'method',
  ask: t`进上来的数已经乘过了，还要再乘吗？ | Has the carried number been multiplied already?`,
  habit: t`先把进位加到下一位上再乘，进位就被多乘了一次；应该先乘再加。
    | The carry is added before multiplying, so it gets multiplied again. Multiply first, then add it.`,
  rule: onOneDigit((top, digit) => {
    const first = productColumns(top, digit).find(({ carriedIn }) => carriedIn > 0);
    if (!first) return undefined;
    let carry = 0;
    const written = digitsOf(top).map((each) => {
      const total = (each + carry) * digit;
      carry = Math.floor(total / 10);
      return total % 10;
    });
    const next = digitAt(top, first.place);
    return {
      given: joinColumns([...written, carry]),
      parting: t`这一位应算${next} × ${digit} + ${first.carriedIn}，孩子算成了(${next} + ${first.carriedIn}) × ${digit}。
        | The column should be ${next} × ${digit} + ${first.carriedIn}. The child worked out (${next} + ${first.carriedIn}) × ${digit}.`,
    };
  }),
};

export const writesWholeProducts: Misconception = {
  id: 'writes-whole-products',
  name: t`乘法满几十不进位 | Writes each product out whole`,
  errorType: 'concept',
  ask: t`一个数位上能写几个数字？ | How many digits fit in each place?`,
  habit: t`把每一位乘得的积原样并排写下来，没有进位。
    | Each digit's product is written out side by side, with nothing carried.`,
  rule: onOneDigit((top, digit) => {
    const products = productColumns(top, digit).map(({ own }) => own);
    const full = products.find((product) => product >= 10) ?? 0;
    return {
      given: joinColumns(products),
      parting: t`孩子把乘得的${full}整个写了下来，应该只写${full % 10}，向前一位进${Math.floor(full / 10)}。
        | All of ${full} was written down. Only the ${full % 10} stays; the ${Math.floor(full / 10)} is carried.`,
    };
  }),
};

export const multipliesOnesOnly: Misconception = {
  id: 'multiplies-ones-only',
  name: t`漏乘高位 | Multiplies only the ones`,
  errorType: 'method',
  ask: t`每一位上的数都乘到了吗？ | Has every digit been multiplied?`,
  habit: t`只乘了个位，前面的数位照抄下来。 | Only the ones are multiplied, and the other digits are copied down.`,
  rule: onOneDigit(
    (top, digit) =>
      top % 10 > 0 && {
        given: top - (top % 10) + (top % 10) * digit,
        isRare: true,
        parting: t`孩子算了${top % 10} × ${digit}，前面的${Math.floor(top / 10)}却没有乘${digit}。
      | The child worked out ${top % 10} × ${digit} but did not multiply the ${Math.floor(top / 10)} in front by ${digit}.`,
      },
  ),
};

export const alwaysCarriesOne: Misconception = {
  id: 'always-carries-one',
  name: t`满几十都只进1 | Always carries 1`,
  errorType: 'method',
  ask: t`乘得的积满几十？应该向前一位进几？ | How many tens are in that product? So what is carried?`,
  habit: t`沿用加法的习惯，不管积满几十都只进1；应该满几十就进几。
    | As in adding, only 1 is carried, however many tens the product holds.`,
  rule: onOneDigit((top, digit) => {
    const [ones] = productColumns(top, digit);
    if (!ones || ones.carriedOut < 2) return undefined;
    return {
      given: top * digit - (ones.carriedOut - 1) * 10,
      isRare: true,
      parting: t`${top % 10} × ${digit} = ${ones.own}，应进${ones.carriedOut}，孩子只进了1。
        | ${top % 10} × ${digit} = ${ones.own}, so ${ones.carriedOut} is carried. The child carried only 1.`,
    };
  }),
};

export const neighbouringFact: Misconception = {
  id: 'neighbouring-table-fact',
  name: t`口诀记混 | Mixes up neighbouring table facts`,
  errorType: 'calculation',
  ask: t`从你最有把握的那句口诀往后推一推，是多少？ | Count on from a table fact you are sure of. What do you get?`,
  habit: t`把相邻的两句乘法口诀记混了。 | A times-table fact is confused with the one next to it.`,
  rule: either(
    onWhole('×', (a, b) => {
      if (!isTableNumber(a) || !isTableNumber(b)) return undefined;
      const slip = (first: number, second: number) => ({
        given: first * second,
        isRare: Math.max(a, b) > 9,
        ask: t`${a} × ${neighbour(b, -1)}是多少？再添几就是${a} × ${b}？ | What is ${a} × ${neighbour(b, -1)}? How much more is ${a} × ${b}?`,
        parting: t`${first * second}是${first} × ${second}的积，而${a} × ${b} = ${a * b}。
          | ${first * second} is the answer to ${first} × ${second}, but ${a} × ${b} = ${a * b}.`,
      });
      return [slip(neighbour(a, -1), b), slip(a, neighbour(b, 1)), slip(a, neighbour(b, -1)), slip(neighbour(a, 1), b)];
    }),
    onWhole('÷', (a, b) => {
      if (!isTableNumber(b) || !isTableNumber(a / b)) return undefined;
      return [neighbour(a / b, -1), neighbour(a / b, 1)].map((given) => ({
        given,
        isRare: Math.max(a / b, b) > 9,
        ask: t`乘回去看看：${given} × ${b}能得到${a}吗？ | Multiply back. Does ${given} × ${b} reach exactly ${a}?`,
        parting: t`${given} × ${b} = ${given * b}，不是${a}，孩子用了相邻的一句口诀。
          | ${given} × ${b} = ${given * b}, not ${a}. The child used the table fact next door.`,
      }));
    }),
  ),
};

export const timesZeroKeepsNumber: Misconception = {
  id: 'times-zero-keeps-number',
  name: t`乘0得原数 | Treats × 0 like + 0`,
  errorType: 'concept',
  ask: t`想象几个空盘子，合起来有几个苹果？ | Picture some empty plates. How many apples do they hold in all?`,
  habit: t`把乘0当成了加0；0和任何数相乘都得0。 | Multiplying by 0 is treated like adding 0. Any number times 0 is 0.`,
  rule: onColumns((top, bottom) => {
    const other = top + bottom;
    if (top * bottom === 0) {
      const parting = t`${other}个0合起来还是0，孩子算成了${other} + 0。
        | Nothing, taken ${other} times over, is still 0. The child worked out ${other} + 0.`;
      return { given: other, parting };
    }
    const innerZero = placesOf(top).find((place) => place > endZeros(top) && digitAt(top, place) === 0);
    if (innerZero === undefined || bottom > 9) return undefined;
    return {
      given: (top + 10 ** innerZero) * bottom,
      ask: t`中间的0乘${bottom}，得多少？ | What is the 0 in the middle times ${bottom}?`,
      parting: t`中间的0 × ${bottom}应得0，孩子算成了${bottom}。
        | The 0 × ${bottom} in the middle makes 0. The child made it ${bottom}.`,
    };
  }),
};
