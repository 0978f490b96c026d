import i18next from 'i18next';
import { errors } from '@/locales/errors';
import type { ErrorReply } from '@/shared/contracts/errors';

export interface ApiError {
  /** Null when no reply came. */
  status: number | null;
  code: string;
}

export const OFFLINE: ApiError = { status: null, code: 'offline' };

/** A proxy in front of the server may answer with no body of ours. */
export const refusal = (status: number, body?: Partial<ErrorReply> | null): ApiError => ({
  status,
  code: body?.error?.code ?? 'unavailable',
});

type KnownCode = keyof typeof errors.en;

const isKnown = (code: unknown): code is KnownCode => typeof code === 'string' && code in errors.en;

export function errorCode(error: unknown): KnownCode {
  const code = error instanceof Object && 'code' in error ? error.code : null;
  return isKnown(code) ? code : 'internal';
}

export const isOffline = (error: unknown) => errorCode(error) === 'offline';

const PERMANENT_ERROR_CODES: KnownCode[] = ['notFound', 'badRequest', 'lessonLocked', 'subscriptionNeeded'];

/** Whether resending the same request would fail with the same `error`. */
export const isPermanentError = (error: unknown) => PERMANENT_ERROR_CODES.includes(errorCode(error));

export const errorText = (error: unknown): string => i18next.t(`errors.${errorCode(error)}`);
