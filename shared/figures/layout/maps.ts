import type { Point } from '@/shared/figures/common';
import type { Local } from '@/shared/figures/local';
import type { BearingsFigure, MapFigure } from '@/shared/figures/plane';
import {
  across,
  arrowHead,
  at,
  beside,
  boxOf,
  boxRound,
  CARD,
  centred,
  circle,
  dot,
  grown,
  heading,
  heightOf,
  INK,
  inRow,
  inStack,
  keptClear,
  label,
  line,
  lines,
  ORIGIN,
  padded,
  paragraph,
  polar,
  polygon,
  radians,
  rect,
  region,
  solid,
  spot,
  TEXT,
  traced,
  union,
  UP,
  widthOf,
  wrap,
  type Drawing,
  type Segment,
} from '@/shared/figures/scene';
import { say, type Language } from '@/shared/language';
import { range } from '@/shared/lists';
import { clamp } from '@/shared/numbers';
import { angleMark } from './angles';
import { picture } from './picture';
import { around } from './plane-items';
import { nthTint, type Layout } from './sheet';

const COMPASS = {
  north: { bearing: 0, name: say('北', 'N') },
  east: { bearing: 90, name: say('东', 'E') },
  south: { bearing: 180, name: say('南', 'S') },
  west: { bearing: 270, name: say('西', 'W') },
};

export const northArrow = (language: Language) =>
  spot('compass', [
    beside(ORIGIN, UP, label(COMPASS.north.name[language]), 3),
    polygon([ORIGIN, [-8, 28], [0, 21]], solid('red')),
    polygon([ORIGIN, [8, 28], [0, 21]], { ...solid('red'), fill: ['red', 'light'] }),
  ]);

export const map: Layout<MapFigure> = ({ places, diagonals }, sheet) => {
  const columns = Math.max(...places.map((row) => row.length));
  const across = clamp((sheet.width - 26) / columns, 64, 110);
  const down = clamp((sheet.height + 10) / places.length, 54, 76);
  const contents = places.map((row) =>
    row.map((place) => {
      if (!place) return null;
      const { label: name, thing } = typeof place === 'string' ? { label: place, thing: undefined } : place;
      return centred(
        ORIGIN,
        inStack([thing && picture(thing, down - 32), paragraph(name, across - 16, TEXT.small)], 1),
      );
    }),
  );
  const card = padded(union(boxOf(contents), boxRound(ORIGIN, 40, 24)), 5, 3);
  const crossing = (row: number, column: number): Point => [
    column * Math.max(across, widthOf(card) + 8),
    row * Math.max(down, heightOf(card) + 8),
  ];
  const roads = [
    ...places.map((_, row) => [crossing(row, 0), crossing(row, columns - 1)]),
    ...range(columns).map((column) => [crossing(0, column), crossing(places.length - 1, column)]),
    ...range(diagonals ? places.length - 1 : 0).flatMap((row) =>
      range(columns - 1).flatMap((column) => [
        [crossing(row, column), crossing(row + 1, column + 1)],
        [crossing(row + 1, column), crossing(row, column + 1)],
      ]),
    ),
  ];
  const town = [
    lines(roads, { stroke: ['grey', 'soft'], width: 12 }),
    lines(roads, { stroke: 'outline', width: 1, dashed: true }),
    contents.map((row, rowIndex) =>
      row.map(
        (content, column) =>
          content &&
          at(crossing(rowIndex, column), [rect(card, CARD, 9), region(`place:${rowIndex},${column}`, card), content]),
      ),
    ),
  ];
  return inRow([town, northArrow(sheet.language)], 10, 0);
};

function directions({ centre, places, scale }: Local<BearingsFigure>, unit: number, language: Language): Drawing {
  const axes = Object.values(COMPASS).map(({ bearing, name }) => {
    // Each compass line runs only as far as the places on its side, which leaves more room for them.
    const reach = Math.max(
      24,
      ...places.map((place) => place.distance * unit * Math.cos(radians(place.bearing - bearing))),
    );
    const tip = polar(bearing % 180 ? reach + 30 : reach, 90 - bearing);
    const segment: Segment = [ORIGIN, tip];
    return {
      segment,
      name: spot('compass', beside(tip, heading(90 - bearing), label(name[language], TEXT.small, 'muted'), 3), 2),
    };
  });

  const routes = places.map((place, index) => {
    const [direction, tint, name] = [90 - place.bearing, nthTint(index), `place:${index}`];
    const end = polar(place.distance * unit, direction);
    const segment: Segment = [ORIGIN, end];
    const ticks = range(Math.ceil(place.distance))
      .slice(1)
      .map((step) => polar(step * unit, direction))
      .map((tick): Segment => [polar(-3, direction + 90, tick), polar(3, direction + 90, tick)]);
    const turn = place.from ? wrap(place.bearing - COMPASS[place.from].bearing + 180, 360) - 180 : 0;
    return {
      edges: [segment, ...ticks],
      angle: turn
        ? angleMark(ORIGIN, direction + Math.min(0, turn), Math.abs(turn), `${Math.abs(turn)}°`, `angle:${index}`, tint)
        : undefined,
      drawn: [
        lines([segment, ...ticks], { stroke: [tint, 'ink'], width: 2 }),
        traced(name, (style) => line(segment, style)),
        circle(end, 5, solid(tint)),
      ],
      names: around(end, Math.cos(radians(direction)) < 0 ? 180 : 0, spot(name, label(place.label, 15), 2), 8),
    };
  });

  const chart = [
    routes.map((route) => route.angle?.mark),
    axes.map(({ segment, name }) => [line(segment, { stroke: 'outline', width: 1.5 }), name]),
    axes[0] && arrowHead(axes[0].segment[1], 90, 'outline'),
    routes.map(({ drawn }) => drawn),
    dot(ORIGIN, 'foreground', 4.5),
    keptClear(
      [
        ...routes.map((route) => route.angle?.positions ?? []),
        ...routes.map(({ names }) => names),
        [4, 16].flatMap((gap) => cornersRound(label(centre, 15), gap)),
      ],
      [...axes.map(({ segment }) => segment), ...routes.flatMap(({ edges }) => edges)],
      axes.map(({ name }) => boxOf(name)),
    ),
  ];
  const key =
    scale &&
    spot('scale', inStack([label(scale, TEXT.small), line([[0, -5], ...across(0, 0, unit), [unit, -5]], INK)], 2));
  return inRow([chart, key], 20, 1);
}

export const bearings: Layout<BearingsFigure> = (figure, sheet) => {
  const farthest = Math.max(3, ...figure.places.map((place) => place.distance));
  return grown(sheet, 130 / farthest, (unit) => directions(figure, unit, sheet.language));
};

/** In each of the four quarters between the compass lines. */
function cornersRound(words: Drawing, gap: number): Drawing[] {
  const { right, bottom } = padded(boxOf(words), gap);
  return [1, -1].flatMap((down) => [-1, 1].map((side) => at([side * right, down * bottom], words)));
}
