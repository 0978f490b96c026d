import type { MistakeSelection } from './contracts/mistakes';
import { sum } from './numbers';

/** The number of Mistake Book entries, across all pages, on the selected point or else on all `points`. */
export const countSelectedMistakes = (
  points: { id: string; count: number }[],
  { knowledgePointId }: MistakeSelection,
) => sum(points.filter(({ id }) => !knowledgePointId || id === knowledgePointId).map(({ count }) => count));
