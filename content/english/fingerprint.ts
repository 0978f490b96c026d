import { createHash } from 'node:crypto';

/** Ten hexadecimal digits that change only when the text does. */
export const fingerprint = (text: string) => createHash('sha256').update(text).digest('hex').slice(0, 10);
