import { explainMethod } from '@/content/maths/frames';
import { calc, count, goodsAt, keyIdea, lit, oneOf, sentences, story, t, trap } from '@/content/maths/kit';
import type { Recipe, Writer } from '@/content/maths/kit';
import { calculate, columnSum, eitherSign, wordProblem, type PlusOrMinus } from '@/content/maths/methods';
import { linesDecimalsUpOnRight } from '@/content/maths/misconceptions';
import type { ExplainBack } from '@/shared/item';
import { tidy } from '@/shared/numbers';
import { IN_COLUMNS, priceList } from './decimal-numbers';

/** What the points on adding and subtracting decimals share. The larger number comes first. */
export type DecimalPair = (recipe: Recipe, sign: PlusOrMinus) => [larger: string, smaller: string];

export const inColumns =
  (pick: DecimalPair): Writer =>
  (recipe) => {
    const sign = eitherSign(recipe.random);
    const [a, b] = pick(recipe, sign);
    return calculate(columnSum(a, sign, b), IN_COLUMNS);
  };

export const stationery = (pick: DecimalPair) =>
  story('stationery', (recipe) => {
    const { random } = recipe;
    const sign = eitherSign(random);
    const [a, b] = pick(recipe, sign);
    const dear = goodsAt(random, +a);
    const cheap = random.until(
      () => goodsAt(random, +b),
      (goods) => goods !== dear,
    );
    return wordProblem(columnSum(a, sign, b), {
      prompt: sentences(
        t`一${dear.measure}${dear}${a}元，一${cheap.measure}${cheap}${b}元。 | A(n) ${dear.one} costs ${a} yuan and a(n) ${cheap.one} costs ${b} yuan.`,
        sign === '+'
          ? t`各买一件，一共要多少元？ | How many yuan do they cost together?`
          : t`${cheap}比${dear}便宜多少元？ | How many yuan cheaper is the ${cheap.one}?`,
      ),
      counted: 'yuan',
      figure: priceList([dear, a], [cheap, b]),
      nudge: t`是求两个价钱的总数，还是求它们相差多少？ | Do we want the total of the prices, or the gap between them?`,
      pointer: lit(
        t`假如${a}和${b}都是整数，你会怎样列式？ | What would you write if ${a} and ${b} were whole numbers?`,
        'column:1',
      ),
      because: t`元和元算，角和角算，所以小数点要对齐。 | Yuan go with yuan and jiao with jiao, so the points line up.`,
    });
  });

export const whyLineUp = (pick: DecimalPair) =>
  explainMethod('why-line-up', (recipe) => {
    const [a, b] = recipe.random.until(
      () => pick(recipe, '+'),
      ([, smaller]) => !smaller.includes('.0'),
    );
    const tenths = Math.floor(tidy(+b * 10)) % 10;
    return {
      scene: t`用竖式算${a}元加${b}元，要把小数点对齐。 | To add ${a} yuan and ${b} yuan in columns, we line up the points.`,
      figure: { kind: 'column', operator: '+', operands: [a, b] },
      right: t`这样相同单位的数才能相加 | Then digits with the same unit are added`,
      wrong: [
        t`这样写出来更好看 | It looks neater that way`,
        trap(linesDecimalsUpOnRight, t`加法总是要把末位对齐 | The last digits must always line up`),
      ],
      steps: [
        {
          ask: t`${b}元里，小数点右边第一位的${tenths}表示多少钱？ | In ${b} yuan, what is the ${tenths} just after the point worth?`,
          answer: oneOf([count(tenths, 'yuan'), count(tenths, 'jiao'), count(tenths, 'fen')], count(tenths, 'jiao')),
          nudge: t`小数点左边是整元，右边不满一元。 | Whole yuan stand left of the point, and smaller coins to the right.`,
          pointer: lit(t`比元小一级的单位是什么？ | Which unit comes next below the yuan?`, 'operand:1'),
        },
      ],
      pointer: t`角能直接和元加在一起数吗？ | Can jiao be counted together with yuan?`,
      explanation: t`小数点对齐，元就对着元，角就对着角。单位相同才能相加：${a} + ${b} = ${calc(`${a} + ${b}`)}。
        | With the points in line, yuan sit over yuan and jiao over jiao. Only like units add: ${a} + ${b} = ${calc(`${a} + ${b}`)}.`,
    };
  });

export const LINING_UP_BACK: ExplainBack = {
  ask: t`列竖式时，你是怎样对齐的？为什么？ | How did you line the numbers up, and why?`,
  keyIdeas: [
    keyIdea(
      t`小数点对齐，相同数位上的数才能相加减。 | I line up the points, so that digits in the same place go together.`,
      '小数点, 数位, 单位, 元和元, 角和角, point, same place, unit',
      t`怎样才能让同样的单位上下对着？ | How do you get the same units above each other?`,
    ),
  ],
  weakReason: t`把最后一位对齐就行。 | I line up the last digits.`,
};
