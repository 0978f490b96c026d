import type { Point, Tint } from '@/shared/figures/common';
import type { Local } from '@/shared/figures/local';
import {
  across,
  along,
  arcPoints,
  at,
  beside,
  between,
  boxHolding,
  centreOf,
  circle,
  dot,
  DOWN,
  ellipse,
  FAINT,
  fitted,
  glowing,
  grown,
  heading,
  heightOf,
  label,
  line,
  lines,
  ORIGIN,
  part,
  polar,
  polygon,
  RIGHT,
  spot,
  traced,
  UP,
  upright,
  washed,
  widthOf,
  type Drawing,
  type Segment,
  type Style,
} from '@/shared/figures/scene';
import { rimPastWidest, SQUASH, type SolidFigure } from '@/shared/figures/solids';
import { boxFaces, FACES, unitLines, viewer } from './oblique';
import type { Layout } from './sheet';

type Solid = Local<SolidFigure>;

const WATER: Style = { fill: ['blue', 'main'], opacity: 0.5 };

const edgeOf = (tint: Tint): Style => ({ stroke: [tint, 'ink'], width: 2 });
const hiddenEdgeOf = (tint: Tint): Style => ({ stroke: [tint, 'ink'], width: 1.3, dashed: true, opacity: 0.7 });
const shade = (tint: Tint, opacity: number): Style => ({ fill: [tint, 'main'], opacity });

/** A surface that turns amber while lit. */
const surface = (name: string, outline: (style: Style) => Drawing) =>
  part(name, null, [
    outline({ fill: ['yellow', 'soft'], opacity: 0.85 }),
    outline(shade('yellow', 0.3)),
    glowing(outline, 3),
  ]);

/** An edge or a guide line that can be lit, and its label if it has one. */
const dimension = (name: string, ends: Segment, side: Point, text = '', gap = 5) => [
  traced(name, (style) => line(ends, style)),
  spot(name, beside(between(...ends), side, label(text), gap), 2),
];

function cuboid(
  { labels = {}, faces: written, ruled, water, open, eye }: Solid,
  size: number[],
  unit: number,
  tint: Tint,
): Drawing {
  const [columns = 1, rows = columns, layers = columns] = size;
  const [length, depth, height] = [columns * unit, rows * unit, layers * unit];
  const faces = boxFaces([length, depth, height]);
  const { back } = faces;
  const names = { front: 'front', top: 'top', side: 'right' } as const;
  const filled = boxFaces([length, depth, height * (water ?? 0)]);
  const unseen = [ORIGIN, back([length, 0]), back([0, -height])].map((end) => [back(ORIGIN), end]);
  return [
    FACES.map((face) => [
      polygon(faces[face], { fill: [tint, 'soft'] }),
      polygon(faces[face], shade(tint, { front: 0.15, top: open ? 0.6 : 0, side: 0.4 }[face])),
    ]),
    water && FACES.map((face) => polygon(filled[face], { ...WATER, stroke: ['blue', 'ink'], width: 1 })),
    ruled
      ? lines(unitLines([columns, rows, layers], unit), { ...edgeOf(tint), width: 1 })
      : !written && lines(unseen, hiddenEdgeOf(tint)),
    FACES.map((face) => polygon(faces[face], edgeOf(tint))),
    open && line([back([0, -height]), [back(ORIGIN)[0], -height]], edgeOf(tint)),
    FACES.map((face) => surface(`face:${names[face]}`, (style) => polygon(faces[face], style))),
    FACES.map((face) => {
      const box = boxHolding(faces[face]);
      return at(
        centreOf(box),
        fitted(label(written?.[names[face]] ?? '', 24), { width: widthOf(box) - 5, height: heightOf(box) - 6 }),
      );
    }),
    dimension('length', across(0, 0, length), DOWN, labels.length),
    dimension('width', [[length, 0], back([length, 0])], heading(-35), labels.width, 3),
    dimension('height', [back([length, 0]), back([length, -height])], RIGHT, labels.height),
    eye && viewer(eye, [length, depth, height]),
  ];
}

const GUIDE: Style = { stroke: ['red', 'ink'], width: 1.8 };

/** A radius or a diameter across a flat circle, labelled clear of its rim. */
function spoke(
  { radius: radiusText, diameter }: NonNullable<Solid['labels']>,
  y: number,
  radius: number,
  side: Point,
): Drawing {
  const ends = across(y, diameter ? -radius : 0, radius);
  const text = diameter ?? radiusText;
  return [
    text && [line(ends, GUIDE), dot([0, y], ['red', 'ink'], 2.5)],
    dimension('radius', ends, side, text, radius * SQUASH + 3),
  ];
}

