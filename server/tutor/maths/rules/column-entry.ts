import { BOX_DIGITS_ONLY, DIGITS_REVERSED, LAST_DIGIT_ONLY } from '@/server/tutor/maths/wording/answers';
import { line } from '@/server/tutor/maths/wording/phrasing';
import type { Answer } from '@/shared/answer';
import type { Figure } from '@/shared/figures';
import { columnWorking } from '@/shared/figures/column';
import { divisionSteps } from '@/shared/figures/division';
import { markAnswer } from '@/shared/marking';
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

/** The digits, left to right, that belong in the box of a partly written result. Empty if `figure` has no such box. */
function getBoxDigits(figure: Figure | null): { digit: number | string }[] {
  if (figure?.kind !== 'division' && figure?.kind !== 'column') return [];
  if (!figure.filled || figure.filled === 'all') return [];
  if (figure.kind === 'division') return divisionSteps(figure).slice(figure.filled);
  const { rows } = columnWorking(figure);
  const writtenCount = figure.filled - rows.slice(0, -1).flat().length;
  return writtenCount > 0 ? (rows.at(-1) ?? []).slice(writtenCount).reverse() : [];
}

/** Confirms the digits for the board's empty box and asks for the full result. Null for any other `text`. */
export function confirmBoxDigits(state: LessonState, text: string): Decision | null {
  const digits = getBoxDigits(getBoardFigure(state.task));
  const { answer, isFinal } = currentQuestion(state.task);
  if (digits.length === 0 || !isFinal || (answer.kind !== 'number' && answer.kind !== 'remainder')) return null;

  const boxValue = Number(digits.map(({ digit }) => digit).join(''));
  const accepted: Answer[] = [{ kind: 'number', value: String(boxValue) }];
  if (answer.kind === 'remainder') accepted.push({ ...answer, quotient: boxValue });
  if (!accepted.some((expected) => markAnswer(expected, text).verdict === 'right')) return null;
  const move = fixedMove('askToRetype', line(state, BOX_DIGITS_ONLY), { state: stalled(state), after: [] });
  return { verdict: 'partial', moves: [move] };
}
