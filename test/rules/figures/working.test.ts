import fc from 'fast-check';
import { expect, it } from 'vitest';
import { columnWorking } from '@/shared/figures/column';
import { divisionSteps } from '@/shared/figures/division';

const valueOf = (row) => row.reduce((sum, { digit, place }) => sum + digit * 10 ** place, 0);
const rowsOf = (operator, ...operands) => columnWorking({ operator, operands }).rows;

it('column working always ends in the true result', () => {
  const holds = fc.property(fc.integer({ min: 1, max: 9999 }), fc.integer({ min: 1, max: 999 }), (a, b) => {
    const results = [rowsOf('+', a, b), rowsOf('-', a + b, b), rowsOf('×', a, b)].map((rows) => valueOf(rows.at(-1)));
    expect(results).toEqual([a + b, a, a * b]);
  });
  fc.assert(holds, { seed: 1 });
});

it('carries, and borrows across a zero', () => {
  expect(rowsOf('+', 47, 38)[0]).toMatchObject([
    { total: 15, carry: 1 },
    { total: 8, carry: 0 },
  ]);
  expect(rowsOf('-', 302, 148)[0].map(({ carry }) => carry)).toEqual([1, 1, 0]);
});

it('shifts partial products, and lines up decimal points', () => {
  expect(rowsOf('×', 24, 13).map(valueOf)).toEqual([72, 240, 312]);
  const { operands, rows, decimals } = columnWorking({ operator: '-', operands: ['10.2', '3.75'] });
  expect([operands.map(({ shift }) => shift), valueOf(rows[0]), decimals]).toEqual([[1, 0], 645, 2]);
});

it.each([
  [618, 6, '103', 0],
  [13, 4, '3', 1],
  ['1.20', 8, '015', 0],
])('long division of %s by %i writes %s and leaves %i', (dividend, divisor, quotient, remainder) => {
  const steps = divisionSteps({ dividend, divisor });
  expect([steps.map(({ digit }) => digit).join(''), steps.at(-1).remainder]).toEqual([quotient, remainder]);
});
