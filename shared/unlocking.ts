import type { LessonStatus } from './enums';

interface Paged {
  pageStart: number | null;
}

interface PagedUnit<Lesson> extends Paged {
  lessons: Lesson[];
}

/** A lesson whose own page is unknown starts no earlier than the last known page of its unit. */
function withEarliestPages<Lesson extends Paged>(unit: PagedUnit<Lesson>) {
  let earliest = unit.pageStart ?? Infinity;
  return unit.lessons.map((lesson) => ({ lesson, earliest: (earliest = lesson.pageStart ?? earliest) }));
}

/** The lessons that a page may belong to: several when they share it, or when only their unit's pages are known. */
export function lessonsAtPage<Lesson extends Paged>(units: PagedUnit<Lesson>[], page: number): Lesson[] {
  const placed = units.flatMap(withEarliestPages).filter(({ earliest }) => earliest < Infinity);
  const reached = placed.filter(({ earliest }) => earliest <= page).pop() ?? placed[0];
  return placed.filter(({ earliest }) => earliest === reached?.earliest).map(({ lesson }) => lesson);
}

export const lessonAtPage = <Lesson extends Paged>(units: PagedUnit<Lesson>[], page: number) =>
  lessonsAtPage(units, page)[0];

export const isLessonOpen = (status: LessonStatus) => status === 'available' || status === 'inProgress';

interface Unlocking {
  /** For each lesson of the course in order, its stored status, if the child has opened it. */
  stored: (LessonStatus | undefined)[];
  /** How many lessons, from the first, the class has reached at school. */
  reachedAtSchool: number;
  needsSubscription: boolean;
}

export function lessonStatuses({ stored, reachedAtSchool, needsSubscription }: Unlocking): LessonStatus[] {
  return stored.map((status, index) => {
    if (needsSubscription) return 'locked';
    const isReached = index === 0 || index < reachedAtSchool || stored[index - 1] === 'completed';
    return status ?? (isReached ? 'available' : 'locked');
  });
}
