import { connectIdeas, findError } from '@/content/maths/frames';
import { allFor, choice, count, faq, intWhere, keyIdea, lit, skill, story, t, trap } from '@/content/maths/kit';
import type { MathsPoint, Recipe, Sketch } from '@/content/maths/kit';
import {
  byShortcut,
  eitherSign,
  factorOut,
  falseShortcuts,
  giving,
  multiplyOut,
  nearlyRound,
  onBoard,
  plusOrMinus,
  solvedBy,
} from '@/content/maths/methods';
import type { Shortcut } from '@/content/maths/methods';
import { distributesToOneTerm } from '@/content/maths/misconceptions';
import { mixesUpLaws } from './laws';
import { anotherWay, quickStory, quickWay } from './quick-ways';

function parts({ random, level }: Recipe): [first: number, second: number, factor: number] {
  const both = level(20, random.int(3, 5) * 10, 100);
  const first = intWhere(random, both / 2 + 1, Math.floor(both * 0.75), (n) => n % 10 > 0);
  return [first, both - first, intWhere(random, 3, level(6, 9, 18), (n) => n !== both - first && n !== 10)];
}

function twoProducts(recipe: Recipe): Sketch {
  const [a, b, k] = parts(recipe);
  return {
    prompt: t`看图想一想：(${a} + ${b}) × ${k}比${a} × ${k}多多少？
      | Use the picture. How much more is (${a} + ${b}) × ${k} than ${a} × ${k}?`,
    figure: { kind: 'areaModel', columns: [a, b], rows: [k] },
    ...solvedBy([`(${a} + ${b}) × ${k} - ${a} × ${k}`]),
    traps: [trap(distributesToOneTerm, b)],
    steps: [
      {
        ask: t`整个长方形是(${a} + ${b}) × ${k}。分成两块来算，是哪个算式？
          | The whole rectangle is (${a} + ${b}) × ${k}. Which calculation gives it piece by piece?`,
        answer: choice(`${a} × ${k} + ${b} × ${k}`, ...falseShortcuts(multiplyOut(a, '+', b, k))),
        nudge: t`每一块的长和宽各是多少？ | What are the length and width of each piece?`,
        pointer: lit(t`左右两块，竖着的边一样长。 | Both pieces have the same height.`, 'row:0'),
      },
      {
        ask: t`多出来的那一块是多少？ | How much is the extra piece?`,
        sum: `${b} × ${k}`,
        nudge: t`${a} × ${k}是图里的哪一块？ | Which piece is ${a} × ${k}?`,
        pointer: lit(t`求这一块的面积。 | Find the area of this piece.`, 'cell:0,1'),
      },
    ],
    explanation: t`(${a} + ${b}) × ${k} = ${a} × ${k} + ${b} × ${k}，多出的是${b}个${k}，也就是${b * k}。
      | (${a} + ${b}) × ${k} = ${a} × ${k} + ${b} × ${k}. The extra is ${b} lots of ${k}, which is ${b * k}.`,
  };
}

const uniforms = story('uniforms', ({ random, level }) => {
  const [top, sets] = [
    intWhere(random, 52, 68, (n) => n !== 60),
    intWhere(random, level(3, 12, 32), level(9, 28, 48), (n) => n % 10 > 0),
  ];
  return {
    ...quickStory(factorOut(top, '+', 100 - top, sets), 'yuan'),
    figure: {
      kind: 'queue',
      look: 'shop',
      items: [
        { thing: 'shirt', label: count(top, 'yuan') },
        { thing: 'shorts', label: count(100 - top, 'yuan') },
      ],
    },
    prompt: t`运动会前，班里买了${sets}件上衣和${sets}条短裤。上衣每件${top}元，短裤每条${100 - top}元。一共多少元？
      | For sports day, a class buys ${sets} shirts at ${top} yuan and ${sets} pairs of shorts at ${100 - top} yuan. How many yuan is that in all?`,
  };
});

