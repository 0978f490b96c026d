import { expect, test } from 'vitest';
import { lessonsAtPage, lessonStatuses } from '@/shared/unlocking';

const STATUSES = { l: 'locked', a: 'available', i: 'inProgress', c: 'completed' };
const spelt = (letters) => [...letters].map((letter) => STATUSES[letter]);

test.each([
  ['only the first lesson is open at the start', '....', {}, 'alll'],
  ['an unfinished lesson opens nothing', 'i...', {}, 'illl'],
  ['a completed lesson opens the next alone', 'c...', {}, 'call'],
  ['school opens every lesson that it has reached', '....', { reachedAtSchool: 3 }, 'aaal'],
  ['what was done ahead stays when the page is taken back', '..c.', {}, 'alca'],
  ['no subscription locks even completed lessons', 'ci..', { needsSubscription: true }, 'llll'],
])('%s', (_title, stored, facts, expected) => {
  expect(lessonStatuses({ stored: spelt(stored), reachedAtSchool: 0, needsSubscription: false, ...facts })).toEqual(
    spelt(expected),
  );
});

const unit = (pageStart, lessons) => ({
  pageStart,
  lessons: Object.entries(lessons).map(([id, page]) => ({ id, pageStart: page })),
});
const BOOK = [
  unit(2, { a: 2, b: 5, c: 5 }),
  unit(10, { d: null, e: null }),
  unit(null, { f: null }),
  unit(30, { g: 30, h: null, i: 36 }),
];

test.each([
  [1, 'a'],
  [4, 'a'],
  [5, 'bc'],
  [19, 'de'],
  [35, 'gh'],
  [36, 'i'],
])('page %i belongs to %s', (page, ids) => {
  expect(lessonsAtPage(BOOK, page).map(({ id }) => id)).toEqual([...ids]);
});

test('a book without pages has no lesson on any', () => {
  expect(lessonsAtPage([unit(null, { a: null })], 5)).toEqual([]);
});
