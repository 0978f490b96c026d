import { expect, test } from 'vitest';
import { englishWords, pictureSvg } from '@/content/english';
import { listeningItem } from '@/content/english/items/listening';
import { units } from './units';

test('every picture that a word names exists', async () => {
  const names = [...new Set(englishWords.flatMap(({ picture }) => picture ?? []))];
  const drawn = await Promise.all(names.map(pictureSvg));
  expect(names.filter((_, index) => !drawn[index]?.startsWith('<svg '))).toEqual([]);
});

test.each(['no-such-picture', 'constructor', ''])('"%s" is no picture', async (name) => {
  expect(await pictureSvg(name)).toBeUndefined();
});

test.each([
  ['[cats/foxes/ducks]', ['cat', 'duck', 'fox']],
  ['[orange#colour/red/blue]', ['colour-blue', 'colour-orange', 'colour-red']],
  ['[mother/sister/cat]', []],
  ['[gift/present/cat]', []],
  ['[zoo/dog/cat]', []],
])('the choices %s show pictures only if each is unmistakable', (choices, pictures) => {
  const { answer } = listeningItem(units[0].unit, `Look: ${choices}. | 看。`);
  expect(answer.options.flatMap(({ picture }) => picture ?? []).sort()).toEqual(pictures);
});
