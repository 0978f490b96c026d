import { appServices } from '@/lib/app-services';
import type { BillingService, Send } from '@/lib/billing';
import type { Plan, PlanId, Subscription } from '@/shared/contracts/billing';
import { api, type ApiRequest } from './base';
import type { ApiError } from './errors';

interface Offer {
  plans: Plan[];
  subscription: Subscription;
  takesCode: boolean;
}

type Outcome = { data?: unknown; error?: ApiError };

/** Runs the entry point's billing service over the API's own connection, so that its replies are cached alike. */
function through<Reply>(
  request: (request: ApiRequest) => Outcome | PromiseLike<Outcome>,
  call: (billing: BillingService) => Promise<Reply>,
) {
  const send: Send = async <Data>(sent: ApiRequest) => {
    const { data, error } = await request(sent);
    return error ? Promise.reject(error) : (data as Data);
  };
  return call(appServices().billing(send)).then(
    (data) => ({ data }),
    (error: ApiError) => ({ error }),
  );
}

export const { useOfferQuery, usePurchaseMutation, useRestoreMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    offer: build.query<Offer, void>({
      queryFn: (_none, _api, _options, request) =>
        through(request, async (billing) => {
          const [plans, subscription] = await Promise.all([billing.getPlans(), billing.status()]);
          return { plans, subscription, takesCode: billing.takesCode };
        }),
      providesTags: ['Account'],
    }),
    purchase: build.mutation<Subscription, { planId: PlanId; code?: string }>({
      queryFn: ({ planId, code }, _api, _options, request) =>
        through(request, (billing) => billing.purchase(planId, code)),
      invalidatesTags: (bought) => (bought ? ['Account', 'Progress'] : []),
    }),
    restore: build.mutation<Subscription, void>({
      queryFn: (_none, _api, _options, request) => through(request, (billing) => billing.restore()),
      invalidatesTags: (found) => (found ? ['Account', 'Progress'] : []),
    }),
  }),
});
