import { useState } from 'react';
import type { SendTurn } from '@/hooks/use-conversation';
import { useDictation, type DictationProblem } from '@/hooks/use-dictation';
import { useDraftText } from '@/hooks/use-draft';
import { useIdleNudge } from '@/hooks/use-idle-nudge';
import { useOnceFor } from '@/hooks/use-once-for';
import { useLanguage } from '@/hooks/use-store';
import { useSpeechOptions } from '@/hooks/use-voice';
import type { Awaiting, TutorSession } from '@/shared/contracts/tutor';
import { LIMITS } from '@/shared/limits';
import type { BoardAnswer } from './use-board';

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
    },
    onProblem: setSpeechNote,
  });

  const isHeld = awaiting.kind === 'continue' || isWaiting || wasNudged || isBusyElsewhere;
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
