import { expect, it } from 'vitest';
import { say } from '@/shared/language';
import { inputFor, markAnswer } from '@/shared/marking';
import { choice, number } from './verdicts';

it.each([
  [number('3/4'), '3/4'],
  [number('0.5'), '0.5'],
  [number('1 3/4', { form: 'mixed' }), '1又3/4'],
  [number('0.125', { form: 'percent' }), '12.5%'],
  [number('-3', { unit: 'celsius' }), '-3'],
  [{ kind: 'remainder', quotient: 5, remainder: 2 }, '5……2'],
  [{ kind: 'time', hour: 3, minute: 5, dial: 12 }, '3:05'],
  [{ kind: 'ratio', terms: ['2', '3'] }, '2:3'],
  [{ kind: 'order', values: ['0.5', '-1'] }, '0.5,-1'],
  [{ kind: 'expression', accepted: ['(x+1.5)÷2=4'] }, '(x+1.5)÷2=4'],
])('the keypad for %j can type %s', (answer, typed) => {
  const withoutKeys = inputFor(answer).keys.reduce((rest, key) => rest.replaceAll(key, ''), typed);

  expect(withoutKeys).toMatch(/^\d+$/);
  expect(markAnswer(answer, typed).verdict).toBe('right');
});

it.each([
  [number('7'), number('1234')],
  [number('3/4'), number('0.2')],
  [choice(0, '1', '2'), choice(1, '1', '2')],
  [
    { kind: 'comparison', sign: '<' },
    { kind: 'comparison', sign: '=' },
  ],
  [
    { kind: 'expression', accepted: ['12÷3'] },
    { kind: 'expression', accepted: ['(1+2)×3'] },
  ],
  [
    { kind: 'remainder', quotient: 5, remainder: 0 },
    { kind: 'remainder', quotient: 1, remainder: 2 },
  ],
])('the input does not tell %j from %j', (one, other) => {
  expect(inputFor(one)).toEqual(inputFor(other));
});

it('shows the unit after the entry', () => {
  expect(inputFor(number('5', { unit: 'cm' })).suffix).toEqual(say('厘米', 'cm'));
});

it('offers the decimal point for a question in decimals whose answer is an integer', () => {
  expect(inputFor(number('6'), say('7.5 × 0.8 = ?', '7.5 × 0.8 = ?')).keys).toContain('.');
});
