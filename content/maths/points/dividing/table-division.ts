import { connectIdeas, findError } from '@/content/maths/frames';
import { keyIdea, nth, skill, story, t, trap } from '@/content/maths/kit';
import type { Figure, MathsPoint, Recipe, Sketch, StepSketch } from '@/content/maths/kit';
import { calculate, rhyme, tableQuotient } from '@/content/maths/methods';
import { neighbouringFact } from '@/content/maths/misconceptions';
import { takesAwayOnce } from './misconceptions';
import { divisionStory } from './sharing-tales';

/** Draws a divisor and a quotient from the tables that a lesson has reached. */
type Facts = (recipe: Recipe) => [by: number, quotient: number];

function sameFact([by, quotient]: [number, number]) {
  const all = by * quotient;
  const fact = (a: number, b: number) => t`都想“${rhyme(a, b)}” | Both use ${a} × ${b} = ${a * b}`;
  const figure: Figure = { kind: 'array', rows: Math.min(by, quotient), columns: Math.max(by, quotient) };
  const step = (divisor: number): StepSketch => ({
    ...nth(tableQuotient(all, divisor).steps, -1),
    ask: t`${all} ÷ ${divisor}等于几？ | What is ${all} ÷ ${divisor}?`,
  });
  return {
    scene: t`看图，想一想${all} ÷ ${by}和${all} ÷ ${quotient}怎样算。 | Look at the picture, and think about ${all} ÷ ${by} and ${all} ÷ ${quotient}.`,
    figure,
    right: fact(by, quotient),
    wrong: [
      trap(
        neighbouringFact,
        fact(by, quotient - 1),
        t`这句口诀的得数，是被分的那个数吗？ | Does that fact give the number being divided?`,
      ),
      t`它们的商相同 | They have the same quotient`,
      trap(takesAwayOnce, t`都从${all}里减一次 | Both take away from ${all} once`),
    ],
    steps: [step(by), step(quotient)],
    pointer: t`刚才两次，你想的各是哪句口诀？ | Which table fact did you think of each time?`,
    explanation: t`同一幅图，可以横着分，也可以竖着分。一句“${rhyme(by, quotient)}”能算这两道除法。
      | The same picture splits into rows or into columns, so ${by} × ${quotient} = ${all} solves both divisions.`,
  };
}

/** What the lessons on 用口诀求商 share, whichever tables they use. */
export function tableDivision(facts: Facts): Pick<MathsPoint, 'explainBack' | 'misconceptions' | 'generators'> {
  const findQuotient = (recipe: Recipe): Sketch => {
    const [by, quotient] = facts(recipe);
    const all = by * quotient;
    return {
      ...calculate(tableQuotient(all, by)),
      figure: {
        kind: 'numberLine',
        from: 0,
        to: all,
        step: by,
        labels: [0, all],
        jumps: [{ from: 0, to: by, label: `${by}` }],
      },
      solvedFigure: { kind: 'groups', groups: quotient, each: by },
      traps: [trap(takesAwayOnce, all - by), trap(neighbouringFact, quotient + 1)],
    };
  };
  return {
    explainBack: {
      ask: t`你是怎样很快找到商的？ | How did you find the quotient quickly?`,
      keyIdeas: [
        keyIdea(
          t`想口诀：除数乘几得被除数，商就是几。 | I think what times the divisor makes the total.`,
          '口诀, 乘, times, multipl, table',
          t`哪种学过的运算帮了你？ | Which operation that you know helped you?`,
        ),
      ],
      weakReason: t`用大数减去小数。 | I take the small number from the big number.`,
    },
    misconceptions: [takesAwayOnce],
    generators: [
      skill('find-quotient', findQuotient),
      story('share-out', (recipe) => {
        const [by, quotient] = facts(recipe);
        return divisionStory(recipe.random, [by * quotient, by], tableQuotient);
      }),
      connectIdeas('same-fact', (recipe) =>
        sameFact(
          recipe.random.until(
            () => facts(recipe),
            ([a, b]) => a !== b,
          ),
        ),
      ),
      findError('check-a-friend', findQuotient),
    ],
  };
}
