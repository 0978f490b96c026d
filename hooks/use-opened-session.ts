import { isOffline } from '@/lib/api/errors';
import { useOpenSessionMutation, type SessionSource } from '@/lib/api/tutor';
import { sendQuizzes } from '@/lib/store/quiz-sync';
import { useOnceFor } from './use-once-for';
import { useAppDispatch, useIsOnline } from './use-store';

/** Opens or resumes a conversation. `openingId` changes each time it is fetched afresh. */
export function useOpenedSession(source: SessionSource) {
  const dispatch = useAppDispatch();
  const [openSession, { data: session, error, requestId: openingId }] = useOpenSessionMutation();
  // A quiz that is still on the phone ends its lesson's session and unlocks the next lesson, so it goes first.
  const reopen = () => void dispatch(sendQuizzes()).then(() => openSession(source));
  const isOnline = useIsOnline();
  useOnceFor(JSON.stringify(source), reopen);
  useOnceFor(isOnline, () => isOnline && isOffline(error) && reopen());
  return { session, error, openingId, reopen };
}
