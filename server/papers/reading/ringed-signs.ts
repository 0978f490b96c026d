import type { GreyImage } from '@/server/adapters/page-reader';
import { highest } from '@/shared/lists';
import { median, sum } from '@/shared/numbers';
import { boxAt, grow, heightOf, holdsMiddleOf, middleX, middleY } from './geometry';
import { confidenceOf, isLikely, type Glyph } from './glyphs';
import { darkestIn, shadesIn } from './ink';
import { findRings, type Ring } from './rings';

const SIGNS = [...'<=>+-×÷'];
/** The share of a ring's radius that is clear of its line. */
const INSIDE = 0.76;
/** How fast a sign's two strokes part, for each pixel across: "=" stays under the first, "<" and ">" pass the second. */
const PARTING = { level: 0.22, clear: 0.42 };
/** How much the parting of the strokes counts beside the spotter, whose chances add up to one at most. */
const SHAPE_WEIGHT = 1.2;
/** Keeps either of the two from being sure alone. */
const UNEXPLAINED = 0.24;

/** Tells <, = and > apart by the distance between their two strokes, from left to right. */
function signByShape(darkness: GreyImage, { x, y, radius }: Ring, palest: number): string | null {
  const reach = Math.floor(INSIDE * radius);
  const gaps = Array.from({ length: 2 * reach }, (_, at) => at - reach).flatMap((across) => {
    const half = Math.sqrt(reach ** 2 - across ** 2);
    const shades = shadesIn(darkness, { left: x + across, right: x + across + 1, top: y - half, bottom: y + half });
    const gap = /^0*1+(0+)1+0*$/.exec(shades.map((shade) => Number(shade > palest)).join(''))?.[1];
    return gap ? [{ across, length: gap.length }] : [];
  });
  if (gaps.length < 0.3 * radius) return null;
  const later = gaps.slice(gaps.length >> 1);
  const parting = median(
    later.map(({ across, length }, at) => (length - (gaps[at]?.length ?? 0)) / (across - (gaps[at]?.across ?? 0))),
  );
  if (Math.abs(parting) < PARTING.clear) return Math.abs(parting) < PARTING.level ? '=' : null;
  return parting > 0 ? '<' : '>';
}

function readRing(darkness: GreyImage, ring: Ring, spotted: Glyph[], faintest: number): Glyph {
  const darkest = darkestIn(darkness, grow(boxAt(ring), (INSIDE * ring.radius) / Math.SQRT2));
  const place = { ...grow(boxAt(ring), ring.radius, INSIDE * ring.radius), darkness: darkest, isRinged: true };
  const printed = (character: string) => ({
    ...place,
    character,
    chances: new Map([[character, 1]]),
    isHandwritten: false,
  });
  if (darkest < 0.6 * faintest) return printed('○');

  const shape = signByShape(darkness, ring, darkest / 3);
  const weightOf = (sign: string) =>
    Math.max(0, ...spotted.map(({ chances }) => chances.get(sign) ?? 0)) + (sign === shape ? SHAPE_WEIGHT : 0);
  const chances = new Map(SIGNS.map((sign) => [sign, weightOf(sign) / (sum(SIGNS.map(weightOf)) + UNEXPLAINED)]));
  return { ...place, chances, character: highest(SIGNS, weightOf) ?? '', isHandwritten: true };
}

/** Puts one glyph in the place of each ring: its sign, or "①" if nothing comes before it, as with a question number. */
export function withRings(darkness: GreyImage, glyphs: Glyph[], digitHeight: number, faintest: number): Glyph[] {
  return findRings(darkness, digitHeight, faintest).reduce((all, ring) => {
    const inside = all.filter((glyph) => holdsMiddleOf(grow(boxAt(ring), 1.1 * ring.radius), glyph));
    const others = all.filter((glyph) => !inside.includes(glyph));
    const sign = readRing(darkness, ring, inside, faintest);
    const fillsRing = (glyph: Glyph) =>
      /\d/.test(glyph.character) &&
      glyph.isHandwritten &&
      confidenceOf(glyph) > 0.8 &&
      heightOf(glyph) > 1.7 * ring.radius;
    if (inside.some(fillsRing) && (sign.character === '○' || confidenceOf(sign) < 0.5)) return all;

    const isBefore = (glyph: Glyph) =>
      isLikely(glyph) &&
      middleX(glyph) < ring.x &&
      sign.left - glyph.right < 1.6 * digitHeight &&
      Math.abs(middleY(glyph) - ring.y) < ring.radius;
    return [
      ...others,
      others.some(isBefore) || sign.character === '○' ? sign : { ...sign, character: '①', isHandwritten: false },
    ];
  }, glyphs);
}
