import { expect, test } from 'vitest';
import { getCurrentPosition, listMapRows } from '@/app/map/map-rows';

const createUnits = (...statusesByUnit) =>
  statusesByUnit.map((statuses, unitIndex) => ({
    lessons: statuses.map((status, lessonIndex) => ({ id: `${unitIndex}.${lessonIndex}`, status })),
  }));

test('the current lesson is the last one that the school position opened', () => {
  const units = createUnits(['available'], ['available', 'available', 'locked'], ['locked']);
  expect(getCurrentPosition(units)).toMatchObject({ unitIndex: 1, lesson: { id: '1.1' } });
});

test('a lesson in progress takes precedence within the current unit', () => {
  expect(getCurrentPosition(createUnits(['inProgress', 'available'])).lesson.id).toBe('0.0');
});

test('a completed course has no current lesson and defaults to unit 0', () => {
  expect(getCurrentPosition(createUnits(['completed'], ['completed']))).toEqual({ unitIndex: 0, lesson: undefined });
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
