import type { Measure, Side, WrittenQuestion } from '@/content/maths/written/question';
import { isFractional, partsOf } from '@/content/maths/written/sums';
import { literalsOf, operationsOf, type NumberLiteral } from '@/shared/arithmetic';
import { UNITS, type UnitId } from '@/shared/units';
import { getEquationPoint } from './equation-points';
import { firstThatHolds, type Placing } from './placing';
import { pointByTerms } from './point-by-terms';
import { sumPoint } from './sum-points';

const largestOf = (numbers: NumberLiteral[]) => Math.max(...numbers.map(({ value }) => value.valueOf()));

function unitsPoint(measures: Measure[], ...others: UnitId[]): Placing {
  const units = [...measures.map(({ unit }) => unit), ...others];
  const has = (...wanted: UnitId[]) => wanted.some((unit) => units.includes(unit));
  const measuresOnly = (dimension: string) => units.every((unit) => UNITS[unit].dimension === dimension);
  return firstThatHolds('metres', {
    hectares: has('hectare', 'km2'),
    'converting-area-units': measuresOnly('area'),
    'capacity:litres': has('L', 'mL'),
    'volume-and-units:converting': measuresOnly('volume'),
    calendar: has('day', 'week', 'month', 'year'),
    'hours-minutes-seconds': measuresOnly('time'),
    'decimals-in-measures': measures.some(({ amount }) => amount.d > 1),
    'renminbi:converting': measuresOnly('money'),
    'mass-units': measuresOnly('mass'),
    kilometres: has('km'),
    'millimetres-decimetres:converting': has('mm', 'dm'),
  });
}

function comparisonPoint(sides: Side[], grade?: number): Placing {
  const expressions = sides.flatMap((side) => ('expression' in side ? side.expression : []));
  const sum = expressions.find(({ kind }) => kind === 'operation');
  if (sum) return sumPoint(sum, undefined, grade);
  if (expressions.length === 0) return unitsPoint(sides.flatMap((side) => ('measures' in side ? side.measures : [])));
  const numbers = expressions.flatMap(literalsOf);
  const has = (wanted: NumberLiteral['form']) => numbers.some(({ form }) => form === wanted);
  const share = (part: 'top' | 'bottom') => new Set(numbers.map((number) => partsOf(number)[part])).size === 1;
  return firstThatHolds('comparing-large-numbers', {
    'negative-numbers:number-line': numbers.some(({ value }) => value.lt(0)),
    'meaning-of-percent:converting': has('percent'),
    'fractions-and-decimals': has('decimal') && numbers.some(isFractional),
    'comparing-simple-fractions': numbers.some(isFractional) && (share('top') || share('bottom')),
    'common-denominators': numbers.some(isFractional),
    'comparing-simple-decimals': has('decimal') && (grade ?? 4) < 4,
    'comparing-decimals:comparing': has('decimal'),
    'comparing-numbers': largestOf(numbers) <= 10,
    'numbers-to-20:order': largestOf(numbers) <= 20,
    'comparing-to-100:compare': largestOf(numbers) <= 100,
    'comparing-to-10000': largestOf(numbers) <= 10000,
  });
}

export function pointOf(question: WrittenQuestion, grade?: number): Placing | undefined {
  switch (question.kind) {
    case 'sum':
      return sumPoint(question.expression, question.form, grade);
    case 'comparison':
      return comparisonPoint([question.left, question.right], grade);
    case 'equation':
      return getEquationPoint(question.text, question, grade);
    case 'ratio':
      return question.form === 'value' ? 'meaning-of-ratio:value' : 'simplifying-ratios';
    case 'conversion':
      return unitsPoint(question.from, question.to);
    case 'estimate': {
      const numbers = literalsOf(question.expression);
      const operators = operationsOf(question.expression).map(({ operator }) => operator);
      const hasDecimal = numbers.some(({ form }) => form === 'decimal');
      return firstThatHolds('adding-hundreds:estimating', {
        'rounding-results:quotients': hasDecimal && operators.includes('÷'),
        'rounding-results:products': hasDecimal && operators.includes('×'),
        'estimating-with-decimals': hasDecimal,
        'mental-division:estimating': operators.includes('÷'),
        'estimating-products': operators.includes('×') && numbers.some(({ value }) => value.lt(10)),
        'estimating-large-products': operators.includes('×'),
      });
    }
    case 'rewrite': {
      const forms = [question.number.form, question.form];
      return firstThatHolds('simplifying-fractions', {
        'meaning-of-percent:converting': forms.includes('percent'),
        'comparing-decimals:trailing-zeros': forms.every((form) => form === 'decimal'),
        'fractions-and-decimals': forms.includes('decimal'),
        'improper-fractions:converting': forms.includes('mixed'),
      });
    }
    case 'rounding':
      return firstThatHolds('rounding-large-numbers:rounding', {
        'rounding-decimals:rounding': question.number.form === 'decimal',
        'comparing-to-10000': question.number.value.lt(10000),
      });
    case 'numeral':
      return firstThatHolds('numbers-beyond-100-million:read-write', {
        'reading-numbers-to-100:read-write': question.value <= 100,
        'numbers-to-1000:read-write': question.value <= 1000,
        'numbers-to-10000:read-write': question.value <= 10000,
        'large-numbers:writing': question.value < 1e8,
      });
    case 'words': {
      const pointId = pointByTerms(question.text, grade);
      const hasNineDigits = /亿[位级]|\d个[十百千]?亿|\d{9}|九位数/.test(question.text);
      return pointId === 'large-numbers' && hasNineDigits ? 'numbers-beyond-100-million:read-write' : pointId;
    }
  }
}
