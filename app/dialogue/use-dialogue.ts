import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useCheer } from '@/hooks/use-cheer';
import { useConversation, type SendTurn } from '@/hooks/use-conversation';
import { useOnceFor } from '@/hooks/use-once-for';
import { useAppDispatch } from '@/hooks/use-store';
import { useIsVoiceOn, useMayNotReadYet, useReadToYoungChild, useSpeak } from '@/hooks/use-voice';
import { dialogueApi } from '@/lib/api/dialogue';
import { speaker } from '@/lib/audio/speaker';
import { latestReply, notesOn } from '@/lib/conversation';
import type { TutorMessage, TutorSession } from '@/shared/contracts/tutor';

export function useDialogue(opened: TutorSession, reopen: () => void) {
  const { t } = useTranslation();
  const conversation = useConversation(opened, reopen);
  const { id, messages, scene } = conversation.session;
  const [endDialogue, ending] = dialogueApi.useEndDialogueMutation();
  const summary = scene?.summary ?? ending.data;
  const [latest] = latestReply(messages);

  const speak = useSpeak();
  const isVoiceOn = useIsVoiceOn();
  const play = (text: string, slow = false) => speak(text, { language: 'en', slow });
  const caringWords = scene?.needsCare ? scene.notes.at(-1)?.chinese : undefined;
  const mayNotReadYet = useMayNotReadYet();
  const readOut = useReadToYoungChild();
  const readSummary = () => summary && readOut(`${summary.feedback}\n${t('dialogue.summaryGuide')}`);

  /** A model sentence precedes the line that asks for it. A child who may not read yet hears corrections too. */
  function speakReply(message: TutorMessage) {
    const suggestion = notesOn(message, conversation.session)?.suggestion;
    const speakLine = () => speak(message.text, { language: 'en', onEnd: readSummary });
    if (!suggestion) return speakLine();
    const speakSentence = () => speak(suggestion.sentence, { language: 'en', onEnd: speakLine });
    if (mayNotReadYet) speak(suggestion.tip, { onEnd: speakSentence });
    else if (suggestion.said === null) speakSentence();
    else speakLine();
  }

  useOnceFor(latest?.id, () => {
    if (!latest || !isVoiceOn) return;
    if (caringWords) speak(caringWords, { language: 'zh' });
    else if (mayNotReadYet && scene && messages.length === 1) {
      const mission = [scene.mission, ...scene.goals.map(({ text }) => text)].join('\n');
      speak(mission, { onEnd: () => play(latest.text) });
    } else speakReply(latest);
  });
  useOnceFor(ending.data, () => ending.data && readSummary());

  const cheer = useCheer();
  const reached = scene?.goals.filter(({ isReached }) => isReached).length;
  const reachedAtOpening = useRef(reached);
  useOnceFor(reached, () => reached !== reachedAtOpening.current && cheer('right'));

  const dispatch = useAppDispatch();
  useEffect(() => () => void dispatch(dialogueApi.util.invalidateTags(['Progress'])), [dispatch]);

  const send: SendTurn = (turn) => {
    speaker.stop();
    conversation.send(turn);
  };
  return { ...conversation, send, play, latest, summary, ending, finish: () => void endDialogue(id) };
}

export type DialogueFlow = ReturnType<typeof useDialogue>;
