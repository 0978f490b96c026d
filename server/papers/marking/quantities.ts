import type Fraction from 'fraction.js';
import { exactValue } from '@/shared/arithmetic';
import { anyPhrase } from '@/shared/plain-text';
import { UNIT_NAMES, UNITS, unitsNamed } from '@/shared/units';

/** Without the look behind, a row of dots would be searched again from each of its dots. */
const AMOUNT = String.raw`(\d+(?: \d+)?/\d+|(?<![\d.]{2})[\d.]+|_)`;
const QUANTITY = new RegExp(`${AMOUNT} ?(${anyPhrase(UNIT_NAMES)})(?![a-z])`, 'gi');
const COMPOUND = new RegExp(`(?:${QUANTITY.source})+`, 'gi');
const LARGE_NUMBER = new RegExp(`${AMOUNT}([万亿])`, 'g');

/** The size of each unit in the text, in order. Null unless they all measure one thing, which settles what 分 means. */
export function ratesIn(text: string): string[] | null {
  const meanings = [...text.matchAll(QUANTITY)].map(([, , name = '']) => unitsNamed(name).map((id) => UNITS[id]));
  if (meanings.length === 0) return [];
  const readings = meanings
    .flat()
    .map(({ dimension }) => meanings.flat().filter((unit) => unit.dimension === dimension));
  return readings.find((units) => units.length === meanings.length)?.map(({ rate }) => rate) ?? null;
}

/** Turns quantities into plain sums: "3米5厘米=_厘米" gives "((3)×1000+(5)×10)=((_)×10)". */
export function withoutUnits(text: string): string {
  const rates = ratesIn(text);
  if (!rates) return text;
  const term = ([, amount]: string[]) => `(${amount})×${rates.shift()}`;
  return text
    .replace(COMPOUND, (compound) => `(${[...compound.matchAll(QUANTITY)].map(term).join('+')})`)
    .replace(LARGE_NUMBER, (_, amount: string, place: string) => `((${amount})×${place === '万' ? 1e4 : 1e8})`);
}

/** Units on one side only are labels, or a misreading, and nothing to convert. */
export const hasUnitsThroughout = (sides: string[]) =>
  new Set(sides.map((side) => ratesIn(side)?.length === 0)).size === 1;

const signBetween = (left: Fraction, right: Fraction) => (left.equals(right) ? '=' : left.lt(right) ? '<' : '>');

/** The sign that belongs between two sums or quantities. */
export function compareSides(left: string, right: string) {
  const [first, second] = withoutUnits(`${left}=${right}`).split('=').map(exactValue);
  return first && second && hasUnitsThroughout([left, right]) ? signBetween(first, second) : null;
}

/** Whether a statement such as "3×4<13" or "1时=60分" is true, or null when it is no such statement. */
export function holds(statement: string): boolean | null {
  const sides = statement.split(/[<=>]/);
  const signs = sides.slice(1).map((side, index) => compareSides(sides[index] ?? '', side));
  return signs.length === 0 || signs.includes(null) ? null : signs.join('') === statement.replace(/[^<=>]/g, '');
}
