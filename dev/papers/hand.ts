import { around, boxAt, type Point } from '@/server/papers/reading/geometry';
import type { Random } from '@/shared/random';
import { between, wobble } from './chance';
import { penShapes, type PenShape } from './pen-shapes';
import { CHINESE_HAND, firstOf, HAND_FACES, SONG, type Typeface } from './typefaces';

/** How one person writes. Lengths are in digit heights. */
export interface Hand {
  face: Typeface;
  /** Compared with print. */
  size: number;
  /** Below 1, the writing is tall and narrow. */
  stretch: number;
  slant: number;
  spacing: number;
  /** Many write a nought much smaller than the other digits. */
  noughtSize: number;
  /** From 0 to 1. */
  untidiness: number;
  colour: string;
  opacity: number;
}

const place = ({ x, y }: Point) => `${x.toFixed(3)} ${y.toFixed(3)}`;

/** A Catmull-Rom curve through the points, as an SVG path. */
export function curveThrough(points: Point[]): string {
  const handle = (at: Point, from: Point, to: Point) =>
    place({ x: at.x + (to.x - from.x) / 6, y: at.y + (to.y - from.y) / 6 });
  const parts = points.map((end, index) => {
    const start = points[index - 1];
    if (!start) return `M${place(end)}`;
    return `C${handle(start, points[index - 2] ?? start, end)} ${handle(end, points[index + 1] ?? end, start)} ${place(end)}`;
  });
  return parts.join('');
}

function distort(shape: PenShape, random: Random, amount: number): PenShape {
  const wave = (pace: number, reach: number) => {
    const [phase, height, mix] = [between(random, 0, 7), wobble(random, reach * amount), between(random, 0, 7)];
    return ({ x, y }: Point) => height * Math.sin(phase + pace * (x * Math.cos(mix) + y * Math.sin(mix)));
  };
  const [swayX, swayY, shakeX, shakeY] = [wave(3.5, 0.17), wave(3.5, 0.17), wave(9, 0.05), wave(9, 0.05)];
  return shape.map((stroke) => {
    const [slipX, slipY] = [wobble(random, 0.05 * amount), wobble(random, 0.05 * amount)];
    return stroke.map((at) => ({ x: at.x + swayX(at) + shakeX(at) + slipX, y: at.y + swayY(at) + shakeY(at) + slipY }));
  });
}

/** Draws each character afresh with a pen of the given width. */
export function penFace(random: Random, width: number, untidiness: number, shapesOf = penShapes): Typeface {
  return (character) => {
    const shapes = shapesOf(character);
    if (shapes.length === 0) return null;
    const strokes = distort(random.pick(shapes), random, untidiness);
    const box = around(strokes.flat().map(boxAt));
    const paths = strokes.map((stroke) => {
      const pressure = between(random, 0.8, 1.2) * ('.:…'.includes(character) ? 1.4 : 1);
      return `<path d="${curveThrough(stroke)}" stroke-width="${width * pressure}"/>`;
    });
    return {
      svg: `<g fill="none" stroke="currentColor" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g>`,
      box,
      advance: box.right,
    };
  };
}

/** A hand whose digits come from `digits` if given, and from a pen if not. */
export function drawHand(random: Random, digits: Typeface = () => null): Hand {
  const untidiness = between(random, 0.3, 1);
  const pen = penFace(random, between(random, 0.05, 0.1), untidiness);
  return {
    face: firstOf(
      (character) => (/\d/.test(character) ? digits(character) : null),
      pen,
      HAND_FACES.caveat,
      CHINESE_HAND,
      SONG,
    ),
    size: between(random, 1, 1.6),
    stretch: 0.95 + wobble(random, 0.3),
    slant: 0.08 + wobble(random, 0.3),
    spacing: between(random, 0.06, 0.24),
    noughtSize: Math.min(1, between(random, 0.5, 1.25)),
    untidiness,
    ...random.pick([
      { colour: '#222', opacity: between(random, 0.4, 0.75) },
      { colour: '#111', opacity: 0.9 },
      { colour: '#1d2a94', opacity: 0.9 },
    ]),
  };
}
