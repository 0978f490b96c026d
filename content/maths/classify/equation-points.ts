import { isFractional, isStrong } from '@/content/maths/written/sums';
import { literalsOf, operationsOf, solveEquation, unknownsOf, type Equation } from '@/shared/arithmetic';
import { firstThatHolds, type Placing } from './placing';

const FIRST_GRADE_WITH_LAWS = 4;

/** True if both sides use the same numbers once `root` fills the blank, as in 36+58=58+□. */
function isRearrangement({ left, right }: Equation, root: number): boolean {
  const [leftKey, rightKey] = [left, right].map((side) => {
    const values = [...literalsOf(side).map(({ value }) => value.valueOf()), ...unknownsOf(side).map(() => root)];
    return [...new Set(values)].sort().join();
  });
  return left.kind === 'operation' && right.kind === 'operation' && leftKey === rightKey;
}

export function getEquationPoint(text: string, equation: Equation, grade = FIRST_GRADE_WITH_LAWS): Placing {
  const sides = [equation.left, equation.right];
  const [operations, numbers] = [sides.flatMap(operationsOf), sides.flatMap(literalsOf)];
  const root = solveEquation(text)?.valueOf() ?? 0;
  const values = [root, ...numbers.map(({ value }) => value.valueOf())];
  const multiplies = operations.some(({ operator }) => isStrong(operator));
  const adds = operations.some(({ operator }) => !isStrong(operator));
  const hasDecimal = numbers.some(({ form }) => form === 'decimal');
  const hasPercent = numbers.some(({ form }) => form === 'percent');
  const hasBlankInFraction = /□ ?\/|\/ ?□/.test(text) && !/[-+×]/.test(text);
  const showsLaw = grade >= FIRST_GRADE_WITH_LAWS && isRearrangement(equation, root);
  return firstThatHolds('parts-of-sums:missing', {
    'solving-proportions': /:.*=.*[:/]|\/.*=.*:/.test(text),
    'meaning-of-ratio:value': text.includes(':'),
    'solving-equations': /[a-z]/.test(text),
    'fractions-as-division:quotient': hasBlankInFraction && text.includes('÷'),
    'fractions-and-decimals': hasBlankInFraction && hasDecimal,
    'meaning-of-percent:converting': hasPercent && (hasBlankInFraction || !multiplies),
    'improper-fractions:converting': hasBlankInFraction && numbers.some(({ form }) => form === 'mixed'),
    'equivalent-fractions': hasBlankInFraction,
    'distributive-law': showsLaw && multiplies && adds,
    'multiplication-laws': showsLaw && multiplies,
    'addition-laws': showsLaw,
    'percent-of-a-number': hasPercent,
    reciprocals: /^[^-+×÷]+×[^-+×÷]+= ?1$/.test(text) && numbers.some(isFractional),
    'dividing-by-fraction': multiplies && numbers.some(isFractional),
    'adding-fractions': numbers.some(isFractional),
    'moving-decimal-point': hasDecimal && !adds && /[×÷] ?(?:10+(?![\d.]))/.test(text.replace('□', `${root}`)),
    'adding-decimals': hasDecimal && !multiplies,
    'times-table-chart': multiplies && values.every(Number.isInteger) && values.filter((value) => value > 9).length < 2,
    'multiply-divide-inverses': multiplies,
    'fact-tables:families': Math.max(...values) <= 20,
  });
}
