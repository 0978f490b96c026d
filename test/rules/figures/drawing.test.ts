import { expect, it } from 'vitest';
import { describeFigure } from '@/shared/figures';
import { figureFaults } from '@/shared/figures/faults';
import { samples } from './samples';

it.each(samples)('$caption fits the smallest board, and is described in both languages', ({ figure }) => {
  expect(figureFaults(figure)).toEqual([]);
  const [zh, en] = [describeFigure(figure, 'zh'), describeFigure(figure, 'en')];
  expect(zh).toMatch(/\p{Script=Han}/u);
  expect(en).toMatch(/[a-z]{3}/);
  expect(zh + en).not.toMatch(/undefined|NaN|\[object/);
});

it("a description reads what is printed, but does none of the child's work", () => {
  const sum = describeFigure({ kind: 'column', operator: '+', operands: [47, 38] }, 'en');
  expect(sum).toMatch(/47.*38/);
  expect(sum).not.toContain('85');
  expect(describeFigure({ kind: 'clock', hour: 3, minute: 40 }, 'en')).not.toContain('40');
});
