import { WORD_GLYPH } from '@/server/adapters/page-reader-glyphs';
import { decode, spell } from './decode';
import type { Cluster } from './fractions';
import { fuse } from './fuse';
import {
  around,
  byMiddle,
  grow,
  heightOf,
  holdsMiddleOf,
  middleX,
  overlapX,
  overlapY,
  stretchOf,
  widthOf,
  type Box,
} from './geometry';
import { confidenceOf, type Glyph } from './glyphs';
import { darkestIn } from './ink';
import { look } from './look';
import type { Sheet } from './sheet';
import { mean, median, sum } from './statistics';

/** What only the recogniser can read: Chinese, English words, units and the ends of sentences. */
const WORDS = /\p{sc=Han}+|[A-Za-z' ]*[a-wyz]{2}[A-Za-z' ]*|[mgtL](?![a-z\d])|[。;?!“”"°《》∠]/gu;
const CHINESE = /\p{sc=Han}/u;
const CLEAR_GLYPH = 0.85;

async function recognise(sheet: Sheet, box: Box, spotted: Glyph[]): Promise<Glyph[]> {
  // Some words are printed in red.
  const frames = await look({ ...sheet, darkness: sheet.darknessWithRed }, box);
  const size = Math.max(
    0.5 * heightOf(box),
    median(spotted.filter(({ character }) => character === WORD_GLYPH).map(heightOf)),
  );
  return decode(frames).map(({ character: seen, confidence, at }) => {
    const character = /[…²³①-⑳]/.test(seen) ? seen : seen.normalize('NFKC').charAt(0);
    const x = box.left + ((at + 0.5) * widthOf(box)) / frames.length;
    const reach = size * (CHINESE.test(character) ? 0.5 : 0.25);
    const place = grow(stretchOf(box, x - reach, x + reach), 0, (size - heightOf(box)) / 2);
    const near = spotted.filter((glyph) => Math.abs(middleX(glyph) - x) < size * 0.7);
    const isHandwritten = mean(near.map((glyph) => Number(glyph.isHandwritten))) > 0.5;
    return {
      ...place,
      character,
      chances: new Map([[character, confidence]]),
      darkness: darkestIn(sheet.darkness, place),
      isHandwritten,
      isRecognised: true,
    };
  });
}

const liesOn = (word: Box, glyph: Box) => middleX(glyph) > word.left && middleX(glyph) < word.right;

/** The recogniser takes a handwritten "=" for 二 and a 3 for 了. */
function isMistakenForWord(word: Glyph, spotted: Glyph[]): boolean {
  const under = spotted.filter((glyph) => liesOn(word, glyph));
  const isLookAlike = /[一二三十了丁乙口。a-z]/i.test(word.character) || confidenceOf(word) < 0.7;
  return (
    isLookAlike &&
    under.length > 0 &&
    under.every((glyph) => glyph.character !== WORD_GLYPH && !/[,.]/.test(glyph.character))
  );
}

function wordsAmong(recognised: Glyph[], spotted: Glyph[]): Glyph[] {
  return [...spell(recognised).matchAll(WORDS)]
    .map(({ index, 0: word }) => recognised.slice(index, index + word.length))
    .filter((word) => !word.every((glyph) => isMistakenForWord(glyph, spotted) || confidenceOf(glyph) < 0.4))
    .flat();
}

/** Keeps the recogniser's words, and reads each stretch between them with both readers. */
function interleave(words: Glyph[], recognised: Glyph[], spotted: Glyph[]): Glyph[] {
  const free = spotted.filter((glyph) => !words.some((word) => liesOn(word, glyph)));
  return [...words, undefined].flatMap((word, index) => {
    const before = words[index - 1];
    const isBetween = (box: Box) =>
      (!before || middleX(box) > middleX(before)) && (!word || middleX(box) < middleX(word));
    return [...fuse(free.filter(isBetween), recognised.filter(isBetween)), ...(word ? [word] : [])];
  });
}

const isPlain = (box: Box, glyphs: Glyph[]) =>
  glyphs.every((glyph) => glyph.character !== WORD_GLYPH && confidenceOf(glyph) > CLEAR_GLYPH) &&
  sum(glyphs.map(widthOf)) > 0.4 * (widthOf(box) - heightOf(box));

/** Has the recogniser read each line that holds words, or that the spotter was not sure of. */
export async function withRecogniser(sheet: Sheet, clusters: Cluster[]): Promise<Cluster[]> {
  const fractions = clusters.filter(({ length }) => length > 1);
  const unread = new Set(clusters.filter(({ length }) => length === 1).flat());
  const read: Glyph[] = [];
  for (const box of sheet.textBoxes.toSorted((a, b) => widthOf(b) - widthOf(a))) {
    const spotted = [...unread].filter((glyph) => holdsMiddleOf(box, glyph)).sort(byMiddle);
    if (spotted.length === 0 || isPlain(box, spotted) || heightOf(box) > 1.5 * widthOf(box)) continue;

    const stacked = fractions
      .map(around)
      .filter((fraction) => overlapY(fraction, box) > 0.3 * heightOf(box) && overlapX(fraction, box) > 0);
    const taken = [...read.filter((glyph) => holdsMiddleOf(box, glyph)), ...stacked];
    const recognised = (await recognise(sheet, box, spotted)).filter(
      (glyph) => !taken.some((other) => liesOn(other, glyph)),
    );
    const words = wordsAmong(recognised, spotted);
    // A box that cuts through fractions and holds no words is no line.
    if (stacked.length > 0 && words.length < 2) continue;
    spotted.forEach((glyph) => unread.delete(glyph));
    read.push(
      ...interleave(
        words,
        recognised.filter(({ character, darkness }) => character !== ' ' && darkness > sheet.faintest),
        spotted,
      ),
    );
  }
  return [...fractions, ...[...unread, ...read].map((glyph) => [glyph])];
}
