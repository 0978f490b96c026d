import { t } from '@/content/maths/kit/text';
import { borrowsAt, joinColumns, placesOf } from '@/content/maths/written/digits';
import { digitAt } from '@/shared/numbers';
import type { Misconception } from './misconception';
import { onDigits } from './rules';

const columnsOf = (a: number, b: number) =>
  placesOf(a).map((place) => ({ place, top: digitAt(a, place), bottom: digitAt(b, place) }));

const firstShortColumn = (a: number, b: number) => columnsOf(a, b).find(({ top, bottom }) => top < bottom);

/** The zeros of `a` that the column to their right has to borrow from. */
const lendingZeros = (a: number, b: number) =>
  placesOf(a).filter((place) => digitAt(a, place) === 0 && borrowsAt(a, b, place - 1));

/** The difference when these places lend without going down by 1. */
const unpaid = (a: number, b: number, lenders: number[]) => lenders.reduce((sum, place) => sum + 10 ** place, a - b);

export const smallerFromLarger: Misconception = {
  id: 'smaller-from-larger',
  name: t`不够减就倒着减 | Takes the smaller digit from the larger`,
  errorType: 'concept',
  ask: t`上面的数不够减时，可以怎么办？ | What can you do when the top digit is too small?`,
  habit: t`某一位不够减时，用下面的数减上面的数，没有向前一位退1。
    | When the top digit is too small, it is taken from the bottom one instead of borrowing.`,
  rule: onDigits('-', (a, b) => {
    const short = firstShortColumn(a, b);
    return (
      short && {
        given: joinColumns(columnsOf(a, b).map(({ top, bottom }) => Math.abs(top - bottom))),
        ask: t`要从${short.top}里去掉${short.bottom}，不够减，可以怎么办？
          | You have ${short.top} and must give away ${short.bottom}. What can you do?`,
        parting: t`${short.top}减${short.bottom}不够减，应向前一位退1，孩子却倒过来算了${short.bottom} − ${short.top}。
          | ${short.bottom} cannot be taken from ${short.top} without borrowing. The child turned it round to ${short.bottom} − ${short.top}.`,
      }
    );
  }),
};

export const borrowsWithoutPaying: Misconception = {
  id: 'borrows-without-paying',
  name: t`退位不减1 | Borrows without paying back`,
  errorType: 'calculation',
  ask: t`拆开一捆以后，整捆的还剩几捆？ | You opened a bundle. How many are still tied?`,
  habit: t`向前一位退了1，算前一位时却忘了它已经少了1。
    | After borrowing, the next column is worked as if it had lent nothing.`,
  rule: onDigits('-', (a, b) => {
    const lenders = placesOf(a).filter((place) => borrowsAt(a, b, place - 1));
    const slip = (places: number[]) => {
      const lender = places.map((place) => digitAt(a, place)).find((digit) => digit > 0) ?? 1;
      return {
        given: unpaid(a, b, places),
        ask: t`你向前一位的${lender}借过以后，它还是${lender}吗？
          | You borrowed from the ${lender}. Is it still ${lender} afterwards?`,
        parting: t`退位后，前一位的${lender}应看作${lender - 1}，孩子仍按${lender}来减。
          | After lending, the ${lender} is only ${lender - 1}. The child still subtracted from ${lender}.`,
      };
    };
    return [slip(lenders), ...lenders.map((place) => ({ ...slip([place]), isRare: true }))];
  }),
};

export const zeroMinusDigit: Misconception = {
  id: 'zero-minus-digit',
  name: t`0减几得几 | Treats 0 − n as n`,
  errorType: 'concept',
  ask: t`这一位上什么也没有，可以从哪里借？ | That place is empty. Where could you get some?`,
  habit: t`被减数某一位是0时，直接把下面的数字抄下来，没有退位。
    | Under a 0, the bottom digit is copied down instead of borrowing.`,
  rule: onDigits('-', (a, b) => {
    const underZero = columnsOf(a, b).filter(({ top, bottom }) => top === 0 && bottom > 0);
    const [first] = underZero;
    const copied = underZero.reduce((sum, { place, bottom }) => sum + bottom * 10 ** place, 0);
    if (!first || lendingZeros(a, b - copied).length > 0) return undefined;
    return {
      given: a - (b - copied) + copied,
      ask: t`这一位是0，要去掉${first.bottom}，可以从哪里借？
        | That place is empty, and you must take ${first.bottom}. Where could you get some?`,
      parting: t`0减${first.bottom}不够减，应先退位，孩子直接写了${first.bottom}。
        | Taking ${first.bottom} from 0 needs a borrow. The child simply wrote ${first.bottom}.`,
    };
  }),
};

