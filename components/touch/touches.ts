import type { ViewProps } from 'react-native';
import type { Point } from '@/shared/figures';

interface Drag {
  /** How far the finger goes before it is no longer a tap. With 0, touching down is the first move. */
  startsAfter: number;
  /** `at` is within the area, `moved` is from touching down, and `step` is from the last move. */
  onMove: (finger: { at: Point; moved: Point; step: Point }) => void;
  onEnd?: (moved: Point) => void;
}

export interface TouchAreaProps extends ViewProps {
  /** Without it, a drag scrolls the page. */
  drag?: Drag;
  onPinch?: (factor: number, centre: Point) => void;
}
