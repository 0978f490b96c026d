import { describe, expect, it } from 'vitest';
import { generateProblem } from '@/content/maths/generate';
import { mathsPoint } from '@/content/maths/points';
import { printedOn } from '@/content/maths/points/solids/rolling';
import { range } from '@/shared/lists';
import { sum } from '@/shared/numbers';

function problemsOf(path) {
  const [pointId, generatorId] = path.split('/');
  const point = mathsPoint(pointId);
  const generator = point.generators.find(({ id }) => id === generatorId);
  return range(30).map((seed) => generateProblem(point, generator, { seed, difficulty: (seed % 3) + 1 }));
}

const sidesOf = (corners) => corners.map((corner, index) => [corner, corners[(index + 1) % corners.length]]);
const areaOf = (corners) => Math.abs(sum(sidesOf(corners).map(([[x1, y1], [x2, y2]]) => x1 * y2 - x2 * y1))) / 2;

it('the word beside the answer box is the same whether or not the answer is 1', () => {
  const counters = problemsOf('mobius-strip/faces-and-edges').map(({ answer }) => answer.counter.en);
  expect(new Set(counters)).toEqual(new Set(['faces', 'edges']));
});

it('a step that doubles a face is never the volume as well', () => {
  expect(problemsOf('surface-area/which-faces').flatMap(({ figure }) => figure.size)).not.toContain(2);
});

describe('a shape as it is drawn', () => {
  it.each([
    'area-and-units/count-squares',
    'rectangle-area/rows-of-squares',
    'parallelogram-area/cut-and-slide',
    'triangle-area/double-and-halve',
    'trapezium-area/find-area',
    'trapezium-area/dam',
    'composite-areas/split-the-ell',
    'geoboard-polygons/area-from-pegs',
    'translation/slide-for-area',
  ])('has the area that %s expects', (path) => {
    for (const { figure, answer } of problemsOf(path))
      expect(areaOf(figure.items[0].polygon)).toBeCloseTo(Number(answer.value));
  });

  it.each([
    'meaning-of-perimeter/add-the-sides',
    'parallelograms-and-trapeziums/find-bases',
    'kinds-of-triangle/sort-by-sides',
    'parallelogram-area/cut-and-slide',
    'parallelogram-area/parking-bay',
    'parallelogram-area/path-across',
    'triangle-area/double-and-halve',
    'trapezium-area/find-area',
  ])('has the lengths that %s writes on it', (path) => {
    for (const { figure } of problemsOf(path)) {
      const { polygon, sides } = figure.items[0];
      const drawn = sidesOf(polygon).flatMap(([[x1, y1], [x2, y2]], index) =>
        sides[index] ? Math.hypot(x2 - x1, y2 - y1) : [],
      );
      expect(drawn).toEqual(sides.filter(Boolean).map((side) => expect.closeTo(parseFloat(side))));
    }
  });

  it('folds into a cube only when it is the right option', () => {
    for (const { answer } of problemsOf('cuboids-and-cubes/gift-box-net')) {
      const folds = answer.options.map(({ figure }) => new Set(printedOn(figure.rows)).size === 6);
      expect(folds).toEqual(answer.options.map((_, index) => index === answer.correct));
    }
  });
});

it('decimals to be put in order are not dealt in that order', () => {
  for (const { figure } of problemsOf('comparing-decimals/three-decimals')) {
    const cards = figure.groups[0].cards.map(Number);
    expect(cards).not.toEqual([...cards].sort((a, b) => a - b));
  }
});

it('a quick way with fractions never adds a product to itself', () => {
  for (const { prompt } of problemsOf('fraction-mixed-operations/quick-way'))
    expect(prompt.en).not.toMatch(/(\S+ × \S+) \+ \1/);
});
