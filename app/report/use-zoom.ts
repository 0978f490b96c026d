import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MOST_ZOOM = 4;
const STEP = 2;

/** Pinching, dragging and stepwise zoom for something that fills a frame of this size. */
export function useZoom(width: number, height: number) {
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });
  const [zoom, setZoom] = useState(1);

  function moveTo(scale: number, x: number, y: number) {
    'worklet';
    const slack = (scale - 1) / 2;
    view.set({ scale, x: clamp(x, -slack * width, slack * width), y: clamp(y, -slack * height, slack * height) });
  }

  /** The point that stays still is measured from the frame's centre. */
  function scaleBy(factor: number, stillX: number, stillY: number) {
    'worklet';
    const { scale, x, y } = view.get();
    const next = clamp(scale * factor, 1, MOST_ZOOM);
    moveTo(next, stillX + ((x - stillX) * next) / scale, stillY + ((y - stillY) * next) / scale);
    return next;
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => scaleBy(scaleChange, focalX - width / 2, focalY - height / 2))
    .onEnd(() => scheduleOnRN(setZoom, view.get().scale));
  // Until it is zoomed, a drag scrolls the page.
  const drag = Gesture.Pan()
    .enabled(zoom > 1)
    .onChange(({ changeX, changeY }) => moveTo(view.get().scale, view.get().x + changeX, view.get().y + changeY));

  return {
    zoom,
    gesture: Gesture.Simultaneous(pinch, drag),
    style: useAnimatedStyle(() => {
      const { scale, x, y } = view.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
    canZoomIn: zoom < MOST_ZOOM,
    zoomIn: () => setZoom(scaleBy(STEP, 0, 0)),
    zoomOut: () => setZoom(scaleBy(1 / STEP, 0, 0)),
  };
}
