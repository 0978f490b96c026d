import type { AnswerOf } from '@/shared/answer';
import { noAnswer, rightIf, type Mark } from '@/shared/marking/mark';
import { findMentions, type Mention } from '@/shared/marking/mentions';
import { settle } from '@/shared/marking/settle';
import { pattern, plainText } from '@/shared/plain-text';

type Sign = AnswerOf<'comparison'>['sign'];

const ENDS_CLAUSE = /(?=一?[些点]?[吧吗呀啊了]?(?:$|[ ,.。!?]|还是))/;
const GREATER = pattern()`[>》〉]|大于|(?<![不太好多])[大多长重高]${ENDS_CLAUSE}|\b(?:greater|bigger|larger|longer|heavier|higher|(?<!one |me |once |some )more(?! time| help))\b`;
const LESS = pattern()`[<《〈]|小于|(?<![多大太好])[小少短轻矮]${ENDS_CLAUSE}|\b(?:less|smaller|fewer|shorter|lighter|lower)\b`;
const EQUAL = /=|等于|等号|相等|相同|[一同]样[大多长重高]?|\b(?:equals?|same)\b/;
const SIGN = pattern('g')`(${EQUAL})|(${GREATER})|${LESS}`;

const RIGHT_SIDE =
  /^(?:(?!左|前|第一|left|first).)*(?:右|后[面一者边]|第二|\b(?:the right|right (?:one|side|is)|second|last)\b)/;
/** "5 is bigger" does not say on which side the 5 stands. */
const ONE_NUMBER = /^\D*\d[\d./%]*\D*$/;

export function findSigns(text: string): Mention<Sign>[] {
  const plain = plainText(text).toLowerCase();
  return findMentions(plain, SIGN, ({ 0: written, 1: equal, 2: greater, index }): Sign | null => {
    if (equal) return '=';
    if (ONE_NUMBER.test(plain) && !/[<>于]/.test(written) && !/than|比/.test(plain)) return null;
    const isFromRight = RIGHT_SIDE.test(
      plain
        .slice(0, index)
        .split(/[,。;]/)
        .pop() ?? '',
    );
    return Boolean(greater) === isFromRight ? '<' : '>';
  });
}

export function markComparison({ sign }: AnswerOf<'comparison'>, given: string): Mark {
  const signs = findSigns(given);
  if (/[<>=] ?(?:or|或者?|还是)? ?[<>=]/.test(given) && new Set(signs.map(({ value }) => value)).size > 1)
    return noAnswer('rivalValues');
  // In working such as "3×4=12, 12>10" the equals sign is not the answer.
  const offer = settle(signs, { weightOf: (value) => (value === '=' ? -2 : 0) });
  return typeof offer === 'string' ? noAnswer(offer) : rightIf(offer.value === sign, offer.value);
}
