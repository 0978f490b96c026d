import { FRACTION_BAR } from '@/server/adapters/page-reader-glyphs';
import { around, boxAt, grow, widthOf, type Box, type Point } from '@/server/papers/reading/geometry';
import type { Random } from '@/shared/random';
import { between, wobble } from './chance';
import { curveThrough, type Hand } from './hand';
import type { Outline, Typeface } from './typefaces';

export interface DrawnGlyph {
  character: string;
  box: Box;
  isHandwritten: boolean;
}

/** Something drawn, in pixels from the left end of its middle line. Print takes the page's colour. */
export interface Drawing {
  svg: string;
  width: number;
  glyphs: DrawnGlyph[];
}

export interface Style {
  random: Random;
  face: Typeface;
  /** The height of a printed digit, in pixels. */
  size: number;
  /** Printed characters are this much wider than in their face. */
  stretch: number;
  /** On each side of a printed sign, in digit heights. */
  signSpace: number;
  hand: Hand;
}

export const space = (width: number): Drawing => ({ svg: '', width, glyphs: [] });

export const moved = ({ svg, width, glyphs }: Drawing, x: number, y: number): Drawing => ({
  svg: `<g transform="translate(${x.toFixed(1)} ${y.toFixed(1)})">${svg}</g>`,
  width: width + x,
  glyphs: glyphs.map(({ box, ...glyph }) => ({
    ...glyph,
    box: { left: box.left + x, right: box.right + x, top: box.top + y, bottom: box.bottom + y },
  })),
});

export const overlaid = (drawings: Drawing[]): Drawing => ({
  svg: drawings.map(({ svg }) => svg).join(''),
  width: Math.max(0, ...drawings.map(({ width }) => width)),
  glyphs: drawings.flatMap(({ glyphs }) => glyphs),
});

export const inRow = (drawings: Drawing[]) =>
  drawings.reduce(
    (row, next) => ({ ...overlaid([row, moved(next, row.width, 0)]), width: row.width + next.width }),
    space(0),
  );

export const centred = (drawing: Drawing, width: number, y = 0) => moved(drawing, (width - drawing.width) / 2, y);

/** A printed line, ring or frame, from SVG path data. */
export const printedShape = ({ size }: Style, path: string, width: number): Drawing => ({
  ...space(width),
  svg: `<path d="${path}" fill="none" stroke="currentColor" stroke-width="${size * 0.07}"/>`,
});

export function penLine({ hand, size }: Style, points: Point[]): Drawing {
  const pen = `stroke="${hand.colour}" stroke-opacity="${hand.opacity}" stroke-width="${size * 0.09}"`;
  const svg = `<path d="${curveThrough(points)}" fill="none" stroke-linecap="round" ${pen}/>`;
  return { ...space(Math.max(...points.map(({ x }) => x))), svg };
}

export function rule(style: Style, width: number, isHandwritten: boolean): Drawing {
  if (!isHandwritten) return printedShape(style, `M0 0H${width}`, width);
  const tilt = wobble(style.random, 0.2 * style.size);
  return penLine(style, [
    { x: 0, y: tilt },
    { x: width / 2, y: wobble(style.random, 0.08 * style.size) },
    { x: width, y: -tilt },
  ]);
}

function shaped({ svg, box }: Outline, across: number, down: number, slant: number, tilt: number) {
  const [x, y] = [(box.left + box.right) / 2, (box.top + box.bottom) / 2];
  const edges = [
    { x: box.left, y },
    { x: box.right, y },
    { x, y: box.top },
    { x, y: box.bottom },
  ];
  return {
    svg: `<g transform="matrix(${across} ${tilt * across} ${-slant * down} ${down} 0 0)">${svg}</g>`,
    box: around(
      edges.map((at) => boxAt({ x: at.x * across - at.y * slant * down, y: at.y * down + at.x * tilt * across })),
    ),
  };
}

function printCharacter({ face, size, stretch, signSpace }: Style, character: string): Drawing {
  const outline = face(character);
  if (!outline) throw new Error(`No typeface has "${character}"`);
  const { svg, box } = shaped(outline, size * stretch, size, 0, 0);
  const margin = space('+-×÷=≈<>'.includes(character) ? signSpace * size : 0);
  const glyphs = [{ character, box, isHandwritten: false }];
  return inRow([
    margin,
    { svg: `<g fill="currentColor">${svg}</g>`, width: outline.advance * size * stretch, glyphs },
    margin,
  ]);
}

function writeCharacter({ random, hand, size: printSize }: Style, character: string): Drawing {
  const outline = hand.face(character);
  if (!outline) throw new Error(`No hand has "${character}"`);
  const vary = (reach: number) => wobble(random, reach * hand.untidiness);
  const size = printSize * hand.size;
  const shrink = hand.noughtSize ** ({ 0: 1, 2: 0.5 }[character] ?? 0);
  const [across, down] = [size * hand.stretch * shrink ** 0.4 * (1 + vary(0.35)), size * shrink * (1 + vary(0.35))];
  const { svg, box } = shaped(outline, across, down, hand.slant + vary(0.2), vary(0.25));
  const opacity = hand.opacity * between(random, 0.8, 1);
  const ink = `color="${hand.colour}" fill="${hand.colour}" fill-opacity="${opacity}" stroke-opacity="${opacity}"`;
  const drawn = {
    svg: `<g ${ink}>${svg}</g>`,
    width: 0,
    glyphs: [{ character, box: grow(box, 1), isHandwritten: true }],
  };
  const gap =
    size *
    (hand.spacing +
      vary(0.14) +
      (/[02-9]/.test(character) ? 0 : 0.16) +
      (/[-+×÷=]/.test(character) ? 2 * hand.spacing : 0));
  return { ...moved(drawn, gap / 2 - box.left, (vary(0.16) + 0.25 * (1 - shrink)) * size), width: widthOf(box) + gap };
}

function stackedFraction(style: Style, [top = '', bottom = '']: string[], isHandwritten: boolean): Drawing {
  const { random, hand } = style;
  const small = { ...style, size: style.size * (isHandwritten ? Math.max(0.72, 0.85 / hand.size) : 0.95) };
  const height = small.size * (isHandwritten ? hand.size : 1);
  const [above, below] = [lettering(small, top, isHandwritten), lettering(small, bottom, isHandwritten)];
  const width = Math.max(above.width, below.width) + height * between(random, 0.1, 0.6);
  const reach = height * between(random, 0.7, 0.92);
  const bar = { character: FRACTION_BAR, box: { left: 0, right: width, top: -1, bottom: 1 }, isHandwritten };
  const parts = [
    centred(above, width, -reach),
    { ...rule(small, width, isHandwritten), glyphs: [bar] },
    centred(below, width, reach),
  ];
  return inRow([space(height * 0.12), overlaid(parts), space(height * 0.12)]);
}

/** Text in which "[3/4]" is a stacked fraction. */
export function lettering(style: Style, text: string, isHandwritten: boolean): Drawing {
  const pieces = (text.match(/\[\d+\/\d+\]|./gu) ?? []).map((piece) => {
    if (piece === ' ') return space(style.size * 0.45);
    if (piece.length > 2) return stackedFraction(style, piece.slice(1, -1).split('/'), isHandwritten);
    return isHandwritten ? writeCharacter(style, piece) : printCharacter(style, piece);
  });
  return inRow(pieces);
}
