import { isSolvedAlone } from './budget';
import type { LessonState } from './state';

/** The child is frustrated, has needed help with this problem, or did not solve the last one unaided. */
export function isStruggling({ mood, task, results }: LessonState): boolean {
  if (mood.isLow || task.wasHelped) return true;
  const lastResult = results.at(-1);
  return lastResult !== undefined && (!isSolvedAlone(lastResult) || Boolean(lastResult.wasGuessed));
}

/** Anything harder requires an unaided right answer in this session, and no struggle since. */
export function isReadyForChallenge(state: LessonState): boolean {
  return !isStruggling(state) && (state.results.length > 0 || state.task.stepsDone > 0);
}
