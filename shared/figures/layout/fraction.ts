import type { Point } from '@/shared/figures/common';
import type { Local } from '@/shared/figures/local';
import {
  gridOf,
  shadings,
  type FractionFigure,
  type FractionShape,
  type HundredGridFigure,
  type Shading,
} from '@/shared/figures/models';
import {
  at,
  beside,
  boxAt,
  boxOf,
  boxRound,
  centred,
  centreOf,
  clockwise,
  DOWN,
  endToEnd,
  gridLines,
  grown,
  heightOf,
  inRow,
  inStack,
  LEFT,
  lines,
  occupying,
  ORIGIN,
  padded,
  paragraph,
  part,
  polar,
  polygon,
  rect,
  region,
  sector,
  slash,
  spot,
  target,
  traced,
  widthOf,
  type Box,
  type Drawing,
  type Paint,
  type Style,
} from '@/shared/figures/scene';
import { range } from '@/shared/lists';
import { clamp, sum } from '@/shared/numbers';
import { copies, heap, heapWidth, picture, takesTint } from './picture';
import type { Layout } from './sheet';

interface Piece {
  outline: (style: Style) => Drawing;
  centre: Point;
  content?: Drawing;
}

const FILLS: Record<Shading, Paint> = { shaded: ['blue', 'main'], added: ['green', 'main'], unshaded: 'raised' };
const LIT_FILLS: Record<Shading, Paint> = {
  shaded: ['yellow', 'main'],
  added: ['yellow', 'main'],
  unshaded: ['yellow', 'soft'],
};

const DEEP_CUT: Paint = ['blue', 'deep'];

const coloured = (state: Shading, outline: Piece['outline'], edge?: Style) =>
  part(state, outline({ ...edge, fill: FILLS[state] }), outline({ ...edge, fill: LIT_FILLS[state] }));

const boxPiece = (box: Box, radius = 0): Piece => ({
  outline: (style) => rect(box, style, radius),
  centre: centreOf(box),
});

/** Where each part starts and ends, as shares of the whole. */
function cuts({ parts, unequal }: Local<FractionShape>) {
  const weights = range(parts).map((index) => (unequal ? ([1, 2.4, 1.5, 0.7][index % 4] ?? 1) : 1));
  return endToEnd(weights, (weight) => weight / sum(weights));
}

function piecesOf(whole: Local<FractionShape>, size: number, barWidth: number): Piece[] {
  const { parts, thing = 'apple', each = 1 } = whole;
  const corner = (share: number) => polar(size / 2, clockwise(share));
  switch (whole.shape) {
    case 'circle':
    case 'polygon':
      return cuts(whole).map(({ start, end }) => ({
        outline: (style) =>
          whole.shape === 'circle'
            ? sector(ORIGIN, size / 2, clockwise(start), clockwise(end), style)
            : polygon([ORIGIN, corner(start), corner(end)], style),
        centre: polar(size * (parts < 5 ? 0.2 : 0.3), clockwise((start + end) / 2)),
      }));
    case 'bar':
      return cuts(whole).map(({ start, end }) =>
        boxPiece(boxAt(start * barWidth, -size / 6, (end - start) * barWidth, size / 3)),
      );
    case 'grid': {
      const { rows, columns } = gridOf(whole);
      const side = size / Math.max(rows, columns / 1.8, 2.5);
      return range(parts).map((index) =>
        boxPiece(boxAt((index % columns) * side, Math.floor(index / columns) * side, side, side)),
      );
    }
    case 'set': {
      const content = heap(copies(each, picture(thing, size / 4, takesTint(thing) ? 'red' : undefined)));
      const plate = occupying(padded(content.box, size / 26));
      const perRow = parts * heapWidth(each) > 8 ? Math.ceil(parts / 2) : parts;
      const [width, height] = [widthOf(plate.box), heightOf(plate.box)];
      return range(parts).map((index) => {
        const centre: Point = [
          (index % perRow) * (width + size / 24),
          Math.floor(index / perRow) * (height + size / 24),
        ];
        return { ...boxPiece(boxRound(centre, width, height), 9), content };
      });
    }
  }
}

function stripes(box: Box): Drawing {
  const side = widthOf(box);
  const diagonals = [1, 2, 3, 4, 5].map((step): Point[] => {
    const [near, far] = [Math.max(0, step / 3 - 1) * side, Math.min(1, step / 3) * side];
    return [
      [box.left + near, box.top + far],
      [box.left + far, box.top + near],
    ];
  });
  return lines(diagonals, { stroke: 'foreground', width: 1.3 });
}

