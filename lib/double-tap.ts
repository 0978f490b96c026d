const WITHIN_MS = 350;
const WITHIN_POINTS = 32;

interface Tap {
  pageX: number;
  pageY: number;
  timestamp: number;
  /** A browser's own count of clicks in a row. */
  detail?: number;
}

const isSecondOf = (first: Tap, tap: Tap) =>
  Math.hypot(tap.pageX - first.pageX, tap.pageY - first.pageY) < WITHIN_POINTS &&
  (tap.detail === undefined ? tap.timestamp - first.timestamp < WITHIN_MS : tap.detail === 2);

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
