import { ALPHABETS } from './alphabets';
import { spell } from './decode';
import { joint } from './fractions';
import { heightOf, middleX } from './geometry';
import { confidenceOf, type Glyph } from './glyphs';

const MIN_SLASH_CONFIDENCE = 0.8;
/** The probability that a handwritten stroke which the recogniser reads as a slash is a slanted 1. */
const SLANTED_ONE_CHANCE = 0.3;
/** The distance between the centres of two digits with a space between them, in digit heights. */
const MIN_SPACED_PITCH = 0.95;

export const isInlineSlash = ({ character, level }: Glyph) => character === '/' && !level;

const isSpacedPair = (first: Glyph, second: Glyph) =>
  middleX(second) - middleX(first) > MIN_SPACED_PITCH * Math.max(heightOf(first), heightOf(second));

/** The spotter reads the slash of "5/6" as a 1 or a 7, or misses it and leaves a gap. */
export function mayContainSlash(spotted: Glyph[]): boolean {
  const hasGap = spotted.some((glyph, index) => {
    const next = spotted[index + 1];
    return next && /\d\d/.test(spell([glyph, next])) && isSpacedPair(glyph, next);
  });
  return hasGap || /\d[17]\d|\)\d|\d\(/.test(spell(spotted));
}

/** Whether `recognised[index]` is a slash between two terms. In print, a term may be a bracketed blank. */
export function isFractionSlash(recognised: Glyph[], index: number): boolean {
  const [previous, slash, next] = [recognised[index - 1], recognised[index], recognised[index + 1]];
  if (!previous || !next || slash?.character !== '/' || confidenceOf(slash) < MIN_SLASH_CONFIDENCE) return false;
  if (previous.character === '/' || next.character === '/') return false;
  const neighbours = [previous, next].map(({ character }) => ALPHABETS.sum.get(character)).join('');
  return /^\d[1-9]$/.test(neighbours) || (!slash.isHandwritten && /^[\d)][1-9(]$/.test(neighbours));
}

export function toSlash(glyph: Glyph, isHandwritten: boolean): Glyph {
  const oneChance = isHandwritten ? SLANTED_ONE_CHANCE : 0;
  const chances = new Map(Object.entries({ '/': 1 - oneChance, '1': oneChance }));
  return { ...glyph, character: '/', chances, isHandwritten };
}

/** Inserts the space of a mixed number with a slash, such as "2 1/2". */
export function separateMixedNumbers(glyphs: Glyph[]): Glyph[] {
  const text = spell(glyphs);
  return glyphs.flatMap((glyph, index) => {
    const whole = glyphs[index - 1];
    const [, numerator, denominator] = /^\d([1-9]\d*)\/(\d+)/.exec(text.slice(index - 1)) ?? [];
    const isProper = Number(numerator) < Number(denominator);
    return whole && !glyph.level && isProper && isSpacedPair(whole, glyph) ? [joint(' ', glyph), glyph] : [glyph];
  });
}
