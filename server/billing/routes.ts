import { z } from 'zod';
import { route } from '@/server/http/route';
import { HOUR } from '@/server/time';
import { Plan, Redemption, Subscription } from '@/shared/contracts/billing';
import { redeemActivationCode } from './activation-codes';
import { plansOf } from './plans';
import { subscriptionOf } from './subscription';

export const billingRoutes = [
  route({
    method: 'get',
    path: '/billing/plans',
    summary: 'List the plans, shortest first',
    reply: z.array(Plan),
    handler: (_call, { settings }) => plansOf(settings),
  }),
  route({
    method: 'get',
    path: '/billing/status',
    summary: 'Read the subscription; this is also how a new phone restores it',
    reply: Subscription,
    handler: ({ caller }, { clock }) => subscriptionOf(caller.account, clock.now()),
  }),
  route({
    method: 'post',
    path: '/billing/redemptions',
    summary: 'Redeem a single-use activation code',
    body: Redemption,
    reply: Subscription,
    async handler({ caller: { account }, body }, services) {
      const { rateLimits, settings, clock } = services;
      await rateLimits.spend({ name: 'redemptions', key: account.id, count: settings.REDEMPTIONS_PER_HOUR, per: HOUR });
      return subscriptionOf(await redeemActivationCode(services, account.id, body.code), clock.now());
    },
  }),
];
