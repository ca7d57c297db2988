import { test as baseTest, type BrowserContext, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { type AccountSelector, parseLocalTime, TestServer } from './TestServer';
import { PREVIEW_URL } from './addresses';
import { recordConsoleProblems } from './consoleProblems';
import type { LocationState } from '../../dev/preview/deviceState';
import { DEVICE_STATE_KEY, TOKENS_KEY } from '../../dev/preview/storageKeys';

// A Monday.
const START_TIME = parseLocalTime('2026-06-15 10:00');

interface DeviceOptions {
  /** A deep link path, such as "/leads". */
  path?: string;
  locationState?: LocationState;
  /** The device's language, such as "hi-IN". */
  locale?: string;
}

interface Fixtures {
  server: TestServer;
  /** Opens the app on a new device, signed in as `account` unless that is null. */
  openApp(account: AccountSelector | null, options?: DeviceOptions): Promise<AppDriver>;
}

export const test = baseTest.extend<Fixtures>({
  server: async ({}, provide) => {
    const server = new TestServer(START_TIME);
    await server.resetData();
    await provide(server);
  },

  openApp: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const consoleProblems: string[] = [];

    await provide(async (account, { path = '/', locationState = 'available', locale = 'en-US' } = {}) => {
      const localStorage = [{ name: DEVICE_STATE_KEY, value: JSON.stringify({ locationState }) }];
      if (account) {
        localStorage.push({ name: TOKENS_KEY, value: JSON.stringify(await server.logIn(account)) });
      }
      const context = await browser.newContext({
        locale,
        storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
      });
      contexts.push(context);
      recordConsoleProblems(context, consoleProblems);
      await context.clock.setSystemTime(server.currentTime);
      server.addTimeListener(time => context.clock.setSystemTime(time));

      const page = await context.newPage();
      await page.goto(path);
      return new AppDriver(page);
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(consoleProblems).toEqual([]);
  },
});

/** For an update that another user's change causes, which must arrive within 5 s. */
export const expectLive = expect.configure({ timeout: 5000 });

export { expect };
