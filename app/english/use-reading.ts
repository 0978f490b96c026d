import { requestRecordingPermissionsAsync } from 'expo-audio';
import { useState } from 'react';
import { useCheer } from '@/hooks/use-cheer';
import { useChild } from '@/hooks/use-child';
import { useDictation, type DictationProblem } from '@/hooks/use-dictation';
import { useOnceFor } from '@/hooks/use-once-for';
import { useIsOnline } from '@/hooks/use-store';
import { useSpeechOptions } from '@/hooks/use-voice';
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
  const isOnline = useIsOnline();
  const options = useSpeechOptions();
  const [reading, setReading] = useState<Reading>();
  const [problem, setProblem] = useState<DictationProblem>();
  const [prefersTyping, setPrefersTyping] = useState(false);

  // Asked now, so that the phone's question never comes up under a finger that is holding the button.
  async function askForMicrophone() {
    const permission = await requestRecordingPermissionsAsync().catch(() => undefined);
    if (!permission?.granted) setProblem('denied');
  }
  useOnceFor(options?.transcriber, () => options?.transcriber && askForMicrophone());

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

  const cannotListen = !isOnline || options?.transcriber === false;
  const mustType = cannotListen || problem === 'denied' || problem === 'failed';
  return {
    dictation,
    reading,
    problem: cannotListen ? 'failed' : problem,
    isTyping: prefersTyping || (mustType && !reading),
    canSpeak: !cannotListen && problem !== 'denied',
    chooseTyping(isChosen: boolean) {
      setPrefersTyping(isChosen);
      setProblem(undefined);
    },
  } as const;
}

export type ReadingTurn = ReturnType<typeof useReading>;
