/** Draws the sample papers. It needs the Noto CJK fonts. */
import { writeFile } from 'node:fs/promises';
import { runProgram } from '@/server/process';
import { seededRandom } from '@/shared/random';
import { drawHand } from './hand';
import { photograph } from './photograph';
import { SAMPLE_SHEETS } from './sample-sheets';
import { SAMPLE_PAPERS } from './samples';
import { drawSheet } from './sheet';
import { firstOf, HAND_FACES, SONG, TEXTBOOK_SIGNS, TIMES } from './typefaces';

const TIDY_HAND = { size: 1.3, stretch: 1, spacing: 0.16, noughtSize: 0.95, untidiness: 0.45, opacity: 0.85 };

runProgram(async () => {
  for (const [index, { id, file }] of SAMPLE_PAPERS.entries()) {
    const random = seededRandom(index + 1);
    const pen = drawHand(random);
    const face = firstOf((character) => (/[a-z]/.test(character) ? HAND_FACES.schoolbell(character) : null), pen.face);
    const print = { face: firstOf(TEXTBOOK_SIGNS, TIMES, SONG), size: 19, stretch: 1, signSpace: 0.05 };
    const sheet = drawSheet(
      { ...print, random, hand: { ...pen, ...TIDY_HAND, face } },
      SAMPLE_SHEETS[id],
      id === 'unit-test' ? 1.4 : 2.8,
    );
    await writeFile(
      file,
      await photograph(random, sheet, { tilt: index % 2 ? 1.2 : -1.5, blur: 0.5, shadow: 0.16, curl: 0.006 }),
    );
  }
});
