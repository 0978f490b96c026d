import { beforeEach, expect, test } from 'vitest';
import { addMistakes } from '@/server/mistakes/queries';
import { DAY } from '@/server/time';
import { showAnswer } from '@/shared/marking';
import { newSitting } from '@/test/support/evidence';
import { newFamily } from '@/test/support/families';
import { serverForTests } from '@/test/support/harness';
import { keepMistakes, takeQuiz } from '@/test/support/quizzes';

const server = serverForTests();

let family;
let quiz;
beforeEach(async () => {
  server.clock.set('2027-03-01T16:00+08:00');
  family = await newFamily(server);
  const { id } = family.lessons.find(({ knowledgePointIds }) => knowledgePointIds.includes('two-level-operations'));
  await family.unlockThrough(id);
  quiz = await takeQuiz(family, id, 0);
  await keepMistakes(family, quiz).expect(204);
});

const book = async (query = {}) =>
  (
    await family.parent
      .get(`/children/${family.child.id}/mistakes`)
      .query({ subject: 'maths', ...query })
      .expect(200)
  ).body;
const dueOnHome = async () => (await family.parent.get(`/children/${family.child.id}/home`)).body.maths.mistakes.due;
const numberEntry = async () => (await book()).entries.find(({ item }) => item.answer.kind === 'number');
const retry = (entry, given = showAnswer(entry.item.answer, 'en')) =>
  family.parent.post(`/mistakes/${entry.id}/retries`, { given });

test('an entry that is put right comes back at growing intervals, and is then mastered', async () => {
  const entry = await numberEntry();
  const waits = [];
  for (let { body } = await retry(entry); !body.mastered; { body } = await retry(entry)) {
    waits.push(body.daysToReview);
    expect(await dueOnHome()).toBe(4);
    server.clock.advance(body.daysToReview * DAY);
    expect(await dueOnHome()).toBe(5);
  }
  expect(waits).toEqual([2, 7, 16, 35]);
  expect((await book({ shelf: 'mastered' })).entries.map(({ id }) => id)).toEqual([entry.id]);
});

test('repeating a right answer before the review is due moves nothing', async () => {
  const entry = await numberEntry();
  for (let again = 0; again < 6; again++)
    expect((await retry(entry)).body).toMatchObject({ daysToReview: 2, mastered: false });
});

const sendQueuedRetry = (entry, ageMs) =>
  family.parent.post(`/mistakes/${entry.id}/retries`, { given: showAnswer(entry.item.answer, 'en'), ageMs });

test('a queued retry is scheduled from the day on which it was answered', async () => {
  const entry = await numberEntry();
  server.clock.advance(DAY);
  expect((await sendQueuedRetry(entry, DAY)).body.daysToReview).toBe(1);
});

test('a retry that is redelivered after its next review fell due counts once', async () => {
  const entry = await numberEntry();
  await retry(entry);
  server.clock.advance(3 * DAY);
  expect((await sendQueuedRetry(entry, 3 * DAY)).body.daysToReview).toBe(0);
});

test('an ageMs beyond the age of the entry is clamped to it', async () => {
  expect((await sendQueuedRetry(await numberEntry(), Number.MAX_SAFE_INTEGER)).body.daysToReview).toBe(2);
});

test('a miss starts the intervals again from tomorrow, and half an answer is no try', async () => {
  const entry = await numberEntry();
  await retry(entry);
  server.clock.advance(2 * DAY);
  await retry(entry, '3/').expect(400);
  expect((await retry(entry, '98765')).body.daysToReview).toBe(1);
  server.clock.advance(DAY);
  expect((await retry(entry)).body.daysToReview).toBe(2);
});

test('marking as mastered moves an entry, and can be taken back', async () => {
  const { id } = await numberEntry();
  await family.parent.patch(`/mistakes/${id}`, { mastered: true }).expect(200);
  expect([(await book()).entries.length, (await book({ shelf: 'mastered' })).entries.length]).toEqual([4, 1]);
  await family.parent.patch(`/mistakes/${id}`, { mastered: false }).expect(200);
  expect(await dueOnHome()).toBe(5);
});

async function addEntriesOnOtherPoint(count) {
  const others = Array.from({ length: count }, (_, index) => ({
    item: { ...quiz.items[0], id: `other-${index}`, knowledgePointId: 'times-as-many' },
    given: null,
    errorType: 'unanswered',
  }));
  await addMistakes(server.services.db, newSitting(server, family.child.id), others);
}

const getWorksheetItems = async (query = {}) =>
  (
    await family.parent
      .get(`/children/${family.child.id}/mistakes/worksheet`)
      .query({ subject: 'maths', ...query })
      .expect(200)
  ).body.items;

test('the worksheet holds the questions of all pages, in their order', async () => {
  await addEntriesOnOtherPoint(22);
  const entries = [...(await book()).entries, ...(await book({ page: 2 })).entries];
  expect(await getWorksheetItems()).toEqual(entries.map(({ item }) => item));
});

test('the worksheet follows the filters', async () => {
  await addEntriesOnOtherPoint(22);
  expect(await getWorksheetItems({ knowledgePointId: 'times-as-many' })).toHaveLength(22);
  expect(await getWorksheetItems({ shelf: 'mastered' })).toEqual([]);
  expect(await getWorksheetItems({ subject: 'english' })).toEqual([]);
});

test('the book filters by subject and point, and its pages hold every entry once', async () => {
  await addEntriesOnOtherPoint(22);
  const [first, second] = [await book(), await book({ page: 2 })];
  expect(new Set([...first.entries, ...second.entries].map(({ id }) => id)).size).toBe(27);
  expect([first.pageCount, first.points[0]]).toEqual([2, { id: 'times-as-many', name: expect.any(String), count: 22 }]);
  const narrowed = await book({ knowledgePointId: 'two-level-operations' });
  expect(new Set(narrowed.entries.map(({ item }) => item.knowledgePointId))).toEqual(new Set(['two-level-operations']));
  expect(await book({ subject: 'english' })).toEqual({ entries: [], pageCount: 0, points: [] });
});

test('a similar question is another one on the same point', async () => {
  for (const { id, item } of (await book()).entries) {
    const similar = (await family.parent.post(`/mistakes/${id}/similar`).expect(200)).body.item;
    expect(similar.id).not.toBe(item.id);
    expect(similar).toMatchObject({ knowledgePointId: item.knowledgePointId, isNewType: item.isNewType });
  }
});
