import { randomUUID } from 'node:crypto';
import type { Caller } from '@/server/auth/tokens';
import type { Learner } from '@/server/children/queries';
import type { Database } from '@/server/database/connection';
import { ApiError, found } from '@/server/http/api-error';
import type { Services } from '@/server/services';
import { DAY } from '@/server/time';
import type { SessionSummary, TutorSession } from '@/shared/contracts/tutor';
import { messageView, turnOf, tutorRows } from './messages';
import type { AskModel, Topic } from './mode';
import { modeNamed, surroundingsOf } from './modes';
import { findResumable, insertSession, messagesOf, ownedSession, retireSession, type OwnedSession } from './queries';
import { saveConversation, savePosition, saveResponse } from './save-response';

export async function sessionView(db: Database, { session, child }: OwnedSession): Promise<TutorSession> {
  // A turn may finish between the two reads. Its replies are left out, so that the chat matches the stage.
  const messages = (await messagesOf(db, session.id)).slice(0, session.lastMessageIndex + 2);
  const unanswered = session.endedAt ? undefined : messages[session.lastMessageIndex + 1];
  return {
    ...session,
    title: session.title[child.language],
    lastMessageIndex: messages.length - 1,
    startedAt: session.startedAt.toISOString(),
    endedAt: session.endedAt?.toISOString() ?? null,
    messages: messages.map(messageView),
    ...surroundingsOf(modeNamed(session.mode).load(session.state, child)),
    unfinishedTurn: unanswered ? turnOf(unanswered) : null,
  };
}

async function resumable({ db, clock }: Services, child: Learner, topic: Topic) {
  const session = await findResumable(db, child.id, topic.resumeKey);
  if (!session) return undefined;
  const isCurrent = topic.resumesAtEnd || !session.endedAt;
  if (isCurrent && modeNamed(topic.mode).load(session.state, child)) return session;
  await retireSession(db, session, clock.now());
  return undefined;
}

async function begin(services: Services, child: Learner, topic: Topic) {
  const { db, clock, rateLimits, settings } = services;
  await rateLimits.spend({ name: 'sessions', key: child.accountId, count: settings.SESSIONS_PER_DAY, per: DAY });
  const { mode, lessonId, scenario, title, resumeKey } = topic;
  const opening = await topic.begin();
  const [id, startedAt] = [randomUUID(), clock.now()];
  const messages = tutorRows(opening, { sessionId: id, position: -1, moodSignal: 'ok', createdAt: startedAt });
  const progress = { state: opening.conversation.state, lastMessageIndex: messages.length - 1, startedAt };
  const session = await insertSession(
    db,
    { ...progress, id, childId: child.id, mode, lessonId, scenario, title, resumeKey },
    messages,
  );
  if (!session) return found(await findResumable(db, child.id, resumeKey), 'session');
  await savePosition(services, session, session.lastMessageIndex);
  return session;
}

/** Resumes the child's session on the topic, or begins one. */
export async function openSession(services: Services, child: Learner, topic: Topic): Promise<TutorSession> {
  const session = (await resumable(services, child, topic)) ?? (await begin(services, child, topic));
  return sessionView(services.db, { session, child });
}

const withoutModel: AskModel = async () => ({ kind: 'unasked' });

/** A turn that is still unanswered is finished first, in the authored wording, so that its answer counts. */
export async function endSession(services: Services, caller: Caller, sessionId: string): Promise<SessionSummary> {
  const { db, clock } = services;
  const { session, child } = await ownedSession(db, caller, sessionId);
  const conversation = modeNamed(session.mode).load(session.state, child);
  if (!conversation) throw new ApiError('conflict', 'This session is from an earlier version. Open it again.');
  if (session.endedAt) {
    await retireSession(db, session, clock.now());
    return conversation.summary();
  }

  const [unanswered] = await messagesOf(db, session.id, session.lastMessageIndex + 1);
  const response =
    unanswered && (await conversation.hear(turnOf(unanswered)).respond(withoutModel, () => clock.now().getTime()));
  if (response) await saveResponse(services, session, unanswered, response);
  else await saveConversation(services, session, conversation.ended());
  return endSession(services, caller, sessionId);
}
