import { expect, it } from 'vitest';
import { describeView, modelOption } from '@/content/maths/points/solids/cube-models';

it.each([
  [['.#', '.#', '##'], '左边有1个正方形，右边有3个'],
  [['###', '#.#'], '左边有2个正方形，中间有1个，右边有2个，顶上连成一行'],
  [['###'], '3个正方形横着排'],
  [['.#..', '####'], '正方形有4列，从左数是1个、2个、1个、1个'],
])('the view %j is described as %s', (rows, expected) => {
  expect(describeView({ kind: 'squares', rows }).zh).toBe(expected);
});

it('a model is described row by row from the front', () => {
  expect(
    modelOption([
      [2, 1],
      [1, 1],
    ]).label.zh,
  ).toBe('前排摞着1个、1个；后排摞着2个、1个');
});
