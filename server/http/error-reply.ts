import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isPassingFailure, isOwnerGone } from '@/server/database/connection';
import type { ErrorReply } from '@/shared/contracts/errors';
import { ApiError } from './api-error';

/** Express and its static files mark the caller's faults, such as a broken %-escape or range, in this way. */
const isMalformedRequest = (error: unknown) =>
  error instanceof URIError || (error instanceof Error && 'expose' in error && error.expose === true);

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isMalformedRequest(error)) return new ApiError('badRequest', 'The request is malformed.');
  if (isOwnerGone(error)) return new ApiError('notFound', 'That record has just been deleted.');
  if (isPassingFailure(error)) return new ApiError('unavailable', 'The service is unavailable. Try again shortly.');
  return new ApiError('internal', 'Something went wrong on our side.');
}

export const errorReply =
  (log: Logger): ErrorRequestHandler =>
  // Express knows an error handler by its four parameters.
  (error: unknown, _request, response, _next) => {
    const { status, code, message, headers } = toApiError(error);
    if (status >= 500 && !(error instanceof ApiError)) log.error({ err: error }, 'Request failed');
    if (response.headersSent) {
      // A stream is under way: breaking it off is the only signal left.
      response.destroy();
      return;
    }
    // The static file middleware sets this header before it can fail.
    response.removeHeader('Content-Encoding');
    response
      .status(status)
      .set({ ...headers, 'Content-Type': 'application/json', 'Cache-Control': 'no-store' })
      .json({ error: { code, message } } satisfies ErrorReply);
  };
