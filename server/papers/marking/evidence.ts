import { sizeOf, type Blank } from '@/server/papers/layout/draft';
import { ALPHABETS } from '@/server/papers/reading/alphabets';
import { spell } from '@/server/papers/reading/decode';
import { around, grow, type Box } from '@/server/papers/reading/geometry';
import { confidenceOf, type Glyph } from '@/server/papers/reading/glyphs';
import { lookAgain, weigh } from '@/server/papers/reading/second-look';
import { inkedShare, type Sheet } from '@/server/papers/reading/sheet';
import type { QuestionForm } from '@/shared/paper';

export interface AnswerEvidence {
  best: string;
  /** The expected answer if it may well be what is written, or else the best reading. */
  nearestTo(expected?: string): string;
  /** Whether the reading stands: it is the expected answer, or it is clear and the expected answer is far behind. */
  rulesOutAllBut(expected?: string): boolean;
}

// All are objections: logs of how many times less likely a reader finds one text than its own favourite.
/** The right answer is taken as written if it is no further than this behind the best reading. */
const BENEFIT_OF_DOUBT = 3;
/** The readers go along with a text up to this. */
const AGREEMENT = 1.5;
/** The right answer has to be this far behind before a child is told "wrong". */
const RULED_OUT = 6;
const SURE_GLYPH = 0.8;
const SURE_SIGN = 0.84;
const SURE_WORD = 0.95;
/** The share of an empty place that specks may cover. */
const SPECKS = 0.025;

const withOneLess = (text: string, kind: RegExp) =>
  [...text.matchAll(kind)].map(({ index }) => text.slice(0, index) + text.slice(index + 1));

/** Both readers can miss a faint digit, a remainder or half a fraction, or take a speck for a point and a stray line for a 1. */
const isSlipOfEye = (seen: string, expected: string) =>
  seen !== '' &&
  ([...withOneLess(expected, /./g), ...expected.split(/……|\//)].includes(seen) ||
    withOneLess(seen, /\.|^1|1$/g).includes(expected));

export const isBare = (sheet: Sheet, room: Box) => inkedShare(sheet, room) < SPECKS;

/** One at a time, since the models share two threads. */
export async function inTurn<Item, Result>(items: Item[], work: (item: Item) => Promise<Result>): Promise<Result[]> {
  const results = [];
  for (const item of items) results.push(await work(item));
  return results;
}

export const tidyAnswer = (text: string) =>
  text
    .replace(/[….]{2,}|…/g, '……')
    .replace(/(?<=\d),(?=\d)/, '.')
    .replace(/^[.,]|[.,]$/g, '');

/** A second look at a stretch of a question, or at a line of working. */
export async function checkText(sheet: Sheet, part: Glyph[] | string): Promise<{ best: string; isSure: boolean }> {
  if (typeof part === 'string') return { best: part, isSure: true };
  const text = spell(part);
  const isPunctuation = ({ character }: Glyph) =>
    /[,。、;?()]/.test(character) || (character === '.' && !/\d/.test(text));
  if (/[\p{L}□…<>]/u.test(text) || !/\d/.test(text)) {
    return {
      best: text,
      isSure: part.every((glyph) => isPunctuation(glyph) || confidenceOf(glyph) > SURE_GLYPH),
    };
  }
  const { best, objections } = await lookAgain(sheet, part, grow(around(part), 0.1 * sizeOf(part)), ALPHABETS.sum);
  const { spotter, recogniser } = objections(best);
  return { best, isSure: best === text && Math.max(spotter, recogniser / 2) < AGREEMENT };
}

function alphabetFor(form: QuestionForm, seen: string) {
  if (form === 'choice') return ALPHABETS.letter;
  if (form === 'judge') return ALPHABETS.judgement;
  if (form === 'compare' || (form === 'missing' && /^[-+×÷]$/.test(seen))) return ALPHABETS.sign;
  if (/^\d+:\d+$/.test(seen)) return ALPHABETS.ratio;
  return /\d\)?[-+×÷:]\(?\d|^-/.test(seen) ? ALPHABETS.sum : ALPHABETS.number;
}

/** A second look at what is written in a blank. */
export async function checkAnswer(sheet: Sheet, { glyphs, room }: Blank, form: QuestionForm): Promise<AnswerEvidence> {
  const seen = spell(glyphs);
  const alphabet = alphabetFor(form, seen);
  const isSpotless = !seen && inkedShare(sheet, room, sheet.faintest / 2) === 0;
  if (
    isSpotless ||
    glyphs.some(({ isRinged }) => isRinged) ||
    (['fill', 'word'].includes(form) && /\p{sc=Han}/u.test(seen))
  ) {
    return {
      best: seen,
      nearestTo: () => seen,
      rulesOutAllBut: () => glyphs.every((glyph) => confidenceOf(glyph) > (glyph.isRinged ? SURE_SIGN : SURE_WORD)),
    };
  }
  const reading = await lookAgain(sheet, glyphs, room, alphabet);
  // The recogniser reads neither a sign in a ring nor the dots before a remainder.
  const isSpotterAlone = alphabet === ALPHABETS.sign || alphabet === ALPHABETS.judgement || seen.includes('…');
  const objections = (text: string) => {
    const { spotter, recogniser } = reading.objections(
      text.replace('……', /[….]*…[….]*/.exec(reading.best)?.[0] ?? '…'),
    );
    return { spotter, recogniser: isSpotterAlone ? spotter : recogniser };
  };
  const best = tidyAnswer(reading.best);
  const behind = (text: string) => weigh(objections(text)) - weigh(objections(best));
  const isMissedBySpotter = (text: string) =>
    text.length > best.length && objections(text).recogniser < BENEFIT_OF_DOUBT;
  const nearestTo = (expected?: string) =>
    (best || seen) && expected && (behind(expected) < BENEFIT_OF_DOUBT || isMissedBySpotter(expected))
      ? expected
      : best;
  return {
    best,
    nearestTo,
    rulesOutAllBut(expected?: string) {
      if (expected && nearestTo(expected) === expected) return true;
      const { spotter, recogniser } = objections(best);
      const isAgreed =
        best === tidyAnswer(seen) &&
        (best ? weigh({ spotter, recogniser }) < AGREEMENT : spotter < AGREEMENT && isBare(sheet, room));
      return isAgreed && (!expected || (behind(expected) > RULED_OUT && !isSlipOfEye(best, expected)));
    },
  };
}
