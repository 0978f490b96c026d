import type { Point } from '@/shared/figures/common';
import type { RulerFigure } from '@/shared/figures/measures';
import {
  across,
  at,
  beside,
  boxAt,
  dot,
  INK,
  label,
  line,
  lines,
  polygon,
  rect,
  region,
  RIGHT,
  solid,
  spot,
  TEXT,
  THIN,
  traced,
  upright,
  washed,
  type Drawing,
  type Style,
} from '@/shared/figures/scene';
import { range } from '@/shared/lists';
import { clamp } from '@/shared/numbers';
import type { Layout } from './sheet';

const MIDDLE = -19;

function measuredObject(look: 'pencil' | 'ribbon' | 'segment', left: number, right: number): Drawing {
  const band = (from: number, to: number, half = 8) => ({
    left: from,
    right: to,
    top: MIDDLE - half,
    bottom: MIDDLE + half,
  });
  const ends = across(MIDDLE, left, right);
  if (look === 'segment')
    return [line(ends, { stroke: ['blue', 'ink'], width: 3 }), ends.map((end) => dot(end, ['blue', 'ink']))];
  if (look === 'ribbon')
    return [
      rect(band(left, right), solid('red')),
      line(across(MIDDLE, left + 3, right - 3), { stroke: ['red', 'light'], width: 2, dashed: true }),
    ];

  const nib = Math.min(20, (right - left) * 0.35);
  const cone = (share: number, style: Style) =>
    polygon([[right, MIDDLE], ...upright(right - nib * share, MIDDLE - 8 * share, MIDDLE + 8 * share)], style);
  return [
    cone(1, { ...solid('orange'), fill: ['orange', 'light'] }),
    cone(0.4, { fill: 'foreground' }),
    rect(band(left, right - nib), solid('green')),
    rect(band(left, right - nib, 2.5), { fill: ['green', 'light'] }),
    rect(band(left, left + nib / 2), { ...solid('red'), fill: ['red', 'light'] }),
  ];
}

export const ruler: Layout<RulerFigure> = ({ from = 0, to, millimetres, object }, sheet) => {
  const unit = clamp((sheet.width - 28) / (to - from), 20, 72);
  const x = (mark: number) => (mark - from) * unit;
  const body = boxAt(-14, 0, x(to) + 28, 56);
  const brokenEnd = range(7).map((tooth): Point => [body.left + (tooth % 2) * 5, (tooth * body.bottom) / 6]);
  const wood: Style = { ...washed('yellow'), width: 1.5 };
  const marks = range(to - from + 1).map((index) => from + index);
  const guide = (name: string, mark: number) =>
    traced(name, (style) => line(upright(x(mark), MIDDLE - 14, 0), style), { ...THIN, width: 1.2, dashed: true });
  return [
    from > 0 ? polygon([...brokenEnd, ...upright(body.right, body.bottom, 0)], wood) : rect(body, wood, 5),
    marks.slice(0, -1).map((mark) => region(`unit:${mark}`, boxAt(x(mark), -3, unit, 20))),
    millimetres &&
      lines(
        range((to - from) * 10).map((tick) => upright((tick * unit) / 10, 0, tick % 5 ? 7 : 11)),
        { ...INK, width: 0.9 },
      ),
    lines(
      marks.map((mark) => upright(x(mark), 0, 15)),
      { ...INK, width: 1.6 },
    ),
    marks.map((mark) => at([x(mark), 27], label(mark, unit < 24 ? 13 : TEXT.normal))),
    beside([-4, 45], RIGHT, label('cm', TEXT.small, ['yellow', 'ink']), 0),
    object && [
      guide('start', object.from),
      guide('end', object.to),
      spot('object', measuredObject(object.look ?? 'pencil', x(object.from), x(object.to)), 5),
    ],
  ];
};
