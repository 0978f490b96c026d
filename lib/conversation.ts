import type { ChildTurn, TurnEvent, TurnVerdict, TutorMessage, TutorSession } from '@/shared/contracts/tutor';

/** Why the tutor has not answered: it is resting, or the request failed with this code. */
export type Pause = { code: string };

const RESTING: Pause = { code: 'resting' };

interface Conversation {
  /** `unfinishedTurn` is the turn on its way, or the one to send again after a pause. */
  session: TutorSession;
  pause: Pause | null;
}

type ConversationEvent = TurnEvent | { type: 'sent'; turn: ChildTurn; at: string } | { type: 'failed'; pause: Pause };

export const startConversation = (session: TutorSession): Conversation => ({
  session,
  pause: session.unfinishedTurn && RESTING,
});

function withTurn(session: TutorSession, turn: ChildTurn, createdAt: string): TutorSession {
  const { id, text, moodSignal = null } = turn;
  const message: TutorMessage = { id, role: 'child', text, feedback: null, verdict: null, moodSignal, createdAt };
  const isRepeat = session.messages.some((earlier) => earlier.id === id);
  return { ...session, unfinishedTurn: turn, messages: isRepeat ? session.messages : [...session.messages, message] };
}

const marked = ({ messages, unfinishedTurn }: TutorSession, verdict: TurnVerdict) =>
  messages.map((message) => (message.id === unfinishedTurn?.id ? { ...message, verdict } : message));

export function advanceConversation({ session }: Conversation, event: ConversationEvent): Conversation {
  switch (event.type) {
    case 'sent':
      return { session: withTurn(session, event.turn, event.at), pause: null };
    case 'verdict': {
      const stage = session.stage && { ...session.stage, board: event.board, mood: event.mood };
      return { session: { ...session, messages: marked(session, event.verdict), stage }, pause: null };
    }
    case 'reply': {
      const messages = [...marked(session, event.verdict), ...event.messages];
      return {
        session: { ...session, messages, stage: event.stage, scene: event.scene, unfinishedTurn: null },
        pause: null,
      };
    }
    case 'resting':
      return { session, pause: RESTING };
    case 'failed':
      return { session, pause: event.pause };
  }
}

/** What the tutor has said since the child last spoke. */
export function latestReply(messages: TutorMessage[]): TutorMessage[] {
  return messages.slice(messages.map(({ role }) => role).lastIndexOf('child') + 1);
}

/** What goes with a line of a dialogue partner's. Any other message has nothing. */
export const notesOn = (message: TutorMessage, { messages, scene }: Pick<TutorSession, 'messages' | 'scene'>) =>
  scene?.notes[messages.filter(({ role }) => role === 'tutor').indexOf(message)];
