import { findError, meaningOfStep } from '@/content/maths/frames';
import { choice, count, faq, FOODS, keyIdea, lit, nth, onlyFor, skill, story, t, trap } from '@/content/maths/kit';
import type { Figure, MathsPoint, Recipe, Sketch, StepSketch } from '@/content/maths/kit';
import { calculate, withRemainder } from '@/content/maths/methods';
import { dropsRemainder } from '@/content/maths/misconceptions';
import { numbered } from '@/shared/figures/common';
import { swapsQuotientAndRemainder, takesAwayOnce } from './misconceptions';
import { divisionStory, unevenFact } from './sharing-tales';

const worked = (dividend: number, divisor: number): Figure => ({ kind: 'division', dividend, divisor, filled: 'all' });

function inColumns(recipe: Recipe): Sketch {
  const [all, by] = unevenFact(recipe, recipe.focus === 'parts' ? 40 : undefined);
  const working = calculate(withRemainder(all, by), t`用竖式计算 | Use written division`);
  const underDividend: StepSketch = {
    ask: t`${all}的下面要写分掉的数，是多少？ | Under the ${all} goes the amount used up. What is it?`,
    answer: all - (all % by),
    sum: `${by} × ${Math.floor(all / by)}`,
    nudge: t`分了几份？每份是几？ | How many sets were made, and how big is each?`,
    pointer: lit(t`用商去乘除数。 | Multiply the divisor by the quotient.`, 'divisor'),
  };
  const trial = { ...nth(working.steps, 0), writes: t`商${Math.floor(all / by)} | Quotient: ${Math.floor(all / by)}` };
  return { ...working, steps: [trial, underDividend, nth(working.steps, -1)] };
}

const checkBack = skill('check-back', (recipe) => {
  const [all, by] = unevenFact(recipe);
  const [quotient, left] = [Math.floor(all / by), all % by];
  return {
    prompt: t`一道除法的除数是${by}，商是${quotient}，余数是${left}。被除数是多少？ | A number divided by ${by} gives ${quotient} remainder ${left}. What is the number?`,
    figure: { kind: 'groups', groups: quotient, each: by, leftOver: left },
    answer: all,
    routes: [`${by} × ${quotient} + ${left}`],
    traps: [trap(dropsRemainder, all - left)],
    steps: [
      {
        ask: t`已经分掉了多少？ | How much was used up in full sets?`,
        answer: all - left,
        sum: `${by} × ${quotient}`,
        nudge: t`除数和商各表示什么？ | What do the divisor and the quotient each tell you?`,
        pointer: lit(
          t`盘子里是${quotient}个${by}。 | The plates hold ${quotient} lots of ${by}.`,
          ...numbered('group', quotient),
        ),
      },
      {
        ask: t`原来一共有多少？ | How much was there to begin with?`,
        sum: `${all - left} + ${left}`,
        nudge: t`剩下的也是总数的一部分吗？ | Is what is left also part of the total?`,
        pointer: lit(t`把盘子外面的也添上。 | Add those beside the plates.`, 'leftOver'),
      },
    ],
    solvedFigure: worked(all, by),
    explanation: t`分掉的加上剩下的，就是被除数：${by} × ${quotient} + ${left} = ${all}。 | What was used and what is left make the dividend: ${by} × ${quotient} + ${left} = ${all}.`,
  };
});

const readLayout = meaningOfStep('read-layout', (recipe) => {
  const [all, by] = recipe.random.until(
    () => unevenFact(recipe),
    ([a, b]) => new Set([b, a % b, Math.floor(a / b)]).size === 3,
  );
  const [bags, left, food] = [Math.floor(all / by), all % by, recipe.random.pick(FOODS)];
  const meanings = [
    { value: all - left, means: t`已经装进袋里的${food} | The ${food} already in bags`, from: `${by} × ${bags}` },
    { value: left, means: t`装完剩下的${food} | The ${food} left over`, from: `${all} - ${all - left}` },
    {
      value: bags,
      means: t`装满的袋数 | The number of full bags`,
      from: t`想${all}里最多有几个${by} | Fitting ${by}s into ${all}`,
    },
  ];
  const { value, means, from } = recipe.random.pick(meanings);
  return {
    scene: t`${count(all, food)}，每${by}${food.measure}装一袋。看竖式。 | ${count(all, food)} go into bags of ${by}. Look at the working.`,
    figure: worked(all, by),
    subject: value,
    right: means,
    wrong: meanings.map((other) =>
      other.value + value === bags + left ? trap(swapsQuotientAndRemainder, other.means) : other.means,
    ),
    steps: [
      {
        ask: t`竖式里的${value}是怎么来的？ | Where does the ${value} in the working come from?`,
        answer: choice(from, ...meanings.map((other) => other.from)),
        nudge: t`写竖式时，先商，再乘，最后减。 | In written division we divide, multiply, then subtract.`,
        pointer: t`找到${value}的位置，它是第几步写的？ | Find the ${value}. At which stage was it written?`,
      },
    ],
    pointer: t`${all}是总数，${by}是每袋的数量。那${value}呢？ | The total is ${all}, and a bag holds ${by}. What about ${value}?`,
    explanation: t`装满${bags}袋，装进去${all - left}${food.measure}，还剩${left}${food.measure}。竖式把分的过程记了下来。
      | ${bags} bags are filled, using ${all - left}, with ${left} left. The working records each stage of the packing.`,
  };
});

export const writtenDivision: MathsPoint = {
  id: 'written-division',
  name: t`除法竖式 | Setting out a division`,
  grade: 2,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'symbolAwareness'],
  prerequisites: ['meaning-of-remainder'],
  focuses: ['parts', 'trial'],
  keyTerms: ['除法竖式', '最大能填几', 'written division'],
  bigIdea: t`竖式记下分的过程：一商，二乘，三减，最后比一比余数和除数。 | Written division records the sharing: divide, multiply, subtract, then compare what is left with the divisor.`,
  commonQuestions: [
    faq(
      t`商写在哪里？ | Where does the quotient go?`,
      '写在哪, 对齐, where does, line up',
      t`写在最上面，和被除数的个位对齐。 | It goes on top, straight above the last digit of the dividend.`,
    ),
    faq(
      t`怎样知道商大了还是小了？ | How do I know if my try is too big or too small?`,
      '商大了, 小了, 试商, too big, too small',
      t`乘出来不够减，商就大了；减完还够再分，商就小了。 | If you cannot subtract the product, it is too big. If enough is left to share again, it is too small.`,
    ),
  ],
  explainBack: {
    ask: t`商、除数、余数和被除数有什么关系？ | How do the numbers of a division fit together?`,
    keyIdeas: [
      keyIdea(
        t`商乘除数是分掉的，再加余数就是总数。 | Quotient times divisor is what was used. Add the remainder to get the total.`,
        '乘, 分掉, times, multipl, used',
        t`被除数下面的数是怎么来的？ | Where does the number under the dividend come from?`,
      ),
    ],
    weakReason: t`把商、除数和余数加起来就是总数。 | The quotient, divisor and remainder add up to the total.`,
  },
  misconceptions: [swapsQuotientAndRemainder, takesAwayOnce],
  generators: [
    skill('in-columns', inColumns),
    onlyFor(['trial'], checkBack),
    story('share-out', (recipe) => divisionStory(recipe.random, unevenFact(recipe), withRemainder)),
    readLayout,
    onlyFor(['trial'], findError('check-a-friend', inColumns)),
  ],
};
