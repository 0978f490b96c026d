import type { Point } from '@/shared/figures/common';
import { chartLevels, type BagFigure, type ChartFigure, type PieFigure } from '@/shared/figures/data';
import {
  across,
  along,
  at,
  beside,
  boxAt,
  boxOf,
  boxRound,
  CARD,
  circle,
  clockwise,
  curve,
  DOWN,
  endToEnd,
  FAINT,
  fitted,
  grown,
  heightOf,
  inRow,
  inStack,
  keptClear,
  label,
  LEFT,
  line,
  lines,
  neighbours,
  NOWHERE,
  occupying,
  ORIGIN,
  paragraph,
  polar,
  polygon,
  radians,
  rect,
  region,
  RIGHT,
  sector,
  solid,
  spot,
  TEXT,
  textWidth,
  THIN,
  traced,
  UP,
  WHITE,
  widthOf,
  type Paint,
  type Style,
} from '@/shared/figures/scene';
import { TINT_NAMES } from '@/shared/figures/things';
import { chunks } from '@/shared/lists';
import { clamp, sum } from '@/shared/numbers';
import { copies } from './picture';
import { around } from './plane-items';
import { nthTint, type Layout } from './sheet';

const small = (text: string | number, paint: Paint = 'muted') => label(text, TEXT.small, paint);

/** The second series has square marks and a dashed line, so that colour is not all that tells them apart. */
const marker = (point: Point, series: number) => rect(boxRound(point, 8), solid(nthTint(series)), series ? 0 : 4);

export const chart: Layout<ChartFigure> = (figure, sheet) => {
  const { kind, categories, series, from = 0, fromOrigin, unit, showValues, level } = figure;
  const levels = chartLevels(figure);
  const top = Math.max(...levels);
  const note = level?.label && paragraph(level.label, 50, TEXT.small, ['green', 'ink']);
  const axisName = figure.across && paragraph(figure.across, 44, TEXT.small, 'muted');
  const width = clamp(
    sheet.width - textWidth(String(top), TEXT.small) - widthOf(boxOf([note, axisName])) - 16,
    110,
    categories.length * 80,
  );
  const slot = width / (categories.length - (fromOrigin ? 0.5 : 0));
  const names = categories.map((name) =>
    fitted(paragraph(name, slot - 2, TEXT.small), { width: slot - 2, height: Infinity }),
  );
  const legend = series.map(
    ({ name }, index) =>
      name && spot(`series:${index}`, inRow([at(ORIGIN, marker(ORIGIN, index), 1.3), small(name)], 4), 2),
  );
  const header = inRow([unit && small(unit), ...legend], 14);
  const headroom = showValues ? 18 : 9;
  const height = clamp(sheet.height - heightOf(boxOf(names)) - heightOf(boxOf(header)) - headroom - 8, 70, 180);

  const gap = from ? 14 : 0;
  const x = (category: number) => (category + (fromOrigin ? 0 : 0.5)) * slot;
  const y = (value: number) => -gap - ((height - gap) * (value - from)) / (top - from);
  const stride = (height - gap) / (levels.length - 1) < 13 ? 2 : 1;
  const barWidth = Math.min(30, (slot * (series.length > 1 ? 0.84 : 0.66)) / series.length);

  const plots = series.map(({ values }, index) => {
    const shift = kind === 'barChart' ? (index - (series.length - 1) / 2) * barWidth : 0;
    const data = values.flatMap((value, category) =>
      value === null ? [] : { value, point: along([x(category), y(value)], RIGHT, shift) },
    );
    const points = data.map(({ point }) => point);
    const bars = (style: Style) =>
      points.map(([middle, end]) => rect(boxAt(middle - barWidth / 2, end, barWidth, -end), style, 2));
    const trend = (style: Style) => line(points, style);
    const name = `series:${index}`;
    return {
      drawn:
        kind === 'barChart'
          ? traced(
              name,
              bars,
              index ? { ...solid(nthTint(index)), fill: [nthTint(index), 'light'] } : solid(nthTint(index)),
            )
          : [
              traced(name, trend, { stroke: [nthTint(index), 'main'], width: 2.5, dashed: index > 0 }),
              points.map((point) => marker(point, index)),
            ],
      segments: kind === 'lineChart' ? neighbours(points) : [],
      values: data.map(({ value, point }) => {
        const numeral = fitted(small(value, [nthTint(index), 'ink']), {
          width: shift ? barWidth : slot,
          height: Infinity,
        });
        return kind === 'barChart'
          ? [beside(point, UP, numeral, 2)]
          : [beside(point, UP, numeral, 6), ...around(point, -90, numeral)];
      }),
    };
  });

  const axisBreak: Point[] = from
    ? [
        [0, -11],
        [4, -9],
        [-4, -5],
        [0, -3],
      ]
    : [];
  return [
    beside([-textWidth(String(top), TEXT.small) - 5, -height - headroom - 9], RIGHT, header, 0),
    lines(
      levels.map((value) => across(y(value), 0, width)),
      FAINT,
    ),
    spot(
      'scale',
      levels.map((value, index) => index % stride === 0 && beside([0, y(value)], LEFT, small(value), 5)),
      2,
    ),
    categories.map((_, index) => [
      region(`category:${index}`, {
        left: x(index) - slot / 2,
        right: x(index) + slot / 2,
        top: -height - headroom + 2,
        bottom: heightOf(boxOf(names)) + 8,
      }),
      beside([x(index), 0], DOWN, names[index], 6),
    ]),
    line([[0, -height - 5], ...axisBreak, ORIGIN, [width, 0]], THIN),
    beside([width, 12], RIGHT, axisName, 3),
    plots.map(({ drawn }) => drawn),
    level && [
      traced('level', (style) => line(across(y(level.value), 0, width), style), {
        stroke: ['green', 'ink'],
        width: 2,
        dashed: true,
      }),
      beside([width, y(level.value)], RIGHT, note),
    ],
    showValues &&
      keptClear(
        plots.flatMap(({ values }) => values),
        plots.flatMap(({ segments }) => segments),
      ),
  ];
};

