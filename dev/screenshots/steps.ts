import { expect, type Locator } from '@playwright/test';
import type { ParseKeys, TFunction } from 'i18next';
import path from 'node:path';

import type { AppDriver } from '../../e2e/support/AppDriver';

export type Step = (app: AppDriver, t: TFunction) => Promise<void>;

/** A translation key, so that a step works in every language, or a pattern for text that users entered. */
type Label = ParseKeys | RegExp;

/** Matches the translation of `key` in either plural form, with any interpolated values. */
function buildPattern(t: TFunction, key: ParseKeys): string {
  // `count` only selects a plural form, because `replace` takes over the interpolation.
  const patterns = [1, 2].map(count =>
    String(t(key, { count, replace: {} }))
      .replace(/[.*+?^$()|[\]\\]/g, '\\$&')
      .replace(/{{.+?}}/g, '.+'),
  );
  return `(?:${patterns.join('|')})`;
}

/** Prefers the closest match, because a control's name can also include its value or its subtitle. */
async function findControl(
  app: AppDriver,
  t: TFunction,
  role: 'button' | 'checkbox' | 'radio' | 'textbox',
  label: Label,
): Promise<Locator> {
  if (label instanceof RegExp) {
    return app.getByRole(role, label).last();
  }
  const pattern = buildPattern(t, label);
  for (const anchoredPattern of [`^${pattern}$`, `^${pattern}`]) {
    const controls = app.getByRole(role, new RegExp(anchoredPattern));
    if ((await controls.count()) > 0) {
      return controls.last();
    }
  }
  return app.getByRole(role, new RegExp(pattern)).last();
}

export function pressButton(label: Label): Step {
  return async (app, t) => (await findControl(app, t, 'button', label)).tap();
}

export function selectOption(label: Label): Step {
  return async (app, t) => (await findControl(app, t, 'radio', label)).tap();
}

export function toggleCheckbox(label: Label): Step {
  return async (app, t) => (await findControl(app, t, 'checkbox', label)).tap();
}

export function fillField(label: Label, value: string): Step {
  return async (app, t) => (await findControl(app, t, 'textbox', label)).fill(value);
}

export function fillSearch(text: string): Step {
  return app => app.page.getByRole('searchbox').last().fill(text);
}

/** Waits for the debounced request that `step` causes. */
export function awaitRequest(step: Step): Step {
  return async (app, t) => {
    await Promise.all([app.page.waitForRequest(/[?&](search|phone)=[^&]/), step(app, t)]);
  };
}

/** Answers the open camera, gallery or file dialog. */
export function pickFiles(files: Parameters<Locator['setInputFiles']>[0]): Step {
  return async app => {
    const input = app.page.locator('dialog input[type="file"]');
    await input.setInputFiles(files);
    await expect(input).toHaveCount(0);
  };
}

export function getSamplePath(fileName: string): string {
  return path.join(__dirname, '../samples', fileName);
}

/** Adds samples to the empty checklist card titled `cardTitle`, through its button `sourceLabel`. */
export function addMedia(
  cardTitle: ParseKeys,
  sampleFileNames: string[],
  sourceLabel: ParseKeys = 'media.gallery',
): Step {
  return async (app, t) => {
    const card = app.getByRole('group', new RegExp(`^${buildPattern(t, cardTitle)}`));
    await card.getByRole('button', { name: t(sourceLabel) }).tap();
    await pickFiles(sampleFileNames.map(getSamplePath))(app, t);
    const removeButtons = card.getByRole('button', { name: new RegExp(buildPattern(t, 'media.removeItem')) });
    await expect(removeButtons).toHaveCount(sampleFileNames.length);
  };
}

export function expectText(key: ParseKeys): Step {
  return (app, t) => expect(app.getByText(new RegExp(buildPattern(t, key))).last()).toBeVisible();
}

export const expectSkeleton: Step = app => expect(app.page.getByRole('progressbar').last()).toBeVisible();
export const goOffline: Step = app => app.setOnline(false);
export const goOnline: Step = app => app.setOnline(true);
