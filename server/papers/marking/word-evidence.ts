import { sizeOf, type Blank } from '@/server/papers/layout/draft';
import { ALPHABETS } from '@/server/papers/reading/alphabets';
import { decode, logChance, restrict, spell } from '@/server/papers/reading/decode';
import { grow } from '@/server/papers/reading/geometry';
import { UNREAD } from '@/server/papers/reading/lines';
import { look } from '@/server/papers/reading/look';
import type { Sheet } from '@/server/papers/reading/sheet';
import { inTurn, isBare, type AnswerEvidence } from './evidence';

/** Room around the writing, in its own heights. Children space their letters widely, so one view is narrowed. */
const VIEWS = [
  { margin: 0.5, stretch: 1 },
  { margin: 0.75, stretch: 0.8 },
  { margin: 0.6, stretch: 1.3 },
];
// Logs of how many times less likely the right word is than the best reading.
const BENEFIT_OF_DOUBT = { usual: 0.7, lookAlike: 2.5 };
const RULED_OUT = 4;
const LOOK_ALIKES = ['aou', 'uv', 'nhr', 'il', 'lt', 'tf', 'ec', 'gqy', 'ad'];

const lettersOf = (text: string) => text.toLowerCase().replace(/[^a-z]/g, '');

const looksLike = (seen: string, word: string) =>
  seen.length === word.length &&
  [...seen].every(
    (letter, at) =>
      letter === word[at] || LOOK_ALIKES.some((group) => group.includes(letter) && group.includes(word.charAt(at))),
  );

/** A gap between a child's letters is no space, where the answer is one word. */
const spacedLike = (word: string | undefined, seen: string) =>
  word?.includes(' ') === false ? seen.replace(/(?<!^(?:an?|the)) /gi, '') : seen;

/** A second look at a handwritten word. It is misspelt only if every view reads it alike, and no slip of the eye explains it. */
export async function checkWord(sheet: Sheet, blank: Blank): Promise<AnswerEvidence> {
  const seen = spell(blank.glyphs) || (isBare(sheet, blank.room) ? '' : UNREAD);
  if (lettersOf(seen).length < 2) return { best: seen, nearestTo: () => seen, rulesOutAllBut: () => seen === '' };

  const size = sizeOf(blank.glyphs);
  const views = await inTurn(VIEWS, async ({ margin, stretch }) =>
    restrict(await look(sheet, grow(blank.room, 0.45 * size, margin * size), stretch), ALPHABETS.word),
  );
  const readings = views.map((frames) => spell(decode(frames)));
  const agreed = readings.find((reading, index) => readings.lastIndexOf(reading) > index) ?? lettersOf(seen);
  const best = agreed === lettersOf(seen) && !/\b[b-z]\b/.test(seen) ? seen : agreed;
  const behind = (word: string) =>
    Math.min(...views.map((frames, at) => logChance(frames, readings[at] ?? '') - logChance(frames, lettersOf(word))));
  return {
    best,
    nearestTo: (word) =>
      word &&
      (lettersOf(word) === lettersOf(seen) ||
        behind(word) < (looksLike(agreed, lettersOf(word)) ? BENEFIT_OF_DOUBT.lookAlike : BENEFIT_OF_DOUBT.usual))
        ? word
        : spacedLike(word, best),
    rulesOutAllBut: (word = '') =>
      readings.every((reading) => reading === agreed) &&
      behind(word) > RULED_OUT &&
      !looksLike(agreed, lettersOf(word)),
  };
}
