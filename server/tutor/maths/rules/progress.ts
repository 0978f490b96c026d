import { describeRemaining, QUIZ_FOLLOWS } from '@/server/tutor/maths/wording/parts';
import { line } from '@/server/tutor/maths/wording/phrasing';
import { matchesOutsideProblem } from './child-questions';
import { ASKS_PROGRESS } from './cues';
import { breakOffer } from './mood';
import { fixedMove, type Move } from './move';
import { goOn } from './plan';
import { askAgain } from './question';
import { isStruggling } from './readiness';
import { type LessonState, withMood } from './state';
import { closeTask } from './tasks';

/** Counts the problems after the current one by running the plan forward, with each of them solved. */
function countRemainingProblems(state: LessonState): number {
  const closed = state.task.outcome ? state : closeTask(state, state.task.wasHelped ? 'helped' : 'alone');
  const next = goOn(closed).state;
  if (next.part === 'summary') return 0;
  return Number(next.waitingFor === 'answer') + countRemainingProblems(next);
}

/** Answers "how many are left?". Null if `text` does not ask it, or only quotes the problem. */
export function reportProgress(before: LessonState, text: string): Move | null {
  if (!matchesOutsideProblem(before, ASKS_PROGRESS, text)) return null;

  const state = isStruggling(before) ? withMood(before, { offer: 'break' }) : before;
  const remaining = describeRemaining(countRemainingProblems(state));
  const say = line(state, remaining, state.plan.kind === 'lesson' ? QUIZ_FOLLOWS : '');
  return fixedMove('reportProgress', say, { state, after: [...breakOffer(state), askAgain(state)] });
}
