import { expect, it } from 'vitest';
import { MATCH_STORY_ASK } from '@/content/maths/misconceptions/asks';
import { temptingSum, twoStepSum } from '@/content/maths/points/algebra/two-step-sums';

it('offers the other order as a wrong calculation only when it gives another result', () => {
  expect(temptingSum(twoStepSum('leftToRight', 'left', [24, '÷', 4, '×', 3])).given).toBe('24 ÷ (4 × 3)');
  expect(temptingSum(twoStepSum('leftToRight', 'left', [6, '×', 4, '÷', 2])).given).toBe('6 × 4 × 2');
});

it('asks about the story when the chosen expression has misplaced brackets', () => {
  const sum = twoStepSum('leftToRight', 'left', [16, '÷', 2, '×', 3]);
  expect(temptingSum(sum)).toMatchObject({ given: '16 ÷ (2 × 3)', ask: MATCH_STORY_ASK });
});
