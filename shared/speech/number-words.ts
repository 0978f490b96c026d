import type { Language } from '@/shared/language';
import { chineseNumeral } from './chinese-numerals';
import { englishNumeral, englishOrdinal } from './english-numerals';

/** A float holds every whole number of this many digits. */
const MAX_DIGITS = 15;
const NUMERALS = { zh: chineseNumeral, en: englishNumeral };

const digitByDigit = (digits: string, language: Language) =>
  [...digits].map((digit) => NUMERALS[language](Number(digit))).join(language === 'zh' ? '' : ' ');

/** A whole number or a decimal. A code such as "007" is read a digit at a time. */
export function numberWords(written: string, language: Language): string {
  const [whole = '', places] = written.split('.');
  const isCode = /^0\d/.test(whole) || whole.length > MAX_DIGITS;
  const head = isCode ? digitByDigit(whole, language) : NUMERALS[language](Number(whole));
  return places ? `${head}${language === 'zh' ? '点' : ' point '}${digitByDigit(places, language)}` : head;
}

function englishParts(denominator: number, isOne: boolean): string {
  if (denominator === 2) return isOne ? 'half' : 'halves';
  const part = denominator === 4 ? 'quarter' : englishOrdinal(denominator).replace(/^one /, '');
  return isOne ? part : `${part}s`;
}

export function fractionWords(numerator: string, denominator: string, language: Language): string {
  const top = numberWords(numerator, language);
  const bottom = numberWords(denominator, language);
  if (language === 'zh') return `${bottom}分之${top}`;
  const hasName = /^(?:[2-9]|[1-9]\d|1000?)$/.test(denominator);
  return `${top} ${hasName ? englishParts(Number(denominator), numerator === '1') : `over ${bottom}`}`;
}

export function timeWords(hour: number, minute: number, language: Language): string {
  if (language === 'en') {
    const minutes = minute === 0 ? "o'clock" : `${minute < 10 ? 'oh ' : ''}${englishNumeral(minute)}`;
    return `${englishNumeral(hour)} ${minutes}`;
  }
  const minutes = minute === 0 ? '' : `${minute < 10 ? '零' : ''}${chineseNumeral(minute)}分`;
  return `${hour === 2 ? '两' : chineseNumeral(hour)}点${minutes}`;
}
