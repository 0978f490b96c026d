import { expect, test } from 'vitest';
import { keepSumsTogether, splitForStacking } from '@/lib/stacked-text';

test('text with no fraction is left whole', () => {
  expect(splitForStacking('60 km/h')).toBeNull();
});

test('a mixed number stays in one piece with its full stop', () => {
  expect(splitForStacking('是1 3/4。')).toEqual([['是'], ['1', { top: '3', bottom: '4' }, '。']]);
});

test('a blank stacks like a number', () => {
  expect(splitForStacking('□/8')).toEqual([[{ top: '□', bottom: '8' }]]);
});

test('an ordered pair has no breaking space', () => {
  expect(keepSumsTogether('Yes, (3, 4)')).toBe('Yes, (3,\u00a04)');
});

test('an ordered pair beside a fraction is one word', () => {
  expect(splitForStacking('1/2 at (3, 4)')).toContainEqual(['(3, 4)']);
});