const inColumnsToo = connectIdeas('in-columns-too', ({ random }) => {
  const [a, ones] = [random.int(21, 48), random.int(2, 6)];
  const [length, width] = [random.int(7, 12), random.int(3, 6)];
  return {
    scene: t`第一行是笔算${a} × ${10 + ones}的想法；第二行是求长${length}、宽${width}的长方形的周长。
      | The first line is how we work out ${a} × ${10 + ones} in columns. The second is the perimeter of a rectangle, ${length} by ${width}.`,
    figure: onBoard(`${a} × 10 + ${a} × ${ones}`, `${length} × 2 + ${width} × 2`),
    right: t`和乘一个数，可以分别乘再相加 | To multiply a sum, multiply each part and add`,
    wrong: [
      trap(mixesUpLaws, t`交换因数的位置，积不变 | Swapping factors keeps the product`),
      trap(distributesToOneTerm, t`只要乘其中较大的那部分 | Only the larger part is multiplied`),
    ],
    steps: [
      {
        ask: t`第一行里，一共有多少个${a}？ | How many lots of ${a} are in the first line altogether?`,
        ...giving(`10 + ${ones}`),
        nudge: t`每个乘法各表示几个${a}？ | How many lots of ${a} is each product?`,
        pointer: lit(t`把两部分的个数合起来。 | Put the lots from both parts together.`, 'line:0'),
      },
    ],
    pointer: lit(
      t`第二行也可以写成(${length} + ${width}) × 2。 | The second line can also be written (${length} + ${width}) × 2.`,
      'line:1',
    ),
    explanation: t`它们分别是${a} × (10 + ${ones})和(${length} + ${width}) × 2，都用了乘法分配律。
      | They are ${a} × (10 + ${ones}) and (${length} + ${width}) × 2, and both use the distributive law.`,
  };
});

function shortcut(recipe: Recipe): Shortcut {
  const { random, level } = recipe;
  const [a, b] = parts(recipe);
  const k = intWhere(random, 12, level(25, 48, 88), (n) => n % 10 > 0);
  return random.pick(
    [
      nearlyRound(100, '+', random.int(2, 4), k),
      factorOut(a, '+', b, k),
      nearlyRound(100, '-', random.int(1, 2), k),
      factorOut(100 + b, '-', b, k),
    ].slice(0, level(2, 3, 4)),
  );
}

const tickets = story('tickets', ({ random, level }) => {
  const [sign, gap, price] = [
    eitherSign(random),
    random.int(2, 3),
    intWhere(random, 12, level(18, 35, 48), (n) => n % 10 > 0),
  ];
  const way = nearlyRound(100, sign, gap, price);
  return {
    ...byShortcut(way),
    ...solvedBy([way.sum, way.rewritten], 'yuan'),
    prompt: t`四年级${plusOrMinus(100, sign, gap)}名同学去看皮影戏，每张票${price}元。一共要多少元？试着口算。
      | ${plusOrMinus(100, sign, gap)} pupils go to a shadow play, and tickets cost ${price} yuan each. How many yuan is that? Try it in your head.`,
  };
});

export const distributiveLaw: MathsPoint = {
  id: 'distributive-law',
  name: t`乘法分配律 | The distributive law`,
  grade: 4,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning', 'geometricIntuition'],
  prerequisites: ['multiplication-laws'],
  focuses: ['meaning', 'shortcuts'],
  keyTerms: ['乘法分配律', '分配律', 'distributive'],
  bigIdea: t`两个数的和乘一个数，可以分别乘再相加；反过来，有相同因数的两个积也能合起来算。
    | To multiply a sum, multiply each part and add. In reverse, products that share a factor can be joined.`,
  commonQuestions: [
    faq(
      t`为什么两个数都要乘？ | Why are both numbers multiplied?`,
      '都要乘, 两个数, both',
      t`括号里的两部分合起来才是一份。要好几份，每一部分就都得有这么多份。
        | Both parts together make a single lot. To take several lots, you need that many of each part.`,
    ),
    faq(
      t`括号里是减法也行吗？ | Does it work with subtraction?`,
      '减法, subtraction, minus',
      t`行。分别乘完再相减，就是把多算的那几份去掉。
        | Yes. Multiply each and subtract, which takes off the lots that were counted extra.`,
    ),
  ],
  explainBack: {
    ask: t`为什么分开算和合起来算，得数一样？ | Why is the result the same in parts as all together?`,
    keyIdeas: [
      keyIdea(
        t`每一部分都乘了同一个数，合起来份数没变。 | Each part is multiplied by the same number, so no lots are lost.`,
        '分别, 都乘, 每一部分, 分配, 几个, each, both, distribut',
        t`括号外的数，和哪些数相乘了？ | Which numbers did the outside number multiply?`,
      ),
    ],
    weakReason: t`括号外的数只乘第一个数。 | The number outside multiplies only the first number.`,
  },
  misconceptions: [mixesUpLaws],
  generators: [
    ...allFor(
      ['meaning'],
      skill('two-products', twoProducts),
      uniforms,
      inColumnsToo,
      findError('check-a-friend', twoProducts),
    ),
    ...allFor(['shortcuts'], quickWay(shortcut), tickets, anotherWay(shortcut)),
  ],
};
