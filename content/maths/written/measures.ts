import Fraction from 'fraction.js';
import { count } from '@/content/maths/kit/nouns';
import { sentences, show, t, type Value } from '@/content/maths/kit/text';
import { formatValue, valueOf } from '@/shared/arithmetic';
import { UNITS, type UnitId } from '@/shared/units';
import type { Measure } from './question';

export const measure = (amount: Value, unit: UnitId): Measure => ({ amount: valueOf(show(amount)), unit });

/** How many of `to` make one `from`. */
export const rateBetween = (from: UnitId, to: UnitId) => new Fraction(UNITS[from].rate).div(UNITS[to].rate);

export const totalIn = (measures: Measure[], to: UnitId) =>
  measures.reduce((total, { amount, unit }) => total.add(amount.mul(rateBetween(unit, to))), new Fraction(0));

/** 90 at a rate of 60 is 1 and 30, written like a quotient with its remainder. */
export function inTwoUnits(amount: Fraction, rate: Fraction | number): string {
  const [large, left] = [amount.div(rate).floor(), amount.mod(rate)];
  return left.equals(0) ? `${large}` : `${large}……${left}`;
}

export const writtenMeasures = (measures: Measure[]) =>
  sentences(...measures.map(({ amount, unit }) => count(formatValue(amount), unit)));

/** The larger unit, the smaller, and the fact that links them: 1千克 = 1000克. */
export function unitPair(a: UnitId, b: UnitId) {
  const [large, small] = rateBetween(a, b).gte(1) ? [a, b] : [b, a];
  const rate = rateBetween(large, small).valueOf();
  return {
    large,
    small,
    rate,
    fact: t`${count(1, large)} = ${count(rate, small)} | ${count(1, large)} = ${count(rate, small)}`,
  };
}
