import type { Point } from '@/shared/figures/common';
import {
  handTurns,
  lastDayShown,
  monthName,
  twoDigits,
  type CalendarFigure,
  type ClockFigure,
} from '@/shared/figures/measures';
import {
  at,
  beside,
  boxAt,
  boxOf,
  boxRound,
  CARD,
  circle,
  clockwise,
  dot,
  ellipse,
  fitted,
  glowing,
  INK,
  inRow,
  inStack,
  label,
  LEFT,
  line,
  lines,
  ORIGIN,
  padded,
  part,
  polar,
  polygon,
  rect,
  region,
  sector,
  solid,
  spot,
  target,
  TEXT,
  traced,
  wrap,
  type Drawing,
  type Paint,
  type Style,
} from '@/shared/figures/scene';
import { range } from '@/shared/lists';
import type { Layout } from './sheet';

const FACE = 82;

function digitalClock({ hour, minute, second }: ClockFigure): Drawing {
  const field = (text: string | number) => label(text, 44);
  const fields = [spot('hours', field(hour)), field(':'), spot('minutes', field(twoDigits(minute)))];
  const display = inRow(second === undefined ? fields : [...fields, field(':'), field(twoDigits(second))], 4);
  const screen = padded(boxOf(display), 14, 8);
  return [rect(padded(screen, 8), solid('blue'), 20), rect(screen, { fill: 'raised' }, 13), display];
}

export const clock: Layout<ClockFigure> = (figure, sheet) => {
  if (figure.digital) return digitalClock(figure);
  const { minute, second, sweep } = figure;
  const turns = handTurns(figure);
  const hand = (name: string, turn: number, length: number, width: number, stroke: Paint, hasGrip?: boolean) => {
    const tip = polar(length, clockwise(turn));
    const outline = (style: Style) => line([polar(-8, clockwise(turn)), tip], style);
    return [
      part(name, outline({ stroke, width }), glowing(outline, width + 1)),
      hasGrip && circle(polar(length - 4, clockwise(turn)), 6.5, { fill: 'raised', stroke, width: 3.5 }),
    ];
  };
  const ticks = (count: number, inner: number) =>
    range(count).map((tick) => [FACE - 1, inner].map((radius) => polar(radius, clockwise(tick / count))));

  const face = [
    circle(ORIGIN, FACE + 7, solid('blue')),
    circle(ORIGIN, FACE, { fill: 'raised' }),
    sweep &&
      traced(
        'sweep',
        (style) => sector(ORIGIN, FACE, clockwise(minute / 60), clockwise((minute + sweep) / 60), style),
        { fill: ['green', 'soft'] },
      ),
    lines(ticks(60, FACE - 5), { stroke: 'muted', width: 1 }),
    lines(ticks(12, FACE - 7), INK),
    // The hand stops short of the numerals, so between them a hairline carries it on to its mark.
    minute % 5 !== 0 &&
      line([ORIGIN, polar(FACE - 1, clockwise(turns.minute))], { stroke: ['blue', 'ink'], width: 1.2 }),
    range(12).map((index) =>
      at(polar(FACE - 18, clockwise((index + 1) / 12)), spot(`number:${index + 1}`, label(index + 1, 17), 2)),
    ),
    hand('minuteHand', turns.minute, 55, 4, ['blue', 'ink'], sheet.isTouchable),
    hand('hourHand', turns.hour, 35, 6.5, 'foreground', sheet.isTouchable),
    second !== undefined && hand('secondHand', second / 60, 73, 1.6, ['red', 'main']),
    dot(ORIGIN, 'foreground', 5.5),
    dot(ORIGIN, 'raised', 2),
    target(0, ORIGIN, FACE),
  ];
  return fitted(face, sheet, 1.3);
};

const WEEKDAYS = { zh: [...'一二三四五六日'], en: ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'] };
const DAY = { width: 34, height: 23 };

export const calendar: Layout<CalendarFigure> = (figure, { language }) => {
  const { year, month, ringed = [], until } = figure;
  const blanks = wrap(new Date(Date.UTC(year, month - 1, 1)).getUTCDay() - 1, 7);
  const days = lastDayShown(figure);
  const page = boxAt(0, 0, DAY.width * 7, DAY.height * (1 + Math.ceil((blanks + days) / 7)) + 3);
  const cell = (index: number): Point => [
    ((index % 7) + 0.5) * DAY.width,
    (Math.floor(index / 7) + 0.5) * DAY.height + 1,
  ];
  const tear = range(15).map((tooth): Point => [(tooth * page.right) / 14, page.bottom + (tooth % 2) * 7]);
  const title = [label(year, TEXT.small, 'muted'), label(monthName(month)[language].slice(0, 3), 22, ['red', 'ink'])];
  return [
    beside([0, page.bottom / 2], LEFT, inStack(title, 5), 10),
    until ? polygon([...tear, [page.right, 0], ORIGIN], CARD) : rect(page, CARD, 6),
    rect(boxAt(1, 1, page.right - 2, DAY.height - 1), { fill: ['red', 'soft'] }, 5),
    WEEKDAYS[language].map((name, index) => [
      region(`weekday:${index + 1}`, boxAt(index * DAY.width, 0, DAY.width, page.bottom)),
      at(cell(index), label(name, TEXT.small)),
    ]),
    range(days).map((index) =>
      at(cell(7 + blanks + index), [
        region(`day:${index + 1}`, boxRound(ORIGIN, DAY.width - 3, DAY.height - 1)),
        ringed.includes(index + 1) && ellipse(ORIGIN, 14, 11, { stroke: 'primary', width: 2 }),
        label(index + 1, 15, (blanks + index) % 7 > 4 ? ['red', 'ink'] : 'foreground'),
      ]),
    ),
  ];
};
