import { z } from 'zod';
import { SUBSCRIPTION_STATUSES } from '@/shared/enums';
import { LIMITS } from '@/shared/limits';

export const PlanId = z.enum(['month', 'term', 'year']);
export type PlanId = z.infer<typeof PlanId>;

/** GET /billing/plans, shortest first. */
export const Plan = z.object({ id: PlanId, months: z.int(), priceYuan: z.number() });
export type Plan = z.infer<typeof Plan>;

/** GET /billing/status */
export const Subscription = z.object({
  status: z.enum(SUBSCRIPTION_STATUSES),
  expiresAt: z.iso.datetime().nullable(),
});
export type Subscription = z.infer<typeof Subscription>;

/** POST /billing/redemptions. The code decides the plan. Sending it again adds no more time. */
export const Redemption = z.object({ code: z.string().max(LIMITS.activationCodeLength) });
export type Redemption = z.infer<typeof Redemption>;
