import { z } from 'zod';
import { LIMITS } from '@/shared/limits';

/**
 * The password, or a code from POST /auth/code: a pupil can solve the parent gate's sum, but has neither.
 * It is the body of POST /account/export and POST /account/deletion.
 */
export const ParentProof = z.object({
  password: z.string().max(LIMITS.passwordMaxLength).optional(),
  code: z.string().max(32).optional(),
});
export type ParentProof = z.infer<typeof ParentProof>;

/** GET /account/limits. They apply to each child of the family; null switches one off. */
export const FamilyLimits = z.object({
  restReminderMinutes: z.int().min(5).max(120).nullable(),
  dailyMinutes: z.int().min(10).max(1440).nullable(),
  /** Such as "21:00", in the family's time zone. It lasts until 06:00. */
  bedtime: z.iso.time({ precision: -1 }).nullable(),
});
export type FamilyLimits = z.infer<typeof FamilyLimits>;

/** PUT /account/limits */
export const LimitsChange = FamilyLimits.extend(ParentProof.shape);
export type LimitsChange = z.infer<typeof LimitsChange>;

/** GET /children/:id/day */
export const ChildDay = FamilyLimits.extend({
  minutesUsed: z.int(),
  /** Why lessons are closed for today. Opening one is then refused with this as the error's code. */
  over: z.enum(['dailyLimit', 'bedtime']).nullable(),
  /** When that reason lapses, so that a saved reply never closes the next day too. */
  overUntil: z.iso.datetime().nullable(),
});
export type ChildDay = z.infer<typeof ChildDay>;

/** POST /account/export. Every stored row of the family, by table. */
export const FamilyExport = z.object({
  exportedAt: z.iso.datetime(),
  notice: z.string(),
  tables: z.record(z.string(), z.array(z.unknown())),
});
export type FamilyExport = z.infer<typeof FamilyExport>;

/** GET /about */
export const About = z.object({
  model: z.string(),
  modelProvider: z.string(),
  speechProvider: z.string().nullable(),
  filingNumber: z.string().nullable(),
  contact: z.string().nullable(),
});
export type About = z.infer<typeof About>;
