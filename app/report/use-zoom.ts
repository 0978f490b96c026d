import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp } from '@/shared/figures/scene';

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
  const isZoomed = scale > 1;

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) =>
        setFraming(scaledBy(scaleChange, focalX / width - 0.5, focalY / height - 0.5)),
      );
    // Until it is zoomed, a drag scrolls the page.
    const drag = Gesture.Pan()
      .runOnJS(true)
      .enabled(isZoomed)
      .onChange(({ changeX, changeY }) =>
        setFraming((before) => inFrame({ ...before, x: before.x + changeX / width, y: before.y + changeY / height })),
      );
    return Gesture.Simultaneous(pinch, drag);
  }, [width, height, isZoomed]);

  return {
    zoom: scale,
    gesture,
    style: { transform: [{ translateX: x * width }, { translateY: y * height }, { scale }] },
    canZoomIn: scale < MOST_ZOOM,
    zoomIn: () => setFraming(scaledBy(STEP)),
    zoomOut: () => setFraming(scaledBy(1 / STEP)),
  };
}
