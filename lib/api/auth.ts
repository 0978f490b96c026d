import type {
  Account,
  AccountChanges,
  CodeProof,
  CodeRequest,
  NewPassword,
  PasswordProof,
  SignedIn,
  SignInOptions,
} from '@/shared/contracts/auth';
import { api, patch, post, put } from './base';
import { authHeaders } from './connection';

export const {
  useSignInOptionsQuery,
  useSendCodeMutation,
  useProveCodeMutation,
  useProvePasswordMutation,
  useSetPasswordMutation,
  useAccountQuery,
  useChangeAccountMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    signInOptions: build.query<SignInOptions, void>({ query: () => '/auth/options' }),
    sendCode: build.mutation<void, CodeRequest>({ query: (body) => post('/auth/code', body) }),
    proveCode: build.mutation<SignedIn, CodeProof>({ query: (body) => post('/auth/verify', body) }),
    provePassword: build.mutation<SignedIn, PasswordProof>({ query: (body) => post('/auth/password', body) }),
    /** `token` is for a reset, which sets the password before the app signs in. */
    setPassword: build.mutation<void, NewPassword & { token?: string }>({
      query: ({ token, ...body }) => ({ ...put('/account/password', body), headers: authHeaders(token) }),
      invalidatesTags: ['Account'],
    }),
    account: build.query<Account, void>({ query: () => '/account', providesTags: ['Account'] }),
    changeAccount: build.mutation<Account, AccountChanges>({
      query: (body) => patch('/account', body),
      invalidatesTags: ['Account', 'Children', 'Progress'],
    }),
  }),
});
