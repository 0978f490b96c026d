import { expect, test, vi } from 'vitest';
import { standingsOf } from '@/server/evidence/standings';
import { outcome } from '@/test/support/client';
import { newFamily } from '@/test/support/families';
import { serverForTests } from '@/test/support/harness';
import { checkedPaper } from '@/test/support/papers';
import { storedState } from '@/dev/answer-key';

const server = serverForTests();
const POINT = 'column-multiplication';
const TWO_LOST_CARRIES = ['24×3=|62', '18×4=|42', '15×5=|75'];

async function familyWithPaper(lines = TWO_LOST_CARRIES) {
  const family = await newFamily(server);
  const { parent, child } = family;
  const check = (page) => checkedPaper(parent, child.id, [page]);
  const { id, report, photos } = await check(lines);
  const path = `/papers/${id}`;
  return {
    ...{ ...family, path, report, photos, check },
    read: async () => (await parent.get(path).expect(200)).body.report,
    correct: async (questionId, correction) =>
      (await parent.patch(`${path}/questions/${questionId}`, correction).expect(200)).body.report,
    book: async (shelf = 'open') =>
      (await parent.get(`/children/${child.id}/mistakes?subject=maths&shelf=${shelf}`)).body.entries,
    standing: async () => (await standingsOf(server.services.db, child.id, [POINT])).get(POINT),
  };
}

test('a report feeds the child’s evidence and Mistake Book, and speaks the child’s language', async () => {
  const { parent, child, report, read, book, standing } = await familyWithPaper([...TWO_LOST_CARRIES, '27×3=|']);
  expect(report.mastery).toMatchObject([{ knowledgePointId: POINT, level: 'weak', right: 1, total: 4, before: null }]);
  expect(report.errorGroups).toMatchObject([
    { type: 'calculation', questionTexts: ['24×3=', '18×4='] },
    { type: 'unanswered', questionTexts: ['27×3='] },
  ]);
  expect(report.questions.map(({ rightAnswer }) => rightAnswer)).toEqual(['72', '72', null, null]);
  expect(await standing()).toMatchObject({ level: 'weak', right: 1, total: 4, source: 'paper' });
  expect((await book()).map(({ given }) => given).sort()).toEqual(['42', '62']);

  await parent.patch(`/children/${child.id}`, { language: 'zh' }).expect(200);
  expect([report.abilitySummary, (await read()).abilitySummary]).toEqual([
    expect.stringContaining('habit'),
    expect.stringContaining('习惯'),
  ]);
});

test('corrections from two phones both count, and a corrected misreading leaves the Mistake Book', async () => {
  const { read, correct, book, standing } = await familyWithPaper();
  await Promise.all([correct('1-1', { answer: '７２' }), correct('1-2', { text: '14 * 3 =' })]);
  expect(await read()).toMatchObject({ right: 3, total: 3, errorGroups: [], recommendedLessonIds: [] });
  expect(await standing()).toMatchObject({ level: 'mastered' });
  expect(await book()).toEqual([]);
});

test('a correction changes its own entry and no other', async () => {
  const { parent, correct, book } = await familyWithPaper();
  const learnt = (await book()).find(({ given }) => given === '42');
  await parent.patch(`/mistakes/${learnt.id}`, { mastered: true });
  await correct('1-1', { answer: '612' });
  expect(await book()).toMatchObject([{ given: '612' }]);
  expect(await book('mastered')).toMatchObject([{ id: learnt.id }]);
});

test('the family ticks what code cannot mark and leaves out what is no question, but cannot overrule arithmetic', async () => {
  const { parent, path, report, correct } = await familyWithPaper(['24×3=|62', '小明该怎么走？|向左', '班级？|']);
  expect(report.questions.map(({ canTick }) => canTick).slice(0, 2)).toEqual([false, true]);
  await correct('1-1', { mark: 'right' });
  await correct('1-2', { mark: 'right' });
  const { body } = await parent.delete(`${path}/questions/1-3`).expect(200);
  expect(body.report.questions.map(({ mark }) => mark)).toEqual(['wrong', 'right']);
});

test('the model places a question only on a listed point, never sees the answers, and its pick outlasts a tick', async () => {
  const picks = [
    { id: '1-1', point: 'times-as-many' },
    { id: '1-2', point: 'made-up' },
    { id: '1-3', point: 'times-as-many' },
  ];
  const ask = vi.spyOn(server.services.model, 'ask').mockResolvedValueOnce({ kind: 'reply', reply: { picks } });
  const { correct } = await familyWithPaper(['谁说得对？|小红', '他该怎么走？|向左', '24×3=|62']);
  await correct('1-1', { mark: 'right' });
  const { mastery } = await correct('1-2', { mark: 'right' });
  expect(mastery.map(({ knowledgePointId }) => knowledgePointId)).toEqual([POINT, 'times-as-many']);
  expect(ask.mock.lastCall[0].input).not.toContain('小红');
});

test('a paper checked twice makes one entry a question, which goes with the last copy', async () => {
  const { parent, path, photos, check, book, standing } = await familyWithPaper();
  const again = await check(TWO_LOST_CARRIES);
  expect(again.report.mastery[0].before).toEqual({ level: 'weak', right: 1, total: 3 });
  expect(await book()).toHaveLength(2);

  await parent.delete(`/papers/${again.id}`).expect(204);
  expect(await book()).toHaveLength(2);
  await parent.delete(path).expect(204);
  expect([await book(), await standing(), outcome(await parent.get(photos[0]))]).toEqual([
    [],
    undefined,
    '404 notFound',
  ]);
});

