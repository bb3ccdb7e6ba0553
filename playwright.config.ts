import { defineConfig } from '@playwright/test';

import { BROWSER, PHONE } from './test/e2e/support/browser';

export default defineConfig({
  // The tests share one backend and move its clock.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  outputDir: '.local/playwright',
  use: { ...PHONE, launchOptions: BROWSER, actionTimeout: 15_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'en', testDir: 'test/screenshots', timeout: 300_000 },
    {
      name: 'pt',
      testDir: 'test/screenshots',
      timeout: 300_000,
      use: { locale: 'pt-BR', viewport: { width: 320, height: 640 } },
    },
  ],
});
