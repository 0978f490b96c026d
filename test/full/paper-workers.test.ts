import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { stringify } from 'yaml';
import { packagedReaderFiles } from '@/dev/page-reader';
import { samplePhoto } from '@/dev/papers/samples';
import { SECOND } from '@/server/time';
import { startBuiltServer } from '@/test/support/built-server';
import { newFamily } from '@/test/support/families';
import { serverForTests } from '@/test/support/harness';
import { paperOnce, sendPaper } from '@/test/support/papers';

const server = serverForTests({ PAPER_WORKERS: '0' });
let folder;

// Laid out as the makers' files are, so that nothing is downloaded.
beforeAll(async () => {
  const { detectorPath, recogniserPath, dictionary } = packagedReaderFiles();
  folder = await mkdtemp(path.join(tmpdir(), 'thinkling-ocr-'));
  await cp(detectorPath, `${folder}/packaged_det_onnx/inference.onnx`);
  await cp(recogniserPath, `${folder}/packaged_rec_onnx/inference.onnx`);
  await writeFile(
    `${folder}/packaged_rec_onnx/inference.yml`,
    stringify({ PostProcess: { character_dict: dictionary } }),
  );
});
afterAll(() => rm(folder, { recursive: true }));

async function startWorker() {
  const worker = await startBuiltServer(server, { OCR_MODEL: 'packaged', OCR_MODEL_DIR: folder }, 'worker');
  onTestFinished(() => worker.kill());
  return worker;
}

async function paperWhoseWorkerGets(signal) {
  const { parent, child } = await newFamily(server);
  const worker = await startWorker();
  const photo = await readFile(samplePhoto('carries'));
  const { id } = (await sendPaper(parent, child.id, [photo, await sharp(photo).rotate(90).toBuffer()])).body;
  await paperOnce(parent, id, ['analysing']);
  await worker.kill(signal);
  return { parent, id };
}

test('a worker that is stopped hands its paper to the next, which counts a sideways copy of a page once', async () => {
  const { parent, id } = await paperWhoseWorkerGets('SIGTERM');
  await startWorker();
  const { report } = await paperOnce(parent, id);
  expect(report.pages.map(({ state }) => state).sort()).toEqual(['read', 'repeated']);
});

test('a paper whose worker is killed times out, and another worker checks it on retry', async () => {
  const { parent, id } = await paperWhoseWorkerGets('SIGKILL');
  server.clock.advance(120 * SECOND);
  expect(await paperOnce(parent, id)).toMatchObject({ status: 'failed', errorCode: 'timeout' });

  await startWorker();
  await parent.post(`/papers/${id}/retry`).expect(200);
  const { report } = await paperOnce(parent, id);
  expect(report.questions).toContainEqual(expect.objectContaining({ text: '36+27=', mark: 'wrong' }));
});
