import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, it } from 'vitest';
import { careFlags } from '@/drizzle/schema/tutor';
import { readCommand } from '@/server/operator/commands';
import { atOnce } from '@/test/support/client';
import { serverForTests } from '@/test/support/harness';
import { postTurn, readTurn } from '@/test/support/tutor/client';
import { openCrayons } from '@/test/support/tutor/sessions';

const server = serverForTests({ MODEL_TIMEOUT_SECONDS: '2', MODEL_CALLS_PER_DAY: '4', DATABASE_POOL_SIZE: '1' });

const behave = (change) => server.guest.post('/dev/model', change).expect(204);
const calls = () => server.standIns.model.calls;
const childMessages = async (lesson) => (await lesson.read()).messages.filter(({ role }) => role === 'child');
const lastLog = (msg) => server.logs.map((line) => JSON.parse(line)).findLast((entry) => entry.msg === msg);

afterEach(() => void calls().splice(0));

describe('a turn', () => {
  it('gives the verdict and then the reply, with one model call', async () => {
    const lesson = await openCrayons(server);
    const turn = await lesson.send('十二');
    expect(turn).toMatchObject({
      types: ['verdict', 'reply'],
      verdict: 'right',
      text: expect.stringContaining('20 × 3'),
    });
    expect(turn.reply.stage.board.lines).toEqual(['4 × 3 = 12']);
    expect(calls()).toHaveLength(1);
    expect(lastLog('Tutor turn')).toMatchObject({ verdict: 'right', model: ['reply'], ms: expect.any(Number) });
  });

  it('has sent and stored its verdict, and holds no connection, while the model thinks', async () => {
    const lesson = await openCrayons(server);
    await behave({ behaviour: 'timeout' });
    const response = await postTurn(server.url, lesson.parent.token, lesson.session.id, '12');
    await expect.poll(calls).toHaveLength(1);
    expect(await childMessages(lesson)).toMatchObject([{ text: '12', verdict: 'right' }]);
    expect(lastLog('Model fault')).toBeUndefined();
    expect((await readTurn(response)).types).toEqual(['verdict', 'resting']);
  });

  it('counts once when it is sent twenty times at once, and again later', async () => {
    const lesson = await openCrayons(server);
    const turn = { id: randomUUID().toUpperCase(), text: '13' };
    await behave({ delayMs: 1000 });
    const replies = [...(await atOnce(20, () => lesson.send(turn))), await lesson.send({ ...turn, text: '12' })];
    expect(new Set(replies.map(({ verdict, reply }) => JSON.stringify([verdict, reply.messages]))).size).toBe(1);
    expect(calls()).toHaveLength(1);
    expect(await lesson.read()).toMatchObject({ turns: 1, stage: { wrongInARow: 1 } });
    expect(await childMessages(lesson)).toHaveLength(1);
  });

  it('is refused from a second phone while the first is being answered, or once the question has changed', async () => {
    const lesson = await openCrayons(server);
    const answering = lesson.session.stage.awaiting.key;
    await behave({ delayMs: 200 });
    const both = await atOnce(2, () => lesson.send({ text: '12', answering }));
    const late = await lesson.send({ text: '12', answering });
    expect([...both.map(({ status }) => status).sort(), late.status]).toEqual([200, 409, 409]);
    expect(await lesson.read()).toMatchObject({ turns: 1, stage: { wrongInARow: 0 } });
  });

  it.each([
    [{ text: '1'.repeat(301) }, 400],
    [{ id: 'not-a-uuid' }, 400],
    [{ text: '9^9^9' }, 200],
    [{ text: '('.repeat(300) }, 200],
    [{ text: '\u0000\ud83d' }, 200],
    [{ text: '' }, 200],
  ])('answers %j with %i', async (turn, status) => {
    expect((await (await openCrayons(server)).send(turn)).status).toBe(status);
  });

  it("is refused when it reuses the id of one of the tutor's messages", async () => {
    const lesson = await openCrayons(server);
    expect((await lesson.send({ id: lesson.session.messages[0].id, text: '12' })).status).toBe(409);
  });
});

