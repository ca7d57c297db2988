import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';

import type { DeepLinks } from '../system';

function readUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

/** Adds the URLs of tapped notifications to `deepLinks`. Notifee requires this call before the first render. */
export function addNotificationLinks(deepLinks: DeepLinks): DeepLinks {
  const listeners = new Set<(url: string) => void>();
  // On a cold start the press event can precede the navigator, and iOS may report no initial notification.
  let undeliveredUrl: string | null = null;
  // Notifee reads the activity's launch intent on every call, so the next user would open it again.
  const openedIds = new Set<string | undefined>();

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const url = readUrl(detail.notification);
    if (type === EventType.PRESS && url) {
      openedIds.add(detail.notification?.id);
      undeliveredUrl = listeners.size === 0 ? url : null;
      listeners.forEach(listener => listener(url));
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async getInitialUrl() {
      const launch = await notifee.getInitialNotification();
      const launchUrl = openedIds.has(launch?.notification.id) ? null : readUrl(launch?.notification);
      const url = undeliveredUrl ?? launchUrl;
      openedIds.add(launch?.notification.id);
      undeliveredUrl = null;
      return url ?? deepLinks.getInitialUrl();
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
