import type { Point, Tint } from '@/shared/figures/common';
import { range } from '@/shared/lists';
import type { Shape, Style } from './drawing';
import { between, boxHolding, boxRound, heightOf, neighbours, polar, widthOf, type Box } from './geometry';

export const INK: Style = { stroke: 'foreground', width: 2 };
export const THIN: Style = { stroke: 'muted', width: 1.5 };
export const FAINT: Style = { stroke: 'outline', width: 1, opacity: 0.5 };
export const CARD: Style = { fill: 'raised', stroke: 'outline', width: 1.5 };

/** Pale enough to write on. */
export const washed = (tint: Tint): Style => ({ fill: [tint, 'soft'], stroke: [tint, 'ink'], width: 2 });

export const solid = (tint: Tint, width = 1.2): Style => ({
  fill: [tint, 'main'],
  stroke: [tint, tint === 'black' || tint === 'white' ? 'ink' : 'dark'],
  width,
});

export const rounded = (value: number) => Math.round(value * 100) / 100;

const spelt = (points: Point[]) => points.map(([x, y]) => `${rounded(x)} ${rounded(y)}`).join(' ');

export const shape = (box: Box, path: () => string, style: Style): Shape => ({ type: 'shape', box, path, style });

/** Many strokes as one shape, which is far cheaper to draw than a shape for each. */
export const lines = (strokes: Point[][], style: Style) =>
  shape(boxHolding(strokes.flat()), () => strokes.map((points) => `M${spelt(points)}`).join(''), style);

export const line = (points: Point[], style: Style) => lines([points], style);

export const polygon = (points: Point[], style: Style) => shape(boxHolding(points), () => `M${spelt(points)}Z`, style);

/** A smooth line from the first point to the last, pulled towards those between. */
export function curve(points: Point[], style: Style): Shape {
  const bends = () =>
    neighbours(points.slice(1)).map(
      ([guide, next], index) => `Q${spelt([guide, index === points.length - 3 ? next : between(guide, next)])}`,
    );
  const path = () => `M${spelt(points.slice(0, 1))}${bends().join('')}L${spelt(points.slice(-1))}`;
  return shape(boxHolding(points), path, style);
}

export function rect(box: Box, style: Style, radius = 0): Shape {
  const path = () => {
    const r = rounded(Math.min(radius, widthOf(box) / 2, heightOf(box) / 2));
    const [across, down] = [rounded(widthOf(box) - 2 * r), rounded(heightOf(box) - 2 * r)];
    const corner = (x: number, y: number) => (r ? `a${r} ${r} 0 0 1 ${x} ${y}` : '');
    const start = spelt([[box.left + r, box.top]]);
    return `M${start}h${across}${corner(r, r)}v${down}${corner(-r, r)}h${-across}${corner(-r, -r)}v${-down}${corner(r, -r)}Z`;
  };
  return shape(box, path, style);
}

export function ellipse([x, y]: Point, across: number, down: number, style: Style): Shape {
  const half = (end: number) => `A${spelt([[across, down]])} 0 0 1 ${spelt([[end, y]])}`;
  const path = () => `M${spelt([[x - across, y]])}${half(x + across)}${half(x - across)}Z`;
  return shape(boxRound([x, y], across * 2, down * 2), path, style);
}

export const circle = (centre: Point, radius: number, style: Style) => ellipse(centre, radius, radius, style);

/** Points close enough together to look round. `squash` flattens the circle into an ellipse. */
export function arcPoints([x, y]: Point, radius: number, from: number, to: number, squash = 1): Point[] {
  const steps = Math.ceil(Math.abs(to - from) / (radius > 30 ? 5 : 12)) || 1;
  return range(steps + 1).map((step) => {
    const [dx, dy] = polar(radius, from + ((to - from) * step) / steps);
    return [x + dx, y + dy * squash];
  });
}

export const sector = (centre: Point, radius: number, from: number, to: number, style: Style) =>
  Math.abs(to - from) >= 360
    ? circle(centre, radius, style)
    : polygon([centre, ...arcPoints(centre, radius, from, to)], style);

export const across = (y: number, left: number, right: number): [Point, Point] => [
  [left, y],
  [right, y],
];

export const upright = (x: number, top: number, bottom: number): [Point, Point] => [
  [x, top],
  [x, bottom],
];

/** The lines between the equal cells of a box. */
export function gridLines(box: Box, columns: number, rows: number, style: Style): Shape {
  const inner = (count: number) =>
    range(count)
      .slice(1)
      .map((index) => index / count);
  return lines(
    [
      ...inner(columns).map((share) => upright(box.left + widthOf(box) * share, box.top, box.bottom)),
      ...inner(rows).map((share) => across(box.top + heightOf(box) * share, box.left, box.right)),
    ],
    style,
  );
}
