import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readSettings, Settings } from '@/server/settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/thinkling',
  SECRET_KEY: 'k'.repeat(32),
  SMTP_HOST: 'mail.example.com',
  MAIL_FROM: 'hello@example.com',
  MODEL_BASE_URL: 'https://model.example.com',
  MODEL_NAME: 'tutor',
  OCR_MODEL: 'PP-OCRv6_small',
};

const exampleLines = [...readFileSync('.env.example', 'utf8').matchAll(/^(# )?([A-Z0-9_]+)=(.*)$/gm)].map(
  ([, comment, name, value]) => ({ name, value, isRequired: !comment }),
);

test.each(Object.keys(REQUIRED))('a blank %s is named', (name) => {
  expect(() => readSettings({ ...REQUIRED, [name]: ' ' })).toThrow(`${name} is missing`);
});

test('every fault is named at once, and no value is shown', () => {
  const read = () =>
    readSettings({ ...REQUIRED, PORT: 'eighty', SECRET_KEY: 'hunter2', SMS_URL: 'https://sms.example.com' });
  expect(read).toThrow(/PORT: .*SECRET_KEY: .*SMS_API_KEY is missing, and SMS_URL needs it/s);
  expect(read).not.toThrow('hunter2');
});

test('.env.example lists every setting, and leaves only the required ones uncommented', () => {
  expect(exampleLines.map(({ name }) => name)).toEqual(expect.arrayContaining(Object.keys(Settings.shape)));
  expect(exampleLines.filter(({ isRequired }) => isRequired).map(({ name }) => name)).toEqual(Object.keys(REQUIRED));
});

test('the defaults that .env.example shows are the real ones', () => {
  const shown = Object.fromEntries(exampleLines.map(({ name, value }) => [name, value]));
  expect(readSettings({ ...shown, ...REQUIRED })).toEqual(readSettings(REQUIRED));
});
