import { tickStep, tickText, tickValues, type NumberLineFigure } from '@/shared/figures/models';
import {
  across,
  arcPoints,
  arrow,
  beside,
  boxAt,
  boxOf,
  centred,
  circle,
  dot,
  DOWN,
  FAINT,
  glowing,
  INK,
  inStack,
  keptClear,
  label,
  line,
  lines,
  neighbours,
  NOWHERE,
  occupying,
  paragraph,
  part,
  polygon,
  spot,
  target,
  TEXT,
  traced,
  UP,
  upright,
  WHITE,
  widthOf,
  type Drawing,
  type Paint,
} from '@/shared/figures/scene';
import { clamp, tidy } from '@/shared/numbers';
import { picture } from './picture';
import type { Layout } from './sheet';

const PIN = 13;

const pinAt = (x: number): Drawing => [
  polygon(
    [
      [x, -2],
      [x - 9, -20],
      [x + 9, -20],
    ],
    { fill: 'primary', stroke: 'primary', width: 2 },
  ),
  dot([x, -28], 'primary', PIN),
  dot([x, -28], WHITE, 5),
];

export const numberLine: Layout<NumberLineFigure> = (figure, sheet) => {
  const { from, to, labels, points = [], jumps = [], captions, denominator } = figure;
  const ticks = tickValues(figure);
  const numerals = ticks.map((value) => label(tickText(figure, value)));
  const notes = (captions ?? []).map((caption) =>
    paragraph(caption.label, Math.max(56, sheet.width / (captions?.length ?? 1) - 30), TEXT.small),
  );
  const widest = widthOf(boxOf(numerals));
  const length = Math.min(sheet.width, 480) - Math.max(28, captions ? widthOf(boxOf(notes)) : widest) - 10;
  const x = (value: number) => ((value - from) / (to - from)) * length;

  const gap = length / (ticks.length - 1);
  const strides = denominator ? [1, denominator, denominator * 2] : [1, 2, 5, 10, 20, 25];
  const stride = strides.find((count) => count * gap >= widest + 6) ?? ticks.length - 1;
  const firstRound = Math.max(
    0,
    ticks.findIndex((value) => tidy(value / tickStep(figure)) % stride === 0),
  );
  const numbered = labels ?? (captions ? [] : ticks.filter((_, index) => index % stride === firstRound));
  const isMajor = (value: number) => numbered.some((other) => tidy(other) === tidy(value));

  const hops = jumps.map((jump, index) => {
    const reach = Math.abs(x(jump.to) - x(jump.from)) / 2;
    const rise = clamp(reach * 0.6, 12, 40);
    const middle = x((jump.from + jump.to) / 2);
    const [start, end] = jump.to > jump.from ? [180, 8] : [0, 172];
    const path = arcPoints([middle, -4], reach, start, end, rise / reach);
    const paint: Paint = [jump.to > jump.from ? 'blue' : 'red', 'ink'];
    const name = `jump:${index}`;
    return {
      path,
      drawn: part(name, arrow(path, paint), [glowing((style) => line(path, style)), arrow(path, 'lit', 3)]),
      positions: [3, 21].map(
        (lift) =>
          jump.label && spot(name, beside([middle, -4 - rise], UP, label(jump.label, TEXT.normal, paint), lift)),
      ),
    };
  });
  const flags = points.map((point, index) => {
    const size = clamp(length / points.length, 16, 34);
    const flag = inStack(
      [point.label && label(point.label, TEXT.normal, ['red', 'ink']), point.thing && picture(point.thing, size)],
      2,
    );
    // A flag stands on its pole, which is at the left of its picture.
    const offset = point.thing === 'flag' ? (size * 11) / 32 : 0;
    // The pin may start on this point, and would cover a lower picture.
    const lifts = sheet.isTouchable && point.thing ? [44] : [10, 30, 50];
    return lifts.map((lift) => [
      spot(`point:${index}`, beside([x(point.at) + offset, 0], UP, flag, lift)),
      lift > 10 && flag.length > 0 && occupying(NOWHERE, line(upright(x(point.at), 3 - lift, -8), FAINT)),
    ]);
  });

  return [
    arrow(across(0, -10, length + 18), 'foreground'),
    lines(
      ticks.map((value) => upright(x(value), isMajor(value) ? -9 : -6, 0)),
      { ...INK, width: 1.5 },
    ),
    ticks.map((value, index) => [
      traced(`tick:${index}`, (style) => line(upright(x(value), -11, 3), style)),
      target(index, [x(value), 0]),
    ]),
    numbered.map((value) => centred([x(value), denominator ? 24 : 16], label(tickText(figure, value)))),
    keptClear(
      (captions ?? []).map((caption, index) =>
        [8, 26].map((drop) => beside([x(caption.at), numbered.length > 0 ? 20 : 0], DOWN, notes[index], drop)),
      ),
      [],
    ),
    hops.map(({ drawn }) => drawn),
    points.map((point, index) => [
      dot([x(point.at), 0], ['red', 'main'], 5),
      traced(`point:${index}`, (style) => circle([x(point.at), 0], 6, style)),
    ]),
    keptClear(
      [...hops.map(({ positions }) => positions), ...flags],
      hops.flatMap(({ path }) => neighbours(path)),
    ),
    sheet.isTouchable && [occupying(boxAt(-PIN, -56, length + 2 * PIN, 56)), pinAt(x(figure.pin ?? from))],
  ];
};
