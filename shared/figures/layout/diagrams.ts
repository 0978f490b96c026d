import type { Point, Tint } from '@/shared/figures/common';
import type { CardsFigure, LinksFigure, VennFigure } from '@/shared/figures/diagrams';
import {
  at,
  beside,
  boxOf,
  boxRound,
  centred,
  dot,
  DOWN,
  emptyBox,
  endToEnd,
  entry,
  heightOf,
  inRow,
  inRows,
  inStack,
  label,
  line,
  occupying,
  ORIGIN,
  padded,
  paragraph,
  rect,
  roomiest,
  scaleToFit,
  spot,
  TEXT,
  THIN,
  traced,
  union,
  UP,
  washed,
  widthOf,
  type Box,
  type Drawing,
  type Style,
} from '@/shared/figures/scene';
import { chunks } from '@/shared/lists';
import { clamp, sum } from '@/shared/numbers';
import { picture } from './picture';
import { nthTint, type Layout } from './sheet';

export const venn: Layout<VennFigure> = ({ names, left, both, right }) => {
  const [first, shared, second] = [left, both, right].map((values) => {
    const entries = values.map((value) => entry(value, 18));
    const rows = chunks(entries, values.length > 3 ? 2 : 1).map((row) => inRow(row, 16));
    return centred(ORIGIN, inStack(rows, 8));
  });
  const lens = Math.max(56, widthOf(boxOf(shared)) + 30);
  const crescent = Math.max(76, widthOf(boxOf([first, second])) + 30);
  const [reach, rise] = [(lens + crescent) / 2, 64];
  const rings = [-1, 1].map(
    (side) => (style: Style) => rect(boxRound([(side * crescent) / 2, 0], reach * 2, rise * 2), style, rise),
  );
  const zone = (name: string, x: number, content: Drawing) =>
    at([x, 0], spot(name, [occupying(boxRound(ORIGIN, 24)), content], 5));
  return [
    rings.map((ring, index) => ring({ fill: [nthTint(index), 'main'], opacity: 0.2 })),
    rings.map((ring, index) => traced(`ring:${index}`, ring, { stroke: [nthTint(index), 'ink'], width: 2 })),
    names.map((name, index) =>
      beside(
        [(index - 0.5) * (crescent + lens), -rise],
        UP,
        paragraph(name, crescent + lens - 10, TEXT.normal, [nthTint(index), 'ink']),
        6,
      ),
    ),
    zone('left', 4 - reach, first),
    zone('both', 0, shared),
    zone('right', reach - 4, second),
  ];
};

function card(value: string | number, size: number, tint: Tint, least: Box): Drawing {
  const words = label(value, size);
  const box = union(least, padded(boxOf(words), size / 4));
  return value === '?'
    ? emptyBox(widthOf(box), heightOf(box), 6)
    : [rect(box, { ...washed(tint), width: 1.5 }, 6), words];
}

export const links: Layout<LinksFigure> = ({ top, bottom, links: pairs }, sheet) => {
  const rows = [top, bottom].map((ends, row) =>
    ends.map((end) =>
      typeof end === 'string'
        ? card(end, TEXT.normal, nthTint(row * 2), boxRound(ORIGIN, 34))
        : picture(end.thing, 42, end.tint),
    ),
  );
  const drop = clamp(sheet.height - 96, 36, 70);
  const anchor = (row: number, index: number): Point => {
    const ends = rows[row] ?? [];
    const pitch = Math.max(widthOf(boxOf(ends)) + 6, Math.min(90, sheet.width / ends.length));
    return [(index - (ends.length - 1) / 2) * pitch, row * drop];
  };
  return [
    pairs.map(([from, to], index) =>
      traced(
        [`link:${index}`, `top:${from}`, `bottom:${to}`],
        (style) => line([anchor(0, from), anchor(1, to)], style),
        { ...THIN, width: 2 },
      ),
    ),
    rows.map((ends, row) =>
      ends.map((end, index) => [
        dot(anchor(row, index), 'muted', 3),
        spot(`${row ? 'bottom' : 'top'}:${index}`, beside(anchor(row, index), row ? DOWN : UP, end, 6)),
      ]),
    ),
  ];
};

export const cards: Layout<CardsFigure> = ({ groups }, sheet) => {
  const spans = endToEnd(groups, (group) => group.cards.length);
  const isCrowded = sum(groups.map((group) => group.cards.length)) > 8;
  const [size, least, gap] = isCrowded ? [TEXT.large, boxRound(ORIGIN, 23, 34), 2] : [26, boxRound(ORIGIN, 38, 50), 6];

  const draw = (lineCount: number) => {
    const stretches = spans.map(({ item, start }, index) => {
      const faces = item.cards.map((value, place) =>
        spot(`card:${start + place}`, card(value, size, nthTint(index % 4), least)),
      );
      const laid = inRows(faces, groups.length > 1 ? faces.length : Math.ceil(faces.length / lineCount), gap);
      const name =
        item.label &&
        paragraph(item.label, Math.max(44, widthOf(boxOf(laid))), TEXT.normal, [nthTint(index % 4), 'ink']);
      return spot(`group:${index}`, inStack([laid, name], 6), 4);
    });
    return inStack(
      chunks(stretches, Math.ceil(groups.length / lineCount)).map((row) => inRow(row, 12, 0)),
      12,
    );
  };
  return draw(scaleToFit(draw(1), sheet) > 0.8 ? 1 : roomiest([1, 2], sheet, draw));
};
