import { editions, findCourse, findEdition } from '@/content/catalogue';
import type { Edition, Lesson } from '@/content/course';
import { unitMaterial } from '@/content/english';
import { findMathsPoint } from '@/content/maths/points';
import { lessonsOf } from '@/server/courses/course-state';
import type { Target } from '@/server/tutor/maths/rules/state';
import type { DiagnosedQuestion, PointLevel } from '@/shared/diagnosis';
import { TERMS } from '@/shared/enums';
import { costliestFirst, HABIT_COUNT, missesIn } from '@/shared/mastery';
import { groupedBy, known } from './tallies';

/** More would not all get their turn in eight problems. */
const MOST_TARGETS = 4;

/** A point with the misconception and the case that the paper's misses on it showed most. */
export function targetOn(knowledgePointId: string, questions: DiagnosedQuestion[]): Target {
  const asked = questions.filter((question) => question.knowledgePointId === knowledgePointId);
  const missed = asked.filter(({ errorType }) => errorType);
  const [[misconceptionId, telling] = [undefined, missed.length > 0 ? missed : asked]] = groupedBy(missed, (question) =>
    known(question.misconceptionId),
  );
  const [[focus] = []] = groupedBy(telling, (question) => known(question.focus));
  const isHabit = misconceptionId !== undefined && telling.length >= HABIT_COUNT;
  return { knowledgePointId, misconceptionId, isHabit, focuses: focus ? [focus] : undefined };
}

/** The points that cost most marks, weakest first. */
export function weakTargets(mastery: PointLevel[], questions: DiagnosedQuestion[]): Target[] {
  const costliest = mastery.filter(missesIn).sort(costliestFirst).slice(0, MOST_TARGETS);
  return mastery
    .filter((point) => costliest.includes(point))
    .map(({ knowledgePointId }) => targetOn(knowledgePointId, questions));
}

const termNumber = ({ grade, term }: Edition) => grade * TERMS.length + TERMS.indexOf(term);

const lessonsIn = (books: Edition[]) => books.flatMap(({ id }) => known(findCourse(id))).flatMap(lessonsOf);

function lessonOn({ knowledgePointId, focuses = [] }: Target, lessons: Lesson[]): Lesson[] {
  const teaching = lessons.filter(({ knowledgePointIds }) => knowledgePointIds.includes(knowledgePointId));
  const isAboutIt = (lesson: Lesson) =>
    lesson.knowledgePointIds[0] === knowledgePointId &&
    focuses.every((focus) => lesson.focuses[knowledgePointId]?.includes(focus) ?? true);
  const hasTheWord = ({ id }: Lesson) => unitMaterial(id)?.words.some(({ text }) => focuses.includes(text));
  const inNearestBook = teaching.filter(({ courseId }) => courseId === teaching[0]?.courseId);
  return known(teaching.find(hasTheWord) ?? inNearestBook.find(isAboutIt) ?? inNearestBook[0]);
}

/**
 * A lesson for each weak point, from the child's own book or else the nearest term of its series, and one on what the
 * weakest rests on if the paper did not test that. The point that cost most comes first, and the untested one last.
 */
export function recommendLessons(targets: Target[], mastery: PointLevel[], editionId: string): string[] {
  const own = findEdition(editionId);
  if (!own) return [];
  const series = editions
    .filter(({ subject, publisher }) => subject === own.subject && publisher === own.publisher)
    .sort((a, b) => termNumber(a) - termNumber(b));
  const termsAway = (book: Edition) => (book === own ? -1 : Math.abs(termNumber(book) - termNumber(own)));
  const nearestFirst = lessonsIn([...series].sort((a, b) => termsAway(a) - termsAway(b)));

  const [weakest] = mastery.filter(({ level }) => level === 'weak');
  const groundwork = (findMathsPoint(weakest?.knowledgePointId ?? '')?.prerequisites ?? [])
    .filter((id) => !mastery.some(({ knowledgePointId }) => knowledgePointId === id))
    .flatMap((knowledgePointId) => lessonOn({ knowledgePointId }, lessonsIn([own])));
  const costliestTargets = mastery
    .toSorted(costliestFirst)
    .flatMap((point) => targets.filter(({ knowledgePointId }) => knowledgePointId === point.knowledgePointId));
  const lessons = [...costliestTargets.flatMap((target) => lessonOn(target, nearestFirst)), ...groundwork.slice(0, 1)];
  return [...new Set(lessons.map(({ id }) => id))];
}
