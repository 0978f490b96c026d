import type { AnswerOf } from '@/shared/answer';
import { hearValue } from '@/shared/marking/hear-value';
import { noAnswer, right, wrong, wrongForm, type Mark } from '@/shared/marking/mark';
import { inNotation } from '@/shared/marking/notation';

/** Where a remainder is asked for, what is left over in the story is one: 5盒，还剩2个. */
const withLeftovers = (notation: string) =>
  notation
    .replace(/(?<=\d)[^\d+×÷=…-]{0,10}?(?:剩[下余]?|多出?)了?(?=\d)/g, '…')
    .replace(/(?<=\d)[^\d+×÷=…./-]{1,30}(?=\d+ (?:[a-z]+ ){0,2}(?:left|remain|spare|extra))/g, '…');

export function markRemainder({ quotient, remainder }: AnswerOf<'remainder'>, given: string): Mark {
  const heard = /\d ?(?:\.{3,}|r)$/i.test(given) ? 'malformed' : hearValue(withLeftovers(inNotation(given)));
  if (typeof heard === 'string') return noAnswer(heard);
  const { value, expression, reading } = heard;
  if (heard.remainder) {
    if (value.equals(quotient) && heard.remainder.equals(remainder)) return right(reading);
    return wrong(reading, value.equals(remainder) && heard.remainder.equals(quotient) ? 'reversed' : null);
  }
  if (expression.kind === 'operation') {
    const divisor = expression.operator === '÷' && expression.right.kind === 'number' ? expression.right.value : null;
    return divisor?.mul(value.sub(quotient)).equals(remainder) ? wrongForm(reading, 'unfinishedSum') : wrong(reading);
  }
  if (!value.equals(quotient)) return wrong(reading);
  return remainder === 0 ? right(reading) : wrong(reading, 'missingRemainder');
}
