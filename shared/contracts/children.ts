import { z } from 'zod';
import { AVATARS, GRADES, TERMS } from '@/shared/enums';
import { LANGUAGES } from '@/shared/language';
import { isValidNickname, tidyNickname } from '@/shared/nickname';
import { SendingId } from './sending';

const ChildDetails = z.object({
  nickname: z.string().overwrite(tidyNickname).refine(isValidNickname, 'A nickname has 1 to 20 characters'),
  avatar: z.enum(AVATARS),
  grade: z.literal(GRADES),
  term: z.enum(TERMS),
  mathsEditionId: z.string().max(64),
  englishEditionId: z.string().max(64),
  language: z.enum(LANGUAGES),
});
export type ChildDetails = z.infer<typeof ChildDetails>;

/** POST /children */
export const NewChild = ChildDetails.partial({ avatar: true, language: true }).extend({
  guardianConsent: z.literal(true),
  sendingId: SendingId,
});
export type NewChild = z.infer<typeof NewChild>;

/** PATCH /children/:id */
export const ChildChanges = ChildDetails.partial();
export type ChildChanges = z.infer<typeof ChildChanges>;

/** POST /children/:id/next-term takes the term being left, so that a repeat moves the child only once. */
export const SchoolTerm = ChildDetails.pick({ grade: true, term: true });
export type SchoolTerm = z.infer<typeof SchoolTerm>;

export const ChildProfile = ChildDetails.extend({ id: z.uuid(), accountId: z.uuid(), createdAt: z.iso.datetime() });
export type ChildProfile = z.infer<typeof ChildProfile>;
