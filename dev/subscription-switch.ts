import { updateAccount } from '@/server/account/queries';
import { PLAN_MONTHS } from '@/server/billing/plans';
import { extendedExpiry, subscriptionOf } from '@/server/billing/subscription';
import { route } from '@/server/http/route';
import { PlanId, Subscription } from '@/shared/contracts/billing';

export const subscriptionSwitch = route({
  method: 'put',
  path: '/dev/subscription',
  summary: 'Set the status without paying or waiting',
  body: Subscription.pick({ status: true }).extend({ planId: PlanId.default('month') }),
  reply: Subscription,
  async handler({ caller: { account }, body: { status, planId } }, { db, clock }) {
    const now = clock.now();
    const expiries = { none: null, expired: now, active: extendedExpiry(account, PLAN_MONTHS[planId], now) };
    return subscriptionOf(await updateAccount(db, account.id, { subscriptionExpiresAt: expiries[status] }), now);
  },
});
