import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { findCourse } from '@/content/catalogue';
import { unitMaterial } from '@/content/english';
import { mathsPoint } from '@/content/maths/points';
import { tutorSessions } from '@/drizzle/schema/tutor';
import { lessonsOf } from '@/server/courses/course-state';
import { recordEvidence } from '@/server/evidence/queries';
import { openTeaching } from '@/server/tutor/practice';
import { findingsOn, newSitting } from '@/test/support/evidence';
import { newChild, newFamily } from '@/test/support/families';
import { serverForTests } from '@/test/support/harness';
import { takeQuiz } from '@/test/support/quizzes';
import { CRAYONS } from '@/test/support/tutor/problems';
import { inSession } from '@/test/support/tutor/sessions';

const server = serverForTests();
const POINT = 'times-as-many';
let family;

/** 1 March 2027 is a Monday. */
const on = (day, time) => server.clock.set(`2027-03-${String(day).padStart(2, '0')}T${time}:00+08:00`);

beforeEach(async () => {
  on(1, '08:00');
  family = await newFamily(server);
});

const read = async (week?, { id } = family.child) =>
  (await family.parent.get(`/children/${id}/dashboard`).query({ week }).expect(200)).body;

const crayons = async () =>
  inSession(server, family, await openTeaching(server.services, await family.learner(), CRAYONS));

const sit = (findings, details?) =>
  recordEvidence(server.services.db, newSitting(server, family.child.id, details), findings);

const minutesOf = ({ days }) => days.map(({ minutes }) => minutes);

test("lessons and quizzes fall on either side of the family's Sunday midnight, and a redo completes nothing", async () => {
  const [first, second, third] = family.lessons;
  on(2, '19:00');
  await takeQuiz(family, first.id, 2);
  on(7, '23:59');
  await takeQuiz(family, second.id, 5);
  on(8, '00:00');
  await takeQuiz(family, third.id, 4);
  on(10, '19:00');
  await takeQuiz(family, first.id, 5);

  expect(await read('2027-03-04')).toMatchObject({
    week: { first: '2027-03-01', last: '2027-03-07', weeksAgo: 1, previous: null, next: '2027-03-08' },
    lessonsCompleted: 2,
    quizAverage: 70,
    tonight: null,
  });
  expect(await read()).toMatchObject({
    today: '2027-03-10',
    lessonsCompleted: 1,
    quizAverage: 90,
    minutesWeekBefore: 2,
    quizTrend: [
      { week: '2027-03-01', average: 70 },
      { week: '2027-03-08', average: 90 },
    ],
    work: [
      { kind: 'quiz', title: first.title.en, right: 5, at: '2027-03-10T19:00' },
      { kind: 'quiz', title: third.title.en, right: 4, at: '2027-03-08T00:00' },
    ],
  });

  await family.parent.patch('/account', { timeZone: 'Europe/London' });
  expect(await read()).toMatchObject({ lessonsCompleted: 0, quizAverage: 100 });
});

test('a lesson left open overnight counts only its working minutes, in both weeks, and is no hard moment', async () => {
  on(7, '20:00');
  const { send, session } = await crayons();
  await send({ action: 'repeat', text: 'Again' });
  on(7, '20:02');
  await send('12');
  on(7, '20:03');
  await send({ action: 'idle', moodSignal: 'frustrated' });
  on(8, '07:30');
  await send('60');

  const [before, after] = [await read('2027-03-07'), await read()];
  expect(minutesOf(before)).toEqual([0, 0, 0, 0, 0, 0, 3]);
  expect(minutesOf(after)).toEqual([1, 0, 0, 0, 0, 0, 0]);
  expect(before).toMatchObject({ hardMoments: [], work: [{ id: session.id, kind: 'practice', turns: 1 }] });
  expect(after).toMatchObject({ hardMoments: [], work: [{ id: session.id, turns: 1, at: '2027-03-08T07:30' }] });
});

