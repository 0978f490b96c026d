import { amount, calc, count, listOf, newType, nth, oneOf, sentences, t } from '@/content/maths/kit';
import type { Bilingual, Counted, Figure, Recipe, StepSketch } from '@/content/maths/kit';
import { valueOf } from '@/shared/arithmetic';

interface Plan extends Pick<StepSketch, 'ask' | 'nudge' | 'traps' | 'lights'> {
  name: Bilingual;
  sum: string;
}

interface Plans {
  prompt: Bilingual;
  figure?: Figure;
  /** Two or three. They may all tie, but the best may not tie with just one other. */
  plans: Plan[];
  counted: Counted;
  best: 'least' | 'most';
}

const TIE = t`都一样 | No difference`;

export const choosePlan = (id: string, write: (recipe: Recipe) => Plans) =>
  newType('choosePlan', id, (recipe) => {
    const { prompt, figure, plans, counted, best } = write(recipe);
    const rising = plans.map(({ sum }) => valueOf(sum)).sort((a, b) => a.compare(b));
    const winners = plans.filter(({ sum }) => valueOf(sum).equals(nth(rising, best === 'least' ? 0 : -1)));
    if (winners.length > 1 && winners.length < plans.length) throw new Error(`Two plans tie: ${prompt.en}`);
    const isTie = winners.length > 1;
    const { name: winner } = nth(winners, 0);
    const results = listOf(plans.map(({ sum }) => count(calc(sum), counted)));
    const extreme = best === 'least' ? t`最少 | least` : t`最多 | most`;
    const line = ({ name, sum }: Plan) => t`${name}：${sum} = ${calc(sum)} | ${name}: ${sum} = ${calc(sum)}`;
    return {
      prompt,
      figure,
      answer: oneOf([...plans.map(({ name }) => name), TIE], isTie ? TIE : winner),
      steps: [
        ...plans.map((plan) => ({
          ...plan,
          answer: amount(calc(plan.sum), counted),
          writes: line(plan),
          pointer: t`可以这样列式：${plan.sum}。 | You can write it as ${plan.sum}.`,
        })),
        {
          ask: t`比一比，你选哪一种？ | Compare them. Which do you choose?`,
          nudge: t`在这件事里，是越多越好，还是越少越好？ | In this story, is more better, or less?`,
          pointer: t`看看${results}，有${extreme}的吗？ | Look at ${results}. Does any come to the ${extreme}?`,
        },
      ],
      explanation: sentences(
        ...plans.map((plan) => t`${line(plan)}。 | ${line(plan)}.`),
        isTie
          ? t`结果相同，选哪种都一样。 | They come to the same.`
          : t`${winner}${extreme}。 | ${winner} comes to the ${extreme}.`,
      ),
    };
  });
