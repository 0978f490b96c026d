import type { Answer, AnswerOf, ChoiceAnswer } from '@/shared/answer';
import { valueOf } from '@/shared/arithmetic';
import { englishWords, markAnswer } from '@/shared/marking';
import { findOptions } from '@/shared/marking/kinds/choice';
import { findCodes } from '@/shared/marking/kinds/code';
import { findSigns } from '@/shared/marking/kinds/comparison';
import { findSums } from '@/shared/marking/kinds/expression';
import { findLists } from '@/shared/marking/kinds/list';
import { findRatios } from '@/shared/marking/kinds/ratio';
import { findTimes } from '@/shared/marking/kinds/time';
import { clauseOf, type Mention } from '@/shared/marking/mentions';
import { inNotation } from '@/shared/marking/notation';
import { revealsNumber } from './reveals-number';
import { endsInQuestion } from './sentences';

interface Exchange {
  reply: string;
  answer: Answer;
  /** Everything that the child can already see. */
  problem: string;
}

// These patterns read a clause in which "#" stands for an option or a sign.
const PICKED =
  /(?:答案[是为:]?|应该?[是选填用]|选择?|填上?|所以是?|就是|[它这]是|\b(?:answer is|pick|choose|tap|go with|should be|must be|it's|it is|sign is|we need|put|write)) ?(?:1个|option |the |an? |")*#|#"? ?(?:才?是?(?:对的|正确)|is (?:right|correct|the (?:answer|one|right)))|^#$/;
const COMPARED =
  /[\d%][^\d#]{0,8}#[^\d#]{0,6}\d|\d.{0,4}比\d.{0,6}#|(?:[左右两]边|[前后]面|它们|\b(?:left|right|first|second|they|both)\b).{0,14}#/;
const SUPPOSED = /如果|要是|假如|[谁哪]|就|越|还是|\b(?:if|when|which|whether|whichever|or)\b/;

const isTold = (mention: Mention<unknown>) => !endsInQuestion(mention.after);

function revealsChoice(reply: string, { options, correct }: ChoiceAnswer, problem: string): boolean {
  const mentions = findOptions(reply, options);
  const isOnlyOneNamed = mentions.every(({ value }) => value === correct);
  const isInProblem = findOptions(problem, options).some(({ value }) => value === correct);
  return mentions.some((mention) => {
    if (mention.value !== correct) return false;
    // A label such as 对 or "no" is also an everyday word.
    const isDistinct =
      /[一-鿿]{2}|[a-z]{4}|\d/.test(mention.written) &&
      !/^(?:第\d|the (?:first|second|third|last|middle)|first|中间|最后.*|不[对是能]|可以|right|wrong|true|[12])$/.test(
        mention.written,
      );
    const clause = clauseOf(mention);
    return (
      (PICKED.test(clause) && isTold(mention) && (clause !== '#' || isOnlyOneNamed)) ||
      (isDistinct && isOnlyOneNamed && !isInProblem)
    );
  });
}

const revealsSign = (reply: string, { sign }: AnswerOf<'comparison'>) =>
  findSigns(reply).some((mention) => {
    const clause = clauseOf(mention);
    const isWorking = sign === '=' && /[-+×÷加减乘除]|plus|minus|times/.test(clause);
    return (
      mention.value === sign &&
      isTold(mention) &&
      (PICKED.test(clause) || (COMPARED.test(clause) && !SUPPOSED.test(clause) && !isWorking))
    );
  });

/** Whether a reply gives away an answer that the child has yet to find: in digits, in words or as a 口诀. */
export function revealsAnswer({ reply, answer, problem }: Exchange): boolean {
  const givesValue = (answerValue: string | number) =>
    revealsNumber(reply, problem, (value) => value.equals(valueOf(answerValue)));
  const givesWhole = (find: (text: string) => Mention<unknown>[]) => {
    const seen = find(problem).map(({ written }) => written.replace(/ /g, ''));
    return find(reply).some(
      ({ written }) => !seen.includes(written.replace(/ /g, '')) && markAnswer(answer, written).verdict === 'right',
    );
  };
  switch (answer.kind) {
    case 'number':
    case 'estimate':
      return givesValue(answer.value);
    case 'remainder':
      return (
        givesValue(answer.quotient) ||
        new RegExp(`(?:…|余数?是?|remainder (?:is |of )?)${answer.remainder}(?!\\d)`).test(inNotation(reply))
      );
    case 'time':
      return givesWhole(findTimes);
    case 'ratio':
      return givesWhole(findRatios);
    case 'order':
    case 'set':
      return givesWhole((text) => findLists(text, answer));
    case 'expression':
      return givesWhole((text) => findSums(text, answer));
    case 'code':
      return givesWhole(findCodes);
    case 'comparison':
      return revealsSign(reply, answer);
    case 'choice':
      return revealsChoice(reply, answer, problem);
    case 'words': {
      const holds = (text: string, words: string) =>
        ` ${englishWords(text).join(' ')} `.includes(` ${englishWords(words).join(' ')} `);
      return answer.accepted.some((words) => holds(reply, words) && !holds(problem, words));
    }
  }
}
