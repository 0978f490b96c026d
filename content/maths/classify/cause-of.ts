import { gcd, sentences, signBetween, t } from '@/content/maths/kit';
import { stopsReducingEarly } from '@/content/maths/misconceptions';
import type { Misconception } from '@/content/maths/misconceptions/misconception';
import { sharedMisconceptions, slipsOn, type Prediction } from '@/content/maths/misconceptions/predict';
import { reversesRatio } from '@/content/maths/points/proportion/ratios';
import { inTwoUnits, rateBetween, totalIn } from '@/content/maths/written/measures';
import { missingNumber, undoing } from '@/content/maths/written/missing-number';
import type { Side, WrittenQuestion } from '@/content/maths/written/question';
import {
  knownValue,
  parsed,
  parsedNumber,
  partsOf,
  replaced,
  simpleSum,
  writtenLike,
} from '@/content/maths/written/sums';
import {
  evaluate,
  exactValue,
  formatExpression,
  literalsOf,
  operationsOf,
  parseExpression,
  solveEquation,
} from '@/shared/arithmetic';
import type { Expression, Operator } from '@/shared/arithmetic';
import { UNITS } from '@/shared/units';

type Cause = Pick<Prediction, 'misconception' | 'parting' | 'assumedAnswer'>;

const keyOf = (answer: string) => exactValue(answer)?.toFraction() ?? answer;

const sizeOf = (side: Side) =>
  'expression' in side
    ? knownValue(side.expression)
    : side.measures.map(({ amount, unit }) => amount.mul(UNITS[unit].rate)).reduce((a, b) => a.add(b));

/** Every answer that is right, as far as code can tell. With some numbers a misconception gives one of them too. */
function rightAnswers(question: WrittenQuestion): string[] {
  switch (question.kind) {
    case 'sum': {
      const [value, sum] = [knownValue(question.expression), simpleSum(question.expression)];
      const withRemainder = sum?.operator === '÷' ? [`${value.floor()}……${sum.a.value.mod(sum.b.value)}`] : [];
      return [value.toFraction(), ...withRemainder];
    }
    case 'rewrite':
      return [question.number.text];
    case 'ratio':
      return [question.first.value.div(question.second.value).toFraction()];
    case 'equation':
      return [solveEquation(question.text)?.toFraction() ?? ''];
    case 'comparison': {
      const [left, right] = [sizeOf(question.left), sizeOf(question.right)];
      const picked = left.gt(right) === (question.picks === 'larger') ? left : right;
      return [question.picks ? picked.toFraction() : signBetween(left, right)];
    }
    case 'conversion': {
      const { from, to, rest } = question;
      return [rest ? inTwoUnits(totalIn(from, rest), rateBetween(to, rest)) : totalIn(from, to).toFraction()];
    }
    case 'rounding': {
      const { number, place, inUnits } = question;
      const unit = place < 0 ? `1/${10 ** -place}` : 10 ** place;
      return [
        number.value
          .div(unit)
          .round()
          .mul(inUnits ? 1 : unit)
          .toFraction(),
      ];
    }
    case 'numeral':
      return [String(question.value)];
    case 'estimate':
    case 'words':
      return [];
  }
}

function slipsInStep([left, operator, right]: [Expression, Operator, Expression], suspects: Misconception[]) {
  const worked = (operand: Expression) =>
    operand.kind === 'number' ? operand : parsed(writtenLike(knownValue(operand), literalsOf(operand)));
  const expression: Expression = {
    kind: 'operation',
    operator,
    left: worked(left),
    right: worked(right),
    bracketed: false,
  };
  const step = formatExpression(expression);
  return slipsOn({ kind: 'sum', expression }, suspects)
    .filter(({ rank }) => rank === 1)
    .map((slip) => ({
      ...slip,
      parting: sentences(t`错在${step}这一步。 | The slip is in ${step}.`, slip.parting),
    }));
}

/** A common slip in one operation of several, with the rest worked rightly from there. */
function slipsOnTheWay(question: WrittenQuestion, suspects: Misconception[]): Prediction[] {
  if (question.kind === 'equation') {
    const missing = missingNumber(question);
    return missing?.sought.kind === 'unknown' ? slipsInStep(undoing(missing), suspects) : [];
  }
  if (question.kind !== 'sum') return [];
  return operationsOf(question.expression).flatMap((step) =>
    slipsInStep([step.left, step.operator, step.right], suspects).flatMap((slip) => {
      const wrong = parseExpression(slip.given);
      const result = wrong && evaluate(replaced(question.expression, step, wrong));
      return result ? { ...slip, given: result.toFraction() } : [];
    }),
  );
}

function unreduced(question: WrittenQuestion, answer: string): Cause | undefined {
  if (!answer.includes('/') || !['sum', 'rewrite'].includes(question.kind)) return undefined;
  const number = parsedNumber(answer);
  const { top, bottom } = partsOf(number);
  const parting = t`${answer}的分子、分母还有公因数${gcd(top, bottom)}，可以约成${number.value}。
    | The top and bottom of ${answer} still share the factor ${gcd(top, bottom)}, which leaves ${number.value}.`;
  return gcd(top, bottom) > 1 ? { misconception: stopsReducingEarly, parting } : undefined;
}

function findReversedRatio(
  { first, second }: Extract<WrittenQuestion, { kind: 'ratio' }>,
  answer: string,
): Cause | undefined {
  const givenValue = exactValue(answer.replace(/^(.+):(.+)$/, '($1)÷($2)'));
  if (first.value.equals(second.value) || !givenValue?.equals(second.value.div(first.value))) return undefined;
  const parting = t`前项是${first.text}，后项是${second.text}，孩子做成了${second.text} : ${first.text}。
    | ${first.text} comes first and ${second.text} second. The child’s answer is for ${second.text} : ${first.text}.`;
  return { misconception: reversesRatio, parting };
}

/** The likeliest misconception that gives this answer, which is in plain notation: "75", "3/4", "6……8", "<". */
export function causeOf(question: WrittenQuestion, answer: string, grade?: number): Cause | undefined {
  if (question.kind === 'ratio') return findReversedRatio(question, answer);
  // The rules for rewriting all presume a change of form, and "0.60=0.6" has none.
  if (question.kind === 'rewrite' && question.form === 'decimal' && question.number.form === 'decimal')
    return undefined;
  const key = keyOf(answer);
  if (rightAnswers(question).some((right) => keyOf(right) === key)) return unreduced(question, answer);
  const suspects = sharedMisconceptions.filter(({ fromGrade = 1 }) => !grade || grade >= fromGrade);
  const fits = ({ given }: Prediction) => keyOf(given) === key;
  const [likeliest] = slipsOn(question, suspects)
    .filter(fits)
    .sort((a, b) => a.rank - b.rank);
  return likeliest ?? slipsOnTheWay(question, suspects).find(fits);
}
