import { beforeEach, expect, test } from 'vitest';
import { recordActivity } from '@/server/activity/minutes';
import { openLesson } from '@/server/courses/lessons';
import { outcome } from '@/test/support/client';
import { newChild, newFamily, requestCode } from '@/test/support/families';
import { serverForTests } from '@/test/support/harness';
import { openCrayons } from '@/test/support/tutor/sessions';

const server = serverForTests({ DEFAULT_DAILY_MINUTES: '10' });
const BEDTIME = { restReminderMinutes: 20, dailyMinutes: null, bedtime: '21:00' };

const setBeijingTime = (time, day = 1) => server.clock.set(`2027-03-0${day}T${time}+08:00`);

let family;
beforeEach(async () => {
  setBeijingTime('12:00');
  family = await newFamily(server);
});

const today = async (child = family.child) => (await family.parent.get(`/children/${child.id}/day`)).body;
const openFirstLesson = async () => openLesson(server.services, await family.learner(), family.lessons[0].id);

async function answerAt(...times) {
  for (const time of times) {
    setBeijingTime(time);
    await recordActivity(server.services, family.child.id);
  }
}

test.each([
  ['an answer', 1, { text: '12' }],
  ['an idle timeout', 0, { text: '', action: 'idle' }],
])('%s in a lesson records %i active minutes', async (_description, expectedMinutes, turn) => {
  const { send, parent, child } = await openCrayons(server);
  expect((await send(turn)).types).toEqual(['verdict', 'reply']);
  expect((await parent.get(`/children/${child.id}/day`)).body.minutesUsed).toBe(expectedMinutes);
});

test('thinking between answers counts, and a lesson left open does not', async () => {
  await answerAt('16:00:05', '16:00:20', '16:03:00', '16:07:00', '19:00:00');
  expect((await today()).minutesUsed).toBe(6);
});

test("the daily limit closes one child's lessons until the family's midnight", async () => {
  await answerAt('07:57', '08:00', '08:03', '08:05');
  expect(await today()).toMatchObject({ minutesUsed: 9, over: null });

  await answerAt('23:59');
  await expect(openFirstLesson()).rejects.toMatchObject({ status: 403, code: 'dailyLimit' });
  expect((await today()).overUntil).toMatch(/-01T16:00/);
  expect((await today(await newChild(family.parent))).over).toBeNull();

  setBeijingTime('00:00', 2);
  expect(await today()).toMatchObject({ minutesUsed: 0, over: null });
});

test('changing the limits takes proof, and a code proves once', async () => {
  const { parent } = family;
  const change = async (proof) => outcome(await parent.put('/account/limits', { ...BEDTIME, ...proof }));
  const code = await requestCode(server, parent.identifier);

  expect(await change({})).toBe('403 proofNeeded');
  expect(await change({ password: 'a guess' })).toBe('401 wrongPassword');
  expect((await parent.get('/account/limits')).body).toEqual({
    restReminderMinutes: 30,
    dailyMinutes: 10,
    bedtime: null,
  });
  expect([await change({ code }), await change({ code })]).toEqual(['200', '401 wrongCode']);
  expect((await parent.get('/account/limits')).body).toEqual(BEDTIME);
});

test("bedtime follows the family's time zone", async () => {
  const { parent } = family;
  await parent.put('/account/limits', { ...BEDTIME, code: await requestCode(server, parent.identifier) });
  setBeijingTime('21:30');
  await expect(openFirstLesson()).rejects.toMatchObject({ status: 403, code: 'bedtime' });
  expect((await today()).overUntil).toMatch(/-01T22:00/);

  await parent.patch('/account', { timeZone: 'Asia/Urumqi' });
  expect((await today()).over).toBeNull();
});
