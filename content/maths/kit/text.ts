import Fraction from 'fraction.js';
import { inLanguage, say, type Bilingual, type Language, type Wording } from '@/shared/language';
import { tidy } from '@/shared/numbers';
import { capitalised } from '@/shared/plain-text';

export type Value = number | string | Fraction;
export type Piece = Value | Bilingual;

/** As it is written for a child: 0.1 + 0.2 shows as "0.3", and a Fraction as "7/4". */
export function show(value: Value): string {
  if (value instanceof Fraction) return value.toFraction();
  return typeof value === 'number' ? String(tidy(value)) : value;
}

export const isValue = (piece: unknown): piece is Value => typeof piece !== 'object' || piece instanceof Fraction;

const pieceIn = (piece: Piece, language: Language) => (isValue(piece) ? show(piece) : piece[language]);

export const inBoth = (write: (language: Language) => string): Bilingual => say(write('zh'), write('en'));

export const withMinusSigns = (text: string) => text.replaceAll(' - ', ' − ');

export const capital = (wording: Wording) => say(inLanguage(wording, 'zh'), capitalised(inLanguage(wording, 'en')));

const NUMBER = /\d+(?:[./]\d+)?/g;

/** "{is/are}" looks to a number straight after it. Otherwise every mark agrees with the last number before it. */
function withAgreement(english: string): string {
  if (!english.includes('(') && !english.includes('{')) return english;
  return english
    .replace(/\((e?s)\)|\{([\w' ]*)\/([\w' ]*)\}/g, (mark: string, ending = '', one = '', many = '', at: number) => {
      const next = ending ? undefined : /^ (\d+(?:[./]\d+)?)/.exec(english.slice(at + mark.length))?.[1];
      const previous = english.slice(0, at).match(NUMBER)?.at(-1);
      const isExistential = /there $/i.test(english.slice(0, at));
      return (isExistential ? next : (previous ?? next)) === '1' ? one : many + ending;
    })
    .replace(
      /\b(a)\(n\) (?=([aeio]|u(?!ni|s)|hour|8|1[18]\b)?)/gi,
      (_, a: string, vowel) => `${a}${vowel ? 'n' : ''} `,
    );
}

/**
 * Both languages in one template: t`有${n}个十 | There {is/are} ${n} ten(s)`.
 * A bilingual piece takes the language of the half that it stands in, and a capital where it starts a sentence.
 */
export function t(parts: TemplateStringsArray, ...pieces: Piece[]): Bilingual {
  const isSentence = /[.?!]$/.test(parts.at(-1) ?? '');
  let whole = parts[0] ?? '';
  let language: Language = 'zh';
  for (const [index, piece] of pieces.entries()) {
    if (parts[index]?.includes('|')) language = 'en';
    const text = pieceIn(piece, language);
    const startsSentence = isSentence && language === 'en' && !isValue(piece) && /(\|\s*|[.?!] )$/.test(whole);
    whole += (startsSentence ? capitalised(text) : text) + parts[index + 1];
  }
  const [zh = '', en = ''] = withMinusSigns(whole).split('|');
  return say(zh.trim().replace(/\s*\n\s*/g, ''), withAgreement(en.trim().replace(/\s{2,}|[^\S ]/g, ' ')));
}

export type Maybe<T> = T | false | undefined;

export const isPresent = <T>(entry: Maybe<T>): entry is T => entry !== false && entry !== undefined;

/** Whole sentences, one after another. */
export const sentences = (...all: Maybe<Wording>[]): Bilingual =>
  inBoth((language) =>
    all
      .filter(isPresent)
      .map((sentence) => inLanguage(sentence, language))
      .join(language === 'zh' ? '' : ' '),
  );

/** 3、5和8 / 3, 5 and 8 */
export const listOf = (pieces: readonly Piece[]): Bilingual =>
  inBoth((language) => {
    const texts = pieces.map((piece) => pieceIn(piece, language));
    const [comma, and] = language === 'zh' ? ['、', '和'] : [', ', ' and '];
    return [texts.slice(0, -1).join(comma), texts.at(-1)].filter(Boolean).join(and);
  });

/** Lines of working inside a sentence: 3 × 4 = 12；12 + 5 = 17 */
export const clauses = (pieces: readonly Piece[]): Bilingual =>
  inBoth((language) => pieces.map((piece) => pieceIn(piece, language)).join(language === 'zh' ? '；' : '; '));
