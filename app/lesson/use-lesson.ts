import { useRef } from 'react';
import type { Expression } from '@/components/teacher/teacher';
import { useConversation, type SendTurn } from '@/hooks/use-conversation';
import { useOnceFor } from '@/hooks/use-once-for';
import { useIsVoiceOn, useSpeak } from '@/hooks/use-voice';
import { speaker } from '@/lib/audio/speaker';
import { latestReply } from '@/lib/conversation';
import type { MoodStrip, TurnVerdict, TutorSession } from '@/shared/contracts/tutor';
import { moodSignal } from '@/shared/mood';

function expressionFor(verdict: TurnVerdict | null | undefined, mood: MoodStrip | null | undefined): Expression {
  if (verdict === 'right') return 'pleased';
  if (verdict === 'wrong' || mood?.tone === 'encourage' || mood?.tone === 'care') return 'gentle';
  return 'listening';
}

export function useLesson(opened: TutorSession, reopen: () => void) {
  const conversation = useConversation(opened, reopen);
  const { messages, stage } = conversation.session;
  const reply = latestReply(messages);
  const lastTurn = messages[messages.length - reply.length - 1];

  const speak = useSpeak();
  const isVoiceOn = useIsVoiceOn();
  const wantsToHear = useRef(false);
  useOnceFor(
    reply[0]?.id,
    () => reply.length > 0 && (isVoiceOn || wantsToHear.current) && speak(reply.map(({ text }) => text).join('\n')),
  );

  const send: SendTurn = (turn) => {
    speaker.stop();
    wantsToHear.current = turn.action === 'repeat';
    conversation.send({
      ...turn,
      moodSignal: moodSignal({ text: turn.text, wrongInARow: stage?.wrongInARow, idle: turn.action === 'idle' }),
    });
  };

  const expression =
    conversation.isWaiting && lastTurn?.verdict !== 'right'
      ? 'thinking'
      : expressionFor(lastTurn?.verdict, stage?.mood);
  return { ...conversation, send, reply, lastTurn, expression };
}

export type LessonFlow = ReturnType<typeof useLesson>;
