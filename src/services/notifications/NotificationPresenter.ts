import { buildSummaryContent } from './notificationContent';
import type { DevicePlatform } from '../../platform/PlatformContext';
import type { PushContent } from '../../platform/notifications';
import { Mutex } from '../../utils/Mutex';

const PRESENTED_IDS_KEY = 'presentedNotificationIds';
const MAX_PRESENTED_IDS = 500;
const MAX_SEPARATE_PUSHES = 4;

interface TimedReminder {
  content: PushContent;
  time: Date;
}

/** Displays each id at most once, as a push or as a reminder, also across restarts. */
export class NotificationPresenter {
  private readonly mutex = new Mutex();

  constructor(private readonly platform: DevicePlatform) {}

  displayPushes(userId: string, pushes: PushContent[]): Promise<void> {
    return this.updatePresentedIds(async presentedIds => {
      // A push may arrive before the alarm of its reminder.
      await this.cancelReminders(presentedIds, id => pushes.some(({ data }) => data.id === id));
      const newPushes = pushes.filter(({ data }) => !presentedIds.has(data.id));
      const contents = newPushes.length > MAX_SEPARATE_PUSHES ? [buildSummaryContent(newPushes)] : newPushes;
      for (const { title, body, data } of contents) {
        await this.platform.pushGateway.send(userId, title, body, data);
      }
      newPushes.forEach(({ data }) => presentedIds.add(data.id));
    });
  }

  replaceReminders(reminders: TimedReminder[]): Promise<void> {
    return this.updatePresentedIds(async presentedIds => {
      await this.cancelReminders(
        presentedIds,
        id => !reminders.some(({ content }) => content.data.id === id),
      );
      const scheduledIds = await this.platform.reminderScheduler.listScheduledIds();
      for (const { content, time } of reminders) {
        const wasDisplayed = presentedIds.has(content.data.id) && !scheduledIds.includes(content.data.id);
        if (!wasDisplayed && time > new Date()) {
          await this.platform.reminderScheduler.scheduleReminder(content, time);
          presentedIds.add(content.data.id);
        }
      }
    });
  }

  async clearNotifications(): Promise<void> {
    await this.replaceReminders([]);
    await this.platform.pushGateway.dismissPushes();
  }

  private async cancelReminders(
    presentedIds: Set<string>,
    shouldCancel: (id: string) => boolean,
  ): Promise<void> {
    const { reminderScheduler } = this.platform;
    for (const id of (await reminderScheduler.listScheduledIds()).filter(shouldCancel)) {
      await reminderScheduler.cancelReminder(id);
      presentedIds.delete(id);
    }
  }

  /**
   * Runs one `update` at a time on the stored ids of everything that was displayed or is scheduled. A storage
   * failure is only recorded, because it must not prevent an acknowledgement or the cleanup at sign-out.
   */
  private updatePresentedIds(update: (presentedIds: Set<string>) => Promise<void>): Promise<void> {
    const { keyValueStorage, crashReporter } = this.platform;
    const recordError = (error: Error) => crashReporter.recordError(error);
    return this.mutex.runExclusively(async () => {
      const serializedIds = await keyValueStorage.getItem(PRESENTED_IDS_KEY).catch(recordError);
      const presentedIds = new Set<string>(JSON.parse(serializedIds ?? '[]'));
      try {
        await update(presentedIds);
      } finally {
        await keyValueStorage
          .setItem(PRESENTED_IDS_KEY, JSON.stringify([...presentedIds].slice(-MAX_PRESENTED_IDS)))
          .catch(recordError);
      }
    });
  }
}
