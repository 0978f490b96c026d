import { expect, it } from 'vitest';
import { cubeModel } from '@/content/maths/points/solids/cube-models';
import { range } from '@/shared/figures/common';
import { showsEveryStack, viewOf } from '@/shared/figures/solids';
import { seededRandom } from '@/shared/random';

const models = ([1, 2, 3] as const).flatMap((difficulty) =>
  range(80).map((seed) => cubeModel(seededRandom(seed), difficulty)),
);

it('every cube model can be read whole from its drawing', () => {
  expect(models.filter(({ heights }) => !showsEveryStack(heights))).toEqual([]);
});

it('a view of a cube model fits one side only', () => {
  const views = (heights) => (['front', 'right', 'top'] as const).map((side) => viewOf(heights, side).rows.join());
  expect(models.filter(({ heights }) => new Set(views(heights)).size < 3)).toEqual([]);
});
