import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';
import { ApiError } from '@/server/http/api-error';

/** Turns full-width characters into plain ones, and drops the spaces and invisible marks that pasting brings. */
const tidyTyping = (typed: string) => typed.normalize('NFKC').replace(/[\s\p{Cf}]/gu, '');

/** A code may be typed in groups. */
export const tidyCode = (typed: string) => tidyTyping(typed).replace(/\p{Dash}/gu, '');

export const isEmail = (identifier: string) => identifier.includes('@');

const Email = z.email();

/** A Chinese keyboard types 。 for the dot. */
const readEmail = (text: string) => Email.safeParse(text.replaceAll('。', '.').toLowerCase()).data;

function readPhone(text: string): string | undefined {
  const phone = parsePhoneNumberFromString(text, { defaultCountry: 'CN', extract: false });
  return phone?.isValid() ? phone.number : undefined;
}

/** Every way of writing one phone number or e-mail address gives the same text, the account's `authUserId`. */
export function readIdentifier(typed: string): string {
  const text = tidyTyping(typed);
  const identifier = isEmail(text) ? readEmail(text) : readPhone(text.replace(/[()]/g, ''));
  if (!identifier) throw new ApiError('badIdentifier', 'Enter one mobile number or e-mail address.');
  return identifier;
}
