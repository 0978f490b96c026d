import { beforeEach, describe, expect, test } from 'vitest';
import { courses } from '@/content/catalogue';
import { schoolPlaces } from '@/drizzle/schema/courses';
import { homeAfterQuiz, mapAfterQuiz } from '@/lib/after-quiz';
import { lessonsOf } from '@/server/courses/course-state';
import { openLesson, saveLessonPosition } from '@/server/courses/lessons';
import { progressIn } from '@/server/courses/queries';
import { recordEvidence } from '@/server/evidence/queries';
import { MINUTE } from '@/server/time';
import { outcome } from '@/test/support/client';
import { findingsOn, newSitting } from '@/test/support/evidence';
import { newFamily } from '@/test/support/families';
import { serverForTests } from '@/test/support/harness';
import { fetchQuiz, rightAnswers, submitAnswers, takeQuiz } from '@/test/support/quizzes';

const server = serverForTests();
const extraCourses = courses.filter(({ kind, grade }) => kind !== 'sync' && grade === 3);

let family;
beforeEach(async () => {
  family = await newFamily(server);
});

const read = async (path) => (await family.parent.get(`/children/${family.child.id}/${path}`).expect(200)).body;
const mapOf = (courseId = family.child.mathsEditionId) => read(`courses/${courseId}`);
const statuses = async (count, courseId) =>
  lessonsOf(await mapOf(courseId))
    .slice(0, count)
    .map(({ status }) => status);
const nextLesson = async () => (await read('home')).maths.next.lesson;

async function open(lesson) {
  server.clock.advance(MINUTE);
  return openLesson(server.services, await family.learner(), lesson.id);
}

describe('a textbook', () => {
  test("starts with only its first lesson open, in the child's language", async () => {
    const [first, second] = family.lessons;
    expect(await statuses(2)).toEqual(['available', 'locked']);
    expect(await nextLesson()).toMatchObject({ id: first.id, title: first.title.en, status: 'available' });
    await expect(open(second)).rejects.toMatchObject({ status: 403, code: 'lessonLocked' });
  });

  test('keeps the place in an opened lesson', async () => {
    const [first] = family.lessons;
    await open(first);
    await saveLessonPosition(server.services, family.child.id, first.id, 7);
    await open(first);
    expect(await progressIn(server.services.db, family.child.id, [first.courseId])).toMatchObject([
      { status: 'inProgress', lastMessageIndex: 7 },
    ]);
  });

  test('opens the next lesson after any quiz, and a redo does not lock it again', async () => {
    await takeQuiz(family, family.lessons[0].id, 0);
    await open(family.lessons[0]);
    expect(await statuses(3)).toEqual(['completed', 'available', 'locked']);
    expect((await nextLesson()).id).toBe(family.lessons[1].id);
  });

  test('continues with the unfinished lesson that was touched last', async () => {
    const [first, second, third] = family.lessons;
    await family.unlockThrough(third.id);
    for (const lesson of [second, third, first, second]) await open(lesson);
    expect(await nextLesson()).toMatchObject({ id: second.id, status: 'inProgress' });
  });

  test('has no next lesson once it is done', async () => {
    const lessons = lessonsOf(await mapOf(family.child.englishEditionId));
    for (const { id } of lessons) await takeQuiz(family, id);
    expect(await read('home')).toMatchObject({
      stars: 3 * lessons.length,
      english: { next: null, textbook: { completedCount: lessons.length } },
    });
  });

  test("of another grade is not the child's", async () => {
    expect(outcome(await family.parent.get(`/children/${family.child.id}/courses/english-pep-6a`))).toBe(
      '404 notFound',
    );
    await expect(open({ id: 'english-pep-6a-u1' })).rejects.toMatchObject({ status: 404 });
  });
});

