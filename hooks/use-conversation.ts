import { useEffect, useEffectEvent, useReducer, useRef } from 'react';
import { streamTurn } from '@/lib/api/stream-turn';
import { advanceConversation, startConversation } from '@/lib/conversation';
import { serverReached } from '@/lib/store/network';
import { signedOut } from '@/lib/store/session';
import { randomUUID } from '@/lib/uuid';
import type { ChildTurn, TutorSession } from '@/shared/contracts/tutor';
import { useCheer } from './use-cheer';
import { useDraft } from './use-draft';
import { useOnceFor } from './use-once-for';
import { useAppDispatch, useIsOnline } from './use-store';

export type SendTurn = (turn: Omit<ChildTurn, 'id'>) => void;

/** Resending a turn that failed with one of these codes would fail again. */
const PERMANENT_ERROR_CODES = ['conflict', 'badRequest', 'notFound'];

/** `reopen` fetches the session afresh, for when it has moved on without this phone. */
export function useConversation(opened: TutorSession, reopen: () => void) {
  const dispatch = useAppDispatch();
  const cheer = useCheer();
  const { readDraft, saveDraft } = useDraft(opened);
  const [{ session, pause }, record] = useReducer(advanceConversation, opened, startConversation);
  /** State is a render behind a double tap. */
  const isDelivering = useRef(false);

  async function deliver(turn: ChildTurn) {
    if (isDelivering.current) return;
    isDelivering.current = true;
    if (turn.action !== 'idle') saveDraft({ unsentTurn: turn });
    record({ type: 'sent', turn, at: new Date().toISOString() });
    const failure = await streamTurn(session.id, turn, (event) => {
      record(event);
      if (event.type === 'verdict' && event.verdict === 'right') void cheer('right');
    });
    isDelivering.current = false;

    if (!failure || PERMANENT_ERROR_CODES.includes(failure.code)) saveDraft({ unsentTurn: undefined });
    dispatch(serverReached(failure?.code !== 'offline'));
    if (failure) record({ type: 'failed', pause: failure });
    if (failure?.code === 'signedOut') dispatch(signedOut());
    if (failure?.code === 'conflict') reopen();
  }

  const send: SendTurn = (turn) =>
    session.unfinishedTurn ?? deliver({ ...turn, id: randomUUID(), answering: session.stage?.awaiting?.key });
  const retry = () => void (session.unfinishedTurn && deliver(session.unfinishedTurn));

  function resendSavedTurn() {
    const turn = readDraft()?.unsentTurn;
    if (!turn) return;
    // The server lower-cases ids.
    const isStored = opened.messages.some(({ id }) => id === turn.id.toLowerCase());
    if (isStored) saveDraft({ unsentTurn: undefined });
    else void deliver(turn);
  }
  useOnceFor(opened.id, resendSavedTurn);

  const isOnline = useIsOnline();
  const resume = useEffectEvent(() => pause?.code === 'offline' && retry());
  useEffect(() => void (isOnline && resume()), [isOnline]);

  return { session, pause, isWaiting: session.unfinishedTurn !== null && !pause, send, retry };
}
