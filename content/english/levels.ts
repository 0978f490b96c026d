import { GRADES } from '@/shared/enums';
import { BASIC_WORDS, IRREGULAR_FORMS } from './basic-words';
import { englishUnits, type EnglishUnit } from './catalogue';
import { wordsIn } from './markup';
import { NAMES } from './names';

const SHORT_FORM = /n't$|'(s|m|re|ll|d|ve)?$/;
const ENDINGS: [RegExp, string][] = [
  [/s$/, ''],
  [/(?<=[sxzho])es$/, ''],
  [/i(es|ed|er|ly)$/, 'y'],
  [/(ed|ing|er|ly)$/, ''],
  [/(ed|ing|er)$/, 'e'],
  [/(.)\1(ed|ing|er)$/, '$1'],
];

const stemsByForm = new Map(
  IRREGULAR_FORMS.split(';').flatMap((entry) => {
    const [stem = '', ...forms] = wordsIn(entry);
    return forms.map((form) => [form, stem] as const);
  }),
);

function possibleStems(word: string): string[] {
  const full = word.replace(SHORT_FORM, '');
  const irregular = [word, full].flatMap((form) => stemsByForm.get(form) ?? []);
  return [word, full, ...irregular, ...ENDINGS.map(([ending, rest]) => full.replace(ending, rest))];
}

/** A book builds on its own series. A course builds on its own lessons, and on the books up to its grade's autumn. */
function taughtBy(unit: EnglishUnit): EnglishUnit[] {
  const soFar = englishUnits.slice(0, englishUnits.indexOf(unit) + 1);
  if (unit.book) return soFar.filter(({ book }) => book?.publisher === unit.book?.publisher);
  return soFar.filter(({ book, courseId, grade }) =>
    book ? grade < unit.grade || (grade === unit.grade && book.term === 'autumn') : courseId === unit.courseId,
  );
}

/** In lower case: the basic words of the unit's grade, and those taught up to and in the unit. */
export function wordsKnownIn(unit: EnglishUnit): Set<string> {
  const basic = GRADES.filter((grade) => grade <= unit.grade).map((grade) => BASIC_WORDS[grade]);
  const taught = taughtBy(unit).flatMap(({ words }) => words.map(({ text }) => text));
  return new Set(wordsIn([...NAMES, ...basic, ...taught].join(' ').toLowerCase()));
}

/** The words of a text that are no form of a known word. */
export const unknownWords = (text: string, known: Set<string>) =>
  wordsIn(text).filter((word) => !possibleStems(word.toLowerCase()).some((stem) => known.has(stem)));
