import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnceFor } from '@/hooks/use-once-for';
import { useLanguage } from '@/hooks/use-store';
import { useIsVoiceOn, useMayNotReadYet, useSpeak } from '@/hooks/use-voice';
import { speaker } from '@/lib/audio/speaker';
import { getSpokenQueueEnds, spokenChoices } from '@/lib/spoken-choices';
import type { ChildTurn, LessonStage, TutorMessage } from '@/shared/contracts/tutor';
import { activityOn } from '@/shared/figures/hands-on';

/** Speaks each reply. A child who may not read yet also hears how to answer: once a question, or when they ask again. */
export function useTutorVoice(reply: TutorMessage[], stage: LessonStage | null) {
  const { t } = useTranslation();
  const language = useLanguage();
  const speak = useSpeak();
  const isVoiceOn = useIsVoiceOn();
  const mayNotReadYet = useMayNotReadYet();
  const askedAgain = useRef(false);
  const lastQuestion = useRef<string>(undefined);

  function waysToAnswer() {
    if (stage?.awaiting?.kind !== 'answer') return [];
    const activity = stage.awaiting.handsOn && stage.board?.figure && activityOn(stage.board.figure);
    if (activity) return [t(`board.cues.${activity.cue}`)];
    return [...getSpokenQueueEnds(stage.board?.figure, language), ...spokenChoices(stage.awaiting.input, language)];
  }

  useOnceFor(reply[0]?.id, () => {
    if (reply.length === 0 || !(isVoiceOn || askedAgain.current)) return;
    const tellsHow = mayNotReadYet && (askedAgain.current || stage?.awaiting?.key !== lastQuestion.current);
    lastQuestion.current = stage?.awaiting?.key;
    speak([...reply.map(({ text }) => text), ...(tellsHow ? waysToAnswer() : [])].join('\n'));
  });

  return function giveWayTo({ action }: Pick<ChildTurn, 'action'>) {
    speaker.stop();
    askedAgain.current = action === 'repeat';
  };
}
