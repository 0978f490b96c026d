import type { Point, Tint } from '@/shared/figures/common';
import type { AngleFigure } from '@/shared/figures/plane';
import {
  across,
  along,
  arcPoints,
  at,
  beside,
  boxOf,
  circle,
  FAINT,
  heading,
  heightOf,
  INK,
  keptClear,
  label,
  line,
  lines,
  ORIGIN,
  part,
  polar,
  polygon,
  scaleToFit,
  sector,
  THIN,
  traced,
  UP,
  washed,
  widthOf,
  type Drawing,
  type Paint,
  type Segment,
  type Style,
} from '@/shared/figures/scene';
import { range } from '@/shared/lists';
import { clamp } from '@/shared/numbers';
import type { Layout } from './sheet';

/** The arc or square in an angle that opens anticlockwise from `start`, and where its label may stand. */
export function angleMark(
  vertex: Point,
  start: number,
  degrees: number,
  text: string,
  names: string | string[],
  tint: Tint = 'red',
) {
  const middle = start + degrees / 2;
  const radius = degrees < 40 ? 24 : 16;
  const outline = (style: Style) =>
    text === 'right'
      ? polygon(
          [
            vertex,
            polar(10, start, vertex),
            polar(10 * Math.SQRT2, middle, vertex),
            polar(10, start + degrees, vertex),
          ],
          style,
        )
      : sector(vertex, radius, start, start + degrees, style);

  const words = text !== 'right' && label(text.trim(), 15, [tint, 'ink']);
  // A narrow angle has room for its label only some way from the vertex.
  const [dx, dy] = heading(middle);
  const breadth = (Math.abs(dy) * widthOf(boxOf(words)) + Math.abs(dx) * heightOf(boxOf(words))) / 2;
  const inside = [2, 10, 20, 32, 44].map((gap) => beside(vertex, heading(middle), words, radius + gap));
  const outside = [
    at(polar(breadth + 6, start - 90, polar(radius + 8, start, vertex)), words),
    beside(vertex, heading(middle + 180), words),
  ];
  return { mark: traced(names, outline, { ...washed(tint), width: 1.5 }), positions: [...inside, ...outside] };
}

function protractor(radius: number): Drawing {
  const ticks = (every: number, outer: number, inner: number) =>
    range(180 / every + 1).map((tick) => [outer, inner].map((reach) => polar(reach, tick * every)));
  const scale = (name: string, reach: number, paint: Paint, reading: (degrees: number) => number) => [
    part(name, null, line(arcPoints(ORIGIN, reach, 0, 180), { stroke: 'warning', width: 22, opacity: 0.45 })),
    range(7).map((tick) =>
      at(along(polar(reach, tick * 30), UP, tick % 6 ? 0 : 8), label(reading(tick * 30), 13, paint)),
    ),
  ];
  return [
    polygon([...arcPoints(ORIGIN, radius, 0, 180), ...across(7, -radius, radius)], {
      ...washed('blue'),
      width: 1.5,
      opacity: 0.7,
    }),
    lines([...ticks(10, radius - 62, 14), arcPoints(ORIGIN, radius - 62, 0, 180), across(0, -radius, radius)], FAINT),
    lines(ticks(5, radius, radius - 5), { ...THIN, width: 1 }),
    lines(ticks(10, radius, radius - 10), { ...INK, width: 1.2 }),
    scale('outerScale', radius - 22, 'foreground', (degrees) => 180 - degrees),
    scale('innerScale', radius - 48, ['blue', 'ink'], (degrees) => degrees),
  ];
}

export const angle: Layout<AngleFigure> = (
  { degrees, start = 0, label: text = '', protractor: isMeasured, arms = 1 },
  sheet,
) => {
  const draw = (length: number, share: number) => {
    const rays = [start, start + degrees].map((direction): Segment => [ORIGIN, polar(length * share, direction)]);
    const { mark, positions } = angleMark(ORIGIN, start, degrees, text, 'arc');
    return [
      isMeasured && protractor(length - 12),
      mark,
      rays.map((ray, index) =>
        traced(
          `arm:${index}`,
          (style) => line(ray, style),
          isMeasured ? { stroke: ['red', 'main'], width: 2, opacity: 0.85 } : { ...INK, width: 3 },
        ),
      ),
      traced('vertex', (style) => circle(ORIGIN, 4, style), { fill: 'foreground' }),
      keptClear([positions], rays),
    ];
  };
  if (isMeasured) return draw(clamp(Math.min(sheet.width / 2, sheet.height - 8), 150, 190), 1);
  // Short arms must stay shorter than long ones, so the room is shared out as if they were long.
  return draw(140 * Math.min(1, scaleToFit(draw(140, 1), sheet)), arms);
};
