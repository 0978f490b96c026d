import type { Grade } from '@/shared/enums';
import type { Item } from '@/shared/item';
import type { Course, Edition, KnowledgePoint, Lesson, Unit } from './course';
import { mathsEditions, mathsTextbooks } from './editions';
import { generateProblem } from './maths/generate';
import { mathsPoint, mathsPoints } from './maths/points';

export interface PlacedLesson {
  lesson: Lesson;
  unit: Unit;
  course: Course;
}

interface Pupil {
  grade: Grade;
  mathsEditionId: string;
  englishEditionId: string;
}

const byId = <T extends { id: string }>(entries: T[]) => new Map(entries.map((entry) => [entry.id, entry]));

/** Within a subject, grade and term, the commonest book comes first. */
export const editions: Edition[] = [...mathsEditions];

export const courses: Course[] = [...mathsTextbooks];

const editionsById = byId(editions);
const coursesById = byId(courses);
const pointsById = byId<KnowledgePoint>([
  ...mathsPoints.map(({ id, grade, name }): KnowledgePoint => ({ id, subject: 'maths', grade, name })),
]);
const lessonsById = new Map<string, PlacedLesson>(
  courses.flatMap((course) =>
    course.units.flatMap((unit) => unit.lessons.map((lesson) => [lesson.id, { lesson, unit, course }] as const)),
  ),
);

export const findEdition = (id: string) => editionsById.get(id);
export const findCourse = (id: string) => coursesById.get(id);
export const findLesson = (id: string) => lessonsById.get(id);
export const findKnowledgePoint = (id: string) => pointsById.get(id);

/** The child's two textbooks, then the topic and holiday courses of their grade. */
export function coursesFor({ grade, mathsEditionId, englishEditionId }: Pupil): Course[] {
  const textbooks = [mathsEditionId, englishEditionId].flatMap((id) => findCourse(id) ?? []);
  return [...textbooks, ...courses.filter((course) => course.kind !== 'sync' && course.grade === grade)];
}

/** The same seed gives the same quiz. Questions in `avoidIds` are left out while others can be found. */
export function quizItems(lesson: Lesson, seed: number, avoidIds: readonly string[] = []): Item[] {
  return lesson.knowledgePointIds
    .map(mathsPoint)
    .flatMap((point) =>
      [...point.generators, ...point.generators].map((generator, index) =>
        generateProblem(point, generator, { seed: seed + index, difficulty: 2, focus: lesson.focuses[point.id] }),
      ),
    )
    .filter(({ id }) => !avoidIds.includes(id))
    .slice(0, lesson.quizSize);
}
