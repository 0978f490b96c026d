import { useEffect, useEffectEvent, useReducer, useRef } from 'react';
import { streamTurn } from '@/lib/api/stream-turn';
import { advanceConversation, startConversation } from '@/lib/conversation';
import { serverReached } from '@/lib/store/network';
import { signedOut } from '@/lib/store/session';
import { randomUUID } from '@/lib/uuid';
import type { ChildTurn, TutorSession } from '@/shared/contracts/tutor';
import { useCheer } from './use-cheer';
import { useAppDispatch, useIsOnline } from './use-store';

export type SendTurn = (turn: Omit<ChildTurn, 'id'>) => void;

/** `reopen` fetches the session afresh, for when it has moved on without this phone. */
export function useConversation(opened: TutorSession, reopen: () => void) {
  const dispatch = useAppDispatch();
  const cheer = useCheer();
  const [{ session, pause }, record] = useReducer(advanceConversation, opened, startConversation);
  /** State is a render behind a double tap. */
  const isDelivering = useRef(false);

  async function deliver(turn: ChildTurn) {
    if (isDelivering.current) return;
    isDelivering.current = true;
    record({ type: 'sent', turn, at: new Date().toISOString() });
    const failure = await streamTurn(session.id, turn, (event) => {
      record(event);
      if (event.type === 'verdict' && event.verdict === 'right') void cheer('right');
    });
    isDelivering.current = false;

    dispatch(serverReached(failure?.code !== 'offline'));
    if (failure) record({ type: 'failed', pause: failure });
    if (failure?.code === 'signedOut') dispatch(signedOut());
    if (failure?.code === 'conflict') reopen();
  }

  const send: SendTurn = (turn) =>
    session.unfinishedTurn ?? deliver({ ...turn, id: randomUUID(), answering: session.stage?.awaiting?.key });
  const retry = () => void (session.unfinishedTurn && deliver(session.unfinishedTurn));

  const isOnline = useIsOnline();
  const resume = useEffectEvent(() => pause?.code === 'offline' && retry());
  useEffect(() => void (isOnline && resume()), [isOnline]);

  return { session, pause, isWaiting: session.unfinishedTurn !== null && !pause, send, retry };
}
