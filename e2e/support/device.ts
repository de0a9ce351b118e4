import type { Page } from '@playwright/test';

import { API_URL_KEY, getTokenKey } from '../../apps/mobile/dev/storageKeys';
import type { SignInResponse } from '../../apps/mobile/src/api/generated/schema';
import { encodeFields } from '../../apps/mobile/src/store/persistence/recordStorage';

const SESSION_RECORD_KEY = 'device/session/v1/';
const AIRPLANE_MODE_KEY = 'dev/airplaneMode';
const BLANK_PATH = '/blank';

/** A page with the controls of a phone. */
export class Device {
  private constructor(
    private readonly page: Page,
    private readonly apiUrl: string,
  ) {}

  static async create(page: Page, apiUrl: string): Promise<Device> {
    // context.setOffline would also block the bundle, which a phone has installed.
    await page.addInitScript(
      ([apiUrlKey, url, airplaneModeKey]) => {
        if (location.protocol !== 'http:') return;
        localStorage.setItem(apiUrlKey, url);
        Object.defineProperty(navigator, 'onLine', {
          get: () => localStorage.getItem(airplaneModeKey) !== 'true',
        });
      },
      [API_URL_KEY, apiUrl, AIRPLANE_MODE_KEY] as const,
    );
    return new Device(page, apiUrl);
  }

  /** Stores a session as a previous launch would have. The app is not opened. */
  async storeSession({ token, user }: SignInResponse): Promise<void> {
    await this.page.route(BLANK_PATH, (route) => route.fulfill({ contentType: 'text/html' }), {
      times: 1,
    });
    await this.page.goto(BLANK_PATH);
    await this.page.evaluate(
      (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
      [...encodeFields(SESSION_RECORD_KEY, { user }), [getTokenKey(user.id), token] as const],
    );
  }

  /** Persists across `restart`. */
  async setAirplaneMode(isEnabled: boolean): Promise<void> {
    const apiPattern = `${this.apiUrl}/**`;
    if (isEnabled)
      await this.page.route(apiPattern, (route) => route.abort('internetdisconnected'));
    else await this.page.unroute(apiPattern);
    await this.page.evaluate(
      ([key, value]) => {
        localStorage.setItem(key, String(value));
        dispatchEvent(new Event(value ? 'offline' : 'online'));
      },
      [AIRPLANE_MODE_KEY, isEnabled] as const,
    );
  }

  /** Ends the app and launches it at `path`. Only storage survives. */
  async restart(path = '/'): Promise<void> {
    await this.page.goto('about:blank');
    await this.page.goto(path);
  }
}
