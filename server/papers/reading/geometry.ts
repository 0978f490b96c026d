/** A rectangle in pixels. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
  /** For a line that runs downhill: its drop for each pixel across. Top and bottom then hold at its middle. */
  slope?: number;
}

export interface Point {
  x: number;
  y: number;
}

export const widthOf = (box: Box) => box.right - box.left;
export const heightOf = (box: Box) => box.bottom - box.top;
export const middleX = (box: Box) => (box.left + box.right) / 2;
export const middleY = (box: Box) => (box.top + box.bottom) / 2;

/** The length that two boxes share from left to right; negative for a gap. */
export const overlapX = (a: Box, b: Box) => Math.min(a.right, b.right) - Math.max(a.left, b.left);
export const overlapY = (a: Box, b: Box) => Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);

export const byMiddle = (a: Box, b: Box) => middleX(a) - middleX(b);
export const byTop = (a: Box, b: Box) => a.top - b.top;

export function holdsMiddleOf(outer: Box, inner: Box): boolean {
  const x = middleX(inner);
  const y = middleY(inner) - (outer.slope ?? 0) * (x - middleX(outer));
  return x >= outer.left && x <= outer.right && y >= outer.top && y <= outer.bottom;
}

export const around = (boxes: readonly Box[]): Box => ({
  left: Math.min(...boxes.map((box) => box.left)),
  top: Math.min(...boxes.map((box) => box.top)),
  right: Math.max(...boxes.map((box) => box.right)),
  bottom: Math.max(...boxes.map((box) => box.bottom)),
});

export const grow = (box: Box, across: number, down = across): Box => ({
  left: box.left - across,
  top: box.top - down,
  right: box.right + across,
  bottom: box.bottom + down,
  slope: box.slope,
});

/** The stretch of a line, or of its continuation, between two places. */
export function stretchOf(line: Box, left: number, right: number): Box {
  const drop = (line.slope ?? 0) * ((left + right) / 2 - middleX(line));
  return { left, right, top: line.top + drop, bottom: line.bottom + drop, slope: line.slope };
}

export const boxAt = ({ x, y }: Point): Box => ({ left: x, right: x, top: y, bottom: y });

/** Turns a point about the origin, clockwise, by radians. */
export const turned = ({ x, y }: Point, angle: number): Point => ({
  x: x * Math.cos(angle) - y * Math.sin(angle),
  y: x * Math.sin(angle) + y * Math.cos(angle),
});
