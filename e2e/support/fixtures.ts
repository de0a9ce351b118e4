import path from 'node:path';

import { test as base, expect } from '@playwright/test';

import { createAccount, type Account, type AccountOptions } from './account';
import { ApiServer } from './apiServer';
import { Device } from './device';
import { setFontScale, setSafeAreaInsets } from './display';
import {
  getApiPort,
  getFontScale,
  getScreenshotInsets,
  REPOSITORY_ROOT,
  USES_STRESS_CONTENT,
} from './settings';
import { serveStressContent } from './stressContent';

/** Longer than the app's longest entrance animation. */
const ANIMATION_DURATION_MS = 450;

interface TestFixtures {
  device: Device;
  /** Applies E2E_INSETS, E2E_FONT_SCALE and E2E_STRESS in the screenshots project. */
  screenshotConditions: void;
  /** Creates an account without signing the device in. */
  createAccount: (options?: AccountOptions) => Promise<Account>;
  /** Creates an account and stores its session on the device. Follow it with `page.goto`. */
  signIn: (options?: AccountOptions) => Promise<Account>;
  /** Writes screenshots/NAME-light.png and screenshots/NAME-dark.png. */
  capture: (name: string) => Promise<void>;
}

export const test = base.extend<TestFixtures, { apiServer: ApiServer }>({
  apiServer: [
    async ({}, use, { parallelIndex }) => {
      const server = await ApiServer.start(getApiPort(parallelIndex));
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 0 },
  ],

  device: [
    async ({ page, apiServer }, use) => {
      const uncaughtErrors: Error[] = [];
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await use(await Device.create(page, apiServer.url));
      expect(uncaughtErrors).toEqual([]);
    },
    { auto: true },
  ],

  screenshotConditions: [
    async ({ page, context, apiServer }, use, { project }) => {
      if (project.name === 'screenshots') {
        await setSafeAreaInsets(page, getScreenshotInsets());
        if (getFontScale() !== 1) await setFontScale(page, getFontScale());
        if (USES_STRESS_CONTENT) await serveStressContent(context, apiServer.url);
      }
      await use();
      await context.unrouteAll({ behavior: 'ignoreErrors' });
    },
    { auto: true },
  ],

  createAccount: ({ apiServer }, use) => use((options) => createAccount(apiServer, options)),

  signIn: ({ createAccount, device }, use) =>
    use(async (options) => {
      const account = await createAccount(options);
      await device.storeSession(account);
      return account;
    }),

  capture: ({ page }, use) =>
    use(async (name) => {
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await page.screenshot({
          path: path.join(REPOSITORY_ROOT, 'screenshots', `${name}-${colorScheme}.png`),
        });
      }
      await page.emulateMedia({ colorScheme: 'light' });
    }),
});

export { expect };
