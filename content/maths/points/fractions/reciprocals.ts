import { explainMethod, findError } from '@/content/maths/frames';
import { amount, calc, count, faq, fraction, gcd, keyIdea, show, skill, story, t, trap } from '@/content/maths/kit';
import type { Counted, MathsPoint, Misconception, Recipe, Sketch, Working } from '@/content/maths/kit';
import { giving, over, type Portion } from '@/content/maths/methods';
import { properFraction, sizeOf } from './proper-fractions';

const flipsTheLook: Misconception = {
  id: 'flips-digits-for-reciprocal',
  name: t`只把样子倒过来 | Reverses the look, not the value`,
  errorType: 'concept',
  ask: t`把你写的数和原来的数乘一乘，积是多少？ | Multiply your number by the first. What do you get?`,
  habit: t`把倒数当成数字倒着写；两个数的乘积是1，才互为倒数。 | The digits are simply turned round. Numbers are reciprocals only if their product is 1.`,
};

const addsUpToOne: Misconception = {
  id: 'reciprocal-adds-to-one',
  name: t`把积是1当成和是1 | Makes a sum of 1, not a product`,
  errorType: 'concept',
  ask: t`互为倒数的两个数，说的是它们的和，还是积？ | Are reciprocals about a sum, or a product?`,
  habit: t`找了相加得1的数；倒数要的是相乘得1。 | The number found adds up to 1. A reciprocal multiplies to 1.`,
};

function anyNumber({ random, level }: Recipe): Portion {
  const { top, bottom, text } = random.until(
    () => properFraction(random, level(7, 12, 15), level(3, 4, 6)),
    (drawn) => drawn.top > 1,
  );
  const [whole, tenths] = [random.int(2, 20), random.pick([2, 3, 4, 6, 7, 8, 12, 15, 25])];
  const decimal = { top: tenths / gcd(tenths, 10), bottom: 10 / gcd(tenths, 10), text: show(tenths / 10) };
  return random.pick(
    [{ top, bottom, text }, over(bottom, top), { top: whole, bottom: 1, text: `${whole}` }, decimal].slice(
      0,
      level(2, 3, 4),
    ),
  );
}

function reciprocalOf({ top, bottom, text }: Portion, counted?: Counted): Working {
  const flipped = fraction(bottom, top);
  return {
    answer: amount(flipped, counted),
    routes: [`1 ÷ ${text}`],
    traps: [
      top < bottom && trap(addsUpToOne, calc(`1 - ${text}`, 'fraction')),
      text.includes('.') && trap(flipsTheLook, [...text].reverse().join('')),
    ],
    steps: [
      text.includes('/')
        ? {
            ask: t`${text}乘几，能正好得到${top}？ | What must ${text} be multiplied by to give ${top}?`,
            answer: bottom,
            writes: `${text} × ${bottom} = ${top}`,
            nudge: t`乘哪个数，能把分母约掉？ | Which number would cancel the denominator?`,
            pointer: t`看看${text}的分数线下面。 | Look under the line in ${text}.`,
          }
        : {
            ask: t`先写成分数：${text} = ${top}/□，分母是几？
              | Write it as a fraction first: ${text} = ${top}/□. What is the denominator?`,
            answer: bottom,
            writes: `${text} = ${top}/${bottom}`,
            nudge: t`写成分数，大小不能变。 | As a fraction, it must keep its value.`,
            pointer: t`${top}除以几等于${text}？ | ${top} divided by what gives ${text}?`,
          },
      {
        ask: t`${text} × □ = 1，□里填几？ | ${text} × □ = 1. What goes in the box?`,
        writes: `${text} × ${flipped} = 1`,
        nudge: t`乘完以后，分子和分母要能全部约掉。 | After multiplying, the top and bottom must cancel completely.`,
        pointer: t`让${top}/${bottom}的分子、分母交换位置，乘一乘试试。
          | Swap the top and bottom of ${top}/${bottom}, and try multiplying.`,
      },
    ],
    explanation: t`${text} × ${flipped} = 1，乘积是1的两个数互为倒数，所以要找的数是${flipped}。
      | ${text} × ${flipped} = 1. Numbers with a product of 1 are reciprocals, so the number we want is ${flipped}.`,
  };
}

function findIt(recipe: Recipe): Sketch {
  const number = anyNumber(recipe);
  return {
    ...reciprocalOf(number),
    prompt: t`${number.text}的倒数是多少？ | What is the reciprocal of ${number.text}?`,
  };
}

