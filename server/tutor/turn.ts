import type { MessageRow } from '@/drizzle/schema/tutor';
import type { Caller } from '@/server/auth/tokens';
import { ApiError } from '@/server/http/api-error';
import type { Services } from '@/server/services';
import { sharedWork } from '@/server/shared-work';
import type { ChildTurn, TurnEvent } from '@/shared/contracts/tutor';
import { modelForTurn } from './ask-model';
import { exchangeIn, messageView, turnOf } from './messages';
import type { AskModel, Conversation, Hearing } from './mode';
import { modeNamed, surroundingsOf } from './modes';
import { insertChildMessage, messagesOf, ownedSession, type OwnedSession } from './queries';
import { savePosition, saveResponse } from './save-response';
import { yieldToVerdicts } from './yield-to-verdicts';

type Reply = Extract<TurnEvent, { type: 'reply' }>;

interface OpenTurn {
  message: MessageRow;
  hearing: Hearing;
}

/** Copies of a turn that reach this process share one model call. Between processes, the first to save wins. */
const answerOnce = sharedWork<TurnEvent | null>();

const movedOn = () =>
  new ApiError('conflict', 'The session has moved on, has ended or awaits an earlier turn. Fetch it again.');

/** Stores a new turn with its verdict, or finds it stored and unanswered. Otherwise null. */
async function openTurn(
  { db, clock }: Services,
  { session }: OwnedSession,
  conversation: Conversation,
  turn: ChildTurn,
): Promise<OpenTurn | null> {
  if (turn.answering && turn.answering !== conversation.stage()?.awaiting?.key) return null;
  const { id, text, action = null } = turn;
  const createdAt = clock.now();
  const hearing = conversation.hear({ ...turn, at: createdAt.getTime() });
  const { verdict, moodSignal } = hearing;
  const place = { sessionId: session.id, position: session.lastMessageIndex + 1, createdAt };
  const message: MessageRow = { ...place, id, role: 'child', text, action, verdict, moodSignal, feedback: null };
  if (await insertChildMessage(db, session.childId, message)) return { message, hearing };

  const [waiting, reply] = await messagesOf(db, session.id, message.position);
  return waiting?.id === id && !reply ? { message: waiting, hearing: conversation.hear(turnOf(waiting)) } : null;
}

/** No database connection is held while the model thinks. Null if another request has answered meanwhile. */
async function answer(
  services: Services,
  { session, child }: OwnedSession,
  { message, hearing }: OpenTurn,
): Promise<TurnEvent | null> {
  const { clock, log } = services;
  const start = performance.now();
  const { ask, outcomes } = modelForTurn(services, child.accountId);
  const askThenYield: AskModel = (request) => ask(request).finally(yieldToVerdicts);
  await yieldToVerdicts();
  const response = await hearing.respond(askThenYield, () => clock.now().getTime());
  const saved = response
    ? await saveResponse(services, session, message, response)
    : await savePosition(services, session, message.position);

  const ms = Math.round(performance.now() - start);
  log.info(
    { mode: session.mode, ms, verdict: message.verdict, model: outcomes, replaced: response?.replaced },
    'Tutor turn',
  );
  if (!response) return { type: 'resting' };
  if (!saved) return null;
  return {
    type: 'reply',
    verdict: response.verdict,
    messages: saved.replies.map(messageView),
    ...surroundingsOf(saved.conversation),
  };
}

/** What was said to a turn that has been answered, with the stage as it is now. */
async function storedReply(
  { db }: Services,
  caller: Pick<Caller, 'account'>,
  sessionId: string,
  messageId: string,
): Promise<Reply> {
  const exchange = exchangeIn(await messagesOf(db, sessionId), messageId);
  if (!exchange?.replies.length) throw movedOn();
  const { session, child } = await ownedSession(db, caller, sessionId);
  return {
    type: 'reply',
    verdict: exchange.message.verdict ?? 'none',
    messages: exchange.replies.map(messageView),
    ...surroundingsOf(modeNamed(session.mode).load(session.state, child)),
  };
}

/** Yields the verdict at once, and then the reply or "resting". However often a turn is sent, it counts once. */
export async function* takeTurn(
  services: Services,
  caller: Pick<Caller, 'account'>,
  sessionId: string,
  sent: ChildTurn,
): AsyncGenerator<TurnEvent> {
  // PostgreSQL gives ids back in lower case, and iOS makes them in capitals.
  const turn = { ...sent, id: sent.id.toLowerCase() };
  const owned = await ownedSession(services.db, caller, sessionId);
  const { session, child } = owned;
  const conversation = session.endedAt ? null : modeNamed(session.mode).load(session.state, child);
  const open = conversation && (await openTurn(services, owned, conversation, turn));
  if (!open) {
    const reply = await storedReply(services, caller, sessionId, turn.id);
    yield {
      type: 'verdict',
      verdict: reply.verdict,
      board: reply.stage?.board ?? null,
      mood: reply.stage?.mood ?? null,
    };
    yield reply;
    return;
  }
  const { verdict, board, mood } = open.hearing;
  yield { type: 'verdict', verdict, board, mood };
  const reply = await answerOnce(`${session.id}/${turn.id}`, () => answer(services, owned, open));
  yield reply ?? (await storedReply(services, caller, sessionId, turn.id));
}
