import { AppState } from 'react-native';

import type { AppLifecycle } from '../system';

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    let wasInForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', state => {
      // iOS reports "inactive" while a system prompt covers the app, which is still in the foreground.
      const isInForeground = state !== 'background';
      if (isInForeground !== wasInForeground) {
        wasInForeground = isInForeground;
        listener(isInForeground);
      }
    });
    return () => subscription.remove();
  },
};