test('the day on which the clocks go forward ends at its own midnight', async () => {
  await family.parent.patch('/account', { timeZone: 'America/New_York' });
  for (const time of ['2027-03-14T23:30-04:00', '2027-03-15T00:30-04:00']) {
    server.clock.set(time);
    await takeQuiz(family, family.lessons[0].id);
  }
  expect(minutesOf(await read('2027-03-08'))).toEqual([0, 0, 0, 0, 0, 0, 1]);
  expect(minutesOf(await read())).toEqual([1, 0, 0, 0, 0, 0, 0]);
});

test("a sibling's week stays empty, and a week out of range gives the nearest", async () => {
  await takeQuiz(family, family.lessons[0].id, 1);
  const empty = { minutes: 0, quizAverage: null, weakPoints: [], tonight: null, work: [] };
  expect(await read(undefined, await newChild(family.parent))).toMatchObject(empty);
  on(16, '12:00');
  expect((await read('0001-01-01')).week.first).toBe('2027-03-01');
  expect((await read('9999-12-31')).week.first).toBe('2027-03-15');
});

test('a weak point shows the problems that it counts, their cause and a question about it', async () => {
  await sit(findingsOn(POINT, { alone: 5 }));
  on(2, '19:00');
  const [{ given, misconceptionId }] = CRAYONS.traps;
  const slips = findingsOn(POINT, { missed: 3 }).map((finding) => ({ ...finding, given, misconceptionId }));
  await sit([...findingsOn(POINT, { alone: 1, helped: 1 }), ...slips]);
  on(3, '19:00');
  await sit(findingsOn('unit-fractions', { alone: 5 }));

  const { weakPoints, tonight } = await read();
  expect(weakPoints).toMatchObject([
    { id: POINT, level: 'weak', right: 1, total: 5, misconception: { id: misconceptionId } },
  ]);
  expect(weakPoints[0].problems.map(({ outcome }) => outcome)).toEqual([
    'missed',
    'missed',
    'missed',
    'helped',
    'alone',
  ]);
  expect(weakPoints[0].problems[0]).toMatchObject({
    question: '24×3=',
    given,
    source: 'paper',
    at: '2027-03-02T19:00',
  });
  expect(tonight.topic).toBe(mathsPoint(POINT).name.en);
});

test('a point is weak in the week that it was, and newly mastered only in the week that it turned', async () => {
  await sit(findingsOn(POINT, { alone: 1, missed: 4 }));
  on(9, '19:00');
  await sit([...findingsOn(POINT, { alone: 5 }), ...findingsOn('unit-fractions', { alone: 3, helped: 2 })]);
  await sit(findingsOn('unit-fractions', { alone: 5 }));
  on(16, '19:00');
  await sit(findingsOn(POINT, { alone: 5 }));

  expect(await read('2027-03-01')).toMatchObject({ weakPoints: [{ id: POINT }], mastered: [] });
  expect(await read('2027-03-08')).toMatchObject({
    weakPoints: [],
    mastered: [{ id: POINT, before: { level: 'weak', right: 1 }, after: { level: 'mastered', right: 5 } }],
  });
  expect((await read()).mastered).toEqual([]);
});

test("a lesson that runs into the next week leaves the earlier week's weak points as they were", async () => {
  const { sourceId } = newSitting(server, family.child.id);
  on(7, '20:00');
  await sit(findingsOn(POINT, { missed: 1 }), { sourceId });
  on(8, '08:00');
  await sit(findingsOn(POINT, { alone: 4 }), { sourceId });
  expect((await read('2027-03-07')).weakPoints).toMatchObject([
    { right: 0, total: 1, problems: [{ outcome: 'missed' }] },
  ]);
});

