import { severalMethods } from '@/content/maths/frames';
import {
  amount,
  capital,
  choice,
  faq,
  keyIdea,
  lit,
  onlyFor,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Recipe, Sketch, StepSketch } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import { MATCH_STORY_ASK } from '@/content/maths/misconceptions/asks';
import { findHidden, meaningOfFirstStep } from './two-step-questions';
import { temptingSum, wrongOrder } from './two-step-sums';
import {
  busStop,
  change,
  dearerBunch,
  dearerPen,
  moreNotebooks,
  newRows,
  pagesLeft,
  paperFlowers,
} from './two-step-tales';
import type { Tale, Teller } from './two-step-tales';

const twoWayTale = (recipe: Recipe) => recipe.random.pick([pagesLeft, dearerBunch])(recipe);

const tell: Teller = (recipe) => {
  if (recipe.focus === 'two-ways') return twoWayTale(recipe);
  const tellers = recipe.focus === 'same-level' ? [busStop, newRows, moreNotebooks] : [change, dearerPen, paperFlowers];
  return recipe.random.pick(tellers)(recipe);
};

const plan = ({ hidden, asked, decoy }: Tale): StepSketch => ({
  ask: t`要求${asked}，可以先求什么？ | To find ${asked}, what could you work out first?`,
  answer: choice(capital(hidden), capital(decoy)),
  writes: t`先求${hidden} | First find ${hidden}`,
  nudge: t`哪个数量题里没有直接告诉你，却用得上？ | Which amount would help, though the story doesn't give it?`,
  pointer: lit(
    t`看图想一想：知道了什么，再算一步就能求出问号？ | Look at the bars. Which amount would leave you a single step from the question mark?`,
    'bar:0',
  ),
});

function solve(tale: Tale): Sketch {
  const { prompt, figure, sum, counted, hidden, asked } = tale;
  return {
    prompt,
    figure,
    answer: amount(sum.result, counted),
    routes: [sum.text],
    traps: [wrongOrder(sum, MATCH_STORY_ASK), trap(stopsAfterOneStep, sum.middle)],
    steps: [
      plan(tale),
      findHidden(tale),
      {
        ask: t`这下能求${asked}了。是多少？ | Now you can find ${asked}. What do you get?`,
        sum: sum.second,
        nudge: t`刚才的得数，还要和哪个条件一起用？ | Which fact goes with the number that you just found?`,
        pointer: t`在图上找到${sum.middle}表示的那部分，再想${sum.second}。 | Find the part of the picture that is ${sum.middle}, then think about ${sum.second}.`,
      },
    ],
    explanation: t`先求${hidden}：${sum.first} = ${sum.middle}。再求${asked}：${sum.second} = ${sum.result}。
      | First find ${hidden}: ${sum.first} = ${sum.middle}. Then find ${asked}: ${sum.second} = ${sum.result}.`,
  };
}

const eitherWay = story('either-way', (recipe) => {
  const tale = twoWayTale(recipe);
  const { sum, otherWay, otherPlan } = tale;
  const solved = solve(tale);
  const alternative = t`也可以${otherPlan}：${otherWay} = ${sum.result}。 | Or ${otherPlan}: ${otherWay} = ${sum.result}.`;
  return { ...solved, routes: [sum.text, otherWay], explanation: sentences(solved.explanation, alternative) };
});

const writeCalculation = skill('write-calculation', (recipe) => {
  const tale = tell(recipe);
  const { prompt, figure, sum, hidden } = tale;
  return {
    prompt: sentences(prompt, t`选出正确的算式。 | Choose the right calculation.`),
    figure,
    answer: choice(sum.text, temptingSum(sum), trap(stopsAfterOneStep, sum.first)),
    steps: [
      plan(tale),
      findHidden(tale),
      {
        ask: t`哪个算式先求出它，又回答了问题？ | Which calculation finds that first, and then answers the question?`,
        nudge: t`看看每个算式先算的是什么。 | See what each calculation works out first.`,
        pointer: sum.rule,
      },
    ],
    explanation: sentences(
      t`要先求${hidden}。 | You need ${hidden} first.`,
      sum.rule,
      t`所以列式是${sum.text}。 | So write ${sum.text}.`,
    ),
  };
});

const anotherWay = severalMethods('another-way', (recipe) => {
  const tale = twoWayTale(recipe);
  const { prompt, figure, sum, hidden, otherWay, otherPlan } = tale;
  return {
    scene: sentences(prompt, t`一种思路是${otherPlan}。 | One way is to ${otherPlan}.`),
    subject: otherWay,
    figure,
    right: sum.text,
    wrong: [temptingSum(sum), trap(stopsAfterOneStep, sum.first)],
    steps: [plan(tale), findHidden(tale)],
    pointer: t`怎样写，才能让${sum.first}先算，再接着算下一步？ | How do you write it so that ${sum.first} comes first, with the next step after it?`,
    explanation: t`也可以先求${hidden}，列式是${sum.text}。两种思路都得${sum.result}。
      | You can also start with ${hidden}, and write ${sum.text}. Both ways give ${sum.result}.`,
  };
});

export const twoStepProblems: MathsPoint = {
  id: 'two-step-problems',
  name: t`两步解决问题 | Two-step problems`,
  grade: 3,
  theme: 'quantityRelationships',
  competencies: ['modelAwareness', 'geometricIntuition', 'application'],
  prerequisites: ['brackets'],
  focuses: ['same-level', 'two-level', 'two-ways'],
  keyTerms: ['综合算式'],
  bigIdea: t`大问题里藏着一个小问题。画图找到它，先把它解决。 | A small question hides inside the big one. Draw the story to find it, and answer it first.`,
  commonQuestions: [
    faq(
      t`我怎么知道先求什么？ | How do I know what to find first?`,
      '先求, 先算, 从哪, first, start',
      t`从问题往回想：要回答它，得知道哪些数量？还不知道的那个就要先求。 | Think back from the question. Which amounts does it need? Start with whichever you don't yet know.`,
    ),
    faq(
      t`可以用别的方法吗？ | May I do it another way?`,
      '别的方法, 另一种, 不一样, another way, different way',
      t`可以。只要每一步都说得出求的是什么，就是好方法。 | Yes. Any way is good if you can say what each step finds.`,
    ),
  ],
  explainBack: {
    ask: t`你第一步求的是什么？为什么要先求它？ | What did your first step find, and why did you need it?`,
    keyIdeas: [
      keyIdea(
        t`先求题里没直接告诉的数量，有了它才能回答问题。 | First I found the amount that wasn't given, because the question needs it.`,
        '先求, 先算, 才能, 不知道, 没告诉, 一共, 剩下, first, need, given, total, left',
        t`跳过这一步，能直接回答问题吗？ | Could you answer the question without that step?`,
      ),
    ],
    weakReason: t`题里先出现哪两个数，就先算哪两个。 | I always start with the two numbers that come first.`,
  },
  generators: [
    writeCalculation,
    onlyFor(
      ['same-level', 'two-level'],
      story('solve', (recipe) => solve(tell(recipe))),
    ),
    onlyFor(['two-ways'], eitherWay),
    onlyFor(['same-level', 'two-level'], meaningOfFirstStep(tell)),
    onlyFor(['two-ways'], anotherWay),
  ],
};
