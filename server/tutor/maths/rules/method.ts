import { newLine, type Phrase } from '@/server/tutor/maths/wording/phrasing';
import * as words from '@/server/tutor/maths/wording/talk';
import { markAnswer, readIntent } from '@/shared/marking';
import { checkWorking } from '@/shared/marking/check-working';
import { ADMITS_GUESS } from './cues';
import { helpFrom, helpMove, HINTS } from './help';
import type { Move } from './move';
import { currentQuestion, givesAway } from './question';
import { type LessonState, withHabit } from './state';

/** What a teacher notices in a written or spoken sum: that it is false, beside the point, or sound. */
export function remarkOnWorking(state: LessonState, text: string): Phrase | null {
  const working = checkWorking(text);
  if (!working) return null;
  if (!working.isTrue) return words.checkThisPart(working.sum.replace(/\s*=.*$/, ''));

  const { reading, verdict } = markAnswer(currentQuestion(state.task).answer, working.sum);
  if (verdict === 'wrong' && state.task.attempt.misses.includes(reading ?? '')) return words.doesNotFit(working.sum);
  return givesAway(state, working.sum) ? words.THAT_PART_HOLDS : words.thatPartHolds(working.sum);
}

/** Records the habit only if `text` names a method or shows a calculation. */
export function creditMethod(state: LessonState, text: string): LessonState {
  const showsMethod = readIntent(text) === 'method' || checkWorking(text) !== null;
  return showsMethod && !ADMITS_GUESS.test(text) ? withHabit(state, 'toldMethod') : state;
}

/** The child has said how they are working. The reply names that way before it helps. */
export function hearMethod(state: LessonState, text: string): Move {
  const named = words.METHODS.find(({ cue }) => cue.test(text))?.reply;
  const remark = remarkOnWorking(state, text) ?? ((named && newLine(state, [named])) || words.THANKS_FOR_METHOD);
  return helpMove('useTheirMethod', [remark], helpFrom(creditMethod(state, text), HINTS), 'they say how they worked');
}
