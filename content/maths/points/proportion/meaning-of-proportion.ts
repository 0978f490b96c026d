import { explainMethod } from '@/content/maths/frames';
import {
  allFor,
  CHILDREN,
  choice,
  faq,
  fraction,
  keyIdea,
  listOf,
  newType,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
  whether,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Recipe, StepSketch } from '@/content/maths/kit';
import { giving, onBoard } from '@/content/maths/methods';
import { multipliesWrongTerms, solveProportion } from './cross-products';
import { keepsDifference, rectangleAt, reversesRatio, simplestTerms, twoRows, WHICH_TERM_IS_DIVIDED } from './ratios';

function equalRatios(recipe: Recipe) {
  const [[a, b], [first, second]] = [simplestTerms(recipe, 2), twoOf(recipe.random, [2, 3, 4, 5])];
  const terms: [number, number, number, number] = [a * first, b * first, a * second, b * second];
  return terms;
}

const distinctTerms = (recipe: Recipe) =>
  recipe.random.until(
    () => equalRatios(recipe),
    (terms) => new Set(terms).size === 4,
  );

const valueStep = (a: number, b: number): StepSketch => ({
  ask: t`${a} : ${b}的比值是多少？ | What is the value of ${a} : ${b}?`,
  ...giving(`${a} ÷ ${b}`, undefined, 'fraction'),
  traps: [trap(reversesRatio, fraction(b, a), WHICH_TERM_IS_DIVIDED)],
  nudge: t`比值是哪一项除以哪一项？ | Which term is divided by which?`,
  pointer: t`把${a}作分子，${b}作分母，再约分。 | Put ${a} over ${b}, then simplify.`,
});

const findPartner = skill('find-partner', (recipe) => {
  const [a, b, c, d] = equalRatios(recipe);
  const prompt = t`哪个比能和${a} : ${b}组成比例？ | Which ratio makes a proportion with ${a} : ${b}?`;
  return {
    prompt,
    answer: choice(
      `${c} : ${d}`,
      trap(
        reversesRatio,
        `${d} : ${c}`,
        t`两个比里，都是前项大，或者都是后项大吗？ | Is the larger term in the same place in both ratios?`,
      ),
      trap(keepsDifference, `${a + 3} : ${b + 3}`),
    ),
    steps: [
      valueStep(a, b),
      {
        ask: prompt,
        writes: `${a} : ${b} = ${c} : ${d}`,
        nudge: t`两个比要怎样，才能用等号连起来？ | What must be true of ratios for an equals sign to join them?`,
        pointer: t`算出每个选项的比值，和刚才的比一比。 | Find each option’s value, and compare it with yours.`,
      },
    ],
    explanation: t`${a} : ${b}和${c} : ${d}的比值都是${fraction(a, b)}，所以能组成比例。
      | ${a} : ${b} and ${c} : ${d} both have the value ${fraction(a, b)}, so they make a proportion.`,
  };
});

function photos({ random }: Recipe) {
  const [width, length] = random.pick([
    [2, 3],
    [3, 4],
    [3, 5],
    [4, 5],
    [4, 6],
    [6, 8],
  ] as const);
  const times = random.int(2, 3);
  return { width, length, wide: width * times, fair: length * times, squashed: length + width * (times - 1) };
}

const stretchedPhoto = story('stretched-photo', (recipe) => {
  const { width, length, wide, fair, squashed } = photos(recipe);
  const [long, child] = [recipe.random.pick([fair, squashed]), recipe.random.pick(CHILDREN)];
  const [kept, changed] = [t`能，没有变形 | Yes: the shape is kept`, t`不能，变形了 | No: it is distorted`];
  const ask = t`两张照片宽与长的比，能组成比例吗？ | Do the photos’ ratios of width to length make a proportion?`;
  return {
    prompt: sentences(t`${child}把一张照片拉大了，尺寸如图。 | ${child} stretches a photo, as shown.`, ask),
    answer: whether(long === fair, kept, changed),
    traps: [trap(keepsDifference, kept)],
    figure: {
      kind: 'plane',
      items: [
        rectangleAt(0, length, width, 'blue', [`${length}`, '', '', `${width}`]),
        rectangleAt(length * 1.4, long, wide, 'green', [`${long}`, `${wide}`]),
      ],
    },
    steps: [
      valueStep(width, length),
      valueStep(wide, long),
      {
        ask,
        nudge: t`形状不变，宽与长的比值会变吗？ | If the shape is kept, does the ratio’s value change?`,
        pointer: t`比较${fraction(width, length)}和${fraction(wide, long)}。
          | Compare ${fraction(width, length)} with ${fraction(wide, long)}.`,
      },
    ],
    explanation: t`比值分别是${fraction(width, length)}和${fraction(wide, long)}。比值相等才能组成比例，所以${long === fair ? kept : changed}。
      | The values are ${fraction(width, length)} and ${fraction(wide, long)}, and a proportion needs equal values. ${long === fair ? kept : changed}.`,
  };
});

