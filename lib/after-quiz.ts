import type { CourseMap, Home, MapLesson } from '@/shared/contracts/courses';
import { sum } from '@/shared/numbers';

const lessonsOn = (map: CourseMap) => map.units.flatMap(({ lessons }) => lessons);

const starsOn = (map: CourseMap) => sum(lessonsOn(map).map(({ stars }) => stars));

/** The map as the server will give it once it has this lesson's quiz. */
export function mapAfterQuiz(map: CourseMap, lessonId: string, stars: number): CourseMap {
  const lessons = lessonsOn(map);
  const place = lessons.findIndex(({ id }) => id === lessonId);
  const [taken, following] = [lessons[place], lessons[place + 1]];
  if (!taken || map.locked) return map;

  function changed(lesson: MapLesson): MapLesson {
    if (lesson === taken) return { ...lesson, status: 'completed', stars: Math.max(lesson.stars, stars) };
    return lesson === following && lesson.status === 'locked' ? { ...lesson, status: 'available' } : lesson;
  }
  return {
    ...map,
    completedCount: map.completedCount + Number(taken.status !== 'completed'),
    units: map.units.map((unit) => ({ ...unit, lessons: unit.lessons.map(changed) })),
  };
}

function openLessonAfter({ id: courseId, units }: CourseMap, lessonId: string) {
  const stops = units.flatMap(({ lessons, ...unit }) => lessons.map((lesson) => ({ courseId, lesson, unit })));
  return stops
    .slice(stops.findIndex(({ lesson }) => lesson.id === lessonId) + 1)
    .find(({ lesson }) => lesson.status === 'available' || lesson.status === 'inProgress');
}

/** Home, brought into line with what the lesson's quiz has changed on its map. */
export function homeAfterQuiz(home: Home, lessonId: string, before: CourseMap, after: CourseMap): Home {
  const { textbook, next } = home[after.subject];
  return {
    ...home,
    stars: home.stars + starsOn(after) - starsOn(before),
    [after.subject]: {
      ...home[after.subject],
      textbook: textbook.id === after.id ? { ...textbook, completedCount: after.completedCount } : textbook,
      next: (next?.lesson.id === lessonId && openLessonAfter(after, lessonId)) || next,
    },
  };
}
