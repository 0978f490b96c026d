import type { Grade } from '@/shared/enums';
import type { Item } from '@/shared/item';
import { seededRandom } from '@/shared/random';
import type { Course, Edition, KnowledgePoint, Lesson, Unit } from './course';
import { topicCourses } from './courses/topics';
import { winterCourses } from './courses/winter';
import { mathsEditions, mathsTextbooks } from './editions';
import { englishCourses, englishEditions, englishPoints, englishQuizItems } from './english';
import { drawQuiz, itemOf } from './maths/draw';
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
export const editions: Edition[] = [...mathsEditions, ...englishEditions];

export const courses: Course[] = [...mathsTextbooks, ...topicCourses, ...winterCourses, ...englishCourses];

const editionsById = byId(editions);
const coursesById = byId(courses);
const pointsById = byId<KnowledgePoint>([
  ...mathsPoints.map(({ id, grade, name }): KnowledgePoint => ({ id, subject: 'maths', grade, name })),
  ...englishPoints,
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
  const publisher = findEdition(mathsEditionId)?.publisher;
  const extras = courses.filter((course) => course.kind !== 'sync' && course.grade === grade);
  const followsOwnBook = ({ editionId }: Course) => !editionId || findEdition(editionId)?.publisher === publisher;
  return [...textbooks, ...extras.filter(followsOwnBook)];
}

/** The same seed gives the same quiz. Questions in `seen` are left out while others can be found. */
export function quizItems(lesson: Lesson, seed: number, seen: readonly string[] = []): Item[] {
  if (findCourse(lesson.courseId)?.subject === 'english') return englishQuizItems(lesson, seed, seen);
  const { knowledgePointIds, focuses, quizSize: size } = lesson;
  return drawQuiz(knowledgePointIds.map(mathsPoint), { size, focuses, seen, random: seededRandom(seed) }).map(itemOf);
}
