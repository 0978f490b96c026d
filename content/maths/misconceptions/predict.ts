import type { TrapSketch } from '@/content/maths/kit/sketch';
import { show } from '@/content/maths/kit/text';
import type { WrittenQuestion } from '@/content/maths/written/question';
import * as shared from './index';
import type { Misconception } from './misconception';
import { listed } from './rules';

const COMMONEST = [shared.smallerFromLarger, shared.losesCarry, shared.losesProductCarry, shared.strictlyLeftToRight];

/** Where two give the same wrong answer, the earlier is the likelier cause. */
export const sharedMisconceptions: Misconception[] = [
  ...new Set([...COMMONEST, ...Object.values(shared).sort((a, b) => a.id.localeCompare(b.id))]),
];

export const RARE_RANK = 2;

export type Prediction = TrapSketch & { given: string; assumedAnswer?: string };

/** What each misconception would make of the question. With some numbers, that is the right answer after all. */
export function slipsOn(question: WrittenQuestion, suspects = sharedMisconceptions): Prediction[] {
  const predictions: Prediction[] = [];
  for (const misconception of suspects) {
    const slips = misconception.rule?.(question);
    if (!slips) continue;
    for (const { given: value, ask, parting, assumedAnswer, isRare } of listed(slips)) {
      const given = show(value);
      if (!/-|NaN|Infinity|e\+/.test(given))
        predictions.push({ misconception, given, ask, parting, assumedAnswer, rank: isRare ? RARE_RANK : 1 });
    }
  }
  return predictions;
}
