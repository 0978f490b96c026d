import type { DiagnosedQuestion, Diagnosis } from '@/shared/diagnosis';
import type { Subject } from '@/shared/enums';
import { abilitiesOf } from './abilities';
import { recommendLessons, weakTargets } from './lessons';
import { headlineOf, remarksOn } from './remarks';
import { errorGroupsOf, masteryOf, tallyOf } from './tallies';

/** The whole report, as a pure function. `recentMisconceptionIds` come from the child's other recent work. */
export function diagnose(
  questions: DiagnosedQuestion[],
  books: Record<Subject, string>,
  recentMisconceptionIds: string[] = [],
): Diagnosis {
  const english = questions.filter((question) => question.subject === 'english');
  const subject: Subject = english.length > questions.length / 2 ? 'english' : 'maths';
  const mastery = masteryOf(questions);
  const errorGroups = errorGroupsOf(questions, recentMisconceptionIds);
  const counted = { subject, ...tallyOf(questions), mastery, errorGroups };
  return {
    ...counted,
    headline: headlineOf({ ...counted, questions }),
    abilities: abilitiesOf(questions),
    abilitySummary: remarksOn({ ...counted, questions }),
    recommendedLessonIds: recommendLessons(weakTargets(mastery, questions), mastery, books[subject]),
  };
}
