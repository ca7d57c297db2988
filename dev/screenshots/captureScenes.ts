import { test as baseTest, expect, type Page } from '@playwright/test';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Device, type Screenshot } from './Device';
import { listScenes } from './catalog';
import { OUTPUT_DIRECTORY } from './constants';
import { composeContactSheet } from './contactSheet';
import type { LaunchOptions, ResponseOverrides } from './page/types';
import type { Scene } from './scene';
import { readSceneData } from './sceneData';
import { VARIANTS } from './variants';
import { API_URL } from '../../e2e/support/addresses';

const LAST_PAGE = { patch: { nextCursor: null } };

const DEFAULT_RESPONSES: ResponseOverrides = {
  // Opening an item would change what other scenes show as unread.
  '/mentions/read': 'pending',
  '/notifications/read': 'pending',
  // Scrolling to the end would load every page.
  '/leads': LAST_PAGE,
  '/notifications': LAST_PAGE,
  '/tasks': LAST_PAGE,
  '/vehicles': LAST_PAGE,
};

// The devices reduce motion to skip animations, which Reanimated reports when it loads.
const EXPECTED_WARNING = '[Reanimated] Reduced motion setting is enabled';

const consoleProblems: string[] = [];

const test = baseTest.extend<object, { devices: Device[]; contactSheetPage: Page }>({
  devices: [
    async ({ browser }, provide) => {
      const languages = [...new Set(VARIANTS.map(variant => variant.language))];
      await provide(
        await Promise.all(languages.map(language => Device.create(browser, language, consoleProblems))),
      );
    },
    { scope: 'worker' },
  ],
  contactSheetPage: [async ({ browser }, provide) => provide(await browser.newPage()), { scope: 'worker' }],
});

function buildLaunchOptions(scene: Scene): LaunchOptions {
  const data = readSceneData();
  // Home is mounted under every linked screen, and its response loads all of the user's work.
  const homeResponses: ResponseOverrides = scene.path === '/home' ? {} : { '/home': 'pending' };
  return {
    apiBaseUrl: API_URL,
    tokens: scene.role && data.tokens[scene.role],
    path: typeof scene.path === 'string' ? scene.path : scene.path(data),
    responses: { ...DEFAULT_RESPONSES, ...homeResponses, ...scene.responses },
    device: scene.device ?? {},
  };
}

async function writeScreenshots(directory: string, screenshots: Screenshot[]): Promise<void> {
  await mkdir(directory, { recursive: true });
  for (const { variant, edge, pngBase64 } of screenshots) {
    await writeFile(
      path.join(directory, `${variant.name}${edge === 'end' ? '-end' : ''}.png`),
      pngBase64,
      'base64',
    );
  }
}

for (const { id, scene } of listScenes()) {
  test(id, async ({ devices, contactSheetPage }) => {
    const sceneDirectory = path.join(OUTPUT_DIRECTORY, id);
    const contactSheetPath = `${sceneDirectory}.png`;
    await rm(sceneDirectory, { recursive: true, force: true });
    await rm(contactSheetPath, { force: true });

    const captures = devices.map(device => device.captureScene(buildLaunchOptions(scene), scene.steps ?? []));
    const screenshots = (await Promise.all(captures)).flat();
    await writeScreenshots(sceneDirectory, screenshots);
    await writeFile(contactSheetPath, await composeContactSheet(contactSheetPage, id, screenshots));

    expect(consoleProblems.splice(0).filter(text => !text.startsWith(EXPECTED_WARNING))).toEqual([]);
  });
}
