import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import type { Language } from '@/shared/language';
import { TRANSLATIONS } from './translations';

export function startTranslations(language: Language) {
  // A browser picks its Chinese glyphs, and a screen reader its voice, by the page's language.
  if (Platform.OS === 'web') {
    i18next.on('languageChanged', (code) => (document.documentElement.lang = code === 'zh' ? 'zh-CN' : code));
  }
  return i18next.use(initReactI18next).init({ ...TRANSLATIONS, lng: language });
}
