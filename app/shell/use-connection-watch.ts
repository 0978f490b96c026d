import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { useAppActive } from '@/hooks/use-app-active';
import { useAppDispatch, useIsOnline } from '@/hooks/use-store';
import { api } from '@/lib/api/base';
import { serverReached } from '@/lib/store/network';

const PROBE_EVERY_MS = 4000;

// NetInfo's own probe asks a host that is blocked in China. What matters is whether our server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

const { probeServer } = api.injectEndpoints({
  endpoints: (build) => ({
    probeServer: build.mutation<unknown, void>({ query: () => ({ url: '/health', timeout: PROBE_EVERY_MS }) }),
  }),
}).endpoints;

const probe = () => probeServer.initiate(undefined, { track: false });

/** Notices the connection going and coming, and refreshes the open screens when it or the app comes back. */
export function useConnectionWatch() {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isActive = useAppActive();

  useEffect(
    () =>
      NetInfo.addEventListener(
        ({ isConnected }) => void (isConnected === false ? dispatch(serverReached(false)) : dispatch(probe())),
      ),
    [dispatch],
  );

  useEffect(() => {
    if (isOnline || !isActive) return;
    const timer = setInterval(() => dispatch(probe()), PROBE_EVERY_MS);
    return () => clearInterval(timer);
  }, [dispatch, isOnline, isActive]);

  const isAway = !isOnline || !isActive;
  useEffect(() => (isAway ? () => void dispatch(api.internalActions.onOnline()) : undefined), [dispatch, isAway]);
}
