import { buildQueryScenes, EMPTY_PAGE, type FeatureScenes, type Scene } from '../scene';

const inbox: Scene = { role: 'agent', path: '/inbox' };
const settings: Scene = { role: 'agent', path: '/notification-settings' };

export const notifications = {
  Inbox: {
    ...buildQueryScenes(inbox, '/notifications'),
    empty: {
      ...inbox,
      responses: {
        '/notifications': EMPTY_PAGE,
        '/notifications/unread': { patch: { unreadCount: 0, itemIds: [] } },
      },
    },
    long: { ...inbox, role: 'compliance' },
  },
  NotificationSettings: {
    ...buildQueryScenes(settings, '/notification-settings'),
    blocked: { ...settings, device: { areNotificationsAllowed: false } },
  },
} satisfies FeatureScenes;
