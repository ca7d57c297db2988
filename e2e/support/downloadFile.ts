import type { Download } from '@playwright/test';

import type { AppDriver } from './AppDriver';

/** The preview's share sheet downloads the file. */
export async function downloadFile(app: AppDriver, buttonName: string | RegExp): Promise<Download> {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressButton(buttonName)]);
  return download;
}
