import { LIMITS } from './limits';

/** Control characters, zero-width spaces and runs of white space, as pasted text brings them. */
const GAPS = /[\s\u0000-\u001f\u007f\u200b]+/g;

export const tidyNickname = (typed: string) => typed.replace(GAPS, ' ').trim();

/** Counts code points, so that a rare Chinese character or an emoji is one. */
export function isValidNickname(nickname: string): boolean {
  const { length } = [...nickname];
  return length >= 1 && length <= LIMITS.nicknameLength;
}
