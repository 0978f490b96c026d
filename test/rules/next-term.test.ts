import { expect, test } from 'vitest';
import { englishEditions } from '@/content/english';
import { nextTermChanges } from '@/server/children/next-term';

const mathsBook = (publisher, grade, term) => ({
  id: `${publisher} ${grade} ${term}`,
  subject: 'maths',
  publisher,
  grade,
  term,
});
const editions = [
  ...englishEditions,
  mathsBook('bnu', 2, 'spring'),
  mathsBook('pep', 3, 'autumn'),
  mathsBook('bnu', 3, 'autumn'),
  mathsBook('pep', 3, 'spring'),
];

const SECOND_SPRING = {
  grade: 2,
  term: 'spring',
  mathsEditionId: 'bnu 2 spring',
  englishEditionId: 'english-fltrpsl-2b',
};
const THIRD_AUTUMN = { grade: 3, term: 'autumn', mathsEditionId: 'bnu 3 autumn', englishEditionId: 'english-fltrp-3a' };
const THIRD_SPRING = { grade: 3, term: 'spring', mathsEditionId: 'pep 3 spring', englishEditionId: 'english-fltrp-3b' };

const moveOn = (child, leaving = child) => nextTermChanges(child, leaving, editions);

test('spring leads to the next grade, with the same publishers', () => {
  expect(moveOn(SECOND_SPRING)).toEqual(THIRD_AUTUMN);
});

test('a publisher with no next book gives way to the commonest', () => {
  expect(moveOn(THIRD_AUTUMN)).toEqual(THIRD_SPRING);
});

test('a repeated request moves no further', () => {
  expect(moveOn(THIRD_AUTUMN, SECOND_SPRING)).toEqual({});
});

test('having nowhere to go is explained', () => {
  expect(() => moveOn(THIRD_SPRING)).toThrow('no maths book for grade 4');
  expect(() => moveOn({ grade: 6, term: 'spring' })).toThrow('last term');
});
