/** Emulates a phone's font scale, which react-native-web lacks: text grows, while boxes and icons do not. */

import { flushSync } from 'react-dom';
import { Dimensions, type TextProps } from 'react-native';

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;

interface Fiber {
  memoizedProps: ScalingProps | null;
  return: Fiber | null;
}

// react-native-web sets `dir` on each outermost Text and on each TextInput.
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';

let fontScale = 1;

const styleSheet = new CSSStyleSheet({ disabled: true });
styleSheet.replaceSync(`${TEXT_SELECTOR} {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`);
document.adoptedStyleSheets.push(styleSheet);

/** react-native-web drops both props, so they are read from React's fiber tree. Nested text inherits them. */
function getMultiplier(element: Element): number {
  let fiber: Fiber | null = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1];
  const props: ScalingProps = {};
  while (fiber) {
    props.allowFontScaling ??= fiber.memoizedProps?.allowFontScaling;
    props.maxFontSizeMultiplier ??= fiber.memoizedProps?.maxFontSizeMultiplier;
    fiber = fiber.return;
  }
  return props.allowFontScaling === false ? 1 : Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
}

function scaleLength(length: string, multiplier: number): string {
  return length === 'normal' ? length : `${parseFloat(length) * multiplier}px`;
}

function scaleText(): void {
  styleSheet.disabled = true;
  if (fontScale === 1) {
    return;
  }
  // Reading every size before the first write takes one style recalculation.
  const texts = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of texts) {
    const multiplier = getMultiplier(element);
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize, multiplier));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight, multiplier));
  }
  styleSheet.disabled = false;
}

new MutationObserver(scaleText).observe(document.body, { subtree: true, childList: true });

// Runs before the app's listeners, which receive the same object.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = fontScale;
});

export function setFontScale(newFontScale: number): void {
  if (newFontScale !== fontScale) {
    fontScale = newFontScale;
    // A component can change a font size with the scale, so React must render before the sizes are read.
    flushSync(() => window.visualViewport?.dispatchEvent(new Event('resize')));
    scaleText();
  }
}
