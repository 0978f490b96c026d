import { expect, test } from 'vitest';
import { splitForStacking } from '@/lib/stacked-text';

test('text with no fraction is left whole', () => {
  expect(splitForStacking('60 km/h')).toBeNull();
});

test('a mixed number stays in one piece with its full stop', () => {
  expect(splitForStacking('是1 3/4。')).toEqual([['是'], ['1', { top: '3', bottom: '4' }, '。']]);
});

test('a blank stacks like a number', () => {
  expect(splitForStacking('□/8')).toEqual([[{ top: '□', bottom: '8' }]]);
});
