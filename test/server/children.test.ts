import { expect, test } from 'vitest';
import { LIMITS } from '@/shared/limits';
import { atOnce, outcome } from '@/test/support/client';
import { childDetails, newChild, newFamily, newParent } from '@/test/support/families';
import { serverForTests } from '@/test/support/harness';

const server = serverForTests();

test("a term's editions hold both subjects, the commonest first", async () => {
  const { body } = await server.guest.get('/editions?grade=3&term=autumn').expect(200);
  expect(body.every(({ grade, term }) => grade === 3 && term === 'autumn')).toBe(true);
  expect(body.find(({ subject }) => subject === 'maths')).toMatchObject({
    id: 'maths-pep-3a',
    name: expect.stringContaining('人教版'),
  });
  expect(body.find(({ subject }) => subject === 'english').id).toBe('english-pep-3a');
});

test('a family lists its own children, oldest profile first', async () => {
  await newFamily(server);
  const parent = await newParent(server);
  expect((await parent.get('/children')).body).toEqual([]);

  const children = [
    await newChild(parent, { nickname: ' 小明\u200b ' }),
    await newChild(parent, { nickname: '🐼'.repeat(20) }),
  ];
  expect((await parent.get('/children')).body).toEqual(children);
  expect(children[0].nickname).toBe('小明');
});

test('a form that is saved again makes one child, with the latest details, in its own family only', async () => {
  const [parent, other] = [await newParent(server), await newParent(server)];
  const sendingId = crypto.randomUUID();
  await newChild(parent, { sendingId, nickname: 'Tim' });
  await newChild(parent, { sendingId, nickname: 'Tom' });
  await newChild(other, { sendingId, nickname: 'Ben' });
  expect((await parent.get('/children')).body).toMatchObject([{ nickname: 'Tom' }]);
});

test.each([
  { nickname: '   ' },
  { nickname: 'x'.repeat(21) },
  { grade: 7 },
  { term: 'summer' },
  { guardianConsent: false },
  { mathsEditionId: 'english-pep-3a' },
  { englishEditionId: 'english-pep-4a' },
  { englishEditionId: 'no such book' },
])('a profile with %j is refused by name', async (fault) => {
  const parent = await newParent(server);
  const { body } = await parent.post('/children', { ...childDetails(), ...fault }).expect(400);
  expect(body.error.message).toMatch(new RegExp(`^${Object.keys(fault)}: `));
});

test('the limit on children holds when many are added at once', async () => {
  const parent = await newParent(server);
  const outcomes = (await atOnce(LIMITS.childrenPerAccount + 2, () => parent.post('/children', childDetails()))).map(
    outcome,
  );
  expect(outcomes.filter((each) => each !== '200')).toEqual(['409 tooManyChildren', '409 tooManyChildren']);
});

test('an edit changes only what it names, and a new grade needs its books', async () => {
  const { parent, child } = await newFamily(server);
  const edit = (changes) => parent.patch(`/children/${child.id}`, changes);
  expect((await edit({})).body).toEqual(child);
  expect(outcome(await edit({ grade: 4 }))).toBe('400 badRequest');
  await edit({ avatar: 'fox', accountId: (await newParent(server)).accountId }).expect(200);
  expect((await parent.get('/children')).body).toEqual([{ ...child, avatar: 'fox' }]);
});

test("the family's language reaches every child, and its time zone must exist", async () => {
  const { parent } = await newFamily(server);
  await newChild(parent);
  expect(outcome(await parent.patch('/account', { timeZone: 'Mars/Olympus' }))).toBe('400 badRequest');
  expect((await parent.patch('/account', { language: 'zh', timeZone: 'Asia/Urumqi' })).body.timeZone).toBe(
    'Asia/Urumqi',
  );
  expect((await parent.get('/children')).body.map(({ language }) => language)).toEqual(['zh', 'zh']);
});
