import type { GreyImage } from '@/server/adapters/page-reader';
import { clamp } from '@/shared/numbers';
import type { Box } from './geometry';
import { resize, type Photo } from './image';

/** Black ink under warm light is a little redder than its paper too. */
const REDNESS_OF_BLACK = 8;
/** How much darkness is taken off for each step of redness: enough to lift a dark red biro. */
const RED_LIFT = 4;
const CELLS_PER_LINE = 8;

/** Gives each pixel the lightest (1) or the darkest (-1) shade of its five-by-five neighbourhood. */
function spread(image: GreyImage, toward: 1 | -1): GreyImage {
  const pixels = new Uint8Array(image.pixels);
  for (const step of [1, 1, image.width, image.width]) {
    const source = pixels.slice();
    for (let at = step; at < source.length - step; at++) {
      pixels[at] =
        toward *
        Math.max(toward * (source[at - step] ?? 0), toward * (source[at] ?? 0), toward * (source[at + step] ?? 0));
    }
  }
  return { ...image, pixels };
}

/** The picture with its strokes closed over, which leaves the lighting, sharp shadows included. */
async function barePaper(image: GreyImage, lineHeight: number): Promise<GreyImage> {
  const cell = Math.max(2, lineHeight / CELLS_PER_LINE);
  const cells = await resize(image, Math.ceil(image.width / cell), Math.ceil(image.height / cell), 'linear');
  return resize(spread(spread(cells, 1), -1), image.width, image.height, 'linear');
}

/** How much darker than its paper each pixel is, from 0 to 255. */
export async function darknessOf(image: GreyImage, lineHeight: number): Promise<GreyImage> {
  const { pixels } = await barePaper(image, lineHeight);
  for (let at = 0; at < pixels.length; at++) {
    pixels[at] = Math.max(0, 255 - (255 * ((image.pixels[at] ?? 0) + 1)) / ((pixels[at] ?? 0) + 1));
  }
  return { ...image, pixels };
}

/** A photo's darkness with and without its red pen. */
export async function separateRed({ grey, redChannel }: Photo, lineHeight: number) {
  const [withRed, withoutRed] = await Promise.all([darknessOf(grey, lineHeight), darknessOf(redChannel, lineHeight)]);
  const { pixels } = withoutRed;
  for (let at = 0; at < pixels.length; at++) {
    const darkness = pixels[at] ?? 0;
    const redness = Math.max(0, (withRed.pixels[at] ?? 0) - darkness - REDNESS_OF_BLACK);
    pixels[at] = Math.max(0, darkness - RED_LIFT * redness);
  }
  return { withRed, withoutRed };
}

/** The places of a box's pixels, counted row by row in the picture. */
export function placesIn({ width, height }: GreyImage, box: Box): number[] {
  const places = [];
  for (let y = clamp(Math.round(box.top), 0, height); y < Math.min(height, box.bottom); y++) {
    for (let x = clamp(Math.round(box.left), 0, width); x < Math.min(width, box.right); x++) places.push(y * width + x);
  }
  return places;
}

export const shadesIn = (image: GreyImage, box: Box) => placesIn(image, box).map((at) => image.pixels[at] ?? 0);

export const darkestIn = (image: GreyImage, box: Box) =>
  shadesIn(image, box).reduce((most, shade) => Math.max(most, shade), 0);
