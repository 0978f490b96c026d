import { put } from '@/lib/api/base';
import { activationCodeBilling, type BillingService, type Send } from '@/lib/billing';

/** Any plan is bought at once, for nothing. The dev panel has the switch that ends it. */
export const localBilling = (send: Send): BillingService => ({
  ...activationCodeBilling(send),
  takesCode: false,
  purchase: (planId) => send(put('/dev/subscription', { status: 'active', planId })),
});
