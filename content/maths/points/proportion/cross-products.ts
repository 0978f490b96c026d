import { amount, calc, choice, nth, show, t, trap } from '@/content/maths/kit';
import type { Counted, Misconception, Value, Working } from '@/content/maths/kit';
import { onBoard, stepsOf } from '@/content/maths/methods';
import { keepsDifference, reversesRatio } from './ratios';

export const multipliesWrongTerms: Misconception = {
  id: 'multiplies-wrong-terms',
  name: t`内项、外项找错 | Multiplies the wrong pair of terms`,
  errorType: 'method',
  ask: t`哪两项在两端？哪两项在中间？ | Which terms are at the ends, and which in the middle?`,
  habit: t`把同一个比的两项或两个前项相乘；应是外项乘外项，内项乘内项。 | The wrong terms are paired. The outer terms multiply together, and so do the inner terms.`,
};

export type Terms = [Value, Value, Value, Value];

/** A true proportion with x in place of one term. */
export function proportionWith(terms: Terms, hidden: number): string {
  const term = (index: number) => (index === hidden ? 'x' : show(nth(terms, index)));
  return `${term(0)} : ${term(1)} = ${term(2)} : ${term(3)}`;
}

export function solveProportion(terms: Terms, hidden: number, counted?: Counted): Working {
  const term = (index: number) => show(nth(terms, index));
  const [first, second] = hidden === 0 || hidden === 3 ? [term(1), term(2)] : [term(0), term(3)];
  const partner = term(3 - hidden);
  const form = terms.some((each) => show(each).includes('/')) ? 'fraction' : 'decimal';
  const product = calc(`${first} × ${second}`, form);
  return {
    figure: onBoard(proportionWith(terms, hidden)),
    answer: amount(term(hidden), counted),
    routes: [`${first} × ${second} ÷ ${partner}`],
    traps: [`${partner} × ${first} ÷ ${second}`, `${partner} × ${second} ÷ ${first}`].map((sum) =>
      trap(multipliesWrongTerms, calc(sum, form)),
    ),
    steps: [
      {
        ask: t`两个外项的积等于两个内项的积。x应和哪个数相乘？
          | The outer terms and the inner terms have the same product. Which number multiplies x?`,
        answer: choice(partner, trap(multipliesWrongTerms, first), trap(multipliesWrongTerms, second)),
        writes: `${partner} × x = ${first} × ${second}`,
        nudge: t`x是在两端，还是在中间？ | Is x at an end, or in the middle?`,
        pointer: t`两端的是一对，紧挨等号的是另一对。 | The ends make a pair, and so do the terms beside the equals sign.`,
      },
      {
        ask: t`另外两项的积是多少？ | What is the product of the other pair?`,
        answer: product,
        sum: `${first} × ${second}`,
        nudge: t`这一对里没有未知数，可以直接算。 | This pair has no unknown, so it can be worked out.`,
        pointer: t`用${first}乘${second}。 | Multiply ${first} by ${second}.`,
      },
      {
        ask: t`x是多少？ | What is x?`,
        sum: `${product} ÷ ${partner}`,
        nudge: t`知道积和一个因数，怎样求另一个？ | You know a product and a factor. How do you find the other?`,
        pointer: t`${partner}乘x等于${product}。 | ${partner} times x makes ${product}.`,
      },
    ],
    explanation: t`由${proportionWith(terms, hidden)}，得${partner} × x = ${product}，所以x = ${term(hidden)}。
      | From ${proportionWith(terms, hidden)} we get ${partner} × x = ${product}, so x = ${term(hidden)}.`,
  };
}

/** A story's proportion is first chosen, then solved. x is its last term. */
export function setUpProportion(terms: Terms, counted: Counted): Working {
  const [a, b, c, x] = terms;
  const working = solveProportion(terms, 3, counted);
  const checkOrder = t`等号两边的比，两种量的先后顺序一样吗？ | Are the kinds of amount in the same order in both ratios?`;
  const choosing = {
    ask: t`把要求的量设为x，哪个比例是对的？ | Call the unknown x. Which proportion is right?`,
    answer: choice(
      proportionWith(terms, 3),
      trap(reversesRatio, proportionWith([a, b, x, c], 2), checkOrder),
      trap(reversesRatio, proportionWith([b, a, c, x], 3), checkOrder),
    ),
    nudge: t`两个比里，同一种量要写在同样的位置。 | In both ratios, the same kind of amount goes in the same place.`,
    pointer: t`${a}和${c}是同一种量，x和谁是同一种？ | ${a} and ${c} are the same kind of amount. Which matches x?`,
  };
  return {
    ...working,
    steps: [choosing, ...stepsOf(working)],
    traps: [trap(keepsDifference, calc(`${show(c)} + ${show(b)} - ${show(a)}`)), ...(working.traps ?? [])],
  };
}
