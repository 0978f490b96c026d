import { t } from '@/content/maths/kit/text';
import { carryThrough, joinColumns, sumColumns } from '@/content/maths/written/digits';
import { digitAt, digitCount } from '@/shared/numbers';
import type { Misconception } from './misconception';
import { lostCarries, onDigits, onWhole } from './rules';

const columnSum = (a: number, b: number, place: number) => `${digitAt(a, place)} + ${digitAt(b, place)}`;
const firstFullColumn = (a: number, b: number) => sumColumns(a, b).find(({ own }) => own >= 10);

export const losesCarry: Misconception = {
  id: 'loses-carry',
  name: t`忘记进位 | Loses the carry`,
  errorType: 'calculation',
  ask: t`哪一位相加满十了？满的十去哪儿了？ | Which column made ten or more? Where did that ten go?`,
  habit: t`某一位相加满十后，没有把进上去的1加到前一位。
    | When a column makes ten or more, the carried 1 is not added to the next column.`,
  rule: onDigits('+', (a, b) =>
    lostCarries(sumColumns(a, b)).map(({ given, isRare, column }) => {
      const sum = columnSum(a, b, column.place);
      return {
        given,
        isRare,
        ask: t`算${sum}的那一位满十了，满的十去哪儿了？ | The column with ${sum} makes a new ten. Where did it go?`,
        parting: t`算${sum}的那一位满十了，应向前一位进1，孩子算前一位时漏加了这个1。
          | The column with ${sum} fills a ten, so 1 is carried. That 1 was left out of the next column.`,
      };
    }),
  ),
};

export const writesWholeColumnSums: Misconception = {
  id: 'writes-whole-column-sums',
  name: t`满十不进一 | Writes whole column sums`,
  errorType: 'concept',
  ask: t`一个数位上能写几个数字？ | How many digits fit in each place?`,
  habit: t`把每一位的和原样并排写下来，没有满十进一。
    | Each column's total is written out side by side, with nothing carried.`,
  rule: onWhole('+', (a, b) => {
    const full = firstFullColumn(a, b);
    return (
      full && {
        given: joinColumns(sumColumns(a, b).map(({ own }) => own)),
        ask: t`先估一估，${a}加${b}会有这么大吗？ | Estimate first. Could ${a} and ${b} make that much?`,
        parting: t`${columnSum(a, b, full.place)} = ${full.own}，孩子把${full.own}整个写了下来，应该只写${full.own % 10}，向前一位进1。
          | ${columnSum(a, b, full.place)} = ${full.own}, and all of it was written down. Only the ${full.own % 10} stays; the 1 is carried.`,
      }
    );
  }),
};

export const carriesWrongDigit: Misconception = {
  id: 'carries-wrong-digit',
  name: t`进位写反 | Carries the wrong digit`,
  errorType: 'method',
  ask: t`满十以后，哪个数字该留下，哪个该进上去？ | When a column overflows, which digit stays and which is carried?`,
  habit: t`满十后把十位上的数字留下，把个位上的数字进了上去，正好写反。
    | The tens digit of a column's total is written down and its ones digit is carried, the wrong way round.`,
  rule: onWhole('+', (a, b) => {
    const full = firstFullColumn(a, b);
    if (!full || a + b === 10) return undefined;
    const { own, place } = full;
    const amounts = sumColumns(a, b).map((column) => column.own);
    amounts.splice(place, 2, 1, (amounts[place + 1] ?? 0) + (own % 10));
    const words = {
      parting: t`${columnSum(a, b, place)} = ${own}，应写${own % 10}进1，孩子却写1进${own % 10}。
        | ${columnSum(a, b, place)} = ${own}: write ${own % 10} and carry 1. The child wrote 1 and carried ${own % 10}.`,
    };
    const once = carryThrough([...amounts, 0]).map(({ total }) => total % 10);
    return [
      { ...words, given: swappedInEveryColumn(a, b) },
      { ...words, given: joinColumns(once), isRare: true },
    ];
  }),
};

function swappedInEveryColumn(a: number, b: number): number {
  let carry = 0;
  const written = sumColumns(a, b).map(({ own }, place, columns) => {
    const total = own + carry;
    const isSwapped = total >= 10 && place < columns.length - 1;
    carry = isSwapped ? total % 10 : 0;
    return isSwapped ? Math.floor(total / 10) : total;
  });
  return joinColumns(written);
}

export const linesUpOnLeft: Misconception = {
  id: 'lines-up-on-left',
  name: t`数位没对齐 | Lines numbers up on the left`,
  errorType: 'concept',
  ask: t`每个数字各在什么数位上？相同数位对齐了吗？ | Which place is each digit in? Are like places lined up?`,
  habit: t`位数不同的两个数从左边对齐了，应该个位对个位。
    | Numbers of different lengths are lined up from the left. The ones should be under the ones.`,
  rule: onWhole(['+', '-'], (a, b, sign) => {
    const [long, short] = [Math.max(a, b), Math.min(a, b)];
    const padded = short * 10 ** (digitCount(long) - digitCount(short));
    return {
      given: sign === '+' ? long + padded : long - padded,
      ask: t`${short}的个位，应该和${long}的哪一位对齐？
        | Which digit of ${long} should the ones of ${short} line up with?`,
      parting: t`孩子把${short}和${long}从左边对齐，${short}就被当成了${padded}。
        | ${short} was lined up with the left of ${long}, so it counted as ${padded}.`,
    };
  }),
};

export const countsStartNumber: Misconception = {
  id: 'counts-start-number',
  name: t`接着数多算起点 | Counts the start number`,
  errorType: 'method',
  ask: t`站在起点，只走一步，你到了几？ | Stand on the start and take a single step. Where are you?`,
  habit: t`接着数或倒着数时，把起点的数也算作一步，所以差了1。
    | When counting on or back, the start number is counted as a step, so the answer is out by 1.`,
  rule: onWhole(['+', '-'], (a, b, sign) => {
    const [start, steps] = [Math.max(a, b), Math.min(a, b)];
    const direction = sign === '+' ? 1 : -1;
    const isCounted = start < 100 && steps > 1 && steps < 10;
    return (
      isCounted && {
        given: start + direction * (steps - 1),
        ask: t`你是从${start}数起的吗？${start}自己要不要数进去？ | Did you count from ${start}? Should ${start} itself be counted?`,
        parting: t`从${start}开始数${steps}步，第一步应数${start + direction}，孩子把${start}也数了进去。
          | Counting ${steps} from ${start} begins with ${start + direction}. The child counted ${start} itself too.`,
      }
    );
  }),
};

export const carriesWithoutNeed: Misconception = {
  id: 'carries-without-need',
  name: t`不满十也进位 | Carries when there is no ten`,
  errorType: 'calculation',
  ask: t`个位相加满十了吗？ | Did the ones reach a full ten?`,
  habit: t`个位相加没有满十，却习惯性地向前一位进了1。 | A 1 is carried out of habit, though the ones made under ten.`,
  rule: onWhole('+', (a, b) => {
    const ones = (a % 10) + (b % 10);
    const isInColumns = Math.min(a, b) > 10 && a % 10 > 0 && b % 10 > 0;
    if (!isInColumns || ones >= 10) return undefined;
    return {
      given: a + b + 10,
      isRare: true,
      parting: t`个位${columnSum(a, b, 0)} = ${ones}，没有满十，孩子却在十位多加了1。
        | The ones make ${columnSum(a, b, 0)} = ${ones}, which is under ten, yet an extra 1 went into the tens.`,
    };
  }),
};
