import type { ErrorCode } from '@/shared/contracts/errors';

export const STATUSES: Record<ErrorCode, number> = {
  badRequest: 400,
  badIdentifier: 400,
  smsUnavailable: 400,
  unknownActivationCode: 400,
  notAPhoto: 400,
  brokenPhoto: 400,
  notAnAnswer: 400,
  signedOut: 401,
  wrongCode: 401,
  wrongPassword: 401,
  proofNeeded: 403,
  lessonLocked: 403,
  subscriptionNeeded: 403,
  dailyLimit: 403,
  bedtime: 403,
  notFound: 404,
  conflict: 409,
  tooManyChildren: 409,
  usedActivationCode: 409,
  tooLarge: 413,
  tooManyPixels: 413,
  tooManyRequests: 429,
  internal: 500,
  unavailable: 503,
  deliveryFailed: 503,
};

/** A refusal that the caller is meant to see. The app chooses its own words by the code. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
    this.status = STATUSES[code];
  }
}

/** Another family's record is looked up as missing, so it gets the same reply. */
export function found<Value>(value: Value | null | undefined, name: string): Value {
  if (value === undefined || value === null) throw new ApiError('notFound', `No such ${name}.`);
  return value;
}
