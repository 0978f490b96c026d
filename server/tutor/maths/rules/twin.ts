import { CLUE_IN_ADVANCE } from '@/server/tutor/maths/wording/help';
import { line } from '@/server/tutor/maths/wording/phrasing';
import type { Problem } from '@/shared/item';
import { showAnswer } from '@/shared/marking';
import { inLanguage } from '@/shared/language';
import { helpFrom, nextHint, smallerQuestion } from './help';
import type { Transition } from './move';
import { currentQuestion } from './question';
import { easier, type LessonState, withTask } from './state';
import { draw, pose } from './tasks';
import { numbersIn } from './terms';

/** Roughly the count of digits in the working, so it grows with the steps and with the size of their numbers. */
export function measureWorkload({ steps }: Problem): number {
  const numbers = numbersIn(steps.map(({ writes }) => inLanguage(writes, 'zh')).join(' '));
  return numbers.reduce((total, number) => total + Math.log10(1 + Number(number.replace('.', ''))), steps.length);
}

/** Level 1 has no level below it, so a twin can be heavier than the original. It is redrawn only once, to bound CPU time. */
function drawTwin(state: LessonState): Problem {
  const { problem } = state.task;
  const { generatorId, focus, difficulty, isNewType } = problem;
  const wish = { asks: isNewType ? 'newType' : 'routine', generatorId, focus, difficulty: easier(difficulty) } as const;
  const first = draw(state, problem, wish);
  const repeatsAnswer = showAnswer(first.answer, 'zh') === showAnswer(problem.answer, 'zh');
  if (!repeatsAnswer && measureWorkload(first) <= measureWorkload(problem)) return first;
  const second = draw({ ...state, posed: [...state.posed, first.id] }, problem, wish);
  if (repeatsAnswer) return second;
  const isSameKind = second.generatorId === first.generatorId && second.difficulty <= first.difficulty;
  return isSameKind && measureWorkload(second) < measureWorkload(first) ? second : first;
}

/** Asks the current step. The supported step of a twin comes with its smaller question, or else with its first hint. */
export function askStep(state: LessonState): Transition {
  const { task, language } = state;
  const ask = currentQuestion(task).ask[language];
  if (task.supportedStepIndex !== task.stepsDone) return { state, after: [ask] };

  const help = helpFrom(state, [smallerQuestion, nextHint]);
  const after = help.state.task.attempt.scaffold
    ? [line(state, ...help.words, ...help.after)]
    : [ask, line(state, CLUE_IN_ADVANCE, ...help.words)];
  return { state: help.state, after };
}

/** Sets a fresh problem like the one just closed, with support at the step where the child was stuck. */
export function poseTwin(before: LessonState): Transition {
  const twin = drawTwin(before);
  const posed = pose(before, twin, 'twin');
  const supportedStepIndex = Math.min(before.task.closedAtStepIndex ?? 0, twin.steps.length - 1);
  const { state, after } = askStep(withTask(posed.state, { supportedStepIndex }));
  const [opening = '', prompt = ''] = posed.after;
  return { state, after: [opening, prompt, ...after.filter((message) => !prompt.includes(message))] };
}
