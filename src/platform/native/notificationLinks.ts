import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';

import type { DeepLinks } from '../system';

function readUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

/** Adds the URLs of tapped notifications to `deepLinks`. Notifee requires this call before the first render. */
export function addNotificationLinks(deepLinks: DeepLinks): DeepLinks {
  const listeners = new Set<(url: string) => void>();

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const url = readUrl(detail.notification);
    if (type === EventType.PRESS && url) {
      listeners.forEach(listener => listener(url));
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async getInitialUrl() {
      const launch = await notifee.getInitialNotification();
      return readUrl(launch?.notification) ?? deepLinks.getInitialUrl();
    },
    subscribe(listener) {
      const unsubscribe = deepLinks.subscribe(listener);
      listeners.add(listener);
      return () => {
        unsubscribe();
        listeners.delete(listener);
      };
    },
  };
}
