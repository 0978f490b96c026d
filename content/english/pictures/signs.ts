import { block, disc, HUES, line, shape, TINTS } from './shapes';

const LARGEST_NUMBER = 100;
const SPLASH = 'M15 3c5-2 6 4 9 4c6 0 7 6 4 9c3 6 0 10-5 9c-3 6-9 6-11 2c-6 1-10-4-7-9c-5-5-1-10 4-10c2 0 3-4 6-5z';

const ball = (x: number, y: number) => disc(x, y, 5, HUES.red);
const box = (x: number, y: number, side: number) => block(x, y, side, side, TINTS.wood);
const tile = block(2, 2, 28, 28, '#00a6ed', 4);

const colours = Object.entries(HUES).map(([name, hue]) => [
  `colour-${name}`,
  [shape(SPLASH, hue), line(SPLASH, hue === HUES.white ? HUES.grey : hue, 0.6)],
]);

const numbers = Array.from({ length: LARGEST_NUMBER + 1 }, (_, number) => {
  const size = number < 100 ? 18 : 14;
  const font = `font-family="Arial, sans-serif" font-weight="bold" font-size="${size}" text-anchor="middle"`;
  return [
    `number-${number}`,
    [tile, `<text x="16" y="${Math.round(16 + size / 3)}" fill="#fff" ${font}>${number}</text>`],
  ];
});

/** Pictures of colours, numbers, places and turns. */
export const SIGNS: Record<string, string[]> = {
  ...Object.fromEntries([...colours, ...numbers]),
  'ball-in-box': [
    shape('M7 15l-5-4l5-2h18l5 2l-5 4z', TINTS.card),
    block(7, 9, 18, 8, HUES.brown, 0),
    ball(16, 14),
    block(7, 15, 18, 13, TINTS.wood, 0),
  ],
  'ball-on-box': [box(8, 13, 16), ball(16, 8)],
  'ball-under-table': [line('M5 9v19M27 9v19M2 8h28', TINTS.wood, 2.5), ball(16, 24)],
  'ball-behind-box': [ball(23, 19), box(5, 9, 18)],
  'ball-in-front-of-box': [box(7, 5, 18), ball(16, 23)],
  'ball-next-to-box': [box(2, 9, 16), ball(24.5, 20)],
  'ball-between-boxes': [box(0.5, 12, 10), box(21.5, 12, 10), ball(16, 17)],
  'turn-left': [tile, line('M21 25V13H9M13 8l-5 5l5 5', HUES.white, 2.6)],
  'turn-right': [tile, line('M11 25V13h12M19 8l5 5l-5 5', HUES.white, 2.6)],
};
