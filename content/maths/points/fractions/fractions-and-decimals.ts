import { findError } from '@/content/maths/frames';
import {
  calc,
  CHILDREN,
  faq,
  inForm,
  intWhere,
  keyIdea,
  newType,
  oneOf,
  sentences,
  show,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { MathsPoint, Recipe, Sketch } from '@/content/maths/kit';
import { compare, fractionBars, giving, rewriteAs, type Portion } from '@/content/maths/methods';
import { fractionBarAsPoint } from '@/content/maths/misconceptions';
import { properFraction, sizeOf } from './proper-fractions';

function ending({ random, level }: Recipe): Portion {
  const bottom = random.pick(level([2, 4, 5, 10], [4, 5, 20, 25], [8, 20, 25, 50]));
  return properFraction(random, bottom, bottom);
}

function toDecimal(recipe: Recipe): Sketch {
  const given = ending(recipe);
  return { ...rewriteAs(given.text, 'decimal'), figure: fractionBars(given) };
}

const toFraction = skill('to-fraction', (recipe) => rewriteAs(calc(ending(recipe).text), 'simplest'));

const jigsaw = story('jigsaw', (recipe) => {
  const { random } = recipe;
  const time = random.until(
    () => ending(recipe),
    (drawn) => sizeOf(drawn) > 0.3 && sizeOf(drawn) < 0.85,
  );
  const other = show(
    intWhere(random, 3, 9, (tenths) => tenths / 10 !== sizeOf(time) && Math.abs(tenths / 10 - sizeOf(time)) < 0.16) /
      10,
  );
  const [a, b] = twoOf(random, CHILDREN);
  const quicker = sizeOf(time) < +other ? a : b;
  const { steps, explanation } = compare(time.text, other);
  return {
    prompt: t`拼同一幅拼图，${a}用了${time.text}小时，${b}用了${other}小时。谁拼得快？
      | ${a} does a jigsaw in ${time.text} of an hour, and ${b} does it in ${other} hours. Who is quicker?`,
    answer: oneOf([a, b, t`一样快 | Neither`], quicker),
    traps: [trap(fractionBarAsPoint, b)],
    steps: [
      ...steps,
      {
        ask: t`那么谁拼得快？ | So who is quicker?`,
        nudge: t`做同一件事，快的人用时多还是少？ | Does the quicker person take more time, or less?`,
        pointer: t`找到较小的那个数，看它是谁的时间。 | Find the smaller number, and see whose time it is.`,
      },
    ],
    explanation: sentences(explanation, t`${quicker}用时少，拼得快。 | ${quicker} takes less time, and so is quicker.`),
  };
});

const shadeGrid = newType('handsOn', 'shade-grid', (recipe) => {
  const { top, bottom, text } = recipe.random.until(
    () => ending(recipe),
    (drawn) => drawn.bottom !== 8 && drawn.top > 1,
  );
  const each = 100 / bottom;
  return {
    prompt: t`整张百格图表示1。涂出它的${text}，涂色部分用小数表示是多少？
      | The hundred grid is 1. Shade ${text} of it. What is the shaded part as a decimal?`,
    figure: { kind: 'hundredGrid', shaded: 0, reports: 'decimal' },
    answer: inForm('decimal', calc(text)),
    routes: [`${top} ÷ ${bottom}`],
    traps: [trap(fractionBarAsPoint, `${top}.${bottom}`)],
    steps: [
      {
        ask: t`百格图的1/${bottom}是几格？ | How many cells are 1/${bottom} of the grid?`,
        ...giving(`100 ÷ ${bottom}`),
        nudge: t`要把全部的格子平均分成几份？ | Into how many equal parts are the cells shared?`,
        pointer: t`${bottom}乘几得100？ | ${bottom} times what makes 100?`,
      },
      {
        ask: t`涂出${text}，看看是哪个小数。 | Shade ${text}, and see which decimal it is.`,
        handsOn: true,
        writes: `${text} = ${each * top}/100 = ${calc(text)}`,
        nudge: t`每一小格是百分之一。 | Each cell is a hundredth.`,
        pointer: t`每份${each}格，要涂${top}份。 | Each part is ${each} cells, and you need ${top} parts.`,
      },
    ],
    solvedFigure: { kind: 'hundredGrid', shaded: each * top },
    explanation: t`${text}是100格中的${each * top}格，也就是${each * top}个0.01，写成${calc(text)}。
      | ${text} is ${each * top} of the 100 cells, or ${each * top} hundredths: ${calc(text)}.`,
  };
});

export const fractionsAndDecimals: MathsPoint = {
  id: 'fractions-and-decimals',
  name: t`分数和小数的互化 | Fractions and decimals`,
  grade: 5,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'calculation'],
  prerequisites: ['fractions-as-division', 'meaning-of-decimals'],
  keyTerms: ['化成小数', '化成分数', '互化', 'as a decimal'],
  bigIdea: t`小数就是分母是10、100、1000的分数；分数化小数，用分子除以分母。
    | A decimal is a fraction in tenths, hundredths or thousandths. To turn a fraction into a decimal, divide top by bottom.`,
  commonQuestions: [
    faq(
      t`分数线能直接换成小数点吗？ | Can the bar just become a point?`,
      '分数线, 小数点, bar, point',
      t`不能。分数线表示除，要用分子除以分母，才得到同样大的小数。
        | No. The bar means divide, so divide the top by the bottom to get a decimal of the same value.`,
    ),
    faq(
      t`除不尽怎么办？ | What if the division never ends?`,
      '除不尽, 除不完, never ends, forever',
      t`按题目的要求，用四舍五入法保留几位小数。 | Round it to as many places as the question asks.`,
    ),
  ],
  explainBack: {
    ask: t`分数和小数是怎样互相转化的？ | How do you change between a fraction and a decimal?`,
    keyIdeas: [
      keyIdea(
        t`分子除以分母得到小数；小数可以写成十分之几、百分之几。
          | I divide top by bottom, or read the decimal as tenths or hundredths.`,
        '除以, 十分之, 百分之, 千分之, 分母是, divide, tenths, hundredths, thousandths',
        t`分数线表示什么？小数的每一位又表示什么？ | What does the bar mean? What does each decimal place mean?`,
      ),
    ],
    weakReason: t`把分数线换成小数点。 | I swap the bar for a point.`,
  },
  generators: [skill('to-decimal', toDecimal), toFraction, jigsaw, shadeGrid, findError('check-a-friend', toDecimal)],
};
