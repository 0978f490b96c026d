import type { Tint } from '@/shared/figures/common';
import {
  BLOCK_NAMES,
  blockCounts,
  blocksValue,
  placesShown,
  pooled,
  type BlockPlace,
  type BlockRow,
  type BlocksFigure,
} from '@/shared/figures/place-value';
import {
  across,
  along,
  at,
  beside,
  boxAt,
  boxOf,
  boxRound,
  CARD,
  centred,
  centreOf,
  FAINT,
  fitted,
  gridLines,
  heightOf,
  inRow,
  inRows,
  label,
  lines,
  occupying,
  ORIGIN,
  padded,
  rect,
  region,
  RIGHT,
  roomiest,
  slash,
  solid,
  target,
  TEXT,
  widthOf,
  type Drawing,
} from '@/shared/figures/scene';
import { chunks, range } from '@/shared/lists';
import { ruledBox } from './oblique';
import type { Layout } from './sheet';
import { tabulated } from './tables';

const UNIT = 9;

function ruled(columns: number, rows: number, tint: Tint): Drawing {
  const box = boxAt(0, 0, columns * UNIT, rows * UNIT);
  return [
    rect(box, { fill: [tint, 'main'] }, 2),
    gridLines(box, columns, rows, { stroke: [tint, 'light'], width: 0.8 }),
    rect(box, { stroke: [tint, columns === rows ? 'deep' : 'dark'], width: columns === rows ? 2.5 : 1.2 }, 2),
  ];
}

const stick = (x: number) => rect(boxAt(x, 0, 4.5, 58), { ...solid('yellow', 0.8), stroke: ['yellow', 'deep'] }, 2);

function tied(bundle: Drawing, tint: Tint): Drawing {
  const box = boxOf(bundle);
  return [bundle, rect(boxRound(centreOf(box), widthOf(box) + 3, 7), solid(tint), 3)];
}

const sheaf = (width: number, depth: number) =>
  range(depth).map((row) =>
    at(
      [(row % 2) * 2.2, row * 4],
      range(width).map((index) => stick(index * 4.5)),
    ),
  );

function piece(place: BlockPlace, sticks: boolean, isFlat: boolean): Drawing {
  if (place === 'thousands') return ruledBox([10, 10, 10], UNIT * 0.85, 'purple');
  if (place === 'hundreds' && sticks) return tied(sheaf(13, 4), 'blue');
  if (place === 'hundreds') return isFlat ? ruledBox([10, 10, 1], UNIT * 0.85, 'green') : ruled(10, 10, 'green');
  if (place === 'ones') return sticks ? stick(0) : rect(boxAt(0, 0, UNIT + 2, UNIT + 2), solid('orange'), 2);
  if (sticks) return tied(sheaf(5, 2), 'red');
  return isFlat ? ruled(10, 1, 'blue') : ruled(1, 10, 'blue');
}

/** "flat" lays rods on their sides, for many rows; "deep" takes more lines, for large counts. */
type Packing = 'upright' | 'flat' | 'deep';

function packed(items: Drawing[], place: BlockPlace, sticks: boolean, packing: Packing): Drawing {
  if (place === 'hundreds' && !sticks && items.length > (packing === 'upright' ? 2 : 1)) {
    // Fanned out like cards, hundreds leave room for the smaller blocks to be seen.
    return items.map((item, index) => at(along(ORIGIN, packing === 'flat' ? [0, -14] : [12, 12], index), item));
  }
  if (place === 'thousands' || place === 'hundreds')
    return inRows(items, packing === 'deep' ? Math.floor(Math.sqrt(items.length)) || 1 : 5, 6);
  if (place === 'ones' && !sticks)
    return inRows(items, items.length > 30 || (packing === 'flat' && items.length > 10) ? 10 : 5, 5);
  if (packing === 'flat' && !sticks) return inRows(items, Math.ceil(items.length / 5), 3);
  const fives = chunks(items, 5).map((five) => inRow(five, 4));
  return inRows(fives, packing === 'deep' && fives.length < 5 ? 1 : 2, 9);
}

export const blocks: Layout<BlocksFigure> = (figure, sheet) => {
  const { rows, sticks = false, crossed = 0 } = figure;
  const reports = sheet.isTouchable || blocksValue(pooled(rows)) === 0 ? figure.reports : undefined;
  const places = placesShown({ ...figure, reports });

  const heapOf = (row: BlockRow, place: BlockPlace, gone: number, packing: Packing) => {
    const one = centred(ORIGIN, piece(place, sticks, packing === 'flat'));
    const struck = occupying(one.box, [
      one,
      rect(padded(one.box, 1), { fill: 'raised', opacity: 0.55 }, 2),
      slash(ORIGIN, Math.max(8, Math.min(one.box.right, one.box.bottom))),
    ]);
    const count = blockCounts(row)[place];
    return packed(
      range(count).map((index) => (index < count - gone ? one : struck)),
      place,
      sticks,
      packing,
    );
  };
  const heapsOf = (packing: Packing) =>
    rows.map((row, index) =>
      places.map((place) => heapOf(row, place, index ? 0 : blockCounts(crossed)[place], packing)),
    );

  const draw = (packing: Packing) => {
    const { cells, rowBoxes, columnBoxes } = tabulated(heapsOf(packing), [18, 14]);
    return [
      lines(
        rowBoxes.slice(1).map(({ top, left, right }) => across(top, left, right)),
        FAINT,
      ),
      rowBoxes.map((box, index) => region(`row:${index}`, padded(box, -2))),
      columnBoxes.map((box, index) => region(places[index] ?? [], padded(box, -2))),
      cells.map(({ content, box }) => occupying(box, beside([box.left, centreOf(box)[1]], RIGHT, content, 9))),
    ];
  };
  if (!reports)
    return fitted(
      draw(roomiest<Packing>(rows.length > 1 ? ['flat', 'upright', 'deep'] : ['upright', 'deep'], sheet, draw)),
      sheet,
      1.6,
    );

  const tray = boxRound(ORIGIN, Math.min(170, (sheet.width + 8) / places.length - 8), Math.min(170, sheet.height));
  const inside = { width: widthOf(tray) - 14, height: heightOf(tray) - 32 };
  const trays = places.map((place, index) => {
    const fill = (packing: Packing) => heapOf(pooled(rows), place, 0, packing);
    return [
      rect(tray, CARD, 12),
      region(place, tray),
      at([0, tray.top + 13], label(BLOCK_NAMES[place][sheet.language], TEXT.small, 'muted')),
      centred([0, 10], fitted(fill(roomiest<Packing>(['upright', 'deep'], inside, fill)), inside, 1.3)),
      target(index, ORIGIN),
    ];
  });
  return inRow(trays, 8);
};
