import { t, type Bilingual, type Figure, type Misconception } from '@/content/maths/kit';
import type { PlusOrMinus } from '@/content/maths/methods';

export const miscountsShares: Misconception = {
  id: 'miscounts-bar-shares',
  name: t`数量和份数没对应 | Matches the amount to the wrong number of parts`,
  errorType: 'concept',
  ask: t`在图上指一指，这个数量对应的是哪几段？ | Point to the bars. Which pieces does that amount cover?`,
  habit: t`直接除以倍数；和对应的份数比倍数多1，差对应的份数比倍数少1。 | The amount is divided by the multiple itself. A total covers an extra part, and a difference a part fewer.`,
};

/** A single part and so many times it, with their total or their difference. */
export function sharesFigure(
  [small, large]: [Bilingual, Bilingual],
  times: number,
  sign: PlusOrMinus,
  known: number,
  unknown: string,
): Figure {
  const segments =
    sign === '+'
      ? [{ size: times, pieces: times }]
      : [{ size: 1 }, { size: times - 1, pieces: times - 1, label: `${known}` }];
  return {
    kind: 'barModel',
    bars: [
      { label: small, segments: [{ size: 1, label: unknown }] },
      { label: large, segments },
    ],
    total: sign === '+' ? `${known}` : undefined,
  };
}
