import * as words from '@/server/tutor/maths/wording/answers';
import { line } from '@/server/tutor/maths/wording/phrasing';
import type { Answer } from '@/shared/answer';
import { markAnswer } from '@/shared/marking';
import { checkWorking } from '@/shared/marking/check-working';
import { matchTrap } from '@/shared/marking/match-trap';
import { matchMiddleValue } from '@/shared/marking/middle-values';
import { inNotation } from '@/shared/marking/notation';
import { helpFrom, helpMove, HINTS } from './help';
import type { Decision, Move } from './move';
import { askAgain, currentQuestion } from './question';
import { type LessonState, stalled, type Task, withHabit, withTask } from './state';
import { numbersIn } from './terms';

const partial = (move: Move): Decision => ({ verdict: 'partial', moves: [move] });

const isRightFor = (text: string) => (step: { answer: Answer }) =>
  step.answer.kind === 'number' && markAnswer(step.answer, text).verdict === 'right';

/** A true sum that leaves some of the problem's numbers for later: 25 × 3 = 75 on the way to 24 × 3. */
function ownSum({ problem }: Task, text: string): string | null {
  const working = checkWorking(text);
  if (!working?.isTrue) return null;
  const used = numbersIn(working.sum.replace(/=[^=]*$/, ''));
  const given = numbersIn(problem.routes?.[0] ?? problem.prompt.zh);
  const isRelated = given.some((number) => used.includes(number));
  return isRelated && !given.every((number) => used.includes(number)) ? working.sum : null;
}

const OPERATION = /\d[^-+×÷*]*[-+×÷*].*\d/;

const showsWorking = (text: string) => OPERATION.test(inNotation(text));

/** Whether the problem is one operation on numbers in its prompt, such as 9 + 4. */
function isSingleOperation({ problem }: Task): boolean {
  const operands = numbersIn(problem.routes?.[0] ?? '');
  const given = numbersIn(problem.prompt.zh);
  return operands.length === 2 && operands.every((operand) => given.includes(operand));
}

/**
 * Whether a number without working may be an intermediate result. It is a wrong answer instead when the problem has
 * one operation, when a step asks for another number, or when it is one digit, which a guess hits too easily.
 */
function mayBeIntermediate(task: Task, text: string): boolean {
  if (isSingleOperation(task)) return false;
  const { kind } = currentQuestion(task).answer;
  if (kind === 'expression') return true;
  return (task.isWhole || kind !== 'number') && numbersIn(inNotation(text)).join('').length > 1;
}

/** The line to write for a true middle value, empty when only the value is known, or null when it is none. */
function middleLine(task: Task, text: string): string | null {
  const { routes = [], steps } = task.problem;
  const { answer, traps } = currentQuestion(task);
  const isCopied = numbersIn(task.problem.prompt.zh).includes(text.trim());
  const middle = isCopied ? null : matchMiddleValue(routes, text);
  const isStepValue = () => steps.slice(task.stepsDone, -1).some(isRightFor(text));
  const written = middle ? `${middle.sum} = ${middle.value}` : (ownSum(task, text) ?? (isStepValue() ? '' : null));
  if (written === null || steps.slice(0, task.stepsDone).some(isRightFor(text))) return null;
  // Stopping halfway through a whole problem is not finished rather than wrong, although a misconception names it.
  return (middle && (task.isWhole || answer.kind === 'expression')) || !matchTrap(answer, traps, text) ? written : null;
}

/** "True, not finished", or null when the words hold no middle value. It never costs an attempt. */
export function middleValue(before: LessonState, text: string): Decision | null {
  const { task } = before;
  const hasWorking = showsWorking(text);
  const written = hasWorking || mayBeIntermediate(task, text) ? middleLine(task, text) : null;
  if (written === null) return null;

  const state = stalled(hasWorking ? withHabit(before, 'ownRoute') : before);
  const isRepeat = written ? task.ownLines.includes(written) : task.attempt.stalls > 0;
  if (isRepeat) return partial(helpMove('hint', [words.PART_OF_THE_WAY], helpFrom(state, HINTS)));

  const noted = written ? withTask(state, { ownLines: [...task.ownLines, written] }) : state;
  const welcome = written && hasWorking ? words.trueSoFar(written) : words.PART_OF_THE_WAY;
  return partial(
    currentQuestion(task).isFinal
      ? { id: 'carryOn', state: noted, say: line(state, welcome, words.FINISH_IT), after: [] }
      : { id: 'keepForLater', state: noted, say: line(state, welcome), after: [askAgain(state)] },
  );
}
