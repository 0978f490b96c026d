import { defineConfig } from '@playwright/test';
import { chromiumPath } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: require.resolve('./test/browser/support/export-app'),
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Shanghai',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: chromiumPath(), args: ['--use-fake-device-for-media-stream', '--disable-gpu'] },
  },
});
