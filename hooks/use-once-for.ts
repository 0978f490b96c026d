import { useEffect, useEffectEvent } from 'react';

/** Runs `action` when the component appears, and again each time `key` changes. */
export function useOnceFor(key: unknown, action: () => unknown) {
  const run = useEffectEvent(action);
  useEffect(() => void run(), [key]);
}
