import path from 'node:path';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import type { Settings } from '@/server/settings';
import { SECOND } from '@/server/time';

export type FileStore = Pick<Disk, 'put' | 'getBytes' | 'exists' | 'delete' | 'deleteAll'>;

/** Every file of a child goes under this prefix, so that deleting the child finds them all. */
export const childFolder = (childId: string) => `children/${childId}`;

export async function createFileStore(settings: Settings): Promise<FileStore> {
  const { S3_BUCKET: bucket, S3_ACCESS_KEY: accessKeyId, S3_SECRET_KEY: secretAccessKey } = settings;
  if (!bucket || !accessKeyId || !secretAccessKey) {
    return new Disk(new FSDriver({ location: path.resolve(settings.FILES_FOLDER), visibility: 'private' }));
  }
  // The S3 client is large, so a server that uses a folder never loads it.
  const { S3Driver } = await import('flydrive/drivers/s3');
  return new Disk(
    new S3Driver({
      bucket,
      credentials: { accessKeyId, secretAccessKey },
      endpoint: settings.S3_ENDPOINT,
      region: settings.S3_REGION,
      forcePathStyle: settings.S3_PATH_STYLE,
      visibility: 'private',
      supportsACL: false,
      // By default the client waits for ever on a store that has stalled.
      requestHandler: { connectionTimeout: 5 * SECOND, socketTimeout: 5 * SECOND },
    }),
  );
}
