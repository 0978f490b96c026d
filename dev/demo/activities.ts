import { coursesFor } from '@/content/catalogue';
import type { Lesson } from '@/content/course';
import { readCourses } from '@/server/courses/course-state';
import { found } from '@/server/http/api-error';
import { prepareQuiz } from '@/server/quiz/prepare';
import { findQuiz } from '@/server/quiz/queries';
import { keepQuizMistakes, submitQuiz } from '@/server/quiz/submit';
import type { LessonStatus, Subject } from '@/shared/enums';
import { showAnswer } from '@/shared/marking';
import type { DemoPupil } from './pupil';
import { slipOn } from './slips';

/** Left for whoever tries the app. */
export const WAITING_LESSON = 'maths-pep-3a-multiplying-carrying';

const SECONDS_PER_QUESTION = 45;

/** The first unfinished lesson of the subject, or else a redo of the one longest untouched. */
export async function nextLesson({ services, child }: DemoPupil, subject: Subject): Promise<Lesson> {
  const courses = coursesFor(child).filter((course) => course.subject === subject);
  const stateOf = await readCourses(services, child, courses);
  const lessons = courses
    .flatMap((course) => stateOf(course).lessons)
    .filter(({ lesson }) => lesson.id !== WAITING_LESSON);
  const those = (wanted: LessonStatus) => lessons.filter(({ status }) => status === wanted);
  const done = those('completed').sort((a, b) => Number(a.progress?.updatedAt) - Number(b.progress?.updatedAt));
  return found([...those('inProgress'), ...those('available'), ...done][0], 'lesson').lesson;
}

export async function sitQuiz({ services, child, think }: DemoPupil, lessonId: string, rightCount: number) {
  const { db, clock } = services;
  const { id, items } = await prepareQuiz(services, child, lessonId);
  const answers = items.map((item, index) =>
    index < rightCount ? showAnswer(item.answer, child.language) : slipOn(item, child.language),
  );
  const startedAt = clock.now().toISOString();
  think(items.length * SECONDS_PER_QUESTION);
  await submitQuiz(services, await findQuiz(db, id), { answers, startedAt, submittedAt: clock.now().toISOString() });
  const itemIds = items.map((item) => item.id);
  await keepQuizMistakes(db, await findQuiz(db, id), itemIds);
}
