import { useEffect, useEffectEvent } from 'react';
import { MOOD_RULES } from '@/shared/mood';
import { useAppActive } from './use-app-active';
import type { SendTurn } from './use-conversation';
import { useIsInInterlude } from './use-day';
import type { Dictation } from './use-dictation';
import { useIsOnline } from './use-store';
import { useNowSaying } from './use-voice';

interface IdleNudge {
  isHeld: boolean;
  dictation: Dictation;
  /** The count starts again whenever this changes or a hold ends. */
  activity: string;
  send: SendTurn;
}

/** Tells the tutor of a long silence. Time spent listening, speaking, offline or away from the app is not silence. */
export function useIdleNudge({ isHeld, dictation, activity, send }: IdleNudge) {
  const isTutorSpeaking = useNowSaying() !== null;
  const isOnline = useIsOnline();
  const isAway = !useAppActive() || !isOnline;
  const isPaused =
    useIsInInterlude() || isHeld || isTutorSpeaking || isAway || dictation.isRecording || dictation.isTranscribing;
  const fire = useEffectEvent(() => send({ action: 'idle', text: '' }));
  useEffect(() => {
    if (isPaused) return;
    const timer = setTimeout(() => fire(), MOOD_RULES.idleSeconds * 1000);
    return () => clearTimeout(timer);
  }, [isPaused, activity]);
}
