import { z } from 'zod';
import { TRIES_PER_ITEM, UNIT_SECTIONS, type SectionMaterial } from '@/shared/english';
import { OUTCOMES } from '@/shared/enums';
import { LIMITS } from '@/shared/limits';
import { MapLesson } from './courses';

export const UnitParams = z.object({ id: z.uuid(), unitId: z.string().max(128) });

/** A section's latest round, and how each step done in it went. */
export const SectionProgress = z.object({ round: z.int(), outcomes: z.record(z.string(), z.enum(OUTCOMES)) });
export type SectionProgress = z.infer<typeof SectionProgress>;

/** GET /children/:id/units/:unitId. A unit's id is its lesson's. Items carry their answers, for marking offline. */
export const EnglishUnit = MapLesson.pick({
  id: true,
  title: true,
  pageStart: true,
  pageEnd: true,
  stars: true,
}).extend({
  number: z.int().nullable(),
  courseTitle: z.string(),
  scenarioId: z.string(),
  material: z.custom<SectionMaterial>(),
  progress: z.partialRecord(z.enum(UNIT_SECTIONS), SectionProgress),
});
export type EnglishUnit = z.infer<typeof EnglishUnit>;

/** POST /children/:id/units/:unitId/steps. The first report of a step in a round counts. */
export const StepReport = z.object({
  section: z.enum(UNIT_SECTIONS),
  round: z.int32().min(0),
  stepId: z.string().max(128),
  /** What was typed or picked, in order. A card and a spoken line have none. */
  tries: z.array(z.string().max(LIMITS.answerLength)).max(TRIES_PER_ITEM),
});
export type StepReport = z.infer<typeof StepReport>;
