import type { Page } from '@playwright/test';

import type { Screenshot } from './Device';
import { VARIANTS } from './variants';

// The marks beside each image show where its safe area starts and ends.
const STYLE = `
  body { margin: 0; font: 15px Roboto, system-ui, sans-serif; color: white; background: #555 }
  main { display: inline-grid; gap: 6px 0; padding: 6px }
  h1 { grid-column: 1 / span ${VARIANTS.length}; margin: 0; font-size: 18px }
  figure { margin: 0 }
  img {
    display: block;
    padding: 0 4px;
    background: linear-gradient(#f0f var(--top), #0000 0 calc(100% - var(--bottom)), #f0f 0);
  }
`;

function renderFigure({ variant, edge, pngBase64 }: Screenshot): string {
  const { top, bottom } = variant.insets;
  return `
    <figure style="grid-area: ${edge === 'start' ? 2 : 3} / ${VARIANTS.indexOf(variant) + 1}">
      <figcaption>${variant.name}${edge === 'end' ? ', scrolled to the end' : ''}</figcaption>
      <img style="--top: ${top}px; --bottom: ${bottom}px" src="data:image/png;base64,${pngBase64}">
    </figure>`;
}

/** Returns a PNG with a column per variant, at one pixel per point. */
export async function composeContactSheet(
  page: Page,
  title: string,
  screenshots: Screenshot[],
): Promise<Buffer> {
  await page.setContent(
    `<style>${STYLE}</style><main><h1>${title}</h1>${screenshots.map(renderFigure).join('')}</main>`,
  );
  return page.screenshot({ fullPage: true });
}
