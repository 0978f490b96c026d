/** A child's double tap can exceed the platforms' 300 ms, but a deliberate second tap can come after 600 ms. */
const DOUBLE_TAP_TIMEOUT_MS = 500;
const DOUBLE_TAP_RADIUS = 32;

interface Tap {
  pageX: number;
  pageY: number;
  timestamp: number;
  /** Set only for a mouse, whose consecutive clicks the system counts. */
  clickCount?: number;
}

const isSecondOf = (first: Tap, tap: Tap) =>
  Math.hypot(tap.pageX - first.pageX, tap.pageY - first.pageY) < DOUBLE_TAP_RADIUS &&
  (tap.clickCount === undefined ? tap.timestamp - first.timestamp < DOUBLE_TAP_TIMEOUT_MS : tap.clickCount === 2);

interface PressEvent {
  timeStamp: number;
  /** A native touch has `timestamp`. A DOM click has `pointerType` and `detail` instead. */
  nativeEvent: { pageX: number; pageY: number; timestamp?: number; pointerType?: string; detail?: number };
}

export function getTap({ timeStamp, nativeEvent }: PressEvent): Tap {
  const { pageX, pageY, timestamp = timeStamp, pointerType, detail } = nativeEvent;
  return { pageX, pageY, timestamp, clickCount: pointerType === 'touch' ? undefined : detail };
}

/**
 * Tells whether each tap counts. The second half of a double tap does not: it would land on whatever the first
 * brought under the finger, such as the next question's button. After a control that `repeats`, any tap counts.
 */
export function tapFilter() {
  let first: Tap | undefined;
  return (tap: Tap, repeats = false) => {
    const counts = !first || !isSecondOf(first, tap);
    first = counts && !repeats ? tap : undefined;
    return counts;
  };
}
