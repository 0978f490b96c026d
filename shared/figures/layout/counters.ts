import type { Tint } from '@/shared/figures/common';
import type { ArrayFigure, BondFigure, TenFramesFigure } from '@/shared/figures/counting';
import {
  at,
  beside,
  boxAt,
  boxOf,
  boxRound,
  CARD,
  circle,
  DOWN,
  emptyBox,
  FAINT,
  gridLines,
  grown,
  heightOf,
  inRows,
  label,
  lines,
  occupying,
  ORIGIN,
  padded,
  rect,
  region,
  roomiest,
  slash,
  solid,
  spot,
  TEXT,
  THIN,
  UP,
  washed,
  widthOf,
  type Drawing,
} from '@/shared/figures/scene';
import { range } from '@/shared/lists';
import { sum } from '@/shared/numbers';
import { picture } from './picture';
import { nthTint, type Layout } from './sheet';

const CELL = 36;
const FRAME = boxAt(0, 0, CELL * 5, CELL * 2);

const counter = (tint: Tint) => circle(ORIGIN, CELL * 0.36, solid(tint));

export const tenFrames: Layout<TenFramesFigure> = ({ counts, moved = 0, crossed = 0 }, sheet) => {
  const held = counts.map((count, frame) => count + ([moved, -moved][frame] ?? 0));
  const frames = counts.map((count, frame) => {
    const now = held[frame] ?? 0;
    const toCross = crossed - sum(held.slice(0, frame));
    const content = (cell: number): Drawing => {
      const patch = (name: string) => region(name, boxRound(ORIGIN, CELL - 3));
      if (cell >= now)
        return [
          patch('empty'),
          cell < count && circle(ORIGIN, CELL * 0.34, { stroke: [nthTint(frame), 'main'], width: 1.5, dashed: true }),
        ];
      const isCrossed = cell >= now - toCross;
      return [
        isCrossed && patch('crossed'),
        cell >= count ? [patch('moved'), counter(nthTint(1))] : counter(nthTint(frame)),
        isCrossed && slash(ORIGIN, CELL * 0.48),
      ];
    };
    const cells = range(10).map((cell) =>
      at([((cell % 5) + 0.5) * CELL, (Math.floor(cell / 5) + 0.5) * CELL], content(cell)),
    );
    return [rect(FRAME, CARD, 8), gridLines(FRAME, 5, 2, FAINT), region(`frame:${frame}`, padded(FRAME, 3)), cells];
  });
  const draw = (perRow: number) => inRows(frames, perRow, 14);
  return draw(roomiest([2, 1], sheet, draw));
};

export const bond: Layout<BondFigure> = ({ whole, parts }) => {
  const width = Math.max(52, widthOf(boxOf([whole, ...parts].map((value) => label(value, TEXT.huge)))) + 18);
  const card = (value: string | number, tint: Tint) => {
    const words = label(value, TEXT.huge);
    return value === '?'
      ? emptyBox(width, 46, 14)
      : [rect(boxRound(ORIGIN, width, heightOf(boxOf(words)) + 18), washed(tint), 14), words];
  };
  const feet = parts.map((value, index) => ({ value, x: (index - (parts.length - 1) / 2) * (width + 36) }));
  return [
    lines(
      feet.map(({ x }) => [
        [x / 5, 0],
        [x, 36],
      ]),
      { ...THIN, width: 2.5 },
    ),
    beside(ORIGIN, UP, spot('whole', card(whole, 'purple'), 5), 0),
    feet.map(({ value, x }, index) => beside([x, 36], DOWN, spot(`part:${index}`, card(value, nthTint(index)), 5), 0)),
  ];
};

export const array: Layout<ArrayFigure> = ({ rows, columns, thing = 'circle', split = columns }, sheet) =>
  grown(sheet, 40, (unit) => {
    const left = (column: number) => (column + (column >= split ? 0.6 : 0)) * unit;
    const span = (first: number, last: number) => boxAt(left(first), 0, left(last) + unit - left(first), rows * unit);
    const [before, after] = [split < columns ? nthTint(0) : undefined, nthTint(1)].map((tint) =>
      picture(thing, unit * 0.88, tint),
    );
    return [
      occupying(span(0, columns - 1)),
      range(rows).map((row) => region(`row:${row}`, boxAt(0, row * unit, left(columns - 1) + unit, unit))),
      range(columns).map((column) => region(`column:${column}`, span(column, column))),
      split < columns && [region('left', span(0, split - 1)), region('right', span(split, columns - 1))],
      range(rows).map((row) =>
        range(columns).map((column) =>
          at([left(column) + unit / 2, (row + 0.5) * unit], column < split ? before : after),
        ),
      ),
    ];
  });
