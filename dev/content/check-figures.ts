import type { Answer } from '@/shared/answer';
import { figureParts, isHandsOn, type Figure, type Thing } from '@/shared/figures';
import { figureFaults } from '@/shared/figures/faults';
import type { Problem, Step } from '@/shared/item';
import { inLanguage } from '@/shared/language';
import { faultIf, type Fault } from './fault';
import { memoize } from './memoize';
import { figureAtStep } from './samples';

const getFigureFaults = memoize(figureFaults);
const getFigureParts = memoize(figureParts);

const checkDrawing = (figure: Figure | undefined, place: 'board' | 'tile'): Fault[] =>
  (figure ? getFigureFaults(figure, place) : []).map((fault) => ({
    rule: `A ${figure?.kind} figure is badly drawn on its ${place}`,
    example: `${fault} in ${JSON.stringify(figure).slice(0, 300)}`,
  }));

const checkOptions = (answer: Answer) =>
  answer.kind === 'choice' ? answer.options.flatMap(({ figure }) => checkDrawing(figure, 'tile')) : [];

function checkUse({ ask, lights = [], hints, handsOn }: Step, figure?: Figure): Fault[] {
  const lit = [...lights, ...hints.flatMap((hint) => hint.lights ?? [])];
  const parts = figure && lit.length > 0 ? getFigureParts(figure) : [];
  const unknown = lit.filter((light) => !parts.includes(light));
  return [
    ...faultIf(unknown.length > 0, 'A light names no part of the figure', `${unknown} in ${figure?.kind}`),
    ...faultIf(handsOn && !(figure && isHandsOn(figure)), 'The figure cannot be handled', ask.zh),
  ];
}

/** These are drawn in profile, and always face left. */
const LEFT_FACING_THINGS: string[] = ['rabbit', 'chick', 'duck', 'bird', 'fish', 'car', 'bus'] satisfies Thing[];

function checkQueueDirection({ prompt, figure }: Problem): Fault[] {
  if (figure?.kind !== 'queue') return [];
  const facesLeft = figure.items.some((item) =>
    LEFT_FACING_THINGS.includes(typeof item === 'string' ? item : item.thing),
  );
  const frontIndex = figure.ends?.findIndex((end) => inLanguage(end, 'zh') === '前') ?? -1;
  return [
    ...faultIf(facesLeft && frontIndex === 1, 'A queue faces away from its front', prompt.zh),
    ...faultIf(
      /\b(front|behind)\b/.test(prompt.en) && frontIndex < 0,
      'A queue needs `ends` to mark its front',
      prompt.zh,
    ),
  ];
}

export function checkFigures(problem: Problem): Fault[] {
  const questions = [problem, ...problem.steps];
  const boards = new Set([problem.solvedFigure, ...questions.map(({ figure }) => figure)]);
  return [
    ...[...boards].flatMap((figure) => checkDrawing(figure, 'board')),
    ...[...new Set(questions.map(({ answer }) => answer))].flatMap(checkOptions),
    ...checkQueueDirection(problem),
    ...problem.steps.flatMap((step, index) => checkUse(step, figureAtStep(problem, index))),
  ];
}
