import { useEffect } from 'react';
import { useAppDispatch, useAppSelector, useIsOnline } from '@/hooks/use-store';
import type { AppThunk } from '@/lib/store';
import { sendRetries } from '@/lib/store/retries';
import { sendSteps } from '@/lib/store/unit-steps';

const RETRY_EVERY_MS = 15_000;

/** Sends again and again for as long as something waits and the phone is online. */
export function useResend(hasUnsent: boolean, send: () => AppThunk<Promise<unknown>>) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!hasUnsent || !isOnline) return;
    void dispatch(send());
    const timer = setInterval(() => dispatch(send()), RETRY_EVERY_MS);
    return () => clearInterval(timer);
  }, [dispatch, hasUnsent, isOnline, send]);
}

export function useStepKeeper() {
  const hasUnsent = useAppSelector((state) => state.unitSteps.unsent.length > 0);
  useResend(hasUnsent, sendSteps);
}

export function useRetrySync() {
  const hasUnsent = useAppSelector(({ retries, session }) =>
    retries.queue.some(({ accountId }) => accountId === session.accountId),
  );
  useResend(hasUnsent, sendRetries);
}
