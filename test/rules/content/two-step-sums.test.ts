import { expect, it } from 'vitest';
import { temptingSum, twoStepSum } from '@/content/maths/points/algebra/two-step-sums';

it('offers the other order as a wrong calculation only when it gives another result', () => {
  expect(temptingSum(twoStepSum('leftToRight', 'left', [24, '÷', 4, '×', 3])).given).toBe('24 ÷ (4 × 3)');
  expect(temptingSum(twoStepSum('leftToRight', 'left', [6, '×', 4, '÷', 2])).given).toBe('6 × 4 × 2');
});
