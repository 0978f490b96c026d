import type { GroupsFigure, QueueFigure, QueueItem, ThingGroup, ThingsFigure } from '@/shared/figures/counting';
import type { Local } from '@/shared/figures/local';
import {
  at,
  beside,
  boxAt,
  boxOf,
  boxRound,
  brace,
  CARD,
  centred,
  dot,
  DOWN,
  ellipse,
  emptyBox,
  grown,
  heightOf,
  inRow,
  inRows,
  inStack,
  label,
  LEFT,
  occupying,
  ORIGIN,
  padded,
  paragraph,
  rect,
  RIGHT,
  roomiest,
  slash,
  solid,
  spot,
  TEXT,
  washed,
  widthOf,
  type Drawing,
} from '@/shared/figures/scene';
import { chunks, range } from '@/shared/lists';
import { copies, heap, heapWidth, picture } from './picture';
import type { Layout } from './sheet';

const LARGEST = 56;

function coveredBox(unit: number): Drawing {
  const side = Math.max(unit * 1.4, 40);
  return [
    rect(boxRound(ORIGIN, side, side * 0.8), washed('purple'), 6),
    rect(boxRound([0, -side * 0.42], side * 1.14, side * 0.22), { ...washed('purple'), fill: ['purple', 'main'] }, 4),
    at([0, side * 0.05], label('?', TEXT.large)),
  ];
}

function groupOfThings(group: Local<ThingGroup>, unit: number, perRow: number): Drawing {
  const { thing, count, tint, crossed = 0, ringEvery } = group;
  if (group.covered) return coveredBox(unit);
  if (count === 0) return ellipse(ORIGIN, unit * 0.8, unit * 0.25, CARD);
  const one = picture(thing, unit, tint);
  const gone = spot('crossed', [one, slash(ORIGIN, unit * 0.55)], 0);
  const items = [...copies(count - crossed, one), ...copies(crossed, gone)];
  if (!ringEvery) return inRows(items, perRow, unit * 0.08);

  const sets = chunks(items, ringEvery).map((set) => {
    const ring = padded(boxOf(heap(set)), unit * 0.14);
    return occupying(ring, [
      set.length === ringEvery && rect(ring, { stroke: 'primary', width: 1.5 }, unit / 2),
      heap(set),
    ]);
  });
  return inRows(sets, Math.ceil(perRow / heapWidth(ringEvery)), unit * 0.2);
}

export const things: Layout<ThingsFigure> = ({ groups, stacked, brace: total }, sheet) => {
  // Long rows need the whole width, so their labels go above them.
  const isLong = groups.length < 4 && groups.some(({ count }) => count > 8);
  const matched = (unit: number) => {
    const rows = groups.map((group, index) => [
      group.label &&
        (isLong
          ? beside([0, -unit / 2 - 12], RIGHT, label(group.label), 0)
          : beside(ORIGIN, LEFT, label(group.label), 8)),
      beside(ORIGIN, RIGHT, spot(`group:${index}`, groupOfThings(group, unit, Math.max(1, group.count))), 0),
    ]);
    const all = inStack(rows, 10, 'origin');
    const { right, top, bottom } = boxOf(all);
    return [all, total && spot('brace', brace([right + 6, bottom], [right + 6, top], total), 2)];
  };
  if (stacked) return grown(sheet, LARGEST, matched);

  const sideBySide = (unit: number, perRow: number) => {
    const drawn = groups.map((group) => centred(ORIGIN, groupOfThings(group, unit, perRow)));
    const height = heightOf(boxOf(drawn));
    const columns = groups.map((group, index) => {
      const mat = padded(boxRound(ORIGIN, widthOf(boxOf(drawn[index])), height), groups.length > 1 ? unit * 0.16 : 0);
      return [
        groups.length > 1 && rect(mat, { fill: 'outline', opacity: 0.13 }, 10),
        spot(`group:${index}`, occupying(mat, drawn[index]), 1),
        group.label && beside([0, mat.bottom], DOWN, paragraph(group.label, sheet.width / groups.length - 8), 6),
      ];
    });
    const all = inRow(columns, 6 + unit * 0.3, 'origin');
    const { left, right, bottom } = boxOf(all);
    return [all, total && spot('brace', brace([left, bottom + 4], [right, bottom + 4], total), 2)];
  };
  const perRow = roomiest([5, 10, 3, 4, 2, 20], sheet, (option) => sideBySide(36, option));
  return grown(sheet, LARGEST, (unit) => sideBySide(unit, perRow));
};

function queued(item: Local<QueueItem>, unit: number): Drawing {
  if (item === '?') return emptyBox(unit * 0.82);
  if (item === '…') return [-1, 0, 1].map((step) => dot([step * unit * 0.25, 0], 'muted', unit * 0.06));
  if (typeof item === 'string') return picture(item, unit);
  return item.small
    ? at([0, unit * 0.18], picture(item.thing, unit * 0.58, item.tint))
    : picture(item.thing, unit, item.tint);
}

export const queue: Layout<QueueFigure> = ({ items, ends, look, perRow: asked }, sheet) => {
  const perRow = Math.min(items.length, asked ?? Math.ceil(items.length / Math.ceil(items.length / 12)));
  const captions = items.map((item) => {
    const words = typeof item === 'object' && item.label && paragraph(item.label, sheet.width / perRow - 8, TEXT.small);
    return words && [look === 'shop' && rect(padded(boxOf(words), 5, 3), { ...washed('red'), width: 1 }, 5), words];
  });

  return grown(sheet, 56, (unit) => {
    const pitch = Math.max(unit * (look ? 1.3 : 1.08), widthOf(boxOf(captions)) + 6);
    const cells = items.map((item, index) => [
      occupying(boxRound(ORIGIN, pitch, unit)),
      spot(
        `item:${index}`,
        [
          occupying(boxRound(ORIGIN, unit), queued(item, unit)),
          beside([0, unit / 2], DOWN, captions[index], look ? 7 : 3),
        ],
        1,
      ),
    ]);
    const plank =
      look && rect(boxAt(0, unit * 0.46, pitch * perRow, 6), { ...solid('orange'), fill: ['orange', 'light'] }, 3);
    const rows = inStack(
      chunks(cells, perRow).map((row) => [plank, inRow(row, 0, 'origin')]),
      6,
      0,
    );
    const [first, last] = (ends ?? []).map((end) => label(end, TEXT.normal, 'muted'));
    const { left, right, top } = boxOf(rows);
    return [rows, beside([left, top - 12], RIGHT, first, 0), beside([right, top - 12], LEFT, last, 0)];
  });
};

export const groups: Layout<GroupsFigure> = ({ groups: count, each, thing = 'circle', leftOver = 0 }, sheet) => {
  const unit = 34;
  const one = picture(thing, unit);
  const share = each > 0 && heap(copies(each, one));
  const rim = share ? padded(boxOf(share), 11) : boxRound(ORIGIN, 72, 44);
  const plate = [rect(rim, CARD, 26), rect(padded(rim, -4), { stroke: ['blue', 'soft'], width: 2 }, 22), share];
  const plates = range(count).map((index) => spot(`group:${index}`, plate));
  const pile = (perRow: number) => spot('leftOver', inRows(copies(leftOver, one), perRow, 2));

  const draw = (rows: number) => {
    const laid = inRows(plates, Math.ceil(count / rows), 10);
    return share ? inRow([laid, pile(Math.ceil(leftOver / (rows + 2)))], 16) : inStack([pile(10), laid], 14);
  };
  return draw(roomiest([1, 2, 3], sheet, draw));
};