function drawWhole(whole: Local<FractionShape>, pieces: Piece[], isTouchable: boolean): Drawing {
  const states = shadings(whole);
  const shaded = pieces.filter((_, index) => states[index] === 'shaded');
  const [stripedRows = 0, stripedColumns = 0] = whole.striped ?? [];
  const { columns } = gridOf(whole);
  const striped = pieces
    .filter((_, index) => index < stripedRows * columns && index % columns < stripedColumns)
    .map(({ outline }) => stripes(boxOf(outline({}))));
  const width = whole.parts > 24 ? 1.2 : 2;
  // Coloured parts go on top, with an edge that shows on their colour in either theme.
  const layers: [Shading, Paint][] = [
    ['unshaded', ['blue', 'ink']],
    ['added', DEEP_CUT],
    ['shaded', DEEP_CUT],
  ];
  return [
    layers.map(([state, stroke]) =>
      pieces.map(({ outline }, index) => states[index] === state && coloured(state, outline, { stroke, width })),
    ),
    pieces.map(({ outline, centre, content }, index) => [
      content && outline({ fill: 'raised', opacity: 0.35 }),
      content && at(centre, content),
      isTouchable && target(index, centre),
    ]),
    striped,
    shaded.slice(shaded.length - (whole.crossed ?? 0)).map(({ centre }) => slash(centre, 12)),
    striped.length > 0 && traced('striped', (style) => rect(boxOf(striped), style)),
  ];
}

export const fraction: Layout<FractionFigure> = ({ shapes }, sheet) => {
  const captions = shapes.map(
    (whole) => whole.label && paragraph(whole.label, Math.max(70, sheet.width / shapes.length - 16), 18),
  );
  const areBars = shapes.every((whole) => whole.shape === 'bar');

  return grown(sheet, 160, (size) => {
    const barWidth = areBars ? clamp(sheet.width - widthOf(boxOf(captions)) - 12, 100, 340) : size * 1.2;
    const wholes = shapes.map((whole, index) =>
      spot(`shape:${index}`, drawWhole(whole, piecesOf(whole, size, barWidth), index === shapes.length - 1), 5),
    );
    if (areBars)
      return inStack(
        wholes.map((bar, index) => [beside(ORIGIN, LEFT, captions[index], 10), bar]),
        10,
        'origin',
      );
    const level = wholes.map((whole) => centred(ORIGIN, whole));
    const foot: Point = [0, boxOf(level).bottom];
    return inRow(
      level.map((whole, index) => [whole, beside(foot, DOWN, captions[index], 8)]),
      16,
      'origin',
    );
  });
};

export const hundredGrid: Layout<HundredGridFigure> = ({ shaded, added = 0 }, sheet) => {
  const side = Math.min(sheet.width, sheet.height, 240) / 10;
  const whole = boxAt(0, 0, side * 10, side * 10);
  /** The squares from one count to another, as a strip in each column. */
  const run = (from: number, to: number) => (style: Style) =>
    range(10).map((column) => {
      const [top, bottom] = [clamp(from - column * 10, 0, 10), clamp(to - column * 10, 0, 10)];
      return bottom > top && rect(boxAt(column * side, top * side, side, (bottom - top) * side), style);
    });
  const counts: [Shading, number][] = [
    ['shaded', shaded],
    ['added', added],
    ['unshaded', 100 - shaded - added],
  ];
  const runs = endToEnd(counts, ([, count]) => count).filter(({ start, end }) => end > start);
  return [
    runs.map(({ item: [state], start, end }) => coloured(state, run(start, end))),
    gridLines(whole, 10, 10, { stroke: ['blue', 'dark'], width: 1.2 }),
    rect(whole, { stroke: ['blue', 'ink'], width: 2 }, 2),
    range(10).map((index) => [
      region(`row:${index}`, boxAt(0, index * side, side * 10, side)),
      region(`column:${index}`, boxAt(index * side, 0, side, side * 10)),
    ]),
    sheet.isTouchable &&
      range(100).map((index) => target(index, [(Math.floor(index / 10) + 0.5) * side, ((index % 10) + 0.5) * side])),
  ];
};