const poster = story('poster', ({ random, level }) => {
  const { top, bottom } = random.until(
    () => properFraction(random, level(5, 8, 10), level(3, 4, 6)),
    (drawn) => drawn.top > 1 && sizeOf(drawn) >= 0.5,
  );
  const length = over(bottom, top);
  const [x, y] = [bottom / top, top / bottom];
  return {
    ...reciprocalOf(length, 'm'),
    prompt: t`同学们要做一块面积正好是1平方米的长方形展板，长${length.text}米。宽应是多少米？
      | The class is making a rectangular display board of exactly 1 square metre. It is ${length.text} m long. How many metres wide must it be?`,
    figure: {
      kind: 'plane',
      items: [
        {
          polygon: [
            [0, 0],
            [x, 0],
            [x, y],
            [0, y],
          ],
          sides: [count(length.text, 'm'), '?'],
          tint: 'blue',
        },
      ],
    },
  };
});

const whyReciprocal = explainMethod('why-reciprocal', (recipe) => {
  const { top, bottom, text } = anyNumber(recipe);
  const flipped = fraction(bottom, top);
  const aboutZero = recipe.random.chance(0.4);
  return {
    scene: aboutZero
      ? t`${text}的倒数是${flipped}，1的倒数还是1，0却没有倒数。 | The reciprocal of ${text} is ${flipped}, and 1 is its own reciprocal. Yet 0 has none.`
      : t`${text}和${flipped}互为倒数。 | ${text} and ${flipped} are reciprocals.`,
    right: aboutZero ? t`0乘任何数都得不到1 | No number times 0 makes 1` : t`它们的乘积是1 | Their product is 1`,
    wrong: aboutZero
      ? [
          t`整数都没有倒数 | Whole numbers have no reciprocals`,
          trap(
            flipsTheLook,
            t`0倒过来写还是0 | 0 looks the same upside down`,
            t`是不是倒数，看的是写法吗？该怎样检验？ | Is a reciprocal about how a number looks? How would you test it?`,
          ),
        ]
      : [trap(addsUpToOne, t`它们的和是1 | Their sum is 1`), t`一个比1大，一个比1小 | They lie on either side of 1`],
    steps: [
      {
        ask: t`${text} × ${flipped}得多少？ | What is ${text} × ${flipped}?`,
        ...giving(`${text} × ${flipped}`),
        nudge: t`都写成分数，再看能不能约分。 | Write both as fractions, and see what cancels.`,
        pointer: t`比一比乘出来的分子和分母。 | Compare the numerator and denominator of the product.`,
      },
    ],
    pointer: aboutZero
      ? t`把刚才算式里的${text}换成0，还能填出另一个数吗？ | Put 0 in place of ${text} in that line. Could any partner work?`
      : t`刚才的计算说明了什么？ | What did that calculation show?`,
    explanation: t`乘积是1的两个数互为倒数，如${text} × ${flipped} = 1。0乘任何数都得0，所以0没有倒数。
      | Reciprocals have a product of 1, as in ${text} × ${flipped} = 1. Anything times 0 is 0, so 0 has no reciprocal.`,
  };
});

export const reciprocals: MathsPoint = {
  id: 'reciprocals',
  name: t`倒数 | Reciprocals`,
  grade: 6,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'reasoning'],
  prerequisites: ['multiplying-by-fraction'],
  keyTerms: ['倒数', 'reciprocal'],
  bigIdea: t`乘积是1的两个数互为倒数。把分数的分子、分母交换位置，就得到它的倒数。
    | Numbers whose product is 1 are reciprocals. Swap a fraction’s top and bottom to find its reciprocal.`,
  commonQuestions: [
    faq(
      t`0有倒数吗？ | Does 0 have a reciprocal?`,
      '0有, 0的, 零, does 0, zero',
      t`没有。0乘任何数都得0，得不到1。 | No. Anything times 0 is 0, never 1.`,
    ),
    faq(
      t`整数和小数的倒数怎么找？ | What about whole numbers and decimals?`,
      '整数, 小数, whole number, decimal',
      t`先把它写成分数，再交换分子和分母。 | Write the number as a fraction first, then swap top and bottom.`,
    ),
  ],
  explainBack: {
    ask: t`怎样检验两个数是不是互为倒数？ | How can you check that numbers are reciprocals?`,
    keyIdeas: [
      keyIdea(
        t`把它们相乘，乘积是1就互为倒数。 | I multiply them: the product must be 1.`,
        '乘, 积, 等于1, multiply, product, times',
        t`它们之间做哪种运算，会得到特别的结果？ | Which operation on them gives a special result?`,
      ),
    ],
    weakReason: t`看起来是倒着的就行。 | They only need to look upside down.`,
  },
  misconceptions: [flipsTheLook, addsUpToOne],
  generators: [skill('find-it', findIt), poster, whyReciprocal, findError('check-a-friend', findIt)],
};
