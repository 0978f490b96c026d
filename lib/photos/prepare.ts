import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { LIMITS } from '@/shared/limits';
import type { Photo } from './photo';

const QUALITY = 0.9;

/** Whatever the phone can open, such as an iPhone's HEIC or a huge original, becomes an upright photo that is quick to send. */
export async function preparePhoto({ uri, mimeType }: Photo): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  // The picker may give a photo's sides as they were before its turn, or not at all.
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > LIMITS.pageSide)
    context.resize({ [width > height ? 'width' : 'height']: LIMITS.pageSide });
  // As a JPEG, a PNG's transparent parts would turn black.
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await (await context.renderAsync()).saveAsync({ format, compress: QUALITY });
  return { ...saved, mimeType: `image/${format}`, fileSize: new File(saved.uri).size };
}
