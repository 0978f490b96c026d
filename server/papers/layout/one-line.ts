import { confidenceOf } from '@/server/papers/reading/glyphs';
import { isWrittenByHand, type Line } from '@/server/papers/reading/lines';
import { UNREAD_SUM_TEXT } from '@/shared/paper';
import { blankAfter, matching, RESULT, type Draft } from './draft';

/** Two numbers or more with signs between them, or a fraction, percentage or ratio to be rewritten. */
export const SUM = /^[[(]*\d[^=≈<>○□]*?(?:[-+×÷/:][^=≈<>○□]*[\d)\]%]|[%²³]|\.\d+)/;

/** "36+27=63", "2/10=1/5", and working that runs on along the line: "1/2+1/3=3/6+2/6=5/6". */
export function oneLineSum(line: Line): Draft | null {
  const { text, glyphs } = line;
  const [first, last] = [text.search(/[=≈]/), Math.max(text.lastIndexOf('='), text.lastIndexOf('≈'))];
  const question = text.slice(0, first);
  if (
    first < 0 ||
    !SUM.test(question) ||
    /\p{sc=Han}|[a-z]|\([\d./]*\)|[-+×÷]$/u.test(question) ||
    /^[(□]/.test(text.slice(last + 1))
  )
    return null;

  const steps = [...text.matchAll(/=[^=]+/g)].map(({ index, 0: step }) => glyphs.slice(index, index + step.length));
  const tail = glyphs.slice(last + 1);
  if (steps.length > 1 && !isWrittenByHand(glyphs.slice(first + 1))) return null;
  const isWhole = /\d\D*[-+×÷]\D*\d/.test(text.slice(last)) || !/\d/.test(text.slice(last));
  return {
    form: question.includes('/') ? 'fraction' : 'line',
    parts: [glyphs.slice(0, first), text.charAt(last)],
    blanks: [
      blankAfter(glyphs.slice(0, last + 1), isWhole ? tail : matching(tail, new RegExp(`(?:\\d.*)?${RESULT.source}`))),
    ],
    working: steps.length > 1 ? steps : [],
    mayBePartial: glyphs.slice(first, first + 1).some((sign) => confidenceOf(sign) === 0),
    lines: [line],
  };
}

/** At least three characters that include a digit and do not end in a unit or an unknown, then "=" and a number. */
const UNPARSED_SUM = /^(?=[^=]*\d)[^=]{2,}[^=\p{L}]=\d[\d./…]*$/u;

/** Two characters or more that include a digit, and then a relation sign or the ring for one. */
const QUESTION_START = /^(?=[^=≈○<>]*\d)[^=≈○<>]{2,}[=≈○<>]/;

/** Detects a question that fits no form: any in print, or a misread sum such as "15165=20" for "15+15=20". */
export function detectUnreadSum(line: Line): Draft | null {
  const question = matching(line.glyphs, QUESTION_START);
  const isPrintedQuestion = question.length > 0 && !isWrittenByHand(question);
  if (!isPrintedQuestion && !UNPARSED_SUM.test(line.text)) return null;
  const answerIndex = isPrintedQuestion ? question.length : line.text.indexOf('=') + 1;
  return {
    form: 'line',
    parts: [UNREAD_SUM_TEXT],
    blanks: [blankAfter(line.glyphs.slice(0, answerIndex), line.glyphs.slice(answerIndex))],
    working: [],
    lines: [line],
  };
}
