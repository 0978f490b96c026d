import { test as base, expect } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { TRANSLATIONS } from '@/lib/translations';
import type { Language } from '@/shared/language';
import { forkServer } from '@/test/support/fork-server';
import { remoteFamily, type Family, type FamilyOptions } from '@/test/support/remote-family';
import { WEB_FOLDER } from './export-app';
import { rememberSignIn } from './remember-sign-in';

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
  // One for each worker, so that a fault switched on in one test never reaches another.
  serverUrl: [
    async ({ browserName: _ }, provide) => {
      const server = await forkServer(WEB_FOLDER);
      await provide(server.url);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ serverUrl }, provide) => provide(serverUrl),
  language: ({ locale }, provide) => provide(locale?.startsWith('zh') ? 'zh' : 'en'),
  t: async ({ language }, provide) => provide(await createInstance().init({ ...TRANSLATIONS, lng: language })),
  signIn: ({ page, serverUrl, language }, provide) =>
    provide(async (options) => {
      const family = await remoteFamily(serverUrl, { language, ...options });
      await rememberSignIn(page, family.signIn);
      return family;
    }),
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
