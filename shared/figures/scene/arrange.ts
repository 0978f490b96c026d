import type { Point } from '@/shared/figures/common';
import { chunks } from '@/shared/lists';
import { at, boxOf, type Drawing } from './drawing';
import { along, centreOf, endToEnd, heightOf, ORIGIN, UP, widthOf, type Size } from './geometry';

/** Where things line up across a row or a stack: 0 at the top or left, 1 at the bottom or right, or by their origins. */
type Alignment = number | 'origin';

const measured = (items: Drawing[]) => items.map((item) => at(ORIGIN, item)).filter(({ box }) => box.left !== Infinity);

const offset = (low: number, high: number, align: Alignment) => (align === 'origin' ? 0 : -low - (high - low) * align);

export const inRow = (items: Drawing[], gap: number, align: Alignment = 0.5) =>
  endToEnd(measured(items), ({ box }) => widthOf(box), gap).map(({ item, start }) =>
    at([start - item.box.left, offset(item.box.top, item.box.bottom, align)], item),
  );

export const inStack = (items: Drawing[], gap: number, align: Alignment = 0.5) =>
  endToEnd(measured(items), ({ box }) => heightOf(box), gap).map(({ item, start }) =>
    at([offset(item.box.left, item.box.right, align), start - item.box.top], item),
  );

/** Rows of so many, filled from the top left. */
export const inRows = (items: Drawing[], perRow: number, gap: number, align = 0) =>
  inStack(
    chunks(items, perRow).map((row) => inRow(row, gap)),
    gap,
    align,
  );

export const centred = (point: Point, drawing: Drawing) => at(along(point, centreOf(boxOf(drawing)), -1), drawing);

/** Puts a drawing just clear of a point, on the side that a unit vector gives. */
export function beside(point: Point, side: Point, drawing: Drawing, gap = 4) {
  const box = boxOf(drawing);
  const reach = (Math.abs(side[0]) * widthOf(box) + Math.abs(side[1]) * heightOf(box)) / 2;
  return centred(along(point, side, gap + reach), drawing);
}

export function scaleToFit(drawing: Drawing, { width, height }: Size): number {
  const box = boxOf(drawing);
  return Math.min(width / widthOf(box), height / heightOf(box));
}

export const fitted = (drawing: Drawing, room: Size, largest = 1) =>
  at(ORIGIN, drawing, Math.min(largest, scaleToFit(drawing, room)));

/** Drawings shrunk by one factor to stand side by side in the room, each about the origin with their feet level. */
export function fittedAlike(drawings: Drawing[], room: Size) {
  const together = inRow(drawings, 0, 1);
  const scale = Math.min(1, scaleToFit(together, room));
  const foot: Point = [0, (heightOf(boxOf(together)) * scale) / 2];
  return drawings.map((drawing) => beside(foot, UP, at(ORIGIN, drawing, scale), 0));
}

/** A later option must be this much larger on the page to be chosen over an earlier one. */
const WORTH_CHANGING = 1.15;

/** The option whose drawing shrinks least in the room, with a liking for the earlier ones. */
export function roomiest<Option>(
  options: [Option, ...Option[]],
  room: Size,
  draw: (option: Option) => Drawing,
): Option {
  let best = { option: options[0], scale: 0 };
  for (const option of options) {
    if (best.scale * WORTH_CHANGING >= 1) break;
    const scale = Math.min(1, scaleToFit(draw(option), room));
    if (scale > best.scale * WORTH_CHANGING) best = { option, scale };
  }
  return best.option;
}

/**
 * Draws with the largest unit that fits the room, so that pictures shrink while their text keeps its size.
 * Where text alone would fill the room, the pictures stop shrinking and the result overflows.
 */
export function grown(room: Size, largest: number, draw: (unit: number) => Drawing): Drawing {
  const big = at(ORIGIN, draw(largest));
  const share = scaleToFit(big, room);
  if (!(share < 1)) return big;
  const small = at(ORIGIN, draw(largest * share));
  if (scaleToFit(small, room) > 0.98) return small;
  // Each extent is close to a straight line in the unit, and these are two points on it.
  const shareFor = (wanted: number, atShare: number, atLargest: number) =>
    atShare <= wanted ? share : share - ((atShare - wanted) * (1 - share)) / Math.max(1, atLargest - atShare);
  const fitting = Math.min(
    shareFor(room.width, widthOf(small.box), widthOf(big.box)),
    shareFor(room.height, heightOf(small.box), heightOf(big.box)),
  );
  return draw(largest * Math.max(fitting, share * 0.45));
}
