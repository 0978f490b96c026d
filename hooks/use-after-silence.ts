import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAppActive } from './use-app-active';
import { useIsInInterlude } from './use-day';
import { useNowSaying } from './use-voice';

interface SilenceOptions {
  isEnabled: boolean;
  delayMs: number;
  /** A change restarts the delay. */
  debounceKey: string;
}

/** Calls `callback` once the screen has been visible, with no speech, for `delayMs`. */
export function useAfterSilence({ isEnabled, delayMs, debounceKey }: SilenceOptions, callback: () => void) {
  const isSilent = useNowSaying() === null;
  const isFocused = useIsFocused();
  const isAppActive = useAppActive();
  const isCovered = useIsInInterlude();
  const isRunning = isEnabled && isSilent && isFocused && isAppActive && !isCovered;
  const runCallback = useEffectEvent(callback);

  useEffect(() => {
    if (!isRunning) return;
    const timer = setTimeout(() => runCallback(), delayMs);
    return () => clearTimeout(timer);
  }, [isRunning, delayMs, debounceKey]);
}
