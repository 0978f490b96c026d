import { coursesFor } from '@/content/catalogue';
import type { Learner } from '@/server/children/queries';
import { weakPoints } from '@/server/evidence/standings';
import { countMistakes } from '@/server/mistakes/queries';
import type { Store } from '@/server/services';
import type { Home, SubjectHome } from '@/shared/contracts/courses';
import type { Subject } from '@/shared/enums';
import { isLessonOpen } from '@/shared/unlocking';
import { courseOf, readCourses, type CourseState, type LessonState } from './course-state';
import { starsEarned } from './queries';
import { toMapLesson, toSummary, toUnitHeading, toWeakPoint } from './views';

/** Setting `schoolLesson` supersedes lessons last touched before then, except the textbook's own from that one onward. */
function isSuperseded({ lesson, progress }: LessonState, { schoolLesson, schoolLessonSetAt }: CourseState): boolean {
  if (!progress || !schoolLesson || !schoolLessonSetAt) return false;
  if (lesson.courseId === schoolLesson.courseId && lesson.order >= schoolLesson.order) return false;
  return progress.updatedAt < schoolLessonSetAt;
}

const findLastUnfinished = (states: CourseState[], textbook: CourseState): LessonState | undefined =>
  states
    .flatMap(({ lessons }) => lessons.filter(({ status }) => status === 'inProgress'))
    .filter((lessonState) => !isSuperseded(lessonState, textbook))
    .sort((a, b) => Number(a.progress?.updatedAt) - Number(b.progress?.updatedAt))
    .at(-1);

/** A child who joins in mid-term starts where the class is, and comes back to earlier lessons last. */
function nextInTextbook({ lessons, schoolLesson }: CourseState): LessonState | undefined {
  const openLessons = lessons.filter(({ status }) => isLessonOpen(status));
  return openLessons.find(({ lesson }) => lesson.order >= (schoolLesson?.order ?? 0)) ?? openLessons[0];
}

export async function readHome(store: Store, child: Learner): Promise<Home> {
  const { id, language } = child;
  const courses = coursesFor(child);
  const [stateOf, stars, weak, mistakes] = await Promise.all([
    readCourses(store, child, courses),
    starsEarned(store.db, id),
    weakPoints(store, id),
    countMistakes(store, id),
  ]);

  const subjectHome = (subject: Subject): SubjectHome => {
    const textbook = stateOf(courseOf(child, child[`${subject}EditionId`]));
    const states = courses.filter((course) => course.subject === subject).map(stateOf);
    const next = findLastUnfinished(states, textbook) ?? nextInTextbook(textbook);
    const weakest = weak.find(({ point }) => point.subject === subject);
    return {
      textbook: toSummary(textbook, language),
      next: next
        ? {
            courseId: next.lesson.courseId,
            lesson: toMapLesson(next, language),
            unit: toUnitHeading(next.unit, language),
          }
        : null,
      mistakes: mistakes.find((counts) => counts.subject === subject) ?? { open: 0, due: 0 },
      weakestPoint: weakest ? toWeakPoint(weakest, language) : null,
    };
  };
  return { stars, maths: subjectHome('maths'), english: subjectHome('english') };
}
