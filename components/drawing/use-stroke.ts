import { useEffectEvent, useLayoutEffect, useState } from 'react';
import type { TouchAreaProps } from '@/components/touch/touches';
import type { Point } from '@/shared/figures';

/** Follows one finger: the points of the stroke under way, and the whole stroke once the finger lifts. */
export function useStroke(onStroke: (stroke: Point[]) => void) {
  const [{ stroke, finished }, setTouch] = useState<{ stroke: Point[]; finished?: Point[] }>({ stroke: [] });
  const report = useEffectEvent(onStroke);
  useLayoutEffect(() => {
    if (finished) report(finished);
  }, [finished]);

  const drag: TouchAreaProps['drag'] = {
    startsAfter: 0,
    onMove: ({ at }) => setTouch((touch) => ({ ...touch, stroke: [...touch.stroke, at] })),
    onEnd: () => setTouch((touch) => (touch.stroke.length > 0 ? { stroke: [], finished: touch.stroke } : touch)),
  };
  return { drag, stroke };
}
