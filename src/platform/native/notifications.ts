import notifee, {
  AlarmType,
  AndroidDefaults,
  AndroidImportance,
  AndroidNotificationSetting,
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
const SILENT_CHANNEL_ID = 'silent';

// Android renders a notification's title and body as HTML.
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

// From Android 8, only its channel decides whether a notification makes a sound.
function createChannel(isSilent?: boolean): Promise<string> {
  return notifee.createChannel(
    isSilent
      ? {
          id: SILENT_CHANNEL_ID,
          name: i18n.t('offline.silentChannelName'),
          importance: AndroidImportance.LOW,
          vibration: false,
        }
      : {
          id: CHANNEL_ID,
          name: i18n.t('notifications.channelName'),
          importance: AndroidImportance.HIGH,
          sound: 'default',
        },
  );
}

async function canScheduleExactly(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function prepareNotification({ title, body, data }: PushContent): Promise<Notification> {
  const channelId = await createChannel(data.isSilent);
  return {
    id: data.id,
    title: escapeText(title),
    body: escapeText(body),
    data: { url: data.url },
    android: {
      channelId,
      // Android 7 has no channels, and reads this instead.
      defaults: [data.isSilent ? AndroidDefaults.LIGHTS : AndroidDefaults.ALL],
      smallIcon: 'ic_notification',
      color: lightColors.primary,
      // Notifee rejects the whole notification if this style has no text.
      ...(body ? { style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) } } : {}),
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: data.isSilent ? {} : { sound: 'default' },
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
    // Both types fire in Doze mode. Without its permission, an exact alarm would never fire.
    const alarmType = (await canScheduleExactly())
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    await notifee.createTriggerNotification(await prepareNotification(content), {
      type: TriggerType.TIMESTAMP,
      timestamp: time.getTime(),
      alarmManager: { type: alarmType },
    });
  },
  cancelReminder: id => notifee.cancelTriggerNotification(id),
  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  canScheduleExactly,
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
};
