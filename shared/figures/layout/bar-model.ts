import { cellParts } from '@/shared/figures/common';
import type { AreaModelFigure, BarModelFigure } from '@/shared/figures/models';
import {
  at,
  beside,
  boxAt,
  boxOf,
  brace,
  centreOf,
  endToEnd,
  entry,
  fitted,
  gridLines,
  heightOf,
  inStack,
  keptClear,
  label,
  LEFT,
  ORIGIN,
  padded,
  paragraph,
  rect,
  region,
  spot,
  TEXT,
  THIN,
  UP,
  washed,
  widthOf,
} from '@/shared/figures/scene';
import { clamp, sum } from '@/shared/numbers';
import { nthTint, type Layout } from './sheet';

export const barModel: Layout<BarModelFigure> = ({ bars, total }, sheet) => {
  const names = bars.map((bar) => bar.label && paragraph(bar.label, 76, TEXT.small + 1));
  const margins = widthOf(boxOf(names)) + 8 + (total ? widthOf(boxOf(label(total))) + 20 : 0);
  const length = clamp(sheet.width - margins, 110, 400);
  const scale = length / Math.max(...bars.map(({ segments }) => sum(segments.map(({ size }) => size))));
  const tallest = heightOf(
    boxOf(bars.map(({ segments }) => segments.map((segment) => !segment.pieces && label(segment.label ?? '')))),
  );
  const thickness = Math.max(bars.length > 2 ? 24 : 30, tallest + 6);

  const rows = bars.map((bar, row) => {
    const spans = endToEnd(bar.segments, ({ size }) => size * scale);
    const segments = spans.map(({ item, start, end }, index) => {
      const { label: text = '', pieces = 1, dashed, tint = nthTint(bars.length > 1 ? row : index) } = item;
      const box = boxAt(start, -thickness / 2, end - start, thickness);
      const fitsInside = pieces === 1 && widthOf(boxOf(label(text))) <= end - start - 6;
      const [middle] = centreOf(box);
      return {
        body: [
          rect(box, dashed ? { ...THIN, dashed } : washed(tint), 3),
          gridLines(box, pieces, 1, dashed ? { ...THIN, dashed } : { stroke: [tint, 'ink'], width: 1.5 }),
          text && !fitsInside && brace([end - 1, box.top - 3], [start + 1, box.top - 3], ''),
        ],
        light: region(`segment:${row},${index}`, padded(box, 1, 3)),
        positions: fitsInside
          ? [at([middle, 0], label(text))]
          : [15, 33].map((lift) => beside([middle, box.top], UP, label(text), lift)),
      };
    });
    const whole = boxAt(0, -thickness / 2, Math.max(...spans.map(({ end }) => end)), thickness);
    return [
      beside(ORIGIN, LEFT, names[row], 8),
      segments.map(({ body }) => body),
      segments.map(({ light }) => light),
      region(`bar:${row}`, padded(whole, 3)),
      keptClear(
        segments.map(({ positions }) => positions),
        [],
      ),
      bar.total && spot(`total:${row}`, brace([0, whole.bottom + 4], [whole.right, whole.bottom + 4], bar.total), 2),
    ];
  });

  const stack = inStack(rows, 9, 'origin');
  const middles = stack.map(({ shift }) => shift[1]);
  const [top, bottom] = [Math.min(...middles) - thickness / 2, Math.max(...middles) + thickness / 2];
  return [stack, total && spot('total', brace([length + 6, bottom], [length + 6, top], total))];
};

/** True proportions would leave no room to write in the ones of 203, so long sides are drawn shorter. */
function sidesOf(lengths: (number | string)[], total: number) {
  const weight = (length: number | string) => (parseFloat(String(length)) || 5) ** 0.3;
  const scale = total / sum(lengths.map(weight));
  return endToEnd(lengths, (length) => weight(length) * scale);
}

export const areaModel: Layout<AreaModelFigure> = ({ columns, rows, cells }, sheet) => {
  const width = clamp(sheet.width - 50, columns.length * 60, columns.length * 70 + 110);
  const height = clamp(sheet.height - 26, rows.length * 40, rows.length * 40 + 50);
  const [tops, lefts] = [sidesOf(columns, width), sidesOf(rows, height)];
  const pieces = lefts.flatMap((side, row) =>
    tops.map(({ start, end }, column) => ({
      row,
      column,
      box: { left: start, right: end, top: side.start, bottom: side.end },
    })),
  );
  return [
    pieces.map(({ row, column, box }) => rect(box, { ...THIN, fill: [nthTint((column + row * 2) % 4), 'soft'] })),
    pieces.map(({ row, column, box }) => [
      region(cellParts(row, column), padded(box, -1)),
      at(
        centreOf(box),
        fitted(entry(cells?.[row]?.[column] ?? '', 18), { width: widthOf(box) - 6, height: heightOf(box) }),
      ),
    ]),
    tops.map(({ item, start, end }) => beside([(start + end) / 2, 0], UP, entry(item), 5)),
    lefts.map(({ item, start, end }) => beside([0, (start + end) / 2], LEFT, entry(item), 6)),
  ];
};
