import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { Photo } from '@/lib/photos/photo';
import { preparePhoto } from '@/lib/photos/prepare';
import { LIMITS } from '@/shared/limits';

export type Refusal =
  'cameraDenied' | 'noCamera' | 'tooManyPages' | 'tooLarge' | 'notAPhoto' | 'brokenPhoto' | 'tooManyPixels';

const PHOTO_TYPES = ['image/jpeg', 'image/png'];

export async function fromCamera(): Promise<Photo[] | Refusal> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'cameraDenied';
  return launchCameraAsync().then(
    ({ assets }) => assets ?? [],
    () => 'noCamera',
  );
}

/** The system's picker needs no permission. A browser's throws on a file that is no picture. */
export const fromGallery = (room: number): Promise<Photo[] | Refusal> =>
  launchImageLibraryAsync({ allowsMultipleSelection: true, orderedSelection: true, selectionLimit: room }).then(
    ({ assets }) => assets ?? [],
    () => 'notAPhoto',
  );

/** Android may end the app while the camera is open, and then keeps the photo for its return. */
export async function fromInterruptedPicker(): Promise<Photo[]> {
  const result = await getPendingResultAsync();
  return (result && 'assets' in result && result.assets) || [];
}

export async function readyToSend(picked: Photo): Promise<Photo | Refusal> {
  const photo = await preparePhoto(picked).catch(() => null);
  if (photo && !PHOTO_TYPES.includes(photo.mimeType ?? '')) return 'notAPhoto';
  if ((photo?.fileSize ?? 0) > LIMITS.pageBytes) return 'tooLarge';
  if (!photo?.width) return 'brokenPhoto';
  return photo.width * photo.height > LIMITS.pagePixels ? 'tooManyPixels' : photo;
}
