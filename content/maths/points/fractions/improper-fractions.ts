import { findError } from '@/content/maths/frames';
import {
  allFor,
  faq,
  inForm,
  keyIdea,
  lit,
  newType,
  range,
  signBetween,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Recipe, Sketch, Working } from '@/content/maths/kit';
import { over, rewriteAs } from '@/content/maths/methods';
import { fractionLine, properFraction } from './proper-fractions';
import { shapesOf, upsideDownFraction } from './shaded-parts';

const poolsWholes: Misconception = {
  id: 'pools-several-wholes',
  name: t`把几个整体当成一个 | Counts several wholes as a single whole`,
  errorType: 'concept',
  ask: t`单位“1”是一个图形，还是所有的图形？ | Is the whole a single shape, or all of them?`,
  habit: t`把所有图形的份数加起来作分母；分母只看一个整体分成的份数。 | The parts of all the shapes are used as the denominator. It counts the parts of a single whole.`,
};

const equalIsProper: Misconception = {
  id: 'whole-as-proper-fraction',
  name: t`把等于1的分数当成真分数 | Calls a fraction equal to 1 proper`,
  errorType: 'concept',
  ask: t`这个分数比1小吗？ | Is that fraction less than 1?`,
  habit: t`漏掉了分子等于分母的情况；等于1的分数也是假分数。 | The case of equal top and bottom is missed. A fraction equal to 1 is improper too.`,
};

function improper({ random, level }: Recipe) {
  const { top: rest, bottom } = properFraction(random, level(4, 6, 9), level(3, 4, 6));
  const wholes = random.int(1, level(2, 3, 3));
  const top = wholes * bottom + rest;
  const figure = shapesOf(
    ...range(wholes + 1).map((index) => ({
      shape: 'circle' as const,
      parts: bottom,
      shaded: index < wholes ? bottom : rest,
    })),
  );
  return { ...over(top, bottom), wholes, rest, figure, mixed: `${wholes} ${rest}/${bottom}` };
}

function named({ top, bottom, text, wholes, figure }: ReturnType<typeof improper>): Working {
  return {
    figure,
    answer: inForm('improper', text),
    traps: [trap(poolsWholes, `${top}/${bottom * (wholes + 1)}`), trap(upsideDownFraction, `${bottom}/${top}`)],
    steps: [
      {
        ask: t`一个圆是单位“1”，每一小块是几分之一？ | A circle is the whole. What fraction is each piece?`,
        answer: `1/${bottom}`,
        traps: [trap(poolsWholes, `1/${bottom * (wholes + 1)}`)],
        writes: t`每块是1/${bottom} | Each piece is 1/${bottom}`,
        nudge: t`圆的个数多了，每块的大小会变吗？ | Do more circles change the size of a piece?`,
        pointer: lit(
          t`只看一个圆，它被平均分成了几块？ | Look at a single circle. How many equal pieces does it have?`,
          'shape:0',
        ),
      },
      {
        ask: t`涂色的合起来，用假分数表示是多少？ | Write all the shaded pieces as an improper fraction.`,
        writes: t`${top}个1/${bottom}是${text} | ${top} lots of 1/${bottom} make ${text}`,
        nudge: t`分子可以比分母大，有几块就写几。 | The numerator can pass the denominator. It simply counts the pieces.`,
        pointer: lit(t`把每个圆里涂色的块数加起来。 | Add up the shaded pieces of every circle.`, 'shaded'),
      },
    ],
    explanation: t`每块是1/${bottom}，一共${top}块，是${text}。分子比分母大，它比1大。
      | Each piece is 1/${bottom} and there are ${top}, so it is ${text}, which is more than 1.`,
  };
}

const readCircles = skill('read-circles', (recipe) => ({
  ...named(improper(recipe)),
  prompt: t`把一个圆看作单位“1”，用假分数表示涂色部分。 | A circle is the whole. Write the shaded amount as an improper fraction.`,
}));

