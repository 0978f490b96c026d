import { expect, test } from 'vitest';
import { masteryLevel, standingFrom, weakestFirst } from '@/shared/mastery';

const tally = (right, total) => ({ right, total });

test.each([
  [0, 'weak'],
  [49, 'weak'],
  [49.5, 'weak'],
  [50, 'shaky'],
  [79, 'shaky'],
  [79.5, 'shaky'],
  [80, 'mastered'],
  [100, 'mastered'],
])('%s per cent is %s', (percent, level) => {
  expect(masteryLevel(2 * percent, 200)).toBe(level);
});

test('one good quiz outweighs any number of older misses', () => {
  expect(standingFrom([tally(4, 5), tally(0, 40)])).toEqual({ level: 'mastered', right: 4, total: 5 });
});

test('one stray problem neither undoes mastery nor earns it', () => {
  expect(standingFrom([tally(0, 1), tally(5, 5)]).level).toBe('mastered');
  expect(standingFrom([tally(1, 1), tally(1, 5)]).level).toBe('weak');
});

test('many misses are weaker than one', () => {
  expect([tally(3, 5), tally(0, 1), tally(0, 5)].sort(weakestFirst)).toEqual([tally(0, 5), tally(0, 1), tally(3, 5)]);
});

test('a single miss does not outrank three misses in five', () => {
  expect([tally(0, 1), tally(2, 5)].sort(weakestFirst)).toEqual([tally(2, 5), tally(0, 1)]);
});
