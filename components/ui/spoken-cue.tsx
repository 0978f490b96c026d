import { useState } from 'react';
import { useAfterSilence } from '@/hooks/use-after-silence';
import { useReadToYoungChild } from '@/hooks/use-voice';

const IMMEDIATE_DELAY_MS = 400;
const DEFAULT_DELAY_MS = 4000;

interface SpokenCueProps {
  /** Plays once, and again if it changes. */
  text: string;
  /** Plays as soon as other speech ends, instead of only when the child hesitates. */
  isImmediate?: boolean;
  /** A change restarts the delay. */
  debounceKey?: string;
}

/** Tells a child who may not read yet what to do next. It renders nothing and never interrupts other speech. */
export function SpokenCue({ text, isImmediate, debounceKey = '' }: SpokenCueProps) {
  const readOut = useReadToYoungChild();
  const [playedText, setPlayedText] = useState<string>();
  const delayMs = isImmediate ? IMMEDIATE_DELAY_MS : DEFAULT_DELAY_MS;
  useAfterSilence({ isEnabled: text !== playedText, delayMs, debounceKey: text + debounceKey }, () => {
    setPlayedText(text);
    readOut(text);
  });
  return null;
}
