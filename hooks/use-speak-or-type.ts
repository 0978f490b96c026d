import { requestRecordingPermissionsAsync } from 'expo-audio';
import { useState } from 'react';
import type { DictationProblem } from './use-dictation';
import { useOnceFor } from './use-once-for';
import { useIsOnline } from './use-store';
import { useSpeechOptions } from './use-voice';

/** For a screen where the child speaks English: whether they can, and whether they would rather type. */
export function useSpeakOrType() {
  const isOnline = useIsOnline();
  const options = useSpeechOptions();
  const [problem, setProblem] = useState<DictationProblem>();
  const [prefersTyping, setPrefersTyping] = useState(false);

  // Asked now, so that the phone's question never comes up under a finger that is holding the button.
  async function askForMicrophone() {
    const permission = await requestRecordingPermissionsAsync().catch(() => undefined);
    if (!permission?.granted) setProblem('denied');
  }
  useOnceFor(options?.transcriber, () => options?.transcriber && askForMicrophone());

  const cannotListen = !isOnline || options?.transcriber === false;
  return {
    problem: cannotListen ? 'failed' : problem,
    setProblem,
    prefersTyping,
    mustType: cannotListen || problem === 'denied' || problem === 'failed',
    canSpeak: !cannotListen && problem !== 'denied',
    chooseTyping(isChosen: boolean) {
      setPrefersTyping(isChosen);
      setProblem(undefined);
    },
  } as const;
}