export const pie: Layout<PieFigure> = ({ kind, slices }, sheet) =>
  grown(sheet, 88, (radius) => {
    const total = sum(slices.map(({ size }) => size));
    const wedges = endToEnd(slices, ({ size }) => size / total).map(({ item, start, end }, index) => {
      const middle = clockwise((start + end) / 2);
      const tint = item.tint ?? nthTint(index);
      const words = (paint?: Paint) => paragraph(item.label ?? '', paint ? radius * 0.7 : 110, TEXT.small, paint);
      const inside = words(tint === 'black' ? WHITE : ['black', 'deep']);
      const { right, bottom } = boxOf(inside);
      const fits =
        !inside ||
        Math.hypot(right, bottom) < radius * Math.min(0.42, 0.66 * Math.sin(Math.PI * Math.min(0.5, end - start)));
      const side = Math.cos(radians(middle)) < 0 ? LEFT : RIGHT;
      const called = (drop: number) => {
        const foot: Point = [side[0] * (radius + 8), polar(radius + 4, middle)[1] + drop];
        return [
          occupying(NOWHERE, line([polar(radius - 5, middle), polar(radius + 4, middle), foot], { ...THIN, width: 1 })),
          beside(foot, side, words(), 3),
        ];
      };
      return {
        outline: (style: Style) => sector(ORIGIN, radius, clockwise(start), clockwise(end), style),
        // A spinner's colours are asked about by name, so they are at full strength.
        fill: [tint, kind === 'spinner' || tint === 'black' ? 'main' : 'light'] as const,
        positions: fits ? [at(polar(radius * 0.6, middle), inside)] : [0, 9, -9, 18, -18, 34, -34].map(called),
      };
    });
    return [
      kind === 'spinner' && circle(ORIGIN, radius + 5, CARD),
      wedges.map(({ outline, fill }) => outline({ fill, stroke: ['grey', 'deep'], width: 1.5 })),
      wedges.map(({ outline }, index) => traced(`slice:${index}`, outline)),
      // The pointer rests on a boundary, so that it favours no slice.
      kind === 'spinner' && [
        polygon([[0, -radius * 0.62], ...across(0, -6, 6)], { fill: ['black', 'main'], stroke: WHITE, width: 1.5 }),
        circle(ORIGIN, 7, solid('white', 2)),
      ],
      keptClear(
        wedges.map(({ positions }) => positions),
        [],
      ),
    ];
  });

export const bag: Layout<BagFigure> = ({ balls }, sheet) => {
  const drawn = balls.flatMap(({ tint, count }) => {
    // The initial names the colour for a child who can't tell it, and on a page printed in black.
    const initial = sheet.language === 'zh' ? TINT_NAMES[tint].zh.charAt(0) : tint.charAt(0).toUpperCase();
    const ball = [
      circle(ORIGIN, 14, solid(tint)),
      label(initial, TEXT.normal, tint === 'black' ? WHITE : ['black', 'deep']),
    ];
    return copies(count, [ball, traced(tint, (style) => circle(ORIGIN, 15, style))]);
  });
  const rows = chunks(drawn, Math.max(2, Math.ceil(Math.sqrt(drawn.length * 1.2)))).reverse();
  const pile = beside(
    ORIGIN,
    UP,
    inStack(
      rows.map((row) => inRow(row, 4)),
      3,
    ),
    0,
  );
  const [half, neck] = [Math.max(pile.box.right, 30) + 20, Math.min(pile.box.top, -50) - 20];
  const flank = (side: number): Point[] => [
    [side * 16, neck],
    [side * half, neck + 8],
    [side * (half + 2), -20],
    [side * half, 11],
  ];
  const cloth: Style = { ...CARD, width: 2 };
  return fitted(
    [
      polygon(
        [
          [-14, neck],
          [-27, neck - 16],
          [-9, neck - 12],
          [0, neck - 18],
          [9, neck - 12],
          [27, neck - 16],
          [14, neck],
        ],
        cloth,
      ),
      curve([...flank(-1), [0, 11], ...flank(1).reverse()], cloth),
      rect(boxRound([0, neck], 40, 7), solid('purple'), 4),
      pile,
    ],
    sheet,
    1.2,
  );
};
