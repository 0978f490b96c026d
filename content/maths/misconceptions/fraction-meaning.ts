import { t } from '@/content/maths/kit/text';
import { partsOf } from '@/content/maths/written/sums';
import type { Misconception } from './misconception';
import { either, on, onComparing, onWords } from './rules';

export const biggerDenominatorBigger: Misconception = {
  id: 'bigger-denominator-bigger-fraction',
  name: t`分母大就大 | Thinks a bigger denominator makes a bigger fraction`,
  errorType: 'concept',
  ask: t`同一个蛋糕，分的人越多，每人分到的会怎样？ | More people share the same cake. What happens to your piece?`,
  habit: t`像比整数那样比分母；其实分的份数越多，每一份越小。
    | Denominators are compared like whole numbers. The more parts a whole is cut into, the smaller each is.`,
  rule: onComparing(
    (a, b) => a.form === 'fraction' && b.form === 'fraction',
    (number) => partsOf(number).bottom,
    (a, b) => ({
      parting: t`孩子只比了分母${partsOf(a).bottom}和${partsOf(b).bottom}，可分母越大，每一份反而越小。
        | Only the denominators ${partsOf(a).bottom} and ${partsOf(b).bottom} were compared, but a bigger denominator means smaller parts.`,
    }),
  ),
};

export const partOverPart: Misconception = {
  id: 'part-over-part',
  name: t`部分比部分 | Puts a part over the other part`,
  errorType: 'concept',
  ask: t`整体一共平均分成了几份？ | Into how many equal parts was the whole cut?`,
  habit: t`把剩下的份数当成了分母；分母应是平均分的总份数。
    | The parts that are left are used as the denominator. It should count all the equal parts.`,
  rule: onWords([/几分之几|分数|fraction/, /平均分|等份|涂|equal|shaded/], (first, second) => {
    const [part, whole] = first.lt(second) ? [+first, +second] : [+second, +first];
    return (
      part < whole && {
        given: `${part}/${whole - part}`,
        parting: t`分母应是总份数${whole}，孩子写成了剩下的${whole - part}份。
          | The denominator is all ${whole} parts. The child used the ${whole - part} left over.`,
      }
    );
  }),
};

export const equalFractionsByAdding: Misconception = {
  id: 'equal-fractions-by-adding',
  name: t`同加当同乘 | Makes equal fractions by adding`,
  errorType: 'concept',
  ask: t`分子、分母加上或减去同一个数，大小还一样吗？画图试试。
    | Does adding or subtracting the same number, top and bottom, keep the size? Draw it.`,
  habit: t`以为分子、分母同时加上一个数大小不变；应该同时乘或除以同一个数。
    | The same number is added above and below. Only multiplying or dividing both keeps the value.`,
  rule: on('equation', ({ text }) => {
    const sides = text.replace(/ /g, '').split('=');
    const [, top, bottom] = sides.map((side) => /^(\d+)[/:](\d+)$/.exec(side)).find(Boolean) ?? [];
    const [, newBottom, newTop] = sides.map((side) => /^\D[/:](\d+)$|^(\d+)[/:]\D$/.exec(side)).find(Boolean) ?? [];
    const [changed, from, other] = newBottom ? [newBottom, bottom, top] : [newTop, top, bottom];
    if (!changed || !from || !other) return undefined;
    return {
      given: +other + +changed - +from,
      parting: t`${from}变成${changed}要看乘或除以了几，孩子却按相差${Math.abs(+changed - +from)}去改${other}。
        | What matters is how ${from} is scaled to ${changed}. The child changed ${other} by their difference, ${Math.abs(+changed - +from)}.`,
    };
  }),
};

/** Its answer has the right value, so it is told from the way that is written, and uses no attempt in a lesson. */
export const stopsReducingEarly: Misconception = {
  id: 'stops-reducing-early',
  name: t`约分不彻底 | Stops reducing too early`,
  errorType: 'notation',
  ask: t`分子和分母还有公因数吗？ | Do the top and bottom still share a factor?`,
  habit: t`分数的大小是对的，但没有约成最简分数。 | The fraction has the right value, but is not in its lowest terms.`,
};

function wholeOnTop(mixed: string, write: (top: number, bottom: number) => string | number) {
  const [whole = 0, top = 0, bottom = 0] = mixed.split(/[ /]/).map(Number);
  return {
    given: write(whole + top, bottom),
    parting: t`分子应是${whole} × ${bottom} + ${top}，孩子算成了${whole} + ${top}。
      | The numerator is ${whole} × ${bottom} + ${top}. The child worked out ${whole} + ${top}.`,
  };
}

export const wholeAddedToNumerator: Misconception = {
  id: 'whole-added-to-numerator',
  name: t`带分数化错 | Adds the whole number to the numerator`,
  errorType: 'method',
  ask: t`每个整体里有几个这样的分数单位？ | How many of those parts are in each whole?`,
  habit: t`带分数化假分数时，把整数直接加在分子上；整数要先乘分母。
    | In a mixed number, the whole is added straight to the numerator. It must first be multiplied by the denominator.`,
  rule: either(
    on('rewrite', ({ number }) => number.form === 'mixed' && wholeOnTop(number.text, (...parts) => parts.join('/'))),
    on(
      'equation',
      ({ left }) => left.kind === 'number' && left.form === 'mixed' && wholeOnTop(left.text, (top) => top),
    ),
  ),
};

export const fractionBarAsPoint: Misconception = {
  id: 'fraction-bar-as-point',
  name: t`分数线当小数点 | Reads the fraction bar as a decimal point`,
  errorType: 'concept',
  ask: t`分数线相当于哪个运算符号？ | Which operation does the fraction bar stand for?`,
  habit: t`把分子、分母写在小数点两边；分数化小数要用分子除以分母。
    | The top and bottom are written either side of a point. A fraction is its top divided by its bottom.`,
  rule: on('rewrite', ({ number }) => {
    const { top, bottom } = partsOf(number);
    return (
      number.form === 'fraction' && {
        given: `${top}.${bottom}`,
        parting: t`${number.text}表示${top} ÷ ${bottom}，孩子把分数线直接换成了小数点。
          | ${number.text} means ${top} ÷ ${bottom}. The child swapped the bar for a point.`,
      }
    );
  }),
};
