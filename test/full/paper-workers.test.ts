import { readFile } from 'node:fs/promises';
import express from 'express';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { samplePhoto } from '@/dev/papers/samples';
import { serveLocally } from '@/dev/stand-ins/stand-in';
import { SECOND } from '@/server/time';
import { startBuiltServer } from '@/test/support/built-server';
import { newFamily } from '@/test/support/families';
import { serverForTests } from '@/test/support/harness';
import { paperOnce, sendPaper } from '@/test/support/papers';
import { sendTurn } from '@/test/support/tutor/client';
import { openCrayons } from '@/test/support/tutor/sessions';

const server = serverForTests({ PAPER_WORKERS: '0' });

async function startWorker() {
  const worker = await startBuiltServer(server, {}, 'worker');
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

test('a server that cannot fetch its OCR model says what to do, and still serves lessons', async () => {
  const downloadServer = await serveLocally(express());
  onTestFinished(downloadServer.close);
  const api = await startBuiltServer(server, {
    PAPER_WORKERS: '1',
    OCR_MODEL: 'absent',
    OCR_DOWNLOAD_URL: downloadServer.url,
  });
  onTestFinished(() => api.kill());
  const { parent, child, session } = await openCrayons(server);

  const { id } = (await sendPaper(parent, child.id, [await readFile(samplePhoto('carries'))])).body;
  expect(await paperOnce(parent, id)).toMatchObject({ status: 'failed', errorCode: 'unavailable' });
  await expect.poll(() => api.logs.join()).toMatch(/absent_\w+\/inference.\w+ is missing.*OCR_DOWNLOAD_URL/);
  expect((await sendTurn(api.url, parent.token, session.id, '12')).types).toEqual(['verdict', 'reply']);
});
