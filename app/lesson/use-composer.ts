import { useEffect, useEffectEvent, useState } from 'react';
import { useAppActive } from '@/hooks/use-app-active';
import type { SendTurn } from '@/hooks/use-conversation';
import { useIsInInterlude } from '@/hooks/use-day';
import { useDictation, type DictationProblem } from '@/hooks/use-dictation';
import { useOnceFor } from '@/hooks/use-once-for';
import { useLanguage } from '@/hooks/use-store';
import { useNowSaying, useSpeechOptions } from '@/hooks/use-voice';
import type { Awaiting } from '@/shared/contracts/tutor';
import { LIMITS } from '@/shared/limits';
import { MOOD_RULES } from '@/shared/mood';

/** What the child has set on the figure, and for which question. */
export interface BoardAnswer {
  key: string;
  text: string;
}

export interface ComposerOptions {
  awaiting: Awaiting;
  boardAnswer: BoardAnswer | undefined;
  isWaiting: boolean;
  wasNudged: boolean;
  /** The child is drawing on the board, or has a sheet open. */
  isBusyElsewhere: boolean;
  send: SendTurn;
}

/** The count starts again whenever `activity` changes or a hold ends. */
function useIdleNudge(isHeld: boolean, activity: string, onIdle: () => void) {
  const fire = useEffectEvent(onIdle);
  useEffect(() => {
    if (isHeld) return;
    const timer = setTimeout(() => fire(), MOOD_RULES.idleSeconds * 1000);
    return () => clearTimeout(timer);
  }, [isHeld, activity]);
}

/** The child's reply to one question, as it is typed, drawn, picked or said. */
export function useComposer({ awaiting, boardAnswer, isWaiting, wasNudged, isBusyElsewhere, send }: ComposerOptions) {
  const [answer, setAnswer] = useState('');
  const [words, setWords] = useState('');
  const [isInWords, setIsInWords] = useState(awaiting.kind === 'explanation');
  const [speechNote, setSpeechNote] = useState<DictationProblem | 'heard'>();
  const [touches, setTouches] = useState(0);

  useOnceFor(boardAnswer, () => boardAnswer?.key === awaiting.key && setAnswer(boardAnswer.text));

  const canTranscribe = useSpeechOptions()?.transcriber;
  const dictation = useDictation({
    fields: { language: useLanguage() },
    onHeard({ transcript }) {
      setWords(transcript.slice(0, LIMITS.messageLength));
      setIsInWords(true);
      setSpeechNote('heard');
    },
    onProblem: setSpeechNote,
  });

  const isTutorSpeaking = useNowSaying() !== null;
  const isHidden = !useAppActive();
  const isHeld =
    useIsInInterlude() ||
    awaiting.kind === 'continue' ||
    isWaiting ||
    wasNudged ||
    isBusyElsewhere ||
    isTutorSpeaking ||
    isHidden ||
    dictation.isRecording ||
    dictation.isTranscribing;
  useIdleNudge(isHeld, `${touches} ${answer} ${words}`, () => send({ action: 'idle', text: '' }));

  const draft = (isInWords ? words : answer).trim();
  function submit() {
    if (!draft || isWaiting) return;
    send({ text: draft });
    (isInWords ? setWords : setAnswer)('');
    setIsInWords(awaiting.kind === 'explanation');
    setSpeechNote(undefined);
  }

  return {
    answer,
    setAnswer,
    words,
    setWords,
    isInWords,
    toggleWords: () => setIsInWords(!isInWords),
    dictation: canTranscribe && speechNote !== 'denied' ? dictation : null,
    speechNote,
    noteTouch: () => setTouches(touches + 1),
    canSubmit: draft !== '' && !isWaiting,
    submit,
  };
}
