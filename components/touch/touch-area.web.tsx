import { clsx } from 'clsx';
import { useRef } from 'react';
import { View, type PointerEvent } from 'react-native';
import type { Point } from '@/shared/figures';
import type { TouchAreaProps } from './touches';

interface Finger {
  start: Point;
  last: Point;
  isDragging: boolean;
}

const placeOf = ({ nativeEvent }: PointerEvent): Point => [nativeEvent.clientX, nativeEvent.clientY];
const between = (from: Point, to: Point): Point => [to[0] - from[0], to[1] - from[1]];
const distance = (from: Point, to: Point) => Math.hypot(...between(from, to));

/** The browser's own pointer events, since the gesture library would be a quarter of the web app's script. */
export function TouchArea({ drag, onPinch, className, ...view }: TouchAreaProps) {
  const fingers = useRef(new Map<number, Finger>());

  function move(event: PointerEvent) {
    const { pointerId } = event.nativeEvent;
    const area = event.currentTarget;
    const finger = fingers.current.get(pointerId);
    if (!finger || !(area instanceof Element)) return;
    const { left, top } = area.getBoundingClientRect();
    const [place, { start, last }] = [placeOf(event), finger];
    const other = [...fingers.current.values()].find((each) => each !== finger)?.last;
    finger.last = place;

    if (other && onPinch) {
      const centre: Point = [(place[0] + other[0]) / 2 - left, (place[1] + other[1]) / 2 - top];
      return onPinch(distance(other, place) / distance(other, last) || 1, centre);
    }
    if (!drag || (!finger.isDragging && (other || distance(start, place) < drag.startsAfter))) return;
    if (!finger.isDragging) area.setPointerCapture(pointerId);
    finger.isDragging = true;
    drag.onMove({ at: between([left, top], place), moved: between(start, place), step: between(last, place) });
  }

  function press(event: PointerEvent) {
    // The first finger down: any that is still listed was lifted outside the area.
    if (event.nativeEvent.isPrimary) fingers.current.clear();
    fingers.current.set(event.nativeEvent.pointerId, {
      start: placeOf(event),
      last: placeOf(event),
      isDragging: false,
    });
    move(event);
  }

  function lift({ nativeEvent: { pointerId } }: PointerEvent) {
    const finger = fingers.current.get(pointerId);
    fingers.current.delete(pointerId);
    if (finger?.isDragging) drag?.onEnd?.(between(finger.start, finger.last));
  }

  return (
    <View
      {...view}
      className={clsx('select-none', drag ? 'touch-none' : 'touch-pan-y', className)}
      onPointerDown={press}
      onPointerMove={move}
      onPointerUp={lift}
      onPointerCancel={lift}
      onPointerLeave={lift}
    />
  );
}
