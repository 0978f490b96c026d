import { quantitySense } from '@/content/maths/frames';
import { calc, intWhere, show, t, trap } from '@/content/maths/kit';
import type { Bilingual, Figure, Random, Recipe, Value } from '@/content/maths/kit';
import { giving, onBoard } from '@/content/maths/methods';
import { misplacesQuotientPoint, wrongPlacesInProduct } from '@/content/maths/misconceptions';
import type { NumberLineFigure } from '@/shared/figures/models';
import { tidy } from '@/shared/numbers';

/** With exactly so many places, the last of them not 0. */
export function decimalBetween(random: Random, least: number, most: number, places = 1): string {
  const scale = 10 ** places;
  return show(
    intWhere(random, Math.ceil(least * scale), Math.floor(most * scale), (digits) => digits % 10 > 0) / scale,
  );
}

export const priceList = (...rows: [name: Bilingual, price: Value][]): Figure => ({
  kind: 'table',
  rows: [[t`商品 | Item`, t`单价/元 | Yuan each`], ...rows.map(([name, price]) => [name, show(price)])],
});

export const FRUITS = [t`苹果 | apples`, t`橘子 | tangerines`, t`香蕉 | bananas`, t`葡萄 | grapes`];

/** A stretch of the number line in ten steps, with only its ends numbered. */
export const tenSteps = (from: number, step: number, points: NumberLineFigure['points'] = []): NumberLineFigure => {
  const ends = [tidy(from), tidy(from + step * 10)] as const;
  return { kind: 'numberLine', from: ends[0], to: ends[1], step, labels: [...ends], points };
};

export const IN_COLUMNS = t`用竖式计算 | Work it out in columns`;

/** The digits of a result are right, and an estimate shows where its point goes. */
export const placeThePoint = (pick: (recipe: Recipe) => { sum: string; rounded: string }) =>
  quantitySense('place-the-point', (recipe) => {
    const { sum, rounded } = pick(recipe);
    const result = calc(sum);
    return {
      scene: t`算${sum}，几个得数的数字都对，只是小数点的位置不同。不用笔算，估一估。
        | These answers to ${sum} have the right digits, with the point in different places. Estimate, without working it out.`,
      figure: onBoard(`${sum} = □`),
      right: result,
      wrong: ['× 10', '÷ 10', '× 100'].map((shift) =>
        trap(sum.includes('×') ? wrongPlacesInProduct : misplacesQuotientPoint, calc(`${result} ${shift}`)),
      ),
      steps: [
        {
          ask: t`把它看成${rounded}，大约是多少？ | Think of it as ${rounded}. About how much is it?`,
          ...giving(rounded),
          nudge: t`换成接近的整数，就能口算了。 | With nearby whole numbers you can do it in your head.`,
          pointer: t`先不管原来的小数，只算${rounded}。 | Leave the decimals aside, and work out just ${rounded}.`,
        },
      ],
      writes: `${sum} = ${result}`,
      pointer: t`哪个数和${calc(rounded)}最接近？ | Which is nearest to ${calc(rounded)}?`,
      explanation: t`${rounded} = ${calc(rounded)}，得数应该和它差不多，所以是${result}。
        | ${rounded} = ${calc(rounded)}, and the result must be near that, so it is ${result}.`,
    };
  });
