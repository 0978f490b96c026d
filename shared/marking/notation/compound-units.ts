import Fraction from 'fraction.js';
import { formatValue } from '@/shared/arithmetic';
import { pattern } from '@/shared/plain-text';
import { convertNamed } from '@/shared/units';
import { DECIMAL, LABEL, UNIT } from './vocabulary';

const PART = pattern()`(${DECIMAL}) ?(${UNIT})`;
const COMPOUND = pattern('g')`(?<![\d./])${PART}(?:(?: and |[ 又])?${PART})+`;
/** The smaller unit goes unsaid in 三块五 and 一米七五. */
const CLIPPED = pattern('g')`(?<![\d./])(\d+)([块元毛角米])(\d\d?)(?![\d./%]| ?${LABEL})`;

function inFirstUnit(written: string): string {
  const [first, ...others] = [...written.matchAll(pattern('g')`${PART}`)];
  const [, amount = '', name = ''] = first ?? [];
  let total = new Fraction(amount);
  for (const [, smallAmount = '', smallName = ''] of others) {
    const size = convertNamed(new Fraction(1), smallName, name);
    if (!size?.lt(1)) return written;
    total = total.add(size.mul(smallAmount));
  }
  return `${formatValue(total)}${name}`;
}

/** 1米20厘米 becomes 1.2米, and 3块5 becomes 3.5块. */
export const withSingleUnits = (text: string) => text.replace(CLIPPED, '$1.$3$2').replace(COMPOUND, inFirstUnit);
