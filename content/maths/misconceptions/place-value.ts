import Fraction from 'fraction.js';
import { t } from '@/content/maths/kit/text';
import { digitsOf, inPlace, placeName } from '@/content/maths/written/digits';
import { formatValue } from '@/shared/arithmetic';
import type { Misconception } from './misconception';
import { on, onWords, withoutInnerZeros } from './rules';

export const writesAsSpoken: Misconception = {
  id: 'writes-as-spoken',
  name: t`按读音写数 | Writes numbers as they are spoken`,
  errorType: 'concept',
  ask: t`你写的数是几位数？最前面的数字在哪一位上？ | How many digits have you written? Which place is the first in?`,
  habit: t`听到“几百”就写出整百数，再把后面的接上去；应该每个数位只写一个数字。
    | Each spoken part is written out in full and joined to the next. Every place takes a single digit.`,
  rule: on('numeral', ({ value }) => {
    const parts = digitsOf(value)
      .map((digit, place) => digit * 10 ** place)
      .filter(Boolean)
      .reverse();
    const [first = 0] = parts;
    const parting = t`孩子先把${first}整个写出来，再接着写后面的；按数位写应是${value}。
      | All of ${first} was written out before the rest. With a digit in each place, the number is ${value}.`;
    return [parts.join(''), `${first}${value - first || ''}`].map((given) => ({ given, parting }));
  }),
};

export const dropsHoldingZero: Misconception = {
  id: 'drops-holding-zero',
  name: t`漏写占位0 | Drops a zero that holds a place`,
  errorType: 'concept',
  ask: t`什么也没有的那一位，能空着不写吗？ | Can a place with nothing in it be left out?`,
  habit: t`中间哪一位上一个单位也没有，要写0占位，孩子把它漏掉了。
    | An empty place inside a number needs a 0 to hold it, and that 0 is left out.`,
  rule: on('numeral', ({ value }) =>
    [withoutInnerZeros(value), String(value).replace(/0+(?=[1-9])/g, '0')].map((given) => ({
      given,
      parting: t`${value}中间的每个空位都要写0，漏掉后就成了${given}。
        | Every empty place inside ${value} needs its 0. Without that, it becomes ${given}.`,
    })),
  ),
};

export const digitInWrongPlace: Misconception = {
  id: 'digit-in-neighbouring-place',
  name: t`数字写错了数位 | Puts a digit in the place next door`,
  errorType: 'concept',
  ask: t`从个位起数一数，每个数字都在自己的数位上吗？ | Count up from the ones. Is every digit in its own place?`,
  habit: t`0多的数里，把一个数字写到了相邻的数位上；可以先分级，再一位一位地写。
    | Among many zeros, a digit lands one place off. Marking out the places first prevents it.`,
  rule: on('numeral', ({ value }) =>
    digitsOf(value).flatMap((digit, place, digits) =>
      [place - 1, place + 1]
        .filter((next) => digit > 0 && digits[next] === 0 && place < digits.length - 1)
        .map((next) => ({
          given: value + digit * (10 ** next - 10 ** place),
          isRare: true,
          parting: t`${digit}应写在${placeName(place)}上，孩子写到了${placeName(next)}上。
            | The ${digit} belongs in the ${placeName(place)} place, but was put in the ${placeName(next)} place.`,
        })),
    ),
  ),
};

export const faceValue: Misconception = {
  id: 'face-value-for-place-value',
  name: t`数位意义不清 | Gives the digit instead of its worth`,
  errorType: 'concept',
  ask: t`这个数字在哪一位上？那一位的计数单位是什么？ | Which place is that digit in? What does that place count?`,
  habit: t`只看数字本身，没有看它所在的数位。 | A digit is taken at face value, whatever place it stands in.`,
  rule: onWords([/表示|worth|value|stand/], (first, second) => {
    const [digit, whole] = first.lt(second) ? [+first, +second] : [+second, +first];
    const place = digitsOf(whole).indexOf(digit);
    return (
      place > 0 && {
        given: digit,
        parting: t`${whole}里的${digit}在${placeName(place)}上，表示${inPlace(digit, place)}。
          | The ${digit} in ${whole} is in the ${placeName(place)} place, so it is worth ${inPlace(digit, place)}.`,
      }
    );
  }),
};

export const cutsInsteadOfRounding: Misconception = {
  id: 'cuts-instead-of-rounding',
  name: t`只舍不入 | Cuts instead of rounding`,
  errorType: 'method',
  ask: t`把它标在数线上，过了正中间吗？ | Mark it on a number line. Is it past halfway?`,
  habit: t`求近似数时一律把尾数舍去；尾数的最高位满5，应向前一位进1。
    | The end digits are always just dropped. When the first of them is 5 or more, the number rounds up.`,
  rule: on('rounding', ({ number, place, inUnits }) => {
    const unit = new Fraction(10).pow(place);
    const kept = number.value.div(unit).floor();
    const next = number.value.div(unit).mul(10).floor().mod(10);
    return {
      given: formatValue(inUnits ? kept : kept.mul(unit)),
      parting: t`${number.text}要省略的部分，最高位是${next}，应向前一位进1，孩子直接舍去了。
        | The first digit dropped from ${number.text} is ${next}, so it rounds up. The child just cut it off.`,
    };
  }),
};
