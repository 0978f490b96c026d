import { around, overlapX } from '@/server/papers/reading/geometry';
import { isWrittenByHand } from '@/server/papers/reading/lines';
import { sizeOf } from './draft';
import { dropBetween } from './neighbours';
import type { NumberedLine } from './numbering';
import { isHeading } from './sections';
import { hasWords } from './split';

/** Lines of words that are read as one text. */
export type Paragraph = [NumberedLine, ...NumberedLine[]];

const OPTION = /^[A-D][.、,]/;
const ROW_REACH = 3.2;
/** A sentence's last brackets may stand at the far margin. */
const FARTHEST_BRACKETS = 32;

function carriesRowOn(last: NumberedLine, line: NumberedLine): boolean {
  const gap = (line.left - last.right) / sizeOf(last.glyphs);
  const isFarPiece = OPTION.test(line.text) || /^…*\([^()]?\)$/.test(line.text);
  return (
    gap > -1 &&
    gap < (isFarPiece ? FARTHEST_BRACKETS : 4) &&
    Math.abs(dropBetween(last, line)) < 0.7 + 0.07 * gap &&
    (isFarPiece || !/[。?]$/.test(last.text))
  );
}

function startsNextRow(paragraph: Paragraph, rowStart: NumberedLine, line: NumberedLine): boolean {
  const drop = dropBetween(rowStart, line);
  if (drop < 0.7 || drop > ROW_REACH || overlapX(around(paragraph), line) < -sizeOf(line.glyphs)) return false;
  if (OPTION.test(line.text)) return true;
  const isAligned = line.left - paragraph[0].left < 4 * sizeOf(rowStart.glyphs);
  const text = paragraph.map((each) => each.text).join('');
  const isOpen = !/[。?.):]$/.test(text);
  const isWorking = /^答|=/.test(line.text) && isWrittenByHand(line.glyphs);
  const isWording = hasWords(line.text)
    ? isOpen || paragraph[0].number !== '' || !/[(?]/.test(text)
    : isOpen && /[。?]$|^\([^=]*$/.test(line.text);
  return isAligned && isWording && !isWorking;
}

/** Gathers wrapped lines, options and far brackets under the line that each question begins with. */
export function findParagraphs(lines: NumberedLine[]): Paragraph[] {
  const free = new Set(lines);
  const paragraphs: Paragraph[] = [];
  const isTail = (line: NumberedLine) =>
    !line.number &&
    [...free].some((other) => other !== line && (other.number || hasWords(other.text)) && carriesRowOn(other, line));
  const goesOnInWords = (line: NumberedLine) =>
    line.number &&
    lines.some(
      (other) => !other.number && (/^\([√×]?\)$/.test(other.text) || hasWords(other.text)) && carriesRowOn(line, other),
    );

  for (const first of lines) {
    if (
      !free.has(first) ||
      !(hasWords(first.text) || goesOnInWords(first) || /\([√×]\)$/.test(first.text)) ||
      isTail(first)
    )
      continue;
    const paragraph: Paragraph = [first];
    const nextQuestion = lines.find((line) => line.number && overlapX(first, line) > 0 && dropBetween(first, line) > 1);
    free.delete(first);
    for (let [rowStart, last] = [first, first]; !isHeading(first);) {
      const followers = [...free]
        .filter((line) => !line.number && !isHeading(line) && !(nextQuestion && dropBetween(nextQuestion, line) > -0.6))
        .sort((a, b) => a.left - b.left);
      const beside = followers.find((line) => carriesRowOn(last, line));
      const [below] = followers
        .filter((line) => startsNextRow(paragraph, rowStart, line))
        .sort((a, b) => Math.round(dropBetween(b, a) / 2));
      const next = beside ?? below;
      if (!next) break;
      [rowStart, last] = [beside ? rowStart : next, next];
      paragraph.push(next);
      free.delete(next);
    }
    paragraphs.push(paragraph);
  }
  return paragraphs;
}