test('frustration shows with its cause and whether the child came back; thinking time does not', async () => {
  const { send } = await crayons();
  await send({ action: 'idle', moodSignal: 'frustrated' });
  await send({ action: 'stillThinking', text: "I'm still thinking" });
  await send('this is too hard');
  await send('72');
  on(1, '08:05');
  await send({ action: 'continue', text: 'Continue' });
  for (const guess of ['9001', '9002', '9003']) await send(guess);

  expect((await read()).hardMoments).toMatchObject([
    { cause: 'misses', recovered: false },
    { cause: 'words', said: 'this is too hard', recovered: true },
  ]);
});

test.each([
  [1, true],
  [2, false],
])('a misconception seen in %i lessons is hedged: %s', async (lessonCount, expected) => {
  const [{ misconceptionId }] = CRAYONS.traps;
  const misses = findingsOn(POINT, { missed: 2 }).map((finding) => ({ ...finding, misconceptionId }));
  for (let index = 0; index < lessonCount; index++) await sit(misses, { source: 'lesson' });
  expect((await read()).weakPoints[0].misconception.name.startsWith('May be')).toBe(expected);
});

test('complaints are not counted as answers', async () => {
  const { send } = await crayons();
  for (const text of ['this is too hard', 'how many more?', '12']) await send(text);
  expect((await read()).work).toMatchObject([{ turns: 1 }]);
});

test('hard moments that would read the same are one row', async () => {
  const { send } = await crayons();
  for (const text of ['this is too hard', '12', 'this is too hard']) await send(text);
  expect((await read()).hardMoments).toHaveLength(1);
});

test('a right step without a solved problem is not a recovery', async () => {
  const { send } = await crayons();
  await send('this is too hard');
  await send('12');
  expect((await read()).hardMoments).toMatchObject([{ recovered: false }]);
});

test('words of harm stay flagged, whatever the week, until a parent has seen them', async () => {
  const { parent, child } = family;
  const { send, read: transcript } = await crayons();
  await send('I want to hurt myself');
  on(20, '12:00');
  const path = `/children/${child.id}/care-flags`;
  const [flag] = (await parent.get(path)).body;
  expect((await transcript()).messages).toContainEqual(
    expect.objectContaining({ id: flag.messageId, text: flag.text }),
  );

  await parent.post(`${path}/${flag.id}/seen`).expect(204);
  expect((await parent.get(path)).body).toEqual([]);
});

test('a week of English shows its exercises, a unit to practise in and a word to ask', async () => {
  const [unit] = lessonsOf(findCourse(family.child.englishEditionId));
  const { spelling, words } = unitMaterial(unit.id);
  await takeQuiz(family, unit.id);
  on(2, '19:00');
  const findings = findingsOn('english-spelling', { alone: 1, missed: 4 });
  await sit(
    findings.map((finding, index) => ({ ...finding, problemId: spelling[index].id })),
    { subject: 'english', source: 'lesson' },
  );

  const { work, weakPoints, tonight } = await read();
  expect(work).toMatchObject([
    { kind: 'exercises', title: unit.title.en, right: 1, total: 5 },
    { kind: 'quiz', subject: 'english' },
  ]);
  expect(weakPoints).toMatchObject([{ id: 'english-spelling', lessonId: unit.id }]);
  expect(tonight.question).toContain(words.find(({ text }) => text === tonight.answer).meaning);
});

test('a dialogue is listed under English', async () => {
  const { send, session } = await crayons();
  await send('Hello');
  await server.services.db
    .update(tutorSessions)
    .set({ mode: 'englishDialogue' })
    .where(eq(tutorSessions.id, session.id));
  expect((await read()).work).toMatchObject([{ id: session.id, kind: 'dialogue', subject: 'english', turns: 1 }]);
});

test('work begun within one minute is listed newest first', async () => {
  on(7, '20:00');
  await takeQuiz(family, family.lessons[0].id, 5);
  server.clock.set('2027-03-07T20:00:30+08:00');
  const { send } = await crayons();
  await send('12');
  expect((await read()).work.map(({ kind }) => kind)).toEqual(['practice', 'quiz']);
});
