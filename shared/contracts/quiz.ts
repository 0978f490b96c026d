import { z } from 'zod';
import { SUBJECTS } from '@/shared/enums';
import type { Item } from '@/shared/item';
import { LIMITS } from '@/shared/limits';

const MAX_ITEMS = 50;

/** POST /quizzes. Gives the child's unsubmitted quiz for the lesson, or makes a fresh one. */
export const QuizRequest = z.object({ childId: z.uuid(), lessonId: z.string().max(128) });
export type QuizRequest = z.infer<typeof QuizRequest>;

/** Items carry their answers, so that the phone can mark them offline. */
export const Quiz = z.object({
  id: z.uuid(),
  childId: z.uuid(),
  lessonId: z.string(),
  courseId: z.string(),
  subject: z.enum(SUBJECTS),
  title: z.string(),
  quizSeconds: z.int(),
  items: z.array(z.custom<Item>()),
});
export type Quiz = z.infer<typeof Quiz>;

/** POST /quizzes/:id/submission. The first one counts; a repeat gets the same result. */
export const QuizSubmission = z.object({
  /** In the items' order; null where none was given. */
  answers: z.array(z.string().max(LIMITS.answerLength).nullable()).max(MAX_ITEMS),
  startedAt: z.iso.datetime(),
  submittedAt: z.iso.datetime(),
});
export type QuizSubmission = z.infer<typeof QuizSubmission>;

export const QuizResult = z.object({ score: z.int(), total: z.int(), passed: z.boolean(), stars: z.int() });
export type QuizResult = z.infer<typeof QuizResult>;

/** POST /quizzes/:id/mistakes. Adds wrong items of a submitted quiz to the Mistake Book, each once. */
export const QuizMistakes = z.object({ itemIds: z.array(z.string().max(128)).max(MAX_ITEMS) });
export type QuizMistakes = z.infer<typeof QuizMistakes>;
