import { meaningOfStep } from '@/content/maths/frames';
import { count, faq, FOODS, skill, story, t, trap, type MathsPoint } from '@/content/maths/kit';
import { onBoard, SAID, type PlusOrMinus } from '@/content/maths/methods';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import { SINGLE_STEP_ASK } from '@/content/maths/misconceptions/asks';
import { CHAIN_EXPLAINING, chainWithin, halves, leftToRight, passengers, type DrawChain } from './chains';
import { equation, opposite, SIGNS, workingStep, written } from './sums';

const chain: DrawChain = ({ random, focus, level }) => {
  const sign = random.pick(SIGNS);
  return chainWithin(
    random,
    focus === 'mixed' ? [sign, opposite(sign)] : [sign, sign],
    [1, level(3, 4, 6)],
    focus === 'chain-to-9' ? 9 : 10,
  );
};

const firstStep = meaningOfStep('first-step', (recipe) => {
  const [drawnChain, food] = [chain(recipe), recipe.random.pick(FOODS)];
  const [[a, operator, b, next, c], [first]] = [drawnChain, halves(drawnChain)];
  const change = (sign: PlusOrMinus, size: number) =>
    t`${sign === '+' ? '放上' : '拿走'}${size}${food.measure} | ${size} {is/are} ${sign === '+' ? 'added' : 'taken'}`;
  return {
    scene: t`盘里有${count(a, food)}，先${change(operator, b)}，再${change(next, c)}。
      | A plate has ${count(a, food)}. First ${change(operator, b)}, then ${change(next, c)}.`,
    subject: written(first),
    figure: onBoard(`{first:${written(first)}} ${next} ${c}`),
    right: t`变了一次以后有几${food.measure} | How many after the first change`,
    wrong: [
      trap(stopsAfterOneStep, t`最后有几${food.measure} | How many at the end`, SINGLE_STEP_ASK),
      t`原来有几${food.measure} | How many at the start`,
    ],
    steps: [{ ...workingStep(first), lights: ['first'] }],
    pointer: t`算到这里，故事讲完了吗？ | Is the story over at that point?`,
    explanation: t`${equation(first)}，是${change(operator, b)}以后的个数。还要再${SAID[next]}${c}。
      | ${equation(first)} tells how many there are once ${change(operator, b)}. The ${SAID[next]} ${c} is still to come.`,
  };
});

export const threeNumberSums: MathsPoint = {
  id: 'three-number-sums',
  name: t`连加、连减、加减混合 | Sums with three numbers`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'modelAwareness'],
  prerequisites: ['facts-8-9'],
  focuses: ['chain-to-9', 'chain-to-10', 'mixed'],
  keyTerms: ['连加', '连减', '加减混合', '又飞来', '又飞走', 'three numbers'],
  bigIdea: t`从左往右算。先算前两个数，再用得数和第三个数算。
    | Work from left to right. Do the first two numbers, then use the result with the third.`,
  commonQuestions: [
    faq(
      t`第一步的得数记不住，怎么办？ | What if I forget the first result?`,
      '记不住, 忘, forget, remember',
      t`把它小小地写在前两个数下面。 | Write it small, under the first two numbers.`,
    ),
    faq(
      t`有加有减，要先算加法吗？ | Do I always add first?`,
      '先算加, 先加, add first',
      t`不用。谁在左边，就先算谁。 | No. Whatever is on the left comes first.`,
    ),
  ],
  explainBack: CHAIN_EXPLAINING,
  generators: [skill('left-to-right', leftToRight(chain)), story('bus-stops', passengers(chain)), firstStep],
};
