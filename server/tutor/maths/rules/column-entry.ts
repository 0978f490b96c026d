import { DIGITS_REVERSED, LAST_DIGIT_ONLY } from '@/server/tutor/maths/wording/answers';
import { line } from '@/server/tutor/maths/wording/phrasing';
import { matchTrap } from '@/shared/marking/match-trap';
import { plainText } from '@/shared/plain-text';
import { type Decision, fixedMove } from './move';
import { currentQuestion, getBoardFigure } from './question';
import { type LessonState, stalled, type Task } from './state';

function hasColumnFigure(task: Task): boolean {
  const figure = getBoardFigure(task);
  const figures = figure?.kind === 'row' ? figure.figures : [figure];
  return figures.some((shown) => shown?.kind === 'column');
}

/** 180 in reverse is "081", or "81" once its leading zero is dropped. A single digit shows no order. */
function isReversed(typed: string, expected: string): boolean {
  const reversed = [...expected].reverse().join('');
  return typed.length > 1 && [reversed, reversed.replace(/^0+/, '')].includes(typed);
}

/**
 * Uses no attempt for correct digits typed in a column figure's working order: the whole answer from right to left,
 * or only its last digit. Null for any other `text`, and for a value that a misconception also produces.
 */
export function exemptColumnEntry(state: LessonState, text: string): Decision | null {
  const { answer, traps, isFinal } = currentQuestion(state.task);
  if (answer.kind !== 'number' || !hasColumnFigure(state.task)) return null;
  const typed = plainText(text);
  const isLastDigit = isFinal && state.task.stepsDone === 0 && typed === answer.value.at(-1);
  if (!(isLastDigit || isReversed(typed, answer.value)) || matchTrap(answer, traps, text)) return null;

  const phrase = isLastDigit ? LAST_DIGIT_ONLY : DIGITS_REVERSED;
  const move = fixedMove('askToRetype', line(state, phrase), { state: stalled(state), after: [] });
  return { verdict: isLastDigit ? 'partial' : 'form', moves: [move] };
}
