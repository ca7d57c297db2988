import { waitUntilIdle } from './idle';

/** The vertical scroll views of the topmost sheet or, without a sheet, of the active screen. */
function findScrollViews(): Element[] {
  const container = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  return [...container.querySelectorAll('div:not([aria-hidden="true"] *)')].filter(
    element =>
      element.scrollHeight > element.clientHeight + 1 && getComputedStyle(element).overflowY === 'auto',
  );
}

function scrollOnce(edge: 'start' | 'end'): boolean {
  const distances = findScrollViews().map(view => {
    const previousOffset = view.scrollTop;
    view.scrollTop = edge === 'start' ? 0 : view.scrollHeight;
    return Math.abs(view.scrollTop - previousOffset);
  });
  return distances.some(distance => distance > 1);
}

/** Repeats until nothing moves, because a list grows as it measures its rows and loads pages. */
export async function scrollTo(edge: 'start' | 'end'): Promise<boolean> {
  let hasScrolled = false;
  while (scrollOnce(edge)) {
    hasScrolled = true;
    await waitUntilIdle();
  }
  return hasScrolled;
}
