import type { Point } from '@/shared/figures/common';
import { boxAt, boxRound, heightOf, NOWHERE, union, widthOf, type Box } from './geometry';
import type { Paint } from './paint';

export interface Style {
  fill?: Paint;
  stroke?: Paint;
  width?: number;
  dashed?: boolean;
  opacity?: number;
  evenOdd?: boolean;
}

export interface Shape {
  type: 'shape';
  box: Box;
  /** SVG path data, written only when asked for: most shapes are only measured. */
  path: () => string;
  style: Style;
}

/** One run of bold text, in the middle of its box. */
export interface Writing {
  type: 'writing';
  box: Box;
  text: string;
  fill: Paint;
}

/** A place that a finger can choose. */
export interface Target {
  type: 'target';
  box: Box;
  index: number;
}

export interface Placement {
  shift: Point;
  scale: number;
}

interface Group extends Placement {
  type: 'group';
  box: Box;
  content: Drawing;
  /** Lets "SCOPE.PART" name a part inside this group alone. */
  scope?: string;
}

interface Part {
  type: 'part';
  box: Box;
  names: string[];
  plain: Drawing;
  lit: Drawing;
}

/** Later items lie on top. Whatever is falsy draws nothing, so that `label && …` reads as it does in JSX. */
export type Drawing = Shape | Writing | Target | Group | Part | Drawing[] | false | 0 | '' | null | undefined;

export function boxOf(drawing: Drawing): Box {
  if (!drawing) return NOWHERE;
  return Array.isArray(drawing) ? drawing.reduce<Box>((box, item) => union(box, boxOf(item)), NOWHERE) : drawing.box;
}

export const placedBox = (box: Box, { shift: [x, y], scale }: Placement) =>
  box.left === Infinity
    ? NOWHERE
    : boxAt(x + box.left * scale, y + box.top * scale, widthOf(box) * scale, heightOf(box) * scale);

/** Moves a drawing's origin to a point, and scales it about there. */
export const at = (shift: Point, content: Drawing, scale = 1): Group => ({
  type: 'group',
  box: placedBox(boxOf(content), { shift, scale }),
  shift,
  scale,
  content,
});

/** Takes up this box, whatever it covers. */
export const occupying = (box: Box, content?: Drawing): Group => ({
  type: 'group',
  box,
  shift: [0, 0],
  scale: 1,
  content,
});

/** Drawn another way while any of its names is lit. Lighting it moves nothing. */
export const part = (names: string | string[], plain: Drawing, lit: Drawing): Part => ({
  type: 'part',
  box: boxOf(plain),
  names: typeof names === 'string' ? [names] : names,
  plain,
  lit,
});

export const target = (index: number, point: Point, reach = 0): Target => ({
  type: 'target',
  box: boxRound(point, reach * 2),
  index,
});
