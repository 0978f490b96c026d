import type { LessonState, Result } from './state';
import { RESCUES } from './tasks';

/** About 15 minutes, at 30 seconds a turn. */
const TURN_BUDGET = 30;
/** The typical cost of one problem for a child who needs help with it. */
const TURNS_PER_PROBLEM = 7;
const MAX_CONSECUTIVE_UNSOLVED = 5;

export const isUnsolved = ({ outcome }: Result) => outcome === 'shown' || outcome === 'setAside';

export const isSolvedAlone = ({ outcome, purpose }: Result) => outcome === 'alone' && !RESCUES.includes(purpose);

/** Whether the child may be told that they solved the whole problem by themselves. */
export const isOwnSolution = (result: Result) => isSolvedAlone(result) && !result.wasGuided && !result.wasGuessed;

/** Whether a struggling child may be set `problemCount` more problems. */
export function hasBudgetFor({ turns, results }: LessonState, problemCount: number): boolean {
  const consecutiveUnsolved = results.length - 1 - results.findLastIndex((result) => !isUnsolved(result));
  return (
    consecutiveUnsolved + problemCount <= MAX_CONSECUTIVE_UNSOLVED &&
    turns + problemCount * TURNS_PER_PROBLEM <= TURN_BUDGET
  );
}

/**
 * Whether the summary replaces the remaining problems. Over budget, a lesson continues only while the child solves
 * problems alone. A practice has a set size, so it continues while they solve them at all.
 */
export function shouldEndEarly(state: LessonState): boolean {
  const lastResult = state.results.at(-1);
  if (!lastResult || hasBudgetFor(state, 1)) return false;
  return state.plan.kind === 'lesson' ? !isSolvedAlone(lastResult) : isUnsolved(lastResult);
}
