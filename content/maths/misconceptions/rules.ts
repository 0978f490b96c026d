import Fraction from 'fraction.js';
import { isPresent, show, t } from '@/content/maths/kit/text';
import { carryThrough, joinColumns, type Column } from '@/content/maths/written/digits';
import type { WrittenQuestion } from '@/content/maths/written/question';
import { decimalDigits, isDecimalOrWhole, partsOf, simpleSum, type FractionParts } from '@/content/maths/written/sums';
import { exactValue, formatValue, valueOf, type NumberLiteral, type Operator } from '@/shared/arithmetic';
import { decimalPlaces } from '@/shared/numbers';
import type { Rule, Slip, Slips } from './misconception';

type Operators = Operator | Operator[];
type Predict<Operand> = (a: Operand, b: Operand, operator: Operator) => Slips;
type OfKind<Kind> = Extract<WrittenQuestion, { kind: Kind }>;

export const listed = (slips: Slips): Slip[] => (Array.isArray(slips) ? slips : [slips]).filter(isPresent);

export const either =
  (...rules: Rule[]): Rule =>
  (question) =>
    rules.flatMap((rule) => listed(rule(question)));

export function on<Kind extends WrittenQuestion['kind']>(kind: Kind, predict: (question: OfKind<Kind>) => Slips): Rule {
  const isOfKind = (question: WrittenQuestion): question is OfKind<Kind> => question.kind === kind;
  return (question) => isOfKind(question) && predict(question);
}

/** One operation on two numbers. */
export const onPair = (operators: Operators, predict: Predict<NumberLiteral>) =>
  on('sum', ({ expression }) => {
    const sum = simpleSum(expression);
    return sum && operators.includes(sum.operator) && predict(sum.a, sum.b, sum.operator);
  });

export const onWhole = (operators: Operators, predict: Predict<number>) =>
  onPair(
    operators,
    (a, b, operator) => a.form === 'whole' && b.form === 'whole' && predict(+a.text, +b.text, operator),
  );

/** At least one of the two has a decimal point. */
export const onDecimals = (operators: Operators, predict: Predict<NumberLiteral>) =>
  onPair(operators, (a, b, operator) => {
    const hasPoint = a.form === 'decimal' || b.form === 'decimal';
    return hasPoint && [a, b].every(isDecimalOrWhole) && predict(a, b, operator);
  });

/** At least one of the two is a fraction. A whole number comes as so many ones. */
export const onFractions = (operators: Operators, predict: Predict<FractionParts>) =>
  onPair(operators, (a, b, operator) => {
    const forms = [a.form, b.form];
    const isPlain = forms.every((form) => form === 'fraction' || form === 'whole');
    return isPlain && forms.includes('fraction') && predict(partsOf(a), partsOf(b), operator);
  });

/** A slip in the columns is the same slip with decimals, so the rule is run on their digits. */
export const onDigits = (operator: '+' | '-' | '×', predict: (a: number, b: number) => Slips) =>
  onPair(operator, (a, b) => {
    if (![a, b].every(isDecimalOrWhole)) return undefined;
    const [first, second] = [decimalPlaces(a.text), decimalPlaces(b.text)];
    const places = operator === '×' ? first + second : Math.max(first, second);
    const digits = (number: NumberLiteral) => decimalDigits(number, operator === '×' ? undefined : places);
    return listed(predict(digits(a), digits(b)))
      .filter(({ given }) => Number.isSafeInteger(given))
      .map((slip) => ({ ...slip, given: formatValue(new Fraction(show(slip.given)).div(10 ** places)) }));
  });

/** Two bare numbers to compare. `size` is how big the misconception takes each to be. */
export const onComparing = (
  applies: (a: NumberLiteral, b: NumberLiteral) => boolean,
  size: (number: NumberLiteral) => number,
  words: (a: NumberLiteral, b: NumberLiteral) => Omit<Slip, 'given'>,
) =>
  on('comparison', ({ left, right, picks }) => {
    if (!('expression' in left && 'expression' in right)) return undefined;
    const [a, b] = [left.expression, right.expression];
    if (a.kind !== 'number' || b.kind !== 'number' || !applies(a, b) || size(a) === size(b)) return undefined;
    const leftWins = size(a) > size(b);
    const sign = leftWins ? '>' : '<';
    const picked = leftWins === (picks === 'larger') ? a : b;
    return { ...words(a, b), given: picks ? picked.text : sign };
  });

/** A question in words that matches every pattern and holds exactly as many numbers as `predict` takes. */
export const onWords = (patterns: RegExp[], predict: (...numbers: Fraction[]) => Slips) =>
  on('words', ({ text, numbers }) => {
    const values = numbers.map(({ value }) => value).filter((value) => !value.equals(valueOf('π')));
    const fits = values.length === predict.length && values.every((value) => value.gt(0));
    return fits && patterns.every((pattern) => pattern.test(text)) && predict(...values);
  });

/** Every carry lost, and more rarely each one alone. `column` is the one that should have carried. */
export function lostCarries(columns: Column[]) {
  const carrying = columns.slice(0, -1).filter(({ carriedOut }) => carriedOut > 0);
  const [first] = carrying;
  if (!first) return [];
  const written = (worked: number[]) =>
    joinColumns(worked.map((total, place) => (place < worked.length - 1 ? total % 10 : total)));
  const without = ({ place, carriedOut }: Column) =>
    carryThrough(columns.map(({ own }, at) => (at === place + 1 ? own - carriedOut : own))).map(({ total }) => total);
  return [
    { given: written(columns.map(({ own }) => own)), column: first, isRare: false },
    ...carrying.map((column) => ({ given: written(without(column)), column, isRare: true })),
  ];
}

export const withoutInnerZeros = (whole: number) => Number(String(whole).replace(/0+(?=[1-9])/g, ''));

/** The child works one sum where the question needs another. */
export function instead(worked: string, needed: string): Slip | undefined {
  const [wrong, right] = [exactValue(worked), exactValue(needed)];
  if (!wrong || !right || wrong.equals(right)) return undefined;
  return {
    given: formatValue(wrong),
    assumedAnswer: formatValue(right),
    parting: t`这道题应算${needed}，孩子算成了${worked}。 | This needs ${needed}. The child worked out ${worked}.`,
  };
}
