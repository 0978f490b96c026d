import { test as base, expect, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { TRANSLATIONS } from '@/lib/translations';
import type { Language } from '@/shared/language';
import { forkServer } from '@/test/support/fork-server';
import { remoteFamily, type Family, type FamilyOptions } from '@/test/support/remote-family';
import { WEB_FOLDER } from './export-app';

/** Chromium reports every refused or dropped request, and tests make those on purpose. */
const NETWORK_NOISE = /Failed to load resource/;

/** Leaves in the browser what the app saves on signing in and choosing a child, once, so that a sign-out holds. */
function rememberSignIn(page: Page, saved: Family['signIn']) {
  return page.addInitScript(({ token, accountId, childId }) => {
    if (location.protocol !== 'http:' || sessionStorage.getItem(token)) return;
    sessionStorage.setItem(token, 'remembered');
    localStorage.setItem('thinkling.token', token);
    localStorage.setItem(
      'thinkling.session',
      JSON.stringify({ accountId: JSON.stringify(accountId), childId: JSON.stringify(childId) }),
    );
  }, saved);
}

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
