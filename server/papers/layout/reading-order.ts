import { around, byMiddle, byTop, heightOf, middleX, widthOf, type Box } from '@/server/papers/reading/geometry';

/** Where the two halves of a double page meet: a strip near the middle of a wide sheet that no question crosses. */
function gutterOf(boxes: Box[]): number {
  const whole = around(boxes);
  const isGutter = (x: number) =>
    Math.abs(x - middleX(whole)) < 0.12 * widthOf(whole) && boxes.every(({ left, right }) => left >= x || right < x);
  return (widthOf(whole) > heightOf(whole) && boxes.map(({ left }) => left).find(isGutter)) || Infinity;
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

export function inReadingOrder<Item extends Box>(items: Item[], lineHeight: number): Item[] {
  const gutter = gutterOf(items);
  return [items.filter(({ left }) => left < gutter), items.filter(({ left }) => left >= gutter)].flatMap((half) =>
    rowByRow(half, lineHeight),
  );
}
