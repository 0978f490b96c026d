import { amount, calc, calculation, clauses, nth, sentences, t, trap } from '@/content/maths/kit';
import type { Bilingual, Counted, Sketch, StepSketch, TrapSketch, Working } from '@/content/maths/kit';
import { isChoosing, plainAnswer } from '@/content/maths/kit/settle';
import { isPresent, isValue, show } from '@/content/maths/kit/text';
import { choosesWrongOperation } from '@/content/maths/misconceptions';
import { simpleSum } from '@/content/maths/written/sums';
import { exactValue, parseExpression, type Operator } from '@/shared/arithmetic';

/** A method that words its own question. */
export type Exercise = Working & Pick<Sketch, 'prompt'>;

const sumOf = ({ routes = [] }: Working) => nth(routes, 0);

/** Its steps, with its own figure brought onto the board at the first of them. */
export const stepsOf = ({ steps, figure }: Working): StepSketch[] =>
  steps.map((step, index) => (index === 0 ? { ...step, figure: step.figure ?? figure } : step));

/** Works `sum` by first turning it, in these steps, into a sum that has a method. */
export function ledUpTo(working: Working, sum: string, steps: (StepSketch & { writes: string })[]): Working {
  const lines = clauses(steps.map(({ writes }) => writes));
  return {
    ...working,
    figure: undefined,
    routes: [...new Set([sum, ...(working.routes ?? [])])],
    steps: [...steps, ...stepsOf(working)],
    explanation: sentences(steps.length > 0 && t`${lines}。 | ${lines}.`, working.explanation),
  };
}

export const calculate = (working: Working, instruction: Bilingual = t`算一算 | Work it out`): Exercise => ({
  ...working,
  prompt: t`${instruction}：${sumOf(working)} | ${instruction}: ${sumOf(working)}`,
});

export interface Telling
  extends Pick<Sketch, 'prompt' | 'figure' | 'traps' | 'explainBack'>, Pick<StepSketch, 'nudge' | 'pointer'> {
  counted?: Counted;
  /** Why this is the calculation. It opens the explanation. */
  because: Bilingual;
}

const TEMPTING: Record<Operator, Operator> = { '+': '-', '-': '+', '×': '+', '÷': '×' };

function temptingSum(sum: string): TrapSketch | undefined {
  const expression = parseExpression(sum);
  const simple = expression && simpleSum(expression);
  if (!simple) return undefined;
  return { ...trap(choosesWrongOperation, `${simple.a.text} ${TEMPTING[simple.operator]} ${simple.b.text}`), rank: 2 };
}

/** Asks for the calculation first (列式), and then works it. The telling's traps are wrong calculations. */
export function wordProblem(working: Working, telling: Telling): Exercise {
  const { prompt, figure, counted, nudge, pointer, because, explainBack } = telling;
  const sum = sumOf(working);
  const wrongSums = [...(telling.traps ?? []), temptingSum(sum)].filter(isPresent);
  const wrongResults = wrongSums.flatMap((wrong) => {
    const written = isValue(wrong.given) ? show(wrong.given) : '';
    return exactValue(written)?.gte(0)
      ? { ...wrong, given: calc(written, sum.includes('/') ? 'fraction' : 'decimal') }
      : [];
  });
  const bare = isChoosing(working.answer) ? undefined : plainAnswer(working.answer);
  const steps = stepsOf(working);
  return {
    ...working,
    prompt,
    figure,
    explainBack,
    answer: bare?.kind === 'number' ? { ...bare, ...amount(bare.value, counted) } : working.answer,
    traps: [...wrongResults, ...(working.traps ?? [])],
    steps: [
      {
        ask: t`先不用算，怎样列式？ | Before working it out, which calculation do we need?`,
        answer: calculation(sum),
        traps: wrongSums,
        nudge,
        pointer,
      },
      ...steps.slice(0, -1),
      { ...nth(steps, -1), answer: undefined },
    ],
    explanation: sentences(because, working.explanation),
  };
}
