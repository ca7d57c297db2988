import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { SCENE_TIME } from './constants';
import { API_PORT, API_URL } from '../../e2e/support/addresses';
import e2eConfig from '../../playwright.config';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** The test server with the demo data. */
export const demoServer = {
  command: 'poetry -C server run python -m dev.screenshots',
  cwd: ROOT_DIRECTORY,
  env: { API_PORT: String(API_PORT), SEED_TIME: SCENE_TIME.toISOString() },
  url: `${API_URL}/health`,
  gracefulShutdown: { signal: 'SIGINT', timeout: 5000 },
  timeout: 600_000,
} as const;

export default defineConfig({
  testMatch: 'captureScenes.ts',
  globalSetup: './sceneData.ts',
  outputDir: path.join(ROOT_DIRECTORY, 'test-results/screenshots'),
  // No scene changes data that another scene shows.
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  reportSlowTests: null,
  timeout: 180_000,
  expect: e2eConfig.expect,
  use: e2eConfig.use,
  webServer: [
    demoServer,
    {
      command: 'tsx dev/screenshots/serveHarness.ts',
      cwd: ROOT_DIRECTORY,
      wait: { stdout: /Harness ready/ },
      timeout: 600_000,
    },
  ],
});
