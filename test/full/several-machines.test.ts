import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { codeIn } from '@/dev/outbox';
import { samplePhoto } from '@/dev/papers/samples';
import { childFolder } from '@/server/adapters/file-store';
import { issueActivationCodes } from '@/server/billing/activation-codes';
import { startBuiltServer } from '@/test/support/built-server';
import { apiClient, atOnce, outcome } from '@/test/support/client';
import { newChild } from '@/test/support/families';
import { paperOnce, sendPaper } from '@/test/support/papers';
import { startS3Server } from '@/test/support/s3';
import { startTestServer } from '@/test/support/server';
import { sendTurn } from '@/test/support/tutor/client';

const PHONE = '13800138000';
const NICKNAME = 'Duoduo';
const WORDS = 'my grandmother says 13';

async function startMachines() {
  const s3 = await startS3Server();
  onTestFinished(s3.close);
  const limits = { CODES_PER_MINUTE: '1', PAPERS_PER_DAY: '4' };
  const server = await startTestServer({ environment: { ...s3.settings, ...limits, PAPER_WORKERS: '0' } });
  onTestFinished(server.close);
  const start = async (entry) => {
    const machine = await startBuiltServer(server, {}, entry);
    onTestFinished(() => machine.kill());
    return machine;
  };
  const [apis, workers] = await Promise.all(['index', 'worker'].map((entry) => atOnce(2, () => start(entry))));
  return { s3, server, apis, workers };
}

test('two APIs and two workers on one database and one bucket behave as one server', async () => {
  const { s3, server, apis, workers } = await startMachines();
  const onBoth = (times, token, send) => atOnce(times, (index) => send(apiClient(apis[index % 2].url, token)));
  const accepted = (replies) => replies.filter(({ ok }) => ok).map(({ body }) => body);

  // One code is sent, and earns one token, which both accept.
  await onBoth(6, undefined, (api) => api.post('/auth/code', { identifier: PHONE }));
  expect(server.outbox).toHaveLength(1);
  const code = codeIn(server.outbox[0]);
  const signIns = accepted(await onBoth(4, undefined, (api) => api.post('/auth/verify', { identifier: PHONE, code })));
  expect(signIns).toHaveLength(1);
  const [{ token }] = signIns;
  const [one, other] = apis.map(({ url }) => apiClient(url, token));
  const child = await newChild(one, { nickname: NICKNAME });
  const sibling = await newChild(other);

  // A turn and an activation code each count once.
  const points = [{ knowledgePointId: 'times-as-many' }];
  const { body: session } = await other.post('/tutor/practice', { childId: child.id, points }).expect(200);
  const turn = { id: randomUUID(), text: WORDS };
  const turns = await atOnce(20, (index) => sendTurn(apis[index % 2].url, token, session.id, turn));
  expect([...new Set(turns.map(({ text }) => text))]).toEqual([expect.any(String)]);
  expect((await one.get(`/tutor/sessions/${session.id}`)).body.turns).toBe(1);

  const [activation] = await issueActivationCodes(server.services, 'month', 1);
  const redeemed = await onBoth(20, token, (api) => api.post('/billing/redemptions', { code: activation }).expect(200));
  expect(new Set(redeemed.map(({ text }) => text)).size).toBe(1);

  // The day's limit on papers is shared, both workers take some, and either API serves any photo.
  const photo = await readFile(samplePhoto('carries'));
  const papers = accepted(await onBoth(6, token, (api) => sendPaper(api, child.id, [photo])));
  expect(papers).toHaveLength(4);
  for (const { id } of papers) {
    const { report } = await paperOnce(one, id);
    expect(report.questions).toContainEqual(expect.objectContaining({ text: '36+27=', mark: 'wrong' }));
    await onBoth(2, token, (api) => api.get(`/papers/${id}/pages/1`).expect(200));
  }
  const checked = () => workers.map(({ logs }) => logs.filter((line) => line.includes('"Paper checked"')).length);
  await expect.poll(() => checked()[0] + checked()[1]).toBe(4);
  expect(checked()).not.toContain(0);

  // Deleting a child takes their files and no others. While the bucket is away, no one is deleted.
  const { files } = server.services;
  const siblingsFile = `${childFolder(sibling.id)}/photo.jpg`;
  await files.put(siblingsFile, photo);
  await other.delete(`/children/${child.id}`).expect(204);
  const { objects } = await files.listAll('children', { recursive: true });
  expect([...objects].map(({ key }) => key)).toEqual([siblingsFile]);
  await s3.close();
  expect(outcome(await one.delete(`/children/${sibling.id}`))).toBe('503 unavailable');
  expect((await other.get('/children')).body).toEqual([sibling]);

  for (const machine of [...apis, ...workers]) {
    expect(await machine.kill('SIGTERM')).toBe(0);
    for (const secret of [PHONE, `"${code}"`, token, activation, NICKNAME, WORDS, '36+27']) {
      expect(machine.logs.join()).not.toContain(secret);
    }
  }
});
