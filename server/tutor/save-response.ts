import { TransactionRollbackError } from 'drizzle-orm';
import type { MessageRow, SessionRow } from '@/drizzle/schema/tutor';
import { saveLessonPosition } from '@/server/courses/lessons';
import type { Store } from '@/server/services';
import { tutorRows } from './messages';
import type { Conversation, Response } from './mode';
import { advanceSession, flagForParent, insertMessages, remarkMessage } from './queries';

export async function savePosition(store: Store, { childId, lessonId }: SessionRow, lastMessageIndex: number) {
  if (lessonId) await saveLessonPosition(store, childId, lessonId, lastMessageIndex);
}

/** Stores the conversation and whatever else `alongside` writes, all or nothing. Null if another request got there first. */
export async function saveConversation(
  { db, clock }: Store,
  session: SessionRow,
  next: Conversation,
  change: Partial<SessionRow> = {},
  alongside?: (store: Store) => Promise<void>,
): Promise<Conversation | null> {
  try {
    return await db.transaction(async (transaction) => {
      const store = { db: transaction, clock };
      const conversation = (await next.record?.(store, session)) ?? next;
      const endedAt = conversation.isOver ? clock.now() : undefined;
      if (!(await advanceSession(transaction, session, { ...change, state: conversation.state, endedAt })))
        transaction.rollback();
      await alongside?.(store);
      return conversation;
    });
  } catch (error) {
    if (error instanceof TransactionRollbackError) return null;
    throw error;
  }
}

/** Finishes the turn that `message` began. Null if another request has finished it. */
export async function saveResponse(store: Store, session: SessionRow, message: MessageRow, response: Response) {
  const { verdict, moodSignal } = response;
  const replies = tutorRows(response, { ...message, moodSignal, createdAt: store.clock.now() });
  const lastMessageIndex = message.position + replies.length;
  const change = { lastMessageIndex, turns: response.conversation.turns ?? session.turns + 1 };
  const conversation = await saveConversation(store, session, response.conversation, change, async (inside) => {
    await insertMessages(inside.db, replies);
    if (verdict !== message.verdict || moodSignal !== message.moodSignal)
      await remarkMessage(inside.db, message, { verdict, moodSignal });
    if (response.needsCare) await flagForParent(inside.db, session.childId, message);
    await savePosition(inside, session, lastMessageIndex);
  });
  return conversation && { conversation, replies };
}
