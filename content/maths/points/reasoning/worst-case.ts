import { t } from '@/content/maths/kit';
import type { Misconception } from '@/content/maths/kit';

export const countsOnLuck: Misconception = {
  id: 'best-case-for-guarantee',
  name: t`把“可能”当成了“保证” | Takes what may happen for what must`,
  errorType: 'concept',
  ask: t`要是运气最差，这样也一定行吗？ | Would that still work with the worst possible luck?`,
  habit: t`按最顺利的情况回答；要“保证”，得考虑最不利的情况。 | The answer assumes good luck. To be sure, the worst case has to be covered.`,
};
