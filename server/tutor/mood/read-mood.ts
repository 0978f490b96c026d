import type { MoodSignal } from '@/shared/enums';
import { normaliseMoodText, readTextSignal } from '@/shared/mood';
import { showsDistress } from './distress';

export type Mood = MoodSignal | 'distress';

/** Distress takes precedence and ignores negation, because a false negative costs the most. */
export const readMood = (text: string): Mood =>
  showsDistress(normaliseMoodText(text)) ? 'distress' : readTextSignal(text);
