import { t } from '@/content/maths/kit/text';
import { INVERSE, missingNumber, undoing } from '@/content/maths/written/missing-number';
import { knownValue, writtenLike } from '@/content/maths/written/sums';
import { applyOperator, formatExpression, literalsOf, solveEquation, type Expression } from '@/shared/arithmetic';
import type { Misconception } from './misconception';
import { on } from './rules';

const worked = (expression: Expression) => writtenLike(knownValue(expression), literalsOf(expression));

export const equalsMeansAnswer: Misconception = {
  id: 'equals-means-answer-next',
  name: t`等号理解错 | Reads “=” as “the answer comes next”`,
  errorType: 'concept',
  ask: t`把你的数填进去，等号两边一样多吗？ | Put your number in. Do both sides balance?`,
  habit: t`以为等号后面就该写得数；等号表示的是两边相等。
    | The equals sign is taken as an order to write a result. It says that both sides are worth the same.`,
  rule: on('equation', (equation) => {
    const result = missingNumber(equation)?.result;
    if (result?.kind !== 'operation' || equation.text.includes(':')) return undefined;
    return {
      given: worked(result),
      parting: t`${worked(result)}是${formatExpression(result)}的得数；等号另一边整个算下来，才应该等于它。
        | ${worked(result)} is what ${formatExpression(result)} makes. The whole of the other side must come to that.`,
    };
  }),
};

export const sameOperationNotInverse: Misconception = {
  id: 'same-operation-not-inverse',
  name: t`求未知数不用逆运算 | Uses the operation shown instead of undoing it`,
  errorType: 'method',
  ask: t`把你的数放回去算一算，等式成立吗？ | Put your number back in. Does it make the equation true?`,
  habit: t`求未知数时看见什么符号就用什么运算，没有想各部分之间的关系。
    | A missing number is found from the sign alone, without thinking how the parts are related.`,
  rule: on('equation', (equation) => {
    const missing = missingNumber(equation);
    if (!missing) return undefined;
    const [first, operator, second] = undoing(missing);
    const wrong = applyOperator(INVERSE[operator], knownValue(first), knownValue(second));
    const rest = wrong && solveEquation(`${formatExpression(missing.sought)} = ${wrong.toFraction()}`);
    if (!rest) return undefined;
    return {
      given: writtenLike(rest, [first, second].flatMap(literalsOf)),
      parting: t`这里应算${worked(first)} ${operator} ${worked(second)}，孩子算成了${worked(first)} ${INVERSE[operator]} ${worked(second)}。
        | This needs ${worked(first)} ${operator} ${worked(second)}. The child worked out ${worked(first)} ${INVERSE[operator]} ${worked(second)}.`,
    };
  }),
};
