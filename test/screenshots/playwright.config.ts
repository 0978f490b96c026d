import { defineConfig } from '@playwright/test';
import base from '@/playwright.config';

const [width = 390, height = 844] = process.env.SCREEN_SIZE?.split('x').map(Number) ?? [];

export default defineConfig(base, {
  testDir: '.',
  testMatch: '*.shots.ts',
  timeout: 180_000,
  use: { viewport: { width, height } },
  projects: [
    { name: 'en', use: { locale: 'en-GB' } },
    { name: 'zh', use: { locale: 'zh-CN' } },
  ],
});
