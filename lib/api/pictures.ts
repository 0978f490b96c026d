import { pictureUrl } from './connection';

/** Leaves the pictures in the HTTP cache, where they are found when the connection has gone. */
export const fetchPicturesAhead = (words: { picture: string | null }[]) =>
  Promise.allSettled(words.map(async ({ picture }) => picture && (await fetch(pictureUrl(picture))).text()));
