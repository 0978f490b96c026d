import { t } from '@/content/maths/kit/text';
import { digitsOf, endZeros, joinColumns, withoutEndZeros } from '@/content/maths/written/digits';
import type { Misconception, Slips } from './misconception';
import { onWhole, withoutInnerZeros } from './rules';

interface Division {
  dividend: number;
  divisor: number;
  quotient: number;
  remainder: number;
}

const onDivision = (predict: (division: Division) => Slips) =>
  onWhole('÷', (dividend, divisor) =>
    predict({ dividend, divisor, quotient: Math.floor(dividend / divisor), remainder: dividend % divisor }),
  );

const written = (quotient: number, remainder: number) => (remainder === 0 ? quotient : `${quotient}……${remainder}`);

export const noZeroInsideQuotient: Misconception = {
  id: 'no-zero-inside-quotient',
  name: t`商中间漏0 | Leaves out a zero inside the quotient`,
  errorType: 'method',
  ask: t`不够商1的那一位，商里写了什么？ | What did you write in the place where there was not enough to share?`,
  habit: t`除到某一位不够商1时，没有写0占位。
    | When a place has too little to share, no 0 is written to hold it in the quotient.`,
  rule: onDivision(({ dividend, divisor, quotient, remainder }) => ({
    given: written(withoutInnerZeros(quotient), remainder),
    ask: t`先估一估，${dividend} ÷ ${divisor}的商应该是几位数？
      | Estimate first. How many digits should ${dividend} ÷ ${divisor} have?`,
    parting: t`除到中间一位不够商1，要写0占位，商是${quotient}；孩子漏了这个0。
      | A middle place has too little to share, so a 0 holds it and the quotient is ${quotient}. That 0 was left out.`,
  })),
};

export const noZeroEndingQuotient: Misconception = {
  id: 'no-zero-ending-quotient',
  name: t`商末尾漏0 | Leaves the zero off the end of the quotient`,
  errorType: 'method',
  ask: t`乘回去看看，能回到被除数吗？ | Multiply back. Do you reach the number you shared?`,
  habit: t`前面除尽后就停下了，商的末尾没有写0占位。
    | The division stops once the front digits are used up, and the 0 that ends the quotient is not written.`,
  rule: onDivision(({ dividend, divisor, quotient, remainder }) => {
    if (endZeros(quotient) === 0) return undefined;
    return [withoutEndZeros(quotient), quotient / 10].map((short) => ({
      given: written(short, remainder),
      ask: t`乘回去看看：${short} × ${divisor}接近${dividend}吗？
        | Multiply back. Does ${short} × ${divisor} get you to ${dividend}?`,
      parting: t`商要一直写到个位，应是${quotient}；孩子写到${short}就停了。
        | The quotient runs all the way to the ones, making ${quotient}. The child stopped at ${short}.`,
    }));
  }),
};

export const remainderTooBig: Misconception = {
  id: 'remainder-too-big',
  name: t`余数比除数大 | Leaves a remainder that is too big`,
  errorType: 'concept',
  ask: t`剩下的还够再分一份吗？ | Could your leftovers fill another group?`,
  habit: t`商试小了，剩下的还够再分；余数必须比除数小。
    | The quotient is too small, so another group could still be made. A remainder must be less than the divisor.`,
  rule: onDivision(({ divisor, quotient, remainder }) => ({
    given: written(quotient - 1, remainder + divisor),
    ask: t`剩下${remainder + divisor}，每份是${divisor}，还够再分一份吗？
      | You have ${remainder + divisor} left and a group takes ${divisor}. Could you fill another?`,
    parting: t`余下的${remainder + divisor}里还有一个${divisor}，商应再大1，是${quotient}。
      | The leftover ${remainder + divisor} still holds another ${divisor}, so the quotient goes up to ${quotient}.`,
  })),
};

export const remainderAsDecimal: Misconception = {
  id: 'remainder-as-decimal',
  name: t`余数当小数 | Writes the remainder after the point`,
  errorType: 'concept',
  ask: t`余数能直接写在小数点后面吗？ | Can a remainder go straight after the decimal point?`,
  habit: t`把余数直接写在小数点后面；应该添0继续除。
    | The remainder is written straight after the decimal point. It should be divided further.`,
  rule: onDivision(({ divisor, quotient, remainder }) => ({
    given: `${quotient}.${remainder}`,
    parting: t`余下的${remainder}还要继续除以${divisor}，不能直接写在小数点后面。
      | The leftover ${remainder} still has to be divided by ${divisor}. It cannot just go after the point.`,
  })),
};

export const remainderNotScaledBack: Misconception = {
  id: 'remainder-not-scaled-back',
  name: t`去0后余数没还原 | Does not scale the remainder back`,
  errorType: 'concept',
  ask: t`余下的数字在原来的哪一位上？ | Which place is your leftover digit standing in?`,
  habit: t`被除数和除数同时去掉0以后，商不变，余数却要把0添回去。
    | Cancelling zeros keeps the quotient, but the remainder needs its zeros back.`,
  rule: onDivision(({ dividend, divisor, quotient, remainder }) => {
    const small = remainder / 10 ** Math.min(endZeros(dividend), endZeros(divisor));
    return {
      given: written(quotient, small),
      parting: t`去掉0后余下的${small}，在${dividend}里表示${remainder}，孩子没有还原。
        | The ${small} left after cancelling zeros is worth ${remainder} in ${dividend}. It was not scaled back.`,
    };
  }),
};

export const dropsRemainder: Misconception = {
  id: 'drops-remainder',
  name: t`漏写余数 | Leaves out the remainder`,
  errorType: 'notation',
  ask: t`有剩余吗？你的答案把剩余的算上了吗？ | Is anything left over? Does your answer include it?`,
  habit: t`商算对了，却没有写余数。 | The quotient is right, but the remainder is not written.`,
  rule: onDivision(({ dividend, divisor, quotient, remainder }) => ({
    given: quotient,
    parting: t`${quotient} × ${divisor} = ${dividend - remainder}，${dividend}里还剩${remainder}，要写成余数。
      | ${quotient} × ${divisor} = ${dividend - remainder}, which leaves ${remainder} of the ${dividend} to write as the remainder.`,
  })),
};

export const losesPartialRemainder: Misconception = {
  id: 'loses-partial-remainder',
  name: t`前一位的余数没落下来 | Forgets what a place left over`,
  errorType: 'method',
  ask: t`前一位分完还有剩下的吗？剩下的去哪儿了？ | Was anything left in the place before? Where did it go?`,
  habit: t`每一位各除各的，前一位余下的数没有和下一位合起来再除。
    | Each digit is divided alone. What one place leaves over should join the next.`,
  rule: onDivision(({ dividend, divisor, quotient }) => {
    const alone = joinColumns(digitsOf(dividend).map((digit) => Math.floor(digit / divisor)));
    if (divisor > 9 || quotient < 10 || alone === quotient) return undefined;
    const parting = t`孩子把${dividend}的每一位单独除以${divisor}，高位余下的数没有落下来接着除。
      | Each digit of ${dividend} was divided by ${divisor} alone, and what the higher place left over was lost.`;
    return [alone, written(alone, (dividend % 10) % divisor)].map((given) => ({ given, parting, isRare: true }));
  }),
};
