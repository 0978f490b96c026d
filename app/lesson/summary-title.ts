import type { LessonSummary } from '@/shared/contracts/tutor';

/** A single problem may be the warm-up or a lucky pick. */
const MIN_SOLVED_ALONE = 2;

/** The translation key of a headline that claims no more than the child did. */
export function getSummaryTitleKey({ alone, withHelp }: Pick<LessonSummary, 'alone' | 'withHelp'>) {
  if (alone >= MIN_SOLVED_ALONE) return 'lesson.summary.title';
  return withHelp > 0 ? 'lesson.summary.helpedTitle' : 'lesson.summary.unsolvedTitle';
}
