import type { GreyImage, PageReader } from '@/server/adapters/page-reader';
import { mean, median, sum } from '@/shared/numbers';
import type { TextArea } from './detect';
import { grow, heightOf, widthOf, type Box } from './geometry';
import type { Glyph } from './glyphs';
import { decodePhoto } from './image';
import { placesIn, separateRed, shadesIn } from './ink';
import { spotPage } from './spot-page';
import { straighten, type StraightPhoto } from './straighten';

/** A page made ready to read. Its picture and all its boxes share one grid of pixels. */
export interface Sheet extends Pick<StraightPhoto, 'turn' | 'toPage'> {
  reader: PageReader;
  /** How much darker than the paper each pixel is, with the teacher's red pen lifted off. */
  darkness: GreyImage;
  darknessWithRed: GreyImage;
  /** Strokes paler than this show through from the back, or were rubbed out. */
  faintest: number;
  /** The usual height of a digit. */
  digitHeight: number;
  glyphs: Glyph[];
  textBoxes: Box[];
}

/** Steeper than this, in radians, an area is no line of the page. */
const STEEPEST_LINE = 0.35;
/** Red writing this many times longer than high is a question in red; ticks, scores and corrections are shorter. */
const RED_QUESTION_LENGTH = 3.5;
const DIGIT_SHARE_OF_LINE = 0.56;

function toBox({ middle, length, thickness, angle }: TextArea): Box {
  const isLine = Math.abs(angle) < STEEPEST_LINE;
  const [cos, sin] = [Math.cos(angle), isLine ? 0 : Math.abs(Math.sin(angle))];
  const [across, down] = [(length * cos + thickness * sin) / 2, (length * sin + thickness * cos) / 2];
  const slope = isLine ? Math.tan(angle) : 0;
  return { left: middle.x - across, right: middle.x + across, top: middle.y - down, bottom: middle.y + down, slope };
}

function restoreRedQuestions(darkness: GreyImage, withRed: GreyImage, boxes: Box[]): void {
  const weight = (image: GreyImage, box: Box) => sum(shadesIn(image, box).map((shade) => shade ** 2));
  for (const box of boxes.filter((each) => widthOf(each) > RED_QUESTION_LENGTH * heightOf(each))) {
    if (weight(darkness, box) > weight(withRed, box) / 6) continue;
    for (const at of placesIn(darkness, box)) darkness.pixels[at] = withRed.pixels[at] ?? 0;
  }
}

/** Null when the photo holds no text. */
export async function openSheet(reader: PageReader, bytes: Uint8Array): Promise<Sheet | null> {
  const photo = await straighten(reader, await decodePhoto(bytes));
  if (!photo?.textAreas.length) return null;
  const { lineHeight, turn, toPage } = photo;
  const textBoxes = photo.textAreas.map(toBox);

  const { withRed: darknessWithRed, withoutRed: darkness } = await separateRed(photo, lineHeight);
  restoreRedQuestions(darkness, darknessWithRed, textBoxes);
  const spotted = await spotPage(
    reader,
    darkness,
    textBoxes,
    Math.sqrt(lineHeight * median(textBoxes.map(heightOf))) * DIGIT_SHARE_OF_LINE,
  );
  return { reader, turn, toPage, darkness, darknessWithRed, textBoxes, ...spotted };
}

/** The share of a box from which red pen was lifted. */
export const liftedShare = ({ darkness, darknessWithRed, faintest }: Sheet, box: Box) =>
  mean(
    placesIn(darkness, box).map((at) =>
      Number((darknessWithRed.pixels[at] ?? 0) - (darkness.pixels[at] ?? 0) > 1.5 * faintest),
    ),
  );

/** The share of a place to write that is inked, leaving out the brackets and lines at its edges. */
export function inkedShare({ darkness, faintest }: Sheet, room: Box, palest = faintest): number {
  return mean(
    shadesIn(darkness, grow(room, -0.1 * widthOf(room), -0.22 * heightOf(room))).map((shade) => Number(shade > palest)),
  );
}
