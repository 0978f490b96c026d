import { z } from 'zod';
import { ERROR_TYPES, EVIDENCE_SOURCES, SUBJECTS } from '@/shared/enums';
import type { Item } from '@/shared/item';
import { LIMITS } from '@/shared/limits';

export const MistakeEntry = z.object({
  id: z.uuid(),
  item: z.custom<Item>(),
  given: z.string().nullable(),
  pointName: z.string().nullable(),
  errorType: z.enum(ERROR_TYPES),
  misconceptionId: z.string().nullable(),
  source: z.enum(EVIDENCE_SOURCES),
  mastered: z.boolean(),
  /** Days in the family's time zone until its next review; 0 when that is due. */
  daysToReview: z.int(),
});
export type MistakeEntry = z.infer<typeof MistakeEntry>;

/** A question to review. `id` is its Mistake Book entry's, or null when it has no entry. */
export const ReviewQuestion = MistakeEntry.pick({ item: true, pointName: true, misconceptionId: true }).extend({
  id: z.uuid().nullable(),
});
export type ReviewQuestion = z.infer<typeof ReviewQuestion>;

export const MistakeFilter = z.object({
  subject: z.enum(SUBJECTS),
  shelf: z.enum(['open', 'mastered']).default('open'),
  knowledgePointId: z.string().max(128).optional(),
  page: z.coerce.number().int().min(1).max(10_000).default(1),
});
export type MistakeFilter = z.infer<typeof MistakeFilter>;

/** GET /children/:id/mistakes/worksheet */
export const MistakeSelection = MistakeFilter.omit({ page: true });
export type MistakeSelection = z.infer<typeof MistakeSelection>;

/** GET /children/:id/mistakes: one page, the longest due first. `points` counts the whole shelf. */
export const MistakePage = z.object({
  entries: z.array(MistakeEntry),
  pageCount: z.int(),
  points: z.array(z.object({ id: z.string(), name: z.string().nullable(), count: z.int() })),
});
export type MistakePage = z.infer<typeof MistakePage>;

/** POST /mistakes/:id/retries */
export const MistakeRetry = z.object({
  given: z.string().max(LIMITS.answerLength),
  /** How long ago a queued answer was given. A duration, so that the phone's clock offset has no effect. */
  ageMs: z.int().min(0).optional(),
});
export type MistakeRetry = z.infer<typeof MistakeRetry>;

/** PATCH /mistakes/:id */
export const MistakeChange = z.object({ mastered: z.boolean() });

/** POST /mistakes/:id/similar */
export const SimilarItem = z.object({ item: z.custom<Item>() });
export type SimilarItem = z.infer<typeof SimilarItem>;