const sortOut = skill('sort-out', ({ random, level }) => {
  const bottom = random.int(3, level(5, 7, 9));
  const top = random.pick([random.int(1, bottom - 1), bottom, random.int(bottom + 1, 2 * bottom - 1)]);
  const [text, sign] = [`${top}/${bottom}`, signBetween(top, bottom)];
  const [proper, notProper] = [t`真分数 | Proper`, t`假分数 | Improper`];
  const prompt = t`${text}是真分数，还是假分数？ | Is ${text} proper or improper?`;
  return {
    prompt,
    answer: whether(top < bottom, proper, notProper),
    traps: [top === bottom && trap(equalIsProper, proper)],
    steps: [
      {
        ask: t`先和1比一比：${text} ○ 1 | First compare it with 1: ${text} ○ 1`,
        figure: fractionLine(bottom, 2),
        answer: sign,
        writes: `${text} ${sign} 1`,
        nudge: t`几个1/${bottom}正好是1？ | How many lots of 1/${bottom} make exactly 1?`,
        pointer: lit(
          t`从0往右数${top}小段，看停在哪里。 | Count ${top} gap(s) from 0, and see where you stop.`,
          `tick:${bottom}`,
        ),
      },
      {
        ask: prompt,
        nudge: t`这两类分数，是按什么来分的？ | What decides which kind a fraction is?`,
        pointer: t`不到1的是一类，达到或超过1的是另一类。 | Those under 1 are of a kind, and those that reach 1 are of the other.`,
      },
    ],
    solvedFigure: fractionLine(bottom, 2, top, text),
    explanation: t`${text} ${sign} 1。小于1的是真分数，大于或等于1的是假分数。
      | ${text} ${sign} 1. A proper fraction is less than 1, and an improper fraction is 1 or more.`,
  };
});

const pizzas = story('pizzas', (recipe) => {
  const eaten = improper(recipe);
  return {
    ...named(eaten),
    prompt: t`生日会上，每个比萨都平均切成${eaten.bottom}块，大家吃了涂色的这些。一共吃了多少个比萨？用假分数表示。
      | At a party, each pizza is cut into ${eaten.bottom} equal slices, and the shaded slices are eaten. How many pizzas is that? Give an improper fraction.`,
  };
});

function convert(recipe: Recipe): Sketch {
  const { text, mixed, bottom, wholes } = improper(recipe);
  return recipe.random.chance(0.4)
    ? rewriteAs(mixed, 'improper')
    : rewriteAs(recipe.random.chance(0.25) ? `${bottom * (wholes + 1)}/${bottom}` : text, 'mixed');
}

const mooncakes = story('mooncakes', (recipe) => {
  const { top, bottom, text, figure } = improper(recipe);
  const working = rewriteAs(text, 'mixed');
  return {
    ...working,
    solvedFigure: figure,
    prompt: t`中秋品尝会上，${top}名同学每人吃了1/${bottom}个月饼。一共吃了多少个？用带分数表示。
      | At a Mid-Autumn tasting, ${top} pupils each eat 1/${bottom} of a mooncake. How many mooncakes is that? Give a mixed number.`,
    steps: [
      {
        ask: t`先用假分数表示，一共是多少个？ | First write the amount as an improper fraction.`,
        answer: inForm('improper', text),
        writes: t`${top}个1/${bottom}是${text} | ${top} lots of 1/${bottom} make ${text}`,
        nudge: t`一共吃了几个1/${bottom}？ | How many lots of 1/${bottom} are eaten?`,
        pointer: t`每块的大小定分母，块数定分子。 | The size of a piece gives the denominator, and the number of pieces the numerator.`,
      },
      ...working.steps,
    ],
  };
});

