import { isDeepStrictEqual } from 'node:util';
import type { Figure } from '@/shared/figures';
import { activityOn } from '@/shared/figures/hands-on';
import type { Item, Problem } from '@/shared/item';

const getStepFigure = ({ steps, figure }: Problem, stepIndex: number) =>
  steps.slice(0, stepIndex + 1).findLast((step) => step.figure)?.figure ?? figure;

const getCue = (figure: Figure | undefined) => figure && activityOn(figure)?.cue;

/**
 * The figure for a problem that is shown without its steps. A prompt such as "Colour a square for each bird" refers
 * to a figure that only its hands-on step carries.
 */
export function getStandaloneFigure(problem: Problem): Pick<Item, 'figure' | 'figureInput'> {
  const { figure, steps, isNewType } = problem;
  const firstIndex = steps.findIndex(({ handsOn }) => handsOn);
  const interactiveFigure = firstIndex >= 0 && getStepFigure(problem, firstIndex);
  if (!interactiveFigure) return { figure };

  const cue = getCue(interactiveFigure);
  const entersAnswer = steps.at(-1)?.handsOn && cue === getCue(getStepFigure(problem, steps.length - 1));
  // A later step's figure shows intermediate working, which the prompt does not describe. Empty trays show none.
  const showsInitialState = cue === 'build' || firstIndex === 0;
  const canReplaceFigure = entersAnswer || !figure || figure.kind === interactiveFigure.kind;
  const suitsPrompt =
    isDeepStrictEqual(figure, interactiveFigure) || (isNewType && showsInitialState && canReplaceFigure);
  return suitsPrompt ? { figure: interactiveFigure, figureInput: entersAnswer ? 'answer' : 'aid' } : { figure };
}
