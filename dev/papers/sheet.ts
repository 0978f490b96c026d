import { around, heightOf } from '@/server/papers/reading/geometry';
import { centred, lettering, moved, overlaid, type Drawing, type Style } from './canvas';
import { redTick, typeset, typesetColumn, typesetDivision, type ColumnSum, type LongDivision } from './typeset';

/** A line of markup (see `typeset`), or written working. */
export type Part = string | ColumnSum | LongDivision;

/** A question, with its parts one below another. */
export type Cell = Part | Part[];

export interface Paper {
  title: string;
  /** The cells of a row share the width of the page. */
  rows: Cell[][];
  /** The teacher's red ticks. */
  isTicked?(cell: Cell): boolean;
}

export interface DrawnSheet {
  svg: string;
  width: number;
  height: number;
}

// In digit heights.
const WIDTH = 62;
const MARGIN = 4;
const PART_GAP = 0.75;

function typesetPart(style: Style, part: Part): Drawing {
  if (typeof part === 'string') return typeset(style, part);
  return moved('operands' in part ? typesetColumn(style, part) : typesetDivision(style, part), style.size, 0);
}

const boxOf = ({ glyphs }: Drawing) => around(glyphs.map(({ box }) => box));

/** Sets drawings one below another. The first stays where it is. */
const stacked = (drawings: Drawing[], gap: number) =>
  drawings.reduce((above, next) => overlaid([above, moved(next, 0, boxOf(above).bottom + gap - boxOf(next).top)]));

/** `rowGap` is in digit heights. */
export function drawSheet(style: Style, { title, rows, isTicked }: Paper, rowGap = 1.5): DrawnSheet {
  const { size } = style;
  const inner = (WIDTH - 2 * MARGIN) * size;
  const drawCell = (cell: Cell) => {
    const drawing = stacked(
      [cell].flat().map((part) => typesetPart(style, part)),
      PART_GAP * size,
    );
    const { right, bottom } = boxOf(drawing);
    return isTicked?.(cell) ? overlaid([drawing, moved(redTick(style), right - size / 2, bottom)]) : drawing;
  };
  const drawRow = (cells: Cell[]) =>
    overlaid(cells.map((cell, index) => moved(drawCell(cell), (index * inner) / cells.length, 0)));
  const heading = centred(lettering({ ...style, size: 1.3 * size }, title, false), inner);
  const page = stacked([heading, ...rows.map(drawRow)], rowGap * size);
  const width = Math.max(inner, page.width) + 2 * MARGIN * size;
  return {
    svg: `<g color="#232326">${moved(page, MARGIN * size, (MARGIN + 1) * size).svg}</g>`,
    width,
    height: Math.max(1.2 * width, heightOf(boxOf(page)) + 2 * MARGIN * size),
  };
}
