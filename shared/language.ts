export const LANGUAGES = ['zh', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Bilingual = Record<Language, string>;

/** A plain string is for maths that reads the same in both languages, such as "24 × 3 = 72". */
export type Wording = Bilingual | string;

export const say = (zh: string, en: string): Bilingual => ({ zh, en });

export const inLanguage = (wording: Wording, language: Language): string =>
  typeof wording === 'string' ? wording : wording[language];

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Bilingual = { zh: '中文', en: 'English' };

/** The voice for a text that is all words. Undefined for maths, which either language can read. */
export function languageOfWords(text: string): Language | undefined {
  if (/[一-鿿]/.test(text)) return 'zh';
  return /[a-z]{2}/.test(text) && !/[\d=+×÷²]/.test(text) ? 'en' : undefined;
}
