import type { Awaiting, Board, LessonStage } from '@/shared/contracts/tutor';
import { LESSON_PARTS } from '@/shared/enums';
import { inputFor } from '@/shared/marking';
import { practiseProgress } from './plan';
import { boardLines, currentQuestion, currentStep, getBoardFigure, reasonChoice } from './question';
import type { LessonState } from './state';
import { summarise } from './summary';

function boardOf(state: LessonState): Board | null {
  const { task, part, language } = state;
  if (part === 'summary') return null;
  return {
    problemId: task.problem.id,
    prompt: task.problem.prompt[language],
    figure: getBoardFigure(task),
    lights: task.attempt.lights ?? (task.isWhole ? undefined : currentStep(task)?.lights) ?? [],
    lines: boardLines(state),
  };
}

/** The board that goes with a verdict. A new problem goes up with the words that introduce it, not before. */
export const boardAfter = (before: LessonState, after: LessonState) =>
  boardOf(after.posed.length === before.posed.length ? after : before);

function awaitingOf(state: LessonState): Awaiting | null {
  const { task, waitingFor, posed, part, explaining } = state;
  const key = `${posed.length}.${part}.${waitingFor}`;
  if (waitingFor === 'nothing') return null;
  if (waitingFor === 'continue') return { kind: 'continue', key };
  if (waitingFor === 'explanation') return { kind: 'explanation', key: `${key}.${explaining.followUp ?? 'open'}` };
  if (waitingFor === 'reason') return { kind: 'answer', key, input: inputFor(reasonChoice(state)), handsOn: false };

  const { scaffold } = task.attempt;
  const form = scaffold?.kind ?? (task.isWhole ? 'whole' : 'step');
  const { answer, ask } = currentQuestion(task);
  const input = inputFor(scaffold?.kind === 'values' ? scaffold.choice : answer, ask);
  return {
    kind: 'answer',
    key: `${key}.${task.stepsDone}.${form}`,
    input: scaffold?.kind === 'ruledOut' && input.kind === 'choice' ? { ...input, ruledOut: scaffold.letter } : input,
    handsOn: form === 'step' && Boolean(currentStep(task)?.handsOn),
  };
}

function segments(count: number, current: number, fill: number): number[] {
  return Array.from({ length: count }, (_, index) => (index === current ? fill : Number(index < current)));
}

function progressOf(state: LessonState): number[] {
  const { plan, part, task, waitingFor } = state;
  const solved = task.outcome === 'shown' ? 0 : task.stepsDone / task.problem.steps.length;
  if (plan.kind === 'practice') {
    return segments(plan.size, part === 'summary' ? plan.size : plan.size - plan.queue.length - 1, solved);
  }
  const ofPart = part === 'explain' ? Number(waitingFor === 'continue') : solved;
  const fill = part === 'practise' ? practiseProgress(state) : ofPart;
  return segments(LESSON_PARTS.indexOf('summary'), LESSON_PARTS.indexOf(part), fill);
}

export const stageOf = (state: LessonState): LessonStage => ({
  part: state.part,
  progress: progressOf(state),
  board: boardOf(state),
  awaiting: awaitingOf(state),
  mood: state.mood.strip,
  wrongInARow: state.task.attempt.misses.length,
  wasNudged: state.task.attempt.wasNudged,
  offer: state.mood.offer,
  summary: state.part === 'summary' ? summarise(state) : null,
});
