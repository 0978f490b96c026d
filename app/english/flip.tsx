import type { ReactNode } from 'react';
import { Animated } from 'react-native';
import { useCycle } from '@/hooks/use-cycle';

/** Swings its content round from edge-on, as a card does when it is turned over. */
export function Flip({ children }: { children: ReactNode }) {
  const through = useCycle(320, 1);
  const transform = [{ scaleX: through([0.02, 0.55, 0.9, 1]) }, { scaleY: through([1.04, 1]) }];
  return <Animated.View style={{ flexGrow: 1, transform }}>{children}</Animated.View>;
}
