import { revealsAnswer } from '@/server/guard';
import { ASK_WHOLE, LOOK_THEN_GO_ON } from '@/server/tutor/maths/wording/parts';
import { PICK_A_REASON } from '@/server/tutor/maths/wording/explaining';
import { startWith } from '@/server/tutor/maths/wording/help';
import { line, sentencesOf } from '@/server/tutor/maths/wording/phrasing';
import type { Answer, ChoiceAnswer } from '@/shared/answer';
import type { Hint, Step, Trap } from '@/shared/item';
import { type Bilingual, inLanguage } from '@/shared/language';
import type { LessonState, Reached, Task } from './state';

interface Question {
  ask: Bilingual;
  answer: Answer;
  traps: Trap[];
  hints: Hint[];
  /** Its answer is the problem's. */
  isFinal: boolean;
}

const ASKS_TO_TELL = /(自己的话|说说|说一说|讲讲|讲一讲|\btell me\b|own words)[^?？]*$/i;

export const currentStep = ({ problem, stepsDone }: Task) => problem.steps[stepsDone];

export const stepsLeft = ({ problem, stepsDone }: Task) => problem.steps.length - stepsDone;

/** A step that offers options cannot be asked while they are hidden, so its first hint is given instead. */
const getStartingHint = ({ ask, answer, hints, lights }: Step): Hint =>
  answer.kind === 'choice' || answer.kind === 'comparison' ? hints[0] : { ...startWith(ask), lights };

export function currentQuestion(task: Task): Question {
  const { prompt, answer, traps, steps } = task.problem;
  const step = currentStep(task);
  const finalTraps = [...(steps.at(-1)?.traps ?? []), ...traps];
  if (task.isWhole || !step) {
    const hints = step ? [getStartingHint(step)] : [];
    return { ask: prompt, answer, traps: [...traps, ...finalTraps], hints, isFinal: true };
  }
  if (step.simpler && task.attempt.scaffold?.kind === 'smaller') {
    return { ...step.simpler, traps: [], hints: [], isFinal: false };
  }
  const isFinal = stepsLeft(task) === 1;
  return { ...step, traps: isFinal ? finalTraps : (step.traps ?? []), isFinal };
}

export function getQuestionScope(task: Task): Reached {
  if (currentQuestion(task).isFinal) return 'problem';
  return task.attempt.scaffold?.kind === 'smaller' ? 'smaller' : 'step';
}

export const isGuided = ({ stepsDone, isWhole }: Task) => stepsDone > 0 && !isWhole;

/** The first key idea and a tempting but poor reason, in an order that the child cannot learn. */
export function reasonChoice({ task, seed }: LessonState): ChoiceAnswer {
  const { keyIdeas, weakReason } = task.problem.explainBack;
  const options = [...keyIdeas.slice(0, 1).map(({ idea }) => ({ label: idea })), { label: weakReason }];
  const correct = seed % 2;
  return { kind: 'choice', correct, options: correct === 0 ? options : options.reverse() };
}

export function explanationAsked({ task, explaining }: LessonState): Bilingual {
  const { ask, keyIdeas } = task.problem.explainBack;
  return keyIdeas[explaining.followUp ?? -1]?.followUp ?? ask;
}

/** "Tell me in your own words" is left out of the question, since the child only picks. */
export function askToPickReason(state: LessonState): string {
  const questions = sentencesOf(state.task.problem.explainBack.ask[state.language]).filter(
    (sentence) => !ASKS_TO_TELL.test(sentence),
  );
  return line(state, ...questions, PICK_A_REASON);
}

export function getBoardFigure(task: Task) {
  const { problem, stepsDone, isWhole, attempt } = task;
  if (stepsLeft(task) === 0 && problem.solvedFigure) return problem.solvedFigure;
  const isUntouched = isWhole && stepsDone === 0 && attempt.hintsUsed === 0;
  const reached = isUntouched ? [] : problem.steps.slice(0, stepsDone + 1);
  return reached.findLast(({ figure }) => figure)?.figure ?? problem.figure ?? null;
}

export function boardLines({ task, language }: LessonState): string[] {
  const written = task.problem.steps.slice(0, task.stepsDone).map(({ writes }) => inLanguage(writes, language));
  return [...written, ...task.ownLines];
}

/** Brings the child back to whatever the tutor is waiting for. */
export function askAgain(state: LessonState): string {
  const { waitingFor, task } = state;
  if (waitingFor === 'explanation') return line(state, explanationAsked(state));
  if (waitingFor === 'reason') return line(state, PICK_A_REASON);
  if (waitingFor !== 'answer') return line(state, LOOK_THEN_GO_ON);
  return line(state, task.isWhole ? ASK_WHOLE : currentQuestion(task).ask);
}

/** Whether the words state the answer to this step, a later step or the whole problem. */
export function givesAway(state: LessonState, words: string): boolean {
  const { task, language } = state;
  if (task.outcome) return false;
  const question = currentQuestion(task);
  const problem = [task.problem.prompt[language], question.ask[language], ...boardLines(state)].join('\n');
  const pending = new Set([question, ...task.problem.steps.slice(task.stepsDone)].map(({ answer }) => answer));
  return [...pending].some((answer) => revealsAnswer({ reply: words, answer, problem }));
}
