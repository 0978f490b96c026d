import path from 'node:path';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import type { Settings } from '@/server/settings';

export type FileStore = Pick<Disk, 'put' | 'getBytes' | 'exists' | 'delete' | 'deleteAll'>;

/** Every file of a child goes under this prefix, so that deleting the child finds them all. */
export const childFolder = (childId: string) => `children/${childId}`;

export async function createFileStore(settings: Settings): Promise<FileStore> {
  if (!settings.S3_BUCKET) {
    return new Disk(new FSDriver({ location: path.resolve(settings.FILES_FOLDER), visibility: 'private' }));
  }
  // The S3 client is large, so a server that uses a folder never loads it.
  const { Bucket } = await import('./bucket');
  return new Disk(new Bucket(settings.S3_BUCKET, settings));
}
