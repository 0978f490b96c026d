import { calc, lit, newType, sentences, t } from '@/content/maths/kit';
import type { Bilingual, Figure, Recipe, StepSketch } from '@/content/maths/kit';
import { withMinusSigns } from '@/content/maths/kit/text';
import type { NumberForm } from '@/shared/arithmetic';

interface Pattern {
  /** Two or three sums, shown with their results. */
  known: string[];
  next: string;
  form?: NumberForm;
  /** Questions that bring the pattern out. */
  steps: StepSketch[];
  /** The pattern and why it holds, in a sentence or two. */
  rule: Bilingual;
}

export const guessAndTest = (id: string, write: (recipe: Recipe) => Pattern) =>
  newType('guessAndTest', id, (recipe) => {
    const { known, next, form, steps, rule } = write(recipe);
    const answer = calc(next, form);
    const ending = (last: string): Figure => ({
      kind: 'expression',
      lines: [...known.map((sum) => `${sum} = ${calc(sum, form)}`), `${next} = ${last}`].map(withMinusSigns),
    });
    return {
      prompt: t`找一找规律，先猜${next}的得数，再验证。 | Find the pattern. Predict ${next}, then check it.`,
      figure: ending('□'),
      answer,
      routes: [next],
      steps: [
        ...steps,
        {
          ask: t`照这个规律，${next}得多少？ | Following the pattern, what is ${next}?`,
          sum: next,
          nudge: t`算式里什么没变，什么变了？得数跟着怎样变？ | What stays the same, what changes, and how does the result follow?`,
          pointer: lit(
            t`把最后一行和它上面的一行比一比。 | Compare the last line with the line above it.`,
            `line:${known.length - 1}`,
            `line:${known.length}`,
          ),
        },
      ],
      solvedFigure: ending(answer),
      explanation: sentences(rule, t`所以${next} = ${answer}。 | So ${next} = ${answer}.`),
    };
  });
