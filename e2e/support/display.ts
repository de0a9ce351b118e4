import type { Page } from '@playwright/test';

import { FONT_SCALE_KEY } from '../../apps/mobile/dev/storageKeys';

export interface SafeAreaInsets {
  top: number;
  bottom: number;
}

export async function setSafeAreaInsets(page: Page, insets: SafeAreaInsets): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript(
    ([key, value]) => {
      if (location.protocol === 'http:') localStorage.setItem(key, value);
    },
    [FONT_SCALE_KEY, String(fontScale)] as const,
  );
}
