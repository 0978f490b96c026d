import type { Answer } from '@/shared/answer';
import { LIMITS } from '@/shared/limits';
import { plainText } from '@/shared/plain-text';
import { markChoice } from './kinds/choice';
import { markCode } from './kinds/code';
import { markComparison } from './kinds/comparison';
import { markExpression } from './kinds/expression';
import { markList } from './kinds/list';
import { markEstimate, markNumber } from './kinds/number';
import { markRatio } from './kinds/ratio';
import { markRemainder } from './kinds/remainder';
import { markTime } from './kinds/time';
import { markWords } from './kinds/words';
import { noAnswer, type Mark } from './mark';

/** Finds the answer in what a child typed or said, and marks it in exact fractions. */
export function markAnswer(answer: Answer, given: string): Mark {
  const text = plainText(given);
  if (text.length > LIMITS.messageLength) return noAnswer('malformed');
  switch (answer.kind) {
    case 'number':
      return markNumber(answer, text);
    case 'estimate':
      return markEstimate(answer, text);
    case 'remainder':
      return markRemainder(answer, text);
    case 'time':
      return markTime(answer, text);
    case 'ratio':
      return markRatio(answer, text);
    case 'comparison':
      return markComparison(answer, text);
    case 'order':
    case 'set':
      return markList(answer, text);
    case 'expression':
      return markExpression(answer, text);
    case 'code':
      return markCode(answer, text);
    case 'choice':
      return markChoice(answer, text);
    case 'words':
      return markWords(answer, text);
  }
}
