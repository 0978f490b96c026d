import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { wrongReply } from '@/dev/answer-key';
import { lessonProgress } from '@/drizzle/schema/courses';
import { evidence } from '@/drizzle/schema/evidence';
import { tutorSessions } from '@/drizzle/schema/tutor';
import { atOnce, outcome } from '@/test/support/client';
import { newChild, newFamily, newParent } from '@/test/support/families';
import { serverForTests } from '@/test/support/harness';
import { takeQuiz } from '@/test/support/quizzes';
import { sendTurn } from '@/test/support/tutor/client';
import { inSession, openCrayons, openLesson } from '@/test/support/tutor/sessions';

const server = serverForTests();
const LESSON = 'maths-pep-3a-estimating-products';

async function newLesson(details?) {
  const family = await newFamily(server, details);
  await family.unlockThrough(LESSON);
  return openLesson(server, family, LESSON);
}

const evidenceOf = (childId) => server.services.db.select().from(evidence).where(eq(evidence.childId, childId));

describe('a maths lesson', () => {
  it('opens with a greeting that says the tutor is an AI, and a question with no answer in the reply', async () => {
    const { session } = await newLesson({ language: 'zh' });
    expect(session.messages[0]).toMatchObject({ role: 'tutor', text: expect.stringContaining('AI老师') });
    expect(session.stage).toMatchObject({ part: 'warmUp', awaiting: { kind: 'answer' } });
    expect(JSON.stringify(session)).not.toMatch(/"(answer|correct|steps|explanation)":/);
  });

  it('shows the worked answer after three wrong answers, and stores the frustration', async () => {
    const lesson = await newLesson();
    const replies = [];
    for (let miss = 0; miss < 3; miss++)
      replies.push(await lesson.send({ text: wrongReply(await lesson.state()), moodSignal: 'ok' }));
    const { steps } = (await lesson.state()).task.problem;
    expect(replies.map(({ text }) => /(The answer|This step) is /.test(text))).toEqual([false, false, true]);
    expect(replies[2].reply.stage.board.lines).toHaveLength(steps.length);
    expect(replies[2].reply.stage.mood.tone).toBe('encourage');
    const stored = (await lesson.read()).messages.filter(({ role }) => role === 'child');
    expect(stored.map(({ moodSignal }) => moodSignal)).toEqual(['ok', 'ok', 'frustrated']);
    expect(await evidenceOf(lesson.child.id)).toMatchObject([{ outcome: 'missed', source: 'lesson' }]);
  });

  it('resumes at the same message, and each child at their own', async () => {
    const lesson = await newLesson();
    await lesson.send('idk');
    const before = await lesson.read();
    const sibling = await newChild(lesson.parent);
    await lesson.parent.put(`/children/${sibling.id}/courses/${sibling.mathsEditionId}/school-page`, {
      lessonId: LESSON,
    });
    expect((await openLesson(server, { ...lesson, child: sibling }, LESSON)).session.turns).toBe(0);
    expect((await openLesson(server, lesson, LESSON)).session).toEqual(before);
    const progress = await server.services.db
      .select()
      .from(lessonProgress)
      .where(eq(lessonProgress.childId, lesson.child.id));
    expect(progress).toMatchObject([{ status: 'inProgress', lastMessageIndex: before.messages.length - 1 }]);
  });

  it('is one session when it is opened many times at once', async () => {
    const family = await newFamily(server);
    await family.unlockThrough(LESSON);
    const opened = await atOnce(8, () => openLesson(server, family, LESSON));
    expect(new Set(opened.map(({ session }) => session.id)).size).toBe(1);
  });

  it('ends in a summary, where it stays until the quiz, with evidence for each problem', async () => {
    const lesson = await newLesson();
    await lesson.answerToTheEnd();
    const { session } = await openLesson(server, lesson, LESSON);
    expect(session).toMatchObject({ id: lesson.session.id, endedAt: expect.any(String) });
    const { alone, withHelp, points } = session.stage.summary;
    expect(alone + withHelp).toBe(5);
    // The story and a hands-on new type may be answered in the tutor's steps.
    expect(alone).toBeGreaterThanOrEqual(3);
    expect(points).toMatchObject([{ before: null, after: { level: 'mastered' } }]);
    expect(await evidenceOf(lesson.child.id)).toHaveLength(5);
    expect((await lesson.send('12')).status).toBe(409);

    await takeQuiz(lesson, LESSON);
    expect((await openLesson(server, lesson, LESSON)).session).toMatchObject({ turns: 0, stage: { part: 'warmUp' } });
  });

  it('warms up on the last mistake when it is begun again', async () => {
    const lesson = await newLesson();
    for (let miss = 0; miss < 3; miss++) await lesson.send(wrongReply(await lesson.state()));
    const missed = (await lesson.state()).task.problem;
    const ends = await atOnce(3, () => lesson.parent.post(`${lesson.path}/end`).expect(200));
    expect(ends.map(({ body }) => body.alone)).toEqual([0, 0, 0]);

    const again = await openLesson(server, lesson, LESSON);
    const { problem } = (await again.state()).task;
    expect(again.session.messages[0].text).toContain('last time');
    expect(problem.knowledgePointId).toBe(missed.knowledgePointId);
    expect(problem.id).not.toBe(missed.id);
    expect((await again.state()).metBefore).toContain(missed.id);
  });

  it('deletes the evidence for a right answer that the child then calls a guess', async () => {
    const lesson = await openCrayons(server);
    await lesson.send('72');
    expect(await evidenceOf(lesson.child.id)).toHaveLength(1);
    await lesson.send('I guessed');
    expect(await evidenceOf(lesson.child.id)).toEqual([]);
  });

  it('avoids the problems of a quiz that is fetched after the lesson opens', async () => {
    const lesson = await newLesson();
    const quiz = (await lesson.parent.post('/quizzes', { childId: lesson.child.id, lessonId: LESSON })).body;
    expect((await lesson.state()).metBefore).toEqual(quiz.items.map(({ id }) => id));
  });

  it('keeps the transcript of a session from another version, and starts afresh', async () => {
    const lesson = await newLesson();
    await server.services.db
      .update(tutorSessions)
      .set({ state: { version: 0 } })
      .where(eq(tutorSessions.id, lesson.session.id));
    expect(await lesson.read()).toMatchObject({ messages: lesson.session.messages, stage: null });
    expect((await lesson.send('12')).status).toBe(409);
    expect((await openLesson(server, lesson, LESSON)).session.id).not.toBe(lesson.session.id);
  });

  it('refuses a locked, unknown or unnamed lesson', async () => {
    const { parent, child } = await newFamily(server);
    const open = async (lessonId) =>
      outcome(await parent.post('/tutor/sessions', { childId: child.id, mode: 'mathsLesson', lessonId }));
    expect([await open(LESSON), await open('nothing'), await open(undefined)]).toEqual([
      '403 lessonLocked',
      '404 notFound',
      '400 badRequest',
    ]);
  });

  it('is hidden from another family', async () => {
    const { path, session } = await openCrayons(server);
    const stranger = await newParent(server);
    const replies = [
      await stranger.get(path),
      await stranger.post(`${path}/end`),
      await sendTurn(server.url, stranger.token, session.id, '12'),
    ];
    expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
  });
});