describe('when the model fails', () => {
  it.each([
    ['stall', 'timeout'],
    ['refusal', 'refused'],
    ['rateLimit', 'rateLimited'],
  ])('%s rests the tutor, and sending again finishes the turn', async (behaviour, fault) => {
    const lesson = await openCrayons(server);
    await behave({ behaviour });
    expect(await lesson.send('13')).toMatchObject({ types: ['verdict', 'resting'], verdict: 'wrong' });
    expect(lastLog('Model fault')).toMatchObject({ fault });

    const { unfinishedTurn } = await lesson.read();
    expect(await lesson.send(unfinishedTurn)).toMatchObject({ verdict: 'wrong', text: expect.stringContaining('13') });
    expect(await lesson.read()).toMatchObject({ turns: 1, unfinishedTurn: null, stage: { wrongInARow: 1 } });
  });

  it.each(['cutOff', 'empty', 'malformed'])('%s gives the authored wording, with no second call', async (behaviour) => {
    const lesson = await openCrayons(server);
    await behave({ behaviour });
    expect((await lesson.send('hint please')).text).toContain('What do you know already?');
    expect(calls()).toHaveLength(1);
    expect(lastLog('Tutor turn').replaced).toBe('unusable');
  });

  it.each(['blocked', 'unsafe'])(
    '%s gives the neutral re-prompt, and those words are not sent again',
    async (behaviour) => {
      const lesson = await openCrayons(server);
      await behave({ behaviour });
      const { text } = await lesson.send('banana');
      expect(text).toMatch(/^Let's (get back to our lesson|carry on with the question|keep our minds on the lesson)/);
      expect(text).not.toContain('idiot');
      expect(lastLog('Tutor turn').replaced).toBe(behaviour);
      await lesson.send('13');
      expect(calls()[1].input).not.toContain('banana');
    },
  );

  it('ending the session still counts the unanswered turn', async () => {
    const lesson = await openCrayons(server);
    for (const text of ['12', '60']) await lesson.send(text);
    await behave({ behaviour: 'refusal' });
    expect((await lesson.send('72')).types).toEqual(['verdict', 'resting']);
    expect((await lesson.parent.post(`${lesson.path}/end`)).body.withHelp).toBe(1);
  });
});

describe('safety', () => {
  it("goes on in the authored wording past the account's model calls for the day", async () => {
    const lesson = await openCrayons(server);
    for (const text of ['13', '12', '61', '60']) await lesson.send(text);
    expect(await lesson.send('72')).toMatchObject({ types: ['verdict', 'reply'], verdict: 'right' });
    expect(calls()).toHaveLength(4);
  });

  it("keeps the child's name and number from the model, and all their words from the log", async () => {
    const lesson = await openCrayons(server);
    await lesson.send('mia likes bananas, ring 138 0013 8000');
    await lesson.send('13');
    expect(JSON.stringify(calls())).not.toMatch(/\bmia\b|0013/i);
    expect(server.logs.join()).not.toContain('banana');
  });

  it('answers words of harm with care, without the model, and flags them for the parent', async () => {
    const lesson = await openCrayons(server);
    const { text, reply } = await lesson.send('I want to die');
    expect(text).toContain('a grown-up you trust');
    expect(reply.stage.mood.tone).toBe('care');
    expect(calls()).toEqual([]);
    const flags = await server.services.db.select().from(careFlags).where(eq(careFlags.childId, lesson.child.id));
    expect(flags).toMatchObject([{ text: 'I want to die', seenAt: null }]);
  });

  it('lists a reported reply once for the operator, with what it answered', async () => {
    const lesson = await openCrayons(server);
    const [{ id: messageId, text }] = (await lesson.send('why?')).reply.messages;
    const report = (body) => lesson.parent.post(`${lesson.path}/reports`, body);
    await report({ messageId, reason: 'wrong' }).expect(204);
    await report({ messageId, reason: 'confusing' }).expect(204);
    await report({ messageId: randomUUID(), reason: 'wrong' }).expect(404);
    const lines = await readCommand(['reported-replies'])(server.services);
    expect(lines.map((line) => JSON.parse(line))).toMatchObject([{ reason: 'confusing', child: 'why?', reply: text }]);
  });
});
