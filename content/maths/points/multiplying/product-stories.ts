import { count, goodsAt, howMany, packOf, range, story, t, withAnswer } from '@/content/maths/kit';
import type { Figure, Recipe, Working, Writer } from '@/content/maths/kit';
import { calculate, wordProblem } from '@/content/maths/methods';

/** So much in each, and so many of them. */
export type Factors = [each: number, groups: number];

export type DrawFactors = (recipe: Recipe) => Factors;

type Method = (each: number, groups: number) => Working;

const MOST_PIECES = 9;

export function equalPieces([each, groups]: Factors): Figure | undefined {
  const segments = range(groups).map((at) => ({
    size: each,
    label: at === 0 ? `${each}` : undefined,
    tint: 'blue' as const,
  }));
  return groups <= MOST_PIECES ? { kind: 'barModel', bars: [{ segments, total: '?' }] } : undefined;
}

const lotsOf = ([each, groups]: Factors) =>
  t`求${groups}个${each}是多少，用乘法。 | To find ${groups} lots of ${each}, multiply.`;

export const packsStory = (draw: DrawFactors, method: Method) =>
  story('packs', (recipe) => {
    const factors = draw(recipe);
    const [each, groups] = factors;
    const { item, pack } = packOf(recipe.random, each);
    return wordProblem(method(each, groups), {
      prompt: t`每${pack.measure}有${count(each, item)}，${count(groups, pack)}一共有${howMany(item)}？
        | Each ${pack.one} holds ${count(each, item)}. ${howMany(item)} are in ${count(groups, pack)}?`,
      counted: item,
      figure: equalPieces(factors),
      nudge: t`每${pack.measure}都同样多。要求的是几个几？ | Every ${pack.one} holds the same. How many lots of what do we need?`,
      pointer: t`把${each}加了一遍又一遍，有没有更简便的写法？
        | Is there a shorter way to write adding ${each} again and again?`,
      because: lotsOf(factors),
    });
  });

export const costStory = (draw: DrawFactors, method: Method) =>
  story('cost', (recipe) => {
    const factors = draw(recipe);
    const [price, bought] = factors;
    const goods = goodsAt(recipe.random, price);
    return wordProblem(method(price, bought), {
      prompt: t`学校要买${count(bought, goods)}，每${goods.measure}${price}元。一共要付多少元？
        | The school buys ${count(bought, goods)} at ${price} yuan each. How many yuan does it pay?`,
      counted: 'yuan',
      figure: equalPieces(factors),
      nudge: withAnswer(
        t`每多买一${goods.measure}，就要多付多少元？ | How much does each extra ${goods.one} add to the bill?`,
        price,
      ),
      pointer: t`同样的价钱要付${bought}回，用哪种运算最简便？ | The same price is paid ${bought} times. Which operation is quickest?`,
      because: lotsOf(factors),
    });
  });

export const inColumns =
  (draw: DrawFactors, method: Method): Writer =>
  (recipe) =>
    calculate(method(...draw(recipe)), t`用竖式计算 | Work it out in columns`);
