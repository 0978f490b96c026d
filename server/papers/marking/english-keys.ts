import { closest, distance } from 'fastest-levenshtein';
import { sensesOf } from '@/content/english/lexicon';
import type { Answer } from '@/shared/answer';
import { markAnswer } from '@/shared/marking';
import { choiceAnswer } from './answers';
import { splitOptions } from './choice-keys';
import type { KeyFinder } from './sum-keys';
import { cueIn, isChinese, isFormOf, translationsOf, wordsFor } from './vocabulary';

/** An attempt at a word has no more than this share of its letters wrong. */
const MISSPELT_SHARE = 0.4;
/** Elsewhere in a sentence, the listed form of a word may not be the one needed. */
const NEEDS_LISTED_FORM = /^[^a-z]*$|\b(?:an?|very) ?_/i;

const words = (accepted: string[]): Answer => ({ kind: 'words', accepted });

function meaningChoice(text: string): Answer[] | null {
  const [stem = '', ...options] = splitOptions(text);
  const cue = cueIn(stem);
  const fits = options.map(
    (option) => isChinese(option) !== isChinese(cue) && wordsFor(option).some((word) => wordsFor(cue).includes(word)),
  );
  return fits.filter(Boolean).length === 1 ? [choiceAnswer(options, fits.indexOf(true))] : null;
}

/** The lists don't hold every synonym, so another word is surely wrong only if both name things, and different ones. */
function isOtherThing(given: string, cue: string): boolean {
  const [written, meant] = [sensesOf(given), wordsFor(cue)];
  const isUnlike = written.every(
    ({ meaning, picture }) =>
      ![...cue].some((each) => meaning.includes(each)) && meant.every((word) => word.picture !== picture),
  );
  return isUnlike && [written, meant].every((senses) => senses.some(({ picture }) => picture));
}

function spelling(text: string, cue: string, given: string): Answer[] | null {
  const listed = translationsOf(cue);
  const attempt = given.toLowerCase().replace(/^(?:an?|the) /, '');
  const nearest = closest(attempt, listed);
  const key = words([nearest, ...listed.filter((word) => word !== nearest)]);
  if (!given) return [key];
  if (markAnswer(key, given).verdict === 'right') return NEEDS_LISTED_FORM.test(text) ? [key] : null;
  if (isFormOf(attempt, listed)) return null;
  const isMisspelt = distance(attempt, nearest.toLowerCase()) <= Math.max(1, MISSPELT_SHARE * nearest.length);
  return (sensesOf(attempt).length > 0 ? isOtherThing(attempt, cue) : isMisspelt) ? [key] : null;
}

/** The key of a spelling or word-meaning question, from the books' word lists. */
export const englishKey: KeyFinder = ({ text, answers: [given = '', ...others] }) => {
  if (splitOptions(text).length > 2) return meaningChoice(text);
  const cue = cueIn(text);
  const translations = translationsOf(cue);
  if (others.length > 0 || translations.length === 0) return null;
  return isChinese(cue)
    ? spelling(text, cue, given)
    : [words(translations.flatMap((meaning) => (given === `${meaning}的` ? given : meaning)))];
};
