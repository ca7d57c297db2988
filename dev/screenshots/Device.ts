import type { Browser, CDPSession, Page } from '@playwright/test';

import { HARNESS_BUNDLE_PATH, SCENE_TIME } from './constants';
import type { LaunchOptions } from './page/types';
import type { Step } from './steps';
import { type Variant, VARIANTS } from './variants';
import { AppDriver } from '../../e2e/support/AppDriver';
import { PREVIEW_URL } from '../../e2e/support/addresses';
import { recordConsoleProblems } from '../../e2e/support/consoleProblems';
import { i18n } from '../../src/i18n';
import type { Language } from '../../src/i18n/languages';

export interface Screenshot {
  variant: Variant;
  edge: 'start' | 'end';
  pngBase64: string;
}

/** A simulated phone in one language. Its page loads the bundle once, and shows one scene after another. */
export class Device {
  private constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
    private readonly language: Language,
  ) {}

  static async create(browser: Browser, language: Language, consoleProblems: string[]): Promise<Device> {
    const context = await browser.newContext({ locale: `${language}-IN`, reducedMotion: 'reduce' });
    recordConsoleProblems(context, consoleProblems);
    await context.clock.setSystemTime(SCENE_TIME);
    const page = await context.newPage();
    await page.route(
      /\/index\.bundle/,
      route => route.continue({ url: `${PREVIEW_URL}${HARNESS_BUNDLE_PATH}` }),
      { times: 1 },
    );
    await page.goto(PREVIEW_URL);
    return new Device(page, await context.newCDPSession(page), language);
  }

  /** Reaches the scene's state once, then captures it in each variant of this device's language. */
  async captureScene(launchOptions: LaunchOptions, steps: Step[]): Promise<Screenshot[]> {
    const screenshots: Screenshot[] = [];
    await this.page.evaluate(() => window.harness.stopApp());
    for (const variant of VARIANTS.filter(({ language }) => language === this.language)) {
      await this.applyVariant(variant);
      if (screenshots.length === 0) {
        await this.runScene(launchOptions, steps);
      }
      await this.waitUntilIdle();
      await this.scrollTo('start');
      screenshots.push({ variant, edge: 'start', pngBase64: await this.captureViewport() });
      if (await this.scrollTo('end')) {
        screenshots.push({ variant, edge: 'end', pngBase64: await this.captureViewport() });
      }
    }
    return screenshots;
  }

  private async runScene(launchOptions: LaunchOptions, steps: Step[]): Promise<void> {
    await this.page.clock.setSystemTime(SCENE_TIME);
    await this.page.evaluate(options => window.harness.launchApp(options), launchOptions);
    for (const step of steps) {
      await this.waitUntilIdle();
      await step(new AppDriver(this.page), i18n.getFixedT(this.language));
    }
  }

  private async applyVariant({ viewport, insets, colorScheme, fontScale }: Variant): Promise<void> {
    await Promise.all([
      this.session.send('Emulation.setSafeAreaInsetsOverride', { insets }),
      this.page.setViewportSize(viewport),
      this.page.emulateMedia({ colorScheme }),
      this.page.evaluate(scale => window.harness.setFontScale(scale), fontScale),
    ]);
  }

  private waitUntilIdle(): Promise<void> {
    return this.page.evaluate(() => window.harness.waitUntilIdle());
  }

  private scrollTo(edge: Screenshot['edge']): Promise<boolean> {
    return this.page.evaluate(targetEdge => window.harness.scrollTo(targetEdge), edge);
  }

  /** `page.screenshot` has no option for Chromium's fast PNG encoder. */
  private async captureViewport(): Promise<string> {
    return (await this.session.send('Page.captureScreenshot', { optimizeForSpeed: true })).data;
  }
}
