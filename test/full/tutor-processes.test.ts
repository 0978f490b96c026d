import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startBuiltServer } from '@/test/support/built-server';
import { atOnce } from '@/test/support/client';
import { serverForTests } from '@/test/support/harness';
import { postTurn, sendTurn } from '@/test/support/tutor/client';
import { openCrayons } from '@/test/support/tutor/sessions';

const server = serverForTests();
let other;
beforeAll(async () => {
  other = await startBuiltServer(server);
});
afterAll(() => other.kill());

async function expectOneMiss(lesson) {
  const session = await lesson.read();
  expect(session).toMatchObject({ turns: 1, unfinishedTurn: null, stage: { wrongInARow: 1 } });
  expect(session.messages.slice(lesson.session.messages.length).map(({ role }) => role)).toEqual([
    'child',
    'tutor',
    'tutor',
  ]);
}

it('a turn sent twenty times to two processes counts once, and all get the same reply', async () => {
  const lesson = await openCrayons(server);
  const turn = { id: randomUUID(), text: '13' };
  server.standIns.model.behave({ delayMs: 500, times: 2 });
  const sent = await atOnce(20, (index) =>
    sendTurn((index % 2 ? server : other).url, lesson.parent.token, lesson.session.id, turn),
  );
  expect(new Set(sent.map(({ reply }) => JSON.stringify(reply.messages))).size).toBe(1);
  await expectOneMiss(lesson);
});

it('a turn whose server is killed while the model thinks is finished at once by another', async () => {
  const lesson = await openCrayons(server);
  const turn = { id: randomUUID(), text: '13' };
  const { calls, behave } = server.standIns.model;
  calls.splice(0);
  behave({ behaviour: 'timeout' });
  const response = await postTurn(other.url, lesson.parent.token, lesson.session.id, turn);
  await expect.poll(() => calls).toHaveLength(1);
  await other.kill();
  await expect(response.text()).rejects.toThrow();

  expect((await lesson.read()).unfinishedTurn).toMatchObject(turn);
  expect((await lesson.send(turn)).types).toEqual(['verdict', 'reply']);
  await expectOneMiss(lesson);
});
