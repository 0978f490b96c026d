import { explainMethod } from '@/content/maths/frames';
import {
  choice,
  faq,
  fraction,
  gcd,
  keyIdea,
  lit,
  newType,
  pairWhere,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Recipe } from '@/content/maths/kit';
import { fractionBars, giving, onBoard, over, portionBar, rewriteAs, solvedBy } from '@/content/maths/methods';
import type { Portion } from '@/content/maths/methods';
import {
  equalFractionsByAdding,
  partOverPart,
  stopsAfterOneStep,
  stopsReducingEarly,
} from '@/content/maths/misconceptions';
import { fractionPair, properFraction } from './proper-fractions';
import { namingTraps, upsideDownFraction } from './shaded-parts';

function reducible({ random, level }: Recipe): Portion {
  const { top, bottom } = properFraction(random, level(5, 8, 10));
  const times = random.int(2, Math.min(level(4, 8, 15), Math.floor(100 / bottom)));
  return over(top * times, bottom * times);
}

const simplify = skill('simplify', (recipe) => {
  const given = reducible(recipe);
  return { ...rewriteAs(given.text, 'simplest'), figure: fractionBars(given) };
});

const spotSimplest = skill('spot-simplest', ({ random, level }) => {
  const { top, bottom, text } = random.until(
    () => properFraction(random, level(12, 20, 35), 8),
    (drawn) => drawn.top > 3,
  );
  const factor = random.pick(level([3, 5], [3, 7], [7, 11, 13]));
  const [hidden, even] = fractionPair(random, 5, () => true);
  const sly = over(hidden.top * factor, hidden.bottom * factor);
  const prompt = t`哪个是最简分数？ | Which fraction is in lowest terms?`;
  const plain = `${even.top * 2}/${even.bottom * 2}`;
  return {
    prompt,
    figure: { kind: 'cards', groups: [{ cards: random.shuffle([text, sly.text, plain]) }] },
    answer: choice(text, trap(stopsReducingEarly, sly.text), plain),
    steps: [
      {
        ask: t`先查${sly.text}：分子和分母的最大公因数是几？
          | Check ${sly.text} first. What is the highest common factor of its top and bottom?`,
        answer: factor,
        writes: `${sly.text} = ${hidden.text}`,
        traps: [trap(stopsReducingEarly, 1)],
        nudge: t`不都是偶数，也可能有别的公因数。 | Numbers that are not both even can still share a factor.`,
        pointer: t`列出${sly.top}的因数，看哪个也能整除${sly.bottom}。
          | List the factors of ${sly.top}, and see which also divide ${sly.bottom}.`,
      },
      {
        ask: prompt,
        writes: t`${text}不能再约分 | ${text} cannot be simplified`,
        nudge: t`最简分数的分子和分母，公因数只有几？ | In lowest terms, what is the only factor that top and bottom share?`,
        pointer: t`用同样的办法，查一查剩下的分数。 | Check the other fractions in the same way.`,
      },
    ],
    explanation: t`${top}和${bottom}只有公因数1，所以${text}是最简分数。${sly.text}还能用${factor}约分，${plain}还能用2约分。
      | ${top} and ${bottom} share only the factor 1, so ${text} is in lowest terms. ${sly.text} cancels by ${factor}, and ${plain} by 2.`,
  };
});

const classSurvey = story('class-survey', ({ random, level }) => {
  const [some, all] = pairWhere(
    random,
    [6, 36],
    [30, 50],
    (a, b) => a < b && gcd(a, b) >= level(2, 3, 4) && gcd(a, b) <= level(5, 9, 16),
  );
  const habit = random.pick([
    t`步行上学 | walk to school`,
    t`会包饺子 | can fold dumplings`,
    t`参加了合唱队 | sing in the choir`,
  ]);
  const working = rewriteAs(`${some}/${all}`, 'simplest');
  return {
    ...working,
    figure: portionBar(over(some, all), `${all}`, `${some}`),
    traps: [trap(partOverPart, fraction(some, all - some))],
    prompt: t`全班${all}人，有${some}人${habit}。他们占全班的几分之几？用最简分数表示。
      | In a class of ${all}, ${some} pupils ${habit}. What fraction of the class is that? Give it in lowest terms.`,
    steps: [
      {
        ask: t`先不约分，应该写成哪个分数？ | Before simplifying, which fraction is it?`,
        answer: choice(`${some}/${all}`, ...namingTraps(some, all)),
        writes: `${some} ÷ ${all} = ${some}/${all}`,
        nudge: t`把谁看作单位“1”？ | Which amount is the whole?`,
        pointer: lit(t`拿亮起来的一段和整条线段比。 | Compare the lit piece with the whole bar.`, 'segment:0,0'),
      },
      ...working.steps,
    ],
  };
});

