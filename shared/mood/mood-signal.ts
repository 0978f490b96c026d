import type { MoodSignal } from '@/shared/enums';
import { readTextSignal } from './text-signal';

export const MOOD_RULES = { wrongInARow: 3, idleSeconds: 45, quickRightInARow: 3, quickSeconds: 8 } as const;

interface MoodEvidence {
  text?: string;
  wrongInARow?: number;
  /** The child has not replied for `idleSeconds`. */
  idle?: boolean;
  quickRightInARow?: number;
}

/** Frustration outranks boredom, so a child who is failing is never handed a harder problem. */
export function moodSignal({
  text = '',
  wrongInARow = 0,
  idle = false,
  quickRightInARow = 0,
}: MoodEvidence): MoodSignal {
  const mood = readTextSignal(text);
  if (mood === 'frustrated' || idle || wrongInARow >= MOOD_RULES.wrongInARow) return 'frustrated';
  return mood === 'bored' || quickRightInARow >= MOOD_RULES.quickRightInARow ? 'bored' : 'ok';
}
