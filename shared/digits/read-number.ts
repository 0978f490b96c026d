import type { Point } from '@/shared/figures/common';
import { boxHolding, centreOf, heightOf, widthOf, type Box } from '@/shared/figures/scene/geometry';
import { clamp } from '@/shared/numbers';
import type { Ink } from './features';
import { readDigit } from './read-digit';

export interface WrittenCharacter {
  /** A digit or a decimal point. */
  text: string;
  /** The next best guess, where the first is unsure. */
  alternative?: string;
  strokes: Ink;
}

const MOST_STROKES = 4;
/** Shares of the writing's height. */
const WIDEST_GAP_IN_A_DIGIT = 0.3;
const LARGEST_DOT = 0.14;

const boxOfInk = (ink: Ink) => boxHolding(ink.flat());
const middleOf = (ink: Ink) => centreOf(boxOfInk(ink))[0];
const gapBetween = (before: Box, after: Box) => after.left - before.right;

/** Of every way to cut the strokes into digits from left to right, the one that reads best. */
function readDigits(ink: Ink, height: number): WrittenCharacter[] {
  const ordered = [...ink].sort((a, b) => middleOf([a]) - middleOf([b]));
  const gapBefore = (index: number) =>
    gapBetween(boxOfInk(ordered.slice(0, index)), boxOfInk(ordered.slice(index))) / height;
  const gaps = ordered.map((_, index) => (index ? gapBefore(index) : Infinity));
  // Cutting between strokes that touch or overlap needs strong evidence.
  const costOfCutting = (index: number) => clamp(1.5 - 15 * (gaps[index] ?? 0), 0, 5);

  const best = [{ cost: 0, characters: new Array<WrittenCharacter>() }];
  for (let end = 1; end <= ordered.length; end++) {
    for (let start = end - 1; start >= Math.max(0, end - MOST_STROKES); start--) {
      const group = ordered.slice(start, end);
      const strokes = ink.filter((stroke) => group.includes(stroke));
      const { digit, runnerUp, chance, isSure } = readDigit(strokes);
      const { cost: costSoFar = 0, characters = [] } = best[start] ?? {};
      const cost = costSoFar + costOfCutting(start) - Math.log(chance + 1e-9);
      const character = { text: String(digit), alternative: isSure ? undefined : String(runnerUp), strokes };
      if (cost < (best[end]?.cost ?? Infinity)) best[end] = { cost, characters: [...characters, character] };
      if ((gaps[start] ?? 0) > WIDEST_GAP_IN_A_DIGIT) break;
    }
  }
  return best[ordered.length]?.characters ?? [];
}

/** Reads a line of writing, left to right. A dot is a decimal point if it lies low and clear of the digits. */
export function readNumber(ink: Ink, lineHeight: number): WrittenCharacter[] {
  const height = Math.max(lineHeight / 2, ...ink.map((stroke) => heightOf(boxHolding(stroke))));
  const isDot = (stroke: Point[]) =>
    Math.max(widthOf(boxHolding(stroke)), heightOf(boxHolding(stroke))) < height * LARGEST_DOT;
  const writing = ink.filter((stroke) => !isDot(stroke));
  const digits = readDigits(writing, heightOf(boxOfInk(writing)) || height);

  const point = ink.filter(isDot).find((dot) => {
    const [x, y] = centreOf(boxHolding(dot));
    const isClear = digits.map(({ strokes }) => boxOfInk(strokes)).every(({ left, right }) => x < left || x > right);
    return isClear && y > (writing.length > 0 ? centreOf(boxOfInk(writing))[1] : lineHeight * 0.6);
  });
  return [...digits, ...(point ? [{ text: '.', strokes: [point] }] : [])].sort(
    (a, b) => middleOf(a.strokes) - middleOf(b.strokes),
  );
}
