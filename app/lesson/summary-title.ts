import type { LessonSummary } from '@/shared/contracts/tutor';

/** The translation key of a headline that claims no more than the child did. */
export function getSummaryTitleKey({ alone, withHelp }: Pick<LessonSummary, 'alone' | 'withHelp'>) {
  if (alone > 0) return 'lesson.summary.title';
  return withHelp > 0 ? 'lesson.summary.helpedTitle' : 'lesson.summary.unsolvedTitle';
}
