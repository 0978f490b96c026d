import { findError, severalMethods } from '@/content/maths/frames';
import { faq, fraction, gcd, inForm, keyIdea, lit, pairWhere, range, skill, story, t, trap } from '@/content/maths/kit';
import type { Bilingual, Counted, MathsPoint, Recipe, Sketch } from '@/content/maths/kit';
import {
  calculate,
  fractionBars,
  giving,
  onBoard,
  over,
  portionBar,
  wordProblem,
  workOut,
} from '@/content/maths/methods';
import type { Portion } from '@/content/maths/methods';
import { multipliesTopAndBottom } from '@/content/maths/misconceptions';
import { fractionStrip, properFraction } from './proper-fractions';

const factors = ({ random, level }: Recipe): [Portion, number] => [
  properFraction(random, level(7, 10, 15), level(3, 4, 6)),
  random.int(2, level(4, 8, 12)),
];

function product(recipe: Recipe): Sketch {
  const [part, times] = factors(recipe);
  return { ...calculate(workOut(`${part.text} × ${times}`)), figure: fractionBars(part) };
}

const cancelFirst = skill('cancel-first', ({ random, level }) => {
  const common = random.int(2, level(3, 5, 8));
  const [under, beside] = pairWhere(random, [2, 5], [2, level(3, 5, 7)], (a, b) => gcd(a, b) === 1);
  const [bottom, times] = [under * common, beside * common];
  const { top, text } = properFraction(random, bottom, bottom);
  return {
    prompt: t`先约分，再计算：${text} × ${times} | Cancel first, then multiply: ${text} × ${times}`,
    answer: inForm('simplest', fraction(top * beside, under)),
    routes: [`${text} × ${times}`],
    steps: [
      {
        ask: t`整数${times}和分母${bottom}，最大可以同时除以几？
          | What is the largest number that divides both ${times} and the denominator ${bottom}?`,
        figure: onBoard(`${text} × ${times}`),
        answer: common,
        writes: t`同时除以${common} | Divide both by ${common}`,
        nudge: t`整数要乘到分子上，所以它能和分母约分。
          | The whole number multiplies the numerator, so it can cancel with the denominator.`,
        pointer: t`找${times}和${bottom}的最大公因数。 | Find the highest common factor of ${times} and ${bottom}.`,
      },
      {
        ask: t`约分后分母是${under}，整数${times}变成了几？ | The denominator becomes ${under}. What does ${times} become?`,
        ...giving(`${times} ÷ ${common}`),
        nudge: t`要使积不变，两个数得怎样变？ | How must both change to keep the product the same?`,
        pointer: t`${times}也要除以${common}。 | ${times} is divided by ${common} too.`,
      },
      {
        ask: t`积是多少？ | What is the product?`,
        sum: `${top}/${under} × ${beside}`,
        nudge: t`剩下的整数，应该和分子乘，还是和分母乘？ | Does what is left multiply the numerator or the denominator?`,
        pointer: t`分子是${top} × ${beside}，分母是约分后的数。 | The numerator is ${top} × ${beside}, over the new denominator.`,
      },
    ],
    explanation: t`${times}和${bottom}同时除以${common}，数小了更好算：${text} × ${times} = ${top}/${under} × ${beside} = ${fraction(top * beside, under)}。
      | Divide ${times} and ${bottom} by ${common} to keep the numbers small: ${text} × ${times} = ${top}/${under} × ${beside} = ${fraction(top * beside, under)}.`,
  };
});

