import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  evaluate,
  exactValue,
  formatExpression,
  formatValue,
  parseExpression,
  solveEquation,
  valueOf,
} from '@/shared/arithmetic';
import { parseEquation } from '@/shared/arithmetic/equation';

it.each([
  ['2+3×4', '14'],
  ['（２＋３）×４', '20'],
  ['[12-(3+4)]÷2', '5/2'],
  ['0.1+0.2', '3/10'],
  ['2(3+4)', '14'],
  ['1 1/2+1又1/2', '3'],
  ['6÷1/2', '12'],
  ['6/2/3', '1'],
  ['1,000×50%', '500'],
  ['3x4', '12'],
  ['3−5', '-2'],
  ['π×2²', '314/25'],
  ['-2²', '-4'],
  ['9007199254740993+1', '9007199254740994'],
])('%s is exactly %s', (sum, value) => {
  expect(exactValue(sum)?.toFraction()).toBe(value);
});

it.each(['', '1÷0', '1/0', '3+', '(1+2', '1 2', '1.2.3', '9^9^9', 'x+1', 'process.exit()', '1;2'])(
  '%j has no value',
  (sum) => {
    expect(exactValue(sum)).toBeNull();
  },
);

it.each([
  ['24×3=', '72'],
  ['( )×1/2=5', '10'],
  ['12÷□=4', '3'],
  ['3x+5=20', '5'],
  ['2x+3x=10', '2'],
  ['x:4=3:2', '6'],
  ['0×□=5', undefined],
  ['□+□=4', undefined],
  ['x+y=4', undefined],
])('%s is solved by %s', (equation, root) => {
  expect(solveEquation(equation)?.toFraction()).toBe(root);
});

it.each([
  ['7/4', 'decimal', '1.75'],
  ['7/4', 'mixed', '1 3/4'],
  ['1/8', 'percent', '12.5%'],
  ['1/3', 'decimal', '1/3'],
])('%s as a %s is %s', (value, form, written) => {
  expect(formatValue(valueOf(value), form)).toBe(written);
});

it('a sum keeps its value through being written and read again', () => {
  const { sum } = fc.letrec((tie) => ({
    sum: fc.oneof(
      { maxDepth: 4 },
      fc.constantFrom('0', '7', '2.5', '3/4', '1 1/2', '20%').map(parseExpression),
      fc.record({
        kind: fc.constant('operation'),
        operator: fc.constantFrom('+', '-', '×', '÷'),
        left: tie('sum'),
        right: tie('sum'),
      }),
    ),
  }));
  fc.assert(
    fc.property(sum, (tree) => {
      expect(exactValue(formatExpression(tree))?.toFraction()).toBe(evaluate(tree)?.toFraction());
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('brackets only the compound terms of a proportion', () => {
  const { left, right } = parseEquation('1/2:4=( ):12');
  expect([left, right].map(formatExpression)).toEqual(['(1/2) ÷ 4', '□ ÷ 12']);
});