const whyDistorted = explainMethod('why-distorted', (recipe) => {
  const { width, length, wide, squashed } = photos(recipe);
  return {
    scene: t`一幅宽${width}、长${length}的图，宽和长都增加${wide - width}以后，形状却变了。
      | A picture is ${width} by ${length}. Both sides grow by ${wide - width}, yet its shape changes.`,
    figure: {
      kind: 'plane',
      items: [rectangleAt(0, length, width, 'blue'), rectangleAt(length + 1, squashed, wide, 'green')],
    },
    right: t`宽与长的比值变了 | The ratio of width to length has changed`,
    wrong: [
      trap(
        keepsDifference,
        t`长与宽的差变了 | The difference between the sides has changed`,
        t`算一算，增加前后，长与宽的差真的变了吗？ | Work out the difference before and after. Has it really changed?`,
      ),
      t`只要变大，形状就会变 | Making it bigger always changes the shape`,
    ],
    steps: [valueStep(width, length), valueStep(wide, squashed)],
    pointer: t`前后相比，什么没变？什么变了？ | Before and after, what is the same, and what is not?`,
    explanation: t`差还是${length - width}，比值却从${fraction(width, length)}变成了${fraction(wide, squashed)}，两个比不能组成比例。
      | The difference is still ${length - width}, but the ratio goes from ${fraction(width, length)} to ${fraction(wide, squashed)}, so there is no proportion.`,
  };
});

const otherInner = skill('other-inner', (recipe) => {
  const [a, b, c, d] = distinctTerms(recipe);
  return {
    ...solveProportion([a, b, c, d], 2),
    prompt: t`一个比例的两个外项是${a}和${d}，一个内项是${b}。另一个内项x是多少？
      | The outer terms of a proportion are ${a} and ${d}, and an inner term is ${b}. What is the other inner term, x?`,
  };
});

const samePrice = story('same-price', (recipe) => {
  const [pens, yuan, morePens, fair] = recipe.random.until(
    () => distinctTerms(recipe),
    ([a, b]) => a < b,
  );
  const paid = fair + recipe.random.pick([0, 2]);
  const multiplying = (ask: Bilingual, a: number, b: number, nudge: Bilingual): StepSketch => ({
    ask,
    nudge,
    figure: onBoard(`${pens} : ${yuan} ○ ${morePens} : ${paid}`),
    ...giving(`${a} × ${b}`),
    traps: [trap(multipliesWrongTerms, pens * yuan)],
    pointer: t`这一对是${a}和${b}。 | This pair is ${a} and ${b}.`,
  });
  const ask = t`两家店的单价一样吗？ | Is a pen the same price in both shops?`;
  return {
    prompt: sentences(
      t`同样的笔，甲店${pens}支${yuan}元，乙店${morePens}支${paid}元。不做除法，用比例来判断： | Shop A sells ${pens} pens for ${yuan} yuan, and shop B sells ${morePens} for ${paid} yuan. Decide without dividing.`,
      ask,
    ),
    figure: twoRows([t`支数 | Pens`, pens, morePens], [t`总价/元 | Yuan`, yuan, paid]),
    answer: whether(paid === fair, t`单价相同 | The prices match`, t`单价不同 | The prices differ`),
    steps: [
      multiplying(
        t`两个外项的积是多少？ | What is the product of the outer terms?`,
        pens,
        paid,
        t`外项在两端。 | The outer terms are at the ends.`,
      ),
      multiplying(
        t`两个内项的积是多少？ | What is the product of the inner terms?`,
        yuan,
        morePens,
        t`内项在中间。 | The inner terms are in the middle.`,
      ),
      {
        ask,
        nudge: t`能组成比例时，这两个积有什么关系？ | In a proportion, how do those products compare?`,
        pointer: t`比一比${pens * paid}和${yuan * morePens}。 | Compare ${pens * paid} with ${yuan * morePens}.`,
      },
    ],
    explanation: t`外项积是${pens * paid}，内项积是${yuan * morePens}。只有两个积相等，才能组成比例，单价才相同。
      | The outer product is ${pens * paid} and the inner ${yuan * morePens}. Only equal products make a proportion, and so equal prices.`,
  };
});

