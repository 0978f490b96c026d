import { openLesson } from '@/server/courses/lessons';
import { nextLesson, sitQuiz } from './activities';
import type { Activity } from './pupil';

export const englishQuiz =
  (score: number): Activity =>
  async (pupil) => {
    const { id } = await nextLesson(pupil, 'english');
    await openLesson(pupil.services, pupil.child, id);
    await sitQuiz(pupil, id, score);
  };
