import type { Expression } from '@/components/teacher/teacher';
import { useConversation, type SendTurn } from '@/hooks/use-conversation';
import { latestReply } from '@/lib/conversation';
import type { MoodStrip, TurnVerdict, TutorSession } from '@/shared/contracts/tutor';
import { moodSignal } from '@/shared/mood';
import { useTutorVoice } from './use-tutor-voice';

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

  const giveWayTo = useTutorVoice(reply, stage);
  const send: SendTurn = (turn) => {
    giveWayTo(turn);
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
