import { useRef, useState } from 'react';

/** Runs a form's action, one at a time so that a double tap sends nothing twice, and keeps why it failed. */
export function useAttempt() {
  const isRunning = useRef(false);
  const [{ isBusy, error }, setState] = useState<{ isBusy: boolean; error?: unknown }>({ isBusy: false });

  async function attempt(work: () => Promise<unknown>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true });
    const failure = await work().then(
      () => undefined,
      (reason: unknown) => reason,
    );
    isRunning.current = false;
    setState({ isBusy: false, error: failure });
  }

  return { attempt, isBusy, error, clearError: () => setState((state) => ({ isBusy: state.isBusy })) };
}
