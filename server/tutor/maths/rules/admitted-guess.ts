import { THANKS_FOR_HONESTY } from '@/server/tutor/maths/wording/explaining';
import { line } from '@/server/tutor/maths/wording/phrasing';
import { isOwnSolution } from './budget';
import { fixedMove, type Move } from './move';
import { askAgain, askToPickReason } from './question';
import { easier, type LessonState, stalled, withMood, withoutHabits, withTask } from './state';

/** Withdraws the praise and the harder problem that a guess may have earned. */
function withdrawPraise(before: LessonState): LessonState {
  const state = withoutHabits(before, ['corrected', 'cameBack', 'keptTrying']);
  return { ...withMood(state, { quickRights: 0, isOwedChallenge: false }), ownWorking: null };
}

function withdrawCredit(state: LessonState): LessonState {
  const lastResult = state.results.at(-1);
  const results = state.results.map((result) => (result === lastResult ? { ...result, wasGuessed: true } : result));
  const habits = state.habits.filter((habit) => habit !== 'solvedAlone' || results.some(isOwnSolution));
  return withdrawPraise({ ...state, results, habits, difficulty: easier(state.difficulty) });
}

/** Handles "I guessed" while a problem is open. Before any answer to it, the guess was at the previous problem. */
export function withdrawLastAnswer(state: LessonState): LessonState {
  const { firstMiss, stepsDone, attempt } = state.task;
  // A guess that happens to match a trap is no evidence of its misconception.
  if (firstMiss) return withdrawPraise(withTask(state, { firstMiss: { given: firstMiss.given } }));
  return stepsDone > 0 || attempt.hasDoneSmaller ? withdrawPraise(state) : withdrawCredit(state);
}

/** Replies to "I guessed" once the problem is closed. That problem is no longer praised as the child's own work. */
export function acknowledgeGuess(before: LessonState): Move {
  const hasPickedReason = before.part === 'explain' && before.waitingFor === 'continue';
  const state = stalled(withdrawCredit(hasPickedReason ? withoutHabits(before, ['pickedReason']) : before));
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
