import type { MoodSignal } from '@/shared/enums';
import { normaliseMoodText, readTextSignal } from '@/shared/mood';
import { showsDistress } from './distress';
import { ASKS_FOR_EASIER, GRUMBLE, SELF_DOUBT } from './grumbles';

export type Mood = MoodSignal | 'distress';

/** Distress takes precedence and ignores negation, because a false negative costs the most. */
export function readMood(text: string): Mood {
  const words = normaliseMoodText(text);
  if (showsDistress(words)) return 'distress';
  return [GRUMBLE, SELF_DOUBT, ASKS_FOR_EASIER].some((cue) => cue.test(words)) ? 'frustrated' : readTextSignal(text);
}
