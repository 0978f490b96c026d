import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import sharp, { type JpegOptions, type Sharp } from 'sharp';
import { ApiError } from '@/server/http/api-error';
import { LIMITS } from '@/shared/limits';
import type { PageTurn } from '@/shared/paper';

export interface UploadedPhoto {
  bytes: Uint8Array;
  turn?: PageTurn;
}

// No photo is worked on twice, so a cache would only hold memory.
sharp.cache(false);

const PHOTO_TYPES: unknown[] = ['jpg', 'png', 'apng'];
/** Optimised coding holds a whole picture in memory, and changes no pixel. */
const STREAMED = { optimiseCoding: false };
/** Fine enough that a second compression costs the reader no faint pencil or thin red pen. */
const STORED_JPEG = { ...STREAMED, quality: 95, chromaSubsampling: '4:4:4' };

/** One photo is encoded at a time, so that a burst of uploads leaves a core free for tutor turns. */
const limitConcurrency = pLimit(1);
const encodeJpeg = (photo: Sharp, options: JpegOptions) => limitConcurrency(() => photo.jpeg(options).toBuffer());

/** Checks a photo, and gives it as an upright JPEG that holds nothing but its pixels: no place, time or camera. */
export async function cleanPhoto({ bytes, turn = 0 }: UploadedPhoto, page: number): Promise<Buffer> {
  const refuseAsBroken = () => Promise.reject(new ApiError('brokenPhoto', `Page ${page} is damaged or was cut off.`));
  const type = await fileTypeFromBuffer(bytes).catch(refuseAsBroken);
  if (!PHOTO_TYPES.includes(type?.ext)) throw new ApiError('notAPhoto', `Page ${page} is neither a JPEG nor a PNG.`);

  // Many cameras write files that draw a harmless warning, so only a real error counts.
  const photo = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await photo.metadata().catch(refuseAsBroken);
  if (width * height > LIMITS.pagePixels) {
    throw new ApiError('tooManyPixels', `Page ${page} has more than ${LIMITS.pagePixels / 1e6} million pixels.`);
  }
  const upright = photo
    .rotate(turn)
    .resize(LIMITS.pageSide, LIMITS.pageSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
  return encodeJpeg(upright, STORED_JPEG).catch(refuseAsBroken);
}

export const photoToShow = (stored: Uint8Array, turn: PageTurn) => encodeJpeg(sharp(stored).rotate(turn), STREAMED);

export async function aspectRatioOf(stored: Uint8Array, turn: PageTurn): Promise<number> {
  const { width, height } = await sharp(stored).metadata();
  return turn % 180 === 0 ? width / height : height / width;
}
