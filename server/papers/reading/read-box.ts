import type { Frame } from '@/server/adapters/page-reader';
import { WORD_GLYPH } from '@/server/adapters/page-reader-glyphs';
import { mean, median } from '@/shared/numbers';
import { decode } from './decode';
import { grow, heightOf, middleX, stretchOf, widthOf, type Box } from './geometry';
import type { Glyph } from './glyphs';
import { darkestIn } from './ink';
import { look } from './look';
import type { Sheet } from './sheet';

const CHINESE = /\p{sc=Han}/u;
const WORTH_POOLING = 0.002;
/** Taught mostly on Chinese, the recogniser is slow to see a space. */
const SPACE_CHANCE = 0.02;

const framesByBox = new WeakMap<Box, Frame[]>();

/** Pools the full-width and the narrow form of each character. */
function inOneWidth(frame: Frame): Frame {
  const pooled: Frame = new Map();
  for (const [seen, chance] of frame) {
    if (chance < WORTH_POOLING) continue;
    const character = /[…²³①-⑳]/.test(seen) ? seen : seen.normalize('NFKC').charAt(0);
    pooled.set(character, (pooled.get(character) ?? 0) + chance);
  }
  const isSpace = (pooled.get(' ') ?? 0) > SPACE_CHANCE && (pooled.get('') ?? 0) + (pooled.get(' ') ?? 0) > 0.5;
  return isSpace ? new Map([[' ', 1]]) : pooled;
}

/** The recogniser's reading of one of the sheet's text boxes. The glyphs spotted there tell its size and hand. */
export async function readBox(sheet: Sheet, box: Box, spotted: Glyph[]): Promise<Glyph[]> {
  // Some words are printed in red.
  const frames = framesByBox.get(box) ?? (await look({ ...sheet, darkness: sheet.darknessWithRed }, box));
  framesByBox.set(box, frames);
  const size = Math.max(
    0.5 * heightOf(box),
    median(spotted.filter(({ character }) => character === WORD_GLYPH).map(heightOf)),
  );
  return decode(frames.map(inOneWidth)).map(({ character, confidence, at }) => {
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
