import Fraction from 'fraction.js';
import { exactValue, formatValue } from '@/shared/arithmetic';
import { matchesOf, pattern } from '@/shared/plain-text';
import { CHINESE_PLACES } from '@/shared/speech/chinese-numerals';
import { SCALES } from '@/shared/speech/english-numerals';
import { convertNamed } from '@/shared/units';
import { DECIMAL, LABEL, PLACE_VALUE, UNIT } from './vocabulary';

const PART = pattern('g')`(${DECIMAL}) ?(${UNIT})`;
const COMPOUND = pattern('g')`(?<![\d./])${PART}(?:(?: and |[ 又])?${PART})+`;
/** The smaller unit goes unsaid in 三块五 and 一米七五. */
const CLIPPED = pattern('g')`(?<![\d./])(\d+)([块元毛角米])(\d\d?)(?![\d./%]| ?${LABEL})`;

const COUNTED_PLACE = pattern('g')`(?<![\d./])(\d+) ?(${PLACE_VALUE})`;
const COUNTED_PLACES = pattern('g')`${COUNTED_PLACE}(?:(?:,? and |, ?|[ 和、加])?${COUNTED_PLACE})+`;
const PLACE_SIZES = new Map([...SCALES, ...CHINESE_PLACES, ['ten', 10], ['one', 1], ['一', 1]]);

/** The size of what 个十 or "tens" counts. */
export function sizeOfPlace(label: string): Fraction | null {
  const counted = label.replace(/^个|s$/, '');
  return exactValue(String(PLACE_SIZES.get(counted) ?? counted));
}

const asSum = (written: string) =>
  matchesOf(written, COUNTED_PLACE)
    .map(([, count, label = '']) => `${count}×${sizeOfPlace(label)?.toFraction()}`)
    .join('+');

function inFirstUnit(written: string): string {
  const [first, ...others] = matchesOf(written, PART);
  const [, amount = '', name = ''] = first ?? [];
  let total = new Fraction(amount);
  for (const [, smallAmount = '', smallName = ''] of others) {
    const size = convertNamed(new Fraction(1), smallName, name);
    if (!size?.lt(1)) return written;
    total = total.add(size.mul(smallAmount));
  }
  return `${formatValue(total)}${name}`;
}

/** 1米20厘米 becomes 1.2米, 3块5 becomes 3.5块, and "3 tens and 2 ones" becomes 3×10+2×1. */
export const withSingleUnits = (text: string) =>
  text.replace(CLIPPED, '$1.$3$2').replace(COMPOUND, inFirstUnit).replace(COUNTED_PLACES, asSum);