const buildOne = newType('openEnded', 'build-one', (recipe) => {
  const [a, b, c, d] = distinctTerms(recipe);
  const right = recipe.random.pick(
    [
      [`${a} : ${b}`, `${c} : ${d}`],
      [`${a} : ${c}`, `${b} : ${d}`],
      [`${d} : ${b}`, `${c} : ${a}`],
    ].map(listOf),
  );
  const ask = t`哪两个比能组成比例？ | Which pair of ratios makes a proportion?`;
  return {
    prompt: sentences(
      t`根据${a} × ${d} = ${b} × ${c}，可以写出好几个比例。 | From ${a} × ${d} = ${b} × ${c}, several proportions can be made.`,
      ask,
    ),
    figure: onBoard(`${a} × ${d} = ${b} × ${c}`),
    answer: choice(
      right,
      trap(multipliesWrongTerms, listOf([`${a} : ${d}`, `${b} : ${c}`])),
      trap(
        reversesRatio,
        listOf([`${a} : ${b}`, `${d} : ${c}`]),
        t`算一算，你选的两个比，比值相等吗？ | Work out the ratios that you chose. Are their values equal?`,
      ),
    ),
    steps: [
      {
        ask: t`如果${a}作外项，另一个外项是几？ | If ${a} is an outer term, what is the other outer term?`,
        answer: d,
        writes: t`${a}和${d}同作外项 | ${a} and ${d} are the outer terms`,
        nudge: t`两个外项是要相乘的。 | The outer terms are multiplied together.`,
        pointer: t`在等式里，谁和${a}是一对？ | Which number is paired with ${a} in the equation?`,
      },
      {
        ask,
        nudge: t`一对放两端，另一对放中间。 | A pair goes at the ends, and the other pair in the middle.`,
        pointer: t`看每个选项最前和最后的数。 | Look at the very first and very last number of each option.`,
      },
    ],
    explanation: t`只要${a}和${d}同作外项或同作内项就行，例如${right}。
      | Any order works if ${a} and ${d} are both outer or both inner, such as ${right}.`,
  };
});

export const meaningOfProportion: MathsPoint = {
  id: 'meaning-of-proportion',
  name: t`比例的意义和基本性质 | What a proportion is`,
  grade: 6,
  theme: 'quantityRelationships',
  competencies: ['reasoning', 'modelAwareness'],
  prerequisites: ['meaning-of-ratio'],
  focuses: ['meaning', 'cross-products'],
  keyTerms: ['组成比例', '内项', '外项', '比例的基本性质', 'make a proportion'],
  bigIdea: t`两个比值相等的比可以组成比例。在比例里，两个外项的积等于两个内项的积。
    | Ratios of equal value make a proportion. Its outer terms have the same product as its inner terms.`,
  commonQuestions: [
    faq(
      t`比和比例有什么不同？ | How is a proportion different from a ratio?`,
      '不同, 区别, different',
      t`比有两项，表示两个数相除；比例有四项，表示两个比相等。
        | A ratio compares two numbers. A proportion has four terms, and says that two ratios are equal.`,
    ),
    faq(
      t`哪些是内项，哪些是外项？ | Which terms are inner, and which outer?`,
      '内项, 外项, inner, outer',
      t`写成一行时，两端的是外项，中间紧挨等号的是内项。
        | Written in a line, the outer terms are at the ends, and the inner terms are beside the equals sign.`,
    ),
  ],
  explainBack: {
    ask: t`怎样判断两个比能不能组成比例？ | How can you tell whether ratios make a proportion?`,
    keyIdeas: [
      keyIdea(
        t`看比值是否相等，或者外项积是否等于内项积。 | I check for equal values, or equal outer and inner products.`,
        '比值, 外项, 内项, 化简, value, product, simplif',
        t`你算了什么来比较它们？ | What did you work out, to compare them?`,
      ),
    ],
    weakReason: t`前项和后项的差一样就行。 | Their terms must differ by the same amount.`,
  },
  misconceptions: [reversesRatio, keepsDifference, multipliesWrongTerms],
  generators: [
    ...allFor(['meaning'], findPartner, stretchedPhoto, whyDistorted),
    ...allFor(['cross-products'], otherInner, samePrice, buildOne),
  ],
};
