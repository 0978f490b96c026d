import type { CourseMap, MapLesson, MapUnit } from '@/shared/contracts/courses';
import { isLessonOpen } from '@/shared/unlocking';

/** A unit's header when `lesson` is absent. */
interface MapRow {
  unitIndex: number;
  unit: MapUnit;
  lesson?: MapLesson;
}

const isOpen = ({ status }: MapLesson) => isLessonOpen(status);

/**
 * The lesson in progress, or else the first open one, and its unit (0 if there is none). As on Home, lessons before
 * `schoolLessonId` come last.
 */
export function getCurrentPosition({ units, schoolLessonId }: Pick<CourseMap, 'units' | 'schoolLessonId'>) {
  const lessons = units.flatMap((unit) => unit.lessons);
  const schoolIndex = lessons.findIndex(({ id }) => id === schoolLessonId);
  const openFromSchool = lessons.filter((lesson, index) => index >= schoolIndex && isOpen(lesson));
  const candidates = openFromSchool.length > 0 ? openFromSchool : lessons.filter(isOpen);
  const lesson = candidates.findLast(({ status }) => status === 'inProgress') ?? candidates[0];
  const unitIndex = lesson ? units.findIndex((unit) => unit.lessons.includes(lesson)) : 0;
  return { unitIndex, lesson };
}

export const listMapRows = (units: MapUnit[], isExpanded: (unitIndex: number) => boolean): MapRow[] =>
  units.flatMap((unit, unitIndex) => {
    const lessons = isExpanded(unitIndex) ? unit.lessons : [];
    return [{ unitIndex, unit }, ...lessons.map((lesson) => ({ unitIndex, unit, lesson }))];
  });
