import type { ReactNode } from 'react';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useCycle } from '@/hooks/use-cycle';

/** Fades in and rises a little, easing out. */
export function Appear({ children }: { children: ReactNode }) {
  const progress = useCycle(280, 1);
  const style = useAnimatedStyle(() => {
    const remaining = (1 - progress.get()) ** 3;
    return { opacity: 1 - remaining, transform: [{ translateY: 12 * remaining }] };
  });
  return <Animated.View style={style}>{children}</Animated.View>;
}

/** Swells and springs back, once. */
export function Spring({ children }: { children: ReactNode }) {
  const progress = useCycle(420, 1);
  const style = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.35, 0.7, 1], [0.9, 1.1, 0.97, 1]) }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}

export function Pulse({ children }: { children: ReactNode }) {
  const progress = useCycle(1100);
  const style = useAnimatedStyle(() => ({ opacity: interpolate(progress.get(), [0, 0.5, 1], [1, 0.5, 1]) }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
