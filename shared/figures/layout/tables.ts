import type { Point } from '@/shared/figures/common';
import type { PictogramFigure, TableCell, TableFigure } from '@/shared/figures/data';
import type { Local } from '@/shared/figures/local';
import {
  across,
  at,
  beside,
  boxAt,
  boxOf,
  boxRound,
  centred,
  centreOf,
  endToEnd,
  entry,
  FAINT,
  fitted,
  grown,
  heightOf,
  INK,
  inRow,
  inRows,
  inStack,
  label,
  LEFT,
  lines,
  NOWHERE,
  occupying,
  ORIGIN,
  paragraph,
  rect,
  region,
  roomiest,
  spot,
  TEXT,
  upright,
  widthOf,
  type Drawing,
} from '@/shared/figures/scene';
import type { Language } from '@/shared/language';
import { chunks, range } from '@/shared/lists';
import { clamp } from '@/shared/numbers';
import { copies, picture } from './picture';
import type { Layout } from './sheet';

/** Sizes each row and column to what it holds. */
export function tabulated(contents: Drawing[][], [padAcross, padDown]: Point) {
  const boxes = contents.map((row) => row.map(boxOf));
  const columnCount = Math.max(...contents.map((row) => row.length));
  const columns = endToEnd(
    range(columnCount),
    (column) => padAcross + Math.max(...boxes.map((row) => widthOf(row[column] ?? NOWHERE))),
  );
  const rows = endToEnd(boxes, (row) => padDown + Math.max(...row.map(heightOf)));
  const whole = boxAt(0, 0, Math.max(...columns.map(({ end }) => end)), Math.max(...rows.map(({ end }) => end)));
  const rowBoxes = rows.map(({ start, end }) => ({ ...whole, top: start, bottom: end }));
  const columnBoxes = columns.map(({ start, end }) => ({ ...whole, left: start, right: end }));
  const cells = rowBoxes.flatMap(({ top, bottom }, row) =>
    columnBoxes.map((box, column) => ({ row, column, box: { ...box, top, bottom }, content: contents[row]?.[column] })),
  );
  return { whole, rowBoxes, columnBoxes, cells };
}

/** The five strokes of 正, and of a gate. */
const TALLY_STROKES: Record<Language, Point[][]> = {
  zh: [across(0, 1, 15), upright(8, 0, 16), across(8, 8, 14), upright(3, 7, 16), across(16, 0, 16)],
  en: [
    ...[2, 6, 10, 14].map((x) => upright(x, 0, 16)),
    [
      [-1, 13],
      [17, 3],
    ],
  ],
};

function tally(count: number, language: Language): Drawing {
  const fives = chunks(range(count), 5).map(({ length }) =>
    occupying(boxAt(0, 0, 16, 16), lines(TALLY_STROKES[language].slice(0, length), { ...INK, width: 1.7 })),
  );
  return inRows(fives, 4, 6);
}

function cellContent(cell: Local<TableCell>, width: number, language: Language): Drawing {
  if (typeof cell === 'object')
    return 'tally' in cell ? tally(cell.tally, language) : picture(cell.thing, 26, cell.tint);
  return cell === '?' ? entry(cell) : paragraph(String(cell), width);
}

export const table: Layout<TableFigure> = ({ rows, headings = 'top' }, sheet) => {
  const isHeading = (row: number, column: number) =>
    (row === 0 && (headings === 'top' || headings === 'both')) ||
    (column === 0 && (headings === 'left' || headings === 'both'));

  const draw = ([wrapAt, padding]: [number, number]) => {
    const contents = rows.map((row) => row.map((cell) => centred(ORIGIN, cellContent(cell, wrapAt, sheet.language))));
    const largest = boxOf(contents);
    const side = Math.max(20, widthOf(largest), heightOf(largest));
    const least =
      headings === 'none'
        ? boxRound(ORIGIN, side, rows.length > 5 ? heightOf(largest) : Math.min(side, 32))
        : boxRound(ORIGIN, 18, 16);
    const { whole, rowBoxes, columnBoxes, cells } = tabulated(
      contents.map((row) => row.map((content) => [occupying(least), content])),
      headings === 'none'
        ? [8, rows.length > 5 ? 4 : 8]
        : [padding, clamp(sheet.height / rows.length - heightOf(largest), 7, 18)],
    );
    return [
      rect(whole, { fill: 'raised' }, 3),
      cells.map(({ row, column, box }) => isHeading(row, column) && rect(box, { fill: ['blue', 'soft'] })),
      lines(
        [
          ...rowBoxes.slice(1).map(({ top }) => across(top, 0, whole.right)),
          ...columnBoxes.slice(1).map(({ left }) => upright(left, 0, whole.bottom)),
        ],
        FAINT,
      ),
      rect(whole, { stroke: 'outline', width: 1.5 }, 3),
      rowBoxes.map((box, row) => region(`row:${row}`, box)),
      columnBoxes.map((box, column) => region(`column:${column}`, box)),
      cells.map(({ row, column, box, content }) => [region(`cell:${row},${column}`, box), at(centreOf(box), content)]),
    ];
  };
  const packing = roomiest<[number, number]>(
    [
      [200, 24],
      [200, 10],
      [100, 10],
      [66, 8],
      [40, 8],
    ],
    sheet,
    draw,
  );
  return fitted(draw(packing), sheet, headings === 'none' ? 1.6 : 1.1);
};

export const pictogram: Layout<PictogramFigure> = ({ rows, key }, sheet) =>
  grown(sheet, 34, (unit) => {
    const length = Math.max(...rows.map(({ count }) => count)) * (unit + 2) + 8;
    const drawn = rows.map(({ label: name, count, thing = 'circle' }, index) =>
      spot(
        `row:${index}`,
        [
          beside(ORIGIN, LEFT, label(name), 8),
          rect(boxAt(0, -unit / 2 - 1, length, unit + 2), { fill: 'outline', opacity: 0.13 }, 6),
          at([5, 0], inRow(copies(count, picture(thing, unit)), 2)),
        ],
        2,
      ),
    );
    const symbols = [...new Set(rows.map(({ thing = 'circle' }) => thing))].map((thing) => picture(thing, 18));
    const legend = key && spot('key', inRow([...symbols, label(`= ${key}`, TEXT.small, 'muted')], 4));
    return inStack([inStack(drawn, 4, 'origin'), legend], 6, 1);
  });
