import { describe, expect, test } from 'vitest';
import { signInCodes } from '@/drizzle/schema/accounts';
import { DAY, MINUTE } from '@/server/time';
import { apiClient, atOnce, outcome } from '@/test/support/client';
import { newParent, requestCode } from '@/test/support/families';
import { serverForTests } from '@/test/support/harness';

const server = serverForTests();

const verify = (identifier, code) => server.guest.post('/auth/verify', { identifier, code });
const withPassword = (identifier, password) => server.guest.post('/auth/password', { identifier, password });
const fullWidth = (text) => text.replace(/[!-~]/g, (plain) => String.fromCharCode(plain.charCodeAt(0) + 0xfee0));

describe('codes', () => {
  test.each([
    ['+8613800138000', ['138 0013 8000', '+86 138-0013-8000', fullWidth('13800138000')]],
    ['mia@example.com', [' Mia@Example.com ', 'mia@example.com']],
  ])('every way of writing %s is one account', async (address, spellings) => {
    const accountIds = new Set();
    for (const typed of spellings) {
      const { body } = await verify(typed, await requestCode(server, typed)).expect(200);
      expect(server.outbox.at(-1).to).toBe(address);
      accountIds.add((await apiClient(server.url, body.token).get('/account').expect(200)).body.id);
    }
    expect(accountIds.size).toBe(1);
  });

  test('a code typed in full-width groups works, and only once among twenty at a time', async () => {
    const code = await requestCode(server, '13800138001');
    const typed = fullWidth(`${code.slice(0, 3)} - ${code.slice(3)}`);
    const outcomes = (await atOnce(20, () => verify('13800138001', typed))).map(outcome);
    expect(outcomes.sort()).toEqual(['200', ...Array(19).fill('401 wrongCode')]);
  });

  test('a code expires after ten minutes', async () => {
    const code = await requestCode(server, '13800138002');
    server.clock.advance(10 * MINUTE);
    expect(outcome(await verify('13800138002', code))).toBe('401 wrongCode');
  });

  test.each([
    [4, '200'],
    [5, '401 wrongCode'],
  ])('after %i wrong tries the right code gets %s', async (tries, expected) => {
    const code = await requestCode(server, '13800138003');
    await atOnce(tries, () => verify('13800138003', '1').expect(401));
    expect(outcome(await verify('13800138003', code))).toBe(expected);
  });

  test("a code is stored only as a hash, and does not open another's account", async () => {
    const code = await requestCode(server, '13800138004');
    expect(JSON.stringify(await server.services.db.select().from(signInCodes))).not.toMatch(
      new RegExp(`${code}|13800138004`),
    );
    expect(outcome(await verify('13800138005', code))).toBe('401 wrongCode');
  });

  test('the e-mail is in the language asked for', async () => {
    await server.guest.post('/auth/code', { identifier: 'li@example.com', language: 'en' });
    await server.guest.post('/auth/code', { identifier: 'li@example.com' });
    expect(server.outbox.slice(-2).map(({ text }) => text)).toEqual([
      expect.stringMatching(/^Your Thinkling code is \d{6}\./),
      expect.stringMatching(/^您的想想学验证码是 \d{6}，/),
    ]);
  });
});

describe('passwords', () => {
  test('one set after a code sign-in works, and signs other devices out', async () => {
    const parent = await newParent(server);
    const otherPhone = await newParent(server, parent.identifier);
    await parent.put('/account/password', { password: 'plum blossom' }).expect(204);

    expect((await withPassword(parent.identifier, fullWidth('plum blossom'))).body.accountId).toBe(parent.accountId);
    expect((await parent.get('/account')).body.hasPassword).toBe(true);
    expect(outcome(await otherPhone.get('/account'))).toBe('401 signedOut');
  });

  test('changing it takes the current one or a code', async () => {
    const parent = await newParent(server);
    const change = (password, proof) => parent.put('/account/password', { password, ...proof });
    await change('first password').expect(204);

    expect(outcome(await change('second password'))).toBe('403 proofNeeded');
    expect(outcome(await change('second password', { currentPassword: 'a guess' }))).toBe('401 wrongPassword');
    await change('second password', { currentPassword: 'first password' }).expect(204);
    await change('third password', { code: await requestCode(server, parent.identifier) }).expect(204);
    await withPassword(parent.identifier, 'third password').expect(200);
  });

  test('a child who picks the phone up later cannot set the first one', async () => {
    const parent = await newParent(server);
    server.clock.advance(15 * MINUTE);
    expect(outcome(await parent.put('/account/password', { password: 'no more limits' }))).toBe('403 proofNeeded');
  });

  test('a refusal is the same whether or not the account exists', async () => {
    const parent = await newParent(server);
    const known = await withPassword(parent.identifier, 'a guess').expect(401);
    const unknown = await withPassword('nobody@example.com', 'a guess').expect(401);
    expect(known.body).toEqual(unknown.body);
  });
});

describe('tokens', () => {
  test('signing out revokes this token alone', async () => {
    const parent = await newParent(server);
    const otherPhone = await newParent(server, parent.identifier);
    await parent.post('/auth/sign-out').expect(204);
    expect(outcome(await parent.get('/account'))).toBe('401 signedOut');
    expect(outcome(await otherPhone.get('/account'))).toBe('200');
  });

  test('a token lasts 90 days from its last use', async () => {
    const parent = await newParent(server);
    const statusAfter = async (days) => {
      server.clock.advance(days * DAY);
      return (await parent.get('/account')).status;
    };
    expect([await statusAfter(89), await statusAfter(89), await statusAfter(90)]).toEqual([200, 200, 401]);
  });
});
