import { around } from '@/server/papers/reading/geometry';
import { confidenceOf } from '@/server/papers/reading/glyphs';
import type { Line } from '@/server/papers/reading/lines';
import { mean, median } from '@/server/papers/reading/statistics';
import { choice, trueOrFalse } from './choice';
import { columnSum, longDivision } from './column';
import { comparison } from './comparison';
import { sizeOf, type Draft } from './draft';
import { fillIns } from './fill-in';
import { missingNumber } from './missing-number';
import { withoutNumbers, type NumberedLine } from './numbering';
import { oneLineSum } from './one-line';
import { findParagraphs, isHeading, type Paragraph } from './paragraphs';
import { inReadingOrder } from './reading-order';
import { hasWords, splitSums } from './split';
import { equation, steps } from './steps';
import { wordProblem } from './word-problem';

/** Forms that take several lines come first, or their working would be read as sums of its own. */
const SUM_FORMS = [columnSum, longDivision, equation, steps, comparison, missingNumber, oneLineSum];
/** Below this mean confidence, a question is the grain of a desk or a blur. */
const LEGIBLE = 0.7;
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
  const printed = answered.filter(({ lines }) =>
    lines.every(({ glyphs }) => glyphs.every(({ isHandwritten }) => !isHandwritten)),
  );
  return printed.length > drafts.length / 3 ? drafts : drafts.filter((draft) => !printed.includes(draft));
}

/** Finds the questions of a maths paper among its lines. */
export function layOut(sheetLines: Line[]): Draft[] {
  const lines = withoutNumbers(sheetLines.flatMap(splitSums));
  const free = new Set<Line>(lines);
  const drafts: Draft[] = [];
  const take = (draft: Draft | null) => {
    draft?.lines.forEach((line) => free.delete(line));
    if (draft) drafts.push(draft);
  };

  for (const paragraph of findParagraphs(lines)) {
    const found = free.has(paragraph[0]) ? questionsInWords(paragraph, lines) : [];
    found.forEach(take);
    paragraph.filter(({ text }) => found.length > 0 || hasWords(text)).forEach((line) => free.delete(line));
  }
  for (const form of SUM_FORMS) for (const line of free) take(form(line, [...free]));

  const placed = withoutExamples(drafts.filter(isLegible)).map((draft) => ({ ...around(draft.lines), draft }));
  return inReadingOrder(placed, median(lines.map(({ glyphs }) => sizeOf(glyphs)))).map(({ draft }) => draft);
}
