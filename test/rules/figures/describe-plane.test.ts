import { expect, it } from 'vitest';
import {
  diameterOf,
  disc,
  lettered,
  oblong,
  plane,
  plumb,
  pts,
  radiusOf,
  shape,
  sized,
  span,
  stroke,
} from '@/content/maths/geometry';
import { describeFigure } from '@/shared/figures';

it.each([
  ['blue rectangle, bottom side 6 cm, right side 4 cm', plane(sized(6, 4, 'cm'))],
  ['blue square, bottom side 4 m', plane(sized(4, 4, 'm'))],
  [
    'parallelogram ABCD, AB 7 cm, BC 5 cm',
    plane(shape(pts`0,0 7,0 10,4 3,4`, { corners: 'ABCD', sides: ['7 cm', '5 cm'] })),
  ],
  ['trapezium; dashed line with a square mark 3 cm', plane(shape(pts`0,0 8,0 6,3 2,3`), plumb([2, 3], [2, 0], '3 cm'))],
  ['triangle PQR, angle Q 50°', plane(shape(pts`0,0 4,0 1,3`, { corners: 'PQR', angles: ['', '50°'] }))],
  ['line from the centre 4 cm; point O', plane(radiusOf(4, '4 cm'))],
  ['line through the centre 8 cm', plane(diameterOf(4, '8 cm'))],
  [
    'line from P to Q 6 km',
    plane(stroke([0, 0], [3, 4], { label: '6 km' }), lettered([0, 0], 'P'), lettered([3, 4], 'Q')),
  ],
  ['vertical length 3 m', plane(span([0, 0], [0, 3], '3 m'))],
])('describes a plane drawing as "%s"', (expected, figure) => {
  expect(describeFigure(figure, 'en')).toContain(expected);
});

it('describes a plane drawing in Chinese', () => {
  expect(describeFigure(plane(sized(6, 4, 'cm')), 'zh')).toBe('图上画着：蓝色 长方形，下边 6 cm，右边 4 cm。');
});

it('does not name an unmarked shape, since its name may be the answer', () => {
  expect(describeFigure(plane(shape(oblong(6, 4))), 'en')).toBe('A drawing: blue shape.');
});

it('does not name a circle that is the whole drawing', () => {
  expect(describeFigure(plane(disc([0, 0], 2)), 'en')).toBe('A drawing: blue shape.');
});
