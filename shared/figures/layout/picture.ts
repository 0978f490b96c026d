import type { Thing, Tint } from '@/shared/figures/common';
import {
  at,
  boxAt,
  centred,
  clockwise,
  ellipse,
  inRows,
  occupying,
  ORIGIN,
  polar,
  shape,
  solid,
  type Drawing,
  type Style,
  type Tone,
} from '@/shared/figures/scene';
import { range } from '@/shared/lists';
import emoji from './emoji.generated.json';

/** A path in a square of 32. Its fill is a colour, or a tone of the thing's tint. */
interface Layer {
  path: string;
  fill: string;
  evenOdd?: boolean;
}

const SIDE = 32;
const SQUARE = boxAt(0, 0, SIDE, SIDE);
const TONES: Tone[] = ['light', 'main', 'dark', 'deep'];

const layers = (paths: Record<string, string>): Layer[] =>
  Object.entries(paths).map(([fill, path]) => ({ fill, path }));
const disc = (x: number, y: number, across: number, down = across) => ellipse([x, y], across, down, {}).path();
const PETALS = range(5).map((petal) => disc(...polar(6, clockwise(petal / 5), [16, 12]), 4.4));

const PICTURES: Record<Thing, Layer[]> = {
  ...emoji,
  circle: layers({ main: disc(16, 16, 13) }),
  square: layers({ main: 'M4 4h24v24H4z' }),
  triangle: layers({ main: 'M16 4 30 28H2z' }),
  rectangle: layers({ main: 'M1.5 8h29v16h-29z' }),
  cube: layers({ main: 'M3 10h19v19H3z', light: 'M3 10l7-7h19l-7 7z', dark: 'M22 10l7-7v19l-7 7z' }),
  cuboid: layers({ main: 'M1 15h24v11H1z', light: 'M1 15l6-6h24l-6 6z', dark: 'M25 15l6-6v11l-6 6z' }),
  cylinder: layers({
    main: 'M7 6v20a9 3.5 0 0 0 18 0V6z',
    dark: 'M21 6v22.9q4-1 4-2.9V6z',
    light: disc(16, 6, 9, 3.5),
  }),
  cone: layers({ main: 'M16 2 5 26a11 4 0 0 0 22 0z', dark: 'M16 2l5 27.5q6-1.2 6-3.5z' }),
  sphere: layers({ dark: disc(16, 16, 13), main: disc(14.8, 14.6, 11), light: disc(11.5, 10.5, 4, 3.4) }),
  ball: layers({
    main: disc(16, 16, 13),
    '#ffffff': 'M16 3C5 9 5 23 16 29 27 23 27 9 16 3z',
    dark: 'M16 3c-4 7-4 19 0 26 4-7 4-19 0-26z',
  }),
  stick: layers({ main: 'M14 3a2 2 0 0 1 4 0v26a2 2 0 0 1-4 0z' }),
  cup: layers({
    dark: 'M22 10h2a6.5 6.5 0 0 1 0 13h-2v-3h2a3.5 3.5 0 0 0 0-7h-2z',
    main: 'M3 7h20v16a6 6 0 0 1-6 6H9a6 6 0 0 1-6-6z',
    deep: disc(13, 7, 10, 2.6),
    light: disc(13, 19, 4),
  }),
  flower: layers({
    '#44a843': 'M15 18h2v9q2-5 9-4-1 7-9 7v1h-2v-1q-8 0-9-7 7-1 9 4z',
    main: PETALS.join(''),
    '#ffe37a': disc(16, 12, 3.6),
  }),
  sweet: layers({
    dark: 'M11 16 2 9q-2 7 0 14zM21 16l9-7q2 7 0 14z',
    main: disc(16, 16, 9, 8),
    light: 'M14 8.2h3.5L11 22.6l-2.3-2zM21 9.4l2.3 2L18 23.8h-3.5z',
  }),
};

const USUAL_TINTS: Partial<Record<Thing, Tint>> = {
  star: 'yellow',
  heart: 'red',
  balloon: 'red',
  flag: 'red',
  flower: 'red',
  car: 'red',
  ball: 'red',
  sweet: 'purple',
  pencil: 'orange',
  stick: 'orange',
  shirt: 'green',
};

const toneOf = ({ fill }: Layer) => TONES.find((tone) => tone === fill);

export const takesTint = (thing: Thing) => PICTURES[thing].some(toneOf);

/** A thing about the origin, in a square of this size. */
export function picture(thing: Thing, size: number, tint = USUAL_TINTS[thing] ?? 'blue'): Drawing {
  const paint = ({ path, evenOdd }: Layer, style: Style) => shape(SQUARE, () => path, { ...style, evenOdd });
  // The edge keeps a white or yellow thing visible on a pale board, and a black one on a dark board.
  const edges = PICTURES[thing]
    .filter(toneOf)
    .slice(0, 3)
    .map(({ path }) => path.replace(/^m/, 'M0 0m'));
  const drawn = [
    edges.length > 0 && shape(SQUARE, () => edges.join(''), { stroke: solid(tint).stroke, width: 1.6 }),
    PICTURES[thing].map((layer) => {
      const tone = toneOf(layer);
      return paint(layer, { fill: tone ? [tint, tone] : { fixed: layer.fill } });
    }),
  ];
  return at([-size / 2, -size / 2], occupying(SQUARE, drawn), size / SIDE);
}

export const copies = (count: number, drawing: Drawing) => range(count).map(() => drawing);

/** How many go in each row of a small heap, so that it can be counted at a glance. */
export const heapWidth = (count: number) => [1, 1, 2, 3, 2, 3, 3, 4, 4, 3, 5, 4, 4][count] ?? 5;

export const heap = (items: Drawing[]) => centred(ORIGIN, inRows(items, heapWidth(items.length), 0, 0.5));
