import { findError } from '@/content/maths/frames';
import { CHILDREN, faq, keyIdea, newType, nth, skill, story, t, trap, twoOf } from '@/content/maths/kit';
import type { MathsPoint, Recipe, Sketch, Working } from '@/content/maths/kit';
import { fractionBars, giving, over, SAID, solvedBy, type Portion } from '@/content/maths/methods';
import { changesOnlyDenominator, equalFractionsByAdding, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { properFraction } from './proper-fractions';
import { shapesOf } from './shaded-parts';

function scaled({ random, level }: Recipe, most: number = level(18, 36, 60)) {
  const part = properFraction(random, Math.min(level(5, 7, 10), most / 2), 3);
  const times = random.int(2, Math.min(9, Math.floor(most / part.bottom)));
  return { small: part, large: over(part.top * times, part.bottom * times), times };
}

function missingTop(from: Portion, to: Portion, times: number): Working {
  const sign = to.bottom > from.bottom ? '×' : '÷';
  return {
    ...solvedBy([`${from.top} ${sign} ${times}`, `${from.text} × ${to.bottom}`]),
    traps: [
      from.top + to.bottom > from.bottom && trap(equalFractionsByAdding, from.top + to.bottom - from.bottom),
      trap(changesOnlyDenominator, from.top),
    ],
    steps: [
      {
        ask: t`先看分母：${from.bottom} ${sign} □ = ${to.bottom}，□里填几？
          | Look at the denominators: ${from.bottom} ${sign} □ = ${to.bottom}. What goes in the box?`,
        answer: times,
        writes: `${from.bottom} ${sign} ${times} = ${to.bottom}`,
        nudge:
          sign === '×'
            ? t`原来的每一份，又被切成了几小份？ | Into how many smaller parts is each part cut?`
            : t`原来的几小份，合成了新的一份？ | How many small parts join to make each new part?`,
        pointer: t`${from.bottom}和${to.bottom}，大数是小数的几倍？
          | Of ${from.bottom} and ${to.bottom}, how many times the smaller is the larger?`,
      },
      {
        ask: t`要使大小不变，${from.text} = □/${to.bottom}，分子是几？
          | To keep the value, ${from.text} = □/${to.bottom}. What is the numerator?`,
        writes: `${from.text} = ${to.text}`,
        nudge: t`总份数变了，取的份数要怎样跟着变？ | The number of parts has changed. How must the parts taken follow?`,
        pointer: t`分母怎样变，分子${from.top}就怎样变。 | Whatever was done to the denominator, do it to ${from.top}.`,
      },
    ],
    explanation: t`分子和分母同时${SAID[sign]}${times}，分数的大小不变：${from.text} = ${to.text}。
      | ${sign === '×' ? 'Multiplying' : 'Dividing'} top and bottom by ${times} keeps the value: ${from.text} = ${to.text}.`,
  };
}

function fillIn(recipe: Recipe): Sketch {
  const { small, large, times } = scaled(recipe);
  const [from, to] = recipe.random.chance(0.6) ? [small, large] : [large, small];
  return {
    ...missingTop(from, to, times),
    figure: fractionBars(from, over(0, to.bottom)),
    prompt: t`${from.text} = □/${to.bottom}，□里填几？ | ${from.text} = □/${to.bottom}. What goes in the box?`,
  };
}

const addToTop = skill('add-to-top', (recipe) => {
  const { small, large, times } = scaled(recipe);
  const added = large.top - small.top;
  return {
    prompt: t`${small.text}的分子加上${added}，要使分数的大小不变，分母应加上多少？
      | ${added} is added to the numerator of ${small.text}. What must be added to the denominator to keep the value?`,
    ...solvedBy([`${small.bottom} × ${times} - ${small.bottom}`]),
    traps: [trap(equalFractionsByAdding, added), trap(stopsAfterOneStep, large.bottom)],
    steps: [
      {
        ask: t`分子加上${added}，相当于乘了几？ | Adding ${added} to the numerator is like multiplying it by what?`,
        ...giving(`(${small.top} + ${added}) ÷ ${small.top}`),
        nudge: t`分数的基本性质说的是乘或除，不是加或减。 | Equal fractions come from multiplying or dividing, not adding.`,
        pointer: t`分子从${small.top}变成了${large.top}。 | The numerator goes from ${small.top} to ${large.top}.`,
      },
      {
        ask: t`分母也这样变，它比原来多了多少？ | Do the same to the denominator. By how much does it grow?`,
        sum: `${small.bottom} × ${times} - ${small.bottom}`,
        nudge: t`问的是加上多少，不是变成多少。 | We want what is added, not what it becomes.`,
        pointer: t`先算${small.bottom} × ${times}，再和原来的分母比。
          | Work out ${small.bottom} × ${times}, then compare with the old denominator.`,
      },
    ],
    explanation: t`分子乘了${times}，分母也要乘${times}：${small.text} = ${large.text}。分母加了${large.bottom - small.bottom}。
      | The top is multiplied by ${times}, so the bottom must be too: ${small.text} = ${large.text}. It grows by ${large.bottom - small.bottom}.`,
  };
});

const cakes = story('cakes', (recipe) => {
  const { small, large, times } = scaled(recipe, 18);
  const [a, b] = twoOf(recipe.random, CHILDREN);
  return {
    ...missingTop(small, large, times),
    prompt: t`两张饼同样大。${a}把一张平均切成${small.bottom}块，吃了${small.top}块；${b}把另一张平均切成${large.bottom}块。${b}吃几块才和${a}一样多？
      | ${a} cuts a pancake into ${small.bottom} equal pieces and eats ${small.top}. ${b} cuts another of the same size into ${large.bottom}. How many pieces must ${b} eat to have as much?`,
    figure: shapesOf(
      { shape: 'circle', parts: small.bottom, shaded: small.top, label: a },
      { shape: 'circle', parts: large.bottom, shaded: 0, label: b },
    ),
  };
});

const shadeTheSame = newType('handsOn', 'shade-the-same', (recipe) => {
  const { small, large, times } = scaled(recipe, 16);
  const working = missingTop(small, large, times);
  return {
    ...working,
    prompt: t`下面的纸条要涂几格，才和上面的${small.text}一样多？
      | How many cells of the lower strip must be shaded to match the ${small.text} above?`,
    figure: {
      kind: 'fraction',
      reports: 'count',
      shapes: [
        { shape: 'bar', parts: small.bottom, shaded: small.top },
        { shape: 'bar', parts: large.bottom, shaded: 0 },
      ],
    },
    steps: [
      nth(working.steps, 0),
      {
        ...nth(working.steps, 1),
        handsOn: true,
        ask: t`动手涂一涂，让两条的涂色部分一样长。 | Shade the lower strip until both shaded parts are the same length.`,
      },
    ],
  };
});

export const equivalentFractions: MathsPoint = {
  id: 'equivalent-fractions',
  name: t`分数的基本性质 | Equivalent fractions`,
  grade: 5,
  theme: 'numbersAndOperations',
  competencies: ['reasoning', 'numberSense', 'geometricIntuition'],
  prerequisites: ['meaning-of-fractions'],
  keyTerms: ['分数的基本性质', '分数的大小不变', '分母应', 'equivalent fraction'],
  bigIdea: t`分子和分母同时乘或除以相同的数（0除外），分数的大小不变。
    | Multiply or divide the top and bottom by the same number, other than 0, and a fraction keeps its value.`,
  commonQuestions: [
    faq(
      t`同时加上一个数可以吗？ | Can I add the same number to both?`,
      '加上, 减去, add, subtract',
      t`一般不行。把每份再切开，总份数和取的份数是成倍增加的，所以要用乘法。
        | Not as a rule. Cutting every part again multiplies both the parts in all and the parts taken.`,
    ),
    faq(
      t`数变大了，分数为什么没变大？ | The numbers are bigger, so why isn’t the fraction?`,
      '变大, 没变, bigger, same',
      t`取的份数多了，可每份也变小了，合起来还是那么多。
        | There are more parts, but each is smaller, so together they cover just as much.`,
    ),
  ],
  explainBack: {
    ask: t`分子和分母都变了，为什么分数的大小不变？ | Both numbers changed. Why is the fraction still the same size?`,
    keyIdeas: [
      keyIdea(
        t`分子和分母同时乘或除以了相同的数。 | Top and bottom were multiplied or divided by the same number.`,
        '同时, 都乘, 都除, 也乘, 也除, 倍, multipl, divid, times',
        t`分母是怎样变的？分子呢？ | What happened to the denominator? And to the numerator?`,
      ),
    ],
    weakReason: t`因为它们加了同一个数。 | Because the same number was added to both.`,
  },
  generators: [skill('fill-in', fillIn), addToTop, cakes, shadeTheSame, findError('check-a-friend', fillIn)],
};
