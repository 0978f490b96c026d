import type { Answer } from '@/shared/answer';
import { figureParts, isHandsOn, type Figure } from '@/shared/figures';
import { figureFaults } from '@/shared/figures/faults';
import type { Problem, Step } from '@/shared/item';
import { faultIf, type Fault } from './fault';
import { figureAtStep } from './samples';

const checkDrawing = (figure: Figure | undefined, place: 'board' | 'tile'): Fault[] =>
  (figure ? figureFaults(figure, place) : []).map((fault) => ({
    rule: `A ${figure?.kind} figure is badly drawn on its ${place}`,
    example: `${fault} in ${JSON.stringify(figure).slice(0, 300)}`,
  }));

const checkOptions = (answer: Answer) =>
  answer.kind === 'choice' ? answer.options.flatMap(({ figure }) => checkDrawing(figure, 'tile')) : [];

function checkUse({ ask, lights = [], hints, handsOn }: Step, figure?: Figure): Fault[] {
  const lit = [...lights, ...hints.flatMap((hint) => hint.lights ?? [])];
  const parts = figure && lit.length > 0 ? figureParts(figure) : [];
  const unknown = lit.filter((light) => !parts.includes(light));
  return [
    ...faultIf(unknown.length > 0, 'A light names no part of the figure', `${unknown} in ${figure?.kind}`),
    ...faultIf(handsOn && !(figure && isHandsOn(figure)), 'The figure cannot be handled', ask.zh),
  ];
}

export function checkFigures(problem: Problem): Fault[] {
  const questions = [problem, ...problem.steps];
  const boards = new Set([problem.solvedFigure, ...questions.map(({ figure }) => figure)]);
  return [
    ...[...boards].flatMap((figure) => checkDrawing(figure, 'board')),
    ...[...new Set(questions.map(({ answer }) => answer))].flatMap(checkOptions),
    ...problem.steps.flatMap((step, index) => checkUse(step, figureAtStep(problem, index))),
  ];
}
