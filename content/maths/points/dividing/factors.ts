import { nth, range } from '@/content/maths/kit';

export const factorsOf = (whole: number) => range(whole + 1).filter((factor) => whole % factor === 0);

export const isPrime = (whole: number) => factorsOf(whole).length === 2;

/** The smallest factor after 1, which is always prime. */
export const leastFactor = (whole: number) => nth(factorsOf(whole), 1);

export const primeFactors = (whole: number): number[] =>
  whole === 1 ? [] : [leastFactor(whole), ...primeFactors(whole / leastFactor(whole))];

/** "1 × 12", "2 × 6", "3 × 4" */
export const factorPairs = (whole: number) =>
  factorsOf(whole)
    .filter((factor) => factor ** 2 <= whole)
    .map((factor) => `${factor} × ${whole / factor}`);

export const multiplesOf = (whole: number, limit: number) =>
  range(Math.floor(limit / whole)).map((at) => whole * (at + 1));
