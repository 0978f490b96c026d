import { around } from '@/server/papers/reading/geometry';
import { confidenceOf, type Glyph } from '@/server/papers/reading/glyphs';
import type { Line } from '@/server/papers/reading/lines';
import { mean } from '@/shared/numbers';
import { choice, trueOrFalse } from './choice';
import { columnSum, longDivision } from './column';
import { comparison } from './comparison';
import { sizeOf, type Draft } from './draft';
import { fillIns } from './fill-in';
import { joinFractionBlanks } from './fraction-blanks';
import { missingNumber } from './missing-number';
import { withoutNumbers, type NumberedLine } from './numbering';
import { detectUnreadSum, oneLineSum } from './one-line';
import { findParagraphs, type Paragraph } from './paragraphs';
import { inReadingOrder } from './reading-order';
import { isHeading } from './sections';
import { hasWords, splitSums } from './split';
import { BARE_SOLUTION, equation, steps } from './steps';
import { wordProblem } from './word-problem';

/** Forms that take several lines come first, or their working would be read as sums of its own. */
const SUM_FORMS = [columnSum, longDivision, equation, steps, comparison, missingNumber, oneLineSum];
/** Below this mean confidence, a question is the grain of a desk or a blur. */
const LEGIBLE = 0.58;
const SHORTEST_SENTENCE = 5;

function questionsInWords(paragraph: Paragraph, lines: NumberedLine[]): Draft[] {
  if (isHeading(paragraph[0]) || paragraph.flatMap(({ glyphs }) => glyphs).length < SHORTEST_SENTENCE) return [];
  const closed = choice(paragraph) ?? trueOrFalse(paragraph);
  const drafts = closed ? [closed] : fillIns(paragraph);
  const story = drafts.length === 0 && wordProblem(paragraph, lines);
  return story ? [story] : drafts;
}

const isLegible = ({ parts }: Draft) =>
  mean(parts.flatMap((part) => (typeof part === 'string' ? [] : part.map(confidenceOf)))) > LEGIBLE;

/** Among handwritten answers, a sum with a printed answer is a worked example. */
function withoutExamples(drafts: Draft[]): Draft[] {
  const answered = drafts.filter(({ blanks }) => blanks.some(({ glyphs }) => glyphs.length > 0));
  // A worked example of an equation shows its steps, so a solution directly below one is the child's.
  const printed = answered.filter(
    ({ lines }) =>
      !BARE_SOLUTION.test(lines[1]?.text ?? '') &&
      lines.every(({ glyphs }) => glyphs.every(({ isHandwritten }) => !isHandwritten)),
  );
  // A neat hand passes for print, so a sum that stands in a column of others is kept.
  const isListed = ({ form, lines }: Draft) =>
    drafts.some(
      (other) =>
        other.form === form &&
        !printed.includes(other) &&
        Math.abs(around(other.lines).left - around(lines).left) < sizeOf(lines.flatMap(({ glyphs }) => glyphs)),
    );
  return printed.length > drafts.length / 3
    ? drafts
    : drafts.filter(
        (draft) => !printed.includes(draft) || !['line', 'fraction', 'steps'].includes(draft.form) || isListed(draft),
      );
}

/** Finds the questions of a maths paper among its lines. */
export function layOut(sheetLines: Line[]): Draft[] {
  const lines = withoutNumbers(joinFractionBlanks(sheetLines).flatMap(splitSums));
  const free = new Set<Line>(lines);
  const drafts: Draft[] = [];
  const take = (draft: Draft | null) => {
    if (!draft) return;
    draft.lines.forEach((line) => free.delete(line));
    const firstLine = lines.find(({ glyphs }) => glyphs[0] === draft.lines[0]?.glyphs[0]);
    drafts.push({ ...draft, number: firstLine?.number, isNumberAmbiguous: firstLine?.isNumberAmbiguous });
  };

  let story: Glyph[] = [];
  for (const paragraph of findParagraphs(lines)) {
    const found = free.has(paragraph[0]) ? questionsInWords(paragraph, lines) : [];
    const [{ number }] = paragraph;
    const isPart = number.startsWith('(');
    found.forEach((draft) => take(isPart && story.length > 0 ? { ...draft, parts: [story, ...draft.parts] } : draft));
    // A story that asks nothing itself belongs to each of the numbered parts below it.
    if ((number && !isPart) || isHeading(paragraph[0])) {
      story =
        number && found.length === 0 && /\d/.test(paragraph[0].text) ? paragraph.flatMap(({ glyphs }) => glyphs) : [];
    }
    paragraph.filter(({ text }) => found.length > 0 || hasWords(text)).forEach((line) => free.delete(line));
  }
  for (const form of SUM_FORMS) for (const line of free) take(form(line, [...free]));

  const legible = drafts.filter(isLegible);
  // A page with no legible question stays unreadable, so that the family is asked for a new photo.
  if (legible.length === 0) return [];
  const illegibleLines = drafts
    .filter((draft) => draft.form === 'line' && !isLegible(draft))
    .flatMap((draft) => draft.lines);
  const unreadSums = [...free, ...illegibleLines].flatMap((line) => detectUnreadSum(line) ?? []);
  return inReadingOrder([...withoutExamples(legible), ...unreadSums]);
}
