import { amount, calc, type Counted } from '@/content/maths/kit';
import type { NumberForm } from '@/shared/arithmetic';

/** A step's sum and its answer together. A sum of fractions gives a fraction, unless `form` says otherwise. */
export function giving(sum: string, counted?: Counted, form?: NumberForm) {
  const isFractional = sum.includes('/') && !sum.includes('.');
  return { sum, answer: amount(calc(sum, form ?? (isFractional ? 'fraction' : undefined)), counted) };
}

/** A problem's answer, taken from the first of its routes. */
export const solvedBy = (routes: [string, ...string[]], counted?: Counted, form?: NumberForm) => ({
  routes,
  answer: giving(routes[0], counted, form).answer,
});