const crafts = story('crafts', (recipe) => {
  const [part, times] = factors(recipe);
  const { prompt, counted } = recipe.random.pick<{ prompt: Bilingual; counted: Counted }>([
    {
      prompt: t`做一朵小花要用${part.text}米彩带。做${times}朵要用多少米？
        | A little rosette takes ${part.text} m of ribbon. How many metres do ${times} rosettes take?`,
      counted: 'm',
    },
    {
      prompt: t`浇一盆花要用${part.text}升水。浇${times}盆要用多少升？
        | A pot plant needs ${part.text} L of water. How many litres do ${times} plants need?`,
      counted: 'L',
    },
  ]);
  return wordProblem(workOut(`${part.text} × ${times}`), {
    prompt,
    counted,
    figure: portionBar(over(1, times), '?', part.text),
    nudge: t`每份同样多，求几份一共是多少，可以用什么运算？ | Which operation totals several equal amounts?`,
    pointer: lit(
      t`这样的一段是${part.text}，一共有${times}段。 | This piece is ${part.text}, and there are ${times} of them.`,
      'segment:0,0',
    ),
    because: t`求${times}个${part.text}的和，用乘法。 | We want ${times} lots of ${part.text}, so we multiply.`,
  });
});

const asAdding = severalMethods('as-adding', ({ random, level }) => {
  const { top, bottom, text } = properFraction(random, level(7, 9, 11), 5);
  const times = random.int(3, 4);
  const repeated = (lots: number) =>
    range(lots)
      .map(() => text)
      .join(' + ');
  return {
    subject: `${text} × ${times}`,
    figure: fractionStrip(bottom, top),
    right: repeated(times),
    wrong: [
      trap(multipliesTopAndBottom, `(${top} × ${times}) ÷ (${bottom} × ${times})`),
      `${text} + ${times}`,
      repeated(times - 1),
    ],
    steps: [
      {
        ask: t`图中涂色的有${times}份这么多，一共是几个1/${bottom}？
          | Take the shaded amount ${times} times. How many lots of 1/${bottom} is that?`,
        ...giving(`${top} × ${times}`),
        nudge: t`每取一次，就多几个1/${bottom}？ | How many lots of 1/${bottom} does each time add?`,
        pointer: lit(
          t`数出涂色的格数，再想${times}个这么多。 | Count the shaded cells, then think of ${times} lots of them.`,
          'shaded',
        ),
      },
    ],
    pointer: t`想想整数乘法：乘${times}表示什么？ | Think of whole numbers. What does multiplying by ${times} mean?`,
    explanation: t`${text} × ${times}就是${times}个${text}相加。分母不变，分子是${top} × ${times} = ${top * times}。
      | ${text} × ${times} is ${times} lots of ${text} added up. The denominator stays, and the numerator is ${top} × ${times} = ${top * times}.`,
  };
});

export const fractionTimesWhole: MathsPoint = {
  id: 'fraction-times-whole',
  name: t`分数乘整数 | A fraction times a whole number`,
  grade: 6,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['adding-fractions'],
  keyTerms: ['分数乘整数', 'fraction by a whole number'],
  bigIdea: t`分数乘整数，就是求几个相同分数的和：每份大小不变，份数变多。
    | A fraction times a whole number is repeated adding: the parts keep their size, and there are more of them.`,
  commonQuestions: [
    faq(
      t`分母为什么不用乘？ | Why isn’t the denominator multiplied?`,
      '分母, 下面, denominator, bottom',
      t`每份的大小没变，变的只是份数。分子分母都乘，分数就和原来一样大了。
        | The parts stay the same size. If you multiplied both top and bottom, the fraction would not grow at all.`,
    ),
    faq(
      t`可以先约分吗？ | May I cancel first?`,
      '约分, 先约, cancel, simplify',
      t`可以。整数和分母先约分，数变小了更好算，结果不变。
        | Yes. Cancel the whole number with the denominator. The numbers get smaller, and the result is the same.`,
    ),
  ],
  explainBack: {
    ask: t`为什么只用分子和整数相乘？ | Why is only the numerator multiplied?`,
    keyIdeas: [
      keyIdea(
        t`这是几个相同的分数相加，份数变多，每份大小不变。 | It is repeated adding: more parts, all of the same size.`,
        '相加, 份数, 几个, 不变, 单位, adding, more parts, same size, lots of',
        t`把它写成加法，会是什么样？ | What would it look like as an addition?`,
      ),
    ],
    weakReason: t`因为分子写在上面。 | Because the numerator is on top.`,
  },
  generators: [skill('product', product), cancelFirst, crafts, asAdding, findError('check-a-friend', product)],
};
