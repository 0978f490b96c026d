import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { test as base, expect } from '@/test/browser/support/fixtures';

async function seriousFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page }).exclude('[data-testid=dev-panel]').analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
    );
}

interface Fixtures {
  /** Saves the page in both themes. With CHECK_ACCESS set, a serious axe finding fails the run. */
  shot: (screen: string) => Promise<void>;
  /** Saves a screen while the requests that match hang, fail and find no connection. Nothing may be cached for them yet. */
  shotsOfWaiting: (
    screen: string,
    address: string,
    requests: string | RegExp,
    arrive?: () => Promise<void>,
  ) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  shot: ({ page, language }, provide) =>
    provide(async (screen) => {
      for (const theme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme: theme });
        await page.waitForTimeout(250);
        await page.screenshot({
          path: path.join(process.env.SCREENSHOT_FOLDER ?? '', `${screen}.${language}.${theme}.png`),
          animations: 'disabled',
          style: '[data-testid=dev-panel] { display: none !important }',
        });
        if (process.env.CHECK_ACCESS) expect.soft(await seriousFindings(page), `${screen}, ${theme}`).toEqual([]);
      }
    }),

  shotsOfWaiting: ({ page, shot, t }, provide) =>
    provide(async (screen, address, requests, arrive) => {
      const states = [
        {
          name: 'loading',
          sign: page.getByRole('progressbar', { name: t('common.loading') }),
          answer: () => undefined,
        },
        {
          name: 'failed',
          sign: page.getByRole('heading', { name: t('common.didNotLoad') }),
          answer: (route) => route.fulfill({ status: 503 }),
        },
        {
          name: 'offline',
          sign: page.getByRole('heading', { name: t('common.needsInternet') }),
          answer: (route) => route.abort(),
        },
      ];
      for (const { name, sign, answer } of states) {
        await page.route(requests, (route) =>
          route.request().isNavigationRequest() ? route.fallback() : answer(route),
        );
        await page.goto(address);
        await arrive?.();
        await expect(sign.first()).toBeVisible();
        // Otherwise a successful health probe ends the offline state during the screenshot.
        await page.context().setOffline(name === 'offline');
        await shot(`${screen}-${name}`);
      }
      await page.goto('about:blank');
      await page.context().setOffline(false);
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    }),
});

export { expect };
