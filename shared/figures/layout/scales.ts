import type { Local } from '@/shared/figures/local';
import type { BalanceFigure, DialFigure, GaugeFigure, Graduated, Load } from '@/shared/figures/measures';
import {
  across,
  along,
  arcPoints,
  arrow,
  at,
  beside,
  boxOf,
  boxRound,
  CARD,
  circle,
  clockwise,
  curve,
  dot,
  fitted,
  glowing,
  heading,
  heightOf,
  INK,
  inRow,
  inStack,
  label,
  LEFT,
  line,
  lines,
  ORIGIN,
  part,
  polar,
  polygon,
  rect,
  RIGHT,
  roomiest,
  solid,
  spot,
  TEXT,
  THIN,
  traced,
  UP,
  upright,
  washed,
  widthOf,
  type Drawing,
  type Style,
} from '@/shared/figures/scene';
import { chunks, range } from '@/shared/lists';
import { clamp, tidy } from '@/shared/numbers';
import { copies, picture } from './picture';
import type { Layout } from './sheet';

/** Every mark of a scale, with how far along it lies. */
function graduations({ max, step, divisions = 1 }: Local<Graduated>, min = 0) {
  const count = Math.round(((max - min) / step) * divisions);
  return range(count + 1).map((index) => ({
    share: index / count,
    value: tidy(min + (index * step) / divisions),
    isNumbered: index % divisions === 0,
  }));
}

const METAL: Style = { ...solid('grey', 1.5), fill: ['grey', 'light'] };

const pan = (half: number) => polygon(arcPoints(ORIGIN, half, 180, 360, 11 / half), METAL);

/** The graduations' radius. The numerals lie outside it, clear of the pointer. */
const DIAL = 52;
const CASING_HALF_HEIGHT = 76;

export const dial: Layout<DialFigure> = (figure, sheet) => {
  const { max, value, unit, thing, heap } = figure;
  // The scale stops short of a full turn, so that its two ends are told apart.
  const angle = (share: number) => clockwise(share * (5 / 6));
  const marks = graduations(figure);
  const numbered = marks.filter((mark) => mark.isNumbered);
  const isCrowded = numbered.length > 7 && String(max).length > 2;
  const pointer = (style: Style) => line([polar(-8, angle(value / max)), polar(DIAL - 6, angle(value / max))], style);
  const scale = [
    rect(boxRound([0, -CASING_HALF_HEIGHT - 3], 22, 12), METAL),
    thing && at([0, -CASING_HALF_HEIGHT - 30], picture(thing, 36)),
    heap &&
      [4, 3, 2, 1].map((inLayer, layer) =>
        range(inLayer).map((index) =>
          circle([(index - (inLayer - 1) / 2) * 10, -CASING_HALF_HEIGHT - 20 - layer * 8.5], 4.5, solid('blue')),
        ),
      ),
    at([0, -CASING_HALF_HEIGHT - 15], pan(56)),
    rect(boxRound(ORIGIN, DIAL * 2 + 96, CASING_HALF_HEIGHT * 2), washed('green'), 30),
    traced('scale', (style) => circle(ORIGIN, DIAL, style), { fill: 'raised' }),
    lines(
      marks.map(({ share, isNumbered }) =>
        [DIAL - 1, DIAL - (isNumbered ? 9 : 5)].map((radius) => polar(radius, angle(share))),
      ),
      { ...INK, width: 1.3 },
    ),
    part('pointer', pointer({ stroke: ['red', 'main'], width: 2.5 }), glowing(pointer)),
    numbered
      .filter((_, index) => !isCrowded || index % 2 === 0)
      .map((mark) =>
        beside(polar(DIAL + 3, angle(mark.share)), heading(angle(mark.share)), label(mark.value, TEXT.small), 0),
      ),
    dot(ORIGIN, ['red', 'main'], 5),
    unit && beside([DIAL + 48, DIAL], RIGHT, label(unit, 18, 'muted'), 6),
  ];
  return fitted(scale, sheet, 1.3);
};

