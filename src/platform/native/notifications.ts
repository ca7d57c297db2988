import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { i18n } from '../../i18n';
import { lightColors } from '../../theme/colors';
import type { PushContent, PushGateway, ReminderScheduler } from '../notifications';

const CHANNEL_ID = 'work';

// Android renders a notification's title and body as HTML.
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function prepareNotification({ title, body, data }: PushContent): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('notifications.channelName'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id: data.id,
    title: escapeText(title),
    body: escapeText(body),
    data: { url: data.url },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: lightColors.primary,
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

export const pushGateway: PushGateway = {
  // Pushes arrive on the app's own socket, so Notifee has no use for the token.
  async register() {
    await notifee.requestPermission();
  },
  async send(_userId, title, body, data) {
    await notifee.displayNotification(await prepareNotification({ title, body, data }));
  },
  async hasPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return (
      authorizationStatus >= AuthorizationStatus.AUTHORIZED && !(await notifee.isChannelBlocked(CHANNEL_ID))
    );
  },
  dismissPushes: () => notifee.cancelDisplayedNotifications(),
};

export const reminderScheduler: ReminderScheduler = {
  async scheduleReminder(content, time) {
    await notifee.createTriggerNotification(await prepareNotification(content), {
      type: TriggerType.TIMESTAMP,
      timestamp: time.getTime(),
      // This alarm type fires in Doze mode and needs no exact-alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },
  cancelReminder: id => notifee.cancelTriggerNotification(id),
  listScheduledIds: () => notifee.getTriggerNotificationIds(),
};
