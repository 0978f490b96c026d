import { z } from 'zod';
import { COURSE_KINDS, EVIDENCE_SOURCES, GRADES, LESSON_STATUSES, SUBJECTS, TERMS } from '@/shared/enums';
import { LANGUAGES } from '@/shared/language';
import { LIMITS } from '@/shared/limits';

const pages = { pageStart: z.int().nullable(), pageEnd: z.int().nullable() };

export const EditionFilter = z
  .object({ grade: z.coerce.number().pipe(z.literal(GRADES)), term: z.enum(TERMS), language: z.enum(LANGUAGES) })
  .partial();

/** GET /editions. The commonest book comes first. */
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

/** Titles are in the child's language. */
export const CourseSummary = z.object({
  id: z.string(),
  kind: z.enum(COURSE_KINDS),
  subject: z.enum(SUBJECTS),
  title: z.string(),
  blurb: z.string().nullable(),
  emblem: z.string().nullable(),
  editionName: z.string().nullable(),
  premium: z.boolean(),
  locked: z.boolean(),
  lessonCount: z.int(),
  completedCount: z.int(),
});
export type CourseSummary = z.infer<typeof CourseSummary>;

/** A point that is not yet mastered: how many of its latest problems the child solved alone, and where they last were. */
export const WeakPoint = z.object({
  id: z.string(),
  name: z.string(),
  right: z.int(),
  total: z.int(),
  source: z.enum(EVIDENCE_SOURCES),
});
export type WeakPoint = z.infer<typeof WeakPoint>;

/** GET /children/:id/courses: the textbooks, then the courses that teach a weak point, weakest first, then the rest. */
export const CourseCard = CourseSummary.extend({ weakPoint: WeakPoint.nullable() });
export type CourseCard = z.infer<typeof CourseCard>;

/** GET /children/:id/courses/:courseId */
export const CourseMap = CourseSummary.extend({
  units: z.array(MapUnit),
  schoolPage: z.int().nullable(),
  schoolLessonId: z.string().nullable(),
});
export type CourseMap = z.infer<typeof CourseMap>;

/** PUT /children/:id/courses/:courseId/school-page. Null restores the locks; a lesson suits a book without pages. */
export const SchoolPlace = z.union([
  z.object({ page: z.int().min(1).max(LIMITS.bookPages).nullable() }),
  z.object({ lessonId: z.string().max(128) }),
]);
export type SchoolPlace = z.infer<typeof SchoolPlace>;

const SubjectHome = z.object({
  textbook: CourseSummary,
  /** The last unfinished lesson of any open course, or else the textbook's next. Null when the book is done. */
  next: z.object({ courseId: z.string(), lesson: MapLesson, unit: MapUnit.omit({ lessons: true }) }).nullable(),
  /** Mistake Book entries that are not yet mastered, and how many of those are due for review. */
  mistakes: z.object({ open: z.int(), due: z.int() }),
  weakestPoint: WeakPoint.nullable(),
});
export type SubjectHome = z.infer<typeof SubjectHome>;

/** GET /children/:id/home */
export const Home = z.object({ stars: z.int(), maths: SubjectHome, english: SubjectHome });
export type Home = z.infer<typeof Home>;
