import type { GreyImage, PageReader } from '@/server/adapters/page-reader';
import { GLYPH_SIZE } from '@/server/adapters/page-reader-glyphs';
import { highest } from '@/shared/lists';
import { median } from '@/shared/numbers';
import { boxAt, grow, heightOf, holdsMiddleOf, middleX, middleY, type Box } from './geometry';
import { confidenceOf, spotGlyphs, spotWithin, type Glyph } from './glyphs';
import { withRings } from './ringed-signs';

/** Keeps memory and time in bounds on a dense double page. */
const SPOTTING_PIXELS = 3_500_000;
const PRINT_SHARE_OF_HANDWRITING = 0.8;
const FAINTEST_SHARE_OF_PRINT = 0.2;
/** The spotter looks again if the digits turn out this many times larger or smaller than was guessed. */
const SIZE_TOLERANCE = 1.18;
/** From the middle of the sample to its edges, in digit heights. */
const SAMPLE_REACH = 11;

const clearDigits = (glyphs: Glyph[]) =>
  glyphs.filter((glyph) => /\d/.test(glyph.character) && confidenceOf(glyph) > 0.8);

/** Digits just before a sign belong to the questions, and not to their numbers or their answers. */
function digitHeightOf(glyphs: Glyph[]): number {
  const signs = glyphs.filter((glyph) => /[-+×÷=]/.test(glyph.character) && confidenceOf(glyph) > 0.8);
  const digits = clearDigits(glyphs);
  const inSums = digits.filter((digit) =>
    signs.some((sign) => holdsMiddleOf({ ...digit, right: digit.right + 1.5 * heightOf(digit) }, sign)),
  );
  const counted = inSums.length > 6 ? inSums : digits;
  return median(counted.map((digit) => heightOf(digit) * (digit.isHandwritten ? PRINT_SHARE_OF_HANDWRITING : 1)));
}

function busiestPart(textBoxes: Box[], reach: number): Box | undefined {
  const parts = textBoxes.map((box) => grow(boxAt({ x: middleX(box), y: middleY(box) }), reach));
  return highest(parts, (part) => textBoxes.filter((box) => holdsMiddleOf(part, box)).length);
}

/** Spots a page's glyphs at the size that suits the spotter, which is first tried on a sample. */
export async function spotPage(reader: PageReader, darkness: GreyImage, textBoxes: Box[], guessedHeight: number) {
  const scaleFor = (height: number) =>
    Math.min(GLYPH_SIZE / height, Math.sqrt(SPOTTING_PIXELS / darkness.pixels.length));
  const sample = busiestPart(textBoxes, SAMPLE_REACH * guessedHeight);
  const sampledHeight =
    (sample && digitHeightOf(await spotWithin(reader, darkness, sample, scaleFor(guessedHeight)))) || guessedHeight;

  const first = await spotGlyphs(reader, darkness, scaleFor(sampledHeight));
  const scale = scaleFor(digitHeightOf(first) || sampledHeight);
  const isNear = Math.abs(Math.log(scale / scaleFor(sampledHeight))) < Math.log(SIZE_TOLERANCE);
  const glyphs = isNear ? first : await spotGlyphs(reader, darkness, scale);

  const digitHeight = digitHeightOf(glyphs) || sampledHeight;
  const faintest =
    FAINTEST_SHARE_OF_PRINT *
    median(glyphs.filter((glyph) => confidenceOf(glyph) > 0.8).map((glyph) => glyph.darkness));
  const inked = glyphs.filter((glyph) => glyph.darkness > faintest);
  return { digitHeight, faintest, glyphs: withRings(darkness, inked, digitHeight, faintest) };
}
