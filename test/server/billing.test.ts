import { beforeEach, expect, test } from 'vitest';
import { readCommand } from '@/server/operator/commands';
import { atOnce, outcome } from '@/test/support/client';
import { newParent } from '@/test/support/families';
import { serverForTests } from '@/test/support/harness';

const server = serverForTests({ PRICE_YEAR: '199', REDEMPTIONS_PER_HOUR: '20' });
beforeEach(() => server.clock.set('2027-01-31T04:00Z'));

const issue = (...words) => readCommand(['issue-codes', ...words])(server.services);
const redeem = (parent, code) => parent.post('/billing/redemptions', { code });

async function subscription(parent) {
  const { status, expiresAt } = (await parent.get('/billing/status')).body;
  return `${status} ${expiresAt?.slice(0, 10) ?? ''}`.trim();
}

test("plans carry the operator's prices", async () => {
  const { body } = await (await newParent(server)).get('/billing/plans');
  expect(body.at(-1)).toEqual({ id: 'year', months: 12, priceYuan: 199 });
});

test("a code starts a subscription, which the server's clock ends", async () => {
  const parent = await newParent(server);
  const [code] = await issue('month');
  expect(await subscription(parent)).toBe('none');

  await redeem(parent, code).expect(200);
  expect(await subscription(parent)).toBe('active 2027-02-28');

  server.clock.set('2027-02-28T05:00Z');
  expect(await subscription(parent)).toBe('expired 2027-02-28');
  expect((await parent.get('/account')).body.subscriptionStatus).toBe('expired');
  expect(outcome(await redeem(parent, code))).toBe('409 usedActivationCode');
});

test('months are added after the time that is left, or from today once it has run out', async () => {
  const parent = await newParent(server);
  const codes = await issue('month', '3');
  await atOnce(2, (index) => redeem(parent, codes[index]));
  expect(await subscription(parent)).toBe('active 2027-03-28');

  server.clock.set('2027-04-10T04:00Z');
  await redeem(parent, codes[2]);
  expect(await subscription(parent)).toBe('active 2027-05-10');
});

test('a code works in lower case, with spaces, and with letters for its 0 and 1', async () => {
  const code = (await issue('term', '500')).find((each) => each.includes('0') && each.includes('1'));
  const typed = code.toLowerCase().replaceAll('-', '　').replaceAll('0', 'O').replaceAll('1', 'l');
  expect((await redeem(await newParent(server), typed)).body.status).toBe('active');
});

test('one code sent twenty times at once adds its time once', async () => {
  const parent = await newParent(server);
  const [code] = await issue('year');
  expect((await atOnce(20, () => redeem(parent, code))).map(outcome)).toEqual(Array(20).fill('200'));
  expect(await subscription(parent)).toBe('active 2028-01-31');
});

test('of five families who race for one code, one gets it', async () => {
  const parents = await atOnce(5, () => newParent(server));
  const [code] = await issue('year');
  const replies = await atOnce(5, (index) => redeem(parents[index], code));
  expect(replies.map(outcome).sort()).toEqual(['200', ...Array(4).fill('409 usedActivationCode')]);
});

test('guesses are refused, and then limited', async () => {
  const parent = await newParent(server);
  const replies = await atOnce(21, (index) => redeem(parent, `AAAA-${index}`));
  expect(replies.map(outcome).sort()).toEqual([...Array(20).fill('400 unknownActivationCode'), '429 tooManyRequests']);
});

test.each([[[]], [['issue-codes']], [['issue-codes', 'week']], [['issue-codes', 'year', '0']], [['toString']]])(
  'the operator who types %j is shown the usage',
  (words) => {
    expect(() => readCommand(words)).toThrow('issue-codes month|term|year');
  },
);
