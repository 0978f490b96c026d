import { nth } from '@/content/maths/kit';
import { isPresent, type Maybe } from '@/content/maths/kit/text';
import type { Figure, PlaneItem, Point, Thing, Tint } from '@/shared/figures';
import type { CircleItem, LineItem, PlaneFigure, PolygonItem } from '@/shared/figures/plane';
import type { Wording } from '@/shared/language';
import type { UnitId } from '@/shared/units';
import { oblong } from './outlines';

type Items = Maybe<PlaneItem | PlaneItem[]>[];
type Look = Pick<PlaneItem, 'name' | 'tint' | 'dashed' | 'label'>;

/** Tints that stand apart from each other, and from the amber of a lit part. */
export const BRIGHT_TINTS: Tint[] = ['blue', 'green', 'purple', 'red'];

export const plane = (...items: Items): PlaneFigure => ({ kind: 'plane', items: items.filter(isPresent).flat() });

export const onGrid = (grid: Point, ...items: Items): PlaneFigure => ({ ...plane(...items), grid });

/** The same drawing with more on top. */
export const adding = (figure: PlaneFigure, ...items: Items): PlaneFigure => ({
  ...figure,
  ...plane(figure.items, ...items),
});

/** Unless it is given another name, its parts are shape, shape.side:N and shape.angle:N. */
export const shape = (polygon: Point[], look?: Omit<PolygonItem, 'polygon'>): PlaneItem => ({
  polygon,
  name: 'shape',
  tint: 'blue',
  ...look,
});

/** A dashed outline with no fill: where a shape was, or could be. */
export const ghost = (polygon: Point[], look?: Omit<PolygonItem, 'polygon'>): PlaneItem => ({
  polygon,
  name: 'ghost',
  dashed: true,
  ...look,
});

export const disc = (circle: Point, radius: number, look?: Omit<CircleItem, 'circle' | 'radius'>): PlaneItem => ({
  circle,
  radius,
  name: 'circle',
  tint: 'blue',
  ...look,
});

export const stroke = (from: Point, to: Point, look?: Omit<LineItem, 'line'>): PlaneItem => ({
  line: [from, to],
  ...look,
});

/** A length marked with end bars. */
export const span = (from: Point, to: Point, label: Wording, name = 'span') =>
  stroke(from, to, { ends: 'measure', label, name });

export const plumb = (from: Point, foot: Point, label?: Wording, look?: Look): PlaneItem => ({
  height: [from, foot],
  name: 'height',
  label,
  ...look,
});

export const foldLine = (from: Point, to: Point): PlaneItem => ({ mirror: [from, to], name: 'fold' });

export const dot = (point: Point, label?: Wording, look?: Look): PlaneItem => ({ point, label, ...look });

/** A dot that is a part under its own letter. */
export const lettered = (point: Point, letter: string) => dot(point, letter, { name: letter });

/** A picture that is a part under its own name. */
export const standing = (point: Point, thing: Thing, label?: Wording): PlaneItem => ({
  point,
  thing,
  label,
  name: thing,
});

export const note = (text: Point, label: Wording): PlaneItem => ({ text, label });

export const sideBySide = (...figures: Figure[]): Figure => ({ kind: 'row', figures });

export const becoming = (...figures: Figure[]): Figure => ({ kind: 'row', figures, between: '→' });

/** A rectangle with its length written underneath and its width on the right. */
export const sized = (length: number, width: number, unit: UnitId, look?: Omit<PolygonItem, 'polygon'>) =>
  shape(oblong(length, width), { sides: [`${length} ${unit}`, `${width} ${unit}`], ...look });

/** From a polygon's first corner to each corner that is not its neighbour. */
export const diagonalsOf = (outline: Point[]) =>
  outline.slice(2, -1).map((corner) => stroke(nth(outline, 0), corner, { dashed: true, name: 'cuts' }));

const circleWith = (radius: number, from: number, label: Wording): PlaneItem[] => [
  disc([0, 0], radius),
  stroke([from, 0], [radius, 0], { name: 'radius', label }),
  lettered([0, 0], 'O'),
];

/** A circle about the origin with one length marked. Its parts are circle, radius and O. */
export const radiusOf = (radius: number, label: Wording) => circleWith(radius, 0, label);

export const diameterOf = (radius: number, label: Wording) => circleWith(radius, -radius, label);
