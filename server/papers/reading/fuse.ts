import { WORD_GLYPH } from '@/server/adapters/page-reader-glyphs';
import { highest } from '@/shared/lists';
import { ALPHABETS } from './alphabets';
import { heightOf, middleX } from './geometry';
import { confidenceOf, type Glyph } from './glyphs';
import { isFractionSlash, toSlash } from './slashes';

/** A glyph that only one reader saw stays if that reader is this sure. */
const SURE_ALONE = { spotter: 0.55, spottedSpeck: 0.85, recogniser: 0.8 };
const UNPAIRED_COST = 0.6;

const meaningOf = ({ character }: Glyph) => ALPHABETS.sum.get(character) ?? character;

function pairCost(spotted: Glyph, recognised: Glyph): number {
  const distance = Math.abs(middleX(spotted) - middleX(recognised)) / heightOf(recognised);
  return distance + 0.7 * (1 - (spotted.chances.get(meaningOf(recognised)) ?? 0));
}

function combined(spotted: Glyph, recognised: Glyph): Glyph {
  if (spotted.character === WORD_GLYPH || (/[,、]/.test(recognised.character) && !spotted.isHandwritten)) {
    const character = /[oOl|]/.test(recognised.character) ? meaningOf(recognised) : recognised.character;
    return { ...spotted, character, chances: new Map([[character, confidenceOf(recognised)]]) };
  }
  const meaning = spotted.character === recognised.character ? spotted.character : meaningOf(recognised);
  // The recogniser knows no rings, ticks or handwritten capitals.
  const isOutOfDepth =
    !spotted.chances.has(meaning) ||
    /[○□<>√…x]/.test(spotted.character) ||
    (/[A-D]/.test(spotted.character) && confidenceOf(spotted) > 0.8);
  if (isOutOfDepth) return spotted;
  const chances = new Map(
    [...spotted.chances].map(([each, chance]) => [
      each,
      (chance + (each === meaning ? confidenceOf(recognised) : 0)) / 2,
    ]),
  );
  return {
    ...spotted,
    chances,
    character: highest([spotted.character, meaning], (each) => chances.get(each) ?? 0) ?? meaning,
  };
}

function keptAlone(glyph: Glyph): Glyph[] {
  const bar = glyph.isRecognised
    ? SURE_ALONE.recogniser
    : /[.,:]/.test(glyph.character)
      ? SURE_ALONE.spottedSpeck
      : SURE_ALONE.spotter;
  return confidenceOf(glyph) > bar && (glyph.character !== WORD_GLYPH || glyph.isHandwritten) ? [glyph] : [];
}

/** Pairs the two readers' glyphs of one stretch, from left to right, at the least cost, and pools their chances. */
export function fuse(spotted: Glyph[], recognised: Glyph[]): Glyph[] {
  const solved = new Map<string, { cost: number; glyphs: () => Glyph[] }>();
  function from(s: number, r: number): { cost: number; glyphs: () => Glyph[] } {
    const known = solved.get(`${s} ${r}`);
    if (known) return known;
    const step = (cost: number, glyphs: () => Glyph[], rest: ReturnType<typeof from>) => ({
      cost: cost + rest.cost,
      glyphs: () => [...glyphs(), ...rest.glyphs()],
    });
    const [ours, theirs] = [spotted[s], recognised[r]];
    const isSlash = isFractionSlash(recognised, r);
    const ways = [
      ours &&
        theirs &&
        step(
          pairCost(ours, theirs),
          () => [isSlash ? toSlash(ours, theirs.isHandwritten) : combined(ours, theirs)],
          from(s + 1, r + 1),
        ),
      ours && step(UNPAIRED_COST, () => keptAlone(ours), from(s + 1, r)),
      theirs &&
        step(
          UNPAIRED_COST,
          () =>
            isSlash
              ? [toSlash(theirs, theirs.isHandwritten)]
              : keptAlone({ ...theirs, ...(theirs.character === ',' ? {} : renamed(theirs)) }),
          from(s, r + 1),
        ),
    ];
    const best = highest(
      ways.filter((way) => way !== undefined),
      ({ cost }) => -cost,
    ) ?? { cost: 0, glyphs: () => [] };
    solved.set(`${s} ${r}`, best);
    return best;
  }
  return from(0, 0).glyphs();
}

const renamed = (glyph: Glyph) => ({
  character: meaningOf(glyph),
  chances: new Map([[meaningOf(glyph), confidenceOf(glyph)]]),
});