describe("school's page", () => {
  const setPage = (page) => family.parent.put(`${family.textbookPath}/school-page`, { page });

  test('opens the lessons up to it, starts the child there, and can be taken back', async () => {
    const { lessons } = family;
    const target = lessons.find(
      ({ order, pageStart }) => order > 8 && pageStart && lessons[order].pageStart > pageStart + 1,
    );
    await setPage(target.pageStart + 1).expect(204);

    expect(await statuses(target.order + 1)).toEqual([...Array(target.order).fill('available'), 'locked']);
    expect(await mapOf()).toMatchObject({ schoolPage: target.pageStart + 1, schoolLessonId: target.id });
    expect((await nextLesson()).id).toBe(target.id);

    await setPage(null).expect(204);
    expect(await statuses(2)).toEqual(['available', 'locked']);
  });

  describe('set while lesson 1 is unfinished', () => {
    beforeEach(async () => {
      await open(family.lessons[0]);
      server.clock.advance(MINUTE);
      await family.unlockThrough(family.lessons[9].id);
    });

    test('moves Home to the school lesson', async () => {
      expect((await nextLesson()).id).toBe(family.lessons[9].id);
    });

    test('gives way once the child reopens lesson 1', async () => {
      await open(family.lessons[0]);
      expect((await nextLesson()).id).toBe(family.lessons[0].id);
    });

    test('leaves Home on lesson 1 when the row is from version 1.0.0', async () => {
      await server.services.db.update(schoolPlaces).set({ updatedAt: null });
      expect((await nextLesson()).id).toBe(family.lessons[0].id);
    });
  });

  test('past the end of the book is refused, with the last page named', async () => {
    expect((await setPage(199).expect(400)).body.error.message).toMatch(/end on page \d+/);
  });
});

describe('a premium course', () => {
  const setSubscription = (status) => family.parent.put('/dev/subscription', { status }).expect(200);
  const premiumCourse = () => extraCourses.find(({ premium }) => premium);

  test('lists its lessons without a subscription, but opens none', async () => {
    const course = premiumCourse();
    expect(await mapOf(course.id)).toMatchObject({ premium: true, locked: true });
    expect(await statuses(2, course.id)).toEqual(['locked', 'locked']);
    await expect(open(lessonsOf(course)[0])).rejects.toMatchObject({ status: 403, code: 'subscriptionNeeded' });
  });

  test('locks on expiry, still takes a quiz done offline, and has all its progress on renewal', async () => {
    const course = premiumCourse();
    const [first, second] = lessonsOf(course);
    await setSubscription('active');
    await takeQuiz(family, first.id);
    await open(second);
    const heldOnPhone = await fetchQuiz(family, second.id);
    expect((await read('home'))[course.subject].next.courseId).toBe(course.id);

    await setSubscription('expired');
    expect((await read('home'))[course.subject].next.courseId).not.toBe(course.id);
    expect((await submitAnswers(family, heldOnPhone, rightAnswers(heldOnPhone))).body.passed).toBe(true);
    expect(await mapOf(course.id)).toMatchObject({ locked: true, completedCount: 2 });

    await setSubscription('active');
    expect(await statuses(4, course.id)).toEqual(['completed', 'completed', 'available', 'locked']);
  });
});

test('a course that teaches a weak point comes first after the textbooks, and says why', async () => {
  const pointsOf = (course) => lessonsOf(course).flatMap(({ knowledgePointIds }) => knowledgePointIds);
  const firstTaughtBy = (course) =>
    pointsOf(course).find((id) => extraCourses.find((each) => pointsOf(each).includes(id)) === course);
  const course = extraCourses.findLast(firstTaughtBy);
  const pointId = firstTaughtBy(course);
  expect((await read('courses'))[2].id).not.toBe(course.id);

  await recordEvidence(
    server.services.db,
    newSitting(server, family.child.id),
    findingsOn(pointId, { alone: 1, missed: 2 }),
  );
  expect((await read('courses')).slice(0, 3)).toMatchObject([
    { kind: 'sync', weakPoint: null },
    { kind: 'sync', weakPoint: null },
    { id: course.id, weakPoint: { id: pointId, right: 1, total: 3, source: 'paper' } },
  ]);
});

test('the phone foresees what each quiz, and a redo, does to the map and Home', async () => {
  const progressOn = ({ stars, maths: { textbook, next } }) => ({ stars, textbook, next });
  for (const [place, right, stars] of [
    [0, 0, 1],
    [1, 5, 3],
    [1, 3, 2],
    [0, 3, 2],
    [2, 5, 3],
  ]) {
    const { id } = family.lessons[place];
    const [map, home] = [await mapOf(), await read('home')];
    await takeQuiz(family, id, right);
    const foreseen = mapAfterQuiz(map, id, stars);
    expect(foreseen).toEqual(await mapOf());
    expect(progressOn(homeAfterQuiz(home, id, map, foreseen))).toEqual(progressOn(await read('home')));
  }
});
