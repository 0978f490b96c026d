import { findBlobs } from './blobs';
import { heightOf, widthOf, type Box } from './geometry';
import type { Sheet } from './sheet';

/** In digit heights. */
const SHORTEST = 1.7;
const CLEARANCE = 0.25;
/** Writing crosses its line here and there; the feet of blurred print touch all along theirs. */
const LEAST_CLEAR_SHARE = 0.5;

/** The printed lines that are there to be written on. */
export function findUnderlines({ darkness, digitHeight, faintest }: Sheet): Box[] {
  const { width, pixels } = darkness;
  const isInk = (at: number) => (pixels[at] ?? 0) > faintest;
  const clearance = Math.ceil(CLEARANCE * digitHeight) * width;
  const ruled = new Uint8Array(pixels.length);
  for (let start = 0, at = 0, clear = 0; at < pixels.length; at++) {
    if (at % width > 0 && (isInk(at) || isInk(at + width))) {
      if (!isInk(at - clearance) && !isInk(at + clearance)) clear++;
      continue;
    }
    if (at - start > SHORTEST * digitHeight && clear > LEAST_CLEAR_SHARE * (at - start)) ruled.fill(1, start + 1, at);
    start = at;
    clear = 0;
  }
  return findBlobs({ ...darkness, pixels: ruled })
    .filter((line) => heightOf(line) < 0.15 * widthOf(line) && widthOf(line) < 0.8 * width)
    .map(({ left, top, right, bottom }) => ({ left, top, right, bottom }));
}
