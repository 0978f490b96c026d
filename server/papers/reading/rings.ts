import type { GreyImage } from '@/server/adapters/page-reader';
import type { Point } from './geometry';

export interface Ring extends Point {
  radius: number;
}

/** In digit heights. A nought is narrower. */
const RADII = { least: 0.68, most: 1.45 };
const SPOKES = 32;
/** In pixels: how far apart the places tried are, and how far from its line a ring has bare paper. */
const STEP = 2;
const CLEARANCE = 5;
/** Counts of spokes: where the line may be broken, and where ink may lie just outside or inside it. */
const MOST = { gaps: 1, outside: 9, inside: 14 };

/** Ink, thickened by a pixel all round so that a ring need not be perfect. */
function thickInk({ width, pixels }: GreyImage, faintest: number): Uint8Array {
  const ink = new Uint8Array(pixels.length);
  for (let at = width + 1; at < pixels.length; at++) {
    if ((pixels[at] ?? 0) <= faintest) continue;
    for (let row = at - width; row <= at + width; row += width) ink[row - 1] = ink[row] = ink[row + 1] = 1;
  }
  return ink;
}

/** The printed rings of a page, which hold signs or question numbers. */
export function findRings(darkness: GreyImage, digitHeight: number, faintest: number): Ring[] {
  const { width, height } = darkness;
  const ink = thickInk(darkness, faintest);
  const circle = (radius: number) =>
    Int32Array.from({ length: SPOKES }, (_, spoke) => {
      const angle = (2 * Math.PI * spoke) / SPOKES;
      return Math.round(radius * Math.sin(angle)) * width + Math.round(radius * Math.cos(angle));
    });
  function count(value: number, at: number, offsets: Int32Array, most: number): number {
    let found = 0;
    for (let spoke = 0; spoke < SPOKES && found <= most; spoke++)
      if ((ink[at + (offsets[spoke] ?? 0)] ?? 0) === value) found++;
    return found;
  }

  const fits: (Ring & { misfit: number })[] = [];
  for (let radius = Math.ceil(RADII.least * digitHeight); radius < RADII.most * digitHeight; radius++) {
    const [line, outside, inside] = [circle(radius), circle(radius + CLEARANCE), circle(radius - CLEARANCE)];
    for (let y = radius; y < height - radius; y += STEP) {
      for (let x = radius; x < width - radius; x += STEP) {
        const at = y * width + x;
        if (!ink[at + radius] || count(0, at, line, MOST.gaps) > MOST.gaps) continue;
        const [without, within] = [count(1, at, outside, SPOKES), count(1, at, inside, SPOKES)];
        if (without <= MOST.outside && within <= MOST.inside) fits.push({ x, y, radius, misfit: without + within });
      }
    }
  }
  return fits
    .sort((a, b) => a.misfit - b.misfit)
    .filter((ring) => ring === fits.find(({ x, y }) => Math.hypot(x - ring.x, y - ring.y) < ring.radius));
}
