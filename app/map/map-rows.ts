import type { MapLesson, MapUnit } from '@/shared/contracts/courses';
import { isLessonOpen } from '@/shared/unlocking';

/** A unit's header when `lesson` is absent. */
interface MapRow {
  unitIndex: number;
  unit: MapUnit;
  lesson?: MapLesson;
}

const isOpen = ({ status }: MapLesson) => isLessonOpen(status);

/** The last unit with an open lesson, and its lesson in progress or else its last open one. Defaults to unit 0. */
export function getCurrentPosition(units: MapUnit[]) {
  const unitIndex = Math.max(
    0,
    units.findLastIndex((unit) => unit.lessons.some(isOpen)),
  );
  const lessons = units[unitIndex]?.lessons ?? [];
  return { unitIndex, lesson: lessons.find(({ status }) => status === 'inProgress') ?? lessons.findLast(isOpen) };
}

export const listMapRows = (units: MapUnit[], isExpanded: (unitIndex: number) => boolean): MapRow[] =>
  units.flatMap((unit, unitIndex) => {
    const lessons = isExpanded(unitIndex) ? unit.lessons : [];
    return [{ unitIndex, unit }, ...lessons.map((lesson) => ({ unitIndex, unit, lesson }))];
  });