const placeOnLine = newType('handsOn', 'place-on-line', ({ random, level }) => {
  const bottom = random.int(3, level(4, 6, 8));
  const [whole, back] = [random.int(2, 3), random.int(1, 2)];
  const top = whole * bottom - back;
  return {
    prompt: t`比${whole}少${back}个1/${bottom}的数是多少？在数线上找到它。
      | Which number is ${back}/${bottom} less than ${whole}? Find it on the number line.`,
    figure: fractionLine(bottom, whole),
    answer: `${top}/${bottom}`,
    routes: [`${whole} - ${back}/${bottom}`],
    steps: [
      {
        ask: t`${whole}里面有几个1/${bottom}？ | How many lots of 1/${bottom} are in ${whole}?`,
        answer: whole * bottom,
        writes: `${whole} = ${whole * bottom}/${bottom}`,
        nudge: t`每个1里面有几个1/${bottom}？ | How many are in each whole?`,
        pointer: lit(
          t`从0到${whole}一共有几小段？ | How many gaps are there from 0 to ${whole}?`,
          `tick:${whole * bottom}`,
        ),
      },
      {
        ask: t`把指针拖到要找的数上。 | Drag the pin to the number.`,
        handsOn: true,
        sum: `${whole} - ${back}/${bottom}`,
        nudge: t`比${whole}少，应该在它的哪一边？ | On which side of ${whole} is a smaller number?`,
        pointer: t`从${whole}往回退${back}小段。 | Go back ${back} gap(s) from ${whole}.`,
      },
    ],
    explanation: t`${whole}里有${whole * bottom}个1/${bottom}，少${back}个就是${top}/${bottom}，也就是${whole - 1} ${bottom - back}/${bottom}。
      | ${whole} holds ${whole * bottom} lots of 1/${bottom}. With ${back} fewer it is ${top}/${bottom}, or ${whole - 1} ${bottom - back}/${bottom}.`,
  };
});

export const improperFractions: MathsPoint = {
  id: 'improper-fractions',
  name: t`真分数、假分数和带分数 | Proper, improper and mixed numbers`,
  grade: 5,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'geometricIntuition'],
  prerequisites: ['meaning-of-fractions'],
  focuses: ['kinds', 'converting'],
  keyTerms: ['真分数', '假分数', '带分数', 'improper fraction', 'mixed number'],
  bigIdea: t`分数单位可以一直数下去。不到1是真分数，达到或超过1是假分数，还能写成整数或带分数。
    | Parts can be counted on past a whole. From 1 upwards a fraction is improper, and can be written as a whole or mixed number.`,
  commonQuestions: [
    faq(
      t`假分数是错的分数吗？ | Is an improper fraction wrong?`,
      '错的, 为什么叫, wrong, called',
      t`不是。它也是分数，只是份数已经够一个整体，或者更多。
        | No. It is a perfectly good fraction, with enough parts to make a whole or more.`,
    ),
    faq(
      t`带分数是什么意思？ | What does a mixed number mean?`,
      '带分数, mixed',
      t`它是一个整数和一个真分数合起来的数，一眼就能看出有几个整体。
        | It is a whole number and a proper fraction together, so you can see at once how many wholes there are.`,
    ),
  ],
  explainBack: {
    ask: t`你怎么看出一个分数够不够一个整体？ | How can you tell whether a fraction makes a whole?`,
    keyIdeas: [
      keyIdea(
        t`分母是几，几份就是一个整体，再拿分子和它比。
          | The denominator says how many parts make a whole, and I compare the numerator with it.`,
        '分母, 分子, 几份, 除以, denominator, numerator, parts, divide',
        t`几份才能凑成一个整体？ | How many parts does a whole need?`,
      ),
    ],
    weakReason: t`分数都比1小。 | Every fraction is less than 1.`,
  },
  misconceptions: [poolsWholes, equalIsProper, upsideDownFraction],
  generators: [
    ...allFor(['kinds'], readCircles, sortOut, pizzas),
    placeOnLine,
    ...allFor(['converting'], skill('convert', convert), mooncakes, findError('check-a-friend', convert)),
  ],
};