function round(
  { solid: kind, labels = {}, water, open, eye }: Solid,
  size: number[],
  unit: number,
  tint: Tint,
): Drawing {
  const [radius, height] = [(size[0] ?? 1) * unit, (size[1] ?? 2) * unit];
  const isCone = kind === 'cone';
  const rim = (y: number, from: number, to: number) => arcPoints([0, y], radius, from, to, SQUASH);
  const wall = (top: number, from: number, to: number): Point[] => [
    ...rim(0, from, to),
    ...(isCone ? [along(ORIGIN, UP, height)] : rim(top, to, from)),
  ];
  const disc = (y: number) => (style: Style) => ellipse([0, y], radius, radius * SQUASH, style);
  const beyond = isCone ? rimPastWidest(radius, height) : 0;
  const side = (style: Style) => polygon(wall(-height, 180 - beyond, 360 + beyond), style);
  const axis = upright(isCone ? 0 : radius, 0, -height);
  return [
    side({ fill: [tint, 'soft'] }),
    [255, 285, 310].map((from) => polygon(wall(-height, from, 360 + beyond), shade(tint, 0.14))),
    water && [
      polygon(wall(-height * water, 180, 360), WATER),
      disc(-height * water)({ ...WATER, ...edgeOf('blue'), opacity: 0.4 }),
    ],
    line(rim(0, 0, 180), hiddenEdgeOf(tint)),
    side(edgeOf(tint)),
    !isCone && disc(-height)(washed(tint)),
    open && ellipse([0, -height], radius - 3, radius * SQUASH - 2, { fill: 'raised', ...edgeOf(tint), width: 1 }),
    surface('side', side),
    surface('base', (style) => [disc(0)(style), !isCone && disc(-height)(style)]),
    spoke(labels, isCone ? 0 : -height, radius, isCone ? DOWN : UP),
    isCone &&
      labels.height && [line(axis, { ...GUIDE, dashed: true }), line(across(-height / 2, 2, radius * 0.7 + 4), FAINT)],
    dimension('height', axis, RIGHT, labels.height, isCone ? radius * 0.7 + 7 : 6),
    eye &&
      at(
        [-radius, { front: radius * SQUASH, top: isCone ? 0 : -radius * SQUASH, back: 0, left: 0, right: 0 }[eye]],
        viewer(eye, [radius * 2, 0, height]),
      ),
  ];
}

function sphere({ labels = {}, eye }: Solid, _size: number[], unit: number, tint: Tint): Drawing {
  const radius = unit / 2;
  return [
    circle(ORIGIN, radius, { fill: [tint, 'soft'] }),
    circle(ORIGIN, radius, shade(tint, 0.45)),
    [0.88, 0.7, 0.5].map((share) =>
      circle(polar(radius * (1 - share) * 0.8, 130), radius * share, { fill: [tint, 'soft'], opacity: 0.45 }),
    ),
    circle(ORIGIN, radius, edgeOf(tint)),
    line(arcPoints(ORIGIN, radius, 0, 180, SQUASH), hiddenEdgeOf(tint)),
    line(arcPoints(ORIGIN, radius, 180, 360, SQUASH), { ...edgeOf(tint), width: 1.3 }),
    spoke(labels, 0, radius, UP),
    eye && at([-radius, radius], viewer(eye, [unit, 0, unit])),
  ];
}

const SOLIDS = {
  cuboid: { draw: cuboid, usualSize: [5, 3, 3] },
  cube: { draw: cuboid, usualSize: [3] },
  cylinder: { draw: round, usualSize: [2, 5] },
  cone: { draw: round, usualSize: [2, 5] },
  sphere: { draw: sphere, usualSize: [1] },
};

export const solidFigure: Layout<SolidFigure> = (figure, sheet) => {
  const { draw, usualSize } = SOLIDS[figure.solid];
  const given = figure.solid === 'sphere' ? usualSize : (figure.size ?? usualSize);
  const longest = Math.max(...given);
  // A very thin solid is thickened, so that each of its faces can be seen.
  const size = figure.ruled ? given : given.map((length) => Math.max(length, longest / 6));
  const isSquat = figure.solid === 'cuboid' && longest === size[0];
  return grown(sheet, Math.min((isSquat ? 170 : 125) / longest, figure.ruled ? 44 : Infinity), (unit) =>
    draw(figure, size, unit, figure.tint ?? (figure.water === undefined ? 'blue' : 'grey')),
  );
};
