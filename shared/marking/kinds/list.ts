import type { AnswerOf } from '@/shared/answer';
import { exactValue, formatFraction, valueOf } from '@/shared/arithmetic';
import { noAnswer, right, wrong, wrongForm, type Mark } from '@/shared/marking/mark';
import { findMentions, type Mention } from '@/shared/marking/mentions';
import { inDigits } from '@/shared/marking/notation';
import { AMOUNT, GARBLED, LABEL } from '@/shared/marking/notation/vocabulary';
import { settle } from '@/shared/marking/settle';
import { pattern, plainText } from '@/shared/plain-text';

type ListAnswer = AnswerOf<'order' | 'set'>;

const MEMBER = pattern('g')`-?${AMOUNT}`;
const SEPARATOR =
  /[ ,、;<>→和与跟及]|然后是?|还有|再是|接着是?|最后是?|[大小]于|and|then|(?:is )?(?:less|greater|more|smaller|bigger) than/;
const LIST = pattern('g')`${MEMBER}(?: ?${LABEL})?(?:${SEPARATOR}+${MEMBER}(?: ?${LABEL})?)*`;

/** A comma or a space parts two members, unless the list holds numbers that are written with one. */
function withMembersApart(text: string, { values }: ListAnswer): string {
  const hasMixed = values.some((value) => value.includes(' '));
  const hasThousands = values.some((value) => /\d{4}/.test(value)) && /\d(?:, |[ <>;、])/.test(text);
  return text
    .replace(/(?<=\d),(?=\d)/g, hasThousands ? ',' : '、')
    .replace(/(?<=\d) (?:and )?(?=\d+\/)/g, hasMixed ? ' ' : '、')
    .replace(/(?<=\d) (?=\d+(?![\d/]))|(?<=[一-鿿]) (?=[一-鿿])|(?<=[a-z]),/g, '、');
}

export const findLists = (text: string, answer: ListAnswer): Mention<string[]>[] =>
  findMentions(inDigits(withMembersApart(plainText(text), answer)), LIST, ([written]) => {
    const members = written.match(MEMBER) ?? [];
    return members.every(exactValue) ? members : null;
  });

const keysOf = (values: string[]) => values.map((value) => formatFraction(valueOf(value)));

function markMembers({ kind, values }: ListAnswer, members: string[]): Mark {
  const reading = members.join(', ');
  const [given, expected] = [keysOf(members), keysOf(values)];
  const isRightSoFar = given.every((key, index) => (kind === 'set' ? expected.includes(key) : expected[index] === key));
  if (!isRightSoFar) return wrong(reading, String([...given].reverse()) === String(expected) ? 'reversed' : null);
  const isWhole = given.length >= expected.length && expected.every((key) => given.includes(key));
  return isWhole ? right(reading) : wrongForm(reading, 'incomplete');
}

export function markList(answer: ListAnswer, given: string): Mark {
  const offer = settle(findLists(given, answer), { weightOf: (members) => (members.length > 1 ? 3 : 0) });
  if (typeof offer === 'string') return noAnswer(offer);
  const isBroken = `${offer.before}${offer.after}`.includes(GARBLED) || /^(?:\/|\.+\d)/.test(offer.after);
  return isBroken ? noAnswer('malformed') : markMembers(answer, offer.value);
}
