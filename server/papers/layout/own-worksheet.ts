import { byMiddle } from '@/server/papers/reading/geometry';
import { lineOf, type Line } from '@/server/papers/reading/lines';
import type { Answer } from '@/shared/answer';
import type { PrintedQuestion, QuestionForm } from '@/shared/paper';
import { questionCode } from '@/shared/question-code';
import { bracketBlanks } from './blanks';
import { blankAfter, matching, type Draft } from './draft';
import { withSingleBrackets } from './mend';
import { dropBetween } from './neighbours';

const FORMS: Partial<Record<Answer['kind'], QuestionForm>> = { choice: 'choice', comparison: 'compare' };
/** A list, a time or a ratio has marks between its numbers that are easily misread. */
const SURELY_READ: Answer['kind'][] = ['number', 'remainder', 'estimate', 'choice', 'comparison', 'words'];
const LABEL = /(\d{6}) ?(?:答|An|\D{1,6}:)/;
const SAME_ROW = 0.9;

/** The unit is printed after the brackets, so only the number is looked for in them. */
export const inBrackets = (answer: Answer): Answer =>
  answer.kind === 'number' ? { kind: 'number', value: answer.value, form: answer.form } : answer;

function draftAt(label: Line, lines: Line[], { item, text, subject }: PrintedQuestion): Draft {
  const row = lines.filter((line) => line.left >= label.left && Math.abs(dropBetween(label, line)) < SAME_ROW);
  const { glyphs } = withSingleBrackets(lineOf(row.flatMap((line) => line.glyphs)));
  const [bracketed] = bracketBlanks(glyphs, () => true);
  const lead = matching(glyphs, /^[^(]*\(|^.*?\d{6}[^\d:]*:?/);
  const written = glyphs.slice(lead.length).filter(({ isHandwritten }) => isHandwritten);
  return {
    form: FORMS[item.answer.kind] ?? 'fill',
    subject,
    printed: item,
    parts: [text],
    blanks: [bracketed ?? blankAfter(lead, written)],
    working: [],
    mayBePartial: !bracketed || !SURELY_READ.includes(item.answer.kind),
    lines: row,
  };
}

/**
 * The answers on a worksheet of ours, found by the codes beside them. Its words and figures are known already, so none
 * of them is read, and it makes no difference what language they are in.
 */
export const layOutWorksheet = (lines: Line[], printed: PrintedQuestion[]): Draft[] =>
  lines.flatMap((line) => {
    const code = LABEL.exec(line.text)?.[1];
    const question = code && printed.find(({ item }) => questionCode(item) === code);
    return question ? [draftAt(line, lines.toSorted(byMiddle), question)] : [];
  });
