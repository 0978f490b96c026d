import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { paperFinished } from '@/lib/api/papers';
import type { PaperStatus } from '@/shared/enums';
import { useAppDispatch } from './use-store';

const POLL_MS = 3000;

/** Asks again every three seconds while any of the papers is being checked, and then has the rest of the app catch up. */
export function usePaperPolling(papers: { status: PaperStatus }[], refetch: () => unknown) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isWaiting = papers.some(({ status }) => status !== 'done' && status !== 'failed');
  const poll = useEffectEvent(() => isFocused && refetch());
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(poll, POLL_MS);
    return () => {
      clearInterval(timer);
      dispatch(paperFinished());
    };
  }, [isWaiting, dispatch]);
}
