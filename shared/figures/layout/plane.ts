import type { Point } from '@/shared/figures/common';
import type { PlaneFigure } from '@/shared/figures/plane';
import {
  beside,
  boxAt,
  boxHolding,
  boxOf,
  centreOf,
  DOWN,
  FAINT,
  gridLines,
  grown,
  heightOf,
  inRow,
  inStack,
  keptClear,
  label,
  LEFT,
  line,
  ORIGIN,
  paragraph,
  rect,
  TEXT,
  THIN,
  widthOf,
  type Drawing,
} from '@/shared/figures/scene';
import { range } from '@/shared/lists';
import { northArrow } from './maps';
import { extentOf, plot } from './plane-items';
import type { Layout } from './sheet';

function squaredPaper([columns, rows]: Point, unit: number, axes?: boolean): Drawing {
  const paper = boxAt(0, -rows * unit, columns * unit, rows * unit);
  const numbered = (count: number) =>
    range(count + 1).filter((index) => index % (unit < (count > 9 ? 19 : 13) ? 2 : 1) === 0);
  const numeral = (index: number) => label(index, TEXT.small, 'muted');
  return [
    rect(paper, { fill: 'raised' }),
    // Strong enough to be counted through a shape's fill.
    gridLines(paper, columns, rows, { ...FAINT, stroke: 'muted', opacity: 0.6 }),
    rect(paper, FAINT),
    axes && [
      line([[0, paper.top], ORIGIN, [paper.right, 0]], THIN),
      numbered(columns).map((index) => beside([index * unit, 0], DOWN, numeral(index))),
      numbered(rows)
        .slice(1)
        .map((index) => beside([0, -index * unit], LEFT, numeral(index), 6)),
    ],
  ];
}

export const plane: Layout<PlaneFigure> = ({ items, grid, axes, compass, caption }, sheet) => {
  const extent = boxHolding([...items.flatMap(extentOf), ...(grid ? [ORIGIN, grid] : [])]);
  const largest = grid ? 36 : Math.min(320 / widthOf(extent), 180 / heightOf(extent), 1e4);

  return grown(sheet, largest, (unit) => {
    const place = ([x, y]: Point): Point => [x * unit, -y * unit];
    const plotted = items.map((item) =>
      plot(item, { place, unit, middle: place(centreOf(extent)), isRuled: Boolean(grid) }),
    );
    const picturesAndDots = plotted
      .filter((_, index) => 'point' in (items[index] ?? {}))
      .map(({ body }) => boxOf(body));
    // Labels with the fewest places to go choose first.
    const labels = plotted.flatMap((item) => item.labels ?? []).sort((a, b) => a.length - b.length);
    const drawing = [
      grid && squaredPaper(grid, unit, axes),
      plotted.map(({ body }) => body),
      plotted.map(({ lights }) => lights),
      keptClear(
        labels,
        plotted.flatMap(({ edges = [] }) => edges),
        picturesAndDots,
      ),
    ];
    const note = caption && paragraph(caption, sheet.width, TEXT.small, 'muted');
    return inStack([inRow([drawing, compass && northArrow(sheet.language)], 24, 0), note], 7);
  });
};
