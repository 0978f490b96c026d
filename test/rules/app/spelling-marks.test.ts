import { expect, test } from 'vitest';
import { spellingMarks } from '@/lib/spelling-marks';

test.each([
  ['aple', 'apple', 'ap_le'],
  ['appel', 'apple', 'appEl_'],
  ['kat', 'cat', 'Kat'],
  ['ｃａｔｔ。', 'cat', 'catT'],
])('%s for %s is marked %s, with wrong letters in capitals', (given, expected, shown) => {
  const marks = spellingMarks(given, expected);
  expect(marks.map(({ letter, mark }) => (mark === 'wrong' ? letter.toUpperCase() : letter)).join('')).toBe(shown);
});
