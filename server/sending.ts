import { randomUUID } from 'node:crypto';
import { v5 } from 'uuid';

/** The id of the record that a request makes. It is the same each time that one owner sends that request. */
export const recordIdFor = (ownerId: string, sendingId: string | undefined): string =>
  sendingId ? v5(sendingId, ownerId) : randomUUID();
