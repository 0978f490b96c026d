import * as areas from '@/locales';
import { LANGUAGES, type Language } from '@/shared/language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof typeof areas]: (typeof areas)[Area]['en'] } };
  }
}

const stringsIn = (language: Language) =>
  Object.fromEntries(Object.entries(areas).map(([area, strings]) => [area, strings[language]]));

export const TRANSLATIONS = {
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: stringsIn(language) }])),
  // React escapes what it renders.
  interpolation: { escapeValue: false },
};
