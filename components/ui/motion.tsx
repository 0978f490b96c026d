import type { ReactNode } from 'react';
import { Animated } from 'react-native';
import { useCycle } from '@/hooks/use-cycle';

/** Fades in and rises a little, easing out. */
export function Appear({ children }: { children: ReactNode }) {
  const through = useCycle(280, 1);
  const style = { opacity: through([0, 0.7, 0.96, 1]), transform: [{ translateY: through([12, 3.5, 0.5, 0]) }] };
  return <Animated.View style={style}>{children}</Animated.View>;
}

/** Swells and springs back, once. */
export function Spring({ children }: { children: ReactNode }) {
  const through = useCycle(420, 1);
  return <Animated.View style={{ transform: [{ scale: through([0.9, 1.1, 0.97, 1]) }] }}>{children}</Animated.View>;
}

export function Pulse({ children }: { children: ReactNode }) {
  const through = useCycle(1100);
  return <Animated.View style={{ opacity: through([1, 0.5, 1]) }}>{children}</Animated.View>;
}
