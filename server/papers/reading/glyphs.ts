import type { Frame, GreyImage, PageReader } from '@/server/adapters/page-reader';
import { GLYPH_CELL, GLYPH_CLASSES, GLYPH_MEASURES, GLYPH_SIZE } from '@/server/adapters/page-reader-glyphs';
import { highest } from '@/shared/lists';
import { sum } from '@/shared/numbers';
import { boxAt, grow, heightOf, overlapX, overlapY, widthOf, type Box } from './geometry';
import { crop, resize } from './image';
import { darkestIn } from './ink';

/** One character at its place on the sheet. */
export interface Glyph extends Box {
  character: string;
  /** Of each thing that it may be. The empty string stands for nothing at all. */
  chances: Frame;
  isHandwritten: boolean;
  /** Of its darkest stroke, from 0 to 255. */
  darkness: number;
  /** Read by the recogniser, which places it only roughly, and not by the spotter. */
  isRecognised?: boolean;
  /** It stands for a printed ring and what is in it. */
  isRinged?: boolean;
  /** Its part in a stacked fraction. A joint is the bar, or the space after a whole number. */
  level?: 'above' | 'joint' | 'below';
}

/** What one cell of the spotter's grid says of the glyph nearest to it. */
interface Vote {
  cell: number;
  presence: number;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Fainter glyphs are no part of any reading, but they cast doubt on it. */
const LIKELY_PRESENCE = 0.5;
const FAINTEST_PRESENCE = 0.12;
const SPOTTER_STRIDE = 2 * GLYPH_CELL;

/** A glyph paler than this share of its neighbours is not in the same pen. */
export const SAME_PEN = 0.4;

export const isLikely = ({ chances }: Glyph) => (chances.get('') ?? 0) < 1 - LIKELY_PRESENCE;

export const confidenceOf = ({ character, chances }: Glyph) => chances.get(character) ?? 0;

const isSameGlyph = (a: Vote, b: Vote) =>
  Math.abs(a.x - b.x) < Math.max(3.5, 0.45 * Math.min(a.width, b.width)) &&
  Math.abs(a.y - b.y) < Math.max(5, 0.45 * Math.min(a.height, b.height));

/** A large digit may be spotted twice, a little apart. */
const isEcho = (a: Glyph, b: Glyph) =>
  a.character === b.character &&
  overlapX(a, b) > 0.5 * Math.min(widthOf(a), widthOf(b)) &&
  overlapY(a, b) > 0.4 * Math.min(heightOf(a), heightOf(b));

function groupVotes(votes: Vote[]): Vote[][] {
  const groups: [Vote, ...Vote[]][] = [];
  for (const vote of votes.toSorted((a, b) => b.presence - a.presence)) {
    const group = groups.find((each) => isSameGlyph(each[0], vote));
    if (group) group.push(vote);
    else groups.push([vote]);
  }
  return groups;
}

/** Finds digits and signs with the picture resized by `scale`. The glyphs are in the picture's own pixels. */
export async function spotGlyphs(reader: PageReader, darkness: GreyImage, scale: number): Promise<Glyph[]> {
  const fitted = (side: number) => Math.ceil((side * scale) / SPOTTER_STRIDE) * SPOTTER_STRIDE;
  const [width, height] = [fitted(darkness.width), fitted(darkness.height)];
  const planes = await reader.spotGlyphs(await resize(darkness, width, height));
  const [columns, cells] = [width / GLYPH_CELL, (width * height) / GLYPH_CELL ** 2];
  const plane = (index: number, cell: number) => planes[index * cells + cell] ?? 0;
  const measure = (name: (typeof GLYPH_MEASURES)[number], cell: number) =>
    plane(GLYPH_CLASSES.length + GLYPH_MEASURES.indexOf(name), cell);

  const votes: Vote[] = [];
  for (let cell = 0; cell < cells; cell++) {
    if (plane(0, cell) > 1 - FAINTEST_PRESENCE) continue;
    votes.push({
      cell,
      presence: 1 - plane(0, cell),
      x: ((cell % columns) + 0.5) * GLYPH_CELL + measure('offsetX', cell) * GLYPH_SIZE,
      y: (Math.floor(cell / columns) + 0.5) * GLYPH_CELL + measure('offsetY', cell) * GLYPH_SIZE,
      width: Math.exp(measure('width', cell)) * GLYPH_SIZE,
      height: Math.exp(measure('height', cell)) * GLYPH_SIZE,
    });
  }

  const [across, down] = [darkness.width / width, darkness.height / height];
  const glyphs = groupVotes(votes).map((group) => {
    const weightOf = ({ cell, presence }: Vote) =>
      presence ** 2 / (0.02 + measure('offsetX', cell) ** 2 + measure('offsetY', cell) ** 2);
    const weights = group.map(weightOf);
    const average = (value: (vote: Vote) => number) =>
      sum(group.map((vote, at) => value(vote) * (weights[at] ?? 0))) / sum(weights);
    const presence = Math.max(...group.map((vote) => vote.presence));
    const kinds = GLYPH_CLASSES.slice(1).map(
      (kind, index) => [kind, presence * average((vote) => plane(index + 1, vote.cell) / vote.presence)] as const,
    );
    const middle = boxAt({ x: average(({ x }) => x) * across, y: average(({ y }) => y) * down });
    const box = grow(middle, (average((vote) => vote.width) * across) / 2, (average((vote) => vote.height) * down) / 2);
    return {
      ...box,
      darkness: darkestIn(darkness, box),
      character: highest(kinds, ([, chance]) => chance)?.[0] ?? '',
      chances: new Map([['', 1 - presence], ...kinds]),
      isHandwritten: average(({ cell }) => measure('handwritten', cell)) > 0.5,
    };
  });
  return glyphs.filter((glyph, index) => glyphs.findIndex((other) => isEcho(glyph, other)) === index);
}

/** The same for a part of the picture. */
export async function spotWithin(reader: PageReader, darkness: GreyImage, part: Box, scale: number): Promise<Glyph[]> {
  const glyphs = await spotGlyphs(reader, crop(darkness, part), scale);
  return glyphs.map((glyph) => ({
    ...glyph,
    left: glyph.left + part.left,
    right: glyph.right + part.left,
    top: glyph.top + part.top,
    bottom: glyph.bottom + part.top,
  }));
}
