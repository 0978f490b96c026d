import { randomInt } from 'node:crypto';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { signInCodes } from '@/drizzle/schema/accounts';
import { keyedHash } from '@/server/hashing';
import { ApiError } from '@/server/http/api-error';
import type { Services } from '@/server/services';
import type { Settings } from '@/server/settings';
import { DAY, HOUR, MINUTE, shifted } from '@/server/time';
import { say, type Language } from '@/shared/language';
import { LIMITS } from '@/shared/limits';
import { isEmail, tidyCode } from './identifier';

const TRIES_PER_CODE = 5;

const SUBJECT = say('想想学验证码', 'Your Thinkling code');
const letter = (code: string) =>
  say(
    `您的想想学验证码是 ${code}，${LIMITS.codeMinutes} 分钟内有效，请勿告诉他人。\n\n如果不是您本人操作，请忽略这封邮件。`,
    `Your Thinkling code is ${code}. It works for ${LIMITS.codeMinutes} minutes. Don't share it with anyone.\n\nIf you didn't ask for it, you can ignore this e-mail.`,
  );

const sendingAllowances = (settings: Settings, key: string) => [
  { name: 'codes-minute', key, count: settings.CODES_PER_MINUTE, per: MINUTE },
  { name: 'codes-hour', key, count: settings.CODES_PER_HOUR, per: HOUR },
  { name: 'codes-day', key, count: settings.CODES_PER_DAY, per: DAY },
];

const hashes = ({ SECRET_KEY }: Settings, identifier: string, code: string) => ({
  identifierHash: keyedHash(SECRET_KEY, identifier),
  codeHash: keyedHash(SECRET_KEY, `${identifier} ${code}`),
});

function courier({ mailer, sms }: Services, to: string, language: Language): (code: string) => Promise<void> {
  if (isEmail(to)) return (code) => mailer.send({ to, subject: SUBJECT[language], text: letter(code)[language] });
  if (!sms) throw new ApiError('smsUnavailable', 'This server sends codes by e-mail only.');
  return (code) => sms.sendCode(to, code);
}

async function storeCode({ db, settings, clock }: Services, identifier: string, code: string): Promise<void> {
  const now = clock.now();
  const row = {
    ...hashes(settings, identifier, code),
    triesLeft: TRIES_PER_CODE,
    expiresAt: shifted(now, LIMITS.codeMinutes * MINUTE),
  };
  await db.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.identifierHash, set: row });
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
}

/** Never looks for an account. A failed delivery costs no allowance, and leaves an earlier code working. */
export async function sendCode(services: Services, identifier: string, language: Language): Promise<void> {
  const { rateLimits, settings, log } = services;
  const deliver = courier(services, identifier, language);
  const allowances = sendingAllowances(settings, identifier);
  for (const allowance of allowances) await rateLimits.spend(allowance);

  const code = String(randomInt(10 ** LIMITS.codeLength)).padStart(LIMITS.codeLength, '0');
  await deliver(code).catch(async (err: unknown) => {
    log.error({ err }, 'A sign-in code could not be delivered');
    await Promise.all(allowances.map(rateLimits.refund));
    throw new ApiError('deliveryFailed', 'The code could not be sent. Try again shortly.');
  });
  await storeCode(services, identifier, code);
}

/** The try is counted before the code is compared, so guessing in parallel gains nothing. */
export async function spendCode({ db, settings, clock }: Services, identifier: string, typed: string): Promise<void> {
  const { identifierHash, codeHash } = hashes(settings, identifier, tidyCode(typed));
  const isTheirs = eq(signInCodes.identifierHash, identifierHash);
  const tried = await db
    .update(signInCodes)
    .set({ triesLeft: sql`${signInCodes.triesLeft} - 1` })
    .where(and(isTheirs, gt(signInCodes.triesLeft, 0), gt(signInCodes.expiresAt, clock.now())));
  const spent = tried.rowCount
    ? await db.delete(signInCodes).where(and(isTheirs, eq(signInCodes.codeHash, codeHash)))
    : null;
  if (!spent?.rowCount) throw new ApiError('wrongCode', 'That code is wrong or has expired.');
}
