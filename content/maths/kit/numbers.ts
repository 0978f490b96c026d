import Fraction from 'fraction.js';
import { formatValue, valueOf, type NumberForm } from '@/shared/arithmetic';
import type { Random } from '@/shared/random';

/** The exact result of a sum, as text: calc('0.1 + 0.2') is "0.3", and calc('1/2 + 1/4', 'fraction') is "3/4". */
export const calc = (sum: string, form?: NumberForm): string => formatValue(valueOf(sum), form);

/** In lowest terms; "2" when it is whole. */
export const fraction = (top: number, bottom: number): string => new Fraction(top, bottom).toFraction();

export const gcd = (a: number, b: number): number => (b === 0 ? a : gcd(b, a % b));

export const lcm = (a: number, b: number) => (a * b) / gcd(a, b);

/** A whole number from `min` to `max` that passes the test. */
export const intWhere = (random: Random, min: number, max: number, suits: (value: number) => boolean) =>
  random.until(() => random.int(min, max), suits);

type Span = readonly [min: number, max: number];

/** Two whole numbers, one from each span, that pass the test together. */
export const pairWhere = (random: Random, first: Span, second: Span, suits: (a: number, b: number) => boolean) =>
  random.until(
    (): [number, number] => [random.int(...first), random.int(...second)],
    (pair) => suits(...pair),
  );

/** The entry at an index that is known to exist. A negative index counts from the end. */
export function nth<T>(entries: readonly T[], index: number): T {
  const entry = entries.at(index);
  if (entry === undefined) throw new Error(`There is no entry ${index} among ${entries.length}`);
  return entry;
}
