import { t } from '@/content/maths/kit';
import { simpleSum, writtenLike } from '@/content/maths/written/sums';
import { statementAt } from '@/server/papers/marking/working';
import { evaluate, formatExpression, literalsOf, parseExpression, type Expression } from '@/shared/arithmetic';
import type { MarkedQuestion } from '@/shared/paper';

const UNIT_AT_END = /\(?\p{L}[^=+×÷-]*$/u;

type Step = [before: Expression, after: Expression];

function changesValue(step: Step): boolean {
  const [before, after] = step.map((side) => evaluate(side));
  return Boolean(before && after && !before.equals(after));
}

/** From "300×25+8×25" to "7500+100", only 8×25 went wrong. The smallest such part comes first. */
function narrowed(step: Step): Step[] {
  const [before, after] = step;
  if (before.kind !== 'operation' || after.kind !== 'operation' || before.operator !== after.operator) return [step];
  const halves: Step[] = [
    [before.left, after.left],
    [before.right, after.right],
  ];
  const [changed, alsoChanged] = halves.filter(changesValue);
  return changed && !alsoChanged ? [...narrowed(changed), step] : [step];
}

function resultOf(side: Expression): string {
  const value = evaluate(side);
  return side.kind === 'number' || !value ? formatExpression(side) : writtenLike(value, literalsOf(side));
}

function asSum([before, after]: Step) {
  const [sum, right, answer] = [formatExpression(before), resultOf(before), resultOf(after)];
  const parting =
    before.kind === 'number'
      ? t`${sum}到了下一行变成了${formatExpression(after)}。 | ${sum} became ${formatExpression(after)} on the next line.`
      : t`${sum}应得${right}，这里算成了${answer}。 | ${sum} makes ${right}, not ${answer}.`;
  return { text: `${sum}=`, answer, parting, isSingleOperation: Boolean(simpleSum(before)) };
}

/** The sums that the first wrong line of working gets wrong, the smallest first. An equation's lines give none. */
export function wrongSteps({ text, working, firstWrongLine }: MarkedQuestion) {
  if (firstWrongLine === null) return [];
  const sides = statementAt(text, working, firstWrongLine)
    .replace(UNIT_AT_END, '')
    .split('=')
    .map((side) => parseExpression(side));
  const step = sides
    .flatMap((after, index): Step[] => {
      const before = sides[index - 1];
      return before && after ? [[before, after]] : [];
    })
    .find(changesValue);
  return step ? narrowed(step).map(asSum) : [];
}

/** The one miscalculated operation in the first wrong line, such as "18000 − 1800=" in the working of 450×36. */
export function findFaultyOperation(question: MarkedQuestion) {
  if (question.mark !== 'wrong') return undefined;
  const [step] = wrongSteps(question);
  return step?.isSingleOperation ? step : undefined;
}
