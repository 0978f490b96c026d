import { textOf, type Blank, type Draft } from '@/server/papers/layout/draft';
import { spell } from '@/server/papers/reading/decode';
import { around, grow, heightOf, type Box } from '@/server/papers/reading/geometry';
import { confidenceOf } from '@/server/papers/reading/glyphs';
import { UNREAD } from '@/server/papers/reading/lines';
import { liftedShare, type Sheet } from '@/server/papers/reading/sheet';
import type { Answer } from '@/shared/answer';
import { ANSWER_SEPARATOR, UNREAD_SUM_TEXT, type MarkedQuestion, type PageBox } from '@/shared/paper';
import { asWritten } from './answers';
import { checkAnswer, checkText, inTurn, isBare, tidyAnswer } from './evidence';
import { markQuestion, workOutKey, type Outcome, type ReadQuestion } from './mark-question';
import { asDivisions, findRivalText, otherReadings } from './other-readings';
import { findSlashReading } from './slash-fractions';
import { checkWord } from './word-evidence';
import { excludeAnswerLine, findFirstWrongLine } from './working';

interface Setting {
  grade?: number;
  key?: Answer[];
}

/** A misreading seldom lands on the right answer, so a fairly clear one needs no second look. */
const CLEAR_AT_A_GLANCE = 0.6;
/** Chances of another reading of the question, by which the answer is right: it is believed, or it casts doubt. */
const OTHER_READING = { believed: 0.2, possible: 0.03 };
/** What may be a question's number, and not the start of its sum. */
const GLUED_NUMBERS = { printed: [/^[1-9]\d?\.(?=[1-9])/], written: [/^[1-9]\.?(?=[1-9])/, /^[1-9]\d\.?(?=[1-9])/] };
const MOST_LIFTED = 0.05;
/** From the middle of a numerator to the middle of its denominator, in digit heights. */
const FRACTION_TERM_OFFSET = 1.5;
const EDGE_OF_PHOTO = 0.004;
const IN_DOUBT = { mark: 'unsure', doubt: 'reading', firstWrongLine: null } as const;

const isCutOff = ({ x, y, width, height }: PageBox) => Math.min(x, y, 1 - x - width, 1 - y - height) < EDGE_OF_PHOTO;

/** Lifting the teacher's pen off a question may have lifted a digit too. */
const isUnderRedPen = (sheet: Sheet, { parts }: Draft) =>
  parts
    .flat()
    .some(
      (glyph) =>
        typeof glyph !== 'string' &&
        /\d/.test(glyph.character) &&
        liftedShare(sheet, grow(glyph, sheet.digitHeight / 2, 0)) > MOST_LIFTED,
    );

/** If the spotter misses a fraction bar, one term is read as an integer and the other is left above or below it. */
function mayBeFractionTerm(sheet: Sheet, { text, answer }: ReadQuestion, box: Box): boolean {
  if (!text.includes('/') || !/^\d+$/.test(answer)) return false;
  const offset = FRACTION_TERM_OFFSET * heightOf(box);
  return [-offset, offset].some(
    (shift) => !isBare(sheet, { ...box, top: box.top + shift, bottom: box.bottom + shift }),
  );
}

const placeOf = ({ glyphs, room }: Blank) => (glyphs.length > 0 ? around(glyphs) : room);

export const atFirstGlance = (draft: Draft): ReadQuestion => ({
  form: draft.form,
  subject: draft.subject,
  text: textOf(draft),
  answer: draft.blanks.map(({ glyphs }) => tidyAnswer(spell(glyphs))).join(ANSWER_SEPARATOR),
  working: draft.working.map(spell),
});

