import { randomUUID } from 'node:crypto';
import type { MessageRow } from '@/drizzle/schema/tutor';
import type { ChildTurn, TutorMessage } from '@/shared/contracts/tutor';
import type { Speech, Turn } from './mode';

export const messageView = (message: MessageRow): TutorMessage => ({
  ...message,
  createdAt: message.createdAt.toISOString(),
});

export function turnOf({ id, text, action, moodSignal, createdAt }: MessageRow): Turn & ChildTurn {
  return { id, text, moodSignal, action: action ?? undefined, at: createdAt.getTime() };
}

/** The tutor's messages, to follow the one at `position`. */
export function tutorRows(
  { messages }: Speech,
  last: Pick<MessageRow, 'sessionId' | 'position' | 'moodSignal' | 'createdAt'>,
): MessageRow[] {
  return messages.map(({ text, feedback = null }, index) => ({
    ...last,
    id: randomUUID(),
    position: last.position + 1 + index,
    role: 'tutor',
    text,
    feedback,
    action: null,
    verdict: null,
  }));
}

/** A child's message and the tutor's replies to it, of which an unanswered turn has none. */
export function exchangeIn(transcript: MessageRow[], messageId: string) {
  const message = transcript.find(({ id, role }) => id === messageId && role === 'child');
  if (!message) return null;
  const later = transcript.filter(({ position }) => position > message.position);
  const nextTurn = later.findIndex(({ role }) => role === 'child');
  return { message, replies: nextTurn < 0 ? later : later.slice(0, nextTurn) };
}
