import { expect, test } from 'vitest';
import { mistakeOn } from '@/server/mistakes/cause';
import { units } from './units';

const oneFromEach = (kind, some = units) => some.map(({ items }) => items.find(({ id }) => id.split('.')[1] === kind));
const errorTypes = (items, given = 'zzz') => [...new Set(items.map((item) => mistakeOn(item, given).errorType))];

test.each([
  ['spell', 'spelling'],
  ['meaning', 'vocabulary'],
  ['listen', 'vocabulary'],
  ['reorder', 'grammar'],
])('a wrong answer to a %s item is an error of %s', (kind, errorType) => {
  expect(errorTypes(oneFromEach(kind))).toEqual([errorType]);
});

test('a wrong gap is an error of grammar, but of vocabulary where phonics offers words that sound alike', () => {
  const phonics = units.filter(({ source }) => source.topic === 'phonics');
  const others = units.filter((unit) => !phonics.includes(unit));
  expect(errorTypes(oneFromEach('fill', others))).toEqual(['grammar']);
  expect(errorTypes(oneFromEach('fill', phonics))).toEqual(['vocabulary']);
});

test('an English item left empty is unanswered', () => {
  expect(errorTypes(units[0].items, null)).toEqual(['unanswered']);
});
