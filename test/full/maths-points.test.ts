import { describe, expect, it } from 'vitest';
import { findMathsPoint, mathsPoints } from '@/content/maths/points';
import { checkPoint } from '@/dev/content/check-point';

describe.each(mathsPoints)('$id', (point) => {
  it('is sound over 200 seeds of each generator', () => {
    expect(checkPoint(point, 200)).toEqual([]);
  });

  it('rests only on points that exist', () => {
    expect(point.prerequisites.filter((id) => !findMathsPoint(id))).toEqual([]);
  });
});
