import { useState } from 'react';
import { useDictation } from '@/hooks/use-dictation';
import { useDraftText } from '@/hooks/use-draft';
import { useIdleNudge } from '@/hooks/use-idle-nudge';
import { useSpeakOrType } from '@/hooks/use-speak-or-type';
import { LIMITS } from '@/shared/limits';
import type { DialogueFlow } from './use-dialogue';

/** The child's next turn, spoken or typed, and how much help they have asked for. */
export function useTalkBar({ session, isWaiting, pause, summary, send }: DialogueFlow, hasSheetOpen: boolean) {
  const { scene } = session;
  const [words, setWords] = useDraftText(session, 'message');
  const [helpShown, setHelpShown] = useState<'starter' | 'answer'>();
  const input = useSpeakOrType();

  function say(text: string) {
    send({ text: text.slice(0, LIMITS.messageLength) });
    setHelpShown(undefined);
  }

  const dictation = useDictation({
    fields: { language: 'en' },
    onHeard({ transcript }) {
      input.setProblem(undefined);
      say(transcript);
    },
    onProblem: input.setProblem,
  });

  const isChildsTurn = !isWaiting && !pause && !summary && !hasSheetOpen;
  const isTyping = input.prefersTyping || input.mustType;
  const hasPendingInput = isTyping && words.trim() !== '';
  const mayNudge = isChildsTurn && !hasPendingInput && !scene?.wasNudged && !scene?.needsCare;
  useIdleNudge({ isHeld: !mayNudge, dictation, activity: `${words} ${helpShown}`, send });

  const canSubmit = hasPendingInput && !isWaiting;
  const [hasTyped, setHasTyped] = useState(false);
  return {
    ...input,
    // Once the child has typed a turn, they know why, and the chat needs the room.
    problem: isTyping && hasTyped ? undefined : input.problem,
    isTyping,
    isIdle: isChildsTurn && !dictation.isRecording && !dictation.isTranscribing,
    // The button rests while the partner thinks, as it does while words are being made out.
    dictation: { ...dictation, isTranscribing: dictation.isTranscribing || isWaiting },
    words,
    setWords,
    helpShown,
    setHelpShown,
    canSubmit,
    submit() {
      if (!canSubmit) return;
      say(words.trim());
      setWords('');
      setHasTyped(input.mustType);
    },
  };
}

export type Talk = ReturnType<typeof useTalkBar>;
