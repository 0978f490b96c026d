import { z } from 'zod';

export const ErrorCode = z.enum([
  'badRequest',
  'tooLarge',
  'notAPhoto',
  'brokenPhoto',
  'tooManyPixels',
  'notAnAnswer',
  'notFound',
  'signedOut',
  'tooManyRequests',
  'unavailable',
  'internal',
  'conflict',
  'badIdentifier',
  'smsUnavailable',
  'deliveryFailed',
  'wrongCode',
  'wrongPassword',
  'proofNeeded',
  'tooManyChildren',
  'lessonLocked',
  'subscriptionNeeded',
  'dailyLimit',
  'bedtime',
  'unknownActivationCode',
  'usedActivationCode',
]);
export type ErrorCode = z.infer<typeof ErrorCode>;

export const ErrorReply = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
export type ErrorReply = z.infer<typeof ErrorReply>;
