import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { marked, readPhoto, sample } from '@/test/support/read-photo';

test('finds the two lost carries on a page photographed sideways', async () => {
  const page = await readPhoto(await sharp(sample('carries')).rotate(90).toBuffer());
  expect(page.turn).toBe(270);
  expect(marked(page, 'wrong')).toEqual(['36+27= 53', '248+135= 373']);
  expect(marked(page, 'right')).toHaveLength(13);
});

test('marks most of a mixed unit test with no model, and leaves the rest to be ticked', async () => {
  const page = await readPhoto(sample('unit-test'));
  expect(marked(page, 'wrong')).toEqual(['24×3= 62', '2时=( )分 200', '216×4= 844']);
  expect(marked(page, 'right')).toHaveLength(16);
  expect(page.questions.filter(({ doubt }) => doubt === 'key').map(({ form }) => form)).toEqual([
    'fill',
    'choice',
    'word',
    'word',
  ]);
});

test('marks the spelling and meanings of an English test', async () => {
  const page = await readPhoto(sample('english'));
  expect(page.questions.map(({ subject }) => subject)).toEqual(Array(13).fill('english'));
  expect(page.questions.filter(({ mark }) => mark === 'wrong').map(({ answer }) => answer)).toEqual([
    'libary',
    'freind',
    'A',
  ]);
  expect(marked(page, 'right')).toHaveLength(7);
});

test('finds no question on bare paper', async () => {
  const bare = await sharp({ create: { width: 600, height: 800, channels: 3, background: '#eee' } })
    .png()
    .toBuffer();
  expect((await readPhoto(bare)).questions).toEqual([]);
});

test('asks about a stacked answer whose fraction bar is not detected', async () => {
  const { questions } = await readPhoto(readFileSync(new URL('missed-fraction-bar.jpg', import.meta.url)));
  expect(questions.find(({ text }) => text === '3/4÷2/5=')).toMatchObject({ mark: 'unsure', doubt: 'reading' });
});
