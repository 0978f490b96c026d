import { S3Driver } from 'flydrive/drivers/s3';
import type { Settings } from '@/server/settings';
import { SECOND } from '@/server/time';

/** Alibaba's, Tencent's and Huawei's stores do not take the checksums that Amazon's client sends by default. */
export class Bucket extends S3Driver {
  constructor(bucket: string, { S3_ACCESS_KEY = '', S3_SECRET_KEY = '', ...settings }: Settings) {
    super({
      bucket,
      credentials: { accessKeyId: S3_ACCESS_KEY, secretAccessKey: S3_SECRET_KEY },
      endpoint: settings.S3_ENDPOINT,
      region: settings.S3_REGION,
      forcePathStyle: settings.S3_PATH_STYLE,
      visibility: 'private',
      supportsACL: false,
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      // By default the client waits for ever on a store that has stalled.
      requestHandler: { connectionTimeout: 5 * SECOND, socketTimeout: 5 * SECOND },
    });
  }

  /** One request for each file: a batch always carries such a checksum, and answers 200 even when files are left. */
  override async deleteAll(prefix: string): Promise<void> {
    const { objects, paginationToken } = await this.listAll(prefix, { recursive: true });
    await Promise.all([...objects].map((entry) => entry.isFile && this.delete(entry.key)));
    if (paginationToken) await this.deleteAll(prefix);
  }
}
