import type { Exact } from '@/shared/answer';
import { UNIT } from '@/shared/marking/notation/vocabulary';
import { anyPattern, pattern, plainText } from '@/shared/plain-text';
import { COUNTER } from '@/shared/units';

const RESULT_VERB =
  /[留剩余]下?|[多空]出来?|还[差缺多少]|相差|正好.满|只(?:需要|能.)|(?:最后|所以|因此|结果)(?:就?是|就|有|需?要)|每人.[下到]/;
const RESULT_PREDICATE = /就够|没.[掉完]|.不完|[留剩]下|多出来/;
/** What follows the measure word when the phrase counts nothing in the problem: 一块儿, 一个一个, 一个小问题. */
const ABSTRACT_NOUN = /儿|一|数|什么|[小好]?(?:问?题|办法|方法|想法|提示|线索|条件|步骤|算式|地方|关键|量|单位)/;
const ABSTRACT_ENGLISH_NOUN = /(?:more |last )?(?:step|question|thing|way|tr[yi]|of\b|by\b|digit|number)/;
/** A supposition, a rate or a first move states no result. */
const HYPOTHETICAL = /如果|假[如设]|要是|比如|每[多少次]|先|\b(?:if|suppose|when|which|each time)\b/;

const buildStatement = (zh: RegExp, en: RegExp) => {
  const count = pattern()`${zh}(?![步遍位])(?:${UNIT}|${COUNTER})(?!${ABSTRACT_NOUN})`;
  const englishCount = pattern()`(?<!\b(?:the|this|that|these|those|no) )\b${en}\b(?![-']| ${ABSTRACT_ENGLISH_NOUN})`;
  return anyPattern([
    pattern()`${RESULT_VERB}(?:[了着]|的[是有])?(?:最后)?${count}`,
    pattern()`(?:^|有)${count}.{0,3}?${RESULT_PREDICATE}`,
    pattern()`[填写]上?${zh}$`,
    pattern()`${englishCount}(?: \w+)? (?:(?:is|are) left|left over|remains?)\b`,
    pattern()`\b(?:end up|left) with (?:just |only )?${englishCount}`,
  ]);
};

const STATEMENTS: Record<Exact, RegExp> = {
  1: buildStatement(/一/, /one|a single/),
  2: buildStatement(/[两二]/, /two/),
};

/**
 * Whether `reply` states an `answer` of 1 or 2 in words as a result, such as 最后留下一块, and `problem` does not.
 * These two numerals are too common in ordinary speech for every mention to count.
 */
export function statesSmallCount(reply: string, problem: string, answer: Exact): boolean {
  const statement = STATEMENTS[answer];
  if (!statement) return false;
  return plainText(reply)
    .toLowerCase()
    .split(/[,;:!?.。]/)
    .some((clause) => {
      const [stated] = statement.exec(clause.trim()) ?? [];
      return stated !== undefined && !HYPOTHETICAL.test(clause) && !problem.toLowerCase().includes(stated);
    });
}
