import { useEffect } from 'react';
import { cancelAnimation, Easing, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

const FOR_EVER = -1;

/** Runs from 0 to 1 in `duration` milliseconds, `times` over. With reduced motion it stands at 1. */
export function useCycle(duration: number, times = FOR_EVER) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration, easing: Easing.linear }), times));
    return () => cancelAnimation(progress);
  }, [progress, duration, times]);
  return progress;
}