test('a sum that could not be parsed is marked and enters the Mistake Book once the family types it', async () => {
  const { correct, book } = await familyWithPaper(['15×5=|75', '?=|20?']);
  expect(await correct('1-2', { text: '15+15', answer: '20' })).toMatchObject({ right: 1, total: 2 });
  expect(await book()).toMatchObject([{ given: '20', item: { answer: { value: '30' } } }]);
});

test('an entry that passes to an earlier paper loses the explanation of the corrected misreading', async () => {
  const { parent, check, book } = await familyWithPaper(['36与27的和是( )|91']);
  const laterPaper = await check(['36与27的和是( )|53']);
  expect((await book())[0].item.explanation.en).toContain('The slip on the paper');
  await parent.patch(`/papers/${laterPaper.id}/questions/1-1`, { answer: '63' }).expect(200);
  expect(await book()).toMatchObject([{ given: '91', item: { explanation: { en: 'The answer is 63.' } } }]);
});

test('a point shows no change since the last paper while one of its answers is unsure', async () => {
  const { check } = await familyWithPaper();
  const { report } = await check(['24×3=|62?', '15×5=|75']);
  expect(report.mastery).toMatchObject([{ knowledgePointId: POINT, before: null }]);
});

test('practice and its worksheet are the same fresh problems, in which the habit would show, and no lock moves', async () => {
  const { parent, path, report, textbookPath } = await familyWithPaper();
  const [{ misconceptionId }] = report.errorGroups[0].causes;
  const mapBefore = (await parent.get(textbookPath)).body;
  const { items } = (await parent.post(`${path}/worksheet`).expect(200)).body;
  const session = (await parent.post(`${path}/practice`).expect(200)).body;

  const { task, plan } = await storedState(server.services.db, session.id);
  expect([task.problem, ...plan.queue].map(({ id }) => id)).toEqual(items.map(({ id }) => id));
  expect(items).toHaveLength(5);
  for (const { traps } of items) expect(traps).toContainEqual(expect.objectContaining({ misconceptionId }));

  for (const { isOpen, knowledgePointId } of report.lessons) {
    expect(isOpen).toBe(false);
    await parent.post(`${path}/practice`, { knowledgePointId }).expect(200);
  }
  expect((await parent.get(textbookPath)).body).toEqual(mapBefore);
});

test('the tutor teaches the very sum that was missed, but not one that was left blank', async () => {
  const { parent, path } = await familyWithPaper(['24×3=|62', '27×3=|']);
  expect((await parent.post(`${path}/questions/1-1/teaching`)).body.stage.board.prompt).toContain('24 × 3');
  expect(outcome(await parent.post(`${path}/questions/1-2/teaching`))).toBe('404 notFound');
});

test('what is no answer changes nothing, and a guess is never marked without the family’s word', async () => {
  const { parent, path, report, read } = await familyWithPaper(['24×3=|62', '27×3=|87?']);
  expect(outcome(await parent.patch(`${path}/questions/1-1`, { answer: '..' }))).toBe('400 notAnAnswer');
  expect(outcome(await parent.patch(`${path}/questions/1-2`, { mark: 'right' }))).toBe('400 notAnAnswer');
  expect(await read()).toEqual(report);
});

const MISSPELT_AND_MISTRANSLATED = ['朋友( )|freind', '医生( )|nurse', '苹果( )|apple'];

test('an English paper’s practice repeats its own Mistake Book entries, then adds fresh exercises', async () => {
  const { parent, child, path, check } = await familyWithPaper(MISSPELT_AND_MISTRANSLATED);
  const { entries } = (await parent.get(`/children/${child.id}/mistakes?subject=english`)).body;
  await check(['图书馆( )|libary']);

  const { body: questions } = await parent.get(`${path}/exercises`).expect(200);

  const entryIds = ['freind', 'nurse'].map((answer) => entries.find(({ given }) => given === answer).id);
  expect(questions.map(({ id }) => id)).toEqual([...entryIds, ...Array(6).fill(null)]);
});

test('an English paper’s practice can be restricted to one point', async () => {
  const { parent, path } = await familyWithPaper(MISSPELT_AND_MISTRANSLATED);
  const { body: questions } = await parent.get(`${path}/exercises?knowledgePointId=english-spelling`).expect(200);
  expect(questions.map(({ item }) => item.knowledgePointId)).toEqual(Array(8).fill('english-spelling'));
});

test('an English paper’s worksheet holds the questions of its practice', async () => {
  const { parent, path } = await familyWithPaper(MISSPELT_AND_MISTRANSLATED);
  const { body: questions } = await parent.get(`${path}/exercises`);
  expect((await parent.post(`${path}/worksheet`)).body.items).toEqual(questions.map(({ item }) => item));
});

test('an English paper with nothing missed offers no practice', async () => {
  expect((await familyWithPaper(['苹果( )|apple'])).report.canPractise).toBe(false);
});

test('one slip is a habit when recent evidence holds the same misconception', async () => {
  const { check } = await familyWithPaper();
  const { report } = await check(['27×3=|61']);
  expect(report.errorGroups).toMatchObject([{ causes: [{ isHabit: true }] }]);
  expect(report.abilitySummary).toContain('Your recent work shows it too');
});

test('a second photo of the same slip does not make it a habit', async () => {
  const { check } = await familyWithPaper(['24×3=|62']);
  const { report } = await check(['24×3=|62']);
  expect(report.errorGroups).toMatchObject([{ causes: [{ isHabit: false }] }]);
});
