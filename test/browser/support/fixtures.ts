import { fork } from 'node:child_process';
import { once } from 'node:events';
import { test as base, expect } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { TRANSLATIONS } from '@/lib/translations';
import type { Language } from '@/shared/language';
import { signedInFamily, type Family, type FamilyOptions } from './family';

/** Chromium reports every refused or dropped request, and tests make those on purpose. */
const NETWORK_NOISE = /Failed to load resource/;

interface Fixtures {
  language: Language;
  /** The app's own strings, in the browser's language. */
  t: TFunction;
  /** A new family, signed in on this page with its child chosen. Go to a screen afterwards. */
  signIn: (options?: FamilyOptions) => Promise<Family>;
  failOnPageErrors: void;
}

export const test = base.extend<Fixtures, { serverUrl: string }>({
  serverUrl: [
    async ({ browserName: _ }, provide) => {
      const server = fork(require.resolve('./serve'), { execArgv: ['--import', 'tsx'] });
      const exited = once(server, 'exit');
      const [url] = await Promise.race([
        once(server, 'message'),
        exited.then(() => Promise.reject(new Error('The server did not start'))),
      ]);
      await provide(url);
      server.disconnect();
      await exited;
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ serverUrl }, provide) => provide(serverUrl),
  language: ({ locale }, provide) => provide(locale?.startsWith('zh') ? 'zh' : 'en'),
  t: async ({ language }, provide) => provide(await createInstance().init({ ...TRANSLATIONS, lng: language })),
  signIn: ({ page, serverUrl, language }, provide) =>
    provide((options) => signedInFamily(page, serverUrl, { language, ...options })),
  failOnPageErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on(
        'console',
        (line) => line.type() === 'error' && !NETWORK_NOISE.test(line.text()) && errors.push(line.text()),
      );
      await provide();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
