import { setTimeout as delay } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import type { Settings } from '@/server/settings';
import { SECOND } from '@/server/time';

export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

const IMPLICIT_TLS_PORT = 465;
const STAGE_TIME = 5 * SECOND;
const OVERALL_TIME = 15 * SECOND;

/** nodemailer's own time limits each cover one stage, so a slow server could outlast them all. */
async function failWhenOverdue(): Promise<never> {
  await delay(OVERALL_TIME, undefined, { ref: false });
  throw new Error('The mail server took too long');
}

export function createMailer(settings: Settings): Mailer {
  const transport = createTransport({
    host: settings.SMTP_HOST,
    port: settings.SMTP_PORT,
    secure: settings.SMTP_PORT === IMPLICIT_TLS_PORT,
    requireTLS: settings.SMTP_REQUIRE_TLS,
    auth: settings.SMTP_USER ? { user: settings.SMTP_USER, pass: settings.SMTP_PASSWORD } : undefined,
    dnsTimeout: STAGE_TIME,
    connectionTimeout: STAGE_TIME,
    greetingTimeout: STAGE_TIME,
    socketTimeout: 2 * STAGE_TIME,
  });
  return {
    async send({ to, subject, text }) {
      // Given as an object, the address is never read as a list.
      const sent = transport.sendMail({ from: settings.MAIL_FROM, to: { name: '', address: to }, subject, text });
      await Promise.race([sent, failWhenOverdue()]);
    },
  };
}
