import fc from 'fast-check';
import { expect, it } from 'vitest';
import { asksForColumnResult } from '@/lib/column-question';
import { columnWorking } from '@/shared/figures/column';
import { divisionSteps } from '@/shared/figures/division';
import { figureScene } from '@/shared/figures/layout';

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

const PRODUCT = { kind: 'column', operator: '×', operands: [45, 3] };
const PUZZLE = { ...PRODUCT, filled: 'all', blanks: [[0, 0]] };

const getBoxStrokes = (figure) =>
  figureScene(figure, { width: 320, height: 220, language: 'zh' }).marks.flatMap((mark) =>
    mark.type === 'shape' && mark.style.fill === 'raised' ? [mark.style.stroke] : [],
  );

it.each([
  ['a product', PRODUCT],
  ['a partly written product', { ...PRODUCT, filled: 1 }],
  ['a decimal sum', { kind: 'column', operator: '+', operands: ['3.5', '1.25'] }],
  ['a quotient', { kind: 'division', dividend: 738, divisor: 6 }],
])('draws the unwritten digits of %s as one box with no focus outline', (_name, figure) => {
  expect(getBoxStrokes(figure)).toEqual(['outline']);
});

it('outlines the hidden digit of a puzzle, which is the whole answer', () => {
  expect(getBoxStrokes(PUZZLE)).toEqual(['primary']);
});

it('explains the typing order for a result but not for a hidden digit', () => {
  const hasTypingCue = (figure) => asksForColumnResult({ figure, answer: { kind: 'number', value: '5' } });
  expect([PRODUCT, PUZZLE].map(hasTypingCue)).toEqual([true, false]);
});

it.each([
  [52, 4, false, '41'],
  [52, 4, true, '412'],
  [26, 2, true, '26'],
])('%i ÷ %i with bringsDown %s has the working digits %s', (dividend, divisor, bringsDown, expected) => {
  const figure = { kind: 'division', dividend, divisor, filled: 1, bringsDown };
  const { marks } = figureScene(figure, { width: 320, height: 220, language: 'zh' });
  expect(marks.map((mark) => mark.text ?? '').join('')).toBe(`1${divisor}${dividend}${expected}`);
});
