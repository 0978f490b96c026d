import { expect, test } from 'vitest';
import { getCurrentPosition, listMapRows } from '@/app/map/map-rows';

const createUnits = (...statusesByUnit) =>
  statusesByUnit.map((statuses, unitIndex) => ({
    lessons: statuses.map((status, lessonIndex) => ({ id: `${unitIndex}.${lessonIndex}`, status })),
  }));

test('the current lesson is the school lesson, even if its page opened later lessons', () => {
  const units = createUnits(['available'], ['available', 'available', 'locked'], ['locked']);
  expect(getCurrentPosition({ units, schoolLessonId: '1.0' })).toMatchObject({ unitIndex: 1, lesson: { id: '1.0' } });
});

test('a lesson in progress takes precedence over an available one', () => {
  const units = createUnits(['available', 'inProgress', 'available']);
  expect(getCurrentPosition({ units, schoolLessonId: null }).lesson.id).toBe('0.1');
});

test('the school lesson takes precedence over an earlier lesson in progress', () => {
  const units = createUnits(['inProgress'], ['available']);
  expect(getCurrentPosition({ units, schoolLessonId: '1.0' }).lesson.id).toBe('1.0');
});

test('earlier lessons are current once all from the school lesson onward are completed', () => {
  const units = createUnits(['available', 'available'], ['completed']);
  expect(getCurrentPosition({ units, schoolLessonId: '1.0' }).lesson.id).toBe('0.0');
});

test('a completed course has no current lesson and defaults to unit 0', () => {
  const units = createUnits(['completed'], ['completed']);
  expect(getCurrentPosition({ units, schoolLessonId: null })).toEqual({ unitIndex: 0, lesson: undefined });
});

test('only expanded units contribute lesson rows', () => {
  const rows = listMapRows(createUnits(['completed'], ['available', 'locked']), (unitIndex) => unitIndex === 1);
  expect(rows.map(({ unitIndex, lesson }) => lesson?.id ?? `unit ${unitIndex}`)).toEqual([
    'unit 0',
    'unit 1',
    '1.0',
    '1.1',
  ]);
});
