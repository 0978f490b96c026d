import { signedOut } from '@/lib/store/session';
import type { About, ChildDay, FamilyExport, FamilyLimits, LimitsChange, ParentProof } from '@/shared/contracts/family';
import { api, post, put } from './base';

/** Years of records are many megabytes. */
const EXPORT_TIMEOUT_MS = 300_000;
const SIGN_OUT_TIMEOUT_MS = 3000;

export const {
  useAboutQuery,
  useLimitsQuery,
  useChangeLimitsMutation,
  useDayQuery,
  useExportFamilyMutation,
  useDeleteAccountMutation,
  useSignOutMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    about: build.query<About, void>({ query: () => '/about' }),
    limits: build.query<FamilyLimits, void>({ query: () => '/account/limits', providesTags: ['Account'] }),
    changeLimits: build.mutation<FamilyLimits, LimitsChange>({
      query: (change) => put('/account/limits', change),
      invalidatesTags: ['Account'],
    }),
    day: build.query<ChildDay, string>({
      query: (childId) => `/children/${childId}/day`,
      providesTags: ['Account', 'Progress'],
    }),
    exportFamily: build.mutation<FamilyExport, ParentProof>({
      query: (proof) => ({ ...post('/account/export', proof), timeout: EXPORT_TIMEOUT_MS }),
    }),
    deleteAccount: build.mutation<void, ParentProof>({ query: (proof) => post('/account/deletion', proof) }),
    signOut: build.mutation<void, void>({
      query: () => ({ ...post('/auth/sign-out'), timeout: SIGN_OUT_TIMEOUT_MS }),
      // The phone forgets its token even when the server can't be told.
      async onQueryStarted(_none, { dispatch, queryFulfilled }) {
        await queryFulfilled.catch(() => null);
        dispatch(signedOut());
      },
    }),
  }),
});
