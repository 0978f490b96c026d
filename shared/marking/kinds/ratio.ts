import type Fraction from 'fraction.js';
import type { AnswerOf } from '@/shared/answer';
import { exactValue, valueOf } from '@/shared/arithmetic';
import { hearValue } from '@/shared/marking/hear-value';
import { noAnswer, right, wrong, wrongForm, type Mark } from '@/shared/marking/mark';
import { findMentions, type Mention } from '@/shared/marking/mentions';
import { inDigits, inNotation } from '@/shared/marking/notation';
import { AMOUNT } from '@/shared/marking/notation/vocabulary';
import { settle } from '@/shared/marking/settle';
import { pattern } from '@/shared/plain-text';

const COLON = / ?(?::|比|(?:is )?to) ?/;
const RATIO = pattern('g')`${AMOUNT}(?:${COLON}${AMOUNT})+`;

export const findRatios = (text: string): Mention<string[]>[] =>
  findMentions(inDigits(text), RATIO, ([written]) => {
    const terms = written.split(COLON);
    return terms.every(exactValue) ? terms : null;
  });

function inProportion(given: Fraction[], expected: Fraction[]): boolean {
  const [givenFirst, expectedFirst] = [given[0], expected[0]];
  if (!givenFirst || !expectedFirst || givenFirst.equals(0) || given.length !== expected.length) return false;
  return given.every((term, index) => expected[index]?.mul(givenFirst).equals(term.mul(expectedFirst)));
}

const isSimplest = (terms: string[]) =>
  terms.every((term) => /^\d+$/.test(term)) &&
  terms
    .map(valueOf)
    .reduce((divisor, term) => divisor.gcd(term))
    .equals(1);

function markTerms(answer: AnswerOf<'ratio'>, terms: string[]): Mark {
  const reading = terms.join(':');
  const expected = answer.terms.map(valueOf);
  if (!inProportion(terms.map(valueOf), expected)) {
    return wrong(reading, inProportion(terms.map(valueOf).reverse(), expected) ? 'reversed' : null);
  }
  return answer.simplest && !isSimplest(terms) ? wrongForm(reading, 'notReduced') : right(reading);
}

export function markRatio(answer: AnswerOf<'ratio'>, given: string): Mark {
  const ratios = findRatios(given);
  if (ratios.length > 0) {
    const offer = settle(ratios);
    return typeof offer === 'string' ? noAnswer(offer) : markTerms(answer, offer.value);
  }
  const heard = /\d ?:|^ ?:/.test(given) ? 'malformed' : hearValue(inNotation(given));
  if (typeof heard === 'string') return noAnswer(heard);
  // Textbooks also write the ratio 3:4 as a fraction.
  if (/^\d+\/\d+$/.test(heard.reading)) return markTerms(answer, heard.reading.split('/'));
  const isItsValue = inProportion([heard.value, valueOf(1)], answer.terms.map(valueOf));
  return isItsValue ? wrongForm(heard.reading, 'needsRatio') : wrong(heard.reading);
}
