import { coursesFor } from '@/content/catalogue';
import type { Course, Lesson, Unit } from '@/content/course';
import type { LessonProgress } from '@/drizzle/schema/courses';
import { subscriptionOf } from '@/server/billing/subscription';
import type { Learner } from '@/server/children/queries';
import { found } from '@/server/http/api-error';
import type { Store } from '@/server/services';
import type { LessonStatus } from '@/shared/enums';
import { lessonsAtPage, lessonStatuses } from '@/shared/unlocking';
import { progressIn, schoolPlacesOf, type SchoolPlaceRow } from './queries';

export interface LessonState {
  lesson: Lesson;
  unit: Unit;
  status: LessonStatus;
  progress?: LessonProgress;
}

/** A course as it stands for one child. */
export interface CourseState {
  course: Course;
  needsSubscription: boolean;
  lessons: LessonState[];
  schoolPage: number | null;
  schoolLesson?: Lesson;
  schoolLessonSetAt: Date | null;
}

export const lessonsOf = (course: Course) => course.units.flatMap((unit) => unit.lessons);

export const courseOf = (child: Learner, courseId: string) =>
  found(
    coursesFor(child).find(({ id }) => id === courseId),
    'course',
  );

const lessonsAtSchool = (course: Course, place?: SchoolPlaceRow) =>
  place?.page ? lessonsAtPage(course.units, place.page) : lessonsOf(course).filter(({ id }) => id === place?.lessonId);

/** Reads the child's records in these courses once, and gives a function that tells how each stands. */
export async function readCourses({ db, clock }: Store, child: Learner, courses: Course[]) {
  const rows = await progressIn(
    db,
    child.id,
    courses.map(({ id }) => id),
  );
  const places = await schoolPlacesOf(db, child.id);
  const progressByLesson = new Map(rows.map((row) => [row.lessonId, row]));
  const isSubscribed = subscriptionOf(child.account, clock.now()).status === 'active';

  return (course: Course): CourseState => {
    const place = places.find(({ courseId }) => courseId === course.id);
    const atSchool = lessonsAtSchool(course, place);
    const needsSubscription = course.premium && !isSubscribed;
    const lessons = course.units.flatMap((unit) =>
      unit.lessons.map((lesson) => ({ lesson, unit, progress: progressByLesson.get(lesson.id) })),
    );
    const statuses = lessonStatuses({
      stored: lessons.map(({ progress }) => progress?.status),
      reachedAtSchool: atSchool.at(-1)?.order ?? 0,
      needsSubscription,
    });
    return {
      course,
      needsSubscription,
      lessons: lessons.map((entry, index) => ({ ...entry, status: statuses[index] ?? 'locked' })),
      schoolPage: place?.page ?? null,
      schoolLesson: atSchool[0],
      schoolLessonSetAt: place?.updatedAt ?? null,
    };
  };
}

export async function courseState(store: Store, child: Learner, courseId: string): Promise<CourseState> {
  const course = courseOf(child, courseId);
  const stateOf = await readCourses(store, child, [course]);
  return stateOf(course);
}
