import { useSyncExternalStore } from 'react';

function watchClock(notify: () => void) {
  const timer = setInterval(notify, 250);
  return () => clearInterval(timer);
}

/** Counts down to a time, and stays at 0. */
export const useSecondsUntil = (time: number) =>
  useSyncExternalStore(watchClock, () => Math.max(0, Math.ceil((time - Date.now()) / 1000)));

export const useHasPassed = (time: number) => useSyncExternalStore(watchClock, () => Date.now() >= time);
