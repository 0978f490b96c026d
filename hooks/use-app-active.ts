import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watch(notify: () => void) {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

export const useAppActive = () => useSyncExternalStore(watch, () => AppState.currentState === 'active');
