import { WORD_GLYPH } from '@/server/adapters/page-reader-glyphs';
import { sum } from '@/shared/numbers';
import { spell } from './decode';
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
  widthOf,
  type Box,
} from './geometry';
import { confidenceOf, type Glyph } from './glyphs';
import { readBox } from './read-box';
import type { Sheet } from './sheet';
import { isFractionSlash, mayContainSlash } from './slashes';

/** What only the recogniser can read: Chinese, English words, units and the ends of sentences. */
const WORDS = /\p{sc=Han}+|[A-Za-z' ]*[a-wyz]{2}[A-Za-z' ]*|[mgtL](?![a-z\d])|[。;?!“”"°《》∠①-⑳]/gu;
const CLEAR_GLYPH = 0.8;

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
  const isStrokeOf = (word: Glyph, glyph: Glyph) =>
    liesOn(word, glyph) ||
    (liesOn(grow(word, 0.3 * heightOf(word), 0), glyph) &&
      !/[()○□]/.test(glyph.character) &&
      confidenceOf(glyph) < 0.95 &&
      !recognised.some((other) => other.character === glyph.character && overlapX(other, glyph) > 0));
  const free = spotted.filter((glyph) => !words.some((word) => isStrokeOf(word, glyph)));
  return [...words, undefined].flatMap((word, index) => {
    const before = words[index - 1];
    const isBetween = (box: Box) =>
      (!before || middleX(box) > middleX(before)) && (!word || middleX(box) < middleX(word));
    return [...fuse(free.filter(isBetween), recognised.filter(isBetween)), ...(word ? [word] : [])];
  });
}

/** The answer to a clear sum need not be clear yet: it gets a second look unless it is right. */
function isPlain(box: Box, glyphs: Glyph[]): boolean {
  const question = glyphs.slice(0, /^[\d.]+[-+×÷][\d.]+=(?=[\d.]+$)/.exec(spell(glyphs))?.[0].length);
  const fillsBox = sum(glyphs.map(widthOf)) > 0.4 * (widthOf(box) - heightOf(box));
  return fillsBox && question.every((glyph) => glyph.character !== WORD_GLYPH && confidenceOf(glyph) > CLEAR_GLYPH);
}

async function hasFractionSlash(sheet: Sheet, box: Box, spotted: Glyph[]): Promise<boolean> {
  if (!mayContainSlash(spotted)) return false;
  const recognised = await readBox(sheet, box, spotted);
  return recognised.some((_, index) => isFractionSlash(recognised, index));
}

/** The boxes of close rows overlap. Of those on a glyph's own row, the first counts. */
function lineThrough(glyph: Glyph, boxes: Box[]): Box | undefined {
  const holding = boxes.filter((box) => holdsMiddleOf(box, glyph));
  return holding.find((box) => holdsMiddleOf(grow(box, 0, -0.25 * heightOf(box)), glyph)) ?? holding[0];
}

/** Has the recogniser read each line that holds words, or that the spotter was not sure of. */
export async function withRecogniser(sheet: Sheet, clusters: Cluster[]): Promise<Cluster[]> {
  const fractions = clusters.filter(({ length }) => length > 1);
  const single = clusters.filter(({ length }) => length === 1).flat();
  const unread = new Set(single.filter(({ isRinged }) => !isRinged));
  const read = single.filter(({ isRinged }) => isRinged);
  const boxes = sheet.textBoxes.toSorted((a, b) => widthOf(b) - widthOf(a));
  const boxOf = new Map(single.map((glyph) => [glyph, lineThrough(glyph, boxes)]));
  for (const box of boxes) {
    const spotted = [...unread].filter((glyph) => boxOf.get(glyph) === box).sort(byMiddle);
    if (spotted.length === 0 || heightOf(box) > 1.5 * widthOf(box)) continue;
    if (isPlain(box, spotted) && !(await hasFractionSlash(sheet, box, spotted))) continue;

    const stacked = fractions
      .map(around)
      .filter((fraction) => overlapY(fraction, box) > 0.3 * heightOf(box) && overlapX(fraction, box) > 0);
    const taken = [...read.filter((glyph) => holdsMiddleOf(box, glyph)), ...stacked];
    const recognised = (await readBox(sheet, box, spotted)).filter(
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
