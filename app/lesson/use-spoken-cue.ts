import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAppActive } from '@/hooks/use-app-active';
import { useIsInInterlude } from '@/hooks/use-day';
import { useNowSaying, useReadToYoungChild } from '@/hooks/use-voice';

interface SpokenCueOptions {
  text: string;
  isEnabled: boolean;
  /** The silence that must precede the cue. */
  delayMs: number;
  /** The cue plays at most once for each value. */
  cueKey: string;
  /** A change restarts the delay. */
  debounceKey?: string;
}

/** Tells a child who may not read yet which button to tap. It never interrupts other speech. */
export function useSpokenCue({ text, isEnabled, delayMs, cueKey, debounceKey }: SpokenCueOptions) {
  const readOut = useReadToYoungChild();
  const isSilent = useNowSaying() === null;
  const isFocused = useIsFocused();
  const isAppActive = useAppActive();
  const isCovered = useIsInInterlude();
  const lastPlayedKey = useRef<string>(undefined);
  const canPlay = isEnabled && isSilent && isFocused && isAppActive && !isCovered;

  const playCue = useEffectEvent(() => {
    lastPlayedKey.current = cueKey;
    readOut(text);
  });

  useEffect(() => {
    if (!canPlay || lastPlayedKey.current === cueKey) return;
    const timer = setTimeout(() => playCue(), delayMs);
    return () => clearTimeout(timer);
  }, [canPlay, cueKey, delayMs, debounceKey]);
}
