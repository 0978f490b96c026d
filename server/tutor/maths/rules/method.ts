import { newLine, type Phrase } from '@/server/tutor/maths/wording/phrasing';
import * as words from '@/server/tutor/maths/wording/talk';
import { markAnswer } from '@/shared/marking';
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

/** The child has said how they are working. The reply names that way before it helps. */
export function hearMethod(state: LessonState, text: string): Move {
  const named = words.METHODS.find(({ cue }) => cue.test(text))?.reply;
  const remark = remarkOnWorking(state, text) ?? ((named && newLine(state, [named])) || words.THANKS_FOR_METHOD);
  const credited = ADMITS_GUESS.test(text) ? state : withHabit(state, 'toldMethod');
  return helpMove('useTheirMethod', [remark], helpFrom(credited, HINTS), 'they say how they worked');
}
