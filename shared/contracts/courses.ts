import { z } from 'zod';
import { COURSE_KINDS, GRADES, LESSON_STATUSES, SUBJECTS, TERMS } from '@/shared/enums';

const pages = { pageStart: z.int().nullable(), pageEnd: z.int().nullable() };

/** GET /editions, which takes `grade`, `term` and `language`, all optional. The commonest book comes first. */
export const EditionSummary = z.object({
  id: z.string(),
  subject: z.enum(SUBJECTS),
  grade: z.literal(GRADES),
  term: z.enum(TERMS),
  publisher: z.string(),
  name: z.string(),
  revision: z.int().nullable(),
});
export type EditionSummary = z.infer<typeof EditionSummary>;

export const MapLesson = z.object({
  id: z.string(),
  title: z.string(),
  ...pages,
  knowledgePointIds: z.array(z.string()),
  status: z.enum(LESSON_STATUSES),
  /** 0 until the quiz is taken, then 1 to 3 for the best score. */
  stars: z.int(),
});
export type MapLesson = z.infer<typeof MapLesson>;

export const MapUnit = z.object({
  number: z.int().nullable(),
  title: z.string(),
  ...pages,
  lessons: z.array(MapLesson),
});
export type MapUnit = z.infer<typeof MapUnit>;

/** GET /children/:id/courses. Titles are in the child's language. */
export const CourseSummary = z.object({
  id: z.string(),
  kind: z.enum(COURSE_KINDS),
  subject: z.enum(SUBJECTS),
  title: z.string(),
  blurb: z.string().nullable(),
  editionName: z.string().nullable(),
  premium: z.boolean(),
  locked: z.boolean(),
  lessonCount: z.int(),
  completedCount: z.int(),
});
export type CourseSummary = z.infer<typeof CourseSummary>;

/** GET /children/:id/courses/:courseId */
export const CourseMap = CourseSummary.extend({ units: z.array(MapUnit) });
export type CourseMap = z.infer<typeof CourseMap>;

const SubjectHome = z.object({
  textbook: CourseSummary,
  /** The last unfinished lesson of any open course, or else the textbook's next. Null when the book is done. */
  next: z.object({ courseId: z.string(), lesson: MapLesson, unit: MapUnit.omit({ lessons: true }) }).nullable(),
  /** Mistake Book entries that are not yet mastered, and how many of those are due for review. */
  mistakes: z.object({ open: z.int(), due: z.int() }),
  weakestPoint: z.object({ id: z.string(), name: z.string(), source: z.enum(['lesson', 'quiz', 'paper']) }).nullable(),
});
export type SubjectHome = z.infer<typeof SubjectHome>;

/** GET /children/:id/home */
export const Home = z.object({ stars: z.int(), maths: SubjectHome, english: SubjectHome });
export type Home = z.infer<typeof Home>;
