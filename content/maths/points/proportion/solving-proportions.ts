import { findError, severalMethods } from '@/content/maths/frames';
import {
  CHILDREN,
  faq,
  fraction,
  keyIdea,
  lit,
  noun,
  sentences,
  show,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Recipe, Sketch } from '@/content/maths/kit';
import { giving } from '@/content/maths/methods';
import { multipliesWrongTerms, proportionWith, setUpProportion, solveProportion, type Terms } from './cross-products';
import { keepsDifference, reversesRatio, simplestTerms, twoRows } from './ratios';

function solve(recipe: Recipe): Sketch {
  const { random, level } = recipe;
  const draw = (): Terms => {
    const [[a, b], times] = [simplestTerms(recipe, 2), random.int(3, 8)];
    const scaled = (term: number) => level(`${term * 2}`, show(term * 0.4), fraction(term, 12));
    return [scaled(a), scaled(b), a * times, b * times];
  };
  const [terms, hidden] = [
    random.until(draw, (drawn) => new Set(drawn.map(show)).size === 4),
    random.int(level(0, 0, 2), 3),
  ];
  return {
    ...solveProportion(terms, hidden),
    prompt: t`解比例：${proportionWith(terms, hidden)}。 | Solve the proportion ${proportionWith(terms, hidden)}.`,
  };
}

function swap(recipe: Recipe) {
  const [stars, stickers] = recipe.random.until(
    () => simplestTerms(recipe, 2),
    ([a, b]) => a > b,
  );
  const [times, child] = [recipe.random.int(3, 8), recipe.random.pick(CHILDREN)];
  return {
    stars,
    stickers,
    times,
    figure: twoRows([t`小红花 | Stars`, stars, stars * times], [t`贴纸 | Stickers`, stickers, 'x']),
    prompt: t`班里规定，${stars}朵小红花可以换${stickers}张贴纸。${child}有${stars * times}朵，能换多少张？
      | In class, ${stars} gold stars can be swapped for ${stickers} stickers. How many stickers can ${child} get for ${stars * times} stars?`,
  };
}

const swapping = story('swapping', (recipe) => {
  const { stars, stickers, times, figure, prompt } = swap(recipe);
  return {
    ...setUpProportion([stars, stickers, stars * times, stickers * times], noun('张', '贴纸', 'sticker')),
    figure,
    prompt,
  };
});

const byScaling = severalMethods('by-scaling', (recipe) => {
  const { stars, stickers, times, figure, prompt } = swap(recipe);
  const many = stars * times;
  const proportion = `${stars} : ${stickers} = ${many} : x`;
  return {
    scene: sentences(prompt, t`可以解比例${proportion}。 | You could solve ${proportion}.`),
    subject: 'x',
    figure,
    right: `${stickers} × (${many} ÷ ${stars})`,
    wrong: [
      trap(keepsDifference, `${stickers} + (${many} - ${stars})`),
      trap(
        multipliesWrongTerms,
        `${many} × ${stars} ÷ ${stickers}`,
        t`在这个比例里，x应该和哪个数相乘？ | In this proportion, which number multiplies x?`,
      ),
    ],
    steps: [
      {
        ask: t`${many}朵小红花，可以换几次？ | How many swaps do ${many} stars pay for?`,
        ...giving(`${many} ÷ ${stars}`),
        nudge: t`每换一次用掉几朵？ | How many does each swap use?`,
        pointer: lit(
          t`看这一行，后一个数是前一个的几倍。 | In this row, how many times the first number is the second?`,
          'row:0',
        ),
      },
    ],
    pointer: lit(
      t`上面一行怎样变，下面一行也要怎样变。 | The lower row must change just as the upper row does.`,
      'row:1',
    ),
    explanation: t`小红花是原来的${times}倍，贴纸也是${times}倍：${stickers} × ${times} = ${stickers * times}，和解比例的结果一样。
      | There are ${times} times the stars, so ${times} times the stickers: ${stickers} × ${times} = ${stickers * times}, just as the proportion gives.`,
  };
});

export const solvingProportions: MathsPoint = {
  id: 'solving-proportions',
  name: t`解比例 | Solving proportions`,
  grade: 6,
  theme: 'quantityRelationships',
  competencies: ['calculation', 'symbolAwareness'],
  prerequisites: ['meaning-of-proportion'],
  keyTerms: ['解比例', 'solve the proportion'],
  misconceptions: [multipliesWrongTerms, keepsDifference, reversesRatio],
  bigIdea: t`用“外项的积等于内项的积”，把比例变成方程，就能求出未知的那一项。
    | The outer and inner products are equal. That turns a proportion into an equation, which gives the missing term.`,
  commonQuestions: [
    faq(
      t`比例写成分数形式怎么办？ | What if it is written as fractions?`,
      '分数, 交叉, fractions, cross',
      t`把等号两边的分子和分母交叉相乘，得到的就是外项积和内项积。
        | Multiply each numerator by the other denominator. Those are the outer and inner products.`,
    ),
    faq(
      t`怎样检验？ | How do I check?`,
      '检验, 验算, check',
      t`把结果代回去，看两个比的比值是否相等。 | Put your result back in, and see whether the ratios have the same value.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎样把比例变成方程的？ | How did you turn the proportion into an equation?`,
    keyIdeas: [
      keyIdea(
        t`两个外项的积等于两个内项的积。 | The outer terms and the inner terms have equal products.`,
        '外项, 内项, 交叉, outer, inner, cross',
        t`哪两项和哪两项分别相乘？ | Which terms did you pair up?`,
      ),
    ],
    weakReason: t`把等号左边的两个数相乘。 | I multiply the two numbers on the left.`,
  },
  generators: [skill('solve', solve), swapping, byScaling, findError('check-a-friend', solve)],
};
