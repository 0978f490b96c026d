import type { Point } from '@/shared/figures/common';
import type { Local } from '@/shared/figures/local';
import type { CircleItem, LineItem, PlaneItem, PolygonItem } from '@/shared/figures/plane';
import {
  along,
  angleTo,
  arcPoints,
  arrow,
  arrowHead,
  at,
  beside,
  between,
  boxAt,
  boxOf,
  centred,
  centreOf,
  circle,
  curve,
  distance,
  dot,
  heading,
  label,
  line,
  neighbours,
  ORIGIN,
  part,
  polar,
  polygon,
  rect,
  sector,
  solid,
  spot,
  TEXT,
  traced,
  wrap,
  type Drawing,
  type Paint,
  type Segment,
  type Style,
} from '@/shared/figures/scene';
import { clamp, sum, tidy } from '@/shared/numbers';
import { angleMark } from './angles';
import { picture } from './picture';

/** An item on the page: what is drawn, the lines that labels should avoid, and the positions each label may take. */
interface Plotted {
  body: Drawing;
  /** Drawn over every item's body, so that a later shape can't hide a light. */
  lights?: Drawing;
  edges?: Segment[];
  labels?: Drawing[][];
}

interface Plotter {
  place: (point: Point) => Point;
  unit: number;
  /** The middle of the whole figure, from which labels lean away. */
  middle: Point;
  /** Squared paper must show through whatever is filled. */
  isRuled: boolean;
}

type Item = Local<PlaneItem>;

const namesOf = ({ name }: Item, suffix = '') => (name ? [name + suffix] : []);

const inkOf = ({ tint }: Item): Paint => (tint && tint !== 'white' ? [tint, 'ink'] : 'foreground');

const wordsOf = (item: Item, paint?: Paint) => spot(namesOf(item), label(item.label ?? '', TEXT.normal, paint), 2);

function filled(item: Item, outline: (style: Style) => Drawing, { isRuled }: Plotter): Drawing {
  const { tint, dashed } = item;
  const wash: Style | undefined = tint && (isRuled ? { fill: [tint, 'main'], opacity: 0.4 } : { fill: [tint, 'soft'] });
  return [
    wash && outline(tint === 'white' ? { fill: 'raised' } : wash),
    outline({ stroke: inkOf(item), width: 2, dashed }),
  ];
}

/** All round a point, starting from one direction. */
export const around = (point: Point, first: number, words: Drawing, gap = 6) =>
  [0, 45, -45, 90, -90, 135, -135, 180].map((turn) => beside(point, heading(first + turn), words, gap));

/** Square on where there is room, since a label on the slant can seem to name the next point along. */
function byPoint(point: Point, size: number, middle: Point, words: Drawing) {
  const [upright, level] = [point[1] < middle[1] - 1 ? 90 : -90, point[0] < middle[0] ? 180 : 0];
  return [
    ...[upright, -upright].map((way) => beside(point, heading(way), words, size / 2 + 1.5)),
    ...[level, level + 180].map((way) => beside(point, heading(way), words, size / 2 + 2.5)),
    ...around(point, upright, words, size / Math.SQRT2 + 2.5),
  ];
}

const within = (point: Point, words: Drawing) => [centred(point, words), ...around(point, 90, words)];

/** Along a line: first on the side that `degrees` points to, then on the other. */
const alongside = ([from, to]: Segment, degrees: number, words: Drawing) =>
  [0.5, 0.35, 0.65].flatMap((share) =>
    [0, 180].map((turn) => beside(between(from, to, share), heading(degrees + turn), words, 5)),
  );

