import type { Answer } from '@/shared/answer';
import { englishWords, markAnswer } from '@/shared/marking';
import { findCodes } from '@/shared/marking/kinds/code';
import { findSums } from '@/shared/marking/kinds/expression';
import { findLists } from '@/shared/marking/kinds/list';
import { findRatios } from '@/shared/marking/kinds/ratio';
import { findTimes } from '@/shared/marking/kinds/time';
import type { Mention } from '@/shared/marking/mentions';
import { inNotation } from '@/shared/marking/notation';
import { describesNumber } from './describes-number';
import { revealsChoice, revealsSign } from './reveals-choice';
import { revealsNumber } from './reveals-number';
import { statesSmallCount } from './states-small-count';

interface Exchange {
  reply: string;
  answer: Answer;
  /** Everything that the child can already see. */
  problem: string;
}

/** Whether a reply gives away an answer that the child has yet to find: in digits, in words or as a 口诀. */
export function revealsAnswer({ reply, answer, problem }: Exchange): boolean {
  const givesValue = (value: string | number) =>
    [revealsNumber, describesNumber, statesSmallCount].some((gives) => gives(reply, problem, String(value)));
  const givesWhole = (find: (text: string) => Mention<unknown>[]) => {
    const seen = find(problem).map(({ written }) => written.replace(/ /g, ''));
    const told = new Set(find(reply).map(({ written }) => written));
    return [...told].some(
      (written) => !seen.includes(written.replace(/ /g, '')) && markAnswer(answer, written).verdict === 'right',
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
      return revealsSign(reply, answer, problem);
    case 'choice':
      return revealsChoice(reply, answer, problem);
    case 'words': {
      const holds = (text: string, words: string) =>
        ` ${englishWords(text).join(' ')} `.includes(` ${englishWords(words).join(' ')} `);
      return answer.accepted.some((words) => holds(reply, words) && !holds(problem, words));
    }
  }
}
