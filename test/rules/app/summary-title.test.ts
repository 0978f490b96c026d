import { expect, test } from 'vitest';
import { getSummaryTitleKey } from '@/app/lesson/summary-title';

test.each([
  [2, 1, 'lesson.summary.title'],
  [1, 2, 'lesson.summary.helpedTitle'],
  [0, 2, 'lesson.summary.helpedTitle'],
  [0, 0, 'lesson.summary.unsolvedTitle'],
])('%i solved alone and %i with help is headed by %s', (alone, withHelp, expected) => {
  expect(getSummaryTitleKey({ alone, withHelp })).toBe(expected);
});
