import { gcd, intWhere, range, type Random } from '@/content/maths/kit';
import { over, type Portion } from '@/content/maths/methods';
import type { NumberLineFigure } from '@/shared/figures/models';
import { shapesOf } from './shaded-parts';

/** In lowest terms, with a denominator from `least` to `most`. */
export function properFraction(random: Random, most: number, least = 2): Portion {
  const bottom = random.int(least, most);
  return over(
    intWhere(random, 1, bottom - 1, (top) => gcd(top, bottom) === 1),
    bottom,
  );
}

export const fractionPair = (random: Random, most: number, suits: (a: Portion, b: Portion) => boolean) =>
  random.until(
    (): [Portion, Portion] => [properFraction(random, most), properFraction(random, most)],
    ([a, b]) => a.text !== b.text && suits(a, b),
  );

export const sizeOf = ({ top, bottom }: Portion) => top / bottom;

export const underHalf = (random: Random, most: number) =>
  random.until(
    () => properFraction(random, most, 3),
    (drawn) => sizeOf(drawn) < 0.5,
  );

export const fractionStrip = (parts: number, shaded: number, added?: number) =>
  shapesOf({ shape: 'bar', parts, shaded, added });

export const fractionLine = (denominator: number, to: number, at?: number, label = '?'): NumberLineFigure => ({
  kind: 'numberLine',
  from: 0,
  to,
  denominator,
  labels: range(to + 1),
  points: at === undefined ? [] : [{ at: at / denominator, label }],
});