export const gauge: Layout<GaugeFigure> = (figure, sheet) => {
  const { kind, min = 0, max, value, unit } = figure;
  const isJug = kind === 'jug';
  const height = clamp(sheet.height - (isJug ? 20 : 40), 100, 190);
  const y = (reading: number) => (-height * (reading - min)) / (max - min);
  const [left, right] = isJug ? [0, 96] : [0, 16];
  const marks = graduations(figure, min);

  const glass = { left, right, top: -height - 16, bottom: 0 };
  const jug = [
    curve(
      [
        [right, -height * 0.9],
        [right + 34, -height * 0.9],
        [right + 34, -height * 0.3],
        [right, -height * 0.25],
      ],
      { stroke: 'outline', width: 7 },
    ),
    rect(glass, { fill: 'raised' }),
    rect({ ...glass, top: y(value) }, { fill: ['blue', 'main'], opacity: 0.55 }),
    figure.stone && rect({ left: 34, right: 78, top: -24, bottom: -1 }, solid('grey', 1.5), 12),
    line([[left - 7, glass.top - 3], ...upright(left, glass.top + 6, 0), ...upright(right, 0, glass.top)], {
      ...THIN,
      width: 2.5,
    }),
  ];
  const thermometer = [
    rect({ left, right, top: -height - 10, bottom: 16 }, CARD, 8),
    circle([8, 18], 12, solid('red')),
    rect({ left: 4, right: 12, top: y(value), bottom: 14 }, { fill: ['red', 'main'] }),
  ];
  const tickLength = (isNumbered: boolean) => (isNumbered ? 14 : 8) * (isJug ? 1 : -1);
  const numeral = (reading: number) => beside([isJug ? -4 : -15, y(reading)], LEFT, label(reading, TEXT.small));
  return [
    isJug ? jug : thermometer,
    spot('scale', [
      lines(
        marks.map((mark) => across(y(mark.value), left, tickLength(mark.isNumbered))),
        { ...INK, width: 1.2 },
      ),
      marks.map((mark) => mark.isNumbered && spot(mark.value === 0 ? 'zero' : [], numeral(mark.value))),
    ]),
    traced('level', (style) => line(across(y(value), left, right), style)),
    unit && beside([right, -height - 6], RIGHT, label(unit, TEXT.normal, 'muted'), 8),
  ];
};

function loadsOf(loads: Local<Load>[]): Drawing[] {
  return loads.flatMap((load) => {
    if (typeof load !== 'string') return copies(load.count, picture(load.thing, 30));
    const block = boxRound(ORIGIN, Math.max(30, widthOf(boxOf(label(load))) + 12), heightOf(boxOf(label(load))) + 12);
    const style = { ...washed(/^\d/.test(load) ? 'grey' : 'purple'), width: 1.5 };
    return [[rect(boxRound([0, block.top - 2], 12, 8), style, 3), rect(block, style, 6), label(load)]];
  });
}

export const balance: Layout<BalanceFigure> = ({ left, right, heavier }) => {
  const piles = [left, right].map(loadsOf).map((loads) => {
    const pile = (perRow: number) =>
      inStack(
        chunks(loads, perRow)
          .map((row) => inRow(row, 1, 1))
          .reverse(),
        0,
      );
    return beside(ORIGIN, UP, pile(roomiest([4, 3, 2], { width: 120, height: 110 }, pile)), 0);
  });
  const half = Math.max(54, widthOf(boxOf(piles)) / 2 + 4);
  const tilt = heavier ? { left: 9, right: -9 }[heavier] : 0;
  const ends = [-1, 1].map((side) => polar(side * (half + 16), tilt));
  return [
    polygon([ORIGIN, ...across(34, -15, 15)], solid('blue', 3)),
    rect(boxRound([0, 36], 90, 9), solid('blue'), 4),
    lines([ends, ...ends.map((end) => [end, along(end, UP, 14)])], { stroke: 'outline', width: 5 }),
    arrow([ORIGIN, polar(22, 90 + tilt)], ['red', 'main']),
    circle(ORIGIN, 5, CARD),
    ends.map((end, side) => at(along(end, UP, 22), spot(side ? 'right' : 'left', [pan(half), piles[side]]))),
  ];
};
