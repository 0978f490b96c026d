import { THANKS_FOR_HONESTY } from '@/server/tutor/maths/wording/explaining';
import { line } from '@/server/tutor/maths/wording/phrasing';
import { isOwnSolution } from './budget';
import { fixedMove, type Move } from './move';
import { askAgain, askToPickReason } from './question';
import { type LessonState, stalled, withTask } from './state';

function withdrawCredit(state: LessonState): LessonState {
  const lastResult = state.results.at(-1);
  const results = state.results.map((result) => (result === lastResult ? { ...result, wasGuessed: true } : result));
  const habits = state.habits.filter((habit) => habit !== 'solvedAlone' || results.some(isOwnSolution));
  return { ...state, results, habits, ownWorking: null };
}

/** A guess that happens to match a trap is no evidence of its misconception. */
export function withdrawMisconception(state: LessonState): LessonState {
  const { firstMiss } = state.task;
  return firstMiss ? withTask(state, { firstMiss: { given: firstMiss.given } }) : state;
}

/** Replies to "I guessed" once the problem is closed. That problem is no longer praised as the child's own work. */
export function acknowledgeGuess(before: LessonState): Move {
  const state = stalled(withdrawCredit(before));
  const say = line(state, THANKS_FOR_HONESTY);
  if (state.waitingFor === 'continue') {
    const explanation = state.task.problem.explanation[state.language];
    return fixedMove('acknowledgeGuess', say, { state, after: [explanation, askAgain(state)] });
  }
  return fixedMove('acknowledgeGuess', say, {
    state: { ...state, waitingFor: 'reason' },
    after: [askToPickReason(state)],
  });
}
