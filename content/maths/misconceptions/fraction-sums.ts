import { lcm } from '@/content/maths/kit/numbers';
import { t } from '@/content/maths/kit/text';
import { writtenFraction } from '@/content/maths/written/sums';
import type { Operator } from '@/shared/arithmetic';
import type { Misconception } from './misconception';
import { onFractions } from './rules';

const combined = (a: number, operator: Operator, b: number) => (operator === '+' ? a + b : Math.abs(a - b));

export const addsTopsAndBottoms: Misconception = {
  id: 'adds-tops-and-bottoms',
  name: t`分子分母分别相加减 | Adds or subtracts both tops and bottoms`,
  errorType: 'concept',
  ask: t`分母表示每一份有多大。合起来或拿走几份，每一份的大小会变吗？
    | The denominator tells the size of the parts. Does adding or taking parts change their size?`,
  habit: t`分子和分子、分母和分母分别相加减；应该先让分母相同，再只加减分子。
    | Tops and bottoms are each added or subtracted. The denominators must match, and then only the tops change.`,
  rule: onFractions(['+', '-'], (a, b, operator) => {
    const bottom = combined(a.bottom, operator, b.bottom);
    if (bottom === 0 || a.bottom === 1 || b.bottom === 1) return undefined;
    return {
      given: `${combined(a.top, operator, b.top)}/${bottom}`,
      parting: t`孩子把分母${a.bottom}和${b.bottom}也拿来加减了；应按分母${lcm(a.bottom, b.bottom)}来算，只加减分子。
        | The denominators ${a.bottom} and ${b.bottom} were combined too. Over ${lcm(a.bottom, b.bottom)}, only the numerators change.`,
    };
  }),
};

export const changesOnlyDenominator: Misconception = {
  id: 'changes-only-denominator',
  name: t`通分不变分子 | Changes only the denominator`,
  errorType: 'method',
  ask: t`分母变了，分子不变，分数还和原来一样大吗？ | If the bottom changes and the top does not, is it still the same amount?`,
  habit: t`通分时只改了分母，分子没有跟着乘相同的数。
    | In finding a common denominator, the numerator is not multiplied along with it.`,
  rule: onFractions(['+', '-'], (a, b, operator) => {
    if (a.bottom === b.bottom) return undefined;
    const changed = a.bottom < b.bottom ? a : b;
    return [lcm(a.bottom, b.bottom), a.bottom * b.bottom].map((bottom, index) => ({
      given: `${combined(a.top, operator, b.top)}/${bottom}`,
      isRare: index > 0,
      parting: t`${writtenFraction(changed)}通分后是${(changed.top * bottom) / changed.bottom}/${bottom}，孩子写成了${changed.top}/${bottom}。
        | ${writtenFraction(changed)} becomes ${(changed.top * bottom) / changed.bottom}/${bottom}. The child made it ${changed.top}/${bottom}.`,
    }));
  }),
};

export const multipliesTopAndBottom: Misconception = {
  id: 'multiplies-top-and-bottom',
  name: t`分子分母同乘整数 | Multiplies both top and bottom`,
  errorType: 'concept',
  ask: t`把同样的几份涂上好几次，每一份的大小变了吗？ | Shade the same amount again and again. Do the pieces change size?`,
  habit: t`分数乘整数时分母也乘了，结果和原来一样大；只有分子要乘。
    | The denominator is multiplied by the whole number too, which changes nothing. Only the numerator is multiplied.`,
  rule: onFractions('×', (a, b) => {
    const [{ top, bottom }, times] = a.bottom === 1 ? [b, a] : [a, b];
    return (
      times.bottom === 1 && {
        given: `${top * times.top}/${bottom * times.top}`,
        parting: t`只有分子${top}要乘${times.top}，孩子把分母${bottom}也乘了。
          | Only the numerator ${top} is multiplied by ${times.top}. The child multiplied the ${bottom} as well.`,
      }
    );
  }),
};

export const dividesWithoutInverting: Misconception = {
  id: 'divides-without-inverting',
  name: t`除数没变倒数 | Divides without inverting`,
  errorType: 'method',
  ask: t`把除法改成乘法时，除数该怎样变？ | To turn a division into a multiplication, what must happen to the divisor?`,
  habit: t`把除号改成了乘号，却没有把除数换成它的倒数。
    | The division is turned into a multiplication, but the divisor is not turned into its reciprocal.`,
  rule: onFractions('÷', (a, b) => ({
    given: writtenFraction({ top: a.top * b.top, bottom: a.bottom * b.bottom }),
    parting: t`除以${writtenFraction(b)}要乘它的倒数${writtenFraction({ top: b.bottom, bottom: b.top })}，孩子直接乘了${writtenFraction(b)}。
      | Dividing by ${writtenFraction(b)} is multiplying by ${writtenFraction({ top: b.bottom, bottom: b.top })}. The child multiplied by ${writtenFraction(b)}.`,
  })),
};

export const invertsWrongFraction: Misconception = {
  id: 'inverts-wrong-fraction',
  name: t`颠倒被除数 | Inverts the wrong fraction`,
  errorType: 'method',
  ask: t`哪个是被除数，哪个是除数？你把谁倒过来了？ | Which number is being divided, and by which? Which did you turn over?`,
  habit: t`把被除数换成了倒数；被除数不变，要换的是除数。
    | The first number is turned over. It stays as it is, and the divisor is inverted.`,
  rule: onFractions('÷', (a, b) => {
    const parting = t`被除数${writtenFraction(a)}应保持不变，孩子把它倒了过来。
      | The first number, ${writtenFraction(a)}, stays as it is. The child turned it over.`;
    return (
      a.top > 0 && [
        { given: writtenFraction({ top: a.bottom * b.top, bottom: a.top * b.bottom }), parting },
        { given: writtenFraction({ top: a.bottom * b.bottom, bottom: a.top * b.top }), parting, isRare: true },
      ]
    );
  }),
};
