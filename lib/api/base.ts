import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import axios, { type AxiosRequestConfig } from 'axios';
import { serverReached } from '@/lib/store/network';
import { signedOut } from '@/lib/store/session';
import { apiUrl, authHeaders, connection } from './connection';
import { OFFLINE, refusal, type ApiError } from './errors';

const TIMEOUT_MS = 20_000;

/** A bare path is a GET. */
export type ApiRequest = string | (AxiosRequestConfig & { url: string });

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, { signal, dispatch }) => {
  const config: Exclude<ApiRequest, string> = typeof request === 'string' ? { url: request } : request;
  const { token } = connection;
  try {
    const { status, data } = await axios({
      timeout: TIMEOUT_MS,
      signal,
      ...config,
      url: apiUrl(config.url),
      headers: { ...authHeaders(token), ...config.headers },
      validateStatus: null,
    });
    dispatch(serverReached(true));
    if (status < 300) return { data };

    const error = refusal(status, data);
    // A late refusal of an earlier token must not sign out whoever has signed in since.
    if (error.code === 'signedOut' && token === connection.token) dispatch(signedOut());
    return { error };
  } catch (error) {
    if (!axios.isCancel(error)) dispatch(serverReached(false));
    return { error: OFFLINE };
  }
};

/** Screens show the saved reply at once and fetch again behind it, which is also how they work offline. */
export const api = createApi({
  baseQuery,
  tagTypes: ['Account', 'Children', 'Progress', 'Papers'],
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

const withMethod = (method: string) => (url: string, data?: unknown) => ({ url, method, data });

export const post = withMethod('POST');
export const put = withMethod('PUT');
export const patch = withMethod('PATCH');
export const remove = withMethod('DELETE');

export const upload = (url: string, form: FormData) => ({
  ...post(url, form),
  headers: { 'Content-Type': 'multipart/form-data' },
});
