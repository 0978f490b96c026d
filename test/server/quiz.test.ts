import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { misconceptions } from '@/content/maths/misconceptions/catalogue';
import { evidence } from '@/drizzle/schema/evidence';
import { mistakeEntries } from '@/drizzle/schema/mistakes';
import { quizAttempts } from '@/drizzle/schema/quizzes';
import { addMistakes } from '@/server/mistakes/queries';
import { DAY, MINUTE, shifted } from '@/server/time';
import { atOnce, outcome } from '@/test/support/client';
import { newSitting } from '@/test/support/evidence';
import { newFamily } from '@/test/support/families';
import { serverForTests } from '@/test/support/harness';
import { fetchQuiz, keepMistakes, rightAnswers, submitAnswers, takeQuiz } from '@/test/support/quizzes';

const server = serverForTests({ DEFAULT_DAILY_MINUTES: '10' });

let family;
let lessonId;
beforeEach(async () => {
  server.clock.set('2027-03-01T16:00+08:00');
  family = await newFamily(server);
  lessonId = family.lessons.find(({ knowledgePointIds }) => knowledgePointIds.includes('two-level-operations')).id;
  await family.unlockThrough(lessonId);
});

const rowsOf = (table) => server.services.db.select().from(table).where(eq(table.childId, family.child.id));
const home = async () => (await family.parent.get(`/children/${family.child.id}/home`)).body;

describe('a quiz', () => {
  test('has five items, one of a new type, ten minutes, and no call to the model', async () => {
    const ask = vi.spyOn(server.services.model, 'ask');
    const { items, quizSeconds } = await takeQuiz(family, lessonId);
    expect([items.length, items.filter(({ isNewType }) => isNewType).length, quizSeconds]).toEqual([5, 1, 600]);
    expect(ask).not.toHaveBeenCalled();
  });

  test('is the same on every phone until it is submitted, and then wholly fresh', async () => {
    const [first, ...others] = await atOnce(5, () => fetchQuiz(family, lessonId));
    expect(others).toEqual(Array(4).fill(first));

    await submitAnswers(family, first, []);
    const second = await fetchQuiz(family, lessonId);
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(10);
  });

  test('of a locked lesson is refused', async () => {
    const reply = await family.parent.post('/quizzes', {
      childId: family.child.id,
      lessonId: family.lessons.at(-1).id,
    });
    expect(outcome(reply)).toBe('403 lessonLocked');
  });

  test('is marked by the server, whatever score the phone claims', async () => {
    const quiz = await fetchQuiz(family, lessonId);
    const { body } = await submitAnswers(family, quiz, rightAnswers(quiz, 2), { score: 5 });
    expect(body).toEqual({ score: 2, total: 5, passed: false, stars: 1 });
  });

  test('sent twenty times at once with different answers counts once', async () => {
    const quiz = await fetchQuiz(family, lessonId);
    const replies = await atOnce(20, (index) => submitAnswers(family, quiz, rightAnswers(quiz, index % 6)).expect(200));
    const [{ body: result }] = replies;
    const outcomes = (await rowsOf(evidence)).map((row) => row.outcome);

    expect(replies.map(({ body }) => body)).toEqual(Array(20).fill(result));
    expect(outcomes.sort()).toEqual([...Array(result.score).fill('alone'), ...Array(5 - result.score).fill('missed')]);
    expect((await home()).stars).toBe(result.stars);
  });

  test('taken again keeps the best stars', async () => {
    for (const rightCount of [2, 5, 3]) await takeQuiz(family, lessonId, rightCount);
    expect((await home()).stars).toBe(3);
  });

  test('counts towards the daily limit, which never refuses one', async () => {
    const quiz = await fetchQuiz(family, lessonId);
    const startedAt = server.clock.now();
    server.clock.advance(9.5 * MINUTE);
    await submitAnswers(family, quiz, rightAnswers(quiz), { startedAt });

    expect((await family.parent.get(`/children/${family.child.id}/day`)).body).toMatchObject({
      minutesUsed: 10,
      over: 'dailyLimit',
    });
    await takeQuiz(family, lessonId);
  });
});

describe('the Mistake Book', () => {
  test('takes only the wrong items of a submitted quiz, each once and whole', async () => {
    expect(outcome(await keepMistakes(family, await fetchQuiz(family, lessonId)))).toBe('409 conflict');
    const quiz = await takeQuiz(family, lessonId, 3);
    await atOnce(3, () => keepMistakes(family, quiz).expect(204));

    expect(await rowsOf(mistakeEntries)).toEqual(
      expect.arrayContaining(
        quiz.items.slice(3).map((item) => expect.objectContaining({ item, errorType: 'unanswered' })),
      ),
    );
    expect((await home()).maths.mistakes).toEqual({ open: 2, due: 2 });
  });

  test('and the evidence both name the misconception behind a predicted wrong answer', async () => {
    const { id: misconceptionId, errorType } = misconceptions.find((each) => each.errorType === 'misread');
    const quiz = await fetchQuiz(family, lessonId);
    const item = {
      ...quiz.items[0],
      answer: { kind: 'number', value: '72' },
      traps: [{ misconceptionId, given: '27' }],
    };
    await server.services.db
      .update(quizAttempts)
      .set({ items: [item], total: 1 })
      .where(eq(quizAttempts.id, quiz.id));
    await submitAnswers(family, quiz, ['二十七']);
    await keepMistakes(family, quiz);

    expect(await rowsOf(mistakeEntries)).toMatchObject([{ given: '二十七', misconceptionId, errorType }]);
    expect(await rowsOf(evidence)).toContainEqual(expect.objectContaining({ outcome: 'missed', misconceptionId }));
  });

  test('reopens a mastered entry only when it is missed anew', async () => {
    const { db } = server.services;
    const mistake = { item: (await fetchQuiz(family, lessonId)).items[0], given: '1', errorType: 'calculation' };
    const first = newSitting(server, family.child.id);
    const another = (days) => newSitting(server, family.child.id, { at: shifted(first.at, days * DAY) });
    const masteredAfter = async (sitting) => {
      await addMistakes(db, sitting, [mistake, mistake]);
      return (await rowsOf(mistakeEntries)).map(({ mastered }) => mastered);
    };
    await masteredAfter(first);
    await db.update(mistakeEntries).set({ mastered: true });

    expect(await masteredAfter(first)).toEqual([true]);
    expect(await masteredAfter(another(-1))).toEqual([true]);
    expect(await masteredAfter(another(1))).toEqual([false]);
  });
});
