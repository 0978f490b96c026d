import type { Plan, PlanId, Subscription } from '@/shared/contracts/billing';
import { post, type ApiRequest } from './api/base';

export interface BillingService {
  /** Whether a purchase is paid for with an activation code. */
  takesCode: boolean;
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId, code?: string): Promise<Subscription>;
  restore(): Promise<Subscription>;
  status(): Promise<Subscription>;
}

/** Sends a request to the API as the signed-in parent, and rejects with its error. */
export type Send = <Reply>(request: ApiRequest) => Promise<Reply>;

/** The operator sells single-use codes, and the server alone decides the status. */
export const activationCodeBilling = (send: Send): BillingService => ({
  takesCode: true,
  getPlans: () => send('/billing/plans'),
  purchase: (_planId, code) => send(post('/billing/redemptions', { code })),
  restore: () => send('/billing/status'),
  status: () => send('/billing/status'),
});
