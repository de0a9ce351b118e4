import { defineConfig } from '@playwright/test';

import { findChromium, getViewport, WEB_PORT, WEB_URL } from './e2e/support/settings';

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  // Each worker runs its own API server; raise the count with --workers.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  use: {
    baseURL: WEB_URL,
    viewport: getViewport(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--autoplay-policy=no-user-gesture-required'],
    },
  },
  webServer: {
    command: `node e2e/support/servePreview.mjs apps/mobile/dist/web ${WEB_PORT}`,
    url: WEB_URL,
  },
});
