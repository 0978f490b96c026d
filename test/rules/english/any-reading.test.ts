import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scoreReading } from '@/server/english/score-reading';
import { jumbleOf } from '@/test/support/jumble';

const LINES = ["It's 7:30. Let's go!", 'I have twenty-one schoolbags.', 'Hi'];
const PIECES = [
  ...".,'’-:$%019 \0好",
  "it's ",
  'twenty ',
  'school ',
  'bag ',
  'constructor ',
  '__proto__ ',
  '1st',
  '9'.repeat(400),
];

test('whatever a transcriber hears scores from 0 to 100, with a mark for each word of the line', () =>
  fc.assert(
    fc.asyncProperty(fc.constantFrom(...LINES), jumbleOf(PIECES, 40).filter(Boolean), async (line, transcript) => {
      const { score, words } = await scoreReading(line, { transcript, confidence: null });
      expect(score).toBeGreaterThanOrEqual(0);
      expect(score).toBeLessThanOrEqual(100);
      expect(words.map(({ text }) => text).join(' ')).toBe(line);
    }),
    { seed: 8 },
  ));
