import { i18n } from '../../i18n';
import type { PushContent } from '../../platform/notifications';
import type { DateFormatter } from '../../utils/DateFormatter';
import { formatNotificationSubject } from '../../utils/formatNames';
import { formatRegistration } from '../../utils/formatting';
import type { NotificationDetail, Reminder } from '../generated/api';

const INBOX_URL = 'scrapline://inbox';
const NIGHT_START_HOUR = 21;
const NIGHT_END_HOUR = 8;

/** Returns whether it is night in the business time zone, when a follow-up's alert is silent. */
function isNight(dateFormatter: DateFormatter): boolean {
  const hour = dateFormatter.toWallClock(dateFormatter.now).getHours();
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
}

/** Returns whether the recipient has just lost the notification's item, and so may not be able to open it. */
export function isUnassignment({ kind }: NotificationDetail): boolean {
  return kind.endsWith('_unassigned');
}

function buildReminderId(itemId: string, scheduledAt: string): string {
  return `${itemId}@${Date.parse(scheduledAt)}`;
}

function buildItemUrl({ leadId, pickupId, taskId, vehicleId }: Partial<NotificationDetail>): string {
  if (taskId) {
    return `scrapline://tasks/${taskId}`;
  }
  if (pickupId) {
    return `scrapline://pickups/${pickupId}`;
  }
  if (vehicleId) {
    return `scrapline://vehicles/${vehicleId}`;
  }
  return leadId ? `scrapline://leads/${leadId}` : INBOX_URL;
}

export function buildPushContent(
  notification: NotificationDetail,
  dateFormatter: DateFormatter,
): PushContent {
  const { kind, actorName, subject, detail, leadId, scheduledAt } = notification;
  const time = scheduledAt && dateFormatter.formatDayAndTime(scheduledAt);
  const registration = formatRegistration(subject);
  return {
    title: i18n.t(`notifications.titles.${kind}`, { actorName, detail, stage: notification.stage }),
    body: i18n.t(`notifications.bodies.${kind}`, {
      subject: formatNotificationSubject(notification, i18n.t),
      registration,
      detail,
      time,
    }),
    data: {
      // A due follow-up shares its reminder's id, so that only one of the two is displayed.
      id:
        kind === 'follow_up_due' && leadId && scheduledAt
          ? buildReminderId(leadId, scheduledAt)
          : notification.id,
      isSilent: kind === 'follow_up_due' && isNight(dateFormatter),
      url: isUnassignment(notification) ? INBOX_URL : buildItemUrl(notification),
    },
  };
}

export function buildReminderContent(
  { kind, itemId, subject, detail, scheduledAt }: Reminder,
  dateFormatter: DateFormatter,
): PushContent {
  const time = dateFormatter.formatDayAndTime(scheduledAt);
  const id = buildReminderId(itemId, scheduledAt);
  if (kind === 'follow_up') {
    return {
      title: i18n.t('notifications.titles.follow_up_due'),
      body: i18n.t('notifications.bodies.follow_up_due', { subject, time }),
      data: { id, url: buildItemUrl({ leadId: itemId }), isSilent: isNight(dateFormatter) },
    };
  }
  const registration = formatRegistration(subject);
  return {
    title: i18n.t('notifications.pickupReminder'),
    body: i18n.t('notifications.bodies.pickup_booked', { registration, detail, time }),
    data: { id, url: buildItemUrl({ pickupId: itemId }) },
  };
}

export function buildSummaryContent(pushes: PushContent[]): PushContent {
  return {
    title: i18n.t('notifications.summary.title', { count: pushes.length }),
    body: i18n.t('notifications.summary.body'),
    data: { id: 'summary', url: INBOX_URL, isSilent: pushes.every(({ data }) => data.isSilent) },
  };
}
