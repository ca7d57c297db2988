import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, PREVIEW_URL } from './e2e/support/addresses';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(command => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  // The tests share one server, whose data and clock each test resets.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    // Differs from the business time zone, which the app must use regardless.
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: 'poetry -C server run python -m dev.e2e',
      env: { API_PORT: String(API_PORT) },
      url: `${API_URL}/openapi.json`,
      gracefulShutdown: { signal: 'SIGINT', timeout: 5000 },
      timeout: 120_000,
    },
    { command: 'tsx e2e/support/servePreview.ts', wait: { stdout: /Preview ready/ }, timeout: 600_000 },
  ],
});