function plotPolygon(item: Local<PolygonItem>, plotter: Plotter): Plotted {
  const points = item.polygon.map(plotter.place);
  const edges = neighbours([...points, ...points.slice(0, 1)]);
  const crossings = edges.map(([[x1, y1], [x2, y2]]) => x1 * y2 - x2 * y1);
  const isClockwise = sum(crossings) > 0;
  const centroid = edges.reduce(
    (total, [from, to], index) => along(total, along(from, to), (crossings[index] ?? 0) / (3 * sum(crossings))),
    ORIGIN,
  );

  const corners = edges.map(([vertex, next], index) => {
    const previous = points[wrap(index - 1, points.length)] ?? vertex;
    const [start, end] = isClockwise
      ? [angleTo(vertex, previous), angleTo(vertex, next)]
      : [angleTo(vertex, next), angleTo(vertex, previous)];
    const degrees = wrap(end - start, 360);
    const [text, names] = [item.angles?.[index], namesOf(item, `.angle:${index}`)];
    return {
      ...(text
        ? angleMark(vertex, start, degrees, text, names)
        : {
            mark: item.name && traced(names, (style) => sector(vertex, 16, start, start + degrees, style)),
            positions: [],
          }),
      letter: item.corners
        ? around(vertex, start + degrees / 2 + 180, label(item.corners.match(/.['′]?/g)?.[index] ?? ''), 3)
        : [],
    };
  });
  const outline = (style: Style) => polygon(points, style);
  return {
    body: [
      filled(item, outline, plotter),
      corners.map(({ mark }) => mark),
      item.angles && outline({ stroke: inkOf(item), width: 2, dashed: item.dashed }),
    ],
    lights: item.name && [
      traced(item.name, outline),
      edges.map((edge, index) => traced(namesOf(item, `.side:${index}`), (style) => line(edge, style))),
    ],
    edges,
    labels: [
      ...edges.map((edge, index) => {
        const text = item.sides?.[index];
        return text
          ? alongside(
              edge,
              angleTo(...edge) + (isClockwise ? 90 : -90),
              spot(namesOf(item, `.side:${index}`), label(text), 2),
            )
          : [];
      }),
      ...corners.flatMap(({ letter, positions }) => [letter, positions]),
      item.label ? within(centroid, wordsOf(item)) : [],
    ],
  };
}

function plotLine(item: Local<LineItem>, { place, middle }: Plotter): Plotted {
  const points = item.line.map(place);
  const edges = neighbours(points);
  const stroke = inkOf(item);
  const [first, central, last] = [edges[0], edges[Math.floor((edges.length - 1) / 2)], edges[edges.length - 1]];
  if (!first || !central || !last) return { body: null };

  const bar = (end: Point, edge: Segment) =>
    line(
      [-5, 5].map((reach) => polar(reach, angleTo(...edge) + 90, end)),
      { stroke, width: 1.5 },
    );
  const ends = {
    segment: [dot(first[0], stroke), dot(last[1], stroke)],
    ray: dot(first[0], stroke),
    arrow: arrowHead(last[1], angleTo(...last), stroke),
    measure: [bar(first[0], first), bar(last[1], last)],
  };
  const outline = (style: Style) => (item.curved ? curve : line)(points, style);
  const upward = wrap(angleTo(...central) + 90, 180);
  const isOutward = distance(polar(1, upward, between(...central)), middle) >= distance(between(...central), middle);
  return {
    body: [
      outline({ stroke, width: item.ends === 'measure' ? 1.5 : 2.5, dashed: item.dashed }),
      item.ends && ends[item.ends],
    ],
    lights: traced(namesOf(item), outline),
    edges,
    labels: item.label ? [alongside(central, upward + (isOutward ? 0 : 180), wordsOf(item, stroke))] : [],
  };
}

function plotCircle(item: Local<CircleItem>, plotter: Plotter): Plotted {
  const [centre, radius] = [plotter.place(item.circle), item.radius * plotter.unit];
  const [from, to] = item.arc ?? item.sector ?? [0, 360];
  const [rim, halfway] = [arcPoints(centre, radius, from, to), (from + to) / 2];
  const outline = (style: Style) => (item.arc ? line(rim, style) : sector(centre, radius, from, to, style));
  const openArc = item.arrow
    ? arrow(rim, inkOf(item))
    : outline({ stroke: inkOf(item), width: 2, dashed: item.dashed });
  return {
    body: item.arc ? openArc : filled(item, outline, plotter),
    lights: traced(namesOf(item), outline),
    edges: neighbours(item.sector ? [centre, ...rim, centre] : rim),
    labels: [
      item.arc
        ? around(polar(radius, halfway, centre), halfway, wordsOf(item))
        : within(polar(item.sector ? radius * 0.6 : 0, halfway, centre), wordsOf(item)),
    ],
  };
}

export function plot(item: Item, plotter: Plotter): Plotted {
  const { place, unit, middle } = plotter;
  if ('polygon' in item) return plotPolygon(item, plotter);
  if ('line' in item) return plotLine(item, plotter);
  if ('circle' in item) return plotCircle(item, plotter);
  if ('mirror' in item) return plotLine({ tint: 'red', dashed: true, ...item, line: item.mirror }, plotter);
  if ('text' in item) return { body: null, labels: [[centred(place(item.text), wordsOf(item, inkOf(item)))]] };

  if ('height' in item) {
    const [top, foot] = [place(item.height[0]), place(item.height[1])];
    const rise = angleTo(foot, top);
    const inward =
      distance(polar(1, rise - 90, foot), middle) <= distance(polar(1, rise + 90, foot), middle)
        ? rise - 90
        : rise + 90;
    const styled = { tint: 'red' as const, dashed: true, ...item };
    const plotted = plotLine({ ...styled, line: item.height }, plotter);
    const { mark } = angleMark(foot, Math.min(rise, inward), 90, 'right', [], styled.tint);
    return {
      ...plotted,
      body: [mark, plotted.body],
      labels: [alongside([top, foot], inward, wordsOf(item, inkOf(styled)))],
    };
  }
  if ('angle' in item) {
    const vertex = place(item.angle[1]);
    const [one, other] = [angleTo(vertex, place(item.angle[0])), angleTo(vertex, place(item.angle[2]))];
    const opening = tidy(wrap(other - one, 360));
    const { mark, positions } = angleMark(
      vertex,
      opening > 180 ? other : one,
      Math.min(opening, 360 - opening),
      item.label ?? '',
      namesOf(item),
      item.tint,
    );
    return { body: mark, labels: [positions] };
  }
  if ('cells' in item) {
    const outline = (style: Style) => item.cells.map(([x, y]) => rect(boxAt(...place([x, y + 1]), unit, unit), style));
    const body = filled({ tint: 'blue', ...item }, outline, plotter);
    const lights = part(namesOf(item), null, outline(solid('yellow', 2)));
    return { body, lights, labels: [within(centreOf(boxOf(body)), wordsOf(item))] };
  }
  const point = place(item.point);
  const size = item.thing ? clamp(unit, 22, 34) * (item.small ? 0.6 : 1) * (item.large ? 1.6 : 1) : 8;
  return {
    body: item.thing
      ? spot(namesOf(item), at(point, picture(item.thing, size, item.tint)), 1)
      : dot(point, inkOf(item), 4),
    lights: !item.thing && traced(namesOf(item), (style) => circle(point, 6, style)),
    labels: [byPoint(point, size, middle, wordsOf(item, inkOf(item)))],
  };
}

/** The points that an item reaches, in the figure's own units. */
export function extentOf(item: PlaneItem): Point[] {
  if ('circle' in item) {
    const [from, to] = item.arc ?? item.sector ?? [0, 360];
    return [item.circle, ...arcPoints(item.circle, item.radius, from, to, -1)];
  }
  if ('cells' in item) return item.cells.flatMap((cell) => [cell, along(cell, [1, 1])]);
  if ('polygon' in item) return item.polygon;
  if ('line' in item) return item.line;
  if ('height' in item) return item.height;
  if ('angle' in item) return item.angle;
  if ('mirror' in item) return item.mirror;
  return ['point' in item ? item.point : item.text];
}
