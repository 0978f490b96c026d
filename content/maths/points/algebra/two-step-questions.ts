import { findError, meaningOfStep } from '@/content/maths/frames';
import { amount, capital, choice, lit, sentences, skill, story, t } from '@/content/maths/kit';
import type { Recipe, Sketch, StepSketch } from '@/content/maths/kit';
import { workOut } from '@/content/maths/methods';
import { MATCH_STORY_ASK } from '@/content/maths/misconceptions/asks';
import { temptingSum, wrongOrder } from './two-step-sums';
import type { Tale, Teller } from './two-step-tales';

export const findHidden = ({ sum, hidden }: Tale): StepSketch => ({
  ask: t`先算出${hidden}。是多少？ | Work out ${hidden}. What do you get?`,
  answer: sum.middle,
  sum: sum.first,
  nudge: t`题里哪些条件和它有关？ | Which facts in the story tell you about that?`,
  pointer: lit(
    t`对着图想一想，为什么可以用${sum.first}来算。 | Look at the bars, and see why ${sum.first} gives it.`,
    'bar:0',
  ),
});

export const meaningOfFirstStep = (tell: Teller) =>
  meaningOfStep('first-step', (recipe) => {
    const { prompt, figure, sum, hidden, asked, decoy } = tell(recipe);
    return {
      scene: sentences(prompt, t`列式是${sum.text}。 | The calculation is ${sum.text}.`),
      subject: sum.first,
      figure,
      right: capital(hidden),
      wrong: [capital(asked), capital(decoy)],
      steps: [
        {
          ask: t`${sum.text}，先算的那一步得多少？ | In ${sum.text}, what does the first step come to?`,
          answer: sum.middle,
          sum: sum.first,
          nudge: sum.nudge,
          pointer: sum.rule,
        },
      ],
      pointer: t`在图上找到${sum.first}里的每个数，说说它们是什么。 | Find each number of ${sum.first} in the picture, and say what it is.`,
      explanation: t`${sum.first} = ${sum.middle}，求的是${hidden}。有了它，才能求${asked}。
        | ${sum.first} = ${sum.middle} gives ${hidden}. You need that before you can find ${asked}.`,
    };
  });

/** What every lesson on the order of operations asks, with the sums that these tales give. */
export function orderQuestions(tell: Teller) {
  const bareSum = (recipe: Recipe): Sketch => {
    const { sum } = tell(recipe);
    return {
      ...workOut(sum.text),
      traps: [wrongOrder(sum)],
      prompt: t`想好顺序再计算：${sum.text}。 | Mind the order, and work out ${sum.text}.`,
    };
  };

  const oneCalculation = story('one-calculation', (recipe) => {
    const { prompt, figure, sum, counted, hidden } = tell(recipe);
    const working = workOut(sum.text);
    const chooseSum: StepSketch = {
      ask: t`哪个算式讲的是这件事？ | Which calculation tells this story?`,
      answer: choice(sum.text, temptingSum(sum)),
      nudge: t`这件事里，要先求出什么？ | What must you find first in this story?`,
      pointer: lit(
        t`要先求${hidden}。哪个算式会先算它？ | You need ${hidden} first. Which calculation starts with that?`,
        'bar:0',
      ),
    };
    return {
      ...working,
      prompt,
      figure,
      answer: amount(sum.result, counted),
      traps: [wrongOrder(sum, MATCH_STORY_ASK)],
      steps: [chooseSum, ...working.steps.slice(1)],
      explanation: sentences(
        t`要先求${hidden}，列式是${sum.text}。 | You need ${hidden} first, so write ${sum.text}.`,
        working.explanation,
      ),
    };
  });

  return [skill('in-order', bareSum), oneCalculation, findError('check-order', bareSum), meaningOfFirstStep(tell)];
}
