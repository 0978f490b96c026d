import { findEdition } from '@/content/catalogue';
import type { Unit } from '@/content/course';
import type { PointStanding } from '@/server/evidence/standings';
import type { CourseCard, CourseMap, CourseSummary, MapLesson, WeakPoint } from '@/shared/contracts/courses';
import type { Language } from '@/shared/language';
import type { CourseState, LessonState } from './course-state';

export const toMapLesson = ({ lesson, status, progress }: LessonState, language: Language): MapLesson => ({
  ...lesson,
  title: lesson.title[language],
  status,
  stars: progress?.stars ?? 0,
});

export const toUnitHeading = ({ number, title, pageStart, pageEnd }: Unit, language: Language) => ({
  number,
  title: title[language],
  pageStart,
  pageEnd,
});

export const toWeakPoint = ({ point, right, total, source }: PointStanding, language: Language): WeakPoint => ({
  id: point.id,
  name: point.name[language],
  right,
  total,
  source,
});

export function toSummary({ course, lessons, needsSubscription }: CourseState, language: Language): CourseSummary {
  const { id, kind, subject, premium, editionId } = course;
  return {
    id,
    kind,
    subject,
    premium,
    title: course.title[language],
    blurb: course.blurb?.[language] ?? null,
    emblem: course.emblem ?? null,
    editionName: findEdition(editionId ?? '')?.name[language] ?? null,
    locked: needsSubscription,
    lessonCount: lessons.length,
    completedCount: lessons.filter(({ progress }) => progress?.status === 'completed').length,
  };
}

export const toMap = (state: CourseState, language: Language): CourseMap => ({
  ...toSummary(state, language),
  schoolPage: state.schoolPage,
  schoolLessonId: state.schoolLesson?.id ?? null,
  units: state.course.units.map((unit) => ({
    ...toUnitHeading(unit, language),
    lessons: state.lessons.filter((each) => each.unit === unit).map((each) => toMapLesson(each, language)),
  })),
});

const teaches = ({ lessons }: CourseState, pointId: string) =>
  lessons.some(({ lesson }) => lesson.knowledgePointIds.includes(pointId));

export function toCatalogue(states: CourseState[], weakestFirst: PointStanding[], language: Language): CourseCard[] {
  const ranked = states.map((state) => {
    if (state.course.kind === 'sync') return { state, rank: -1 };
    const reason = weakestFirst.find(({ point }) => teaches(state, point.id));
    return { state, reason, rank: reason ? weakestFirst.indexOf(reason) : weakestFirst.length };
  });
  return ranked
    .sort((a, b) => a.rank - b.rank)
    .map(({ state, reason }) => ({
      ...toSummary(state, language),
      weakPoint: reason ? toWeakPoint(reason, language) : null,
    }));
}
