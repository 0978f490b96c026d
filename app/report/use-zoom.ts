import { useState } from 'react';
import type { TouchAreaProps } from '@/components/touch/touches';
import { clamp } from '@/shared/numbers';

const MOST_ZOOM = 4;
const STEP = 2;

/** Places are measured from the frame's centre, in shares of its sides. */
const WHOLE = { scale: 1, x: 0, y: 0 };
type Framing = typeof WHOLE;

function inFrame({ scale, x, y }: Framing): Framing {
  const slack = (scale - 1) / 2;
  return { scale, x: clamp(x, -slack, slack), y: clamp(y, -slack, slack) };
}

const scaledBy =
  (factor: number, stillX = 0, stillY = 0) =>
  (before: Framing) => {
    const scale = clamp(before.scale * factor, 1, MOST_ZOOM);
    const growth = scale / before.scale;
    return inFrame({ scale, x: stillX + (before.x - stillX) * growth, y: stillY + (before.y - stillY) * growth });
  };

/** Pinching, dragging and stepwise zoom for something that fills a frame of this size. */
export function useZoom(width: number, height: number) {
  const [{ scale, x, y }, setFraming] = useState(WHOLE);
  const drag: TouchAreaProps['drag'] = {
    startsAfter: 8,
    onMove: ({ step }) =>
      setFraming((before) => inFrame({ ...before, x: before.x + step[0] / width, y: before.y + step[1] / height })),
  };
  const touches: TouchAreaProps = {
    drag: scale > 1 ? drag : undefined,
    onPinch: (factor, centre) => setFraming(scaledBy(factor, centre[0] / width - 0.5, centre[1] / height - 0.5)),
  };

  return {
    zoom: scale,
    touches,
    style: { transform: [{ translateX: x * width }, { translateY: y * height }, { scale }] },
    canZoomIn: scale < MOST_ZOOM,
    zoomIn: () => setFraming(scaledBy(STEP)),
    zoomOut: () => setFraming(scaledBy(1 / STEP)),
  };
}
