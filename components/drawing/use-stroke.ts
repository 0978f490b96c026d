import { useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { Point } from '@/shared/figures';

/** Follows one finger: the points of the stroke under way, and the whole stroke once the finger lifts. */
export function useStroke(onStroke: (stroke: Point[]) => void) {
  const [{ stroke, finished }, setTouch] = useState<{ stroke: Point[]; finished?: Point[] }>({ stroke: [] });
  const report = useEffectEvent(onStroke);
  useLayoutEffect(() => {
    if (finished) report(finished);
  }, [finished]);

  const gesture = useMemo(() => {
    const extend = ({ x, y }: { x: number; y: number }) =>
      setTouch((touch) => ({ ...touch, stroke: [...touch.stroke, [x, y]] }));
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(extend)
      .onUpdate(extend)
      .onFinalize(() =>
        setTouch((touch) => (touch.stroke.length > 0 ? { stroke: [], finished: touch.stroke } : touch)),
      );
  }, []);
  return { gesture, stroke };
}