export const zeroInsteadOfBorrowing: Misconception = {
  id: 'zero-instead-of-borrowing',
  name: t`不够减写0 | Writes 0 instead of borrowing`,
  errorType: 'method',
  ask: t`把减掉的加回去，能回到原来的数吗？ | Add back what you took away. Do you reach the start?`,
  habit: t`某一位不够减就写0，没有向前一位退1。 | A column that is too small gets a 0, with no borrowing.`,
  rule: onDigits('-', (a, b) => {
    const short = firstShortColumn(a, b);
    return (
      short && {
        given: joinColumns(columnsOf(a, b).map(({ top, bottom }) => Math.max(0, top - bottom))),
        parting: t`${short.top}减${short.bottom}不够减，应退位算${short.top + 10} − ${short.bottom}，孩子直接写了0。
          | ${short.top} is less than ${short.bottom}, so borrow and work out ${short.top + 10} − ${short.bottom}. The child wrote 0.`,
      }
    );
  }),
};

export const borrowsFromZero: Misconception = {
  id: 'borrows-from-zero',
  name: t`0变9，前位没退 | Turns 0 into 9 without borrowing further`,
  errorType: 'method',
  ask: t`0变成了9，这个9是从哪一位借来的？ | Your 0 became a 9. Which place did that come from?`,
  habit: t`连续退位时知道把0看作9，却忘了0前面的那一位也要减1。
    | In borrowing across a 0, the 0 becomes 9 but the digit to its left is not reduced.`,
  rule: onDigits('-', (a, b) => {
    const zero = lendingZeros(a, b).at(-1);
    if (zero === undefined) return undefined;
    const lender = digitAt(a, zero + 1);
    return {
      given: unpaid(a, b, [zero + 1]),
      parting: t`0变成9，是向前面的${lender}借来的，${lender}应变成${lender - 1}，孩子没有减。
        | The 0 becomes 9 by borrowing from the ${lender}, which should drop to ${lender - 1}. It was left as it was.`,
    };
  }),
};

export const borrowStopsAtZero: Misconception = {
  id: 'borrow-stops-at-zero',
  name: t`遇0不退 | Stops borrowing at a zero`,
  errorType: 'method',
  ask: t`前一位是0，借来的十是谁给的？ | The next place holds a 0. Who gave you the ten you borrowed?`,
  habit: t`向0借位时只管加10，没有把0看作9。
    | A ten is taken from a place that holds 0, and that place is not then treated as 9.`,
  rule: onDigits('-', (a, b) => {
    const zeros = lendingZeros(a, b);
    const below = digitAt(b, zeros[0] ?? 0);
    return {
      given: unpaid(a, b, zeros),
      parting: t`被减数里的0借出1以后应看作9，这一位要算9 − ${below}，孩子没有扣掉借出的1。
        | Once the 0 has lent, it counts as 9, so its column is 9 − ${below}. The child took nothing off for the loan.`,
    };
  }),
};

export const borrowsWithoutNeed: Misconception = {
  id: 'borrows-without-need',
  name: t`够减也退位 | Borrows when there is enough`,
  errorType: 'calculation',
  ask: t`个位够减吗？需要退位吗？ | Are there enough ones? Do you need to borrow?`,
  habit: t`个位够减，却习惯性地把前一位减了1。 | The next column is reduced out of habit, though nothing was borrowed.`,
  rule: onDigits('-', (a, b) => {
    if (b < 10 || b % 10 === 0 || borrowsAt(a, b, 0)) return undefined;
    return {
      given: a - b - 10,
      isRare: true,
      parting: t`末位${a % 10}减${b % 10}够减，不用退位，孩子却把前一位减了1。
        | ${a % 10} − ${b % 10} needs no borrowing, yet the next column was reduced by 1.`,
    };
  }),
};
