import { z } from 'zod';
import { SUBSCRIPTION_STATUSES } from '@/shared/enums';
import { LANGUAGES } from '@/shared/language';
import { LIMITS } from '@/shared/limits';

const identifier = z.string().min(1).max(LIMITS.identifierLength);

/** GET /auth/options */
export const SignInOptions = z.object({
  sms: z.boolean(),
  /** Named in the guardian's consent. */
  providers: z.object({ model: z.string(), speech: z.string().nullable() }),
});
export type SignInOptions = z.infer<typeof SignInOptions>;

/** POST /auth/code */
export const CodeRequest = z.object({ identifier, language: z.enum(LANGUAGES).optional() });
export type CodeRequest = z.infer<typeof CodeRequest>;

/** POST /auth/verify */
export const CodeProof = z.object({ identifier, code: z.string().max(32) });
export type CodeProof = z.infer<typeof CodeProof>;

/** POST /auth/password */
export const PasswordProof = z.object({ identifier, password: z.string().max(LIMITS.passwordMaxLength) });
export type PasswordProof = z.infer<typeof PasswordProof>;

export const SignedIn = z.object({ token: z.string(), accountId: z.uuid() });
export type SignedIn = z.infer<typeof SignedIn>;

/** PUT /account/password. Needs the current password, a fresh code, or a token just earned with a code. */
export const NewPassword = z.object({
  password: z.string().min(LIMITS.passwordMinLength).max(LIMITS.passwordMaxLength),
  currentPassword: z.string().max(LIMITS.passwordMaxLength).optional(),
  code: z.string().max(32).optional(),
});
export type NewPassword = z.infer<typeof NewPassword>;

/** GET /account */
export const Account = z.object({
  id: z.uuid(),
  identifier: z.string(),
  hasPassword: z.boolean(),
  subscriptionStatus: z.enum(SUBSCRIPTION_STATUSES),
  timeZone: z.string(),
});
export type Account = z.infer<typeof Account>;

/** PATCH /account. A new language applies to every child of the family. */
export const AccountChanges = z.object({ language: z.enum(LANGUAGES), timeZone: z.string().max(64) }).partial();
export type AccountChanges = z.infer<typeof AccountChanges>;
