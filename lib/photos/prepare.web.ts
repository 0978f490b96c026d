import type { Photo } from './photo';

/** A browser sends the file as it is. Safari's own picker has already made a JPEG of any HEIC. */
export const preparePhoto = async (photo: Photo): Promise<Photo> => photo;
