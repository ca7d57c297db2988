// TypeScript's DOM library lacks the Prioritized Task Scheduling API.
declare const scheduler: { postTask(task: () => void, options: { priority: 'background' }): Promise<void> };

// A layout change reaches the DOM through a ResizeObserver, a timer and a render, in up to three frames.
const IDLE_FRAME_COUNT = 4;

let requestCount = 0;
let hasChanged = false;

export async function trackRequest<Result>(request: Promise<Result>): Promise<Result> {
  requestCount += 1;
  try {
    return await request;
  } finally {
    requestCount -= 1;
    hasChanged = true;
  }
}

// The preview's image and video views load their files with `fetch`.
const untrackedFetch = window.fetch.bind(window);
window.fetch = async (input: RequestInfo | URL, init?: RequestInit) => {
  const response = await trackRequest(untrackedFetch(new Request(input, init)));
  await trackRequest(response.clone().blob());
  return response;
};

new MutationObserver(() => {
  hasChanged = true;
}).observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });

document.addEventListener('scroll', () => (hasChanged = true), { capture: true });

/** Resolves after a frame and the tasks queued during it. Playwright's clock fakes `requestAnimationFrame`. */
async function waitForFrame(): Promise<void> {
  await new Promise<void>(resolve => {
    // An observer reports the initial size in the next frame.
    const observer = new ResizeObserver(() => {
      observer.disconnect();
      resolve();
    });
    observer.observe(document.body);
  });
  await new Promise<void>(resolve => setTimeout(resolve));
  // React renders in many short tasks, all of which precede a background task.
  await scheduler.postTask(() => undefined, { priority: 'background' });
}

/** Resolves once requests and images have loaded and the DOM has stopped changing. */
export async function waitUntilIdle(): Promise<void> {
  let idleFrameCount = 0;
  while (idleFrameCount < IDLE_FRAME_COUNT) {
    hasChanged = false;
    await waitForFrame();
    const isLoading = requestCount > 0 || [...document.images].some(image => !image.complete);
    // The safe area provider reads new insets at the end of a CSS transition.
    const isTransitioning = document.getAnimations().some(animation => animation instanceof CSSTransition);
    idleFrameCount = hasChanged || isLoading || isTransitioning ? 0 : idleFrameCount + 1;
  }
}
