import { z } from 'zod';
import type { AnswerInput } from '@/shared/answer';
import { ERROR_TYPES, MASTERY_LEVELS, PAPER_ERRORS, PAPER_STATUSES, SUBJECTS } from '@/shared/enums';
import type { Item } from '@/shared/item';
import { LIMITS } from '@/shared/limits';
import { DOUBTS, PAGE_TURNS, PAPER_MARKS } from '@/shared/paper';
import { SendingId } from './sending';

const tally = { right: z.int(), total: z.int() };
const Standing = z.object({ level: z.enum(MASTERY_LEVELS), ...tally });
const Pages = z.object({ pageStart: z.int().nullable(), pageEnd: z.int().nullable() });
const Box = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });

const Turn = z.coerce.number<string>().pipe(z.literal(PAGE_TURNS));

/** GET /papers/:id/pages/:page */
export const PhotoQuery = z.object({ turn: Turn.optional() });

/** POST /papers, beside the files in `images`. */
export const PaperFields = z.object({
  childId: z.uuid(),
  sendingId: SendingId,
  /** Degrees clockwise for each image, such as "0,90". */
  turns: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(Turn).max(LIMITS.paperPages))
    .optional(),
});

export const ReportQuestion = z.object({
  id: z.string(),
  /** From 1, in the order of the upload. */
  page: z.int(),
  text: z.string(),
  /** A second reading of the question. The family is asked which is printed. */
  otherText: z.string().optional(),
  answer: z.string(),
  mark: z.enum(PAPER_MARKS),
  doubt: z.enum(DOUBTS).nullable(),
  box: Box,
  working: z.array(z.string()),
  firstWrongLine: z.int().nullable(),
  /** Only for a wrong answer: a blank question is never solved for the child. */
  rightAnswer: z.string().nullable(),
  /** Where the child's working parts from the right one. */
  parting: z.string().nullable(),
  /** How the family enters what was written: as for any answer, or by picking one of these signs. */
  entry: z.union([z.array(z.string()), z.custom<AnswerInput>()]),
  /** Code can't work this one out, so the family may tick it right or wrong. */
  canTick: z.boolean(),
  canTeach: z.boolean(),
});
export type ReportQuestion = z.infer<typeof ReportQuestion>;

/** Only a page that was "read" counts. */
export const ReportPage = z.object({
  state: z.enum(['read', 'unreadable', 'unanswered', 'repeated']),
  aspectRatio: z.number(),
});
export type ReportPage = z.infer<typeof ReportPage>;

export const PointMastery = Standing.extend({
  knowledgePointId: z.string(),
  name: z.string(),
  /** Answers that are still unsure could change the level. */
  isProvisional: z.boolean(),
  /** On the last earlier paper that tested the point. Null while an answer on the point is unsure. */
  before: Standing.nullable(),
});
export type PointMastery = z.infer<typeof PointMastery>;

export const ErrorCause = z.object({
  /** The misconception's id and name are null where none fits. */
  misconceptionId: z.string().nullable(),
  name: z.string().nullable(),
  /** It showed twice on this paper, or also in the child's recent evidence. Otherwise it is a "may be". */
  isHabit: z.boolean(),
  questionIds: z.array(z.string()),
});
export type ErrorCause = z.infer<typeof ErrorCause>;

export const ErrorGroup = z.object({
  /** 'unknown' holds the wrong answers whose cause nothing on the paper shows. */
  type: z.enum([...ERROR_TYPES, 'unknown']),
  questionTexts: z.array(z.string()),
  causes: z.array(ErrorCause),
});
export type ErrorGroup = z.infer<typeof ErrorGroup>;

export const Remark = z.object({ about: z.enum(['strength', 'habit', 'plan', 'limits']), text: z.string() });
export type Remark = z.infer<typeof Remark>;

export const RecommendedLesson = Pages.extend({
  id: z.string(),
  courseId: z.string(),
  subject: z.enum(SUBJECTS),
  title: z.string(),
  unit: Pages,
  /** Set when the lesson is in another term's book. */
  bookTitle: z.string().nullable(),
  knowledgePointId: z.string(),
  /** One that is not opens as practice on its point. */
  isOpen: z.boolean(),
});
export type RecommendedLesson = z.infer<typeof RecommendedLesson>;

/** Its words are in the child's language. */
export const DiagnosisReport = z.object({
  id: z.uuid(),
  uploadId: z.uuid(),
  childId: z.uuid(),
  subject: z.enum(SUBJECTS),
  ...tally,
  headline: z.object({ title: z.string(), detail: z.string() }),
  pages: z.array(ReportPage),
  questions: z.array(ReportQuestion),
  /** Weakest first. */
  mastery: z.array(PointMastery),
  errorGroups: z.array(ErrorGroup),
  abilities: z.array(z.object({ name: z.string(), ...tally })),
  /** The remarks as one text. */
  abilitySummary: z.string(),
  remarks: z.array(Remark),
  recommendedLessonIds: z.array(z.string()),
  lessons: z.array(RecommendedLesson),
  canPractise: z.boolean(),
});
export type DiagnosisReport = z.infer<typeof DiagnosisReport>;

const Upload = z.object({
  id: z.uuid(),
  childId: z.uuid(),
  status: z.enum(PAPER_STATUSES),
  errorCode: z.enum(PAPER_ERRORS).nullable(),
  createdAt: z.iso.datetime(),
});

/** GET /papers/:id */
export const Paper = Upload.extend({
  /** The path of each page's photo, which needs the token too. */
  photos: z.array(z.string()),
  report: DiagnosisReport.nullable(),
});
export type Paper = z.infer<typeof Paper>;

/** GET /children/:id/papers, newest first. */
export const PaperSummary = Upload.extend({
  pageCount: z.int(),
  /** Null until the paper is done. Unsure answers are not in the total. */
  result: z.object({ subject: z.enum(SUBJECTS), ...tally, weakestPoint: z.string().nullable() }).nullable(),
});
export type PaperSummary = z.infer<typeof PaperSummary>;

/** PATCH /papers/:id/questions/:questionId. An empty answer means that nothing was written. */
export const QuestionCorrection = z
  .object({
    text: z.string().trim().min(1).max(LIMITS.questionLength),
    answer: z.string().max(LIMITS.answerLength),
    mark: z.enum(['right', 'wrong']),
  })
  .partial();
export type QuestionCorrection = z.infer<typeof QuestionCorrection>;

/** POST /papers/:id/practice and GET /papers/:id/exercises. With no point, it is on the paper's weak ones. */
export const PaperPractice = z.object({ knowledgePointId: z.string().max(128).optional() });
export type PaperPractice = z.infer<typeof PaperPractice>;

/** POST /papers/:id/worksheet */
export const Worksheet = z.object({ items: z.array(z.custom<Item>()) });
export type Worksheet = z.infer<typeof Worksheet>;
