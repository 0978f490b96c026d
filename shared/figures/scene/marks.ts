import type { Point } from '@/shared/figures/common';
import { beside } from './arrange';
import { boxOf, part, type Drawing, type Style } from './drawing';
import { along, angleTo, between, distance, heading, padded, polar, type Box } from './geometry';
import type { Paint } from './paint';
import { circle, curve, line, polygon, rect, THIN } from './shapes';
import { label } from './text';

/** An outline in amber with a glow around it. */
export const glowing = (outline: (style: Style) => Drawing, width = 3.5): Drawing => [
  outline({ stroke: 'warning', width: width + 6, opacity: 0.35 }),
  outline({ stroke: 'lit', width }),
];

const highlight = (box: Box, radius: number): Drawing => [
  rect(box, { fill: ['yellow', 'main'], opacity: 0.24 }, radius),
  rect(box, { stroke: 'lit', width: 2.5 }, radius),
];

/** A part that stands on an amber patch while lit. */
export function spot(names: string | string[], drawing: Drawing, margin = 3): Drawing {
  const box = boxOf(drawing);
  return box.left !== Infinity && part(names, drawing, [highlight(padded(box, margin), 8), drawing]);
}

/** A part that is only a region: framed in amber while lit, and otherwise nothing. */
export const region = (names: string | string[], box: Box) => part(names, null, highlight(box, 6));

/** A part that glows along its outline while lit. */
export const traced = (names: string | string[], outline: (style: Style) => Drawing, style?: Style) => [
  style && outline(style),
  part(names, null, glowing(outline)),
];

export const dot = (point: Point, fill: Paint = 'foreground', radius = 3.5) => circle(point, radius, { fill });

export const arrowHead = (tip: Point, degrees: number, paint: Paint, size = 8) =>
  polygon([tip, polar(size, degrees + 153, tip), polar(size, degrees - 153, tip)], {
    fill: paint,
    stroke: paint,
    width: 1.5,
  });

/** A line through the points, with a head at the last. */
export function arrow(points: Point[], paint: Paint, width = 2): Drawing {
  const [before, tip] = points.slice(-2);
  return [
    line(points, { stroke: paint, width }),
    before && tip && arrowHead(polar(width, angleTo(before, tip), tip), angleTo(before, tip), paint, 4 + width * 2),
  ];
}

/** The slash with which a textbook takes something away. */
export function slash(centre: Point, reach: number): Drawing {
  const ends = [polar(reach, 130, centre), polar(reach, -50, centre)];
  return [line(ends, { stroke: 'raised', width: 4.5 }), line(ends, { stroke: 'foreground', width: 2 })];
}

/** A curly brace and its label, on the right-hand side of the way from one point to the other. */
export function brace(from: Point, to: Point, text: string): Drawing {
  const side = heading(angleTo(from, to) - 90);
  const tip = along(between(from, to), side, 10);
  const bend = Math.min(0.25, 14 / distance(from, to));
  const half = (end: Point, other: Point) => {
    const spine = [0, bend, 0.5 - bend, 0.5].map((share) => along(between(end, other, share), side, 5));
    return curve([end, ...spine, tip], THIN);
  };
  return [half(from, to), half(to, from), beside(tip, side, label(text), 3)];
}
