import { useState } from 'react';
import { useCheer } from '@/hooks/use-cheer';
import { useChild } from '@/hooks/use-child';
import { useDictation } from '@/hooks/use-dictation';
import { useSpeakOrType } from '@/hooks/use-speak-or-type';
import { speaker } from '@/lib/audio/speaker';
import type { WordMark } from '@/shared/contracts/speech';
import { SPEAKING_PASS_SCORE } from '@/shared/english';

export interface Reading {
  score: number;
  words: WordMark[];
  playBack: () => void;
}

/** Records a speaking line and has it scored, or says why it has to be typed. */
export function useReading(itemId: string) {
  const cheer = useCheer();
  const [reading, setReading] = useState<Reading>();
  const { setProblem, prefersTyping, mustType, ...input } = useSpeakOrType();

  const dictation = useDictation({
    fields: { language: 'en', childId: useChild().id, itemId },
    onHeard({ transcript, score, words = [] }, clip) {
      if (score === null) return setProblem('silence');
      setProblem(undefined);
      setReading({ score, words, playBack: () => void speaker.say({ text: transcript, language: 'en', clip }) });
      if (score >= SPEAKING_PASS_SCORE) void cheer('right');
    },
    onProblem: setProblem,
  });

  return { ...input, dictation, reading, isTyping: prefersTyping || (mustType && !reading) };
}

export type ReadingTurn = ReturnType<typeof useReading>;
