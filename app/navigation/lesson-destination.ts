import type { Subject } from '@/shared/enums';
import type { Destination } from './routes';

const LESSON_SCREENS = { maths: 'Lesson', english: 'EnglishUnit' } as const;

export const lessonDestination = (subject: Subject, lessonId: string): Destination => ({
  name: LESSON_SCREENS[subject],
  params: { lessonId },
});
