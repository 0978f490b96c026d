import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import express from 'express';
import { vi } from 'vitest';
import { serveLocally } from '@/dev/stand-ins/stand-in';

const NAME = 'thinkling';

/** Needs `minio` on the PATH: conda-forge's minio-server. */
export async function startS3Server() {
  const folder = await mkdtemp(path.join(tmpdir(), 'thinkling-s3-'));
  const { url, close: freePort } = await serveLocally(express());
  await freePort();
  const minio = spawn('minio', ['server', 'data', '--certs-dir', 'certs', '--address', new URL(url).host], {
    cwd: folder,
    stdio: 'ignore',
    env: {
      ...process.env,
      MINIO_ROOT_USER: NAME,
      MINIO_ROOT_PASSWORD: NAME,
      MINIO_UPDATE: 'off',
      MINIO_BROWSER: 'off',
    },
  });
  await once(minio, 'spawn');
  const exited = once(minio, 'exit');
  const credentials = { accessKeyId: NAME, secretAccessKey: NAME };
  const client = new S3Client({ endpoint: url, region: 'us-east-1', forcePathStyle: true, credentials });
  await vi.waitFor(() => client.send(new CreateBucketCommand({ Bucket: NAME })), 30_000);

  return {
    settings: { S3_ENDPOINT: url, S3_BUCKET: NAME, S3_ACCESS_KEY: NAME, S3_SECRET_KEY: NAME },
    async close() {
      minio.kill();
      await exited;
      await rm(folder, { recursive: true, force: true });
    },
  };
}
