import type { Locator } from '@playwright/test';

export async function drawSignature(pad: Locator): Promise<void> {
  await pad.hover({ position: { x: 30, y: 90 } });
  const { x = 0, y = 0 } = (await pad.boundingBox()) ?? {};
  const { mouse } = pad.page();
  await mouse.down();
  for (let index = 1; index <= 10; index++) {
    await mouse.move(x + 30 + index * 24, y + (index % 2 ? 15 + index * 4 : 90 - index * 2));
  }
  await mouse.up();
}
