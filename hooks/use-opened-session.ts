import { isOffline } from '@/lib/api/errors';
import { useOpenSessionMutation, type SessionSource } from '@/lib/api/tutor';
import { useOnceFor } from './use-once-for';
import { useIsOnline } from './use-store';

/** Opens or resumes a conversation. `openingId` changes each time it is fetched afresh. */
export function useOpenedSession(source: SessionSource) {
  const [openSession, { data: session, error, requestId: openingId }] = useOpenSessionMutation();
  const reopen = () => void openSession(source);
  const isOnline = useIsOnline();
  useOnceFor(JSON.stringify(source), reopen);
  useOnceFor(isOnline, () => isOnline && isOffline(error) && reopen());
  return { session, error, openingId, reopen };
}
