import { spell } from '@/server/papers/reading/decode';
import { around, grow, holdsMiddleOf, middleY, overlapX } from '@/server/papers/reading/geometry';
import { isWrittenByHand, type Line } from '@/server/papers/reading/lines';
import { blanksAt } from './blanks';
import { filledBlank, matching, sizeOf, type Draft } from './draft';
import type { NumberedLine } from './numbering';
import type { Paragraph } from './paragraphs';
import { hasWords } from './split';
import { resultOf } from './steps';

const ASKS = /\d.*(?:\?|多少|几|求)|(?:多少|几).*\?/;
/** In heights of the question's writing. */
const SPACE_FOR_WORKING = { across: 8, down: 18 };

const isConclusion = ({ text, glyphs }: Line) =>
  /^答/.test(text) || (hasWords(text) && !text.includes('=') && isWrittenByHand(glyphs));

/** A story with a question, and in the space below it the child's sums and closing sentence. */
export function wordProblem(paragraph: Paragraph, lines: NumberedLine[]): Draft | null {
  const glyphs = paragraph.flatMap((line) => line.glyphs);
  if (!ASKS.test(spell(glyphs)) || /^答/.test(spell(glyphs))) return null;
  const [story, size] = [around(paragraph), sizeOf(glyphs)];
  const others = lines.filter((line) => !paragraph.includes(line) && middleY(line) > story.bottom - size / 2);
  const beginsNext = (line: NumberedLine) =>
    line.number ||
    (hasWords(line.text) && line.text.length > 6 && !isConclusion(line) && !isWrittenByHand(line.glyphs));
  const next = others.find((line) => overlapX(story, line) > 0 && beginsNext(line));
  const room = {
    left: story.left - 2 * size,
    right: story.right + SPACE_FOR_WORKING.across * size,
    top: story.bottom,
    bottom: Math.min(next?.top ?? Infinity, story.bottom + SPACE_FOR_WORKING.down * size),
  };

  const written = others.filter(
    (line) =>
      holdsMiddleOf(grow(room, 0, size / 2), line) &&
      !beginsNext(line) &&
      (isWrittenByHand(line.glyphs) || /^答|=/.test(line.text)),
  );
  const sums = written.filter((line) => /=.*\d|\d\)?[-+×÷]\(?\d/.test(line.text) && !isConclusion(line));
  const stated = written
    .filter(isConclusion)
    .flatMap((line) => blanksAt(line.glyphs, /\d(?:[\d./]*\d)?%?/g, filledBlank));
  const results = sums.filter(({ text }) => text.includes('=')).map(resultOf);
  // A closing sentence may repeat the story's own numbers, and handwritten words are easily taken for digits.
  const concluded = stated.filter(
    (blank) => results.length === 0 || results.some((result) => spell(result.glyphs) === spell(blank.glyphs)),
  );
  const blanks = concluded.length > 0 ? concluded : results.slice(-1);
  return {
    form: 'word',
    parts: [glyphs],
    blanks:
      blanks.length > 0
        ? blanks
        : [
            {
              glyphs: written.flatMap((line) => (line.text.length > 1 ? line.glyphs : [])),
              room: { ...room, bottom: room.top + 3 * size },
            },
          ],
    working: sums.map((line) => matching(line.glyphs, /[=(\d].*(?:[\d%]|(?<=\d)\))/)),
    lines: [...paragraph, ...written],
  };
}
