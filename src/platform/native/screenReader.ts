import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '../screenReader';

export const screenReader: ScreenReader = {
  // Without `queue`, each announcement on iOS interrupts the previous one.
  announceText: text => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  focusView: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
