import { expect, it } from 'vitest';
import { cubeModel } from '@/content/maths/points/solids/cube-models';
import { figureScene } from '@/shared/figures/layout';
import { showsEveryStack, viewOf } from '@/shared/figures/solids';
import { range } from '@/shared/lists';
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

it('models that stand side by side have cubes of one size', () => {
  const figures = [[[3, 1, 2]], [[1, 4, 2]]].map((heights) => ({ kind: 'cubes' as const, heights }));
  const { marks } = figureScene({ kind: 'row', figures }, { width: 320, height: 175, language: 'zh' });
  const fronts = marks.filter((mark) => mark.type === 'shape' && String(mark.style.fill) === 'blue,main');
  expect(fronts).toHaveLength(13);
  expect(new Set(fronts.map(({ box }) => Math.round(box.right - box.left))).size).toBe(1);
});
