import sharp from 'sharp';
import type { GreyImage } from '@/server/adapters/page-reader';
import { LIMITS } from '@/shared/limits';
import { clamp } from '@/shared/numbers';
import { heightOf, widthOf, type Box, type Point } from './geometry';

export interface Photo {
  grey: GreyImage;
  /** Red pen is pale in it, and blue pen dark. */
  redChannel: GreyImage;
}

/** Where each pixel of a new picture comes from: its corner, and one step across and down. */
interface Placement {
  origin: Point;
  across: Point;
  down: Point;
}

/** Larger photos read no better. */
export const LONGEST_SIDE = 2400;

export async function decodePhoto(bytes: Uint8Array): Promise<Photo> {
  const { data, info } = await sharp(bytes, { limitInputPixels: LIMITS.pagePixels, autoOrient: true })
    .flatten({ background: 'white' })
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const grey = new Uint8Array(width * height);
  const redChannel = new Uint8Array(width * height);
  for (let at = 0; at < grey.length; at++) {
    const red = data[at * channels] ?? 0;
    grey[at] = 0.3 * red + 0.59 * (data[at * channels + 1] ?? 0) + 0.11 * (data[at * channels + 2] ?? 0);
    redChannel[at] = red;
  }
  return { grey: { width, height, pixels: grey }, redChannel: { width, height, pixels: redChannel } };
}

export async function resize(
  image: GreyImage,
  width: number,
  height: number,
  kernel: 'linear' | 'lanczos3' = 'lanczos3',
): Promise<GreyImage> {
  const raw = { width: image.width, height: image.height, channels: 1 } as const;
  const pixels = await sharp(image.pixels, { raw })
    .resize(width, height, { fit: 'fill', kernel })
    .greyscale()
    .raw()
    .toBuffer();
  return { width, height, pixels };
}

export const placed = ({ origin, across, down }: Placement, { x, y }: Point): Point => ({
  x: origin.x + x * across.x + y * down.x,
  y: origin.y + x * across.y + y * down.y,
});

/** Cuts out a piece at any angle, slant and scale. Beyond the picture, its edge goes on. */
export function cutOut(image: GreyImage, width: number, height: number, placement: Placement): GreyImage {
  const pixels = new Uint8Array(width * height);
  const { pixels: source, width: stride } = image;
  const { x: stepX, y: stepY } = placement.across;
  const [lastX, lastY] = [stride - 1.001, image.height - 1.001];
  for (let row = 0; row < height; row++) {
    const { x: startX, y: startY } = placed(placement, { x: 0.5, y: row + 0.5 });
    for (let column = 0; column < width; column++) {
      const x = clamp(startX + column * stepX - 0.5, 0, lastX);
      const y = clamp(startY + column * stepY - 0.5, 0, lastY);
      const at = (y | 0) * stride + (x | 0);
      const share = x - (x | 0);
      const upper = (source[at] ?? 0) * (1 - share) + (source[at + 1] ?? 0) * share;
      const lower = (source[at + stride] ?? 0) * (1 - share) + (source[at + stride + 1] ?? 0) * share;
      pixels[row * width + column] = upper + (lower - upper) * (y - (y | 0)) + 0.5;
    }
  }
  return { width, height, pixels };
}

/** The placement of a piece whose middle lies at `middle`, and whose rows run at `angle` (clockwise, in radians). */
export function turnedAbout(middle: Point, angle: number, step: number, width: number, height: number): Placement {
  const across = { x: step * Math.cos(angle), y: step * Math.sin(angle) };
  const down = { x: -across.y, y: across.x };
  return { origin: placed({ origin: middle, across, down }, { x: -width / 2, y: -height / 2 }), across, down };
}

export const crop = (image: GreyImage, box: Box) =>
  cutOut(image, Math.ceil(widthOf(box)), Math.ceil(heightOf(box)), {
    origin: { x: Math.round(box.left), y: Math.round(box.top) },
    across: { x: 1, y: 0 },
    down: { x: 0, y: 1 },
  });
