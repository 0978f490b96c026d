import type { SentMessage } from '@/dev/outbox';
import { api, post, put } from '@/lib/api/base';
import type { SubscriptionStatus } from '@/shared/enums';

export const devApi = api.injectEndpoints({
  endpoints: (build) => ({
    lastMessage: build.mutation<SentMessage | null, void>({
      query: () => '/dev/outbox',
      transformResponse: (outbox: SentMessage[]) => outbox.pop() ?? null,
    }),
    steerModel: build.mutation<void, string>({ query: (behaviour) => post('/dev/model', { behaviour }) }),
    steerReader: build.mutation<void, string>({ query: (outcome) => post('/dev/paper-reader', { pages: [outcome] }) }),
    steerTranscriber: build.mutation<void, { text: string } | { fails: true }>({
      query: (next) => post('/dev/transcriber', next),
    }),
    switchSubscription: build.mutation<unknown, { status: SubscriptionStatus }>({
      query: (change) => put('/dev/subscription', change),
      invalidatesTags: ['Account', 'Progress'],
    }),
  }),
});