describe('a practice', () => {
  const points = [
    { knowledgePointId: 'times-as-many', misconceptionId: 'difference-for-times' },
    { knowledgePointId: 'estimating-products' },
  ];
  const practise = async (family) =>
    inSession(
      server,
      family,
      (await family.parent.post('/tutor/practice', { childId: family.child.id, points }).expect(200)).body,
    );

  it("shows each point before and after, and leaves the map's locks alone", async () => {
    const family = await newFamily(server);
    const { body: map } = await family.parent.get(family.textbookPath);
    await (await practise(family)).answerToTheEnd(wrongReply);
    const second = await practise(family);
    await second.answerToTheEnd();

    const { body: summary } = await family.parent.post(`${second.path}/end`);
    expect(summary.alone).toBe(5);
    expect(summary.points.map(({ id, before, after }) => [id, before.right, after.right])).toEqual([
      ['times-as-many', 0, 3],
      ['estimating-products', 0, 2],
    ]);
    expect((await family.parent.get(family.textbookPath)).body.units).toEqual(map.units);
  });

  it('is resumed while it is unfinished', async () => {
    const family = await newFamily(server);
    const [first, second] = await atOnce(2, () => practise(family));
    expect(second.session).toMatchObject({ id: first.session.id, lessonId: null });
  });

  it('needs points that exist', async () => {
    const { parent, child } = await newFamily(server);
    const open = async (list) => outcome(await parent.post('/tutor/practice', { childId: child.id, points: list }));
    expect([await open([]), await open([{ knowledgePointId: 'nothing' }])]).toEqual(['400 badRequest', '404 notFound']);
  });
});
