import type Fraction from 'fraction.js';
import { exactValue } from '@/shared/arithmetic';
import { clauseOf, findMentions, type Mention } from '@/shared/marking/mentions';
import { inDigits } from '@/shared/marking/notation';
import { withSingleUnits } from '@/shared/marking/notation/compound-units';
import { withSigns } from '@/shared/marking/notation/signs';
import { AMOUNT } from '@/shared/marking/notation/vocabulary';
import { anyPattern, pattern, plainText } from '@/shared/plain-text';

const NUMBER = pattern('g')`(?:(?<![\w)%一-鿿])-)?${AMOUNT}`;

// These patterns read a clause in which "#" stands for the number.
const STATED = anyPattern([
  /(?:[=≈]|等于|得到?|(?:答案|结果|得数|[和差积商])(?:应该|就)?[是为:]|应该[是填写]|所以是|一共[是有]?|还剩下?) ?#(?![+×÷-]\d)/,
  /\b(?:(?:answer|result|total|sum|product|difference|quotient)(?: here)?(?: is| was|:)|(?:should|would|will|must) be|equals?|gives?(?: us| you)?|(?:we|you|to) get|leaves|leaving(?: us| you)?(?: with)?|actually) (?:just |only |exactly )?#(?![+×÷-]\d)/,
  /(?<![+×÷-])# ?(?:[才就]是(?:正确)?答案|[更最比]较?[大小多少]|比\d+[大小多少]|is (?:the )?(?:answer|correct|right|great|bigg|larg|small|less))|^#$/,
]);
const NOT_AN_AMOUNT = /第#|\b(?:step|question|part|grade) #|#(?:st|nd|rd|th)\b|#年级/;
/** The small numbers that talk about a method is made of: 满十进一, "the two numbers", "one more look". */
const FIGURE_OF_METHOD =
  /[进退借]了?#|(?:carry|carried|borrow|borrowed)(?: the| a)? #|#-digit|#位数|#个(?:数|加数|因数|乘数|分数|算式|条件)/;

const findNumbers = (notation: string) => findMentions(notation, NUMBER, ([written]) => exactValue(written));

/** 3元5角 holds 3, 5 and 3.5. */
function numbersIn(text: string): Mention<Fraction>[] {
  const digits = inDigits(text);
  return [...new Set([digits, withSingleUnits(digits)])].map(withSigns).flatMap(findNumbers);
}

/**
 * Any mention of the value gives it away, with two exceptions that count only when stated as a result:
 * a number that the child can already see, and a one or a two in words.
 */
export function revealsNumber(reply: string, problem: string, isAnswer: (value: Fraction) => boolean): boolean {
  const mentions = numbersIn(reply).filter(({ value }) => isAnswer(value));
  if (mentions.length === 0) return false;
  const seen = numbersIn(problem);
  const typed = findNumbers(plainText(reply));
  return mentions.some((mention) => {
    const clause = clauseOf(mention);
    const isSame = ({ value }: Mention<Fraction>) => value.equals(mention.value);
    if (NOT_AN_AMOUNT.test(clause)) return false;
    if (STATED.test(clause)) return true;
    const isSmallTalk =
      mention.value.d === BigInt(1) && mention.value.lte(2) && (!typed.some(isSame) || FIGURE_OF_METHOD.test(clause));
    return !isSmallTalk && !seen.some(isSame);
  });
}
