import type { AnswerOf } from '@/shared/answer';
import { noAnswer, rightIf, type Mark } from '@/shared/marking/mark';
import { findMentions, type Mention } from '@/shared/marking/mentions';
import { inDigits } from '@/shared/marking/notation';
import { settle } from '@/shared/marking/settle';

export function findCodes(text: string): Mention<string>[] {
  const spelt = inDigits(text)
    .replace(/(?<=\d |^|double )oh?\b(?= \d| oh?\b|$)/g, '0')
    .replace(/\boh?(?= \d)(?<=0 oh?)/g, '0')
    .replace(/double (\d)/g, '$1$1');
  return findMentions(spelt, /\d(?:[ -]?\d|(?<!\d\d)[,、] ?\d(?!\d))*/g, ([written]) => written.replace(/\D/g, ''));
}

export function markCode({ digits }: AnswerOf<'code'>, given: string): Mark {
  const offer = settle(findCodes(given));
  return typeof offer === 'string' ? noAnswer(offer) : rightIf(offer.value === digits, offer.value);
}
