import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';
import { ApiError } from '@/server/http/api-error';

/** Turns full-width characters into plain ones, and drops the invisible marks that pasting brings. */
const tidyTyping = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();

/** A code may be typed in groups. */
export const tidyCode = (typed: string) => tidyTyping(typed).replace(/[\s\p{Dash}]/gu, '');

export const isEmail = (identifier: string) => identifier.includes('@');

const Email = z.email();

/** A Chinese keyboard types 。 for the dot, and an English one may add a space after it. */
const readEmail = (text: string) =>
  Email.safeParse(
    text
      .replaceAll('。', '.')
      .replace(/ ?([.@]) ?/g, '$1')
      .toLowerCase(),
  ).data;

function readPhone(text: string): string | undefined {
  const phone = parsePhoneNumberFromString(text, { defaultCountry: 'CN', extract: false });
  return phone?.isValid() && !phone.ext ? phone.number : undefined;
}

/** Every way of writing one phone number or e-mail address gives the same text, the account's `authUserId`. */
export function readIdentifier(typed: string): string {
  const text = tidyTyping(typed);
  const identifier = isEmail(text) ? readEmail(text) : readPhone(text.replace(/[\s()]/g, ''));
  if (!identifier) throw new ApiError('badIdentifier', 'Enter one mobile number or e-mail address.');
  return identifier;
}
