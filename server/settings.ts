import { z } from 'zod';
import { LanguageModelSettings } from './adapters/language-model';
import { PageReaderSettings } from './adapters/page-reader-files';
import { TranscriberSettings } from './adapters/transcriber';
import { VoiceSettings } from './adapters/voice';

const text = z.string();
const count = (fallback: number) => z.coerce.number().int().positive().default(fallback);
const port = z.coerce.number().int().min(0).max(65_535);
const webAddress = z.url({ protocol: /^https?$/ });
const price = (fallback: number) => z.coerce.number().positive().default(fallback);

/** .env.example explains each one. */
export const Settings = z.object({
  PORT: port.default(3000),
  DATABASE_URL: text.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: count(10),
  SECRET_KEY: text.min(32, 'must have at least 32 characters'),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),

  SMTP_HOST: text,
  SMTP_PORT: port.default(465),
  SMTP_USER: text.optional(),
  SMTP_PASSWORD: text.optional(),
  SMTP_REQUIRE_TLS: z.stringbool().default(true),
  MAIL_FROM: text,

  SMS_URL: webAddress.optional(),
  SMS_API_KEY: text.optional(),
  SMS_SIGN_NAME: text.optional(),
  SMS_TEMPLATE: text.optional(),

  FILES_FOLDER: text.default('.data/files'),
  S3_BUCKET: text.optional(),
  S3_ENDPOINT: webAddress.optional(),
  S3_REGION: text.default('us-east-1'),
  S3_ACCESS_KEY: text.optional(),
  S3_SECRET_KEY: text.optional(),
  S3_PATH_STYLE: z.stringbool().default(true),

  ...LanguageModelSettings.shape,
  ...TranscriberSettings.partial({ TRANSCRIBER_BASE_URL: true }).shape,
  ...VoiceSettings.partial({ VOICE_BASE_URL: true }).shape,

  ...PageReaderSettings.shape,
  PAPER_WORKERS: z.coerce.number().int().min(0).default(1),

  MODEL_TIMEOUT_SECONDS: z.coerce.number().positive().max(20).default(20),
  MODEL_PROVIDER: text.optional(),
  SPEECH_PROVIDER: text.optional(),
  MODEL_FILING_NUMBER: text.optional(),
  OPERATOR_CONTACT: text.optional(),

  CODES_PER_MINUTE: count(1),
  CODES_PER_HOUR: count(5),
  CODES_PER_DAY: count(10),
  PASSWORD_TRIES_PER_HOUR: count(10),
  SIGN_IN_CALLS_PER_IP_HOUR: count(120),
  REDEMPTIONS_PER_HOUR: count(30),
  SESSIONS_PER_DAY: count(200),
  MODEL_CALLS_PER_DAY: count(600),
  TRANSCRIPTIONS_PER_DAY: count(600),
  NEW_CLIPS_PER_DAY: count(1500),
  PAPERS_PER_DAY: count(30),
  DEFAULT_DAILY_MINUTES: z.coerce.number().int().min(10).max(1440).default(60),

  PRICE_MONTH: price(39),
  PRICE_TERM: price(168),
  PRICE_YEAR: price(298),
});
export type Settings = z.infer<typeof Settings>;

/** An optional service is switched on by its first setting, and then needs the others. */
const NEEDED_WITH: Partial<Record<keyof Settings, (keyof Settings)[]>> = {
  SMTP_USER: ['SMTP_PASSWORD'],
  SMS_URL: ['SMS_API_KEY', 'SMS_SIGN_NAME', 'SMS_TEMPLATE'],
  S3_BUCKET: ['S3_ENDPOINT', 'S3_ACCESS_KEY', 'S3_SECRET_KEY'],
};

export type Environment = Record<string, string | undefined>;

/** `NAME=` in a settings file means that it is not set. */
export const withoutBlanks = (environment: Environment): Environment =>
  Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));

export function readSettings(environment: Environment): Settings {
  const given = withoutBlanks(environment);
  const { data, error } = Settings.safeParse(given);
  const invalid = (error?.issues ?? []).map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `${name}: ${message}` : `${name} is missing`;
  });
  const incomplete = Object.entries(NEEDED_WITH)
    .filter(([first]) => first in given)
    .flatMap(([first, others]) =>
      others.filter((name) => !(name in given)).map((name) => `${name} is missing, and ${first} needs it`),
    );
  if (data && incomplete.length === 0) return data;
  throw new Error(['Check these settings against .env.example:', ...invalid, ...incomplete].join('\n  '));
}