/** "Wrong" and "blank" need both readers to be sure of everything that the mark rests on. */
async function markCarefully(sheet: Sheet, draft: Draft, { grade, key }: Setting): Promise<ReadQuestion & Outcome> {
  const glance = atFirstGlance(draft);
  const answers = await inTurn(draft.blanks, (blank) =>
    draft.subject && draft.form === 'fill' ? checkWord(sheet, blank) : checkAnswer(sheet, blank, draft.form),
  );
  const markWith = (text: string, working = glance.working) => {
    const read = { ...glance, key, text, working, answer: answers.map(({ best }) => best).join(ANSWER_SEPARATOR) };
    const expected = (key ?? workOutKey(read, grade) ?? workOutKey({ ...read, answer: '' }, grade) ?? []).map(
      asWritten,
    );
    const answer = answers.map((each, index) => each.nearestTo(expected[index])).join(ANSWER_SEPARATOR);
    return { expected, question: { ...read, answer, ...markQuestion({ ...read, answer }, grade) } };
  };
  const rightAs = (texts: string[]) =>
    texts.map((text) => markWith(text).question).find(({ mark }) => mark === 'right');
  const asSeen = rightAs([
    glance.text,
    `${draft.number ?? ''}${glance.text}`,
    ...otherReadings(draft, OTHER_READING.believed),
  ]);
  if (asSeen) return asSeen;

  if (answers.every((each) => !each.best && each.rulesOutAllBut())) return markWith(glance.text).question;

  const parts = await inTurn(draft.parts, (part) => checkText(sheet, part));
  const steps = await inTurn(draft.working, (line) => checkText(sheet, line));
  const { expected, question: reread } = markWith(
    parts.map(({ best }) => best).join(''),
    // The second look often drops a line's leading "=" or reads it as "-".
    steps.map(({ best }, index) => (glance.working[index]?.startsWith('=') ? best.replace(/^[-=]*/, '=') : best)),
  );
  const question = { ...reread, unsureLineIndexes: steps.flatMap(({ isSure }, index) => (isSure ? [] : index)) };
  if (question.mark === 'right' || question.mark === 'unsure') return question;
  const asDivision = question.text.endsWith('=') && rightAs(asDivisions(question.text));
  if (asDivision) return asDivision;
  const numbers = draft.lines[0]?.glyphs[0]?.isHandwritten ? GLUED_NUMBERS.written : GLUED_NUMBERS.printed;
  const withoutNumber = numbers.map((number) => question.text.replace(number, ''));
  // In some typefaces both readers take ≈ for =. An estimate is never a fraction.
  const estimates = question.answer.includes('/') ? [] : [question.text.replace(/=(?=$|\( \)[万亿]?$)/, '≈')];
  const possible = rightAs([...withoutNumber, ...otherReadings(draft, OTHER_READING.possible), ...estimates]);
  if (possible) return { ...possible, ...IN_DOUBT, otherText: question.text.replaceAll(UNREAD, '?') };
  // Primary sums don't go below nought, so the question was misread.
  if (expected.some((answer) => /^[-−]\d/.test(answer))) return { ...question, ...IN_DOUBT };
  // A decimal is rewritten as a percentage or a fraction, so a sign was misread.
  if (/^\d+\.\d+=$/.test(question.text) && /^[\d.]+$/.test(question.answer)) return { ...question, ...IN_DOUBT };

  const { form, mark, firstWrongLine: wrongLine } = question;
  const isWrongLineSure = findFirstWrongLine(question) !== null;
  if (form === 'word' && wrongLine !== null)
    return isWrongLineSure ? question : { ...question, ...IN_DOUBT, doubt: question.expected ? 'reading' : 'key' };
  const isSure =
    answers.every((each, index) => each.rulesOutAllBut(expected[index])) &&
    (mark === 'blank' || parts.every((part) => part.isSure));
  if (!isSure) return { ...question, ...IN_DOUBT };
  const confirmed = { ...question, unsureLineIndexes: excludeAnswerLine(question, question.answer) };
  return { ...confirmed, firstWrongLine: wrongLine === null ? null : findFirstWrongLine(confirmed) };
}

/** Unless the answer is right, a key that rests on one of two plausible readings needs the family to pick one. */
export function doubtRivalText<Question extends ReadQuestion & Outcome>(
  question: Question,
  draft: Draft,
  grade?: number,
): Question {
  if (question.mark === 'right' || question.otherText || !question.expected) return question;
  const otherText = [findRivalText(draft, question.text), textOf(draft)].find(
    (text) => text && text !== question.text && workOutKey({ ...question, text }, grade),
  );
  return otherText ? { ...question, ...IN_DOUBT, otherText } : question;
}

export async function markDraft(sheet: Sheet, draft: Draft, setting: Setting): Promise<MarkedQuestion> {
  const glance = { ...atFirstGlance(draft), key: setting.key };
  const outcome = markQuestion(glance, setting.grade);
  const isUnreadSum = glance.text === UNREAD_SUM_TEXT;
  const isForFamily = isUnreadSum || (outcome.doubt === 'key' && !outcome.expected && draft.form === 'word');
  const isClear = draft.blanks.every(({ glyphs }) => glyphs.every((glyph) => confidenceOf(glyph) > CLEAR_AT_A_GLANCE));
  const marked =
    (outcome.mark === 'right' && isClear) || isForFamily
      ? { ...glance, ...outcome }
      : await markCarefully(sheet, draft, setting);
  const slashReading = findSlashReading(marked, setting.grade);
  const answered = slashReading ? { ...marked, ...IN_DOUBT, answer: slashReading } : marked;
  const question = doubtRivalText(answered, draft, setting.grade);

  const isGuess = draft.blanks.some(({ glyphs }) =>
    glyphs.some((glyph) => glyph.isRinged && confidenceOf(glyph) < 0.5),
  );
  const mayBeInFigure = question.mark === 'blank' && draft.printed?.figure?.kind === 'column';
  const answerPlace = around(draft.blanks.map(placeOf));
  const place = around([...draft.lines, answerPlace]);
  const margin = sheet.digitHeight / 4;
  return {
    ...question,
    printed: draft.printed,
    // Working that had no second look is unconfirmed.
    unsureLineIndexes: question.unsureLineIndexes ?? [...question.working.keys()],
    ...((isGuess ||
      isUnreadSum ||
      mayBeInFigure ||
      (question.mark === 'wrong' &&
        (draft.mayBePartial ||
          mayBeFractionTerm(sheet, question, answerPlace) ||
          isCutOff(sheet.toPage(place)) ||
          isUnderRedPen(sheet, draft)))) &&
      IN_DOUBT),
    text: question.text.replaceAll(UNREAD, '?'),
    answer: /^;*$/.test(question.answer) ? '' : question.answer.replaceAll(UNREAD, '?'),
    box: sheet.toPage(grow(place, margin)),
    answerBox: sheet.toPage(grow(answerPlace, margin)),
  };
}
