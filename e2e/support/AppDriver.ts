import type { Event } from '@notifee/react-native';
import { expect, type Locator, type Page } from '@playwright/test';

import { DISPLAYED_PUSHES_KEY } from '../../dev/preview/storageKeys';
import type { PushContent } from '../../src/platform/notifications';

type AriaRole = Parameters<Page['getByRole']>[0];

const SCROLL_DISTANCE = 1_000_000;

/** Operates the preview as a user would. Locators match only what is on the active screen. */
export class AppDriver {
  private readonly activeElements: Locator;

  constructor(readonly page: Page) {
    // Covered screens and inactive tabs stay mounted, under an aria-hidden ancestor.
    this.activeElements = page.locator('body :not([aria-hidden="true"] *, .push-banners *)');
  }

  getByText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).and(this.activeElements);
  }

  getByRole(role: AriaRole, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** The last match is the one in the topmost sheet. */
  async pressButton(name: string | RegExp): Promise<void> {
    await this.getByRole('button', name).last().tap();
  }

  async selectOption(name: string | RegExp): Promise<void> {
    await this.getByRole('radio', name).last().tap();
  }

  async openTab(name: string): Promise<void> {
    await this.getByRole('tab', name).tap();
  }

  async fillFields(valuesByLabel: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getByRole('textbox', label).fill(value);
    }
  }

  async scrollList(edge: 'start' | 'end'): Promise<void> {
    await this.page.locator('body').hover();
    await this.page.mouse.wheel(0, edge === 'start' ? -SCROLL_DISTANCE : SCROLL_DISTANCE);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.evaluate(type => window.dispatchEvent(new Event(type)), isOnline ? 'online' : 'offline');
  }

  async waitForCachedText(text: string): Promise<void> {
    await expect
      .poll(() =>
        this.page.evaluate(() =>
          Object.keys(localStorage)
            .filter(key => key.startsWith('persist:offlineCache.v1'))
            .map(key => localStorage.getItem(key))
            .join(),
        ),
      )
      .toContain(text);
  }

  /** Waits until the user's work is saved, loses the signal and restarts the app. */
  async restartOffline(): Promise<void> {
    await this.waitForCachedText('listUnreadMentionPages');
    await this.setOnline(false);
    await this.page.reload();
    await expect(this.getByText('Offline')).toBeVisible();
  }

  /** Includes reminders, and banners that have since disappeared. */
  async listDisplayedPushes(): Promise<PushContent[]> {
    return JSON.parse(
      await this.page.evaluate(key => sessionStorage.getItem(key) ?? '[]', DISPLAYED_PUSHES_KEY),
    );
  }

  /** Takes each of `sampleFileNames` with the fake camera, in the checklist card titled `cardTitle`. */
  async takePhotos(cardTitle: string, sampleFileNames: string[]): Promise<void> {
    const card = this.getByRole('group', cardTitle);
    const photos = card.getByRole('button', { name: /^Photo / });
    for (const fileName of sampleFileNames) {
      await expect(card).toBeVisible();
      const photoCount = await photos.count();
      await card.getByRole('button', { name: 'Take photo' }).tap();
      await this.pressButton(fileName);
      await expect(photos).toHaveCount(photoCount + 1);
    }
  }
}