const workBack = newType('readAndApply', 'work-back', ({ random, level }) => {
  const { top, bottom, text } = properFraction(random, level(4, 5, 6), 3);
  const [first, second] = [random.int(2, 3), random.pick(level([2], [2, 3], [3, 5]))];
  const times = first * second;
  return {
    prompt: t`古书《九章算术》里就讲过约分。有一个分数，先用${first}约了一次，又用${second}约了一次，得到${text}。它原来的分母是多少？
      | The ancient Nine Chapters already taught simplifying. A fraction is cancelled by ${first} and then by ${second}, giving ${text}. What was its denominator at first?`,
    figure: onBoard(`□ → □ → ${text}`),
    ...solvedBy([`${bottom} × ${second} × ${first}`]),
    traps: [trap(equalFractionsByAdding, bottom + first + second), trap(stopsAfterOneStep, bottom * second)],
    steps: [
      {
        ask: t`倒着想：用${second}约分之前，分母是多少？ | Think backwards. What was the denominator before cancelling by ${second}?`,
        ...giving(`${bottom} × ${second}`),
        nudge: t`约分时，分子和分母做的是什么运算？ | What does cancelling do to the top and bottom?`,
        pointer: t`什么数除以${second}得${bottom}？ | What number divided by ${second} gives ${bottom}?`,
      },
      {
        ask: t`再往前一步，原来的分母是多少？ | Go back once more. What was the denominator at first?`,
        sum: `${bottom * second} × ${first}`,
        nudge: t`第一次约分也要还原。 | The first cancelling must be undone too.`,
        pointer: t`什么数除以${first}得${bottom * second}？ | What number divided by ${first} gives ${bottom * second}?`,
      },
    ],
    explanation: t`约分是同时除，还原就同时乘。${text} = ${top * second}/${bottom * second} = ${top * times}/${bottom * times}。
      | Cancelling divides both numbers, so we multiply to undo it: ${text} = ${top * second}/${bottom * second} = ${top * times}/${bottom * times}.`,
  };
});

const whatChanges = explainMethod('what-changes', (recipe) => {
  const given = recipe.random.until(
    () => reducible(recipe),
    ({ bottom }) => bottom <= 24,
  );
  const common = gcd(given.top, given.bottom);
  const simple = over(given.top / common, given.bottom / common);
  return {
    scene: t`${given.text}可以约分成${simple.text}。 | ${given.text} can be simplified to ${simple.text}.`,
    figure: fractionBars(given, simple),
    right: t`份数少了，每份大了，大小不变 | Fewer parts, but bigger: the value is unchanged`,
    wrong: [
      t`分子分母都小了，分数也变小了 | Both numbers shrink, so the value shrinks`,
      trap(equalFractionsByAdding, t`分子分母减去了同一个数 | The same number is taken from top and bottom`),
    ],
    steps: [
      {
        ask: t`上面的几小格，合成下面的一大格？ | How many cells of the upper bar make a cell of the lower?`,
        ...giving(`${given.bottom} ÷ ${simple.bottom}`),
        nudge: t`两条一样长，只是分法不同。 | The bars are the same length, only cut differently.`,
        pointer: t`${given.bottom}小格合成了${simple.bottom}大格。
          | ${given.bottom} small cells have become ${simple.bottom} large cells.`,
      },
    ],
    pointer: lit(t`比一比两条的涂色部分。 | Compare the shaded parts of the bars.`, 'shaded'),
    explanation: t`分子和分母同时除以${common}，就是每${common}小格合成一格。涂色部分没有变，${given.text} = ${simple.text}。
      | Dividing top and bottom by ${common} joins the cells in sets of ${common}. The shading stays, so ${given.text} = ${simple.text}.`,
  };
});

export const simplifyingFractions: MathsPoint = {
  id: 'simplifying-fractions',
  name: t`约分 | Simplifying fractions`,
  grade: 5,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'numberSense'],
  prerequisites: ['equivalent-fractions', 'common-factors-and-multiples'],
  keyTerms: ['约分', '最简分数', 'lowest terms', 'simplify the fraction'],
  misconceptions: [upsideDownFraction],
  bigIdea: t`用公因数同时去除分子和分母，直到只剩公因数1，就得到大小不变的最简分数。
    | Divide top and bottom by common factors until only 1 is shared. The fraction keeps its value, in lowest terms.`,
  commonQuestions: [
    faq(
      t`怎么知道约完了没有？ | How do I know when I have finished?`,
      '约完, 最简, finished, lowest',
      t`看分子和分母还有没有1以外的公因数，没有就约完了。
        | See whether top and bottom still share a factor other than 1. If not, you have finished.`,
    ),
    faq(
      t`可以分几次约吗？ | Can I do it in several steps?`,
      '几次, 一次, several, steps',
      t`可以，结果一样。用最大公因数去除，一次就能约完。
        | Yes, the result is the same. Dividing by the highest common factor does it in a single go.`,
    ),
  ],
  explainBack: {
    ask: t`怎样才能得到最简分数？ | How do you get a fraction in lowest terms?`,
    keyIdeas: [
      keyIdea(
        t`分子和分母同时除以公因数，直到只有公因数1。 | I divide top and bottom by common factors until only 1 is shared.`,
        '公因数, 同时除, 都除, 互质, factor, divide',
        t`什么样的数能同时除它们？ | What kind of number goes into both?`,
      ),
    ],
    weakReason: t`把分子和分母都减小就行。 | I just make both numbers smaller.`,
  },
  generators: [simplify, spotSimplest, classSurvey, workBack, whatChanges],
};
