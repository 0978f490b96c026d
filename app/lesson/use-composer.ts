import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAfterSilence } from '@/hooks/use-after-silence';
import type { SendTurn } from '@/hooks/use-conversation';
import { useDictation, type DictationProblem } from '@/hooks/use-dictation';
import { useDraftText } from '@/hooks/use-draft';
import { useIdleNudge } from '@/hooks/use-idle-nudge';
import { useIsKeyboardVisible } from '@/hooks/use-keyboard-visible';
import { useOnceFor } from '@/hooks/use-once-for';
import { useLanguage } from '@/hooks/use-store';
import { useMayNotReadYet, useReadToYoungChild, useSpeechOptions } from '@/hooks/use-voice';
import type { Awaiting, TutorSession } from '@/shared/contracts/tutor';
import { LIMITS } from '@/shared/limits';
import type { BoardAnswer } from './use-board';

/** The time after the read-back in which the child can record again. */
const AUTO_SUBMIT_DELAY_MS = 1200;

export interface ComposerOptions {
  session: TutorSession;
  awaiting: Awaiting;
  boardAnswer: BoardAnswer | undefined;
  isWaiting: boolean;
  wasNudged: boolean;
  /** The child is drawing on the board, or has a sheet open. */
  isBusyElsewhere: boolean;
  /** Called when the child edits the answer or the message, or starts dictating. */
  onExpand: () => void;
  send: SendTurn;
}

/** The child's reply to one question, as it is typed, drawn, picked or said. */
export function useComposer({
  session,
  awaiting,
  boardAnswer,
  isWaiting,
  wasNudged,
  isBusyElsewhere,
  onExpand,
  send,
}: ComposerOptions) {
  const { t } = useTranslation();
  const readOut = useReadToYoungChild();
  const mayNotReadYet = useMayNotReadYet();
  const isKeyboardVisible = useIsKeyboardVisible();
  const editedFigure = boardAnswer?.key === awaiting.key ? boardAnswer.made : undefined;
  const [answer, setAnswer] = useDraftText(session, 'answer', awaiting.key, editedFigure);
  const [words, setWords] = useDraftText(session, 'message', awaiting.key);
  const [isInWords, setIsInWords] = useState(awaiting.kind === 'explanation' || words !== '');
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
      readOut(t('answer.readBack', { transcript }));
    },
    onProblem: setSpeechNote,
  });

  const hasPendingInput = (answer + words).trim() !== '';
  const isHeld = awaiting.kind === 'continue' || hasPendingInput || isWaiting || wasNudged || isBusyElsewhere;
  useIdleNudge({ isHeld, dictation, activity: `${touches} ${answer} ${words}`, send });

  const draft = (isInWords ? words : answer).trim();
  useOnceFor(draft, () => draft && onExpand());
  useOnceFor(dictation.isRecording, () => dictation.isRecording && onExpand());

  function submit() {
    if (!draft || isWaiting) return;
    send({ text: draft });
    (isInWords ? setWords : setAnswer)('');
    setIsInWords(awaiting.kind === 'explanation');
    setSpeechNote(undefined);
  }

  const isIdle = !isWaiting && !isBusyElsewhere && !dictation.isRecording && !dictation.isTranscribing;
  const shouldAutoSubmit = mayNotReadYet && speechNote === 'heard' && isInWords && isIdle && !isKeyboardVisible;
  useAfterSilence({ isEnabled: shouldAutoSubmit, delayMs: AUTO_SUBMIT_DELAY_MS, debounceKey: words }, submit);

  return {
    answer,
    setAnswer,
    words,
    setWords(text: string) {
      setWords(text);
      if (speechNote === 'heard') setSpeechNote(undefined);
    },
    isInWords,
    toggleWords: () => setIsInWords(!isInWords),
    dictation: canTranscribe && speechNote !== 'denied' ? dictation : null,
    speechNote,
    noteTouch: () => setTouches(touches + 1),
    isIdle,
    canSubmit: draft !== '' && !isWaiting,
    submit,
  };
}
