import { around, byMiddle, byTop, heightOf, middleX, widthOf, type Box } from '@/server/papers/reading/geometry';
import { median } from '@/shared/numbers';
import { sizeOf, type Draft } from './draft';

/** In heights of its writing. */
const WIDEST_PAGE = 75;

/** Where the two halves of a double page meet: a strip near the middle of a wide sheet that no question crosses. */
function gutterOf(boxes: Box[], lineHeight: number): number {
  const whole = around(boxes);
  const isGutter = (x: number) =>
    Math.abs(x - middleX(whole)) < 0.12 * widthOf(whole) && boxes.every(({ left, right }) => left >= x || right < x);
  return (
    (widthOf(whole) > Math.max(heightOf(whole), WIDEST_PAGE * lineHeight) &&
      boxes.map(({ left }) => left).find(isGutter)) ||
    Infinity
  );
}

function rowByRow<Item extends Box>(items: Item[], lineHeight: number): Item[] {
  const rows: Item[][] = [];
  for (const item of items.toSorted(byTop)) {
    const row = rows.at(-1);
    if (row?.every((other) => item.top - other.top < 1.5 * lineHeight)) row.push(item);
    else rows.push([item]);
  }
  return rows.flatMap((row) => row.sort(byMiddle));
}

export function inReadingOrder(drafts: Draft[]): Draft[] {
  const lineHeight = median(drafts.flatMap(({ lines }) => lines.map(({ glyphs }) => sizeOf(glyphs))));
  const placed = drafts.map((draft) => ({ ...around(draft.lines), draft }));
  const gutter = gutterOf(placed, lineHeight);
  const halves = [placed.filter(({ left }) => left < gutter), placed.filter(({ left }) => left >= gutter)];
  return halves.flatMap((half) => rowByRow(half, lineHeight)).map(({ draft }) => draft);
}
