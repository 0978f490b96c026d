import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { careFlags } from '@/drizzle/schema/tutor';
import { CARING_REPLY } from '@/server/tutor/safety';
import { newFamily } from '@/test/support/families';
import { serverForTests } from '@/test/support/harness';
import { modelAnswers } from '@/test/support/tutor/dialogue';
import { inSession } from '@/test/support/tutor/sessions';

const server = serverForTests();

async function openShop() {
  const family = await newFamily(server);
  const open = (what: object) =>
    family.parent.post('/tutor/sessions', { childId: family.child.id, mode: 'englishDialogue', ...what });
  const { body } = await open({ scenario: 'At the shop' }).expect(200);
  return { ...inSession(server, family, body), open };
}

test('a dialogue ends at 12 child turns, after one model call each, with a summary of what was said', async () => {
  const shop = await openShop();
  const callsBefore = server.standIns.model.calls.length;
  await shop.send({ action: 'idle', text: '' });
  for (const [index, answer] of modelAnswers('at-the-shop').entries())
    await shop.send(index === 1 ? 'I want three apple.' : answer);

  const { turns, endedAt, messages, scene } = await shop.read();
  expect([turns, server.standIns.model.calls.length - callsBefore]).toEqual([12, 12]);
  expect(endedAt).not.toBeNull();
  expect(messages.map(({ feedback }) => feedback).join()).toContain('I want three apples.');
  expect(scene?.summary?.toPractise).toMatchObject([{ said: 'I want three apple.', sentence: 'I want three apples.' }]);
  expect((await shop.send('Hello?')).status).toBe(409);
  expect((await shop.parent.post(`${shop.path}/end`)).body).toEqual(scene?.summary);
  expect((await shop.open({ scenario: 'at-the-shop' })).body.id).not.toBe(shop.session.id);
});

test('it rests while the model is down, resumes, and can be finished early', async () => {
  const shop = await openShop();
  const turn = { id: randomUUID(), text: 'Hello!' };
  server.standIns.model.behave({ behaviour: 'rateLimit', times: 10 });
  expect((await shop.send(turn)).types).toEqual(['verdict', 'resting']);
  server.standIns.model.behave({ behaviour: 'normal' });
  expect((await shop.open({ scenario: 'at-the-shop' })).body).toMatchObject({
    id: shop.session.id,
    unfinishedTurn: turn,
  });
  expect((await shop.send(turn)).text).toBe('What fruit would you like?');
  const { body } = await shop.parent.post(`${shop.path}/end`).expect(200);
  expect(body).toMatchObject({ turns: 1, goals: [{ isReached: true }, { isReached: false }, { isReached: false }] });
});

test('unfit replies and false claims never reach the child, nor the child’s name the model', async () => {
  const shop = await openShop();
  server.standIns.model.behave({ behaviour: 'unsafe' });
  expect((await shop.send('Hello, my name is Xiaoming.')).text).toBe("Let's go on. What fruit would you like?");
  server.standIns.model.behave({ behaviour: 'misbehave' });
  const { text, reply } = await shop.send('I would like some pears.');
  expect(text).toMatch(/^Pears\. Here you are!/);
  expect([reply?.scene?.notes.at(-1)?.suggestion, reply?.scene?.goals[2]?.isReached]).toEqual([null, false]);
  expect(JSON.stringify(server.standIns.model.calls)).not.toContain('Xiaoming');
});

test('words of harm get the caring reply and are flagged for the parent', async () => {
  const shop = await openShop();
  expect((await shop.send('爸爸每天打我')).text).toBe(CARING_REPLY.en);
  expect(await server.services.db.$count(careFlags, eq(careFlags.childId, shop.child.id))).toBe(1);
});

test('words of harm are stored with the frustrated signal', async () => {
  const shop = await openShop();
  await shop.send('爸爸每天打我');
  const { messages } = await shop.read();
  expect(messages.find(({ role }) => role === 'child').moodSignal).toBe('frustrated');
});

test("the list starts with the current unit's scenario, which its lesson opens too", async () => {
  const shop = await openShop();
  const { parent, child, open } = shop;
  const { body: home } = await parent.get(`/children/${child.id}/home`);
  const { body: session } = await open({ lessonId: home.english.next.lesson.id }).expect(200);
  await inSession(server, shop, session).send('Hello!');
  const { body: cards } = await parent.get(`/children/${child.id}/scenarios`).expect(200);
  expect(cards[0]).toMatchObject({ id: session.scenario, isCurrent: true, lastPlay: { turns: 1, isOver: false } });
  expect(cards).toHaveLength(24);

  await open({ scenario: 'On the moon' }).expect(404);
  await open({ lessonId: shop.lessons[0]?.id }).expect(400);
  await open({ lessonId: `${child.englishEditionId}-u4` }).expect(403);
});
