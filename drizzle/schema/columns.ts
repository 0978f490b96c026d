import { pgEnum, timestamp, uuid } from 'drizzle-orm/pg-core';
import { SUBJECTS } from '@/shared/enums';
import { LANGUAGES } from '@/shared/language';

export const subject = pgEnum('subject', SUBJECTS);
export const language = pgEnum('language', LANGUAGES);

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Times have no default: they come from the server's clock, so that one clock decides every rule. */
export const instant = () => timestamp({ withTimezone: true });
