import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { CLIP_FOLDER, clipName, spokenTexts } from '@/content/english/audio';
import { sum } from '@/shared/numbers';

const recorded = new Set(readdirSync(CLIP_FOLDER));

test('everything that is played has a clip of its own; run `npm run clips` if not', () => {
  const texts = spokenTexts();
  expect(texts.filter((text) => !recorded.has(clipName(text)))).toEqual([]);
  expect(recorded.size).toBe(texts.length);
});

test('the clips take at most 20 MB', () => {
  expect(sum([...recorded].map((name) => statSync(path.join(CLIP_FOLDER, name)).size))).toBeLessThan(20e6);
});
