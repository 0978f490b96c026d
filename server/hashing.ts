import { createHash, createHmac } from 'node:crypto';

/** For random secrets that are too long to guess. */
export const plainHash = (secret: string) => createHash('sha256').update(secret).digest('base64url');

/** For short values, such as codes and phone numbers, which a copy of the database alone must not reveal. */
export const keyedHash = (key: string, value: string) => createHmac('sha256', key).update(value).digest('base64url');
