import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { motion } from '@/lib/motion';

const FOR_EVER = -1;

/** A value that passes through `values`, at the given moments of the cycle or else evenly. */
export type Cycle = (values: number[] | string[], moments?: number[]) => Animated.AnimatedInterpolation<number>;

/**
 * Runs for `duration` milliseconds, `times` over. With reduced motion it stands at its end.
 * It uses React Native's own Animated, which keeps Reanimated out of the web app.
 */
export function useCycle(duration: number, times = FOR_EVER): Cycle {
  const [progress] = useState(() => new Animated.Value(motion.isReduced ? 1 : 0));
  useEffect(() => {
    if (motion.isReduced) return;
    const useNativeDriver = Platform.OS !== 'web';
    const once = Animated.timing(progress, {
      toValue: 1,
      duration,
      easing: Easing.linear,
      useNativeDriver,
      isInteraction: false,
    });
    const animation = times === 1 ? once : Animated.loop(once, { iterations: times });
    animation.start();
    return () => animation.stop();
  }, [progress, duration, times]);
  return (values, moments = values.map((_, index) => index / (values.length - 1))) =>
    progress.interpolate({ inputRange: moments, outputRange: values, extrapolate: 'clamp' });
}
