import { TransactionRollbackError } from 'drizzle-orm';
import type { MessageRow, SessionRow } from '@/drizzle/schema/tutor';
import { saveLessonPosition } from '@/server/courses/lessons';
import type { Database } from '@/server/database/connection';
import type { Store } from '@/server/services';
import { tutorRows } from './messages';
import type { Conversation, Response } from './mode';
import { advanceSession, flagForParent, remarkMessage } from './queries';

export async function savePosition(store: Store, { childId, lessonId }: SessionRow, lastMessageIndex: number) {
  if (lessonId) await saveLessonPosition(store, childId, lessonId, lastMessageIndex);
}

interface Step {
  replies: MessageRow[];
  turns: number;
  alongside?: (store: Store) => Promise<void>;
}

/** Stores the conversation and whatever else `alongside` writes, all or nothing. Null if another request got there first. */
export async function saveConversation(
  { db, clock }: Store,
  session: SessionRow,
  next: Conversation,
  { alongside, ...step }: Step = { replies: [], turns: session.turns },
): Promise<Conversation | null> {
  async function save(through: Database) {
    const store = { db: through, clock };
    const recorded = (await next.record?.(store, session)) ?? next;
    const now = clock.now();
    const { conversation, evidenceRows } = recorded.extractEvidence?.(session, now) ?? {
      conversation: recorded,
      evidenceRows: [],
    };
    const advance = {
      ...step,
      now,
      evidenceRows,
      state: conversation.state,
      endedAt: conversation.isOver ? now : null,
    };
    if (!(await advanceSession(through, session, advance))) throw new TransactionRollbackError();
    await alongside?.(store);
    return conversation;
  }
  try {
    // Most turns are one statement, which needs no transaction around it.
    return await (next.record || alongside ? db.transaction(save) : save(db));
  } catch (error) {
    if (error instanceof TransactionRollbackError) return null;
    throw error;
  }
}

/** Finishes the turn that `message` began. Null if another request has finished it. */
export async function saveResponse(store: Store, session: SessionRow, message: MessageRow, response: Response) {
  const { verdict, moodSignal, needsCare } = response;
  const replies = tutorRows(response, { ...message, moodSignal, createdAt: store.clock.now() });
  const isRemarked = verdict !== message.verdict || moodSignal !== message.moodSignal;
  async function annotate({ db }: Store) {
    if (isRemarked) await remarkMessage(db, message, { verdict, moodSignal });
    if (needsCare) await flagForParent(db, session.childId, message);
  }
  const conversation = await saveConversation(store, session, response.conversation, {
    replies,
    turns: response.conversation.turns ?? session.turns + 1,
    alongside: isRemarked || needsCare ? annotate : undefined,
  });
  return conversation && { conversation, replies };
}
