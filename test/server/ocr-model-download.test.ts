import { mkdir, mkdtemp, readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import { create } from 'tar';
import { expect, onTestFinished, test } from 'vitest';
import { serveLocally } from '@/dev/stand-ins/stand-in';
import { loadOcrModelFiles } from '@/server/adapters/page-reader-files';

const CONFIG = 'PostProcess:\n  character_dict:\n  - 1\n  - ~\n  - 米\n';
const createWeights = (stage) => stage.repeat(2000);

/** Serves two archives with the names and layout of PaddlePaddle's. */
async function startDownloadServer() {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'ocr-download-'));
  for (const stage of ['det', 'rec']) {
    const archiveName = `sample_${stage}_onnx_infer`;
    const directory = path.join(rootDirectory, archiveName);
    await mkdir(directory);
    await writeFile(path.join(directory, 'inference.onnx'), createWeights(stage));
    await writeFile(path.join(directory, 'inference.yml'), CONFIG);
    await create({ file: `${directory}.tar`, cwd: rootDirectory }, [archiveName]);
  }
  const server = await serveLocally(express().use(express.static(rootDirectory)));
  onTestFinished(async () => {
    await server.close();
    await rm(rootDirectory, { recursive: true });
  });
  return {
    settings: { OCR_MODEL: 'sample', OCR_MODEL_DIR: path.join(rootDirectory, 'models'), OCR_DOWNLOAD_URL: server.url },
    detectorArchivePath: path.join(rootDirectory, 'sample_det_onnx_infer.tar'),
  };
}

test('downloads the detector and recogniser weights', async () => {
  const { settings } = await startDownloadServer();
  const { detectorPath, recogniserPath } = await loadOcrModelFiles(settings);
  expect(await readFile(detectorPath, 'utf8')).toBe(createWeights('det'));
  expect(await readFile(recogniserPath, 'utf8')).toBe(createWeights('rec'));
});

test('parses every dictionary entry as a string', async () => {
  const { settings } = await startDownloadServer();
  expect((await loadOcrModelFiles(settings)).dictionary).toEqual(['1', '~', '米']);
});

test('uses existing files without downloading', async () => {
  const { settings, detectorArchivePath } = await startDownloadServer();
  const expectedFiles = await loadOcrModelFiles(settings);
  await rm(detectorArchivePath);
  expect(await loadOcrModelFiles(settings)).toEqual(expectedFiles);
});

test('reports the missing path, the URL and the status for an unknown model', async () => {
  const { settings } = await startDownloadServer();
  await expect(loadOcrModelFiles({ ...settings, OCR_MODEL: 'unknown' })).rejects.toThrow(
    /unknown_det_onnx.inference\.onnx is missing.*unknown_det_onnx_infer\.tar failed \(HTTP 404\)/,
  );
});

test('keeps no file from a truncated archive', async () => {
  const { settings, detectorArchivePath } = await startDownloadServer();
  await truncate(detectorArchivePath, 4096);
  await expect(loadOcrModelFiles(settings)).rejects.toThrow('Truncated input');
  expect(await readdir(path.join(settings.OCR_MODEL_DIR, 'sample_det_onnx'))).toEqual([]);
});
