import Fraction from 'fraction.js';
import { CHINESE_DIGITS, CHINESE_PLACES } from '@/shared/speech/chinese-numerals';

export const withArabicDigits = (numeral: string) =>
  numeral.replace(/[零一二两三四五六七八九]/g, (digit) => String(CHINESE_DIGITS.indexOf(digit.replace('两', '二'))));

function parsePlaces(numeral: string): Fraction | null {
  const place = CHINESE_PLACES.find(([name]) => numeral.includes(name));
  if (!place) return /^\d+(?:\.\d+)?$/.test(numeral) ? new Fraction(numeral) : null;
  const [name, size] = place;
  const [head = '', tail = '', ...extra] = numeral.split(name);
  if (extra.length > 0) return null;
  const count = parsePlaces(head === '' && name === '十' ? '1' : head);
  // One last digit belongs to the next place down: 一百五 is 150, and 一百零五 is 105.
  const rest = /^\d$/.test(tail)
    ? new Fraction(tail).mul(size / 10)
    : parsePlaces(tail.replace(/^0+(?!\.)/, '') || '0');
  return count && rest?.lt(size) ? count.mul(size).add(rest) : null;
}

/** The value of 一万零二百五十, 5亿1万 or 二点三万. Null when the characters make no number, as in 三四十. */
export function parseChineseNumeral(numeral: string): Fraction | null {
  if (/^[^点]*[一二两三四五六七八九]{2}/.test(numeral)) return null;
  const [, whole, places, scale = ''] = /^(.+)点(\d+)([百千万亿]*)$/.exec(withArabicDigits(numeral)) ?? [];
  if (!whole) return parsePlaces(withArabicDigits(numeral));
  const size = parsePlaces(`1${scale}`);
  return size && (parsePlaces(whole)?.add(`0.${places}`).mul(size) ?? null);
}
