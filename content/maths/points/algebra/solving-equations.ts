import { findError } from '@/content/maths/frames';
import { calc, CHILDREN, choice, faq, newType, sentences, skill, story, t, trap, whether } from '@/content/maths/kit';
import type { MathsPoint, Recipe, Sketch } from '@/content/maths/kit';
import { giving, onBoard, stepsOf } from '@/content/maths/methods';
import { INVERSE } from '@/content/maths/written/missing-number';
import { BALANCE_BACK, balanceOf, chainFor, changesOneSide, changeTo, equationOf, solveByBalance } from './balancing';
import { reversesRelation } from './equation-tales';
import { substituted } from './letter-rules';

function solve(recipe: Recipe): Sketch {
  const chain = chainFor(recipe);
  return {
    ...solveByBalance(chain),
    figure: balanceOf(chain),
    prompt: t`解方程：${equationOf(chain).equation}。 | Solve ${equationOf(chain).equation}.`,
  };
}

const thinkOfNumber = story('think-of-a-number', (recipe) => {
  const [chain, child] = [chainFor(recipe), recipe.random.pick(CHILDREN)];
  const { times = 1, after } = chain;
  const { term, right, equation } = equationOf(chain);
  const [operator, by] = after ?? ['×', times];
  const isTwoStep = after && times > 1;
  const last = changeTo(isTwoStep ? t`积 | that` : t`它 | it`, operator, by);
  const actions = isTwoStep ? t`把它乘${times}，再${last} | multiply it by ${times}, then ${last}` : last;
  const readBackAsk = t`把你选的方程读出来，和${child}说的一样吗？ | Read your equation aloud. Is it what ${child} said?`;
  const [working, before] = [solveByBalance(chain), after ? term : 'x'];
  return {
    ...working,
    figure: undefined,
    prompt: t`猜数游戏。${child}说：“我想了一个数，${actions}，得到${right}。”这个数是多少？
      | ${child} says, “I think of a number and ${actions}. I get ${right}.” What is the number?`,
    steps: [
      {
        ask: t`把这个数设为x，方程是哪一个？ | Call the number x. Which equation fits?`,
        answer: choice(
          equation,
          trap(reversesRelation, `${before} ${INVERSE[operator]} ${by} = ${right}`, readBackAsk),
          trap(reversesRelation, `${before} = ${right} ${operator} ${by}`, readBackAsk),
        ),
        nudge: t`列方程不用倒着想，顺着说的写就行。 | For an equation, there is no need to think backwards. Follow the words.`,
        pointer: t`从x写起，做了什么就写什么，最后写得数。 | Start with x, write what is done to it, and end with the result.`,
      },
      ...stepsOf(working),
    ],
  };
});

const testSolution = newType('guessAndTest', 'test-solution', (recipe) => {
  const { random } = recipe;
  const [chain, child] = [chainFor(recipe), random.pick(CHILDREN)];
  const { left, right, equation } = equationOf(chain);
  const guess = chain.x + random.pick([0, chain.after?.[1] ?? 2]);
  const sum = substituted(left, 'x', guess);
  const ask = t`${guess}是这个方程的解吗？ | Is ${guess} the solution?`;
  return {
    prompt: sentences(
      t`看到方程${equation}，${child}猜x是${guess}。 | Seeing ${equation}, ${child} guesses that x is ${guess}.`,
      ask,
    ),
    figure: balanceOf(chain) ?? onBoard(equation),
    answer: whether(guess === chain.x, t`猜对了 | Yes, it is`, t`没猜对 | No, it is not`),
    steps: [
      {
        ask: t`把x换成${guess}，左边得多少？ | Put ${guess} in place of x. What does the left side give?`,
        ...giving(sum),
        nudge: t`先不看右边，只算左边。 | Ignore the right side for now.`,
        pointer: t`左边是${sum}。 | The left side is ${sum}.`,
      },
      {
        ask,
        nudge: t`方程的解，要能让两边怎样？ | What must a solution do to the sides?`,
        pointer: t`把你算出的数和右边比一比。 | Compare your result with the right side.`,
      },
    ],
    explanation: sentences(
      t`左边是${sum} = ${calc(sum)}，右边是${right}。 | The left is ${sum} = ${calc(sum)}, and the right is ${right}.`,
      guess === chain.x
        ? t`两边相等，它就是解。 | They are equal, so it is the solution.`
        : t`两边不相等，解应该是${chain.x}。 | They differ. The solution is ${chain.x}.`,
    ),
  };
});

export const solvingEquations: MathsPoint = {
  id: 'solving-equations',
  name: t`解方程 | Solving equations`,
  grade: 4,
  theme: 'quantityRelationships',
  competencies: ['symbolAwareness', 'calculation', 'reasoning'],
  prerequisites: ['meaning-of-equations'],
  focuses: ['add-subtract', 'multiply-divide', 'two-step'],
  keyTerms: ['解方程', '方程的解', 'solve the equation'],
  misconceptions: [changesOneSide, reversesRelation],
  bigIdea: t`在方程两边同时做相反的运算，让左边只剩下x，再代回去检验。
    | Undo each operation on both sides until x stands alone. Then put your answer back in to check.`,
  commonQuestions: [
    faq(
      t`有两步时先去掉哪个？ | With two steps, which do I undo first?`,
      '两步, 先去, two steps, first',
      t`把含有x的乘法看成一个整体，先去掉加或减的数，再去掉乘的数。
        | Treat the term with x as a single amount. Undo the adding or subtracting, then the multiplying.`,
    ),
    faq(
      t`怎样检验？ | How do I check?`,
      '检验, 验算, check',
      t`把求出的数代回原方程，看左右两边是不是相等。
        | Put your number into the first equation, and see whether the sides are equal.`,
    ),
  ],
  explainBack: BALANCE_BACK,
  generators: [skill('solve', solve), thinkOfNumber, testSolution, findError('check-a-friend', solve)],
};
