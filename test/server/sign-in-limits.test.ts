import { expect, onTestFinished, test } from 'vitest';
import { createDevServer } from '@/dev/create-dev-server';
import { startMailServer } from '@/dev/stand-ins/mail';
import { sendCode } from '@/server/auth/codes';
import { apiClient, atOnce, outcome } from '@/test/support/client';
import { newParent } from '@/test/support/families';
import { serverForTests } from '@/test/support/harness';

const LIMITS = { CODES_PER_MINUTE: '1', PASSWORD_TRIES_PER_HOUR: '1' };
const server = serverForTests(LIMITS);

const askForCode = (identifier, guest = server.guest) => guest.post('/auth/code', { identifier });

async function secondProcess(settings) {
  const { DATABASE_URL } = server.services.settings;
  const second = await createDevServer({ environment: { DATABASE_URL, PORT: '0', ...settings } });
  onTestFinished(second.close);
  return apiClient(`http://127.0.0.1:${second.port}`);
}

test('two processes send one code between them, however the number is written', async () => {
  const guests = [server.guest, await secondProcess(LIMITS)];
  const replies = await atOnce(10, (index) => askForCode(`139${' '.repeat(index)}00139000`, guests[index % 2]));

  expect(replies.map(outcome).sort()).toEqual(['204', ...Array(9).fill('429 tooManyRequests')]);
  expect(Number(replies.find(({ status }) => status === 429).headers['retry-after'])).toBeGreaterThan(0);
  expect(server.logs.join()).not.toContain('00139000');
});

test('callers behind a trusted proxy are counted by their own address', async () => {
  const guest = await secondProcess({ SIGN_IN_CALLS_PER_IP_HOUR: '1', TRUSTED_PROXIES: '1' });
  const guessFrom = async (address) =>
    (await guest.post('/auth/verify', { identifier: '13900139001', code: '1' }).set('X-Forwarded-For', address)).status;
  expect([await guessFrom('192.0.2.1'), await guessFrom('192.0.2.1'), await guessFrom('192.0.2.2')]).toEqual([
    401, 429, 401,
  ]);
});

test('only wrong passwords use up the tries', async () => {
  const parent = await newParent(server);
  await parent.put('/account/password', { password: 'plum blossom' });
  const statuses = [];
  for (const password of ['plum blossom', 'a guess', 'plum blossom']) {
    statuses.push((await server.guest.post('/auth/password', { identifier: parent.identifier, password })).status);
  }
  expect(statuses).toEqual([200, 401, 429]);
});

test.each([
  ['mail', 'wang@example.com'],
  ['sms', '13900139002'],
])('a failed %s says so, costs no allowance and logs no address', async (service, identifier) => {
  server.standIns[service].refuseNext();
  expect(outcome(await askForCode(identifier))).toBe('503 deliveryFailed');
  expect(outcome(await askForCode(identifier))).toBe('204');
  expect(server.logs.join()).toContain('could not be delivered');
  expect(server.logs.join()).not.toContain(identifier);
});

test('a server with no SMS gateway offers e-mail only', async () => {
  await expect(sendCode({ ...server.services, sms: null }, '+8613900139003', 'zh')).rejects.toMatchObject({
    code: 'smsUnavailable',
  });
});

test('a code is never sent unencrypted unless the operator allows it', async () => {
  const guest = await secondProcess({ ...server.standIns.mail.settings, SMTP_REQUIRE_TLS: '', LOG_LEVEL: 'silent' });
  expect(outcome(await askForCode('zhao@example.com', guest))).toBe('503 deliveryFailed');
});

test('a mail server that is down costs no allowance', async () => {
  const mail = await startMailServer(() => {});
  await mail.close();
  const guest = await secondProcess({ ...mail.settings, LOG_LEVEL: 'silent' });
  expect(outcome(await askForCode('sun@example.com', guest))).toBe('503 deliveryFailed');
  expect(outcome(await askForCode('sun@example.com'))).toBe('204');
});
